import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '../../components/ui';

export function MissingCvCard(): ReactElement {
  const { t } = useTranslation('home');
  return (
    <ListGroup>
      <ListRow
        icon={FileUp}
        iconTone="primary"
        title={t('ats.noCvTitle')}
        subtitle={t('ats.noCvMessage')}
        onPress={() => router.push('/cv-import')}
      />
    </ListGroup>
  );
}
