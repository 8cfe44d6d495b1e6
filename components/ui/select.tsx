import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { useColors } from '@/hooks/use-colors';
import { FONTS } from '@/lib/theme/typography';

import { Button } from './button';
import { Sheet } from './sheet';
import { Touchable } from './touchable';

interface SelectProps<Value extends string> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  /** Called only with a value that differs, and only when no picker is on screen any more. */
  onChange(value: Value): void;
  /** The pill or row that shows the current value. */
  children: ReactNode;
}

function renderItems({ options }: Pick<SelectProps<string>, 'options'>): ReactElement[] {
  return options.map(({ value, label }) => <Picker.Item key={value} value={value} label={label} />);
}

function WheelSelect<Value extends string>(props: SelectProps<Value>): ReactElement {
  const { label, options, value, onChange, children } = props;
  const { t } = useTranslation();
  const colors = useColors();
  const [status, setStatus] = useState<'open' | 'cancelled' | 'confirmed'>('cancelled');
  const [wheelValue, setWheelValue] = useState(value);

  return (
    <>
      <Touchable
        label={label}
        aria-valuetext={options.find((option) => option.value === value)?.label}
        onPress={() => {
          setWheelValue(value);
          setStatus('open');
        }}
      >
        {children}
      </Touchable>
      <Sheet
        title={label}
        isOpen={status === 'open'}
        onClose={() => setStatus('cancelled')}
        onDismissed={() => {
          if (status === 'confirmed' && wheelValue !== value) onChange(wheelValue);
        }}
      >
        <Picker
          testID="select-wheel"
          accessibilityLabel={label}
          selectedValue={wheelValue}
          onValueChange={setWheelValue}
          itemStyle={[styles.wheelItem, { color: colors.text }]}
        >
          {renderItems(props)}
        </Picker>
        <Button label={t('common.done')} onPress={() => setStatus('confirmed')} />
      </Sheet>
    </>
  );
}

function DropdownSelect<Value extends string>(props: SelectProps<Value>): ReactElement {
  const { label, value, onChange, children } = props;
  return (
    <View>
      <View aria-hidden>{children}</View>
      <Picker
        mode="dropdown"
        accessibilityLabel={label}
        aria-label={label}
        selectedValue={value}
        onValueChange={(nextValue) => {
          if (nextValue !== value) onChange(nextValue);
        }}
        style={styles.dropdown}
      >
        {renderItems(props)}
      </Picker>
    </View>
  );
}

/** Shows the app's own trigger. The choice is made on a wheel on iOS, and in a dropdown elsewhere. */
export function Select<Value extends string>(props: SelectProps<Value>): ReactElement {
  return Platform.OS === 'ios' ? <WheelSelect {...props} /> : <DropdownSelect {...props} />;
}

const styles = StyleSheet.create({
  wheelItem: { fontFamily: FONTS.medium, fontSize: 16 },
  // The dropdown covers the trigger and takes its touches. TalkBack skips a view of opacity 0.
  dropdown: { position: 'absolute', width: '100%', height: '100%', opacity: 0.002 },
});
