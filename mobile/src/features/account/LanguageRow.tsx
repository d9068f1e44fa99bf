import type { Language } from '@kerteriz/shared/locale';
import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, OptionList, Sheet } from '../../components/ui';
import { useLanguageChoices } from '../../components/useLanguageChoices';
import { useSettings, useUpdateSettings } from './queries';

export function LanguageRow(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const languageChoices = useLanguageChoices();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t('settings.language');
  function selectLanguage(language: Language): void {
    setIsSheetOpen(false);
    if (language !== settings.language) updateSettings({ language });
  }
  return (
    <>
      <ListRow
        icon={Languages}
        title={title}
        subtitle={t(`common:languages.${settings.language}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={title}
        message={t('settings.languageHint')}
      >
        <OptionList label={title} options={languageChoices} value={settings.language} onChange={selectLanguage} />
      </Sheet>
    </>
  );
}
