import { createSharedProject } from '../support/factories';
import type { Phone } from '../support/Phone';
import {
  breakUploads,
  corruptUploads,
  openComposer,
  publishReport,
  stallUploads,
  takePhotos,
} from '../support/reports';
import type { Scene } from './Scene';

const REPORT_TEXT = 'Bathroom walls are tiled. We grout tomorrow.';
const REPORTS_URL = '**/reports?*';

const createContractor = async () => (await createSharedProject()).contractor;
const openTimeline = (phone: Phone) =>
  phone.openProject('Ruzafa flat', 'reports');
const openClientTimeline = (phone: Phone) =>
  phone.openClientProject('Ruzafa flat', 'reports');

function createCameraScene(permission: 'denied' | 'blocked'): Scene {
  return {
    name: `reports-camera-${permission}`,
    account: 'contractor',
    async open(phone) {
      await phone.setPreviewState('cameraPermission', permission);
      await openComposer(phone);
      await phone.tapButton(phone.t('media.takePhoto'));
    },
  };
}

export const reportsScenes: Scene[] = [
  { name: 'reports-timeline', account: 'contractor', open: openTimeline },
  { name: 'reports-client', account: 'client', open: openClientTimeline },
  { name: 'reports-empty', account: createContractor, open: openTimeline },
  {
    name: 'reports-client-empty',
    account: async () => (await createSharedProject()).client,
    open: openClientTimeline,
  },
  {
    name: 'reports-loading',
    account: createContractor,
    isLoading: true,
    async open(phone) {
      await phone.page.route(REPORTS_URL, () => {});
      await phone.restart();
      await openTimeline(phone);
    },
  },
  {
    name: 'reports-error',
    account: createContractor,
    async open(phone) {
      await phone.page.route(REPORTS_URL, route => route.abort());
      await phone.restart();
      await openTimeline(phone);
    },
  },
  {
    name: 'reports-viewer',
    account: 'client',
    async open(phone) {
      await openClientTimeline(phone);
      await phone.tapButton(
        phone.t('media.item.photo', { number: 1, count: 3 }),
      );
    },
  },
  {
    name: 'reports-video',
    account: 'client',
    async open(phone) {
      await openClientTimeline(phone);
      await phone.tapButton(
        phone.t('media.item.video', { number: 1, count: 5 }),
      );
    },
  },
  {
    name: 'reports-composer',
    account: 'contractor',
    async open(phone) {
      await openComposer(phone);
      await phone.fillField(phone.t('reports.form.text'), REPORT_TEXT);
      await takePhotos(phone, 3);
    },
  },
  {
    name: 'reports-composer-errors',
    account: 'contractor',
    async open(phone) {
      await openComposer(phone);
      await phone.fillField(phone.t('reports.form.percentComplete'), '120');
      await phone.tapButton(phone.t('reports.form.publish'));
    },
  },
  {
    name: 'reports-composer-limit',
    account: 'contractor',
    async open(phone) {
      await openComposer(phone);
      await takePhotos(phone, 10);
      await phone.tapButton(phone.t('media.takePhoto'));
    },
  },
  createCameraScene('denied'),
  createCameraScene('blocked'),
  {
    name: 'reports-uploading',
    account: createContractor,
    async open(phone) {
      await stallUploads(phone);
      await publishReport(phone, REPORT_TEXT, 4);
      await phone
        .getText(phone.t('media.upload.progress', { number: 1, count: 4 }))
        .waitFor();
    },
  },
  {
    name: 'reports-upload-failed',
    account: createContractor,
    async open(phone) {
      await breakUploads(phone);
      await publishReport(phone, REPORT_TEXT, 2);
      await phone.getButton(phone.t('media.upload.retry')).waitFor();
    },
  },
  {
    name: 'reports-refused',
    account: createContractor,
    async open(phone) {
      await corruptUploads(phone);
      await publishReport(phone, REPORT_TEXT, 1);
      await phone.getText(phone.t('common.sync.refused')).waitFor();
    },
  },
  {
    name: 'reports-offline-actions',
    account: createContractor,
    async open(phone) {
      await openComposer(phone);
      await phone.setAirplaneMode(true);
      await takePhotos(phone, 3);
      await phone.tapButton(phone.t('reports.form.publish'));
      await phone.tapButton(
        new RegExp(`^${phone.t('reports.actions', { date: '' })}`),
      );
    },
  },
];
