import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { startServerHost } from './serverHost';

const DEV_PROJECT_DIRECTORY = join(__dirname, '../../dev');
export const PREVIEW_DIRECTORY = join(DEV_PROJECT_DIRECTORY, 'dist');

async function exportPreview() {
  const expoArguments = ['export', '--platform', 'web', '--no-minify', '--output-dir', PREVIEW_DIRECTORY];
  await promisify(execFile)(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: DEV_PROJECT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

/** Builds the browser preview and the seeded template that every test copies. */
export default async function prepareTestRun() {
  if (!process.env.REUSE_PREVIEW) await exportPreview();
  const host = await startServerHost();
  const template = await host.createTemplate();
  process.env.SERVER_TEMPLATE = JSON.stringify(template);

  return async () => {
    await host.removeTemplate(template);
    host.close();
  };
}
