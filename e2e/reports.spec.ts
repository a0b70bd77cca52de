import { Account } from './support/Account';
import { createSharedProject } from './support/factories';
import type { Phone } from './support/Phone';
import {
  breakUploads,
  chooseFile,
  corruptUploads,
  downloadDemoVideo,
  listReports,
  openComposer,
  publishReport,
  takePhotos,
} from './support/reports';
import { expect, test } from './support/test';

const TEXT = 'Bathroom walls are tiled.';

/** Answers the gallery that `buttonName` opens with a blank picture of `size`. */
async function pickFromGallery(
  phone: Phone,
  buttonName: string,
  size = { width: 400, height: 300 },
) {
  const dataUrl = await phone.page.evaluate(
    canvasSize =>
      Object.assign(document.createElement('canvas'), canvasSize).toDataURL(),
    size,
  );
  await chooseFile(phone, buttonName, {
    name: 'wall.png',
    mimeType: 'image/png',
    buffer: Buffer.from(dataUrl.split(',')[1] ?? '', 'base64'),
  });
  await expect(phone.getButton('Remove photo 1')).toBeVisible();
}

async function dragHorizontally({ page }: Phone, y: number, path: number[]) {
  const [startX = 0, endX = 0] = path;
  await page.mouse.move(startX, y);
  await page.mouse.down();
  await page.mouse.move(endX, y, { steps: 10 });
  await page.mouse.up();
}

test('acceptance check 10: a denied camera explains itself and offers the gallery', async ({
  openApp,
}) => {
  const phone = await openApp((await createSharedProject()).contractor);
  await phone.setPreviewState('cameraPermission', 'denied');
  await openComposer(phone);

  await phone.tapButton('Take photo');

  await expect(phone.getText(/did not allow access/)).toBeVisible();
  await pickFromGallery(phone, 'Choose from gallery');
});

test('acceptance check 11: an eleventh photo is refused with the limit', async ({
  openApp,
}) => {
  const { contractor, project } = await createSharedProject();
  const phone = await openApp(contractor);
  await openComposer(phone);
  await takePhotos(phone, 10);

  await phone.tapButton('Take photo');

  await expect(phone.getText(/The limit is 10 photos/)).toBeInViewport();
  await phone.tapButton('Publish report');
  await expect
    .poll(async () => (await listReports(contractor, project.id))[0]?.media)
    .toHaveLength(10);
});

test("a blocked camera also offers the phone's settings", async ({
  openApp,
}) => {
  const phone = await openApp((await createSharedProject()).contractor);
  await phone.setPreviewState('cameraPermission', 'blocked');
  await openComposer(phone);

  await phone.tapButton('Take photo');
  await expect(phone.getButton('Choose from gallery')).toBeVisible();
  await phone.tapButton('Open settings');

  await takePhotos(phone, 1);
});

test("a report appears on the client's phone, and disappears, without a refresh", async ({
  openApp,
}) => {
  const { contractor, client } = await createSharedProject();
  const clientPhone = await openApp(client);
  await clientPhone.openClientProject('Ruzafa flat', 'reports');
  await expect(clientPhone.getText('No reports yet')).toBeVisible();
  const phone = await openApp(contractor);

  await publishReport(phone, TEXT, 2);

  await expect(clientPhone.getText('62% complete')).toBeVisible();
  await expect(
    clientPhone.getButton('Photo 2 of 2').locator('img'),
  ).toBeAttached();

  await phone.tapButton(/^Actions for the report/);
  await phone.tapText('Delete report');
  await phone.tapButton('Delete');

  await expect(clientPhone.getText('No reports yet')).toBeVisible();
});

test('an upload is retried three times, and then by its button', async ({
  openApp,
}) => {
  const { contractor, project } = await createSharedProject();
  const phone = await openApp(contractor);
  const uploads = await breakUploads(phone);
  await publishReport(phone, TEXT, 1);

  await expect(phone.getButton('Upload failed — retry')).toBeVisible();
  expect(uploads.getAttemptCount()).toBe(4);
  await uploads.restore();
  await phone.tapButton('Upload failed — retry');

  await expect
    .poll(() => listReports(contractor, project.id))
    .toMatchObject([{ text: TEXT, media: [{ type: 'photo' }] }]);
});

