import { formatLira } from '@kerteriz/shared/locale';
import { ASK_LEVELS, type OfferDetail } from '@kerteriz/shared/negotiation';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, ListGroup, ListRow, ScalePressable, Text } from '../../components/ui';
import { InfoSheet } from '../../components/ui/InfoSheet';
import { useLanguage } from '../../locales';
import { formatSalary } from './formatting';

export function BatnaCard({ offer: { batna, amountType } }: { offer: OfferDetail }): ReactElement {
  const { t } = useTranslation('negotiation');
  const language = useLanguage();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const asks = ASK_LEVELS.map((level) => ({ ...batna.asks[level], label: t(`batna.${level}`) }));
  return (
    <Card variant="hero" className="gap-3">
      <Text role="heading" variant="small" weight="medium" color="primary">
        {batna.title}
      </Text>
      <Text weight="medium" color="inverse">
        {batna.verdict}
      </Text>
      <View className="flex-row flex-wrap justify-between gap-x-2 gap-y-3">
        {asks.map(({ label, averageMonthlyNet, monthlyAmount }) => (
          <View key={label} accessible>
            <Text variant="caption" color="inverse-secondary">
              {label}
            </Text>
            <Text weight="semibold" color="inverse">
              {formatLira(averageMonthlyNet, language)}
            </Text>
            {monthlyAmount !== averageMonthlyNet && (
              <Text variant="caption" color="inverse-secondary">
                {formatSalary({ amountType, monthlyAmount }, language)}
              </Text>
            )}
          </View>
        ))}
      </View>
      <ScalePressable
        onPress={() => setIsSheetOpen(true)}
        containerClassName="-mb-3"
        className="min-h-11 flex-row items-center justify-between border-t border-inverse-surface"
      >
        <Text variant="small" weight="medium" color="inverse" className="shrink">
          {t('batna.reasons')}
        </Text>
        <Icon icon={ChevronRight} size={18} color="inverse-secondary" />
      </ScalePressable>
      <InfoSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('batna.reasons')}
        message={t('batna.unit')}
      >
        <ListGroup>
          {asks.map(({ label, averageMonthlyNet, reason }) => (
            <ListRow key={label} title={`${label}: ${formatLira(averageMonthlyNet, language)}`} subtitle={reason} />
          ))}
        </ListGroup>
      </InfoSheet>
    </Card>
  );
}
