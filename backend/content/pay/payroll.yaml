# Resmî Gazete, GİB and SGK figures. For 2027 sgkCeiling is derived (9 × minimumGross) and stampTaxRate is assumed unchanged.
- year: 2025
  minimumGross: 26005.5
  sgkCeiling: 195041.4
  sgkRate: 0.14
  unemploymentRate: 0.01
  stampTaxRate: 0.00759
  brackets:
    - { threshold: 0, rate: 0.15 }
    - { threshold: 158000, rate: 0.2 }
    - { threshold: 330000, rate: 0.27 }
    - { threshold: 1200000, rate: 0.35 }
    - { threshold: 4300000, rate: 0.4 }
- year: 2026
  minimumGross: 33030
  sgkCeiling: 297270
  sgkRate: 0.14
  unemploymentRate: 0.01
  stampTaxRate: 0.00759
  brackets:
    - { threshold: 0, rate: 0.15 }
    - { threshold: 190000, rate: 0.2 }
    - { threshold: 400000, rate: 0.27 }
    - { threshold: 1500000, rate: 0.35 }
    - { threshold: 5300000, rate: 0.4 }
- year: 2027
  minimumGross: 42966
  sgkCeiling: 386694
  sgkRate: 0.14
  unemploymentRate: 0.01
  stampTaxRate: 0.00759
  brackets:
    - { threshold: 0, rate: 0.15 }
    - { threshold: 240000, rate: 0.2 }
    - { threshold: 500000, rate: 0.27 }
    - { threshold: 1900000, rate: 0.35 }
    - { threshold: 6700000, rate: 0.4 }
