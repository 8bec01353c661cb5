import { useLayout } from '../useLayout';
import { RadarPanel } from './RadarPanel';
import { useFollowedPlace } from './useFollowedPlace';

/** The radar beside the forecast in a wide window. It follows a switch after the forecast. */
export function RadarColumn() {
  const { insets, tabBarBottom } = useLayout();
  const place = useFollowedPlace({ leading: false });
  return <RadarPanel place={place} insets={{ ...insets, left: 0, bottom: tabBarBottom }} />;
}
