import { createContext, use, useEffect, useEffectEvent, useState } from 'react';
import type { Dispatch, ReactElement, ReactNode, SetStateAction } from 'react';

import { getExtraKeypadKeys, type KeypadKey } from '@/lib/units/keypad-keys';
import type { DecimalSeparator } from '@/lib/units/parse-number';
import type { Unit } from '@/lib/units/units';

import { useRequiredContext } from './use-required-context';

interface KeypadKeys {
  keys: KeypadKey[];
  onKeyPress(key: KeypadKey): void;
}

type SetKeypadKeys = Dispatch<SetStateAction<KeypadKeys | undefined>>;

const KeysContext = createContext<KeypadKeys | undefined>(undefined);
const SetKeysContext = createContext<SetKeypadKeys | undefined>(undefined);

/** Connects the focused number field with the keyboard toolbar. */
export function KeypadKeysProvider({ children }: { children: ReactNode }): ReactElement {
  const [keys, setKeys] = useState<KeypadKeys>();
  return (
    <SetKeysContext value={setKeys}>
      <KeysContext value={keys}>{children}</KeysContext>
    </SetKeysContext>
  );
}

export function useKeypadKeys(): KeypadKeys | undefined {
  return use(KeysContext);
}

/** Offers the extra keys of `unit` in the keyboard toolbar while `isFocused`. */
export function useOfferKeypadKeys(
  isFocused: boolean,
  unit: Unit,
  decimalSeparator: DecimalSeparator,
  onKeyPress: (key: KeypadKey) => void,
): void {
  const setKeys = useRequiredContext(SetKeysContext, 'KeypadKeysProvider');
  const handleKeyPress = useEffectEvent(onKeyPress);

  useEffect(() => {
    if (!isFocused) return;
    const offer: KeypadKeys = {
      keys: getExtraKeypadKeys(unit, decimalSeparator),
      onKeyPress: (key) => handleKeyPress(key),
    };
    setKeys(offer);
    // The next field can receive focus before this one loses it.
    return () => setKeys((current) => (current === offer ? undefined : current));
  }, [isFocused, unit, decimalSeparator, setKeys]);
}
