import { createServer, type IncomingMessage } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { parseArgs } from 'node:util';
import { createFakeServer } from './createFakeServer';

const { values: options } = parseArgs({
  options: {
    port: { type: 'string', default: '3000' },
    'delay-ms': { type: 'string', default: '0' },
    offline: { type: 'boolean', default: false },
    forbidden: { type: 'boolean', default: false },
  },
});
const host = process.env.HOST ?? '127.0.0.1';
const baseUrl = `http://${host}:${options.port}`;
const fakeServer = createFakeServer({
  switches: {
    delayMs: Number(options['delay-ms']),
    isOffline: options.offline,
    isForbidden: options.forbidden,
  },
});

async function convertRequest(message: IncomingMessage): Promise<Request> {
  return new Request(`${baseUrl}${message.url}`, {
    method: message.method,
    body: (await readText(message)) || undefined,
  });
}

createServer(async (message, reply) => {
  try {
    const response = await fakeServer.fetch(await convertRequest(message));
    reply.writeHead(response.status, { 'content-type': 'application/json' });
    reply.end(await response.text());
  } catch {
    // The client sees the dropped connection as a network error.
    reply.destroy();
  }
}).listen(Number(options.port), host, () => {
  console.log(`Fake server: ${baseUrl}`);
});
