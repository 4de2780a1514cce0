import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../components/Group';
import { Notice } from '../../components/Notice';
import type { QueryState } from '../../components/QueryContent';
import { ListSkeleton, SkeletonFrame } from '../../components/Skeleton';
import { useErrorMessage } from '../../hooks/useErrorMessage';

interface QueryRowProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactElement | null;
}

/** One row of a screen, with loading and error states of its own size, so that the rest of the screen stays usable. */
export function QueryRow<Data>({ query, children }: QueryRowProps<Data>): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  if (query.data !== undefined) return <Group>{children(query.data)}</Group>;
  if (query.error) {
    return (
      <Group isPadded>
        <Notice
          tone="danger"
          message={getErrorMessage(query.error)}
          action={{ label: t('actions.retry'), onPress: query.refetch }}
        />
      </Group>
    );
  }
  return (
    <SkeletonFrame>
      <ListSkeleton rowCount={1} />
    </SkeletonFrame>
  );
}
