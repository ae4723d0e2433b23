import { PassThrough } from 'node:stream';
import { crc32 } from 'node:zlib';
import type { Entry, ZipFile } from 'yauzl';
import { describeError, FeedError } from './feed-error';

const MAX_MEMBER_BYTES = 2_000_000_000;
const MAX_LINE_LENGTH = 1000;
const READ_AHEAD_BYTES = 64 * 1024;

type MemberType = 'MCA' | 'CFA' | 'ZTR' | 'MSN' | 'ALF' | 'TSI' | 'DAT';

/** One file of the feed's zip. */
export class FeedMember {
  constructor(
    private readonly zip: ZipFile,
    private readonly entry: Entry,
  ) {}

  get name(): string {
    return this.entry.fileName;
  }

  get modifiedAt(): Date {
    return this.entry.getLastModDate({ timezone: 'UTC' });
  }

  /** Streams every line to `readLine`. A `FeedError` that it throws gains the line number. */
  async forEachLine(readLine: (line: string) => void): Promise<void> {
    let lineNumber = 0;
    const emitLine = (line: string) => {
      lineNumber++;
      try {
        if (line.length > MAX_LINE_LENGTH) {
          throw new FeedError(`the line exceeds ${MAX_LINE_LENGTH} characters`);
        }
        readLine(line.endsWith('\r') ? line.slice(0, -1) : line);
      } catch (error) {
        if (!(error instanceof FeedError)) throw error;
        throw new FeedError(`${this.name} line ${lineNumber}: ${error.message}`);
      }
    };

    let partialLine = '';
    for await (const chunk of this.readChunks()) {
      const lines = (partialLine + chunk.toString('latin1')).split('\n');
      partialLine = lines.pop() ?? '';
      lines.forEach(emitLine);
      // An overlong line is refused without waiting for its end.
      if (partialLine.length > MAX_LINE_LENGTH) emitLine(partialLine);
    }
    emitLine(partialLine);
  }

  async parseLines<Item>(parseLine: (line: string) => Item | null): Promise<Item[]> {
    const items: Item[] = [];
    await this.forEachLine((line) => {
      const item = parseLine(line);
      if (item !== null) items.push(item);
    });
    return items;
  }

  /** Like `parseLines`, without blank lines and comments. */
  parseRecords<Item>(parseRecord: (line: string) => Item | null): Promise<Item[]> {
    return this.parseLines((line) => (/^(\/|\s*$)/.test(line) ? null : parseRecord(line)));
  }

  private async *readChunks(): AsyncGenerator<Buffer> {
    if (this.entry.uncompressedSize > MAX_MEMBER_BYTES) {
      throw new FeedError(`${this.name} exceeds ${MAX_MEMBER_BYTES} bytes`);
    }
    let checksum = 0;
    try {
      const stream = await this.zip.openReadStreamPromise(this.entry);
      // With room to read ahead, zlib's thread inflates one chunk while this one parses another.
      const readAhead = new PassThrough({ highWaterMark: READ_AHEAD_BYTES });
      const chunks: AsyncIterable<Buffer> = stream.compose<PassThrough>(readAhead);
      for await (const chunk of chunks) {
        checksum = crc32(chunk, checksum);
        yield chunk;
      }
    } catch (error) {
      throw new FeedError(`${this.name} cannot be unpacked: ${describeError(error)}`);
    }
    if (checksum !== this.entry.crc32) throw new FeedError(`${this.name} fails its CRC-32 check`);
  }
}

export async function listMembers(zip: ZipFile): Promise<FeedMember[]> {
  const members: FeedMember[] = [];
  for await (const entry of zip.eachEntry()) {
    // Re-zipping on macOS adds a metadata file for each member, with the same extension.
    if (!entry.fileName.startsWith('__MACOSX/')) members.push(new FeedMember(zip, entry));
  }
  return members;
}

/** Returns the member named like `RJTTF939.MCA` or `RJTTF939MCA.txt`, in any letter case. */
export function findMember(members: readonly FeedMember[], type: MemberType) {
  const namePattern = new RegExp(`(\\.${type}|${type}\\.txt)$`, 'i');
  const matches = members.filter(({ name }) => namePattern.test(name));
  if (matches.length > 1) throw new FeedError(`the zip has ${matches.length} ${type} files`);
  return matches[0];
}

export function getMember(members: readonly FeedMember[], type: MemberType): FeedMember {
  const member = findMember(members, type);
  if (!member) throw new FeedError(`the zip has no ${type} file`);
  return member;
}
