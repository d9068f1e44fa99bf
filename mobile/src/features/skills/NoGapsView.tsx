import { router } from 'expo-router';
import ChartColumns from 'lucide-react-native/icons/chart-no-axes-column-increasing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '../../components/ui';
import { useActiveCv } from '../cv-studio/queries';

const ACTION_PATHS = { noCv: '/cv-import', noGaps: '/postings/new' };

export function NoGapsView(): ReactElement {
  const { t } = useTranslation('skills');
  const cause = useActiveCv().data ? 'noGaps' : 'noCv';
  return (
    <EmptyState icon={ChartColumns} title={t(`empty.${cause}.title`)} message={t(`empty.${cause}.message`)}>
      <Button label={t(`empty.${cause}.action`)} onPress={() => router.push(ACTION_PATHS[cause])} />
    </EmptyState>
  );
}
