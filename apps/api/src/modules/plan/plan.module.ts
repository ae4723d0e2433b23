import { Module } from '@nestjs/common';
import { ScheduleModule } from '@nestjs/schedule';
import { PlanController } from './plan.controller';
import { TimetableService } from './timetable.service';

@Module({
  imports: [ScheduleModule.forRoot()],
  controllers: [PlanController],
  providers: [TimetableService],
})
export class PlanModule {}
