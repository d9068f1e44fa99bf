# Terms are compared without case or diacritics. Turkish numerals are listed with their case endings.
numerals:
  0: sıfır, sıfıra, zero
  0.5: yarım, half a, half an
  1: bir, bire, one
  2: iki, ikiye, ikiden, ikisi, ikisini, ikilik, two
  3: üç, üçe, üçten, üçünü, üçlük, three
  4: dört, dörde, dörtten, dördünü, dörtlük, four
  5: beş, beşe, beşten, beşini, beşlik, five
  6: altı, altıya, altıdan, altılık, six
  7: yedi, yediye, yediden, yedilik, seven
  8: sekiz, sekize, sekizden, sekizlik, eight
  9: dokuz, dokuza, dokuzdan, dokuzluk, nine
  10: on, ona, ondan, onluk, ten
  11: eleven, onbir
  12: twelve, oniki, dozen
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
  100: yüz, yüze, hundred
  1000: bin, bine, binden, binlik, bini, thousand
  1000000: milyon, milyona, milyondan, milyonluk, milyonu, million
  1000000000: milyar, milyara, milyardan, milyarlık, milyarı, billion
# A scale only after a number.
scaleAbbreviations:
  1000: k
  1000000: m, mn, mio, mln
  1000000000: b, bn, mlr
# Expressions that state a value and its unit together.
percentages:
  10: onda bir, a tenth
  20: beşte bir, a fifth, one fifth
  25: dörtte bir, by a quarter, by one quarter
  33: üçte bir, by a third, one third
  50: yarıya, yarı yarıya, yarısını, yarısına, half, halved, halving, halve
  67: üçte iki, two thirds
  75: dörtte üç, by three quarters
multiples:
  2: double, doubled, doubling, twice, twofold
  3: triple, tripled, tripling, threefold
  4: quadrupled, quadrupling, fourfold
  5: fivefold
  10: tenfold
ordinals:
  1: birinci, birincisi, birincilik, birincilikle, birinciliği, ranked first, first place
  2: ikinci, ikincisi, ikincilik, ikincilikle, second
  3: üçüncü, üçüncüsü, üçüncülük, third
  4: dördüncü, fourth
  5: beşinci, fifth
  6: altıncı, sixth
  7: yedinci, seventh
  8: sekizinci, eighth
  9: dokuzuncu, ninth
  10: onuncu, tenth
  11: on birinci, eleventh
  12: on ikinci, twelfth
# Expressions that contain a numeral and state no quantity.
idioms: yüz yüze, bire bir, one on one, one to one, third party, üçüncü taraf, üçüncü parti, six sigma, altı sigma,
  on call, on prem, on premise, hands on, double entry, second hand, ikinci el
# Words that become a numeral when their diacritics are removed.
homographs: ön, uç, ucunu
prefixUnits:
  percent: '%, yüzde'
  TRY: ₺, tl, try
  USD: $, usd
  EUR: €, eur
  GBP: £, gbp
# A Turkish unit also matches with a case ending.
units:
  percent: '%, percent, per cent, pct'
  point: puan, point, points, percentage point, percentage points, pp, pts
  basisPoint: baz puan, basis points, bps
  multiple: x, ×, kat, misli, kez, defa, kere, times, fold, katladım, katladı, katlayarak, katlandı
  TRY: ₺, tl, try, lira, liras, türk lirası, turkish lira
  USD: $, usd, dolar, dollar, dollars, us dollars, abd doları, amerikan doları
  EUR: €, eur, euro, euros, avro
  GBP: £, gbp, sterlin, pound, pounds
  year: yıl, sene, year, years, yrs
  quarter: çeyrek, quarter, quarters
  month: ay, month, months
  week: hafta, week, weeks
  day: gün, iş günü, day, days, business days, working days
  hour: saat, hour, hours, hrs, h
  minute: dakika, dk, minute, minutes, min, mins
  second: saniye, sn, second, seconds, sec, s
  millisecond: milisaniye, ms, milliseconds
  tonne: ton, tons, tonne, tonnes
  kilogram: kg, kilo, kilogram, kilograms
  kilometre: km, kilometre, kilometres, kilometers
  squareMetre: m2, metrekare, sqm, square metre, square metres, square meter, square meters
  gigabyte: gb, gigabytes
  terabyte: tb, terabayt, terabytes
  ordinal: st, nd, rd, th
