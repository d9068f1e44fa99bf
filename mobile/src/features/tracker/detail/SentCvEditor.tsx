import { isScoredVersion, type CvVersionSummary } from '@kerteriz/shared/cv-studio';
import { formatDate, type Language } from '@kerteriz/shared/locale';
import { router } from 'expo-router';
import sortBy from 'lodash/sortBy';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PagedList } from '../../../components/PagedList';
import { QueryView } from '../../../components/QueryView';
import { Button, CheckMark, ListGroup, ListRow, playHaptic, Skeleton, Text } from '../../../components/ui';
import { useLanguage } from '../../../locales';
import { useCvVersions } from '../../cv-studio/queries';
import { useApplicationWriter } from '../queries';
import type { EditorProps } from './useEditForm';

const INITIAL_ROW_COUNT = 10;

function describeVersion(version: CvVersionSummary, language: Language): string {
  const date = formatDate(version.createdAt, language, 'dayMonthYear');
  return isScoredVersion(version) ? `${date} · ATS ${version.atsScore}` : date;
}

/** Lists the CV versions, with those tailored to this job first. */
export function SentCvEditor({ application, onClose }: EditorProps): ReactElement {
  const { t } = useTranslation('tracker');
  const language = useLanguage();
  const writer = useApplicationWriter();
  const versionsQuery = useCvVersions();
  const sentVersion = versionsQuery.data?.find((version) => version.id === application.cvVersionId);

  function openScreen(path: string): void {
    onClose();
    router.push(path);
  }

  function renderOption(cvVersionId: string | null, title: string, subtitle?: string): ReactElement {
    const isChecked = cvVersionId === (sentVersion?.id ?? null);
    function selectVersion(): void {
      playHaptic('select');
      if (isChecked || writer.updateRecord(application.id, { cvVersionId })) onClose();
    }
    return (
      <ListRow
        {...{ title, subtitle }}
        role="radio"
        aria-checked={isChecked}
        trailing={<CheckMark isChecked={isChecked} />}
        onPress={selectVersion}
      />
    );
  }

  if (versionsQuery.data?.length === 0) {
    return (
      <>
        <Text color="secondary">{t('cv.empty')}</Text>
        <Button label={t('cv.import')} onPress={() => openScreen('/cv-import')} />
      </>
    );
  }
  return (
    <>
      {sentVersion && (
        <Button
          label={t('cv.open')}
          icon={FileText}
          variant="secondary"
          size="small"
          onPress={() => openScreen(`/cv-versions/${sentVersion.id}`)}
        />
      )}
      <QueryView query={versionsQuery} skeleton={<Skeleton variant="row" />}>
        {(versions) => (
          <View role="radiogroup" aria-label={t('cv.title')} className="gap-2">
            <PagedList
              items={sortBy(versions, ({ jobId }) => jobId === null || jobId !== application.jobId)}
              initialCount={INITIAL_ROW_COUNT}
            >
              {(version) => renderOption(version.id, version.title, describeVersion(version, language))}
            </PagedList>
            <ListGroup>{renderOption(null, t('cv.none'))}</ListGroup>
          </View>
        )}
      </QueryView>
    </>
  );
}
