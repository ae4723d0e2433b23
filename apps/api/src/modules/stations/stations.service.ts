import { Inject, Injectable } from '@nestjs/common';
import type { Station } from '@rightaway/shared';
import { hash } from 'node:crypto';
import { encodeJson, type EncodedJson } from '../../common/encoded-json';
import { StationDirectory } from '../../common/station-directory';

interface StationList {
  stations: readonly Station[];
  body: EncodedJson;
  /** A digest of the content, so that all copies of the server agree on it. */
  version: string;
}

@Injectable()
export class StationsService {
  private list: StationList | undefined;

  constructor(@Inject(StationDirectory) private readonly directory: StationDirectory) {}

  getList(): StationList {
    const stations = this.directory.getAll();
    if (this.list?.stations !== stations) {
      const body = encodeJson(stations);
      this.list = { stations, body, version: hash('sha256', body.identity, 'base64url') };
    }
    return this.list;
  }
}
