import { useCallback, useState } from 'react';
import { groupByChapter } from '@/shared/domain/chapters';
import type { PublicLine } from '../domain/types';

const MAX_EXPANDED_LINE_COUNT = 15;

/** Which chapters are collapsed. A long budget opens with only its first chapter expanded. */
export function useOutline(initialLines: PublicLine[]) {
  const [collapsedChapters, setCollapsedChapters] = useState(() =>
    initialLines.length > MAX_EXPANDED_LINE_COUNT
      ? groupByChapter(initialLines)
          .slice(1)
          .map(chapter => chapter.name)
      : [],
  );
  /** The chapter that was expanded or edited last, where new lines go. */
  const [activeChapter, setActiveChapter] = useState<string | null>(null);

  const setExpanded = useCallback(
    (name: string | null, isExpanded: boolean) => {
      setCollapsedChapters(names =>
        isExpanded ? names.filter(other => other !== name) : [...names, name],
      );
      setActiveChapter(isExpanded ? name : null);
    },
    [],
  );

  return { collapsedChapters, activeChapter, setExpanded };
}

export type Outline = ReturnType<typeof useOutline>;
