import { router } from 'expo-router';
import GitBranch from 'lucide-react-native/icons/git-branch';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, InlineAlert } from '../../components/ui';
import { useDraft } from '../../services/storage/useDraft';
import { useCvVersions } from '../cv-studio/queries';
import { findParallelVersion } from './versionHistory';

/** Reports a version that an offline edit superseded without including it. */
export function ParallelVersionAlert(): ReactElement | null {
  const { t } = useTranslation(['cvEditor', 'common']);
  const [dismissedId, setDismissedId] = useDraft('dismissedParallelVersion', '');
  const version = findParallelVersion(useCvVersions().data ?? []);
  if (!version || version.id === dismissedId) return null;
  return (
    <InlineAlert icon={GitBranch} title={t('parallel.title')} message={t('parallel.message')}>
      <Button
        label={t('common:actions.close')}
        variant="secondary"
        size="small"
        className="grow"
        onPress={() => setDismissedId(version.id)}
      />
      <Button
        label={t('parallel.open')}
        variant="dark"
        size="small"
        className="grow"
        onPress={() => router.push(`/cv-versions/${version.id}`)}
      />
    </InlineAlert>
  );
}
