import { formatPercent } from '@kerteriz/shared/locale';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScoreRing } from '../../components/ui';
import { useLanguage } from '../../locales';

export function MatchRing({ score, size }: { score: number; size: 'small' | 'large' }): ReactElement {
  const { t } = useTranslation('jobs');
  const language = useLanguage();
  return (
    <ScoreRing score={score} size={size} label={t('match')} formatScore={(value) => formatPercent(value, language)} />
  );
}
