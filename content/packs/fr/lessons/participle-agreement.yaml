title: Participle agreement with “avoir”
note: |
  After *avoir*, a past participle never agrees with the subject. It does agree with the direct object, but only when that object comes before the verb.

  | Where the object is | Example |
  |---|---|
  | After the verb: no agreement | *J'ai acheté les fleurs.* |
  | A pronoun before it | *Je les ai achetées.* |
  | A noun before *que* | *les fleurs que j'ai achetées* |
  | A question with *quel* | *Quelles fleurs as-tu achetées ?* |

  Usually the change is only in the spelling. You hear it when the participle ends in a consonant: *la photo que j'ai prise*, *je l'ai faite*.

  English has nothing like this, so check in two steps. Is there a direct object? Has it already been mentioned by the time you reach the participle?

  **Watch out:** indirect objects cause no agreement, and neither does *en*: *Je leur ai parlé*; *Des pommes ? J'en ai acheté*.
tip: French children practise these silent endings in *la dictée*, the school dictation. Adults do it for fun too, in public dictations that draw hundreds of people.
vocabulary:
  - retrouver = to find again
  - une histoire = a story
  - raconter = to tell (a story)
  - une veste = a jacket
examples:
  - <Ces fleurs|these flowers|topic>, <je|I|subject> <les|them|object> <ai achetées|have bought|verb> <au marché|at the market|place>. = I bought these flowers at the market.
  - <Voici|here is|expression> <la photo|the photo|object> <que|that|connector> <j'|I|subject><ai prise|have taken|verb>. = Here is the photo I took.
exercises:
  keys-found:
    choice: Mes clés ? Je les ai ___. = My keys? I have found them.
    answer: retrouvées
    wrong: retrouvé | retrouvés
    why: The pronoun *les* comes first and stands for feminine plural *clés*.
  object-after:
    choice: Elle a ___ une veste. = She bought a jacket.
    answer: acheté
    wrong: achetée | achetés
    why: The object follows the verb, and the subject never causes agreement with *avoir*.
  letter-written:
    choice: Voici la lettre qu'il a ___. = Here is the letter he wrote.
    answer: écrite
    wrong: écrit | écrits
    why: The object *la lettre* comes before *que*, so the participle is feminine.
  phoned-sisters:
    choice: Mes sœurs ? Je leur ai ___. = My sisters? I phoned them.
    answer: téléphoné
    wrong: téléphonées | téléphonés
    why: The pronoun *leur* is indirect, so nothing is added.
  which-dress:
    gap: Quelle robe as-tu ___ ? = Which dress did you choose? (choisir)
    answer: choisie
    why: The question puts feminine *robe* ahead of the verb.
  tart-made:
    gap: Cette tarte ? Je l'ai ___ ce matin. = This tart? I made it this morning. (faire)
    answer: faite
    why: The *l'* stands for *tarte*, and the added *-e* makes the *t* heard.
  friends-invited:
    gap: Les amis que nous avons ___ sont en retard. = The friends we invited are late. (inviter)
    answer: invités
    why: The participle agrees with *les amis*, placed before *que*.
  story-told:
    order: I like the story that you told.
    answer: J'aime l'histoire que tu as racontée.
    wrong: raconté
    why: Feminine *histoire* precedes the verb, so the participle takes *-e*.
  not-seen-them:
    order: We didn't see them. (Paul and Marc)
    answer: Nous ne les avons pas vus.
    wrong: vu
    why: The direct pronoun *les* is masculine plural here.
  sold-it:
    translate: I sold it. (la voiture)
    answer: Je l'ai vendue.
    why: The shortened pronoun hides the gender, but the participle shows it.
  opened-them:
    translate: He opened them. (les fenêtres)
    answer: Il les a ouvertes.
    why: The preceding object is feminine plural, so *ouvert* adds *-es*.
  took-photos:
    translate: She took some photos.
    answer: Elle a (pris/fait) (des/quelques) photos.
    why: The photos come after the verb, so *pris* is unchanged.
