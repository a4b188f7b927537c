import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { RADIUS, SIZE, SPACING } from '../../theme/tokens';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface DialogProps {
  isVisible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  isConfirmDisabled?: boolean;
  onConfirm(): void;
  onCancel(): void;
  /** Shown under the message, such as a list of what would be deleted or an error. */
  children?: ReactNode;
}

export function Dialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isBusy,
  isConfirmDisabled,
  onConfirm,
  onCancel,
  children,
}: DialogProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  // An open keyboard would cover the buttons.
  useEffect(() => {
    if (isVisible) {
      Keyboard.dismiss();
    }
  }, [isVisible]);

  return (
    <Overlay isVisible={isVisible} onClose={onCancel} placement="center">
      <View style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          <Text role="heading" variant="subheading">
            {title}
          </Text>
          {message ? <Text color="textSecondary">{message}</Text> : null}
          {children}
        </ScrollView>
        <View style={styles.actions}>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isBusy={isBusy}
            isDisabled={isConfirmDisabled}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="plain"
            onPress={onCancel}
          />
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = createStyles(({ colors }) => ({
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: SIZE.dialogMaxWidth,
    marginBottom: SPACING.xxl,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACING.sm, padding: SPACING.xl },
  actions: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xl,
    paddingBottom: SPACING.md,
  },
}));
