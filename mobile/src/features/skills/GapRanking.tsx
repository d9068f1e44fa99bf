import { calculateGapScore, GAP_FACTOR_NAMES, type Skill } from '@kerteriz/shared/skills';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../components/PagedList';
import { CoachNote, InfoSheet, ListGroup, ListRow, Section, Text } from '../../components/ui';
import { GapRow } from './GapRow';
import { NoGapsView } from './NoGapsView';
import { useSkills } from './queries';

interface GapRankingProps {
  /** In rank order. */
  gaps: Skill[];
  onEdit: (id: string) => void;
}

export function GapRanking({ gaps, onEdit }: GapRankingProps): ReactElement {
  const { t } = useTranslation('skills');
  const { pendingIds } = useSkills();
  const [isFormulaOpen, setIsFormulaOpen] = useState(false);
  const [topGap] = gaps;
  if (!topGap) return <NoGapsView />;

  const advice = [
    t('gaps.start', { name: topGap.name }),
    topGap.reason,
    t('gaps.duration', { count: topGap.weeksToBridge }),
  ];
  return (
    <>
      <CoachNote text={advice.filter(Boolean).join(' ')} />
      <Section title={t('gaps.title')} detail={t('formula.open')} onDetailPress={() => setIsFormulaOpen(true)}>
        <PagedList items={gaps} initialCount={4}>
          {(gap, index) => (
            <GapRow
              gap={gap}
              rank={index + 1}
              topScore={calculateGapScore(topGap)}
              isPending={pendingIds.has(gap.id)}
              onPress={() => onEdit(gap.id)}
            />
          )}
        </PagedList>
        {gaps.some(({ estimatedFactors }) => estimatedFactors.length > 0) && (
          <Text variant="caption" color="secondary">
            {t('gaps.estimateNote')}
          </Text>
        )}
      </Section>
      <InfoSheet
        isOpen={isFormulaOpen}
        onClose={() => setIsFormulaOpen(false)}
        title={t('formula.title')}
        message={t('formula.message')}
      >
        <ListGroup>
          {GAP_FACTOR_NAMES.map((name) => (
            <ListRow key={name} title={t(`factors.${name}`)} subtitle={t(`formula.${name}`)} />
          ))}
        </ListGroup>
      </InfoSheet>
    </>
  );
}
