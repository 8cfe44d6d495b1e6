import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { useColors } from '@/hooks/use-colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/lib/theme/metrics';
import { DEFAULT_MAX_FONT_SCALE, TEXT_STYLES } from '@/lib/theme/typography';

import { Icon } from './icon';
import { IconButton } from './icon-button';

interface SearchFieldProps {
  /** The accessible name and the placeholder. */
  label: string;
  value: string;
  onChangeText(text: string): void;
}

const MAX_QUERY_LENGTH = 200;

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const borderColor = isFocused ? colors.accentText : colors.trackBackground;

  return (
    <View style={[styles.field, { backgroundColor: colors.trackBackground, borderColor }]}>
      <Icon name="search" size={18} color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={DEFAULT_MAX_FONT_SCALE}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.accent}
        style={[styles.input, { color: colors.text }]}
      />
      {value !== '' && (
        <IconButton
          label={t('reports.clearSearch')}
          icon="close-circle"
          color="textMuted"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.value.fontSize,
  },
});
