import ClockAlert from 'lucide-react-native/icons/clock-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RequestErrorCode } from '../services/api/apiClient';
import type { ActionStatus } from '../services/api/useOnlineAction';
import { Button, InlineAlert } from './ui';

const RETRYABLE_CODES: RequestErrorCode[] = [
  'coach_timeout',
  'coach_unavailable',
  'service_unavailable',
  'internal_error',
  'network_error',
  'rate_limited',
];

/** Explains a failed online action in place, with a retry where one can help. Draws nothing otherwise. */
export function ActionError({ action }: { action: ActionStatus }): ReactElement | null {
  const { t } = useTranslation();
  if (!action.error || action.error.code === 'cancelled') return null;
  const { code, details } = action.error;
  const minutes = Math.ceil((details.retryAfterSeconds ?? 60) / 60);
  return (
    <InlineAlert
      icon={code === 'coach_timeout' ? ClockAlert : TriangleAlert}
      title={t(`errors.${code}.title`)}
      message={t(`errors.${code}.message`, { minutes })}
    >
      {RETRYABLE_CODES.includes(code) && (
        <>
          <Button
            label={t('actions.cancel')}
            variant="secondary"
            size="small"
            className="grow"
            onPress={action.reset}
          />
          <Button label={t('actions.retry')} variant="dark" size="small" className="grow" onPress={action.retry} />
        </>
      )}
    </InlineAlert>
  );
}
