import { useEffect, useEffectEvent, useRef } from 'react';
import { ActivityIndicator, StyleSheet, View, type RefreshControlProps } from 'react-native';

const MIN_PULL_DISTANCE = 80;

type PullEvent = MouseEvent | TouchEvent;

const getPoint = (event: PullEvent) =>
  'changedTouches' in event ? event.changedTouches[0] : event;

/** Calls `onPull` after a mostly vertical drag down that starts at the top of `scroller`. */
function watchPulls(scroller: HTMLElement, onPull: () => void): () => void {
  const controller = new AbortController();
  const options = { signal: controller.signal, passive: true };
  let start: ReturnType<typeof getPoint>;

  function handleStart(event: PullEvent) {
    start = scroller.scrollTop === 0 ? getPoint(event) : undefined;
  }

  function handleEnd(event: PullEvent) {
    const end = getPoint(event);
    if (!start || !end) return;
    const sidewaysDistance = Math.abs(end.clientX - start.clientX);
    if (end.clientY - start.clientY > Math.max(MIN_PULL_DISTANCE, 2 * sidewaysDistance)) onPull();
    start = undefined;
  }

  scroller.addEventListener('touchstart', handleStart, options);
  scroller.addEventListener('mousedown', handleStart, options);
  scroller.addEventListener('touchend', handleEnd, options);
  scroller.addEventListener('mouseup', handleEnd, options);
  return () => controller.abort();
}

/** react-native-web's own control does nothing. It passes the scroll view as `children`. */
export function BrowserRefreshControl(props: RefreshControlProps) {
  const { refreshing, onRefresh, tintColor, children } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const handlePull = useEffectEvent(() => onRefresh?.());

  useEffect(() => {
    const scroller = containerRef.current?.lastElementChild;
    return scroller instanceof HTMLElement ? watchPulls(scroller, () => handlePull()) : undefined;
  }, []);

  return (
    <div ref={containerRef} style={CONTAINER_STYLE}>
      {refreshing && (
        <View style={styles.spinner}>
          <ActivityIndicator aria-label="Refreshing" color={tintColor} />
        </View>
      )}
      {children}
    </div>
  );
}

const CONTAINER_STYLE = {
  display: 'flex',
  flex: 1,
  flexDirection: 'column',
  minHeight: 0,
} as const;

const styles = StyleSheet.create({ spinner: { paddingTop: 8, paddingBottom: 18 } });
