import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { GroupItem } from './GroupItem';
import { SectionTitle } from './SectionTitle';
import { Text } from './Text';

interface GroupProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** A card of rows, with a divider between each child. */
export function Group({ title, footer, children }: GroupProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.section}>
      {title ? <SectionTitle>{title}</SectionTitle> : null}
      <View>
        {rows.map((row, index) => (
          <GroupItem key={row.key} index={index} count={rows.length}>
            {row}
          </GroupItem>
        ))}
      </View>
      {footer ? (
        <Text variant="caption" color="textSecondary">
          {footer}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.sm } });
