export type BodyBlock = {
  type: 'heading' | 'listItem' | 'paragraph';
  text: string;
};

function parseLine(line: string): BodyBlock {
  if (line.startsWith('# ')) {
    return { type: 'heading', text: line.slice(2).trim() };
  }
  if (line.startsWith('- ')) {
    return { type: 'listItem', text: line.slice(2).trim() };
  }
  return { type: 'paragraph', text: line };
}

/** Gives one block for each line that is not blank. */
export function parseLessonBody(body: string): BodyBlock[] {
  const lines = body.split('\n').map(line => line.trim());
  return lines.filter(line => line !== '').map(parseLine);
}
