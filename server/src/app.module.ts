import { type DynamicModule, Module } from '@nestjs/common';
import { ScheduleModule } from '@nestjs/schedule';
import { AccessModule } from './access/access.module.js';
import { AdminModule } from './admin/admin.module.js';
import { AuthModule } from './auth/auth.module.js';
import { BulkModule } from './bulk/bulk.module.js';
import { CatalogueModule } from './catalogue/catalogue.module.js';
import { ChurchesModule } from './churches/churches.module.js';
import { CleanupModule } from './cleanup/cleanup.module.js';
import { DashboardModule } from './dashboard/dashboard.module.js';
import { DatabaseModule } from './database/database.module.js';
import { HealthModule } from './health/health.module.js';
import { PlacesModule } from './places/places.module.js';
import { ReferenceModule } from './reference/reference.module.js';
import { ReportsModule } from './reports/reports.module.js';
import { RoutingModule } from './routing/routing.module.js';
import { AuthSettings } from './settings/auth-settings.js';
import type { Environment } from './settings/parse-environment.js';
import { Settings } from './settings/settings.js';
import { SettingsModule } from './settings/settings.module.js';
import { SpreadsheetsModule } from './spreadsheets/spreadsheets.module.js';
import { StaffModule } from './staff/staff.module.js';
import { TimetablesModule } from './timetables/timetables.module.js';

@Module({
  imports: [
    ScheduleModule.forRoot(),
    DatabaseModule,
    AccessModule,
    HealthModule,
    CatalogueModule,
    AuthModule,
    ChurchesModule,
    TimetablesModule,
    DashboardModule,
    SpreadsheetsModule,
    BulkModule,
    ReportsModule,
    ReferenceModule,
    StaffModule,
    AdminModule,
    CleanupModule,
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
