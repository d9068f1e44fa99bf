import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconGlyph } from './Icon';
import { ScalePressable } from './ScalePressable';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** The label then only names the control for screen readers. */
  isLabelHidden?: boolean;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
  className?: string;
}

/** The label above a control, and its hint or error below it. */
export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  className = '',
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View className={`gap-1.5 ${className}`}>
      {!isLabelHidden && (
        <Text variant="small" color="secondary">
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="small" color="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="secondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

interface PickerFieldProps extends FieldProps {
  valueText: string | undefined;
  placeholder: string;
  icon: IconGlyph;
  onPress: () => void;
}

/** Looks like a text field and opens a picker. */
export function PickerField({ valueText, placeholder, icon, onPress, ...field }: PickerFieldProps): ReactElement {
  return (
    <Field {...field}>
      <ScalePressable
        aria-label={`${field.label}: ${valueText ?? placeholder}`}
        onPress={() => onPress()}
        className={`min-h-[52px] flex-row items-center gap-2 rounded-input border bg-background px-4 py-2 ${field.error ? 'border-danger' : 'border-border-strong'}`}
      >
        <Text color={valueText ? 'foreground' : 'secondary'} className="flex-1">
          {valueText ?? placeholder}
        </Text>
        <Icon icon={icon} color="secondary" />
      </ScalePressable>
    </Field>
  );
}
