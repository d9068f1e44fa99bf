import type { Localized } from '@kerteriz/shared/locale';

interface TailoringMessages {
  variantTitle(jobName: string): string;
  move(terms: string): string;
  moveByImplication(postingTerms: string, cvTerms: string): string;
  reorder(terms: string): string;
  term(cvTerms: string, postingTerms: string): string;
  activeWording(quote: string): string;
  modelWording: string;
  highlight(terms: string): string;
  unsupportedWords(words: string): string;
  omittedWords(words: string): string;
  immutableLine: string;
  unknownLine: string;
  missingKeywords(terms: string): string;
  listedKeywords(terms: string): string;
  unquantifiedLine(line: string): string;
  noKeywords: string;
  readyToSend: string;
}

export const TAILORING_MESSAGES: Localized<TailoringMessages> = {
  tr: {
    variantTitle: (jobName) => (jobName ? `${jobName} sürümü` : 'İlana özel sürüm'),
    move: (terms) => `İlan ${terms} istiyor. Bunu gösteren satır aşağıda kalmıştı.`,
    moveByImplication: (postingTerms, cvTerms) =>
      `İlan ${postingTerms} istiyor. ${cvTerms} bunu kanıtlıyor, ama satır aşağıda kalmıştı.`,
    reorder: (terms) => `Listenin sonu okunmaz. İlanla eşleşenler başa geçti: ${terms}.`,
    term: (cvTerms, postingTerms) =>
      `Siz ${cvTerms} yazmışsınız, ilan ${postingTerms} diyor. İK kendi terimini aratır.`,
    activeWording: (quote) => `Bu satır ilanla eşleşiyor ama ${quote} ifadesi ne yaptığınızı gölgeliyordu.`,
    modelWording: 'Aynı bilgi, ilanın diline daha yakın bir cümleyle.',
    highlight: (terms) => `İlan ${terms} istiyor. Hızlı okuyan kaçırmasın diye kalın yazıldı.`,
    unsupportedWords: (words) => `CV’nizdeki bu satırda yok: ${words}.`,
    omittedWords: (words) => `Satırınızdan şunları siliyor, bu da anlamı değiştirebilir: ${words}.`,
    immutableLine: 'CV’nizde böyle yazmıyor. İşveren, unvan, tarih ve eğitim satırları değiştirilmez.',
    unknownLine: 'CV’nizde böyle bir satır yok.',
    missingKeywords: (terms) =>
      `İlanda ${terms} geçiyor, CV’nizde yok. Ben uydurmam. Biliyorsanız nerede kullandığınızı bir maddeyle yazın; puanı asıl bu yükseltir.`,
    listedKeywords: (terms) =>
      `CV’nizde ${terms} yazıyor ama hiçbir işinizde geçmiyor. Nerede kullandığınızı bir maddeye yazın.`,
    unquantifiedLine: (line) =>
      `${line} ilanla eşleşiyor ama rakamı yok. Göndermeden önce adet, tutar ya da süre ekleyin.`,
    noKeywords:
      'Bu ilanda tanıdığım bir beceri yok. Metin eksikse tamamını yapıştırın; değilse güncel CV’nizle başvurun.',
    readyToSend: 'İlanın istediği her beceri CV’nizde var. Oyalanmayın: PDF olarak indirip bugün başvurun.',
  },
  en: {
    variantTitle: (jobName) => (jobName ? `${jobName} version` : 'Tailored version'),
    move: (terms) => `The posting asks for ${terms}. This line matches and was buried.`,
    moveByImplication: (postingTerms, cvTerms) =>
      `The posting asks for ${postingTerms}. This line proves it with ${cvTerms}, and was buried.`,
    reorder: (terms) => `Nobody reads the end of a list. What matches the posting now comes first: ${terms}.`,
    term: (cvTerms, postingTerms) =>
      `You wrote ${cvTerms}; the posting says ${postingTerms}. Recruiters search for their own term.`,
    activeWording: (quote) => `This line matches the posting, but ${quote} hid what you did.`,
    modelWording: 'The same facts, in wording closer to the posting.',
    highlight: (terms) => `The posting asks for ${terms}. In bold, a quick reader will not miss it.`,
    unsupportedWords: (words) => `Not in your CV’s line: ${words}.`,
    omittedWords: (words) => `It leaves out part of your line, which can change the claim: ${words}.`,
    immutableLine: 'Not in your CV. Employer, title, date and education lines never change.',
    unknownLine: 'This line is not in your CV.',
    missingKeywords: (terms) =>
      `The posting names ${terms}, which your CV lacks and I will not invent. If you have that experience, add a bullet for it; that is what moves the score.`,
    listedKeywords: (terms) => `Your CV lists ${terms}, but no job backs that up. Add a bullet that shows the work.`,
    unquantifiedLine: (line) =>
      `${line} matches the posting but has no number. Add a count, an amount or a duration before you send it.`,
    noKeywords:
      'This posting names no skill that I know. If part of it is missing, paste all of it; if not, send your current CV.',
    readyToSend: 'Your CV shows every skill that the posting asks for. Stop polishing: export the PDF and apply today.',
  },
};
