title: Verbs like “attendre”
note: |
  Many verbs in *-dre* share one regular pattern, though *prendre* and verbs in *-indre* do not. Remove the final *-re* and add these endings, shown on *attendre*, "to wait".

  | Person | Ending | Attendre |
  |---|---|---|
  | *je, tu* | *-s* | *attends* |
  | *il, elle, on* | none | *attend* |
  | *nous* | *-ons* | *attendons* |
  | *vous* | *-ez* | *attendez* |
  | *ils, elles* | *-ent* | *attendent* |

  The same pattern gives you *vendre* "to sell", *entendre* "to hear", *perdre* "to lose", *répondre* "to answer" and *descendre* "to go down, to get off".

  The *d* is silent in the singular and sounded in the plural, which is how you tell *il vend* from *ils vendent*.

  **Unlike English**, *attendre* needs no word for "for": *J'attends le bus*. *Répondre*, however, needs *à*: *Je réponds à la question*.

  **Watch out:** *attendre* never means "to attend", and the *il* form adds no *-t* after its *d*.
vocabulary:
  - attendre = to wait for
  - vendre = to sell
  - entendre = to hear
  - perdre = to lose
  - répondre à = to answer
  - descendre = to go down, to get off
  - le téléphone = the phone
  - souvent = often
  - un message = a message
examples:
  - <J'|I|subject><attends|wait for|verb> <le bus|the bus|object>. = I am waiting for the bus.
  - <Elle|she|subject> <répond|answers|verb> <à la question|to the question|object>. = She answers the question.
exercises:
  he-sells:
    choice: Il ___ sa voiture. = He is selling his car.
    answer: vend
    wrong: vends | vende
    why: The *il* form is the bare stem, with no ending.
  wait-for-train:
    choice: Nous attendons ___ train. = We are waiting for the train.
    answer: le
    wrong: pour le | au
    why: The verb *attendre* already contains "for", so the object follows directly.
  answer-phone:
    choice: Elle répond ___ téléphone. = She answers the phone.
    answer: au
    wrong: le | du
    why: The verb is *répondre à*, and *à* merges with *le*.
  you-lose:
    choice: Tu ___ souvent tes clés. = You often lose your keys.
    answer: perds
    wrong: perdes | perd
    why: With *tu*, add just *-s* to the stem *perd-*.
  you-get-off:
    gap: Vous ___ ici ? = Are you getting off here? (descendre)
    answer: descendez
    why: Remove *-re* and add the usual *-ez* for *vous*.
  they-sell:
    gap: Ils ___ du fromage. = They sell cheese.
    answer: vendent
    why: The plural ending *-ent* is silent, but it makes the *d* heard.
  we-hear:
    gap: Nous ___ de la musique. = We hear music.
    answer: entendons
    why: Hearing is *entendre*, whose stem takes *-ons* after *nous*.
  not-answer-messages:
    order: He doesn't answer my messages.
    answer: Il ne répond pas à mes messages.
    wrong: réponds
    why: The *à* of *répondre à* stays, and comes after *pas*.
  parents-wait:
    order: My parents are waiting for a taxi.
    answer: Mes parents attendent un taxi.
    wrong: pour
    why: No preposition comes between *attendent* and the thing awaited.
  wait-for-sister:
    translate: I am waiting for my sister.
    answer: J'attends ma sœur.
    why: The *je* form ends in *-ds*, and "for" is not translated.
  she-sells-house:
    translate: She is selling her house.
    answer: Elle vend sa maison.
    why: With *elle*, *vendre* stops at the *d*.
  hear-noise:
    translate: I hear a noise.
    answer: J'entends (un/du) bruit.
    why: The verb starts with a vowel, so *je* shortens before *entends*.
