import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { Account, type Schemas } from './support/Account';
import { createDraft } from './support/budgets';
import { pickPriceList, searchCatalogue } from './support/catalogue';
import { createProject, registerContractor } from './support/factories';
import type { Phone } from './support/Phone';
import { expect, test } from './support/test';

const TILE = 'Porcelain tile 60×60, sand matt';
const TAP = 'Basin mixer tap, brushed brass';
const SPANISH_EXCEL_PATH =
  'server/tests/catalogue_imports/fixtures/catalogue_spanish_excel.csv';

async function findProduct(query: string) {
  const contractor = await Account.signInToDemo('contractor');
  const page = await contractor.get<Schemas['ProductSearchPage']>(
    `/products?query=${encodeURIComponent(query)}`,
  );
  return page.items[0];
}

async function selectProduct(phone: Phone, name: string, qty: string) {
  await phone.tapButton(`Add ${name}`);
  await phone.fillField('Quantity', qty);
  await phone.tapButton('Add');
}

async function confirmImport(phone: Phone) {
  await phone.tapButton('Confirm import');
  await expect(phone.getText('Products imported')).toBeVisible();
}

test('a search with a typo leads to the product and its conditions', async ({
  openApp,
}) => {
  const phone = await openApp(await Account.signInToDemo('contractor'));
  await phone.openTab('Catalogue');

  await searchCatalogue(phone, 'porcelian 60 x 60 sand');
  await expect(phone.getText(/Showing results for “porcelain/)).toBeVisible();
  await phone.tapText(TILE);

  await expect(phone.getText(/^Free delivery to site/)).toBeVisible();
});

test('scrolling loads the next page', async ({ openApp }) => {
  const phone = await openApp(await Account.signInToDemo('contractor'));
  await phone.openTab('Catalogue');
  await phone.getText(TILE).hover();

  const nextPage = phone.page.waitForResponse(/products\?.*cursor=30/);
  await phone.page.mouse.wheel(0, 5000);

  expect((await (await nextPage).json()).items).toHaveLength(30);
});

test('the picker keeps its selection across searches', async ({ openApp }) => {
  const contractor = await registerContractor();
  const project = await createProject(contractor);
  await createDraft(contractor, project.id, []);
  const phone = await openApp(contractor);
  await phone.openProject(project.name);
  await phone.tapText('Budget v1');
  await phone.tapButton('Add from marketplace');

  await selectProduct(phone, TILE, '8,8');
  await searchCatalogue(phone, 'basin taps brass');
  await selectProduct(phone, TAP, '2');
  await phone.tapButton('Done · 2 products added');

  await expect(phone.getText(/^8\.80? m² × €40\.00$/)).toBeVisible();
  await expect(phone.getText('2 × €88.50')).toBeVisible();
});

test('a Spanish spreadsheet reaches the catalogue only once confirmed', async ({
  openApp,
}) => {
  const phone = await openApp(await Account.signInToDemo('operator'));

  await pickPriceList(phone, 'tarifa.csv', readFileSync(SPANISH_EXCEL_PATH));
  await expect(phone.getText('Products to import')).toBeVisible();
  expect(await findProduct('bañeras exentas')).toBeUndefined();
  await confirmImport(phone);

  expect(await findProduct('bañeras exentas')).toMatchObject({
    listPrice: '1711.00',
    supplier: { name: 'Baños Mirta' },
  });
});

test('a file of code, description and price imports with defaults', async ({
  openApp,
}) => {
  const sku = randomUUID().slice(-12);
  const phone = await openApp(await Account.signInToDemo('operator'));
  await pickPriceList(phone, 'a.csv', `Código;Nombre;PVP\n${sku};Zócalo;4,20`);

  await phone.fillField('Supplier', 'Zócalos Turís');
  await phone.fillField('Category', 'Wood and laminate');
  await phone.tapText('m');
  await phone.tapButton('Preview changes');
  await confirmImport(phone);

  expect(await findProduct(`zocalo ${sku}`)).toMatchObject({
    unit: 'ml',
    listPrice: '4.20',
  });
});
