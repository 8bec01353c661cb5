import type { Timestamp } from '../time';
import type { ImageArea } from './imageArea';

/** The same echoes under two scales, so only one is ever drawn. */
export type RadarLayer = 'rain' | 'snow';

export interface RadarFrame {
  /** The time of the scan. */
  time: Timestamp;
  layer: RadarLayer;
  /** A URL with the placeholders that `fillTileTemplate` replaces. */
  tileTemplate: string;
}

/** Both methods reject with a `SourceError`. */
export interface RadarSource {
  /** The frames of one loop, oldest first. */
  fetchFrames(layer: RadarLayer, signal?: AbortSignal): Promise<RadarFrame[]>;
  /** Downloads a filled template, and resolves to a URI that an `Image` can show offline. */
  fetchImage(url: string, signal?: AbortSignal): Promise<string>;
  /** The template of an image that is transparent wherever a radar reaches. */
  maskTemplate: string;
}

export interface RadarImage {
  /** The filled template, which identifies the image. */
  url: string;
  uri: string;
  area: ImageArea;
  /** The time of its frame. The mask has none. */
  time?: Timestamp;
}

/** The images of one frame, or of the mask, while the view changes. */
export interface ImageSlot {
  /** The state of the image for the current view. `ready` means downloaded and decoded. */
  status: 'loading' | 'ready' | 'failed';
  /** A decoded image. While `loading`, it belongs to the previous view. */
  image?: RadarImage;
  /** Downloaded, and replaces `image` once it is decoded. */
  pendingImage?: RadarImage;
}

export interface LoopFrame extends ImageSlot {
  time: Timestamp;
}
