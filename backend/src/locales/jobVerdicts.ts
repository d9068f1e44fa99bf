import type { JobCondition } from '@kerteriz/shared/jobs';
import type { Localized } from '@kerteriz/shared/locale';

const tr = {
  texts: {
    noKeywords: 'Bu metinde tanıdığım bir beceri ya da araç yok; eşleşmeyi ölçemem.',
    noCv: (terms: string): string => `İlan en başta ${terms} arıyor. CV’nizi görmeden başvurun diyemem.`,
    lowMatch: (matchedCount: number, totalCount: number): string =>
      matchedCount === 0
        ? 'Bu ilanı geçin. Aradığı anahtar kelimelerin hiçbiri CV’nizde yok.'
        : `Bu ilanı geçin. ${totalCount} anahtar kelimeden yalnızca ${matchedCount} tanesi CV’nizde var.`,
    noCoreSkills: 'Bu ilanı geçin. Puan yanıltmasın: işin asıl istediği becerilerin hiçbiri CV’nizde yok.',
    blockingCondition: ({ label, finding }: JobCondition): string =>
      `Bu ilanı geçin. “${label}” şartını CV’niz karşılamıyor (${finding}).`,
    riskyCondition: ({ label, finding }: JobCondition): string =>
      `Beceriler tutuyor, ama “${label}” şartını CV’niz karşılamıyor (${finding}).`,
    missingRequired: (terms: string): string => `Başvurun, ama bu CV ile değil. İlan ${terms} istiyor; CV’nizde yok.`,
    manyMissing: (terms: string, gapCount: number): string =>
      `Bu CV ile işiniz zor. Zorunlu becerilerden ${gapCount} tanesi eksik; en başta ${terms}.`,
    missingOptional: (terms: string): string =>
      `Başvurun, ama önce CV’yi uyarlayın. İlanda ${terms} geçiyor; CV’nizde yok.`,
    strongMatch: (matchedCount: number, totalCount: number): string =>
      matchedCount === totalCount
        ? 'Başvurun. İlanın aradığı her anahtar kelime CV’nizde var.'
        : `Başvurun. ${totalCount} anahtar kelimeden ${matchedCount} tanesi CV’nizde var; zorunlularda eksik yok.`,
  },
  fixes: {
    pasteWholePosting: 'İlanı “Aranan nitelikler” bölümüyle birlikte yeniden yapıştırın.',
    compareConditions: 'Kararı şartlara ve iş tanımına bakarak verin; metin eksikse tamamını yapıştırın.',
    addCv: 'CV’nizi ekleyin; eşleşme kendiliğinden hesaplanır.',
    addOrMoveOn: (terms: string): string =>
      `Gerçekten ${terms} bilginiz varsa önce CV’ye yazın; yoksa vaktinizi başka ilana ayırın.`,
    correctOrMoveOn: 'CV’deki bilgi eskiyse düzeltin; doğruysa bu şartı aramayan ilanlara yönelin.',
    askAboutCondition: 'Şartın esnek olup olmadığını işe alım uzmanına sorun; esnekse başvurun.',
    addIfTrue: 'Deneyiminiz varsa hangi işte kullandığınızı bir maddeyle yazın.',
    stateCondition: (label: string): string => `“${label}” şartı CV’nizde yanıtsız; karşılıyorsanız tek satırla yazın.`,
    proveKeyword: (term: string): string =>
      `${term} yalnızca beceri listenizde duruyor; nerede kullandığınızı bir maddeyle gösterin.`,
    moveBullet: (quote: string): string => `“${quote}” maddesini ilk sıraya taşıyın.`,
    openLetter: (terms: string): string => `Ön yazıya ${terms} deneyiminizle başlayın ve bugün gönderin.`,
  },
};

const en: typeof tr = {
  texts: {
    noKeywords: 'This text names no skill or tool that I know, so I cannot measure a match.',
    noCv: (terms) => `This posting looks first for ${terms}. I cannot tell you to apply without seeing your CV.`,
    lowMatch: (matchedCount, totalCount) =>
      matchedCount === 0
        ? 'Skip this one. Your CV shows none of its keywords.'
        : `Skip this one. Your CV shows only ${matchedCount} of its ${totalCount} keywords.`,
    noCoreSkills: 'Skip this one. The score flatters you: your CV shows none of the job’s core skills.',
    blockingCondition: ({ label, finding }) => `Skip this one. Your CV falls short of “${label}” (${finding}).`,
    riskyCondition: ({ label, finding }) => `The skills fit, but your CV falls short of “${label}” (${finding}).`,
    missingRequired: (terms) =>
      `Apply, but not with this CV. The posting requires ${terms}, which your CV does not show.`,
    manyMissing: (terms, gapCount) =>
      `This CV is a long shot. It lacks ${gapCount} required skills, starting with ${terms}.`,
    missingOptional: (terms) =>
      `Apply, but tailor your CV first. The posting names ${terms}, which your CV does not show.`,
    strongMatch: (matchedCount, totalCount) =>
      matchedCount === totalCount
        ? 'Apply. Your CV shows every keyword in this posting.'
        : `Apply. Your CV shows ${matchedCount} of the ${totalCount} keywords and misses no required one.`,
  },
  fixes: {
    pasteWholePosting: 'Paste the posting again with its requirements section.',
    compareConditions: 'Decide by its conditions and duties. If part of the posting is missing, paste all of it.',
    addCv: 'Add your CV and the match appears here.',
    addOrMoveOn: (terms) =>
      `If you have experience in ${terms}, put that in your CV first. If not, spend the time on another posting.`,
    correctOrMoveOn: 'If your CV is out of date, correct it. If not, go after postings without this condition.',
    askAboutCondition: 'Ask the recruiter whether the condition is firm, and apply if it is not.',
    addIfTrue: 'If you have that experience, add a bullet that says where you used it.',
    stateCondition: (label) => `Your CV is silent on “${label}”. If you meet it, say so in one line.`,
    proveKeyword: (term) => `${term} appears only in your skills list. Add a bullet that shows where you used it.`,
    moveBullet: (quote) => `Move “${quote}” to the top of its job.`,
    openLetter: (terms) => `Open your cover letter with your experience in ${terms}, and send it today.`,
  },
};

export const JOB_VERDICT_MESSAGES: Localized<typeof tr> = { tr, en };
