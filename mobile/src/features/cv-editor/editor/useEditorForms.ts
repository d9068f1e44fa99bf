import type { CvLine, CvSection } from '@kerteriz/shared/cv';
import {
  addSection,
  appendToGroup,
  buildEntryLines,
  createHeading,
  findEntryType,
  insertIntoSection,
  updateLine,
  type OutlineBlock,
  type OutlineSection,
} from '@kerteriz/shared/cv-editor';
import type { Language } from '@kerteriz/shared/locale';
import { useState } from 'react';
import { generateId } from '../../../services/generateId';
import type { EntrySelection } from '../entry/EntrySheet';
import type { LineSelection } from './LineSheet';
import type { CvDraft } from './useCvDraft';

type Inserter = (lines: CvLine[], newLines: CvLine[]) => CvLine[];

export interface EditorForms {
  lineSelection: LineSelection | null;
  entrySelection: EntrySelection | null;
  openLine: (line: CvLine) => void;
  openNewBullet: (section: CvSection, entry: OutlineBlock) => void;
  /** Opens the entry form in a section of entries, and the line form in any other. */
  openNewItem: (section: OutlineSection) => void;
  openNewSection: (section: CvSection) => void;
  closeForms: () => void;
}

/** Holds which form is open, and applies its result to `draft`. */
export function useEditorForms(draft: CvDraft, cvLanguage: Language): EditorForms {
  const [lineSelection, setLineSelection] = useState<LineSelection | null>(null);
  const [entrySelection, setEntrySelection] = useState<EntrySelection | null>(null);
  const buildHeading = (section: CvSection): CvLine => createHeading(generateId(), section, cvLanguage);
  const applyLine = (lines: CvLine[], line: CvLine): CvLine[] => updateLine(lines, line, buildHeading(line.section));

  function openLineForm(placement: Omit<CvLine, 'id' | 'text'>, insert: Inserter): void {
    const newLine = { ...placement, id: generateId(), text: '' };
    setLineSelection({
      line: newLine,
      draftName: `cvNewLine:${placement.entryId ?? placement.section}`,
      onSave: (line) =>
        draft.updateLines((lines) =>
          applyLine(line.section === newLine.section ? insert(lines, [newLine]) : lines, line),
        ),
    });
  }

  function openItemForm(section: CvSection, insert: Inserter): void {
    const type = findEntryType(section);
    if (!type) return openLineForm({ section, kind: section === 'header' ? 'contact' : 'text' }, insert);
    setEntrySelection({
      id: generateId(),
      type,
      onSave: (entry) => draft.updateLines((lines) => insert(lines, buildEntryLines(entry, cvLanguage))),
    });
  }

  return {
    lineSelection,
    entrySelection,
    openLine: (line) =>
      setLineSelection({
        line,
        // Uploads reuse line ids, so the text is part of the name.
        draftName: `cvLine:${line.id}:${line.text}`,
        onSave: (editedLine) => draft.updateLines((lines) => applyLine(lines, editedLine)),
        onDelete: () => draft.deleteLines([line]),
      }),
    openNewBullet: (section, entry) =>
      openLineForm({ section, entryId: entry.entryId, kind: 'bullet' }, (lines, newLines) =>
        appendToGroup(lines, newLines, entry.lines),
      ),
    openNewItem: (parent) =>
      openItemForm(parent.section, (lines, newLines) => insertIntoSection(lines, newLines, parent.lines)),
    openNewSection: (section) =>
      openItemForm(section, (lines, content) => addSection(lines, buildHeading(section), content)),
    closeForms() {
      setLineSelection(null);
      setEntrySelection(null);
    },
  };
}
