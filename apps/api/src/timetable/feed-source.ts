import { fromBufferPromise, openPromise, type ZipFile } from 'yauzl';
import { readLimitedBody } from '../common/limited-body';
import { FeedError } from './feed-error';

const DOWNLOAD_TIMEOUT_MS = 10 * 60_000;
const MAX_DOWNLOAD_BYTES = 300_000_000;

/** Errors never repeat `url`, since its query may be a signature. */
async function downloadFeed(url: URL): Promise<Buffer> {
  if (url.username || url.password) {
    throw new FeedError('the URL must not contain a user name or a password');
  }
  const response = await fetch(url, { signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS) });
  const body: ReadableStream<Uint8Array> | null = response.body;
  if (!response.ok || !body) throw new FeedError(`the download returned HTTP ${response.status}`);
  const isAnnouncedTooLarge = Number(response.headers.get('content-length')) > MAX_DOWNLOAD_BYTES;
  const feed = isAnnouncedTooLarge ? null : await readLimitedBody(body, MAX_DOWNLOAD_BYTES);
  if (!feed) throw new FeedError(`the download exceeds ${MAX_DOWNLOAD_BYTES} bytes`);
  return feed;
}

/** Opens the zip at `source`, which is a path or an http(s) URL. The caller closes it. */
export async function openFeedZip(source: string): Promise<ZipFile> {
  return /^https?:\/\//i.test(source)
    ? fromBufferPromise(await downloadFeed(new URL(source)))
    : openPromise(source, { autoClose: false });
}
