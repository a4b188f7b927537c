import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { ThrottlerGuard, ThrottlerModule } from '@nestjs/throttler';
import { Settings } from '../settings/settings.js';
import { AccessGuard } from './access.guard.js';
import { createThrottlers } from './rate-limits.js';
import { SessionsRepository } from './sessions.repository.js';

@Module({
  imports: [
    ThrottlerModule.forRootAsync({
      inject: [Settings],
      useFactory: createThrottlers,
    }),
  ],
  providers: [
    SessionsRepository,
    AccessGuard,
    { provide: APP_GUARD, useClass: ThrottlerGuard },
    { provide: APP_GUARD, useExisting: AccessGuard },
  ],
  exports: [SessionsRepository],
})
export class AccessModule {}
