import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardController, KeyboardToolbar } from 'react-native-keyboard-controller';

import { useKeypadKeys } from '@/hooks/use-keypad-keys';
import { useIsKeyboardVisible } from '@/hooks/use-layout';
import { MIN_TOUCH_SIZE, SPACING } from '@/lib/theme/metrics';
import type { KeypadKey } from '@/lib/units/keypad-keys';

import { IconButton } from './icon-button';
import { Text } from './text';
import { TextButton } from './text-button';
import { Touchable } from './touchable';

/** The height of the library's toolbar, plus its gap above a keyboard with rounded corners. */
export const KEYBOARD_BAR_HEIGHT = 54;

const KEY_CAPS = {
  '.': { symbol: '.', name: 'point' },
  ',': { symbol: ',', name: 'comma' },
  ':': { symbol: ':', name: 'colon' },
  '/': { symbol: '/', name: 'slash' },
  '-': { symbol: '−', name: 'minus' },
  ' ': { symbol: '␣', name: 'space' },
} as const satisfies Record<KeypadKey, unknown>;

/** Adds what the decimal keypad lacks. The library's own buttons have English-only labels. */
export function KeyboardBar(): ReactElement | null {
  const { t } = useTranslation();
  const keypad = useKeypadKeys();
  if (!useIsKeyboardVisible()) return null;

  return (
    <KeyboardToolbar>
      <KeyboardToolbar.Content>
        <View style={styles.bar}>
          <IconButton
            label={t('keyboard.previous')}
            icon="chevron-up"
            onPress={() => KeyboardController.setFocusTo('prev')}
          />
          <IconButton
            label={t('keyboard.next')}
            icon="chevron-down"
            onPress={() => KeyboardController.setFocusTo('next')}
          />
          <View style={styles.keys}>
            {keypad?.keys.map((key) => (
              <Touchable
                key={key}
                label={t(`keyboard.${KEY_CAPS[key].name}`)}
                onPress={() => keypad.onKeyPress(key)}
                style={styles.key}
              >
                <Text variant="sheetTitle" maxFontSizeMultiplier={1}>
                  {KEY_CAPS[key].symbol}
                </Text>
              </Touchable>
            ))}
          </View>
          <TextButton label={t('common.done')} onPress={() => void KeyboardController.dismiss()} />
        </View>
      </KeyboardToolbar.Content>
    </KeyboardToolbar>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.lg },
  keys: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  key: {
    flexShrink: 1,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
