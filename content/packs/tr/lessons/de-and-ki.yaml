title: The word “de” and the ending “-ki”
note: |
  Two small elements look like the locative or build on it.

  The separate word *de* or *da* means "too". It follows the word that it refers to and harmonises with it: *Ben de geliyorum*, "I'm coming too". In a negative sentence it means "either".

  The ending *-ki* turns a place or a time into an adjective. English can say "the book on the table", but Turkish needs *masadaki kitap*, "the on-the-table book". On a genitive, it makes "mine" or "yours".

  | Form | English |
  |---|---|
  | *evde* | at home |
  | *ev de* | the house too |
  | *evdeki* | the one at home |
  | *yarınki* | tomorrow's |
  | *benimki, seninki* | mine, yours |

  The ending *-ki* does not harmonise, except in a few words such as *dünkü* and *bugünkü*.

  **Watch out:** *de* meaning "too" is always written separately and never becomes *te*: *Murat da*.
tip: Joining *de* to the word before it is the best-known spelling mistake in Turkish, and people are quick to correct one another for it online.
vocabulary:
  - de, da = too, also
  - benimki = mine
  - seninki = yours
  - yarınki = tomorrow's
  - dünkü = yesterday's
  - toplantı = meeting
  - köşe = corner
examples:
  - <Ben|I|subject> <de|too|particle> <çay|tea|object> <istiyorum|I want|verb>. = I want tea too.
  - <Masadaki kitap|the on-the-table book|subject> <benim|mine|complement>. = The book on the table is mine.
exercises:
  murat-is-coming-too:
    choice: Murat ___ geliyor. = Murat is coming too.
    answer: da
    wrong: ta | de
    why: The word for "too" follows vowel harmony but never hardens.
  me-too:
    choice: Choose "Me too".
    answer: Ben de.
    wrong: Bende. | Ben da.
    why: Written as one word, *bende* would mean "on me".
  is-key-on-table-yours:
    choice: ___ anahtar senin mi? = Is the key on the table yours?
    answer: Masadaki
    wrong: Masadakı | Masaki
    why: The ending *-ki* follows the locative and keeps its *i*.
  yesterdays-film-was-very-good:
    choice: ___ film çok güzeldi. = Yesterday's film was very good.
    answer: Dünkü
    wrong: Dünde | Dünden
    why: After *dün*, the ending *-ki* becomes *-kü*.
  we-dont-know-either:
    gap: Biz ___ bilmiyoruz. = We don't know either.
    answer: de
    why: With a negative verb, *de* means "either".
  pharmacy-on-corner-is-closed:
    gap: ___ eczane kapalı. = The pharmacy on the corner is closed. (köşe)
    answer: Köşedeki
    why: To describe a noun, the locative *köşede* needs *-ki*.
  my-bag-is-here-where-is-yours:
    gap: Benim çantam burada, ___ nerede? = My bag is here; where is yours? (to a friend)
    answer: seninki | seninkisi | senin çantan
    why: The ending *-ki* on *senin* stands in for the bag.
  tomorrows-meeting-will-start-at-nine:
    order: Tomorrow's meeting will start at nine.
    answer: Yarınki toplantı dokuzda başlayacak.
    wrong: yarında
    why: The time word needs *-ki* to describe the meeting.
  children-in-park-are-playing:
    order: The children in the park are playing.
    answer: Parktaki çocuklar oynuyor.
    wrong: parktan
    why: The form *parktaki* tells you which children are meant.
  i-am-tired-too:
    translate: I am tired too. (replying to a tired friend)
    answer: Ben de (yorgunum/yoruldum).
    why: The pronoun must stay, because *de* needs a word to follow.
  cat-in-garden:
    translate: the cat in the garden
    answer: bahçedeki kedi
    why: The place takes *-ki* and comes before the noun.
  mine-is-new:
    translate: Mine is new.
    answer: (Benimki/Benimkisi) yeni.
    why: As a subject, "mine" is *benim* with *-ki*.
