import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import type { Exception, StaffChurch } from '../../../api/types';
import { Badge, Group, Icon, Row, Stack } from '../../../components/ui';
import { joinDetails } from '../../../i18n/localizedText';
import { getBeirutDate } from '../../../schedule/beirutTime';
import { useScheduleText } from '../../../schedule/useScheduleText';
import { useTheme } from '../../../theme/theme';
import { useNow } from '../../../time/nowStore';
import type { RuleDate } from '../editedChurch';

interface DatedGroupsProps {
  church: StaffChurch;
  onChangePress(target: RuleDate): void;
}

/** The upcoming one-off events, changes and closures. */
export function DatedGroups({
  church,
  onChangePress,
}: DatedGroupsProps): ReactNode {
  const text = useScheduleText();
  const { t } = text;
  const { isLargeText } = useTheme();
  const navigation = useNavigation();
  const now = useNow();
  const today = getBeirutDate(now);
  const churchId = church.id;
  const formatDate = (date: string) => text.formatDistantDate(date, now);

  const events = church.events
    .filter(event => event.date >= today)
    .sort((a, b) => (a.date + a.startTime).localeCompare(b.date + b.startTime));
  const exceptions = church.exceptions
    .filter(exception => exception.date >= today)
    .sort((a, b) => a.date.localeCompare(b.date));
  const closures = church.closures
    .filter(closure => closure.endDate >= today)
    .sort((a, b) => a.startDate.localeCompare(b.startDate));

  function renderException(exception: Exception): ReactNode {
    const { action, date, newStartTime } = exception;
    const rule = church.rules.find(({ id }) => id === exception.ruleId);
    if (!rule) {
      return null;
    }
    const badge = (
      <Badge
        label={t(action === 'cancel' ? 'schedule.cancelled' : 'schedule.moved')}
      />
    );
    return (
      <Row
        key={exception.id}
        title={[text.formatTitle(rule), text.formatTime(rule.startTime)].join(
          t('common.listSeparator'),
        )}
        subtitle={joinDetails([
          formatDate(date),
          newStartTime &&
            t('scheduleEditor.movedTo', {
              time: text.formatTime(newStartTime),
            }),
        ])}
        trailing={
          <Stack isInline gap="sm">
            {!isLargeText && badge}
            <Icon glyph={ChevronRight} color="textSecondary" isDirectional />
          </Stack>
        }
        onPress={() => onChangePress({ ruleId: rule.id, date })}
      >
        {isLargeText && <Stack isInline>{badge}</Stack>}
      </Row>
    );
  }

  return (
    <>
      <Group title={t('scheduleEditor.groups.events')}>
        {events.map(event => (
          <Row
            key={event.id}
            title={text.formatTitle(event)}
            subtitle={joinDetails([
              formatDate(event.date),
              text.formatTime(event.startTime),
            ])}
            onPress={() =>
              navigation.navigate('EventForm', { churchId, eventId: event.id })
            }
          />
        ))}
        <Row
          tone="accent"
          icon={Plus}
          title={t('scheduleEditor.event.add')}
          onPress={() => navigation.navigate('EventForm', { churchId })}
        />
      </Group>
      {exceptions.length > 0 && (
        <Group title={t('scheduleEditor.groups.changes')}>
          {exceptions.map(renderException)}
        </Group>
      )}
      <Group title={t('scheduleEditor.groups.closures')}>
        {closures.map(closure => (
          <Row
            key={closure.id}
            title={text.formatClosure(closure)}
            subtitle={
              closure.startDate === closure.endDate
                ? formatDate(closure.startDate)
                : t('scheduleEditor.dateRange', {
                    start: formatDate(closure.startDate),
                    end: formatDate(closure.endDate),
                  })
            }
            onPress={() =>
              navigation.navigate('ClosureForm', {
                churchId,
                closureId: closure.id,
              })
            }
          />
        ))}
        <Row
          tone="accent"
          icon={Plus}
          title={t('scheduleEditor.closure.add')}
          onPress={() => navigation.navigate('ClosureForm', { churchId })}
        />
      </Group>
    </>
  );
}
