import type { Localized } from '@kerteriz/shared/locale';

/** Every parameter is already formatted for the language. */
const tr = {
  salary: { gross: (amount: string): string => `brüt ${amount}`, net: (amount: string): string => `net ${amount}` },
  payments: (count: number): string => `yılda ${count} maaş üzerinden`,
  titles: {
    other_offer: (company: string): string => `En iyi alternatifiniz: ${company} teklifi`,
    current_job: (): string => 'En iyi alternatifiniz: mevcut işiniz',
    keep_searching: (): string => 'En iyi alternatifiniz: aramaya devam etmek',
    none: (): string => 'Şu an alternatifiniz yok',
  },
  verdicts: {
    misleadingJanuary: 'Ocak netine aldanmayın.',
    behindOffer: (company: string, gap: string): string =>
      `${company} yılda net ${gap} fazla ödüyor. Bu rakama imza atmayın.`,
    aheadOverYear: (company: string, gap: string): string =>
      `${company} ocakta daha çok ödüyor ama yıl toplamında bu teklif net ${gap} önde.`,
    equalOffer: (company: string): string =>
      `${company} yıl toplamında hemen hemen aynı tutarı ödüyor. Fark açılmazsa role göre seçin.`,
    noGain: 'Teklif, bugünkü maaşınızla aynı düzeyde. Bunun için iş değiştirilmez.',
    behindCurrentJob: (gap: string): string => `Bu maaş, bugünkünden yılda net ${gap} az. Bu rakama imza atmayın.`,
    smallGain: (percent: string): string => `Bugünkü maaşınıza göre fark ${percent}. Bunun için iş değiştirilmez.`,
    belowMinimumWage: (minimum: string): string =>
      `Bu tutar, tam zamanlı iş için net asgari ücretin (${minimum}) altında.`,
    below: (gap: string): string => `Teklif, bandın ayda net ${gap} altında.`,
    lowerHalf: (gap: string): string => `Teklif bantta ama tipik maaşın ayda net ${gap} altında.`,
    upperHalf: 'Teklif bandın üst yarısında. Bir turdan fazla zorlamayın.',
    above: 'Teklif bandın üstünde. Küçük bir artışı bir kez isteyin, hayır derlerse ısrar etmeyin.',
    inflationLoss: (gap: string): string =>
      `Enflasyon maaşınızdan ayda net ${gap} götürdü. Bunu geri almak zam değildir.`,
    raiseBehindOffer: (company: string, gap: string): string =>
      `${company} yılda net ${gap} fazla ödüyor. Kalacaksanız farkı isteyin.`,
    raiseBelowBand: (gap: string): string => `Maaşınız, bandın ayda net ${gap} altında. Talebi bu farka dayandırın.`,
    raiseOnResults: 'Defterinizde enflasyon kaybı görünmüyor; talebi sonuçlarınıza dayandırın.',
    action: (salary: string): string => `Pazarlığı ${salary} ile açın.`,
  },
  walkAwayReasons: {
    other_offer: 'Diğer teklifin maaşını ve yan haklarını karşılayan tutar. Altında kalırlarsa diğerini kabul edin.',
    current_job: 'Bugünkü maaşınızı karşılayan tutar. Altında kalırlarsa yerinizde kalın.',
    keep_searching: 'Bandın alt ucu. Bekleyebildiğinize göre altında kalırlarsa aramaya devam edin.',
    none: 'Alternatifiniz olmadığı için sınır teklifin kendisi. Artış gelmese de masadan kalkmayın.',
    minimum_wage: 'Tam zamanlı bir işte asgari ücretin altını kabul etmeyin.',
    inflation: 'Defterdeki maaşlarınıza göre alım gücünüzü geri getiren tutar. Altında kalırlarsa iş aramaya başlayın.',
    current_pay: 'Bugünkü maaşınız. Hiç artış çıkmazsa yeni bir görüşme tarihi almadan kalkmayın.',
  },
  askReasons: {
    bandTypical: (): string => 'Bu alan, kademe ve şehir için tipik maaş.',
    bandLow: (): string => 'Bu alan, kademe ve şehrin bandı buradan başlıyor.',
    belowBand: (margin: string): string =>
      `Teklifin ${margin} üstü. Bandın altındaki bir teklifte küçük bir düzeltmeyle yetinmeyin.`,
    belowTypical: (margin: string): string =>
      `Teklifin ${margin} üstü. Tipik maaş daha yukarıda ama tek pazarlıkta oraya çıkmak zor.`,
    insideBand: (margin: string): string =>
      `Teklifin ${margin} üstü. Piyasaya uygun bir teklifte büyük sıçrama beklemeyin.`,
    aboveBand: (margin: string): string => `Teklifin ${margin} üstü. Piyasa verisi daha fazlasını desteklemiyor.`,
    overAlternative: (margin: string): string =>
      `Alt sınırınızın ${margin} üstü. Sınırı hedeflerseniz altında bitirirsiniz.`,
    jobChange: (margin: string): string =>
      `Bugünkü maaşınızın ${margin} üstü: sıfırlanan kıdemin ve deneme süresinin karşılığı.`,
    realRaise: (margin: string): string => `Alt sınırınızın ${margin} üstü. Gerçek zam bu kısımdır.`,
    opening: (margin: string): string => `Hedefin ${margin} üstü. Bir kez geri adım atsanız da hedefte kalırsınız.`,
    openingWithoutAlternative: (margin: string): string =>
      `Hedefin yalnızca ${margin} üstü. Alternatifiniz yokken daha yükseği teklifi riske atar.`,
    openingAboveBand: (margin: string): string => `Hedefin yalnızca ${margin} üstü, çünkü hedef zaten bandı aşıyor.`,
  },
  advice: {
    noAlternative:
      'Blöf yapmayın, ültimatom vermeyin. Bir kez isteyin ve imzaya kadar diğer başvurularınızı açık tutun.',
    distantWalkAway: (percent: string): string =>
      `Alt sınırınız teklifin ${percent} üstünde; bu fark zor kapanır. Rolün kademesini yükseltip yükseltemeyeceklerini sorun.`,
    netDecline: (first: string, last: string): string =>
      `Brüt maaşta yıl içinde artan vergiyi siz ödersiniz: ilk ay ${first} olan net, aralıkta ${last} olur. Sabit net sözleşme isteyin.`,
    rareRaises: (inflation: string): string =>
      `Yıllık enflasyon ${inflation}; bir yıl aynı kalan maaş erir. Yıl ortası güncellemesini yazılı isteyin.`,
    bonus: (amount: string): string =>
      `Paketin net ${amount} tutarındaki kısmı prim ve garanti değil. Geçen yıl yüzde kaçının ödendiğini sorun.`,
    missingBenefits: (benefits: string): string =>
      `Teklifte ${benefits} görünmüyor. Maaş artmazsa pazarlığı yan haklara kaydırın.`,
    deadlinePassed: (date: string): string =>
      `Yanıt süresi ${date} günü doldu. Pazarlıktan önce arayıp teklifin geçerli olduğunu teyit edin.`,
    deadlineNear: (date: string): string => `Son gün ${date}. E-posta yanıtı beklemeyin, bugün arayın.`,
    noSalaryHistory:
      'Defterinizde güncel bir maaş kaydı yok. Son zammınızı tarihiyle ekleyin; enflasyon kaybınızı metne yazayım.',
    raiseInWriting: 'Sözlü vaat zam değildir. Görüşmeden sonra tutarı ve tarihi aynı gün e-postayla teyit edin.',
  },
  benefits: { mealCard: 'yemek kartı', transport: 'yol desteği', healthInsurance: 'özel sağlık sigortası' },
};

