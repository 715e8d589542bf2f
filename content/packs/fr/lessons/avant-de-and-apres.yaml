title: Before, after and without doing
note: |
  Where English follows a preposition with "-ing", French nearly always uses an infinitive. The person doing it must be the subject of the main verb.

  | French | English |
  |---|---|
  | *avant de partir* | before leaving |
  | *sans payer* | without paying |
  | *au lieu de travailler* | instead of working |
  | *après avoir mangé* | after eating |
  | *après être sorti* | after going out |

  *Après* is the odd one out. Because that action is already complete, it needs the past infinitive: *avoir* or *être* plus the participle. The helper and the agreement are those of the passé composé: *Après être rentrée, elle a dîné*.

  A reflexive pronoun matches the subject: *avant de me coucher*, *après m'être levé*.

  **Watch out:** *avant* takes *de* before a verb, but not before a noun: *avant de dîner*, *avant le dîner*. *Après* and *sans* never take *de*.
vocabulary:
  - avant de = before (doing)
  - après = after
  - au lieu de = instead of
  - dîner = to have dinner
  - signer = to sign
  - réfléchir = to think, to reflect
  - le contrat = the contract
  - au revoir = goodbye
examples:
  - <Lisez|read|verb> <le contrat|the contract|object> <avant de signer|before to sign|time>. = Read the contract before signing.
  - <Après avoir dîné|after to have dined|time>, <nous|we|subject> <sommes sortis|went out|verb>. = After having dinner, we went out.
exercises:
  before-answering:
    choice: Réfléchis ___ répondre. = Think before answering.
    answer: avant de
    wrong: avant | devant
    why: Before an infinitive, *avant* needs *de*.
  after-finishing:
    choice: Après ___, il est rentré. = After finishing, he went home.
    answer: avoir fini
    wrong: finir | finissant
    why: The preposition *après* requires the past infinitive.
  after-arriving:
    choice: Après ___ arrivée, elle m'a appelé. = After arriving, she called me.
    answer: être
    wrong: avoir | est
    why: The verb *arriver* takes *être* in every compound form.
  without-paying:
    choice: Ils sont partis sans ___. = They left without paying.
    answer: payer
    wrong: payant | de payer
    why: The preposition *sans* takes a plain infinitive.
  instead-of-working:
    gap: Il dort au lieu ___ travailler. = He is sleeping instead of working.
    answer: de
    why: The phrase *au lieu* links to its infinitive with *de*.
  after-reading:
    gap: Après ___ le livre, j'ai vu le film. = After reading the book, I saw the film.
    answer: avoir lu
    why: The reading is complete, so use *avoir* and the participle of *lire*.
  before-bed:
    gap: Je prends un thé avant de ___ coucher. = I have a tea before going to bed.
    answer: me
    why: The reflexive pronoun matches the subject *je*.
  without-goodbye:
    order: She left without saying goodbye.
    answer: Elle est partie sans dire au revoir.
    wrong: de
    why: English "saying" becomes the infinitive *dire* after *sans*.
  after-resting:
    order: He went out after resting.
    answer: Il est sorti après s'être reposé. | Après s'être reposé, il est sorti.
    wrong: avoir
    why: A reflexive verb forms its past infinitive with *être*.
  call-before-leaving:
    translate: Call me before leaving. (to a friend)
    answer: (Appelle-moi/Téléphone-moi) avant de partir. | Avant de partir, (appelle-moi/téléphone-moi).
    why: The same person calls and leaves, so use *avant de* and the infinitive.
  slept-after-eating:
    translate: After eating, I slept.
    answer: Après avoir mangé, j'ai dormi. | J'ai dormi après avoir mangé.
    why: French says "after having eaten".
  speaks-without-thinking:
    translate: He speaks without thinking.
    answer: Il parle sans (réfléchir/penser).
    why: No *de* comes between *sans* and the infinitive.
