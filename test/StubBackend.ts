import type { IncomingMessage, ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import { EchoServer } from './EchoServer';

interface StubRequest {
  route: string;
  query: URLSearchParams;
  authorization?: string;
  body: unknown;
}

class StubFailure {
  constructor(
    readonly status: number,
    readonly body: unknown,
  ) {}
}

/** A route's result that becomes an error response. */
export function buildFailure(status: number, code: string, details = {}) {
  return new StubFailure(status, { code, message: code, ...details });
}

/** A route's result that closes the connection without a response. */
export const CONNECTION_RESET = Symbol('connection reset');

/** HTTP routes with fixed results, beside the echo server. */
class StubBackend {
  readonly sockets = new EchoServer((request, response) => this.handleRequest(request, response));
  readonly requests: StubRequest[] = [];
  private readonly results = new Map<string, unknown>();

  /** `route` is like `GET /servers`. `result` is the body, or a function of the request. */
  setRoute(route: string, result: unknown) {
    this.results.set(route, result);
  }

  listRequests(route: string) {
    return this.requests.filter(request => request.route === route);
  }

  private async handleRequest(incoming: IncomingMessage, response: ServerResponse) {
    const url = new URL(incoming.url ?? '', this.sockets.url);
    const content = await text(incoming);
    const isUpload = incoming.headers['content-type'] === 'application/octet-stream';
    const request = {
      route: `${incoming.method} ${url.pathname}`,
      query: url.searchParams,
      authorization: incoming.headers.authorization,
      body: isUpload ? content : JSON.parse(content || 'null'),
    };
    this.requests.push(request);

    const stub = this.results.get(request.route) ?? buildFailure(404, 'not_found');
    const result = typeof stub === 'function' ? await stub(request) : stub;
    if (result === CONNECTION_RESET) {
      response.destroy();
      return;
    }
    const { status, body } = result instanceof StubFailure ? result : { status: 200, body: result };
    response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
  }
}

const runningBackends: StubBackend[] = [];

afterEach(() => Promise.all(runningBackends.splice(0).map(backend => backend.sockets.stop())));

/** Starts a backend that stops after the current test. */
export async function startStubBackend() {
  const backend = new StubBackend();
  backend.sockets.echoesEvents = false;
  await backend.sockets.start();
  runningBackends.push(backend);
  return backend;
}
