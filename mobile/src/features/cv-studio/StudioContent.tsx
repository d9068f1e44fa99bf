import type { CvFix, CvVersion } from '@kerteriz/shared/cv-studio';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { memo, useDeferredValue, type ReactElement, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { AdaptiveRow, IconTile, ScoreRing, SegmentedControl, Text, type ScreenScrollView } from '../../components/ui';
import { CvDocument } from './CvDocument';
import { NumbersPane } from './NumbersPane';
import { ScorePane } from './score/ScorePane';
import { SkimPane } from './skim/SkimPane';
import { VersionsPane } from './versions/VersionsPane';

export const STUDIO_TABS = ['ats', 'numbers', 'skim', 'versions'] as const;
export type StudioTab = (typeof STUDIO_TABS)[number];

interface StudioContentProps {
  cv: CvVersion;
  tab: StudioTab;
  scrollRef: RefObject<ScreenScrollView | null>;
  onSelectTab: (tab: StudioTab) => void;
  onOpenFix: (fix: CvFix) => void;
}

const Pane = memo(function Pane({ cv, tab, scrollRef, onOpenFix }: StudioContentProps): ReactElement {
  if (tab === 'versions') return <VersionsPane activeId={cv.id} />;
  if (!cv.report) return <CvDocument lines={cv.lines} />;
  const paneProps = { cv, report: cv.report, onOpenFix };
  if (tab === 'skim') return <SkimPane {...paneProps} scrollRef={scrollRef} />;
  return tab === 'numbers' ? <NumbersPane {...paneProps} /> : <ScorePane {...paneProps} />;
});

/** Mounts the pane in a later render, so that a long CV does not delay a tab switch. */
function DeferredPane(props: StudioContentProps): ReactElement | null {
  const deferredTab = useDeferredValue<StudioTab | null>(props.tab, null);
  return deferredTab && <Pane {...props} tab={deferredTab} />;
}

/** Memoized, so that a refetch with the same result does not render the document again. */
export const StudioContent = memo(function StudioContent(props: StudioContentProps): ReactElement {
  const { cv, tab, onSelectTab } = props;
  const { t } = useTranslation('cvStudio');
  return (
    <>
      <AdaptiveRow
        leading={
          cv.report ? (
            <ScoreRing score={cv.atsScore} label={t('atsScore')} size="large" />
          ) : (
            <IconTile icon={CloudUpload} tone="neutral" />
          )
        }
      >
        <Text weight="semibold">{cv.report ? cv.verdict : t('unscored')}</Text>
      </AdaptiveRow>
      <SegmentedControl
        label={t('title')}
        options={STUDIO_TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
        value={tab}
        onChange={onSelectTab}
      />
      <DeferredPane {...props} />
    </>
  );
});
