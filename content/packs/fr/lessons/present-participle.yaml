title: The present participle in writing
note: |
  Without *en*, the form in *-ant* is the present participle. It belongs mainly to written French, where it shortens a clause.

  | Replaces | Example |
  |---|---|
  | A clause with *qui* | *un employé parlant anglais* |
  | A reason | *Étant malade, elle est restée chez elle.* |
  | An earlier action | *Ayant fini, il est parti.* |

  For an earlier action, use *ayant* or *étant* with the past participle. The participle can even have its own subject: *Le magasin étant fermé, nous sommes rentrés*.

  As a verb, often with an object, it never agrees. Many of these forms also serve as adjectives, and then they do. Compare *des histoires amusant les enfants* with *des histoires amusantes*. A few adjectives are spelt differently: *fatiguant* is the verb and *fatigant* the adjective.

  **Watch out:** this form never makes a tense with *être*, and it cannot be a subject. "Travelling is expensive" takes the infinitive: *Voyager coûte cher*.
tip: French job applications usually include a formal *lettre de motivation*, where openings such as *Ayant travaillé cinq ans dans ce domaine* are quite at home.
vocabulary:
  - un employé = an employee
  - un candidat = an applicant
  - un voyageur = a traveller
  - posséder = to own, to hold
  - amusant = amusing
  - fatigant = tiring
  - concernant = concerning
  - le début = the beginning
examples:
  - <Nous|we|subject> <cherchons|look for|verb> <un employé|an employee|object> <parlant allemand|speaking German|detail>. = We are looking for an employee who speaks German.
  - <Ayant perdu ses clés|having lost her keys|detail>, <elle|she|subject> <a appelé|called|verb> <son voisin|her neighbour|object>. = Having lost her keys, she called her neighbour.
exercises:
  people-living:
    choice: Les personnes ___ ce quartier sont invitées. = People living in this neighbourhood are invited.
    answer: habitant
    wrong: habitantes | en habitant
    why: The form replaces *qui habitent* and has an object, so it does not agree.
  amusing-stories:
    choice: Il raconte des histoires ___. = He tells amusing stories.
    answer: amusantes
    wrong: amusant | en amusant
    why: Here the word is an adjective, so it agrees with *histoires*.
  having-arrived:
    choice: ___ arrivée en retard, elle a manqué le début. = Having arrived late, she missed the beginning.
    answer: Étant
    wrong: Ayant | Être
    why: The verb *arriver* takes *être*, so "having" is *étant*.
  subject-infinitive:
    choice: ___ coûte cher. = Travelling is expensive.
    answer: Voyager
    wrong: Voyageant | En voyageant
    why: An action used as a subject is an infinitive.
  not-knowing:
    gap: Ne ___ pas quoi faire, il a attendu. = Not knowing what to do, he waited.
    answer: sachant
    why: The participle of *savoir* is irregular, and the negative surrounds it.
  travellers-having:
    gap: Les voyageurs ___ un billet peuvent monter. = Travellers who have a ticket may board. (avoir, one word)
    answer: ayant
    why: The participle stands for *qui ont* and takes no plural ending.
  tiring-day:
    gap: C'était une journée ___. = It was a tiring day. (from fatiguer)
    answer: fatigante
    why: The adjective drops the *u* of the verb and agrees with *journée*.
  museum-closed:
    order: The museum being closed, we went home.
    answer: Le musée étant fermé, nous sommes rentrés. | Nous sommes rentrés, le musée étant fermé.
    wrong: en
    why: The participle has its own subject and gives the reason.
  letter-concerning:
    order: I received a letter concerning my contract.
    answer: J'ai reçu une lettre concernant mon contrat.
    wrong: concernante
    why: With an object after it, the participle stays unchanged.
  being-ill:
    translate: Being ill, he stayed at home.
    answer: Étant malade, il est resté (chez lui/à la maison).
    why: The participle *étant* gives the reason, without *en*.
  having-finished:
    translate: Having finished, she left. (use a participle)
    answer: Ayant (fini/terminé), elle est partie.
    why: The earlier action is *ayant* plus the past participle.
  applicant-speaking:
    translate: We are looking for an applicant who speaks French. (use a participle)
    answer: (Nous cherchons/Nous recherchons/On cherche/On recherche) (un candidat/une candidate) parlant (français/le français).
    why: The participle *parlant* takes the place of *qui parle*.
