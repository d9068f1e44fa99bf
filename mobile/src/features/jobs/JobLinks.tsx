import type { JobDetail } from '@kerteriz/shared/jobs';
import { router } from 'expo-router';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FileText from 'lucide-react-native/icons/file-text';
import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, Sheet, Text } from '../../components/ui';
import { useOpenLink } from '../../components/useOpenLink';

export function JobLinks({ job }: { job: JobDetail }): ReactElement {
  const { t } = useTranslation('jobs');
  const openLink = useOpenLink();
  const [isTextOpen, setIsTextOpen] = useState(false);
  const { sourceUrl } = job;
  return (
    <>
      <ListGroup>
        {job.hasCv && (
          <ListRow
            icon={Mail}
            title={t('detail.coverLetter')}
            onPress={() => router.push(`/postings/${job.id}/cover-letter`)}
          />
        )}
        <ListRow icon={FileText} title={t('detail.postingText')} onPress={() => setIsTextOpen(true)} />
        {sourceUrl ? (
          <ListRow icon={ExternalLink} role="link" title={t('detail.openSource')} onPress={() => openLink(sourceUrl)} />
        ) : null}
      </ListGroup>
      <Sheet isOpen={isTextOpen} onClose={() => setIsTextOpen(false)} title={t('detail.postingText')}>
        <Text variant="small" selectable>
          {job.postingText}
        </Text>
      </Sheet>
    </>
  );
}
