import {expect} from '@playwright/test';
import {
  expectText,
  getButton,
  getByName,
  openTab,
  press,
  pressButton,
} from '../support/interactions';
import {expireNotice, setPreviewOptions} from '../support/preview';

async function openPastLog(page) {
  await pressButton(page, /October 11|11 October/);
}

export const TODAY_FLOWS = [
  {
    showsCustomerText: true,
    states: {
      today: async page => {
        await openTab(page, 'Today');
        await expectText(page, /\d+ remaining/);
      },
      'today-skipped-undo': async page => {
        await getButton(page, /^Skip .+/)
          .first()
          .click();
        await expect(getButton(page, 'Undo')).toBeVisible();
      },
      'today-other-day': async page => {
        await expireNotice(page);
        await openTab(page, 'Map');
        await press(page, 'radio', 'Sat');
        await openTab(page, 'Today');
        await expect(getByName(page, 'heading', 'Saturday')).toBeVisible();
      },
    },
  },
  {
    options: {scenario: 'large'},
    states: {
      'today-large': async page => {
        await openTab(page, 'Today');
        await expectText(page, /\d{4} remaining/);
      },
      'customers-large': async page => {
        await openTab(page, 'Customers');
        await expectText(page, /3,?000 on the route/);
      },
      'logs-large': async page => {
        await openTab(page, 'Logs');
        await expectText(page, /\d{4} delivered/);
      },
    },
  },
];

export const LOG_FLOWS = [
  {
    showsCustomerText: true,
    states: {
      logs: async page => {
        await openTab(page, 'Logs');
        await expectText(page, 'October 2026');
      },
      'day-log-today': async page => {
        await pressButton(page, /October 12|12 October/);
        await expect(page.getByRole('listitem').first()).toBeVisible();
      },
      'day-log': async page => {
        await pressButton(page, 'Back');
        await openPastLog(page);
        await expect(page.getByRole('listitem').first()).toBeVisible();
      },
    },
  },
  {
    options: {storage: 'failLogReads'},
    states: {
      'logs-unreadable': async page => {
        await openTab(page, 'Logs');
        await expectText(page, 'Your logs can’t be opened');
      },
      'day-log-unreadable': async page => {
        await setPreviewOptions(page, {storage: 'ok'});
        await pressButton(page, 'Try again');
        await expectText(page, 'October 2026');
        await setPreviewOptions(page, {storage: 'failLogReads'});
        await openPastLog(page);
        await expectText(page, 'This day’s log can’t be opened');
      },
      'day-log-loading': async page => {
        await setPreviewOptions(page, {storage: 'slow'});
        await pressButton(page, 'Try again');
        await expect(getByName(page, 'progressbar', 'Loading')).toBeVisible();
      },
    },
  },
  {
    options: {storage: 'failLogReads'},
    states: {
      'logs-loading': async page => {
        await openTab(page, 'Logs');
        await expectText(page, 'Your logs can’t be opened');
        await setPreviewOptions(page, {storage: 'slow'});
        await pressButton(page, 'Try again');
        await expect(getByName(page, 'progressbar', 'Loading')).toBeVisible();
      },
    },
  },
];
