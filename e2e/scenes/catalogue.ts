import { pickPriceList, searchCatalogue } from '../support/catalogue';
import type { Phone } from '../support/Phone';
import type { Scene } from './Scene';

const TILE = 'Porcelain tile 60×60, sand matt';
const PRICE_LIST = `Proveedor;Referencia;Descripción;Familia;Unidad;PVP;Dto.;EAN
PAVIMENTOS;;;;;;;
Cerámica Alcor;AL-100;${TILE};Floors and walls;m²;68,00 €;20%;8412345678905
Cerámica Alcor;AL-901;Rodapié cerámico 8x60;Floors and walls;Ml.;6,35 €;12,5%;
Cerámica Alcor;AL-902;Peldaño fiorentino;Floors and walls;Caja;48,00 €;20%;
Baños Mirta;BM-310;Bañera exenta 170x80;Bathrooms;Ud.;1.711 €;0%;
Baños Mirta;BM-311;Bañera de hidromasaje;Bathrooms;Ud.;Consultar;0%;`;
const BARE_LIST = 'Código;Descripción;Importe\nB-1;Bañera exenta;1.711';

async function openCatalogue(phone: Phone) {
  await phone.openTab(phone.t('common.tabs.catalogue'));
  await phone.getText(TILE).waitFor();
}

async function openQuantitySheet(phone: Phone) {
  await phone.openProject('Benimaclet bathroom');
  await phone.tapText(phone.t('budgets.name.budget', { version: 1 }));
  await phone.tapButton(phone.t('budgets.editor.addProduct'));
  await phone.tapButton(phone.t('catalogue.add', { name: TILE }));
  await phone.fillField(phone.t('catalogue.picker.quantity'), '8.8');
}

async function openPreview(phone: Phone) {
  await pickPriceList(phone, 'Tarifa 2027.csv', PRICE_LIST);
  await phone.getText(phone.t('catalogueImports.preview.title')).waitFor();
}

const openOperatorSuppliers = (phone: Phone) =>
  phone.openTab(phone.t('common.tabs.suppliers'));

function createCatalogueScene(name: string, open: Scene['open']): Scene {
  return {
    name: `catalogue-${name}`,
    account: 'contractor',
    async open(phone) {
      await openCatalogue(phone);
      await open(phone);
    },
  };
}

function createOperatorScene(name: string, open: Scene['open']): Scene {
  return { name: `catalogue-operator-${name}`, account: 'operator', open };
}

export const catalogueScenes: Scene[] = [
  { name: 'catalogue-home', account: 'contractor', open: openCatalogue },
  {
    ...createCatalogueScene('loading', async phone => {
      await phone.page.route(/\/products\//, () => {});
      await phone.tapText(TILE);
    }),
    isLoading: true,
  },
  createCatalogueScene('corrected', async phone => {
    await searchCatalogue(phone, 'basin mixr');
    await phone.getText(/basin mixer/).waitFor();
  }),
  createCatalogueScene('no-results', async phone => {
    await searchCatalogue(phone, 'submarine');
    await phone.getText(phone.t('common.noResults.title')).waitFor();
  }),
  createCatalogueScene('offline', async phone => {
    await phone.setAirplaneMode(true);
    await searchCatalogue(phone, 'tap');
    await phone.getText(phone.t('common.notCached.title')).waitFor();
  }),
  createCatalogueScene('filters', async phone => {
    await phone.tapText('Floors and walls');
    await phone.tapButton(phone.t('catalogue.filters.title'));
  }),
  createCatalogueScene('finishes', phone =>
    phone.tapButton(phone.t('catalogue.facets.finishes')),
  ),
  createCatalogueScene('product', phone => phone.tapText(TILE)),
  createCatalogueScene('suppliers', phone =>
    phone.tapButton(phone.t('common.tabs.suppliers')),
  ),
  createCatalogueScene('supplier-products', async phone => {
    await phone.tapButton(phone.t('common.tabs.suppliers'));
    await phone.tapText('Baños Serrella');
  }),
  {
    name: 'catalogue-picker-quantity',
    account: 'contractor',
    open: openQuantitySheet,
  },
  {
    name: 'catalogue-picker-detail',
    account: 'contractor',
    async open(phone) {
      await openQuantitySheet(phone);
      await phone.tapButton(phone.t('catalogue.picker.showDetail'));
    },
  },
  {
    name: 'catalogue-picker-selected',
    account: 'contractor',
    async open(phone) {
      await openQuantitySheet(phone);
      await phone.tapButton(phone.t('catalogue.picker.add'));
    },
  },
  createOperatorScene('suppliers', openOperatorSuppliers),
  createOperatorScene('supplier-form', async phone => {
    await openOperatorSuppliers(phone);
    await phone.tapText('Azulejos Mirta');
  }),
  createOperatorScene('imports', async () => {}),
  createOperatorScene('history', async phone => {
    await openPreview(phone);
    await phone.tapButton(phone.t('common.back'));
  }),
  createOperatorScene('mapping', async phone => {
    await pickPriceList(phone, 'bañeras.csv', BARE_LIST);
    await phone.tapText('Importe');
    await phone.tapText(phone.t('catalogueImports.fields.list_price'));
  }),
  createOperatorScene('preview', openPreview),
  createOperatorScene('errors', async phone => {
    await openPreview(phone);
    await phone.tapText(phone.t('catalogueImports.summary.errorsHint'));
  }),
  createOperatorScene('failure', async phone => {
    await pickPriceList(phone, 'notes.csv', 'Call the supplier on Monday');
    await phone.getText(phone.t('catalogueImports.failure.title')).waitFor();
  }),
  // The demo already has this product as it is listed, so confirming changes nothing.
  createOperatorScene('result', async phone => {
    const list = `supplier,SKU,name,category,unit,price\nCerámica Alcor,AL-100,"${TILE}",Floors and walls,m2,50`;
    await pickPriceList(phone, 'Alcor January.csv', list);
    await phone.tapButton(phone.t('catalogueImports.preview.confirm'));
    await phone.getText(phone.t('catalogueImports.result.title')).waitFor();
  }),
];
