import { createContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { loadAppStores, type AppStores } from './app-stores';
import { useRequiredContext } from './use-required-context';
import { useServices } from './use-services';

const AppStoresContext = createContext<AppStores | undefined>(undefined);

/** Renders nothing until the stores are loaded; the splash screen covers that time. */
export function AppStoresProvider({ children }: { children: ReactNode }): ReactElement | null {
  const services = useServices();
  const [stores, setStores] = useState<AppStores>();

  useEffect(() => {
    void loadAppStores(services).then(setStores);
  }, [services]);

  return stores ? <AppStoresContext value={stores}>{children}</AppStoresContext> : null;
}

export function useAppStores(): AppStores {
  return useRequiredContext(AppStoresContext, 'AppStoresProvider');
}
