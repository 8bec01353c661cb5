/** What people type for a region or a country. Labels are folded and have no spaces. */
import { uniq } from 'es-toolkit/array';

import { type CityList, getCountryName, getRegion } from './cityList';
import { foldText, getInitials } from './searchKey';

/** By region id or country code: labels that its name, initials and code do not yield. */
const EXTRA_LABELS: Record<string, string[]> = {
  'AU.04': ['qld'],
  'AU.06': ['tas'],
  'AU.07': ['vic'],
  'CA.01': ['ab', 'alta'],
  'CA.02': ['colombiebritannique'],
  'CA.03': ['mb'],
  'CA.04': ['nouveaubrunswick'],
  'CA.05': ['nl', 'nfld', 'newfoundland'],
  'CA.07': ['nouvelleecosse'],
  'CA.08': ['on'],
  'CA.09': ['pe'],
  'CA.10': ['qc', 'pq'],
  'CA.11': ['sk'],
  'CA.12': ['yt'],
  'CA.13': ['nwt'],
  'US.FL': ['fla'],
  CI: ['ivorycoast'],
  CZ: ['czechrepublic'],
  GB: ['britain', 'greatbritain'],
  KR: ['korea'],
  NL: ['holland', 'thenetherlands'],
  TR: ['turkey'],
  US: ['usa', 'america', 'unitedstatesofamerica'],
};

export interface AreaLabels {
  regionLabels: string[];
  countryLabels: string[];
  /** Lower case. */
  countryCode: string;
}

const labelsByRegionId = new Map<string, AreaLabels>();

/** "New South Wales" gives "newsouthwales" and "nsw"; "State of Berlin" also gives "berlin". */
function listNameLabels(name: string): string[] {
  const foldedName = foldText(name);
  const shortName = foldedName.replace(/^.* of /, '');
  const labels = uniq([foldedName, shortName]).map((label) => label.replaceAll(' ', ''));
  return foldedName.includes(' ') ? [...labels, getInitials(foldedName)] : labels;
}

function createAreaLabels(cityList: CityList, regionId: string): AreaLabels {
  const { name, code, countryCode } = getRegion(cityList, regionId);
  const codeLabels = /^[A-Z]{2,}$/.test(code) ? [code.toLowerCase()] : [];
  return {
    regionLabels: [...listNameLabels(name), ...codeLabels, ...(EXTRA_LABELS[regionId] ?? [])],
    countryLabels: [
      ...listNameLabels(getCountryName(cityList, countryCode)),
      ...(EXTRA_LABELS[countryCode] ?? []),
    ],
    countryCode: countryCode.toLowerCase(),
  };
}

export function getAreaLabels(cityList: CityList, regionId: string): AreaLabels {
  const labels = labelsByRegionId.get(regionId) ?? createAreaLabels(cityList, regionId);
  labelsByRegionId.set(regionId, labels);
  return labels;
}
