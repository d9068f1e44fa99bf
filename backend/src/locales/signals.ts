import type { Localized } from '@kerteriz/shared/locale';
import type { SignalTopic } from '../services/signals/classifyTitle.ts';

/** Advice tells the user what to ask or check. It states nothing about the company beyond the source's title. */
export const SIGNAL_MESSAGES: Localized<{ openApplication: string; advice: Record<SignalTopic, string | null> }> = {
  tr: {
    openApplication: 'Burada açık başvurunuz var.',
    advice: {
      headcountCut: 'Kadronun bütçesi onaylı mı, sorun. Yazılı teklif almadan istifa etmeyin.',
      insolvency: 'Kaynağı okuyun. Maaşlar gününde ödeniyor mu, bir çalışana sorun; diğer başvuruları durdurmayın.',
      productionHalt:
        'Karar hangi tesisi, ne kadar süreyle kapsıyor, kaynaktan okuyun. Pozisyon etkileniyor mu, sorun.',
      branchClosure: 'Pozisyonun hangi lokasyona bağlı olduğunu sorun.',
      headcountChange: 'Başlık değişimin yönünü söylemiyor. Kaynağı okuyun, ekibin son bir yılını sorun.',
      labourRelations: 'Pozisyon toplu sözleşme kapsamında mı, zamlar nasıl belirleniyor, sorun.',
      leadership: 'Kime bağlı çalışacağınızı ve önceliklerin değişip değişmediğini sorun.',
      merger: 'İşlem ekibi etkiliyor mu, sözleşmeniz hangi şirketle olacak, sorun.',
      growth: 'Mülakatta bundan söz edin ve pozisyonun bu plandaki yerini sorun.',
      newBusiness: 'Ayrıntıyı okuyun; bu işe yarayacak bir deneyiminizi iki cümleyle hazırlayın.',
      results: 'Mülakattan önce ciroyu ve kârı geçen yılla karşılaştırın, bir soru çıkarın.',
      sectorTrend: null,
      routine: null,
    },
  },
  en: {
    openApplication: 'You have an open application here.',
    advice: {
      headcountCut: 'Ask whether the role’s budget is approved. Do not resign without a written offer.',
      insolvency:
        'Read the source. Ask an employee whether pay arrives on time, and keep your other applications going.',
      productionHalt: 'Check the source for which site this covers and for how long. Ask whether the role is affected.',
      branchClosure: 'Ask which location the role belongs to.',
      headcountChange: 'The title does not say which way it went. Read the source and ask about the team’s last year.',
      labourRelations: 'Ask whether the role falls under the collective agreement and how raises are set.',
      leadership: 'Ask who you would report to and whether priorities are changing.',
      merger: 'Ask whether the deal affects the team and which company would sign your contract.',
      growth: 'Bring this up in the interview and ask where the role fits in the plan.',
      newBusiness: 'Read the details and prepare two sentences on experience that would serve this work.',
      results: 'Before the interview, compare revenue and profit with last year and prepare one question.',
      sectorTrend: null,
      routine: null,
    },
  },
};
