/** Fails if a production bundle in the given `expo export` directory contains a module from dev/. */
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string }>;
}

function readJson<Content>(path: string): Content {
  return JSON.parse(readFileSync(path, 'utf8'));
}

const exportDirectory = process.argv[2] ?? 'dist';

for (const [platform, { bundle }] of Object.entries(
  readJson<ExportMetadata>(join(exportDirectory, 'metadata.json')).fileMetadata,
)) {
  const bundlePath = join(exportDirectory, bundle);
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  if (!sources.includes('/src/App.tsx')) throw new Error(`The ${platform} source map does not list /src/App.tsx`);

  const devSources = sources.filter((source) => /^\/(dev|server|test|e2e)\//.test(source));
  if (devSources.length > 0) throw new Error(`The ${platform} bundle contains ${devSources.join(', ')}`);
  console.log(
    `${platform}: ${sources.length} modules, none from dev/, ${(statSync(bundlePath).size / 1e6).toFixed(2)} MB`,
  );
}
