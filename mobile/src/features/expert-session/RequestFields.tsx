import { MAX_TOPIC_LENGTH, type ExpertSessionRequest } from '@kerteriz/shared/expert-session';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/forms';
import { CoachNote, PageIntro } from '../../components/ui';

export function RequestFields({ control }: { control: Control<ExpertSessionRequest> }): ReactElement {
  const { t } = useTranslation('expertSession');
  return (
    <>
      <PageIntro title={t('form.title')} message={t('form.message')} />
      <CoachNote text={t('form.advice')} />
      <FormTextField
        control={control}
        name="topic"
        label={t('form.topic')}
        placeholder={t('form.topicPlaceholder')}
        characterLimit={MAX_TOPIC_LENGTH}
        multiline
      />
      <FormTextField
        control={control}
        name="preferredTimes"
        label={t('form.preferredTimes')}
        placeholder={t('form.preferredTimesPlaceholder')}
        hint={t('form.preferredTimesHint')}
        multiline
        height={76}
      />
    </>
  );
}
