import { openMoreLink } from '../support/more';
import type { Phone } from '../support/Phone';
import type { Scene } from './Scene';

const COURSE = 'Laying porcelain tile';
const DONE_LESSON = 'Choose the adhesive';

async function openCourse(phone: Phone) {
  await openMoreLink(phone, 'training');
  await phone.tapText(COURSE);
}

async function openOperatorCourse(phone: Phone) {
  await phone.openTab(phone.t('common.tabs.training'));
  await phone.tapText(COURSE);
}

async function openLessonMenu(phone: Phone) {
  await openOperatorCourse(phone);
  await phone.tapText(DONE_LESSON);
}

async function openLessonForm(phone: Phone) {
  await openLessonMenu(phone);
  await phone.tapText(phone.t('training.operator.editLesson'));
}

function stubEmptyList(phone: Phone, path: string) {
  return phone.page.route(`**/api/v1${path}?*`, route =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  );
}

const contractorScenes: Record<string, Scene['open']> = {
  list: phone => openMoreLink(phone, 'training'),
  async empty(phone) {
    await stubEmptyList(phone, '/courses');
    await openMoreLink(phone, 'training');
  },
  async offline(phone) {
    await phone.setAirplaneMode(true);
    await openMoreLink(phone, 'training');
  },
  course: openCourse,
  async 'course-products'(phone) {
    await openCourse(phone);
    await phone.tapButton(phone.t('training.allProducts'));
  },
  async lesson(phone) {
    await openCourse(phone);
    await phone.tapButton(phone.t('training.continueCourse'));
  },
  async 'lesson-done'(phone) {
    await openCourse(phone);
    await phone.tapText(DONE_LESSON);
  },
};

const operatorScenes: Record<string, Scene['open']> = {
  list: phone => phone.openTab(phone.t('common.tabs.training')),
  async empty(phone) {
    await stubEmptyList(phone, '/operator/courses');
    await phone.openTab(phone.t('common.tabs.training'));
  },
  course: openOperatorCourse,
  async 'course-form'(phone) {
    await openOperatorCourse(phone);
    await phone.tapButton(phone.t('common.moreActions'));
    await phone.tapText(phone.t('training.operator.editCourse'));
  },
  'lesson-menu': openLessonMenu,
  'lesson-form': openLessonForm,
  async 'lesson-preview'(phone) {
    await openLessonForm(phone);
    await phone.tapButton(phone.t('training.form.preview'));
  },
};

export const trainingScenes: Scene[] = [
  ...Object.entries(contractorScenes).map(([name, open]): Scene => ({
    name: `training-${name}`,
    account: 'contractor',
    open,
  })),
  {
    name: 'training-loading',
    account: 'contractor',
    isLoading: true,
    async open(phone) {
      await phone.page.route('**/api/v1/courses?*', () => {});
      await openMoreLink(phone, 'training');
    },
  },
  ...Object.entries(operatorScenes).map(([name, open]): Scene => ({
    name: `training-operator-${name}`,
    account: 'operator',
    open,
  })),
];
