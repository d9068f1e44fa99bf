sources:
  survey:
    date: '2026'
    name: { tr: Önceki Yazılımcı anketi, en: Önceki Yazılımcı survey }
    note:
      tr: Türkiye’de bunları kullanan katılımcıların payı bir yılda arttı. Katılım gönüllüdür.
      en: The share of respondents in Türkiye who use these rose in a year. Respondents are self-selected.
  wef:
    date: '2025'
    name: { tr: Dünya Ekonomik Forumu, en: World Economic Forum }
    note:
      tr: Future of Jobs raporunda işverenler öneminin artmasını bekliyor. Küresel veridir.
      en: Employers in the Future of Jobs report expect these to grow in importance. Global data.
  onet:
    date: '2026'
    name: { tr: O*NET 31.0, en: O*NET 31.0 }
    note:
      tr: ABD ilanlarında sık istenen teknolojiler (ABD Çalışma Bakanlığı, CC BY 4.0). Alanınız için biz seçtik.
      en: Often requested in US postings (U.S. Department of Labor, CC BY 4.0). We chose those for your field.
  assessment:
    date: '2027'
    name: { tr: Bizim değerlendirmemiz, en: Our assessment }
    note:
      tr: Ölçüm değildir; Türkiye’de mevzuatın ve araçların gidişine dair görüşümüzdür.
      en: Not a measurement. This is our view of where regulation and tools are heading in Türkiye.
trendSource:
  name: { tr: Kerteriz’de incelenen ilanlar, en: Postings analysed in Kerteriz }
  note:
    tr: Son 90 günde alanınızdaki en az 20 kullanıcının ilanlarında ve önceki 90 günden daha sık geçti.
    en: Seen in the postings of at least 20 users in your field in the last 90 days, more often than in the 90 before.
functions:
  finance:
    onet: [power-bi, sql, python]
    assessment: [fp-a, scenario-analysis, financial-modelling, currency-risk, working-capital, tsrs]
  accounting:
    onet: [sap, power-bi]
    assessment: [e-transformation, inflation-accounting, tsrs, transfer-pricing, deferred-tax, risk-based-auditing]
  sales:
    onet: [salesforce, hubspot]
    assessment:
      [sales-operations, solution-selling, key-account-management, sales-forecasting, pricing, sales-navigator]
  marketing:
    onet: [google-analytics]
    assessment:
      [
        performance-marketing,
        marketing-automation,
        cross-border-e-commerce,
        conversion-rate-optimization,
        marketplace-management,
        tiktok-ads,
        generative-ai,
      ]
  hr:
    wef: [talent-management]
    onet: [workday]
    assessment:
      [
        hr-analytics,
        compensation-and-benefits,
        employee-experience,
        workforce-planning,
        employer-branding,
        technical-recruitment,
      ]
  software:
    survey: [react, python, node.js, react-native, go, flutter]
    onet: [typescript, docker]
    assessment: [llm]
  data:
    wef: [artificial-intelligence, big-data]
    onet: [python, snowflake]
    assessment: [llm, rag, mlops, data-governance, analytics-engineering]
  it:
    wef: [cybersecurity]
    onet: [aws, azure, kubernetes, terraform]
    assessment: [zero-trust, identity-and-access-management, observability, finops]
  product:
    onet: [sql, jira]
    assessment: [product-analytics, product-discovery, a-b-testing, monetization, okr, generative-ai]
  design:
    onet: [figma, after-effects]
    assessment: [design-systems, wcag, user-research, service-design, conversational-design, generative-ai]
  engineering:
    onet: [solidworks]
    assessment:
      [
        robotics,
        predictive-maintenance,
        energy-efficiency,
        battery-management-systems,
        embedded-systems,
        solar-power,
        carbon-footprint,
      ]
  supply_chain:
    onet: [sap, power-bi]
    assessment: [demand-planning, s-op, strategic-sourcing, cbam, last-mile-delivery, wms]
  operations:
    onet: [power-bi, sharepoint]
    assessment: [rpa, low-code, business-continuity, operational-excellence, process-modelling, energy-efficiency]
  customer_service:
    onet: [salesforce]
    assessment:
      [
        customer-success,
        chatbot,
        customer-journey,
        voice-of-the-customer,
        churn-analysis,
        knowledge-base,
        workforce-management,
      ]
  legal:
    assessment: [kvkk, gdpr, aml, sanctions-compliance, competition-law, it-law, mediation, internal-investigations]
  consulting:
    wef: [artificial-intelligence]
    onet: [tableau]
    assessment: [digital-transformation, esg, cbam, change-management, operating-model-design, restructuring]
