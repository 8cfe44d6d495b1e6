import { createContext, type ReactElement, type ReactNode } from 'react';

import type { Services } from '@/lib/services';

import { useRequiredContext } from './use-required-context';

const ServicesContext = createContext<Services | undefined>(undefined);

interface ServicesProviderProps {
  services: Services;
  children: ReactNode;
}

export function ServicesProvider({ services, children }: ServicesProviderProps): ReactElement {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesProvider');
}
