/**
 * Binary search in a table: one string of tab-separated, newline-terminated lines, sorted by
 * UTF-16 code unit. Searching the string itself means that no index is built at load time.
 */

/** Sorts after every character of a table. */
const MAX_CHARACTER = '\uffff';

/** The offset of the first line that does not sort before `prefix`. */
function findLowerBound(table: string, prefix: string): number {
  let low = 0;
  let high = table.length;
  while (low < high) {
    const lineStart = table.lastIndexOf('\n', ((low + high) >>> 1) - 1) + 1;
    if (table.slice(lineStart, lineStart + prefix.length) < prefix) {
      low = table.indexOf('\n', lineStart) + 1;
    } else {
      high = lineStart;
    }
  }
  return low;
}

export function findLines(table: string, prefix: string): string[] {
  const start = findLowerBound(table, prefix);
  if (!table.startsWith(prefix, start)) return [];
  const end = findLowerBound(table, prefix + MAX_CHARACTER);
  return table.slice(start, end - 1).split('\n');
}

/** The remaining fields of the line whose first field is `key`; empty if there is none. */
export function getFields(table: string, key: string): string[] {
  const prefix = `${key}\t`;
  const start = findLowerBound(table, prefix);
  if (!table.startsWith(prefix, start)) return [];
  return table.slice(start + prefix.length, table.indexOf('\n', start)).split('\t');
}

/** The distinct characters that follow `prefix` in the first field of any line. */
export function listNextCharacters(table: string, prefix: string): string[] {
  const characters: string[] = [];
  let lineStart = findLowerBound(table, `${prefix}\t${MAX_CHARACTER}`);
  while (lineStart < table.length && table.startsWith(prefix, lineStart)) {
    const character = table.charAt(lineStart + prefix.length);
    characters.push(character);
    lineStart = findLowerBound(table, prefix + character + MAX_CHARACTER);
  }
  return characters;
}
