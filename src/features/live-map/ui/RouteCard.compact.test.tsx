import {act, fireEvent, screen} from '@testing-library/react-native';
import {buildRoute} from '@test/builders';
import {pressButton} from '@test/interactions';
import {renderApp} from '@test/renderApp';

async function renderShortMap() {
  await renderApp({customers: buildRoute(2)});
  const layout = {x: 0, y: 0, width: 320, height: 496};
  await act(async () =>
    fireEvent(screen.getByLabelText('Route map'), 'layout', {
      nativeEvent: {layout},
    }),
  );
}

describe('on a short screen', () => {
  test('the card has no header row', async () => {
    await renderShortMap();

    expect(screen.queryByText('Next · 2 of 2 left')).toBeNull();
  });

  test('a notice names the mode that the toggle selects', async () => {
    await renderShortMap();

    await pressButton('Next stop by: Route order');

    expect(screen.getByText('Next stop by: Nearest')).toBeVisible();
  });
});
