import { MAX_CV_FILE_MEGABYTES } from '@kerteriz/shared/cv-files';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { CoachButton } from '../../components/OnlineButton';
import { Text } from '../../components/ui';
import { colors } from '../../theme';

function DocumentIllustration(): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={120} height={88} viewBox="0 0 120 88">
        <Rect x={24} y={10} width={54} height={70} rx={8} fill={colors['primary-tint']} transform="rotate(-12 51 45)" />
        <G transform="rotate(5 66 44)" strokeLinecap="round">
          <Rect x={37} y={6} width={58} height={76} rx={8} fill={colors.background} stroke={colors['border-strong']} />
          <Path d="M48 20h22" stroke={colors.foreground} strokeWidth={5} />
          <Path d="M47 33h38M47 41h28M47 62h36M47 70h22" stroke={colors.border} strokeWidth={3} />
          <Path d="M49 51.5h33" stroke={colors.primary} strokeWidth={7} />
          <Circle cx={95} cy={51.5} r={5} fill={colors.marker} stroke={colors.background} strokeWidth={2} />
        </G>
      </Svg>
    </View>
  );
}

export function FilePickerCard({ onPick }: { onPick: () => void }): ReactElement {
  const { t } = useTranslation('cvFiles');
  return (
    <View className="gap-4 rounded-card border border-dashed border-border-strong p-4">
      <View className="items-center gap-1">
        <DocumentIllustration />
        <Text weight="medium" className="text-center">
          {t('panel.fileTypes', { megabytes: MAX_CV_FILE_MEGABYTES })}
        </Text>
        <Text variant="small" color="secondary" className="text-center">
          {t('panel.sources')}
        </Text>
      </View>
      <CoachButton label={t('panel.chooseFile')} icon={Upload} onPress={onPick} />
    </View>
  );
}
