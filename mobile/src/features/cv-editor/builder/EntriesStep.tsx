import { ENTRY_SECTIONS, ENTRY_TYPES, sortEntries, type EntryAnswers } from '@kerteriz/shared/cv-editor';
import unionBy from 'lodash/unionBy';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AnimatedItem, Icon, ListGroup, ListRow, useToast } from '../../../components/ui';
import { generateId } from '../../../services/generateId';
import { EntrySheet, type EntrySelection } from '../entry/EntrySheet';
import { SECTION_ICONS } from '../sectionIcons';
import { STEP_SECTIONS } from './steps';
import type { StepProps } from './useCvBuilder';

/** The education step and the experience step. */
export function EntriesStep({ builder: { draft, updateEntries } }: StepProps): ReactElement {
  const { t } = useTranslation(['cvEditor', 'common']);
  const showToast = useToast();
  const [selection, setSelection] = useState<EntrySelection | null>(null);
  const types = ENTRY_TYPES.filter((type) => STEP_SECTIONS[draft.step]?.includes(ENTRY_SECTIONS[type]));
  const entries = sortEntries(draft.entries).filter(({ type }) => types.includes(type));

  const saveEntry = (entry: EntryAnswers): void => updateEntries((current) => unionBy([entry], current, 'id'));
  const deleteEntry = (entry: EntryAnswers): void => {
    updateEntries((current) => current.filter(({ id }) => id !== entry.id));
    showToast(t('builder.entryDeleted'), { label: t('common:actions.undo'), onPress: () => saveEntry(entry) });
  };
  const openEntry = (entry: EntryAnswers): void =>
    setSelection({
      id: entry.id,
      type: entry.type,
      fields: entry,
      onSave: saveEntry,
      onDelete: () => deleteEntry(entry),
    });

  return (
    <>
      {entries.length > 0 && (
        <ListGroup>
          {entries.map((entry) => (
            <AnimatedItem key={entry.id}>
              <ListRow
                icon={SECTION_ICONS[ENTRY_SECTIONS[entry.type]]}
                iconTone="primary"
                title={entry.title}
                subtitle={entry.organization}
                trailing={<Icon icon={Pencil} size={18} color="secondary" />}
                onPress={() => openEntry(entry)}
              />
            </AnimatedItem>
          ))}
        </ListGroup>
      )}
      <ListGroup>
        {types.map((type) => (
          <ListRow
            key={type}
            icon={Plus}
            title={t(`entryTypes.${type}.add`)}
            subtitle={t(`entryTypes.${type}.hint`)}
            trailing={null}
            onPress={() => setSelection({ id: generateId(), type, onSave: saveEntry })}
          />
        ))}
      </ListGroup>
      <EntrySheet selection={selection} cvLanguage={draft.language} onClose={() => setSelection(null)} />
    </>
  );
}
