import { colord, extend } from 'colord';
import mixPlugin from 'colord/plugins/mix';

extend([mixPlugin]);

/** A hex color between `from` (`ratio` 0) and `to` (`ratio` 1). */
export function mixColors(from: string, to: string, ratio: number): string {
  return colord(from).mix(to, ratio).toHex();
}
