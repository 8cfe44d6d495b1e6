import { createContext, use, useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useColors } from '@/hooks/use-colors';
import { RADIUS, SPACING } from '@/lib/theme/metrics';

import { InlineMessage } from './inline-message';
import { Text } from './text';

interface FieldFrameProps {
  label: string;
  error?: string;
  isFocused?: boolean;
  /** Shown at the end of the label line, such as a character count. */
  note?: string;
  /** Makes the whole frame the touch target of its input. */
  onPress?(): void;
  children: ReactNode;
}

const MIN_FIELD_WIDTH = 125;

/** The height of the taller label in a pair, which keeps both inputs level if one label wraps. */
const LabelHeightContext = createContext<
  { minHeight: number; reportHeight(height: number): void } | undefined
>(undefined);

/** The filled box, label and error of a form field. The input inside carries the accessible name. */
export function FieldFrame({
  label,
  error,
  isFocused,
  note,
  onPress,
  children,
}: FieldFrameProps): ReactElement {
  const colors = useColors();
  const labelHeight = use(LabelHeightContext);
  const focusColor = isFocused ? colors.accentText : colors.controlBackground;
  const frameStyle = [
    styles.frame,
    {
      backgroundColor: colors.controlBackground,
      borderColor: error ? colors.errorText : focusColor,
    },
  ];
  const content = (
    <>
      <View
        aria-hidden
        onLayout={({ nativeEvent }) => labelHeight?.reportHeight(nativeEvent.layout.height)}
        style={[styles.labelRow, { minHeight: labelHeight?.minHeight }]}
      >
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
        {note && (
          <Text variant="caption" color="textMuted">
            {note}
          </Text>
        )}
      </View>
      {children}
    </>
  );

  return (
    <View style={styles.field}>
      {onPress ? (
        <Pressable accessible={false} tabIndex={-1} onPress={onPress} style={frameStyle}>
          {content}
        </Pressable>
      ) : (
        <View style={frameStyle}>{content}</View>
      )}
      <InlineMessage tone="error" message={error} />
    </View>
  );
}

/** Two fields side by side. They stack when the screen is narrow for the text size. */
export function FieldPair({ children }: { children: [ReactNode, ReactNode] }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const [minHeight, setMinHeight] = useState(0);
  const reportHeight = (height: number): void =>
    setMinHeight((current) => Math.max(current, height));
  const cellStyle = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_FIELD_WIDTH * fontScale };
  return (
    <View style={styles.pair}>
      <LabelHeightContext value={{ minHeight, reportHeight }}>
        <View style={cellStyle}>{children[0]}</View>
        <View style={cellStyle}>{children[1]}</View>
      </LabelHeightContext>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  frame: {
    minHeight: 56,
    paddingHorizontal: SPACING.md - 1,
    paddingVertical: 6,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
  },
  labelRow: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.sm },
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
