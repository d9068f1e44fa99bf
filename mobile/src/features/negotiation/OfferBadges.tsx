import { formatDate, getIstanbulDate } from '@kerteriz/shared/locale';
import type { Offer } from '@kerteriz/shared/negotiation';
import type { BandPosition } from '@kerteriz/shared/pay';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/ui';
import { useLanguage } from '../../locales';
import type { Tone } from '../../theme';

const POSITION_TONES: Record<BandPosition, Tone> = { below: 'warning', inside: 'tint', above: 'success' };

export function OfferBadges({ offer: { kind, bandPosition, deadline } }: { offer: Offer }): ReactElement {
  const { t } = useTranslation('negotiation');
  const language = useLanguage();
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {kind === 'raise' && <Badge tone="teal" label={t('raiseTitle')} />}
      <Badge tone={POSITION_TONES[bandPosition]} label={t(`position.${bandPosition}`)} />
      {deadline !== null && (
        <Badge
          icon={Clock}
          label={
            deadline < getIstanbulDate(new Date())
              ? t('expired')
              : t('deadline', { date: formatDate(deadline, language) })
          }
        />
      )}
    </View>
  );
}
