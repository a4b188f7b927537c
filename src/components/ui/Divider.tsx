import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { GUTTER, SIZE } from '../../theme/tokens';

/** A line between rows, inset at the reading edge. */
export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

const useStyles = createStyles(({ colors }) => ({
  divider: {
    height: SIZE.border,
    marginStart: GUTTER,
    backgroundColor: colors.divider,
  },
}));
