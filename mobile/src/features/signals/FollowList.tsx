import { companyFollowEntity } from '@kerteriz/shared/signals';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AnimatedItem, IconButton, ListGroup, ListRow, Section } from '../../components/ui';
import { useRecords } from '../../services/sync/useRecords';
import { useRecordWriter } from '../../services/sync/useRecordWriter';
import { CompanyTile } from '../tracker/CompanyTile';

export function FollowList(): ReactElement | null {
  const { t } = useTranslation(['signals', 'common']);
  const { data: follows = [], pendingIds } = useRecords(companyFollowEntity);
  const writer = useRecordWriter(companyFollowEntity);
  if (follows.length === 0) return null;

  return (
    <Section title={t('follow.following')} detail={String(follows.length)}>
      <ListGroup>
        {follows.map((follow) => (
          <AnimatedItem key={follow.id}>
            <ListRow
              leading={<CompanyTile company={follow.company} />}
              title={follow.company}
              subtitle={pendingIds.has(follow.id) ? t('common:states.pending') : (follow.tickerCode ?? undefined)}
              trailing={
                <IconButton
                  icon={X}
                  variant="plain"
                  label={t('follow.remove', follow)}
                  onPress={() => writer.deleteRecord(follow, t('follow.removed'))}
                />
              }
            />
          </AnimatedItem>
        ))}
      </ListGroup>
    </Section>
  );
}
