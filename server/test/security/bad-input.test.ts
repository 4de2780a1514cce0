import { expect, test } from 'vitest';
import document from '../../openapi.json';
import { startTestServer } from '../support/test-server';
import { arrangeValidRequest, DOCUMENTED_OPERATIONS, sendRequest } from './api-operations';

const server = await startTestServer();

const encodeCursor = (position) => Buffer.from(JSON.stringify(position)).toString('base64url');

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
const BAD_TEXTS = [
  '',
  ' ',
  'a\0b',
  'x'.repeat(3000),
  "'; select 1 --",
  '\\%_"&|!():*<->',
  '😀\u202E',
  '__proto__',
  UNKNOWN_ID,
];
const BAD_NUMBERS = [-1, 0, 1.5, 2 ** 31, 1e11, 2 ** 53, 1e308];
const BAD_DATES = ['0000-00-00', '2027-02-30', '1000-01-01', '2999-12-31', '9999-12', '0000-01', '9999-00'];
const BAD_CURSORS = [null, 'a\0b', 1e30, [], [1e30, 1e30, UNKNOWN_ID], [2 ** 40, 1.5, 'x'], ['2027-99-99', 1]].map(
  encodeCursor,
);
const WRONG_TYPES = [undefined, null, true, 7, 'text', [], [null], {}];

function listBadTexts(name) {
  if (name === 'cursor') return [...BAD_TEXTS, ...BAD_CURSORS];
  return /date|neededBy|month|year/i.test(name) ? [...BAD_TEXTS, ...BAD_DATES] : BAD_TEXTS;
}

function resolveSchema(schema) {
  return schema.$ref ? document.components.schemas[schema.$ref.split('/').at(-1)] : schema;
}

/** Lists `{ path, value }` changes for the JSON value at `path` and for everything that its schema nests. */
function listBodyMutations(schemaOrReference, path) {
  const schema = resolveSchema(schemaOrReference);
  const types = [schema.type].flat();
  const values = [
    ...WRONG_TYPES,
    ...(types.includes('string') ? [...listBadTexts(String(path.at(-1))), '\uD800'] : []),
    ...(types.includes('integer') ? BAD_NUMBERS : []),
    ...(types.includes('array') ? [Array(201).fill(UNKNOWN_ID)] : []),
  ];
  const children = schema.items ? [[0, schema.items]] : Object.entries(schema.properties ?? {});
  return [
    ...values.map((value) => ({ path, value })),
    ...children.flatMap(([key, child]) => listBodyMutations(child, [...path, key])),
  ];
}

function listParameterMutations({ in: location, name }) {
  if (location === 'header') return ['', 'x'.repeat(3000), "é'%"].map((value) => ({ path: ['headers', name], value }));
  return [...listBadTexts(name), ...BAD_NUMBERS].map((value) => ({
    path: [location === 'path' ? 'params' : 'query', name],
    value,
  }));
}

function listMutations({ parameters = [], requestBody }) {
  const bodySchema = requestBody?.content['application/json']?.schema;
  const bodyMutations = bodySchema
    ? listBodyMutations(bodySchema, ['body'])
    : WRONG_TYPES.map((value) => ({ path: ['body'], value }));
  return [...parameters.flatMap(listParameterMutations), ...(requestBody ? bodyMutations : [])];
}

function replaceValue(container, [key, ...remainingPath], value) {
  if (key === undefined) return value;
  const copy = typeof key === 'number' ? [...(container ?? [])] : { ...container };
  copy[key] = replaceValue(copy[key], remainingPath, value);
  return copy;
}

test.each(DOCUMENTED_OPERATIONS.filter((operation) => listMutations(operation).length > 0))(
  '$method $path answers bad input with a documented status below 500',
  async (operation) => {
    const failures = [];
    let request = await arrangeValidRequest(server, operation);

    for (const { path, value } of listMutations(operation)) {
      const { status } = await sendRequest(server, operation, replaceValue(request, path, value), request.owner);
      // An empty path parameter names no route.
      const isDocumented = status in operation.responses || (path[0] === 'params' && value === '');
      if (status >= 500 || !isDocumented)
        failures.push(`${status} for ${path.join('.')} = ${JSON.stringify(value)?.slice(0, 60)}`);
      // A successful write changes the state, and later requests would be refused before they reach the faulty code.
      if (status < 300 && operation.method !== 'GET') request = await arrangeValidRequest(server, operation);
    }

    expect(failures).toEqual([]);
  },
);
