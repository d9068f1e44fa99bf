import { MAX_POSTING_LENGTH } from '@kerteriz/shared/jobs';
import { router } from 'expo-router';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Eraser from 'lucide-react-native/icons/eraser';
import Link from 'lucide-react-native/icons/link';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionError } from '../../components/ActionError';
import { FormTextField } from '../../components/forms';
import { CoachButton } from '../../components/OnlineButton';
import { Screen } from '../../components/Screen';
import { Button, CoachNote } from '../../components/ui';
import { useCreateJob } from './queries';
import { usePostingForm } from './usePostingForm';

const TEXT_FIELD_HEIGHT = 260;

export function NewPostingScreen(): ReactElement {
  const { t } = useTranslation('jobs');
  const { form, pasteFromClipboard, clearValues } = usePostingForm();
  const hasText = useWatch({ control: form.control, name: 'postingText', compute: Boolean });
  const createJob = useCreateJob((job) => {
    form.clearDraft();
    router.replace(`/postings/${job.id}`);
  });
  const submitForm = form.handleSubmit((request) => createJob.run(request));

  return (
    <Screen
      title={t('new.title')}
      footer={
        <>
          <ActionError action={{ ...createJob, retry: submitForm }} />
          <CoachButton label={t('new.analyze')} isLoading={createJob.isPending} onPress={submitForm} />
        </>
      }
    >
      <CoachNote text={t('new.message')} />
      <View className="flex-row flex-wrap gap-2">
        <Button label={t('new.paste')} icon={ClipboardPaste} variant="dark" size="small" onPress={pasteFromClipboard} />
        {hasText && (
          <Button label={t('new.clear')} icon={Eraser} variant="secondary" size="small" onPress={clearValues} />
        )}
      </View>
      <FormTextField
        control={form.control}
        name="postingText"
        label={t('new.postingText')}
        placeholder={t('new.placeholder')}
        characterLimit={MAX_POSTING_LENGTH}
        height={TEXT_FIELD_HEIGHT}
        multiline
        autoCorrect={false}
      />
      <FormTextField
        control={form.control}
        name="sourceUrl"
        label={t('new.sourceUrl')}
        hint={t('new.sourceUrlHint')}
        icon={Link}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </Screen>
  );
}
