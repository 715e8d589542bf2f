title: Spelling changes in “-er” verbs
note: |
  Some *-er* verbs keep the regular endings but adjust their stem so that the spelling matches the sound.

  The first kind changes before a silent ending, which means every form except *nous* and *vous*.

  | Infinitive | Silent ending | Sounded ending |
  |---|---|---|
  | *acheter* | *j'achète* | *nous achetons* |
  | *préférer* | *je préfère* | *nous préférons* |
  | *appeler* | *j'appelle* | *nous appelons* |
  | *envoyer* | *j'envoie* | *nous envoyons* |

  Both the grave accent and the doubled consonant give the open "e" of "bed". *Espérer* and *répéter* follow *préférer*, and *nettoyer* follows *envoyer*.

  The second kind changes only with *nous*. A *g* or *c* would turn hard before *o*, so verbs in *-ger* keep an *e* and verbs in *-cer* take a cedilla: *nous mangeons*, *nous commençons*.

  **Watch out:** the *-ent* of *ils* is silent, so that form changes along with the singular: *ils achètent*, *ils appellent*.
vocabulary:
  - acheter = to buy
  - préférer = to prefer
  - appeler = to call
  - envoyer = to send
  - espérer = to hope
  - répéter = to repeat
  - nettoyer = to clean
  - commencer = to begin
  - une fleur = a flower
  - la cuisine = the kitchen
  - ensemble = together
examples:
  - <J'|I|subject><achète|buy|verb> <des fleurs|some flowers|object>. = I am buying flowers.
  - <Nous|we|subject> <mangeons|eat|verb> <ensemble|together|detail>. = We eat together.
exercises:
  she-prefers:
    choice: Elle ___ le thé. = She prefers tea.
    answer: préfère
    wrong: préfére | prèfere
    why: Only the last *é* of the stem turns into *è* before a silent ending.
  we-travel:
    choice: Nous ___ souvent. = We often travel.
    answer: voyageons
    wrong: voyagons | voyagez
    why: The *e* stays to keep the *g* soft before *-ons*.
  you-buy:
    choice: Vous ___ du pain ? = Are you buying bread?
    answer: achetez
    wrong: achètez | achettez
    why: The ending *-ez* is sounded, so the stem needs no accent.
  they-call:
    choice: Ils ___ un taxi. = They are calling a taxi.
    answer: appellent
    wrong: appelent | appèlent
    why: Before the silent *-ent*, *appeler* doubles its *l*.
  we-begin:
    gap: Nous ___ demain. = We begin tomorrow. (commencer)
    answer: commençons
    why: Without the cedilla, the *c* would sound like "k" before *o*.
  he-cleans:
    gap: Il ___ la cuisine. = He is cleaning the kitchen. (nettoyer)
    answer: nettoie
    why: In verbs ending in *-oyer*, *y* becomes *i* before a silent *e*.
  you-repeat:
    gap: Tu ___ la question. = You repeat the question. (répéter)
    answer: répètes
    why: The ending *-es* is silent, so the second *é* opens to *è*.
  we-call-doctor:
    order: We are calling the doctor.
    answer: Nous appelons le médecin.
    wrong: appellent
    why: The sounded ending *-ons* leaves the stem with a single *l*.
  parents-buy-house:
    order: My parents are buying a house.
    answer: Mes parents achètent une maison.
    wrong: achetez
    why: The plural *-ent* is silent, so the stem takes *è*.
  send-message:
    translate: I am sending a message.
    answer: J'envoie un message.
    why: The *y* of *envoyer* turns into *i* with *je*.
  she-buys-cheese:
    translate: She is buying some cheese.
    answer: Elle achète du fromage.
    why: A silent ending follows, so *acheter* gains a grave accent.
  prefer-coffee:
    translate: I prefer coffee.
    answer: Je préfère le café. | J'aime mieux le café.
    why: The accents lean towards each other in *préfère*, and a liking takes *le*.
