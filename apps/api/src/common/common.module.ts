import { Module, type DynamicModule } from '@nestjs/common';
import { CLOCK, type Clock } from './clock';
import { LOGGER, type Logger } from './logger';
import { SETTINGS, type Settings } from './settings';
import { StationDirectory } from './station-directory';

export interface CommonDependencies {
  settings: Settings;
  clock: Clock;
  logger: Logger;
}

@Module({})
export class CommonModule {
  static forRoot({ settings, clock, logger }: CommonDependencies): DynamicModule {
    return {
      module: CommonModule,
      global: true,
      providers: [
        { provide: SETTINGS, useValue: settings },
        { provide: CLOCK, useValue: clock },
        { provide: LOGGER, useValue: logger },
        StationDirectory,
      ],
      exports: [SETTINGS, CLOCK, LOGGER, StationDirectory],
    };
  }
}
