import { Global, Module } from '@nestjs/common';
import { CatalogueWriter } from './catalogue-writer.js';
import { DatabaseService } from './database.service.js';

@Global()
@Module({
  providers: [DatabaseService, CatalogueWriter],
  exports: [DatabaseService, CatalogueWriter],
})
export class DatabaseModule {}
