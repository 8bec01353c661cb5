import type { AlertSeverity } from '../alerts/types';
import type { Sky } from '../forecast/conditions';
import type { KeyValueStore } from '../storage';
import type {
  WidgetAlert,
  WidgetChoice,
  WidgetEntry,
  WidgetRangeBar,
  WidgetTimeline,
} from './format';

/** The colors and symbols that a timeline embeds. */
export interface WidgetTheme {
  /** Without `sky`, the background of a message. */
  getSkyColors(sky?: Sky): WidgetEntry['skyColors'];
  getRangeColors(lowC: number, highC: number): WidgetRangeBar['colors'];
  getAlertColors(severity: AlertSeverity): WidgetAlert['colors'];
  symbols: WidgetTimeline['symbols'];
}

/** Storage that both the app and its widgets can read. */
export type SharedCache = Omit<KeyValueStore, 'getAllKeys'>;

export interface WidgetService {
  theme: WidgetTheme;
  sharedCache: SharedCache;
  /** Asks the system to redraw every widget from `sharedCache`. */
  reloadWidgets(): Promise<void>;
  /** Those of `choiceIds` that a widget shows, whether by choice or as its fallback. */
  filterPlacesOnWidgets(choiceIds: string[]): Promise<string[]>;
}

/** The props of the screen on which a place is chosen for an Android widget. */
export interface WidgetPlacePickerProps {
  choices: WidgetChoice[];
  selectedId?: string;
  hasFailed: boolean;
  onSelect(placeId: string): void;
  onCancel(): void;
}
