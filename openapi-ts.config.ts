import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.yaml',
  output: { path: 'lib/api/generated' },
  plugins: [
    '@hey-api/typescript',
    { name: '@hey-api/client-axios', throwOnError: true },
    { name: 'zod', dates: { offset: true }, requests: false },
    { name: '@hey-api/sdk', validator: { response: true } },
    {
      name: '@tanstack/react-query',
      mutationOptions: false,
      queryKeys: { tags: true },
      infiniteQueryKeys: { tags: true },
    },
  ],
});
