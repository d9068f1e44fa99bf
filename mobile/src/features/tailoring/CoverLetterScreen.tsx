import { splitWords } from '@kerteriz/shared/text';
import { useLocalSearchParams } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { CopyButton } from '../../components/CopyButton';
import { FreeTextField } from '../../components/forms';
import { CoachButton } from '../../components/OnlineButton';
import { Screen } from '../../components/Screen';
import { Button, CoachNote, IconButton, Sheet } from '../../components/ui';
import { useDraft } from '../../services/storage/useDraft';
import { JobResultView } from './JobResultView';
import { useCoverLetter } from './queries';

const MIN_FIELD_HEIGHT = 180;
/** The header, the coach's note, the hint and the footer. */
const SURROUNDING_HEIGHT = 340;

export function CoverLetterScreen(): ReactElement {
  const { t } = useTranslation(['tailoring', 'common']);
  const { id: jobId } = useLocalSearchParams<{ id: string }>();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const fieldHeight = Math.max(MIN_FIELD_HEIGHT, useWindowDimensions().height - keyboardHeight - SURROUNDING_HEIGHT);
  const [isConfirmOpen, setIsConfirmOpen] = useState(false);
  const [editedText, setEditedText, clearEditedText] = useDraft<string | null>(`cover-letter:${jobId}`, null);
  const { query, action } = useCoverLetter(jobId, clearEditedText);
  const text = editedText ?? query.data?.text ?? '';

  function rewriteLetter(): void {
    setIsConfirmOpen(false);
    action.run();
  }

  const footer = (
    <View className="flex-row gap-2">
      <IconButton icon={RefreshCw} label={t('letter.rewrite')} onPress={() => setIsConfirmOpen(true)} />
      <CopyButton text={text} variant="primary" size="large" className="flex-1" />
    </View>
  );
  return (
    <Screen title={t('letter.title')} footer={query.data && !action.isPending ? footer : undefined}>
      <JobResultView query={query} action={action} icon={Mail} textKey="letter.start">
        {() => (
          <>
            <CoachNote text={t('letter.advice')} />
            <FreeTextField
              label={t('letter.field')}
              isLabelHidden
              multiline
              height={fieldHeight}
              hint={t('letter.hint', { count: splitWords(text).length })}
              value={text}
              onChangeText={setEditedText}
            />
          </>
        )}
      </JobResultView>
      <Sheet
        isOpen={isConfirmOpen}
        onClose={() => setIsConfirmOpen(false)}
        title={t('letter.rewriteTitle')}
        message={t('letter.rewriteMessage')}
      >
        <View className="gap-2">
          <CoachButton label={t('letter.rewrite')} onPress={rewriteLetter} />
          <Button label={t('common:actions.cancel')} variant="secondary" onPress={() => setIsConfirmOpen(false)} />
        </View>
      </Sheet>
    </Screen>
  );
}
