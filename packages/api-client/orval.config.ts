import { readFileSync, writeFileSync } from 'node:fs';

import { defineConfig } from 'orval';

const INDEX_PATH = 'src/generated/index.ts';

/** orval lists the exports in the order in which its writes finish, which varies between runs. */
function sortIndexExports(): void {
  const lines = readFileSync(INDEX_PATH, 'utf8').split('\n').filter(Boolean);
  writeFileSync(INDEX_PATH, `${lines.sort().join('\n')}\n`);
}

export default defineConfig({
  api: {
    input: '../../apps/server/openapi.json',
    hooks: { afterAllFilesWrite: sortIndexExports },
    output: {
      workspace: 'src/generated',
      target: 'api.ts',
      mode: 'tags-split',
      client: 'react-query',
      httpClient: 'fetch',
      clean: true,
      urlEncodeParameters: true,
      override: {
        mutator: { path: '../transport.ts', name: 'sendRequest' },
        fetch: { includeHttpResponseReturnType: false },
        query: { version: 5 },
      },
    },
  },
});
