import {expect} from '@playwright/test';
import {
  enterText,
  expectText,
  getButton,
  getByName,
  getNextStopCard,
  openNewCustomerForm,
  openTab,
  pressButton,
} from '../support/interactions';
import {setPreviewOptions} from '../support/preview';

async function openAddressForm(page) {
  await openTab(page, 'Customers');
  await pressButton(page, 'Add customer');
  await expectText(page, 'Place pin');
}

async function enterExistingAddress(page) {
  const address = await getNextStopCard(page)
    .getByText(/^\d+ .* Avenue/)
    .textContent();
  await openAddressForm(page);
  await enterText(page, 'Address', address);
}

export const FORM_FLOWS = [
  {
    options: {scenario: 'empty'},
    states: {
      'customer-form-first': async page => {
        await openNewCustomerForm(page);
        await expect(getByName(page, 'textbox', 'Address')).toHaveValue(
          /Avenue$/,
        );
      },
      'customer-form-errors': async page => {
        await enterText(page, 'Copies', '0');
        await enterText(page, 'Address', '');
        await pressButton(page, 'Save');
        await expectText(page, 'Enter an address');
      },
      'customer-form-copies-error': async page => {
        await getByName(page, 'textbox', 'Copies').focus();
        await expect(page.getByText('Enter 1 to 20 copies')).toBeInViewport();
      },
      'time-picker': async page => {
        await pressButton(page, /^Target time:/);
        await expect(getByName(page, 'dialog', 'Target time')).toBeVisible();
      },
      'discard-confirmation': async page => {
        await pressButton(page, 'Cancel');
        await pressButton(page, 'Back');
        await expect(
          getByName(page, 'dialog', 'Discard your changes?'),
        ).toBeVisible();
      },
    },
  },
  {
    options: {network: 'slow'},
    states: {
      'customer-form-looking-up': async page => {
        await openNewCustomerForm(page);
        await page.getByLabel('Looking up the address').waitFor();
      },
      'pin-adjustment': async page => {
        await pressButton(page, 'Adjust pin');
        await expectText(page, 'Use this spot');
      },
    },
  },
  {
    options: {network: 'offline'},
    states: {
      'customer-form-lookup-failed': async page => {
        await openNewCustomerForm(page);
        await expectText(page, 'No address found');
      },
    },
  },
  {
    states: {
      'customer-form-no-pin': async page => {
        await openAddressForm(page);
      },
      'pin-address-not-found': async page => {
        await enterText(page, 'Address', '9 Nowhere Lane');
        await pressButton(page, 'Find on map');
        await expectText(page, 'Couldn’t look up that address');
      },
    },
  },
  {
    states: {
      'duplicate-pin-confirmation': async page => {
        await enterExistingAddress(page);
        await pressButton(page, 'Save');
        await expect(
          getByName(page, 'dialog', 'Already a customer here'),
        ).toBeVisible();
      },
      'customer-form-save-failed': async page => {
        await setPreviewOptions(page, {storage: 'failWrites'});
        await pressButton(page, 'Save anyway');
        await expectText(page, 'Couldn’t save');
      },
      'customer-form-saving': async page => {
        await setPreviewOptions(page, {storage: 'slow'});
        await pressButton(page, 'Save');
        await pressButton(page, 'Save anyway');
        await expect(getButton(page, 'Save')).toHaveAttribute(
          'aria-busy',
          'true',
        );
      },
    },
  },
  {
    options: {scenario: 'large'},
    states: {
      'customer-form-limit-reached': async page => {
        await openTab(page, 'Customers');
        await pressButton(page, 'Add customer');
        await enterText(page, 'Address', '101 Maple Avenue');
        await pressButton(page, 'Save');
        await pressButton(page, 'Save anyway');
        await expectText(page, 'A route holds up to');
      },
    },
  },
];
