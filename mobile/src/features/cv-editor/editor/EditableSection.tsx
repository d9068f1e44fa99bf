import type { CvLine } from '@kerteriz/shared/cv';
import { findEntryType, getEntryLabel, type OutlineSection } from '@kerteriz/shared/cv-editor';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AnimatedItem, Icon, IconButton, ScalePressable, Text } from '../../../components/ui';
import { LineText } from './LineText';
import { getSectionLabel, SectionTitle } from './SectionTitle';
import type { EditorForms } from './useEditorForms';

const ROW_CLASSES = 'min-h-11 flex-row items-center gap-2';

function AddButton({
  label,
  parentLabel,
  onPress,
}: {
  label: string;
  parentLabel: string;
  onPress: () => void;
}): ReactElement {
  return (
    <ScalePressable
      aria-label={`${label}: ${parentLabel}`}
      containerClassName="shrink grow"
      className={ROW_CLASSES}
      onPress={onPress}
    >
      <Icon icon={Plus} size={18} color="primary-text" />
      <Text variant="small" weight="semibold" color="primary-text" className="shrink">
        {label}
      </Text>
    </ScalePressable>
  );
}

interface EditableSectionProps {
  section: OutlineSection;
  forms: EditorForms;
  onDelete: (lines: CvLine[]) => void;
}

export function EditableSection({ section, forms, onDelete }: EditableSectionProps): ReactElement {
  const { t } = useTranslation('cvEditor');
  const { heading, blocks } = section;
  const label = getSectionLabel(section);
  const entryType = findEntryType(section.section);
  const title = <SectionTitle section={section} />;
  return (
    <View className="rounded-card border border-border py-2 pl-4 pr-1">
      <View className="flex-row items-center py-1">
        {heading ? (
          <ScalePressable containerClassName="flex-1" onPress={() => forms.openLine(heading)}>
            {title}
          </ScalePressable>
        ) : (
          title
        )}
        {section.section !== 'header' && (
          <IconButton
            icon={Trash}
            variant="plain"
            label={t('deleteSection', { label })}
            onPress={() => onDelete(section.lines)}
          />
        )}
      </View>
      {blocks.map((block) => (
        <View key={block.id} className={block.entryId ? '-ml-2 mr-1 mt-2 rounded-input bg-surface pl-3' : ''}>
          {block.lines.map((line) => (
            <AnimatedItem key={line.id}>
              <ScalePressable className={`${ROW_CLASSES} pr-3.5`} onPress={() => forms.openLine(line)}>
                <LineText line={line} />
                <Icon icon={Pencil} size={15} color="inactive" />
              </ScalePressable>
            </AnimatedItem>
          ))}
          {block.entryId !== undefined && (
            <View className="flex-row">
              <AddButton
                label={t('addBullet')}
                parentLabel={getEntryLabel(block.lines)}
                onPress={() => forms.openNewBullet(section.section, block)}
              />
              <IconButton
                icon={Trash}
                variant="plain"
                label={t('deleteEntry', { label: getEntryLabel(block.lines) })}
                onPress={() => onDelete(block.lines)}
              />
            </View>
          )}
        </View>
      ))}
      <AddButton
        label={t(entryType ? `entryTypes.${entryType}.add` : 'addLine')}
        parentLabel={label}
        onPress={() => forms.openNewItem(section)}
      />
    </View>
  );
}
