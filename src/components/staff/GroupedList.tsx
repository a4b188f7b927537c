import { useState, type ReactElement, type ReactNode } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { GroupItem, LIST_CONTENT_STYLE, SectionTitle } from '../ui';

interface ListSection<Item> {
  key: string;
  title?: string;
  data: Item[];
}

interface GroupedListProps<Item> {
  /** Sections without items are left out. */
  sections: ListSection<Item>[];
  getKey(item: Item): string;
  renderRow(item: Item): ReactNode;
  header?: ReactElement;
  footer?: ReactElement;
  emptyState?: ReactElement;
  onRefresh?(): Promise<unknown>;
}

/** A virtualized list of titled cards, for a `Screen` that does not scroll. */
export function GroupedList<Item>({
  sections,
  getKey,
  renderRow,
  header,
  footer,
  emptyState,
  onRefresh,
}: GroupedListProps<Item>): ReactNode {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    await onRefresh?.();
    setIsRefreshing(false);
  }

  return (
    <SectionList<Item, ListSection<Item>>
      sections={sections.filter(section => section.data.length > 0)}
      keyExtractor={getKey}
      renderSectionHeader={({ section }) =>
        section.title ? (
          <SectionTitle style={styles.title}>{section.title}</SectionTitle>
        ) : null
      }
      renderItem={({ item, index, section }) => (
        <GroupItem index={index} count={section.data.length}>
          {renderRow(item)}
        </GroupItem>
      )}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      ListEmptyComponent={emptyState}
      refreshing={isRefreshing}
      onRefresh={onRefresh && refreshList}
      initialNumToRender={20}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={LIST_CONTENT_STYLE}
    />
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  footer: { paddingTop: SPACING.lg },
});
