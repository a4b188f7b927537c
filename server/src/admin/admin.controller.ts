import { Controller, Get, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { AdminOnly } from '../access/access.decorators.js';
import {
  type Change,
  changeSchema,
  type ChangesQuery,
  changesQuerySchema,
  type FoundRecord,
  foundRecordSchema,
  type RecordsQuery,
  recordsQuerySchema,
} from './admin.dto.js';
import { AdminRepository } from './admin.repository.js';

@Controller('admin')
@AdminOnly()
export class AdminController {
  constructor(private readonly repository: AdminRepository) {}

  @Get('records')
  @ApiOkResponse({ standardSchema: foundRecordSchema.array() })
  findRecords(
    @Query({ schema: recordsQuerySchema }) { q }: RecordsQuery,
  ): Promise<FoundRecord[]> {
    return this.repository.findRecords(q);
  }

  @Get('changes')
  @ApiOkResponse({ standardSchema: changeSchema.array() })
  listChanges(
    @Query({ schema: changesQuerySchema }) query: ChangesQuery,
  ): Promise<Change[]> {
    return this.repository.listChanges(query);
  }
}
