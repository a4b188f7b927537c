import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../api/types';
import { getName, getTownName } from '../../catalogue/names';
import { Columns } from '../../components/staff/Columns';
import { WriteNotice } from '../../components/staff/WriteNotice';
import { Badge, Button, showToast, Stack, Text } from '../../components/ui';
import { useIsOnline } from '../../connectivity/connectivityStore';
import { isolateForeignText } from '../../i18n/isolateForeignText';
import { joinDetails } from '../../i18n/localizedText';
import { useServices } from '../../platform/services';
import { useScheduleText } from '../../schedule/useScheduleText';
import { useStaffWrite } from '../../staff/useStaffWrite';
import { GUTTER } from '../../theme/tokens';
import { useNow } from '../../time/nowStore';

export function ReportRow({
  report,
}: {
  report: Schemas['Report'];
}): ReactNode {
  const { t } = useTranslation();
  const text = useScheduleText();
  const now = useNow();
  const navigation = useNavigation();
  const { api } = useServices();
  const isOnline = useIsOnline();
  const write = useStaffWrite(
    (id: string, signal) =>
      api.POST('/staff/reports/{id}/resolve', {
        params: { path: { id } },
        signal,
      }),
    { onSuccess: () => showToast(t('staff.inbox.resolvedToast')) },
  );
  const { church, churchId, topic } = report;
  const resolvedAt = write.data?.resolvedAt ?? report.resolvedAt;

  return (
    <Stack gap="sm" style={styles.report}>
      <Stack isInline gap="sm">
        <Badge
          tone={resolvedAt ? 'neutral' : 'warning'}
          label={t(`staff.inbox.topics.${topic}`)}
        />
        <Text variant="caption" color="textSecondary">
          {text.formatPastInstant(new Date(report.createdAt), now)}
        </Text>
      </Stack>
      <View>
        <Text weight="semibold">
          {joinDetails([
            getName(church, text.language),
            getTownName(church, text.language),
          ])}
        </Text>
        <Text selectable>
          {isolateForeignText(report.message, text.language)}
        </Text>
      </View>
      {resolvedAt ? (
        <Text variant="caption" color="textSecondary">
          {t('staff.inbox.resolvedAt', {
            time: text.formatPastInstant(new Date(resolvedAt), now),
          })}
        </Text>
      ) : (
        <Columns>
          <Button
            variant="secondary"
            label={t(`staff.inbox.fix.${topic}`)}
            onPress={() =>
              navigation.navigate(
                topic === 'time' ? 'ScheduleEditor' : 'ChurchForm',
                { churchId },
              )
            }
          />
          <Button
            variant="plain"
            label={t('staff.inbox.resolve')}
            isBusy={write.isPending}
            isDisabled={!isOnline}
            onPress={() => write.mutate(report.id)}
          />
        </Columns>
      )}
      {isOnline && <WriteNotice error={write.error} />}
    </Stack>
  );
}

const styles = StyleSheet.create({ report: { padding: GUTTER } });
