import type { CvFix } from '@kerteriz/shared/cv-studio';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, ScalePressable } from '../../../components/ui';
import { RowText } from '../CvDocument';
import type { DocumentRow } from '../documentRows';
import { FIX_ICONS } from '../fix/fixIcons';

/** A CV line with a fix on it. */
export function MarkedRow({ row, fix, onPress }: { row: DocumentRow; fix: CvFix; onPress: () => void }): ReactElement {
  const { t } = useTranslation('cvStudio');
  return (
    <ScalePressable
      aria-label={`${t(`kinds.${fix.kind}`)}: ${row.text}`}
      onPress={onPress}
      containerClassName="-mx-2.5 my-px"
      className="min-h-11 flex-row items-center gap-2 rounded-tile bg-warning-tint px-2.5 py-1"
    >
      <View className="flex-1">
        <RowText row={row} />
      </View>
      <View className="h-6 w-6 items-center justify-center rounded-full bg-marker">
        <Icon icon={FIX_ICONS[fix.kind]} size={14} color="inverse" />
      </View>
    </ScalePressable>
  );
}
