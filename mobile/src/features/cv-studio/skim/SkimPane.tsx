import { selectQueuedFixes } from '@kerteriz/shared/cv-studio';
import { formatNumber } from '@kerteriz/shared/locale';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useCallback, useRef, type ReactElement, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import {
  AdaptiveRow,
  Button,
  IconTile,
  ListGroup,
  ListRow,
  Section,
  Text,
  type ScreenScrollView,
} from '../../../components/ui';
import { useLanguage } from '../../../locales';
import { FixList } from '../fix/FixList';
import type { PaneProps } from '../paneProps';
import { HeatDocument } from './HeatDocument';
import { useSkimReplay } from './useSkimReplay';

function SeenList({ cv, report }: Omit<PaneProps, 'onOpenFix'>): ReactElement {
  const { t } = useTranslation('cvStudio');
  const language = useLanguage();
  return (
    <ListGroup>
      {report.skimStops.map(({ target, lineIds, durationMs }, index) => (
        <ListRow
          key={target}
          leading={<IconTile text={String(index + 1)} />}
          title={t(`skim.targets.${target}`)}
          subtitle={cv.lines.flatMap(({ id, text }) => (lineIds.includes(id) ? text : [])).join(' · ')}
          value={t('skim.seconds', { seconds: formatNumber(durationMs / 1000, language, 1) })}
        />
      ))}
    </ListGroup>
  );
}

export function SkimPane({
  cv,
  report,
  onOpenFix,
  scrollRef,
}: PaneProps & { scrollRef: RefObject<ScreenScrollView | null> }): ReactElement {
  const { t } = useTranslation('cvStudio');
  const { width, height } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const { stopIndex, toggleReplay } = useSkimReplay(report.skimStops);
  const documentOffset = useRef(0);
  const scrollToStop = useCallback(
    (offset: number) =>
      scrollRef.current?.scrollTo({
        y: Math.max(0, documentOffset.current + offset - height / 3),
        animated: !isMotionReduced,
      }),
    [scrollRef, height, isMotionReduced],
  );
  const skimFixes = selectQueuedFixes(cv.fixes).filter(({ kind }) => kind === 'skim');
  const isPlaying = stopIndex !== null;

  return (
    <>
      <AdaptiveRow
        trailing={
          <Button
            label={t(isPlaying ? 'skim.stop' : 'skim.play')}
            icon={isPlaying ? Square : Play}
            variant="secondary"
            size="small"
            onPress={toggleReplay}
          />
        }
      >
        <Text variant="small" weight="medium">
          {skimFixes[0]?.advice ?? t('skim.nothingMissed')}
        </Text>
      </AdaptiveRow>
      <View onLayout={(event) => (documentOffset.current = event.nativeEvent.layout.y)}>
        {/* The key discards the measured positions when the text or its wrapping changes. */}
        <HeatDocument
          key={`${cv.id}:${width}`}
          lines={cv.lines}
          stops={report.skimStops}
          replayIndex={stopIndex}
          onReplayMove={scrollToStop}
        />
      </View>
      {skimFixes.length > 0 && (
        <Section title={t('skim.missed')}>
          <FixList fixes={skimFixes} onOpenFix={onOpenFix} />
        </Section>
      )}
      <Section title={t('skim.seen')}>
        <SeenList cv={cv} report={report} />
      </Section>
      <Text variant="caption" color="secondary">
        {t('skim.source')}
      </Text>
    </>
  );
}
