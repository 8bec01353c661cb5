import { View, type ViewProps } from 'react-native';

/** While `isInert`, hides its mounted children from screen readers and from keyboard focus. */
export function InertView({ isInert, ...rest }: ViewProps & { isInert: boolean }) {
  const inertProps = { 'aria-hidden': isInert, inert: isInert };
  return <View {...rest} {...inertProps} />;
}
