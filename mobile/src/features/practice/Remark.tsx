import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge, CoachNote, Text } from '../../components/ui';
import type { Tone } from '../../theme';

interface RemarkProps {
  label: string;
  tone: Tone;
  text?: string;
  /** The part of the user's answer that the remark is about. */
  quote: string | null;
  fix?: string;
}

export function Remark({ label, tone, text, quote, fix }: RemarkProps): ReactElement {
  return (
    <View className="gap-2">
      <Badge label={label} tone={tone} className="self-start" />
      {text !== undefined && <Text weight="medium">{text}</Text>}
      {quote !== null && (
        <Text variant="small" color="secondary">
          “{quote}”
        </Text>
      )}
      {fix !== undefined && <CoachNote text={fix} />}
    </View>
  );
}
