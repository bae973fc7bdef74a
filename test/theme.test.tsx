import {screen} from '@testing-library/react-native';
import {useColorScheme} from 'react-native';
import {DARK_COLORS, LIGHT_COLORS} from '@/shared/theme/colors';
import {renderApp} from './renderApp';

test.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('follows the system’s %s color scheme', async (colorScheme, colors) => {
  useColorScheme.mockReturnValue(colorScheme);

  await renderApp();

  expect(screen.getByLabelText('Route status')).toHaveStyle({
    backgroundColor: colors.card,
  });
});
