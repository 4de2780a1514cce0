import type { Breadcrumb, ErrorEvent } from '@sentry/react-native';

const SENSITIVE_PATTERNS = [
  // A JWT or a bearer token.
  /eyJ[\w-]+\.[\w-]+\.[\w-]+|Bearer\s+\S+/g,
  // An opaque token. A UUID has 36 characters and is kept.
  /[\w-]{40,}/g,
  // A GSTIN.
  /\b\d{2}[\s-]?[A-Z]{5}\d{4}[A-Z][\s-]?[\dA-Z]Z[\dA-Z]\b/gi,
  // An Indian mobile number.
  /(?:\+91[\s-]?|\b(?:91|0)?)[6-9]\d{4}[\s-]?\d{5}\b/g,
];

function scrubText(text: string): string {
  return SENSITIVE_PATTERNS.reduce((result, pattern) => result.replace(pattern, '[redacted]'), text);
}

function scrubStrings<Value>(value: Value): Value {
  if (value === undefined) return value;
  return JSON.parse(
    JSON.stringify(value, (_key, item: unknown) => (typeof item === 'string' ? scrubText(item) : item)),
  );
}

/** Console output and touch labels can hold anything on screen, and a query string holds what the user typed. */
export function scrubBreadcrumb(breadcrumb: Breadcrumb): Breadcrumb | null {
  if (breadcrumb.category === 'console' || breadcrumb.category === 'touch') return null;

  const { url, method, status_code } = breadcrumb.data ?? {};
  const data = typeof url === 'string' ? { url: url.split('?')[0], method, status_code } : undefined;
  return scrubStrings({ ...breadcrumb, data });
}

export function scrubEvent(event: ErrorEvent): ErrorEvent {
  return {
    ...event,
    user: event.user?.id ? { id: event.user.id } : undefined,
    request: undefined,
    message: scrubStrings(event.message),
    exception: scrubStrings(event.exception),
    extra: scrubStrings(event.extra),
    tags: scrubStrings(event.tags),
    contexts: scrubStrings(event.contexts),
    // Breadcrumbs from the native SDKs do not pass through `beforeBreadcrumb`.
    breadcrumbs: event.breadcrumbs?.flatMap((breadcrumb) => scrubBreadcrumb(breadcrumb) ?? []),
  };
}
