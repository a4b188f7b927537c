import { type DynamicModule, Module } from '@nestjs/common';
import { ScheduleModule } from '@nestjs/schedule';
import { AccessModule } from './access/access.module.js';
import { DatabaseModule } from './database/database.module.js';
import { PlacesModule } from './places/places.module.js';
import { RoutingModule } from './routing/routing.module.js';
import { AuthSettings } from './settings/auth-settings.js';
import type { Environment } from './settings/parse-environment.js';
import { SettingsModule } from './settings/settings.module.js';
import { Settings } from './settings/settings.js';

@Module({
  imports: [
    ScheduleModule.forRoot(),
    DatabaseModule,
    AccessModule,
    PlacesModule,
    RoutingModule,
  ],
})
export class AppModule {
  static register(environment: Environment): DynamicModule {
    return {
      module: AppModule,
      imports: [
        SettingsModule.register(
          new Settings(environment),
          new AuthSettings(environment),
        ),
      ],
    };
  }
}
