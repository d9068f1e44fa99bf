import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';

/** The indicator of a radio or checkbox; the control around it carries the role and state. */
export function CheckMark({ isChecked }: { isChecked: boolean }): ReactElement {
  return (
    <View
      className={`h-[26px] w-[26px] items-center justify-center rounded-full ${isChecked ? 'bg-foreground' : 'border-[1.5px] border-inactive'}`}
    >
      {isChecked && <Icon icon={Check} size={16} color="primary" />}
    </View>
  );
}
