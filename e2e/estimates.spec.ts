import { execFileSync } from 'node:child_process';
import type { Schemas } from './support/Account';
import { createDraft, createSentBudget } from './support/budgets';
import {
  createFloorEstimate,
  createProjectToSupply,
} from './support/estimates';
import { createSharedProject, registerContractor } from './support/factories';
import { openMoreLink } from './support/more';
import type { Phone } from './support/Phone';
import { expect, test } from './support/test';

const EXTRACT_PDF_TEXT =
  'import io, sys, pypdf; print(*(page.extract_text() for page in pypdf.PdfReader(io.BytesIO(sys.stdin.buffer.read())).pages))';

async function applyEstimate(phone: Phone, name: string, area: string) {
  await phone.tapButton('Start from estimate');
  await phone.tapText(name);
  await phone.fillField('Area', area);
  await phone.tapButton(/^Add \d+ lines?$/);
}

/** Presses "Share PDF", and returns the text of the file that reaches the share sheet. */
async function sharePdf(phone: Phone): Promise<string> {
  await phone.tapButton('Share PDF');
  const getShare = () => phone.getPreviewState<{ uri: string }>('lastShare');
  await expect.poll(getShare, { timeout: 90_000 }).not.toBeNull();
  const bytes = await phone.page.evaluate(
    async share => [
      ...new Uint8Array(await (await fetch(String(share?.uri))).arrayBuffer()),
    ],
    await getShare(),
  );
  return execFileSync(
    'server/.venv/bin/python',
    ['-X', 'utf8', '-c', EXTRACT_PDF_TEXT],
    {
      input: Buffer.from(bytes),
      encoding: 'utf8',
    },
  ).replace(/\s+/g, ' ');
}

async function arrangeEmptyDraft() {
  const { contractor, project } = await createSharedProject();
  const { id } = await createDraft(contractor, project.id, []);
  const fetchDraft = () =>
    contractor.get<Schemas['BudgetResponse']>(`/budgets/${id}`);
  return { contractor, fetchDraft };
}

async function openBudget(phone: Phone) {
  await phone.openProject('Ruzafa flat');
  await phone.tapText('Budget v1');
}

test('acceptance check 4: 1.1 per m² applied to 8 m² gives a quantity of 8.80', async ({
  openApp,
}) => {
  const { contractor, fetchDraft } = await arrangeEmptyDraft();
  await createFloorEstimate(contractor);
  const phone = await openApp(contractor);
  await openBudget(phone);

  await applyEstimate(phone, 'Tiled floor', '8');

  await expect(phone.getText(/^8\.80 m² × €40\.00/)).toBeVisible();
  await expect
    .poll(async () => (await fetchDraft()).lines[0]?.qty)
    .toBe('8.800');
});

test('the total agrees to the cent in the editor, the API and the PDF', async ({
  openApp,
}) => {
  const { contractor, fetchDraft } = await arrangeEmptyDraft();
  const phone = await openApp(contractor);
  await openBudget(phone);

  await applyEstimate(phone, 'Painting', '73,37');
  await phone.tapButton('More actions');
  await phone.tapText('Export PDF');
  const pdfText = await sharePdf(phone);

  await expect(phone.getText('€2,871.74').first()).toBeVisible();
  expect((await fetchDraft()).total).toBe('2871.74');
  expect(pdfText).toContain('Total €2,871.74');
});

test("a client's PDF of a sent budget shows no cost", async ({ openApp }) => {
  const { contractor, client, project } = await createSharedProject();
  await createSentBudget(contractor, project.id, [{ unitCost: '612.34' }]);
  const phone = await openApp(client);
  await phone.openClientProject('Ruzafa flat', 'budget');

  await phone.tapButton('Export PDF');
  const pdfText = await sharePdf(phone);

  expect(pdfText).toContain('Total €1,210.00');
  expect(pdfText).not.toContain('612.34');
});

