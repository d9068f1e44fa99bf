import {
  getLevelLabel,
  LANGUAGE_LEVELS,
  SPOKEN_LANGUAGE_LABELS,
  SPOKEN_LANGUAGES,
  type LanguageLevel,
  type SpokenLanguage,
} from '@kerteriz/shared/cv-editor';
import xorBy from 'lodash/xorBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AnimatedItem, Card, Chip, ChipGroup, Field } from '../../../components/ui';
import { useLanguage } from '../../../locales';
import { ListAnswerField } from './ListAnswerField';
import type { StepProps } from './useCvBuilder';

export function SpokenLanguagesStep({ builder }: StepProps): ReactElement {
  const { t } = useTranslation('cvEditor');
  const language = useLanguage();
  const { selectedLanguages } = builder.draft;
  const levelOptions = LANGUAGE_LEVELS.map((value) => ({ value, label: getLevelLabel(value)[language] }));

  const toggleLanguage = (code: SpokenLanguage): void =>
    builder.setFields({ selectedLanguages: xorBy(selectedLanguages, [{ code, level: null }], 'code') });
  const setLevel = (code: SpokenLanguage, level: LanguageLevel): void =>
    builder.setFields({
      selectedLanguages: selectedLanguages.map((item) => (item.code === code ? { code, level } : item)),
    });

  return (
    <>
      <View className="flex-row flex-wrap gap-x-2">
        {SPOKEN_LANGUAGES.map((code) => (
          <Chip
            key={code}
            label={SPOKEN_LANGUAGE_LABELS[code][language]}
            isSelected={selectedLanguages.some((item) => item.code === code)}
            onPress={() => toggleLanguage(code)}
          />
        ))}
      </View>
      {selectedLanguages.map(({ code, level }) => {
        const label = t('builder.level', { language: SPOKEN_LANGUAGE_LABELS[code][language] });
        return (
          <AnimatedItem key={code}>
            <Card>
              <Field label={label} hint={t('builder.levelHint')}>
                <ChipGroup
                  label={label}
                  options={levelOptions}
                  value={level}
                  onChange={(value) => setLevel(code, value)}
                />
              </Field>
            </Card>
          </AnimatedItem>
        );
      })}
      <ListAnswerField builder={builder} name="typedLanguages" />
    </>
  );
}
