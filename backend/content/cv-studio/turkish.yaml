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
  yaz, yenile, yönet, yönlendir, yürüt

# A noun that ends a duty, and the verb that says the same.
actionNouns:
  analizi: analiz et
  denetimi: denetle
  entegrasyonu: entegre et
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
taskNouns: bakımı, girişi, kaydı, montajı, mutabakatı, onarımı, satışı, sayımı, sunumu, tahsilatı, tanıtımı

# What can be the object of "yürütmek".
processNouns: >-
  çalışma, denetim, faaliyet, iş, işlem, ilişki, kampanya, kapanış, mutabakat, operasyon, organizasyon, planlama, program,
  proje, raporlama, satış, süreç, tahsilat, yazışma

nouns: >-
  akış, alacak, altyapı, analiz, anket, araç, arayüz, bakım, banka, bayi, belge, beyanname, bilanço, bilgi, bordro, bölge,
  bütçe, çağrı, depo, doküman, dosya, eğitim, ekip, ekipman, envanter, etkinlik, evrak, fatura, firma, fiyat, gelir, gider,
  hat, hesap, hizmet, içerik, kalite, kasa, kayıt, kod, kredi, kullanıcı, maliyet, marka, masraf, mimari, model, müşteri,
  nakit, ödeme, performans, personel, plan, portföy, rapor, reklam, risk, sevkiyat, sipariş, sistem, sözleşme, stok, strateji,
  sunucu, sunum, şirket, tablo, talep, tedarikçi, teklif, test, toplantı, uygulama, üretim, ürün, vergi, veri, yazılım,
  yönetici, yönetim

# Objects that stay bare before their verb: "destek verdim".
bareObjects: bilgi, cevap, çözüm, danışmanlık, destek, eğitim, hizmet, içgörü, katkı, yanıt

postpositions: ile, için, göre, uygun, yönelik, ilişkin, ait, ilgili, olarak, şekilde, üzerinden, üzerinde, kapsamında, kullanılarak
adverbs: aylık, birlikte, düzenli, eksiksiz, günlük, haftalık, periyodik, sürekli, uca, yeni, yeniden, yıllık

# Words that end like a genitive and are not one.
genitiveLookalikes: basın, bin, bütün, etkin, gün, için, ilişkin, izin, oyun, satın, sorun, tahmin, uygun, uzun, ürün, yakın, yayın, yoğun
