import { getBuiltInPlaces } from '@naqous/domain';
import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import { beforeEach } from 'vitest';
import type { Actor } from '../../src/access/actor.js';
import { DatabaseService } from '../../src/database/database.service.js';
import {
  type ChurchRow,
  churches,
  denominations,
  groupings,
  staffUsers,
} from '../../src/database/schema/index.js';
import { exportSpreadsheet } from '../../src/spreadsheets/export/export-spreadsheet.js';
import {
  type ImportJob,
  importSpreadsheet,
} from '../../src/spreadsheets/import/import-spreadsheet.js';
import type {
  FileQuery,
  ImportReport,
} from '../../src/spreadsheets/spreadsheets.dto.js';
import { listChurches } from '../../src/spreadsheets/spreadsheets.repository.js';
import {
  attachTimetables,
  type Timetable,
} from '../../src/timetables/timetables.repository.js';
import { insertGrouping, insertStaffUser } from '../support/fixtures.js';
import type { TestServer } from '../support/test-server.js';

/** Cell texts by header. */
export type FileRow = Record<string, string>;

export const CHURCH_ROW = {
  Name: 'Saint Elias',
  Town: 'Saida',
  Latitude: '33.56',
  Longitude: '35.37',
};
export const MASS_ROW = { ...CHURCH_ROW, Days: 'Sun', Time: '10:00' };

export function toCsv(rows: FileRow[]): string {
  const columns = [...new Set(rows.flatMap(Object.keys))];
  return stringify(rows, { header: true, columns });
}

/** The editor of the only grouping, Saida, in an otherwise empty catalogue. */
class Workspace {
  actor!: Actor;
  groupingId!: string;

  constructor(private readonly server: TestServer) {}

  async reset(): Promise<void> {
    const { db } = this.server;
    for (const table of [churches, staffUsers, groupings, denominations]) {
      await db.delete(table);
    }
    this.groupingId = (await insertGrouping(db)).id;
    this.actor = await insertStaffUser(db, { groupingIds: [this.groupingId] });
  }

  importFile(
    file: string | Uint8Array,
    overrides: Partial<ImportJob> = {},
  ): Promise<ImportReport> {
    return importSpreadsheet(this.server.app.get(DatabaseService), {
      bytes: Buffer.from(file),
      actor: this.actor,
      dryRun: false,
      language: 'en',
      maxListLength: Infinity,
      isPublishedByDefault: false,
      places: getBuiltInPlaces(),
      ...overrides,
    });
  }

  importRows(
    rows: FileRow[],
    overrides: Partial<ImportJob> = {},
  ): Promise<ImportReport> {
    return this.importFile(toCsv(rows), overrides);
  }

  exportFile(query: FileQuery, isTemplate = false): Promise<Uint8Array> {
    return exportSpreadsheet(this.server.app.get(DatabaseService), {
      ...query,
      actor: this.actor,
      isTemplate,
    });
  }

  async exportRows(): Promise<FileRow[]> {
    const bytes = await this.exportFile({ format: 'csv', language: 'en' });
    return parse<FileRow>(Buffer.from(bytes), { bom: true, columns: true });
  }

  async listChurches(): Promise<(ChurchRow & Timetable)[]> {
    return attachTimetables(
      this.server.db,
      await listChurches(this.server.db, null),
    );
  }
}

export function setUpWorkspace(server: TestServer): Workspace {
  const workspace = new Workspace(server);
  beforeEach(() => workspace.reset());
  return workspace;
}
