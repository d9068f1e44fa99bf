import { formatDate } from '@kerteriz/shared/locale';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CopyButton } from '../../components/CopyButton';
import { AnimatedItem, Button, Card, Sheet, Text } from '../../components/ui';
import { useLanguage } from '../../locales';
import { useAccount } from '../../services/session/useAccount';
import type { QueuedMutation } from '../../services/sync/queuedMutation';
import { collectTypedText } from './collectTypedText';

/** The sheet is not virtualized. Further edits appear as earlier ones are discarded. */
const MAX_VISIBLE_EDIT_COUNT = 30;

function RejectedEdit({ mutation, onDiscard }: { mutation: QueuedMutation; onDiscard: () => void }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const code = mutation.rejection?.code ?? 'internal_error';
  const typedText = collectTypedText(mutation.fields, language).join('\n');
  return (
    <Card className="gap-3">
      <View>
        <Text variant="caption" color="secondary">
          {formatDate(mutation.editedAt, language, 'dateTime')}
        </Text>
        <Text weight="semibold">{t(`errors.${code}.title`)}</Text>
        <Text variant="small" color="secondary">
          {t(`errors.${code}.message`, { minutes: 1 })}
        </Text>
      </View>
      {typedText !== '' && (
        <View className="rounded-tile bg-surface p-3">
          <Text variant="small" numberOfLines={8}>
            {typedText}
          </Text>
        </View>
      )}
      <View className="flex-row flex-wrap gap-2">
        {typedText !== '' && <CopyButton text={typedText} className="grow" />}
        <Button label={t('sync.discard')} variant="danger" size="small" className="grow" onPress={onDiscard} />
      </View>
    </Card>
  );
}

interface RejectedEditsSheetProps {
  mutations: QueuedMutation[];
  isOpen: boolean;
  onClose: () => void;
}

export function RejectedEditsSheet({ mutations, isOpen, onClose }: RejectedEditsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { removeMutations, retryRejectedMutations } = useAccount().queue.getState();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('sync.rejectedTitle')} message={t('sync.rejectedMessage')}>
      {mutations.slice(0, MAX_VISIBLE_EDIT_COUNT).map((mutation) => (
        <AnimatedItem key={mutation.id}>
          <RejectedEdit mutation={mutation} onDiscard={() => removeMutations([mutation.id])} />
        </AnimatedItem>
      ))}
      <Button label={t('actions.retry')} onPress={retryRejectedMutations} />
    </Sheet>
  );
}
