import { expect, type Page } from '@playwright/test';
import { createInstance } from 'i18next';
import { en } from '@/shared/i18n/en';
import { es } from '@/shared/i18n/es';

type Name = string | RegExp;

/** The app in one browser context. Locators match only what is visible, since covered screens stay mounted. */
export class Phone {
  /** Translates a key as this phone does, for steps that run in both languages. */
  readonly t: (key: string, values?: Record<string, unknown>) => string;

  constructor(
    readonly page: Page,
    language: string,
  ) {
    const i18n = createInstance();
    void i18n.init({
      lng: language,
      resources: { en: { translation: en }, es: { translation: es } },
      interpolation: { escapeValue: false },
      initAsync: false,
    });
    this.t = (key, values) => i18n.t(key, values ?? {});
  }

  /** A string matches the whole text. */
  getText(text: Name) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** A string matches the whole name; a row's name is all of its text, so use `tapText` for it. */
  getButton(name: Name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(label: Name) {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  /** Where several match, these use the last: the one in the sheet or dialog in front. */
  tapButton(name: Name) {
    return this.getButton(name).last().click();
  }

  tapText(text: Name) {
    return this.getText(text).last().click();
  }

  fillField(label: Name, value: string) {
    return this.getField(label).last().fill(value);
  }

  /** A bottom tab, or a tab of the project screen. */
  openTab(name: string) {
    return this.page
      .getByRole('tab')
      .filter({ has: this.page.getByText(name, { exact: true }) })
      .click();
  }

  /** Opens a project from the contractor's home screen, optionally on the tab `projects.tabs.<tab>`. */
  async openProject(name: string, tab?: string) {
    await this.openTab(this.t('common.tabs.projects'));
    await this.page.getByRole('searchbox').fill(name);
    await this.tapText(name);
    if (tab) {
      await this.openTab(this.t(`projects.tabs.${tab}`));
    }
  }

  /** Opens a project from the client's home screen. */
  async openClientProject(name: string, tab: string) {
    await this.getText(name).first().click();
    await this.openTab(this.t(`projects.tabs.${tab}`));
  }

  /** Airplane mode cuts the API and the socket, but not Metro, so `restart` still works. */
  setAirplaneMode(isOn: boolean) {
    return this.setPreviewState('isAirplaneModeOn', isOn);
  }

  async restart() {
    await this.page.reload();
  }

  /** See `dev/previewState.ts` for the fields. */
  async setPreviewState(field: string, value: unknown) {
    await this.page.evaluate(
      ([key, json]) => {
        localStorage.setItem(key, json);
        window.dispatchEvent(new StorageEvent('storage'));
      },
      [`preview.${field}`, JSON.stringify(value)] as const,
    );
  }

  async getPreviewState<Value>(field: string): Promise<Value | null> {
    const key = `preview.${field}`;
    const json = await this.page.evaluate(
      name => localStorage.getItem(name),
      key,
    );
    return JSON.parse(json ?? 'null');
  }

  async waitForData() {
    await expect(
      this.page.getByTestId('skeleton').filter({ visible: true }),
    ).toHaveCount(0);
  }
}
