import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GUTTER, SIZE, SPACING } from '../../theme/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';

const HEADER_MAX_TEXT_SCALE = 1.4;

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** A tab's first screen: a large title and no back button. */
  isTabRoot?: boolean;
  headerAction?: ReactNode;
}

export function Header({
  title,
  subtitle,
  isTabRoot = false,
  headerAction,
}: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (isTabRoot) {
    return (
      <View style={styles.tabHeader}>
        <Text role="heading" variant="title" style={styles.titles}>
          {title}
        </Text>
        {headerAction}
      </View>
    );
  }
  return (
    <View style={styles.stackHeader}>
      <IconButton
        glyph={ArrowLeft}
        size="large"
        isDirectional
        label={t('common.back')}
        onPress={navigation.goBack}
      />
      <View style={styles.titles}>
        <Text
          role="heading"
          variant="subheading"
          isCentered
          maxScale={HEADER_MAX_TEXT_SCALE}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="caption"
            color="textSecondary"
            isCentered
            numberOfLines={1}
            maxScale={HEADER_MAX_TEXT_SCALE}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View style={styles.action}>{headerAction}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  tabHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  stackHeader: {
    minHeight: SIZE.row,
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.xs,
  },
  titles: { flex: 1 },
  action: { minWidth: SIZE.touchTarget, flexDirection: 'row' },
});
