import { SCENARIO_FLAGS, type Scenario } from '@/dev/fakes/scenario';

import { COMMANDS, type CommandArguments } from './commands';

const STORAGE_KEY = 'preview-query';
const SETTING_NAMES = ['frame', 'statusBar', 'colorScheme', ...SCENARIO_FLAGS];

export const COLOR_SCHEMES = ['system', 'light', 'dark'] as const;

export interface PreviewSettings {
  /** Shows the phone frame and the panel if the window is wide enough. */
  frame: boolean;
  /** Draws a status bar and applies safe-area insets. Always on inside the frame. */
  statusBar: boolean;
  /** Applies inside the frame only. */
  colorScheme: (typeof COLOR_SCHEMES)[number];
  scenario: Scenario;
}

/** Session storage is shared with the iframe, and survives in-app navigation and a reload. */
export function loadSettings(): PreviewSettings {
  const query = new URLSearchParams(sessionStorage.getItem(STORAGE_KEY) ?? '');
  return {
    frame: query.get('frame') !== '0',
    statusBar: query.get('statusBar') === '1',
    colorScheme: COLOR_SCHEMES.find((scheme) => scheme === query.get('colorScheme')) ?? 'system',
    scenario: Object.fromEntries(SCENARIO_FLAGS.map((flag) => [flag, query.get(flag) === '1'])),
  };
}

export function saveSetting(name: string, value: string): void {
  const query = new URLSearchParams(sessionStorage.getItem(STORAGE_KEY) ?? '');
  query.set(name, value);
  sessionStorage.setItem(STORAGE_KEY, query.toString());
}

/**
 * Removes the preview's parameters from the URL, so that the router never sees them and a reload
 * does not repeat a command. A setting stays in effect in this tab until it is set again.
 */
export function consumeQuery(): { settings: PreviewSettings; commands: CommandArguments } {
  const url = new URL(location.href);
  const commands: CommandArguments = {};
  for (const [name, value] of [...url.searchParams]) {
    if (SETTING_NAMES.includes(name)) saveSetting(name, value);
    else if (name in COMMANDS) commands[name] = Number(value);
    else continue;
    url.searchParams.delete(name);
  }
  history.replaceState(history.state, '', url);
  return { settings: loadSettings(), commands };
}
