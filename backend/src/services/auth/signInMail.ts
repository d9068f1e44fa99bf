import type { Language } from '@kerteriz/shared/locale';
import { SIGN_IN_MAIL_MESSAGES } from '../../locales/auth.ts';
import type { MailMessage } from '../../providers/mailer.ts';

/** The HTML holds no user text and loads nothing, so opening the mail is not tracked. */
export function renderSignInMail(email: string, code: string, language: Language): MailMessage {
  const { title, validity, warning } = SIGN_IN_MAIL_MESSAGES[language];
  return {
    to: email,
    subject: `${title}: ${code}`,
    text: `${title}: ${code}\n\n${validity}\n${warning}\n`,
    html: `<!doctype html>
<html lang="${language}">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"></head>
<body style="margin:0;padding:24px;background:#F5F5F5;color:rgb(6,7,7);font-family:Inter,Helvetica,Arial,sans-serif">
  <div style="max-width:420px;margin:0 auto;padding:32px;background:#FFFFFF;border-radius:24px">
    <span style="padding:8px 14px;background:#DEDE0F;border-radius:12px;font-size:18px;font-weight:600">Kerteriz</span>
    <h1 style="margin:32px 0 16px;font-size:24px">${title}</h1>
    <p style="margin:0;padding:20px;background:#F6FAD2;border-radius:16px;font-size:36px;font-weight:600;letter-spacing:8px;text-align:center">${code}</p>
    <p style="font-size:16px;line-height:22px">${validity}</p>
    <p style="margin:0;color:#5F646A;font-size:14px;line-height:20px">${warning}</p>
  </div>
</body>
</html>`,
  };
}
