import type { MockSessionSummary } from '@kerteriz/shared/interview';
import { formatDate } from '@kerteriz/shared/locale';
import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile, ListRow, ScoreRing } from '../../components/ui';
import { useLanguage } from '../../locales';

/** Opens a session's verdict, or resumes it when it is unfinished. */
export function SessionRow({ session }: { session: MockSessionSummary }): ReactElement {
  const { t } = useTranslation('interview');
  const language = useLanguage();
  const { id, title, score, mode, questionCount, createdAt } = session;
  return (
    <ListRow
      title={title[language]}
      subtitle={t('history.summary', {
        date: formatDate(createdAt, language),
        count: questionCount,
        mode: t(`modes.${mode}`),
      })}
      leading={
        score === null ? (
          <IconTile icon={Play} tone="dark" />
        ) : (
          <ScoreRing score={score} label={t('verdict.score')} size="small" />
        )
      }
      onPress={() => router.push(`/interview/${id}`)}
    />
  );
}
