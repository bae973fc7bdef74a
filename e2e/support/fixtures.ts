import {test as baseTest, expect} from '@playwright/test';
import {toTimestamp} from './preview';

/** Fails on a console error, a page error or a request that leaves loopback. */
export const test = baseTest.extend({
  async page({page, context}, runTest) {
    const errors = [];
    page.on('console', message => {
      if (message.type() === 'error') {
        errors.push(`Console error: ${message.text()}`);
      }
    });
    page.on('pageerror', error => errors.push(`Page error: ${error.stack}`));
    await context.route(
      url => url.hostname !== '127.0.0.1',
      route => {
        errors.push(`External request: ${route.request().url()}`);
        return route.abort();
      },
    );
    // The clock runs on from this time.
    await page.clock.install({time: toTimestamp('05:12')});

    await runTest(page);

    expect(errors).toEqual([]);
  },
});
