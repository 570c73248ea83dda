import { parseProductionApiUrl } from './parse-production-api-url';

test.each(['http://api.example.org', '', undefined])('refuses %p', (apiUrl) => {
  expect(() => parseProductionApiUrl(apiUrl)).toThrow('EXPO_PUBLIC_API_URL');
});

test('removes a trailing slash', () => {
  expect(parseProductionApiUrl('https://api.example.org/')).toBe('https://api.example.org');
});
