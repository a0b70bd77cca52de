import { buildEditorRows, findAdjacentIndex, swapLines } from '../domain/lines';
import { buildLine, TOILET_LINE } from './factories';

const FLOOR_LINE = buildLine();
const WALL_LINE = buildLine({ description: 'Wall tile' });
const LINES = [FLOOR_LINE, TOILET_LINE, WALL_LINE];

test('a chapter gathers its lines, which keep their indexes', () => {
  expect(buildEditorRows(LINES).map(row => row.id)).toEqual([
    'chapter/Tiling',
    'line/0',
    'line/2',
    'chapter/Fittings',
    'line/1',
  ]);
});

test('lines with no chapters get no heading', () => {
  expect(buildEditorRows([buildLine({ chapter: null })])).toMatchObject([
    { type: 'line' },
  ]);
});

test.each([
  [0, 1, 2],
  [2, -1, 0],
  [0, -1, undefined],
  [1, 1, undefined],
] as const)(
  'the neighbour of line %i at offset %i is %s',
  (index, offset, expected) => {
    expect(findAdjacentIndex(LINES, index, offset)).toBe(expected);
  },
);

test('swapping leaves the other lines where they are', () => {
  expect(swapLines(LINES, 0, 2)).toEqual([WALL_LINE, TOILET_LINE, FLOOR_LINE]);
});
