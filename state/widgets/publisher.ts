/** Copies the app's state into the widgets' shared cache, skipping what has not changed. */
import { shallow } from 'zustand/vanilla/shallow';

import { CURRENT_PLACE_ID, type SavedPlace } from '@/core/places/types';
import { floorTime, HOUR_MS } from '@/core/time';
import { listWidgetChoices } from '@/core/widgets/choices';
import type { WidgetChoice } from '@/core/widgets/format';
import { writeTimeline, writeWidgetChoices } from '@/core/widgets/sharedCache';
import { buildTimeline, type TimelinePlace } from '@/core/widgets/timeline';

import { listPlaces } from '../places/selectors';
import type { WidgetDependencies } from './types';

export function createWidgetPublisher({ services, stores, forecasts }: WidgetDependencies) {
  const { widgets, clock } = services;
  const publishedInputs = new Map<string, object>();
  let publishedPlaces: SavedPlace[] | undefined;
  let isReloadDue = false;

  async function loadTimelinePlace({ id, name }: WidgetChoice): Promise<TimelinePlace> {
    const place = listPlaces(stores).find((other) => other.id === id);
    // A snapshot that has not been read from its file yet must not be published as missing.
    if (place) await forecasts.restoreSnapshot(place);
    const snapshot = place && forecasts.getSnapshot(place);
    if (id !== CURRENT_PLACE_ID) return { id, name, snapshot };

    const needsPermission = stores.location.getState().permission !== 'granted';
    return { id, name: place?.name ?? name, snapshot, needsPermission };
  }

  /** Resolves to the places on offer. Rejects if they cannot be written. */
  async function publishChoices(): Promise<WidgetChoice[]> {
    const { starred } = stores.places.getState().list;
    const choices = listWidgetChoices(starred);
    if (starred === publishedPlaces) return choices;

    // A removed place loses its timeline, so Undo has to publish it again.
    for (const id of publishedInputs.keys()) {
      if (!choices.some((choice) => choice.id === id)) publishedInputs.delete(id);
    }
    await writeWidgetChoices(widgets.sharedCache, choices);
    publishedPlaces = starred;
    isReloadDue = true;
    return choices;
  }

  /** Rejects if the write fails, and then tries again on the next call. */
  async function publishTimeline(choice: WidgetChoice) {
    const place = await loadTimelinePlace(choice);
    const { units } = stores.settings.getState();
    const { uses24HourClock } = stores.system.getState();
    const now = clock.now();

    // The hour is an input, so that a timeline is extended even if no refresh succeeds.
    const inputs = { ...place, units, uses24HourClock, hour: floorTime(now, HOUR_MS) };
    if (shallow<unknown>(inputs, publishedInputs.get(place.id))) return;

    const timeline = buildTimeline(place, { units, uses24HourClock, now, theme: widgets.theme });
    await writeTimeline(widgets.sharedCache, place.id, timeline);
    publishedInputs.set(place.id, inputs);
    isReloadDue = true;
  }

  async function reloadIfChanged() {
    if (!isReloadDue) return;
    await widgets.reloadWidgets();
    isReloadDue = false;
  }

  return { publishChoices, publishTimeline, reloadIfChanged };
}
