import { formatDate } from '@kerteriz/shared/locale';
import { router } from 'expo-router';
import sortBy from 'lodash/sortBy';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../../components/QueryView';
import { Button, CheckMark, ListGroup, ListRow, playHaptic, Skeleton, Text } from '../../../components/ui';
import { usePagination } from '../../../components/usePagination';
import { useLanguage } from '../../../locales';
import { useCvVersions } from '../../cv-studio/queries';
import { useApplicationWriter } from '../queries';
import type { EditorProps } from './useEditForm';

/** Lists the CV versions, with those tailored to this job first. */
export function SentCvEditor({ application, onClose }: EditorProps): ReactElement {
  const { t } = useTranslation(['tracker', 'cvStudio']);
  const language = useLanguage();
  const writer = useApplicationWriter();
  const versionsQuery = useCvVersions();
  const sentVersion = versionsQuery.data?.find((version) => version.id === application.cvVersionId);

  const { visibleItems, showNextPage } = usePagination(
    sortBy(versionsQuery.data, ({ jobId }) => jobId === null || jobId !== application.jobId),
  );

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
        key={cvVersionId}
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
        {() => (
          <ListGroup role="radiogroup" aria-label={t('cv.title')}>
            {renderOption(null, t('cv.none'))}
            {visibleItems.map(({ id, title, createdAt, atsScore }) =>
              renderOption(id, title, `${formatDate(createdAt, language, 'dayMonthYear')} · ATS ${atsScore}`),
            )}
          </ListGroup>
        )}
      </QueryView>
      {showNextPage && (
        <Button label={t('cvStudio:versions.showMore')} variant="ghost" size="small" onPress={showNextPage} />
      )}
    </>
  );
}
