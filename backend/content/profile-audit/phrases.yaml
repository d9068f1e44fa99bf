# Matched at the start of a word, without case or diacritics. The CV studio's clichés count too.

# Words that take the room of a searchable fact.
emptyPhrases:
  yeni fırsatlara açık, fırsatlara açık, yeni fırsatlar, iş arıyor, iş arayışı, iş arayan, tutkulu, vizyoner,
  hırslı, azimli, girişimci ruh, hayat boyu öğren, fark yarat, değer katmak, kendini geliştir, kendimi geliştir, başarı
  odaklı, hedef odaklı, open to work, open to new, open to opportunities, looking for, seeking, new opportunities, new
  challenges, unemployed, visionary, guru, ninja, rockstar, thought leader, enthusiast, lifelong learner, make a difference,
  motivated, ambitious, dynamic, synergy

contactInvitations:
  mesaj, ulaşabilir, ulaşın, yazabilir, yazın, iletişime geç, message me, send me, contact me, reach me,
  reach out, get in touch, write to me, email me, let's talk, let’s talk, connect with me

# Activity that holds no thought of the user's own.
reactions: tebrik, hayırlı olsun, başarılar, kutlu olsun, kutlarım, katılıyorum, harika paylaşım, teşekkürler, beğendi,
  beğeniyorum, yeniden yayınla, yeniden paylaş, paylaşım yapmıyorum, paylaşım yapmadım, gönderi yok, congrat, well done,
  great post, well said, i agree, thanks for sharing, liked, likes this, repost, reshared, happy birthday, no posts, have not
  posted, haven't posted, haven’t posted, rarely post
