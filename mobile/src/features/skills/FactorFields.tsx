import { GAP_FACTOR_NAMES, type GapFactors, type Skill } from '@kerteriz/shared/skills';
import defaults from 'lodash/defaults';
import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListGroup, ListRow, Text, TextField, useIsLargeText } from '../../components/ui';
import { useLanguage } from '../../locales';
import { formatFactor, formatGapScore } from './formatting';
import { typedFactorsSchema, type SkillFormInput, type SkillFormOutput } from './formSchema';

interface FactorFieldsProps {
  control: Control<SkillFormInput, unknown, SkillFormOutput>;
  /** The values that apply until the user types others. */
  prefill: GapFactors & Pick<Skill, 'estimatedFactors'>;
}

function FactorField({ control, prefill, name }: FactorFieldsProps & { name: keyof GapFactors }): ReactElement {
  const { t } = useTranslation('skills');
  const prefilledText = formatFactor(prefill[name], useLanguage());
  const { field, fieldState } = useController({ control, name });
  const isLargeText = useIsLargeText();
  const isWeekCount = name === 'weeksToBridge';
  const isEstimate = !field.value && prefill.estimatedFactors.includes(name);
  return (
    <TextField
      className={isLargeText ? 'w-full' : 'min-w-20 flex-1'}
      label={t(`factors.${name}`)}
      hint={t(isEstimate ? 'form.estimate' : 'form.ownValue')}
      error={fieldState.invalid ? t(isWeekCount ? 'form.invalidWeeks' : 'form.invalidFraction') : undefined}
      inputMode={isWeekCount ? 'numeric' : 'decimal'}
      selectTextOnFocus
      placeholder={prefilledText}
      value={field.value ?? prefilledText}
      onChangeText={field.onChange}
    />
  );
}

export function FactorFields({ control, prefill }: FactorFieldsProps): ReactElement {
  const { t } = useTranslation('skills');
  const language = useLanguage();
  const typedFactors = typedFactorsSchema.safeParse(useWatch({ control })).data;
  const scoreText = typedFactors ? formatGapScore(defaults({}, typedFactors, prefill), language) : '–';
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        {GAP_FACTOR_NAMES.map((name) => (
          <FactorField key={name} control={control} prefill={prefill} name={name} />
        ))}
      </View>
      <ListGroup>
        <ListRow
          title={t('form.score')}
          subtitle={t('formula.title')}
          trailing={<Text variant="heading">{scoreText}</Text>}
        />
      </ListGroup>
    </>
  );
}
