'use no memo';

import Feather from '@expo/vector-icons/Feather';
import Ionicons from '@expo/vector-icons/Ionicons';
import {
  FlexWidget,
  OverlapWidget,
  TextWidget,
  type ColorProp,
  type TextWidgetStyle,
} from 'react-native-android-widget';

import { ON_SKY } from '@/theme/colors';
import { GLYPH_LAYERS, ICON_COLORS } from '@/theme/conditionIcons';
import { FONTS } from '@/theme/typography';

const LAYERS_BY_ICON = new Map(Object.entries(GLYPH_LAYERS));

interface LabelProps {
  text: string;
  size: number;
  weight?: keyof typeof FONTS;
  maxLines?: number;
  style?: TextWidgetStyle;
}

/** A widget cannot scroll or grow, so its text ignores the system's font scale. */
export function Label({ text, size, weight = 'semibold', maxLines = 1, style }: LabelProps) {
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      allowFontScaling={false}
      style={{
        color: ON_SKY.text as ColorProp,
        fontFamily: FONTS[weight],
        fontSize: size,
        ...style,
      }}
    />
  );
}

/** In a row, takes only the width that its siblings leave. */
export function ShrinkingLabel(props: LabelProps) {
  return (
    <FlexWidget style={{ flex: 1 }}>
      <Label {...props} />
    </FlexWidget>
  );
}

export function Spacer({ flex = 1 }: { flex?: number }) {
  return <FlexWidget style={{ flex }} />;
}

interface GlyphProps {
  name: keyof typeof Ionicons.glyphMap | 'wind';
  size: number;
  style?: TextWidgetStyle;
}

/** Drawn as text, since `IconWidget` follows the font scale and would misalign stacked layers. */
export function Glyph({ name, size, style }: GlyphProps) {
  const fontFamily = name === 'wind' ? 'Feather' : 'Ionicons';
  const codePoint = name === 'wind' ? Feather.glyphMap.wind : Ionicons.glyphMap[name];
  const text = String.fromCodePoint(Number(codePoint));
  return <Label text={text} size={size} style={{ fontFamily, ...style }} />;
}

export function ConditionGlyphs({ icon, size }: { icon: string; size: number }) {
  const layers = LAYERS_BY_ICON.get(icon) ?? GLYPH_LAYERS.unknown;
  return (
    <OverlapWidget style={{ width: size, height: size }}>
      {layers.map((layer, index) => (
        <Glyph
          key={index}
          name={layer.glyph}
          size={layer.size * size}
          style={{
            width: size,
            height: size,
            marginLeft: layer.x * size,
            marginTop: layer.y * size,
            color: ICON_COLORS.sky[layer.color] as ColorProp,
          }}
        />
      ))}
    </OverlapWidget>
  );
}
