functions: [data]
entries:
  skill: |
    Data analysis = Veri analizi | veri analitiği, data analytics, *data analizi, *verilerin analizi, *verileri analiz, *verilerini analiz, *analyze data, *analyzing data
    Data science = Veri bilimi | *data scientist, *veri bilimci
    Data engineering = Veri mühendisliği
    Data visualization = Veri görselleştirme | data visualisation, *verileri görselleştirme, *visualization tool
    Data modelling = Veri modelleme | data modeling, veri modeli, data model
    Data mining = Veri madenciliği
    Data warehouse = Veri ambarı | data warehousing, DWH
    Data lake = Veri gölü
    Lakehouse > data-lake
    Data mart
    Data pipelines = Veri hatları | data pipeline, veri pipeline
    Data integration = Veri entegrasyonu
    Data migration = Veri taşıma | veri migrasyonu
    Data quality = Veri kalitesi
    Data governance = Veri yönetişimi
    Data management = Veri yönetimi
    Data architecture = Veri mimarisi
    Master data management = Ana veri yönetimi | master data, ana veri
    Data cleaning = Veri temizleme | data cleansing, veri ön işleme, data preprocessing, data wrangling
    Big data = Büyük veri
    Business intelligence = İş zekası | ^BI
    Dashboard | gösterge paneli, dashboarding
    ETL
    ELT
    OLAP
    Dimensional modelling = Boyutsal modelleme | dimensional modeling > data-modelling
    Star schema = Yıldız şema > dimensional-modelling
    Stream processing = Akan veri işleme | data streaming
    Machine learning = Makine öğrenmesi | makine öğrenimi, ^ML > artificial-intelligence
    Deep learning = Derin öğrenme | ^DL > machine-learning
    Artificial intelligence = Yapay zeka | ^AI
    Generative AI = Üretken yapay zeka | GenAI > artificial-intelligence
    LLM | large language model, büyük dil modeli > generative-ai
    ^RAG | retrieval-augmented generation
    Prompt engineering = Prompt mühendisliği
    AI agents = Yapay zeka ajanları | agentic AI, AI agent
    Fine-tuning
    NLP | doğal dil işleme, natural language processing
    Computer vision = Bilgisayarlı görü
    Image processing = Görüntü işleme
    Object detection = Nesne tespiti
    Speech recognition = Konuşma tanıma
    OCR
    Reinforcement learning = Pekiştirmeli öğrenme > machine-learning
    Neural networks = Yapay sinir ağları | neural network, sinir ağları
    CNN
    RNN
    LSTM > rnn
    Recommender systems = Öneri sistemleri | recommendation system
    Anomaly detection = Anomali tespiti
    Feature engineering = Öznitelik mühendisliği | özellik mühendisliği
    MLOps
    Predictive analytics = Tahmine dayalı analitik | predictive modeling, predictive modelling, *predictive model, *predictive analysis
    Statistical analysis = İstatistiksel analiz | istatistiksel modelleme, istatistiksel yöntem, statistical modeling, statistical modelling, *statistical method, *statistical model, statistical technique
    Regression analysis = Regresyon | regression
    Classification = Sınıflandırma modelleri
    Clustering = Kümeleme
    Time series = Zaman serisi
    Hypothesis testing = Hipotez testi
    Causal inference = Nedensel çıkarım
    Bayesian statistics = Bayesçi istatistik | Bayesian
    Decision trees = Karar ağaçları
    Random forest
    Econometrics = Ekonometri
    Operations research = Yöneylem araştırması
    Linear programming = Doğrusal programlama > operations-research
    Mathematical optimization = Matematiksel optimizasyon > operations-research
    Mathematical modelling = Matematiksel modelleme
    Monte Carlo
    Database design = Veri tabanı tasarımı
    Database administration = Veri tabanı yönetimi | database management, DBA
    Relational databases = İlişkisel veri tabanı | relational database, RDBMS > database
    Vector databases = Vektör veri tabanı | vector database
    Stored procedures = Stored procedure | saklı yordam
    GIS = CBS | coğrafi bilgi sistemleri
    Advanced analytics = İleri analitik
    Quantitative analysis = Nicel analiz
    Customer analytics = Müşteri analitiği
    DataOps
    Trend analysis = Trend analizi
    Text mining = Metin madenciliği
    Sentiment analysis = Duygu analizi
    Supervised learning = Denetimli öğrenme > machine-learning
    Unsupervised learning = Denetimsiz öğrenme > machine-learning
    Logistic regression = Lojistik regresyon > regression-analysis
    Gradient boosting
    SVM | support vector machine
    Exploratory data analysis = Keşifsel veri analizi | ^EDA > data-analysis
    Model deployment = Model canlıya alma
    Information retrieval = Bilgi erişimi
    Embeddings
    Data mesh
    Data vault
    Data lineage = Veri soy ağacı
    Data catalogue = Veri kataloğu | data catalog
    Metadata management = Meta veri yönetimi
    Semantic layer = Anlamsal katman | semantic model
    Medallion architecture
    Data storytelling = Veriyle hikaye anlatımı
    Data security = Veri güvenliği
    Data preparation = Veri hazırlama
    Business analytics = İş analitiği
    Replication = Replikasyon
    Sharding
    Change data capture | ~CDC
    Data validation = Veri doğrulama
    Analytics engineering = Analitik mühendisliği
    Schema design = Şema tasarımı
    Slowly changing dimensions
    Data annotation = Veri etiketleme | data labeling, data labelling
    RLHF
    Function calling
    Self-service analytics
    Propensity modelling = Eğilim modelleme
    Uplift modelling
    Data mapping = Veri eşleme
    Spatial analysis = Mekansal analiz
  tool: |
    SQL > database
    PL/SQL > sql
    T-SQL | Transact-SQL > sql
    SQL Server | MS SQL, MS SQL Server, Microsoft SQL Server, Microsoft SQL, *MSQL > sql, relational-databases
    PostgreSQL | Postgres, *Postgre > sql, relational-databases
    MySQL > sql, relational-databases
    MariaDB > sql, relational-databases
    SQLite > sql
    Oracle
    Oracle Database | Oracle DB > oracle
    DB2 > sql
    Sybase > sql
    Teradata > sql
    Vertica
    Exadata | Oracle Exadata > oracle-database
    SAP HANA | ^HANA > sap
    NoSQL > database
    MongoDB | *Mongo > nosql
    Redis > nosql
    Cassandra > nosql
    Couchbase > nosql
    DynamoDB > nosql
    Cosmos DB > nosql
    Neo4j > nosql
    HBase > nosql
    Elasticsearch | Elastic Search
    OpenSearch
    Solr
    Memcached
    Hazelcast
    ClickHouse
    InfluxDB
    PostGIS
    Snowflake > data-warehouse
    BigQuery | Google BigQuery > data-warehouse
    Redshift | Amazon Redshift, AWS Redshift > data-warehouse
    Databricks
    Azure Synapse | Synapse > azure
    Microsoft Fabric | MS Fabric, ~Fabric
    Azure Data Factory | ADF, Data Factory > azure, etl
    Azure ML | Azure Machine Learning > azure
    AWS Glue | ~Glue > aws, etl
    ~Athena
    SageMaker | AWS SageMaker > aws
    Vertex AI
    ^Spark | Apache Spark > big-data
    PySpark > spark, python
    Hadoop > big-data
    HDFS > hadoop
    ^Hive
    ^Impala
    Flink
    Trino
    ~Presto
    Airflow | Apache Airflow
    Dagster
    NiFi
    dbt
    Airbyte
    Fivetran
    Debezium
    Delta Lake
    Apache Iceberg
    Informatica > etl
    Talend > etl
    Pentaho > etl
    DataStage > etl
    ODI | Oracle Data Integrator > etl
    SSIS | SQL Server Integration Services > etl
    SSRS | SQL Server Reporting Services
    SSAS | SQL Server Analysis Services
    ^Toad
    Power BI | Microsoft Power BI, MS Power BI > business-intelligence, data-visualization
    Tableau | *Tableu > business-intelligence, data-visualization
    Tableau Cloud > tableau
    Tableau Server > tableau
    Tableau Desktop > tableau
    Qlik > business-intelligence
    Qlik Sense > qlik
    QlikView > qlik
    Looker > business-intelligence
    Looker Studio | Google Data Studio, Data Studio > data-visualization
    Metabase
    Superset
    MicroStrategy
    Cognos
    OBIEE
    SAP BW | SAP Business Warehouse, ~BW > sap
    SAP BusinessObjects | SAP BO, Business Objects > sap
    SAP Analytics Cloud | SAP SAC > sap
    Crystal Reports | *Crystal Report
    DAX
    MDX
    Power Query
    Power Pivot
    Alteryx
    KNIME
    RapidMiner
    Dataiku
    ~R
    RStudio > r
    ^SAS
    SPSS
    Stata
    EViews
    pandas > python
    NumPy > python
    SciPy > python
    Polars
    scikit-learn | sklearn, *scikit > machine-learning
    TensorFlow > deep-learning
    PyTorch > deep-learning
    Keras > deep-learning
    XGBoost
    LightGBM
    CatBoost
    Matplotlib
    Seaborn
    Plotly
    Streamlit
    Jupyter
    OpenCV
    YOLO
    spaCy
    NLTK
    Hugging Face
    ~Transformers
    ^BERT
    LangChain
    LangGraph
    LlamaIndex
    OpenAI
    OpenAI API > openai
    Pinecone
    FAISS
    Qdrant
    Weaviate
    Milvus
    MLflow
    Kubeflow
    ONNX
    TensorRT
    Gurobi
    CPLEX
    ArcGIS > gis
    QGIS > gis
    Kinesis > aws
    Amazon EMR | ~EMR > aws
    QuickSight
    IQVIA
    DVC
    Druid
    PowerDesigner | SAP Power Designer
    erwin | Erwin Data Modeler
    Cloudera
    SHAP
    Oracle RAC > oracle-database
    Data Guard > oracle-database
    GoldenGate
    RMAN
    SAS Enterprise Guide > sas
    ~Dataflow
    ~Segment
    Azure SQL > azure, sql
    Azure Event Hubs > azure
    Azure Service Bus | Service Bus > azure
    Azure Functions > azure
    SAP BW/4HANA | BW/4HANA > sap-bw
    Dataform
    Snowpipe
    Azure Data Studio
    SSMS | SQL Server Management Studio > sql-server
    DBeaver
    SAP Datasphere > sap
    SAP Data Services | BODS > sap
  standard: |
    Model Context Protocol | ~MCP
