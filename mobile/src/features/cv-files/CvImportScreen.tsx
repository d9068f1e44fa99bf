import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { PageIntro, useToast } from '../../components/ui';
import { useActiveCv } from '../cv-studio/queries';
import { CvImportPanel } from './CvImportPanel';
import type { ImportedCv } from './queries';

export function CvImportScreen(): ReactElement {
  const { t } = useTranslation('cvFiles');
  const showToast = useToast();
  const intro = useActiveCv().data ? 'replace' : 'first';

  const closeScreen = ({ atsScore }: ImportedCv): void => {
    showToast(t('screen.imported', { score: atsScore }));
    if (router.canGoBack()) router.back();
    else router.replace('/cv');
  };
  return (
    <Screen title={t('screen.title')}>
      <PageIntro title={t(`screen.${intro}Title`)} message={t(`screen.${intro}Message`)} />
      <CvImportPanel onImported={closeScreen} />
    </Screen>
  );
}
