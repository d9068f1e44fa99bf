functions: [design]
entries:
  skill: |
    Graphic design = Grafik tasarım
    Visual design = Görsel tasarım
    UI design = Arayüz tasarımı | ^UI, user interface design, kullanıcı arayüzü tasarımı, UI tasarım
    UX design = Kullanıcı deneyimi tasarımı | UX, user experience design, UX tasarım
    UI/UX | UX/UI > ui-design, ux-design
    User research = Kullanıcı araştırması | UX research, *user interview
    Usability testing = Kullanılabilirlik testi | usability test, user testing, kullanıcı testi
    Wireframing = Wireframe
    Prototyping = Prototipleme | prototip, *prototype
    Mockup | mock-up
    Interaction design = Etkileşim tasarımı
    Information architecture = Bilgi mimarisi
    User flows = Kullanıcı akışı | user flow
    Design systems = Tasarım sistemi | design system
    Design thinking = Tasarım odaklı düşünme
    Service design = Hizmet tasarımı
    Product design = Ürün tasarımı
    Industrial design = Endüstriyel tasarım
    Web design = Web tasarım
    Responsive design = Responsive tasarım | duyarlı tasarım, *responsive web
    Typography = Tipografi
    Colour theory = Renk teorisi | color theory
    Illustration = İllüstrasyon
    Brand identity = Kurumsal kimlik | corporate identity, visual identity, marka kimliği
    Brand guidelines = Marka kılavuzu > brand-identity
    Logo design = Logo tasarımı
    Packaging design = Ambalaj tasarımı
    Catalogue design = Katalog tasarımı
    Prepress = Baskı öncesi hazırlık | baskı öncesi, baskıya hazırlık
    Printing techniques = Baskı teknikleri | *baskı süreçleri, matbaa
    Motion graphics = Hareketli grafik | motion design, motion graphic
    Animation = Animasyon
    Video editing = Video kurgu | video düzenleme, video montaj, video edit, kurgu montaj, kurgu ve montaj
    Video production = Video prodüksiyon | video çekimi
    Photography = Fotoğrafçılık | fotoğraf çekimi
    Product photography = Ürün çekimi > photography
    Retouching = Rötuş | retouch
    Photo editing = Fotoğraf düzenleme
    Colour grading = Renk düzenleme | color grading
    Storyboard | storyboarding
    3D modelling = 3D modelleme | 3D modeling, 3 boyutlu modelleme, 3D tasarım, 3 boyutlu tasarım, 3B modelleme, 3D çizim, 3D design
    Solid modelling = Katı modelleme > 3d-modelling
    Rendering = Render
    VFX
    Sound design = Ses tasarımı
    Game design = Oyun tasarımı
    Level design = Bölüm tasarımı > game-design
    Character design = Karakter tasarımı
    Art direction = Sanat yönetimi
    Interior design = İç mekan tasarımı
    Architectural drawing = Mimari proje
    Landscape design = Peyzaj tasarımı
    Fashion design = Moda tasarımı
    Collection development = Koleksiyon hazırlama > fashion-design
    Pattern making = Modelistlik | kalıp çıkarma
    Textile pattern design = Desen tasarımı
    3D visualization = 3D görselleştirme
    Architectural visualization = Mimari görselleştirme > 3d-visualization
    Vector graphics = Vektörel çizim | vektörel tasarım
    Banner design = Banner tasarımı | *banner çalışması
    Colour management = Renk yönetimi
    Furniture design = Mobilya tasarımı
    Exhibition stand design = Stand tasarımı
    Concept design = Konsept tasarım
    Cinematography = Sinematografi
    User-centred design = Kullanıcı odaklı tasarım | user-centered design
    Digital printing = Dijital baskı
    Offset printing = Ofset baskı
    Flexography = Flekso
    Conversational design = Diyalog tasarımı
    Page layout = Mizanpaj | layout design, sayfa tasarımı
    Print design = Basılı tasarım
    Infographics = İnfografik | infographic
    Web accessibility = Web erişilebilirliği
  tool: |
    Adobe Creative Suite | Adobe Creative Cloud, Adobe CC, *Adobe programları, Adobe Suite
    Photoshop | Adobe Photoshop > adobe-creative-suite
    Illustrator | Adobe Illustrator, *Ilustrator > adobe-creative-suite
    InDesign | Adobe InDesign > adobe-creative-suite
    After Effects | Adobe After Effects, *After Effect > adobe-creative-suite
    Premiere Pro | Adobe Premiere, Adobe Premiere Pro, Premiere, ~Premier > adobe-creative-suite
    Lightroom > adobe-creative-suite
    Adobe XD | ~XD
    Adobe Animate
    Adobe Audition
    Figma
    ~Sketch
    InVision
    Zeplin
    Axure
    Balsamiq
    ~Framer
    ProtoPie
    Webflow
    ~Maze
    Canva
    CorelDRAW | Corel
    Procreate
    Final Cut Pro | Final Cut
    DaVinci Resolve
    CapCut
    ^Blender
    Cinema 4D
    3ds Max | 3D Max, 3D Studio Max
    ~Maya | Autodesk Maya
    ZBrush
    Substance Painter
    Houdini
    SketchUp
    Rhino | Rhinoceros
    Grasshopper
    V-Ray
    Corona Renderer | ~Corona
    Lumion
    Enscape
    Twinmotion
    KeyShot
    ArchiCAD
    Midjourney
    Stable Diffusion
    Lottie
    ~Spine
    Gerber
    Lectra
    CLO 3D
    FreeHand
    Sony Vegas
    Edius
  standard: |
    WCAG > web-accessibility
    Material Design
    Human Interface Guidelines
