import { rm } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import manifest from '../package.json';

export const SERVER_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

/** Writes one file per entry point, so that the API process loads no code of the other two. */
export async function buildServer(outputDirectory: string): Promise<void> {
  await rm(outputDirectory, { recursive: true, force: true });
  await build({
    absWorkingDir: SERVER_DIRECTORY,
    entryPoints: { main: 'src/main.ts', migrate: 'src/migrate.ts', operator: 'src/operator.ts' },
    outdir: outputDirectory,
    bundle: true,
    // Otherwise @dhuri/domain is compiled with the app's configuration, which needs the app's packages.
    tsconfig: 'tsconfig.json',
    platform: 'node',
    target: 'node20',
    format: 'esm',
    // @dhuri/domain is TypeScript source, which Node cannot load, so it is the only package in the bundle.
    external: Object.keys(manifest.dependencies).filter((name) => name !== '@dhuri/domain'),
  });
}
