import { formatLira } from '@kerteriz/shared/locale';
import type { LogEntry, LogEntryType, SalaryStep } from '@kerteriz/shared/logbook';
import Award from 'lucide-react-native/icons/award';
import Banknote from 'lucide-react-native/icons/banknote';
import BookOpen from 'lucide-react-native/icons/book-open';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TimelineItem, type IconGlyph } from '../../components/ui';
import { useLanguage } from '../../locales';
import { formatPastDate } from '../../locales/formatPastDate';
import type { Tone } from '../../theme';
import { PendingBadge } from '../sync/PendingBadge';
import { PendingTransition } from '../sync/PendingTransition';
import { RaiseBadges } from './RaiseBadges';

const APPEARANCES: Record<LogEntryType, { icon: IconGlyph; iconTone: Tone }> = {
  persona: { icon: Flag, iconTone: 'primary' },
  salary: { icon: Banknote, iconTone: 'success' },
  course: { icon: BookOpen, iconTone: 'teal' },
  cert: { icon: Award, iconTone: 'plum' },
};

interface LogEntryRowProps {
  entry: LogEntry;
  /** Defined for a salary that has an amount. */
  salaryStep: SalaryStep | undefined;
  isPending: boolean;
  isLast: boolean;
  onPress: () => void;
}

export function LogEntryRow({ entry, salaryStep, isPending, ...props }: LogEntryRowProps): ReactElement {
  const { t } = useTranslation('logbook');
  const language = useLanguage();
  const date = formatPastDate(entry.date, language, 'monthYear');
  return (
    <PendingTransition isPending={isPending}>
      <TimelineItem
        {...props}
        {...APPEARANCES[entry.type]}
        title={salaryStep ? t('netAmount', { amount: formatLira(salaryStep.entry.amount, language) }) : entry.title}
        subtitle={`${salaryStep ? entry.title : t(`types.${entry.type}`)} · ${date}`}
        badge={isPending ? <PendingBadge /> : salaryStep && <RaiseBadges step={salaryStep} />}
      />
    </PendingTransition>
  );
}
