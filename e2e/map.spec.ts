import {expect} from '@playwright/test';
import {test} from './support/fixtures';
import {
  addCustomer,
  dragMap,
  getButton,
  getByName,
  getCenter,
  getNextStopCard,
  HOUSE_OFFSETS,
  openTab,
  pressButton,
} from './support/interactions';
import {openPreview, setPreviewOptions, waitForIdle} from './support/preview';

/** Returns the distance in pixels from the position dot to `point`. */
async function getDotDistance(page, point) {
  const {x, y} = await getDotCenter(page);
  return Math.hypot(x - point.x, y - point.y);
}

async function getDotCenter(page) {
  return getCenter(getByName(page, 'img', 'Your position'));
}

async function openMap(page) {
  await openPreview(page);
  await expect(getByName(page, 'img', 'Your position')).toBeVisible();
  await waitForIdle(page);
}

/** Drives until the card's distance has changed twice, then stops. */
async function driveForward(page) {
  const distance = getNextStopCard(page).getByText(/^\d+ m$/);
  await setPreviewOptions(page, {drive: 'playing'});
  for (let fixCount = 0; fixCount < 2; fixCount += 1) {
    await expect(distance).not.toHaveText(await distance.textContent());
  }
  await setPreviewOptions(page, {drive: 'paused'});
  await waitForIdle(page);
}

test('a house added by a long-press is still there after a reload', async ({
  page,
}) => {
  await openPreview(page, {scenario: 'empty'});
  const address = await addCustomer(page, HOUSE_OFFSETS[0]);

  await page.reload();

  await expect(getButton(page, `Stop 1, ${address}, next`)).toBeVisible();
  await openTab(page, 'Customers');
  await expect(page.getByText('1 on the route')).toBeVisible();
});

test('a drag ends follow mode', async ({page}) => {
  await openMap(page);
  const marker = getButton(page, /^Stop .*, next$/);
  await dragMap(page, {x: 60, y: 80});
  const markerCenter = await getCenter(marker);

  await driveForward(page);

  expect(await getCenter(marker)).toEqual(markerCenter);
});

test('Recentre restores follow mode after a drag', async ({page}) => {
  await openMap(page);
  const followPoint = await getDotCenter(page);
  await dragMap(page, {x: 60, y: 80});
  expect(await getDotDistance(page, followPoint)).toBeGreaterThan(50);

  await pressButton(page, 'Recentre');
  await driveForward(page);

  await expect.poll(() => getDotDistance(page, followPoint)).toBeLessThan(2);
});
