import type { CvLine } from '@kerteriz/shared/cv';
import { SECTION_LABELS } from '@kerteriz/shared/cv-editor';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField, useSchemaForm } from '../../../components/forms';
import { ListGroup, ListRow, Sheet } from '../../../components/ui';
import { useLanguage } from '../../../locales';
import { FormActions } from '../FormActions';
import { SECTION_ICONS } from '../sectionIcons';
import { buildLine, getLineFields, lineFieldsSchema } from './lineFields';
import { PlacementFields } from './PlacementFields';

export interface LineSelection {
  line: CvLine;
  draftName: string;
  onSave: (line: CvLine) => void;
  /** Missing for a new line. */
  onDelete?: () => void;
}

interface LineSheetProps<Selection> {
  selection: Selection;
  lines: CvLine[];
  onClose: () => void;
}

function LineForm({ selection, lines, onClose }: LineSheetProps<LineSelection>): ReactElement {
  const { t } = useTranslation('cvEditor');
  const language = useLanguage();
  const { line, draftName, onSave, onDelete } = selection;
  const [isExpanded, setIsExpanded] = useState(false);
  const form = useSchemaForm(lineFieldsSchema, getLineFields(line), draftName);
  const { kind, section } = form.getValues();
  return (
    <>
      <FormTextField
        control={form.control}
        name="text"
        label={t('line.text')}
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
      />
      {isExpanded ? (
        <PlacementFields control={form.control} line={line} lines={lines} />
      ) : (
        <ListGroup>
          <ListRow
            icon={SECTION_ICONS[section]}
            title={`${SECTION_LABELS[section][language]} · ${t(`kinds.${kind}`)}`}
            subtitle={t('line.correct')}
            onPress={() => setIsExpanded(true)}
          />
        </ListGroup>
      )}
      <FormActions
        form={form}
        onSave={(fields) => onSave(buildLine(line.id, fields))}
        onDelete={onDelete}
        onClose={onClose}
      />
    </>
  );
}

export function LineSheet({ selection, ...props }: LineSheetProps<LineSelection | null>): ReactElement {
  const { t } = useTranslation('cvEditor');
  return (
    <Sheet
      isOpen={selection !== null}
      onClose={props.onClose}
      title={t(selection?.onDelete ? 'line.title' : 'addLine')}
    >
      {selection && <LineForm selection={selection} {...props} />}
    </Sheet>
  );
}
