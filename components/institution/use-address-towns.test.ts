import { act, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import { buildPage } from '@/tests/support/builders';
import { renderHookWithProviders } from '@/tests/support/render';
import { stubApi, type RecordedRequest } from '@/tests/support/stub-api';

import { useAddressTowns } from './use-address-towns';

const lyon = { name: 'Lyon', countryCode: 'FR', lat: 45.75, lon: 4.85, population: 472_317 };
const bron = { name: 'Bron', countryCode: 'FR', lat: 45.73, lon: 4.91, population: 38_722 };

async function renderSavedAddress() {
  stubApi({
    'GET /geocode': ({ query }: RecordedRequest) =>
      buildPage(query.address!.endsWith('Lyon') ? [lyon] : [bron]),
  });
  const onTownChange = jest.fn();
  const { result } = renderHookWithProviders(() => {
    const [address, setAddress] = useState('12 rue des Lilas, Lyon');
    return { setAddress, towns: useAddressTowns(address, (town) => onTownChange(town)) };
  });
  await waitFor(() => expect(result.current.towns).toEqual([lyon]));
  return { result, onTownChange };
}

test('reports no change for the saved address', async () => {
  const { onTownChange } = await renderSavedAddress();

  expect(onTownChange).not.toHaveBeenCalled();
});

test('reports a newly typed town once', async () => {
  const { result, onTownChange } = await renderSavedAddress();

  act(() => result.current.setAddress('12 rue des Lilas, Bron'));

  await waitFor(() => expect(result.current.towns).toEqual([bron]));
  expect(onTownChange.mock.calls).toEqual([[bron]]);
});
