import { createJobRequestSchema, type CreateJobRequest } from '@kerteriz/shared/jobs';
import { getStringAsync } from 'expo-clipboard';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useSchemaForm, type SchemaForm } from '../../components/forms';
import { useToast } from '../../components/ui';
import { splitIncomingText } from './splitIncomingText';
import { useSharedText } from './useSharedText';

type FormValues = z.input<typeof createJobRequestSchema>;

interface PostingForm {
  form: SchemaForm<FormValues, CreateJobRequest>;
  pasteFromClipboard: () => Promise<void>;
  clearValues: () => void;
}

const EMPTY_VALUES = { postingText: '', sourceUrl: '' };

/** The new posting's form. Pasted or shared text replaces the draft, with Undo. */
export function usePostingForm(): PostingForm {
  const { t } = useTranslation(['jobs', 'common']);
  const showToast = useToast();
  const form = useSchemaForm(createJobRequestSchema, EMPTY_VALUES, 'jobs.newPosting');
  const [sharedText, , clearSharedText] = useSharedText();

  function setValues({ postingText, sourceUrl }: FormValues): void {
    form.setValue('postingText', postingText);
    form.setValue('sourceUrl', sourceUrl);
    form.clearErrors();
  }

  function replaceValues(values: FormValues, undoMessage: string): void {
    const previousValues = { ...form.getValues() };
    setValues(values);
    if (previousValues.postingText && previousValues.postingText !== values.postingText) {
      showToast(undoMessage, { label: t('common:actions.undo'), onPress: () => setValues(previousValues) });
    }
  }

  function insertText(text: string): void {
    const { postingText, sourceUrl } = splitIncomingText(text);
    if (postingText) {
      // A link that arrived alone belongs to this text; the link of a replaced draft does not.
      const earlierUrl = form.getValues('postingText') ? '' : form.getValues('sourceUrl');
      replaceValues({ postingText, sourceUrl: sourceUrl || earlierUrl }, t('new.replaced'));
    } else if (sourceUrl) {
      form.setValue('sourceUrl', sourceUrl);
      showToast(t('new.linkOnly'));
    } else {
      showToast(t('new.emptyClipboard'));
    }
  }

  const insertSharedText = useEffectEvent(insertText);
  useEffect(() => {
    if (!sharedText) return;
    insertSharedText(sharedText);
    clearSharedText();
  }, [sharedText, clearSharedText]);

  return {
    form,
    pasteFromClipboard: async () => insertText(await getStringAsync().catch(() => '')),
    clearValues: () => replaceValues(EMPTY_VALUES, t('new.cleared')),
  };
}
