// Writes out/screenshots/<theme>-<language>-<width>/<scene>.png. Select with --grep, e.g. "en-GB budgets".
import { openScene, SCENES, waitForLayout } from './scenes';
import { test } from './support/test';

const LOCALES = ['en-GB', 'es-ES'];
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 360, height: 640 },
];

for (const locale of LOCALES) {
  test.describe(locale, () => {
    test.use({ locale });
    for (const scene of SCENES) {
      test(scene.name, async ({ openApp }) => {
        const phone = await openScene(scene, openApp);
        for (const viewport of VIEWPORTS) {
          await phone.page.setViewportSize(viewport);
          for (const colorScheme of ['light', 'dark'] as const) {
            await phone.page.emulateMedia({ colorScheme });
            await waitForLayout(phone);
            const variant = `${colorScheme}-${locale.slice(0, 2)}-${viewport.width}`;
            await phone.page.screenshot({
              path: `out/screenshots/${variant}/${scene.name}.png`,
            });
          }
        }
      });
    }
  });
}
