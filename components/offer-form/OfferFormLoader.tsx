import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { QueryFallback, type QueryResult } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { FormSkeleton } from '@/components/ui/Skeleton';
import { useInstitution } from '@/hooks/use-institution';
import { useOffer } from '@/hooks/use-offer';
import type { Institution, Offer } from '@/lib/api/generated';

import { OfferFormHeader } from './OfferFormHeader';

interface LoaderProps<Data> {
  title: string;
  children: (data: Data) => ReactElement;
}

// A loader keeps its form mounted after a failed refetch, so that nothing typed is lost.

export function InstitutionLoader({ title, children }: LoaderProps<Institution>): ReactElement {
  const query = useInstitution();
  if (!query.isEnabled) return <Redirect href="/manager/setup" />;
  return query.data ? children(query.data) : <FallbackScreen title={title} query={query} />;
}

/** Waits for one fetch to settle, because the cached copy may lack recent edits and applicants. */
export function OfferLoader({
  offerId,
  title,
  children,
}: LoaderProps<Offer> & { offerId: string }): ReactElement {
  const query = useOffer(offerId);
  if (query.data && query.isFetchedAfterMount) return children(query.data);
  return <FallbackScreen title={title} query={query} />;
}

function FallbackScreen({
  title,
  query,
}: {
  title: string;
  query: QueryResult<unknown>;
}): ReactElement {
  return (
    <Screen header={<OfferFormHeader title={title} />}>
      <QueryFallback query={query} skeleton={<FormSkeleton />} />
    </Screen>
  );
}
