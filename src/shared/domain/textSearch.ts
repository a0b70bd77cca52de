function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Whether every word of `query` occurs in one of `fields`, ignoring accents and case. */
export function matchesSearch(query: string, fields: (string | null)[]) {
  const text = foldText(fields.join(' '));
  return foldText(query)
    .split(/\s+/)
    .every(word => text.includes(word));
}
