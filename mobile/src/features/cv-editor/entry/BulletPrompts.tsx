import { BULLET_PROMPTS, type EntryFields } from '@kerteriz/shared/cv-editor';
import type { Language } from '@kerteriz/shared/locale';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/forms';
import { CoachNote } from '../../../components/ui';

interface BulletPromptsProps {
  control: Control<EntryFields, unknown, EntryFields>;
  cvLanguage: Language;
}

function getCoachingKey(text: string): 'empty' | 'quantified' | 'unquantified' {
  if (!text.trim()) return 'empty';
  return /\d/.test(text) ? 'quantified' : 'unquantified';
}

export function BulletPrompts({ control, cvLanguage }: BulletPromptsProps): ReactElement {
  const { t } = useTranslation('cvEditor');
  const answers = useWatch({ control, name: BULLET_PROMPTS });
  return (
    <>
      <CoachNote text={t(`entry.coaching.${getCoachingKey(answers.join(''))}`)} />
      {BULLET_PROMPTS.map((prompt) => (
        <FormTextField
          key={prompt}
          control={control}
          name={prompt}
          label={t(`entry.prompts.${prompt}`)}
          placeholder={t('entry.example', { example: t(`entry.examples.${prompt}`, { lng: cvLanguage }) })}
          multiline
          height={76}
        />
      ))}
    </>
  );
}
