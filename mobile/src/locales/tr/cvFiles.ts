export const cvFiles = {
  screen: {
    title: 'CV yükle',
    firstTitle: 'CV’nizi görelim',
    firstMessage: 'Satır satır okuyup önce neyi düzelteceğinizi söyleyeceğim.',
    replaceTitle: 'Yeni CV’nizi görelim',
    replaceMessage: 'Güncel CV’niz bu olacak. Şimdiki CV’niz Sürümler’de kalır.',
    imported: 'CV’niz okundu. ATS puanı: {{score}}',
  },
  panel: {
    chooseFile: 'Dosya seç',
    fileTypes: 'PDF veya DOCX, en fazla {{megabytes}} MB',
    sources: 'LinkedIn ve Europass çıktısı da olur.',
    paste: 'Metin olarak yapıştır',
    build: 'CV’m yok, birlikte yazalım',
    rebuild: 'Baştan birlikte yazalım',
    privacy: 'Dosyanın kendisini saklamayız. İçinde kimlik numarası varsa kaydetmeden sileriz.',
    pickerFailed: 'Dosya açılamadı. Telefonunuza indirip yeniden seçin.',
  },
  upload: {
    uploading: 'Yükleniyor',
    reading: 'Satırlar okunuyor',
    cancel: 'Yüklemeyi iptal et',
  },
  paste: {
    title: 'CV’nizi yapıştırın',
    message: 'Başlıklar ve tarihlerle birlikte tamamını kopyalayın.',
    label: 'CV metni',
    placeholder: 'Ad Soyad\nİş deneyimi\nUnvan, şirket, tarihler…',
    submit: 'CV’mi oku',
  },
  refusals: {
    scanned: {
      title: 'Bu dosyada metin değil, resim var',
      message: 'Taranmış CV’yi işe alım sistemleri de okuyamaz. Word dosyasını yükleyin ya da metni yapıştırın.',
    },
    garbled_text: {
      title: 'PDF’teki harfler bozuk çıkıyor',
      message: 'Yazı tipi metne çevrilemiyor. Word dosyasını yükleyin ya da metni yapıştırın.',
    },
    encrypted: {
      title: 'Dosya şifreyle korunuyor',
      message: 'Şifresiz bir kopya yükleyin ya da metni yapıştırın.',
    },
    corrupt: {
      title: 'Dosya bozuk',
      message: 'Eksik inmiş olabilir. Yeniden kaydedip yükleyin ya da metni yapıştırın.',
    },
    legacy_doc: {
      title: 'Bu, eski bir Word dosyası (.doc)',
      message: 'Word’de “Farklı Kaydet” ile DOCX veya PDF yapın ya da metni yapıştırın.',
    },
    unsupported_type: {
      title: 'Bu dosya PDF veya DOCX değil',
      message: 'CV’nizi bu biçimlerden biriyle kaydedin ya da metni yapıştırın.',
    },
    empty: {
      title: 'Okunacak metin yok',
      message: 'Doğru dosyayı seçtiğinizden emin olun ya da CV’nizin tamamını yapıştırın.',
    },
    file_too_large: {
      title: 'Dosya {{megabytes}} MB sınırını aşıyor',
      message: 'Sebebi çoğunlukla fotoğraftır. Fotoğrafı çıkarıp yükleyin ya da metni yapıştırın.',
    },
    too_many_pages: {
      title: 'Dosya {{pageCount}} sayfadan uzun',
      message: 'Ekleri çıkarıp yalnızca CV sayfalarını yükleyin ya da metni yapıştırın.',
    },
    too_much_text: {
      title: 'Metin bir CV için fazla uzun',
      message: 'Ekleri çıkarın; yalnızca CV’nizi yükleyin ya da yapıştırın.',
    },
    too_complex: {
      title: 'Dosya okunamayacak kadar karmaşık',
      message: 'Sade bir PDF olarak yeniden kaydedin ya da metni yapıştırın.',
    },
  },
  pasteInstead: 'Metni yapıştır',
  removed: {
    title: 'Bunları kaydetmeden sildik',
    message: 'Bu bilgilerin CV’de yeri yok. İşverenlere gönderdiğiniz dosyadan da çıkarın.',
    confirm: 'Anladım',
    kinds: {
      national_id: 'T.C. kimlik numarası',
      blood_group: 'Kan grubu',
      religion: 'Din veya inanç',
      health: 'Sağlık bilgisi',
      criminal_record: 'Adli sicil bilgisi',
      ethnicity: 'Irk veya etnik köken',
      political_opinion: 'Siyasi görüş',
      union_membership: 'Sendika üyeliği',
      sexual_orientation: 'Cinsel yönelim',
    },
  },
  export: {
    title: 'CV’yi dışa aktar',
    message: 'Tek sütun, gerçek metin: işe alım sistemlerinin en kolay okuduğu düzen.',
    format: 'Dosya biçimi',
    pdf: { title: 'PDF', subtitle: 'Başvurular için. Her ekranda aynı görünür.', share: 'PDF’i paylaş' },
    docx: { title: 'Word (DOCX)', subtitle: 'İlan Word istiyorsa ya da düzenleyecekseniz.', share: 'DOCX’i paylaş' },
  },
};
