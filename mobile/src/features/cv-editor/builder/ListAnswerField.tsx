import { MAX_LIST_ANSWER_LENGTH } from '@kerteriz/shared/cv-editor';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FreeTextField } from '../../../components/forms';
import type { StepProps } from './useCvBuilder';

export function ListAnswerField({
  builder,
  name,
}: StepProps & { name: 'typedSkills' | 'typedLanguages' }): ReactElement {
  const { t } = useTranslation('cvEditor');
  return (
    <FreeTextField
      label={t(`builder.${name}`)}
      hint={t('builder.listHint')}
      characterLimit={MAX_LIST_ANSWER_LENGTH}
      value={builder.draft[name]}
      onChangeText={(text) => builder.setFields({ [name]: text })}
    />
  );
}
