import { Injectable } from '@nestjs/common';
import type { Actor } from '../access/actor.js';
import { CatalogueWriter } from '../database/catalogue-writer.js';
import { denominations } from '../database/schema/index.js';
import { ApiError } from '../errors/api-error.js';
import type {
  Denomination,
  DenominationCreate,
  DenominationUpdate,
} from './reference.dto.js';
import { countGroupings, readDenomination } from './reference.repository.js';
import {
  createReference,
  deleteReference,
  type ReferenceKind,
  updateReference,
} from './reference-writes.js';

const DENOMINATION_KIND: ReferenceKind<typeof denominations> = {
  recordType: 'denomination',
  table: denominations,
  async assertUnused(db, id) {
    if ((await countGroupings(db, id)) > 0) {
      throw new ApiError(
        'denomination_not_empty',
        `Denomination ${id} still has groupings`,
      );
    }
  },
};

@Injectable()
export class DenominationsService {
  constructor(private readonly writer: CatalogueWriter) {}

  createDenomination(
    admin: Actor,
    input: DenominationCreate,
  ): Promise<Denomination> {
    return this.writer.writeAndRead(admin, readDenomination, transaction =>
      createReference(transaction, DENOMINATION_KIND, toColumns(input)),
    );
  }

  updateDenomination(
    admin: Actor,
    id: string,
    { version, ...fields }: DenominationUpdate,
  ): Promise<Denomination> {
    const values = toColumns({ ...fields, id });
    return this.writer.writeAndRead(admin, readDenomination, transaction =>
      updateReference(transaction, DENOMINATION_KIND, values, version),
    );
  }

  deleteDenomination(
    admin: Actor,
    id: string,
    version: number | undefined,
  ): Promise<void> {
    return this.writer.write(admin, transaction =>
      deleteReference(transaction, DENOMINATION_KIND, id, version),
    );
  }
}

function toColumns({ christmas, ...fields }: DenominationCreate) {
  return {
    ...fields,
    christmasMonth: christmas.month,
    christmasDay: christmas.day,
  };
}
