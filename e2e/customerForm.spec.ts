import {expect} from '@playwright/test';
import {test} from './support/fixtures';
import {
  getByName,
  openNewCustomerForm,
  pressButton,
} from './support/interactions';
import {openPreview, waitForIdle} from './support/preview';

test('a house number is typed in front of a suggested street', async ({
  page,
}) => {
  await openPreview(page, {network: 'offline'});
  await openNewCustomerForm(page);

  await pressButton(page, 'Juniper Avenue');
  await waitForIdle(page);
  await page.keyboard.type('12');

  await expect(getByName(page, 'textbox', 'Address')).toHaveValue(
    '12 Juniper Avenue',
  );
});
