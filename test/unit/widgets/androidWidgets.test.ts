import { expect, test, vi } from 'vitest';

import { HOUR_MS } from '@/core/time';
import { listWidgetChoices } from '@/core/widgets/choices';
import { writeTimeline, writeWidgetChoices } from '@/core/widgets/sharedCache';
import { createAndroidWidgets } from '@/device/widgets/androidWidgets';

import { PLACES } from '../../support/cities';
import { createMemoryStore } from '../../support/memoryStore';
import { createAlert, createSnapshot, createTimeline, FETCH_TIME } from './fixtures';

const nativeModule = vi.hoisted(() => ({ getWidgetInfo: vi.fn(), drawWidgetById: vi.fn() }));

vi.mock('react-native', () => ({
  Platform: { OS: 'android' },
  StyleSheet: { create: (styles) => styles },
  NativeModules: { AndroidWidget: nativeModule },
}));
vi.mock('@expo/vector-icons/Feather', () => ({ default: {} }));
vi.mock('@expo/vector-icons/Ionicons', async () => {
  const glyphs =
    await import('@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json');
  return { default: { glyphMap: glyphs.default } };
});

const SMALL = { widgetName: 'SmallForecast', widgetId: 1, width: 160, height: 160 };
const MEDIUM = { widgetName: 'MediumForecast', widgetId: 2, width: 340, height: 200 };
const LARGE = { widgetName: 'LargeForecast', widgetId: 3, width: 340, height: 360 };

/** Installs one widget that is set to a starred Toronto. */
async function installWidget(widget, snapshot = createSnapshot()) {
  nativeModule.getWidgetInfo.mockImplementation(async (name) =>
    name === widget.widgetName ? [widget] : [],
  );
  const storage = createMemoryStore();
  const clock = { now: vi.fn(() => FETCH_TIME) };
  const widgets = createAndroidWidgets(storage, clock);
  await writeWidgetChoices(storage, listWidgetChoices([PLACES.toronto]));
  await writeTimeline(storage, 'toronto', createTimeline(snapshot));
  await writeTimeline(
    storage,
    'current',
    createTimeline(createSnapshot({ placeId: 'current' }), { name: 'Ottawa' }),
  );
  await widgets.writeChosenId(widget, 'toronto');
  return { widgets, storage, clock };
}

/** The tree that the library hands to Android. */
async function drawTree(widgets) {
  nativeModule.drawWidgetById.mockClear();
  await widgets.reloadWidgets();
  return nativeModule.drawWidgetById.mock.lastCall[0].light;
}

function getText({ props, children }) {
  const ownText = props.fontFamily?.startsWith('Figtree') && props.text;
  return [ownText, ...children.map(getText)].filter(Boolean).join(' ');
}

const SUMMARY = 'Toronto 20° Weather Clear H 23° L 11°';
const HOURS = '04:00 4° 05:00 5° 06:00 6° 07:00 7° 08:00 8°';
const THREE_DAYS = 'Wed 12° 24° Thu 13° 25° Fri 14° 26°';

test.each([
  ['small', SMALL, SUMMARY],
  ['medium', MEDIUM, `${SUMMARY} ${HOURS}`],
  ['large', LARGE, `${SUMMARY} ${HOURS} ${THREE_DAYS} Sat 15° 27° Sun 16° 28°`],
  ['minimal', { ...SMALL, width: 110, height: 110 }, 'Toronto 20° Weather Clear'],
  ['shortened large', { ...LARGE, height: 260 }, `${SUMMARY} ${HOURS} ${THREE_DAYS}`],
])('a %s widget draws what fits', async (_, widget, expectedText) => {
  const { widgets } = await installWidget(widget);
  expect(getText(await drawTree(widgets))).toBe(expectedText);
});

test('a tap opens the chosen place', async () => {
  const { widgets } = await installWidget(SMALL);
  expect((await drawTree(widgets)).props).toMatchObject({
    clickAction: 'OPEN_URI',
    clickActionData: { uri: 'rainvane://place/toronto' },
  });
});

test('TalkBack reads the summary and the hours that are drawn', async () => {
  const { widgets } = await installWidget(MEDIUM);
  const { accessibilityLabel } = (await drawTree(widgets)).props;
  expect(accessibilityLabel).toMatch(/^Toronto, 20 degrees, clear, .*\. 08:00, 8 degrees/);
  expect(accessibilityLabel).not.toContain('Wednesday');
});

test('the widget of a deleted place shows and opens the current location', async () => {
  const { widgets, storage } = await installWidget(SMALL);
  await writeWidgetChoices(storage, listWidgetChoices([]));
  const tree = await drawTree(widgets);
  expect(getText(tree)).toMatch(/^Ottawa 20°/);
  expect(tree.props.clickActionData.uri).toBe('rainvane://place/current');
});

test('an alert is drawn until it expires', async () => {
  const alerts = [createAlert('Wind Warning', 'severe', FETCH_TIME + HOUR_MS)];
  const { widgets, clock } = await installWidget(SMALL, createSnapshot({ alerts }));
  expect(getText(await drawTree(widgets))).toContain('Wind Warning');
  clock.now.mockReturnValue(FETCH_TIME + HOUR_MS);
  expect(getText(await drawTree(widgets))).not.toContain('Wind Warning');
});

test('a truncated timeline draws the empty state', async () => {
  const { widgets, storage } = await installWidget(LARGE);
  await storage.setItem('widgets.v1.timeline.toronto', '{"version":1,"pla');
  expect(getText(await drawTree(widgets))).toBe('Rainvane Open the app to get started');
});

test('only the places of installed widgets are reported', async () => {
  const { widgets } = await installWidget(SMALL);
  await widgets.writeChosenId(LARGE, 'paris');
  expect(await widgets.filterPlacesOnWidgets(['current', 'toronto', 'paris'])).toEqual(['toronto']);
});

test('deleting a widget deletes its choice', async () => {
  const { widgets } = await installWidget(SMALL);
  await widgets.handleTask({ widgetAction: 'WIDGET_DELETED', widgetInfo: SMALL });
  expect(await widgets.readChosenId(SMALL)).toBeNull();
});
