import path from 'node:path';
import {FLOWS, getFlowTitle, THEMES, visitStates} from '../states/flows';
import {PROJECT_ROOT} from '../support/baseConfig';
import {test} from '../support/fixtures';

for (const flow of FLOWS) {
  const tag = flow.showsCustomerText ? ['@customer-text'] : [];

  test(getFlowTitle(flow), {tag}, async ({page}, {project}) => {
    const {previewOptions, themes = THEMES} = project.metadata;
    const options = {...flow.options, ...previewOptions};

    await visitStates(page, {...flow, options}, themes, (stateName, theme) =>
      page.screenshot({
        path: path.join(
          PROJECT_ROOT,
          `build/screenshots/${project.name}-${theme}/${stateName}.png`,
        ),
      }),
    );
  });
}
