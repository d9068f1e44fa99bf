import { formatLira } from '@kerteriz/shared/locale';
import { ASK_LEVELS, type OfferDetail } from '@kerteriz/shared/negotiation';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Card,
  Icon,
  InfoSheet,
  ListGroup,
  ListRow,
  ScalePressable,
  Text,
  useIsNarrowScreen,
} from '../../components/ui';
import { useLanguage } from '../../locales';
import { formatSalary } from './formatting';

/** Three amounts with more digits do not fit in one row. */
const MAX_SINGLE_ROW_AMOUNT = 999_999;

function AskFigures({ offer: { batna, amountType } }: { offer: OfferDetail }): ReactElement {
  const { t } = useTranslation('negotiation');
  const language = useLanguage();
  const isStacked = useIsNarrowScreen() || batna.asks.opening.monthlyAmount > MAX_SINGLE_ROW_AMOUNT;
  return (
    <View className={`gap-3 ${isStacked ? '' : 'flex-row flex-wrap justify-between'}`}>
      {ASK_LEVELS.map((level) => {
        const { averageMonthlyNet, monthlyAmount } = batna.asks[level];
        return (
          <View
            key={level}
            accessible
            className={isStacked ? 'flex-row flex-wrap items-center justify-between gap-x-3' : ''}
          >
            <Text variant={isStacked ? 'small' : 'caption'} color="inverse-secondary">
              {t(`batna.${level}`)}
            </Text>
            <View className={isStacked ? 'grow items-end' : ''}>
              <Text variant="heading" color="inverse">
                {formatLira(averageMonthlyNet, language)}
              </Text>
              {monthlyAmount !== averageMonthlyNet && (
                <Text variant="caption" color="inverse-secondary">
                  {formatSalary({ amountType, monthlyAmount }, language)}
                </Text>
              )}
            </View>
          </View>
        );
      })}
    </View>
  );
}

export function BatnaCard({ offer }: { offer: OfferDetail }): ReactElement {
  const { t } = useTranslation('negotiation');
  const language = useLanguage();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { batna } = offer;
  return (
    <Card variant="hero" className="gap-3">
      <Text role="heading" variant="small" weight="medium" color="primary">
        {batna.title}
      </Text>
      <Text weight="medium" color="inverse">
        {batna.verdict}
      </Text>
      <AskFigures offer={offer} />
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
          {ASK_LEVELS.map((level) => (
            <ListRow
              key={level}
              title={`${t(`batna.${level}`)}: ${formatLira(batna.asks[level].averageMonthlyNet, language)}`}
              subtitle={batna.asks[level].reason}
            />
          ))}
        </ListGroup>
      </InfoSheet>
    </Card>
  );
}
