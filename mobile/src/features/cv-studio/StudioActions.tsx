import { FINISHED_ATS_SCORE, selectQueuedFixes, type CvFix, type CvVersion } from '@kerteriz/shared/cv-studio';
import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, MenuSheet } from '../../components/ui';
import { ExportButton } from './ExportButton';

export const HeaderActions = memo(function HeaderActions({ cv }: { cv: CvVersion }): ReactElement {
  const { t } = useTranslation(['cvStudio', 'common']);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const items = [
    { title: t('edit'), subtitle: t('editHint'), icon: Pencil, onPress: () => router.push('/cv-editor') },
    { title: t('replace'), subtitle: t('replaceHint'), icon: FileUp, onPress: () => router.push('/cv-import') },
  ];
  return (
    <>
      <IconButton icon={Pencil} label={t('common:actions.edit')} onPress={() => setIsMenuOpen(true)} />
      <ExportButton cvVersionId={cv.id} />
      <MenuSheet isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} title={cv.title} items={items} />
    </>
  );
});

/** The one main button: the next fix or, with none left, the step that the verdict names. */
export const MainButton = memo(function MainButton({
  cv,
  onOpenFix,
}: {
  cv: CvVersion;
  onOpenFix: (fix: CvFix) => void;
}): ReactElement {
  const { t } = useTranslation('cvStudio');
  const queuedFixes = selectQueuedFixes(cv.fixes);
  const [nextFix] = queuedFixes;
  const className = 'max-w-full self-center';
  if (nextFix)
    return (
      <Button
        label={t('fixNext')}
        count={queuedFixes.length}
        className={className}
        onPress={() => onOpenFix(nextFix)}
      />
    );
  const isFinished = cv.report && cv.atsScore >= FINISHED_ATS_SCORE;
  return (
    <Button
      label={t(isFinished ? 'tailor' : 'edit')}
      className={className}
      onPress={() => router.push(isFinished ? '/postings/new' : '/cv-editor')}
    />
  );
});
