title: Giving and showing with the dative
note: |
  Verbs such as *geben*, *zeigen*, *schenken* and *schicken* have two objects. The thing that is passed on is accusative. The person who receives it is **dative**: *Ich gebe dem Kind einen Apfel*.

  The articles are the ones you know from *mit*: *dem, der, dem* and plural *den*. Pronouns have dative forms too.

  | Subject | Accusative | Dative |
  |---|---|---|
  | *ich* | *mich* | *mir* |
  | *du* | *dich* | *dir* |
  | *er, es* | *ihn, es* | *ihm* |
  | *sie* (she) | *sie* | *ihr* |
  | *wir* | *uns* | *uns* |
  | *ihr* | *euch* | *euch* |
  | *sie, Sie* | *sie, Sie* | *ihnen, Ihnen* |

  The receiver normally comes before the thing: *Ich zeige dir das Foto*. If the thing is a pronoun, it jumps ahead: *Ich zeige es dir*.

  **Watch out:** the dative already means "to" or "for". "I give it to him" is *Ich gebe es ihm*, with no *zu*.
tip: Never wish a German a happy birthday before the day itself. It is thought to bring bad luck, so guests at a party the evening before wait until midnight to congratulate.
vocabulary:
  - geben, er gibt = to give, he gives
  - zeigen = to show
  - schenken = to give as a present
  - schicken = to send
  - bringen = to bring
  - das Foto = photo
  - die Stadt = town, city
  - die Blume = flower
  - der Brief = letter
examples:
  - <Ich|I|subject> <schenke|give|verb> <meiner Mutter|to my mother|recipient> <Blumen|flowers|object>. = I am giving my mother flowers.
  - <Paul|Paul|subject> <zeigt|shows|verb> <es|it|object> <dir|to you|recipient>. = Paul will show it to you.
exercises:
  give-child:
    choice: Ich gebe ___ Kind einen Apfel. = I give the child an apple.
    answer: dem
    wrong: das | den
    why: The child receives the apple, so neuter *das* becomes dative *dem*.
  bring-me:
    choice: Bringen Sie ___ bitte einen Tee. = Please bring me a tea.
    answer: mir
    wrong: mich | ich
    why: The tea is what is brought. You are its receiver, so "me" is dative.
  present-for-sister:
    choice: Er schenkt ___ Schwester ein Buch. = He is giving his sister a book.
    answer: seiner
    wrong: seine | seinem
    why: The sister is a feminine receiver, which needs the ending *-er*.
  two-pronouns:
    choice: Das Foto? Ich schicke ___. = The photo? I'll send it to you.
    answer: es dir
    wrong: es dich | ihn dir
    why: Neuter *Foto* is *es*, and it comes before the dative receiver *dir*.
  show-him:
    gap: Wir zeigen ___ die Stadt. = We are showing him the city.
    answer: ihm
    why: The city is shown to him, so *er* becomes dative *ihm*.
  send-her:
    gap: Ich schicke ___ einen Brief. = I am sending her a letter.
    answer: ihr
    why: The dative of *sie* meaning "she" is *ihr*.
  polite-receiver:
    gap: Frau Weber, ich gebe ___ den Schlüssel. = Ms Weber, I'll give you the key.
    answer: Ihnen
    why: As a receiver, polite *Sie* becomes *Ihnen*, still with a capital.
  flowers-for-teacher:
    order: The children give the teacher flowers.
    answer: Die Kinder schenken der Lehrerin Blumen. | Der Lehrerin schenken die Kinder Blumen.
    wrong: zu
    why: The dative *der Lehrerin* comes before the gift and needs no preposition.
  give-it-to-him:
    order: Anna gives it to him.
    answer: Anna gibt es ihm. | Ihm gibt Anna es. | Ihm gibt es Anna.
    wrong: zu | ihn
    why: With two pronouns, the accusative *es* comes before the dative *ihm*.
  show-flat:
    translate: I am showing you the flat. (to one friend)
    answer: Ich zeige dir die Wohnung. | Ich zeige dir gerade die Wohnung.
    why: Your friend is the receiver, so *du* becomes *dir*.
  give-me-key:
    translate: Give me the key! (to one friend)
    answer: Gib mir den Schlüssel! | Gib den Schlüssel mir! | Gib mir bitte den Schlüssel! | Bitte gib mir den Schlüssel! | Gib mir den Schlüssel, bitte!
    why: The command *gib* comes from *du gibst*. The receiver *mir* is dative and the thing, *den Schlüssel*, is accusative.
  photo-to-father:
    translate: I am sending my father a photo.
    answer: Ich (schicke/sende) meinem Vater ein (Foto/Bild). | Ich (schicke/sende) ein (Foto/Bild) an meinen Vater. | Ich (schicke/sende) meinem Vater gerade ein (Foto/Bild).
    why: The father receives the photo, so *mein* takes the dative ending *-em*.
