import type { EasterCalendar } from '@naqous/domain';
import { CellError, toLookupKey } from './cells/codec.js';
import { type Cells, getLabel, type SheetLanguage } from './columns.js';

interface GroupingEntry {
  id: string;
  nameEn: string;
  nameAr: string;
  denominationNameEn: string;
  denominationNameAr: string;
  easterCalendar: EasterCalendar;
  isInScope: boolean;
}

const KIND_WORDS =
  /^(archdiocese|diocese|archeparchy|eparchy|vicariate|ابرشيه|نيابه) (of )?| (diocese|eparchy)$/;

/** "Diocese of Zahlé" and "zahle" have the same key. */
function toGroupingKey(name: string): string {
  return toLookupKey(name.replace('&', ' and ')).replace(KIND_WORDS, '');
}

/** Converts between groupings and the Grouping and Denomination cells. */
export class GroupingDirectory {
  readonly groupingsInScope: GroupingEntry[];
  private readonly groupingsById: Map<string, GroupingEntry>;
  private readonly matchesByCells = new Map<string, GroupingEntry[]>();

  constructor(private readonly groupings: GroupingEntry[]) {
    this.groupingsInScope = groupings.filter(grouping => grouping.isInScope);
    this.groupingsById = new Map(
      groupings.map(grouping => [grouping.id, grouping]),
    );
  }

  getGrouping(id: string): GroupingEntry {
    const grouping = this.groupingsById.get(id);
    if (!grouping) {
      throw new Error(`No grouping has id ${id}`);
    }
    return grouping;
  }

  formatCells(
    id: string,
    language: SheetLanguage,
  ): { grouping: string; denomination: string } {
    const { nameEn, nameAr, denominationNameEn, denominationNameAr } =
      this.getGrouping(id);
    return {
      grouping: getLabel([nameEn, nameAr], language),
      denomination: getLabel(
        [denominationNameEn, denominationNameAr],
        language,
      ),
    };
  }

  /** Lists the groupings that the cells can mean: those in scope, if there are any. */
  listMatches({ grouping = '', denomination = '' }: Cells): GroupingEntry[] {
    const cacheKey = `${grouping}\0${denomination}`;
    let matches = this.matchesByCells.get(cacheKey);
    if (!matches) {
      const namedGroupings = this.groupings.filter(
        entry =>
          (!grouping ||
            [entry.nameEn, entry.nameAr]
              .map(toGroupingKey)
              .includes(toGroupingKey(grouping))) &&
          (!denomination ||
            [entry.denominationNameEn, entry.denominationNameAr]
              .map(toLookupKey)
              .includes(toLookupKey(denomination))),
      );
      const matchesInScope = namedGroupings.filter(entry => entry.isInScope);
      matches = matchesInScope.length > 0 ? matchesInScope : namedGroupings;
      this.matchesByCells.set(cacheKey, matches);
    }
    return matches;
  }

  /** A stored church keeps its grouping for as long as the cells can mean it. */
  resolveGroupingId(
    cells: Cells,
    storedId: string | undefined,
    language: SheetLanguage,
  ): string | CellError {
    const matches = this.listMatches(cells);
    if (storedId && matches.some(match => match.id === storedId)) {
      return storedId;
    }
    if (matches.length === 0) {
      return new CellError('unknown_grouping');
    }
    if (!matches[0].isInScope) {
      return new CellError('grouping_forbidden');
    }
    if (matches.length === 1) {
      return matches[0].id;
    }
    const denominations = matches.map(
      match => this.formatCells(match.id, language).denomination,
    );
    return cells.grouping
      ? new CellError('ambiguous_grouping', denominations.join(' / '))
      : new CellError('required');
  }
}
