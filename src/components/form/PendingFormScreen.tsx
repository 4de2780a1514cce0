import type { ReactElement, ReactNode } from 'react';
import { QueryContent, type QueryState } from '../QueryContent';
import { Screen } from '../Screen';
import { ListSkeleton } from '../Skeleton';

/** The loading and error states of a form whose initial values come from `query`. */
export function PendingFormScreen({ query, header }: { query: QueryState<unknown>; header: ReactNode }): ReactElement {
  return (
    <Screen header={header}>
      <QueryContent query={query} skeleton={<ListSkeleton rowCount={3} imageSize={0} />}>
        {() => null}
      </QueryContent>
    </Screen>
  );
}
