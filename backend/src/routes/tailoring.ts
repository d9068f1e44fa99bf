import { changeSelectionSchema, coverLetterSchema, tailoringSchema } from '@kerteriz/shared/tailoring';
import { getCoverLetter, writeCoverLetter } from '../services/tailoring/coverLetters.ts';
import { getTailoring, saveChangeSelection } from '../services/tailoring/storedTailorings.ts';
import { tailorCv } from '../services/tailoring/tailorCv.ts';
import { defineRoute, type Route } from './defineRoute.ts';
import { idParamsSchema } from './entityRoutes.ts';

export const tailoringRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/jobs/:id/tailor',
    summary: 'Tailors the active CV to the job and stores the variant. A run with no changes uses no quota.',
    isCoachAction: true,
    params: idParamsSchema,
    response: tailoringSchema,
    handle: (context, { params }) => tailorCv(context, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/jobs/:id/tailoring',
    summary: "Returns the job's latest tailoring.",
    params: idParamsSchema,
    response: tailoringSchema,
    handle: (context, { params }) => getTailoring(context, params.id),
  }),
  defineRoute({
    method: 'put',
    path: '/jobs/:id/tailoring',
    summary: 'Stores a variant with only the selected changes. It uses no quota.',
    params: idParamsSchema,
    body: changeSelectionSchema,
    response: tailoringSchema,
    handle: (context, { params, body }) => saveChangeSelection(context, params.id, body.selectedChangeIds),
  }),
  defineRoute({
    method: 'post',
    path: '/jobs/:id/cover-letter',
    summary: "Writes a cover letter for the job from the active CV's facts.",
    isCoachAction: true,
    params: idParamsSchema,
    response: coverLetterSchema,
    handle: (context, { params }) => writeCoverLetter(context, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/jobs/:id/cover-letter',
    summary: "Returns the job's latest cover letter.",
    params: idParamsSchema,
    response: coverLetterSchema,
    handle: (context, { params }) => getCoverLetter(context, params.id),
  }),
];
