import { ExpoRoot } from 'expo-router';

import { ServicesContext, type Services } from '@/state/services';

const routes = require.context('./app', true, /\.tsx$/);

/** The whole app. Each entry point mounts it with its own services. */
export function Root({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
