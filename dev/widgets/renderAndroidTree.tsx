/** Draws the shipped Android widget tree in a browser, with CSS in place of Android's layouts. */
import { Children, isValidElement, type CSSProperties, type ReactNode } from 'react';
import {
  FlexWidget,
  OverlapWidget,
  TextWidget,
  type FlexWidgetStyle,
  type TextWidgetProps,
  type TextWidgetStyle,
} from 'react-native-android-widget';

type WidgetStyle = FlexWidgetStyle & TextWidgetStyle;

interface NodeProps extends Partial<TextWidgetProps> {
  style?: WidgetStyle;
  children?: ReactNode;
}

const toCssLength = (length: WidgetStyle['width']) => (length === 'match_parent' ? '100%' : length);

function toCss(style: WidgetStyle = {}): CSSProperties {
  const { flex = 0, flexGap, paddingHorizontal, paddingVertical, ...otherStyle } = style;
  const { backgroundGradient: gradient, ...sharedStyle } = otherStyle;
  const direction = gradient?.orientation === 'LEFT_RIGHT' ? 'right' : 'bottom';
  return {
    ...sharedStyle,
    boxSizing: 'border-box',
    minWidth: 0,
    maxWidth: '100%',
    width: toCssLength(style.width),
    height: toCssLength(style.height),
    // A LinearLayout weight shares out both spare and missing space.
    flex: `${flex} ${flex} auto`,
    gap: flexGap,
    paddingInline: paddingHorizontal,
    paddingBlock: paddingVertical,
    backgroundImage:
      gradient && `linear-gradient(to ${direction}, ${gradient.from}, ${gradient.to})`,
  };
}

export function renderAndroidTree(node: ReactNode, layerStyle?: CSSProperties): ReactNode {
  if (!isValidElement<NodeProps>(node)) return null;
  const { type, props } = node;
  const style = { ...toCss(props.style), ...layerStyle };
  const renderChildren = (childStyle?: CSSProperties) =>
    Children.map(props.children, (child) => renderAndroidTree(child, childStyle));

  switch (type) {
    case FlexWidget:
      return <div style={{ ...styles.linear, ...style }}>{renderChildren()}</div>;
    case OverlapWidget:
      return <div style={{ ...styles.frame, ...style }}>{renderChildren(styles.layer)}</div>;
    case TextWidget:
      return <div style={{ ...(props.maxLines === 1 && styles.line), ...style }}>{props.text}</div>;
    default:
      return renderAndroidTree((type as (props: NodeProps) => ReactNode)(props), layerStyle);
  }
}

const styles = {
  linear: { display: 'flex', flexDirection: 'column', alignItems: 'flex-start' },
  frame: { position: 'relative' },
  layer: { position: 'absolute' },
  line: { overflow: 'hidden', whiteSpace: 'nowrap', textOverflow: 'ellipsis' },
} satisfies Record<string, CSSProperties>;
