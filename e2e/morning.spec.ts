import {expect} from '@playwright/test';
import {test} from './support/fixtures';
import {
  addCustomer,
  enterText,
  expectText,
  getButton,
  getByName,
  getCenter,
  getNextStopCard,
  getStopAddresses,
  HOUSE_OFFSETS,
  openTab,
  press,
  pressButton,
  startStopDrag,
} from './support/interactions';
import {openPreview, runAtTime, waitForIdle} from './support/preview';

test('a whole morning', async ({page}) => {
  await openPreview(page, {scenario: 'empty'});

  const [first, second, third] =
    await test.step('add three houses', async () => {
      const addresses = [];
      for (const offset of HOUSE_OFFSETS) {
        addresses.push(await addCustomer(page, offset));
      }
      await openTab(page, 'Today');
      await expect.poll(() => getStopAddresses(page)).toEqual(addresses);
      await expectText(page, '3/3 remaining');
      return addresses;
    });

  await test.step('tick the first stop', async () => {
    await runAtTime(page, '05:30', () => press(page, 'checkbox', first));
    await expect(getByName(page, 'checkbox', first)).toBeChecked();
    await expectText(page, '05:30');
    await expectText(page, '2/3 remaining');
  });

  await test.step('skip the second stop and undo it', () =>
    runAtTime(page, '05:40', async () => {
      await pressButton(page, `Skip ${second}`);
      await expectText(page, '1/3 remaining');
      await pressButton(page, 'Undo');
      await expectText(page, '2/3 remaining');
    }));

  await test.step('drag the third stop above the second', async () => {
    const target = await getCenter(getByName(page, 'checkbox', second));
    const handle = await startStopDrag(page, third);
    await page.mouse.move(handle.x, target.y - 10, {steps: 10});
    await waitForIdle(page);
    await page.mouse.up();
    await expect
      .poll(() => getStopAddresses(page))
      .toEqual([first, third, second]);
  });

  await test.step('record a tip', async () => {
    await pressButton(page, new RegExp(`^${third}, stop 2`));
    await pressButton(page, 'Add tip');
    await enterText(page, 'Amount', '2,50');
    await pressButton(page, 'Save');
    await expect(getByName(page, 'region', 'Tips')).toContainText('2.50');
  });

  await test.step('record a complaint', async () => {
    await pressButton(page, 'Add complaint');
    await press(page, 'radio', 'Wet');
    await enterText(page, 'What happened', 'Left in the rain');
    await pressButton(page, 'Save');
    await pressButton(page, 'Back');
    await openTab(page, 'Map');
    await expect(getNextStopCard(page)).toContainText('Left in the rain');
  });

  const thirdMarker = getButton(page, new RegExp(`^Stop \\d, ${third}`));

  await test.step('switch a vacation on from the marker', async () => {
    await thirdMarker.click();
    await press(page, 'switch', 'Vacation');
    await pressButton(page, 'Save');
    await expect(getNextStopCard(page)).toContainText(second);
    await expect(thirdMarker).toBeHidden();
  });

  await test.step('switch the vacation off', async () => {
    await openTab(page, 'Customers');
    await pressButton(page, new RegExp(`^${third}`));
    await press(page, 'switch', 'Vacation');
    await pressButton(page, 'Back');
    await openTab(page, 'Map');
    await expect(thirdMarker).toBeVisible();
  });

  await test.step('find everything after a reload', async () => {
    await waitForIdle(page);
    await page.reload();
    await expect(getNextStopCard(page)).toContainText('Left in the rain');
    await openTab(page, 'Today');
    await expect
      .poll(() => getStopAddresses(page))
      .toEqual([first, third, second]);
    await expectText(page, '05:30');
    await pressButton(page, new RegExp(`^${third}, stop 2`));
    await expect(getByName(page, 'region', 'Tips')).toContainText('2.50');
    await pressButton(page, 'Back');
  });

  await test.step('start the next day with every stop pending', async () => {
    await pressButton(page, `Skip ${second}`);
    await page.clock.fastForward('24:00:00');
    await expectText(page, /^Tuesday/);
    await expectText(page, '3/3 remaining');
  });

  await test.step('read yesterday’s log', async () => {
    await openTab(page, 'Logs');
    await pressButton(page, /^Monday.* 1\/3 delivered/);
    await expect(page.getByRole('listitem')).toHaveText([
      new RegExp(`^${first}.*05:30`),
      new RegExp(`^${third}.*Not delivered`),
      new RegExp(`^${second}.*Skipped`),
    ]);
  });
});
