import type { Language } from '@kerteriz/shared/locale';
import { offerEntity, type Offer, type OfferDetail, type OfferFields } from '@kerteriz/shared/negotiation';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '../../services/api/useApiQuery';
import { useOnlineAction, type OnlineAction } from '../../services/api/useOnlineAction';
import { useRecords, type RecordsState } from '../../services/sync/useRecords';

export function getOfferPath(id: string): string {
  return `${offerEntity.path}/${encodeURIComponent(id)}`;
}

export function useOffers(): RecordsState<Offer> {
  return useRecords(offerEntity);
}

/** Leaves queued edits out, so that the terms always match the figures that the server computed from them. */
export function useOfferDetail(id: string): UseQueryResult<OfferDetail> {
  return useApiQuery<OfferDetail>(getOfferPath(id));
}

export function useCreateOffer(onSuccess: (offer: OfferDetail) => void): OnlineAction<OfferFields, OfferDetail> {
  const queryClient = useQueryClient();
  return useOnlineAction(async (api, fields: OfferFields, config) => {
    const { data: offer } = await api.post<OfferDetail>(offerEntity.path, fields, config);
    queryClient.setQueryData([getOfferPath(offer.id)], offer);
    return offer;
  }, onSuccess);
}

export function useRewriteScripts(id: string): OnlineAction<Language, unknown> {
  return useOnlineAction((api, language: Language) => api.post(`${getOfferPath(id)}/rewrite?language=${language}`));
}
