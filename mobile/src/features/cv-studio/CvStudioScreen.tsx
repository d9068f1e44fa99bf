import type { CvFix } from '@kerteriz/shared/cv-studio';
import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { CoachNote, type ScreenScrollView } from '../../components/ui';
import { ParallelVersionAlert } from '../cv-editor/ParallelVersionAlert';
import { CvImportPanel } from '../cv-files/CvImportPanel';
import { FixSheet, type FixSheetHandle } from './fix/FixSheet';
import { useActiveCv } from './queries';
import { HeaderActions, MainButton } from './StudioActions';
import { STUDIO_TABS, StudioContent, type StudioTab } from './StudioContent';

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

function selectTab(tab: StudioTab): void {
  router.setParams({ tab });
}

/** The CV tab. `tab` selects a pane and `fixId` opens a fix. */
export function CvStudioScreen(): ReactElement {
  const { t } = useTranslation('cvStudio');
  const params = useLocalSearchParams<{ tab?: string }>();
  const query = useActiveCv();
  const scrollRef = useRef<ScreenScrollView>(null);
  const cv = query.data;
  const tab = STUDIO_TABS.find((name) => name === params.tab) ?? 'ats';
  const fixSheetRef = useRef<FixSheetHandle>(null);
  const openFix = useCallback((fix: CvFix) => fixSheetRef.current?.openFix(fix), []);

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
            <StudioContent cv={activeCv} tab={tab} scrollRef={scrollRef} onSelectTab={selectTab} onOpenFix={openFix} />
          ) : (
            <CoachNote text={t('noCv')} />
          )
        }
      </QueryView>
      <FirstImportPanel isVisible={cv === null} />
      <FixSheet ref={fixSheetRef} cv={cv} />
    </Screen>
  );
}
