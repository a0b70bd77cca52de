import type { Phone } from './Phone';

/** The app prefetches in the background, and saves its cache at most once a second. */
const CACHE_SAVE_DELAY_MS = 2500;

export async function goOffline(phone: Phone) {
  await phone.waitForData();
  await phone.page.waitForTimeout(CACHE_SAVE_DELAY_MS);
  await phone.setAirplaneMode(true);
}

/** Lets the next POST reach the server, and drops its response. Returns a counter of the POSTs. */
export async function dropNextResponse({ page }: Phone, urlPattern: string) {
  let attemptCount = 0;
  await page.route(urlPattern, async route => {
    if (route.request().method() !== 'POST' || ++attemptCount > 1) {
      return route.fallback();
    }
    await route.fetch();
    return route.abort();
  });
  return () => attemptCount;
}

/** Answers each POST with a 422. Returns the function that stops doing so. */
export async function refuseRequests(
  { page }: Phone,
  urlPattern: string,
  message: string,
) {
  await page.route(urlPattern, route =>
    route.request().method() === 'POST'
      ? route.fulfill({ status: 422, json: { code: 'invalid_input', message } })
      : route.fallback(),
  );
  return () => page.unroute(urlPattern);
}

/** Stores `count` copies of the only queued write, each for a new record, and restarts the app. */
export async function copyQueuedWrite(phone: Phone, count: number) {
  await phone.page.evaluate(copyCount => {
    const [key = ''] = Object.keys(localStorage).filter(name =>
      name.startsWith('app.queue/'),
    );
    const json = String(localStorage.getItem(key));
    const recordId = JSON.parse(json).write.record.id;
    for (let index = 1; index <= copyCount; index++) {
      const entry = JSON.parse(json.replaceAll(recordId, crypto.randomUUID()));
      entry.write.sequence += index;
      localStorage.setItem(
        key.replace(/\d+$/, entry.write.sequence),
        JSON.stringify(entry),
      );
    }
  }, count);
  await phone.restart();
}
