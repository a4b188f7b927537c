import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group, Row } from '../../components/ui';
import { useTheme } from '../../theme/theme';

const COLLAPSED_ROW_COUNT = 3;

export interface BrowseItem {
  id: string;
  title: string;
  subtitle: string;
  churchCount: number;
}

interface BrowseSectionProps {
  title: string;
  items: BrowseItem[];
  onSelect(id: string): void;
}

export function BrowseSection({
  title,
  items,
  onSelect,
}: BrowseSectionProps): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  if (items.length === 0) {
    return null;
  }
  // The "Show all" row would take as much room as one hidden item.
  const isCollapsible = items.length > COLLAPSED_ROW_COUNT + 1;
  const visibleItems =
    isCollapsible && !isExpanded ? items.slice(0, COLLAPSED_ROW_COUNT) : items;

  return (
    <Group title={title}>
      {visibleItems.map(item => (
        <Row
          key={item.id}
          title={item.title}
          subtitle={item.subtitle}
          value={
            isLargeText
              ? t('search.churchCount', { count: item.churchCount })
              : String(item.churchCount)
          }
          aria-label={[
            item.title,
            item.subtitle,
            t('search.churchCount', { count: item.churchCount }),
          ].join(t('common.listSeparator'))}
          onPress={() => onSelect(item.id)}
        />
      ))}
      {isCollapsible && (
        <Row
          tone="accent"
          title={
            isExpanded
              ? t('search.browse.showFewer')
              : t('search.browse.showAll', { total: items.length })
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Group>
  );
}
