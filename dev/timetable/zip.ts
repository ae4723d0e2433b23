import { PassThrough, Readable } from 'node:stream';
import { DateTime } from 'luxon';
import { ZipFile } from 'yazl';
import { getLondonDay, LONDON_ZONE } from '../schedule/london-time';
import type { Schedule } from '../schedule/model';
import { LINE_END } from './records';
import { generateMca, generateZtr } from './schedule-files';
import { generateAlf, generateMsn, generateTsi } from './station-files';

const BASE_NAME = 'RJTTF001';
const DAYS_AHEAD = 100;
const CHUNK_LENGTH = 256 * 1024;

interface ZipContents {
  schedules: readonly Schedule[];
  now: number;
}

// Each chunk is one round trip to zlib's thread, so one chunk per record would be slow.
function* joinIntoChunks(records: Iterable<string>): Generator<Buffer> {
  let chunk = '';
  for (const record of records) {
    chunk += record;
    if (chunk.length < CHUNK_LENGTH) continue;
    yield Buffer.from(chunk, 'latin1');
    chunk = '';
  }
  yield Buffer.from(chunk, 'latin1');
}

/** Streams `schedules` as a full timetable refresh that is valid from the day before `now`. */
export function createTimetableZip({ schedules, now }: ZipContents): Readable {
  const generatedAt = DateTime.fromMillis(now, { zone: LONDON_ZONE });
  const today = getLondonDay(now);
  const period = { firstDay: today - 1, lastDay: today + DAYS_AHEAD };
  const dataFiles = {
    MCA: generateMca(schedules, period),
    MSN: generateMsn(generatedAt),
    ZTR: generateZtr(schedules, period),
    ALF: generateAlf(),
    TSI: generateTsi(),
  };
  const manifest = [
    `HEAD${generatedAt.toFormat('yyyyMMddHHmmss')}`,
    ...Object.keys(dataFiles).map((extension) => `FIL=${BASE_NAME}.${extension}`),
    'TAIL',
  ].map((line) => line + LINE_END);

  const zipFile = new ZipFile();
  for (const [extension, records] of Object.entries({ DAT: manifest, ...dataFiles })) {
    const stream = Readable.from(joinIntoChunks(records), { objectMode: false });
    zipFile.addReadStream(stream, `${BASE_NAME}.${extension}`, {
      mtime: new Date(now),
      compressionLevel: 1,
    });
  }
  zipFile.end();
  return zipFile.outputStream.pipe(new PassThrough());
}
