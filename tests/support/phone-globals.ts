// Gives Node the globals of a phone, so that app or library code that needs more fails in jest.
import FormData from 'react-native/Libraries/Network/FormData';
import XMLHttpRequest from 'react-native/Libraries/Network/XMLHttpRequest';
import WebSocket from 'react-native/Libraries/WebSocket/WebSocket';

import missingFeatures from '@/scripts/hermes-missing-features.json';

Object.assign(globalThis, { FormData, WebSocket, XMLHttpRequest });

for (const feature of missingFeatures) {
  const path = feature.split('.');
  const name = path.pop()!;
  const owner = path.reduce((object, key) => object?.[key], globalThis as Record<string, any>);
  delete owner?.[name];
}
