import { formatLira } from '@kerteriz/shared/locale';
import type { Offer } from '@kerteriz/shared/negotiation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Section } from '../../components/ui';
import { useLanguage } from '../../locales';
import { FigureRow } from '../pay/FigureRow';

export const PACKAGE_COMPONENTS = ['salary', 'extraPayments', 'bonus', 'mealCard', 'transport'] as const;

export function PackageCard({ offer }: { offer: Offer }): ReactElement {
  const { t } = useTranslation('negotiation');
  const language = useLanguage();
  const { annualPackage } = offer;
  return (
    <Section title={t('package.title')} detail={t('package.fullYear')}>
      <Card className="gap-2">
        {PACKAGE_COMPONENTS.filter((name) => annualPackage[name] > 0).map((name) => (
          <FigureRow key={name} label={t(`package.${name}`)} value={formatLira(annualPackage[name], language)} />
        ))}
        <FigureRow isTotal label={t('package.total')} value={formatLira(annualPackage.total, language)} />
        <View className="my-1 h-px bg-border" />
        <FigureRow
          label={t('package.healthInsurance')}
          value={t(offer.hasHealthInsurance ? 'package.included' : 'package.notIncluded')}
        />
        <FigureRow label={t('package.raises')} value={String(offer.raisesPerYear)} />
      </Card>
    </Section>
  );
}
