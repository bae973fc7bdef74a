import {expect} from '@playwright/test';
import {waitForIdle} from './preview';

export function getByName(scope, role, name) {
  return scope.getByRole(role, {name, exact: true});
}

export function getButton(scope, name) {
  return getByName(scope, 'button', name);
}

export function getNextStopCard(page) {
  return getByName(page, 'region', 'Next stop');
}

export function getStopRows(page) {
  return page.getByRole('button', {name: /, stop \d+/});
}

export async function press(scope, role, name) {
  await getByName(scope, role, name).click();
}

export async function pressButton(scope, name) {
  await press(scope, 'button', name);
}

/** Advances the clock first, because the card ignores a repeated tap. */
export async function pressCardButton(page, name) {
  await page.clock.fastForward(1000);
  await pressButton(page, name);
}

export async function openTab(page, name) {
  await press(page, 'tab', name);
}

export async function enterText(page, label, text) {
  await getByName(page, 'textbox', label).fill(text);
}

export async function expectText(scope, text) {
  await expect(
    scope.getByText(text).filter({visible: true}).first(),
  ).toBeVisible();
}

export async function getCenter(locator) {
  const {x, y, width, height} = await locator.boundingBox();
  return {x: x + width / 2, y: y + height / 2};
}

/** Returns the uncovered map point nearest to `offset` from the position dot. */
async function findMapPoint(page, offset = {x: 0, y: 0}) {
  const positionDot = getByName(page, 'img', 'Your position');
  await expect(positionDot).toBeVisible();
  await waitForIdle(page);
  const origin = await getCenter(positionDot);
  return page.evaluate(
    target => {
      const getDistance = ({x, y}) => Math.hypot(x - target.x, y - target.y);
      const points = [];
      for (let x = 0; x < innerWidth; x += 4) {
        for (let y = 0; y < innerHeight; y += 4) {
          points.push({x, y});
        }
      }
      return points
        .sort((a, b) => getDistance(a) - getDistance(b))
        .find(({x, y}) => document.elementFromPoint(x, y)?.matches('canvas'));
    },
    {x: origin.x + offset.x, y: origin.y + offset.y},
  );
}

/** Holds the pointer down until `result` is visible. */
export async function longPressMap(page, offset, result) {
  const {x, y} = await findMapPoint(page, offset);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await expect(result).toBeVisible();
  await waitForIdle(page);
  await page.mouse.up();
}

export async function dragMap(page, {x: deltaX, y: deltaY}) {
  const {x, y} = await findMapPoint(page);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + deltaX, y + deltaY, {steps: 5});
  // Releasing a moving pointer would add inertia.
  await page.clock.fastForward(500);
  await page.mouse.up();
  await waitForIdle(page);
}

/** Pixel offsets from the position dot to houses in the empty scenario. */
export const HOUSE_OFFSETS = [
  {x: -50, y: 0},
  {x: 50, y: -50},
  {x: -50, y: -100},
];

export async function openNewCustomerForm(page, offset = HOUSE_OFFSETS[0]) {
  await longPressMap(page, offset, getByName(page, 'heading', 'New customer'));
}

/** Saves the house at `offset` and returns its looked-up address. */
export async function addCustomer(page, offset, dayPreset = 'Every day') {
  await openNewCustomerForm(page, offset);
  const addressInput = getByName(page, 'textbox', 'Address');
  await expect(addressInput).toHaveValue(/Avenue$/);
  const address = await addressInput.inputValue();
  await pressButton(page, dayPreset);
  await pressButton(page, 'Save');
  await expect(addressInput).toBeHidden();
  return address;
}

/** Presses the drag handle of the stop at `address`; the pointer stays down. */
export async function startStopDrag(page, address) {
  await waitForIdle(page);
  const checkbox = await getByName(page, 'checkbox', address).boundingBox();
  // The handle is hidden from the accessibility tree. It is left of the checkbox.
  const handle = {x: checkbox.x - 16, y: checkbox.y + checkbox.height / 2};
  await page.mouse.move(handle.x, handle.y);
  await page.mouse.down();
  await waitForIdle(page);
  return handle;
}

/** Returns the addresses of the mounted rows on Today, in route order. */
export async function getStopAddresses(page) {
  return page
    .getByRole('checkbox')
    .evaluateAll(checkboxes => checkboxes.map(({ariaLabel}) => ariaLabel));
}
