import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title?: string;
  /** Shown under the title of a tab. */
  subtitle?: string;
  /** A tab has a large title and no back button. */
  isTab?: boolean;
  onBack?: () => void;
  backIcon?: 'back' | 'close';
  /** Replaces the title of a pushed screen. */
  headerCenter?: ReactNode;
  headerActions?: ReactNode;
}

export function ScreenHeader(props: ScreenHeaderProps): ReactElement {
  const { title, subtitle, isTab, onBack, backIcon = 'back', headerCenter, headerActions } = props;
  const { t } = useTranslation();
  if (isTab) {
    return (
      <View className="min-h-14 flex-row items-center gap-2 px-5">
        <View className="flex-1">
          <Text role="heading" variant="title" numberOfLines={2}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="small" color="secondary">
              {subtitle}
            </Text>
          )}
        </View>
        {headerActions}
      </View>
    );
  }
  return (
    <View className="min-h-14 flex-row items-center gap-3 px-5">
      {onBack && (
        <IconButton icon={backIcon === 'back' ? ChevronLeft : X} label={t(`actions.${backIcon}`)} onPress={onBack} />
      )}
      <View className="flex-1">
        {headerCenter ??
          (title !== undefined && (
            <Text
              role="heading"
              weight="semibold"
              numberOfLines={2}
              maxFontSizeMultiplier={1.4}
              className="text-center"
            >
              {title}
            </Text>
          ))}
      </View>
      {(!headerCenter || headerActions) && <View className="min-w-12 flex-row justify-end gap-2">{headerActions}</View>}
    </View>
  );
}
