import { Module } from '@nestjs/common';
import { ProviderModule } from '../../provider/provider.module';
import { ServiceController } from './service.controller';
import { TrackingService } from './tracking.service';

@Module({
  imports: [ProviderModule],
  controllers: [ServiceController],
  providers: [TrackingService],
})
export class ServiceModule {}
