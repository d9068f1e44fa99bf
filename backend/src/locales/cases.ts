import type { Localized } from '@kerteriz/shared/locale';

const tr = {
  units: { year: 'yıl', million: 'milyon' },
  headlines: {
    strong: 'Hesap doğru, karar net. Bu yanıt masaya konur.',
    incomplete: 'Rakam doğru, ama yanıt bitmemiş.',
    contradiction: 'Rakam doğru, karar onun tersini söylüyor.',
    undecided: 'Rakam doğru, karar belli değil.',
    wrong: 'Hesap tutmuyor. Yanlış rakamla karar verilmez.',
    missing: 'Sorulan rakam yok. Önce hesabı bitirin.',
    defect: 'Ortada notlanacak bir çözüm yok.',
  },
  defects: {
    echo: {
      text: 'Bu, vakanın kendi metni.',
      fix: 'Soruyu tekrar etmeyin. Tablodan hesabı yapın ve kararınızı yazın.',
    },
    repetition: {
      text: 'Aynı sözleri tekrarlamışsınız.',
      fix: 'Her cümleye ayrı bir iş verin: yöntem, hesap, karar, risk.',
    },
    numberList: {
      text: 'Rakam dizmek hesap değildir.',
      fix: 'Her rakamın adını ve hangi işlemden çıktığını yazın. Tek bir sonuç verin.',
    },
    wordList: {
      text: 'Terim sıralamak yanıt değildir.',
      fix: 'Cümle kurun: neyi hesapladınız, kaç çıktı, ne öneriyorsunuz?',
    },
    offTopic: {
      text: 'Bu metin bu vakayı yanıtlamıyor.',
      fix: 'Soruyu yeniden okuyun ve bu tablodaki rakamlarla başlayın.',
    },
    noFigures: {
      text: 'Yanıtta tek bir rakam yok.',
      fix: 'Tablodaki verilerle sorulan rakamı hesaplayın, kararınızı ona dayandırın.',
    },
  },
  structure: {
    strength: 'Hesap, karar ve riskler ayrı ayrı izlenebiliyor.',
    text: 'Yanıt belirgin bölümlere ayrılmamış.',
    fix: 'Dört kısa bölüm yazın: kararınız, yönteminiz, adım adım hesap, riskler.',
  },
  data: {
    strength: 'Hesabınız tablodaki verilere dayanıyor.',
    text: (labels: string): string => `Yanıtınızda şu veriler görünmüyor: ${labels}.`,
    fix: 'Kullandığınız her veriyi işlemin içinde yazın ki hesabınız denetlenebilsin.',
  },
  arithmetic: {
    strength: (label: string, result: string): string => `Sonucunuz doğru. ${label}: ${result}.`,
    wrongAnswer: (figure: string, result: string): string => `“${figure}” yanlış. Doğru sonuç ${result}.`,
    wrongStep: (figure: string, label: string, result: string): string =>
      `“${figure}” tabloyla tutmuyor. ${label}: ${result}.`,
    wrongEquation: (figure: string, result: string): string => `“${figure}” yanlış. Yazdığınız işlem ${result} eder.`,
    missingAnswer: (label: string, result: string): string => `Sorulan rakama ulaşmamışsınız. ${label}: ${result}.`,
    noWorking: 'Sonuç doğru, ama ara adımlar yok.',
    startAtStep: 'Hesaba şu adımla başlayın.',
    resumeAtStep: 'Hesabı şu adımdan sürdürün.',
    redoEquation: 'Bu işlemi düzeltin ve ona dayanan rakamları yeniden hesaplayın.',
    showWorking: 'En az iki ara sonucu işlemiyle birlikte yazın.',
  },
  recommendation: {
    strength: 'Açık bir karar verdiniz ve gerekçesini yazdınız.',
    statePlainly: 'İlk cümlede evet ya da hayır deyin ve bulduğunuz rakamı gerekçe gösterin.',
    unclear: (isSound: boolean): string =>
      `Rakamlar “${isSound ? 'evet' : 'hayır'}” diyor. Yanıtınızda bunu açıkça göremiyorum.`,
    unsupported: {
      text: 'Kararınız bir rakama dayanmıyor.',
      fix: 'Karar cümlesine “çünkü” ekleyin ve bulduğunuz rakamı yazın.',
    },
    noNextStep: {
      text: 'Karardan sonra ne yapılacağı belli değil.',
      fix: 'İlk adımı yazın: ne denenecek, ne ölçülecek ya da kimle pazarlık edilecek?',
    },
    shouldAccept: {
      text: 'Tablodaki rakamlar planı destekliyor; siz reddetmişsiniz.',
      fix: 'Sonucu karar ölçütüyle karşılaştırın. Çekincelerinizi risk olarak yazın.',
    },
    shouldRefuse: {
      text: 'Tablodaki rakamlar planı desteklemiyor; siz onaylamışsınız.',
      fix: 'Bu koşullarda hayır deyin ve kararın hangi koşulda değişeceğini yazın.',
    },
  },
  risks: {
    strength: 'Bu vakaya özgü riskleri adıyla yazdınız.',
    missing: { text: 'Neyin ters gidebileceğini yazmamışsınız.', fix: 'İki riski önlemiyle birlikte yazın.' },
    noCountermeasure: {
      text: 'Riski söylemiş, önlemini yazmamışsınız.',
      fix: 'Her riskin yanına ne yapacağınızı ekleyin.',
    },
    tooFew: { text: 'Risk kısmı kısa kalmış.', fix: 'Bu vakaya özgü bir risk daha ekleyin.' },
    example: (risk: string): string => `Örnek: ${risk}`,
  },
};

