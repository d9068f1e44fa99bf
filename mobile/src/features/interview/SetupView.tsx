import {
  mockModeSchema,
  mockSessionInputSchema,
  POSTING_SET_ID,
  type MockMode,
  type MockSessionSummary,
  type QuestionSet,
} from '@kerteriz/shared/interview';
import type { Application } from '@kerteriz/shared/tracker';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionError } from '../../components/ActionError';
import { FormTextField, useSchemaForm } from '../../components/forms';
import { CoachButton } from '../../components/OnlineButton';
import { Screen } from '../../components/Screen';
import { Field, SegmentedControl, SelectField, useIsLargeText, type ChoiceGroupProps } from '../../components/ui';
import { useLanguageChoices } from '../../components/useLanguageChoices';
import { useLanguage } from '../../locales';
import { useStartSession } from './queries';
import { CompletedSessions, UnfinishedSessions } from './SessionHistory';
import { SetupIntro } from './SetupIntro';
import { useQuestionSetChoices } from './useQuestionSetChoices';
import { useVoiceAllowance } from './useVoiceAllowance';

const roleFormSchema = mockSessionInputSchema.pick({ role: true });

interface SetupViewProps {
  sets: QuestionSet[];
  sessions: MockSessionSummary[];
  application?: Application;
  defaultRole: string;
}

function SegmentedField<Value extends string>(props: ChoiceGroupProps<Value>): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Field label={props.label} className={isLargeText ? 'w-full' : 'grow basis-36'}>
      <SegmentedControl {...props} />
    </Field>
  );
}

export function SetupView({ sets, sessions, application, defaultRole }: SetupViewProps): ReactElement {
  const { t } = useTranslation('interview');
  const languageChoices = useLanguageChoices();
  const appLanguage = useLanguage();
  const allowance = useVoiceAllowance();
  const { choices, defaultId } = useQuestionSetChoices(sets, application);
  const [questionSetId = defaultId, setQuestionSetId] = useState<string>();
  const defaultMode = allowance.isOffered && allowance.remainingCount > 0 ? 'voice' : 'text';
  const [mode = defaultMode, setMode] = useState<MockMode>();
  const [language, setLanguage] = useState(appLanguage);
  const form = useSchemaForm(roleFormSchema, { role: defaultRole });

  const start = useStartSession(({ id }) => router.push(`/interview/${id}`));
  const posting = questionSetId === POSTING_SET_ID ? application : undefined;
  const startSession = form.handleSubmit(({ role }) =>
    start.run({ role, questionSetId, mode, language, applicationId: posting?.id }),
  );

  return (
    <Screen
      title={t('title')}
      footer={
        <>
          <ActionError action={{ ...start, retry: startSession }} />
          <CoachButton label={t(`setup.start.${mode}`)} isLoading={start.isPending} onPress={startSession} />
        </>
      }
    >
      <SetupIntro allowance={allowance} company={posting?.company} />
      <UnfinishedSessions sessions={sessions} />
      <FormTextField
        control={form.control}
        name="role"
        label={t('setup.role')}
        placeholder={t('setup.rolePlaceholder')}
        autoCapitalize="words"
        textContentType="jobTitle"
      />
      <SelectField
        label={t('setup.questionSet')}
        hint={sets.find(({ id }) => id === questionSetId)?.description[appLanguage]}
        options={choices}
        value={questionSetId}
        onChange={setQuestionSetId}
      />
      <View className="flex-row flex-wrap gap-3">
        <SegmentedField label={t('setup.language')} options={languageChoices} value={language} onChange={setLanguage} />
        {allowance.isOffered && (
          <SegmentedField
            label={t('setup.mode')}
            options={mockModeSchema.options.map((value) => ({ value, label: t(`modes.${value}`) }))}
            value={mode}
            onChange={setMode}
          />
        )}
      </View>
      <CompletedSessions sessions={sessions} />
    </Screen>
  );
}
