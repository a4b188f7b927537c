import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { StaffChurchSummary } from '../../api/types';
import { listChurchFlags } from '../../staff/churchFlags';
import { SPACING } from '../../theme/tokens';
import { Badge, Stack } from '../ui';

const FLAG_TONES = {
  hidden: 'danger',
  draft: 'accent',
  noTimes: 'warning',
  approximate: 'neutral',
} as const;

export function ChurchBadges({
  church,
}: {
  church: StaffChurchSummary;
}): ReactNode {
  const { t } = useTranslation();
  const flags = listChurchFlags(church);
  if (flags.length === 0) {
    return null;
  }
  return (
    <Stack isInline gap="xs" style={styles.badges}>
      {flags.map(flag => (
        <Badge
          key={flag}
          label={t(`staff.flags.${flag}`)}
          tone={FLAG_TONES[flag]}
        />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ badges: { paddingTop: SPACING.xs } });
