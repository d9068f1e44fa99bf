import type { Route } from './defineRoute.ts';
import { academyRoutes } from './academy.ts';
import { accountRoutes } from './account.ts';
import { authRoutes } from './auth.ts';
import { billingRoutes } from './billing.ts';
import { casesRoutes } from './cases.ts';
import { cvEditorRoutes } from './cvEditor.ts';
import { cvFilesRoutes } from './cvFiles.ts';
import { cvStudioRoutes } from './cvStudio.ts';
import { expertSessionRoutes } from './expertSession.ts';
import { homeRoutes } from './home.ts';
import { interviewRoutes } from './interview.ts';
import { jobsRoutes } from './jobs.ts';
import { logbookRoutes } from './logbook.ts';
import { negotiationRoutes } from './negotiation.ts';
import { onboardingRoutes } from './onboarding.ts';
import { payRoutes } from './pay.ts';
import { profileAuditRoutes } from './profileAudit.ts';
import { signalsRoutes } from './signals.ts';
import { skillsRoutes } from './skills.ts';
import { socialSignInRoutes } from './socialSignIn.ts';
import { speechRoutes } from './speech.ts';
import { syncRoutes } from './sync.ts';
import { systemRoutes } from './system.ts';
import { tailoringRoutes } from './tailoring.ts';
import { trackerRoutes } from './tracker.ts';
import { usageRoutes } from './usage.ts';

/** The keys are the tags of the OpenAPI document. */
export const routesByTag: Record<string, Route[]> = {
  system: systemRoutes,
  auth: authRoutes,
  usage: usageRoutes,
  sync: syncRoutes,
  onboarding: onboardingRoutes,
  cvEditor: cvEditorRoutes,
  cvFiles: cvFilesRoutes,
  cvStudio: cvStudioRoutes,
  jobs: jobsRoutes,
  tailoring: tailoringRoutes,
  profileAudit: profileAuditRoutes,
  tracker: trackerRoutes,
  logbook: logbookRoutes,
  academy: academyRoutes,
  account: accountRoutes,
  billing: billingRoutes,
  socialSignIn: socialSignInRoutes,
  expertSession: expertSessionRoutes,
  pay: payRoutes,
  negotiation: negotiationRoutes,
  interview: interviewRoutes,
  speech: speechRoutes,
  cases: casesRoutes,
  skills: skillsRoutes,
  signals: signalsRoutes,
  home: homeRoutes,
};

export const routes = Object.values(routesByTag).flat();
