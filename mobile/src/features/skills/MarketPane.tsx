import { JOB_FUNCTION_LABELS } from '@kerteriz/shared/career';
import { formatDate } from '@kerteriz/shared/locale';
import type { MarketSkill, Skill, SkillMarket } from '@kerteriz/shared/skills';
import uniqBy from 'lodash/uniqBy';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, CoachNote, IconButton, ListGroup, ListRow, playHaptic, Section, Text } from '../../components/ui';
import { useLanguage } from '../../locales';
import { generateId } from '../../services/generateId';
import { useSaveSkill } from './useSaveSkill';

function MarketSkillRow({ item, skills }: { item: MarketSkill; skills: Skill[] }): ReactElement {
  const { t } = useTranslation('skills');
  const saveSkill = useSaveSkill();
  const skill = skills.find(({ keywordId, name }) => keywordId === item.keywordId || name === item.name);
  const row = { icon: TrendingUp, title: item.name };
  if (skill?.isGap) return <ListRow {...row} badge={<Badge tone="plain" label={t('market.gap')} />} />;
  if (skill) return <ListRow {...row} badge={<Badge icon={Check} tone="success" label={t('market.owned')} />} />;

  function addGap(): void {
    if (saveSkill({ id: generateId(), fields: { name: item.name, isGap: true }, prefill: item })) playHaptic('accept');
  }
  const addButton = (
    <View className="-my-0.5">
      <IconButton icon={Plus} variant="plain" label={t('market.add', { name: item.name })} onPress={addGap} />
    </View>
  );
  return <ListRow {...row} trailing={addButton} />;
}

export function MarketPane({ market, skills }: { market: SkillMarket; skills: Skill[] }): ReactElement {
  const { t } = useTranslation('skills');
  const language = useLanguage();
  const sources = uniqBy(
    market.items.map(({ source }) => source),
    'name',
  );
  return (
    <>
      <CoachNote text={t('market.intro', { jobFunction: JOB_FUNCTION_LABELS[market.function][language] })} />
      {sources.map(({ name, note, date }) => (
        <Section
          key={name}
          title={name}
          detail={date.includes('-') ? formatDate(date, language, 'dayMonthYear') : date}
        >
          <Text variant="small" color="secondary">
            {note}
          </Text>
          <ListGroup>
            {market.items
              .filter(({ source }) => source.name === name)
              .map((item) => (
                <MarketSkillRow key={item.keywordId} item={item} skills={skills} />
              ))}
          </ListGroup>
        </Section>
      ))}
    </>
  );
}
