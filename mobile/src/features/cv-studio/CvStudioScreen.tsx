import type { CvFix } from '@kerteriz/shared/cv-studio';
import { router, useLocalSearchParams } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { PageIntro, type ScreenScrollView } from '../../components/ui';
import { ParallelVersionAlert } from '../cv-editor/ParallelVersionAlert';
import { CvImportPanel } from '../cv-files/CvImportPanel';
import { FixSheet, type FixSelection } from './fix/FixSheet';
import { useActiveCv } from './queries';
import { HeaderActions, MainButton } from './StudioActions';
import { STUDIO_TABS, StudioContent } from './StudioContent';

/** Stays mounted after the CV appears, until the user has read the panel's notice of what the import removed. */
function FirstImportPanel({ isVisible }: { isVisible: boolean }): ReactElement | null {
  const [isMounted, setIsMounted] = useState(isVisible);
  if (isVisible && !isMounted) setIsMounted(true);
  if (!isMounted) return null;
  return (
    <View style={{ display: isVisible ? 'flex' : 'none' }}>
      <CvImportPanel onImported={() => setIsMounted(false)} />
    </View>
  );
}

/** The CV tab. `tab` selects a pane and `fixId` opens a fix. */
export function CvStudioScreen(): ReactElement {
  const { t } = useTranslation('cvStudio');
  const params = useLocalSearchParams<{ tab?: string; fixId?: string }>();
  const query = useActiveCv();
  const scrollRef = useRef<ScreenScrollView>(null);
  const [selection, setSelection] = useState<FixSelection | null>(null);

  const cv = query.data;
  const tab = STUDIO_TABS.find((name) => name === params.tab) ?? 'ats';
  const linkedFix = cv?.fixes.find(({ id, status }) => id === params.fixId && status === 'open');
  const openFix = (fix: CvFix): void => setSelection(cv ? { cv, fix } : null);
  const closeFix = (): void => {
    setSelection(null);
    if (params.fixId) router.setParams({ fixId: undefined });
  };

  return (
    <Screen
      isTab
      title={t('title')}
      scrollRef={scrollRef}
      headerActions={cv && <HeaderActions cv={cv} />}
      footer={cv && <MainButton cv={cv} onOpenFix={openFix} />}
    >
      <ParallelVersionAlert />
      <QueryView query={query}>
        {(activeCv) =>
          activeCv ? (
            <StudioContent
              cv={activeCv}
              tab={tab}
              scrollRef={scrollRef}
              onSelectTab={(name) => router.setParams({ tab: name })}
              onOpenFix={openFix}
            />
          ) : (
            <PageIntro title={t('empty.title')} message={t('empty.message')} />
          )
        }
      </QueryView>
      <FirstImportPanel isVisible={cv === null} />
      <FixSheet selection={selection ?? (cv && linkedFix ? { cv, fix: linkedFix } : null)} onClose={closeFix} />
    </Screen>
  );
}
