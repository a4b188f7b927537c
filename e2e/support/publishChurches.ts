import { randomUUID } from 'node:crypto';
import { callApi } from '../../src/api/callApi';
import type { StaffChurch } from '../../src/api/types';
import { createAdmin, createChurch } from './staffActions';
import type { Backend, StaffSession } from './startBackend';

type ChurchFields = Omit<Parameters<typeof createChurch>[1], 'groupingId'>;

async function createGrouping({ api }: StaffSession): Promise<string> {
  const denominationId = randomUUID();
  const groupingId = randomUUID();
  await callApi(() =>
    api.POST('/admin/denominations', {
      body: {
        id: denominationId,
        nameEn: 'Maronite',
        nameAr: 'الموارنة',
        easterCalendar: 'western',
        christmas: { month: 12, day: 25 },
      },
    }),
  );
  await callApi(() =>
    api.POST('/admin/groupings', {
      body: {
        id: groupingId,
        kind: 'diocese',
        nameEn: 'Jounieh',
        nameAr: 'نيابة جونية',
        denominationId,
      },
    }),
  );
  return groupingId;
}

/** Makes `churches` the whole catalogue of an empty `backend`, through the staff API. */
export async function publishChurches(
  backend: Backend,
  churches: ChurchFields[],
): Promise<{ admin: StaffSession; churches: StaffChurch[] }> {
  const admin = await createAdmin(backend);
  const groupingId = await createGrouping(admin);
  return {
    admin,
    churches: await Promise.all(
      churches.map(fields => createChurch(admin, { groupingId, ...fields })),
    ),
  };
}
