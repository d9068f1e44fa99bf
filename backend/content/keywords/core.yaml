finance:
  [
    excel,
    budgeting,
    financial-reporting,
    financial-analysis,
    erp,
    ifrs,
    cash-flow,
    forecasting,
    management-reporting,
    sap,
    variance-analysis,
    consolidation,
  ]
accounting:
  [
    excel,
    budgeting,
    financial-reporting,
    financial-analysis,
    erp,
    ifrs,
    cash-flow,
    forecasting,
    management-reporting,
    sap,
    variance-analysis,
    consolidation,
  ]
sales: [english, ms-office, reporting]
marketing: [english, ms-office, reporting]
hr: [english, ms-office, reporting]
software: [english, ms-office, reporting]
data: [english, ms-office, reporting]
it: [english, ms-office, reporting]
product: [english, ms-office, reporting]
design: [english, ms-office, reporting]
engineering: [english, ms-office, reporting]
supply_chain: [english, ms-office, reporting]
operations: [english, ms-office, reporting]
customer_service: [english, ms-office, reporting]
legal: [english, ms-office, reporting]
consulting: [english, ms-office, reporting]
