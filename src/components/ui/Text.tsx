import type { ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import type { ColorName } from '../../theme/palette';
import { useTheme } from '../../theme/theme';
import type { FontWeight, TextVariant } from '../../theme/typography';
import { useTextStyle } from './useTextStyle';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  isCentered?: boolean;
  isStruck?: boolean;
  /** Limits growth with the user's text size, where the space is fixed. */
  maxScale?: number;
}

/** All text goes through this component, which aligns it to the reading direction. */
export function Text({
  variant = 'body',
  weight,
  color = 'text',
  isCentered = false,
  isStruck = false,
  maxScale,
  style,
  ...textProps
}: TextProps): ReactNode {
  const { colors, direction } = useTheme();
  const baseStyle: TextStyle = {
    ...useTextStyle(variant, weight, maxScale),
    color: colors[color],
    writingDirection: direction,
    ...(isCentered && { textAlign: 'center' }),
    ...(isStruck && { textDecorationLine: 'line-through' }),
  };
  return (
    <NativeText
      allowFontScaling={false}
      style={[baseStyle, style]}
      {...textProps}
    />
  );
}
