title: “Doch”, “mal”, “ja” and other particles
note: |
  English shows attitude through intonation and tags such as "you know". Spoken German uses small, usually unstressed words called modal particles. They leave the facts alone and change the tone.

  | Particle | Signals | Example |
  |---|---|---|
  | *denn* | interest, in a question | *Was machst du denn?* |
  | *mal* | a casual request | *Warte mal!* |
  | *doch* | a reminder or encouragement | *Das weißt du doch.* |
  | *ja* | surprise or shared knowledge | *Du bist ja nass!* |
  | *eben, halt* | resignation | *Das ist eben so.* |
  | *wohl* | a guess | *Er schläft wohl.* |
  | *bloß* | a warning (stressed) | *Sag bloß nichts!* |

  A particle stands in the middle of the sentence, after the conjugated verb and any personal pronouns. Some combine in a fixed order: *Komm doch mal vorbei!* is a warm "Do drop in some time".

  **Watch out:** a modal particle never comes first. At the front, these words go back to their ordinary meanings: *ja* is "yes", *denn* is "because" and *doch* is "but".
tip: The particles *halt* and *eben* mean nearly the same. The first was traditionally southern and the second northern, but today you will hear *halt* all over Germany.
vocabulary:
  - doch = after all, do (urging)
  - mal = just (casual)
  - eben, halt = just, simply (resigned)
  - bloß = whatever you do
  - vorbeikommen = to drop in
  - schauen = to look
  - ganz = completely, all
  - nass = wet
  - das Leben = life
examples:
  - <Komm|come|verb> <doch mal|do some time|particle> <vorbei|by|verb>! = Do drop in some time!
  - <Was|what|question> <ist|is|verb> <denn|tell me|particle> <passiert|happened|verb>? = So what happened?
  - <Dann|then|connector> <warten|wait|verb> <wir|we|subject> <eben|simply|particle>. = Then we'll just have to wait.
exercises:
  interested-question:
    choice: Wie heißt du ___? = So what's your name? (with friendly interest)
    answer: denn
    wrong: ja | halt
    why: Of these particles, only *denn* can stand in a question.
  surprise:
    choice: Du bist ___ ganz nass! = Why, you're all wet! (surprised)
    answer: ja
    wrong: denn | mal
    why: Surprise at something that you can both see is marked by *ja*.
  reminder:
    choice: Das habe ich dir ___ gesagt! = But I told you that! (a reminder)
    answer: doch
    wrong: denn | bloß
    why: The particle *doch* points to something that the listener seems to have forgotten.
  resignation:
    choice: So ist das Leben ___. = That's just how life is. (resigned)
    answer: eben
    wrong: denn | bloß
    why: The particle *eben* accepts a fact that cannot be changed.
  casual-look:
    gap: Schau ___, ein Hund! = Hey, look, a dog! (a casual request)
    answer: mal | doch mal | nur | doch
    why: The particle *mal* turns a bare command into a light invitation.
  guess:
    gap: Anna antwortet nicht. Sie schläft ___ schon. = Anna isn't answering. I guess she's already asleep. (one particle)
    answer: wohl
    why: You are drawing a conclusion without being sure, which *wohl* signals.
  warning:
    gap: Vergiss ___ nicht den Schlüssel! = Whatever you do, don't forget the key! (one particle)
    answer: bloß | ja | nur | bloss
    why: A stressed *bloß* makes the command a warning.
  do-call-me:
    order: Do give me a call some time!
    answer: Ruf mich doch mal an! | Ruf doch mal mich an!
    why: The particles follow the pronoun, with *doch* before *mal*.
  where-have-you-been:
    order: So where were you?
    answer: Wo warst du denn? | Wo warst denn du?
    wrong: ja
    why: The question particle *denn* comes after the verb, never at the front.
  wait-a-second:
    translate: Wait a second! (to one friend, with the verb and one particle)
    answer: (Warte/Wart) mal! | (Warte/Wart) (eben/kurz)!
    why: The particle *mal* does the softening that "a second" does in English.
  you-know-him:
    translate: You know him, after all. (to one friend, with doch)
    answer: Du kennst ihn doch. | (Ihn/Den) kennst du doch.
    why: The reminder *doch* follows both the verb and the object pronoun.
  what-is-that:
    translate: What on earth is that? (use denn)
    answer: Was ist das denn? | Was ist denn das?
    why: The particle *denn* adds astonishment and can stand on either side of *das*.
