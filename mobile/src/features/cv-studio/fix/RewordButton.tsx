import { isRewordable, type CvFix } from '@kerteriz/shared/cv-studio';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionError } from '../../../components/ActionError';
import { CoachButton } from '../../../components/OnlineButton';
import { useToast } from '../../../components/ui';
import { useCapabilities } from '../../../services/api/accountQueries';
import { useRewordFix } from '../queries';

/** Asks the language model for another wording. Draws nothing when the backend has no model. */
export function RewordButton({
  fix,
  onReworded,
}: {
  fix: CvFix;
  onReworded: (text: string) => void;
}): ReactElement | null {
  const { t } = useTranslation('cvStudio');
  const showToast = useToast();
  const hasLanguageModel = useCapabilities().data?.hasLanguageModel;
  const reword = useRewordFix(fix, ({ suggestion }) =>
    suggestion === fix.suggestion ? showToast(t('fix.noOtherWording')) : onReworded(suggestion),
  );
  if (!hasLanguageModel || !isRewordable(fix)) return null;
  return (
    <>
      <CoachButton
        label={t('fix.reword')}
        icon={RefreshCw}
        variant="secondary"
        size="small"
        isLoading={reword.isPending}
        onPress={reword.run}
      />
      <ActionError action={reword} />
    </>
  );
}
