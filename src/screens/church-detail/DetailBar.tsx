import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ChurchEntry } from '../../catalogue/catalogue';
import { getName, getTownName } from '../../catalogue/names';
import { FavouriteButton } from '../../components/church/FavouriteButton';
import { IconButton, showToast, Text } from '../../components/ui';
import { createMapUrl } from '../../contacts/directionsUrls';
import { joinDetails } from '../../i18n/localizedText';
import { useServices } from '../../platform/services';
import { formatWeekText } from '../../schedule/formatWeekText';
import { toSchedule } from '../../schedule/occurrence';
import { useScheduleText } from '../../schedule/useScheduleText';
import { createStyles } from '../../theme/createStyles';
import { GUTTER, SIZE, SPACING } from '../../theme/tokens';

const TITLE_MAX_TEXT_SCALE = 1.4;

interface DetailBarProps {
  entry: ChurchEntry;
  /** False while the buttons float over the map. */
  isOpaque: boolean;
}

export function DetailBar({ entry, isOpaque }: DetailBarProps): ReactNode {
  const { church, denomination } = entry;
  const { clock, share } = useServices();
  const text = useScheduleText();
  const { t, language } = text;
  const navigation = useNavigation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const churchName = getName(church, language);

  function shareWeek(): void {
    const week = {
      churchName,
      town: joinDetails([
        getTownName(church, language),
        church.positionAccuracy === 'approximate' &&
          t('church.approximate.label'),
      ]),
      mapUrl: createMapUrl(church),
      schedule: toSchedule(church, denomination),
      denomination,
      now: clock.getNow(),
    };
    share
      .shareText(formatWeekText(week, text))
      .catch(() => showToast(t('church.shareFailed')));
  }

  return (
    <View
      style={[
        styles.bar,
        { paddingTop: insets.top + SPACING.xs },
        isOpaque ? styles.opaque : styles.floating,
      ]}
    >
      <IconButton
        glyph={ArrowLeft}
        isDirectional
        isFloating={!isOpaque}
        label={t('common.back')}
        onPress={navigation.goBack}
      />
      <View style={styles.title}>
        {isOpaque && (
          <Text
            weight="semibold"
            numberOfLines={1}
            maxScale={TITLE_MAX_TEXT_SCALE}
          >
            {churchName}
          </Text>
        )}
      </View>
      <IconButton
        glyph={Share}
        isFloating={!isOpaque}
        label={t('church.share')}
        onPress={shareWeek}
      />
      <FavouriteButton church={church} isFloating={!isOpaque} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    position: 'absolute',
    top: 0,
    start: 0,
    end: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingBottom: SPACING.xs,
  },
  opaque: {
    borderBottomWidth: SIZE.border,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  floating: { pointerEvents: 'box-none' },
  title: { flex: 1, pointerEvents: 'none' },
}));
