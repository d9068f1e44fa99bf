import type { Localized } from '@kerteriz/shared/locale';

/** Sentences that the user says or sends. Every string parameter is already formatted for the language. */
const tr = {
  greeting: 'Merhaba,',
  signOff: 'Saygılarımla,',
  results: 'Talebimi somut sonuçlara dayandırıyorum:',
  experience: (years: number): string => `Bu role ${years} yıllık iş deneyimiyle geliyorum.`,
  market: (low: string, high: string): string =>
    `Araştırmama göre bu düzeydeki roller için aylık net ücret yaklaşık ${low} ile ${high} arasında.`,
  titles: { opening: 'Açılış', reasons: 'Gerekçe', ask: 'Rakamı söyleyin ve susun', closing: 'Kapanış' },
  objections: {
    budget: '“Bütçemiz bu kadar.”',
    currentPay: '“Şu an ne alıyorsunuz?”',
    otherOffer: '“Başka teklifiniz var mı?”',
    later: '“Zam döneminde bakarız.”',
    pressure: '“Bugün yanıt vermeniz gerekiyor.”',
    sameForAll: '“Herkese aynı oranı veriyoruz.”',
  },
  offer: {
    subject: (company: string): string => `Konu: ${company} iş teklifi hakkında`,
    thanks: (role: string): string =>
      `${role ? `${role} pozisyonuna ilişkin teklifiniz` : 'Teklifiniz'} için teşekkür ederim. Rolle ilgileniyorum; karar vermeden önce ücreti konuşmak isterim.`,
    averageNet: (salary: string, net: string): string =>
      `Önerdiğiniz ${salary}, yıl ortalamasında ayda net ${net} ediyor.`,
    betterOffer: 'Elimde yıllık net paketi daha yüksek olan başka bir teklif var.',
    belowCurrentPay: 'Teklif, bugünkü kazancımın altında kalıyor.',
    firmAsk: (salary: string): string =>
      `Aylık ücret beklentim ${salary}. Bu rakamda anlaşırsak süreci hızla sonuçlandırabilirim.`,
    politeAsk: (salary: string): string => `Aylık ücreti ${salary} olarak değerlendirmeniz mümkün mü?`,
    midYearReview: 'Ücretin yıl ortasında gözden geçirilmesini de konuşmak isterim.',
    meeting: (deadline: string): string =>
      `${deadline ? `${deadline} tarihinden önce` : 'Size uygun ilk fırsatta'} kısa bir görüşme yapabilir miyiz?`,
    budgetAnswer: (salary: string, benefits: string): string =>
      `Anlıyorum. Aylık ${salary} düzeyinde buluşabilir miyiz? Maaşta hiç pay yoksa ${benefits ? `${benefits} eklenmesini ya da ` : ''}bir defalık imza primini konuşalım.`,
    currentPayAnswer: (salary: string): string =>
      `Geçmiş ücretler yerine bu rolün kapsamı üzerinden konuşmayı tercih ederim. Bu rol için beklentim aylık ${salary}.`,
    otherOfferAnswer:
      'Evet, değerlendirdiğim bir teklif daha var. Ayrıntısını paylaşmam doğru olmaz; kararımı yıllık toplam pakete bakarak vereceğim.',
    noOfferAnswer: 'Şu an bu role odaklanıyorum. Talebim, rolün kapsamına ve sağlayacağım katkıya dayanıyor.',
    laterAnswer:
      'O hâlde değerlendirme tarihini ve ölçütlerini teklif mektubuna yazalım. İlk zamdan tam oranla yararlanacak mıyım?',
    pressureAnswer: 'Süreci uzatmak istemem. Son hâlini yazılı gönderirseniz bir iş günü içinde yanıt veririm.',
    closing:
      'Zaman ayırdığınız için teşekkür ederim. Konuştuklarımızı, tutarın brüt mü net mi olduğunu da belirterek yazılı iletebilir misiniz?',
  },
  raise: {
    subject: 'Konu: Ücret görüşmesi talebi',
    opening: 'Ücretimi sizinle birlikte değerlendirmek istiyorum.',
    promotionOpening: 'Bir üst kademeye geçişimi ve ücretimi sizinle birlikte değerlendirmek istiyorum.',
    inflation: (firstMonth: string, lastMonth: string, percent: string, amount: string, adjusted: string): string =>
      `TÜİK’e göre tüketici fiyatları ${firstMonth} ile ${lastMonth} arasında ${percent} arttı. Dönemin başında net ${amount} olan maaşımın bugünkü karşılığı ${adjusted}.`,
    outsideOffer:
      'Dışarıdan, yıllık net paketi daha yüksek bir teklif aldım. Yanıt vermeden önce sizinle konuşmak istedim.',
    ask: (salary: string): string => `Aylık ücretimin ${salary} olarak güncellenmesini talep ediyorum.`,
    meeting: 'Önümüzdeki günlerde bunun için yarım saat ayırabilir misiniz?',
    budgetAnswer: (salary: string): string =>
      `Anlıyorum. Şimdi aylık ${salary} düzeyinde anlaşıp kalanını altı ay sonra değerlendirebilir miyiz?`,
    sameForAllAnswer:
      'Genel zam hayat pahalılığı için. Ben üstlendiğim işin ve sonuçlarımın ayrıca değerlendirilmesini istiyorum.',
    laterAnswer:
      'O hâlde tarihi bugün belirleyelim. O gün evet diyebilmeniz için benden hangi sonuçları görmeniz gerekiyor?',
    closing: 'Teşekkür ederim. Konuştuğumuz tutarı ve tarihi bugün e-postayla özetleyeceğim.',
  },
};

