export interface FakeRequest {
  method: string;
  path: string;
  query: Record<string, string>;
  /** Values of the route pattern's `{name}` segments. */
  params: Record<string, string>;
  headers: Record<string, string>;
  /** Parsed JSON; undefined when the request has no body. */
  body: unknown;
}

export interface FakeReply {
  /** Defaults to 200, or to 204 without a body. */
  status?: number;
  body?: unknown;
}

export type RouteHandler = (
  request: FakeRequest,
) => FakeReply | Promise<FakeReply>;

/** Keys are route patterns, such as `PUT /churches/{id}`. */
export type RouteTable = Record<string, FakeReply | RouteHandler>;

export function createErrorReply(status: number, code: string): FakeReply {
  return { status, body: { code, message: `Fake server reply: ${code}` } };
}

/** Resolves to null when no pattern in `routes` matches `request`. */
export async function dispatchRequest(
  routes: RouteTable,
  request: FakeRequest,
): Promise<FakeReply | null> {
  for (const [pattern, route] of Object.entries(routes)) {
    const source = pattern.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)');
    const match = `${request.method} ${request.path}`.match(`^${source}$`);
    if (match) {
      const params = { ...match.groups };
      return typeof route === 'function'
        ? route({ ...request, params })
        : route;
    }
  }
  return null;
}

export async function parseRequest(request: Request): Promise<FakeRequest> {
  const url = new URL(request.url);
  const text = await request.text();
  const headers: Record<string, string> = {};
  request.headers.forEach((value: string, name: string) => {
    headers[name] = value;
  });
  return {
    method: request.method,
    path: url.pathname,
    query: Object.fromEntries(url.searchParams),
    params: {},
    headers,
    body: text ? JSON.parse(text) : undefined,
  };
}

export function createResponse({ status, body }: FakeReply): Response {
  if (body === undefined) {
    return new Response(null, { status: status ?? 204 });
  }
  return new Response(JSON.stringify(body), {
    status: status ?? 200,
    headers: { 'content-type': 'application/json' },
  });
}
