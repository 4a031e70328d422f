// A push service on loopback. Its agent connects nowhere else, whatever host a subscription names.
import { createECDH, randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { Agent } from 'node:https';
import { connect } from 'node:net';
import { buffer } from 'node:stream/consumers';
import ece from 'http_ece';

export async function startPushService() {
  const browsers = new Map();
  const server = createServer(async (request, reply) => {
    const browser = browsers.get(request.url);
    const { privateKey, authSecret, answer, headers, reason } = browser;
    const payload = ece.decrypt(await buffer(request), { version: 'aes128gcm', privateKey, authSecret }).toString();
    browser.attempts.push(request.headers);
    if (answer === 'hang') return;
    if (answer === 201) browser.received.push(JSON.parse(payload).notification);
    reply.writeHead(answer, headers).end(reason);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const agent = Object.assign(new Agent(), { createConnection: () => connect(server.address().port, '127.0.0.1') });

  /** A browser's subscription, how the service answers for it, and what it was sent. */
  function newBrowser() {
    const [path, privateKey, authSecret] = [`/fcm/send/${randomUUID()}`, createECDH('prime256v1'), randomBytes(16)];
    const keys = { p256dh: privateKey.generateKeys('base64url'), auth: authSecret.toString('base64url') };
    const subscription = { endpoint: `https://fcm.googleapis.com${path}`, keys };
    browsers.set(path, { subscription, privateKey, authSecret, answer: 201, attempts: [], received: [] });
    return browsers.get(path);
  }

  return { agent, newBrowser, stop: () => server.close().closeAllConnections() };
}
