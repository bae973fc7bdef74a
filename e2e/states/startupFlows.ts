import {expect} from '@playwright/test';
import {
  enterText,
  expectText,
  getButton,
  getByName,
  openTab,
  pressButton,
} from '../support/interactions';

/** Makes the customer search throw while it renders. */
async function causeRenderError(page) {
  await openTab(page, 'Customers');
  await page.evaluate(() => {
    // React logs the error that the boundary catches.
    console.error = () => {};
    String.prototype.normalize = () => {
      throw new Error('Injected render error.');
    };
  });
  await enterText(page, 'Search name or address', 'é');
}

export const STARTUP_FLOWS = [
  {
    options: {storage: 'slow'},
    states: {
      'startup-loading': async page => {
        await expect(getByName(page, 'progressbar', 'Loading')).toBeVisible();
      },
    },
  },
  {
    options: {storage: 'failReads'},
    states: {
      'startup-unreadable': async page => {
        await expectText(page, 'Your route can’t be opened');
      },
    },
  },
  {
    options: {storage: 'newerFormat'},
    states: {
      'startup-newer-format': async page => {
        await expectText(page, 'Update Porchlight');
      },
    },
  },
  {
    states: {
      crash: async page => {
        await causeRenderError(page);
        await expectText(page, 'Something went wrong');
      },
    },
  },
  {
    options: {scenario: 'empty'},
    states: {
      'map-empty': async page => {
        await expectText(page, 'Long-press a house');
      },
      'today-empty': async page => {
        await openTab(page, 'Today');
        await expect(getButton(page, 'Open the map')).toBeVisible();
      },
      'customers-empty': async page => {
        await openTab(page, 'Customers');
        await expect(getButton(page, 'Add customer')).toBeVisible();
      },
      'logs-empty': async page => {
        await openTab(page, 'Logs');
        await expectText(page, 'No logs yet');
      },
    },
  },
  {
    options: {storage: 'failTodayRead'},
    states: {
      'map-log-unreadable': async page => {
        await expect(getButton(page, 'Try again')).toBeVisible();
      },
      'today-log-unreadable': async page => {
        await openTab(page, 'Today');
        await expect(page.getByRole('alert')).toBeVisible();
      },
    },
  },
  {
    options: {storage: 'failWrites'},
    states: {
      'map-write-failed': async page => {
        await pressButton(page, 'Delivered');
        await expectText(page, 'Changes aren’t saved yet');
      },
      'today-write-failed': async page => {
        await openTab(page, 'Today');
        await expect(getButton(page, 'Retry')).toBeVisible();
      },
    },
  },
];
