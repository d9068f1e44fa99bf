import BookOpenCheck from 'lucide-react-native/icons/book-open-check';
import Calculator from 'lucide-react-native/icons/calculator';
import Puzzle from 'lucide-react-native/icons/puzzle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LockedView, UpgradeButton } from '../../components/LockedView';
import { Screen } from '../../components/Screen';
import { PreviewBars, Section } from '../../components/ui';
import { AttemptHistory } from './AttemptHistory';
import { useCaseAttempts } from './queries';

const BENEFITS = [
  { name: 'cases', icon: Puzzle },
  { name: 'arithmetic', icon: Calculator },
  { name: 'modelAnswer', icon: BookOpenCheck },
] as const;
const WATERFALL_BARS = [
  { height: 72, isHighlighted: true },
  { height: 20, offset: 52 },
  { height: 14, offset: 38 },
  { height: 10, offset: 28 },
  { height: 28, isHighlighted: true },
];

/** The plan gate, with the attempts that stay readable after a downgrade. */
export function LockedCases(): ReactElement {
  const { t } = useTranslation('cases');
  const attempts = useCaseAttempts().data?.items ?? [];
  const benefits = BENEFITS.map(({ name, icon }) => ({ icon, ...t(`locked.${name}`, { returnObjects: true }) }));
  return (
    <Screen title={t('title')} footer={<UpgradeButton feature="casePractice" />}>
      <LockedView
        feature="casePractice"
        title={t('locked.title')}
        benefits={benefits}
        preview={<PreviewBars bars={WATERFALL_BARS} />}
      />
      {attempts.length > 0 && (
        <Section title={t('list.panes.history')}>
          <AttemptHistory attempts={attempts} />
        </Section>
      )}
    </Screen>
  );
}
