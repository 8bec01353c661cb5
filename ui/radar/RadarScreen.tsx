import { ChipStrip } from '../chips/ChipStrip';
import { Screen } from '../Screen';
import { useLayout } from '../useLayout';
import { RadarPanel } from './RadarPanel';
import { useFollowedPlace } from './useFollowedPlace';

export function RadarScreen() {
  const { insets, contentBottom } = useLayout();
  const place = useFollowedPlace({ leading: true });
  return (
    <Screen statusBarStyle="light">
      <RadarPanel
        place={place}
        insets={{ ...insets, bottom: contentBottom }}
        header={<ChipStrip isOpaque />}
      />
    </Screen>
  );
}
