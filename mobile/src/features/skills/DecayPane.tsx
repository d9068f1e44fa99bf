import { formatDate, getIstanbulDate } from '@kerteriz/shared/locale';
import { selectStaleSkills, skillEntity, type Skill } from '@kerteriz/shared/skills';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AnimatedItem,
  Badge,
  Button,
  Card,
  CoachNote,
  EmptyState,
  IconButton,
  ListRowContent,
  playHaptic,
  useToast,
} from '../../components/ui';
import { useLanguage } from '../../locales';
import { useRecordWriter } from '../../services/sync/useRecordWriter';
import { formatUnusedPeriod } from './formatting';

export function DecayPane({ skills, onEdit }: { skills: Skill[]; onEdit: (id: string) => void }): ReactElement {
  const { t } = useTranslation(['skills', 'common']);
  const language = useLanguage();
  const showToast = useToast();
  const { updateRecord } = useRecordWriter(skillEntity);
  const today = getIstanbulDate(new Date());
  const staleSkills = selectStaleSkills(skills, today);

  function markAsUsed({ id, name, lastUsed }: Skill): void {
    if (!updateRecord(id, { lastUsed: today })) return;
    playHaptic('accept');
    showToast(t('decay.markedUsed', { name }), {
      label: t('common:actions.undo'),
      onPress: () => updateRecord(id, { lastUsed }),
    });
  }

  if (staleSkills.length === 0) {
    return (
      <EmptyState icon={Hourglass} tone="success" title={t('decay.emptyTitle')} message={t('decay.emptyMessage')} />
    );
  }
  return (
    <>
      <CoachNote text={t('decay.intro')} />
      {staleSkills.map((skill) => (
        <AnimatedItem key={skill.id}>
          <Card className="gap-3">
            <View className="flex-row items-start gap-3">
              <ListRowContent
                title={skill.name}
                subtitle={t('decay.lastUsed', { date: formatDate(skill.lastUsed, language, 'monthYear') })}
                badge={<Badge icon={Hourglass} tone="warning" label={formatUnusedPeriod(skill.unusedMonthCount)} />}
              />
            </View>
            {skill.refreshAdvice ? <CoachNote isMuted text={skill.refreshAdvice} /> : null}
            <View className="flex-row items-center gap-2">
              <Button
                label={t('decay.markUsed')}
                accessibilityLabel={`${t('decay.markUsed')}: ${skill.name}`}
                icon={Check}
                variant="secondary"
                size="small"
                className="flex-1"
                onPress={() => markAsUsed(skill)}
              />
              <IconButton
                icon={Pencil}
                variant="plain"
                label={`${t('common:actions.edit')}: ${skill.name}`}
                onPress={() => onEdit(skill.id)}
              />
            </View>
          </Card>
        </AnimatedItem>
      ))}
    </>
  );
}
