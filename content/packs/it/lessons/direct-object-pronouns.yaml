title: Him, her, it and them
note: |
  A direct object pronoun replaces the person or thing that the verb acts on. **Unlike English**, it goes before the verb: *Lo conosco*, "I know him". There is no separate word for "it", so choose *lo* or *la* by the noun's gender.

  | Person | Singular | Plural |
  |---|---|---|
  | me, us | *mi* | *ci* |
  | you | *ti*, polite *La* | *vi* |
  | masculine | *lo* | *li* |
  | feminine | *la* | *le* |

  *Non* comes before the pronoun. With *volere*, *potere* or *dovere*, the pronoun goes first or joins the infinitive: *lo voglio vedere* or *voglio vederlo*.

  **Watch out:** in the *passato prossimo*, the participle agrees with *lo*, *la*, *li* and *le*. The two singular pronouns shorten to *l'*, so only the ending shows the gender: *l'ho visto* is "I saw him" and *l'ho vista* is "I saw her". The plurals never shorten: *li ho visti*.
vocabulary:
  - chiamare = to call
  - aiutare = to help
  - invitare = to invite
  - trovare = to find
  - amare = to love
  - stasera = this evening
examples:
  - <Non|not|negation> <lo|him|object> <conosco|I know|verb>. = I don't know him.
  - <Ti|you|object> <chiamo|I call|verb> <stasera|this evening|time>. = I'll call you this evening.
exercises:
  coffee-it:
    choice: Il caffè? ___ prendo con lo zucchero. = Coffee? I take it with sugar.
    answer: Lo
    wrong: La | Il
    why: The pronoun stands for masculine *il caffè*.
  keys-them:
    choice: Le chiavi? Non ___ trovo. = The keys? I can't find them.
    answer: le
    wrong: li | la
    why: The noun *chiavi* is feminine plural, despite its *-i*.
  know-her:
    choice: I know her.
    answer: La conosco.
    wrong: Conosco la. | Le conosco.
    why: The pronoun for "her" is *la*, and it precedes the verb.
  saw-anna:
    choice: Anna? L'ho ___ ieri. = Anna? I saw her yesterday.
    answer: vista
    wrong: visto | viste
    why: Here *l'* stands for *la*, so the participle is feminine.
  tickets-them:
    gap: I biglietti? ___ compro domani. = The tickets? I'm buying them tomorrow.
    answer: Li
    why: Masculine plural *biglietti* is replaced by *li*.
  invites-us:
    gap: Marco ___ invita spesso. = Marco often invites us.
    answer: ci
    why: Before the verb, "us" is *ci* rather than *noi*.
  bought-apples:
    gap: Le mele? Le ho ___ stamattina. = The apples? I bought them this morning. (comprare)
    answer: comprate
    why: The participle agrees with the feminine plural pronoun *le*.
  dont-see-them:
    order: We don't see them often.
    answer: Non li vediamo spesso.
    wrong: gli
    why: The pronoun sits between *non* and the verb.
  mother-calls:
    order: My mother calls me every day.
    answer: Mia madre mi chiama ogni giorno. | Ogni giorno mia madre mi chiama. | Ogni giorno mi chiama mia madre. | Mia madre ogni giorno mi chiama.
    wrong: io
    why: The object *mi* goes directly before *chiama*.
  love-you:
    translate: I love you. (to your partner)
    answer: (/Io) ti amo.
    why: The object *ti* comes first, and the ending of *amo* means "I".
  help-me:
    translate: Can you help me? (to a friend)
    answer: (/Tu) (puoi aiutarmi/mi puoi aiutare/mi aiuti)?
    why: The pronoun joins the infinitive or goes before *puoi*.
  invited-him:
    translate: I invited him.
    answer: (/Io) (l'ho/lo ho) invitato. | L'ho invitato io. | (/Io) ho invitato lui.
    why: The pronoun *lo* shortens before *ho*, and the participle stays masculine.
