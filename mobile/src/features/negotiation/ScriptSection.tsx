import type { Language } from '@kerteriz/shared/locale';
import { formatCallScript, type OfferDetail, type Scripts } from '@kerteriz/shared/negotiation';
import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionError } from '../../components/ActionError';
import { CoachButton } from '../../components/OnlineButton';
import { Button, Card, ChipGroup, InlineAlert, ListGroup, SegmentedControl, Text } from '../../components/ui';
import { useLanguageChoices } from '../../components/useLanguageChoices';
import { useCapabilities, useHasFeature } from '../../services/api/accountQueries';
import { AudioPlayer } from '../speech/AudioPlayer';
import { getOfferPath, useRewriteScripts } from './queries';

const CHANNELS = ['email', 'call'] as const;

export interface ScriptSelection {
  channel: (typeof CHANNELS)[number];
  language: Language;
}

function CallScript({ scripts, audioPath }: { scripts: Scripts; audioPath: string }): ReactElement {
  const { t } = useTranslation('negotiation');
  return (
    <>
      <AudioPlayer key={formatCallScript(scripts)} requestPath={audioPath} label={t('scripts.listen')} />
      <ListGroup>
        {scripts.callSections.map(({ title, text }) => (
          <View key={title} className="gap-1 bg-surface px-4 py-3">
            <Text variant="small" weight="semibold" color="primary-text">
              {title}
            </Text>
            <Text selectable>{text}</Text>
          </View>
        ))}
      </ListGroup>
    </>
  );
}

function RewriteButton({ offerId, language }: { offerId: string; language: Language }): ReactElement | null {
  const { t } = useTranslation('negotiation');
  const rewrite = useRewriteScripts(offerId);
  const isUnlocked = useHasFeature('negotiation');
  if (!useCapabilities().data?.hasLanguageModel || !isUnlocked) return null;
  return (
    <>
      <ActionError action={rewrite} />
      <CoachButton
        label={t('scripts.rewrite')}
        icon={RefreshCw}
        variant="secondary"
        size="small"
        isLoading={rewrite.isPending}
        onPress={() => rewrite.run(language)}
      />
    </>
  );
}

interface ScriptSectionProps {
  offer: OfferDetail;
  selection: ScriptSelection;
  onChange: (selection: ScriptSelection) => void;
}

export function ScriptSection({ offer, selection, onChange }: ScriptSectionProps): ReactElement {
  const { t } = useTranslation('negotiation');
  const languageChoices = useLanguageChoices();
  const scripts = offer.scriptsByLanguage[selection.language];
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text role="heading" weight="semibold">
          {t('scripts.title')}
        </Text>
        <ChipGroup
          label={t('scripts.language')}
          options={languageChoices}
          value={selection.language}
          onChange={(language) => onChange({ ...selection, language })}
        />
      </View>
      <SegmentedControl
        label={t('scripts.title')}
        options={CHANNELS.map((value) => ({ value, label: t(`scripts.${value}`) }))}
        value={selection.channel}
        onChange={(channel) => onChange({ ...selection, channel })}
      />
      {scripts.achievementGap && (
        <InlineAlert icon={Info} tone="info" title={t(`scripts.gaps.${scripts.achievementGap}`)}>
          {scripts.achievementGap !== 'other_language' && (
            <Button
              label={t('scripts.openCv')}
              variant="secondary"
              size="small"
              className="grow"
              onPress={() => router.navigate('/cv')}
            />
          )}
        </InlineAlert>
      )}
      {selection.channel === 'email' ? (
        <Card variant="filled">
          <Text selectable>{scripts.email}</Text>
        </Card>
      ) : (
        <CallScript scripts={scripts} audioPath={`${getOfferPath(offer.id)}/audio?language=${selection.language}`} />
      )}
      <RewriteButton offerId={offer.id} language={selection.language} />
    </View>
  );
}
