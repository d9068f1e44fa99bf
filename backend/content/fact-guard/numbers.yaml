# Terms are compared without case or diacritics. Turkish numerals are listed with their case endings.
numerals:
  0: sıfır, sıfıra, zero
  0.5: yarım, half a, half an
  1: bir, bire, one
  2: iki, ikiye, ikiden, ikisi, ikisini, ikisinin, ikisinde, ikisinden, ikisine, ikilik, two
  3: üç, üçe, üçten, üçü, üçünü, üçünün, üçünde, üçünden, üçüne, üçlük, three
  4: dört, dörde, dörtten, dördü, dördünü, dördünün, dördünde, dörtlük, four
  5: beş, beşe, beşten, beşi, beşini, beşlik, five
  6: altı, altıya, altıdan, altısı, altısını, altılık, six
  7: yedi, yediye, yediden, yedisi, yedisini, yedilik, seven
  8: sekiz, sekize, sekizden, sekizi, sekizini, sekizlik, eight
  9: dokuz, dokuza, dokuzdan, dokuzu, dokuzunu, dokuzluk, nine
  10: on, ona, ondan, onluk, ten
  11: eleven, onbir
  12: twelve, oniki
  13: thirteen, onüç
  14: fourteen, ondört
  15: fifteen, onbeş
  16: sixteen, onaltı
  17: seventeen, onyedi
  18: eighteen, onsekiz
  19: nineteen, ondokuz
  20: yirmi, yirmiye, yirmiden, yirmilik, yirmiyi, yirmisini, twenty
  25: yirmibeş
  30: otuz, otuza, otuzdan, otuzluk, otuzu, otuzunu, thirty
  40: kırk, kırka, kırktan, kırklık, kırkı, kırkını, forty
  50: elli, elliye, elliden, ellilik, elliyi, ellisini, fifty
  60: altmış, altmışa, altmıştan, altmışı, altmışlık, sixty
  70: yetmiş, yetmişe, yetmişten, yetmişi, yetmişlik, seventy
  80: seksen, seksene, seksenden, sekseni, seksenini, seksenlik, eighty
  90: doksan, doksana, doksandan, doksanı, doksanını, doksanlık, ninety
halves: buçuk, buçuğa, buçuktan, and a half
scales:
  12: dozen, düzine
  100: yüz, yüze, yüzden, hundred
  1000: bin, bine, binden, binlik, bini, binin, binle, bindi, bindir, thousand
  1000000: milyon, milyona, milyondan, milyonluk, milyonu, milyonun, milyonda, milyonla, milyondu, milyondur, million
  1000000000: milyar, milyara, milyardan, milyarlık, milyarı, milyarın, milyarda, milyarla, milyardı, milyardır, billion
# A scale only after a number.
scaleAbbreviations:
  1000: k
  1000000: m, mil, mn, mio, mln
  1000000000: b, bn, mlr
# Expressions that state a value and its unit together.
percentages:
  10: onda bir, a tenth, one tenth
  20: beşte bir, beşte birden, beşte bire, beşte birini, beşte birine, beşte birlik, beşte biri, a fifth, one fifth
  25:
    dörtte bir, dörtte birden, dörtte bire, dörtte birini, dörtte birine, dörtte birlik, dörtte biri, by a quarter, by one quarter, a
    quarter of
  33: üçte bir, üçte birden, üçte bire, üçte birini, üçte birine, üçte birlik, üçte biri, a third of, one third
  40: beşte iki, two fifths
  50: yarıya, yarı oranında, yarısı, yarı yarıya, yarısını, yarısına, half, halved, halving, halve
  60: beşte üç, three fifths
  67: üçte iki, two thirds
  75: dörtte üç, by three quarters, three quarters of
  80: beşte dört, four fifths
multiples:
  2: double, doubled, doubling, twice, twofold
  3: triple, tripled, tripling, threefold
  4: quadrupled, quadrupling, fourfold
  5: fivefold, quintupled
  6: sixfold
  10: tenfold
ordinals:
  1: birinci, birincisi, birincilik, birincilikle, birinciliği, birinciliğiyle, ilk sırada, ilk sıraya, ilk sırayı, came
    first, placed first, finished first, first prize, ranked first, first place
  2: ikinci, ikincisi, ikincilik, ikincilikle, ikinciliği, ikinciliğiyle, second, runner up
  3: üçüncü, üçüncüsü, üçüncülük, üçüncülükle, üçüncülüğü, üçüncülüğüyle, third
  4: dördüncü, fourth
  5: beşinci, fifth
  6: altıncı, sixth
  7: yedinci, seventh
  8: sekizinci, eighth
  9: dokuzuncu, ninth
  10: onuncu, tenth
  11: on birinci, eleventh
  12: on ikinci, twelfth
