import type { ReactElement, ReactNode } from 'react';
import { type Chapter, groupByChapter } from '@/shared/domain/chapters';
import { List } from '@/shared/ui';
import { calculateSubtotal } from '../domain/totals';
import type { PublicLine } from '../domain/types';
import type { Outline } from '../hooks/useOutline';
import { type ChapterActions, ChapterRow } from './ChapterRow';
import type { Position } from './MoveButtons';

type Item<Line> = { id: string; position: Position } & (
  | { type: 'chapter'; chapter: Chapter<Line>; isExpanded: boolean }
  | { type: 'line'; line: Line }
);

function getPosition(index: number, siblings: unknown[]): Position {
  return { isFirst: index === 0, isLast: index === siblings.length - 1 };
}

/** A budget without chapters has no chapter rows. */
function listItems<Line extends PublicLine>(
  lines: Line[],
  outline: Outline,
): Item<Line>[] {
  const hasChapters = lines.some(line => line.chapter !== null);
  return groupByChapter(lines).flatMap((chapter, chapterIndex, chapters) => {
    const lineItems = chapter.lines.map<Item<Line>>((line, index) => ({
      type: 'line',
      id: line.id,
      line,
      position: getPosition(index, chapter.lines),
    }));
    const isExpanded = !outline.collapsedChapters.includes(chapter.name);
    const chapterItem: Item<Line> = {
      type: 'chapter',
      id: `chapter:${chapter.name ?? ''}`,
      chapter,
      isExpanded,
      position: getPosition(chapterIndex, chapters),
    };
    return hasChapters
      ? [chapterItem, ...(isExpanded ? lineItems : [])]
      : lineItems;
  });
}

type Props<Line> = {
  lines: Line[];
  outline: Outline;
  renderLine: (line: Line, position: Position) => ReactElement;
  chapterActions?: ChapterActions;
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactElement;
  onRefresh?: () => Promise<unknown>;
};

/** A budget's lines under collapsible chapters. */
export function LineList<Line extends PublicLine>({
  lines,
  outline,
  renderLine,
  chapterActions,
  ...listProps
}: Props<Line>) {
  return (
    <List
      {...listProps}
      variant="rows"
      items={listItems(lines, outline)}
      getItemType={item => item.type}
      renderItem={item =>
        item.type === 'line' ? (
          renderLine(item.line, item.position)
        ) : (
          <ChapterRow
            {...item.position}
            name={item.chapter.name}
            lineCount={item.chapter.lines.length}
            subtotal={calculateSubtotal(item.chapter.lines)}
            isExpanded={item.isExpanded}
            onSetExpanded={outline.setExpanded}
            actions={chapterActions}
          />
        )
      }
    />
  );
}
