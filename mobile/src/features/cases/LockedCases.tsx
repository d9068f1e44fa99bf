import BookOpenCheck from 'lucide-react-native/icons/book-open-check';
import Calculator from 'lucide-react-native/icons/calculator';
import Puzzle from 'lucide-react-native/icons/puzzle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LockedView, UpgradeButton } from '../../components/LockedView';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/ui';
import { AttemptHistory } from './AttemptHistory';
import { useCaseAttempts } from './queries';

const WATERFALL_BARS = [
  { height: 72, marginTop: 0, className: 'bg-primary' },
  { height: 20, marginTop: 0, className: 'bg-secondary' },
  { height: 14, marginTop: 20, className: 'bg-secondary' },
  { height: 10, marginTop: 34, className: 'bg-secondary' },
  { height: 28, marginTop: 44, className: 'bg-primary' },
];

/** The plan gate, with the attempts that stay readable after a downgrade. */
export function LockedCases(): ReactElement {
  const { t } = useTranslation('cases');
  const attempts = useCaseAttempts().data?.items ?? [];
  const benefits = [
    { icon: Puzzle, ...t('locked.cases', { returnObjects: true }) },
    { icon: Calculator, ...t('locked.arithmetic', { returnObjects: true }) },
    { icon: BookOpenCheck, ...t('locked.modelAnswer', { returnObjects: true }) },
  ];
  const preview = (
    <View className="flex-row gap-2 pt-2">
      {WATERFALL_BARS.map(({ className, ...frame }) => (
        <View key={frame.height} className={`flex-1 rounded-md ${className}`} style={frame} />
      ))}
    </View>
  );
  return (
    <Screen title={t('title')} footer={<UpgradeButton feature="casePractice" />}>
      <LockedView feature="casePractice" title={t('locked.title')} benefits={benefits} preview={preview} />
      {attempts.length > 0 && (
        <Section title={t('list.panes.history')}>
          <AttemptHistory attempts={attempts} />
        </Section>
      )}
    </Screen>
  );
}
