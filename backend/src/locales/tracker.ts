import type { Localized } from '@kerteriz/shared/locale';

/** In Turkish, `role` starts a sentence, and no value takes a suffix. */
interface NoteValues {
  company: string;
  role: string;
  match: string;
  missing: string;
  matched: string;
  condition: string;
}

type NoteTemplate = (values: NoteValues) => string;

const turkishNotes = {
  saved: ({ company, role }) => `${company} kaydettiğinizi bilmiyor. ${role} için bu hafta başvurun.`,
  savedWithLowMatch: ({ company, match, missing }) =>
    `${company} ile eşleşme ${match}; bu CV ile elenirsiniz. ${missing} deneyiminiz varsa CV’ye yazın, yoksa bu ilanı geçin.`,
  savedWithUnmetCondition: ({ company, condition }) =>
    `${company} ilanındaki ${condition} şartını CV’niz karşılamıyor. Başvurmadan önce esnek olup olmadığını sorun.`,
  savedWithGap: ({ company, missing }) =>
    `${company} ilanında ${missing} geçiyor, CV’nizde yok. Deneyiminiz varsa ekleyin, sonra başvurun.`,
  savedWithMatch: ({ company, match, matched }) =>
    `${company} ile eşleşme ${match}; beklemek için neden yok. ${matched} deneyiminizi başa alın, bugün başvurun.`,
  applied: ({ company }) =>
    `Form tek başına yetmez. ${company} çalışanlarından birini bulun, bugün iki cümlelik mesaj yazın.`,
  appliedWithMatch: ({ company, matched }) =>
    `Kozunuz ${matched}. ${company} İK ekibine bu deneyiminizi anlatan iki cümle yazın; formla yetinmeyin.`,
  recruiter: ({ company, role }) =>
    `${company} maaş beklentinizi sorabilir. ${role} için isteyeceğiniz net aralığı bugün belirleyin.`,
  recruiterWithGap: ({ company, missing }) =>
    `${company} ilanındaki ${missing} CV’nizde yok. İK sorar: en yakın deneyiminizi iki cümleyle hazırlayın.`,
  hm: ({ company, role }) =>
    `${company} yöneticisi görev değil, sonuç dinler. ${role} için en ilgili iki sonucunuzu rakamıyla yazın.`,
  hmWithMatch: ({ company, matched }) =>
    `${company} yöneticisi ${matched} konusunda kanıt ister. Bir örnek hazırlayın: sorun, sizin payınız, rakamla sonuç.`,
  onsite: ({ company, role }) =>
    `${company} sorularınızı da tartar. ${role} için ilk 90 günde beklenen sonucu sorun; iki soru daha yazın.`,
  onsiteWithGap: ({ company, missing }) =>
    `${company} artık adayları kıyaslıyor; CV’nizin açığı ${missing}. İlk 90 günde nasıl kapatacağınızı üç maddeyle yazın.`,
  offer: ({ company, role }) =>
    `${company} teklifine hemen evet demeyin. ${role} için ücreti, brüt mü net mi olduğunu ve zam aylarını yazılı isteyin.`,
  closed: ({ company }) => `${company} süreci kapandı ama sonucu belli değil. Aşama listesinden sonucu seçin.`,
  accepted: ({ company }) =>
    `${company} ile imza atmadan iş bitmez. Ücreti ve başlangıç tarihini sözleşmede görün, sonra öteki süreçleri kapatın.`,
  rejected: ({ company, role }) =>
    `${company} görüşmeye çağırmadı. ${role} için gönderdiğiniz CV’nin ilk üç maddesine birer sonuç ekleyin.`,
  rejectedWithGap: ({ company, missing }) =>
    `${company} görüşmeye çağırmadı; ilandaki ${missing} CV’nizde yok. Benzer bir ilana başvurmadan önce bu açığı kapatın.`,
  rejectedAfterInterview: ({ company }) =>
    `${company} görüştükten sonra hayır dedi. Bugün tek soru gönderin: “Seçtiğiniz adayda olup bende olmayan neydi?”`,
  withdrawn: ({ company }) =>
    `${company} sürecinden çekildiniz. Nedenini notlara yazın; sonraki ilanda önce o koşula bakın.`,
  no_response: ({ company }) =>
    `${company} dönmedi; beklemeyi bırakın. Bu hafta yerine iki başvuru yapın, birinde içeriden birine yazın.`,
} satisfies Record<string, NoteTemplate>;

