import { Controller, Get, Inject, Param, Query, Res } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import * as z from 'zod';
import { sendCacheableReply } from '../../common/encoded-json';
import { ZodPipe } from '../../common/zod-pipe';
import { serviceIdSchema } from '../../provider/service-id';
import { destinationParameterSchema } from './destination-parameter';
import { TrackingService } from './tracking.service';

const parametersSchema = z.object({ serviceId: serviceIdSchema });
const querySchema = z.object({ to: destinationParameterSchema });

@Controller('service')
export class ServiceController {
  constructor(@Inject(TrackingService) private readonly tracking: TrackingService) {}

  @Get(':serviceId')
  async getService(
    @Param(new ZodPipe(parametersSchema)) { serviceId }: z.infer<typeof parametersSchema>,
    @Query(new ZodPipe(querySchema)) { to }: z.infer<typeof querySchema>,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    sendCacheableReply(reply, await this.tracking.getService(serviceId, to));
  }
}
