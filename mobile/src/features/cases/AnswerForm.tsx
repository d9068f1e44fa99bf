import { caseAttemptInputSchema, MAX_CASE_ANSWER_LENGTH, type PracticeCase } from '@kerteriz/shared/cases';
import { router } from 'expo-router';
import Table from 'lucide-react-native/icons/table-2';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionError } from '../../components/ActionError';
import { FormTextField, useSchemaForm } from '../../components/forms';
import { CoachButton } from '../../components/OnlineButton';
import { Screen } from '../../components/Screen';
import { IconButton, Sheet, type ScreenScrollView } from '../../components/ui';
import { getDraftName } from './answerDraft';
import { CaseBrief } from './CaseBrief';
import { ExhibitTable } from './ExhibitTable';
import { useGradeAnswer } from './queries';
import { splitPrompt } from './splitPrompt';

const answerFormSchema = caseAttemptInputSchema.pick({ answer: true });

export function AnswerForm({ practiceCase }: { practiceCase: PracticeCase }): ReactElement {
  const { t } = useTranslation('cases');
  const { id: caseId, exhibit } = practiceCase;
  const [isExhibitOpen, setIsExhibitOpen] = useState(false);
  const scrollRef = useRef<ScreenScrollView>(null);
  const form = useSchemaForm(answerFormSchema, { answer: '' }, getDraftName(caseId));
  const grading = useGradeAnswer(({ id }) => {
    form.clearDraft();
    router.replace(`/case-attempts/${id}`);
  });
  const submitAnswer = (): Promise<void> =>
    form.handleSubmit(
      ({ answer }) => grading.run({ caseId, answer }),
      () => scrollRef.current?.scrollToEnd(),
    )();

  return (
    <Screen
      title={t('title')}
      scrollRef={scrollRef}
      headerActions={<IconButton icon={Table} label={t('answer.showExhibit')} onPress={() => setIsExhibitOpen(true)} />}
      footer={
        <>
          <ActionError action={{ ...grading, retry: submitAnswer }} />
          <CoachButton label={t('answer.submit')} isLoading={grading.isPending} onPress={submitAnswer} />
        </>
      }
    >
      <CaseBrief practiceCase={practiceCase} />
      <FormTextField
        control={form.control}
        name="answer"
        label={t('answer.label')}
        placeholder={t('answer.placeholder')}
        multiline
        readOnly={grading.isPending}
        height={200}
        characterLimit={MAX_CASE_ANSWER_LENGTH}
      />
      <Sheet
        isOpen={isExhibitOpen}
        onClose={() => setIsExhibitOpen(false)}
        title={exhibit.title}
        message={splitPrompt(practiceCase).question}
      >
        <ExhibitTable rows={exhibit.rows} />
      </Sheet>
    </Screen>
  );
}
