import { formatDate } from '@kerteriz/shared/locale';
import { isPast } from 'date-fns/isPast';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FileText from 'lucide-react-native/icons/file-text';
import Mail from 'lucide-react-native/icons/mail';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListGroup, ListRow, Section, Text } from '../../../components/ui';
import { useLanguage } from '../../../locales';
import { formatPastDate } from '../../../locales/formatPastDate';
import { useCvVersions } from '../../cv-studio/queries';
import type { DetailSectionProps } from './DetailSheets';

/** What the user records about an application. Each row opens its editor. */
export function DetailRows({ application, onOpenSheet }: DetailSectionProps): ReactElement {
  const { t } = useTranslation('tracker');
  const language = useLanguage();
  const { nextEventAt, nextEventType, contactName, contactEmail, contactPhone, followedUpAt, notes } = application;
  const sentVersion = useCvVersions().data?.find((version) => version.id === application.cvVersionId);
  const contactDetails = [contactEmail, contactPhone].filter(Boolean).join('\n');

  function describeEvent(): string {
    if (!nextEventAt) return t('event.hint');
    const type = t(`event.types.${nextEventType ?? 'interview'}`);
    return isPast(nextEventAt) ? t('event.past', { type }) : type;
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon={CalendarClock}
          title={nextEventAt ? formatDate(nextEventAt, language, 'dateTime') : t('event.title')}
          subtitle={describeEvent()}
          onPress={() => onOpenSheet('event')}
        />
        <ListRow
          icon={FileText}
          title={t('cv.title')}
          subtitle={sentVersion?.title ?? t('cv.hint')}
          onPress={() => onOpenSheet('cv')}
        />
        <ListRow
          icon={UserRound}
          title={contactName || t('contact.title')}
          subtitle={contactDetails || t(contactName ? 'contact.title' : 'contact.hint')}
          onPress={() => onOpenSheet('contact')}
        />
        <ListRow
          icon={Mail}
          title={t('draft.title')}
          subtitle={
            followedUpAt
              ? t('draft.lastSent', { date: formatPastDate(followedUpAt, language, 'dayMonth') })
              : t('draft.hint')
          }
          onPress={() => onOpenSheet('draft')}
        />
      </ListGroup>
      <Section title={t('notes.title')} detail={t('notes.edit')} onDetailPress={() => onOpenSheet('notes')}>
        <Card onPress={() => onOpenSheet('notes')}>
          <Text variant="small" color={notes ? 'foreground' : 'secondary'}>
            {notes || t('notes.placeholder')}
          </Text>
        </Card>
      </Section>
    </>
  );
}
