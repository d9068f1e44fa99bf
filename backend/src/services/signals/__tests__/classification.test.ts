import { describe, expect, it } from 'vitest';
import { classifyTitle, getSignalType } from '../classifyTitle.ts';
import { identifyCompany, searchListedCompanies } from '../listedCompanies.ts';
import { classifyHeadline, listCompanyKeys } from '../subjectKeys.ts';

describe('classifyTitle', () => {
  it.each([
    'ÇALIŞAN SAYISININ KADEMELİ OLARAK AZALTILMASI',
    'Toros Ambalaj 300 işçiyi işten çıkardı',
    'Toros Ambalaj 120 çalışanıyla yollarını ayırıyor',
    'Mahkemece geçici mühlet kararı verilmesi',
    'Gebze fabrikasının kapatılmasına karar verilmesi',
    'Talep daralması nedeniyle üretime ara verilmesi',
    'Toros Ambalaj 2 bin kişiyi çıkaracak',
    'Toros Ambalaj küçülüyor',
    'Maliyetleri düşürmek için personel azaltılması',
    'Toros Packaging to cut 400 jobs',
  ])('classifies %j as an employment risk', (title) => {
    expect(getSignalType(classifyTitle(title))).toBe('layoff');
  });

  it.each([
    'Yıllık bakım nedeniyle üretime ara verilmesi',
    'Durdurulan hatta üretimin yeniden başlaması',
    'Toros Ambalaj işten çıkarmıyor',
    'Toros Ambalaj konkordato iddialarını yalanladı',
    'Toros Ambalaj: Fabrika kapatılmayacak',
    'Konkordato projesi kapsamında taksit ödemesi',
    'Müşterimizin konkordato başvurusu',
    'İşlem sırasının kapatılması',
    'Toros Ambalaj personel giderlerini düşürdü',
    'Toros Bank: Konkordato sayısı artacak',
    'Toros Bank iflas eden şirketin deposunu satıyor',
    'Toros Packaging denies layoffs',
  ])('classifies %j as no risk', (title) => {
    expect(getSignalType(classifyTitle(title))).toBe('filing');
  });

  it('does not classify a cancelled investment as growth', () => {
    expect(classifyTitle('Yeni fabrika yatırımının iptali')).toBe('routine');
  });
});

describe('classifyHeadline', () => {
  const isAbout = (title, company) =>
    classifyHeadline(title).subjectKeys.includes(listCompanyKeys(identifyCompany(company))[0]);

  it.each([
    ['THY’den yeni hat duyurusu', 'türk hava yolları a.o.'],
    ['Tofaş Yeni Modelini Tanıttı', 'TOASO'],
    ["Bursa'da Marmara Gıda'nın yeni deposu açıldı", 'MARMARA GIDA SAN. VE TİC. A.Ş.'],
  ])('matches %j to %j', (title, company) => {
    expect(isAbout(title, company)).toBe(true);
  });

  it.each([
    ['Türk Hava Kurumu yeni uçak aldı', 'THY'],
    ['Vestel Beyaz Eşya yeni hattını tanıttı', 'Vestel'],
    ['Mavi yakalı çalışan aranıyor', 'MAVI'],
    ['Marmara Denizi’nde fırtına', 'Marmara Gıda'],
  ])('does not match %j to %j', (title, company) => {
    expect(isAbout(title, company)).toBe(false);
  });

  it('treats a sector word inside a company name as no trend', () => {
    expect(classifyHeadline('Marmara Gıda üretimi durdurdu').topic).toBe('productionHalt');
  });
});

describe('searchListedCompanies', () => {
  it.each([
    ['thy', 'THYAO'],
    ['BEKO', 'ARCLK'],
    ['is bankasi', 'ISCTR'],
    ['tuprs', 'TUPRS'],
    ['şişe', 'SISE'],
  ])('ranks the company that %j names first', (query, expectedTicker) => {
    expect(searchListedCompanies(query)[0].tickers[0]).toBe(expectedTicker);
  });

  it('keeps an acronym in upper case', () => {
    expect(searchListedCompanies('qnb faktoring')[0].displayName).toBe('QNB Faktoring');
  });
});
