import { JOB_FUNCTION_LABELS } from '@kerteriz/shared/career';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/QueryView';
import { Button, CoachNote, PageIntro, ScreenLayout } from '../../components/ui';
import { useLanguage } from '../../locales';
import { useActiveCv } from '../cv-studio/queries';
import { PayBandCard } from '../pay/PayBandCard';
import { BandLimitAlert } from './BandLimitAlert';
import { GradeCard } from './GradeCard';
import { useOnboardingProfile } from './queries';

function CvNote(): ReactElement | null {
  const { t } = useTranslation('onboarding');
  const { data: cv, fetchStatus } = useActiveCv();
  if (cv?.report) return <CoachNote text={t('result.withCv', { score: cv.atsScore, verdict: cv.verdict })} />;
  return cv || fetchStatus === 'fetching' ? null : <CoachNote text={t('result.withoutCv')} />;
}

export function ResultStep({ onFinish }: { onFinish: () => void }): ReactElement {
  const { t } = useTranslation('onboarding');
  const language = useLanguage();
  const profileQuery = useOnboardingProfile();
  return (
    <ScreenLayout footer={<Button label={t('result.finish')} onPress={onFinish} />}>
      <QueryView query={profileQuery}>
        {(profile) =>
          profile && (
            <>
              <PageIntro
                title={t('result.title')}
                message={[
                  JOB_FUNCTION_LABELS[profile.function][language],
                  t('years', { count: profile.yearsExp }),
                  profile.city,
                ].join(' · ')}
              />
              <GradeCard profile={profile} />
              <PayBandCard band={profile.payBand} />
              <BandLimitAlert profile={profile} />
              <CvNote />
            </>
          )
        }
      </QueryView>
    </ScreenLayout>
  );
}
