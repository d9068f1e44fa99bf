import { INVALID_URL_ISSUE, NATIONAL_ID_ISSUE } from '@kerteriz/shared/api';
import { formatNumber } from '@kerteriz/shared/locale';
import type { z } from 'zod';
import { getAppLanguage, i18n } from '../../locales';

/** The zod error map of every form. A message set in a schema takes precedence over it. */
export function translateIssue(issue: z.core.$ZodRawIssue): string {
  const formatLimit = (limit: number | bigint): string => formatNumber(Number(limit), getAppLanguage());
  if (issue.input === '' || issue.input === undefined || issue.input === null) return i18n.t('validation.required');
  if (issue.code === 'too_small') {
    return i18n.t(issue.origin === 'string' ? 'validation.tooShort' : 'validation.tooSmall', {
      limit: formatLimit(issue.minimum),
    });
  }
  if (issue.code === 'too_big') {
    return i18n.t(issue.origin === 'string' ? 'validation.tooLong' : 'validation.tooBig', {
      limit: formatLimit(issue.maximum),
    });
  }
  return i18n.t(
    issue.code === 'invalid_format' && issue.format === 'email' ? 'validation.email' : 'validation.invalid',
  );
}

/** Translates the issue codes that shared schemas use as messages. Any other message is already translated. */
export function translateIssueCode(
  message: string | undefined,
  messagesByCode?: Record<string, string>,
): string | undefined {
  if (message === NATIONAL_ID_ISSUE) return i18n.t('validation.nationalId');
  if (message === INVALID_URL_ISSUE) return i18n.t('validation.url');
  return message && (messagesByCode?.[message] ?? message);
}
