import type { CvFix } from '@kerteriz/shared/cv-studio';
import Pencil from 'lucide-react-native/icons/pencil';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Card, DiffText, IconButton, Text } from '../../../components/ui';
import type { FixAnswer } from './fixAnswer';

interface FixPreviewProps {
  fix: CvFix;
  answer: FixAnswer;
  atsScore: number;
  onEdit: () => void;
}

export function FixPreview({ fix, answer, atsScore, onEdit }: FixPreviewProps): ReactElement {
  const { t } = useTranslation('cvStudio');
  const { originalText, text, scoreGain } = answer;
  const { type } = fix.operation;
  const newRows = type === 'remove' ? [] : text.split('\n');
  return (
    <Card variant="filled" className="flex-row gap-1">
      <View className="flex-1 gap-1.5">
        {originalText !== '' && !newRows.includes(originalText) && (
          <Text variant="small" color="secondary" className="line-through">
            {originalText}
          </Text>
        )}
        {newRows.map((row, index) => (
          <DiffText key={index} before={originalText} after={row} showsRemovedWords={false} weight="medium" />
        ))}
        <View className="flex-row flex-wrap gap-2">
          {type !== 'replace' && <Badge tone="plain" label={t(`fix.operations.${type}`)} />}
          {scoreGain > 0 && (
            <Badge
              tone="success"
              icon={TrendingUp}
              label={t('fix.scoreChange', { before: atsScore, after: atsScore + scoreGain })}
            />
          )}
        </View>
      </View>
      <View className="-mr-2 justify-center">
        <IconButton icon={Pencil} variant="plain" label={t('fix.editText')} onPress={onEdit} />
      </View>
    </Card>
  );
}
