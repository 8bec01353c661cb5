/**
 * What the app shares with its widgets. Every text and color is final, so a widget only lays it
 * out. targets/widget/TimelineFormat.swift declares the same fields; `npm run check` compares them.
 */
import * as v from 'valibot';

export const WIDGET_FORMAT_VERSION = 1;
export const WIDGET_HOUR_COUNT = 5;
export const WIDGET_DAY_COUNT = 5;

export type HexColor = `#${string}`;

const IndexSchema = v.pipe(v.number(), v.integer());
const ColorSchema = v.pipe(
  v.string(),
  v.hexColor(),
  v.transform((color) => color as HexColor),
);

const HourSchema = v.object({
  label: v.string(),
  icon: v.string(),
  temperature: v.string(),
  spokenLabel: v.string(),
});

const RangeBarSchema = v.object({
  /** Positions on the scale that the days of one list share. */
  startPercent: v.number(),
  endPercent: v.number(),
  colors: v.tuple([ColorSchema, ColorSchema, ColorSchema]),
});

const DaySchema = v.object({
  weekday: v.string(),
  icon: v.string(),
  low: v.string(),
  high: v.string(),
  bar: v.optional(RangeBarSchema),
  spokenLabel: v.string(),
});

const AlertSchema = v.object({
  headline: v.string(),
  /** "Severe alert" */
  spokenSeverity: v.string(),
  colors: v.object({ background: ColorSchema, text: ColorSchema }),
});

const CreditSchema = v.object({
  hasAppleLogo: v.boolean(),
  text: v.string(),
  spokenLabel: v.string(),
});

const WeatherSchema = v.object({
  temperature: v.string(),
  icon: v.string(),
  condition: v.string(),
  /** "H 23° L 11°" */
  range: v.string(),
  /** "12 hours ago". Absent while the snapshot is recent. */
  age: v.optional(v.string()),
  spokenLabel: v.string(),
  /** Indexes into the timeline's `hours`, `dayLists` and `alerts`, which its entries share. */
  firstHourIndex: IndexSchema,
  dayListIndex: IndexSchema,
  alertIndex: v.optional(IndexSchema),
});

/** Applies from `time` (epoch ms) until the next entry. It has either `weather` or `message`. */
const EntrySchema = v.object({
  time: v.number(),
  skyColors: v.tuple([ColorSchema, ColorSchema]),
  weather: v.optional(WeatherSchema),
  message: v.optional(v.string()),
});

export const WidgetTimelineSchema = v.object({
  version: v.pipe(v.number(), v.integer(), v.value(WIDGET_FORMAT_VERSION)),
  placeName: v.string(),
  isCurrentLocation: v.boolean(),
  url: v.string(),
  credit: v.optional(CreditSchema),
  /** Ascending. The last entry is always a message, so old weather never stays on a widget. */
  entries: v.array(EntrySchema),
  hours: v.array(HourSchema),
  dayLists: v.array(v.array(DaySchema)),
  alerts: v.array(AlertSchema),
  /** The SF Symbol of each `icon`. */
  symbols: v.record(
    v.string(),
    v.object({ name: v.string(), primaryColor: ColorSchema, secondaryColor: ColorSchema }),
  ),
});

/** The places that a widget can be set to. */
export const WidgetChoicesSchema = v.array(
  v.object({ id: v.string(), name: v.string(), detail: v.string() }),
);

export type WidgetTimeline = v.InferOutput<typeof WidgetTimelineSchema>;
export type WidgetEntry = v.InferOutput<typeof EntrySchema>;
export type WidgetWeather = v.InferOutput<typeof WeatherSchema>;
export type WidgetHour = v.InferOutput<typeof HourSchema>;
export type WidgetDay = v.InferOutput<typeof DaySchema>;
export type WidgetRangeBar = v.InferOutput<typeof RangeBarSchema>;
export type WidgetAlert = v.InferOutput<typeof AlertSchema>;
export type WidgetCredit = v.InferOutput<typeof CreditSchema>;
export type WidgetChoice = v.InferOutput<typeof WidgetChoicesSchema>[number];
