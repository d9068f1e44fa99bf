import type { Localized } from '@kerteriz/shared/locale';

export const POSTING_SET_TITLE: Localized = { tr: 'İlana özel mülakat', en: 'Interview for a posting' };
export const RETRY_TITLE: Localized = { tr: 'Soru tekrarı', en: 'Question retry' };
export const FUNCTION_SET_DESCRIPTION: Localized = {
  tr: 'İşe alan yöneticinin alan soruları',
  en: "The hiring manager's questions on your field",
};

export function formatFunctionSetTitle(label: Localized): Localized {
  return { tr: `${label.tr} mülakatı`, en: `${label.en} interview` };
}

const tr = {
  askMotivation: (company: string, role: string): string =>
    `Neden ${company || 'bu şirket'}, neden ${role ? `${role} pozisyonu` : 'bu pozisyon'}?`,
  askRequirement: [
    (term: string): string => `İlanda “${term}” aranıyor. Bu konuda sonuç aldığınız bir işi anlatın.`,
    (term: string): string => `“${term}” konusunda karşılaştığınız en zor sorunu nasıl çözdünüz?`,
    (term: string): string => `“${term}” bilginizle iyileştirdiğiniz bir işi anlatın.`,
  ],
  score: (score: number): string => `Puanınız 100 üzerinden ${score}.`,
  weakestAnswer: (questionNumber: number): string => `En zayıf yanıt: soru ${questionNumber}.`,
  quote: (quote: string): string => `Şöyle dediniz: “${quote}”.`,
  unanswered: (count: number): string =>
    `${count} soru yanıtsız kaldı ve puana girmedi. Sonraki provada hepsini yanıtlayın.`,
  reusedAnswer: (first: number, second: number): string =>
    `Soru ${first} ile soru ${second} için aynı şeyi anlattınız. Her soruya ayrı bir örnek hazırlayın.`,
  fastPace: (pace: number): string => `Dakikada ${pace} kelime fazla hızlı. Her rakamdan sonra durup nefes alın.`,
  slowPace: (pace: number): string =>
    `Dakikada ${pace} kelime ağır kalıyor. Örneklerinizi dört maddeyle yazıp sesli çalışın.`,
  fillers: (filler: string, count: number): string =>
    `${count} kez “${filler}” dediniz. Düşünürken dolgu sözü kullanmayın, bir saniye susun.`,
  pauses: (count: number): string =>
    `${count} kez üç saniyeden uzun sustunuz. Konuşmaya başlamadan önce son cümlenize karar verin.`,
  pronouns: (singularCount: number, pluralCount: number): string =>
    `${pluralCount} kez “biz”, ${singularCount} kez “ben” diliyle konuştunuz. Kendi yaptığınız işi tekil anlatın.`,
};

const en: typeof tr = {
  askMotivation: (company, role) => `Why ${company || 'this company'}, and why ${role ? `the ${role}` : 'this'} role?`,
  askRequirement: [
    (term: string): string => `The posting asks for “${term}”. Describe work in which you got a result with it.`,
    (term: string): string => `How did you solve your hardest problem involving “${term}”?`,
    (term: string): string => `Describe something you improved with your knowledge of “${term}”.`,
  ],
  score: (score) => `You scored ${score} out of 100.`,
  weakestAnswer: (questionNumber) => `Weakest answer: question ${questionNumber}.`,
  quote: (quote) => `You said: “${quote}”.`,
  unanswered: (count) =>
    `${count} ${count === 1 ? 'question was' : 'questions were'} left unanswered and not scored. Answer every one next time.`,
  reusedAnswer: (first, second) =>
    `You said the same thing for questions ${first} and ${second}. Prepare a separate example for each.`,
  fastPace: (pace) => `${pace} words a minute is too fast. Take one breath after every number.`,
  slowPace: (pace) => `${pace} words a minute drags. Write each example as four points and rehearse it aloud.`,
  fillers: (filler, count) => `You said “${filler}” ${count} times. While you think, stay silent for a second instead.`,
  pauses: (count) =>
    `You went silent for over three seconds ${count} times. Decide on your last sentence before you start.`,
  pronouns: (singularCount, pluralCount) =>
    `“We” outnumbers “I” by ${pluralCount} to ${singularCount}. Say “I” for what you did yourself.`,
};

export const INTERVIEW_TEXTS: Localized<typeof tr> = { tr, en };
