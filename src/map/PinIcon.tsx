import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { MAP_SIZES } from '../theme/map';
import { useTheme } from '../theme/theme';

interface PinIconProps {
  isApproximate: boolean;
  isSelected: boolean;
}

const OUTLINE_PATH =
  'M15 38.5C10.5 33 1.5 24 1.5 15a13.5 13.5 0 0 1 27 0c0 9-9 18-13.5 23.5Z';
const CROSS_PATH = 'M15 8v15M10 13h10';

export function getPinSize(isSelected: boolean): {
  width: number;
  height: number;
} {
  const scale = isSelected ? MAP_SIZES.selectedPinScale : 1;
  return {
    width: MAP_SIZES.pinWidth * scale,
    height: MAP_SIZES.pinHeight * scale,
  };
}

/** The tip is at the middle of the bottom edge. */
export const PinIcon = memo(function PinIconView({
  isApproximate,
  isSelected,
}: PinIconProps) {
  const { colors } = useTheme();
  const fill = isApproximate ? colors.surface : colors.accent;
  const stroke = isApproximate ? colors.accent : colors.onAccent;
  return (
    <Svg {...getPinSize(isSelected)} viewBox="0 0 30 40">
      <Path
        d={OUTLINE_PATH}
        fill={fill}
        stroke={stroke}
        strokeWidth={1.8}
        strokeLinejoin="round"
      />
      <Path
        d={CROSS_PATH}
        stroke={stroke}
        strokeWidth={2.2}
        strokeLinecap="round"
      />
    </Svg>
  );
});
