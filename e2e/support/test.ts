import {
  type BrowserContext,
  expect,
  test as baseTest,
} from '@playwright/test';
import type { Account } from './Account';
import { METRO_URL, PREVIEW_URL } from './environment';
import { Phone } from './Phone';

/** The browser's reports of failed requests, and the remarks of libraries' web builds on what a phone needs. */
const BROWSER_ONLY_MESSAGES =
  /Failed to load resource|WebSocket|props\.pointerEvents is deprecated|"shadow\*" style props|useNativeDriver|Reduced motion setting|could not find scrollable ref/;

function createStorageState({ session }: Account) {
  const localStorage = [
    { name: 'keychain.token', value: session.token },
    { name: 'app.session/user', value: JSON.stringify(session.user) },
  ];
  return { cookies: [], origins: [{ origin: METRO_URL, localStorage }] };
}

type Fixtures = {
  /** Opens the app on a new phone, signed in as `account` if given. A logged warning fails the test. */
  openApp: (account?: Account) => Promise<Phone>;
};

export const test = baseTest.extend<Fixtures>({
  async openApp({ browser, locale }, use) {
    const contexts: BrowserContext[] = [];
    const loggedProblems: string[] = [];

    await use(async account => {
      const context = await browser.newContext({
        storageState: account && createStorageState(account),
        reducedMotion: 'reduce',
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => loggedProblems.push(String(error.stack)));
      page.on('console', message => {
        if (
          ['warning', 'error'].includes(message.type()) &&
          !BROWSER_ONLY_MESSAGES.test(message.text())
        ) {
          loggedProblems.push(message.text());
        }
      });
      await page.goto(PREVIEW_URL);
      return new Phone(page, String(locale).slice(0, 2));
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(loggedProblems).toEqual([]);
  },
});

export { expect };
