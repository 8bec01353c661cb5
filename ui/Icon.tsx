import Ionicons from '@expo/vector-icons/Ionicons';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  color: string;
  size?: number;
}

/** A decorative glyph. The control or reading around it carries the accessible name. */
export function Icon({ name, color, size = 20 }: IconProps) {
  return <Ionicons name={name} color={color} size={size} aria-hidden />;
}
