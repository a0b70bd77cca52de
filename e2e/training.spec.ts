import { randomUUID } from 'node:crypto';
import { Account } from './support/Account';
import { registerContractor } from './support/factories';
import { openMoreLink } from './support/more';
import { expect, test } from './support/test';

test('a course that was opened can be finished offline, and its progress is sent later', async ({
  openApp,
}) => {
  const contractor = await registerContractor();
  const phone = await openApp(contractor);
  await openMoreLink(phone, 'training');
  await phone.tapText('Painting interior walls');
  await phone.tapButton('Start course');
  await expect(phone.getText('Prepare the wall')).toBeVisible();
  await phone.setAirplaneMode(true);

  await phone.tapButton('Mark as done');
  await expect(phone.getText('Pending')).toBeVisible();
  await phone.tapButton('Next lesson');
  await phone.tapButton('Mark as done');
  await phone.tapButton('Back to the course');
  await expect(phone.getText('Completed').last()).toBeVisible();
  await phone.setAirplaneMode(false);

  await expect
    .poll(() => contractor.get('/lesson-progress'), { timeout: 30_000 })
    .toMatchObject({
      items: [
        { title: 'Work out the quantity' },
        { title: 'Prepare and prime' },
      ],
    });
});

test('the video of a lesson plays', async ({ openApp }) => {
  const phone = await openApp(await Account.signInToDemo('contractor'));
  await openMoreLink(phone, 'training');
  await phone.tapText('Carry on learning');

  await phone.tapButton('Video 1 of 2');

  const video = phone.page.locator('video');
  await expect
    .poll(
      () => video.evaluate((element: HTMLVideoElement) => element.currentTime),
      { timeout: 30_000 },
    )
    .toBeGreaterThan(0);
});

test('a course and its products link to each other', async ({ openApp }) => {
  const phone = await openApp(await registerContractor());
  await openMoreLink(phone, 'training');
  await phone.tapText('Laying porcelain tile');

  await phone.getButton(/€/).first().click();
  await phone
    .getButton(/Laying porcelain tile/)
    .last()
    .click();

  await expect(phone.getButton('Start course')).toBeVisible();
});

test('a contractor sees a lesson only while the operator has it published', async ({
  openApp,
}) => {
  const title = `Microcement ${randomUUID().slice(0, 4)}`;
  const operatorPhone = await openApp(await Account.signInToDemo('operator'));
  const contractor = await registerContractor();
  const listCourses = async () =>
    JSON.stringify(await contractor.get('/courses'));

  await operatorPhone.openTab('Training');
  await operatorPhone.tapButton('New course');
  await operatorPhone.fillField('Title', title);
  await operatorPhone.tapButton('Save course');
  await operatorPhone.tapButton('New lesson');
  await operatorPhone.fillField('Title', 'Mesh and base coat');
  await operatorPhone.fillField('Text', '# Tools\n- A steel trowel');
  await operatorPhone.tapButton('Take photo');
  await expect(operatorPhone.getButton('Photo 1 of 1')).toBeVisible();
  await operatorPhone.tapButton('Save draft');
  await expect(operatorPhone.getText('Draft saved')).toBeVisible();
  expect(await listCourses()).not.toContain(title);

  await operatorPhone.tapText('Mesh and base coat');
  await operatorPhone.tapText('Publish');
  await expect(operatorPhone.getText('Lesson published')).toBeVisible();
  const phone = await openApp(contractor);
  await openMoreLink(phone, 'training');
  await phone.tapText(title);
  await phone.tapButton('Start course');
  await expect(phone.getText('A steel trowel')).toBeVisible();
  await expect(phone.getButton('Photo 1 of 1')).toBeVisible();

  await operatorPhone.tapText('Mesh and base coat');
  await operatorPhone.tapText('Unpublish');
  await expect.poll(listCourses).not.toContain(title);

  await operatorPhone.tapButton('More actions');
  await operatorPhone.tapText('Delete course');
  await operatorPhone.tapButton('Delete');
  await expect(operatorPhone.getText('Course deleted')).toBeVisible();
  await expect(operatorPhone.getText(title)).toHaveCount(0);
});
