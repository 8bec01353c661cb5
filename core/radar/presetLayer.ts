import { describeCondition } from '../forecast/conditions';
import type { Conditions } from '../forecast/types';
import type { RadarLayer } from './types';

/** The layer for what is falling at a place, or for what would fall at its temperature. */
export function getPresetLayer(conditions: Conditions | undefined): RadarLayer {
  if (!conditions) return 'rain';
  const { group } = describeCondition(conditions.conditionCode, conditions.isDaylight).sky;
  if (group === 'rain' || group === 'snow') return group;
  return conditions.temperatureC <= 0 ? 'snow' : 'rain';
}
