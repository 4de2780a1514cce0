import { join } from 'node:path';
import { buildServer, SERVER_DIRECTORY } from './build-server';

await buildServer(join(SERVER_DIRECTORY, 'dist'));
