import { endOfToday } from 'date-fns/endOfToday';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DateField } from '../../components/forms';
import { IconButton, SegmentedControl, Text } from '../../components/ui';
import type { SkillFormInput, SkillFormOutput } from './formSchema';

const LEVEL_NAMES = ['beginner', 'basic', 'intermediate', 'advanced', 'expert'] as const;

export function UsageFields({ control }: { control: Control<SkillFormInput, unknown, SkillFormOutput> }): ReactElement {
  const { t } = useTranslation('skills');
  const levelField = useController({ control, name: 'level' }).field;
  const dateField = useController({ control, name: 'lastUsed' }).field;
  const levelLabel = t('form.level', { level: t(`form.levels.${LEVEL_NAMES[levelField.value - 1] ?? 'beginner'}`) });
  return (
    <>
      <View className="gap-1.5">
        <Text variant="small" color="secondary">
          {levelLabel}
        </Text>
        <SegmentedControl
          label={levelLabel}
          options={LEVEL_NAMES.map((_name, index) => ({ value: index + 1, label: String(index + 1) }))}
          value={levelField.value}
          onChange={levelField.onChange}
        />
      </View>
      <View className="flex-row items-end gap-1">
        <DateField
          className="flex-1"
          label={t('form.lastUsed')}
          maximumDate={endOfToday()}
          value={dateField.value}
          onChange={dateField.onChange}
        />
        {dateField.value !== null && (
          <View className="pb-1">
            <IconButton
              icon={X}
              variant="plain"
              label={t('form.clearLastUsed')}
              onPress={() => dateField.onChange(null)}
            />
          </View>
        )}
      </View>
    </>
  );
}
