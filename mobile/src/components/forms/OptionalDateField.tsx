import X from 'lucide-react-native/icons/x';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../ui';
import { DateField } from './DateField';

interface OptionalDateFieldProps extends ComponentProps<typeof DateField> {
  clearLabel: string;
  onChange: (value: string | null) => void;
}

/** A DateField with a button that clears it, which the native pickers lack. */
export function OptionalDateField({ clearLabel, ...field }: OptionalDateFieldProps): ReactElement {
  return (
    <View className="flex-row items-end gap-1">
      <DateField {...field} className="flex-1" />
      {field.value ? (
        <View className="pb-1">
          <IconButton icon={X} variant="plain" label={clearLabel} onPress={() => field.onChange(null)} />
        </View>
      ) : null}
    </View>
  );
}
