import Hash from 'lucide-react-native/icons/hash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineAlert, Meter, Section } from '../../components/ui';
import { FixList } from './fix/FixList';
import type { PaneProps } from './paneProps';
import { QuantifiedLines } from './score/QuantifiedLines';

export function NumbersPane({ cv, report, onOpenFix }: PaneProps): ReactElement {
  const { t } = useTranslation('cvStudio');
  const { quantifiedCount, targetCount } = report.quantification;
  const numberFixes = cv.fixes.filter(({ kind }) => kind === 'quantify');
  return (
    <>
      <Meter
        label={t('numbers.progress')}
        valueText={`${quantifiedCount}/${targetCount}`}
        fraction={quantifiedCount / targetCount}
        color={quantifiedCount < targetCount ? 'marker' : 'foreground'}
      />
      {numberFixes.length > 0 ? (
        <Section title={t('numbers.questions')} detail={String(numberFixes.length)}>
          <FixList fixes={numberFixes} onOpenFix={onOpenFix} />
        </Section>
      ) : (
        <InlineAlert
          icon={Hash}
          tone="neutral"
          title={t('numbers.noQuestions')}
          message={t('numbers.noQuestionsHint')}
        />
      )}
      {quantifiedCount > 0 && (
        <Section title={t('numbers.quantified')}>
          <QuantifiedLines cv={cv} report={report} />
        </Section>
      )}
    </>
  );
}
