# Quartiles of monthly net pay, aggregated from the Önceki Yazılımcı survey (n = 4,571, self-selected).
source: { tr: Önceki Yazılımcı maaş anketi, en: Önceki Yazılımcı salary survey }
month: 2026-03
# Pay in a province relative to all respondents, fitted on the same survey.
provinceMultipliers:
  listed:
    {
      İstanbul: 1.033,
      Ankara: 1.045,
      Antalya: 0.937,
      Bursa: 0.833,
      Eskişehir: 0.969,
      İzmir: 0.922,
      Kocaeli: 0.959,
      Konya: 0.782,
    }
  other: 0.857
# The cells of one grade are averaged, weighted by sampleSize.
cells:
  software:
    G1:
      - { group: all, years: '0-1', sampleSize: 191, low: 43000, typical: 55500, high: 76000 }
    G2:
      - { group: all, years: '1-3', sampleSize: 612, low: 60500, typical: 73500, high: 97500 }
    G3:
      - { group: all, years: '3-5', sampleSize: 1154, low: 87500, typical: 102500, high: 132500 }
    G4:
      - { group: all, years: '5-7', sampleSize: 855, low: 112500, typical: 142500, high: 172500 }
    G5:
      - { group: all, years: '7-10', sampleSize: 688, low: 142500, typical: 172500, high: 215000 }
    G6:
      - { group: all, years: '10+', sampleSize: 1071, low: 162500, typical: 205000, high: 255000 }
    G7:
      - { group: lead_architect, years: '10+', sampleSize: 314, low: 187500, typical: 225000, high: 275000 }
    G8:
      - { group: engineering_management, years: '10+', sampleSize: 142, low: 205000, typical: 265000, high: 335000 }
  data:
    G1:
      - { group: data_science_ai, years: '0-1', sampleSize: 20, low: 43750, typical: 63000, high: 82500 }
      - { group: business_analysis, years: '0-1', sampleSize: 10, low: 43250, typical: 48000, high: 68750 }
    G2:
      - { group: data_science_ai, years: '1-3', sampleSize: 36, low: 77500, typical: 102500, high: 112500 }
      - { group: data_analytics_engineering, years: '1-3', sampleSize: 23, low: 65500, typical: 82500, high: 102500 }
      - { group: business_analysis, years: '1-3', sampleSize: 22, low: 66000, typical: 71500, high: 82500 }
    G3:
      - { group: data_science_ai, years: '3-5', sampleSize: 45, low: 102500, typical: 132500, high: 157500 }
      - { group: data_analytics_engineering, years: '3-5', sampleSize: 25, low: 97500, typical: 122500, high: 147500 }
      - { group: business_analysis, years: '3-5', sampleSize: 23, low: 95000, typical: 102500, high: 147500 }
    G4:
      - { group: data_science_ai, years: '5-7', sampleSize: 25, low: 137500, typical: 177500, high: 197500 }
      - { group: data_analytics_engineering, years: '5-7', sampleSize: 14, low: 147500, typical: 160000, high: 181250 }
      - { group: business_analysis, years: '5-7', sampleSize: 23, low: 135000, typical: 152500, high: 185000 }
    G5:
      - { group: data_science_ai, years: '7-10', sampleSize: 10, low: 182500, typical: 235000, high: 280000 }
      - { group: business_analysis, years: '7-10', sampleSize: 18, low: 143750, typical: 162500, high: 182500 }
    G6:
      - { group: all, years: '10+', sampleSize: 1071, low: 162500, typical: 205000, high: 255000 }
    G7:
      - { group: lead_architect, years: '10+', sampleSize: 314, low: 187500, typical: 225000, high: 275000 }
    G8:
      - { group: engineering_management, years: '10+', sampleSize: 142, low: 205000, typical: 265000, high: 335000 }
