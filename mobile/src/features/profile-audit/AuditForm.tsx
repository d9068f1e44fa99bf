import {
  PROFILE_INPUT_LIMITS,
  PROFILE_SECTIONS,
  profileTextsSchema,
  type ProfileAudit,
} from '@kerteriz/shared/profile-audit';
import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionError } from '../../components/ActionError';
import { FormTextField, useSchemaForm } from '../../components/forms';
import { CoachButton } from '../../components/OnlineButton';
import { Screen } from '../../components/Screen';
import { Card, ListGroup, ListRow, Text } from '../../components/ui';
import { useActiveCv } from '../cv-studio/queries';
import { useAuditProfile } from './queries';

const FIELD_HEIGHTS = { headline: 72, about: 140, activity: 110 };

interface AuditFormProps {
  /** Its texts fill the form. */
  previousAudit?: ProfileAudit;
  onAudited?: () => void;
}

export function AuditForm({ previousAudit, onAudited }: AuditFormProps): ReactElement {
  const { t } = useTranslation('profileAudit');
  const hasNoCv = useActiveCv().data === null;
  const previousTexts = Object.fromEntries(
    PROFILE_SECTIONS.map((section) => [section, previousAudit?.[section].original ?? '']),
  );
  const form = useSchemaForm(profileTextsSchema, previousTexts, 'profile-audit');
  const action = useAuditProfile(() => {
    form.clearDraft();
    onAudited?.();
  });
  const submitForm = form.handleSubmit((texts) => action.run(texts));

  const footer = (
    <>
      <ActionError action={{ ...action, retry: submitForm }} />
      <CoachButton label={t('form.submit')} isLoading={action.isPending} onPress={submitForm} />
    </>
  );
  return (
    <Screen title={t('title')} footer={footer}>
      <Card variant="hero" className="gap-2">
        <Text role="heading" variant="heading" color="inverse">
          {t('heading')}
        </Text>
        <Text variant="small" color="inverse-secondary">
          {t('form.intro')}
        </Text>
      </Card>
      {hasNoCv && (
        <ListGroup>
          <ListRow
            icon={FileUp}
            title={t('noCv.action')}
            subtitle={t('noCv.title')}
            onPress={() => router.push('/cv-import')}
          />
        </ListGroup>
      )}
      {PROFILE_SECTIONS.map((section) => (
        <FormTextField
          key={section}
          control={form.control}
          name={section}
          label={t(`sections.${section}`)}
          placeholder={t(`form.placeholders.${section}`)}
          multiline
          height={FIELD_HEIGHTS[section]}
          characterLimit={PROFILE_INPUT_LIMITS[section]}
        />
      ))}
    </Screen>
  );
}
