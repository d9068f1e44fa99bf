import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { diagnoseBullet, diagnoseSummary } from '../wording/diagnoseLine.ts';

describe('Turkish rewrites', () => {
  it.each([
    ['Bordro ve özlük işlerinden sorumluydum.', 'Bordro ve özlük işlerini yürüttüm.'],
    [
      'Yıllık bütçenin hazırlanması, takibi ve üst yönetime raporlanması',
      'Yıllık bütçeyi hazırladım, takip ettim ve üst yönetime raporladım.',
    ],
    ['Verinin temizlenmesi ve modelin kurulması', 'Veriyi temizledim ve modeli kurdum.'],
    ['Excel kullanılarak tekliflerin ve siparişlerin izlenmesi', 'Excel kullanarak teklifleri ve siparişleri izledim.'],
    ['Müşterilerin sorularına yanıt verilmesi', 'Müşterilerin sorularına yanıt verdim.'],
    ['5 kişilik ekibin yönetimi', '5 kişilik ekibi yönettim.'],
    ['Müşteri ziyaretleri yapmak ve teklif hazırlamak', 'Müşteri ziyaretleri yaptım ve teklif hazırladım.'],
    ['Sözleşmeleri incelemekteyim.', 'Sözleşmeleri inceliyorum.'],
    ['Aylık satış raporları hazırlandı.', 'Aylık satış raporlarını hazırladım.'],
    ['e-Defter kayıtlarının takibini yapıyorum.', 'e-Defter kayıtlarını takip ediyorum.'],
    ['Bütçenin hazırlanmasına destek olmak', 'Bütçenin hazırlanmasına destek oldum.'],
    ['  Cari   hesapların\u00a0takibi; ', 'Cari hesapları takip ettim.'],
    ['Maliyetlerin analiz edilerek raporlanması', 'Maliyetleri analiz ederek raporladım.'],
    ['Müşterilerin aranarak bilgilendirilmesi', 'Müşterileri arayarak bilgilendirdim.'],
    ['Faturalar kontrol edilip sisteme işlenmektedir.', 'Faturaları kontrol ederek sisteme işliyorum.'],
    ['Stok sayımı yapıldı, farklar raporlandı.', 'Stok sayımı yaptım, farkları raporladım.'],
    ['Personel verimliliği artırılmıştır.', 'Personel verimliliğini artırdım.'],
    ['OEE takibi ve duruş analizlerinin yapılması', 'OEE takibini ve duruş analizlerini yaptım.'],
    ['Satış raporlarının hazırlanması (Excel)', 'Satış raporlarını hazırladım (Excel).'],
    ['Teşhir tanzim çalışmaları', 'Teşhir tanzim çalışmalarını yürüttüm.'],
    ['Teklif toplama ve sipariş açma', 'Teklif toplama ve sipariş açma işlerini yürüttüm.'],
    ['Sayıma destek olunması', 'Sayıma destek oldum.'],
    ['Birimler arası koordinasyonun sağlanması', 'Birimler arası koordinasyonu sağladım.'],
    ['İş sağlığı ve güvenliği eğitimlerinin planlanması', 'İş sağlığı ve güvenliği eğitimlerini planladım.'],
    ['Mavi ve beyaz yaka alımlarının yönetilmesi', 'Mavi ve beyaz yaka alımlarını yönettim.'],
    ['Bayi kanalından sorumluyum', 'Bayi kanalını yönetiyorum.'],
    ['Cari hesap takibi, çek işlemleri', 'Cari hesap takibini, çek işlemlerini yürüttüm.'],
    ['Sonuçlar SPSS ile analiz edildi', 'Sonuçları SPSS ile analiz ettim.'],
    ['Banka Ekstrelerinin Sisteme İşlenmesi', 'Banka ekstrelerini sisteme işledim.'],
    ['fatura kesmek', 'Fatura kestim.'],
    ['Kalite denetimlerine katılım', 'Kalite denetimlerine katıldım.'],
    [
      'Yüklemelerin planlanması, araç takibi, tekliflerin alınması',
      'Yüklemeleri planladım.\nAraç takibi yaptım.\nTeklifleri aldım.',
    ],
  ])('rewrites "%s"', (text, expected) => {
    expect(diagnoseBullet(text, 'tr')?.rewrite).toBe(expected);
  });

  it.each([
    'Ege bölgesinden sorumluydum.',
    'Fatura kontrolü ve raporların hazırlanması',
    'Şirketin ve iştiraklerin raporlarının hazırlanması',
    'Müşterilerin ziyaret edilerek siparişlerinin alınması',
    'Maliyetler analiz edilerek rapor hazırlandı.',
    'Stokların kontrolü, sayım ve sipariş verilmesi',
    'AYLIK RAPORLARIN HAZIRLANMASI',
  ])('asks the user to reword "%s", whose grammar is uncertain', (text) => {
    expect(diagnoseBullet(text, 'tr')).toMatchObject({ issue: 'dutyWording', rewrite: null });
  });

  it.each(['Yılın çalışanı seçildi.', 'Başarı ödülü verildi.', 'Raporlar denetçi tarafından incelendi.'])(
    'keeps the passive in "%s", whose agent is not the user',
    (text) => {
      expect(diagnoseBullet(text, 'tr')).toBeNull();
    },
  );

  it('marks a catch-all duty as unneeded', () => {
    expect(diagnoseBullet('Yöneticinin verdiği diğer görevleri yapmak', 'tr')?.issue).toBe('unneeded');
  });

  it('does not conjugate only half of a mixed list', () => {
    expect(diagnoseBullet('Taleplerin alınması ve çözüm üretmek', 'tr')).toBeNull();
  });
});