test('an estimate written in airplane mode survives a restart and then syncs', async ({
  openApp,
}) => {
  const contractor = await registerContractor();
  const phone = await openApp(contractor);
  await openMoreLink(phone, 'estimates');
  await expect(phone.getText('Bathroom')).toBeVisible();
  await phone.setAirplaneMode(true);

  await phone.tapButton('New estimate');
  await phone.fillField('Name', 'Terrace');
  await phone.tapButton('Create estimate');
  await phone.tapButton('Free line');
  await phone.fillField('Description', 'Waterproofing');
  await phone.fillField('Unit price', '32,5');
  await phone.tapButton('Save line');
  await expect(phone.getText('1 m² × €32.50')).toBeVisible();
  await phone.restart();
  await phone.setAirplaneMode(false);

  await expect
    .poll(
      async () =>
        (await contractor.get<Schemas['EstimatePage']>('/estimates')).items[0],
    )
    .toMatchObject({
      name: 'Terrace',
      lines: [{ qtyPerM2: '1.000', unitPrice: '32.50' }],
    });
});

test('a budget saved as an estimate has its quantities per m²', async ({
  openApp,
}) => {
  const { contractor, project } = await createSharedProject();
  await createDraft(contractor, project.id, [{ qty: '8.8', unitPrice: '40' }]);
  const phone = await openApp(contractor);
  await openBudget(phone);

  await phone.tapButton('More actions');
  await phone.tapText('Save as estimate');
  await phone.fillField('Name', 'Tiled floor');
  await phone.fillField(phone.t('estimates.saveAs.area'), '8');
  await phone.tapButton(phone.t('estimates.saveAs.save'));

  await expect
    .poll(
      async () =>
        (await contractor.get<Schemas['EstimatePage']>('/estimates')).items[0],
    )
    .toMatchObject({
      name: 'Tiled floor',
      lines: [{ qtyPerM2: '1.100', unitPrice: '40.00' }],
    });
});

test('a marketplace product joins an estimate at its discounted price', async ({
  openApp,
}) => {
  const contractor = await registerContractor();
  await createFloorEstimate(contractor);
  const phone = await openApp(contractor);
  await openMoreLink(phone, 'estimates');
  await phone.tapText('Tiled floor');

  await phone.tapButton('Add from marketplace');
  await phone.tapButton(/^Add Porcelain tile 60×60, sand matt/);
  await phone.fillField('Quantity', '1,1');
  await phone.tapButton('Add');
  await phone.tapButton(/^Done/);

  await expect(
    phone.getText(/^1\.1 m² × €40\.00\s+Cerámica Alcor/),
  ).toBeVisible();
});

test('the company profile refuses a wrong tax ID and stores a right one with the logo', async ({
  openApp,
}) => {
  const contractor = await registerContractor();
  const phone = await openApp(contractor);
  await openMoreLink(phone, 'company');

  await phone.tapButton('Take photo');
  await phone.fillField('Tax ID', 'B12345675');
  await phone.tapButton('Save');
  await expect(phone.getText(/This tax ID is not valid/)).toBeVisible();
  await phone.fillField('Tax ID', 'b-12345674');
  await phone.tapButton('Save');

  await expect(phone.getText('Company profile saved')).toBeVisible();
  expect(await contractor.get('/company')).toMatchObject({
    taxId: 'B12345674',
    logo: { type: 'photo' },
  });
});

test('marking an order as purchased records one expense at the price paid', async ({
  openApp,
}) => {
  const { contractor, project } = await createProjectToSupply();
  const phone = await openApp(contractor);
  await phone.openProject('Ruzafa flat');
  await phone.tapText('Purchase list');

  await phone.getButton('Mark as purchased').first().click();
  await phone.fillField('Amount paid, with VAT', '242');
  await phone.tapButton('Record expense');

  await expect(phone.getText('1 of 4 products purchased')).toBeVisible();
  expect(
    await contractor.get(`/projects/${project.id}/money-entries`),
  ).toMatchObject({
    items: [
      {
        category: 'materials',
        amount: '242.00',
        vatAmount: '42.00',
        note: 'Azulejos Mirta',
      },
    ],
  });
});
