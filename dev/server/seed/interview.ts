import type { UserContext } from '@kerteriz/backend/src/dependencies.ts';
import { saveTypedAnswer } from '@kerteriz/backend/src/services/interview/answers.ts';
import { completeSession } from '@kerteriz/backend/src/services/interview/completeSession.ts';
import { startRetry, startSession } from '@kerteriz/backend/src/services/interview/startSession.ts';
import { SAMPLE_ANSWERS } from './interviewAnswers.ts';
import { backdateContext } from './relativeTime.ts';

const TEXTS = {
  tr: {
    role: 'Kıdemli Finansal Analist',
    screenAnswers: [
      'Altı yıldır finans alanında çalışıyorum. Şu an bir perakende şirketinde bütçe ve raporlamadan sorumluyum. Çalışkan ve sonuç odaklı biriyim.',
      'Şirketiniz köklü bir şirket ve bu pozisyonda finansal planlama tarafında kendimi geliştirmek istiyorum, o yüzden başvurdum.',
      'Son işimde raporlar geç çıkıyordu. Yeni bir rapor şablonu hazırladım ve ekibe anlattım. Sonuçta raporlar hızlandı.',
    ],
    retryAnswer:
      'Geçen yıl 14 şubenin masraf formları elle giriliyordu ve her ay 60 hata çıkıyordu. Hedefim bunu üç ay içinde yarıya indirmekti. Hataları türlerine göre ayırdım, çoğu hesap kodunda olduğu için kodu otomatik getiren bir şablon hazırladım ve şubelere eğitim verdim. Hata sayısı 60’tan 9’a düştü.',
  },
  en: {
    role: 'Senior Financial Analyst',
    screenAnswers: [
      'I have worked in finance for six years. I am currently responsible for budgeting and reporting at a retailer. I am a hard worker and results driven.',
      'Yours is a well known company and I want to develop myself in financial planning in this role, so I applied.',
      'In my last job the reports were late. I designed a new report template and explained it to the team. As a result the reports got faster.',
    ],
    retryAnswer:
      'Last year 14 branches entered expense forms by hand, with 60 errors a month. My goal was to halve that within three months. I sorted the errors by type, built a template that fills in the account code because most were there, and trained the branches. Errors fell from 60 to 9.',
  },
};

async function answerSession(context: UserContext, id: string, answers: string[]): Promise<void> {
  for (const [index, answer] of answers.entries()) await saveTypedAnswer(context, { id, index }, answer);
  await completeSession(context, id);
}

/** Stores two text interviews and a retry, which use no quota. */
export async function seedInterview(context: UserContext): Promise<void> {
  const { language } = context.user;
  const { role, screenAnswers, retryAnswer } = TEXTS[language];

  const screen = await startSession(backdateContext(context, 12), { role, questionSetId: 'recruiter', mode: 'text' });
  await answerSession(context, screen.id, screenAnswers);
  const competency = await startSession(backdateContext(context, 2), {
    role,
    questionSetId: 'competency',
    mode: 'text',
  });
  await answerSession(context, competency.id, SAMPLE_ANSWERS[language]);
  const retry = await startRetry(backdateContext(context, 1), competency.id, 'text');
  await answerSession(context, retry.id, [retryAnswer]);
}
