import { MAX_CV_LINE_LENGTH } from '@kerteriz/shared/cv';
import type { CvFix, CvVersion } from '@kerteriz/shared/cv-studio';
import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionError } from '../../../components/ActionError';
import { FreeTextField } from '../../../components/forms';
import { CoachButton } from '../../../components/OnlineButton';
import { Button, playHaptic } from '../../../components/ui';
import { useDraft } from '../../../services/storage/useDraft';
import { useAcceptFix } from '../queries';
import { FixActions } from './FixActions';
import { resolveFixAnswer, type FixInput } from './fixAnswer';
import { FixPreview } from './FixPreview';
import { NumberFields } from './NumberFields';
import { PlacementField } from './PlacementField';
import { RewordButton } from './RewordButton';
import { StaleFixAlert } from './StaleFixAlert';

interface FixFormProps {
  cv: CvVersion;
  fix: CvFix;
  onAccepted: (version: CvVersion) => void;
  onDismiss: () => void;
  onPostpone: () => void;
  onClose: () => void;
}

export function FixForm({ cv, fix, onAccepted, onDismiss, onPostpone, onClose }: FixFormProps): ReactElement {
  const { t } = useTranslation('cvStudio');
  const [input, setInput, clearInput] = useDraft<FixInput>(`cvFix:${fix.id}`, {});
  const [isSubmitted, setIsSubmitted] = useState(false);
  const answer = resolveFixAnswer(cv, fix, input);
  const accept = useAcceptFix(fix, onAccepted);
  // The draft is cleared on unmount, so that the fields do not empty while the sheet closes.
  useEffect(() => (accept.data ? clearInput : undefined), [accept.data, clearInput]);

  const editText = (editedText: string): void => setInput({ ...input, editedText });
  const submitAnswer = (): void => {
    setIsSubmitted(true);
    if (answer.isValid) accept.run({ text: answer.text, lineId: answer.lineId });
    else playHaptic('reject');
  };
  const needsPlacement = fix.keyword && !fix.hasRewrite && !input.lineId;
  const textError = isSubmitted && answer.textError ? t(`fix.errors.${answer.textError}`) : undefined;

  return (
    <>
      {fix.keyword && (
        <PlacementField
          cv={cv}
          keyword={fix.keyword}
          lineId={answer.lineId}
          onChange={(lineId) => setInput({ lineId })}
        />
      )}
      {fix.numberPrompt && !answer.isEditing && (
        <NumberFields
          prompt={fix.numberPrompt}
          input={input}
          errors={isSubmitted ? answer.numberErrors : {}}
          onChange={setInput}
          onPostpone={onPostpone}
        />
      )}
      {answer.isEditing ? (
        <FreeTextField
          multiline
          label={t('fix.textLabel')}
          value={answer.text}
          characterLimit={MAX_CV_LINE_LENGTH}
          error={textError}
          onChangeText={editText}
        />
      ) : (
        !needsPlacement && (
          <FixPreview fix={fix} answer={answer} atsScore={cv.atsScore} onEdit={() => editText(answer.text)} />
        )
      )}
      {input.editedText !== undefined && fix.hasRewrite && (
        <Button
          label={t('fix.resetText')}
          icon={RotateCcw}
          variant="ghost"
          size="small"
          className="-my-2 -ml-4 self-start"
          onPress={() => setInput({ ...input, editedText: undefined })}
        />
      )}
      <RewordButton fix={fix} onReworded={editText} />
      {accept.error?.details.reason === 'stale_fix' ? (
        <StaleFixAlert onClose={onClose} />
      ) : (
        <>
          <ActionError action={{ ...accept, retry: submitAnswer }} />
          <FixActions dismissLabel={t('fix.dismiss')} onDismiss={onDismiss}>
            <CoachButton
              label={t('fix.accept')}
              icon={Check}
              className="grow"
              isLoading={accept.isPending}
              isDisabled={needsPlacement}
              onPress={submitAnswer}
            />
          </FixActions>
        </>
      )}
    </>
  );
}
