import {expect} from '@playwright/test';
import {REGULAR_PHONE, SMALL_PHONE} from './support/baseConfig';
import {test} from './support/fixtures';
import {
  addCustomer,
  enterText,
  getButton,
  getNextStopCard,
  HOUSE_OFFSETS,
  openNewCustomerForm,
  pressButton,
} from './support/interactions';
import {extendLongTimeouts, openPreview, waitForIdle} from './support/preview';

async function getButtonBoxes(page) {
  await waitForIdle(page);
  const card = getNextStopCard(page);
  return [
    await getButton(card, 'Skip').boundingBox(),
    await getButton(card, 'Delivered').boundingBox(),
  ];
}

async function addLongTextCustomer(page) {
  await openNewCustomerForm(page);
  await enterText(page, 'Address', 'The Old Coach House, '.repeat(9));
  await pressButton(page, 'Every day');
  await enterText(page, 'Name (optional)', 'Featherstonehaugh '.repeat(4));
  await enterText(page, 'Notes (optional)', 'Mind the gate. '.repeat(30));
  await pressButton(page, 'Save');
}

for (const viewport of [SMALL_PHONE, REGULAR_PHONE]) {
  test.describe(`at ${viewport.width}×${viewport.height}`, () => {
    test.use({viewport});

    test('the buttons keep their position from long text to short text', async ({
      page,
    }) => {
      await openPreview(page, {scenario: 'empty'});
      await addLongTextCustomer(page);
      const shortAddress = await addCustomer(page, HOUSE_OFFSETS[1]);
      await expect(getNextStopCard(page)).toContainText('Coach House');
      const longTextBoxes = await getButtonBoxes(page);

      await pressButton(page, 'Delivered');

      await expect(getNextStopCard(page)).toContainText(shortAddress);
      expect(await getButtonBoxes(page)).toEqual(longTextBoxes);
    });

    test('the Undo notice stays above the buttons', async ({page}) => {
      await extendLongTimeouts(page);
      await openPreview(page, {scenario: 'longText'});

      await pressButton(page, 'Delivered');

      const [skipBox, deliveredBox] = await getButtonBoxes(page);
      const notice = getButton(page, 'Undo').locator('..');
      const {y, height} = await notice.boundingBox();
      expect(y + height).toBeLessThanOrEqual(
        Math.min(skipBox.y, deliveredBox.y),
      );
    });
  });
}
