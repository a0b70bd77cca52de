import { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import { http } from '@/shared/infrastructure/api/http';

export type StubRequest = {
  route: string;
  query: unknown;
  body: Record<string, unknown>;
};

/** Keyed by `GET /clients`. A value is the response body, or a function of the request that returns it. */
export type StubRoutes = Record<
  string,
  object | ((request: StubRequest) => unknown)
>;

export class StubFailure {
  constructor(
    readonly status: number,
    readonly body: { code?: string; message?: string; fieldErrors?: object },
  ) {}
}

export function createPage<Item>(items: Item[]) {
  return { items, nextCursor: null };
}

/** Answers the API client from `routes`, with 404 for any other. Returns the growing request log. */
export function stubServer(routes: StubRoutes): StubRequest[] {
  const requests: StubRequest[] = [];

  http.defaults.adapter = async (config: InternalAxiosRequestConfig) => {
    const request: StubRequest = {
      route: `${config.method?.toUpperCase()} ${config.url}`,
      query: config.params,
      body: JSON.parse(config.data ?? '{}'),
    };
    requests.push(request);

    const stub =
      routes[request.route] ??
      new StubFailure(404, { message: `No stub for ${request.route}` });
    const result = typeof stub === 'function' ? await stub(request) : stub;
    const response = { config, headers: {}, statusText: '' };
    if (result instanceof StubFailure) {
      const failure = { ...response, status: result.status, data: result.body };
      throw new AxiosError('Stubbed failure', undefined, config, null, failure);
    }
    return { ...response, status: result ? 200 : 204, data: result };
  };
  return requests;
}
