title: "When and while: “-ince” and “-ken”"
note: |
  English starts a time clause with "when" or "while". Turkish ends it with a suffix and places it before the main clause.

  | Form | Meaning | Example |
  |---|---|---|
  | stem and *-ince* | when, once | *gelince, okuyunca* |
  | aorist and *-ken* | while | *gelirken, okurken* |
  | noun or adjective and *-ken* | while being | *çocukken, evdeyken* |
  | aorist, positive then negative | as soon as | *gelir gelmez* |

  Use *-ince* when one event triggers or precedes another, and *-ken* when something happens in the middle of something else. The ending *-ince* harmonises (*-ınca, -unca, -ünce*), but *-ken* never changes. Both take *y* after a vowel.

  None of these forms shows tense or person, so add a subject if it differs from that of the main verb: *Sen uyurken ben çalıştım*.

  **Watch out:** *ne zaman* asks the question "when?" Do not use it for "when I got home".
vocabulary:
  - varmak = to arrive
  - sevinmek = to be glad
  - haber = news
  - araba kullanmak = to drive
  - yaşamak = to live
  - uyanmak = to wake up
examples:
  - <Eve varınca|on arriving home|time> <beni|me|object> <ara|phone|verb>. = Call me when you get home.
  - <Çocukken|while a child|time> <Bursa'da|in Bursa|place> <yaşıyordum|I was living|verb>. = I lived in Bursa when I was a child.
exercises:
  i-was-very-glad-when-i-heard-news:
    choice: Haberi ___ çok sevindim. = I was very glad when I heard the news.
    answer: duyunca
    wrong: duyınca | duyünce
    why: After *u*, the ending is *-unca*.
  i-listen-to-music-while-reading:
    choice: Kitap ___ müzik dinlerim. = I listen to music while reading.
    answer: okurken
    wrong: okurkan | okuken
    why: The ending *-ken* follows the aorist and never harmonises.
  when-i-was-student-i-didnt-have-much-money:
    choice: ___ çok param yoktu. = When I was a student, I didn't have much money.
    answer: Öğrenciyken
    wrong: Öğrenciken | Öğrenince
    why: A state takes *-ken*, with *y* after a vowel.
  i-went-to-bed-as-soon-as-i-came-home:
    choice: Eve gelir ___ yattım. = I went to bed as soon as I came home.
    answer: gelmez
    wrong: gelmem | gelince
    why: The pair of positive and negative aorist is the same for every person.
  ill-call-you-when-lesson-ends:
    gap: Ders ___ seni ararım. = I'll call you when the lesson ends. (bitmek, one word)
    answer: bitince | bittiğinde
    why: The end of the lesson triggers the call, so use *-ince*.
  i-saw-ali-while-going-to-work:
    gap: İşe ___ Ali'yi gördüm. = I saw Ali while going to work. (gitmek)
    answer: giderken | gidiyorken
    why: The meeting happened in the middle of the journey, so *gider* takes *-ken*.
  it-snowed-while-i-was-in-ankara:
    gap: Ben ___ kar yağdı. = It snowed while I was in Ankara.
    answer: Ankara'dayken | Ankara'da iken
    why: The locative takes *-yken* to mean "while being in".
  dont-write-messages-while-driving:
    order: Don't write messages while driving.
    answer: Araba kullanırken mesaj yazma. | Mesaj yazma araba kullanırken.
    wrong: kullanınca
    why: Two actions at the same time call for *-ken*.
  i-drink-coffee-as-soon-as-i-wake-up:
    order: I drink coffee as soon as I wake up.
    answer: Uyanır uyanmaz kahve içerim.
    wrong: uyanmam
    why: The positive aorist comes first and the negative second.
  when-i-was-child:
    translate: when I was a child
    answer: (/ben) (çocukken/küçükken/çocuk iken/bir çocukken) | çocukluğumda
    why: The noun takes *-ken* directly, with no verb for "was".
  call-me-when-you-arrive:
    translate: Call me when you arrive. (to a friend)
    answer: (/Sen) (varınca/gelince/vardığında/geldiğinde/ulaşınca) (beni ara/ara beni/ara). | (/Sen) (varınca/gelince/vardığında/geldiğinde/ulaşınca), beni ara. | Beni (varınca/gelince/vardığında/geldiğinde) ara.
    why: The arrival comes first and triggers the call.
  ali-came-while-i-was-sleeping:
    translate: Ali came while I was sleeping.
    answer: Ben (uyurken/uyuyorken) Ali geldi. | Ben (uyurken/uyuyorken), Ali geldi. | Ali, ben (uyurken/uyuyorken) geldi.
    why: The pronoun *ben* is needed because *uyurken* shows no person.
