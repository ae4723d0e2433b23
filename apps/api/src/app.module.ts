import { Module, type DynamicModule } from '@nestjs/common';
import { CommonModule, type CommonDependencies } from './common/common.module';

@Module({ imports: [] })
export class AppModule {
  static forRoot(dependencies: CommonDependencies): DynamicModule {
    return { module: AppModule, imports: [CommonModule.forRoot(dependencies)] };
  }
}
