import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../../theme/createStyles';
import { GUTTER, RADIUS, SIZE, SPACING } from '../../theme/tokens';
import { DiscardDialog } from './DiscardDialog';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

export interface SheetProps {
  isVisible: boolean;
  title: string;
  subtitle?: string;
  /** Closing asks before it discards edits. */
  isDirty?: boolean;
  onClose(): void;
  /** Stays visible under the scrolling content. */
  footer?: ReactNode;
  /** iOS shows one modal per parent, so a second sheet, dialog or picker goes in here. */
  children: ReactNode;
}

export function Sheet({
  isVisible,
  title,
  subtitle,
  isDirty = false,
  onClose,
  footer,
  children,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isConfirming, setIsConfirming] = useState(false);
  const requestClose = isDirty ? () => setIsConfirming(true) : onClose;
  return (
    <Overlay isVisible={isVisible} onClose={requestClose} placement="bottom">
      <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
        <View style={styles.header}>
          <View style={styles.titles}>
            <Text role="heading" variant="subheading">
              {title}
            </Text>
            {subtitle ? (
              <Text variant="caption" color="textSecondary">
                {subtitle}
              </Text>
            ) : null}
          </View>
          <IconButton
            glyph={X}
            color="textSecondary"
            label={t('common.close')}
            onPress={requestClose}
          />
        </View>
        <FormScrollView contentContainerStyle={styles.content}>
          {children}
        </FormScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
      <DiscardDialog
        isVisible={isConfirming}
        onConfirm={() => {
          setIsConfirming(false);
          onClose();
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </Overlay>
  );
}

const useStyles = createStyles(({ colors }) => ({
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: SIZE.contentMaxWidth,
    borderTopStartRadius: RADIUS.card,
    borderTopEndRadius: RADIUS.card,
    backgroundColor: colors.background,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: GUTTER,
    paddingEnd: SPACING.xs,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  titles: { flex: 1, paddingVertical: SPACING.xs },
  content: {
    paddingTop: SPACING.xs,
    gap: SPACING.lg,
    paddingHorizontal: GUTTER,
    paddingBottom: SPACING.lg,
  },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.sm,
    borderTopWidth: SIZE.border,
    borderTopColor: colors.divider,
  },
}));
