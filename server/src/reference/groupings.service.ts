import { Injectable } from '@nestjs/common';
import type { Actor } from '../access/actor.js';
import { CatalogueWriter } from '../database/catalogue-writer.js';
import { findRecord } from '../database/records.js';
import { denominations, groupings } from '../database/schema/index.js';
import { ApiError, createValidationError } from '../errors/api-error.js';
import type {
  Grouping,
  GroupingCreate,
  GroupingUpdate,
} from './reference.dto.js';
import { countChurches, readGrouping } from './reference.repository.js';
import {
  createReference,
  deleteReference,
  type ReferenceKind,
  updateReference,
} from './reference-writes.js';

const GROUPING_KIND: ReferenceKind<typeof groupings> = {
  recordType: 'grouping',
  table: groupings,
  async assertValid(db, { denominationId }, stored) {
    if (!(await findRecord(db, denominations, denominationId))) {
      throw createValidationError({ denominationId: 'unknown_reference' });
    }
    if (stored?.isUnassigned && denominationId !== stored.denominationId) {
      throw createValidationError({ denominationId: 'invalid' });
    }
  },
  async assertUnused(db, id) {
    if ((await countChurches(db, id)) > 0) {
      throw new ApiError(
        'grouping_not_empty',
        `Grouping ${id} still has churches`,
      );
    }
  },
};

@Injectable()
export class GroupingsService {
  constructor(private readonly writer: CatalogueWriter) {}

  createGrouping(admin: Actor, input: GroupingCreate): Promise<Grouping> {
    return this.writer.writeAndRead(admin, readGrouping, transaction =>
      createReference(transaction, GROUPING_KIND, input),
    );
  }

  updateGrouping(
    admin: Actor,
    id: string,
    { version, ...fields }: GroupingUpdate,
  ): Promise<Grouping> {
    return this.writer.writeAndRead(admin, readGrouping, transaction =>
      updateReference(transaction, GROUPING_KIND, { ...fields, id }, version),
    );
  }

  deleteGrouping(
    admin: Actor,
    id: string,
    version: number | undefined,
  ): Promise<void> {
    return this.writer.write(admin, transaction =>
      deleteReference(transaction, GROUPING_KIND, id, version),
    );
  }
}
