import { Body, Controller, Get, Header, HttpCode, Inject, Post } from '@nestjs/common';
import {
  planRequestSchema,
  type PlannedRoute,
  type PlanRequest,
  type Readiness,
} from '@rightaway/shared';
import { ApiError } from '../../common/api-error';
import { CLOCK, type Clock } from '../../common/clock';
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
  @Header('cache-control', 'no-store')
  planRoutes(@Body(new ZodPipe(planRequestSchema)) request: PlanRequest): Promise<PlannedRoute[]> {
    const { fromCrs, toCrs, dateTime, arriveBy } = request;
    this.stationDirectory.getOrThrow(fromCrs);
    this.stationDirectory.getOrThrow(toCrs);
    if (fromCrs === toCrs) throw new ApiError(400, 'same_station', 'Choose two different stations');
    const now = this.clock.now();
    const instant = resolvePlanInstant(dateTime, now);
    return this.timetableService.planRoutes({ fromCrs, toCrs, arriveBy, instant, now });
  }

  @Get('ready')
  @Header('cache-control', 'no-store')
  getReadiness(): Readiness {
    return { timetableDate: this.timetableService.getTimetableDate() };
  }
}
