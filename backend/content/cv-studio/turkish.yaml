# The words that Turkish rewrites may inflect. A rule that meets a word outside these lists makes no rewrite.

# Transitive verb stems. Their passive forms ("hazırlanması", "hazırlandı") are derived.
verbs: >-
  aç, aktar, al, analiz et, anlat, araştır, arşivle, artır, arttır, azalt, belgele, belirle, bildir, bul, çiz, çöz, çözümle,
  değerlendir, denetle, destekle, devreye al, dokümante et, doğrula, düşür, düzenle, eğit, entegre et, gerçekleştir,
  geliştir, gider, gir, gönder, gözden geçir, güncelle, hayata geçir, hazırla, hesapla, ilet, incele, işle, iyileştir, izle,
  kapat, karşıla, karşılaştır, kaydet, kazandır, kes, kısalt, kodla, kontrol et, koordine et, koru, kur, kurgula, modelle,
  muhasebeleştir, oluştur, onayla, optimize et, organize et, otomatikleştir, öde, ölç, ölçümle, önle, planla, raporla,
  revize et, sağla, sat, seç, sınıflandır, sonuçlandır, sun, sürdür, tahsil et, takip et, tamamla, tanımla, tanıt, tasarla,
  taşı, temin et, temizle, teslim et, tespit et, test et, topla, tut, uygula, üret, ver, yanıtla, yap, yapılandır, yayımla, yayınla,
  yaz, yenile, yönet, yönlendir, yürüt, ağırla, ara, bilgilendir, büyüt, cevapla, çıkar, çözüme kavuştur, dağıt, depola, dinle,
  doldur, etiketle, fiyatlandır, hızlandır, idare et, ikna et, kabul et, kayıt altına al, onar, paketle, pazarla, say, sevk et,
  yerleştir, yetiştir, yükle, yükselt, ziyaret et, beyan et, imzala, değiştir, dosyala, faturalandır, kullan, çek, görüş

# A noun that ends a duty, and the verb that says the same.
actionNouns:
  analizi: analiz et
  denetimi: denetle
  entegrasyonu: entegre et
  idaresi: idare et
  kontrolü: kontrol et
  koordinasyonu: koordine et
  kurulumu: kur
  optimizasyonu: optimize et
  organizasyonu: organize et
  planlaması: planla
  raporlaması: raporla
  takibi: takip et
  tasarımı: tasarla
  yönetimi: yönet

# Nouns that end a duty and take "yapmak".
taskNouns: >-
  alımı, araştırması, bakımı, dağıtımı, değerlendirmesi, etüdü, girişi, hazırlığı, hesaplaması, kabulü, kaydı, kesimi, montajı,
  mutabakatı, onarımı, ölçümü, satışı, sayımı, sevkiyatı, sunumu, tahsilatı, tanıtımı, testi, uygulaması, ziyareti,
  analizleri, aramaları, araştırmaları, bakımları, bildirimleri, girişleri, hesaplamaları, kontrolleri, ölçümleri, testleri,
  ziyaretleri

# Nouns that end a duty and take "sağlamak".
outcomeNouns: desteği, tasarrufu

# A passive with one of these verbs or terms usually says what others did for the user, so it stays passive.
thirdPartyVerbs: destekle, kabul et, onayla, seç, yayımla, yayınla
thirdPartyTerms: tarafından, tarafıma, bana, ödül, burs, terfi, plaket, takdir, teşekkür, unvan, yetkisi, görevi, sorumluluğu

# Verbs whose object changed by a percentage.
changeVerbs: artır, arttır, azalt, büyüt, düşür, hızlandır, kısalt, yükselt

# What can be the object of "yürütmek".
processNouns: >-
  çalışma, denetim, faaliyet, iş, işlem, ilişki, kampanya, kapanış, mutabakat, operasyon, organizasyon, planlama, program,
  proje, raporlama, satış, süreç, tahsilat, yazışma, sayım, görüşme

# What someone who is responsible for it manages.
managedNouns: bütçe, depo, ekip, filo, hesap, kanal, kategori, mağaza, portföy, şube

# Terms whose "ve" joins no duties.
coordinatedTerms: sağlığı ve güvenliği, dışı ve yurt, içi ve yurt, yurtiçi ve yurtdışı

nouns: >-
  akış, alacak, altyapı, analiz, anket, araç, arayüz, bakım, banka, bayi, belge, beyanname, bilanço, bilgi, bordro, bölge,
  bütçe, çağrı, depo, doküman, dosya, eğitim, ekip, ekipman, envanter, etkinlik, evrak, fatura, firma, fiyat, gelir, gider,
  hat, hesap, hizmet, içerik, kalite, kasa, kayıt, kod, kredi, kullanıcı, maliyet, marka, masraf, mimari, model, müşteri,
  nakit, ödeme, performans, personel, plan, portföy, rapor, reklam, risk, sevkiyat, sipariş, sistem, sözleşme, stok, strateji,
  sunucu, sunum, şirket, tablo, talep, tedarikçi, teklif, test, toplantı, uygulama, üretim, ürün, vergi, veri, yazılım,
  yönetici, yönetim, aday, ay, bakkal, çalışan, çek, gün, hammadde, hasta, ilaç, mağaza, makine, market, misafir, mükellef,
  mülakat, nöbet, öğrenci, rakip, şikayet, şube, telefon, vardiya, yıl, ziyaret, pres, kaynak, alış, artış, ciro,
  tasarruf

adjectives: >-
  alternatif, beyaz, bireysel, dış, finansal, geçici, gelen, giden, iç, kurumsal, mali, mavi, mevcut, potansiyel, resmi, teknik,
  ticari, yabancı, yasal, yeni, yerli

# Objects that stay bare before their verb: "destek verdim".
bareObjects: bilgi, cevap, çözüm, danışmanlık, destek, eğitim, hizmet, içgörü, katkı, yanıt

postpositions: ile, için, göre, uygun, yönelik, ilişkin, ait, ilgili, olarak, şekilde, üzerinden, üzerinde, kapsamında
adverbs: aylık, birlikte, düzenli, eksiksiz, günlük, haftalık, periyodik, sürekli, uca, yeni, yeniden, yıllık

# Words that end like a genitive and are not one.
genitiveLookalikes: basın, bin, bütün, etkin, gün, için, ilişkin, izin, oyun, satın, sorun, tahmin, uygun, uzun, ürün, yakın, yalın, yayın, yoğun, rutin, zemin, vitrin, kadın, altın, yangın, kabin
