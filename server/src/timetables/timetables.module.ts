import { Module } from '@nestjs/common';
import { ClosuresController } from './closures.controller.js';
import { EventsController } from './events.controller.js';
import { ExceptionsController } from './exceptions.controller.js';
import { RulesController } from './rules.controller.js';
import { TimetableWriter } from './timetable-writer.js';
import { TimetablesService } from './timetables.service.js';

@Module({
  controllers: [
    RulesController,
    EventsController,
    ExceptionsController,
    ClosuresController,
  ],
  providers: [TimetableWriter, TimetablesService],
})
export class TimetablesModule {}
