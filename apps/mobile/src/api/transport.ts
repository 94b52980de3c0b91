import {
  routes,
  type ErrorReply,
  type InputOf,
  type OperationName,
  type ReplyOf,
} from '@caesura/contract';
import { serverUrl } from '@/device/server-url';
import { ApiError } from './api-error';

export const requestTimeout = 12_000;

interface Input {
  params?: Record<string, string>;
  query?: Record<string, string | undefined>;
  body?: unknown;
}

function urlOf(path: string, { params = {}, query = {} }: Input): string {
  const filled = path.replace(/\{(\w+)\}/g, (_, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
  const given = Object.entries(query).filter(
    (entry): entry is [string, string] => entry[1] !== undefined,
  );
  const search = new URLSearchParams(given).toString();
  return serverUrl + (search ? `${filled}?${search}` : filled);
}

async function exchange(
  url: string,
  request: RequestInit,
): Promise<{ ok: boolean; reply: unknown }> {
  const patience = new AbortController();
  const timer = setTimeout(() => patience.abort(), requestTimeout);
  try {
    const response = await fetch(url, { ...request, signal: patience.signal });
    const text = await response.text();
    return { ok: response.ok, reply: text === '' ? undefined : JSON.parse(text) };
  } catch {
    // An answer that is not JSON came from a proxy or a Wi-Fi portal, not from the server.
    throw new ApiError('unreachable');
  } finally {
    clearTimeout(timer);
  }
}

/** One request, with no knowledge of the session. Features use `call`. */
export async function send<Name extends OperationName>(
  name: Name,
  input: InputOf<Name>,
  accessToken?: string,
): Promise<ReplyOf<Name>> {
  const { method, path } = routes[name];
  const { body } = input as Input;
  const { ok, reply } = await exchange(urlOf(path, input), {
    method,
    headers: {
      accept: 'application/json',
      ...(body !== undefined && { 'content-type': 'application/json' }),
      ...(accessToken !== undefined && { authorization: `Bearer ${accessToken}` }),
    },
    body: body === undefined ? undefined : JSON.stringify(body),
  });
  if (ok) return reply as ReplyOf<Name>;
  const error = (reply as Partial<ErrorReply> | undefined)?.error;
  throw new ApiError(error?.code ?? 'unavailable', error);
}
