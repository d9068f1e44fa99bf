import { JOB_FUNCTION_LABELS } from '@kerteriz/shared/career';
import { formatDate } from '@kerteriz/shared/locale';
import type { MarketSkill, Skill, SkillMarket } from '@kerteriz/shared/skills';
import uniqBy from 'lodash/uniqBy';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import Target from 'lucide-react-native/icons/target';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, CoachNote, ListGroup, ListRow, playHaptic, Section, Text } from '../../components/ui';
import { useLanguage } from '../../locales';
import { generateId } from '../../services/generateId';
import { useSaveSkill } from './useSaveSkill';

function MarketSkillRow({ item, skills }: { item: MarketSkill; skills: Skill[] }): ReactElement {
  const { t } = useTranslation('skills');
  const saveSkill = useSaveSkill();
  const skill = skills.find(({ keywordId, name }) => keywordId === item.keywordId || name === item.name);
  if (skill?.isGap) return <ListRow icon={Target} iconTone="tint" title={item.name} subtitle={t('market.gap')} />;
  if (skill) return <ListRow icon={Check} iconTone="success" title={item.name} subtitle={t('market.owned')} />;

  function addGap(): void {
    if (saveSkill({ id: generateId(), fields: { name: item.name, isGap: true }, prefill: item })) playHaptic('accept');
  }
  return (
    <ListRow
      icon={TrendingUp}
      title={item.name}
      subtitle={t('market.duration', { count: item.weeksToBridge })}
      badge={<Badge icon={Plus} tone="plain" size="large" label={t('market.add')} />}
      trailing={null}
      onPress={addGap}
    />
  );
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
