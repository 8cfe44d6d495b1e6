import { ExpoRoot } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';

import { createBrowserServices, type BrowserServices } from '@/dev/browser/create-browser-services';
import { ServicesProvider } from '@/hooks/use-services';

import { runCommands, type CommandArguments } from './commands';
import { loadSettings, type PreviewSettings } from './preview-query';
import { SystemBars } from './system-bars';

declare global {
  interface Window {
    /** Lets a browser test change the scenario and read the activity. Set once the app starts. */
    previewServices?: BrowserServices;
  }
}

interface PreviewAppProps {
  settings: PreviewSettings;
  commands: CommandArguments;
}

async function startServices(commands: CommandArguments): Promise<BrowserServices> {
  const services = await createBrowserServices();
  await runCommands(services, commands);
  await services.flush();

  // Applied after the commands, so that `diskFull` does not prevent storing the sample data.
  const applyScenario = (): void => void Object.assign(services.scenario, loadSettings().scenario);
  applyScenario();
  window.addEventListener('storage', () => {
    applyScenario();
    // A change in the panel counts as a return from the system settings.
    document.dispatchEvent(new Event('visibilitychange'));
  });

  window.previewServices = services;
  performance.mark('services-ready');
  return services;
}

export function PreviewApp({ settings, commands }: PreviewAppProps): ReactElement {
  const [services, setServices] = useState<BrowserServices>();
  const [initialUrl] = useState(() => new URL(location.href));

  useEffect(() => void startServices(commands).then(setServices), [commands]);

  return (
    <>
      {services && (
        <ServicesProvider services={services}>
          <ExpoRoot context={require.context('../../app')} location={initialUrl} />
        </ServicesProvider>
      )}
      {(settings.statusBar || window !== top) && <SystemBars />}
    </>
  );
}
