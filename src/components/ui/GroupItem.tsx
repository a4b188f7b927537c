import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { RADIUS, SIZE } from '../../theme/tokens';
import { Divider } from './Divider';

interface GroupItemProps {
  index: number;
  count: number;
  children: ReactNode;
}

/** One row's slice of a card. A virtualized list wraps each row in it to look like a `Group`. */
export function GroupItem({
  index,
  count,
  children,
}: GroupItemProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.item,
        index === 0 && styles.first,
        index === count - 1 && styles.last,
      ]}
    >
      {index > 0 && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  item: {
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderColor: colors.divider,
    borderStartWidth: SIZE.border,
    borderEndWidth: SIZE.border,
  },
  first: {
    borderTopWidth: SIZE.border,
    borderTopStartRadius: RADIUS.card,
    borderTopEndRadius: RADIUS.card,
  },
  last: {
    borderBottomWidth: SIZE.border,
    borderBottomStartRadius: RADIUS.card,
    borderBottomEndRadius: RADIUS.card,
  },
}));
