import { loadAsync as loadFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';

import { ServicesContext, type Services } from '@/state/services';
import { FONT_FILES } from '@/ui/shell/fontFiles';

const routes = require.context('./app', true, /\.tsx$/);

// The fonts load while the router starts. The root layout waits for them and handles a failure.
loadFonts(FONT_FILES).catch(() => {});

/** The whole app. Each entry point mounts it with its own services. */
export function Root({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
