import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '../../components/ui';

export function ClosedListRow({ count, onOpen }: { count: number; onOpen?: () => void }): ReactElement {
  const { t } = useTranslation('tracker');
  function openClosedList(): void {
    onOpen?.();
    router.push('/applications/closed');
  }
  return (
    <ListGroup>
      <ListRow icon={Archive} title={t('closed.title')} value={String(count)} onPress={openClosedList} />
    </ListGroup>
  );
}
