functions: [engineering]
entries:
  field: |
    R&D = Ar-Ge | research and development, araştırma geliştirme, araştırma ve geliştirme
  skill: |
    Production management = Üretim yönetimi | manufacturing management
    Manufacturing methods = İmalat yöntemleri | üretim yöntemleri, üretim teknikleri
    Process engineering = Proses geliştirme | proses tasarımı, process development
    Lean manufacturing = Yalın üretim | ^Lean, lean production, yalın yönetim, yalın dönüşüm, lean principles, lean methodology
    Six Sigma = Altı Sigma | 6 Sigma
    Lean Six Sigma = Yalın Altı Sigma > six-sigma
    DMAIC > six-sigma
    Kaizen
    5S
    TPM | toplam verimli bakım
    SMED
    Poka-yoke
    OEE | genel ekipman etkinliği
    WCM
    Value stream mapping = Değer akış haritalama | VSM
    Time study = Zaman etüdü | iş etüdü, zaman etütleri, time and motion study
    MTM > time-study
    Method study = Metot etüdü | metod etüdü, *metod etüt, *metot etüt > time-study
    Line balancing = Hat dengeleme
    Bill of materials = Ürün ağacı | ^BOM, bills of materials, bills of material
    Industry 4.0 = Endüstri 4.0
    Technical drawing = Teknik resim | teknik çizim, teknik resmi, imalat resmi, imalat resimleri, engineering drawing
    Mechanical design = Mekanik tasarım | makine tasarımı, machine design
    Mould design = Kalıp tasarımı | mold design
    Fixture design = Fikstür tasarımı | aparat tasarımı, fikstür
    GD&T | geometrik tolerans, geometrik toleranslandırma
    Tolerance analysis = Tolerans analizi
    Finite element analysis = Sonlu elemanlar analizi | *sonlu elemanlar, FEA, ^FEM
    CFD | hesaplamalı akışkanlar dinamiği
    Structural analysis = Yapısal analiz | statik analiz, statik proje, statik hesap
    Strength of materials = Mukavemet
    Thermal analysis = Termal analiz
    Heat transfer = Isı transferi
    Thermodynamics = Termodinamik
    Vibration analysis = Titreşim analizi
    NVH > vibration-analysis
    Aerodynamics = Aerodinamik
    Reverse engineering = Tersine mühendislik
    Systems engineering = Sistem mühendisliği
    MBSE > systems-engineering
    Machining = Talaşlı imalat | talaşlı üretim
    CNC
    CNC programming = CNC programlama > cnc
    Lathe work = Torna
    Milling = Freze
    Sheet metal = Sac metal | sac şekillendirme, sac işleme
    Welding = Kaynaklı imalat | kaynakçılık, kaynak yöntemleri, kaynak teknolojisi
    Gas metal arc welding = Gazaltı kaynak > welding
    TIG welding = Argon kaynağı > welding
    Laser cutting = Lazer kesim
    Press brake = Abkant
    Casting = Döküm
    Forging = Sıcak dövme
    Heat treatment = Isıl işlem
    Surface treatment = Yüzey işlem
    Surface coating = Yüzey kaplama > surface-treatment
    Injection moulding = Plastik enjeksiyon | injection molding, plastic injection
    Extrusion = Ekstrüzyon
    Composites = Kompozit
    Additive manufacturing = Eklemeli imalat | 3D printing, 3D yazıcı
    Hydraulics = Hidrolik | hydraulic
    Pneumatics = Pnömatik | pneumatic, *pinomatik
    HVAC | iklimlendirme
    Ventilation = Havalandırma > hvac
    Heating systems = Isıtma sistemleri > hvac
    Refrigeration = Soğutma sistemleri
    Chiller > refrigeration
    VRF > refrigeration
    VRV > vrf
    Industrial refrigeration = Endüstriyel soğutma > refrigeration
    Mechanical installation = Mekanik tesisat
    Plumbing = Sıhhi tesisat > mechanical-installation
    Gas installation = Doğalgaz tesisatı > mechanical-installation
    Piping = Borulama
    Pressure vessels = Basınçlı kaplar
    Fire protection systems = Yangın algılama
    Fire suppression = Yangın söndürme | yangın tesisatı
    Maintenance and repair = Bakım onarım | bakım ve onarım, *bakım ve tamir
    Maintenance management = Bakım yönetimi > maintenance-and-repair
    Maintenance planning = Bakım planlama | bakım planı > maintenance-and-repair
    Preventive maintenance = Önleyici bakım | periyodik bakım, koruyucu bakım, planlı bakım, preventative maintenance
    Predictive maintenance = Kestirimci bakım
    Fault diagnosis = Arıza tespiti | arıza analizi, arıza giderme, *arızaların giderilmesi, *arızaları tespit, *arıza tespit
    Commissioning = Devreye alma | *devreye alınması, *devreye alım
    Industrial automation = Endüstriyel otomasyon | otomasyon sistemleri, automation system > automation
    Control systems = Kontrol teorisi
    PID control = PID kontrol | PID
    P&ID
    Instrumentation = Enstrümantasyon
    Robotics = Robotik
    Robot programming = Robot programlama > robotics
    Industrial robots = Endüstriyel robot > robotics
    Servo systems = Servo
    Motion control = Hareket kontrolü
    Variable frequency drives = Frekans konvertörü | VFD > inverter
    Inverter = İnvertör
    Electrical design = Elektrik projesi | elektrik proje, elektrik şeması
    Electrical installation = Elektrik tesisatı
    Panel design = Pano tasarımı > electrical-panels
    Panel assembly = Pano montajı > electrical-panels
    Electrical panels = Elektrik panosu
    Low voltage = Alçak gerilim
    LV/MV = AG/OG | OG/AG > low-voltage, medium-voltage
    Medium voltage = Orta gerilim
    High voltage = Yüksek gerilim
    Low-current systems = Zayıf akım
    Power electronics = Güç elektroniği
    Power systems = Güç sistemleri
    Motor control = Motor kontrol
    Battery management systems = Batarya yönetim sistemi | BMS
    Solar power = Güneş enerjisi | ^GES, fotovoltaik, photovoltaic
    Wind power = Rüzgar enerjisi | ^RES
    Energy efficiency = Enerji verimliliği
    Energy management = Enerji yönetimi > energy-efficiency
    Embedded systems = Gömülü sistemler | embedded system
    Embedded software = Gömülü yazılım | firmware > embedded-systems
    Embedded Linux = Gömülü Linux > linux, embedded-systems
    Microcontrollers = Mikrodenetleyici | microcontroller, mikro denetleyici, MCU
    Microprocessors = Mikroişlemci | mikro işlemci
    Circuit design = Devre tasarımı | elektronik tasarım
    Hardware design = Donanım tasarımı
    PCB design = PCB tasarımı | PCB, baskı devre, kart tasarımı
    Signal processing = Sinyal işleme | işaret işleme, DSP
    RF design = RF tasarım | ^RF
    Antenna design = Anten tasarımı
    EMC | EMI/EMC
    Soldering = Lehim | lehimleme
    Avionics = Aviyonik
    IoT | nesnelerin interneti, internet of things
    Sensor fusion = Sensör füzyonu
    Kalman filter = Kalman filtresi | Kalman > sensor-fusion
    ^SLAM
    ADAS
    Hardware-in-the-loop | ^HIL
    Site management = Şantiye yönetimi | construction management
    Quantity surveying = Metraj | quantity take-off
    Cost estimation = Yaklaşık maliyet | birim fiyat analizi, cost estimating, cost estimate, project estimating
    Reinforced concrete = Betonarme
    Steel structures = Çelik konstrüksiyon | çelik yapı
    Finishing works = İnce işler
    Structural works = Kaba inşaat
    Geotechnics = Geoteknik
    Soil investigation = Zemin etüdü > geotechnics
    Land surveying = Topografya
    Total station > land-surveying
    Shop drawings = Uygulama projesi | shop drawing
    As-built
    Technical service = Teknik servis
    Generators = Jeneratör
    Power factor correction = Kompanzasyon
    Power transformers = Trafo
    Building automation = Bina otomasyonu
    Mechanical maintenance = Mekanik bakım > maintenance-and-repair
    Electrical maintenance = Elektrik bakım > maintenance-and-repair
    Tender specifications = Teknik şartname
    Metallurgy = Metalurji
    Materials knowledge = Malzeme bilgisi | materials science, malzeme bilimi
    Measurement techniques = Ölçüm teknikleri | ölçme teknikleri
    Validation testing = Doğrulama testleri | validation test
    Verification and validation = Doğrulama ve geçerleme
    Test specification = Test şartnamesi
    Environmental testing = Çevresel testler | çevre koşulları testleri
    Mechanical testing = Mekanik testler
    Tensile testing = Çekme testi > mechanical-testing
    Fatigue analysis = Yorulma analizi
    Failure analysis = Hata analizi | hasar analizi
    Reliability engineering = Güvenilirlik analizi
    Design for manufacturing = Üretilebilirlik | DFM
    Fluid mechanics = Akışkanlar mekaniği
    Kinematics = Kinematik
    Mechanism design = Mekanizma tasarımı
    Data acquisition = Veri toplama sistemleri | DAQ
    Mechanical assembly = Mekanik montaj | makine montajı
    Toolmaking = Kalıpçılık | kalıp imalatı
    Stamping dies = Sac kalıp
    Grinding = Taşlama
    Rolling = Hadde | haddeleme
    Powder coating = Toz boya
    Wire harness = Kablaj
    Cabling = Kablolama
    Control circuits = Kumanda devreleri | kumanda sistemleri
    Lighting systems = Aydınlatma sistemleri
    Earthing = Topraklama
    Power distribution = Güç dağıtımı
    Switchgear = Şalt
    Protection relays = Koruma rölesi
    Uninterruptible power supplies = Kesintisiz güç kaynağı | ^UPS
    Electric motors = Elektrik motoru
    Compressors = Kompresör
    Boilers = Buhar kazanı | kazan dairesi, kazan sistemleri
    Pumps = Pompa
    Heat pumps = Isı pompası
    Air handling units = Klima santrali > hvac
    Air conditioning = Klima sistemleri > hvac
    Blueprint reading = Proje okuma | blueprints
    Final account = Kesin hesap
    Bill of quantities = Keşif | BOQ
    Site measurement records = Ataşman
    Construction scheduling = İş programı | construction schedule
    Production tracking = Üretim takibi | üretim takip
    Process control = Proses kontrol
    Productivity analysis = Verimlilik analizi
    Plant layout = Yerleşim planı
    Ergonomics = Ergonomi
    Standardized work = Standart iş
    Fabric knowledge = Kumaş bilgisi
    Knitting = Örme
    Weaving = Dokuma
    Textile dyeing = Boyahane | kumaş boyama
    Garment production = Konfeksiyon
    Irrigation systems = Sulama sistemleri
    Plant nutrition = Bitki besleme
    Fermentation = Fermantasyon
    Analog design = Analog devre tasarımı
    Digital logic design = Sayısal tasarım
    Communication protocols = Haberleşme protokolleri
    Device drivers = Aygıt sürücüsü | device driver
    Bootloader
    Board bring-up
    Functional safety = Fonksiyonel güvenlik
    Electro-optics = Elektro-optik
    Radar systems = Radar sistemleri
    Site acceptance test = Saha kabul testi
    Factory acceptance test = Fabrika kabul testi
    Work orders = İş emri | iş emirleri, work order
    Aircraft maintenance = Uçak bakımı | uçak bakım
    Value engineering = Değer mühendisliği
    Energy modelling = Enerji modelleme | energy modeling
    Energy audit = Enerji etüdü
    Heat load calculation = Isı kaybı hesabı | *ısı kaybı, ısı yükü hesabı
    Cooling load calculation = Soğutma yükü hesabı
    Smoke control = Duman tahliye
    Thermal insulation = Isı yalıtımı
    Waterproofing = Su yalıtımı
    Medical gas systems = Medikal gaz
    Semiconductors = Yarı iletken | semiconductor
    Thin films = İnce film | thin film
    Chemical vapour deposition = Kimyasal buhar biriktirme | CVD, chemical vapor deposition
    MOCVD > chemical-vapour-deposition
    PECVD > chemical-vapour-deposition
    Physical vapour deposition = Fiziksel buhar biriktirme | PVD
    Sputtering > physical-vapour-deposition
    Lithography = Litografi
    Photolithography = Fotolitografi > lithography
    Microfabrication = Mikrofabrikasyon
    MEMS
    Photonics = Fotonik
    Nanotechnology = Nanoteknoloji
    Materials characterization = Malzeme karakterizasyonu | karakterizasyon
    Spectroscopy = Spektroskopi
    Electrochemistry = Elektrokimya
    Metallography = Metalografi
    Rheology = Reoloji
    Thermal management = Isıl yönetim
    Urban planning = Şehir planlama
    Urban design = Kentsel tasarım > urban-planning
    New product introduction = Yeni ürün devreye alma | NPI
    Powertrain = Güç aktarma organları | drivetrain
    Vehicle dynamics = Araç dinamiği
    Engineering change management = Mühendislik değişikliği yönetimi | engineering change
    Structural design = Yapısal tasarım
    Process safety = Proses güvenliği
    Machine vision = Yapay görme
    Signal integrity = Sinyal bütünlüğü
    Garment construction = Dikim teknikleri
    Tech packs = Teknik föy | tech pack
    Fit approval = Kalıp onayı
    3D scanning = 3D tarama
    Change orders = İş değişikliği emri | change order
    Submittals = Malzeme onay dosyası
  tool: |
    ^CAD | bilgisayar destekli tasarım
    ^CAM
    ^CAE
    AutoCAD > cad
    SolidWorks | *Solidwork > cad
    CATIA > cad
    Siemens NX | ^NX, Unigraphics > cad
    Creo | Pro/Engineer > cad
    ^Inventor | Autodesk Inventor > cad
    Solid Edge > cad
    Fusion 360 > cad
    ZWCAD > cad
    Mastercam > cam
    SolidCAM > cam
    PowerMill > cam
    hyperMILL > cam
    ANSYS
    Abaqus
    Nastran
    HyperMesh
    LS-DYNA
    COMSOL
    Moldflow
    AutoForm
    MATLAB
    Simulink
    LabVIEW
    PLM
    Teamcenter > plm
    Windchill > plm
    Revit > bim
    ^BIM
    Navisworks
    Tekla
    SAP2000
    ETABS
    ideCAD
    Sta4CAD
    Netcad
    Civil 3D
    DIALux
    PVsyst
    ~ETAP
    DIgSILENT
    EPLAN | E-Plan
    PLC | *PLC programlama, *PLC programming
    SCADA
    HMI
    DCS
    TIA Portal > siemens, plc
    Step 7 > siemens, plc
    WinCC > scada
    ~Siemens
    ~Schneider | Schneider Electric
    Allen-Bradley > rockwell
    Rockwell
    Beckhoff
    TwinCAT > beckhoff
    Omron
    ~Mitsubishi
    ~ABB
    KUKA
    Fanuc
    Heidenhain
    CODESYS
    ^MES | manufacturing execution system
    CMMS
    Maximo > cmms
    SAP PM | *PM modülü > sap
    Altium | Altium Designer > pcb-design
    KiCad > pcb-design
    OrCAD > pcb-design
    Proteus
    LTspice
    PSpice
    FPGA
    VHDL
    Verilog
    SystemVerilog > verilog
    Vivado
    STM32 > microcontrollers
    ^ARM
    ARM Cortex > arm
    ^PIC > microcontrollers
    ESP32 > microcontrollers
    Arduino
    Raspberry Pi
    RTOS | gerçek zamanlı işletim sistemi
    FreeRTOS > rtos
    VxWorks > rtos
    Yocto
    Keil
    ^ROS
    ROS2 > ros
    CANoe
    CANalyzer
    dSPACE
    Oscilloscope = Osiloskop
    Multimeter = Multimetre
    AnyLogic
    Arena Simulation
    ADC
    DAC
    PWM
    GPIO
    DMA
    Opamp | op-amp
    LCD
    Logic analyzer = Lojik analizör
    Spectrum analyzer = Spektrum analizör
    Signal generator = Sinyal üreteci
    Gazebo
    Cimatron
    Oska
    ~AMP
    Carrier HAP | ^HAP
    Xsteel > tekla
    Dewesoft
    Sinamics
    ~Delta
    ANSYS Fluent > ansys, cfd
    ANSYS CFX | CFX > ansys, cfd
    ANSYS Workbench > ansys
    OpenFOAM > cfd
    STAR-CCM+ | STAR-CCM > cfd
    HFSS
    Procore
    Bluebeam
    MicroStation
    Aspen HYSYS | HYSYS
    AVEVA
    ~Cadence
    Synopsys
    Flotherm
  standard: |
    CAN bus | ~CAN, *CAN protokolü
    Modbus
    Profinet
    Profibus
    EtherCAT
    OPC UA
    MQTT
    UART
    SPI
    I2C | *IIC
    RS-485
    RS-232
    Ethernet
    Bluetooth
    BLE > bluetooth
    LoRa
    LoRaWAN > lora
    Zigbee
    KNX
    BACnet
    AUTOSAR
    ISO 26262
    ASPICE | Automotive SPICE
    MISRA
    DO-178
    DO-178C > do-178
    DO-254
    MIL-STD
    IEC 61850
    ASME
    ASTM
    NFPA
    ATEX
    EN 1090
    ISO 3834
    Eurocode
    LEED
    BREEAM
    FIDIC
    CE marking = CE belgelendirme | CE işareti, CE belgesi
    ASHRAE
    ~USB
    PCIe
    JTAG
    LIN bus | ~LIN
    J1939
    UDS
    ARINC 429
    MIL-STD-1553
    IPC-A-610
    IEC 62304 | EN 62304
    IEC 60601
    IEC 61508
  certificate: |
    Six Sigma Green Belt = Yeşil kuşak | Green Belt > six-sigma
    Six Sigma Black Belt = Kara kuşak | Black Belt > six-sigma
    EKAT
    International Welding Engineer = Kaynak mühendisliği sertifikası | IWE
    Energy manager certificate = Enerji yöneticisi sertifikası
