import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group, Row } from '../ui';

const FIRST_PAGE_SIZE = 5;
const PAGE_SIZE = 50;

interface PagedGroupProps<Item> {
  title: string;
  items: Item[];
  /** Exceeds the length of `items` when the server has cut the list. */
  totalCount: number;
  renderItem(item: Item): ReactNode;
}

/** Starts short, so that the sections under it stay in reach. */
export function PagedGroup<Item>({
  title,
  items,
  totalCount,
  renderItem,
}: PagedGroupProps<Item>): ReactNode {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE);
  if (items.length === 0) {
    return null;
  }
  const hasMore = visibleCount < items.length;
  const unlistedCount = totalCount - items.length;
  return (
    <Group
      title={`${title} (${totalCount})`}
      footer={
        !hasMore && unlistedCount > 0
          ? t('bulk.unlisted', { number: unlistedCount })
          : undefined
      }
    >
      {items.slice(0, visibleCount).map((item, index) => (
        <Fragment key={index}>{renderItem(item)}</Fragment>
      ))}
      {hasMore && (
        <Row
          title={t('bulk.showMore')}
          tone="accent"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Group>
  );
}
