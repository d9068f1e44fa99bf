import {
  cvRefusalReasonSchema,
  MAX_CV_FILE_MEGABYTES,
  MAX_CV_PAGE_COUNT,
  type CvRefusalReason,
} from '@kerteriz/shared/cv-files';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionError } from '../../components/ActionError';
import { Button, InlineAlert } from '../../components/ui';
import type { RequestError } from '../../services/api/apiClient';
import type { ActionStatus } from '../../services/api/useOnlineAction';

function getRefusalReason(error: RequestError | null): CvRefusalReason | undefined {
  const reason = cvRefusalReasonSchema.safeParse(error?.details.reason).data;
  return reason ?? (error?.code === 'payload_too_large' ? 'file_too_large' : undefined);
}

/** Explains a failed import. With `onPaste`, a refusal also offers to paste the text. */
export function ImportError({ action, onPaste }: { action: ActionStatus; onPaste?: () => void }): ReactElement {
  const { t } = useTranslation('cvFiles');
  const reason = getRefusalReason(action.error);
  if (!reason) return <ActionError action={action} />;
  return (
    <InlineAlert
      icon={FileX}
      title={t(`refusals.${reason}.title`, { megabytes: MAX_CV_FILE_MEGABYTES, pageCount: MAX_CV_PAGE_COUNT })}
      message={t(`refusals.${reason}.message`)}
    >
      {onPaste && <Button label={t('pasteInstead')} variant="dark" size="small" className="grow" onPress={onPaste} />}
    </InlineAlert>
  );
}
