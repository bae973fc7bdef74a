import {expect} from '@playwright/test';
import {
  enterText,
  expectText,
  getButton,
  getByName,
  openTab,
  press,
  pressButton,
} from '../support/interactions';
import {setPreviewOptions} from '../support/preview';

/** The next stop's customer has tips and complaints. */
async function openNextCustomer(page) {
  await openTab(page, 'Today');
  await pressButton(page, /, stop .*, next$/);
  await expect(getButton(page, 'Edit')).toBeVisible();
}

async function openHistoryRow(page, cardName) {
  await getByName(page, 'region', cardName).getByRole('button').nth(1).click();
}

export const CUSTOMER_FLOWS = [
  {
    showsCustomerText: true,
    states: {
      customers: async page => {
        await openTab(page, 'Customers');
        await expectText(page, '80 on the route');
      },
      'customers-no-results': async page => {
        await enterText(page, 'Search name or address', 'zzz');
        await expectText(page, 'No customers match');
      },
      'customers-search': async page => {
        await enterText(page, 'Search name or address', 'flat');
        await expectText(page, /Flat 3/);
      },
      'customer-detail-no-history': async page => {
        await pressButton(page, /Flat 1/);
        await expectText(page, 'No tips yet');
      },
      'customer-detail-on-vacation': async page => {
        await press(page, 'switch', 'Vacation');
        await pressButton(page, '1 week');
        await pressButton(page, 'Save');
        await expect(getByName(page, 'switch', 'Vacation')).toBeChecked();
      },
    },
  },
  {
    showsCustomerText: true,
    states: {
      'customer-detail': async page => {
        await openNextCustomer(page);
      },
      'customer-detail-history': async page => {
        await getButton(page, 'Delete customer').scrollIntoViewIfNeeded();
      },
      'customer-delete-confirmation': async page => {
        await pressButton(page, 'Delete customer');
        await expect(
          getByName(page, 'dialog', 'Delete this customer?'),
        ).toBeVisible();
      },
      'customer-delete-failed': async page => {
        await setPreviewOptions(page, {storage: 'failWrites'});
        await pressButton(page, 'Delete');
        await expectText(page, 'Couldn’t delete');
      },
      'customer-edit': async page => {
        await setPreviewOptions(page, {storage: 'ok'});
        await pressButton(page, 'Edit');
        await expectText(page, 'Edit customer');
      },
      'customer-edit-scrolled': async page => {
        await getByName(
          page,
          'textbox',
          'Notes (optional)',
        ).scrollIntoViewIfNeeded();
      },
    },
  },
  {
    states: {
      'tip-form': async page => {
        await openNextCustomer(page);
        await pressButton(page, 'Add tip');
        await expectText(page, 'New tip');
      },
      'tip-form-error': async page => {
        await enterText(page, 'Amount', '1,234');
        await pressButton(page, 'Save');
        await expectText(page, 'could mean thousands');
      },
      'date-picker': async page => {
        await pressButton(page, /^Date:/);
        await expect(getByName(page, 'dialog', 'Date')).toBeVisible();
      },
      'tip-edit': async page => {
        await pressButton(page, 'Cancel');
        await pressButton(page, 'Back');
        await pressButton(page, 'Discard');
        await openHistoryRow(page, 'Tips');
        await expectText(page, 'Edit tip');
      },
      'tip-delete-confirmation': async page => {
        await pressButton(page, 'Delete tip');
        await expect(
          getByName(page, 'dialog', 'Delete this tip?'),
        ).toBeVisible();
      },
    },
  },
  {
    showsCustomerText: true,
    states: {
      'complaint-edit': async page => {
        await openNextCustomer(page);
        await openHistoryRow(page, 'Complaints');
        await expectText(page, 'Edit complaint');
      },
      'complaint-delete-confirmation': async page => {
        await pressButton(page, 'Delete complaint');
        await expect(
          getByName(page, 'dialog', 'Delete this complaint?'),
        ).toBeVisible();
      },
      'complaint-form': async page => {
        await pressButton(page.getByRole('dialog'), 'Cancel');
        await pressButton(page, 'Back');
        await pressButton(page, 'Add complaint');
        await expectText(page, 'New complaint');
      },
      'complaint-form-errors': async page => {
        await pressButton(page, 'Save');
        await expectText(page, 'Write what happened');
      },
    },
  },
  {
    states: {
      'vacation-form': async page => {
        await openNextCustomer(page);
        await press(page, 'switch', 'Vacation');
        await expectText(page, 'No end date');
      },
      'vacation-form-end-date': async page => {
        await pressButton(page, '1 week');
        await expectText(page, 'Back on your route');
      },
      'vacation-form-error': async page => {
        await pressButton(page, /^First day away:/);
        await enterText(page, 'First day away', '2026-11-02');
        await pressButton(page, 'Done');
        await pressButton(page, 'Save');
        await expectText(page, 'can’t be before the first day');
      },
      'customer-detail-upcoming-vacation': async page => {
        await pressButton(page, '1 week');
        await pressButton(page, 'Save');
        await expect(getButton(page, /^Cancel vacation/).first()).toBeVisible();
      },
    },
  },
];
