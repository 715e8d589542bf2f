title: 'Habits and offers: the aorist'
note: |
  The aorist describes what someone does by nature or habit, and makes promises and polite requests. It takes the personal endings of "to be".

  | Stem | Ending | Example |
  |---|---|---|
  | ends in a vowel | *-r* | *okurum* |
  | one syllable | *-er, -ar* | *içerim, yaparım* |
  | longer | *-ir, -ır, -ur, -ür* | *çalışırım* |

  Thirteen one-syllable stems take the four-way ending instead. The commonest are *alır, bilir, bulur, durur, gelir, görür, kalır, olur* and *verir*.

  The negative is unusual. It is *-mez* or *-maz*, but the *z* vanishes for "I" and "we": *içmem, içmezsin, içmez, içmeyiz, içmezsiniz, içmezler*.

  An aorist question works like English "would you": *Çay içer misiniz?* is an offer, and *Kapıyı açar mısınız?* is a polite request.

  **Watch out:** for something happening right now, use *-iyor*. *Çay içerim* means "I am a tea drinker" or "I'll have tea", not "I am drinking tea".
vocabulary:
  - genellikle = usually
  - her sabah = every morning
  - asla = never
  - erken = early
  - kalkmak = to get up
  - sigara içmek = to smoke
  - getirmek = to bring
  - gazete = newspaper
examples:
  - <Her sabah|every morning|time> <kahve|coffee|object> <içerim|I drink|verb>. = I drink coffee every morning.
  - <Pencereyi|the window|object> <açar|open|verb> <mısınız|would you|question>? = Would you open the window?
exercises:
  my-father-drinks-tea-every-morning:
    choice: Babam her sabah çay ___. = My father drinks tea every morning.
    answer: içer
    wrong: içir | içar
    why: A regular one-syllable stem with a front vowel takes *-er*.
  ali-usually-comes-early:
    choice: Ali genellikle erken ___. = Ali usually comes early.
    answer: gelir
    wrong: geler | gelar
    why: The stem *gel-* is one of the thirteen that take *-ir*.
  i-dont-eat-meat:
    choice: Ben et ___. = I don't eat meat.
    answer: yemem
    wrong: yemezim | yemez
    why: The "I" negative has no *z*.
  would-you-bring-some-water:
    choice: Su ___ misiniz? = Would you bring some water?
    answer: getirir
    wrong: getirer | getirin
    why: A stem of two syllables takes *-ir*, and the question makes it a request.
  my-mother-reads-newspaper-every-day:
    gap: Annem her gün gazete ___. = My mother reads a newspaper every day. (okumak, aorist)
    answer: okur
    why: A vowel stem adds only *-r*.
  ayse-doesnt-smoke:
    gap: Ayşe sigara ___. = Ayşe doesn't smoke. (aorist)
    answer: içmez | kullanmaz
    why: The negative for "he" or "she" is *-mez*.
  we-get-up-early:
    gap: Biz erken ___. = We get up early. (kalkmak, aorist)
    answer: kalkarız
    why: The one-syllable stem takes *-ar*, then *-ız* for "we".
  would-you-help-me:
    order: Would you help me? (polite)
    answer: (Bana) yardım eder misiniz? | Yardım eder misiniz bana?
    wrong: beni
    why: The aorist of *etmek* is *eder*, and the person helped is in the dative.
  i-will-never-forget-you:
    order: I will never forget you.
    answer: Seni asla unutmam. | Asla seni unutmam. | Asla unutmam seni.
    wrong: unutmaz
    why: The aorist makes a promise, and its "I" negative is *-mam*.
  would-you-close-door:
    translate: Would you close the door? (polite, aorist)
    answer: (/Siz/Lütfen) kapıyı (kapatır mısınız/kapar mısınız/kapatabilir misiniz)? | Kapıyı (kapatır mısınız/kapar mısınız/kapatabilir misiniz), lütfen?
    why: An aorist question is softer than the command *kapatın*.
  i-dont-drink-coffee:
    translate: I don't drink coffee. (aorist)
    answer: (/Ben) kahve içmem.
    why: A settled habit takes the aorist, with *-mem* for "I don't".
  would-you-like-tea:
    translate: Would you like tea? (to a friend, aorist of istemek)
    answer: (/Sen) (/bir/biraz) çay (/içmek) ister misin?
    why: An offer is an aorist question.
