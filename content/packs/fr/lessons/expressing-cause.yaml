title: Giving reasons
note: |
  *Parce que* answers the question "why?". French has several other ways to give a reason, each with its own job.

  | Word | Use | Followed by |
  |---|---|---|
  | *comme* | "as", opening the sentence | a clause |
  | *puisque* | "since", a reason you both know | a clause |
  | *car* | "for", mainly in writing, after what it explains | a clause |
  | *à cause de* | "because of", bad or neutral | a noun |
  | *grâce à* | "thanks to", good | a noun |
  | *en raison de* | "owing to", in announcements | a noun |

  The final *de* and *à* contract as usual, and a pronoun after them is stressed: *à cause du bruit*, *grâce à toi*.

  To give the result instead of the reason, use *donc* or *alors*, "so".

  **Watch out:** English "since" can be about time or cause. *Depuis* is only about time. For a reason, use *puisque*.
tip: In a station announcement, *en raison d'un mouvement social* means that there is a strike. The everyday word is *une grève*.
vocabulary:
  - comme = as
  - puisque = since (reason)
  - car = for, because
  - à cause de = because of
  - grâce à = thanks to
  - en raison de = owing to
  - donc = so
  - la pluie = rain
  - une grève = a strike
  - l'aide = help (feminine)
  - un conseil = a piece of advice
examples:
  - <Comme|as|connector> <il|it|subject> <pleuvait|was raining|verb>, <j'|I|subject><ai pris|took|verb> <le bus|the bus|object>. = As it was raining, I took the bus.
  - <J'|I|subject><ai réussi|succeeded|verb> <grâce à toi|thanks to you|detail>. = I succeeded thanks to you.
exercises:
  because-of-strike:
    choice: Je suis en retard ___ la grève. = I am late because of the strike.
    answer: à cause de
    wrong: parce que | grâce à
    why: A noun follows and the result is unwelcome, so use *à cause de*.
  thanks-to-help:
    choice: Nous avons fini ___ votre aide. = We finished thanks to your help.
    answer: grâce à
    wrong: merci à | car
    why: A helpful cause takes *grâce à*. The word *merci* is only for thanking someone.
  since-you-are-here:
    choice: ___ tu es là, aide-moi. = Since you are here, help me.
    answer: Puisque
    wrong: Depuis | À cause de
    why: The reason is obvious to you both, which is the job of *puisque*.
  as-she-was-ill:
    choice: ___ elle était malade, elle est restée chez elle. = As she was ill, she stayed at home.
    answer: Comme
    wrong: Car | Donc
    why: A reason placed before the main clause opens with *comme*.
  noise:
    gap: Je dors mal à cause ___ bruit. = I sleep badly because of the noise.
    answer: du
    why: The *de* of *à cause de* merges with *le*.
  advice:
    gap: Il a trouvé un travail grâce ___ conseils de Léa. = He found a job thanks to Léa's advice.
    answer: aux
    why: The *à* of *grâce à* merges with *les*.
  owing-to-snow:
    gap: Le vol est annulé en ___ de la neige. = The flight is cancelled owing to the snow.
    answer: raison
    why: Official announcements give causes with *en raison de*.
  so-took-taxi:
    order: It was late, so I took a taxi.
    answer: Il était tard, donc j'ai pris un taxi. | Il était tard, j'ai donc pris un taxi.
    wrong: depuis
    why: The taxi is the result, so it follows *donc*.
  left-because-of-him:
    order: She left because of him.
    answer: Elle est partie à cause de lui. | À cause de lui, elle est partie.
    wrong: il
    why: The phrase ends in a preposition, so the pronoun is stressed.
  thanks-to-you:
    translate: It's thanks to you. (to a friend)
    answer: C'est grâce à toi.
    why: Credit is given with *grâce à* and a stressed pronoun.
  cancelled-rain:
    translate: The match is cancelled because of the rain.
    answer: Le match (est/a été) annulé (à cause/en raison) de la pluie. | (À cause/En raison) de la pluie, le match (est/a été) annulé.
    why: The cause is a noun, so *parce que* cannot be used.
  staying-because-raining:
    translate: I am staying because it is raining.
    answer: Je reste (parce qu'il/car il/puisqu'il) pleut.
    why: The reason is a full clause, so it follows *parce que* or *car*.