type CaseTexts = typeof tr;

const en: CaseTexts = {
  units: { year: 'years', million: 'million' },
  headlines: {
    strong: 'The maths holds and the call is clear.',
    incomplete: 'The number is right, but the answer is unfinished.',
    contradiction: 'The number is right. Your decision contradicts it.',
    undecided: 'The number is right. The decision is not clear.',
    wrong: 'The maths is off. A wrong number carries no decision.',
    missing: 'The number is missing. Finish the calculation first.',
    defect: 'There is no solution here to grade.',
  },
  defects: {
    echo: {
      text: 'This is the case’s own text.',
      fix: 'Do not repeat the question. Calculate from the exhibit and state your decision.',
    },
    repetition: {
      text: 'You repeat the same words.',
      fix: 'Give each sentence its own job: method, calculation, decision, risk.',
    },
    numberList: {
      text: 'A list of numbers is not a calculation.',
      fix: 'Name each figure and show where it comes from. Give one result.',
    },
    wordList: {
      text: 'A list of terms is not an answer.',
      fix: 'Write sentences: what did you calculate, what came out, what do you advise?',
    },
    offTopic: {
      text: 'This text does not answer this case.',
      fix: 'Read the question again and start from the figures in this exhibit.',
    },
    noFigures: {
      text: 'The answer has no figure in it.',
      fix: 'Calculate the figure that was asked for from the exhibit, and base your decision on it.',
    },
  },
  structure: {
    strength: 'Calculation, decision and risks are each easy to follow.',
    text: 'The answer is not laid out in clear parts.',
    fix: 'Write four short parts: your decision, your method, the calculation step by step, the risks.',
  },
  data: {
    strength: 'Your working rests on the exhibit’s figures.',
    text: (labels) => `Your answer never shows these figures: ${labels}.`,
    fix: 'Write each figure you use into its calculation, so that a reader can check it.',
  },
  arithmetic: {
    strength: (label, result) => `Your result is right. ${label}: ${result}.`,
    wrongAnswer: (figure, result) => `“${figure}” is wrong. The correct result is ${result}.`,
    wrongStep: (figure, label, result) => `“${figure}” does not follow from the exhibit. ${label}: ${result}.`,
    wrongEquation: (figure, result) => `“${figure}” is wrong. The calculation you wrote gives ${result}.`,
    missingAnswer: (label, result) => `You never reach the figure that was asked for. ${label}: ${result}.`,
    noWorking: 'The result is right, but the working is missing.',
    startAtStep: 'Start with this step.',
    resumeAtStep: 'Pick the calculation up here.',
    redoEquation: 'Correct this line, then redo every figure that depends on it.',
    showWorking: 'Show at least two intermediate results with their calculations.',
  },
  recommendation: {
    strength: 'You make a clear call and give its reason.',
    statePlainly: 'Say yes or no in the first sentence, and give your figure as the reason.',
    unclear: (isSound) =>
      `The figures say ${isSound ? 'yes' : 'no'}. I cannot find that stated plainly in your answer.`,
    unsupported: {
      text: 'Your decision rests on no figure.',
      fix: 'Add “because” to that sentence, followed by the figure you found.',
    },
    noNextStep: {
      text: 'Nothing follows from your decision.',
      fix: 'Name the first step: what gets tested, measured or negotiated?',
    },
    shouldAccept: {
      text: 'The exhibit supports the plan, and you turned it down.',
      fix: 'Hold the result against the decision rule. Put your doubts under risks.',
    },
    shouldRefuse: {
      text: 'The exhibit does not support the plan, and you approved it.',
      fix: 'Say no on these terms, and state what would change your mind.',
    },
  },
  risks: {
    strength: 'You name risks that belong to this case.',
    missing: { text: 'You do not say what could go wrong.', fix: 'Give two risks, each with a countermeasure.' },
    noCountermeasure: { text: 'You name a risk and no countermeasure.', fix: 'Add what you would do about each risk.' },
    tooFew: { text: 'The risks get too little space.', fix: 'Add one more that belongs to this case.' },
    example: (risk) => `For example: ${risk}`,
  },
};

export const CASE_TEXTS: Localized<CaseTexts> = { tr, en };
