import { findLastContiguousSequence, mergeMessages } from '../domain/history';
import { buildMessage } from './factories';

const buildMessages = (sequences: number[]) =>
  sequences.map(sequence => buildMessage(sequence));

test('merging keeps each message once, newest first', () => {
  const merged = mergeMessages(buildMessages([1, 3]), buildMessages([3, 2]));

  expect(merged).toEqual(buildMessages([3, 2, 1]));
});

test.each([
  [[], undefined],
  [[7], 7],
  [[9, 8, 7], 9],
  [[12, 8, 7], 8],
  [[8, 9, 7], 9],
])('the last contiguous sequence of %j is %s', (sequences, expected) => {
  expect(findLastContiguousSequence(buildMessages(sequences))).toBe(expected);
});
