category: marketEntry
difficulty: medium
title: { tr: Kefir pazarına giriş, en: A dairy enters kefir }
situation:
  tr: Konyalı süt üreticisi Bozkır Süt, yeni bir hat kurup zincir marketlerde kefir satmayı düşünüyor. Hedef pazar payına ilk yıldan ulaşılacağını ve rakamların her yıl aynı kalacağını varsayın. Vergiyi, amortismanı ve paranın zaman değerini yok sayın.
  en: Bozkır Süt, a dairy in Konya, is considering a new line to sell kefir through supermarket chains. Assume that it reaches its target share in the first year and that the figures stay the same every year. Ignore tax, depreciation and the time value of money.
question:
  tr: Yatırım kendini kaç yılda geri öder (bir ondalıkla)? Şirket bu pazara girmeli mi?
  en: What is the payback period in years, to one decimal place? Should the company enter this market?
exhibitTitle: { tr: Pazar ve yatırım, en: Market and investment }
exhibit:
  market: { value: 18000000, tr: Yıllık kefir pazarı (litre), en: Annual kefir market (litres) }
  share: { value: 8, unit: percent, tr: Hedef pazar payı, en: Target market share }
  shelfPrice: { value: 90, unit: TRY, tr: Litre başına raf fiyatı, en: Shelf price per litre }
  retailerShare:
    {
      value: 30,
      unit: percent,
      tr: Raf fiyatından markete kalan pay,
      en: Share of the shelf price that the retailer keeps,
    }
  litreCost: { value: 38, unit: TRY, tr: Litre başına değişken maliyet, en: Variable cost per litre }
  fixedCost: { value: 13500000, unit: TRY, tr: Yıllık ek sabit gider, en: Added fixed cost per year }
  investment: { value: 72000000, unit: TRY, tr: Tek seferlik hat yatırımı, en: One-off investment in the line }
  limit:
    {
      value: 4,
      unit: year,
      tr: Yönetimin kabul ettiği en uzun geri ödeme süresi,
      en: Longest payback the board accepts,
    }
steps:
  volume: { formula: market * share, value: 1440000, tr: Yıllık satış (litre), en: Annual volume (litres) }
  margin:
    {
      formula: shelfPrice * (1 - retailerShare) - litreCost,
      value: 25,
      unit: TRY,
      tr: Litre başına katkı,
      en: Contribution per litre,
    }
  contribution: { formula: volume * margin, value: 36000000, unit: TRY, tr: Yıllık katkı, en: Annual contribution }
  profit: { formula: contribution - fixedCost, value: 22500000, unit: TRY, tr: Yıllık kâr, en: Annual profit }
answer: { formula: investment / profit, value: 3.2, unit: year, tr: Geri ödeme süresi, en: Payback period }
commonError:
  formula: investment / contribution
  value: 2
  tr: Yıllık sabit gideri katkıdan düşmemişsiniz.
  en: You did not subtract the annual fixed cost from the contribution.
approach:
  tr: Önce satış hacmini, sonra market payından sonra litre başına kalan katkıyı bulurum. Yatırımı yıllık kâra bölüp yönetimin sınırıyla karşılaştırırım.
  en: First I size the volume, then the contribution per litre after the retailer’s cut. I divide the investment by annual profit and compare it with the board’s limit.
recommendation:
  tr: Pazara girmenizi öneririm, çünkü yatırım 3,2 yılda dönüyor ve 4 yıllık sınırın altında kalıyor. Hattı sipariş etmeden önce zincirlerle raf sözleşmesi imzalayın.
  en: I recommend entering, because the investment pays back in 3.2 years, inside the limit of 4 years. Sign shelf contracts with the chains before ordering the line.
isProposalSound: true
proposalTerms: gir, girme*, giril*, girin, girsin*, girelim, enter*, entry, launch*, invest, hattı kur*, hat kur*, build the line, girer*, yatırım yap*, yatırımı yap*, build it
topicTerms: bozkır, kefir*, süt*, litre*, raf*, dairy, milk, liter*, shelf, retailer*
risks:
  - terms: pay, payı*, paya, rakip*, rakib*, rekabet*, hacim*, share, compet*, incumbent*, ramp*, volume*
    tr: Yerleşik markalar fiyat kırarsa hedef pay gecikebilir; talebi önce fason üretimle test edin.
    en: If incumbents cut prices, the target share could come late; test demand with contract production first.
  - terms: süt*, hammadde*, maliyet*, enflasyon*, milk, input*, cost*, inflation
    tr: Çiğ süt fiyatı artarsa litre başına katkı erir; üreticilerle yıllık sözleşme yapın.
    en: If raw milk gets dearer, the margin per litre shrinks; agree annual contracts with farmers.
  - terms: marketler*, zincir*, raf*, fire*, perakende*, retailer*, supermarket*, shelf, listing, spoil*, cold chain
    tr: Zincir marketler daha yüksek pay isteyebilir; oranı çok yıllık anlaşmayla sabitleyin.
    en: Retailers may ask for a larger cut; lock the rate in a multi-year agreement.
