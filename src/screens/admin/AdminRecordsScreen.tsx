import { MAX_LENGTHS } from '@naqous/domain';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { Schemas } from '../../api/types';
import { getName } from '../../catalogue/names';
import { GroupedList } from '../../components/staff/GroupedList';
import { QueryState } from '../../components/staff/QueryState';
import {
  Badge,
  EmptyState,
  Row,
  Screen,
  SearchField,
} from '../../components/ui';
import { joinDetails, pickLocalized } from '../../i18n/localizedText';
import { useLanguage } from '../../i18n/useLanguage';
import { useServices } from '../../platform/services';
import { useDebouncedValue } from '../../staff/useDebouncedValue';
import { useStaffQuery } from '../../staff/useStaffQuery';
import { RECORD_ICONS } from './recordIcons';
import { RecordSheet } from './RecordSheet';

type FoundRecord = Schemas['FoundRecord'];

export function AdminRecordsScreen(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { api } = useServices();
  const [text, setText] = useState('');
  const [selected, setSelected] = useState<FoundRecord | null>(null);
  const q = useDebouncedValue(text.trim());
  const query = useStaffQuery(
    ['records', q],
    signal => api.GET('/admin/records', { params: { query: { q } }, signal }),
    { enabled: q !== '' },
  );

  function describeRecord(record: FoundRecord): string {
    return joinDetails([
      t(`admin.recordTypes.${record.recordType}`),
      pickLocalized(language, record.detailEn, record.detailAr),
    ]);
  }

  function renderRecord(record: FoundRecord): ReactNode {
    return (
      <Row
        icon={RECORD_ICONS[record.recordType]}
        title={getName(record, language)}
        subtitle={describeRecord(record)}
        trailing={
          record.hidden ? (
            <Badge tone="danger" label={t('staff.flags.hidden')} />
          ) : undefined
        }
        onPress={() => {
          Keyboard.dismiss();
          setSelected(record);
        }}
      />
    );
  }

  return (
    <Screen
      title={t('admin.records.title')}
      isScrollable={q === ''}
      toolbar={
        <SearchField
          placeholder={t('admin.records.placeholder')}
          value={text}
          onChangeText={setText}
          maxLength={MAX_LENGTHS.name}
          autoFocus
        />
      }
    >
      {q === '' ? (
        <EmptyState
          icon={Search}
          title={t('admin.records.promptTitle')}
          message={t('admin.records.promptMessage')}
        />
      ) : (
        <QueryState query={query} isInset>
          {records => (
            <GroupedList
              sections={[{ key: 'all', data: records }]}
              getKey={record => record.id}
              renderRow={renderRecord}
              emptyState={
                <EmptyState
                  icon={SearchX}
                  title={t('staff.choices.none')}
                  message={t('admin.records.noMatchesHint')}
                />
              }
            />
          )}
        </QueryState>
      )}
      {selected && (
        <RecordSheet
          record={selected}
          description={describeRecord(selected)}
          onClose={() => setSelected(null)}
        />
      )}
    </Screen>
  );
}
