import {
  errorStatuses,
  routes,
  type ErrorCode,
  type ErrorReply,
  type InputOf,
  type OperationName,
  type ReplyOf,
} from '@caesura/contract';

export class Refusal {
  constructor(
    readonly code: ErrorCode,
    readonly details: Partial<ErrorReply['error']> = {},
  ) {}
}

export function refuse(...reason: ConstructorParameters<typeof Refusal>): never {
  throw new Refusal(...reason);
}

export function dropConnection(): never {
  throw new TypeError('Network request failed');
}

export type Handlers = {
  [Name in OperationName]?: (
    input: InputOf<Name>,
    bearer?: string,
  ) => ReplyOf<Name> | Promise<ReplyOf<Name>>;
};

function match(method: string, pathname: string) {
  for (const [name, route] of Object.entries(routes)) {
    const found = new RegExp(`^${route.path.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(
      pathname,
    );
    if (found && route.method === method)
      return { name: name as OperationName, params: { ...found.groups } };
  }
  throw new Error(`The contract has no ${method} ${pathname}`);
}

/** Answers `fetch` from handlers that the contract types. They can be swapped during a test. */
export function serve(handlers: Handlers) {
  const log: { name: OperationName; input: any; bearer?: string }[] = [];

  globalThis.fetch = (async (address: string, { method, body, headers, signal }: any) => {
    const url = new URL(address);
    const { name, params } = match(method, url.pathname);
    const input = {
      params,
      query: Object.fromEntries(url.searchParams),
      body: body && JSON.parse(body),
    };
    const bearer = headers.authorization?.replace('Bearer ', '');
    log.push({ name, input, bearer });
    const answer = (status: number, reply: unknown) => ({
      ok: status < 400,
      text: async () => JSON.stringify(reply) ?? '',
    });
    const aborted = new Promise((_, reject) => signal.addEventListener('abort', reject));
    try {
      return answer(200, await Promise.race([(handlers[name] as any)(input, bearer), aborted]));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return answer(errorStatuses[error.code], {
        error: { code: error.code, message: error.code, ...error.details },
      });
    }
  }) as unknown as typeof fetch;

  return {
    handlers,
    log,
    sent: (name: OperationName) => log.filter((request) => request.name === name),
  };
}
