import type { JobKeyword } from '@kerteriz/shared/jobs';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Button, Card, CoachNote, Sheet, Text } from '../../components/ui';

interface KeywordSheetProps {
  keyword: JobKeyword;
  isOpen: boolean;
  onClose: () => void;
}

/** Shows the CV line behind a matched keyword, or what to do about a missing one. */
export function KeywordSheet({ keyword, isOpen, onClose }: KeywordSheetProps): ReactElement {
  const { t } = useTranslation('jobs');
  const { term, importance, isMatched, evidence } = keyword;

  function openCvEditor(): void {
    onClose();
    router.push('/cv-editor');
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={term} message={t(`keywords.explanations.${importance}`)}>
      {isMatched ? (
        <Card variant="filled" className="items-start gap-2">
          <Badge label={t('keywords.matched')} tone="success" />
          <Text>{evidence}</Text>
        </Card>
      ) : (
        <>
          <CoachNote text={`${t('keywords.missing')}. ${t('keywords.missingFix', { term })}`} />
          <Button label={t('keywords.editCv')} onPress={openCvEditor} />
        </>
      )}
    </Sheet>
  );
}
