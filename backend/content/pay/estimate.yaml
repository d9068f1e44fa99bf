# gross = current minimum gross wage + indexed(mean gross earnings − minimum gross wage of `year`) × the multipliers
source: { tr: TÜİK Kazanç Yapısı İstatistikleri, en: TÜİK Structure of Earnings Statistics }
year: 2023
# TÜİK's means by occupation group, as the press reported them.
annualGrossEarnings: { professionals: 409767, managers: 538530 }
# Six months at 10,008 and six months at 13,414.50.
annualMinimumGross: 140535

# Every multiplier below is an assumption.
grades:
  G1: { occupation: professionals, multiplier: 0.35 }
  G2: { occupation: professionals, multiplier: 0.6 }
  G3: { occupation: professionals, multiplier: 1 }
  G4: { occupation: professionals, multiplier: 1.5 }
  G5: { occupation: professionals, multiplier: 2.1 }
  G6: { occupation: managers, multiplier: 2 }
  G7: { occupation: managers, multiplier: 2.6 }
  G8: { occupation: managers, multiplier: 3.4 }
functionMultipliers:
  finance: 1.15
  accounting: 0.85
  sales: 0.95
  marketing: 1
  hr: 0.9
  it: 1.25
  product: 1.4
  design: 0.95
  engineering: 1.2
  supply_chain: 0.95
  operations: 0.75
  customer_service: 0.55
  legal: 1.2
  consulting: 1.45
provinceMultipliers:
  listed:
    {
      İstanbul: 1.15,
      Ankara: 1.03,
      Kocaeli: 1.03,
      İzmir: 0.97,
      Bursa: 0.93,
      Tekirdağ: 0.9,
      Eskişehir: 0.88,
      Manisa: 0.88,
      Sakarya: 0.88,
      Antalya: 0.85,
    }
  other: 0.75
rangeMultipliers: { low: 0.7, typical: 1, high: 1.35 }
