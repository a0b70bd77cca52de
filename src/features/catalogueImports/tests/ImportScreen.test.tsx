import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '@/testing';
import type { CatalogueImport, ImportInspection, ImportSummary } from '../api';
import { assignField } from '../domain/columnFields';
import { ImportScreen } from '../screens/ImportScreen';

const INSPECTION: ImportInspection = {
  rowCount: 1,
  columns: [
    { heading: 'Código', examples: ['B-1'], field: 'sku' },
    { heading: 'Descripción', examples: ['Bañera'], field: 'name' },
    { heading: 'Importe', examples: ['1.711'], field: null },
  ],
  missingFields: ['list_price', 'supplier', 'category', 'unit'],
  contestedFields: [],
  decimalMarkDoubt: '1.711',
  discountScaleDoubt: null,
};

const SUMMARY: ImportSummary = {
  newSuppliers: [],
  addedCount: 1,
  changedCount: 0,
  unchangedCount: 0,
  deactivatedCount: 0,
  errorCount: 0,
  headingCount: 0,
  priceMoveCount: 0,
  priceMoves: [],
  examples: [
    {
      line: 2,
      supplierName: 'Mirta',
      sku: 'B-1',
      name: 'Bañera',
      unit: 'ud',
      listPrice: '1711.00',
      discountPct: '0.00',
      price: '1711.00',
      previousPrice: null,
    },
  ],
};

const JOB: CatalogueImport = {
  id: 'job',
  fileName: 'list.csv',
  state: 'ready',
  revision: 3,
  options: {
    defaultSupplier: null,
    defaultCategory: null,
    defaultUnit: null,
    decimalMark: null,
    discountScale: null,
    isFullList: false,
  },
  inspection: INSPECTION,
  summary: SUMMARY,
  failureMessage: null,
  progressPct: 0,
  createdAt: '2027-01-10T10:00:00Z',
  appliedAt: null,
};

async function renderImport(fields: Partial<CatalogueImport> = {}) {
  const job = { ...JOB, ...fields };
  const analyze = jest.fn(_request => job);
  const confirm = jest.fn(_request => job);
  const { setIsOnline } = await renderScreen(
    <ImportScreen route={{ params: { importId: job.id } }} />,
    {
      audience: 'operator',
      routes: {
        'GET /operator/imports/job': job,
        'POST /operator/imports/job/analyze': analyze,
        'POST /operator/imports/job/confirm': confirm,
      },
    },
  );
  await screen.findByText(job.fileName);
  return { analyze, confirm, setIsOnline };
}

test('assigning a field takes it from the column that had it', () => {
  expect(assignField(['sku', 'name'], 1, 'sku')).toEqual([null, 'sku']);
});

test('the mapping, defaults and decimal mark are sent', async () => {
  const { analyze } = await renderImport({ state: 'needs_input' });

  fireEvent.press(screen.getByText('Decimal comma: 1.234,56'));
  fireEvent.press(screen.getByText('Importe'));
  fireEvent.press(await screen.findByText('List price'));
  fireEvent.changeText(screen.getByLabelText('Supplier'), 'Mirta');
  fireEvent.changeText(screen.getByLabelText('Category'), 'Baths');
  fireEvent.press(screen.getByText('m²'));
  fireEvent.press(screen.getByText('Preview changes'));

  await waitFor(() => expect(analyze).toHaveBeenCalled());
  expect(analyze.mock.calls[0]?.[0].body).toMatchObject({
    columnFields: ['sku', 'name', 'list_price'],
    defaultSupplier: 'Mirta',
    defaultCategory: 'Baths',
    defaultUnit: 'm2',
    decimalMark: 'comma',
  });
});

test('a mapping without a price column is refused', async () => {
  const { analyze } = await renderImport({ state: 'needs_input' });

  fireEvent.press(screen.getByText('Preview changes'));

  await screen.findByText('Choose a column for: List price.');
  expect(analyze).not.toHaveBeenCalled();
});

test('the preview names the columns that it ignores', async () => {
  await renderImport();

  expect(screen.getByText('Not imported: Importe')).toBeOnTheScreen();
});

test('confirming names the revision of the preview', async () => {
  const { confirm } = await renderImport();

  fireEvent.press(screen.getByText('Confirm import'));

  await waitFor(() => expect(confirm).toHaveBeenCalled());
  expect(confirm.mock.calls[0]?.[0].body).toEqual({ revision: 3 });
});

test('an import that deactivates products asks first', async () => {
  const summary = { ...SUMMARY, deactivatedCount: 40 };
  const { confirm } = await renderImport({ summary });

  fireEvent.press(screen.getByText('Confirm import'));

  await screen.findByText('Deactivate 40 products?');
  expect(confirm).not.toHaveBeenCalled();
});

test('confirming needs a connection', async () => {
  const { setIsOnline } = await renderImport();

  await setIsOnline(false);

  expect(screen.getByRole('button', { name: 'Confirm import' })).toBeDisabled();
});

test('a running import shows its progress', async () => {
  await renderImport({ state: 'applying', progressPct: 40 });

  expect(screen.getByText('40%')).toBeOnTheScreen();
});

test('a failed import shows its cause', async () => {
  await renderImport({ state: 'failed', failureMessage: 'The file is empty.' });

  expect(screen.getByText('The file is empty.')).toBeOnTheScreen();
});
