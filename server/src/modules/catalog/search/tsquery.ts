/** Builders of PostgreSQL `tsquery` text. A cast reads the terms as they are, with no parser or dictionary. */

export function matchTerm(term: string): string {
  return `'${term.replace(/['\\]/g, '\\$&')}'`;
}

export function matchPrefix(prefix: string): string {
  return `${matchTerm(prefix)}:*`;
}

export function matchAll(tsqueries: string[]): string {
  return `(${[...new Set(tsqueries)].join(' & ')})`;
}

export function matchAny(tsqueries: string[]): string {
  return `(${[...new Set(tsqueries)].join(' | ')})`;
}
