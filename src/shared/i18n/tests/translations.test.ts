import { en } from '../en';
import { es } from '../es';

/** Gives each key's path with the placeholders of its text. */
function listPlaceholders(messages: object, prefix = ''): string[] {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? `${prefix}${key}: ${[...new Set(value.match(/{{(?!count)\w+}}/g))].sort()}`
      : listPlaceholders(value, `${prefix}${key}.`),
  );
}

test('Spanish has the keys and placeholders of English', () => {
  expect(listPlaceholders(es).sort()).toEqual(listPlaceholders(en).sort());
});
