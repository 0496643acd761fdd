import type { AxiosAdapter } from 'axios';

export interface WireRequest {
  method: string;
  path: string;
  query: Record<string, string>;
  headers: Record<string, string>;
  /** JSON text. */
  body: string | undefined;
}

export interface WireAnswer {
  status: number;
  body: string;
}

/** Hands the engine's requests to a function instead of the network. A rejection is a lost connection. */
export function adapterFor(answer: (request: WireRequest) => WireAnswer | Promise<WireAnswer>): AxiosAdapter {
  return async (config) => {
    const { status, body } = await answer({
      method: config.method!.toUpperCase(),
      path: config.url!,
      query: config.params ?? {},
      headers: config.headers.toJSON(true) as Record<string, string>,
      body: config.data,
    });
    return { status, statusText: '', data: body, headers: {}, config };
  };
}
