import { useState } from 'react';
import { useStore } from 'zustand';

import { getDefaultK, type ProcessDefaults } from '@/lib/preferences/schemas';
import { getEntryError, getValidValue, type NumberEntry } from '@/lib/units/number-entry';
import { INPUT_RANGES } from '@/lib/welding/parameters';
import { isStandardK, PROCESSES, type Process } from '@/lib/welding/processes';

import { useAppStores } from './use-app-stores';
import type { NumberInputOptions } from './use-number-input';
import { useDefaultK } from './use-preferences';

function setDefaultK(defaults: ProcessDefaults, process: Process, k: number): ProcessDefaults {
  const nextDefaults = { ...defaults, [process]: k };
  if (isStandardK(process, k)) delete nextDefaults[process];
  return nextDefaults;
}

export function useHasCustomDefaultK(): boolean {
  return useStore(useAppStores().processDefaults, (defaults) =>
    PROCESSES.some((process) => !isStandardK(process, getDefaultK(defaults, process))),
  );
}

/**
 * Binds a number field to the default k of `process`. A valid entry is stored at once. An invalid
 * one restores the k from before the edit, so that typing "1.5" does not leave its prefix 1 stored.
 */
export function useDefaultKEntry(process: Process): Omit<NumberInputOptions, 'quantity'> {
  const { processDefaults } = useAppStores();
  const k = useDefaultK(process);
  const [edit, setEdit] = useState<{ entry: NumberEntry; previousK: number }>();

  return {
    entry: edit ? edit.entry : k,
    onChange(entry) {
      const previousK = edit?.previousK ?? k;
      const nextK = getValidValue(entry, INPUT_RANGES.k) ?? previousK;
      setEdit({ entry, previousK });
      processDefaults.commit((defaults) => setDefaultK(defaults, process, nextK));
    },
    onBlur() {
      if (edit && !getEntryError(edit.entry, INPUT_RANGES.k)) setEdit(undefined);
    },
  };
}
