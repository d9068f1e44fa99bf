import type { CaseAttemptSummary } from '@kerteriz/shared/cases';
import { formatDate } from '@kerteriz/shared/locale';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, ScoreRing } from '../../components/ui';
import { useLanguage } from '../../locales';

export function AttemptRow({ attempt }: { attempt: CaseAttemptSummary }): ReactElement {
  const { t } = useTranslation('cases');
  const date = formatDate(attempt.createdAt, useLanguage());
  return (
    <ListRow
      title={attempt.title}
      subtitle={`${date} · ${t('title')}`}
      leading={<ScoreRing score={attempt.grade} label={t('grade')} size="small" />}
      onPress={() => router.push(`/case-attempts/${attempt.id}`)}
    />
  );
}
