import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { cssInterop } from 'nativewind';
import { use, useState, type ReactElement } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { colors } from '../../theme';
import { Field, type FieldProps } from './Field';
import { Icon, type IconGlyph } from './Icon';
import { IsInSheetContext } from './Sheet';
import { Text } from './Text';

cssInterop(BottomSheetTextInput, { className: 'style' });

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style' | 'className'> {
  icon?: IconGlyph;
  /** A unit after the value, such as "gün". */
  suffix?: string;
  /** The height of a multiline field; longer text scrolls. */
  height?: number;
}

export function TextField(props: TextFieldProps): ReactElement {
  const { label, isLabelHidden, hint, error, className, icon, suffix, height = 120, ...inputProps } = props;
  const Input = use(IsInSheetContext) ? BottomSheetTextInput : TextInput;
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClasses = isFocused ? 'border-2 border-foreground' : 'border border-border-strong';
  return (
    <Field {...{ label, isLabelHidden, hint, error, className }}>
      <View className="flex-row items-center gap-2 px-4">
        <View
          className={`absolute inset-0 rounded-input bg-background ${error ? 'border-2 border-danger' : validBorderClasses}`}
        />
        {icon && <Icon icon={icon} color="secondary" />}
        <Input
          aria-label={label}
          placeholderTextColor={colors.secondary}
          cursorColor={colors.foreground}
          maxFontSizeMultiplier={2}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          {...inputProps}
          className="relative min-h-[52px] min-w-0 flex-1 py-3.5 font-inter text-input text-foreground outline-none"
          style={inputProps.multiline ? { height, lineHeight: 22 } : undefined}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
        />
        {suffix ? <Text color="secondary">{suffix}</Text> : null}
      </View>
    </Field>
  );
}
