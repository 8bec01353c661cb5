import { compact } from 'es-toolkit/array';
import { Image, StyleSheet, type ImageStyle } from 'react-native';

import type { ImageArea } from '@/core/radar/imageArea';
import type { ImageSlot, RadarImage } from '@/core/radar/types';
import { toViewPoint, type Viewport } from '@/core/radar/viewport';

interface SlotImagesProps {
  slot: ImageSlot;
  viewport: Viewport;
  opacity: number;
  onLoad(image: RadarImage): void;
  onError(image: RadarImage): void;
}

/** An image keeps its size and is moved by a transform, so a zoom never decodes it again. */
function getPlacement({ bounds, width, height }: ImageArea, viewport: Viewport): ImageStyle {
  const topLeft = toViewPoint({ x: bounds.minX, y: bounds.maxY }, viewport);
  const topRight = toViewPoint({ x: bounds.maxX, y: bounds.maxY }, viewport);
  const scale = (topRight.left - topLeft.left) / width;
  return {
    width,
    height,
    transform: [{ translateX: topLeft.left }, { translateY: topLeft.top }, { scale }],
  };
}

/** Draws the slot's image on its geography, and decodes the pending one out of sight. */
export function SlotImages({ slot, viewport, opacity, onLoad, onError }: SlotImagesProps) {
  return compact([slot.image, slot.pendingImage]).map((image) => (
    <Image
      key={image.url}
      aria-hidden
      source={{ uri: image.uri }}
      resizeMode="stretch"
      fadeDuration={0}
      onLoad={() => image === slot.pendingImage && onLoad(image)}
      onError={() => onError(image)}
      style={[
        styles.image,
        getPlacement(image.area, viewport),
        { opacity: image === slot.image ? opacity : 0 },
      ]}
    />
  ));
}

const styles = StyleSheet.create({
  image: { position: 'absolute', top: 0, left: 0, transformOrigin: 'top left' },
});
