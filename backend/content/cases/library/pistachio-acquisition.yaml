category: acquisition
difficulty: medium
title: { tr: Gaziantep’te fıstık tesisi alımı, en: Buying a pistachio processor }
situation:
  tr: Şekerleme üreticisi Lokma Gıda, Gaziantep’teki bir fıstık işleme şirketinin bütün hisselerini almayı düşünüyor. Lokma, firma değerini sinerjiler dahil yıllık FAVÖK’ü çarpanla çarparak buluyor. Hedefin net borcunu üstlenecek, entegrasyon giderini de kendisi ödeyecek. Vergiyi yok sayın.
  en: Lokma Gıda, a confectioner, is considering buying all the shares of a pistachio processor in Gaziantep. Lokma sets enterprise value at annual EBITDA, including synergies, times the multiple. It would take on the target’s net debt and pay for the integration itself. Ignore tax.
question:
  tr: Net borç ve entegrasyon gideri düşüldükten sonra Lokma hisseler için en çok kaç lira ödeyebilir? İstenen fiyattan almalı mı?
  en: After net debt and the integration cost, what is the most Lokma can pay for the shares, in lira? Should it buy at the asking price?
exhibitTitle: { tr: Hedef şirket, en: The target }
exhibit:
  revenue: { value: 800000000, unit: TRY, tr: Yıllık ciro, en: Annual revenue }
  margin: { value: 12, unit: percent, tr: FAVÖK marjı, en: EBITDA margin }
  purchases: { value: 500000000, unit: TRY, tr: Yıllık hammadde alımı, en: Annual raw material purchases }
  saving:
    { value: 3, unit: percent, tr: 'Sinerji: hammadde alımında tasarruf', en: 'Synergy: saving on those purchases' }
  overhead:
    { value: 7000000, unit: TRY, tr: 'Sinerji: yıllık genel gider tasarrufu', en: 'Synergy: annual overhead saving' }
  multiple: { value: 6, tr: FAVÖK çarpanı, en: EBITDA multiple }
  debt: { value: 170000000, unit: TRY, tr: Net borç, en: Net debt }
  integration: { value: 25000000, unit: TRY, tr: Tek seferlik entegrasyon gideri, en: One-off integration cost }
  askingPrice: { value: 450000000, unit: TRY, tr: Hisseler için istenen fiyat, en: Asking price for the shares }
steps:
  earnings: { formula: revenue * margin, value: 96000000, unit: TRY, tr: Bugünkü FAVÖK, en: EBITDA today }
  synergies:
    { formula: purchases * saving + overhead, value: 22000000, unit: TRY, tr: Yıllık sinerji, en: Annual synergies }
  enterpriseValue:
    { formula: (earnings + synergies) * multiple, value: 708000000, unit: TRY, tr: Firma değeri, en: Enterprise value }
answer:
  {
    formula: enterpriseValue - debt - integration,
    value: 513000000,
    unit: TRY,
    tr: Hisselere ödenebilecek en yüksek fiyat,
    en: Maximum price for the shares,
  }
commonError:
  formula: enterpriseValue - integration
  value: 683000000
  tr: Net borcu firma değerinden düşmemişsiniz.
  en: You did not subtract net debt from enterprise value.
approach:
  tr: Önce bugünkü FAVÖK’e sinerjileri ekleyip firma değerini bulurum. Sonra borcu ve entegrasyon giderini düşer, kalanı istenen fiyatla karşılaştırırım.
  en: First I add the synergies to today’s EBITDA to get enterprise value. Then I subtract debt and integration, and compare what is left with the asking price.
recommendation:
  tr: Satın almanızı öneririm, çünkü ₺513 milyonluk tavan, istenen ₺450 milyonun üzerinde. Farkın tamamı sinerjiden geliyor; imzadan önce tasarrufları durum tespitiyle doğrulayın.
  en: I recommend buying, because the ceiling of ₺513 million is above the ₺450 million asked. All of that headroom comes from synergies, so verify them in due diligence before signing.
isProposalSound: true
proposalTerms: satın al*, almalı*, almama*, alınma*, şirketi alın, fiyattan alın, fiyata alın, alsın*, buy*, acquir*, pay the asking price, go for the deal, go with the deal, sign the deal, şirketi alab*
topicTerms: lokma*, fıstı*, gaziantep*, sinerji*, entegrasyon*, pistachio*, synerg*, integration
risks:
  - terms: sinerji*, tasarruf*, synerg*, saving*
    tr: Sinerjiler gerçekleşmezse fiyat pahalı kalır; bedelin bir kısmını sonuca bağlayın.
    en: If the synergies do not arrive, the price is too high; tie part of it to results with an earn-out.
  - terms: rekolte*, hasat*, kurak*, fıstı*, hammadde*, harvest*, crop*, drought, pistachio*, raw material*, commodity
    tr: Rekolte yıldan yıla değişir ve marjı oynatabilir; FAVÖK’ü birkaç yılın ortalamasıyla doğrulayın.
    en: Harvests swing from year to year and could move the margin; check EBITDA over several years.
  - terms: entegrasyon*, borç*, borc*, faiz*, kur, yönetici*, integration, debt, liabilit*, interest, currency, management
    tr: Entegrasyon uzayabilir ya da gizli borç çıkabilir; satıcıdan garanti alın.
    en: Integration may overrun or hidden debt may surface; get warranties from the seller.