export type NoteKey = keyof typeof turkishNotes;

const englishNotes: Record<NoteKey, NoteTemplate> = {
  saved: ({ company, role }) => `${company} cannot see that you saved it. Apply for ${role} this week.`,
  savedWithLowMatch: ({ company, match, missing }) =>
    `${company} matches at ${match}; this CV will not pass. Add ${missing} if you have done it, or skip this posting.`,
  savedWithUnmetCondition: ({ company, condition }) =>
    `${company} lists ${condition}, and your CV falls short. Ask whether it is firm before you apply.`,
  savedWithGap: ({ company, missing }) =>
    `${company} lists ${missing} and your CV does not. Add it if you have done it, then apply.`,
  savedWithMatch: ({ company, match, matched }) =>
    `${company} matches at ${match}, so there is no reason to wait. Put your ${matched} work first and apply today.`,
  applied: ({ company, role }) =>
    `${company} needs more than a form. Find someone who works there and send two sentences about ${role} today.`,
  appliedWithMatch: ({ company, matched }) =>
    `${company} needs more than a form. Send their recruiter two sentences on your ${matched} work.`,
  recruiter: ({ company, role }) => `${company} may ask what pay you expect. Set your net range for ${role} today.`,
  recruiterWithGap: ({ company, missing }) =>
    `${company} lists ${missing}; your CV lacks it. Recruiters ask: prepare your closest experience in two sentences.`,
  hm: ({ company, role }) =>
    `${company} now wants results, not duties. Write down the two most relevant to ${role}, with their numbers.`,
  hmWithMatch: ({ company, matched }) =>
    `${company} will want proof of ${matched}. Prepare one example: the problem, your part, the result as a number.`,
  onsite: ({ company, role }) =>
    `${company} weighs your questions too. Ask what ${role} must deliver in 90 days, and write two more.`,
  onsiteWithGap: ({ company, missing }) =>
    `${company} is comparing candidates, and your CV’s gap is ${missing}. Write three steps that close it in your first 90 days.`,
  offer: ({ company, role }) =>
    `${company} does not need a yes today. Get the pay for ${role} in writing: gross or net, and the months of raises.`,
  closed: ({ company }) => `${company} is closed with no outcome. Choose one in the stage list.`,
  accepted: ({ company }) =>
    `${company} has not hired you until you sign. See the pay and start date in the contract, then close the other applications.`,
  rejected: ({ company, role }) =>
    `${company} did not interview you. Add a result to each of the first three bullets of the CV you sent for ${role}.`,
  rejectedWithGap: ({ company, missing }) =>
    `${company} did not interview you, and your CV lacks ${missing}, which they listed. Close that gap before a similar application.`,
  rejectedAfterInterview: ({ company }) =>
    `${company} said no after meeting you. Send one question today: “What did the chosen candidate have that I lacked?”`,
  withdrawn: ({ company }) =>
    `${company} was not for you. Write the reason in your notes, and check that condition first in the next posting.`,
  no_response: ({ company }) =>
    `${company} did not answer; stop waiting. Send two applications this week, and write to an insider for one of them.`,
};

interface StageNoteMessages {
  notes: Record<NoteKey, NoteTemplate>;
  unknownCompany: string;
  describeRole: (role: string) => string;
  movedBack: string;
  reopened: string;
}

export const STAGE_NOTE_MESSAGES: Localized<StageNoteMessages> = {
  tr: {
    notes: turkishNotes,
    unknownCompany: 'Şirket',
    describeRole: (role) => (role ? `${role} pozisyonu` : 'Bu iş'),
    movedBack: 'Aşama geri alındı.',
    reopened: 'Süreç yeniden açıldı.',
  },
  en: {
    notes: englishNotes,
    unknownCompany: 'The employer',
    describeRole: (role) => (role ? `the ${role} role` : 'this role'),
    movedBack: 'Moved back.',
    reopened: 'Reopened.',
  },
};
