import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionError } from '../../components/ActionError';
import { CoachButton } from '../../components/OnlineButton';
import { QueryView } from '../../components/QueryView';
import { Button, CoachNote, EmptyState, Skeleton, type IconGlyph } from '../../components/ui';
import { useIsOnline } from '../../services/connectivity';
import type { JobResult } from './queries';

interface JobResultViewProps<Result> extends JobResult<Result> {
  icon: IconGlyph;
  textKey: 'start' | 'letter.start';
  children: (result: Result) => ReactNode;
}

function CvRequiredView({ onAddCv }: { onAddCv: () => void }): ReactElement {
  const { t } = useTranslation('tailoring');
  return (
    <EmptyState icon={FileUp} title={t('noCv.title')} message={t('noCv.message')}>
      <Button label={t('noCv.action')} icon={FileUp} onPress={onAddCv} />
    </EmptyState>
  );
}

/** Draws the stored result, or the state on the way to it: running, failed, no CV, or not started. */
export function JobResultView<Result>({
  query,
  action,
  icon,
  textKey,
  children,
}: JobResultViewProps<Result>): ReactElement {
  const { t } = useTranslation('tailoring');
  const isOnline = useIsOnline();

  function openCvImport(): void {
    action.reset();
    router.push('/cv-import');
  }

  if (action.error?.details.reason === 'cv_required') return <CvRequiredView onAddCv={openCvImport} />;
  if (action.isPending) {
    return (
      <>
        <CoachNote text={t(`${textKey}.progress`)} />
        <Skeleton count={3} />
      </>
    );
  }

  const startView = (
    <EmptyState icon={icon} title={t(`${textKey}.title`)} message={t(`${textKey}.message`)}>
      {!action.error && <CoachButton label={t(`${textKey}.action`)} onPress={action.run} />}
    </EmptyState>
  );
  return (
    <>
      <ActionError action={action} />
      {isOnline || query.data ? (
        <QueryView query={query}>{(result) => (result ? children(result) : startView)}</QueryView>
      ) : (
        startView
      )}
    </>
  );
}
