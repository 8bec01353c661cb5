import { uniq } from 'es-toolkit';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { findLines, getFields, listNextCharacters } from '@/sources/cities/sortedTable';

const sortedLines = fc
  .array(fc.stringMatching(/^[ab ]{1,4}$/))
  .map((keys) => keys.map((key, index) => `${key}\t${index}`).sort());
const prefixes = fc.stringMatching(/^[ab ]{0,3}$/);

const createTable = (lines) => lines.map((line) => `${line}\n`).join('');

test('findLines agrees with a linear scan', () => {
  const property = fc.property(sortedLines, prefixes.filter(Boolean), (lines, prefix) => {
    const expected = lines.filter((line) => line.startsWith(prefix));

    expect(findLines(createTable(lines), prefix)).toEqual(expected);
  });

  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('listNextCharacters agrees with a linear scan', () => {
  const property = fc.property(sortedLines, prefixes, (lines, prefix) => {
    const expected = lines
      .filter((line) => line.startsWith(prefix))
      .map((line) => line[prefix.length])
      .filter((character) => character !== '\t');

    expect(listNextCharacters(createTable(lines), prefix)).toEqual(uniq(expected));
  });

  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('getFields matches the whole key', () => {
  const table = createTable(['CA.1\tfirst', 'CA.10\tsecond']);

  expect(getFields(table, 'CA.10')).toEqual(['second']);
  expect(getFields(table, 'CA.')).toEqual([]);
});
