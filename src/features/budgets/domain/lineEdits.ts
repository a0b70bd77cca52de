/** Each edit returns new lines, with the lines of a chapter adjacent and the untouched ones identical. */
import Big from 'big.js';
import { applyDiscount, roundMoney } from '@/shared/domain/arithmetic';
import { groupByChapter } from '@/shared/domain/chapters';
import { insertItem } from '@/shared/domain/insertItem';
import type { BudgetLine } from './types';

export type LineEdit = (lines: BudgetLine[]) => BudgetLine[];
export type MoveOffset = -1 | 1;

function regroupLines(lines: BudgetLine[]): BudgetLine[] {
  return groupByChapter(lines).flatMap(chapter => chapter.lines);
}

function moveItem<Item>(
  items: Item[],
  isMoved: (item: Item) => boolean,
  offset: MoveOffset,
) {
  const item = items.find(isMoved);
  if (item === undefined) {
    return items;
  }
  const otherItems = items.filter(other => other !== item);
  return insertItem(
    otherItems,
    Math.max(items.indexOf(item) + offset, 0),
    item,
  );
}

/** Each line goes to the end of its chapter. */
export function appendLines(lines: BudgetLine[], newLines: BudgetLine[]) {
  return regroupLines([...lines, ...newLines]);
}

export function removeLine(lines: BudgetLine[], lineId: string) {
  return lines.filter(line => line.id !== lineId);
}

export function insertLine(
  lines: BudgetLine[],
  line: BudgetLine,
  index: number,
) {
  return regroupLines(insertItem(removeLine(lines, line.id), index, line));
}

/** Replaces the line with the same ID. A new line, or one that changed chapter, is appended. */
export function saveLine(lines: BudgetLine[], line: BudgetLine) {
  const index = lines.findIndex(({ id }) => id === line.id);
  return lines[index]?.chapter === line.chapter
    ? insertLine(lines, line, index)
    : appendLines(removeLine(lines, line.id), [line]);
}

/** The line stays in its chapter. */
export function moveLine(
  lines: BudgetLine[],
  lineId: string,
  offset: MoveOffset,
) {
  return groupByChapter(lines).flatMap(chapter =>
    moveItem(chapter.lines, line => line.id === lineId, offset),
  );
}

export function moveChapter(
  lines: BudgetLine[],
  name: string | null,
  offset: MoveOffset,
) {
  return moveItem(
    groupByChapter(lines),
    chapter => chapter.name === name,
    offset,
  ).flatMap(chapter => chapter.lines);
}

/** Taking the name of another chapter merges the two. */
export function renameChapter(
  lines: BudgetLine[],
  name: string | null,
  newName: string,
) {
  return regroupLines(
    lines.map(line =>
      line.chapter === name ? { ...line, chapter: newName } : line,
    ),
  );
}

export function setVatRate(lines: BudgetLine[], vatPct: string) {
  return lines.map(line => ({ ...line, vatPct }));
}

/** Lines without a cost keep their price. */
export function applyMarkup(lines: BudgetLine[], markupPct: string) {
  const factor = Big(markupPct).div(100).plus(1);
  return lines.map(line =>
    line.unitCost === null
      ? line
      : { ...line, unitPrice: roundMoney(factor.times(line.unitCost)) },
  );
}

export function restorePrices(
  lines: BudgetLine[],
  previousLines: BudgetLine[],
) {
  const prices = new Map(previousLines.map(line => [line.id, line.unitPrice]));
  return lines.map(line => ({
    ...line,
    unitPrice: prices.get(line.id) ?? line.unitPrice,
  }));
}

/** The catalogue's price now, if it differs from the one that the line was added at. */
export function findMovedPrice({
  product,
  cataloguePrice,
}: BudgetLine): string | null {
  if (product === null || cataloguePrice === null) {
    return null;
  }
  const currentPrice = applyDiscount(product.listPrice, product.discountPct);
  return Big(currentPrice).eq(cataloguePrice) ? null : currentPrice;
}

/** The cost becomes the catalogue's price, and the unit price moves in the same proportion. */
export function adoptMovedPrices(lines: BudgetLine[]) {
  return lines.map(line => {
    const price = findMovedPrice(line);
    if (price === null) {
      return line;
    }
    const formerPrice = Big(line.cataloguePrice ?? 0);
    const unitPrice = formerPrice.eq(0)
      ? line.unitPrice
      : roundMoney(Big(line.unitPrice).times(price).div(formerPrice));
    return { ...line, cataloguePrice: price, unitCost: price, unitPrice };
  });
}

/** Keeps every price and cost, and stops reporting the change. */
export function dismissMovedPrices(lines: BudgetLine[]) {
  return lines.map(line => {
    const price = findMovedPrice(line);
    return price === null ? line : { ...line, cataloguePrice: price };
  });
}
