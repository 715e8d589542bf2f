title: The genitive
note: |
  The fourth case, the **genitive**, does the work of English "of" and "'s". The owner follows the thing owned: *das Auto meines Vaters*, "my father's car".

  | Gender | The | My |
  |---|---|---|
  | masculine | *des Vaters* | *meines Vaters* |
  | feminine | *der Mutter* | *meiner Mutter* |
  | neuter | *des Kindes* | *meines Kindes* |
  | plural | *der Eltern* | *meiner Eltern* |

  Masculine and neuter nouns add *-s*, or often *-es* if they have one syllable. A few masculine nouns take *-n* or *-en* instead, such as *des Kollegen*. Adjectives after the article end in *-en*.

  The genitive also follows *wegen* (because of), *trotz* (despite) and *während* (during): *wegen des Wetters*.

  Names come first, as in English, but take no apostrophe before the *s*: *Annas Bruder*.

  **Watch out:** feminine and plural nouns add nothing. In *das Haus meiner Schwester*, only the ending of *meiner* shows whose house it is.
tip: In everyday speech the genitive is often replaced by the dative, as in *das Auto von meinem Vater* or *wegen dem Wetter*. Keep to the genitive in letters and exams.
vocabulary:
  - wegen = because of
  - trotz = despite
  - während = during
  - das Ende = end
  - der Name = name
  - die Adresse = address
  - der Regen = rain
  - der Streik = strike
  - das Zentrum = centre
  - das Hotel = hotel
examples:
  - <Das|that|subject> <ist|is|verb> <das Auto|the car|complement> <meines Vaters|of my father|detail>. = That is my father's car.
  - <Wegen des Streiks|because of the strike|detail> <fahren|run|verb> <keine Züge|no trains|subject>. = No trains are running because of the strike.
exercises:
  end-of-film:
    choice: Das Ende ___ Films war schön. = The end of the film was lovely.
    answer: des
    wrong: der | dem
    why: Masculine *Film* takes *des* in the genitive, matching its own *-s*.
  sisters-flat:
    choice: Die Wohnung ___ ist groß. = My sister's flat is big.
    answer: meiner Schwester
    wrong: meines Schwesters | meine Schwester
    why: A feminine owner has *-er* on the possessive and nothing on the noun.
  annas-brother:
    choice: ___ Bruder wohnt in Bonn. = Anna's brother lives in Bonn.
    answer: Annas
    wrong: Anna | Des Annas
    why: A name comes first and adds *-s*, with no article or apostrophe.
  despite-rain:
    choice: ___ des Regens gehen wir in den Park. = Despite the rain we are going to the park.
    answer: Trotz
    wrong: Wegen | Ohne
    why: The rain is an obstacle rather than the reason, so use *trotz*.
  during-exam:
    gap: Während ___ Prüfung dürfen Sie nicht sprechen. = You must not talk during the exam.
    answer: der
    why: After *während*, feminine *die Prüfung* becomes genitive *der Prüfung*.
  hotel-address:
    gap: Hast du die Adresse des ___? = Do you have the address of the hotel?
    answer: Hotels
    why: After *des*, the neuter noun adds *-s* too.
  parents-garden:
    gap: Der Garten ___ Eltern ist klein. = My parents' garden is small.
    answer: meiner
    why: The plural genitive ending is *-er*, the same as the feminine.
  brothers-bicycle:
    order: That is my brother's bicycle.
    answer: Das ist das Fahrrad meines Bruders.
    wrong: mein | Bruder
    why: The thing comes first and the owner follows, with *-es* and *-s*.
  city-centre:
    order: We live in the centre of the city.
    answer: Wir wohnen im Zentrum der Stadt. | Im Zentrum der Stadt wohnen wir.
    wrong: des
    why: Feminine *Stadt* takes *der*, which here means "of the".
  mothers-car:
    translate: That is my mother's car. (use the genitive)
    answer: Das ist (das Auto/der Wagen) meiner Mutter.
    why: German reverses the English order, and *Mutter* takes no *-s*.
  because-weather:
    translate: We are staying because of the weather. (use the genitive)
    answer: Wir bleiben (wegen/aufgrund) des Wetters. | (Wegen/Aufgrund) des Wetters bleiben wir. | Wir bleiben (wegen/aufgrund) des Wetters (hier/da).
    why: After *wegen*, neuter *das Wetter* becomes *des Wetters*.
  dogs-name:
    translate: The name of the dog is Max. (use the genitive)
    answer: Der Name des (Hundes/Hunds) (ist/lautet) Max. | Max ist der Name des (Hundes/Hunds).
    why: One-syllable masculine *Hund* usually adds *-es* after *des*.
