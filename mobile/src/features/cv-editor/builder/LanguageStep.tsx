import { LANGUAGES } from '@kerteriz/shared/locale';
import Globe from 'lucide-react-native/icons/globe';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CoachNote, OptionCard } from '../../../components/ui';
import type { StepProps } from './useCvBuilder';

const LANGUAGE_ICONS = { tr: MapPin, en: Globe };

export function LanguageStep({ builder }: StepProps): ReactElement {
  const { t } = useTranslation(['cvEditor', 'common']);
  return (
    <>
      <View role="radiogroup" aria-label={t('builder.steps.language.title')} className="gap-2">
        {LANGUAGES.map((language) => (
          <OptionCard
            key={language}
            icon={LANGUAGE_ICONS[language]}
            title={t(`common:languages.${language}`)}
            subtitle={t(`builder.languageHints.${language}`)}
            isSelected={language === builder.draft.language}
            onPress={() => builder.setFields({ language, step: 'contact' })}
          />
        ))}
      </View>
      <CoachNote text={t('builder.intro')} />
    </>
  );
}
