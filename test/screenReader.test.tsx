import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {buildRoute} from './builders';
import {pressButton} from './interactions';
import {renderApp} from './renderApp';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => announce.mockClear());

test('announces a notice', async () => {
  await renderApp({customers: buildRoute(2)});

  await pressButton('Skip');

  expect(announce).toHaveBeenCalledWith('Skipped 1 Maple Avenue');
});

test('announces a banner', async () => {
  const app = await renderApp();

  await app.networkMonitor.setOnline(false);

  expect(announce).toHaveBeenCalledWith('Map offline');
});

test('announces a field error', async () => {
  await renderApp();
  await pressButton('Add by address');

  await pressButton('Save');

  expect(announce).toHaveBeenCalledWith('Enter an address.');
});

test('hides the screen from TalkBack while a sheet is open', async () => {
  await renderApp({customers: buildRoute(1)});

  await pressButton(/^Stop 1/);

  const [hiddenView] = screen.root.findAll(
    ({type, props}) =>
      type === 'View' &&
      props.importantForAccessibility === 'no-hide-descendants',
  );
  expect(hiddenView).toContainElement(
    screen.getByLabelText('Next stop', {includeHiddenElements: true}),
  );
});
