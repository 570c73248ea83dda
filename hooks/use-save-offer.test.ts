import { notifyManager } from '@tanstack/react-query';
import { act, waitFor } from '@testing-library/react-native';

import { getOfferFields } from '@/lib/manager-offers/form-values';
import { buildOffer } from '@/tests/support/builders';
import { renderHookWithProviders } from '@/tests/support/render';
import { createProblem, stubApi } from '@/tests/support/stub-api';

import { useOfferCreation, useOfferEdit } from './use-save-offer';

jest.mock('expo-crypto', () => ({ randomUUID: () => mockOfferId }));

// The default timer would deliver a mutation's state after `act` has returned.
notifyManager.setScheduler(queueMicrotask);

const draft = buildOffer({ status: 'draft' });
const mockOfferId = draft.id;
const fields = getOfferFields(draft);
const recurrence = { weekdays: [5], until: fields.date };
const offerPath = `/offers/${draft.id}`;

function stubOfferApi() {
  return stubApi({
    'POST /offers': draft,
    [`PATCH ${offerPath}`]: draft,
    [`POST ${offerPath}/publish`]: { ...draft, status: 'open' },
    'POST /offer-series': { id: draft.id, items: [draft] },
  });
}

describe('useOfferCreation', () => {
  async function renderAfterFailure(submission: object, responses = {}) {
    stubApi(responses);
    const { result } = renderHookWithProviders(useOfferCreation);
    await act(() =>
      expect(result.current.createOffer({ fields, ...submission }, true)).rejects.toBeDefined(),
    );
    return result;
  }

  test('creates the offer, then publishes it', async () => {
    const requests = stubOfferApi();
    const { result } = renderHookWithProviders(useOfferCreation);

    await act(() => result.current.createOffer({ fields }, true));

    expect(requests.map(({ route }) => route)).toEqual([
      'POST /offers',
      `POST ${offerPath}/publish`,
    ]);
  });

  test('applies edits to the offer that an earlier attempt stored', async () => {
    const result = await renderAfterFailure({});
    const requests = stubOfferApi();

    await act(() => result.current.createOffer({ fields: { ...fields, seats: 3 } }, true));

    expect(requests).toMatchObject([
      { route: 'POST /offers', body: { id: draft.id } },
      { route: `PATCH ${offerPath}`, body: { seats: 3 } },
      { route: `POST ${offerPath}/publish` },
    ]);
  });

  test.each([
    [fields, false],
    [{ ...fields, seats: 3 }, true],
  ])(
    'reports whether a retried series lacks later edits (%#)',
    async (retriedFields, isOutdated) => {
      const result = await renderAfterFailure({ recurrence });
      stubOfferApi();

      const saved = await act(() =>
        result.current.createOffer({ fields: retriedFields, recurrence }, true),
      );

      expect(saved).toEqual({ kind: 'series', offerCount: 1, isOutdated });
    },
  );

  test('treats an attempt without a response as unconfirmed', async () => {
    const result = await renderAfterFailure({});

    await waitFor(() => expect(result.current.hasUnconfirmedAttempt).toBe(true));
  });

  test('does not treat a refused attempt as unconfirmed', async () => {
    const result = await renderAfterFailure(
      {},
      { 'POST /offers': createProblem(422, 'validation_failed') },
    );

    expect(result.current.hasUnconfirmedAttempt).toBe(false);
  });
});

describe('useOfferEdit', () => {
  test('sends only the changed fields', async () => {
    const requests = stubOfferApi();
    const { result } = renderHookWithProviders(() => useOfferEdit(draft));

    await act(() => result.current({ ...fields, seats: 2 }, false));

    expect(requests.map(({ body }) => body)).toEqual([{ seats: 2 }]);
  });

  test('sends a field that was reverted after a failed attempt', async () => {
    stubApi({});
    const { result } = renderHookWithProviders(() => useOfferEdit(draft));
    await act(() => expect(result.current({ ...fields, seats: 2 }, false)).rejects.toBeDefined());
    const requests = stubOfferApi();

    await act(() => result.current(fields, false));

    expect(requests.map(({ body }) => body)).toEqual([{ seats: 1 }]);
  });
});
