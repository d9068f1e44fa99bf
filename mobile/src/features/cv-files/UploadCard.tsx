import { formatNumber, formatPercent, type Language } from '@kerteriz/shared/locale';
import FileText from 'lucide-react-native/icons/file-text';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, IconButton, IconTile, Meter, Text } from '../../components/ui';
import { useLanguage } from '../../locales';
import type { LocalFile } from '../../services/device/files';

interface UploadCardProps {
  file: LocalFile;
  sentFraction: number;
  onCancel: () => void;
}

function formatByteCount(byteCount: number, language: Language): string {
  const kilobytes = Math.ceil(byteCount / 1024);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${formatNumber(kilobytes / 1024, language, 1)} MB`;
}

export function UploadCard({ file, sentFraction, onCancel }: UploadCardProps): ReactElement {
  const { t } = useTranslation('cvFiles');
  const language = useLanguage();
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon={FileText} tone="tint" />
        <View className="flex-1">
          <Text weight="medium" numberOfLines={1} ellipsizeMode="middle">
            {file.name}
          </Text>
          {file.byteCount ? (
            <Text variant="small" color="secondary">
              {formatByteCount(file.byteCount, language)}
            </Text>
          ) : null}
        </View>
        <IconButton icon={X} variant="plain" label={t('upload.cancel')} onPress={onCancel} />
      </View>
      <Meter
        label={t(sentFraction < 1 ? 'upload.uploading' : 'upload.reading')}
        valueText={formatPercent(100 * sentFraction, language)}
        fraction={sentFraction}
      />
    </Card>
  );
}
