import { createRequire } from 'node:module';
import type { Language } from '@kerteriz/shared/locale';

interface Messages {
  [key: string]: Messages & string;
}

const require = createRequire(import.meta.url);

/** Specs are not type-checked, and a locator whose `name` is undefined would match every control of its role. */
function rejectUnknownKeys<Group extends object>(group: Group): Group {
  return new Proxy(group, {
    get(target, key) {
      const value: unknown = Reflect.get(target, key);
      if (value === undefined) throw new Error(`The app has no message with the key "${String(key)}"`);
      return value instanceof Object ? rejectUnknownKeys(value) : value;
    },
  });
}

/** Returns the app's texts by namespace, so that one spec finds its controls in either language. */
export function loadMessages(language: Language): Messages {
  return rejectUnknownKeys({ ...(require(`../../mobile/src/locales/${language}/index.ts`) as Messages) });
}
