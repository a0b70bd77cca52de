import { expect, test } from './support/test';

test("the preview loads the app's font", async ({ openApp }) => {
  const { page } = await openApp();

  const loadedCount = await page.evaluate(
    async () => (await document.fonts.load('14px Inter-Regular')).length,
  );

  expect(loadedCount).toBe(1);
});
