import type { Skill } from '@kerteriz/shared/skills';
import { useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { IconButton, SegmentedControl, Sheet } from '../../components/ui';
import { DecayPane } from './DecayPane';
import { GapsPane } from './GapsPane';
import { MarketPane } from './MarketPane';
import { useSkillMarket, useSkills } from './queries';
import { SkillForm } from './SkillForm';

const TABS = ['gaps', 'decay', 'market'] as const;

export function SkillsScreen(): ReactElement {
  const { t } = useTranslation('skills');
  const { skillId } = useLocalSearchParams<{ skillId?: string }>();
  const skillsQuery = useSkills();
  const marketQuery = useSkillMarket();
  const [tab, setTab] = useState<(typeof TABS)[number]>('gaps');
  const [isAdding, setIsAdding] = useState(false);
  const [editedId, setEditedId] = useState(skillId);
  const editedSkill = skillsQuery.data?.find(({ id }) => id === editedId);

  function closeForm(): void {
    setIsAdding(false);
    setEditedId(undefined);
  }

  function openNewForm(): void {
    setTab('gaps');
    setIsAdding(true);
  }

  function renderPane(skills: Skill[]): ReactElement {
    if (tab === 'gaps') return <GapsPane skills={skills} onEdit={setEditedId} onShowDecay={() => setTab('decay')} />;
    if (tab === 'decay') return <DecayPane skills={skills} onEdit={setEditedId} />;
    return <QueryView query={marketQuery}>{(market) => <MarketPane market={market} skills={skills} />}</QueryView>;
  }

  return (
    <>
      <Screen title={t('title')} headerActions={<IconButton icon={Plus} label={t('add')} onPress={openNewForm} />}>
        <SegmentedControl
          label={t('title')}
          options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
        <QueryView query={skillsQuery}>{renderPane}</QueryView>
      </Screen>
      <Sheet isOpen={isAdding || editedSkill !== undefined} onClose={closeForm} title={editedSkill?.name ?? t('add')}>
        <SkillForm skill={editedSkill} onClose={closeForm} />
      </Sheet>
    </>
  );
}
