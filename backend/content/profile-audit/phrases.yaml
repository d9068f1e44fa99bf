# Matched at the start of a word, without case or diacritics. The CV studio's clichés count too.

# Words that take the room of a searchable fact.
emptyPhrases:
  yeni fırsatlara açık, fırsatlara açık, yeni fırsatlar, iş arıyor, iş arayışı, iş arayan, tutkulu, vizyoner,
  hırslı, azimli, girişimci ruh, hayat boyu öğren, fark yarat, değer katmak, kendini geliştir, kendimi geliştir, başarı
  odaklı, hedef odaklı, open to work, open to new, open to opportunities, looking for, seeking, new opportunities, new
  challenges, unemployed, visionary, guru, ninja, rockstar, thought leader, enthusiast, lifelong learner, make a difference,
  aspiring, motivated, ambitious, dynamic, synergy

contactInvitations:
  mesaj, ulaşabilir, ulaşın, yazabilir, yazın, iletişime geç, message me, send me, contact me, reach me,
  reach out, get in touch, write to me, email me, let's talk, let’s talk, connect with me

# Activity that holds no thought of the user's own.
reactions: tebrik, hayırlı olsun, başarılar, kutlu olsun, kutlarım, katılıyorum, harika paylaşım, teşekkürler, beğendi,
  beğeniyorum, yeniden yayınla, yeniden paylaş, paylaşım yapmıyorum, paylaşım yapmadım, gönderi yok, congrat, well done,
  great post, well said, i agree, thanks for sharing, liked, likes this, repost, reshared, happy birthday, no posts, have not
  posted, starting a new position, yeni bir pozisyon, haven't posted, haven’t posted, rarely post

# Biography that says nothing about work.
personalDetails:
  doğdum, doğumluyum, dünyaya geldim, evliyim, evli ve, bekarım, çocuk annesi, çocuk babası, yaşındayım, was born, married,
  mother of, father of

# The lines that LinkedIn puts around pasted text. Each is a regular expression for a whole line of folded text.
page:
  controls:
    - about|hakkinda|activity|faaliyet(ler)?|top skills|en onemli yetenekler|posts|gonderiler|follow|takip et
    - like|comment|repost|send|begen|yorum yap|yeniden yayinla|gonder|show all .*|tum .* goster|show translation|ceviriyi goster
    - '\d{1,6}|([\d.,]{1,9} ?[kb]? (followers?|reactions?|likes?|comments?|reposts?|impressions?|takipci|begeni|tepki|yorum|yeniden yayinlama|gosterim)[ •·]{0,3}){1,3}'
    - '\d+ ?(h|d|w|mo|yr|saat|gun|hafta|ay|yil)( once)?( •.*)?'
  ownPostStart: ['.{1,60} (posted this|commented on a post|bunu (yayinladi|paylasti)|yorum yapti)( •.*)?']
  repostStart: ['.{1,60} ((reposted|likes) this|bunu (yeniden (yayinladi|paylasti)|begendi))( •.*)?']
  postEnd: [send, gonder]
  # What users type into a section that they do not have.
  emptyMarkers: ['(yok|bos|none|empty|n/a)?[ .?!–—-]*']
