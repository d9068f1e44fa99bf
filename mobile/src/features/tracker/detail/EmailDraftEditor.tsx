import { findPersonName } from '@kerteriz/shared/cv';
import { countOverdueDays, isInterviewStage, type Application } from '@kerteriz/shared/tracker';
import Check from 'lucide-react-native/icons/check';
import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CopyButton } from '../../../components/CopyButton';
import { FreeTextField } from '../../../components/forms';
import { Button, ChipGroup, SegmentedControl, Text, useToast } from '../../../components/ui';
import { useLanguageChoices } from '../../../components/useLanguageChoices';
import { useOpenLink } from '../../../components/useOpenLink';
import { useLanguage } from '../../../locales';
import { useDraft } from '../../../services/storage/useDraft';
import { useActiveCv } from '../../cv-studio/queries';
import { useApplicationWriter, useLinkedJob } from '../queries';
import { buildMailtoUrl, draftKindSchema, renderEmailDraft, type DraftKind } from './emailDrafts';
import type { EditorProps } from './useEditForm';

function suggestDraftKind(application: Application): DraftKind {
  return isInterviewStage(application.stage) && !countOverdueDays(application, new Date()) ? 'thankYou' : 'followUp';
}

export function EmailDraftEditor({
  application,
  onClose,
  initialKind,
}: EditorProps & { initialKind?: DraftKind }): ReactElement {
  const { t } = useTranslation('tracker');
  const showToast = useToast();
  const openLink = useOpenLink();
  const languageChoices = useLanguageChoices();
  const writer = useApplicationWriter();
  const [kind, setKind] = useState(initialKind ?? suggestDraftKind(application));
  const [language, setLanguage] = useState(useLanguage());
  const senderName = findPersonName(useActiveCv().data?.lines ?? []);
  const keyword = useLinkedJob(application)?.matchedKeywords[0];
  const { subject, body: defaultBody } = renderEmailDraft(kind, { application, senderName, keyword }, language);
  const [body, setBody, clearBody] = useDraft(`application:${application.id}:${kind}:${language}`, defaultBody);

  function markAsSent(): void {
    if (!writer.updateRecord(application.id, { followedUpAt: new Date().toISOString() })) return;
    clearBody();
    onClose();
    showToast(t('draft.sent'));
  }

  return (
    <>
      <View className="gap-1">
        <SegmentedControl
          label={t('draft.hint')}
          options={draftKindSchema.options.map((value) => ({ value, label: t(`draft.kinds.${value}`) }))}
          value={kind}
          onChange={setKind}
        />
        <ChipGroup label={t('draft.language')} options={languageChoices} value={language} onChange={setLanguage} />
      </View>
      <Text variant="small" weight="medium" selectable>
        {t('draft.subject', { subject })}
      </Text>
      <FreeTextField
        label={t('draft.body')}
        isLabelHidden
        hint={body.includes('[') ? t('draft.bracketHint') : undefined}
        multiline
        height={300}
        value={body}
        onChangeText={setBody}
      />
      <CopyButton text={body} variant="primary" size="large" />
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t('draft.openMail')}
          icon={Mail}
          variant="secondary"
          size="small"
          className="grow"
          onPress={() => openLink(buildMailtoUrl(application.contactEmail, { subject, body }))}
        />
        <Button
          label={t('draft.markSent')}
          icon={Check}
          variant="secondary"
          size="small"
          className="grow"
          onPress={markAsSent}
        />
      </View>
    </>
  );
}
