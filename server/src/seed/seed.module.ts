import { Module } from '@nestjs/common';
import { SeedRepository } from './seed.repository.js';
import { SeedService } from './seed.service.js';
import { SourcesRepository } from './sources.repository.js';

@Module({
  providers: [SeedService, SeedRepository, SourcesRepository],
  exports: [SourcesRepository],
})
export class SeedModule {}
