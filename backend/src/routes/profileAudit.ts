import { createListSchema } from '@kerteriz/shared/api';
import { profileAuditSchema, profileTextsSchema } from '@kerteriz/shared/profile-audit';
import { createProfileAudit, listProfileAudits } from '../services/profile-audit/profileAudits.ts';
import { defineRoute, type Route } from './defineRoute.ts';

export const profileAuditRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/profile-audits',
    summary: 'Scores and rewrites a pasted headline, About section and recent activity.',
    feature: 'profileAudit',
    isCoachAction: true,
    body: profileTextsSchema,
    response: profileAuditSchema,
    handle: (context, { body }) => createProfileAudit(context, body),
  }),
  defineRoute({
    method: 'get',
    path: '/profile-audits',
    summary: "Lists the user's last five profile audits, newest first.",
    response: createListSchema(profileAuditSchema),
    handle: async (context) => ({ items: await listProfileAudits(context) }),
  }),
];
