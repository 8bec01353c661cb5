import { Platform, View, type ViewProps } from 'react-native';

// ARIA permits a label only on an element with a role. Phones need none and would announce it.
const ROLE = Platform.select({ web: 'img' as const });

/** Presents its children to a screen reader as the single phrase `label`. */
export function SpokenGroup({ label, ...rest }: ViewProps & { label: string }) {
  return <View accessible role={ROLE} aria-label={label} {...rest} />;
}
