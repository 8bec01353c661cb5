/** A typo is one inserted, deleted or replaced character, or two adjacent ones transposed. */
import { listNextKeyCharacters, type NameIndex } from './nameIndex';

/** Shorter text, nonsense included, is one edit away from too many names. */
const MIN_CORRECTABLE_LENGTH = 5;

/** The strings one edit away from `text` that can be the prefix of a key. */
export function listCorrections(nameIndex: NameIndex, text: string): string[] {
  if (text.length < MIN_CORRECTABLE_LENGTH) return [];
  const corrections = new Set<string>();
  for (let offset = 0; offset < text.length; offset++) {
    const head = text.slice(0, offset);
    const tail = text.slice(offset);
    const nextCharacters = listNextKeyCharacters(nameIndex, head);
    corrections.add(head + tail.slice(1));
    // Keys hold no abbreviations, so the space that "ftworth" lacks is never a next character.
    corrections.add(`${head} ${tail}`);
    // No key continues `head`, so an edit at a later offset cannot match either.
    if (nextCharacters.length === 0) break;
    corrections.add(head + transposeFirstPair(tail));
    for (const character of nextCharacters) {
      corrections.add(head + character + tail);
      corrections.add(head + character + tail.slice(1));
    }
  }
  return [...corrections];
}

export function isTypoOf(text: string, expected: string): boolean {
  if (text.length < MIN_CORRECTABLE_LENGTH) return false;
  let offset = 0;
  while (offset < text.length && text[offset] === expected[offset]) offset++;
  const tail = text.slice(offset);
  const expectedTail = expected.slice(offset);
  return (
    tail.slice(1) === expectedTail ||
    tail === expectedTail.slice(1) ||
    tail.slice(1) === expectedTail.slice(1) ||
    transposeFirstPair(tail) === expectedTail
  );
}

const transposeFirstPair = (text: string) => text.charAt(1) + text.charAt(0) + text.slice(2);
