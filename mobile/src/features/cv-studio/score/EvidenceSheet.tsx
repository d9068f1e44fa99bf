import { JOB_FUNCTION_LABELS } from '@kerteriz/shared/career';
import { ATS_WEIGHTS, selectQueuedFixes, type AtsComponent } from '@kerteriz/shared/cv-studio';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, ListGroup, ListRow, Sheet, Text } from '../../../components/ui';
import { useLanguage } from '../../../locales';
import { FixList } from '../fix/FixList';
import type { PaneProps } from '../paneProps';
import { KeywordEvidence } from './KeywordEvidence';
import { QuantifiedLines } from './QuantifiedLines';

function StructureEvidence({ report }: PaneProps): ReactElement {
  const { t } = useTranslation('cvStudio');
  return (
    <ListGroup>
      {report.structure.map(({ check, isPassed, maxPoints }) => (
        <ListRow
          key={check}
          leading={<Icon icon={isPassed ? Check : X} color={isPassed ? 'success' : 'warning'} />}
          title={t(`score.checks.${check}`)}
          value={`${isPassed ? maxPoints : 0}/${maxPoints}`}
        />
      ))}
    </ListGroup>
  );
}

function QuantificationEvidence({ cv, report, onOpenFix }: PaneProps): ReactElement {
  return (
    <>
      <FixList fixes={selectQueuedFixes(cv.fixes).filter(({ kind }) => kind === 'quantify')} onOpenFix={onOpenFix} />
      <QuantifiedLines cv={cv} report={report} />
    </>
  );
}

function ReadabilityEvidence({ cv, report, onOpenFix }: PaneProps): ReactElement {
  const { t } = useTranslation('cvStudio');
  if (report.readability.length === 0) {
    return (
      <Text weight="medium">
        {t(report.points.readability < ATS_WEIGHTS.readability ? 'score.tooFewBullets' : 'score.noIssues')}
      </Text>
    );
  }
  return (
    <ListGroup>
      {report.readability.map(({ lineId, issue }) => {
        const fix = cv.fixes.find((candidate) => candidate.kind === 'clarity' && candidate.lineId === lineId);
        const line = cv.lines.find(({ id }) => id === lineId);
        return (
          <ListRow
            key={lineId}
            title={t(`score.issues.${issue}`)}
            subtitle={line?.text}
            onPress={fix && (() => onOpenFix(fix))}
          />
        );
      })}
    </ListGroup>
  );
}

const EVIDENCE_VIEWS: Record<AtsComponent, ComponentType<PaneProps>> = {
  keywords: KeywordEvidence,
  structure: StructureEvidence,
  quantification: QuantificationEvidence,
  readability: ReadabilityEvidence,
};

interface EvidenceSheetProps extends PaneProps {
  /** Null closes the sheet. */
  component: AtsComponent | null;
  onClose: () => void;
}

/** Shows how one component of the score was earned. */
export function EvidenceSheet({ component: openComponent, onClose, ...paneProps }: EvidenceSheetProps): ReactElement {
  const { t } = useTranslation('cvStudio');
  const language = useLanguage();
  const component = openComponent ?? 'keywords';
  const { points, jobFunction, keywords, quantification } = paneProps.report;
  const Evidence = EVIDENCE_VIEWS[component];
  return (
    <Sheet
      isOpen={openComponent !== null}
      onClose={onClose}
      title={`${t(`score.components.${component}`)} · ${points[component]}/${ATS_WEIGHTS[component]}`}
      message={t(`score.methods.${component}`, {
        ...quantification,
        jobFunction: JOB_FUNCTION_LABELS[jobFunction][language],
        keywordCount: keywords.targetCount,
      })}
    >
      <Evidence {...paneProps} />
    </Sheet>
  );
}
