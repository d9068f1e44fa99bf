import { webUrlSchema } from '@kerteriz/shared/api';
import { truncateText } from '@kerteriz/shared/text';
import type { Application } from '@kerteriz/shared/tracker';
import { router } from 'expo-router';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Radar from 'lucide-react-native/icons/radar';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '../../../components/ui';
import { useOpenLink } from '../../../components/useOpenLink';
import { useLinkedJob } from '../queries';

const MAX_URL_LABEL_LENGTH = 48;

export function RelatedLinks({ application }: { application: Application }): ReactElement {
  const { t } = useTranslation('tracker');
  const openLink = useOpenLink();
  const job = useLinkedJob(application);
  const sourceUrl = webUrlSchema.safeParse(application.sourceUrl).data;
  return (
    <ListGroup>
      {job && (
        <ListRow icon={ScanSearch} title={t('detail.posting')} onPress={() => router.push(`/postings/${job.id}`)} />
      )}
      {sourceUrl !== undefined && (
        <ListRow
          role="link"
          icon={ExternalLink}
          title={t('detail.source')}
          subtitle={truncateText(sourceUrl.replace(/^https?:\/\/(www\.)?/i, ''), MAX_URL_LABEL_LENGTH)}
          onPress={() => openLink(sourceUrl)}
        />
      )}
      {application.company !== '' && (
        <ListRow
          icon={Radar}
          title={t('detail.signals')}
          onPress={() => router.push({ pathname: '/signals', params: { company: application.company } })}
        />
      )}
    </ListGroup>
  );
}
