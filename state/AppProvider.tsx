import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

import { AppContext, createQueryClient, loadApp, type App } from './app';
import { useServices } from './services';

/** Renders nothing until storage is read. A failed read goes to the error boundary. */
export function AppProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const [queryClient] = useState(createQueryClient);
  const [app, setApp] = useState<App>();
  const [loadError, setLoadError] = useState<Error>();

  useEffect(() => {
    loadApp(services, queryClient).then(setApp, setLoadError);
  }, [services, queryClient]);

  useEffect(() => app?.start(), [app]);

  if (loadError) throw loadError;
  if (!app) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <AppContext value={app}>{children}</AppContext>
    </QueryClientProvider>
  );
}
