import type { components, paths } from './schema.generated';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

type JsonContent<Message> = Message extends { content: { 'application/json': infer Body } } ? Body : undefined;

export type Schema<Name extends keyof components['schemas']> = components['schemas'][Name];

/** The body of the operation's successful response. */
export type ResponseBody<Path extends keyof paths, Verb extends Method> = paths[Path][Verb] extends {
  responses: infer Responses;
}
  ? JsonContent<Responses[Extract<keyof Responses, 200 | 201 | 202 | 204>]>
  : never;

export type QueryParams<Path extends keyof paths> = paths[Path]['get'] extends { parameters: { query?: infer Query } }
  ? NonNullable<Query>
  : never;
