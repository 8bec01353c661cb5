import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

import { AppContext, createQueryClient, loadApp, type App } from './app';
import { useServices } from './services';
import { useIsFirstFrame } from './useIsFirstFrame';

/** Renders nothing until storage is read. A failed read goes to the error boundary. */
export function AppProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const [queryClient] = useState(createQueryClient);
  const [app, setApp] = useState<App>();
  const [loadError, setLoadError] = useState<Error>();

  useEffect(() => {
    loadApp(services, queryClient).then(setApp, setLoadError);
  }, [services, queryClient]);

  if (loadError) throw loadError;
  if (!app) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <RunningApp app={app}>{children}</RunningApp>
    </QueryClientProvider>
  );
}

/** Starts `app` after the first frame, which is therefore drawn from the cache alone. */
function RunningApp({ app, children }: { app: App; children: ReactNode }) {
  const isFirstFrame = useIsFirstFrame();
  useEffect(() => (isFirstFrame ? undefined : app.start()), [app, isFirstFrame]);
  return <AppContext value={app}>{children}</AppContext>;
}
