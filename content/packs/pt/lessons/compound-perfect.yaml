title: What has been happening lately
note: |
  The present of *ter* plus a past participle describes something that has been **repeating or continuing lately**: *Tenho trabalhado muito*, "I have been working a lot".

  | Verb | Participle |
  |---|---|
  | *-ar* verbs | *-ado*: *falado* |
  | *-er* and *-ir* verbs | *-ido*: *comido, dormido, ido* |
  | *fazer, dizer* | *feito, dito* |
  | *ver, vir* | *visto, vindo* |
  | *escrever, abrir* | *escrito, aberto* |

  Only *ter* changes; after it the participle always ends in *-o*. Typical companions are *ultimamente* and *nos últimos dias*.

  **Watch out:** this tense looks exactly like the English present perfect, but it cannot describe a single finished event. "I have lost my key" is the preterite, *Perdi a chave*. *Tenho perdido a chave* would mean that you keep losing it. Experiences take the preterite too: "Have you ever seen this film?" is *Você já viu esse filme?* As a test, see whether "lately" fits the English sentence.
vocabulary:
  - ultimamente = lately
  - nos últimos dias = in the last few days
  - pensar em = to think about
  - correr = to run
  - o passaporte = the passport
  - mal = badly
examples:
  - <Eu|I|subject> <tenho dormido|have been sleeping|verb> <mal|badly|detail> <ultimamente|lately|time>. = I have been sleeping badly lately.
  - <O que|what|question> <você|you|subject> <tem feito|have been doing|verb>? = What have you been up to?
exercises:
  raining-lately:
    choice: Tem ___ muito nos últimos dias. = It has been raining a lot in the last few days.
    answer: chovido
    wrong: chovendo | chovado
    why: After *ter* comes the participle, which ends in *-ido* for an *-er* verb.
  single-loss:
    choice: Eu ___ o meu passaporte! = I have lost my passport!
    answer: perdi
    wrong: tenho perdido | tenho perdendo
    why: This happened once, so it takes the preterite despite the English "have".
  no-agreement:
    choice: Elas têm ___ muito. = They have been travelling a lot.
    answer: viajado
    wrong: viajadas | viajando
    why: After *ter*, the participle does not agree with the subject.
  ever-been:
    choice: How do you ask "Have you ever been to Rio?"
    answer: Você já foi ao Rio?
    wrong: Você tem ido ao Rio? | Você tem foi ao Rio?
    why: An experience is *já* plus the preterite; *tem ido* asks about repeated recent trips.
  visto:
    gap: Você tem ___ a Ana? = Have you been seeing Ana around? (ver)
    answer: visto
    why: The verb *ver* has the irregular participle *visto*.
  temos-corrido:
    gap: Nós ___ corrido no parque. = We have been running in the park.
    answer: temos
    why: The person shows on *ter*, which is in the present.
  escrito:
    gap: Ela não tem ___ ultimamente. = She has not been writing lately. (escrever)
    answer: escrito
    why: The participle of *escrever* is irregular and keeps its *-o* with *ela*.
  thinking-of-you:
    order: I have been thinking about you.
    answer: Tenho pensado em você.
    wrong: pensando
    why: Recurring recent thoughts take *tenho* plus the participle, with no word for "been".
  not-coming:
    order: He has not been coming to class.
    answer: Ele não tem vindo à aula.
    wrong: visto
    why: The participle of *vir* is *vindo*, and *não* goes before *tem*.
  studying-a-lot:
    translate: I have been studying a lot. (use ter)
    answer: (Eu) tenho estudado (muito/bastante).
    why: A recent habit is *tenho* with the participle in *-ado*.
  eating-at-home:
    translate: We have been eating at home. (use ter)
    answer: (Nós temos/Temos/A gente tem) comido em casa.
    why: The meals have been repeating up to now, so use *ter* plus *comido*.
  already-seen:
    translate: I have already seen this film.
    answer: (Eu) já (vi/assisti/assisti a) (esse/este) filme.
    why: One completed viewing takes *já* and the preterite, not *tenho visto*.
