title: “Moi”, “toi” and the stressed pronouns
note: |
  Pronouns such as *je* and *me* only work next to a verb. Everywhere else, French uses a stressed pronoun.

  | Singular | Plural |
  |---|---|
  | *moi* (me) | *nous* (us) |
  | *toi* (you) | *vous* (you) |
  | *lui* (him) | *eux* (them, masculine or mixed) |
  | *elle* (her) | *elles* (them, feminine) |

  You need one after a preposition: *avec moi*, *pour toi*, *chez eux*. You also need one after *c'est*, after *que* in a comparison, and when there is no verb: *C'est lui*, *plus grand que toi*, *Moi aussi*. To agree with a negative, say *Moi non plus*.

  A double subject uses them too: *Paul et moi, nous partons*.

  **Unlike English**, French cannot emphasise "I" by saying it louder. It adds the stressed pronoun in front: *Moi, je préfère le thé*.

  **Watch out:** as a stressed pronoun, *lui* means only "him". "With her" is *avec elle*.
vocabulary:
  - moi = me
  - toi = you
  - eux = them
  - avec = with
  - pour = for
  - sans = without
  - moi aussi = me too
  - moi non plus = me neither
examples:
  - <Ce cadeau|this present|subject> <est|is|verb> <pour toi|for you|recipient>. = This present is for you.
  - <Moi|me|topic>, <je|I|subject> <préfère|prefer|verb> <le thé|the tea|object>. = Personally, I prefer tea.
exercises:
  with-me:
    choice: Tu danses avec ___ ? = Will you dance with me?
    answer: moi
    wrong: me | je
    why: After the preposition *avec*, only a stressed pronoun will do.
  at-their-place:
    choice: Mes parents sont chez ___. = My parents are at home.
    answer: eux
    wrong: ils | leur
    why: The stressed form of *ils* is *eux*.
  for-her:
    choice: Ces fleurs sont pour ___. = These flowers are for her.
    answer: elle
    wrong: lui | la
    why: After a preposition, a woman is *elle*, since *lui* would mean "him".
  me-neither:
    choice: Je n'ai pas faim. ___. = I'm not hungry. Me neither.
    answer: Moi non plus
    wrong: Moi aussi | Je non plus
    why: Agreeing with a negative takes *non plus* after the stressed pronoun.
  and-you:
    gap: Je vais bien, et ___ ? = I am well, and you? (to a friend)
    answer: toi
    why: There is no verb after *et*, so *tu* becomes *toi*.
  taller-than-him:
    gap: Elle est plus grande que ___. = She is taller than him.
    answer: lui
    why: The *que* of a comparison is followed by a stressed pronoun.
  paul-and-i:
    gap: Paul et ___, nous partons demain. = Paul and I are leaving tomorrow.
    answer: moi
    why: The pronoun *je* cannot be joined to a name with *et*.
  leave-without-them:
    order: We can't leave without them.
    answer: Nous ne pouvons pas partir sans eux. | Sans eux, nous ne pouvons pas partir.
    wrong: les
    why: The preposition *sans* takes stressed *eux*.
  stay-home:
    order: I am staying at home.
    answer: Je reste chez moi.
    wrong: me
    why: Your own home is *chez* plus the stressed pronoun for yourself.
  its-me:
    translate: It's me.
    answer: C'est moi.
    why: After *c'est*, the pronoun takes its stressed form.
  work-with-him:
    translate: I work with him.
    answer: Je travaille avec lui.
    why: A stressed pronoun stays after its preposition instead of moving before the verb.
  younger-than-me:
    translate: He is younger than me.
    answer: Il est (plus jeune/moins âgé) que moi.
    why: The comparison ends with *que* and stressed *moi*.
