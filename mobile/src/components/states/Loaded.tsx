import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure } from '../../lib/describe-failure';
import { refusalCodeOf } from '../../services/call-failure';
import { pageMargin } from '../../theme/theme';
import { Button } from '../controls/Button';
import { Body } from '../layout/Body';
import { Stack } from '../layout/Stack';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';
import { Skeleton, type SkeletonShape } from './Skeleton';

type QueryState = Pick<UseQueryResult, 'error' | 'fetchStatus' | 'isRefetchError'> & {
  refetch(): Promise<unknown>;
};

/** An old copy is better than nothing, unless the server says that the thing is gone. */
export function isGone(query: QueryState): boolean {
  return refusalCodeOf(query.error) === 'not_found';
}

interface LoadedProps<Data> {
  query: UseQueryResult<Data>;
  skeleton?: SkeletonShape;
  /** For a form, which would otherwise start from a stored copy that is about to be replaced. */
  waitsForRefresh?: boolean;
  children: (data: Data) => ReactNode;
}

/** A screen's content once it has data, and its loading, error and offline states until then. */
export function Loaded<Data>({
  query,
  skeleton = 'cards',
  waitsForRefresh = false,
  children,
}: LoadedProps<Data>): ReactNode {
  const [isWaiting, setIsWaiting] = useState(waitsForRefresh);
  if (isWaiting && !query.isFetching) setIsWaiting(false);

  if (query.data === undefined || isWaiting || isGone(query)) {
    return (
      <Body>
        <NoData query={query} skeleton={skeleton} />
      </Body>
    );
  }
  return (
    <>
      {query.isRefetchError && (
        <Stack style={{ padding: pageMargin }}>
          <RefreshFailure query={query} />
        </Stack>
      )}
      {children(query.data)}
    </>
  );
}

export function NoData({
  query,
  skeleton,
}: {
  query: QueryState;
  skeleton: SkeletonShape;
}): ReactNode {
  const { t } = useTranslation();
  if (query.fetchStatus === 'paused') {
    return (
      <EmptyState
        icon="wifi-off"
        title={t('states.offlineTitle')}
        message={t('states.offlineMessage')}
      />
    );
  }
  if (!query.error || query.fetchStatus === 'fetching') return <Skeleton shape={skeleton} />;
  return <FailedState error={query.error} onRetry={() => void query.refetch()} />;
}

function FailedState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  if (refusalCodeOf(error) === 'not_found') {
    return (
      <EmptyState icon="search" title={t('states.goneTitle')} message={describeFailure(error, t)} />
    );
  }
  return (
    <EmptyState
      icon="alert-circle"
      tone="error"
      title={t('states.failedTitle')}
      message={describeFailure(error, t)}
    >
      <Button label={t('states.retry')} icon="refresh-cw" onPress={onRetry} />
    </EmptyState>
  );
}

/** Says that what is shown may be old. */
export function RefreshFailure({ query }: { query: QueryState }): ReactNode {
  const { t } = useTranslation();
  if (!query.isRefetchError) return null;
  return (
    <>
      <Notice
        tone="warning"
        isAnnounced
      >{`${t('states.notRefreshed')} ${describeFailure(query.error, t)}`}</Notice>
      <Button
        kind="plain"
        label={t('states.retry')}
        onPress={() => void query.refetch()}
        isBusy={query.fetchStatus === 'fetching'}
      />
    </>
  );
}
