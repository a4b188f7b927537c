import { randomUUID } from 'node:crypto';
import { buildRule } from '../../dev/fake-server/builders';
import { POSITIONS } from '../../dev/stand-ins/location';
import { callApi } from '../../src/api/callApi';
import type { Church, Grouping, Rule, StaffChurch } from '../../src/api/types';
import type { Backend, StaffSession } from './startBackend';

type ChurchInput = Partial<Omit<Church, 'rules'>> & {
  groupingId: string;
  published?: boolean;
  /** Each defaults to a Sunday 10:00 mass. */
  rules?: Partial<Rule>[];
};

export async function createAdmin(
  backend: Backend,
  email = 'first-admin@naqous.test',
): Promise<StaffSession> {
  await backend.runCli('create-admin', email);
  return backend.signIn(email);
}

/** Finds a grouping of `runCli('seed')` by its English name. */
export async function findGrouping(
  { api }: Backend,
  nameEn: string,
): Promise<Grouping> {
  const { denominations, groupings } = await callApi(() =>
    api.GET('/catalogue'),
  );
  const maronite = denominations?.find(({ code }) => code === 'maronite');
  const matches = groupings?.filter(entry => entry.nameEn === nameEn) ?? [];
  // Several denominations have a diocese in the same city.
  const grouping =
    matches.find(entry => entry.denominationId === maronite?.id) ?? matches[0];
  if (!grouping) {
    throw new Error(`No grouping has nameEn "${nameEn}"`);
  }
  return grouping;
}

/** Defaults to a published church at Jounieh. */
export async function createChurch(
  { api }: StaffSession,
  { rules = [], ...fields }: ChurchInput,
): Promise<StaffChurch> {
  let church = await callApi(() =>
    api.POST('/churches', {
      body: {
        id: randomUUID(),
        nameEn: 'Saint Maron',
        nameAr: null,
        ...POSITIONS.jounieh,
        positionAccuracy: 'exact',
        addressText: 'Church Street',
        town: 'Jounieh',
        townAr: null,
        phone: null,
        whatsapp: null,
        email: null,
        website: null,
        published: true,
        ...fields,
      },
    }),
  );
  for (const rule of rules) {
    const body = { ...buildRule(rule), id: randomUUID(), churchId: church.id };
    church = await callApi(() => api.POST('/rules', { body }));
  }
  return church;
}
