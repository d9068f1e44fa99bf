import type { Application } from '@kerteriz/shared/tracker';
import minBy from 'lodash/minBy';

export interface NextInterview {
  applicationId: string;
  company: string;
  startsAt: Date;
}

export function findNextInterview(applications: Application[], now: Date): NextInterview | undefined {
  const interviews = applications.flatMap(({ id, company, stage, nextEventAt, nextEventType }) =>
    stage !== 'closed' && nextEventType === 'interview' && nextEventAt
      ? { applicationId: id, company, startsAt: new Date(nextEventAt) }
      : [],
  );
  return minBy(
    interviews.filter(({ startsAt }) => startsAt > now),
    'startsAt',
  );
}
