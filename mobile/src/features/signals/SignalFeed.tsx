import type { CompanyFollow, Signal } from '@kerteriz/shared/signals';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Radar from 'lucide-react-native/icons/radar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AnimatedItem, Button, ChipGroup, EmptyState, Text } from '../../components/ui';
import { findFollow } from './companySuggestions';
import { FollowPrompt } from './FollowPrompt';
import { useMarkSignalsSeen } from './queries';
import { SignalCard } from './SignalCard';

const ALL_FOLLOWS = 'all';
const PAGE_SIZE = 20;

interface SignalFeedProps {
  signals: Signal[];
  follows: CompanyFollow[];
  /** Selected at first when it is followed, and otherwise offered to follow. */
  linkedCompany: string | undefined;
}

export function SignalFeed({ signals, follows, linkedCompany }: SignalFeedProps): ReactElement {
  const { t } = useTranslation('signals');
  const [selectedId, setSelectedId] = useState<string>();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  useMarkSignalsSeen(signals);

  const linkedFollow = linkedCompany === undefined ? undefined : findFollow(follows, linkedCompany);
  const selectedFollow = selectedId === undefined ? linkedFollow : follows.find(({ id }) => id === selectedId);
  const visibleFollows = selectedFollow ? [selectedFollow] : follows;
  const matchingSignals = signals.filter(({ followIds }) => visibleFollows.some(({ id }) => followIds.includes(id)));
  const showsFollowPrompt = linkedCompany !== undefined && !linkedFollow;
  const firstRoutineSignal = matchingSignals.find((signal) => signal.isRoutine);
  const options = [
    { value: ALL_FOLLOWS, label: t('all') },
    ...follows.map(({ id, company }) => ({ value: id, label: company })),
  ];
  const emptyStateName = follows.length === 0 ? 'noFollows' : 'noSignals';

  return (
    <>
      {showsFollowPrompt && <FollowPrompt company={linkedCompany} isFeedEmpty={matchingSignals.length === 0} />}
      {follows.length > 0 && (
        <ChipGroup
          isScrollable
          label={t('filterLabel')}
          options={options}
          value={selectedFollow?.id ?? ALL_FOLLOWS}
          onChange={setSelectedId}
        />
      )}
      {matchingSignals.length === 0 && !showsFollowPrompt && (
        <EmptyState icon={Radar} title={t(`${emptyStateName}.title`)} message={t(`${emptyStateName}.message`)}>
          <Button label={t('follow.open')} icon={Plus} onPress={() => router.push('/signals/companies')} />
        </EmptyState>
      )}
      <View className="gap-2">
        {matchingSignals.slice(0, visibleCount).map((signal) => (
          <AnimatedItem key={signal.id}>
            {signal === firstRoutineSignal && (
              <Text role="heading" weight="semibold" className="py-2">
                {t('routine')}
              </Text>
            )}
            <SignalCard signal={signal} />
          </AnimatedItem>
        ))}
      </View>
      {matchingSignals.length > visibleCount && (
        <Button
          label={t('showMore')}
          variant="secondary"
          size="small"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
