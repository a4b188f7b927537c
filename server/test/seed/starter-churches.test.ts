import { isInLebanonBounds } from '@naqous/domain';
import { describe, expect, it } from 'vitest';
import { STARTER_GROUPINGS } from '../../src/seed/groupings.js';
import { readStarterChurches } from '../../src/seed/starter-churches.js';

const churches = await readStarterChurches();

describe('the starter list', () => {
  it('has at least 150 churches', () => {
    expect(churches.length).toBeGreaterThanOrEqual(150);
  });

  it.each([
    ['antelias', 8],
    ['baalbeck-deir-el-ahmar', 8],
    ['beirut', 8],
    ['ehden-zgharta', 8],
    ['jebbeh', 8],
    ['jounieh', 8],
    ['saida', 8],
    ['sarba', 8],
    ['tyre', 8],
    ['zahle', 8],
    ['capuchins', 3],
    ['carmelites', 3],
    ['jesuits', 3],
  ])('has in %s at least %i churches', (code, minimumCount) => {
    const members = churches.filter(
      ({ groupingCode }) => groupingCode === code,
    );

    expect(members.length).toBeGreaterThanOrEqual(minimumCount);
  });

  it('has unique slugs', () => {
    expect(new Set(churches.map(({ slug }) => slug)).size).toBe(
      churches.length,
    );
  });

  it('has only positions within the bounds of Lebanon', () => {
    expect(churches.filter(church => !isInLebanonBounds(church))).toEqual([]);
  });

  it('puts each church in a grouping of its own denomination', () => {
    const mismatches = churches.filter(church =>
      STARTER_GROUPINGS.some(
        ({ code, denominationCode }) =>
          code === church.groupingCode &&
          denominationCode !== church.denominationCode,
      ),
    );

    expect(mismatches).toEqual([]);
  });

  it('names a source for each grouping that rests on territory', () => {
    const unsourced = churches.filter(
      church =>
        church.groupingBasis === 'territory' && church.groupingSourceUrl === '',
    );

    expect(unsourced).toEqual([]);
  });
});
