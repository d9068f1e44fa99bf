import { isOpenSession, type ExpertSession } from '@kerteriz/shared/expert-session';
import { formatDate, HOUR_MS } from '@kerteriz/shared/locale';
import Video from 'lucide-react-native/icons/video';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionError } from '../../components/ActionError';
import { CoachButton } from '../../components/OnlineButton';
import { Badge, Button, Card, CoachNote, ConfirmSheet, ListGroup, ListRow, Text } from '../../components/ui';
import { useOpenLink } from '../../components/useOpenLink';
import { useLanguage } from '../../locales';
import { useCancelExpertSession } from './queries';

/** How long after the start a late user can still open the link. */
const JOIN_PERIOD_MS = 2 * HOUR_MS;

function CancelSessionButton({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('expertSession');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  const cancellation = useCancelExpertSession(closeSheet);
  return (
    <>
      <CoachButton label={t('cancel')} variant="secondary" onPress={() => setIsSheetOpen(true)} />
      <ConfirmSheet
        isOpen={isSheetOpen}
        onClose={closeSheet}
        title={t('cancelTitle')}
        message={t('cancelMessage')}
        confirmLabel={t('cancelConfirm')}
        cancelLabel={t('keep')}
        isDestructive
        isLoading={cancellation.isPending}
        onConfirm={() => cancellation.run(id)}
      >
        <ActionError action={cancellation} />
      </ConfirmSheet>
    </>
  );
}

function StatusCard({ status, scheduledAt, meetingUrl }: ExpertSession): ReactElement {
  const { t } = useTranslation('expertSession');
  const language = useLanguage();
  const openLink = useOpenLink();
  const isJoinable = scheduledAt !== null && Date.now() < Date.parse(scheduledAt) + JOIN_PERIOD_MS;
  return (
    <Card variant="hero" className="gap-3">
      <Badge tone="primary" label={t(`statuses.${status}`)} className="self-start" />
      <Text role="heading" variant="title" color="inverse">
        {scheduledAt ? formatDate(scheduledAt, language, 'dateTime') : t('requestedTitle')}
      </Text>
      {status === 'requested' && <Text color="inverse-secondary">{t('requestedMessage')}</Text>}
      {isJoinable && meetingUrl !== null && (
        <Button label={t('join')} icon={Video} size="small" onPress={() => openLink(meetingUrl)} />
      )}
    </Card>
  );
}

export function SessionDetails({ session }: { session: ExpertSession }): ReactElement {
  const { t } = useTranslation('expertSession');
  return (
    <>
      <StatusCard {...session} />
      <ListGroup>
        <ListRow title={t('form.topic')} subtitle={session.topic} />
        {session.status === 'requested' && (
          <ListRow title={t('form.preferredTimes')} subtitle={session.preferredTimes} />
        )}
      </ListGroup>
      {isOpenSession(session) && (
        <>
          <CoachNote text={t('preparation')} />
          <CancelSessionButton id={session.id} />
        </>
      )}
    </>
  );
}
