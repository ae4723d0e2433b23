import { Controller, Get, Headers, Inject, Res } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { sendCacheableReply, setCacheHeaders } from '../../common/encoded-json';
import { StationsService } from './stations.service';

const SHARED_MAX_AGE_SECONDS = 300;

@Controller('stations')
export class StationsController {
  constructor(@Inject(StationsService) private readonly stations: StationsService) {}

  @Get()
  getStations(
    @Headers('if-none-match') ifNoneMatch: string | undefined,
    @Res() reply: FastifyReply,
  ): void {
    const { body, version } = this.stations.getList();
    // The tag is weak because the gzip and identity encodings share it.
    reply.header('etag', `W/"${version}"`);
    if (ifNoneMatch?.includes(`"${version}"`)) {
      setCacheHeaders(reply, SHARED_MAX_AGE_SECONDS);
      reply.status(304).send();
    } else {
      sendCacheableReply(reply, { body, sharedMaxAgeSeconds: SHARED_MAX_AGE_SECONDS });
    }
  }
}
