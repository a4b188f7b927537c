import { type DynamicModule, Module } from '@nestjs/common';
import type { AuthSettings } from './auth-settings.js';
import type { Settings } from './settings.js';

@Module({})
export class SettingsModule {
  /** Makes each settings object injectable everywhere by its class. */
  static register(...objects: (Settings | AuthSettings)[]): DynamicModule {
    const providers = objects.map(object => ({
      provide: object.constructor,
      useValue: object,
    }));
    return {
      module: SettingsModule,
      global: true,
      providers,
      exports: providers,
    };
  }
}
