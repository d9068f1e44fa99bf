import type { CvVersion } from '@kerteriz/shared/cv-studio';
import { formatDate } from '@kerteriz/shared/locale';
import { useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { navigateBack } from '../../../components/navigateBack';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import {
  AdaptiveRow,
  Button,
  IconButton,
  playHaptic,
  ScoreRing,
  SegmentedControl,
  Text,
  useToast,
} from '../../../components/ui';
import { useLanguage } from '../../../locales';
import { CvDocument } from '../CvDocument';
import { ExportButton } from '../ExportButton';
import { useActiveCv, useCvVersion, useRestoreCvVersion } from '../queries';
import { RenameSheet } from './RenameSheet';
import { VersionDiff } from './VersionDiff';

const VIEWS = ['document', 'parent', 'active'] as const;
type VersionView = (typeof VIEWS)[number];

function VersionHeader({ version }: { version: CvVersion }): ReactElement {
  const { t } = useTranslation('cvStudio');
  const language = useLanguage();
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <AdaptiveRow leading={version.report && <ScoreRing score={version.atsScore} label={t('atsScore')} />}>
      <View className="flex-row gap-2">
        <View className="flex-1 justify-center">
          <Text weight="semibold">{version.title}</Text>
          <Text variant="small" color="secondary">
            {t(`versions.origins.${version.origin}`)} · {formatDate(version.createdAt, language, 'dayMonthYear')}
          </Text>
        </View>
        <IconButton icon={Pencil} variant="plain" label={t('versions.rename')} onPress={() => setIsRenaming(true)} />
      </View>
      <RenameSheet version={version} isOpen={isRenaming} onClose={() => setIsRenaming(false)} />
    </AdaptiveRow>
  );
}

function VersionContent({ version, activeId }: { version: CvVersion; activeId: string | undefined }): ReactElement {
  const { t } = useTranslation('cvStudio');
  const [view, setView] = useState<VersionView>('document');
  const baseVersionIds = {
    document: null,
    parent: version.parentId,
    active: [version.id, version.parentId].includes(activeId ?? null) ? null : activeId,
  };
  const options = VIEWS.filter((value) => value === 'document' || baseVersionIds[value]).map((value) => ({
    value,
    label: t(`versions.views.${value}`),
  }));
  const baseVersionId = baseVersionIds[view];
  return (
    <>
      <VersionHeader version={version} />
      {options.length > 1 && (
        <SegmentedControl label={t('versions.title')} options={options} value={view} onChange={setView} />
      )}
      {baseVersionId ? (
        <VersionDiff baseVersionId={baseVersionId} lines={version.lines} />
      ) : (
        <CvDocument lines={version.lines} />
      )}
    </>
  );
}

function RestoreButton({ version, activeId }: { version: CvVersion; activeId: string }): ReactElement {
  const { t } = useTranslation('cvStudio');
  const showToast = useToast();
  const restoreVersion = useRestoreCvVersion();
  // The button stays pressable during the closing transition.
  const isRestored = useRef(false);
  const handlePress = (): void => {
    if (isRestored.current || !restoreVersion(version, activeId)) return;
    isRestored.current = true;
    playHaptic('accept');
    showToast(t('versions.restored'));
    navigateBack();
  };
  return <Button label={t('versions.restore')} icon={RotateCcw} onPress={handlePress} />;
}

export function VersionScreen(): ReactElement {
  const { t } = useTranslation('cvStudio');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCvVersion(id);
  const activeId = useActiveCv().data?.id;
  const version = query.data;
  const isRestorable = version && activeId && activeId !== id && !version.jobId;
  return (
    <Screen
      title={t('versions.title')}
      headerActions={version && <ExportButton cvVersionId={id} />}
      footer={isRestorable && <RestoreButton version={version} activeId={activeId} />}
    >
      <QueryView query={query}>
        {(loadedVersion) => <VersionContent version={loadedVersion} activeId={activeId} />}
      </QueryView>
    </Screen>
  );
}
