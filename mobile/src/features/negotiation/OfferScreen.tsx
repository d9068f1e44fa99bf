import { formatCallScript, offerEntity } from '@kerteriz/shared/negotiation';
import { router, useLocalSearchParams } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Pencil from 'lucide-react-native/icons/pencil';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CopyButton } from '../../components/CopyButton';
import { QueryStatusScreen } from '../../components/QueryStatusScreen';
import { Screen } from '../../components/Screen';
import { Button, IconButton, InlineAlert, SegmentedControl, type ScreenScrollView } from '../../components/ui';
import { useLanguage } from '../../locales';
import { usePendingMutations } from '../../services/sync/useRecords';
import { OfferOverview } from './OfferOverview';
import { useOfferDetail } from './queries';
import { ScriptPane } from './ScriptPane';

const PANES = ['overview', 'email', 'call'] as const;

export function OfferScreen(): ReactElement {
  const { t } = useTranslation(['negotiation', 'common']);
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useOfferDetail(id);
  const hasPendingEdit = usePendingMutations(offerEntity).some(({ recordId }) => recordId === id);
  const scrollRef = useRef<ScreenScrollView>(null);
  const [pane, setPane] = useState<(typeof PANES)[number]>('overview');
  const [scriptLanguage, setScriptLanguage] = useState(useLanguage());
  const offer = query.data;
  if (!offer) return <QueryStatusScreen title={t('title')} query={query} />;

  const showEmailPane = (): void => {
    setPane('email');
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  };
  const scripts = offer.scriptsByLanguage[scriptLanguage];
  const footer =
    pane === 'overview' ? (
      <Button label={t('scripts.open')} onPress={showEmailPane} />
    ) : (
      <CopyButton
        text={pane === 'email' ? scripts.email : formatCallScript(scripts)}
        label={t(`scripts.copy.${pane}`)}
        variant="primary"
        size="large"
      />
    );

  return (
    <Screen
      title={t(offer.kind === 'raise' ? 'raiseTitle' : 'title')}
      scrollRef={scrollRef}
      headerActions={
        <IconButton
          icon={Pencil}
          label={t('common:actions.edit')}
          onPress={() => router.push(`/negotiation/${id}/edit`)}
        />
      }
      footer={footer}
    >
      {hasPendingEdit && <InlineAlert icon={CloudUpload} tone="info" title={t('pendingEdit')} />}
      <SegmentedControl
        label={offer.company}
        options={PANES.map((value) => ({ value, label: t(`panes.${value}`) }))}
        value={pane}
        onChange={setPane}
      />
      {pane === 'overview' ? (
        <OfferOverview offer={offer} />
      ) : (
        <ScriptPane offer={offer} channel={pane} language={scriptLanguage} onLanguageChange={setScriptLanguage} />
      )}
    </Screen>
  );
}
