import { formatDuration } from '@kerteriz/shared/speech';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Icon, ProgressBar, ScalePressable, Text } from '../../components/ui';
import { useCapabilities } from '../../services/api/accountQueries';
import { useIsOnline } from '../../services/connectivity';
import { colors } from '../../theme';
import { useSpeechPlayback } from './useSpeechPlayback';

const STATE_ICONS = { idle: Play, paused: Play, playing: Pause, failed: RotateCcw };

interface AudioPlayerProps {
  /** A `POST` route that returns SpeechAudio. Give the player a new `key` when the route's text changes. */
  requestPath: string;
  /** Such as "Listen to the verdict". */
  label: string;
}

/** Draws nothing when the backend cannot synthesize speech. */
export function AudioPlayer({ requestPath, label }: AudioPlayerProps): ReactElement | null {
  const { t } = useTranslation(['speech', 'common']);
  const { state, positionMs, durationMs, togglePlayback } = useSpeechPlayback(requestPath);
  const isLoaded = state === 'playing' || state === 'paused';
  const needsConnection = !useIsOnline() && !isLoaded;
  if (!useCapabilities().data?.hasSpeechSynthesis) return null;

  const stateTexts = { idle: label, loading: t('preparing'), playing: t('pause'), paused: label, failed: t('failed') };
  const statusText = needsConnection ? t('common:states.needsConnection') : stateTexts[state];

  return (
    <View className="flex-row items-center gap-3 rounded-sheet bg-surface p-2 pr-5">
      <ScalePressable
        aria-label={statusText}
        aria-busy={state === 'loading'}
        disabled={needsConnection || state === 'loading'}
        onPress={togglePlayback}
        containerClassName={isLoaded ? '' : 'flex-1'}
        className="flex-row items-center gap-3"
      >
        <View
          className={`h-12 w-12 items-center justify-center rounded-full ${needsConnection ? 'bg-border' : 'bg-foreground'}`}
        >
          {state === 'loading' ? (
            <ActivityIndicator aria-hidden color={colors.primary} />
          ) : (
            <Icon icon={STATE_ICONS[state]} color={needsConnection ? 'secondary' : 'primary'} />
          )}
        </View>
        {!isLoaded && (
          <Text
            aria-live="polite"
            weight="medium"
            color={state === 'failed' ? 'warning' : 'foreground'}
            className="flex-1"
          >
            {statusText}
          </Text>
        )}
      </ScalePressable>
      {isLoaded && (
        <>
          <View className="flex-1">
            <ProgressBar fraction={positionMs / durationMs} />
          </View>
          <Text variant="small" color="secondary" style={{ fontVariant: ['tabular-nums'] }}>
            {formatDuration(positionMs)} / {formatDuration(durationMs)}
          </Text>
        </>
      )}
    </View>
  );
}
