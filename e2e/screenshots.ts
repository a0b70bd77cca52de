// Writes out/screenshots/<variant>/<scene>.png. Select with --grep, e.g. "light-en-390.*budgets".
import { openScene, SCENES } from './scenes';
import { test } from './support/test';

const LOCALES = ['en-GB', 'es-ES'];
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 360, height: 640 },
];

for (const colorScheme of ['light', 'dark'] as const) {
  for (const locale of LOCALES) {
    for (const viewport of VIEWPORTS) {
      const variant = `${colorScheme}-${locale.slice(0, 2)}-${viewport.width}`;
      test.describe(variant, () => {
        test.use({ colorScheme, locale, viewport });
        for (const scene of SCENES) {
          test(scene.name, async ({ openApp }) => {
            const { page } = await openScene(scene, openApp);
            await page.screenshot({
              path: `out/screenshots/${variant}/${scene.name}.png`,
            });
          });
        }
      });
    }
  }
}
