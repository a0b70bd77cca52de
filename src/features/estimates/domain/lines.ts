/** Edits of an estimate's lines. Each returns a new array; a line is addressed by its index. */
import type { Product } from '@/features/catalogue';
import { groupByChapter } from '@/shared/domain/chapters';
import { getProductLineFields } from '@/shared/domain/lines';
import type { EstimateLine } from '../api';

export function insertLine(
  lines: EstimateLine[],
  index: number,
  line: EstimateLine,
) {
  return [...lines.slice(0, index), line, ...lines.slice(index)];
}

export function removeLine(lines: EstimateLine[], index: number) {
  return lines.filter((_line, position) => position !== index);
}

export function replaceLine(
  lines: EstimateLine[],
  index: number,
  line: EstimateLine,
) {
  return insertLine(removeLine(lines, index), index, line);
}

/** The index of the line shown above (`step` -1) or below (1) in the same chapter, if any. */
export function findNeighbourIndex(
  lines: EstimateLine[],
  index: number,
  step: -1 | 1,
) {
  const chapterIndexes = lines.flatMap((line, position) =>
    line.chapter === lines[index]?.chapter ? [position] : [],
  );
  return chapterIndexes[chapterIndexes.indexOf(index) + step];
}

export function swapLines(
  lines: EstimateLine[],
  index: number,
  otherIndex: number,
) {
  return lines.map(
    (line, position) =>
      lines[
        position === index
          ? otherIndex
          : position === otherIndex
            ? index
            : position
      ] ?? line,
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
