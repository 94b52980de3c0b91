import type { ErrorReply, InputOf, OperationName, ReplyOf } from '@caesura/contract';
import { endpoints, type Endpoint } from '@caesura/contract/schemas';

export interface Reply<Body> {
  status: number;
  headers: Headers;
  text: string;
  body: Body;
  error: ErrorReply['error'] | undefined;
}

export type Client = {
  [Name in OperationName]: (input?: Partial<InputOf<Name>>) => Promise<Reply<ReplyOf<Name>>>;
};

interface AnyInput {
  params?: Record<string, string>;
  query?: Record<string, string | undefined>;
  body?: object;
}

const universalErrors = ['invalid_request', 'unauthenticated', 'rate_limited', 'unavailable'];

async function call(
  url: string,
  endpoint: Endpoint,
  input: AnyInput,
  token?: string,
): Promise<Reply<unknown>> {
  const path = endpoint.path.replace(/\{(\w+)\}/g, (_, name) =>
    encodeURIComponent(input.params?.[name] ?? ''),
  );
  const query = new URLSearchParams(JSON.parse(JSON.stringify(input.query ?? {})));
  const response = await fetch(`${url}${path}?${query}`, {
    method: endpoint.method,
    headers: {
      'content-type': 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
    },
    body: input.body && JSON.stringify(input.body),
  });
  const { status, headers } = response;
  const text = await response.text();
  const json = headers.get('content-type')?.includes('json') ? JSON.parse(text) : undefined;

  // Every reply in every test is held against the contract.
  if (response.ok) await endpoint.reply?.required().validateAsync(json, { convert: false });
  else if (![...universalErrors, ...(endpoint.errors ?? [])].includes(json.error.code)) {
    throw new Error(`${endpoint.method} ${endpoint.path} gave an undeclared error: ${text}`);
  }
  return { status, headers, text, body: json, error: response.ok ? undefined : json.error };
}

/** A method for each endpoint, over real HTTP. */
export function createClient(
  url: string,
  token: () => Promise<string> | string | undefined = () => undefined,
): Client {
  return Object.fromEntries(
    Object.entries<Endpoint>(endpoints).map(([name, endpoint]) => [
      name,
      async (input: AnyInput = {}) => call(url, endpoint, input, await token()),
    ]),
  ) as Client;
}
