import { useCallback, useState } from 'react';
import type { StaffChurchSummary } from '../../api/types';

interface Selection {
  /** Includes churches that the current filter hides, but none that has left the list. */
  ids: string[];
  has(id: string): boolean;
  setSelected(ids: string[], isSelected: boolean): void;
  clear(): void;
}

export function useSelection(allChurches: StaffChurchSummary[]): Selection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(
    new Set(),
  );
  const setSelected = useCallback((ids: string[], isSelected: boolean) => {
    setSelectedIds(current => {
      const next = new Set(current);
      ids.forEach(id => (isSelected ? next.add(id) : next.delete(id)));
      return next;
    });
  }, []);
  return {
    ids: allChurches.map(church => church.id).filter(id => selectedIds.has(id)),
    has: id => selectedIds.has(id),
    setSelected,
    clear: () => setSelectedIds(new Set()),
  };
}
