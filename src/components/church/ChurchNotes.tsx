import Info from 'lucide-react-native/icons/info';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ChurchEntry } from '../../catalogue/catalogue';
import { findUnconfirmedFeast } from '../../catalogue/findUnconfirmedFeast';
import type { Occurrence } from '../../schedule/occurrence';
import { useScheduleText } from '../../schedule/useScheduleText';
import type { ColorName } from '../../theme/palette';
import { SPACING } from '../../theme/tokens';
import { Icon, Text, type IconGlyph } from '../ui';

interface NoteProps {
  glyph: IconGlyph;
  color: ColorName;
  message: string;
}

function Note({ glyph, color, message }: NoteProps): ReactNode {
  return (
    <View style={styles.note}>
      <Icon glyph={glyph} size="small" color={color} />
      <Text variant="caption" color={color} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

interface FeastWarningProps {
  entry: ChurchEntry;
  occurrence: Occurrence;
  /** Leaves out the name of the feast. */
  isCompact?: boolean;
}

/** Renders only when `occurrence` is a regular time on a feast. */
export function FeastWarning({
  entry,
  occurrence,
  isCompact = false,
}: FeastWarningProps): ReactNode {
  const { t, formatFeast } = useScheduleText();
  const feast = findUnconfirmedFeast(entry, occurrence);
  if (!feast) {
    return null;
  }
  const message = isCompact
    ? t('schedule.timesMayDiffer')
    : t('church.feastWarning', { feast: formatFeast(feast) });
  return <Note glyph={Info} color="warning" message={message} />;
}

export function ApproximateNote(): ReactNode {
  const { t } = useTranslation();
  return (
    <Note
      glyph={MapPin}
      color="textSecondary"
      message={t('church.approximate.label')}
    />
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  message: { flexShrink: 1 },
});
