import { mapValues } from 'es-toolkit';
import { expect, test } from 'vitest';

import { checkSwiftSources, readSwiftSources } from '@/scripts/native/checkSwift';

test('accepts the extension', async () => {
  await expect(checkSwiftSources(await readSwiftSources())).resolves.toBeUndefined();
});

test.each([
  ['a missing brace', 'enum StatusSymbol {', 'enum StatusSymbol', /Syntax error near Style.swift/],
  ['a renamed field', 'let weekday:', 'let dayName:', /dayName/],
  ['a missing field', 'let dayListIndex: Int', '', /dayListIndex/],
  ['a changed type', 'let time: Double', 'let time: Date', /Date/],
  ['a lost optional', 'let alertIndex: Int?', 'let alertIndex: Int', /alertIndex/],
  ['another cache key', 'widgets.v1.choices', 'widgets.v2.choices', /widgets.v2.choices/],
])('rejects %s', async (_, original, replacement, expectedError) => {
  const sources = mapValues(await readSwiftSources(), (source) =>
    source.replace(original, replacement),
  );
  await expect(checkSwiftSources(sources)).rejects.toThrow(expectedError);
});
