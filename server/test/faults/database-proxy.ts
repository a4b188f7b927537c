import { once } from 'node:events';
import {
  type AddressInfo,
  connect,
  createServer,
  type Server,
  type Socket,
} from 'node:net';

const DEFAULT_POSTGRES_PORT = 5432;

/** A loopback proxy to a test database, to cut without touching PostgreSQL. */
export class DatabaseProxy {
  /** While true, connections stay open and drop every byte. */
  isDroppingBytes = false;
  /** Cuts a connection in place of forwarding client bytes that match. */
  cutPattern: RegExp | null = null;
  private readonly sockets = new Set<Socket>();
  private server?: Server;
  private port = 0;

  constructor(private readonly targetUrl: string) {}

  get url(): string {
    const url = new URL(this.targetUrl);
    url.host = `127.0.0.1:${this.port}`;
    return url.href;
  }

  /** Listens on a free port, or on the earlier one after `stop`. */
  async start(): Promise<void> {
    this.server = createServer(client => this.forward(client));
    await once(this.server.listen(this.port, '127.0.0.1'), 'listening');
    this.port = (this.server.address() as AddressInfo).port;
  }

  async stop(): Promise<void> {
    this.sockets.forEach(socket => socket.destroy());
    await new Promise(resolve => this.server?.close(resolve));
  }

  private forward(client: Socket): void {
    const { hostname, port } = new URL(this.targetUrl);
    const database = connect(Number(port || DEFAULT_POSTGRES_PORT), hostname);
    for (const [source, target] of [
      [client, database],
      [database, client],
    ]) {
      this.sockets.add(source);
      source.on('data', bytes => {
        if (source === client && this.cutPattern?.test(bytes.toString())) {
          source.destroy();
        } else if (!this.isDroppingBytes) {
          target.write(bytes);
        }
      });
      source.on('error', () => source.destroy());
      source.on('close', () => {
        this.sockets.delete(source);
        target.destroy();
      });
    }
  }
}
