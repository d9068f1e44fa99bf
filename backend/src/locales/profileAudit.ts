import type { Localized } from '@kerteriz/shared/locale';
import type { ProfileSection } from '@kerteriz/shared/profile-audit';
import type { CheckName } from '../services/profile-audit/checks.ts';

/** Each text is already in quotation marks, or is empty when there is none. */
export interface CritiqueValues {
  opening: string;
  cliches: string;
  title: string;
  unusedSkills: string;
  unusedResult: string;
  skillCount: number;
  resultCount: number;
}

interface AuditMessages {
  emptyLabel: string;
  empty: Record<ProfileSection, { critique: string; fix: string }>;
  checks: Record<CheckName, (values: CritiqueValues) => [label: string, critique: string, fix: string]>;
}

const TURKISH_MESSAGES: AuditMessages = {
  emptyLabel: 'Bölüm boş',
  empty: {
    headline: { critique: 'Başlıksız profil aramada çıkmaz.', fix: 'Taslağı kopyalayıp profilinize yapıştırın.' },
    about: { critique: 'Profilinize giren, ne yaptığınızı öğrenemiyor.', fix: 'Taslağı okuyun ve bugün yayımlayın.' },
    activity: {
      critique: 'Kendi paylaşımınız yoksa profil terk edilmiş görünür.',
      fix: 'Taslaktaki boşluğu doldurup bu hafta paylaşın.',
    },
  },
  checks: {
    role: ({ opening, title }) => [
      'Unvan',
      `${opening} bir unvan değil; aramada çıkmaz.`,
      `${title || 'İlanlarda geçen unvanınız'} ile başlayın.`,
    ],
    searchTerms: ({ skillCount, unusedSkills }) => [
      'Aranan beceriler',
      skillCount > 0 ? `İK’nın aratacağı yalnızca ${skillCount} beceri var.` : 'İK’nın aratacağı tek bir beceri yok.',
      unusedSkills
        ? `Unvandan sonra şunları yazın: ${unusedSkills}.`
        : 'Unvandan sonra her gün kullandığınız üç beceriyi yazın.',
    ],
    proof: () => [
      'Kanıt',
      'Sizi aynı unvandaki diğer adaylardan ayıran bir şey yok.',
      'Sona şirketinizi ya da rakamlı bir sonucunuzu ekleyin.',
    ],
    brevity: () => [
      'Kısalık',
      'Başlık kalabalık; arama sonucunda yarısı kesilir.',
      'Bir unvan ve üç beceri bırakın, 220 karakteri aşmayın.',
    ],
    cliches: ({ cliches }) => [
      'Klişesiz dil',
      `Herkes ${cliches} yazıyor; bilgi vermiyor.`,
      'Silin, yerine yaptığınız bir işi yazın.',
    ],
    opening: ({ opening, title }) => [
      'Açılış',
      `${opening} ne iş yaptığınızı söylemiyor.`,
      `İlk cümleye unvanınızı koyun${title && `: ${title}`}.`,
    ],
    results: ({ resultCount, unusedResult }) => [
      'Rakamlı sonuçlar',
      resultCount > 0
        ? `İşinizi rakamla anlatan yalnızca ${resultCount} cümle var; üç gerekir.`
        : 'İşinize dair tek bir rakam yok.',
      unusedResult ? `CV’nizdeki şu sonucu ekleyin: ${unusedResult}` : 'Bir işinizi adet, tutar ya da süreyle yazın.',
    ],
    expertise: ({ skillCount, unusedSkills }) => [
      'Uzmanlık',
      skillCount > 0 ? `Metinde yalnızca ${skillCount} beceri geçiyor.` : 'Metinde hiçbir becerinin adı geçmiyor.',
      unusedSkills ? `Şunları adıyla anın: ${unusedSkills}.` : 'Kullandığınız dört yöntemi ya da aracı adıyla anın.',
    ],
    depth: () => [
      'Doluluk',
      'İşinizi anlatan cümle az.',
      'Üç kısa paragraf yazın: işiniz, sonuçlarınız, becerileriniz.',
    ],
    voice: () => [
      'Birinci kişi',
      'Yaptığınız işi kendi ağzınızdan anlatan bir cümle yok.',
      '“Hazırladım”, “kurdum” gibi fiillerle yazın.',
    ],
    layout: () => [
      'Okunabilirlik',
      'Bu uzunlukta bir blok telefonda okunmaz.',
      'Üçer cümlelik paragraflara bölün, 2.600 karakteri aşmayın.',
    ],
    invitation: () => [
      'İletişim çağrısı',
      'Okuyan, sonra ne yapacağını bilmiyor.',
      'Size nasıl ulaşacağını söyleyen bir cümleyle bitirin.',
    ],
    ownWords: ({ opening }) => [
      'Kendi sözünüz',
      `${opening} nasıl düşündüğünüzü göstermeye yetmiyor.`,
      'Ayda iki kez, en az dört cümlelik kendi gönderinizi yazın.',
    ],
    topic: ({ unusedSkills }) => [
      'Alanınızla ilgisi',
      'Paylaşımlarınızdan uzmanlığınız anlaşılmıyor.',
      `${unusedSkills || 'Her gün yaptığınız iş'} üzerine yazın.`,
    ],
    example: ({ unusedResult }) => [
      'Somut örnek',
      'Kendi işinizden rakamlı bir örnek yok.',
      unusedResult ? `Şunu anlatın: ${unusedResult}` : 'Çözdüğünüz bir sorunu öncesi ve sonrasıyla anlatın.',
    ],
    conversation: () => [
      'Etkileşim',
      'Okuyana yanıt verecek bir neden bırakmıyorsunuz.',
      'Gönderiyi meslektaşlarınıza bir soruyla bitirin.',
    ],
  },
};

