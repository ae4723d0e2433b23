import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply } from 'fastify';
import { gzipSync } from 'node:zlib';

/** A reply body that is serialized and compressed once, however many callers receive it. */
export interface EncodedJson {
  identity: Buffer;
  gzip: Buffer;
}

export interface CacheableReply {
  body: EncodedJson;
  /** How much longer a caching proxy may serve `body`. */
  sharedMaxAgeSeconds: number;
}

export function encodeJson(value: unknown): EncodedJson {
  const identity = Buffer.from(JSON.stringify(value));
  // The copy releases zlib's 16 KB output chunk, of which the result is only a view.
  return { identity, gzip: Buffer.from(gzipSync(identity)) };
}

/** `max-age=0` keeps the phone's own HTTP cache from answering a manual refresh. */
export function setCacheHeaders(reply: FastifyReply, sharedMaxAgeSeconds: number): void {
  reply
    .header('cache-control', `public, max-age=0, s-maxage=${sharedMaxAgeSeconds}`)
    .header('vary', 'Origin, Accept-Encoding');
}

export function sendEncodedJson(reply: FastifyReply, body: EncodedJson): void {
  reply.type('application/json; charset=utf-8');
  if (negotiate(reply.request.headers['accept-encoding'] ?? '', ['gzip'])) {
    reply.header('content-encoding', 'gzip').send(body.gzip);
  } else {
    reply.send(body.identity);
  }
}

export function sendCacheableReply(
  reply: FastifyReply,
  { body, sharedMaxAgeSeconds }: CacheableReply,
): void {
  setCacheHeaders(reply, sharedMaxAgeSeconds);
  sendEncodedJson(reply, body);
}
