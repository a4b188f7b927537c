import { Module } from '@nestjs/common';
import { SeedModule } from '../seed/seed.module.js';
import { OsmImportRepository } from './osm-import.repository.js';
import { OsmImportService } from './osm-import.service.js';

@Module({
  imports: [SeedModule],
  providers: [OsmImportService, OsmImportRepository],
})
export class ChurchImportModule {}
