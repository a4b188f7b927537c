import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { RADIUS, SIZE } from '../../theme/tokens';
import { Icon } from './Icon';
import { Row, type RowProps } from './Row';

interface ChoiceRowProps extends Omit<RowProps, 'trailing' | 'tone'> {
  role: 'radio' | 'checkbox';
  isChecked: boolean;
}

export function ChoiceRow({
  isChecked,
  ...rowProps
}: ChoiceRowProps): ReactNode {
  const styles = useStyles();
  const mark = (
    <View
      style={[styles.mark, styles[rowProps.role], isChecked && styles.checked]}
    >
      {isChecked && <Icon glyph={Check} size="small" color="onAccent" />}
    </View>
  );
  return <Row aria-checked={isChecked} trailing={mark} {...rowProps} />;
}

const useStyles = createStyles(({ colors }) => ({
  mark: {
    width: SIZE.checkbox,
    height: SIZE.checkbox,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: SIZE.border,
    borderColor: colors.outline,
  },
  radio: { borderRadius: RADIUS.pill },
  checkbox: { borderRadius: RADIUS.small },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
