import type * as tr from '../tr';

export const academy: typeof tr.academy = {
  title: 'Academy',
  week: 'Week {{week}}',
  weekOfTotal: 'Week {{week}} of {{weekCount}}',
  progress: 'Weeks completed: {{completedCount}} of {{weekCount}}',
  lessonSummary: 'Lesson · {{minutes}} min read',
  exercise: 'Do it now',
  tasks: 'Tasks',
  taskCount: '{{taskCount}} tasks',
  doneTaskCount: '{{doneCount}} of {{taskCount}} tasks',
  weekCompleted: 'Week {{week}} completed',
  upcoming: 'Up next',
  completed: 'Completed',
  finished: {
    label: 'Programme completed',
    title: 'Twelve weeks done. Keep applying.',
    logbook: 'See it in the logbook',
  },
};
