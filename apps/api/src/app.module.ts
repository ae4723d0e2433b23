import { Module, type DynamicModule } from '@nestjs/common';
import { CommonModule, type CommonDependencies } from './common/common.module';
import { DeparturesModule } from './modules/departures/departures.module';
import { HealthModule } from './modules/health/health.module';
import { PlanModule } from './modules/plan/plan.module';
import { ServiceModule } from './modules/service/service.module';
import { StationsModule } from './modules/stations/stations.module';

@Module({ imports: [DeparturesModule, HealthModule, PlanModule, ServiceModule, StationsModule] })
export class AppModule {
  static forRoot(dependencies: CommonDependencies): DynamicModule {
    return { module: AppModule, imports: [CommonModule.forRoot(dependencies)] };
  }
}
