import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../../theme/createStyles';
import { GUTTER, RADIUS, SIZE, SPACING } from '../../theme/tokens';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

export interface SheetProps {
  isVisible: boolean;
  title: string;
  subtitle?: string;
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
  onClose,
  footer,
  children,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Overlay isVisible={isVisible} onClose={onClose} placement="bottom">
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
            onPress={onClose}
          />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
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
    paddingBottom: SPACING.sm,
  },
  titles: { flex: 1, paddingVertical: SPACING.xs },
  content: {
    gap: SPACING.lg,
    paddingHorizontal: GUTTER,
    paddingBottom: SPACING.lg,
  },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.sm,
  },
}));
