import type { Localized } from '@kerteriz/shared/locale';

export const ACADEMY_LOG_ENTRY_TITLE: Localized = {
  tr: 'Kerteriz Akademi: 12 haftalık program',
  en: 'Kerteriz Academy: 12-week programme',
};
