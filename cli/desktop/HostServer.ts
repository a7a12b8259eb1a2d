import { randomBytes, timingSafeEqual } from 'node:crypto';
import { once } from 'node:events';
import { createReadStream } from 'node:fs';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { fileURLToPath } from 'node:url';
import sirv from 'sirv';
import { SlimleafError, serializeError } from '@/domain/errors';
import { API_PATH, EVENTS_PATH, IMAGE_PATH, type HostApi, type HostResponse } from '@/platform/desktop/hostApi';

export interface HostServerOptions {
  api: HostApi;
  /** The window's own files. */
  pageDirectory: string;
  /** Called with the response that stays open while a window does. */
  onEventStream(stream: ServerResponse): void;
}

const LOOPBACK_ADDRESS = '127.0.0.1';

const RESPONSE_HEADERS = {
  // The engine's iframe inherits this policy. Its inline script is pinned by the hash in its own, stricter one.
  'Content-Security-Policy': [
    "default-src 'self' data: blob:",
    "script-src 'self' 'unsafe-inline' 'wasm-unsafe-eval' blob:",
    "style-src 'unsafe-inline'",
    "frame-ancestors 'none'",
  ].join('; '),
  'Cache-Control': 'no-store',
  'Cross-Origin-Resource-Policy': 'same-origin',
  'X-Content-Type-Options': 'nosniff',
};

function createToken(): string {
  return randomBytes(32).toString('hex');
}

function matchesSecret(text: string, secret: string): boolean {
  const [actual, expected] = [Buffer.from(text), Buffer.from(secret)];
  return actual.length === expected.length && timingSafeEqual(actual, expected);
}

function sendJson(response: ServerResponse, statusCode: number, body: HostResponse): void {
  response.writeHead(statusCode, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}

/**
 * Serves one window on the loopback interface. Other users can read the browser's command line, so the token in the
 * launch URL works once, to obtain the session cookie that every other request needs.
 */
export class HostServer {
  private launchToken: string | null = createToken();
  private readonly sessionCookie = `session=${createToken()}`;
  private readonly servePage: ReturnType<typeof sirv>;
  private readonly server = createServer((request, response) => {
    this.handleRequest(request, response).catch((failure: unknown) => {
      const error = serializeError(failure);
      if (response.headersSent) response.destroy();
      else sendJson(response, error.code === 'fileAccessDenied' ? 403 : 500, { error });
    });
  });

  constructor(private readonly options: HostServerOptions) {
    this.servePage = sirv(options.pageDirectory);
  }

  /** Resolves to the URL that the window must open. */
  async startListening(): Promise<string> {
    await once(this.server.listen(0, LOOPBACK_ADDRESS), 'listening');
    return `http://${this.host}/?token=${this.launchToken}`;
  }

  close(): void {
    this.server.close().closeAllConnections();
  }

  private get host(): string {
    return `${LOOPBACK_ADDRESS}:${(this.server.address() as AddressInfo).port}`;
  }

  private async handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    Object.entries(RESPONSE_HEADERS).forEach(([name, value]) => response.setHeader(name, value));
    const ownOrigin = `http://${this.host}`;
    const { host, origin = ownOrigin, cookie = '' } = request.headers;
    if (host !== this.host || origin !== ownOrigin) {
      throw new SlimleafError('fileAccessDenied', `unexpected Host ${host} or Origin ${origin}`);
    }
    const url = new URL(request.url ?? '/', ownOrigin);
    if (this.launchToken && matchesSecret(url.searchParams.get('token') ?? '', this.launchToken)) {
      this.launchToken = null;
      response
        .writeHead(303, { Location: '/', 'Set-Cookie': `${this.sessionCookie}; HttpOnly; SameSite=Strict` })
        .end();
    } else if (matchesSecret(cookie, this.sessionCookie)) {
      await this.routeRequest(url, request, response);
    } else {
      throw new SlimleafError('fileAccessDenied', 'the request has no valid token');
    }
  }

  private async routeRequest(url: URL, request: IncomingMessage, response: ServerResponse): Promise<void> {
    const { api, onEventStream } = this.options;
    const methodName = url.pathname.slice(API_PATH.length) as keyof HostApi;
    if (request.method === 'POST' && url.pathname.startsWith(API_PATH) && Object.hasOwn(api, methodName)) {
      sendJson(response, 200, {
        result: await Reflect.apply(api[methodName], api, (await json(request)) as unknown[]),
      });
    } else if (url.pathname === IMAGE_PATH) {
      await this.sendImage(url.searchParams.get('uri') ?? '', response);
    } else if (url.pathname === EVENTS_PATH) {
      response.writeHead(200, { 'Content-Type': 'text/event-stream' }).flushHeaders();
      onEventStream(response);
    } else {
      this.servePage(request, response);
    }
  }

  private async sendImage(uri: string, response: ServerResponse): Promise<void> {
    // `getInfo` refuses a URI outside the app's directories.
    if (!(await this.options.api.getInfo(uri))) throw new SlimleafError('fileNotFound', `no such file: ${uri}`);
    response.writeHead(200, { 'Content-Type': uri.endsWith('.png') ? 'image/png' : 'image/jpeg' });
    await pipeline(createReadStream(fileURLToPath(uri)), response);
  }
}
