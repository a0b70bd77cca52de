export type Chapter<Line> = { name: string | null; lines: Line[] };

/** Chapters come in the order of their first lines, as in the PDF. */
export function groupByChapter<Line extends { chapter: string | null }>(
  lines: Line[],
): Chapter<Line>[] {
  const chapters = new Map<string | null, Chapter<Line>>();
  for (const line of lines) {
    const chapter = chapters.get(line.chapter) ?? {
      name: line.chapter,
      lines: [],
    };
    chapter.lines.push(line);
    chapters.set(line.chapter, chapter);
  }
  return [...chapters.values()];
}
