import type { PropsWithChildren } from 'react';
import type { QueryState } from '@/shared/infrastructure/query';
import { Header, QueryView, Screen, ScrollContent } from '@/shared/ui';

type Props = PropsWithChildren<{ title: string; query: QueryState<unknown> }>;

/** Stands in for a modal form until `query` loads. `children` then say why there is no form. */
export function FormFallback({ title, query, children }: Props) {
  return (
    <Screen header={<Header isModal title={title} />}>
      <QueryView query={query}>
        {() => <ScrollContent>{children}</ScrollContent>}
      </QueryView>
    </Screen>
  );
}
