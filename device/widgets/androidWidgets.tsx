/** Android widgets are drawn by the app's own JavaScript, so they share its storage. */
import {
  getWidgetInfo,
  requestWidgetUpdateById,
  type WidgetInfo,
  type WidgetTaskHandlerProps,
} from 'react-native-android-widget';

import type { Clock } from '@/core/time';
import { resolveChoiceId } from '@/core/widgets/choices';
import { selectFrame } from '@/core/widgets/frame';
import { readTimeline } from '@/core/widgets/sharedCache';
import type { SharedCache } from '@/core/widgets/types';
import { WIDGET_THEME } from '@/theme/widgetTheme';

import { ForecastWidget } from './android/ForecastWidget';
import { ANDROID_WIDGET_NAMES } from './android/names';

const getChoiceKey = ({ widgetId }: WidgetInfo) => `rainvane.widget-place.v1.${widgetId}`;

async function listInstalledWidgets(): Promise<WidgetInfo[]> {
  const widgetLists = await Promise.all(Object.values(ANDROID_WIDGET_NAMES).map(getWidgetInfo));
  return widgetLists.flat();
}

export function createAndroidWidgets(storage: SharedCache, clock: Clock) {
  const readChosenId = (widget: WidgetInfo) => storage.getItem(getChoiceKey(widget));

  const writeChosenId = (widget: WidgetInfo, placeId: string) =>
    storage.setItem(getChoiceKey(widget), placeId);

  async function buildWidget(widget: WidgetInfo) {
    const timeline = await readTimeline(storage, await readChosenId(widget));
    const frame = selectFrame(timeline, clock.now(), WIDGET_THEME);
    return <ForecastWidget frame={frame} width={widget.width} height={widget.height} />;
  }

  // `requestWidgetUpdate` resolves before it has drawn, which would end a background task early.
  async function reloadWidgets() {
    for (const { widgetName, widgetId } of await listInstalledWidgets()) {
      await requestWidgetUpdateById({ widgetName, widgetId, renderWidget: buildWidget });
    }
  }

  async function filterPlacesOnWidgets(choiceIds: string[]) {
    const chosenIds = await Promise.all((await listInstalledWidgets()).map(readChosenId));
    const shownIds = chosenIds.map((chosenId) => resolveChoiceId(chosenId, choiceIds));
    return choiceIds.filter((id) => shownIds.includes(id));
  }

  async function handleTask({ widgetAction, widgetInfo, renderWidget }: WidgetTaskHandlerProps) {
    if (widgetAction === 'WIDGET_DELETED') await storage.removeItem(getChoiceKey(widgetInfo));
    else renderWidget(await buildWidget(widgetInfo));
  }

  return {
    theme: WIDGET_THEME,
    sharedCache: storage,
    reloadWidgets,
    filterPlacesOnWidgets,
    readChosenId,
    writeChosenId,
    buildWidget,
    handleTask,
  };
}

export type AndroidWidgets = ReturnType<typeof createAndroidWidgets>;
