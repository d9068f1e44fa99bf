import { boardStageSchema, type BoardStage } from '@kerteriz/shared/tracker';
import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useState } from 'react';

export type JobsPane = 'tracker' | 'postings' | 'search';

interface JobsTabSelection {
  pane: JobsPane;
  stage: BoardStage | undefined;
  setPane: (pane: JobsPane) => void;
  showStage: (stage: BoardStage) => void;
}

/** Holds the visible pane and stage, and applies the `pane` and `stage` parameters of a link to them. */
export function useJobsTabSelection(): JobsTabSelection {
  const params = useLocalSearchParams<{ pane?: string; stage?: string }>();
  const linkedPane = params.pane === 'postings' ? 'postings' : 'tracker';
  const linkedStage = boardStageSchema.safeParse(params.stage).data;
  const [pane, setPane] = useState<JobsPane>(linkedPane);
  const [stage, setStage] = useState(linkedStage);

  useFocusEffect(
    useCallback(() => {
      if (!params.pane && !params.stage) return;
      setPane(linkedPane);
      if (linkedStage) setStage(linkedStage);
      // Clearing the parameters lets the same link work a second time.
      router.setParams({ pane: undefined, stage: undefined });
    }, [params.pane, params.stage, linkedPane, linkedStage]),
  );

  const showStage = useCallback((newStage: BoardStage) => {
    setPane('tracker');
    setStage(newStage);
  }, []);
  return { pane, stage, setPane, showStage };
}
