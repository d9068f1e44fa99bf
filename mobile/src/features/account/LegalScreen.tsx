import { legalDocumentNameSchema, type LegalDocument, type LegalDocumentName } from '@kerteriz/shared/account';
import { formatDate } from '@kerteriz/shared/locale';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { navigateBack } from '../../components/navigateBack';
import { QueryView } from '../../components/QueryView';
import { AdaptiveRow, Button, Card, IconTile, ListGroup, ScreenLayout, Text } from '../../components/ui';
import { useLanguage } from '../../locales';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import { useLegalDocument } from './queries';

function LegalText({ summary, sections, updatedOn, operator }: LegalDocument): ReactElement {
  const { t } = useTranslation('account');
  const language = useLanguage();
  return (
    <>
      <Card variant="hero" className="gap-2">
        <Text variant="small" color="inverse-secondary">
          {t('legal.updatedOn', { date: formatDate(updatedOn, language, 'dayMonthYear') })}
        </Text>
        <Text weight="medium" color="inverse">
          {summary}
        </Text>
      </Card>
      <Card className="gap-1">
        <Text variant="small" color="secondary">
          {t('legal.operator')}
        </Text>
        <Text selectable variant="small" weight="medium">
          {[operator.name, operator.address, operator.registration, operator.email].filter(Boolean).join('\n')}
        </Text>
      </Card>
      <ListGroup>
        {sections.map(({ heading, paragraphs }, index) => (
          <View key={heading} className="gap-2.5 bg-surface p-4">
            <AdaptiveRow leading={<IconTile text={String(index + 1)} />}>
              <Text role="heading" weight="semibold">
                {heading}
              </Text>
            </AdaptiveRow>
            {paragraphs.map((paragraph) => (
              <Text key={paragraph} selectable variant="small">
                {paragraph}
              </Text>
            ))}
          </View>
        ))}
      </ListGroup>
      <Button label={t('legal.acknowledge')} onPress={navigateBack} />
    </>
  );
}

function LegalDocumentScreen({ name }: { name: LegalDocumentName }): ReactElement {
  const { t } = useTranslation('account');
  const documentQuery = useLegalDocument(name);
  return (
    <ScreenLayout title={t(`legal.${name}`)} onBack={navigateBack}>
      <QueryView query={documentQuery}>{(document) => <LegalText {...document} />}</QueryView>
    </ScreenLayout>
  );
}

/** Opens with or without a session. */
export function LegalScreen(): ReactElement {
  const name = legalDocumentNameSchema.safeParse(useLocalSearchParams().document).data;
  return name ? <LegalDocumentScreen name={name} /> : <NotFoundScreen />;
}
