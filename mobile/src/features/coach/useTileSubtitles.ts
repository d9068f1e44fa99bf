import { getIstanbulDate } from '@kerteriz/shared/locale';
import { isOpenOffer } from '@kerteriz/shared/negotiation';
import { getMonthlyLimit } from '@kerteriz/shared/plans';
import { PROFILE_SECTIONS } from '@kerteriz/shared/profile-audit';
import minBy from 'lodash/minBy';
import { useTranslation } from 'react-i18next';
import { useUsage, useUser } from '../../services/api/accountQueries';
import { useCaseAttempts } from '../cases/queries';
import { useOffers } from '../negotiation/queries';
import { useProfileAudits } from '../profile-audit/queries';

type TileName = 'cases' | 'negotiation' | 'profileAudit' | 'salary';

const WEAK_SECTION_THRESHOLD = 60;

function useCasesSubtitle(): string | undefined {
  const { t } = useTranslation('coach');
  const attempt = useCaseAttempts().data?.items[0];
  return attempt && t('tiles.cases.lastGrade', { grade: attempt.grade });
}

function useNegotiationSubtitle(): string | undefined {
  const { t } = useTranslation('coach');
  const today = getIstanbulDate(new Date());
  const count = useOffers().data?.filter((offer) => isOpenOffer(offer, today)).length;
  return count ? t('tiles.negotiation.openOffers', { count }) : undefined;
}

function useProfileAuditSubtitle(): string | undefined {
  const { t } = useTranslation(['coach', 'profileAudit']);
  const audit = useProfileAudits().data?.items[0];
  const section = minBy(PROFILE_SECTIONS, (name) => audit?.[name].score);
  if (!audit || !section) return undefined;
  const { score } = audit[section];
  return score < WEAK_SECTION_THRESHOLD
    ? t('tiles.profileAudit.weakSection', { section: t(`profileAudit:sections.${section}`) })
    : t('tiles.profileAudit.lowestScore', { score });
}

function useSalarySubtitle(): string | undefined {
  const { t } = useTranslation('coach');
  const limit = getMonthlyLimit(useUser().plan, 'salaryLookups');
  const usage = useUsage().data;
  if (!usage || limit === 0) return undefined;
  const count = limit - usage.salaryLookups;
  return count > 0 ? t('tiles.salary.remaining', { count }) : t('tiles.salary.atLimit');
}

/** Returns each tile's live summary, or undefined where the user has no data yet. */
export function useTileSubtitles(): Record<TileName, string | undefined> {
  return {
    cases: useCasesSubtitle(),
    negotiation: useNegotiationSubtitle(),
    profileAudit: useProfileAuditSubtitle(),
    salary: useSalarySubtitle(),
  };
}
