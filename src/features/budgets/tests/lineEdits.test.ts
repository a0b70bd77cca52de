import * as edits from '../domain/lineEdits';
import { getDefaultVatPct } from '../domain/newLines';
import type { BudgetLine } from '../domain/types';
import { buildLine, buildProductLine } from './factories';

/** The letter of an ID is its line's chapter. */
const buildChapterLine = (id: string) =>
  buildLine({ id, chapter: id.charAt(0) });
const LINES = ['A1', 'A2', 'B1', 'C1'].map(buildChapterLine);
const listIds = (lines: BudgetLine[]) => lines.map(line => line.id).join(' ');

test('a new line goes to the end of its chapter', () => {
  expect(listIds(edits.saveLine(LINES, buildChapterLine('A3')))).toBe(
    'A1 A2 A3 B1 C1',
  );
});

test('an edited line keeps its position', () => {
  expect(listIds(edits.saveLine(LINES, buildChapterLine('A1')))).toBe(
    'A1 A2 B1 C1',
  );
});

test('a line that changes chapter goes to the end of the new one', () => {
  expect(
    listIds(edits.saveLine(LINES, buildLine({ id: 'A1', chapter: 'C' }))),
  ).toBe('A2 B1 C1 A1');
});

test('a restored line brings its chapter back to the same position', () => {
  const lines = edits.insertLine(
    edits.removeLine(LINES, 'B1'),
    buildChapterLine('B1'),
    2,
  );

  expect(listIds(lines)).toBe('A1 A2 B1 C1');
});

test.each([
  ['A1', 1, 'A2 A1 B1 C1'],
  ['A1', -1, 'A1 A2 B1 C1'],
  ['A2', 1, 'A1 A2 B1 C1'],
] as const)('moving %s by %d gives %s', (id, offset, expectedIds) => {
  expect(listIds(edits.moveLine(LINES, id, offset))).toBe(expectedIds);
});

test('a chapter moves with its lines', () => {
  expect(listIds(edits.moveChapter(LINES, 'A', 1))).toBe('B1 A1 A2 C1');
});

test('a chapter that takes the name of another merges with it', () => {
  expect(listIds(edits.renameChapter(LINES, 'C', 'A'))).toBe('A1 A2 C1 B1');
});

test('markup reprices from cost and skips lines without one', () => {
  const lines = edits.applyMarkup(
    [buildLine({ unitCost: '10.02' }), buildLine()],
    '25',
  );

  expect(lines.map(line => line.unitPrice)).toEqual(['12.53', '100.00']);
});

test('adopting a moved price keeps the markup', () => {
  const [line] = edits.adoptMovedPrices([
    buildProductLine({ unitPrice: '50.00' }, '60.00'),
  ]);

  expect(line).toMatchObject({
    cataloguePrice: '48.00',
    unitCost: '48.00',
    unitPrice: '60.00',
  });
});

test('dismissing a moved price keeps the price and the cost', () => {
  const [line] = edits.dismissMovedPrices([buildProductLine({}, '60.00')]);

  expect(line).toMatchObject({
    cataloguePrice: '48.00',
    unitCost: '40.00',
    unitPrice: '40.00',
  });
});

test.each([
  [[], '4.00'],
  [['10.00', '10.00'], '10.00'],
  [['10.00', '21.00'], '4.00'],
])(
  'after lines at %j, a company at 4 percent starts a line at %s',
  (rates, expectedRate) => {
    expect(
      getDefaultVatPct(
        rates.map(vatPct => buildLine({ vatPct })),
        '4.00',
      ),
    ).toBe(expectedRate);
  },
);
