import { languageSchema } from '@kerteriz/shared/locale';
import { formatCallScript, offerDetailSchema, offerEntity, offerFieldsSchema } from '@kerteriz/shared/negotiation';
import { speechAudioSchema } from '@kerteriz/shared/speech';
import { z } from 'zod';
import { buildOfferDetail, getOfferDetail } from '../services/negotiation/offerDetail.ts';
import { createOffer, listOffers } from '../services/negotiation/offers.ts';
import { rewriteScripts } from '../services/negotiation/scriptRewrites.ts';
import { offerSyncHandler } from '../services/negotiation/syncHandlers.ts';
import { createSpeechAudio } from '../services/speech/speechClips.ts';
import { defineRoute, type Route } from './defineRoute.ts';
import { createEntityRoutes, idParamsSchema } from './entityRoutes.ts';

const scriptQuerySchema = z.object({ language: languageSchema.optional() });

export const negotiationRoutes: Route[] = [
  ...createEntityRoutes({
    entity: offerEntity,
    syncHandler: offerSyncHandler,
    detailSchema: offerDetailSchema,
    listItems: listOffers,
    getDetail: getOfferDetail,
  }),
  defineRoute({
    method: 'post',
    path: '/offers',
    summary: 'Stores an offer or a raise request, and returns its net pay, band, BATNA summary and scripts.',
    feature: 'negotiation',
    isCoachAction: true,
    body: offerFieldsSchema,
    response: offerDetailSchema,
    handle: async (context, { body }) => buildOfferDetail(context, await createOffer(context, body)),
  }),
  defineRoute({
    method: 'post',
    path: '/offers/:id/rewrite',
    summary: "Rewords the offer's scripts with the language model, when one is configured.",
    feature: 'negotiation',
    isCoachAction: true,
    params: idParamsSchema,
    query: scriptQuerySchema,
    response: offerDetailSchema,
    handle: (context, { params, query }) => rewriteScripts(context, params.id, query.language ?? context.user.language),
  }),
  defineRoute({
    method: 'post',
    path: '/offers/:id/audio',
    summary: 'Returns a signed URL of the spoken call script.',
    isCoachAction: true,
    isAllowedWhenLocked: true,
    params: idParamsSchema,
    query: scriptQuerySchema,
    response: speechAudioSchema,
    async handle(context, { params, query: { language = context.user.language } }) {
      const { scriptsByLanguage } = await getOfferDetail(context, params.id);
      return createSpeechAudio(context, { text: formatCallScript(scriptsByLanguage[language]), language });
    },
  }),
];
