import { Controller, Get, Inject, Query, Res } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { sendCacheableReply } from '../../common/encoded-json';
import { ZodPipe } from '../../common/zod-pipe';
import { boardQuerySchema, type BoardQuery } from './board-request';
import { DeparturesService } from './departures.service';

@Controller('departures')
export class DeparturesController {
  constructor(@Inject(DeparturesService) private readonly departures: DeparturesService) {}

  @Get()
  async getBoard(
    @Query(new ZodPipe(boardQuerySchema)) query: BoardQuery,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    sendCacheableReply(reply, await this.departures.getBoard(query));
  }
}
