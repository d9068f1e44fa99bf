import { MAX_ANSWER_LENGTH, typedAnswerSchema } from '@kerteriz/shared/interview';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { FormTextField, useSchemaForm } from '../../components/forms';
import { Button, playHaptic, ScreenLayout } from '../../components/ui';
import { QuestionPrompt } from './QuestionPrompt';
import type { QuestionProps } from './VoiceQuestion';

/** Leaves the field and its button visible above the keyboard. */
const FIELD_HEIGHT_FRACTION = 0.3;

export function TextQuestion({
  header,
  turn,
  draftName,
  onAnswer,
}: QuestionProps & { draftName: string }): ReactElement {
  const { t } = useTranslation('interview');
  const form = useSchemaForm(typedAnswerSchema, { transcript: '' }, draftName);
  const fieldHeight = FIELD_HEIGHT_FRACTION * useWindowDimensions().height;
  const submitAnswer = form.handleSubmit((answer) => {
    playHaptic('accept');
    onAnswer(answer);
    form.clearDraft();
  });

  return (
    <ScreenLayout {...header} footer={<Button label={t('question.submit')} onPress={submitAnswer} />}>
      <QuestionPrompt turn={turn} variant="heading" />
      <FormTextField
        control={form.control}
        name="transcript"
        label={t('question.answerLabel')}
        placeholder={t('question.answerPlaceholder')}
        characterLimit={MAX_ANSWER_LENGTH}
        height={fieldHeight}
        multiline
      />
    </ScreenLayout>
  );
}
