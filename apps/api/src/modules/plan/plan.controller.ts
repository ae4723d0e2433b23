import { Body, Controller, Get, HttpCode, Inject, Post, Res } from '@nestjs/common';
import { planRequestSchema, type PlanRequest, type Readiness } from '@rightaway/shared';
import type { FastifyReply } from 'fastify';
import { ApiError } from '../../common/api-error';
import { CLOCK, type Clock } from '../../common/clock';
import { encodeJson, sendEncodedJson } from '../../common/encoded-json';
import { StationDirectory } from '../../common/station-directory';
import { ZodPipe } from '../../common/zod-pipe';
import { resolvePlanInstant } from './plan-time';
import { TimetableService } from './timetable.service';

@Controller()
export class PlanController {
  constructor(
    @Inject(CLOCK) private readonly clock: Clock,
    @Inject(StationDirectory) private readonly stationDirectory: StationDirectory,
    @Inject(TimetableService) private readonly timetableService: TimetableService,
  ) {}

  @Post('plan')
  @HttpCode(200)
  async planRoutes(
    @Body(new ZodPipe(planRequestSchema)) request: PlanRequest,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    const { fromCrs, toCrs, dateTime, arriveBy } = request;
    this.stationDirectory.getOrThrow(fromCrs);
    this.stationDirectory.getOrThrow(toCrs);
    if (fromCrs === toCrs) throw new ApiError(400, 'same_station', 'Choose two different stations');
    const now = this.clock.now();
    const instant = resolvePlanInstant(dateTime, now);
    const query = { fromCrs, toCrs, arriveBy, instant, now };
    sendEncodedJson(reply, encodeJson(await this.timetableService.planRoutes(query)));
  }

  @Get('ready')
  getReadiness(): Readiness {
    return { timetableDate: this.timetableService.getTimetableDate() };
  }
}
