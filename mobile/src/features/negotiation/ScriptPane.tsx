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
import { Button, ChipGroup, InlineAlert, ListGroup, Text } from '../../components/ui';
import { useLanguageChoices } from '../../components/useLanguageChoices';
import { useCapabilities, useHasFeature } from '../../services/api/accountQueries';
import { AudioPlayer } from '../speech/AudioPlayer';
import { getOfferPath, useRewriteScripts } from './queries';

function EmailScript({ text }: { text: string }): ReactElement {
  const [subject, ...paragraphs] = text.split('\n\n');
  return (
    <ListGroup>
      <Text selectable weight="semibold" className="bg-surface px-4 py-3">
        {subject}
      </Text>
      <View className="gap-3 bg-surface p-4">
        {paragraphs.map((paragraph, index) => (
          <Text key={index} selectable>
            {paragraph}
          </Text>
        ))}
      </View>
    </ListGroup>
  );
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

interface ScriptPaneProps {
  offer: OfferDetail;
  channel: 'email' | 'call';
  language: Language;
  onLanguageChange: (language: Language) => void;
}

export function ScriptPane({ offer, channel, language, onLanguageChange }: ScriptPaneProps): ReactElement {
  const { t } = useTranslation('negotiation');
  const languageChoices = useLanguageChoices();
  const scripts = offer.scriptsByLanguage[language];
  return (
    <View className="-mt-1 gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="small" color="secondary">
          {t('scripts.language')}
        </Text>
        <ChipGroup
          label={t('scripts.language')}
          options={languageChoices}
          value={language}
          onChange={onLanguageChange}
        />
      </View>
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
      {channel === 'email' ? (
        <EmailScript text={scripts.email} />
      ) : (
        <CallScript scripts={scripts} audioPath={`${getOfferPath(offer.id)}/audio?language=${language}`} />
      )}
      <RewriteButton offerId={offer.id} language={language} />
    </View>
  );
}
