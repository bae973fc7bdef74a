import {test} from '@playwright/test';
import {extendLongTimeouts, openPreview, waitForIdle} from '../support/preview';
import {CUSTOMER_FLOWS} from './customerFlows';
import {FORM_FLOWS} from './formFlows';
import {MAP_FLOWS} from './mapFlows';
import {STARTUP_FLOWS} from './startupFlows';
import {LOG_FLOWS, TODAY_FLOWS} from './tabFlows';

/**
 * Every screen and state. A flow is one page load:
 * - `options`: the preview's URL parameters.
 * - `showsCustomerText`: the flow is also captured with long text.
 * - `states`: by name and in order, a function that goes from the previous
 *   state to this one and asserts that it is shown.
 */
export const FLOWS = [
  ...STARTUP_FLOWS,
  ...MAP_FLOWS,
  ...TODAY_FLOWS,
  ...CUSTOMER_FLOWS,
  ...FORM_FLOWS,
  ...LOG_FLOWS,
];

export const THEMES = ['light', 'dark'];

export function getFlowTitle(flow) {
  return Object.keys(flow.states).join(', ');
}

/** Calls `onState(stateName, theme)` for each state of `flow` in each theme. */
export async function visitStates(page, flow, themes, onState) {
  await extendLongTimeouts(page);
  await openPreview(page, flow.options);
  // Each state starts in the previous state's theme, which saves a redraw.
  const orderedThemes = [...themes];
  for (const [stateName, enterState] of Object.entries(flow.states)) {
    await test.step(stateName, async () => {
      await enterState(page);
      for (const theme of orderedThemes) {
        await page.emulateMedia({colorScheme: theme});
        await waitForIdle(page);
        await onState(stateName, theme);
      }
      orderedThemes.reverse();
    });
  }
}
