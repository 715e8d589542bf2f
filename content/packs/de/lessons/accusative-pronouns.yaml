title: Me, you and him as objects
note: |
  Just as English turns "I" into "me", German pronouns have an accusative form for the direct object: *Ich liebe dich*.

  | Subject | Direct object | English |
  |---|---|---|
  | *ich* | *mich* | me |
  | *du* | *dich* | you (one friend) |
  | *er* | *ihn* | him, it |
  | *sie* | *sie* | her, it, them |
  | *es* | *es* | it |
  | *wir* | *uns* | us |
  | *ihr* | *euch* | you (several friends) |
  | *Sie* | *Sie* | you (polite) |

  Notice that *er* becomes *ihn* just as *der* becomes *den*, while *sie* and *es* stay the same, like *die* and *das*.

  The pronoun follows the verb and comes before *nicht*: *Ich kenne ihn nicht*. In a question it follows a subject pronoun: *Hörst du mich?*

  **Watch out:** "it" still depends on the noun's gender. If you are buying *den Tisch*, say *Ich kaufe ihn*. If it is *die Lampe*, say *Ich kaufe sie*.
tip: The words *Ich liebe dich* are weighty and mostly kept for a partner. To family and close friends, Germans more often say *Ich hab dich lieb*.
vocabulary:
  - kennen = to know (be familiar with)
  - lieben = to love
  - hören = to hear, to listen to
  - fragen = to ask
  - finden = to find
examples:
  - <Hörst|hear|verb> <du|you|subject> <mich|me|object>? = Can you hear me?
  - <Der Tisch|the table|subject> <ist|is|verb> <gut|good|complement>. <Wir|we|subject> <nehmen|take|verb> <ihn|him|object>. = The table is good. We'll take it.
exercises:
  know-him:
    choice: Ich kenne ___. = I know him.
    answer: ihn
    wrong: er | sein
    why: He is the object of *kennen*, so *er* becomes *ihn*.
  key-it:
    choice: Wo ist mein Schlüssel? Ich finde ___ nicht. = Where is my key? I can't find it.
    answer: ihn
    wrong: es | er
    why: Masculine *Schlüssel* is replaced by *ihn* when it is the object.
  lamp-it:
    choice: Die Lampe ist gut. Ich kaufe ___. = The lamp is good. I'll buy it.
    answer: sie
    wrong: es | ihn
    why: Feminine *Lampe* is *sie* as both subject and object.
  hear-you-all:
    choice: Anna und Paul, ich höre ___! = Anna and Paul, I can hear you!
    answer: euch
    wrong: ihr | dich
    why: Two friends are *ihr*, whose object form is *euch*.
  asks-me:
    gap: Die Lehrerin fragt ___. = The teacher asks me.
    answer: mich
    why: The person asked is the direct object of *fragen*.
  visit-us:
    gap: Wann besuchst du ___? = When are you visiting us?
    answer: uns
    why: We are the ones being visited, so *wir* becomes *uns*.
  book-it:
    gap: Das Buch ist neu. Anna liest ___. = The book is new. Anna is reading it.
    answer: es
    why: Neuter *Buch* is *es*, which does not change as an object.
  not-know-me:
    order: He doesn't know me.
    answer: Er kennt mich nicht. | Mich kennt er nicht.
    wrong: ich
    why: The object pronoun comes before *nicht*.
  understand-us:
    order: Do you understand us? (polite)
    answer: Verstehen Sie uns?
    wrong: wir
    why: The verb opens the question, then the subject *Sie*, then the object *uns*.
  love-you:
    translate: I love you. (to your partner)
    answer: Ich liebe dich.
    why: A partner is *du*, which becomes *dich* as the object.
  we-visit-her:
    translate: We are visiting her.
    answer: Wir besuchen sie. | Wir besuchen sie gerade.
    why: As a direct object "her" is *sie*. The possessive *ihr* needs a noun after it.
  do-you-see-him:
    translate: Do you see him? (to one friend)
    answer: Siehst du ihn? | Kannst du ihn sehen?
    why: The subject *du* comes before the object *ihn*.