describe('English rewrites', () => {
  it.each([
    [
      'Responsible for managing the ledger and preparing monthly reports',
      'Managed the ledger and prepared monthly reports.',
    ],
    ['In charge of the preparation of tax returns', 'Prepared tax returns.'],
    ['Responsible for a team of 12', 'Managed a team of 12.'],
    ['Preparation of offers and follow-up of orders', 'Prepared offers and tracked orders.'],
    ['Posting ads, screening CVs and scheduling interviews', 'Posted ads, screened CVs and scheduled interviews.'],
    ['Preparing budgets, reducing errors by 10%', 'Prepared budgets, reducing errors by 10%.'],
    ['Built a comprehensive onboarding guide', 'Built an onboarding guide.'],
    ['Utilized SQL in order to analyse churn on a weekly basis.', 'Used SQL to analyse churn weekly.'],
  ])('rewrites "%s"', (text, expected) => {
    expect(diagnoseBullet(text, 'en')?.rewrite).toBe(expected);
  });

  it.each([
    'Managing sales and marketing teams',
    'Training materials for new staff',
    'Delivered fast and high-quality code',
  ])('leaves "%s" unchanged', (text) => {
    expect(diagnoseBullet(text, 'en')).toBeNull();
  });

  it.each(['Helped with the budget.', 'Responsible for a 20% increase in sales'])(
    'offers no rewrite of "%s", which would change the claim',
    (text) => {
      expect(diagnoseBullet(text, 'en')).toMatchObject({ rewrite: null });
    },
  );
});

it('drops only the sentence of a summary that holds no fact', () => {
  expect(diagnoseSummary('Auditor for 4 years. A hard-working team player.', 'en')?.rewrite).toBe(
    'Auditor for 4 years.',
  );
});

it.each([
  ['Takım çalışmasına yatkın, dinamik bir bordro uzmanıyım.', 'Bordro uzmanıyım.'],
  ['8 yıllık deneyime sahip, sonuç odaklı makine mühendisi.', '8 yıllık deneyime sahip makine mühendisi.'],
  ['Çözüm odaklı, 5 yıl deneyimli bordro uzmanıyım.', '5 yıl deneyimli bordro uzmanıyım.'],
  ['Dinamik fiyatlama uzmanı olarak 4 yıl çalıştım.', null],
])('removes only the self-praise before a title in "%s"', (text, expected) => {
  expect(diagnoseSummary(text, 'tr')?.rewrite).toBe(expected);
});

it('keeps the numbers of any bullet that it rewrites', async () => {
  const words = fc.constantFrom(
    '12',
    '%40',
    'raporların',
    'bütçenin',
    've',
    'ile',
    'çeşitli',
    'takibi',
    'hazırlanması',
    'yapmak',
    'işlerinden',
    'sorumluydum',
  );
  await fc.assert(
    fc.property(fc.array(words, { minLength: 1, maxLength: 7 }), (bulletWords) => {
      const text = bulletWords.join(' ');
      expect((diagnoseBullet(text, 'tr')?.rewrite ?? text).match(/\d+/g)).toEqual(text.match(/\d+/g));
    }),
  );
});
