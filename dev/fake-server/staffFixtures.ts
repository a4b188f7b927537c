import type {
  Schemas,
  StaffChurch,
  StaffChurchSummary,
} from '../../src/api/types';
import { buildChurch, type ChurchInput } from './builders';
import type { RouteTable } from './routeTable';
import { buildStaffUser } from './staffOptions';

export function buildStaffChurch(
  input: ChurchInput & Partial<Omit<StaffChurch, 'rules'>>,
): StaffChurch {
  return {
    published: true,
    hidden: false,
    version: 1,
    sourceUrl: null,
    ...buildChurch(input),
  };
}

function buildSummary(
  input: Partial<StaffChurchSummary> & { id: string },
): StaffChurchSummary {
  return { hasTimes: true, openReportCount: 0, ...buildStaffChurch(input) };
}

const SAINT_GEORGE_IDENTITY = {
  nameEn: 'Saint George',
  nameAr: 'مار جرجس',
  town: 'Sarba',
  townAr: 'صربا',
  groupingId: 'sarba',
};

export const SAINT_GEORGE = buildStaffChurch({
  ...SAINT_GEORGE_IDENTITY,
  id: 'saint-george-sarba',
  lat: 33.9812345,
  lon: 35.6198765,
  addressText: 'Church Street',
  phone: '+9619000001',
  rules: [{ weekdays: [7], startTime: '10:00' }],
});

const SUMMARIES = [
  buildSummary({
    ...SAINT_GEORGE_IDENTITY,
    id: SAINT_GEORGE.id,
    openReportCount: 2,
  }),
  buildSummary({
    id: 'saint-rafqa',
    nameEn: 'Saint Rafqa',
    nameAr: 'القديسة رفقا',
    published: false,
    hasTimes: false,
  }),
  buildSummary({
    id: 'saint-maron',
    nameEn: 'Saint Maron',
    nameAr: 'مار مارون',
    hidden: true,
  }),
  buildSummary({
    id: 'saint-elias-saida',
    nameEn: 'Saint Elias',
    nameAr: 'مار الياس',
    town: 'Saida',
    townAr: 'صيدا',
    groupingId: 'saida',
    lat: 33.56,
    lon: 35.375,
    positionAccuracy: 'approximate',
  }),
];

export function buildReport(
  input: Partial<Schemas['Report']> = {},
): Schemas['Report'] {
  return {
    id: 'time-report',
    churchId: SAINT_GEORGE.id,
    church: SAINT_GEORGE_IDENTITY,
    topic: 'time',
    message: 'The Sunday mass starts at 9:30 in summer.',
    createdAt: '2027-06-12T08:15:00.000Z',
    resolvedAt: null,
    ...input,
  };
}

export function buildChange(
  input: Partial<Schemas['Change']> = {},
): Schemas['Change'] {
  return {
    id: 1,
    actorEmail: 'elie@naqous.test',
    action: 'update',
    recordType: 'rule',
    recordId: null,
    churchId: SAINT_GEORGE.id,
    nameEn: SAINT_GEORGE.nameEn,
    nameAr: SAINT_GEORGE.nameAr,
    changedAt: '2027-06-12T09:00:00.000Z',
    ...input,
  };
}

export function buildFoundRecord(
  input: Partial<Schemas['FoundRecord']> = {},
): Schemas['FoundRecord'] {
  return {
    recordType: 'church',
    id: SAINT_GEORGE.id,
    churchId: SAINT_GEORGE.id,
    nameEn: SAINT_GEORGE.nameEn,
    nameAr: SAINT_GEORGE.nameAr,
    detailEn: SAINT_GEORGE.town,
    detailAr: SAINT_GEORGE.townAr,
    hidden: false,
    ...input,
  };
}

/** Fixed replies for every read of the staff screens. */
export const STAFF_READ_ROUTES: RouteTable = {
  'GET /staff/churches': { body: SUMMARIES },
  'GET /staff/churches/{id}': { body: SAINT_GEORGE },
  'GET /staff/feast-gaps': {
    body: [
      {
        date: '2027-06-29',
        feast: 'saintsPeterAndPaul',
        churchIds: ['saint-elias-saida'],
      },
    ],
  },
  'POST /staff/duplicate-check': { body: [] },
  'GET /places': {
    body: [
      {
        name: 'Zahle',
        nameAr: 'زحلة',
        district: 'Zahle',
        districtAr: 'زحلة',
        region: 'Beqaa',
        regionAr: 'البقاع',
        lat: 33.85,
        lon: 35.9,
      },
    ],
  },
  'GET /staff/reports': {
    body: [
      buildReport(),
      buildReport({
        id: 'position-report',
        topic: 'position',
        message: 'الكنيسة خلف المدرسة، على الطريق العليا.',
      }),
    ],
  },
  'GET /admin/staff': {
    body: [
      buildStaffUser(),
      buildStaffUser({
        id: 'elie',
        email: 'elie@naqous.test',
        role: 'editor',
        groupingIds: ['saida'],
      }),
      buildStaffUser({
        id: 'maya',
        email: 'maya@naqous.test',
        role: 'editor',
        status: 'invited',
        groupingIds: ['sarba', 'jounieh', 'antelias'],
      }),
      buildStaffUser({
        id: 'tony',
        email: 'tony@naqous.test',
        role: 'editor',
        status: 'revoked',
        groupingIds: ['zahle'],
      }),
    ],
  },
  'GET /admin/records': { body: [buildFoundRecord()] },
  'GET /admin/changes': {
    body: [
      buildChange({ id: 3 }),
      buildChange({
        id: 2,
        action: 'hide',
        recordType: 'church',
        actorEmail: 'rita@naqous.test',
        changedAt: '2027-06-12T06:40:00.000Z',
      }),
      buildChange({
        action: 'revoke',
        recordType: 'staff',
        churchId: null,
        nameEn: 'tony@naqous.test',
        nameAr: null,
        actorEmail: 'rita@naqous.test',
        changedAt: '2027-06-10T15:05:00.000Z',
      }),
    ],
  },
};