# Expressions that resemble a numeral or a unit and state no quantity.
idioms: 1 st line, 5 s, kat şefi, kat görevlisi, mba, nda, ppa, ppe, msa, lte, mini, yüz yüze, bu yüzden, o yüzden, bire
  bir, one on one, one to one, third party, üçüncü taraf, üçüncü parti, six sigma, altı sigma, 6 sigma, sıfır kilometre, on call, on prem, on
  premise, hands on, double entry, second hand, ikinci el, ön lisans, ön muhasebe, ön büro, ön eleme, ön görüşme, ön
  yüz, dokuz eylül, üç boyutlu, iki boyutlu, three dimensional, two dimensional, two factor, iki faktörlü, double check,
  double checked, one another, first half, second half, bir keresinde, bir defasında
# Words that become a numeral when their diacritics are removed.
homographs: ön, uç, ucu, ucunu, ucunun, ucunda, ucuna, bes, besi
prefixUnits:
  percent: '%, yüzde'
  perMille: binde
  TRY: ₺, tl, try
  USD: $, usd
  EUR: €, eur
  GBP: £, gbp
# A Turkish unit also matches with a case ending.
units:
  percent: '%, percent, per cent, pct'
  point: puan, point, points, percentage point, percentage points, pp, pts
  partPerMillion: ppm, parts per million
  basisPoint: baz puan, basis points, bps
  multiple: x, ×, kat, misli, kez, defa, kere, time, times, occasions, fold, katladım, katladı, katlayarak, katlandı
  TRY: ₺, tl, try, lira, liras, türk lirası, turkish lira, turkish liras
  USD: $, usd, dolar, dollar, dollars, us dollars, abd doları, amerikan doları
  EUR: €, eur, euro, euros, avro
  GBP: £, gbp, sterlin, pound, pounds, pounds sterling, british pounds, ingiliz sterlini
  decade: decade, decades
  year: yıl, sene, year, years, yr, yrs
  quarter: çeyrek, quarter, quarters
  month: ay, month, months
  week: hafta, week, weeks
  day: gün, iş günü, iş gün, day, days, business days, working days, business day, working day, workdays
  hour: saat, hour, hours, hrs, h
  minute: dakika, dk, minute, minutes, min, mins
  second: saniye, sn, second, seconds, sec, secs, s
  millisecond: milisaniye, ms, milliseconds
  tonne: ton, tons, tonne, tonnes
  kilogram: kg, kilo, kilogram, kilograms
  gram: gr, gram, grams
  kilometre: km, kilometre, kilometres, kilometer, kilometers
  squareMetre: m2, metrekare, metre kare, sqm, sq m, square metre, square metres, square meter, square meters
  cubicMetre: m3, metreküp, cubic metre, cubic metres, cubic meter, cubic meters
  litre: l, lt, litre, litres, liter, liters
  megawatt: mw, megavat, megawatt, megawatts
  kilowatt: kw, kilovat, kilowatt, kilowatts
  kilowattHour: kwh, kilovatsaat, kilovat saat, kilowatt hours
  megawattHour: mwh, megavatsaat, megavat saat, megawatt hours
  kilovolt: kv, kilovolt, kilovolts
  kilobyte: kb, kilobayt, kilobyte, kilobytes
  megabyte: mb, megabayt, megabyte, megabytes
  gigabyte: gb, gigabayt, gigabyte, gigabytes
  terabyte: tb, terabayt, terabytes
  celsius: °c, derece, santigrat, santigrat derece, degrees, degrees celsius, celsius
  metre: metre, metres, meter, meters
  centimetre: cm, santimetre, santim, centimetre, centimetres, centimeters
  millimetre: mm, milimetre, millimetre, millimetres, millimeter, millimeters
  hectare: hektar, hectare, hectares
  gigawattHour: gwh, gigavatsaat, gigavat saat, gigawatt hours
  megawattPeak: mwp, megawatt peak, megavat pik
  kilowattPeak: kwp, kilowatt peak, kilovat pik
  megabitPerSecond: mbps, megabit, megabits per second
  kilovoltAmpere: kva
  volt: v, volt, volts
  ordinal: st, nd, rd, th
