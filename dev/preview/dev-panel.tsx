import type { ReactElement } from 'react';

import {
  AR_SCENARIO_LABELS,
  SCENARIO_FLAGS,
  SCENARIO_LABELS,
  type ScenarioFlag,
} from '@/dev/fakes/scenario';

import { COMMANDS, type CommandArguments } from './commands';
import { COLOR_SCHEMES, type PreviewSettings } from './preview-query';

interface DevPanelProps {
  settings: PreviewSettings;
  onChangeSetting(name: string, value: string): void;
  onRestart(commands: CommandArguments): void;
}

export function DevPanel({ settings, onChangeSetting, onRestart }: DevPanelProps): ReactElement {
  function renderFlags(labels: Partial<Record<ScenarioFlag, string>>): ReactElement[] {
    return SCENARIO_FLAGS.filter((flag) => flag in labels).map((flag) => (
      <label key={flag} title={`?${flag}=1`}>
        {labels[flag]}
        <input
          type="checkbox"
          checked={settings.scenario[flag]}
          onChange={({ target }) => onChangeSetting(flag, target.checked ? '1' : '0')}
        />
      </label>
    ));
  }

  return (
    <aside className="dev-panel">
      <header>
        <h1>Arcjoule</h1>
        <p>
          The phone app, with stand-ins for the camera, files and sharing. Hover over a control to
          see its URL parameter.
        </p>
      </header>

      <h2>Appearance</h2>
      <div className="segments">
        {COLOR_SCHEMES.map((scheme) => (
          <button
            key={scheme}
            title={`?colorScheme=${scheme}`}
            aria-pressed={settings.colorScheme === scheme}
            onClick={() => onChangeSetting('colorScheme', scheme)}
          >
            {scheme}
          </button>
        ))}
      </div>

      <h2>Stored data</h2>
      <div className="commands">
        <button onClick={() => onRestart({})}>Restart app</button>
        {Object.entries(COMMANDS).map(([name, { label, argument = 1 }]) => (
          <button
            key={name}
            title={`?${name}=${argument}`}
            onClick={() => onRestart({ [name]: argument })}
          >
            {label}
          </button>
        ))}
      </div>

      <h2>Failure states</h2>
      <div className="flags">{renderFlags(SCENARIO_LABELS)}</div>

      <h2>AR states</h2>
      <div className="flags two-columns">{renderFlags(AR_SCENARIO_LABELS)}</div>
      <p>The arrow keys move the simulated camera over a 300 mm weld.</p>
    </aside>
  );
}
