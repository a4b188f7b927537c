import type { TextStyle } from 'react-native';
import { useTheme } from '../../theme/theme';
import {
  getTextStyle,
  TEXT_VARIANTS,
  type FontWeight,
  type TextVariant,
} from '../../theme/typography';

/**
 * Returns a font already scaled to the user's text size. The component that
 * uses it sets `allowFontScaling={false}`, or the system scales it twice.
 */
export function useTextStyle(
  variant: TextVariant,
  weight: FontWeight = TEXT_VARIANTS[variant].weight,
  maxScale: number = TEXT_VARIANTS[variant].maxScale,
): TextStyle {
  const { language, fontScale } = useTheme();
  return getTextStyle(variant, weight, language, Math.min(fontScale, maxScale));
}
