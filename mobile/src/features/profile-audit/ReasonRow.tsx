import type { AuditReason } from '@kerteriz/shared/profile-audit';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Text } from '../../components/ui';

export function ReasonRow({ label, points, maxPoints, problem }: AuditReason): ReactElement {
  return (
    <View className="gap-1.5 bg-surface px-4 py-3">
      <View className="flex-row items-center gap-2">
        <Icon icon={problem ? CircleAlert : CircleCheck} color={problem ? 'warning' : 'success'} />
        <Text weight="medium" className="flex-1">
          {label}
        </Text>
        <Text variant="small" color="secondary">{`${points} / ${maxPoints}`}</Text>
      </View>
      {problem && (
        <Text variant="small" color="secondary">
          {problem.critique} <Text color="foreground">{problem.fix}</Text>
        </Text>
      )}
    </View>
  );
}
