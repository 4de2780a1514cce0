import { lazy, Suspense, type ComponentType } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';

import type { CrashReporter, MapProps } from './DeviceServices';

const GoogleMap = lazy(() => import('./GoogleMap'));

/** The Google Maps SDK terminates the process when it has no API key, so it is never mounted without one. */
export function createMap({
  hasApiKey,
  crashReporter,
}: {
  hasApiKey: boolean;
  crashReporter: CrashReporter;
}): ComponentType<MapProps> {
  return function LazyMap(props) {
    if (!hasApiKey) return null;
    return (
      <ErrorBoundary fallback={null} onError={crashReporter.reportError}>
        <Suspense fallback={<View style={props.style} />}>
          <GoogleMap {...props} />
        </Suspense>
      </ErrorBoundary>
    );
  };
}
