import type {
  Catalogue,
  Church,
  Denomination,
  Grouping,
} from '../../src/api/types';
import { buildChurch, type ChurchInput } from './builders';
import fixtureChurches from './fixtures/churches.json';
import fixtureDenominations from './fixtures/denominations.json';
import fixtureGroupings from './fixtures/groupings.json';

/** Each omitted list defaults to its fixture. */
export interface CatalogueInput {
  churches?: ChurchInput[];
  denominations?: Denomination[];
  groupings?: Grouping[];
}

export interface FakeCatalogue {
  denominations: Denomination[];
  groupings: Grouping[];
  getChurches(): Church[];
  /** Adds a church, or merges `input` into the church with the same id. */
  putChurch(input: ChurchInput): void;
  removeChurch(churchId: string): void;
  /** The reply to `GET /catalogue`; an unknown cursor yields a snapshot. */
  getChanges(cursor: string | null): Catalogue;
}

export function createFakeCatalogue({
  churches: churchInputs = fixtureChurches as ChurchInput[],
  denominations = fixtureDenominations as Denomination[],
  groupings = fixtureGroupings as Grouping[],
}: CatalogueInput = {}): FakeCatalogue {
  const churches = new Map(
    churchInputs.map(input => [input.id, buildChurch(input)]),
  );
  const changedIds: string[] = [];
  // Random, so that a cursor issued by another instance is unknown to this one.
  const cursorPrefix = `${Math.random().toString(36).slice(2)}.`;
  const getChurches = () => [...churches.values()];

  return {
    denominations,
    groupings,
    getChurches,
    putChurch(input) {
      const church = buildChurch({ ...churches.get(input.id), ...input });
      churches.set(input.id, church);
      changedIds.push(input.id);
    },
    removeChurch(churchId) {
      churches.delete(churchId);
      changedIds.push(churchId);
    },
    getChanges(cursor) {
      const page = { cursor: cursorPrefix + changedIds.length, hasMore: false };
      if (!cursor?.startsWith(cursorPrefix)) {
        return {
          ...page,
          isSnapshot: true,
          denominations,
          groupings,
          churches: getChurches(),
          removedChurchIds: [],
        };
      }
      const revision = Number(cursor.slice(cursorPrefix.length));
      const ids = new Set(changedIds.slice(revision));
      return {
        ...page,
        isSnapshot: false,
        churches: getChurches().filter(church => ids.has(church.id)),
        removedChurchIds: [...ids].filter(id => !churches.has(id)),
      };
    },
  };
}
