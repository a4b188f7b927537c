import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { MAP_SIZES } from '../theme/map';
import { useTheme } from '../theme/theme';
import { getPinColors, getPinSize, PIN_CROSS, PIN_OUTLINE } from './pinShape';

interface PinIconProps {
  isApproximate: boolean;
  isSelected: boolean;
}

export const PinIcon = memo(function PinIconView({
  isApproximate,
  isSelected,
}: PinIconProps) {
  const { fill, stroke } = getPinColors(useTheme().colors, isApproximate);
  return (
    <Svg
      {...getPinSize(isSelected)}
      viewBox={`0 0 ${MAP_SIZES.pinWidth} ${MAP_SIZES.pinHeight}`}
    >
      <Path
        d={PIN_OUTLINE.path}
        fill={fill}
        stroke={stroke}
        strokeWidth={PIN_OUTLINE.strokeWidth}
        strokeLinejoin="round"
      />
      <Path
        d={PIN_CROSS.path}
        stroke={stroke}
        strokeWidth={PIN_CROSS.strokeWidth}
        strokeLinecap="round"
      />
    </Svg>
  );
});
