import type { Source } from '../services/result-cache/resultCache.ts';
import {
  ACTIVE_FIX_SOURCES,
  CV_VERSION_SOURCES,
  JOB_SOURCES,
  OFFER_DETAIL_SOURCES,
  OFFER_SOURCES,
  PROFILE_AUDIT_SOURCES,
  SKILL_SOURCES,
  TAILORING_SOURCES,
} from '../services/result-cache/sources.ts';

/** The GET routes whose responses are cached, with the sources of each. Their only other input is `:id`. */
export const SOURCES_BY_CACHED_PATH: Record<string, Source[]> = {
  '/cv-fixes': ACTIVE_FIX_SOURCES,
  '/cv-versions/:id': CV_VERSION_SOURCES,
  '/jobs': JOB_SOURCES,
  '/jobs/:id': JOB_SOURCES,
  '/jobs/:id/tailoring': TAILORING_SOURCES,
  '/offers': OFFER_SOURCES,
  '/offers/:id': OFFER_DETAIL_SOURCES,
  '/persona-map': SKILL_SOURCES,
  '/profile-audits': PROFILE_AUDIT_SOURCES,
  '/skills': SKILL_SOURCES,
  '/skills/:id': SKILL_SOURCES,
};
