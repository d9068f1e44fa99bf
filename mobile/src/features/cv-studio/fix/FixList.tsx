import type { CvFix } from '@kerteriz/shared/cv-studio';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AnimatedItem, ListGroup, ListRow } from '../../../components/ui';
import { ScoreDelta } from '../ScoreDelta';

export function FixList({ fixes, onOpenFix }: { fixes: CvFix[]; onOpenFix: (fix: CvFix) => void }): ReactElement {
  const { t } = useTranslation('cvStudio');
  return (
    <ListGroup>
      {fixes.map((fix) => (
        <AnimatedItem key={fix.id}>
          <ListRow
            title={fix.advice}
            subtitle={fix.kind === 'quantify' ? fix.lineText : undefined}
            value={fix.status === 'dismissed' ? t('numbers.dismissed') : undefined}
            badge={fix.status === 'open' && fix.scoreGain > 0 && <ScoreDelta points={fix.scoreGain} />}
            onPress={() => onOpenFix(fix)}
          />
        </AnimatedItem>
      ))}
    </ListGroup>
  );
}
