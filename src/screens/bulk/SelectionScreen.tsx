import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import type { Schemas, StaffChurchSummary } from '../../api/types';
import { ChurchFilterBar } from '../../components/staff/ChurchFilterBar';
import { WriteNotice } from '../../components/staff/WriteNotice';
import {
  Button,
  ChoiceRow,
  EmptyState,
  Group,
  GroupItem,
  IconButton,
  LIST_CONTENT_STYLE,
  Screen,
  showToast,
} from '../../components/ui';
import { useIsOnline } from '../../connectivity/connectivityStore';
import { useChurchFilter } from '../../staff/useChurchFilter';
import { useGroupings } from '../../staff/useGroupings';
import { SPACING } from '../../theme/tokens';
import { ActionSheet } from './ActionSheet';
import { SelectableChurchRow } from './SelectableChurchRow';
import { useSelection } from './useSelection';

export function SelectionScreen({
  allChurches,
}: {
  allChurches: StaffChurchSummary[];
}): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const groupingsById = useGroupings().byId;
  const filter = useChurchFilter(allChurches);
  const selection = useSelection(allChurches);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const listedIds = filter.churches.map(church => church.id);
  const listedSelectionCount = listedIds.filter(selection.has).length;
  const areAllSelected = listedSelectionCount === listedIds.length;
  const unlistedSelectionCount = selection.ids.length - listedSelectionCount;
  const hasSelection = selection.ids.length > 0;

  function finishAction({ changedChurchCount }: Schemas['BulkResult']): void {
    setIsSheetOpen(false);
    showToast(
      changedChurchCount > 0
        ? t('bulk.actions.changed', { count: changedChurchCount })
        : t('bulk.actions.alreadyDone'),
    );
    selection.clear();
  }

  const selectAllGroup = (
    <Group
      footer={
        unlistedSelectionCount > 0
          ? t('bulk.actions.selectedOutsideFilter', {
              number: unlistedSelectionCount,
            })
          : undefined
      }
    >
      <ChoiceRow
        role="checkbox"
        title={t('bulk.actions.selectAll', { number: listedIds.length })}
        isChecked={areAllSelected}
        onPress={() => selection.setSelected(listedIds, !areAllSelected)}
      />
    </Group>
  );

  return (
    <Screen
      title={t('bulk.actions.title')}
      subtitle={
        hasSelection
          ? t('bulk.actions.selected', { count: selection.ids.length })
          : t('bulk.actions.noneSelected')
      }
      headerAction={
        hasSelection && (
          <IconButton
            glyph={X}
            label={t('bulk.actions.clearSelection')}
            onPress={selection.clear}
          />
        )
      }
      isScrollable={false}
      toolbar={<ChurchFilterBar filter={filter} />}
      footer={
        <>
          <WriteNotice />
          <Button
            label={t('bulk.actions.choose')}
            isDisabled={!hasSelection || !isOnline}
            onPress={() => setIsSheetOpen(true)}
          />
        </>
      }
    >
      <FlatList
        data={filter.churches}
        keyExtractor={church => church.id}
        contentContainerStyle={LIST_CONTENT_STYLE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListHeaderComponent={listedIds.length > 0 ? selectAllGroup : null}
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title={t('bulk.actions.noMatches')}
            action={{
              label: t('staff.dashboard.clearFilters'),
              onPress: filter.clear,
            }}
          />
        }
        renderItem={({ item: church, index }) => (
          <GroupItem index={index} count={listedIds.length}>
            <SelectableChurchRow
              church={church}
              grouping={groupingsById.get(church.groupingId)}
              isSelected={selection.has(church.id)}
              onChange={selection.setSelected}
            />
          </GroupItem>
        )}
      />
      {isSheetOpen && (
        <ActionSheet
          churchIds={selection.ids}
          allChurches={allChurches}
          onDone={finishAction}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { marginBottom: SPACING.md } });
