tasks:
  - {
      id: solve-case,
      route: /academy/10/lesson,
      tr: Dersteki vakayı on dakikada çözün,
      en: Solve the lesson’s case in ten minutes,
    }
  - {
      id: present-case,
      route: /academy/10/lesson,
      tr: Önerinizi bir arkadaşınıza sunun,
      en: Present your recommendation to a friend,
    }
  - {
      id: add-feedback-gap,
      route: /skills,
      tr: Zorlandığınız beceriyi eksiklere ekleyin,
      en: Add the skill you struggled with as a gap,
    }
tr:
  title: Değerlendirme merkezi
  lessonTitle: En çok konuşan kazanmaz
  sections:
    O gün ne ölçülür: |
      Değerlendirme merkezi bir bina değil, yarım ya da tam gün süren bir uygulamalar dizisidir. Grup çalışması, vaka sunumu, rol oyunu ve önceliklendirme egzersizi içerebilir; çevrim içi de yapılır. Gözlemciler analiz, iş birliği, ikna ve planlama gibi önceden belirlenmiş yetkinlikler için davranışlarınızı not eder.
      Söylemediğiniz düşünce puan almaz. Öte yandan masadakileri yenmeniz de gerekmez: aynı gruptan birkaç kişi geçebilir, hiç kimse geçemeyebilir. Bir uygulama kötü gittiyse sonrakine taşımayın.
    Grup çalışmasında: |
      Başta hedefi ve süreyi netleştirin: “Yirmi dakikamız var, önce ölçütlerde anlaşalım mı?” Görüşünüzü vakadaki bir veriye dayandırın. Sessiz kalan kişiye fikrini sorun. Daha iyi bir gerekçe duyarsanız görüş değiştirin ve nedenini söyleyin. Son beş dakikada kararı özetleyin.
      Söz kesmek liderlik sayılmaz. Yalnızca süre tutmak ya da not almak da katkınızı göstermeye yetmez. Karşı çıkarken kişiyi değil, varsayımı hedef alın: “Bu seçenek bütçeyi aşıyor, farkı nereden karşılarız?”
    Sunumda ve rol oyununda: |
      Sunuma önerinizle başlayın. Ardından iki gerekçe, bir risk ve ilk adımı verin. Vakayı baştan anlatmayın; dinleyenler zaten biliyor. Eksik bilgi varsa varsayımınızı açıkça belirtin.
      Rol oyununda öfkeli bir müşteriyle karşılaşabilirsiniz. Çözüm önermeden önce soru sorun, duyduğunuzu özetleyin ve yetkinizi aşan söz vermeyin. Önceliklendirme egzersizinde ise bütün mesajları okumadan ilkini yanıtlamaya başlamayın.
    Gün bitince: |
      Çıkar çıkmaz hangi uygulamada ne yaptığınızı ve nerede zorlandığınızı yazın. Sonraki görüşmede kendi performansınızı değerlendirmeniz istenebilir; “her şey iyiydi” demek yerine değiştireceğiniz tek bir davranışı söyleyin. Elenirseniz geri bildirim isteyin. Her şirket yanıt vermez, ama sizi saatlerce izlemiş bir gözlemcinin iki cümlesi, bir sonraki değerlendirme için bulabileceğiniz en iyi hazırlıktır.
    Deneme vakası: |
      Hayalî bir kahve zincirinin 600 bin lira bütçesi var. Kampüs şubesi 600 bin liraya açılıyor ve yılın sekiz ayında ayda 75 bin lira kâr bırakıyor. Paket servis 300 bin liraya kuruluyor ve on iki ay boyunca ayda 30 bin lira kâr getiriyor. Yalnızca birini seçebilirsiniz.
      Hesabınızı kontrol edin: şube yılda 600 bin, paket servis 360 bin lira kazandırır. Buna karşılık paket servis, yatırılan lira başına daha çok getirir ve bütçenin yarısını kasada bırakır. İki seçenek de savunulabilir; ölçütünüzü söylemeniz gerekir.
  exercise: Vakada kararınızı verin ve üç dakikada bir arkadaşınıza sunun. Ondan bir kez itiraz etmesini, sonra en zayıf noktanızı söylemesini isteyin.
en:
  title: The assessment centre
  lessonTitle: The loudest person does not win
  sections:
    What is measured: |
      An assessment centre is a series of exercises lasting half a day or a day, in person or online. It can include group work, a case presentation, a role play and an in-tray exercise. Observers note your behaviour against competencies fixed in advance, such as analysis, cooperation, persuasion and planning.
      A thought you do not voice earns nothing. But you need not beat the table either: several people from one group can pass, or none. If one exercise goes badly, do not carry it into the next.
    In the group: |
      Settle the goal and the time first: “We have twenty minutes. Shall we agree on criteria?” Base your view on a figure from the case. Ask the quiet person what they think. If you hear a better argument, change your mind and say why. Sum up the decision in the last five minutes.
      Interrupting is not leadership, and keeping time is not enough of a contribution. Challenge the assumption instead of the person: “That option is over budget. Where would the difference come from?”
    Presentation and role play: |
      Open with your recommendation, then give two reasons, one risk and the first step. Do not retell the case. Where information is missing, state your assumption.
      In a role play you may face an angry customer. Ask questions before offering a solution, sum up what you heard and promise nothing beyond your authority. In an in-tray exercise, read every message before answering the first.
    Afterwards: |
      Write down what you did and where you struggled as soon as you leave. A later interview may ask you to assess yourself, so have one behaviour you would change. If you are rejected, ask for feedback. Not every company replies, but two sentences from someone who watched you for hours are worth having.
    A practice case: |
      A fictional coffee chain has 600,000 lira. A campus branch costs 600,000 and makes 75,000 a month in profit for eight months of the year. A delivery service costs 300,000 and makes 30,000 a month all year. You may choose only one.
      Check your sums: the branch earns 600,000 a year and delivery 360,000. But delivery returns more per lira invested and leaves half the budget in hand. Either can be defended if you name your criterion.
  exercise: Decide the case and present it to a friend in three minutes. Ask them to object once, then to name your weakest point.
