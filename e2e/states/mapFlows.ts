import {expect} from '@playwright/test';
import {
  addCustomer,
  dragMap,
  expectText,
  getButton,
  getByName,
  HOUSE_OFFSETS,
  longPressMap,
  openTab,
  press,
  pressButton,
  pressCardButton,
} from '../support/interactions';
import {expireNotice, setPreviewOptions, waitForIdle} from '../support/preview';

/** Uses the keyboard, because a short screen has no zoom buttons. */
async function zoomOut(page, levelCount) {
  for (let level = 0; level < levelCount; level += 1) {
    await getByName(page, 'region', 'Route map').press('-');
    await waitForIdle(page);
  }
  await getByName(page, 'region', 'Route map').blur();
  // The next fix centers the camera on the driver again.
  await page.clock.fastForward(1000);
}

/** The marker may be under the card on a short screen, so no pointer is used. */
async function openMarkerSheet(page, markerName) {
  await page
    .getByRole('button', {name: markerName})
    .first()
    .dispatchEvent('click');
  await expect(getByName(page, 'dialog', 'Stop details')).toBeVisible();
}

async function closeSheet(page) {
  await getButton(page, 'Close').click({position: {x: 10, y: 10}});
  await expect(page.getByRole('dialog')).toBeHidden();
}

export const MAP_FLOWS = [
  {
    showsCustomerText: true,
    states: {
      map: async page => {
        await expectText(page, /^\d+ m$/);
      },
      'marker-sheet': async page => {
        await openMarkerSheet(page, /^Stop .*, next$/);
      },
      'map-other-day': async page => {
        await closeSheet(page);
        await press(page, 'radio', 'Sat');
        await expectText(page, 'Back to today');
      },
      'marker-sheet-other-day': async page => {
        await openMarkerSheet(page, /^Stop /);
      },
      'map-delivered-undo': async page => {
        await closeSheet(page);
        await pressButton(page, 'Back to today');
        await pressCardButton(page, 'Delivered');
        await expect(getButton(page, 'Undo')).toBeVisible();
      },
      'marker-sheet-delivered': async page => {
        await expireNotice(page);
        await openMarkerSheet(page, /^Stop .*, delivered$/);
      },
    },
  },
  {
    states: {
      'map-traffic': async page => {
        await press(page, 'switch', 'Traffic');
        await expect(getByName(page, 'switch', 'Traffic')).toBeChecked();
      },
      'map-nearest': async page => {
        await press(page, 'switch', 'Traffic');
        await pressButton(page, 'Next stop by: Route order');
        await expectText(page, 'Nearest');
      },
      'map-edge-indicator': async page => {
        await dragMap(page, {x: -150, y: 300});
        await expect(getButton(page, /^Show next stop/)).toBeVisible();
      },
    },
  },
  {
    states: {
      'map-heading-up': async page => {
        await press(page, 'switch', 'Heading up');
        await setPreviewOptions(page, {drive: 'playing'});
        await expectText(page, /on the (left|right)/);
        // Without further fixes, the app keeps the heading of the last one.
        await setPreviewOptions(page, {drive: 'paused', location: 'searching'});
      },
    },
  },
  {
    options: {location: 'searching'},
    states: {
      'map-location-searching': async page => {
        await expectText(page, 'Finding your location');
      },
      'map-location-denied': async page => {
        await setPreviewOptions(page, {location: 'denied'});
        await expectText(page, 'Allow location');
      },
      'marker-sheet-skipped': async page => {
        await openMarkerSheet(page, /^Stop .*, skipped$/);
      },
      'marker-sheet-flats': async page => {
        await closeSheet(page);
        await openMarkerSheet(page, /^Stop .*Flat 1/);
        await expectText(page, 'Also at this spot');
      },
      'map-location-unavailable-offline': async page => {
        await closeSheet(page);
        await setPreviewOptions(page, {
          location: 'unavailable',
          network: 'offline',
        });
        await expectText(page, 'No GPS position');
      },
      'map-offline': async page => {
        await setPreviewOptions(page, {location: 'granted'});
        await expectText(page, 'Map offline');
      },
    },
  },
  {
    options: {scenario: 'empty'},
    states: {
      'map-no-stops': async page => {
        await addCustomer(page, HOUSE_OFFSETS[0], 'Weekend');
        await expectText(page, 'No deliveries scheduled today');
      },
      'today-no-stops': async page => {
        await expireNotice(page);
        await openTab(page, 'Today');
        await expect(getButton(page, 'See tomorrow')).toBeVisible();
      },
      'map-other-day-no-stops': async page => {
        await pressButton(page, 'See tomorrow');
        await openTab(page, 'Map');
        await expect(getByName(page, 'region', 'Selected day')).toBeVisible();
      },
      'map-route-complete': async page => {
        await pressButton(page, 'Back to today');
        await addCustomer(page, HOUSE_OFFSETS[1]);
        await pressCardButton(page, 'Delivered');
        await expectText(page, 'Route complete');
      },
      'today-route-complete': async page => {
        await expireNotice(page);
        await pressCardButton(page, 'Review today');
        await expectText(page, '0/1 remaining');
      },
      'map-new-day': async page => {
        await openTab(page, 'Map');
        await page.clock.fastForward('24:00:00');
        await expectText(page, /new day/i);
      },
    },
  },
  {
    options: {scenario: 'large'},
    states: {
      'map-large-street': async page => {
        await expectText(page, /^\d+ m$/);
      },
      'map-large-neighborhood': async page => {
        await zoomOut(page, 2);
        await expect(getButton(page, /^\d+ stops$/).first()).toBeAttached();
      },
      'map-large-whole-route': async page => {
        await zoomOut(page, 2);
      },
      'map-long-press-zoomed-in': async page => {
        await zoomOut(page, 1);
        await longPressMap(page, {x: 0, y: 0}, page.getByText('Zoomed in.'));
      },
    },
  },
];
