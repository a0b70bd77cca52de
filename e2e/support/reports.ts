import { expect } from '@playwright/test';
import { Account, type Schemas } from './Account';
import type { Phone } from './Phone';

const STORAGE_URLS = '**/dev/storage/*';

export async function listReports(account: Account, projectId: string) {
  const path = `/projects/${projectId}/reports`;
  return (await account.get<Schemas['ReportPage']>(path)).items;
}

type ChosenFile = { name: string; mimeType: string; buffer: Buffer };

/** The first video among the demo client's reports. */
export async function downloadDemoVideo(): Promise<ChosenFile> {
  const client = await Account.signInToDemo('client');
  const { items } = await client.get<{ items: { id: string }[] }>(
    '/portal/projects',
  );
  const reports = await Promise.all(
    items.map(({ id }) => listReports(client, id)),
  );
  const video = reports
    .flat()
    .flatMap(report => report.media)
    .find(media => media.type === 'video');
  const response = await fetch(String(video?.url));
  const buffer = Buffer.from(await response.arrayBuffer());
  return { name: 'site.mp4', mimeType: 'video/mp4', buffer };
}

/** Answers the gallery that `buttonName` opens with `file`. */
export async function chooseFile(
  phone: Phone,
  buttonName: string,
  file: ChosenFile,
) {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tapButton(buttonName);
  await (await chooser).setFiles(file);
}

export async function openComposer(phone: Phone) {
  await phone.openProject('Ruzafa flat', 'reports');
  await phone.tapButton(phone.t('reports.new'));
}

export async function takePhotos(phone: Phone, count: number) {
  for (let number = 1; number <= count; number++) {
    await phone.tapButton(phone.t('media.takePhoto'));
    await expect(
      phone.getButton(phone.t('media.remove.photo', { number })),
    ).toBeAttached();
  }
}

/** Opens the composer from the contractor's home screen, and publishes. */
export async function publishReport(
  phone: Phone,
  text: string,
  photoCount: number,
) {
  await openComposer(phone);
  await phone.fillField(phone.t('reports.form.text'), text);
  await phone.fillField(phone.t('reports.form.percentComplete'), '62');
  await takePhotos(phone, photoCount);
  await phone.tapButton(phone.t('reports.form.publish'));
}

/** Makes every PUT to object storage fail, until `restore` is called. */
export async function breakUploads({ page }: Phone) {
  let attemptCount = 0;
  await page.route(STORAGE_URLS, route => {
    if (route.request().method() !== 'PUT') {
      return route.fallback();
    }
    attemptCount++;
    return route.abort();
  });
  return {
    getAttemptCount: () => attemptCount,
    restore: () => page.unroute(STORAGE_URLS),
  };
}

/** Leaves every PUT to object storage unanswered. */
export function stallUploads({ page }: Phone) {
  return page.route(STORAGE_URLS, () => {});
}

/** Replaces what every PUT sends with as many bytes that are no photo, until `restore` is called. */
export async function corruptUploads({ page }: Phone) {
  let size = 0;
  page.on('request', request => {
    if (request.url().endsWith('/uploads') && request.method() === 'POST') {
      size = request.postDataJSON().size;
    }
  });
  await page.route(STORAGE_URLS, route =>
    route.request().method() === 'PUT'
      ? route.continue({ postData: 'x'.repeat(size) })
      : route.fallback(),
  );
  return { restore: () => page.unroute(STORAGE_URLS) };
}
