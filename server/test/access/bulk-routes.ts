import type { RecordIds, StaffRoute } from './staff-routes.js';

/** Copies a church onto itself, which is valid and needs no preview. */
function buildCopyBody({ church }: RecordIds): object {
  return {
    sourceChurchId: church,
    churchIds: [church],
    mode: 'add',
    digest: '',
  };
}

/** A valid call to every spreadsheet and bulk route. */
export const BULK_ROUTES: StaffRoute[] = [
  { route: 'GET /staff/spreadsheets/template', access: 'staff' },
  { route: 'GET /staff/spreadsheets/export', access: 'staff' },
  {
    route: 'POST /staff/spreadsheets/import',
    access: 'grouping',
    buildBody: ids => ({
      base64: btoa(`Church ID,Town\n${ids.church}/v1,Tyre`),
      dryRun: false,
    }),
  },
  {
    route: 'POST /staff/bulk/assign-grouping',
    access: 'grouping',
    buildBody: ids => ({ churchIds: [ids.church], groupingId: ids.grouping }),
  },
  {
    route: 'POST /staff/bulk/set-published',
    access: 'grouping',
    buildBody: ids => ({ churchIds: [ids.church], published: false }),
  },
  {
    route: 'POST /staff/bulk/preview-timetable-copy',
    access: 'grouping',
    buildBody: buildCopyBody,
  },
  {
    route: 'POST /staff/bulk/copy-timetable',
    access: 'grouping',
    buildBody: buildCopyBody,
  },
];
