/** One value for the list of places and one per timeline, so a widget decodes only its own. */
import { parseJson } from '../schema';
import { listWidgetChoices, resolveChoiceId } from './choices';
import {
  WIDGET_FORMAT_VERSION,
  WidgetChoicesSchema,
  WidgetTimelineSchema,
  type WidgetChoice,
  type WidgetTimeline,
} from './format';
import type { SharedCache } from './types';

const KEY_PREFIX = `widgets.v${WIDGET_FORMAT_VERSION}.`;

export const SHARED_CACHE_KEYS = {
  choicesKey: `${KEY_PREFIX}choices`,
  timelineKeyPrefix: `${KEY_PREFIX}timeline.`,
  /** Written by the iOS extension: when a widget last requested a place's timeline. */
  requestTimeKeyPrefix: `${KEY_PREFIX}requested.`,
};

const { choicesKey, timelineKeyPrefix } = SHARED_CACHE_KEYS;

export async function readWidgetChoices(cache: SharedCache): Promise<WidgetChoice[]> {
  const json = await cache.getItem(choicesKey);
  return parseJson(WidgetChoicesSchema, json) ?? listWidgetChoices([]);
}

/** Also deletes the timeline of each place that is no longer among `choices`. */
export async function writeWidgetChoices(cache: SharedCache, choices: WidgetChoice[]) {
  for (const { id } of await readWidgetChoices(cache)) {
    if (!choices.some((choice) => choice.id === id)) await cache.removeItem(timelineKeyPrefix + id);
  }
  await cache.setItem(choicesKey, JSON.stringify(choices));
}

/** The timeline for a widget that is set to `chosenId`. */
export async function readTimeline(
  cache: SharedCache,
  chosenId: string | null,
): Promise<WidgetTimeline | undefined> {
  const choiceIds = (await readWidgetChoices(cache)).map(({ id }) => id);
  const json = await cache.getItem(timelineKeyPrefix + resolveChoiceId(chosenId, choiceIds));
  return parseJson(WidgetTimelineSchema, json);
}

export function writeTimeline(cache: SharedCache, placeId: string, timeline: WidgetTimeline) {
  return cache.setItem(timelineKeyPrefix + placeId, JSON.stringify(timeline));
}
