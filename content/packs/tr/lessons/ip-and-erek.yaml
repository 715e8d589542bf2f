title: "Linking verbs: “-ip”, “-erek”, “-meden”"
note: |
  When one person does two things, Turkish prefers to put tense and person on the last verb only. The earlier verb takes a linking ending.

  | Ending | Meaning | Example |
  |---|---|---|
  | *-ip, -ıp, -up, -üp* | and then | *Gidip aldım.* I went and got it. |
  | *-erek, -arak* | by doing, while doing | *Koşarak geldi.* She came running. |
  | *-meden, -madan* | without doing | *Sormadan aldı.* He took it without asking. |

  After a vowel, *-ip* and *-erek* need *y*: *arayıp, yürüyerek*. The linked verb borrows everything from the main verb, so *gidip alalım* means "let's go and get it" and *gidip alacağım* means "I will go and get it".

  **Unlike English**, Turkish sounds heavy if every action is joined with *ve*.

  **Watch out:** *-ip* already means "and", so do not add *ve* after it. Use *-ip* for a sequence and *-erek* to answer the question "how?"
vocabulary:
  - koşmak = to run
  - gülmek = to laugh
  - ağlamak = to cry
  - düşünmek = to think
  - dizi = TV series
  - kahvaltı yapmak = to have breakfast
examples:
  - <Markete|to the shop|place> <gidip|go and|verb> <ekmek|bread|object> <aldım|I bought|verb>. = I went to the shop and bought bread.
  - <Dizi izleyerek|by watching series|detail> <Türkçe|Turkish|object> <öğrendi|she learned|verb>. = She learned Turkish by watching TV series.
exercises:
  i-went-home-and-slept:
    choice: Eve ___ uyudum. = I went home and slept.
    answer: gidip
    wrong: gitip | gitmeden
    why: A sequence takes *-ip*, which softens the *t* of *git-*.
  i-go-to-work-on-foot:
    choice: İşe ___ gidiyorum. = I go to work on foot.
    answer: yürüyerek
    wrong: yürüyarak | yürümeden
    why: The manner of going takes *-erek*, with *y* after a vowel.
  dont-speak-without-thinking:
    choice: ___ konuşma. = Don't speak without thinking.
    answer: Düşünmeden
    wrong: Düşünerek | Düşünüp
    why: The ending *-meden* means "without doing".
  lets-sit-down-and-talk:
    choice: ___ konuşalım. = Let's sit down and talk.
    answer: Oturup
    wrong: Oturip | Oturup ve
    why: The ending is *-up* after *u* and already means "and".
  child-came-crying:
    gap: Çocuk ___ geldi. = The child came crying. (ağlamak)
    answer: ağlayarak | ağlaya ağlaya
    why: Crying describes how the child came, so it takes *-arak*.
  i-will-phone-ali-and-ask:
    gap: Ali'yi ___ soracağım. = I will phone Ali and ask. (aramak, one word)
    answer: arayıp
    why: The first action takes *-yıp* and borrows the future from the second.
  he-took-my-pen-without-asking:
    gap: Kalemimi ___ aldı. = He took my pen without asking. (sormak)
    answer: sormadan | sormaksızın
    why: The action that did not happen takes *-madan*.
  i-left-without-having-breakfast:
    order: I left without having breakfast.
    answer: Kahvaltı yapmadan çıktım.
    wrong: yapıp
    why: The skipped action takes *-madan* and comes first.
  i-relax-by-listening-to-music:
    order: I relax by listening to music.
    answer: Müzik dinleyerek dinleniyorum.
    wrong: dinlemeden
    why: The method takes *-erek*.
  come-and-look:
    translate: Come and look. (to a friend, two words)
    answer: Gelip bak. | Gel, bak.
    why: Only the last verb needs the command form.
  ali-came-running:
    translate: Ali came running.
    answer: Ali (koşarak/koşa koşa) geldi.
    why: Running is the manner of coming, so it takes *-arak*.
  they-left-without-paying:
    translate: They left without paying.
    answer: (/Onlar) (/hesabı/para/parayı) ödemeden (gittiler/çıktılar/ayrıldılar). | (/Onlar) (ödeme yapmadan/para vermeden) (gittiler/çıktılar/ayrıldılar). | Onlar (/hesabı/para/parayı) ödemeden (gitti/çıktı/ayrıldı).
    why: The form *ödemeden* has no person; the main verb supplies it.
