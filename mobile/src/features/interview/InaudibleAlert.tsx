import type { MockSession } from '@kerteriz/shared/interview';
import { formatList } from '@kerteriz/shared/locale';
import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, InlineAlert } from '../../components/ui';
import { useLanguage } from '../../locales';

interface InaudibleAlertProps {
  session: MockSession;
  onReopenTurns: (turnIndexes: number[]) => void;
  onSkip: () => void;
}

export function InaudibleAlert({ session, onReopenTurns, onSkip }: InaudibleAlertProps): ReactElement {
  const { t } = useTranslation('interview');
  const turnIndexes = session.turns.flatMap(({ status }, index) => (status === 'inaudible' ? index : []));
  const numbers = formatList(
    turnIndexes.map((index) => String(index + 1)),
    useLanguage(),
  );
  return (
    <InlineAlert icon={MicOff} title={t('grading.inaudibleTitle', { numbers })} message={t('grading.inaudibleMessage')}>
      {session.turns.some(({ status }) => status === 'answered') && (
        <Button label={t('grading.skip')} variant="secondary" size="small" className="grow" onPress={onSkip} />
      )}
      <Button
        label={t('grading.answerAgain')}
        variant="dark"
        size="small"
        className="grow"
        onPress={() => onReopenTurns(turnIndexes)}
      />
    </InlineAlert>
  );
}
