import { Module } from '@nestjs/common';
import { ProviderModule } from '../../provider/provider.module';
import { DeparturesController } from './departures.controller';
import { DeparturesService } from './departures.service';

@Module({
  imports: [ProviderModule],
  controllers: [DeparturesController],
  providers: [DeparturesService],
})
export class DeparturesModule {}
