import { formatDate, formatNumber, type Language } from '@kerteriz/shared/locale';
import type { PayBand } from '@kerteriz/shared/pay';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, InfoSheet, ListGroup, ListRow, ScalePressable, Text } from '../../components/ui';
import { useLanguage } from '../../locales';
import { formatBandQuery } from './careerChoices';

const MIN_RELIABLE_SAMPLE_SIZE = 30;

function formatPeriod(period: string, language: Language): string {
  return period.includes('-') ? formatDate(period, language, 'monthYear') : period;
}

/** Names the band's basis, and opens its source, date and method. */
export function BandSourceButton({ band }: { band: PayBand }): ReactElement {
  const { t } = useTranslation('pay');
  const language = useLanguage();
  const [isOpen, setIsOpen] = useState(false);
  const basis = t(`source.basis.${band.basis}`);
  return (
    <>
      <ScalePressable
        aria-label={t('source.open', { basis })}
        onPress={() => setIsOpen(true)}
        containerClassName="-my-2.5"
        className="min-h-11 justify-center"
      >
        <Badge icon={Info} label={basis} />
      </ScalePressable>
      <InfoSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('source.title')}
        message={formatBandQuery(band, language)}
      >
        <Text>{t(`source.method.${band.basis}`)}</Text>
        <ListGroup>
          <ListRow title={t('source.name')} subtitle={band.source[language]} />
          <ListRow title={t('source.period')} value={formatPeriod(band.sourcePeriod, language)} />
          {band.sampleSize !== null && (
            <ListRow
              title={t('source.sampleSize')}
              subtitle={band.sampleSize < MIN_RELIABLE_SAMPLE_SIZE ? t('source.smallSample') : undefined}
              value={formatNumber(band.sampleSize, language)}
            />
          )}
          <ListRow title={t('source.priceMonth')} value={formatPeriod(band.priceMonth, language)} />
          <ListRow title={t('source.payrollYear')} value={String(band.payrollYear)} />
        </ListGroup>
        <Text variant="small" color="secondary">
          {t('source.caveat')}
        </Text>
      </InfoSheet>
    </>
  );
}
