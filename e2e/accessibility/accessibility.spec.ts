import { findAxeViolations, findControlViolations } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { SCENARIOS } from '../walkthrough/scenarios';
import { runScenario, SCENARIO_TIMEOUT_MS } from '../walkthrough/walkthrough';

test.describe.configure({ timeout: SCENARIO_TIMEOUT_MS });
test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const scenario of SCENARIOS) {
  test(`every state is accessible: ${scenario.name}`, ({ openPhone }) =>
    runScenario(scenario, {
      openPhone,
      language: 'en',
      async onState({ page }, stateName) {
        expect.soft(await findAxeViolations(page), stateName).toEqual([]);
        expect.soft(await findControlViolations(page), stateName).toEqual([]);
      },
    }));
}
