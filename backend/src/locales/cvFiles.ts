import type { Localized } from '@kerteriz/shared/locale';

export const DEFAULT_CV_TITLE: Localized = { tr: 'CV’m', en: 'My CV' };
