category: acquisition
difficulty: hard
title: { tr: Diş kliniği zincirinin değeri, en: Valuing a dental chain }
situation:
  tr: Çınar Yatırım, Ankara’daki bir diş kliniği zincirinin bütün hisselerini almayı düşünüyor. Bugün maaş almadan çalışan kurucu hekim satıştan sonra ayrılacak ve bazı hastalarını götürecek. Fon, firma değerini satıştan sonra her yıl sürdürülebilecek FAVÖK’ü çarpanla çarparak buluyor ve net borcu üstleniyor. Vergiyi yok sayın.
  en: Çınar Yatırım, a fund, is considering buying all the shares of a chain of dental clinics in Ankara. The founding dentist, who takes no salary today, will leave after the sale and take some patients along. The fund sets enterprise value at the annual EBITDA that is sustainable after the sale times the multiple, and takes on the net debt. Ignore tax.
question:
  tr: Net borç düşüldükten sonra hisselerin değeri kaç liradır? Fon istenen fiyattan almalı mı?
  en: What are the shares worth in lira, after net debt? Should the fund buy at the asking price?
exhibitTitle: { tr: Satıcının rakamları, en: The seller’s figures }
exhibit:
  reported: { value: 90000000, unit: TRY, tr: Raporlanan yıllık FAVÖK, en: Reported annual EBITDA }
  oneOff:
    {
      value: 14000000,
      unit: TRY,
      tr: Bu FAVÖK’ün içindeki tek seferlik bina satış kârı,
      en: One-off gain on a building included in that EBITDA,
    }
  salary:
    {
      value: 6000000,
      unit: TRY,
      tr: Kurucunun yerine gelecek başhekimin yıllık maliyeti,
      en: Annual cost of the founder’s replacement,
    }
  lostRevenue:
    {
      value: 40000000,
      unit: TRY,
      tr: Kurucuyla birlikte gidecek yıllık ciro,
      en: Annual revenue that leaves with the founder,
    }
  margin:
    { value: 45, unit: percent, tr: Bu cironun FAVÖK’e katkı oranı, en: Share of that revenue that reaches EBITDA }
  multiple: { value: 7, tr: FAVÖK çarpanı, en: EBITDA multiple }
  debt: { value: 85000000, unit: TRY, tr: Net borç, en: Net debt }
  askingPrice: { value: 420000000, unit: TRY, tr: Hisseler için istenen fiyat, en: Asking price for the shares }
steps:
  lostEarnings:
    {
      formula: lostRevenue * margin,
      value: 18000000,
      unit: TRY,
      tr: Kurucuyla giden FAVÖK,
      en: EBITDA lost with the founder,
    }
  earnings:
    {
      formula: reported - oneOff - salary - lostEarnings,
      value: 52000000,
      unit: TRY,
      tr: Sürdürülebilir FAVÖK,
      en: Sustainable EBITDA,
    }
  enterpriseValue: { formula: earnings * multiple, value: 364000000, unit: TRY, tr: Firma değeri, en: Enterprise value }
answer: { formula: enterpriseValue - debt, value: 279000000, unit: TRY, tr: Hisselerin değeri, en: Value of the shares }
commonError:
  formula: reported * multiple - debt
  value: 545000000
  tr: Raporlanan FAVÖK’ü düzeltmeden kullanmışsınız.
  en: You used the reported EBITDA without adjusting it.
approach:
  tr: Önce raporlanan FAVÖK’ten tekrarlanmayacak kalemleri ayıklarım. Sonra çarpanı uygular, borcu düşer ve istenen fiyatla karşılaştırırım.
  en: First I strip what will not recur out of the reported EBITDA. Then I apply the multiple, subtract debt and compare the result with the asking price.
recommendation:
  tr: Bu fiyattan almayı önermiyorum, çünkü hisseler ₺279 milyon ediyor, satıcı ise ₺420 milyon istiyor. Bu değeri tavan alarak pazarlık yapın; fazlasını hastaların kalması şartına bağlayın.
  en: I do not recommend buying at this price, because the shares are worth ₺279 million and the seller asks ₺420 million. Negotiate with that value as the ceiling, and tie anything more to patient retention.
isProposalSound: false
proposalTerms: satın al*, almalı*, almama*, alınma*, alsın*, buy*, acquir*, pay the asking price, go for the deal, go with the deal, fiyattan al*, fiyata al*, sign the deal, pay up
topicTerms: çınar, klini*, kurucu*, hekim*, başhekim*, hasta*, dental, dentist*, clinic*, founder*, patient*
risks:
  - terms: hasta*, kurucu*, patient*, founder*
    tr: Kurucu beklenenden fazla hasta götürebilir; rekabet yasağı ve geçiş dönemi şart koşun.
    en: The founder could take more patients than expected; require a non-compete clause and a handover.
  - terms: hekim*, doktor*, personel*, ekip*, dentist*, doctor*, staff, team
    tr: Diğer hekimler de ayrılabilir; kilit isimlerle kalma primi içeren sözleşme yapın.
    en: Other dentists may leave too; sign retention contracts with the key ones.
  - terms: tek seferlik, gizli, muhasebe*, borç*, borc*, dava*, satıcı*, one off*, hidden, account*, debt, liabilit*, seller, bidder*
    tr: Hesaplarda başka tek seferlik kalemler olabilir; kazancı bağımsız denetimle doğrulayın.
    en: The accounts might hide other one-off items; verify the earnings with an independent audit.
