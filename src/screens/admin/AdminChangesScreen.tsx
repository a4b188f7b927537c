import FileClock from 'lucide-react-native/icons/file-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../api/describeError';
import { getName } from '../../catalogue/names';
import { GroupedList } from '../../components/staff/GroupedList';
import { QueryState } from '../../components/staff/QueryState';
import {
  Banner,
  Button,
  EmptyState,
  Row,
  Screen,
  Stack,
  Text,
  useJoinDetails,
} from '../../components/ui';
import { isolateLeftToRight } from '../../i18n/localizedText';
import type { RootScreenProps } from '../../navigation/routes';
import { getBeirutDate } from '../../schedule/beirutTime';
import { useScheduleText } from '../../schedule/useScheduleText';
import { groupItems } from '../../staff/groupItems';
import { useStaffRefresh } from '../../staff/useStaffRefresh';
import { useNow } from '../../time/nowStore';
import { RECORD_ICONS } from './recordIcons';
import { useChanges, type Change } from './useChanges';

export function AdminChangesScreen({
  navigation,
}: RootScreenProps<'AdminChanges'>): ReactNode {
  const { t } = useTranslation();
  const text = useScheduleText();
  const joinDetails = useJoinDetails();
  const now = useNow();
  const query = useChanges();
  const refreshData = useStaffRefresh();

  function renderChange(change: Change): ReactNode {
    const { action, recordType, churchId, actorEmail } = change;
    const isChurchRecord = recordType === 'church';
    const canOpen =
      churchId !== null && !(isChurchRecord && action === 'delete');
    return (
      <Row
        icon={RECORD_ICONS[recordType]}
        title={
          getName(change, text.language) || t(`admin.recordTypes.${recordType}`)
        }
        onPress={
          canOpen
            ? () =>
                navigation.navigate(
                  isChurchRecord ? 'ChurchForm' : 'ScheduleEditor',
                  { churchId },
                )
            : undefined
        }
      >
        <Text
          variant="caption"
          weight="medium"
          color={['delete', 'revoke'].includes(action) ? 'danger' : 'accent'}
        >
          {joinDetails([
            t(`admin.changes.actions.${action}`),
            t(`admin.recordTypes.${recordType}`),
          ])}
        </Text>
        <Text variant="caption" color="textSecondary">
          {joinDetails([
            text.formatTime(new Date(change.changedAt)),
            actorEmail
              ? isolateLeftToRight(actorEmail)
              : t('admin.changes.commandLine'),
          ])}
        </Text>
      </Row>
    );
  }

  const pagingControls = (
    <Stack gap="sm">
      {query.isFetchNextPageError && (
        <Banner tone="danger" message={describeError(query.error, t)} />
      )}
      {query.hasNextPage && (
        <Button
          variant="secondary"
          label={t('admin.changes.showOlder')}
          isBusy={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </Stack>
  );

  return (
    <Screen
      title={t('admin.changes.title')}
      subtitle={text.timeZoneLabel ?? undefined}
      isScrollable={false}
    >
      <QueryState query={query} isInset>
        {changes => (
          <GroupedList
            sections={Array.from(
              groupItems(changes, change =>
                getBeirutDate(new Date(change.changedAt)),
              ),
              ([date, data]) => ({
                key: date,
                title: text.formatDistantDate(date, now),
                data,
              }),
            )}
            getKey={change => String(change.id)}
            renderRow={renderChange}
            footer={pagingControls}
            emptyState={
              <EmptyState
                icon={FileClock}
                title={t('admin.changes.emptyTitle')}
                message={t('admin.changes.emptyMessage')}
              />
            }
            onRefresh={refreshData}
          />
        )}
      </QueryState>
    </Screen>
  );
}
