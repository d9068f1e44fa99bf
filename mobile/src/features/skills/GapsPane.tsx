import { formatDate, getIstanbulDate } from '@kerteriz/shared/locale';
import { rankGaps, selectStaleSkills, type Skill } from '@kerteriz/shared/skills';
import orderBy from 'lodash/orderBy';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../components/PagedList';
import { LinkCard, ListRow, Section } from '../../components/ui';
import { useLanguage } from '../../locales';
import { PendingBadge } from '../sync/PendingBadge';
import { formatUnusedPeriod } from './formatting';
import { GapRanking } from './GapRanking';
import { useSkills } from './queries';

interface GapsPaneProps {
  skills: Skill[];
  onEdit: (id: string) => void;
  onShowDecay: () => void;
}

export function GapsPane({ skills, onEdit, onShowDecay }: GapsPaneProps): ReactElement {
  const { t } = useTranslation('skills');
  const language = useLanguage();
  const { pendingIds } = useSkills();
  const staleSkills = selectStaleSkills(skills, getIstanbulDate(new Date()));
  const [firstStaleSkill] = staleSkills;
  const ownedSkills = orderBy(
    skills.filter(({ isGap }) => !isGap),
    [({ lastUsed }) => lastUsed ?? '', 'name'],
    ['desc', 'asc'],
  );
  return (
    <>
      <GapRanking gaps={rankGaps(skills)} onEdit={onEdit} />
      {firstStaleSkill && (
        <LinkCard
          icon={Hourglass}
          iconTone="warning"
          title={t('decay.count', { count: staleSkills.length })}
          subtitle={t('decay.example', {
            name: firstStaleSkill.name,
            period: formatUnusedPeriod(firstStaleSkill.unusedMonthCount),
          })}
          onPress={onShowDecay}
        />
      )}
      {ownedSkills.length > 0 && (
        <Section title={t('gaps.owned')} detail={String(ownedSkills.length)}>
          <PagedList items={ownedSkills} initialCount={4}>
            {({ id, name, lastUsed }) => (
              <ListRow
                title={name}
                subtitle={
                  lastUsed
                    ? t('decay.lastUsed', { date: formatDate(lastUsed, language, 'monthYear') })
                    : t('decay.noDate')
                }
                badge={pendingIds.has(id) && <PendingBadge />}
                onPress={() => onEdit(id)}
              />
            )}
          </PagedList>
        </Section>
      )}
    </>
  );
}
