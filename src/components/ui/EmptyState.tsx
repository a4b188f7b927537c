import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZE, SPACING } from '../../theme/tokens';
import { Button } from './Button';
import type { IconGlyph } from './Icon';
import { Illustration } from './Illustration';
import { Text } from './Text';

interface Action {
  label: string;
  onPress(): void;
}

interface EmptyStateProps {
  icon: IconGlyph;
  title: string;
  message?: string;
  action?: Action;
  secondaryAction?: Action;
}

/** An empty, error or offline state. It fills and centres itself in the free space. */
export function EmptyState({
  icon,
  title,
  message,
  action,
  secondaryAction,
}: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <Illustration glyph={icon} />
      <Text role="heading" variant="subheading" isCentered>
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" isCentered>
          {message}
        </Text>
      ) : null}
      <View style={styles.actions}>
        {action && <Button {...action} />}
        {secondaryAction && <Button variant="plain" {...secondaryAction} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: SIZE.dialogMaxWidth,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  actions: { maxWidth: '100%', gap: SPACING.xs, paddingTop: SPACING.sm },
});
