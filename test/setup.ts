import '@shopify/flash-list/jestSetup';
import {format} from 'node:util';
import {setUpTests} from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

setUpTests();

/** @gorhom/bottom-sheet causes both warnings under Jest. */
const IGNORED_WARNING_PATTERN =
  /Dependencies should only be used on the web|Couldn't find the scrollable node handle id/;

const consoleMessages: string[] = [];

function recordConsoleMessage(...values: unknown[]) {
  const message = format(...values);
  if (!IGNORED_WARNING_PATTERN.test(message)) {
    consoleMessages.push(message);
  }
}

console.warn = recordConsoleMessage;
console.error = recordConsoleMessage;

// A test that expects a message spies on `console` itself.
afterEach(() => {
  expect(consoleMessages.splice(0)).toEqual([]);
});
