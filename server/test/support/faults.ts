import type { IncomingMessage, RequestListener, ServerResponse } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';

export interface Fault {
  /** Waits this long, or for this promise, before anything else. */
  delay?: number | Promise<unknown>;
  /** Cuts the connection before the server sees the request, or after it has committed. */
  drop?: 'before' | 'after';
  /** Answers with this status and does nothing. */
  refuse?: number;
  /** Seconds, sent with a refusal. */
  retryAfter?: number;
  /** Answers an empty 200 and does nothing, as a Wi-Fi portal may. */
  portal?: boolean;
}

export type FaultPicker = (request: {
  method: string;
  path: string;
  query: URLSearchParams;
  headers: IncomingMessage['headers'];
}) => Fault | undefined | null | false;

export function withFaults(handle: RequestListener, picker: () => FaultPicker | null) {
  return async (request: IncomingMessage, response: ServerResponse) => {
    const { method = 'GET', url = '/', headers } = request;
    const [path = '/', query] = url.split('?');
    const { delay, drop, refuse, retryAfter, portal } =
      picker()?.({ method, path, query: new URLSearchParams(query), headers }) || {};
    if (delay) await (typeof delay === 'number' ? sleep(delay) : delay);
    if (drop === 'before') return void request.socket.destroy();
    if (portal) return void response.end();
    if (refuse) {
      response.writeHead(refuse, {
        'content-type': 'application/json',
        ...(retryAfter && { 'retry-after': retryAfter }),
      });
      return void response.end(JSON.stringify({ code: 'refused', message: 'The server refused this.' }));
    }
    if (drop === 'after') {
      const writeHead = response.writeHead.bind(response);
      response.writeHead = ((...head: Parameters<typeof writeHead>) => {
        request.socket.destroy();
        return writeHead(...head);
      }) as typeof writeHead;
    }
    handle(request, response);
  };
}