const en: typeof tr = {
  salary: { gross: (amount) => `${amount} gross`, net: (amount) => `${amount} net` },
  payments: (count) => `on ${count} payments a year`,
  titles: {
    other_offer: (company) => `Your best alternative: the ${company} offer`,
    current_job: () => 'Your best alternative: your current job',
    keep_searching: () => 'Your best alternative: keep searching',
    none: () => 'You have no alternative yet',
  },
  verdicts: {
    misleadingJanuary: 'Do not be fooled by January’s net pay.',
    behindOffer: (company, gap) => `${company} pays ${gap} net more a year. Do not sign at this figure.`,
    aheadOverYear: (company, gap) =>
      `${company} pays more in January, but this offer is ${gap} net ahead over the year.`,
    equalOffer: (company) => `${company} pays almost the same over the year. If neither moves, choose by the role.`,
    noGain: 'The offer only matches your current salary. That is not worth changing jobs for.',
    behindCurrentJob: (gap) => `This salary is ${gap} net a year less than you earn now. Do not sign at this figure.`,
    smallGain: (percent) => `The gain on your current salary is ${percent}. That is not worth changing jobs for.`,
    belowMinimumWage: (minimum) => `This is below the net minimum wage for full-time work (${minimum}).`,
    below: (gap) => `The offer is ${gap} net a month below the band.`,
    lowerHalf: (gap) => `The offer is in the band, but ${gap} net a month below typical pay.`,
    upperHalf: 'The offer is in the upper half of the band. Negotiate one round only.',
    above: 'The offer is above the band. Ask once for a small increase, and do not insist if they refuse.',
    inflationLoss: (gap) => `Inflation has taken ${gap} net a month from your pay. Getting that back is not a raise.`,
    raiseBehindOffer: (company, gap) => `${company} pays ${gap} net more a year. If you stay, ask for the difference.`,
    raiseBelowBand: (gap) => `Your pay is ${gap} net a month below the band. Rest the request on that gap.`,
    raiseOnResults: 'Your logbook shows no loss to inflation, so rest the request on your results.',
    action: (salary) => `Open at ${salary}.`,
  },
  walkAwayReasons: {
    other_offer: 'This matches the pay and benefits of your other offer. Below it, take that one.',
    current_job: 'This matches the pay of your current job. Below it, stay where you are.',
    keep_searching: 'The low end of the band. You can afford to wait, so below it keep searching.',
    none: 'With no alternative, your limit is the offer itself. Do not walk away if they hold firm.',
    minimum_wage: 'Never accept less than the minimum wage for full-time work.',
    inflation: 'This restores the buying power of your logged salaries. Below it, start looking elsewhere.',
    current_pay: 'Your pay today. If they offer nothing, do not leave without a date for the next review.',
  },
  askReasons: {
    bandTypical: () => 'Typical pay for this function, grade and city.',
    bandLow: () => 'The band for this function, grade and city starts here.',
    belowBand: (margin) => `${margin} above the offer. Do not settle for a token increase on an offer below the band.`,
    belowTypical: (margin) => `${margin} above the offer. Typical pay is higher, but hard to reach in one negotiation.`,
    insideBand: (margin) => `${margin} above the offer. Do not expect a jump from an offer that matches the market.`,
    aboveBand: (margin) => `${margin} above the offer. The market data supports no more.`,
    overAlternative: (margin) => `${margin} above your walk-away point. Aim at your limit and you will end below it.`,
    jobChange: (margin) =>
      `${margin} above your current salary, for the seniority you lose and the probation you risk.`,
    realRaise: (margin) => `${margin} above your walk-away point. This part is the real raise.`,
    opening: (margin) => `${margin} above the target, so you can concede once and still reach it.`,
    openingWithoutAlternative: (margin) =>
      `Only ${margin} above the target. With no alternative, a higher figure puts the offer at risk.`,
    openingAboveBand: (margin) => `Only ${margin} above the target, which already exceeds the band.`,
  },
  advice: {
    noAlternative: 'Do not bluff or give an ultimatum. Ask once, and keep your other applications open until you sign.',
    distantWalkAway: (percent) =>
      `Your walk-away point is ${percent} above the offer, a hard gap to close. Ask whether they can raise the role’s grade.`,
    netDecline: (first, last) =>
      `On a gross salary you pay the rising tax: ${first} net in the first month becomes ${last} in December. Ask for a fixed net contract.`,
    rareRaises: (inflation) =>
      `Annual inflation is ${inflation}, so a salary fixed for a year shrinks. Ask for a mid-year review in writing.`,
    bonus: (amount) =>
      `${amount} net of the package is bonus and not guaranteed. Ask what share of it was paid last year.`,
    missingBenefits: (benefits) =>
      `The offer is missing ${benefits}. If the salary will not move, negotiate the benefits.`,
    deadlinePassed: (date) =>
      `The deadline passed on ${date}. Call to confirm that the offer stands before you negotiate.`,
    deadlineNear: (date) => `The deadline is ${date}. Do not wait for an e-mail reply; call today.`,
    noSalaryHistory:
      'Your logbook has no recent salary. Add your last raise with its date, and I will put your inflation loss in the script.',
    raiseInWriting: 'A spoken promise is not a raise. Confirm the amount and the date by e-mail on the same day.',
  },
  benefits: {
    mealCard: 'a meal card',
    transport: 'a transport allowance',
    healthInsurance: 'private health insurance',
  },
};

export const NEGOTIATION_TEXTS: Localized<typeof tr> = { tr, en };
