import { getLastBoardStage } from '@kerteriz/shared/tracker';
import { router } from 'expo-router';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Handshake from 'lucide-react-native/icons/handshake';
import Mail from 'lucide-react-native/icons/mail';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui';
import { TailorButton } from '../../jobs/TailorButton';
import { useApplicationWriter, useLinkedJob } from '../queries';
import type { DetailSectionProps } from './DetailSheets';

/** The screen's main button: the most useful action in the application's stage. */
export function NextStepButton({ application, onOpenSheet }: DetailSectionProps): ReactElement {
  const { t } = useTranslation('tracker', { keyPrefix: 'nextStep' });
  const { moveApplication } = useApplicationWriter();
  const job = useLinkedJob(application);
  const openScreen = (pathname: string): void => router.push({ pathname, params: { applicationId: application.id } });

  switch (application.stage) {
    case 'saved':
      return job ? (
        <TailorButton jobId={job.id} />
      ) : (
        <Button label={t('markApplied')} icon={Send} onPress={() => moveApplication(application, 'applied')} />
      );
    case 'applied':
      return <Button label={t('followUp')} icon={Mail} onPress={() => onOpenSheet('draft')} />;
    case 'recruiter':
    case 'hm':
    case 'onsite':
      return <Button label={t('rehearse')} icon={AudioLines} onPress={() => openScreen('/interview')} />;
    case 'offer':
      return <Button label={t('negotiate')} icon={Handshake} onPress={() => openScreen('/negotiation/new')} />;
    case 'closed':
      return (
        <Button
          label={t('reopen')}
          icon={RotateCcw}
          onPress={() => moveApplication(application, getLastBoardStage(application))}
        />
      );
  }
}
