import { expect, it } from 'vitest';
import { analyzeCv } from '../analyzeCv.ts';

const MARKER_WORDS = { tr: 've ile bir bu olarak', en: 'the and of to in' };

function findSuggestion(rule: string, bulletText: string, language: 'tr' | 'en') {
  const { drafts } = analyzeCv(
    [
      { id: '1', section: 'experience', kind: 'bullet', entryId: 'e1', text: bulletText },
      { id: '2', section: 'skills', kind: 'text', text: 'Excel' },
      { id: '3', section: 'other', kind: 'text', text: MARKER_WORDS[language] },
    ],
    { jobFunction: 'finance', adviceLanguage: language },
  );
  return drafts.find((draft) => draft.rule === rule)?.suggestion;
}

it.each([
  ['Bayi ziyaretlerinin yapılması', 'Haftada {value} bayi ziyareti yaptım.'],
  ['Gelen faturaları kontrol ettim', 'Ayda {value} gelen faturayı kontrol ettim.'],
  ['Kurumsal müşterilere teklif hazırladım', 'Kurumsal müşterilere ayda {value} teklif hazırladım.'],
  ['Tedarikçilerle görüştüm', '{value} tedarikçiyle görüştüm.'],
  ['Satış ekibini yönettim', '{value} kişilik satış ekibini yönettim.'],
  ['Bordro işlemlerini yaptım', '{value} çalışan için bordro işlemlerini yaptım.'],
  ['Satış hedeflerini gerçekleştirdim', 'Satış hedeflerini %{value} oranında gerçekleştirdim.'],
  ['İş talimatlarını hazırladım', '{value} iş talimatını hazırladım.'],
  ['Kalıp değişim sürelerini kısalttım', 'Kalıp değişim sürelerini %{value} kısalttım.'],
])('works a number into "%s"', (text, expected) => {
  expect(findSuggestion('quantify', text, 'tr')).toBe(expected);
});

it.each([
  ['Processed supplier invoices in SAP', 'Processed {value} supplier {invoice/invoices} a month in SAP.'],
  ['Reduced churn through onboarding calls', 'Reduced churn by {value}% through onboarding calls.'],
  ['Led the sales team', 'Led the sales team of {value}.'],
  ['Led a team of merchandisers', 'Led a team of {value} merchandisers.'],
  ['Mentored junior planners', 'Mentored {value} junior {planner/planners}.'],
  ['Manage the payroll', 'Manage the payroll for {value} {employee/employees}.'],
  ['Built trust with distributors', 'Built trust with {value} {distributor/distributors}.'],
  ['Packed goods and tracked orders', 'Packed goods and tracked {value} {order/orders} a month.'],
  [
    'Checked the payroll, ensuring accuracy',
    'Checked the payroll for {value} {employee/employees}, ensuring accuracy.',
  ],
  ['Ran the payroll', 'Ran the payroll for {value} {employee/employees}.'],
])('works a number into "%s"', (text, expected) => {
  expect(findSuggestion('quantify', text, 'en')).toBe(expected);
});

it.each([
  ['Sipariş aldım ve tahsilat yaptım', 'tr', 'Sipariş aldım ve tahsilat yaptım; {value} tutarında alacak takip ettim.'],
  ['Ege bayi kanalını yönetiyorum', 'tr', 'Ege bayi kanalını yönetiyorum; {value} bayiyle çalışıyorum.'],
  ['Handled accounts payable', 'en', 'Handled accounts payable, processing {value} {invoice/invoices} a month.'],
  ['Built an API, cutting errors', 'en', 'Built an API, serving {value} {request/requests} a day and cutting errors.'],
] as const)('adds a clause with the number to "%s"', (text, language, expected) => {
  expect(findSuggestion('quantify', text, language)).toBe(expected);
});

it('adds no participle clause to a bullet that has no verb', () => {
  expect(findSuggestion('quantify', 'Accounts payable desk', 'en')).toBe(
    'Accounts payable desk ({value} {invoice/invoices} a month).',
  );
});

it.each([
  ['Poyraz Holding bordrolarını hazırladım', 'Poyraz Holding bordrolarını hazırladım ({value} çalışan).'],
  ['Mali müşavire evrakların teslimi', 'Mali müşavire evrakların teslimi (ayda {value} evrak).'],
  ['Ekstreleri sisteme işledi', 'Ekstreleri sisteme işledi (günde {value} kayıt).'],
])('puts the number of "%s" in parentheses, since no rule is safe', (text, expected) => {
  expect(findSuggestion('quantify', text, 'tr')).toBe(expected);
});

it('does not take a longer word for the term of a subject', () => {
  expect(findSuggestion('quantify', 'Ekipmanları temizledim', 'tr')).not.toContain('ekipte');
});

it('works a listed tool into a related bullet', () => {
  expect(findSuggestion('keyword:excel', 'Yönetim raporlarının hazırlanması', 'tr')).toBe(
    'Yönetim raporlarını Excel kullanarak hazırladım.',
  );
});
