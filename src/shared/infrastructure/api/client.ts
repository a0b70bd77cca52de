import { type API_PREFIX, http } from './http';
import type { components, paths } from './schema.generated';

export type Schemas = components['schemas'];

type Method = 'get' | 'post' | 'put' | 'delete';
type Prefix = typeof API_PREFIX;

/** The routes of openapi.json that answer `M`, without the prefix. */
export type Route<M extends Method> = {
  [Path in keyof paths]: paths[Path][M] extends undefined
    ? never
    : Path extends `${Prefix}${infer Suffix}`
      ? Suffix
      : never;
}[keyof paths];

type Operation<M extends Method, R extends string> = paths[`${Prefix}${R}` &
  keyof paths][M];
type Json<Body> = { content: { 'application/json': Body } };

type Options<Op> = (Op extends { parameters: infer Parameters }
  ? Omit<Parameters, 'header' | 'cookie'>
  : never) &
  (Op extends { requestBody?: infer RequestBody }
    ? RequestBody extends Json<infer Body>
      ? { body: Body }
      : unknown
    : unknown);

type Result<Op> = Op extends {
  responses: { 200: Json<infer Body> } | { 201: Json<infer Body> };
}
  ? Body
  : Op extends { responses: { 202: Json<infer Body> } }
    ? Body
    : void;

type UntypedOptions = {
  path?: Record<string, string>;
  query?: unknown;
  body?: unknown;
};

/** Fills the `{name}` placeholders of a route. */
export function buildPath(
  route: Route<'get'> | Route<'post'> | Route<'put'> | Route<'delete'>,
  parameters: Record<string, string> = {},
): string {
  return route.replace(/\{(\w+)\}/g, (_placeholder, name: string) =>
    encodeURIComponent(String(parameters[name])),
  );
}

function createMethod<M extends Method>(method: M) {
  return async <R extends Route<M>>(
    route: R,
    ...[options]: object extends Options<Operation<M, R>>
      ? [Options<Operation<M, R>>?]
      : [Options<Operation<M, R>>]
  ): Promise<Result<Operation<M, R>>> => {
    const { path, query, body } = (options ?? {}) as UntypedOptions;
    const response = await http.request<Result<Operation<M, R>>>({
      method,
      url: buildPath(route as Route<'get'>, path),
      params: query,
      paramsSerializer: { indexes: null },
      data: body,
    });
    return response.data;
  };
}

/** Typed by openapi.json: `api.get('/projects/{project_id}/members', { path: { project_id } })`. */
export const api = {
  get: createMethod('get'),
  post: createMethod('post'),
  put: createMethod('put'),
  delete: createMethod('delete'),
};

const MAX_PAGE_SIZE = 200;

/** Reads a whole list, so that it can be searched and summed offline. */
export async function fetchAllPages<Item>(
  fetchPage: (query: {
    cursor: string | null;
    limit: number;
  }) => Promise<{ items: Item[]; nextCursor: string | null }>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | null = null;
  do {
    const page = await fetchPage({ cursor, limit: MAX_PAGE_SIZE });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}
