import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { FormTextField } from '../../components/forms';
import type { jobFormSchema } from './formSchemas';

/** The fields of `jobFormSchema`, inside a FormProvider. */
export function JobFields(): ReactElement {
  const { t } = useTranslation('tracker');
  const { control } = useFormContext<z.input<typeof jobFormSchema>>();
  return (
    <>
      <FormTextField control={control} name="company" label={t('fields.company')} autoCapitalize="words" />
      <FormTextField control={control} name="role" label={t('fields.role')} autoCapitalize="words" />
      <FormTextField
        control={control}
        name="sourceUrl"
        label={t('fields.sourceUrl')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}
