import { JOB_FUNCTION_LABELS, type JobFunction } from '@kerteriz/shared/career';
import { getTargetBandQuery } from '@kerteriz/shared/onboarding';
import unionBy from 'lodash/unionBy';
import xorBy from 'lodash/xorBy';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, InlineAlert, Section, Skeleton } from '../../../components/ui';
import { useLanguage } from '../../../locales';
import { useOnboardingProfile } from '../../onboarding/queries';
import { useSkillSuggestions } from '../queries';
import { ListAnswerField } from './ListAnswerField';
import type { StepProps } from './useCvBuilder';

function SuggestedSkills({ builder, jobFunction }: StepProps & { jobFunction: JobFunction }): ReactElement {
  const { t } = useTranslation('cvEditor');
  const appLanguage = useLanguage();
  const { data: suggestions, isLoading } = useSkillSuggestions(jobFunction);
  const { selectedSkills, language } = builder.draft;
  return (
    <Section title={t('builder.suggestedSkills', { jobFunction: JOB_FUNCTION_LABELS[jobFunction][appLanguage] })}>
      {isLoading && <Skeleton variant="row" />}
      {!isLoading && !suggestions && (
        <InlineAlert icon={CloudOff} tone="neutral" title={t('builder.suggestionsUnavailable')} />
      )}
      <View className="flex-row flex-wrap gap-x-2">
        {unionBy(suggestions?.items, selectedSkills, 'en').map((skill) => (
          <Chip
            key={skill.en}
            label={skill[language]}
            isSelected={selectedSkills.some(({ en }) => en === skill.en)}
            onPress={() => builder.setFields({ selectedSkills: xorBy(selectedSkills, [skill], 'en') })}
          />
        ))}
      </View>
    </Section>
  );
}

export function SkillsStep({ builder }: StepProps): ReactElement {
  const profile = useOnboardingProfile().data;
  return (
    <>
      {profile && <SuggestedSkills builder={builder} jobFunction={getTargetBandQuery(profile).function} />}
      <ListAnswerField builder={builder} name="typedSkills" />
    </>
  );
}
