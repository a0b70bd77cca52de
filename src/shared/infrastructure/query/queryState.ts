import type { FetchStatus } from '@tanstack/react-query';

/** The part of a TanStack Query result that `QueryView` renders. */
export type QueryState<Data> = {
  data: Data | undefined;
  error: Error | null;
  fetchStatus: FetchStatus;
  refetch: () => Promise<unknown>;
};

export function mapQueryState<Data, Result>(
  { data, error, fetchStatus, refetch }: QueryState<Data>,
  transform: (data: Data) => Result | undefined,
): QueryState<Result> {
  return {
    data: data === undefined ? undefined : transform(data),
    error,
    fetchStatus,
    refetch,
  };
}
