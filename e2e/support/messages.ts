import { createRequire } from 'node:module';
import type { Language } from '@kerteriz/shared/locale';

interface Messages {
  [key: string]: Messages & string;
}

const require = createRequire(import.meta.url);

/** Returns the app's texts by namespace, so that one spec finds its controls in either language. */
export function loadMessages(language: Language): Messages {
  return require(`../../mobile/src/locales/${language}/index.ts`) as Messages;
}
