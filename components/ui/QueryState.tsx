import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/use-is-online';
import { toApiError } from '@/lib/api/api-error';

import { Banner } from './Banner';
import { ErrorState } from './ErrorState';
import { OfflineBanner } from './OfflineBanner';
import { RowsSkeleton } from './Skeleton';
import { Spinner } from './Spinner';
import { Column, Row } from './Stack';
import { Text } from './Text';

const SLOW_THRESHOLD_MS = 3000;

/** The part of a TanStack Query result that decides what a screen shows. */
export interface QueryResult<Data> {
  data: Data | undefined;
  error: unknown;
  dataUpdatedAt: number;
  refetch: () => Promise<unknown>;
}

/** Cached data survives a failed refetch, unless the server says that the caller lost access. */
export function getVisibleData<Data>({ data, error }: QueryResult<Data>): Data | undefined {
  const status = error ? toApiError(error).status : undefined;
  return status === 403 || status === 404 ? undefined : data;
}

interface QueryStateProps<Data> {
  query: QueryResult<Data>;
  skeleton?: ReactNode;
  /** False for a secondary query, when another one on the screen shows the offline banner. */
  showsStaleNotice?: boolean;
  children: (data: Data) => ReactNode;
}

export function QueryState<Data>({
  query,
  skeleton,
  showsStaleNotice = true,
  children,
}: QueryStateProps<Data>): ReactElement {
  const data = getVisibleData(query);
  if (data === undefined) return <QueryFallback query={query} skeleton={skeleton} />;
  return (
    <>
      {showsStaleNotice && <StaleNotice query={query} />}
      {children(data)}
    </>
  );
}

/** What a query without data shows: its error, or a skeleton. */
export function QueryFallback({
  query,
  skeleton = <RowsSkeleton />,
}: Pick<QueryStateProps<unknown>, 'query' | 'skeleton'>): ReactElement {
  if (query.error) return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  return (
    <Column>
      <SlowNotice />
      {skeleton}
    </Column>
  );
}

/** Says that the data on screen may be out of date: offline, or after a failed refetch. */
export function StaleNotice({ query }: { query: QueryResult<unknown> }): ReactElement | null {
  const { t } = useTranslation();
  if (!useIsOnline()) return <OfflineBanner dataUpdatedAt={query.dataUpdatedAt} />;
  if (!query.error) return null;
  return (
    <Banner
      tone="warning"
      message={t('common.refreshFailed')}
      action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
    />
  );
}

/** Replaces `fallback` once it has been mounted for `SLOW_THRESHOLD_MS`. */
export function SlowNotice({ fallback }: { fallback?: ReactElement }): ReactElement | null {
  const { t } = useTranslation();
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_THRESHOLD_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!isSlow) return fallback ?? null;
  return (
    <Row justify="center">
      <Spinner />
      <Text color="onSurfaceMuted">{t('common.slowLoading')}</Text>
    </Row>
  );
}
