import { getDistanceM, isInLebanonBounds, normalizeText } from '@naqous/domain';
import type { ChurchRow } from '../../database/schema/index.js';
import { parseCoordinate } from '../cells/coordinate.js';
import { parseRecordReference } from '../cells/record-reference.js';
import { type Cells, CHURCH_COLUMNS } from '../columns.js';
import type { GroupingDirectory } from '../grouping-directory.js';
import type { Sheet, SheetRow } from './sheet.js';

/** A row without an id may correct a pin by this much; further away it may be another church. */
const MAX_PIN_CORRECTION_M = 200;
const POSITION_KEY_DECIMALS = 4;

/** A stored or new church, with the rows that describe it. */
export interface ChurchRows {
  stored: ChurchRow | null;
  rows: SheetRow[];
}

interface Candidate extends ChurchRows {
  nameEn: string | null | undefined;
  groupingIds: string[];
}

type Identity = Partial<
  Record<'nameEn' | 'nameAr' | 'town' | 'townAr', string | null>
>;
type Position = Pick<ChurchRow, 'lat' | 'lon'>;

function readPosition({ lat = '', lon = '' }: Cells): Position | null {
  const position = {
    lat: parseCoordinate(lat) ?? NaN,
    lon: parseCoordinate(lon) ?? NaN,
  };
  return isInLebanonBounds(position) ? position : null;
}

function toPositionKey(position: Position | null): string | null {
  return (
    position &&
    [position.lat, position.lon]
      .map(degrees => degrees.toFixed(POSITION_KEY_DECIMALS))
      .join()
  );
}

function toTextKeys(...texts: (string | null | undefined)[]): string[] {
  return texts.flatMap(text => (text ? [normalizeText(text) || text] : []));
}

/** A site is a town, a position, or '' for anywhere. */
function listKeys({ nameEn, nameAr }: Identity, sites: string[]): string[] {
  return toTextKeys(nameEn, nameAr).flatMap(name =>
    sites.map(site => `${name}|${site}`),
  );
}

/** Merged cells, and details typed only once, leave the church's cells empty. */
function continuesChurch(row: SheetRow, firstRow: SheetRow): boolean {
  return CHURCH_COLUMNS.every(
    column =>
      !row.cells[column] || row.cells[column] === firstRow.cells[column],
  );
}

/** Assigns each row to a church: by id, else by name with position or town. */
export class ChurchMatcher {
  private readonly candidatesById = new Map<string, Candidate>();
  private readonly candidatesByKey = new Map<string, Set<Candidate>>();

  constructor(
    private readonly sheet: Sheet,
    private readonly directory: GroupingDirectory,
    storedChurches: ChurchRow[],
  ) {
    for (const stored of storedChurches) {
      const candidate = {
        stored,
        rows: [],
        nameEn: stored.nameEn,
        groupingIds: [stored.groupingId],
      };
      this.candidatesById.set(stored.id, candidate);
      // An approximate position is shared by a town's churches, so the town identifies them instead.
      const isLocatedByTown =
        stored.positionAccuracy === 'approximate' &&
        Boolean(stored.town || stored.townAr);
      this.indexCandidate(candidate, stored, isLocatedByTown ? null : stored);
    }
  }

  /** Leaves out the rows that it reports as errors. */
  groupRows(): ChurchRows[] {
    const churches = new Set<ChurchRows>();
    let firstRow: SheetRow | undefined;
    let church: ChurchRows | null = null;
    for (const row of this.sheet.rows) {
      if (!firstRow || !continuesChurch(row, firstRow)) {
        firstRow = row;
        church = row.cells.churchId
          ? this.matchById(row, row.cells.churchId)
          : this.matchByName(row);
      }
      if (church) {
        church.rows.push(row);
        churches.add(church);
      }
    }
    return [...churches];
  }

  private matchById(row: SheetRow, reference: string): Candidate | null {
    const candidate = this.candidatesById.get(
      parseRecordReference(reference).id,
    );
    if (!candidate) {
      this.sheet.addError('unknown_id', row, 'churchId');
      return null;
    }
    this.indexCandidate(candidate, row.cells, null);
    return candidate;
  }

  private matchByName(row: SheetRow): Candidate | null {
    const { cells } = row;
    const position = readPosition(cells);
    const groupingIds = this.directory
      .listMatches(cells)
      .map(grouping => grouping.id);
    const matches = this.listMatches(cells, position, groupingIds);
    if (matches.length === 0) {
      const candidate = {
        stored: null,
        rows: [],
        nameEn: cells.nameEn,
        groupingIds,
      };
      this.indexCandidate(candidate, cells, position);
      return candidate;
    }
    if (matches.length > 1) {
      this.sheet.addError(
        'ambiguous_church',
        row,
        cells.nameEn ? 'nameEn' : 'nameAr',
      );
      return null;
    }
    const [{ stored }] = matches;
    const distanceM =
      position && stored?.positionAccuracy === 'exact'
        ? getDistanceM(position, stored)
        : 0;
    if (distanceM > MAX_PIN_CORRECTION_M) {
      this.sheet.addError(
        'position_mismatch',
        row,
        'lat',
        String(Math.round(distanceM)),
      );
      return null;
    }
    return matches[0];
  }

  private listMatches(
    cells: Cells,
    position: Position | null,
    groupingIds: string[],
  ): Candidate[] {
    const isInGrouping = (candidate: Candidate) =>
      candidate.groupingIds.some(id => groupingIds.includes(id));
    const hasNoOtherName = (candidate: Candidate) =>
      new Set(toTextKeys(cells.nameEn, candidate.nameEn)).size <= 1;

    // A stored church at this position matches in any grouping, because staff may have moved it.
    const positionKey = toPositionKey(position);
    const samePosition = this.lookUp(
      cells,
      positionKey ? [positionKey] : [],
    ).filter(
      candidate =>
        candidate.stored !== null ||
        (isInGrouping(candidate) && hasNoOtherName(candidate)),
    );
    if (samePosition.length > 0) {
      return samePosition.length > 1
        ? samePosition.filter(
            candidate => isInGrouping(candidate) && hasNoOtherName(candidate),
          )
        : samePosition;
    }
    const towns = toTextKeys(cells.town, cells.townAr);
    return this.lookUp(
      cells,
      towns.length > 0 || position ? towns : [''],
    ).filter(candidate => isInGrouping(candidate) && hasNoOtherName(candidate));
  }

  private lookUp(identity: Identity, sites: string[]): Candidate[] {
    return [
      ...new Set(
        listKeys(identity, sites).flatMap(key => [
          ...(this.candidatesByKey.get(key) ?? []),
        ]),
      ),
    ];
  }

  private indexCandidate(
    candidate: Candidate,
    identity: Identity,
    position: Position | null,
  ): void {
    const sites = [
      '',
      toPositionKey(position) ?? '',
      ...toTextKeys(identity.town, identity.townAr),
    ];
    for (const key of listKeys(identity, sites)) {
      this.candidatesByKey.set(
        key,
        (this.candidatesByKey.get(key) ?? new Set<Candidate>()).add(candidate),
      );
    }
  }
}
