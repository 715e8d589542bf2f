title: More verbs that work like “gustar”
note: |
  A whole family of verbs follows the pattern of *gustar*. The thing that causes the feeling is the subject, and the person who feels it is *me, te, le, nos* or *les*.

  | Verb | Example | English |
  |---|---|---|
  | *encantar* | *Me encanta bailar.* | I love dancing. |
  | *interesar* | *Le interesa el arte.* | She is interested in art. |
  | *doler* | *Me duelen los pies.* | My feet hurt. |
  | *molestar* | *Nos molesta el ruido.* | The noise bothers us. |
  | *faltar* | *Me falta un boleto.* | I am one ticket short. |

  The verb is singular for one thing or an activity and plural for several things. *Doler* changes *o* to *ue*, and the part of the body takes an article instead of a possessive.

  To agree with someone, say *A mí también*, "Me too".

  **Watch out:** *encantar* is already as strong as it can be, so do not add *mucho* to it.
vocabulary:
  - encantar = to delight
  - interesar = to interest
  - doler = to hurt (o to ue)
  - molestar = to bother
  - faltar = to be missing
  - la cabeza = the head
  - el pie = the foot
  - el ojo = the eye
  - el ruido = the noise
  - la historia = the history, the story
examples:
  - <Me|to me|recipient> <duele|hurts|verb> <la cabeza|the head|subject>. = I have a headache.
  - <A mis hijos|to my children|recipient> <les|to them|recipient> <encantan|are delightful|verb> <los animales|the animals|subject>. = My children love animals.
exercises:
  eyes-hurt:
    choice: Me ___ los ojos. = My eyes hurt.
    answer: duelen
    wrong: duele | duelo
    why: The eyes are the subject, so the verb is plural.
  love-travel:
    choice: Nos ___ viajar. = We love travelling.
    answer: encanta
    wrong: encantamos | encantan
    why: The subject is the activity *viajar*, which counts as singular.
  luis-history:
    choice: A Luis ___ interesa la historia. = Luis is interested in history.
    answer: le
    wrong: se | les
    why: The one person who feels the interest is *le*.
  me-too:
    choice: A friend says "Me encanta el chocolate". How do you say "Me too"?
    answer: A mí también.
    wrong: Me también. | Mí también.
    why: The reply is short for *a mí también me encanta*.
  two-chairs:
    gap: Nos ___ dos sillas. = We are two chairs short. (faltar)
    answer: faltan
    why: The two missing chairs are the subject.
  music-bother:
    gap: ¿Te ___ la música? = Is the music bothering you? (molestar)
    answer: molesta | está molestando
    why: The verb agrees with singular *la música*, not with *te*.
  parents-love:
    gap: A mis padres ___ encanta esta playa. = My parents love this beach.
    answer: les
    why: Two people feel it, so use *les*; the verb matches the one beach.
  ana-feet:
    order: Ana's feet hurt.
    answer: A Ana le duelen los pies. | Le duelen los pies a Ana.
    wrong: duele
    why: Ana is marked with *a* and *le*, and plural *los pies* controls the verb.
  not-interested:
    order: I am not interested in museums.
    answer: No me interesan los museos. | Los museos no me interesan.
    wrong: intereso
    why: Literally, the museums do not interest you.
  head-hurts:
    translate: My head hurts.
    answer: (/A mí) me duele la cabeza. | Tengo dolor de cabeza. | La cabeza me duele.
    why: The pronoun *me* shows whose head it is, so *cabeza* takes *la*.
  love-tacos:
    translate: I love tacos. (use encantar)
    answer: (/A mí) me encantan los tacos. | Los tacos me encantan.
    why: Plural *los tacos* makes the verb *encantan*.
  noise-bothers:
    translate: The noise bothers us.
    answer: Nos molesta el ruido. | El ruido nos molesta. | A (nosotros/nosotras) nos molesta el ruido.
    why: The noise is the subject, and it usually follows the verb.
