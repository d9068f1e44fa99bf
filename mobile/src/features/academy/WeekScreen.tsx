import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { LessonView } from './LessonView';
import { useAcademy } from './queries';
import { WeekView, type WeekProps } from './WeekView';

/** Draws `Content` for the route's `week` parameter. An unknown week redirects to the overview. */
function WeekRoute({ Content }: { Content: ComponentType<WeekProps> }): ReactElement {
  const { t } = useTranslation('academy');
  const params = useLocalSearchParams<{ week: string }>();
  return (
    <Screen title={t('title')}>
      <QueryView query={useAcademy()}>
        {(academy) => {
          const week = academy.weeks.find((item) => item.week === Number(params.week));
          return week ? <Content academy={academy} week={week} /> : <Redirect href="/academy" />;
        }}
      </QueryView>
    </Screen>
  );
}

export function WeekScreen(): ReactElement {
  return <WeekRoute Content={WeekView} />;
}

export function LessonScreen(): ReactElement {
  return <WeekRoute Content={LessonView} />;
}
