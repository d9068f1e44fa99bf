import type { Localized } from '@kerteriz/shared/locale';
import type { MailMessage } from '../providers/mailer.ts';

type MailTemplate<Values> = Localized<(values: Values) => Pick<MailMessage, 'subject' | 'text'>>;

export const DELETION_MAIL: MailTemplate<{ cancellationTime: string; completionDate: string }> = {
  tr: ({ cancellationTime, completionDate }) => ({
    subject: 'Kerteriz hesabınız silinecek',
    text: `Silme talebinizi aldık. Hesabınız şu an salt okunur.

Vazgeçmek için son an: ${cancellationTime} (Türkiye saati). Talebi siz göndermediyseniz uygulamaya girip “Silmekten vazgeç” düğmesine dokunun.
Verileriniz en geç ${completionDate} günü yedeklerden de silinmiş olur.

Hesabı silmek aboneliği durdurmaz. Aboneliğiniz varsa App Store veya Google Play üzerinden iptal edin.`,
  }),
  en: ({ cancellationTime, completionDate }) => ({
    subject: 'Your Kerteriz account will be deleted',
    text: `We received your deletion request. Your account is now read-only.

You can cancel until ${cancellationTime} (Türkiye time). If the request was not yours, open the app and tap “Keep my account”.
Your data will be gone, from the backups too, by ${completionDate}.

Deleting the account does not stop a subscription. If you have one, cancel it in the App Store or Google Play.`,
  }),
};

export const SESSION_SCHEDULED_MAIL: MailTemplate<{ time: string; meetingUrl: string }> = {
  tr: ({ time, meetingUrl }) => ({
    subject: 'Uzman görüşmeniz planlandı',
    text: `Zaman: ${time} (Türkiye saati)
Bağlantı: ${meetingUrl}

Saat uymuyorsa görüşmeyi uygulamadan iptal edip yeni bir talep gönderin. Hakkınız yanmaz.`,
  }),
  en: ({ time, meetingUrl }) => ({
    subject: 'Your expert session is scheduled',
    text: `Time: ${time} (Türkiye time)
Link: ${meetingUrl}

If the time does not suit you, cancel in the app and send a new request. You keep your session.`,
  }),
};
