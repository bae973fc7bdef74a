import {expect} from '@playwright/test';
import {test} from './support/fixtures';
import {
  getButton,
  getNextStopCard,
  getStopRows,
  openTab,
  startStopDrag,
} from './support/interactions';
import {openPreview} from './support/preview';

const NEXT_ROW_NAME = /, stop .*, next$/;

async function readStopRow(row) {
  const label = await row.getAttribute('aria-label');
  const [, address, number] = label.match(/^(.*), stop (\d+)/);
  return {address, number: Number(number)};
}

for (const scenario of ['sample', 'large']) {
  test(`Today opens at the next stop of the ${scenario} route`, async ({
    page,
  }) => {
    await openPreview(page, {scenario});
    const address = await getNextStopCard(page)
      .getByText(/^\d+ .* Avenue/)
      .textContent();

    await openTab(page, 'Today');

    const nextRow = getButton(page, NEXT_ROW_NAME);
    await expect(nextRow).toContainText(address);
    await expect(nextRow).toBeInViewport({ratio: 1});
  });
}

test('a stop held at the bottom edge scrolls the list and drops further down', async ({
  page,
}) => {
  await openPreview(page);
  await openTab(page, 'Today');
  const {address, number} = await readStopRow(getButton(page, NEXT_ROW_NAME));
  const offscreenNumber = number + 12;
  const offscreenRow = getButton(
    page,
    new RegExp(`, stop ${offscreenNumber} `),
  );
  await expect(offscreenRow).not.toBeInViewport();
  const tabBar = await page.getByRole('tablist').boundingBox();

  const handle = await startStopDrag(page, address);
  await page.mouse.move(handle.x, tabBar.y - 10, {steps: 20});
  await expect(offscreenRow).toBeInViewport();
  await page.mouse.up();

  const movedRow = getStopRows(page).filter({hasText: address});
  await expect
    .poll(async () => (await readStopRow(movedRow)).number)
    .toBeGreaterThanOrEqual(offscreenNumber - 1);
});
