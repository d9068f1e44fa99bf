functions: []
entries:
  language: |
    English = İngilizce | *İnglizce, *İngilizcem
    German = Almanca
    French = Fransızca
    Spanish = İspanyolca
    Italian = İtalyanca
    Russian = Rusça
    Arabic = Arapça
    Persian = Farsça | Farsi
    Chinese = Çince | Mandarin
    Japanese = Japonca
    Korean = Korece
    Dutch = Felemenkçe | Hollandaca, Flemenkçe
    Portuguese = Portekizce
    ^Polish = Lehçe
    Greek = Yunanca
    Bulgarian = Bulgarca
    Romanian = Rumence | Romence
    Ukrainian = Ukraynaca
    Serbian = Sırpça
    Bosnian = Boşnakça
    Croatian = Hırvatça
    Albanian = Arnavutça
    Hungarian = Macarca
    Czech = Çekçe
    Swedish = İsveççe
    Norwegian = Norveççe
    Danish = Danca
    Finnish = Fince
    Hebrew = İbranice
    Kurdish = Kürtçe
    Azerbaijani = Azerice
    Georgian = Gürcüce
    Kazakh = Kazakça
    Uzbek = Özbekçe
    ^Hindi = Hintçe
    Urdu = Urduca
    Sign language = İşaret dili
  tool: |
    MS Office | Microsoft Office, *MS Ofis, *Microsoft Ofis, *Office programları, *ofis programları, *Office uygulamaları, *ofis uygulamaları, *Office program, *Office application, *Office tool, *Office suite, *Office araçları, *ofis yazılımları, *MS Ofice, ~Office, *M.Office, *Ofis araçları, *MS Ofiice, *Office yazılımları, *Microsoft Suite, *MS Suite
    Excel | MS Excel, Microsoft Excel, *Excell, *Exel > ms-office
    ~Word | MS Word, Microsoft Word > ms-office
    PowerPoint | MS PowerPoint, Microsoft PowerPoint > ms-office
    ^Outlook | MS Outlook > ms-office
    MS Access | Microsoft Access, ~Access
    Visio | MS Visio
    Microsoft 365 | Office 365, O365, M365, Microsoft Office 365 > ms-office
    Microsoft Teams | MS Teams, ~Teams
    SharePoint
    Google Workspace | G Suite, Google Suite
    Google Sheets | Google E-Tablolar, *gsheet
    Google Docs
    Google Slides
    ^Keynote
    ^Slack
    ~Zoom
    ^Notion
    Airtable
    Zapier
    n8n
    VBA | Excel VBA > excel
    Excel macros = Excel makro | Excel macro, ~Makro, ~Macro, *macros > excel
    Pivot table = Pivot tablo | ^Pivot, özet tablo > excel
    VLOOKUP = Düşeyara > excel
    XLOOKUP = Çaprazara > excel
    LaTeX
    ChatGPT
    Copilot
    GitHub Copilot > copilot
    DocuSign
    ERP | kurumsal kaynak planlama, enterprise resource planning
    SAP | SAP ERP > erp
    SAP ECC > sap
    SAP R/3 > sap
    SAP S/4HANA | S/4HANA > sap
    SAP Business One | SAP B1 > sap
    Oracle ERP > erp, oracle
    Oracle EBS | Oracle E-Business Suite > oracle-erp
    Oracle Fusion > oracle-erp
    NetSuite > erp
    Microsoft Dynamics | MS Dynamics > erp
    Dynamics 365 | D365, Microsoft Dynamics 365 > microsoft-dynamics
    Axapta | Dynamics AX, Microsoft Dynamics AX > microsoft-dynamics
    Navision | Dynamics NAV > microsoft-dynamics
    Business Central > microsoft-dynamics
    ~Logo | Logo ERP > erp
    Logo Tiger > logo
    Logo Go > logo
    Logo j-Platform | j-Guar > logo
    Netsis | Logo Netsis > erp
    ~Mikro | Mikro ERP > erp
    Mikro Fly > mikro
    Mikro Jump > mikro
    Nebim > erp
    Nebim V3 > nebim
    Canias > erp
    ^IFS > erp
    Uyumsoft > erp
    Workcube > erp
    Odoo > erp
    ^Infor > erp
    QAD > erp
    JD Edwards > erp
    ~Dia > erp
    Akınsoft > erp
    Wolvox > akinsoft
    Epicor > erp
    ^Abas > erp
    EBYS | elektronik belge yönetim sistemi
    ^Claude
    Claude Code > claude
    ^Cursor
    ~Gemini
    Google Drive
  field: |
    Reporting = Raporlama
    Banking = Bankacılık
    Insurance industry = Sigortacılık | sigorta sektörü, insurance
    Retail = Perakende | perakendecilik
    FMCG | hızlı tüketim, *FMGC, fast moving consumer goods
    Automotive = Otomotiv
    Textile = Tekstil
    Telecommunications = Telekomünikasyon | telecom, telecommunication
    Fintech
    Defence industry = Savunma sanayi | defense industry
    Pharmaceutical industry = İlaç sektörü | pharma
    Aviation = Havacılık
    Hospitality = Otelcilik
    Real estate = Gayrimenkul
    SaaS
    KPI | key performance indicator, temel performans göstergeleri
    Sustainability = Sürdürülebilirlik
    Automation = Otomasyon
    Store retail = Mağazacılık > retail
    Database = Veri tabanı | DBMS
    Publishing = Yayıncılık
    Life insurance = Hayat sigortası > insurance-industry
    Construction = İnşaat sektörü
    Food industry = Gıda sektörü
    Oil and gas = Petrol ve doğal gaz
    Medical devices = Tıbbi cihaz | medical device
    Renewable energy = Yenilenebilir enerji
  certificate: |
    TOEFL > english
    IELTS > english
    TOEIC > english
    YDS
    YÖKDİL
    CELTA > english
    TestDaF > german
    DELF > french
    GMAT
    TEFL > english
    TESOL > english
