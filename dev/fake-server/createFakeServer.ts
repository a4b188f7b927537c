import type { Coordinates } from '@naqous/domain';
import { getFakeRoute } from '../stand-ins/routing';
import {
  createFakeCatalogue,
  type CatalogueInput,
  type FakeCatalogue,
} from './createFakeCatalogue';
import {
  createErrorReply,
  createResponse,
  dispatchRequest,
  parseRequest,
  type FakeReply,
  type FakeRequest,
  type RouteTable,
} from './routeTable';

const STAFF_WRITE_PATTERN =
  /^(POST|PUT|PATCH|DELETE) \/(churches|rules|events|exceptions|closures|staff|admin)\b/;

export interface FakeServerSwitches {
  delayMs: number;
  /** Requests fail with a network error. */
  isOffline: boolean;
  /** Staff writes get 403. */
  isForbidden: boolean;
}

export interface FakeServerOptions {
  catalogue?: CatalogueInput;
  switches?: Partial<FakeServerSwitches>;
  /** Take precedence over the built-in routes. */
  routes?: RouteTable;
}

export interface FakeServer {
  catalogue: FakeCatalogue;
  switches: FakeServerSwitches;
  /** Assign to a pattern to override a reply; delete the key to restore it. */
  routes: RouteTable;
  requests: FakeRequest[];
  fetch(request: Request): Promise<Response>;
}

function createBuiltInRoutes(catalogue: FakeCatalogue): RouteTable {
  return {
    'GET /catalogue': ({ query }) => ({
      body: catalogue.getChanges(query.since ?? null),
    }),
    'POST /routes': ({ body }) => {
      const { origin, destinations } = body as {
        origin: Coordinates;
        destinations: Coordinates[];
      };
      const routes = destinations.map(point => getFakeRoute(origin, point));
      return { body: { routes } };
    },
  };
}

/** Rejects as `fetch` does when `signal` aborts. */
function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, delayMs);
    signal.addEventListener('abort', () => {
      clearTimeout(timer);
      const error = new Error('The request was aborted');
      reject(Object.assign(error, { name: 'AbortError' }));
    });
  });
}

export function createFakeServer(options: FakeServerOptions = {}): FakeServer {
  const catalogue = createFakeCatalogue(options.catalogue);
  const builtInRoutes = createBuiltInRoutes(catalogue);

  async function getReply(request: FakeRequest): Promise<FakeReply> {
    const isStaffWrite = STAFF_WRITE_PATTERN.test(
      `${request.method} ${request.path}`,
    );
    if (server.switches.isForbidden && isStaffWrite) {
      return createErrorReply(403, 'grouping_forbidden');
    }
    return (
      (await dispatchRequest(server.routes, request)) ??
      (await dispatchRequest(builtInRoutes, request)) ??
      createErrorReply(404, 'not_found')
    );
  }

  const server: FakeServer = {
    catalogue,
    switches: {
      delayMs: 0,
      isOffline: false,
      isForbidden: false,
      ...options.switches,
    },
    routes: { ...options.routes },
    requests: [],
    async fetch(request) {
      if (server.switches.isOffline) {
        throw new TypeError('Network request failed');
      }
      if (server.switches.delayMs > 0) {
        await waitForDelay(server.switches.delayMs, request.signal);
      }
      const parsedRequest = await parseRequest(request);
      server.requests.push(parsedRequest);
      return createResponse(await getReply(parsedRequest));
    },
  };
  return server;
}
