import type { Localized } from '@kerteriz/shared/locale';
import type { ProfileTexts } from '@kerteriz/shared/profile-audit';

/** Profiles of the fictional Elif Kaya. */
export const PROFILE_TEXTS: Record<'weak' | 'medium' | 'strong', Localized<ProfileTexts>> = {
  weak: {
    tr: {
      headline: 'Yeni fırsatlara açık finansçı',
      about: 'Takım çalışmasına yatkın, dinamik ve öğrenmeye açık biriyim. Kendimi geliştirmek istiyorum.',
      activity: 'Tebrikler, yeni görevinizde başarılar!',
    },
    en: {
      headline: 'Passionate professional, open to work',
      about: 'A motivated team player with a proven track record. Always looking for new challenges.',
      activity: 'Congratulations on the new role!',
    },
  },
  medium: {
    tr: {
      headline: 'Finans Uzmanı',
      about: '6 yıldır finans alanında çalışıyorum. Bütçe ve raporlama süreçlerinde görev aldım. Sonuç odaklıyım.',
      activity: 'Bugün ekibimizle bütçe seminerine katıldık. Verimli bir gün oldu.',
    },
    en: {
      headline: 'Finance Specialist',
      about: 'I have worked in finance for 6 years. I took part in budgeting and reporting. I am results-oriented.',
      activity: 'Today we attended a budgeting seminar with the team. It was a useful day.',
    },
  },
  strong: {
    tr: {
      headline: 'Kıdemli Finans Uzmanı | Bütçe, Nakit Akışı, SAP FI | 420 milyon TL bütçe',
      about: `Gıda sektöründe kıdemli finans uzmanıyım; bütçe, nakit akışı ve yönetim raporlaması benim işim.

420 milyon TL'lik yıllık bütçeyi 9 departmanla hazırladım. Tahmin modelini Excel'de yeniden kurarak sapmayı %12'den %4'e indirdim. Önceki şirketimde vadesi geçen alacakları %27 azalttım.

Planlama üzerine konuşmak isterseniz bana mesaj gönderin.`,
      activity: `Nakit akışı tahminimiz her ay şaşıyordu. Sebebi model değil, satıştan geç gelen vade bilgisiydi. Excel dosyasını haftalık güncellenecek biçimde yeniden kurdum ve sapma %12'den %4'e indi. Önce verinin kaynağını düzeltmek gerekiyormuş. Siz tahmini hangi sıklıkla yeniliyorsunuz?`,
    },
    en: {
      headline: 'Senior Finance Specialist | Budgeting, Cash Flow, SAP FI | TRY 420 million budget',
      about: `I am a senior finance specialist in the food industry; budgeting, cash flow and management reporting are my job.

I prepared a TRY 420 million annual budget with 9 departments. I rebuilt our forecast in Excel and cut its variance from 12% to 4%. At my previous company I reduced overdue receivables by 27%.

Message me if you want to compare notes on planning.`,
      activity: `Our cash flow forecast missed every month. The cause was not the model but late payment terms from sales. I rebuilt the Excel file around a weekly update, and variance fell from 12% to 4%. Fix the source of the data first. How often do you refresh yours?`,
    },
  },
};
