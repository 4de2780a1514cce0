import { writeFile } from 'node:fs/promises';
import { createDevContext } from '../dev/dev-context';
import { createApp } from '../src/app';
import { createOpenApiDocument } from '../src/http/openapi-document';

// Describing the routes runs no query, so the context never connects to its database.
const document = createOpenApiDocument(createApp(createDevContext({ environment: {} })));
await writeFile(new URL('../openapi.json', import.meta.url), `${JSON.stringify(document, null, 2)}\n`);
