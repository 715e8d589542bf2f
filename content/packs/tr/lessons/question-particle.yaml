title: Yes or no questions with “mi”
note: |
  To ask a yes or no question, add the particle *mi*. It is written as a separate word, but it follows four-way harmony with the word before it.

  | Last vowel | Particle | Example |
  |---|---|---|
  | *e, i* | *mi* | *Güzel mi?* Is it nice? |
  | *a, ı* | *mı* | *Sıcak mı?* Is it hot? |
  | *o, u* | *mu* | *Zor mu?* Is it hard? |
  | *ö, ü* | *mü* | *Büyük mü?* Is it big? |

  The endings for "I", "you" and "we" move onto the particle: *Hazır mıyım? Hazır mısın? Hazır mıyız? Hazır mısınız?* Answer with *evet*, "yes", or *hayır*, "no".

  **Unlike English**, the word order does not change, and a rising voice alone does not make a question.

  **Watch out:** leave *mi* out when you ask with a question word such as *ne* (what), *kim* (who) or *nasıl* (how): *Bu ne?*
tip: An upward nod with raised eyebrows, often with a click of the tongue, means "no" in Turkey. Visitors easily mistake it for a yes.
vocabulary:
  - evet = yes
  - hayır = no
  - ne = what
  - kim = who
  - nasıl = how
  - taze = fresh
examples:
  - <Çay|the tea|subject> <taze|fresh|complement> <mi|yes or no|question>? = Is the tea fresh?
  - <Hazır|ready|complement> <mısınız|are you|question>? = Are you ready?
exercises:
  is-coffee-hot:
    choice: Kahve sıcak ___? = Is the coffee hot?
    answer: mı
    wrong: mi | mu
    why: After *a*, the particle has a dotless *ı*.
  is-this-milk:
    choice: Bu süt ___? = Is this milk?
    answer: mü
    wrong: mu | mi
    why: The particle copies the *ü* of *süt*.
  are-you-tired:
    choice: Choose "Are you tired?"
    answer: Yorgun musun?
    wrong: Yorgunsun mu? | Yorgun misin?
    why: The personal ending follows the particle, and both harmonise with *u*.
  what-is-this:
    choice: Choose "What is this?"
    answer: Bu ne?
    wrong: Bu ne mü? | Bu kim?
    why: The question word *ne* needs no particle.
  is-turkish-difficult:
    gap: Türkçe zor ___? = Is Turkish difficult?
    answer: mu
    why: After *o*, four-way harmony gives *u*.
  are-you-hungry:
    gap: Sen aç ___? = Are you hungry?
    answer: mısın
    why: The particle *mı* carries the ending for *sen*.
  are-you-teacher:
    gap: Siz öğretmen ___? = Are you a teacher?
    answer: misiniz
    why: After *e* the particle is *mi*, followed by *-siniz*.
  is-room-big:
    order: Is the room big?
    answer: Oda büyük mü? | Büyük mü oda?
    wrong: mı
    why: The particle follows the adjective in question and copies its *ü*.
  are-you-doctor:
    order: Are you a doctor? (polite)
    answer: (Siz) doktor musunuz? | Doktor musunuz siz?
    wrong: doktorsunuz
    why: In a question the *siz* ending leaves the noun and joins *mu*.
  are-we-ready:
    translate: Are we ready?
    answer: (Biz) hazır mıyız?
    why: A *y* joins the particle *mı* to the ending *-ız*.
  is-water-cold:
    translate: Is the water cold?
    answer: Su soğuk mu?
    why: Keep the order of the statement and add *mu* after *soğuk*.
  are-you-student:
    translate: Are you a student? (to a friend)
    answer: (Sen) (/bir) öğrenci misin?
    why: The friendly ending *-sin* goes on the particle *mi*.
