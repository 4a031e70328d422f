import compress from '@fastify/compress';
import cors from '@fastify/cors';
import jwt from '@fastify/jwt';
import serveStatic from '@fastify/static';
import Fastify, { type FastifyError, type FastifyInstance, type FastifyReply, type FastifyRequest } from 'fastify';
import helmet from 'helmet';
import { FORMAT } from '../rules/records/format';
import { HTTP_STATUS, Refusal, tooLarge } from '../rules/records/refusal';
import { message, type Words } from '../words/message';
import { ENGLISH } from '../words/speaker';
import { authRoutes } from './access/auth';
import { guardPasswords } from './access/password-guard';
import type { AutomaticBackups } from './backups/automatic-backups';
import { backupRoutes } from './backups/backup-routes';
import { calendarRoutes } from './calendar/calendar-routes';
import type { Database } from './database/database';
import { isFullDisk } from './database/full-disk';
import { dismissalRoutes } from './notices/dismissals';
import { pushRoutes } from './notices/push-routes';
import { type PushOptions, PushSender } from './notices/push-sender';
import { recoveryRoutes } from './recovery';
import { syncRoutes } from './sync';

const NATIVE_SHELL_ORIGINS = ['capacitor://localhost', 'https://localhost'];
const OWN_HEADERS = ['Banquet-Format', 'Banquet-Time', 'Banquet-Mark'];
const HASHED_FILE = /-[A-Z0-9]{8}\.\w+(\.br)?$/;

interface AppOptions {
  database: Database;
  /** The built app. Without it only the API is served. */
  appFolder?: string;
  trustProxy?: boolean;
  /** The most records in one page of a pull. */
  pageSize?: number;
  /** How long a request may take to arrive. */
  requestTimeoutMs?: number;
  now?: () => Date;
  push?: PushOptions;
  backups?: AutomaticBackups;
}

export async function createApp({
  database,
  appFolder,
  trustProxy = false,
  pageSize = 5000,
  requestTimeoutMs = 60_000,
  now = () => new Date(),
  push = {},
  backups,
}: AppOptions): Promise<FastifyInstance> {
  const app = Fastify({
    bodyLimit: 1024 * 1024,
    requestTimeout: requestTimeoutMs,
    http: { headersTimeout: requestTimeoutMs, connectionsCheckingInterval: requestTimeoutMs / 10 },
    // Only the nearest hop is trusted: a client can write anything into the rest of X-Forwarded-For.
    trustProxy: (_address, hop) => trustProxy && hop === 0,
    logger: { level: 'error', stream: process.stdout },
    frameworkErrors: sendError,
  });
  app.setErrorHandler(sendError);
  // Upgrading requests would blank the page wherever the hotel serves plain http. Large workbooks are packed in a worker.
  const secure = helmet({
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: null, workerSrc: ["'self'", 'blob:'] } },
  });
  // Fastify's plugin would build all this again for each request.
  app.addHook('onRequest', (request, reply, done) => secure(request.raw, reply.raw, () => done()));
  await app.register(cors, { origin: NATIVE_SHELL_ORIGINS, exposedHeaders: OWN_HEADERS, maxAge: 7200 });
  await app.register(compress, { encodings: ['gzip'], zlibOptions: { level: 3 }, globalDecompression: false });
  await app.register(jwt, { secret: database.setting('signingSecret'), verify: { cache: true } });

  const services = { database, now, checkPassword: await guardPasswords(app) };
  const sender = new PushSender(database, now, push, app.log);
  app.addHook('preClose', () => sender.stop());
  await app.register((api, _options, done) => {
    api.addHook('onRequest', (_request, reply, next) => {
      void reply.headers({
        'cache-control': 'no-store',
        'Banquet-Format': FORMAT,
        'Banquet-Time': now().toISOString(),
      });
      next();
    });
    authRoutes(api, services);
    syncRoutes(api, services, pageSize);
    dismissalRoutes(api, services);
    pushRoutes(api, services, sender);
    backupRoutes(api, services, backups);
    calendarRoutes(api, services);
    recoveryRoutes(api, services);
    done();
  });

  if (appFolder) {
    await app.register(serveStatic, {
      root: appFolder,
      preCompressed: true,
      cacheControl: false,
      setHeaders: (reply, path) =>
        void reply.header('cache-control', HASHED_FILE.test(path) ? 'max-age=31536000, immutable' : 'no-cache'),
    });
  }
  app.setNotFoundHandler((request, reply) => {
    // Any page address belongs to the app's router, so that deep links and reloads work.
    if (appFolder && request.method === 'GET' && request.headers.accept?.includes('text/html'))
      return reply.sendFile('index.html');
    throw new Refusal('not_found', message('rules.server.notFound'));
  });
  return app;
}

function sendError(error: FastifyError | Refusal, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = error instanceof Refusal ? error : refusalFor(error);
  const send = (status: number, code: string, problem: Words) =>
    void reply.code(status).send({ error: code, message: ENGLISH.say(problem), problem });
  if (refusal) return send(HTTP_STATUS[refusal.code], refusal.code, refusal.problem);
  request.log.error(error);
  send(500, 'server_error', message(isFullDisk(error) ? 'rules.server.diskFull' : 'rules.server.fault'));
}

function refusalFor({ statusCode = 500, message: detail }: FastifyError): Refusal | undefined {
  if (statusCode === 413) return tooLarge();
  return statusCode < 500 ? new Refusal('malformed', message('rules.server.malformed', { detail })) : undefined;
}
