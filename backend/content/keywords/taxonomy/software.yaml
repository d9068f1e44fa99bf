functions: [software]
entries:
  field: |
    Software development = Yazılım geliştirme | *software developer, *web developer, *software engineer, *yazılım geliştirici, application development
    Scripting
  tool: |
    Java
    JavaScript | ^JS, ECMAScript
    ES6 > javascript
    TypeScript > javascript
    Python | *Phyton, *Phython, *Pyhton
    C# | C Sharp
    C++
    ~C
    ~Go | Golang
    ^Rust
    Kotlin
    ^Swift
    Objective-C
    PHP
    ^Ruby
    ^Scala
    ^Dart
    Perl
    Groovy
    Elixir
    Erlang
    Haskell
    Clojure
    F#
    Lua
    ~Julia
    Delphi
    COBOL
    Fortran
    ~Assembly
    Visual Basic | ^VB
    VB.NET > visual-basic
    VB6 > visual-basic
    ^Solidity
    ABAP | SAP ABAP > sap
    ~Apex
    X++
    PL/I
    Bash > scripting
    Shell scripting | *shell script, ~Shell > scripting
    PowerShell > scripting
    HTML
    HTML5 > html
    CSS
    CSS3 > css
    Sass | SCSS > css
    ~LESS > css
    Tailwind CSS | Tailwind > css
    Bootstrap > css
    Material UI | MUI
    Ant Design
    Styled Components
    jQuery > javascript
    AJAX
    ^React | React.js > javascript
    Angular > javascript
    AngularJS | Angular.js > angular
    Vue.js | Vue > javascript
    Svelte > javascript
    Next.js > react
    Nuxt.js | Nuxt > vue.js
    Redux
    Redux Toolkit > redux
    MobX
    Zustand
    Vuex
    Pinia
    RxJS
    NgRx
    React Query | TanStack Query
    Webpack
    ^Vite
    ^Babel
    npm
    ~Yarn
    ESLint
    Storybook
    Three.js
    D3.js
    WebGL
    ~Electron
    Ext JS
    Kendo UI
    Telerik
    DevExpress
    DevExtreme > devexpress
    Node.js | ~Node > javascript
    Express.js | ~Express > node.js
    NestJS | Nest.js > node.js
    Fastify > node.js
    Prisma
    TypeORM
    Sequelize
    .NET | dotnet, ^NET
    .NET Framework > .net
    .NET Core | *Net Core > .net
    ASP.NET > .net
    ASP.NET Core > asp.net, .net-core
    ASP.NET MVC | .NET MVC > asp.net, mvc
    Entity Framework > orm
    Entity Framework Core | EF Core > entity-framework
    ADO.NET
    Dapper > orm
    NHibernate > orm
    LINQ
    Blazor
    ~Razor
    WPF
    WCF
    WinForms | Windows Forms, *WinForm
    Web Forms
    SignalR
    MediatR
    Hangfire
    ~Spring | Spring Framework > java
    Spring MVC > spring
    Spring Boot > spring
    Spring Cloud > spring
    Spring Security > spring
    Spring Data > spring
    Hibernate > orm
    JPA
    JDBC
    Java EE | J2EE, JEE > java
    Jakarta EE > java-ee
    JSF
    PrimeFaces > jsf
    JSP
    JavaFX
    JMS
    Quarkus
    Maven
    Gradle
    Django > python
    Flask > python
    FastAPI > python
    Celery
    SQLAlchemy
    Scrapy > python, web-scraping
    Laravel > php
    Symfony > php
    CodeIgniter > php
    Ruby on Rails | ~Rails > ruby
    Qt
    QML > qt
    ~Boost
    STL
    CMake
    OpenGL
    Vulkan
    CUDA
    ~Unity | Unity3D
    Unreal Engine | ~Unreal
    Godot
    Android
    Android SDK > android
    iOS
    React Native > react
    Flutter
    Xamarin
    .NET MAUI | MAUI
    ^Ionic
    Cordova
    ~Expo
    SwiftUI > swift
    UIKit
    Core Data
    RxSwift
    CocoaPods
    Xcode
    Android Studio > android
    Jetpack Compose > android
    Coroutines
    RxJava
    ^Retrofit
    ^Dagger
    ^Hilt > dagger
    Fastlane
    Firebase
    Supabase
    ^Git > version-control
    GitHub > git
    GitLab > git
    Bitbucket > git
    SVN | Subversion > version-control
    TFS
    Visual Studio
    VS Code | Visual Studio Code
    IntelliJ IDEA | IntelliJ
    ^Eclipse
    Postman
    Swagger
    OpenAPI
    SoapUI
    SonarQube | ~Sonar
    Kafka | Apache Kafka > message-queues
    RabbitMQ > message-queues
    ActiveMQ > message-queues
    IBM MQ > message-queues
    ^NATS
    Camunda
    MuleSoft
    Apigee
    Keycloak
    OutSystems
    Mendix
    Power Apps
    Power Automate
    Power Platform
    UiPath > rpa
    Blue Prism > rpa
    Automation Anywhere > rpa
    SAP Fiori | Fiori > sap
    SAPUI5 > sap-fiori
    SAP PI/PO > sap
    SAP PI > sap-pi-po
    SAP PO > sap-pi-po
    SAP CPI > sap
    SAP BTP > sap
    Selenium > test-automation
    Cypress > test-automation
    Playwright > test-automation
    Appium > test-automation
    Cucumber
    Gherkin
    Robot Framework > test-automation
    Katalon > test-automation
    REST Assured
    TestNG
    JUnit > unit-testing
    NUnit > unit-testing
    xUnit > unit-testing
    Mockito
    ^Jest > unit-testing
    Vitest > unit-testing
    ^Mocha
    pytest > unit-testing
    XCTest
    ~Espresso
    JMeter > performance-testing
    Gatling > performance-testing
    LoadRunner > performance-testing
    k6
    TestRail
    Jira Xray
    ~Zephyr
    BrowserStack
    XAML
    ^Gulp
    ^Grunt
    WSDL
    Alamofire
    SnapKit
    Auto Layout
    Serilog
    JasperReports
    HP ALM | Quality Center
    ZeroMQ
    GoogleTest
    PyQt > qt
    PySide > qt
    Heroku
    JCL
    CDS views
    IDoc
    BAPI
    LSMW
    ~Combine
    ~Room
    ~Realm
    ^Stripe
    iyzico
    Serverless Framework > serverless
  skill: |
    Object-oriented programming = Nesne yönelimli programlama | OOP, nesne tabanlı programlama, nesneye yönelik programlama, nesneye dayalı programlama, *nesne yönelimli, *object-oriented, *object-oriented design, *nesne tabanlı
    Functional programming = Fonksiyonel programlama
    Design patterns = Tasarım desenleri | design pattern, tasarım kalıpları, tasarım örüntüleri, *tasarım patternleri
    ^SOLID
    Clean code = Temiz kod | *clean coding
    Clean architecture = Temiz mimari
    Data structures = Veri yapıları
    Algorithms = Algoritma | algorithm
    Multithreading = Çoklu iş parçacığı | multi-threading, *multi-threaded, *multi-thread
    Concurrency = Eşzamanlılık
    Asynchronous programming = Asenkron programlama
    Software architecture = Yazılım mimarisi
    System design = Sistem tasarımı
    Microservices = Mikroservis | microservice, micro-service, mikro servis, *mikroservis mimarisi, *microservis
    Distributed systems = Dağıtık sistemler
    Event-driven architecture = Olay güdümlü mimari | *event-driven
    Domain-driven design | DDD
    CQRS
    SOA | service-oriented architecture, servis odaklı mimari
    MVC
    MVVM
    ORM
    Dependency injection
    Message queues = Mesaj kuyrukları | message queue, message broker, mesaj kuyruğu
    Caching = Önbellekleme
    State management
    Micro frontends | micro frontend
    Server-side rendering | SSR
    PWA
    Serverless
    API
    API development = API geliştirme > api
    API integration = API entegrasyonu > api
    API design = API tasarımı > api
    REST API | ^REST, RESTful, RESTful API, *Rest servis, *Rest service, ~Rest > api
    Web API > api
    Web services = Web servisleri | web service, web servis
    Backend development = Backend | back-end
    Frontend development = Frontend | front-end, ön yüz geliştirme
    Full-stack development = Full stack > backend-development, frontend-development
    Web development = Web geliştirme | web programlama, web uygulama geliştirme
    Mobile development = Mobil uygulama geliştirme | mobile app development, mobile application development, mobil geliştirme
    Game development = Oyun geliştirme
    Blockchain = Blok zinciri
    Smart contracts = Akıllı sözleşmeler
    RPA | robotik süreç otomasyonu, robotic process automation
    Low-code
    No-code
    Version control = Versiyon kontrol | sürüm kontrol, source control, *kaynak kontrol, *kod versiyonlama
    Code review = Kod inceleme | kod gözden geçirme
    Refactoring
    Debugging = Hata ayıklama
    Performance tuning = Performans optimizasyonu | performance optimization
    Query optimization = Sorgu optimizasyonu | query tuning > performance-tuning
    SDLC | yazılım geliştirme yaşam döngüsü, yazılım yaşam döngüsü, software development life cycle
    Socket programming = Soket programlama
    Web scraping
    Augmented reality = Artırılmış gerçeklik
    AR/VR > augmented-reality
    Software testing = Yazılım testi | yazılım test
    Unit testing = Birim testi | unit test, birim test > software-testing
    Integration testing = Entegrasyon testi | integration test > software-testing
    Test automation = Test otomasyonu | automated testing, automation testing, otomasyon testi, *automated test > software-testing
    Manual testing = Manuel test | manual test > software-testing
    Regression testing = Regresyon testi | regression test > software-testing
    Performance testing = Performans testi | performance test > software-testing
    Load testing = Yük testi > performance-testing
    Functional testing = Fonksiyonel test | functional test > software-testing
    End-to-end testing = Uçtan uca test | E2E test > software-testing
    API testing = API testi | API test > software-testing
    Test cases = Test senaryoları | test case, test scenario, test script
    Test planning = Test planı | test plan
    TDD | test-driven development, test güdümlü geliştirme
    BDD | behavior-driven development
    Single-page applications | ~SPA, single-page application
    Layered architecture = Katmanlı mimari | N-tier
    Systems integration = Sistem entegrasyonu | system integration
    Computer graphics = Bilgisayar grafikleri
    Memory management = Bellek yönetimi
    Hexagonal architecture = Hexagonal mimari
    Test management = Test yönetimi
    System testing = Sistem testi
    Smoke testing = Duman testi | smoke test
    Security testing = Güvenlik testi
    Mobile testing = Mobil test
    Cross-browser compatibility = Tarayıcı uyumluluğu | cross-browser
    Real-time systems = Gerçek zamanlı sistemler
    Desktop development = Masaüstü uygulama geliştirme
    Event sourcing
    Pair programming = Eşli programlama
    Authentication = Kimlik doğrulama
    Software design = Yazılım tasarımı
    Test strategy = Test stratejisi
    Exploratory testing = Keşif testi
    Defect tracking = Hata takibi | bug tracking
  standard: |
    ^SOAP | *soap servis
    GraphQL
    gRPC
    WebSocket
    Socket.io > websocket
    WebRTC
    JSON
    XML
    XSLT
    YAML
    OData
    OAuth
    OAuth2 > oauth
    OpenID Connect | OIDC
    JWT
    Protobuf
    ^EDI
    HL7
    FHIR > hl7
    ISO 8583
  certificate: |
    ISTQB
    Oracle Certified Professional | OCP
