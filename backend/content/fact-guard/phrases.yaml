# Phrases that would be misread word by word. In the evidence and in the rewrite, each is replaced with its key.

# Bounds and periods
at most: no more than, no later than, no longer than, not exceeding, not more than
altında: geçmeyen, aşmayan
at least: no fewer than, no less than
nonstop: 24 7, 7 24, 7 gün 24 saat, 24 hours a day
q1: first quarter, 1st quarter, ilk çeyrek, ilk çeyrekte, ilk çeyreği, ilk çeyreğinde, birinci çeyrek, birinci
  çeyreğinde, 1 çeyreğinde
q2: second quarter, 2nd quarter, ikinci çeyrek, ikinci çeyrekte, ikinci çeyreği, ikinci çeyreğinde, 2 çeyreğinde
q3: third quarter, 3rd quarter, üçüncü çeyrek, üçüncü çeyrekte, üçüncü çeyreği, üçüncü çeyreğinde, 3 çeyreğinde
q4: fourth quarter, 4th quarter, final quarter, last quarter, dördüncü çeyrek, dördüncü çeyrekte, dördüncü çeyreği,
  dördüncü çeyreğinde, son çeyrek, son çeyrekte, son çeyreği, son çeyreğinde, 4 çeyreğinde
biweekly: every two weeks, every 2 weeks, every other week, every second week
bimonthly: every two months, every 2 months, every other month
quarterly: every three months, every 3 months, four times a year, 4 times a year, four times per year
semiannually: every six months, every 6 months, twice a year, twice per year, twice yearly, two times a year, 2 times
  a year
annually: every twelve months, every 12 months
çeyreklik: üç ayda bir, 3 ayda bir, yılda dört kez, yılda 4 kez, yılda dört defa, yılda 4 defa
yarıyıllık:
  altı ayda bir, 6 ayda bir, yılda iki kez, yılda 2 kez, yılda iki defa, yılda 2 defa, yılda iki kere, senede iki kez,
  senede 2 kez, senede iki defa, senede 2 defa
yıllık: on iki ayda bir, 12 ayda bir
ayda bir: ayda bir kez, ayda bir defa, ayda bir kere
haftada bir: haftada bir kez, haftada bir defa, haftada bir kere
yılda bir: yılda bir kez, yılda bir defa, yılda bir kere
up to: up to a limit of, up to a maximum of, up to a ceiling of, up to a value of
about: in the neighbourhood of, in the neighborhood of, in the vicinity of, somewhere around, something like, more or less
regularly: at regular intervals, on a regular basis, on a routine basis, as a matter of routine
promptly: without delay, without any delay, straight away, right away
on time: in a timely manner, in a timely fashion, in a timely way, on a timely basis, in good time
currently: right now, these days, at the present time, at this point in time, at this moment in time, at the current time, for the time being

# Wordy prepositions and conjunctions
with: with the help of, with the aid of
using: with the use of, through the use of, by the use of, by making use of, making use of, by means of
in order to: so as to
with the aim of: with the goal of, with the objective of, with the intention of, with a view to, in the hope of
aiming to: in an effort to, in a bid to, in an attempt to, so that I could, in order to be able to
for: in response to, for the benefit of, for the sake of, for the use of, for use by, for the attention of, for a period of, for the duration of
during: in the course of, during the course of, in the midst of
over: over the course of, over a period of, over the space of, over a span of
in: in the space of, within the space of, in the field of, in the area of, in the domain of, in the context of, within the context of, within the framework of, in the framework of, within the scope of, in the scope of
'on': on the subject of, on the topic of, on the theme of, on the issue of, on the question of, with regard to, with regards to, in regard to, with respect to, in respect of, in relation to, in connection with, with reference to, pertaining to, having to do with, as regards
when: at times when, in cases where, in situations where, in the event that, on occasions when, during periods when
after: subsequent to, in the wake of, in the aftermath of
after which: following which
before: prior to, in advance of, in the run up to, in the lead up to
because: due to the fact that, owing to the fact that, on account of the fact that, in view of the fact that
because of: on account of, by virtue of, by reason of, as a consequence of
although: despite the fact that, in spite of the fact that
thereby: in this way, in that way, in doing so, by doing so, by doing this, in so doing, by this means
besides: in addition to
both: not only
I: not only did I
as: in the capacity of, in my capacity as, in my role as, in the form of
by: on the part of
through: through the medium of, by way of
where necessary: if necessary, when necessary, as necessary, if needed, when needed, as needed, where needed, when required, as and when required, as and when needed, when the need arose

# Wordy verbs
got to: had the opportunity to, had the chance to, had occasion to, got the opportunity to, got the chance to, was given the opportunity to, was given the chance to, took the opportunity to, found the opportunity to, had an opportunity to, had a chance to, managed to, was able to
subsequently: ended up
made visits: paid visits, paying visits
visited: paid a visit to
helped: gave a hand, gave a hand to, gave a helping hand to, lent a helping hand to
allowed us to: made it possible to
ensured: made sure, made certain, saw to it
ensuring: making sure, making certain, seeing to it
ensure: make sure, make certain, see to it
monitored: kept an eye on, kept a close eye on, kept tabs on
monitoring: keeping an eye on, keeping a close eye on, keeping tabs on
contacted: got in touch with, got in contact with, made contact with
contacting: getting in touch with, getting in contact with, making contact with
responsible for: in charge of
owned: was the owner of
supervised: was the supervisor of, have been the supervisor of
coordinated: was the coordinator of
served as: held the position of, held the post of, held the role of, held the title of
handled: was trusted with, trusted with
introduced: brought into use, put into use, put into effect, brought into effect, brought into operation
launched: brought to market, put on the market
led: was leader of, was the leader of, acted as the leader of, acted as leader of, served as the leader of, took the lead on, took the lead in

# Turkish
şimdi: şu an, şu anda, şu sıralar, şu sırada, şu an itibarıyla
böylece: bu yüzden, o yüzden, bu nedenle, bu sebeple, buna bağlı olarak, bunun sonucunda, bunun sonucu olarak, bunun neticesinde, bu değişiklikle, bu değişiklik sayesinde, bu çalışmayla, bu çalışma sayesinde, bu yolla, bu şekilde, bunun etkisiyle
olarak: olmak kaydıyla, olmak şartıyla, olmak koşuluyla, olmak suretiyle, olmak üzere
sorumluydum: sorumlu oldum, sorumlu idim, sorumlu olarak görev aldım, sorumlu olarak görev yaptım, sorumlu olarak çalıştım
yok: bulunmamaktadır, bulunmamakta, mevcut değil, mevcut değildir
