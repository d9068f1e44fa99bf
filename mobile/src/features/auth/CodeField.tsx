import { SIGN_IN_CODE_LENGTH } from '@kerteriz/shared/auth';
import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { Field, Text } from '../../components/ui';
import { colors } from '../../theme';

interface CodeFieldProps {
  label: string;
  code: string;
  error: string | undefined;
  onChange: (code: string) => void;
}

/** One invisible input lies over the digit boxes, so paste and one-time-code autofill work as in any field. */
export function CodeField({ label, code, error, onChange }: CodeFieldProps): ReactElement {
  const getBorderClasses = (index: number): string => {
    if (error) return 'border-2 border-danger';
    return index === code.length ? 'border-2 border-foreground' : 'border border-border-strong';
  };
  return (
    <Field label={label} isLabelHidden error={error}>
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              className={`min-h-16 flex-1 items-center justify-center rounded-input ${getBorderClasses(index)}`}
            >
              <Text variant="title">{code[index]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          autoFocus
          // `caretHidden` would also disable the Paste menu on Android.
          selectionColor={colors.transparent}
          inputMode="numeric"
          autoComplete="one-time-code"
          value={code}
          onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH))}
          // iOS sends no touches to a view whose opacity is below 0.01.
          className="absolute inset-0 text-transparent opacity-[0.02] outline-none"
        />
      </View>
    </Field>
  );
}
