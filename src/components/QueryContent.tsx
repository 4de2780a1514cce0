import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { ListSkeleton, SkeletonFrame } from './Skeleton';

export interface QueryState<Data> extends Pick<UseQueryResult, 'error'> {
  data: Data | undefined;
  refetch: () => Promise<unknown>;
}

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, even when a refetch has failed. Without data it renders the error or loading state. */
export function QueryContent<Data>({
  query,
  skeleton = <ListSkeleton />,
  children,
}: QueryContentProps<Data>): ReactElement {
  if (query.data !== undefined) return <>{children(query.data)}</>;
  if (query.error) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return <SkeletonFrame>{skeleton}</SkeletonFrame>;
}
