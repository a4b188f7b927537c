import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { StaffChurchSummary } from '../../api/types';
import { getName, getTownName } from '../../catalogue/names';
import { ChurchBadges } from '../../components/staff/ChurchBadges';
import {
  Icon,
  Row,
  Text,
  Touchable,
  type IconGlyph,
} from '../../components/ui';
import { useLanguage } from '../../i18n/useLanguage';
import { useTheme } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';

function ActionCue({
  icon,
  label,
}: {
  icon: IconGlyph;
  label: string;
}): ReactNode {
  return (
    <View aria-hidden style={styles.cue}>
      <Icon glyph={icon} color="accent" />
      <Text variant="micro" weight="medium" color="accent">
        {label}
      </Text>
    </View>
  );
}

/** The row opens the times, which change most often; the pencil opens the details. */
function ChurchActionsRow({
  church,
}: {
  church: StaffChurchSummary;
}): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { isLargeText } = useTheme();
  const navigation = useNavigation();
  const name = getName(church, language);
  const params = { churchId: church.id };
  return (
    <View style={styles.row}>
      <View style={styles.main}>
        <Row
          title={name}
          subtitle={getTownName(church, language)}
          trailing={
            !isLargeText && (
              <ActionCue
                icon={CalendarDays}
                label={t('staff.dashboard.times')}
              />
            )
          }
          onPress={() => navigation.navigate('ScheduleEditor', params)}
        >
          <ChurchBadges church={church} />
        </Row>
      </View>
      <Touchable
        aria-label={t('staff.dashboard.editChurch', { name })}
        onPress={() => navigation.navigate('ChurchForm', params)}
        style={styles.details}
      >
        <ActionCue icon={Pencil} label={t('staff.dashboard.details')} />
      </Touchable>
    </View>
  );
}

export const DashboardChurchRow = memo(ChurchActionsRow);

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  main: { flex: 1 },
  details: { justifyContent: 'center', paddingEnd: SPACING.md },
  cue: { alignItems: 'center', gap: SPACING.xxs },
});
