import { formatLira, type Language } from '@kerteriz/shared/locale';
import type { PayRange } from '@kerteriz/shared/pay';

export function formatPayRange({ low, high }: PayRange, language: Language): string {
  return `${formatLira(low, language)} – ${formatLira(high, language)}`;
}
