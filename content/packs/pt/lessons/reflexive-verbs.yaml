title: Reflexive verbs
note: |
  Some verbs come with a pronoun that points back to the subject, like English "enjoy oneself". Dictionaries list them with *-se*: *chamar-se*, *sentir-se*. In Brazil the pronoun normally goes **before** the verb.

  | Person | Pronoun | Sentir-se |
  |---|---|---|
  | *eu* | *me* | *eu me sinto* |
  | *você, ele, ela, a gente* | *se* | *ela se sente* |
  | *nós* | *nos* | *nós nos sentimos* |
  | *vocês, eles, elas* | *se* | *eles se sentem* |

  **Unlike English**, many of these have no "self" in translation: *eu me visto* is "I get dressed" and *eu me chamo Ana* is "my name is Ana".

  With a plural subject or *a gente*, the pronoun can mean "each other": *Eles se conhecem*. When there are two verbs, it sits between them: *Vou me vestir*.

  **Watch out:** the pronoun matches the subject even before an infinitive. And *acordar* (to wake up) and *tomar banho* (to have a shower) need no pronoun.
vocabulary:
  - chamar-se = to be called
  - sentir-se = to feel
  - vestir-se = to get dressed
  - divertir-se = to have fun
  - preocupar-se = to worry
  - encontrar-se = to meet up
  - acordar = to wake up
examples:
  - <Eu|I|subject> <me|myself|object> <chamo|call|verb> <Paulo|Paulo|complement>. = My name is Paulo.
  - <A gente|we|subject> <se|each other|object> <vê|sees|verb> <amanhã|tomorrow|time>. = See you tomorrow.
exercises:
  me-visto:
    choice: Eu ___ visto no quarto. = I get dressed in the bedroom.
    answer: me
    wrong: se | nos
    why: The pronoun that points back to *eu* is *me*.
  se-chama:
    choice: Como você ___ chama? = What is your name?
    answer: se
    wrong: me | seu
    why: Like *ele* and *ela*, *você* takes the reflexive *se*.
  gente-se:
    choice: A gente ___ encontra às oito. = We meet up at eight.
    answer: se
    wrong: nos | me
    why: The subject *a gente* behaves like *ela*, so its pronoun is *se*.
  wake-up:
    choice: How do you say "I wake up early"?
    answer: Eu acordo cedo.
    wrong: Eu se acordo cedo. | Eu me acorda cedo.
    why: The verb *acordar* needs no reflexive pronoun.
  nos-divertimos:
    gap: Nós ___ divertimos muito aqui. = We have a lot of fun here.
    answer: nos
    why: The pronoun for *nós* is *nos*, without the accent.
  se-preocupam:
    gap: Meus pais se ___ muito. = My parents worry a lot. (preocupar-se)
    answer: preocupam
    why: The pronoun *se* stays the same, so only the verb shows the plural.
  preciso-me:
    gap: Eu preciso ___ vestir. = I need to get dressed.
    answer: me
    why: Even before an infinitive, the pronoun matches the subject *eu*.
  not-feel-well:
    order: She does not feel well.
    answer: Ela não se sente bem.
    wrong: me
    why: The pronoun stays next to the verb, and *não* goes before both.
  going-have-fun:
    order: You are all going to have fun.
    answer: Vocês vão se divertir. | Vão se divertir.
    wrong: nos
    why: The pronoun for *vocês* is *se*, placed between the two verbs.
  i-feel-well:
    translate: I feel well. (use sentir-se)
    answer: (Eu) me sinto bem. | (Eu) sinto-me bem. | (Eu) (estou/tô) me sentindo bem.
    why: How you feel is reflexive, and *sentir* has the *eu* form *sinto*.
  know-each-other:
    translate: They know each other.
    answer: (Eles/Elas) (se conhecem/conhecem-se). | (Se conhecem/Conhecem-se). | Eles (/se) conhecem (um ao outro/uns aos outros). | Elas (/se) conhecem (uma à outra/umas às outras).
    why: With a plural subject, *se* can mean "each other".
  he-is-called:
    translate: He is called Bruno.
    answer: Ele (se chama/chama-se/chama) Bruno. | O nome dele é Bruno. | (Se chama/Chama-se) Bruno. | (Seu/O seu) nome é Bruno.
    why: Literally he "calls himself" Bruno, with *se* before the verb.
