import { CV_SECTIONS } from '@kerteriz/shared/cv';
import { buildOutline, SECTION_LABELS } from '@kerteriz/shared/cv-editor';
import type { Language } from '@kerteriz/shared/locale';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AnimatedItem, Button, MenuSheet } from '../../../components/ui';
import { useLanguage } from '../../../locales';
import { EntrySheet } from '../entry/EntrySheet';
import { SECTION_ICONS } from '../sectionIcons';
import { EditableSection } from './EditableSection';
import { LineSheet } from './LineSheet';
import type { CvDraft } from './useCvDraft';
import { useEditorForms } from './useEditorForms';

export function EditPane({ draft, cvLanguage }: { draft: CvDraft; cvLanguage: Language }): ReactElement {
  const { t } = useTranslation('cvEditor');
  const language = useLanguage();
  const forms = useEditorForms(draft, cvLanguage);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const addableSections = CV_SECTIONS.filter(
    (section) => section === 'other' || !draft.lines.some((line) => line.section === section),
  );
  const menuItems = addableSections.map((section) => ({
    title: SECTION_LABELS[section][language],
    icon: SECTION_ICONS[section],
    onPress: () => forms.openNewSection(section),
  }));
  return (
    <>
      {buildOutline(draft.lines).map((section) => (
        <AnimatedItem key={section.id}>
          <EditableSection section={section} forms={forms} onDelete={draft.deleteLines} />
        </AnimatedItem>
      ))}
      <Button label={t('addSection')} icon={Plus} variant="secondary" onPress={() => setIsMenuOpen(true)} />
      <MenuSheet isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} title={t('addSection')} items={menuItems} />
      <LineSheet selection={forms.lineSelection} lines={draft.lines} onClose={forms.closeForms} />
      <EntrySheet selection={forms.entrySelection} cvLanguage={cvLanguage} onClose={forms.closeForms} />
    </>
  );
}
