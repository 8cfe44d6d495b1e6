import { useState, type ReactElement } from 'react';

import type { CommandArguments } from './commands';
import { DevPanel } from './dev-panel';
import { loadSettings, saveSetting, type PreviewSettings } from './preview-query';

interface PreviewPageProps {
  initialSettings: PreviewSettings;
  initialCommands: CommandArguments;
}

function getAppUrl(commands: CommandArguments): string {
  const url = new URL(location.href);
  Object.entries(commands).forEach(([name, value]) => url.searchParams.set(name, String(value)));
  return url.href;
}

/** The app runs in an iframe, so that modals and window dimensions are those of a phone. */
export function PreviewPage({ initialSettings, initialCommands }: PreviewPageProps): ReactElement {
  const [settings, setSettings] = useState(initialSettings);
  const [launch, setLaunch] = useState({ index: 0, commands: initialCommands });
  const colorScheme = settings.colorScheme === 'system' ? 'light dark' : settings.colorScheme;

  return (
    <main className="preview-page" style={{ colorScheme }}>
      <div className="phone">
        <iframe key={launch.index} title="Arcjoule" src={getAppUrl(launch.commands)} />
      </div>
      <DevPanel
        settings={settings}
        onChangeSetting={(name, value) => {
          saveSetting(name, value);
          setSettings(loadSettings());
        }}
        onRestart={(commands) => setLaunch({ index: launch.index + 1, commands })}
      />
    </main>
  );
}