test('a refused file shows the cause, and the report is published without it', async ({
  openApp,
}) => {
  const { contractor, project } = await createSharedProject();
  const phone = await openApp(contractor);
  const uploads = await corruptUploads(phone);
  await publishReport(phone, TEXT, 2);

  await phone.tapText(/^File 1 of 2: This file is not a photo/);
  await uploads.restore();
  await phone.tapText('Edit report');
  await phone.tapButton('Remove photo 1');
  await phone.tapButton('Publish report');

  await expect
    .poll(() => listReports(contractor, project.id))
    .toMatchObject([
      { text: TEXT, percentComplete: 62, media: [{ type: 'photo' }] },
    ]);
});

test('a large gallery photo is stored with a 2048 px long edge', async ({
  openApp,
}) => {
  const { contractor, project } = await createSharedProject();
  const phone = await openApp(contractor);
  await openComposer(phone);

  await pickFromGallery(phone, 'Gallery', { width: 4096, height: 3072 });
  await phone.tapButton('Publish report');

  await expect
    .poll(() => listReports(contractor, project.id))
    .toMatchObject([{ media: [{ width: 2048, height: 1536 }] }]);
});

test("a gallery video is uploaded, and plays on the client's phone", async ({
  openApp,
}) => {
  const { contractor, client, project } = await createSharedProject();
  const phone = await openApp(contractor);
  await openComposer(phone);

  await chooseFile(phone, 'Gallery', await downloadDemoVideo());
  await expect(phone.getButton('Remove video 1')).toBeVisible();
  await phone.tapButton('Publish report');

  await expect
    .poll(() => listReports(contractor, project.id))
    .toMatchObject([
      { media: [{ type: 'video', thumbnailUrl: expect.any(String) }] },
    ]);
  const clientPhone = await openApp(client);
  await clientPhone.openClientProject('Ruzafa flat', 'reports');
  await clientPhone.tapButton('Video 1 of 1');
  const video = clientPhone.page.locator('video');
  await expect
    .poll(() => video.evaluate((item: HTMLVideoElement) => item.currentTime))
    .toBeGreaterThan(0);
});

test('dragging the slider sets the progress', async ({ openApp }) => {
  const phone = await openApp((await createSharedProject()).contractor);
  await openComposer(phone);
  const slider = await phone.page.getByTestId('progress-slider').boundingBox();

  await dragHorizontally(phone, Number(slider?.y) + 22, [60, 385]);

  await expect(phone.getField('Percent complete')).toHaveValue('100');
});

test.describe('the viewer', () => {
  let phone: Phone;

  test.beforeEach(async ({ openApp }) => {
    phone = await openApp(await Account.signInToDemo('client'));
    await phone.openClientProject('Ruzafa flat', 'reports');
  });

  test('turns the page on a swipe', async () => {
    await phone.tapButton('Photo 1 of 3');
    await phone.page.getByRole('img', { name: 'Photo 1 of 3' }).hover();

    await dragHorizontally(phone, 400, [340, 40]);

    await expect(phone.getText('2 of 3')).toBeVisible();
  });

  test('zooms on a double tap, and then pans instead of turning the page', async () => {
    await phone.tapButton('Photo 1 of 3');
    const photo = phone.page.getByRole('img', { name: 'Photo 1 of 3' });
    const getBox = () => photo.getByTestId('media-image').last().boundingBox();

    await photo.dblclick();
    await expect.poll(getBox).toMatchObject({ width: 390 * 2.5 });
    const startX = Number((await getBox())?.x);
    await dragHorizontally(phone, 400, [340, 40]);

    await expect.poll(async () => (await getBox())?.x).toBeLessThan(startX);
    await expect(phone.getText('1 of 3')).toBeVisible();
  });
});
