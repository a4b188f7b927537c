import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Church from 'lucide-react-native/icons/church';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '../components/ui';
import { createStyles } from '../theme/createStyles';
import { SIZE, SPACING } from '../theme/tokens';
import type { TabParams } from './routes';

const LABEL_MAX_TEXT_SCALE = 1.3;

const TABS = {
  Home: { glyph: Church, labelKey: 'common.tabs.nearby' },
  Search: { glyph: Search, labelKey: 'common.tabs.search' },
  Favourites: { glyph: Star, labelKey: 'common.tabs.favourites' },
  Settings: { glyph: Settings, labelKey: 'common.tabs.settings' },
} as const;

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { glyph, labelKey } = TABS[route.name as keyof TabParams];
        const isSelected = state.index === index;
        const color = isSelected ? 'accent' : 'textSecondary';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={t(labelKey)}
            aria-selected={isSelected}
            onPress={() => {
              navigation.emit({
                type: 'tabPress',
                target: route.key,
                canPreventDefault: true,
              });
              navigation.navigate(route.name);
            }}
            style={styles.tab}
          >
            <Icon glyph={glyph} size="large" color={color} />
            <Text
              variant="micro"
              weight={isSelected ? 'semibold' : 'medium'}
              color={color}
              maxScale={LABEL_MAX_TEXT_SCALE}
            >
              {t(labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: SIZE.border,
    borderTopColor: colors.divider,
    backgroundColor: colors.background,
  },
  tab: {
    flex: 1,
    minHeight: SIZE.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
    paddingTop: SPACING.xs,
  },
}));
