import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryStatusScreen } from '../../components/QueryStatusScreen';
import { useHasFeature } from '../../services/api/accountQueries';
import { AnswerForm } from './AnswerForm';
import { LockedCases } from './LockedCases';
import { useCase } from './queries';

export function CaseScreen(): ReactElement {
  const { t } = useTranslation('cases');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCase(id);
  if (!useHasFeature('casePractice')) return <LockedCases />;
  if (query.data) return <AnswerForm key={id} practiceCase={query.data} />;
  return <QueryStatusScreen title={t('title')} query={query} />;
}
