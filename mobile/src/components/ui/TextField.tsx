import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { cssInterop } from 'nativewind';
import { use, useState, type ReactElement } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { colors } from '../../theme';
import { Field, type FieldProps } from './Field';
import { Icon, type IconGlyph } from './Icon';
import { IsInSheetContext } from './Sheet';
import { Text } from './Text';
import { useIsLargeText } from './useIsLargeText';

cssInterop(BottomSheetTextInput, { className: 'style' });

/** Three lines at 200% text. */
const MIN_LARGE_TEXT_HEIGHT = 160;
/** Keeps the text of a scrolled multiline field clear of the border. */
const VERTICAL_INSET = 8;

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
  const frameHeight = useIsLargeText() ? Math.max(height, MIN_LARGE_TEXT_HEIGHT) : height;
  const multilineStyle = { height: frameHeight - 2 * VERTICAL_INSET, marginVertical: VERTICAL_INSET, lineHeight: 22 };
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
          className={`relative min-h-[52px] min-w-0 flex-1 font-inter text-input text-foreground outline-none ${inputProps.multiline ? 'py-1.5' : 'py-3.5'}`}
          style={inputProps.multiline ? multilineStyle : undefined}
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
