import { MAX_CV_LINE_LENGTH } from '@kerteriz/shared/cv';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FreeTextField } from '../../../components/forms';
import { Button, InlineAlert } from '../../../components/ui';
import { CvDocument } from '../../cv-studio/CvDocument';
import { useActiveCv } from '../../cv-studio/queries';
import type { StepProps } from './useCvBuilder';

export function ReviewStep({ builder: { draft, lines, generatedSummary, setFields } }: StepProps): ReactElement {
  const { t } = useTranslation('cvEditor');
  const hasCv = Boolean(useActiveCv().data);
  return (
    <>
      {draft.entries.length === 0 && (
        <InlineAlert icon={TriangleAlert} title={t('builder.noEntries.title')} message={t('builder.noEntries.message')}>
          <Button
            label={t('entryTypes.education.add')}
            variant="dark"
            size="small"
            className="grow"
            onPress={() => setFields({ step: 'education' })}
          />
        </InlineAlert>
      )}
      {hasCv && <InlineAlert icon={Info} tone="info" title={t('builder.replacesCv')} />}
      <CvDocument lines={lines} />
      <FreeTextField
        label={t('builder.summary')}
        multiline
        height={140}
        characterLimit={MAX_CV_LINE_LENGTH}
        value={draft.summary ?? generatedSummary}
        onChangeText={(summary) => setFields({ summary })}
      />
      {draft.summary !== null && (
        <Button
          label={t('builder.resetSummary')}
          variant="secondary"
          size="small"
          onPress={() => setFields({ summary: null })}
        />
      )}
    </>
  );
}
