import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Place } from '@/core/places/types';
import { intersectsCoverage, isPlaceCovered } from '@/core/radar/coverage';
import type { EdgeInsets, Size } from '@/core/radar/viewport';
import { useIsForeground } from '@/state/hooks';
import { useMapCamera } from '@/state/radar/useMapCamera';
import { usePlayback } from '@/state/radar/usePlayback';
import { useRadarLayer } from '@/state/radar/useRadarLayer';
import { useRadarLoop } from '@/state/radar/useRadarLoop';
import { CARD_GAP, GUTTER } from '@/theme/layout';
import { MAP_COLORS } from '@/theme/radar';

import { Card } from '../Card';
import { RadarControls } from './controls/RadarControls';
import { MapButtons } from './map/MapButtons';
import { MapLayers } from './map/MapLayers';
import { CoverageNotice, FailureNotice, NoPlaceNotice } from './notices';
import { useMapLayout } from './useMapLayout';

const MAX_CARD_WIDTH = 760;
const SIDE_CARD_WIDTH = 356;
/** The height of the controls. A shorter notice reserves it too, so the map does not shift. */
const MIN_CARD_SLOT_HEIGHT = 184;
const SIDE_CARD_PANEL = { maxHeight: 500, minWidth: 640 };

/** On a phone in landscape, a card below the map would leave none of it. */
const needsSideCard = ({ width, height }: Size) =>
  height <= SIDE_CARD_PANEL.maxHeight && width >= SIDE_CARD_PANEL.minWidth;

interface RadarPanelProps {
  place?: Place;
  /** The edges that the system and the tab bar cover. Only the map extends under them. */
  insets: EdgeInsets;
  header?: ReactNode;
}

/** The whole radar: the map, and over it one card with the controls or a notice. */
export function RadarPanel({ place, insets, header }: RadarPanelProps) {
  const isFocused = useIsFocused();
  const isVisible = useIsForeground() && isFocused;
  const { layout, onPanelLayout, onClearAreaLayout } = useMapLayout();
  const camera = useMapCamera(place, layout);
  const { layer, isLayerPending, selectLayer } = useRadarLayer(place?.id);

  const { area } = camera;
  const isCovered = place && isPlaceCovered(place) && (!area || intersectsCoverage(area.bounds));
  const loop = useRadarLoop(layer, isCovered && !isLayerPending ? area : undefined, isVisible);
  const playback = usePlayback(loop.frames, isVisible);

  function renderCardContent() {
    if (!place) return <NoPlaceNotice />;
    if (!isCovered) return <CoverageNotice />;
    if (loop.failure) return <FailureNotice failure={loop.failure} onRetry={loop.retry} />;
    return (
      <RadarControls
        place={place}
        loop={loop}
        playback={playback}
        layer={layer}
        onLayerChange={selectLayer}
      />
    );
  }

  const padding = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
  };
  const sideCardFrame = layout &&
    needsSideCard(layout) && {
      top: layout.padding.top,
      right: insets.right,
      bottom: insets.bottom,
    };

  return (
    <View role="region" aria-label="Radar" onLayout={onPanelLayout} style={[styles.panel, padding]}>
      {layout && (
        <MapLayers
          place={place}
          camera={camera}
          padding={layout.padding}
          loop={loop}
          shownTime={playback.shownTime}
        />
      )}
      {header}
      <View
        onLayout={onClearAreaLayout}
        style={[styles.clearArea, sideCardFrame && styles.clearAreaBesideCard]}
      >
        <MapButtons onZoom={camera.zoomBy} onRecenter={camera.recenter} />
      </View>
      <View style={[styles.cardSlot, sideCardFrame && [styles.sideCardSlot, sideCardFrame]]}>
        <Card style={styles.card}>
          <ScrollView alwaysBounceVertical={false}>{renderCardContent()}</ScrollView>
        </Card>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, overflow: 'hidden', backgroundColor: MAP_COLORS.land },
  clearArea: {
    flexGrow: 1,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    paddingRight: GUTTER,
    paddingBottom: CARD_GAP,
    pointerEvents: 'box-none',
  },
  clearAreaBesideCard: { marginRight: SIDE_CARD_WIDTH + CARD_GAP },
  cardSlot: {
    flexShrink: 1,
    minHeight: MIN_CARD_SLOT_HEIGHT,
    justifyContent: 'flex-end',
    marginHorizontal: GUTTER,
    pointerEvents: 'box-none',
  },
  sideCardSlot: { position: 'absolute', width: SIDE_CARD_WIDTH, minHeight: 0 },
  card: {
    width: '100%',
    maxWidth: MAX_CARD_WIDTH,
    flexShrink: 1,
    alignSelf: 'center',
    overflow: 'hidden',
  },
});
