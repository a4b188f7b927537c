import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { RADIUS, SIZE, SPACING } from '../../theme/tokens';
import { Row, type RowProps } from './Row';

interface SwitchRowProps extends Pick<
  RowProps,
  'title' | 'subtitle' | 'icon' | 'isDisabled'
> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The switch is drawn here because the native one ignores a live change of direction. */
export function SwitchRow({
  isOn,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const track = (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <Row
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={track}
      {...rowProps}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    width: SIZE.control,
    alignItems: 'flex-start',
    padding: SPACING.xxs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.outline,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: {
    width: SIZE.checkbox,
    height: SIZE.checkbox,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
}));
