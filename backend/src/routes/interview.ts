import { createListSchema } from '@kerteriz/shared/api';
import {
  answerInputSchema,
  completionOptionsSchema,
  mockModeSchema,
  mockSessionInputSchema,
  mockSessionSchema,
  mockSessionSummarySchema,
  MAX_RECORDING_BYTES,
  questionSetSchema,
} from '@kerteriz/shared/interview';
import { speechAudioSchema } from '@kerteriz/shared/speech';
import { z } from 'zod';
import { ApiError } from '../errors.ts';
import { saveRecordedAnswer, saveTypedAnswer, switchToTextMode } from '../services/interview/answers.ts';
import { completeSession } from '../services/interview/completeSession.ts';
import { listQuestionSets } from '../services/interview/questionSets.ts';
import { deleteSession, getSessionRow, listSessions, presentSession } from '../services/interview/sessions.ts';
import { startRetry, startSession } from '../services/interview/startSession.ts';
import { createVerdictAudio, readVerdictAudio } from '../services/interview/verdictAudio.ts';
import { defineRoute } from './defineRoute.ts';
import { idParamsSchema } from './entityRoutes.ts';
import { defineSignedAudioRoute } from './speech.ts';

const sessionAction = { feature: 'mockInterview', params: idParamsSchema, response: mockSessionSchema } as const;

export const interviewRoutes = [
  defineRoute({
    method: 'get',
    path: '/question-sets',
    summary: 'Lists the interview question sets.',
    response: createListSchema(questionSetSchema),
    handle: () => ({ items: listQuestionSets() }),
  }),
  defineRoute({
    method: 'get',
    path: '/mock-sessions',
    summary: 'Lists the latest 100 mock interviews, without their turns.',
    response: createListSchema(mockSessionSummarySchema),
    handle: async (context) => ({ items: await listSessions(context) }),
  }),
  defineRoute({
    method: 'post',
    path: '/mock-sessions',
    summary: 'Starts a mock interview and returns all its questions.',
    feature: 'mockInterview',
    isCoachAction: true,
    body: mockSessionInputSchema,
    response: mockSessionSchema,
    handle: (context, { body }) => startSession(context, body),
  }),
  defineRoute({
    method: 'get',
    path: '/mock-sessions/:id',
    summary: 'Returns a mock interview.',
    params: idParamsSchema,
    response: mockSessionSchema,
    handle: async (context, { params }) => presentSession(context, await getSessionRow(context, params.id)),
  }),
  defineRoute({
    ...sessionAction,
    method: 'put',
    path: '/mock-sessions/:id',
    summary: 'Switches a voice interview that has no answer yet to text mode.',
    body: z.object({ mode: z.literal('text') }),
    handle: (context, { params }) => switchToTextMode(context, params.id),
  }),
  defineRoute({
    method: 'delete',
    path: '/mock-sessions/:id',
    summary: 'Deletes a mock interview with its transcripts and recordings.',
    params: idParamsSchema,
    handle: (context, { params }) => deleteSession(context, params.id),
  }),
  defineRoute({
    ...sessionAction,
    method: 'put',
    path: '/mock-sessions/:id/turns/:index',
    summary: 'Stores a typed answer, or queues a recording for transcription.',
    params: idParamsSchema.extend({ index: z.coerce.number().int().min(0) }),
    body: answerInputSchema,
    maxUploadBytes: MAX_RECORDING_BYTES,
    handle(context, { params, body, file }) {
      if (file) return saveRecordedAnswer(context, params, file.buffer, body);
      if (body.transcript) return saveTypedAnswer(context, params, body.transcript);
      throw new ApiError('validation_failed', 'file or transcript is required', { field: 'transcript' });
    },
  }),
  defineRoute({
    ...sessionAction,
    method: 'post',
    path: '/mock-sessions/:id/complete',
    summary: 'Waits for transcription, grades the answers and returns the verdict.',
    isCoachAction: true,
    body: completionOptionsSchema,
    handle: (context, { params, body }) => completeSession(context, params.id, body),
  }),
  defineRoute({
    ...sessionAction,
    method: 'post',
    path: '/mock-sessions/:id/retry',
    summary: 'Starts a one-question interview with the weakest question.',
    isCoachAction: true,
    body: z.object({ mode: mockModeSchema }),
    handle: (context, { params, body }) => startRetry(context, params.id, body.mode),
  }),
  defineRoute({
    method: 'post',
    path: '/mock-sessions/:id/audio',
    summary: 'Synthesizes the verdict and returns a fresh signed URL.',
    isCoachAction: true,
    isAllowedWhenLocked: true,
    params: idParamsSchema,
    response: speechAudioSchema,
    handle: (context, { params }) => createVerdictAudio(context, params.id),
  }),
  defineSignedAudioRoute('/mock-sessions/:id/audio.mp3', readVerdictAudio),
];
