import { zErrorCode, zFieldErrorCode } from '@/lib/api/generated/zod.gen';

import { en } from './en';
import { fr } from './fr';

function flattenTexts(texts: object, prefix = ''): [string, string][] {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

/** `count` is left out, because a singular may spell the number as a word. */
function getPlaceholdersByKey(texts: object) {
  return Object.fromEntries(
    flattenTexts(texts).map(([key, text]) => [key, new Set(text.match(/{{(?!count)\w+/g))]),
  );
}

test('French has the same keys and placeholders as English', () => {
  expect(getPlaceholdersByKey(fr)).toEqual(getPlaceholdersByKey(en));
});

test('every server error code has a message', () => {
  expect(Object.keys(en.errors.codes)).toEqual(expect.arrayContaining(zErrorCode.options));
});

test('every field error code has a message', () => {
  expect(Object.keys(en.errors.fields)).toEqual(expect.arrayContaining(zFieldErrorCode.options));
});

test('French punctuation cannot wrap to the next line', () => {
  expect(flattenTexts(fr).filter(([, text]) => / [?!:;»]|« /.test(text))).toEqual([]);
});
