import Feather from '@expo/vector-icons/Feather';
import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';

import { GLYPH_LAYERS } from '@/theme/conditionIcons';

import type { ConditionSymbolProps } from './types';

export function ConditionSymbol({ name, size, colors }: ConditionSymbolProps) {
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      {GLYPH_LAYERS[name].map((layer, index) => {
        const glyphProps = {
          size: layer.size * size,
          color: colors[layer.color],
          style: [styles.layer, { left: layer.x * size, top: layer.y * size }],
        };
        // Ionicons has no glyph for wind.
        return layer.glyph === 'wind' ? (
          <Feather key={index} name="wind" {...glyphProps} />
        ) : (
          <Ionicons key={index} name={layer.glyph} {...glyphProps} />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ layer: { position: 'absolute' } });
