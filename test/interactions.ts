import {act, fireEvent, screen, within} from '@testing-library/react-native';

type Name = string | RegExp;

export async function press(role: string, name: Name) {
  const element = screen.getByRole(role, {name});
  await act(async () => fireEvent.press(element));
}

export const pressButton = (name: Name) => press('button', name);
export const openTab = (name: string) => press('tab', name);

export async function enterText(label: string, text: string) {
  const input = screen.getByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

/** `value` is YYYY-MM-DD or HH:mm. */
export async function pickDateOrTime(label: string, value: string) {
  await pressButton(new RegExp(`^${label}: `));
  await enterText(`${label} picker`, value);
}

export function advanceTime(milliseconds: number) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export async function openCustomer(address: string) {
  await openTab('Customers');
  await pressButton(address);
}

/** Returns the labels of the mounted stop markers, ordered by stop number. */
export function getMarkerLabels(): string[] {
  return screen
    .queryAllByLabelText(/^Stop \d+, /)
    .map(marker => marker.props.accessibilityLabel)
    .sort((a, b) => a.localeCompare(b, 'en', {numeric: true}));
}

/** Returns the circle of the marker whose label matches `name`. */
export function getMarkerBadge(name: Name) {
  const number = within(screen.getByRole('button', {name})).getByText(/^\d+$/);
  let badge = number.parent;
  while (typeof badge.type !== 'string') {
    badge = badge.parent;
  }
  return badge;
}

/** Returns queries that are scoped to the card, sheet or section with `label`. */
export function withinRegion(label: string) {
  return within(screen.getByLabelText(label));
}

/** Presses twice before React or storage can respond to the first press. */
export async function doublePressButton(name: Name) {
  const button = screen.getByRole('button', {name});
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

/** Returns the "<n> Maple Avenue" texts on screen as house numbers, in order. */
export function getHouseNumbers(): number[] {
  return screen
    .queryAllByText(/^\d+ Maple Avenue$/)
    .map(text => parseInt(text.props.children, 10));
}
