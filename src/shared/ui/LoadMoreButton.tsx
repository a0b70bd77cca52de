import type { usePagedList } from '../infrastructure/query/usePagedList';
import { Button } from './Button';

type Props = {
  list: Pick<
    ReturnType<typeof usePagedList>,
    'hasNextPage' | 'fetchStatus' | 'loadNextPage'
  >;
  label: string;
};

/** The footer of a paged list. Renders nothing after the last page. */
export function LoadMoreButton({ list, label }: Props) {
  return (
    list.hasNextPage && (
      <Button
        variant="link"
        label={label}
        isLoading={list.fetchStatus === 'fetching'}
        needsConnection
        onPress={list.loadNextPage}
      />
    )
  );
}
