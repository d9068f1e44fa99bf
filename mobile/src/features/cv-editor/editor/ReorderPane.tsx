import type { CvLine } from '@kerteriz/shared/cv';
import { buildOutline, getEntryLabel, moveLineGroup, type MoveOffset } from '@kerteriz/shared/cv-editor';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { AnimatedItem, IconButton, playHaptic, Text } from '../../../components/ui';
import { LineText } from './LineText';
import { getSectionLabel, SectionTitle } from './SectionTitle';
import type { CvDraft } from './useCvDraft';

interface GroupPosition {
  draft: CvDraft;
  /** The moved lines are `siblings[index]`. */
  siblings: CvLine[][];
  index: number;
}

function MovableRow({
  draft,
  siblings,
  index,
  label,
  children,
}: GroupPosition & { label: string; children: ReactNode }): ReactElement {
  const { t } = useTranslation('cvEditor');
  const moveRow = (offset: MoveOffset): void => {
    draft.updateLines((lines) => moveLineGroup(lines, siblings, index, offset));
    playHaptic('drag');
    AccessibilityInfo.announceForAccessibility(t('moved', { position: index + offset + 1, total: siblings.length }));
  };
  return (
    <View className="min-h-11 flex-row items-center">
      {children}
      {siblings.length > 1 && (
        <>
          <IconButton
            icon={ArrowUp}
            variant="plain"
            label={t('moveUp', { label })}
            isDisabled={index === 0}
            onPress={() => moveRow(-1)}
          />
          <IconButton
            icon={ArrowDown}
            variant="plain"
            label={t('moveDown', { label })}
            isDisabled={index === siblings.length - 1}
            onPress={() => moveRow(1)}
          />
        </>
      )}
    </View>
  );
}

function MovableLine({ line, ...position }: GroupPosition & { line: CvLine }): ReactElement {
  return (
    <AnimatedItem>
      <MovableRow {...position} label={line.text}>
        <LineText line={line} />
      </MovableRow>
    </AnimatedItem>
  );
}

function MovableEntry({ lines, ...position }: GroupPosition & { lines: CvLine[] }): ReactElement {
  const label = getEntryLabel(lines);
  const siblings = lines.map((line) => [line]);
  return (
    <AnimatedItem>
      <View className="mt-2">
        <View className="-ml-2 rounded-input bg-surface pl-2">
          <MovableRow {...position} label={label}>
            <Text variant="small" weight="semibold" className="flex-1 py-2">
              {label}
            </Text>
          </MovableRow>
        </View>
        <View className="mt-1 border-l-2 border-border pl-3">
          {lines.map((line, index) => (
            <MovableLine key={line.id} draft={position.draft} siblings={siblings} index={index} line={line} />
          ))}
        </View>
      </View>
    </AnimatedItem>
  );
}

/** Moves sections, entries and lines with buttons, which screen readers and switch controls can operate. */
export function ReorderPane({ draft }: { draft: CvDraft }): ReactElement[] {
  const sections = buildOutline(draft.lines);
  const sectionLines = sections.map(({ lines }) => lines);
  return sections.map((section, sectionIndex) => {
    const siblings = section.blocks.map(({ lines }) => lines);
    return (
      <AnimatedItem key={section.id}>
        <View className="rounded-card border border-border py-3 pl-4 pr-2">
          <MovableRow draft={draft} siblings={sectionLines} index={sectionIndex} label={getSectionLabel(section)}>
            <SectionTitle section={section} />
          </MovableRow>
          {section.blocks.flatMap(({ id, entryId, lines }, index) =>
            entryId ? (
              <MovableEntry key={id} {...{ draft, siblings, index, lines }} />
            ) : (
              lines.map((line) => <MovableLine key={id} {...{ draft, siblings, index, line }} />)
            ),
          )}
        </View>
      </AnimatedItem>
    );
  });
}
