import { useEffect, useState, type ComponentType } from 'react';
import {
  registerWidgetConfigurationScreen,
  registerWidgetTaskHandler,
  type WidgetConfigurationScreenProps,
  type WidgetInfo,
} from 'react-native-android-widget';

import type { Clock } from '@/core/time';
import { resolveChoiceId } from '@/core/widgets/choices';
import { readWidgetChoices } from '@/core/widgets/sharedCache';
import type { SharedCache, WidgetPlacePickerProps, WidgetService } from '@/core/widgets/types';

import { createAndroidWidgets, type AndroidWidgets } from './androidWidgets';

type Selection = Pick<WidgetPlacePickerProps, 'choices' | 'selectedId'>;

interface ConfigurationProps extends WidgetConfigurationScreenProps {
  widgets: AndroidWidgets;
  PlacePicker: ComponentType<WidgetPlacePickerProps>;
}

async function readSelection(widgets: AndroidWidgets, widget: WidgetInfo): Promise<Selection> {
  const choices = await readWidgetChoices(widgets.sharedCache);
  const choiceIds = choices.map(({ id }) => id);
  return { choices, selectedId: resolveChoiceId(await widgets.readChosenId(widget), choiceIds) };
}

function ConfigurationScreen(props: ConfigurationProps) {
  const { widgets, PlacePicker, widgetInfo, renderWidget, setResult } = props;
  const [selection, setSelection] = useState<Selection>({ choices: [] });
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    readSelection(widgets, widgetInfo).then(setSelection, () => setHasFailed(true));
  }, [widgets, widgetInfo]);

  async function choosePlace(placeId: string) {
    await widgets.writeChosenId(widgetInfo, placeId);
    renderWidget(await widgets.buildWidget(widgetInfo));
    setResult('ok');
  }

  return (
    <PlacePicker
      {...selection}
      hasFailed={hasFailed}
      onSelect={(placeId) => choosePlace(placeId).catch(() => setHasFailed(true))}
      onCancel={() => setResult('cancel')}
    />
  );
}

/** Call at the top level of the entry file: the launcher uses widgets without mounting the app. */
export function registerAndroidWidgets(
  storage: SharedCache,
  clock: Clock,
  PlacePicker: ComponentType<WidgetPlacePickerProps>,
): WidgetService {
  const widgets = createAndroidWidgets(storage, clock);
  registerWidgetTaskHandler(widgets.handleTask);
  registerWidgetConfigurationScreen((props) => (
    <ConfigurationScreen {...props} widgets={widgets} PlacePicker={PlacePicker} />
  ));
  return widgets;
}
