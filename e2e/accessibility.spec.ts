import AxeBuilder from '@axe-core/playwright';
import { openScene, SCENES } from './scenes';
import { expect, test } from './support/test';

const RULES = [
  'aria-command-name',
  'aria-dialog-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'image-alt',
  'label',
  'link-name',
  'role-img-alt',
];

for (const scene of SCENES) {
  test(`${scene.name} has labelled controls and enough contrast`, async ({
    openApp,
  }) => {
    const { page } = await openScene(scene, openApp);

    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      const { violations } = await new AxeBuilder({ page })
        .include('#root')
        .withRules(RULES)
        .analyze();

      expect(
        violations.flatMap(({ id, nodes }) =>
          nodes.map(
            node => `${colorScheme} ${id}: ${node.html} ${node.failureSummary}`,
          ),
        ),
      ).toEqual([]);
    }
  });
}
