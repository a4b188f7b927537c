import type { ReactNode } from 'react';
import { createStyles } from '../../theme/createStyles';
import { FLOATING_SHADOW, RADIUS, SIZE } from '../../theme/tokens';
import { Icon, type IconProps } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps extends IconProps {
  label: string;
  onPress(): void;
  /** Draws a disc behind the icon, for use over a map or the sky. */
  isFloating?: boolean;
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  label,
  onPress,
  isFloating = false,
  isSelected,
  isDisabled,
  ...iconProps
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isFloating && styles.floating]}
    >
      <Icon {...iconProps} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, isDark }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  floating: {
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
    // A shadow does not show on a dark map.
    borderWidth: isDark ? SIZE.border : 0,
    borderColor: colors.fieldBorder,
  },
}));
