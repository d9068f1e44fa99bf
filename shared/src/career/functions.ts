import { z } from 'zod';
import type { Localized } from '../locale/index.ts';
import { foldText } from '../text/index.ts';

export const JOB_FUNCTION_LABELS = {
  finance: { tr: 'Finans', en: 'Finance' },
  accounting: { tr: 'Muhasebe ve denetim', en: 'Accounting and audit' },
  sales: { tr: 'Satış', en: 'Sales' },
  marketing: { tr: 'Pazarlama', en: 'Marketing' },
  hr: { tr: 'İnsan kaynakları', en: 'Human resources' },
  software: { tr: 'Yazılım', en: 'Software' },
  data: { tr: 'Veri ve analitik', en: 'Data and analytics' },
  it: { tr: 'BT ve altyapı', en: 'IT and infrastructure' },
  product: { tr: 'Ürün ve proje', en: 'Product and projects' },
  design: { tr: 'Tasarım', en: 'Design' },
  engineering: { tr: 'Mühendislik ve üretim', en: 'Engineering and production' },
  supply_chain: { tr: 'Tedarik zinciri', en: 'Supply chain' },
  operations: { tr: 'Operasyon ve idari işler', en: 'Operations and administration' },
  customer_service: { tr: 'Müşteri hizmetleri', en: 'Customer service' },
  legal: { tr: 'Hukuk ve uyum', en: 'Legal and compliance' },
  consulting: { tr: 'Strateji ve danışmanlık', en: 'Strategy and consulting' },
} satisfies Record<string, Localized>;

export type JobFunction = keyof typeof JOB_FUNCTION_LABELS;
export const JOB_FUNCTIONS = Object.keys(JOB_FUNCTION_LABELS) as JobFunction[];
export const jobFunctionSchema = z.enum(JOB_FUNCTIONS);

function findJobFunction(name: string): JobFunction | undefined {
  const foldName = (text: string): string => foldText(text).replace(/[\s_-]/g, '');
  const foldedName = foldName(name);
  return JOB_FUNCTIONS.find((id) => [id, ...Object.values(JOB_FUNCTION_LABELS[id])].map(foldName).includes(foldedName));
}

/** Also accepts a label, and ignores case, diacritics and word separators. */
export const typedJobFunctionSchema = z
  .string()
  .overwrite((name) => findJobFunction(name) ?? name)
  .pipe(jobFunctionSchema);
