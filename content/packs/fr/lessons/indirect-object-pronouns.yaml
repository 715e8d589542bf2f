title: "“Lui” and “leur”: to him, to her, to them"
note: |
  Many verbs of giving and communicating reach a person through *à*: *parler à*, *donner à*, *écrire à*. That person is an indirect object, with pronouns of its own.

  | Noun | Pronoun | Example |
  |---|---|---|
  | *à Paul* | *lui* | *Je lui parle.* |
  | *à Marie* | *lui* | *Je lui parle.* |
  | *à mes amis* | *leur* | *Je leur parle.* |

  *Lui* means both "to him" and "to her". For the other persons, use *me*, *te*, *nous* and *vous* as before. All of them go in front of the verb, like direct object pronouns.

  **Unlike English**, French also uses *à* with *téléphoner*, *répondre* and *demander*. So "I phone her" is *Je lui téléphone*, although "I call her" is *Je l'appelle*. Learn each verb with its preposition.

  **Watch out:** the pronoun *leur* never takes an *-s*. *Leurs* is always a possessive, as in *leurs amis*, "their friends".
tip: Invited to dinner in France, you can bring your hosts flowers, but avoid chrysanthemums. They are placed on graves for *la Toussaint*, on 1 November.
vocabulary:
  - lui = to him, to her
  - leur = to them
  - donner = to give
  - écrire = to write
  - téléphoner à = to phone
  - demander à = to ask
  - montrer = to show
  - prêter = to lend
  - un cadeau = a present
examples:
  - <Je|I|subject> <lui|to her|recipient> <donne|give|verb> <un cadeau|a present|object>. = I am giving her a present.
  - <Nous|we|subject> <leur|to them|recipient> <téléphonons|phone|verb> <le dimanche|the Sunday|time>. = We phone them on Sundays.
exercises:
  speak-to-her:
    choice: Marie ? Je ___ parle souvent. = Marie? I often speak to her.
    answer: lui
    wrong: la | elle
    why: The verb is *parler à*, and *lui* serves for a woman too.
  phone-them:
    choice: Mes parents ? Je ___ téléphone ce soir. = My parents? I am phoning them this evening.
    answer: leur
    wrong: les | leurs
    why: French phones "to" someone, so the pronoun is *leur*, with no *-s*.
  invite-them:
    choice: Tes amis ? Je ___ invite. = Your friends? I am inviting them.
    answer: les
    wrong: leur | lui
    why: There is no *à* before the person you invite, so the pronoun is direct.
  answer-him:
    choice: Paul ? Tu dois ___ répondre. = Paul? You must answer him.
    answer: lui
    wrong: le | il
    why: The verb is *répondre à*, so Paul is an indirect object.
  show-them:
    gap: Elle ___ montre ses photos. = She is showing them her photos.
    answer: leur
    why: She shows the photos to them, so "them" is indirect.
  lend-you:
    gap: Je ___ prête mon vélo. = I am lending you my bicycle. (to a friend)
    answer: te
    why: The pronoun *te* means "to you" as well as "you".
  ask-her:
    gap: Je vais ___ demander. = I am going to ask her.
    answer: lui
    why: The person asked follows *demander à*, so use *lui*.
  no-longer-speaks:
    order: He no longer speaks to them.
    answer: Il ne leur parle plus.
    wrong: les
    why: The pronoun *leur* goes between *ne* and the verb.
  write-to-us:
    order: You can write to us.
    answer: Vous pouvez nous écrire.
    wrong: à
    why: The pronoun already includes "to" and stands before the infinitive.
  give-him-key:
    translate: I give him the key.
    answer: Je lui donne la (clé/clef).
    why: The key is the direct object, and the person receiving it is *lui*.
  sends-them-message:
    translate: She sends them a message.
    answer: Elle leur envoie un message.
    why: The message goes to them, so *leur* precedes *envoie*.
  want-speak-to-her:
    translate: I want to speak to her.
    answer: Je (veux/voudrais) lui parler. | Je (veux/voudrais) parler avec elle.
    why: The pronoun belongs to *parler*, so it comes between the two verbs.
