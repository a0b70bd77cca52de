/** Edits of an estimate's lines. Each returns a new array; a line is addressed by its index. */
import type { Product } from '@/features/catalogue';
import { groupByChapter } from '@/shared/domain/chapters';
import { insertItem } from '@/shared/domain/insertItem';
import { getProductLineFields } from '@/shared/domain/lines';
import type { EstimateLine } from '../api';

export function removeLine(lines: EstimateLine[], index: number) {
  return lines.filter((_line, lineIndex) => lineIndex !== index);
}

export function replaceLine(
  lines: EstimateLine[],
  index: number,
  line: EstimateLine,
) {
  return insertItem(removeLine(lines, index), index, line);
}

/** The index of the line shown above (`offset` -1) or below (1) in the same chapter, if any. */
export function findAdjacentIndex(
  lines: EstimateLine[],
  index: number,
  offset: -1 | 1,
) {
  const chapterIndexes = lines.flatMap((line, lineIndex) =>
    line.chapter === lines[index]?.chapter ? [lineIndex] : [],
  );
  return chapterIndexes[chapterIndexes.indexOf(index) + offset];
}

export function swapLines(
  lines: EstimateLine[],
  index: number,
  otherIndex: number,
) {
  const sourceIndexes = { [index]: otherIndex, [otherIndex]: index };
  return lines.map(
    (line, lineIndex) => lines[sourceIndexes[lineIndex] ?? lineIndex] ?? line,
  );
}

/** A product sold by the m² is taken per m² of the job; any other, as a fixed quantity. */
export function toProductLine(
  product: Product,
  qty: string,
  chapter: string | null,
): EstimateLine {
  const isScaled = product.unit === 'm2';
  return {
    ...getProductLineFields(product),
    chapter,
    qtyPerM2: isScaled ? qty : null,
    fixedQty: isScaled ? null : qty,
  };
}

export type EditorRow = { id: string } & (
  | { type: 'chapter'; name: string | null; lineCount: number }
  | { type: 'line'; line: EstimateLine; index: number }
);

/** Chapter headings and their lines, as one list. Lines that have no chapters get no heading. */
export function buildEditorRows(lines: EstimateLine[]): EditorRow[] {
  const chapters = groupByChapter(
    lines.map((line, index) => ({ chapter: line.chapter, line, index })),
  );
  const hasHeadings = chapters.some(({ name }) => name !== null);
  return chapters.flatMap(({ name, lines: entries }): EditorRow[] => {
    const lineRows = entries.map(({ line, index }): EditorRow => ({
      id: `line/${index}`,
      type: 'line',
      line,
      index,
    }));
    const id = `chapter/${name ?? ''}`;
    return hasHeadings
      ? [{ id, type: 'chapter', name, lineCount: entries.length }, ...lineRows]
      : lineRows;
  });
}