const ENGLISH_MESSAGES: AuditMessages = {
  emptyLabel: 'Empty section',
  empty: {
    headline: { critique: 'A profile with no headline is not found.', fix: 'Copy the draft into your profile.' },
    about: { critique: 'A visitor cannot tell what you do.', fix: 'Read the draft and publish it today.' },
    activity: {
      critique: 'With no posts of your own, the profile looks abandoned.',
      fix: 'Fill in the blank and post the draft this week.',
    },
  },
  checks: {
    role: ({ opening, title }) => [
      'Job title',
      `${opening} is not a title, so no search finds it.`,
      `Start with ${title || 'your title as postings write it'}.`,
    ],
    searchTerms: ({ skillCount, unusedSkills }) => [
      'Searchable skills',
      skillCount > 0
        ? `It names ${skillCount} of the 3 skills that a search needs.`
        : 'It names no skill that a recruiter searches for.',
      `After the title, add ${unusedSkills || 'three skills that you use every day'}.`,
    ],
    proof: () => [
      'Proof',
      'Nothing sets you apart from others with the same title.',
      'End with your employer or one result with a number.',
    ],
    brevity: () => [
      'Brevity',
      'The headline is crowded; search results cut it off.',
      'Keep one title and three skills, within 220 characters.',
    ],
    cliches: ({ cliches }) => [
      'No clichés',
      `Everyone writes ${cliches}; that says nothing.`,
      'Delete it and name something that you did.',
    ],
    opening: ({ opening, title }) => [
      'Opening',
      `${opening} does not say what you do.`,
      `Put your title in the first sentence${title && `: ${title}`}.`,
    ],
    results: ({ resultCount, unusedResult }) => [
      'Results with numbers',
      resultCount > 0
        ? `It has ${resultCount} of the 3 numbers that it needs.`
        : 'There is not one number about your work.',
      unusedResult
        ? `Add this from your CV: ${unusedResult}`
        : 'State one piece of work with a count, an amount or a duration.',
    ],
    expertise: ({ skillCount, unusedSkills }) => [
      'Expertise',
      skillCount > 0 ? `It names ${skillCount} of the 4 skills that it needs.` : 'It names no skill.',
      `Name ${unusedSkills || 'four methods or tools that you use'}.`,
    ],
    depth: () => [
      'Substance',
      'Too few sentences describe your work.',
      'Write three short paragraphs: your job, your results, your skills.',
    ],
    voice: () => [
      'First person',
      'No sentence tells your work in your own voice.',
      'Use verbs such as “I built” and “I prepared”.',
    ],
    layout: () => [
      'Readability',
      'Nobody reads a block this long on a phone.',
      'Use paragraphs of three sentences, within 2,600 characters.',
    ],
    invitation: () => [
      'Invitation',
      'The reader does not know what to do next.',
      'End with one sentence on how to reach you.',
    ],
    ownWords: ({ opening }) => [
      'Your own words',
      `${opening} is too little to show how you think.`,
      'Twice a month, write a post of at least four sentences.',
    ],
    topic: ({ unusedSkills }) => [
      'Relevance',
      'Your activity does not show your field.',
      `Write about ${unusedSkills || 'the work that you do every day'}.`,
    ],
    example: ({ unusedResult }) => [
      'Concrete example',
      'There is no example with a number from your own work.',
      unusedResult ? `Tell this one: ${unusedResult}` : 'Describe a problem that you solved, before and after.',
    ],
    conversation: () => [
      'Conversation',
      'You give the reader no reason to reply.',
      'End the post with a question to your peers.',
    ],
  },
};

export const AUDIT_MESSAGES: Localized<AuditMessages> = { tr: TURKISH_MESSAGES, en: ENGLISH_MESSAGES };
