import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACING } from '../../theme/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Lays the children out in a line, centred on it, that wraps when they do not fit. */
  isInline?: boolean;
}

export function Stack({
  gap = 'lg',
  isInline = false,
  style,
  ...viewProps
}: StackProps): ReactNode {
  const layoutStyle: ViewStyle = {
    gap: SPACING[gap],
    ...(isInline && {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
    }),
  };
  return <View style={[layoutStyle, style]} {...viewProps} />;
}
