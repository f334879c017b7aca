import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  output: { path: 'src/data/api/generated', entryFile: false },
  logs: { file: false },
  plugins: ['@hey-api/typescript', { name: 'zod', dates: { offset: true } }],
});
