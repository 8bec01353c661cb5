import { useEffect, useRef } from 'react';

import { getBulletinKey } from '@/core/alerts/active';
import type { Alert } from '@/core/alerts/types';
import { useAllActiveAlerts } from '@/state/forecasts/hooks';
import { usePlaces } from '@/state/places/hooks';
import { useServices } from '@/state/services';

const getAnnouncementKey = (alert: Alert) => alert.placeId + getBulletinKey(alert);

/** Tells screen readers about the most severe of any newly arrived alerts. It draws nothing. */
export function AlertAnnouncer() {
  const { system } = useServices();
  const alerts = useAllActiveAlerts();
  const places = usePlaces();
  const announcedKeys = useRef(new Set<string>());

  useEffect(() => {
    const newAlert = alerts.find((alert) => !announcedKeys.current.has(getAnnouncementKey(alert)));
    announcedKeys.current = new Set(alerts.map(getAnnouncementKey));
    const place = places.find(({ id }) => id === newAlert?.placeId);
    if (newAlert && place) system.announceText(`Alert for ${place.name}: ${newAlert.headline}`);
  }, [alerts, places, system]);

  return null;
}
