functions: [it]
entries:
  skill: |
    DevOps
    DevSecOps > devops
    Site reliability engineering | SRE
    CI/CD | continuous delivery > continuous-integration
    Continuous deployment = Sürekli dağıtım > ci-cd
    Continuous integration = Sürekli entegrasyon
    Infrastructure as Code | IaC
    GitOps
    Cloud computing = Bulut bilişim | cloud, bulut
    Containerization | *konteyner teknolojileri, *container technologies, *container teknolojileri, *konteyner mimarisi
    Virtualization = Sanallaştırma | virtualisation
    Observability = Gözlemlenebilirlik > system-monitoring
    System administration = Sistem yönetimi | systems administration
    Server administration = Sunucu yönetimi | server management, sunucu kurulumu, sunucu sistemleri > system-administration
    Network administration = Ağ yönetimi | network yönetimi, network management, ağ altyapısı, network altyapısı, *network bilgisi, *ağ bilgisi, ağ sistemleri, ağ teknolojileri, networking
    Network protocols = Ağ protokolleri | network protocol
    Routing and switching = Yönlendirme ve anahtarlama | routing, switching
    Router > routing-and-switching
    ~Switch > routing-and-switching
    Wireless networks = Kablosuz ağ | Wi-Fi, WLAN
    Access point > wireless-networks
    Load balancing = Yük dengeleme | load balancer
    Structured cabling = Yapısal kablolama
    Fibre optics = Fiber optik
    Backup = Yedekleme
    Disaster recovery = Felaket kurtarma
    High availability = Yüksek erişilebilirlik
    Storage systems = Depolama sistemleri | ~Storage
    ^NAS > storage-systems
    ~SAN > storage-systems
    Data centre operations = Veri merkezi | data center
    Technical support = Teknik destek | IT support, BT destek, IT destek, kullanıcı desteği, kullanıcı destek, end-user support
    Desktop support = Masaüstü desteği > technical-support
    Help desk = Yardım masası | service desk > technical-support
    Troubleshooting = Sorun giderme | *troubleshoot
    Computer hardware = Bilgisayar donanımı | *donanım bilgisi
    ITSM | IT service management, BT hizmet yönetimi
    Incident management = Olay yönetimi
    Configuration management = Konfigürasyon yönetimi
    IT asset management = BT envanter yönetimi
    IT audit = BT denetimi | bilgi sistemleri denetimi > audit
    IT governance = BT yönetişimi
    FinOps
    Mobile device management = Mobil cihaz yönetimi | MDM
    Cybersecurity = Siber güvenlik | cyber security
    Information security = Bilgi güvenliği | IT security, BT güvenliği, BT güvenlik
    Network security = Ağ güvenliği | network güvenliği > cybersecurity
    Application security = Uygulama güvenliği > cybersecurity
    Secure coding = Güvenli kodlama | güvenli yazılım geliştirme > application-security
    Cloud security = Bulut güvenliği > cybersecurity
    Endpoint security = Uç nokta güvenliği
    Antivirus = Antivirüs > endpoint-security
    Penetration testing = Sızma testi | pentest, penetrasyon testi, penetration test > cybersecurity
    Vulnerability management = Zafiyet yönetimi
    Vulnerability scanning = Zafiyet tarama > vulnerability-management
    Vulnerability assessment = Zafiyet analizi > vulnerability-management
    Incident response = Olay müdahale
    Threat intelligence = Tehdit istihbaratı
    Threat hunting = Tehdit avcılığı
    Threat modelling = Tehdit modelleme | threat modeling
    Malware analysis = Zararlı yazılım analizi
    Digital forensics = Adli bilişim
    Cryptography = Kriptografi
    Encryption = Şifreleme > cryptography
    Identity and access management = Kimlik ve erişim yönetimi | ^IAM
    Log management = Log yönetimi
    Log analysis = Log analizi > log-management
    ^SOC
    Zero trust
    Network monitoring = Ağ izleme > system-monitoring
    Patch management = Yama yönetimi
    Web security = Web güvenliği
    Problem management = Problem yönetimi
    Enterprise architecture = Kurumsal mimari
    IaaS
    PaaS
    SDN
    NFV
    System monitoring = Sistem izleme | *monitoring tool, *monitoring system
    Application monitoring = Uygulama izleme > system-monitoring
    IT risk management = BT risk yönetimi | IT risk, bilgi risk yönetimi, information risk management > risk-management
    IT general controls = BT genel kontrolleri | ITGC
    GRC
    Cloud infrastructure = Bulut altyapısı > cloud-computing
    Cloud architecture = Bulut mimarisi > cloud-computing
    Cloud migration = Bulut geçişi > cloud-computing
    Platform engineering = Platform mühendisliği
    System hardening = Sistem sıkılaştırma
    High-performance computing = Yüksek başarımlı hesaplama | HPC
    Application support = Uygulama desteği
    Network design = Ağ tasarımı | network architecture
    Security architecture = Güvenlik mimarisi
    Access control = Erişim kontrolü
    Threat detection = Tehdit tespiti
  tool: |
    AWS | Amazon Web Services > cloud-computing
    Azure | Microsoft Azure, MS Azure > cloud-computing
    Google Cloud | GCP, Google Cloud Platform > cloud-computing
    Oracle Cloud > cloud-computing
    OpenStack
    EC2 > aws
    Amazon S3 | ~S3 > aws
    AWS Lambda | ~Lambda > aws
    EKS > aws, kubernetes
    ^AKS > azure, kubernetes
    GKE > google-cloud, kubernetes
    ECS > aws
    RDS
    SQS > aws
    CloudFormation > aws
    CloudWatch > aws, system-monitoring
    Cloudflare
    Docker > containerization
    Docker Compose > docker
    Podman > containerization
    Kubernetes | K8s > containerization
    OpenShift > kubernetes
    Rancher
    ^Helm
    Istio
    Terraform > infrastructure-as-code
    Pulumi > infrastructure-as-code
    Ansible
    ^Puppet
    ~Chef
    Jenkins > ci-cd
    GitLab CI > ci-cd, gitlab
    GitHub Actions > ci-cd, github
    Azure DevOps
    Argo CD > ci-cd
    TeamCity > ci-cd
    CircleCI > ci-cd
    ~Bamboo
    ~Nexus
    Artifactory
    HashiCorp Vault | ~Vault
    ~Consul
    Prometheus > system-monitoring
    Grafana > system-monitoring
    ELK | ELK Stack, Elastic Stack
    Kibana
    Logstash
    Graylog
    ~Loki
    Jaeger
    OpenTelemetry
    Datadog > system-monitoring
    New Relic > system-monitoring
    Dynatrace > system-monitoring
    AppDynamics > system-monitoring
    ~Sentry
    Zabbix > system-monitoring
    Nagios > system-monitoring
    PRTG > system-monitoring
    SolarWinds > system-monitoring
    Nginx
    HAProxy
    Tomcat
    IIS
    WebLogic
    WebSphere
    JBoss
    WildFly > jboss
    Linux
    Unix
    Ubuntu > linux
    Red Hat > linux
    RHEL > red-hat
    CentOS > linux
    Debian > linux
    AIX > unix
    Solaris > unix
    ^Windows
    Windows Server | Windows sunucu > windows, system-administration
    macOS
    AS/400
    Mainframe
    z/OS > mainframe
    Active Directory > system-administration
    Entra ID | Azure AD, Azure Active Directory
    Group Policy | GPO
    Microsoft Exchange | Exchange Server, ~Exchange, MS Exchange
    Intune
    SCCM
    SCOM > system-monitoring
    WSUS
    Jamf
    VMware > virtualization
    vSphere > vmware
    ESXi > vmware
    vCenter > vmware
    Hyper-V > virtualization
    Citrix > virtualization
    Proxmox > virtualization
    KVM > virtualization
    Nutanix
    VDI
    Veeam > backup
    Commvault > backup
    NetBackup > backup
    Acronis > backup
    NetApp
    Cisco
    Juniper
    Aruba
    MikroTik
    ~Huawei
    ^F5
    Firewall = Güvenlik duvarı
    Fortinet > firewall
    FortiGate > fortinet
    Palo Alto > firewall
    Check Point > firewall
    Sophos
    pfSense > firewall
    SIEM
    SOAR
    Splunk > siem
    QRadar > siem
    ArcSight > siem
    Wazuh > siem
    Microsoft Sentinel > siem
    EDR
    XDR
    DLP
    WAF
    NAC
    ^PAM | ayrıcalıklı hesap yönetimi
    IDS/IPS | IPS/IDS > ids, ips
    ^IDS | intrusion detection
    ^IPS
    CrowdStrike
    Microsoft Defender
    Trend Micro
    Kaspersky
    CyberArk
    Okta
    Nessus
    Tenable
    Qualys
    Burp Suite | ^Burp
    Metasploit
    Nmap
    Wireshark
    Kali Linux > linux
    ~Fortify
    SAST
    DAST
    ServiceNow
    ManageEngine
    TeamViewer
    AnyDesk
    SAP Basis > sap
    VoIP | IP telefon
    IP PBX = IP santral > voip
    CCTV | kamera sistemleri
    IP cameras = IP kamera > cctv
    SonicWall > firewall
    Symantec
    Plesk
    cPanel
    VMware NSX | NSX > vmware
    vSAN > vmware
    Zerto
    Checkmk > system-monitoring
    ~Proxy
    SailPoint
    EnCase
    OWASP ZAP
    AWS CDK | CDK > aws, infrastructure-as-code
    Fargate | AWS Fargate > aws
    CloudFront > aws
    Route 53 > aws
    VPC
    Bicep > azure, infrastructure-as-code
    Kustomize > kubernetes
    ~Packer
    ^Vagrant
    PagerDuty
    Opsgenie
    Freshservice
    Slurm
    Auth0
    Netskope
    Zscaler
    BMC Remedy
    Azure Blob Storage | Azure Blob > azure
  standard: |
    TCP/IP | TCP
    UDP
    HTTP
    DNS
    DHCP
    VPN
    VLAN
    ^LAN
    ^WAN
    SD-WAN
    BGP
    OSPF
    MPLS
    IPsec
    SNMP
    ^SIP
    LDAP
    SAML
    SSO | single sign-on
    SSL/TLS | SSL, TLS
    PKI
    LTE
    5G
    ITIL
    COBIT
    TOGAF
    ISO 27001 | ISO/IEC 27001, *27001 > isms
    ISMS = BGYS
    ISO 20000
    ISO 22301 | *22301
    ISO 27701
    PCI DSS
    SOC 2
    NIST
    OWASP
    MITRE ATT&CK | MITRE
    CMMI
    QoS
    SMTP
    RBAC
    STP | spanning tree
  certificate: |
    CCNA > cisco
    CCNP > cisco
    CCIE > cisco
    MCSE
    MCSA
    RHCE > red-hat
    RHCSA > red-hat
    CKA > kubernetes
    CKAD > kubernetes
    CISSP
    CISA
    CISM
    CRISC
    CEH
    OSCP
    CompTIA Security+
    CompTIA
    Fortinet NSE | NSE > fortinet
