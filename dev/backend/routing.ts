export interface FakeRequest {
  method: string;
  path: string;
  params: Record<string, string>;
  query: Record<string, string>;
  headers: Headers;
  body: unknown;
}

/** A JSON body, a CSV string, null for 204, a refusal, or a function that returns one of them. */
export type RouteReply = ((request: FakeRequest) => unknown) | object | string | null;

class Refusal {
  constructor(readonly problem: { status: number; code: string; detail: string }) {}
}

/** An RFC 9457 error reply. */
export function refuse(status: number, code: string, members: object = {}): Refusal {
  return new Refusal({ status, code, detail: code, ...members });
}

/** A reply that never arrives. */
export function neverRespond(): Promise<never> {
  return new Promise(() => {});
}

/** Returns the path parameters, or null when `route` does not match. */
export function matchRoute(route: string, request: FakeRequest): Record<string, string> | null {
  const pattern = new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
  const match = pattern.exec(`${request.method} ${request.path}`);
  return match && { ...match.groups };
}

export function createResponse(reply: unknown): Response {
  if (reply instanceof Refusal) {
    const headers = { 'Content-Type': 'application/problem+json' };
    return new Response(JSON.stringify(reply.problem), { status: reply.problem.status, headers });
  }
  if (reply === null || reply === undefined) {
    return new Response(null, { status: 204 });
  }
  if (typeof reply === 'string') {
    return new Response(reply, { headers: { 'Content-Type': 'text/csv' } });
  }
  return new Response(JSON.stringify(reply), { headers: { 'Content-Type': 'application/json' } });
}
