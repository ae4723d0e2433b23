import type { Readable } from 'node:stream';
import { setTimeout } from 'node:timers/promises';
import { fastify, type FastifyInstance, type FastifyReply } from 'fastify';
import { ZodError } from 'zod';
import type { Clock } from '../clock';
import { findLiveTrain } from '../live/departures';
import { getReasonCode, REASONS } from '../live/reasons';
import type { TrainSource } from '../live/train-source';
import { buildBoard } from './board';
import { BOARD_OPERATIONS, parseBoardQuery } from './board-query';
import { formatDetail } from './detail';
import type { Fault, FaultInjector } from './faults';
import { createRefusal, type Gateway } from './gateway';
import { PRODUCTS, TIMETABLE_PATH, type KeyedProduct, type Product } from './products';
import type { LoggedRequest, RequestLog } from './request-log';

interface FeedDependencies {
  clock: Clock;
  sources: readonly TrainSource[];
  gateway: Gateway;
  faults: FaultInjector;
  requestLog: RequestLog;
  getNotices: (crs: string) => readonly string[];
  createTimetableZip: () => Readable;
}

type Parameters = LoggedRequest['parameters'];

interface Route {
  product: Product;
  operation: string;
  path: string;
  createBody: (parameters: Parameters, fault: Fault | undefined) => object;
}

function describeOperation(product: KeyedProduct, operation: string, pathParameters = '') {
  const { slug, apiPath } = PRODUCTS[product];
  return { product, operation, path: `/${slug}/${apiPath}/${operation}${pathParameters}` };
}

function createRoutes(dependencies: FeedDependencies): Route[] {
  const { clock, sources, getNotices, createTimetableZip } = dependencies;
  return [
    ...Object.entries(BOARD_OPERATIONS).map(([operation, limits]): Route => ({
      ...describeOperation('board', operation, '/:crs/:time'),
      createBody: (parameters, fault) => {
        const now = clock.now();
        const query = parseBoardQuery(parameters, limits, now);
        return buildBoard(query, { sources, notices: getNotices(query.crs), fault, now });
      },
    })),
    {
      ...describeOperation('service', 'GetServiceDetailsByRID', '/:rid'),
      createBody: ({ rid = '' }) => {
        const train = findLiveTrain(sources, rid, clock.now());
        if (!train) throw Object.assign(new Error('Service not found'), { statusCode: 404 });
        return formatDetail(train, clock.now());
      },
    },
    {
      ...describeOperation('reference', 'GetReasonCodeList'),
      createBody: () =>
        REASONS.map((reason) => ({
          code: getReasonCode(reason),
          lateReason: `This train is running late because of ${reason}`,
          cancReason: `This train is cancelled because of ${reason}`,
        })),
    },
    {
      product: 'timetable',
      operation: 'GetTimetable',
      path: TIMETABLE_PATH,
      createBody: createTimetableZip,
    },
  ];
}

function sendFault(reply: FastifyReply, { status = 200, body }: Fault): FastifyReply {
  return reply.code(status).send(body ?? createRefusal(status, 'Injected fault', 'injected').body);
}

export function createFeedServer(dependencies: FeedDependencies): FastifyInstance {
  const { gateway, faults, requestLog } = dependencies;
  // Forced closing ends the connections that a `hang` fault holds open.
  const server = fastify({ forceCloseConnections: true });

  server.setErrorHandler<Error & { statusCode?: number }>((error, _request, reply) => {
    if (error instanceof ZodError)
      return reply.code(400).send({ Message: error.issues[0]?.message });
    return reply.code(error.statusCode ?? 500).send({ Message: error.message });
  });

  for (const { product, operation, path, createBody } of createRoutes(dependencies)) {
    server.get<{ Params: Parameters; Querystring: Parameters }>(path, async (request, reply) => {
      const parameters = { ...request.query, ...request.params };
      const receivedAtMs = performance.now();
      const loggedRequest = { product, operation, url: request.url, parameters, receivedAtMs };
      requestLog.addRequest(loggedRequest);

      if (product !== 'timetable') {
        const refusal = gateway.checkRequest(product, request.headers['x-apikey'], receivedAtMs);
        if (refusal) return reply.code(refusal.status).send(refusal.body);
      }

      const fault = faults.consumeFault(loggedRequest);
      if (fault?.hang) return reply.hijack();
      if (fault?.latencyMs) await setTimeout(fault.latencyMs, undefined, { ref: false });
      if (fault?.status !== undefined || fault?.body !== undefined) return sendFault(reply, fault);
      return reply.send(createBody(parameters, fault));
    });
  }
  return server;
}
