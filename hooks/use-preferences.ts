import { useStore } from 'zustand';

import { getDefaultK, type Preferences } from '@/lib/preferences/schemas';
import type { Process } from '@/lib/welding/processes';

import { useAppStores } from './use-app-stores';

export function usePreference<Key extends keyof Preferences>(key: Key): Preferences[Key] {
  return useStore(useAppStores().preferences, (preferences) => preferences[key]);
}

/** Returns a function that applies and stores a change of preferences. */
export function useSetPreferences(): (changes: Partial<Preferences>) => void {
  const { preferences } = useAppStores();
  return (changes) => preferences.commit((current) => ({ ...current, ...changes }));
}

export function useDefaultK(process: Process): number {
  return useStore(useAppStores().processDefaults, (defaults) => getDefaultK(defaults, process));
}