const en: typeof tr = {
  greeting: 'Hello,',
  signOff: 'Kind regards,',
  results: 'My request rests on what I have delivered:',
  experience: (years) => `I bring ${years} ${years === 1 ? 'year' : 'years'} of work experience to this role.`,
  market: (low, high) => `My research puts roles at this level at roughly ${low} to ${high} net a month.`,
  titles: { opening: 'Opening', reasons: 'Your case', ask: 'Name the figure, then stop talking', closing: 'Closing' },
  objections: {
    budget: '“This is all our budget allows.”',
    currentPay: '“What do you earn now?”',
    otherOffer: '“Are you talking to anyone else?”',
    later: '“We will look at it in the next review.”',
    pressure: '“We need an answer today.”',
    sameForAll: '“Everyone gets the same percentage.”',
  },
  offer: {
    subject: (company) => `Subject: The offer from ${company}`,
    thanks: (role) =>
      `Thank you for ${role ? `offering me the ${role} position` : 'your offer'}. I am interested in the role, and would like to discuss the salary before I decide.`,
    averageNet: (salary, net) => `The ${salary} you propose averages ${net} net a month over the year.`,
    betterOffer: 'I have another offer with a higher annual net package.',
    belowCurrentPay: 'The offer is below what I earn today.',
    firmAsk: (salary) => `I am looking for a monthly salary of ${salary}. If we agree on that, I can decide quickly.`,
    politeAsk: (salary) => `Could you consider a monthly salary of ${salary}?`,
    midYearReview: 'I would also like to discuss a mid-year salary review.',
    meeting: (deadline) => `Could we have a short call ${deadline ? `before ${deadline}` : 'as soon as it suits you'}?`,
    budgetAnswer: (salary, benefits) =>
      `I understand. Could we meet at ${salary}? If the salary cannot move at all, let us discuss ${benefits ? `adding ${benefits}, or else ` : ''}a one-off signing bonus.`,
    currentPayAnswer: (salary) =>
      `I would rather discuss the scope of this role than past pay. For this role I expect a monthly salary of ${salary}.`,
    otherOfferAnswer:
      'Yes, I am considering another offer. It would not be right to share its details; I will decide on the total annual package.',
    noOfferAnswer: 'I am focused on this role. My request rests on its scope and on what I will contribute.',
    laterAnswer:
      'Then let us put the date and the criteria in the offer letter. Will I receive the first raise in full?',
    pressureAnswer:
      'I do not want to delay you. Send me the final terms in writing and I will answer within one working day.',
    closing:
      'Thank you for your time. Could you send me what we discussed in writing, stating whether the amount is gross or net?',
  },
  raise: {
    subject: 'Subject: Request for a salary review',
    opening: 'I would like to review my salary with you.',
    promotionOpening: 'I would like to discuss my move to the next grade and my salary with you.',
    inflation: (firstMonth, lastMonth, percent, amount, adjusted) =>
      `According to TÜİK, consumer prices rose ${percent} from ${firstMonth} to ${lastMonth}. The ${amount} net that I earned at the start of that period equals ${adjusted} today.`,
    outsideOffer:
      'I have an outside offer with a higher annual net package, and wanted to talk to you before I answer it.',
    ask: (salary) => `I am asking for my monthly salary to be raised to ${salary}.`,
    meeting: 'Could you set aside half an hour for this in the coming days?',
    budgetAnswer: (salary) => `I understand. Could we agree on ${salary} now and review the rest in six months?`,
    sameForAllAnswer:
      'The general raise covers the cost of living. I am asking you to assess my work and results separately.',
    laterAnswer: 'Then let us fix the date today. Which results do you need to see from me to say yes on that day?',
    closing: 'Thank you. I will e-mail you a summary of the amount and the date today.',
  },
};

export const SCRIPT_TEXTS: Localized<typeof tr> = { tr, en };
