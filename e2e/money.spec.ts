import { createSentBudget } from './support/budgets';
import {
  createProject,
  createSharedProject,
  registerContractor,
} from './support/factories';
import {
  addEntry,
  createExpense,
  createIncome,
  listEntries,
  signContract,
} from './support/money';
import { expect, test } from './support/test';

const AMOUNT_LABEL = 'Amount, VAT included';

async function createContractorWithProject() {
  const contractor = await registerContractor();
  return { contractor, projectId: (await createProject(contractor)).id };
}

test('acceptance check 1: a new contractor sees the empty Dashboard with zero totals', async ({
  openApp,
}) => {
  const phone = await openApp(await registerContractor());

  await expect(phone.getText('Create your first project')).toBeVisible();
  await expect(phone.getText('€0.00')).toHaveCount(2);
  await expect(phone.getText(/0 active projects/)).toBeVisible();
});

test('acceptance check 8: income of 2,000 and expenses of 1,500 give a margin of 500 and 25.0%', async ({
  openApp,
}) => {
  const { contractor } = await createContractorWithProject();
  const phone = await openApp(contractor);
  await phone.openProject('Ruzafa flat', 'money');

  await addEntry(phone, 'income', '2000');
  await addEntry(phone, 'expense', '1500');

  await expect(phone.getText('€500.00')).toBeVisible();
  await expect(phone.getText('25.0%')).toBeVisible();
});

test('an expense from the Dashboard takes the amount and three taps', async ({
  openApp,
}) => {
  const { contractor, projectId } = await createContractorWithProject();
  const phone = await openApp(contractor);

  await phone.tapButton('Quick actions');
  await phone.tapText('Add expense');
  await expect(phone.getField(AMOUNT_LABEL)).toBeFocused();
  await phone.page.keyboard.type('186,34');
  await phone.tapButton('Save');

  await expect(phone.getText('€186.34')).toBeVisible();
  expect(await listEntries(contractor, projectId)).toMatchObject([
    { amount: '186.34', vatAmount: '32.34', category: 'materials' },
  ]);
});

test('an offline expense with a receipt is pending until it syncs', async ({
  openApp,
}) => {
  const { contractor, projectId } = await createContractorWithProject();
  const phone = await openApp(contractor);
  await phone.openProject('Ruzafa flat', 'money');
  await phone.tapButton('Add expense');
  await phone.fillField(AMOUNT_LABEL, '60');
  await phone.setAirplaneMode(true);

  await phone.tapButton('Take photo');
  await expect(phone.getText('View photo')).toBeVisible();
  await phone.tapButton('Save');
  await expect(phone.getText('Pending')).toBeVisible();
  await phone.tapButton('Back');
  await phone.openTab('Dashboard');
  await expect(phone.getText(/^1 pending entry/)).toBeVisible();
  await phone.setAirplaneMode(false);

  await expect(phone.getText('€60.00')).toBeVisible();
  expect(await listEntries(contractor, projectId)).toMatchObject([
    { receipt: { type: 'photo' } },
  ]);
});

test('an edited entry changes the totals', async ({ openApp }) => {
  const { contractor, projectId } = await createContractorWithProject();
  await createExpense(contractor, projectId, { amount: '80', note: 'Tiles' });
  const phone = await openApp(contractor);
  await phone.openProject('Ruzafa flat', 'money');

  await phone.tapText('Tiles');
  await phone.fillField(AMOUNT_LABEL, '95');
  await phone.tapButton('Save');

  await expect(phone.getText('€95.00')).toBeVisible();
});

test('deleting an entry with unsaved edits asks only once', async ({
  openApp,
}) => {
  const { contractor, projectId } = await createContractorWithProject();
  await createExpense(contractor, projectId, { amount: '80', note: 'Tiles' });
  const phone = await openApp(contractor);
  await phone.openProject('Ruzafa flat', 'money');

  await phone.tapText('Tiles');
  await phone.fillField(AMOUNT_LABEL, '95');
  await phone.tapButton('Delete entry');
  await phone.tapButton('Delete');

  await expect(phone.getText('No income or expenses yet')).toBeVisible();
  await expect.poll(() => listEntries(contractor, projectId)).toEqual([]);
});

test('a payment queued before the contract is kept and leads to Record payment', async ({
  openApp,
}) => {
  const { contractor, client, project } = await createSharedProject();
  const phone = await openApp(contractor);
  await phone.openProject('Ruzafa flat', 'money');
  await expect(phone.getText('No income or expenses yet')).toBeVisible();
  await phone.setAirplaneMode(true);
  await addEntry(phone, 'income', '400');
  await signContract(contractor, client, project.id);

  await phone.setAirplaneMode(false);
  await phone.tapText('Not sent');

  await expect(phone.getText(/now has a contract/)).toBeVisible();
  await expect(phone.getField(AMOUNT_LABEL)).toHaveValue('400.00');
  await expect(phone.getButton('Record payment')).toBeEnabled();
});

test('a sent budget is a pending approval', async ({ openApp }) => {
  const { contractor, project } = await createSharedProject();
  await createSentBudget(contractor, project.id);

  const phone = await openApp(contractor);

  await expect(phone.getButton(/Budget v1.*€1,210.00/)).toBeVisible();
});

test("the accountant's export reaches the share sheet as a ZIP file", async ({
  openApp,
}) => {
  const { contractor, projectId } = await createContractorWithProject();
  await createIncome(contractor, projectId, { amount: '500' });
  const phone = await openApp(contractor);

  await phone.tapText('100.0%');
  await phone.tapButton('Export for your accountant');
  await phone.tapButton('Share ZIP file');

  await expect.poll(() => phone.getPreviewState('lastShare')).not.toBeNull();
  const file = await phone.getPreviewState<{ uri: string }>('lastShare');
  const content = await phone.page.evaluate(
    async uri => (await fetch(uri)).text(),
    String(file?.uri),
  );
  expect(content).toMatch(/^PK.*entries\.csv/s);
});
