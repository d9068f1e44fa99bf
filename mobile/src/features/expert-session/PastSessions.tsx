import type { ExpertSession } from '@kerteriz/shared/expert-session';
import { formatDate } from '@kerteriz/shared/locale';
import { truncateText } from '@kerteriz/shared/text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../components/PagedList';
import { ListRow, Section } from '../../components/ui';
import { useLanguage } from '../../locales';

const MAX_TOPIC_PREVIEW_LENGTH = 120;

export function PastSessions({ sessions }: { sessions: ExpertSession[] }): ReactElement | null {
  const { t } = useTranslation('expertSession');
  const language = useLanguage();
  if (sessions.length === 0) return null;
  return (
    <Section title={t('history')}>
      <PagedList items={sessions} initialCount={3}>
        {({ createdAt, topic, status }) => (
          <ListRow
            title={`${formatDate(createdAt, language, 'dayMonthYear')} · ${t(`statuses.${status}`)}`}
            subtitle={truncateText(topic, MAX_TOPIC_PREVIEW_LENGTH)}
          />
        )}
      </PagedList>
    </Section>
  );
}
