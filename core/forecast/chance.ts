import { formatPercent, roundPercent } from '../units';

const MIN_NOTABLE_PERCENT = 20;

export interface ChanceView {
  /** "60%" or a dash. */
  label: string;
  isNotable: boolean;
  spokenLabel?: string;
}

export function deriveChance(precipChance: number | undefined): ChanceView {
  const label = formatPercent(precipChance);
  if (precipChance === undefined) return { label, isNotable: false };
  const percent = roundPercent(precipChance);
  return { label, isNotable: percent >= MIN_NOTABLE_PERCENT, spokenLabel: `${percent} percent` };
}
