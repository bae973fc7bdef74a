import AxeBuilder from '@axe-core/playwright';
import {expect} from '@playwright/test';
import {FLOWS, getFlowTitle, THEMES, visitStates} from './states/flows';
import {test} from './support/fixtures';

async function findSeriousViolations(page) {
  const {violations} = await new AxeBuilder({page})
    // The preview has no frames, so axe needs no second page to merge results.
    .setLegacyMode()
    .options({resultTypes: ['violations']})
    .analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(({html, failureSummary}) => `${id}: ${html} ${failureSummary}`),
    );
}

test.describe('axe finds no serious or critical violation', () => {
  for (const flow of FLOWS) {
    test(getFlowTitle(flow), async ({page}) => {
      await visitStates(page, flow, THEMES, async (stateName, theme) => {
        const violations = await findSeriousViolations(page);
        expect.soft(violations, `${stateName}, ${theme} theme`).toEqual([]);
      });
    });
  }
});
