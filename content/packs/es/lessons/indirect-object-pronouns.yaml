title: Giving and telling with “le” and “les”
note: |
  An indirect object is the person **to** or **for** whom something is done. It appears with verbs of giving, sending, telling and asking.

  | Pronoun | English |
  |---|---|
  | *me* | to me |
  | *te* | to you (a friend) |
  | *le* | to him, to her, to you (polite) |
  | *nos* | to us |
  | *les* | to them, to you all |

  You know these from *gustar*. They have no gender, and they go in the same places as direct object pronouns: *Le escribo*, *Voy a escribirle*.

  **Unlike English**, Spanish normally keeps *le* or *les* even when the person is named. *Le doy el libro a Ana* is literally "To her I give the book to Ana".

  **Watch out:** English often hides the "to". In "I give her the book", the thing given is the book and she receives it, so "her" is *le*, not *la*.
vocabulary:
  - mandar = to send
  - prestar = to lend
  - explicar = to explain
  - preguntar = to ask
  - el regalo = the present
  - la carta = the letter
  - la cuenta = the bill
  - el cuento = the story
  - señor = sir
examples:
  - <Le|to her|recipient> <mando|I send|verb> <flores|flowers|object> <a mi madre|to my mother|recipient>. = I send my mother flowers.
  - ¿<Nos|to us|recipient> <trae|do you bring|verb> <la cuenta|the bill|object>? = Could you bring us the bill?
exercises:
  give-her:
    choice: ___ doy un regalo a Ana. = I give Ana a present.
    answer: Le
    wrong: La | Les
    why: Ana receives the present, so she is *le*, which has no feminine form.
  write-parents:
    choice: ___ escribo una carta a mis padres. = I am writing my parents a letter.
    answer: Les
    wrong: Los | Las
    why: The letter goes to two people, so the pronoun is *les*.
  lend-me:
    choice: ¿___ prestas tu lápiz? = Will you lend me your pencil?
    answer: Me
    wrong: Te | Yo
    why: The pronoun names the receiver, "to me"; the ending shows who lends.
  send-him-photos:
    choice: ___ mando las fotos a Luis. = I am sending Luis the photos.
    answer: Le
    wrong: Les | Lo
    why: The pronoun matches the one receiver, not the number of photos.
  explains-us:
    gap: La maestra ___ explica la lección. = The teacher explains the lesson to us.
    answer: nos
    why: The word *nos* already includes the "to".
  a-mis-hijos:
    gap: Les leo un cuento ___ mis hijos. = I read my children a story.
    answer: a
    why: A named receiver always takes *a*, even where English has no "to".
  bring-you-polite:
    gap: Señor, ¿___ traigo un café? = Sir, shall I bring you a coffee?
    answer: le
    why: Polite "to you" is *le*, the same as "to him".
  not-tell-truth:
    order: Luis isn't telling me the truth.
    answer: Luis no me dice la verdad.
    wrong: digo
    why: Luis is the subject of *dice*, and *me* stands right before it.
  buy-him-present:
    order: I want to buy him a present.
    answer: Quiero comprarle un regalo.
    wrong: comprarlo
    why: The present is what you buy; he is who it is for, so attach *le*.
  send-you-message:
    translate: I am sending you a message. (to a friend)
    answer: (/Yo) te (mando/envío/estoy mandando/estoy enviando) un mensaje. | Estoy (mandándote/enviándote) un mensaje.
    why: The receiver *te* comes before the verb, and the thing sent comes after.
  give-them-money:
    translate: We give them money.
    answer: (/Nosotros/Nosotras) les damos dinero (/a ellos/a ellas).
    why: The money goes to them, so "them" is *les*.
  writes-me:
    translate: She writes to me.
    answer: (Ella) me escribe (/a mí).
    why: The pronoun *me* covers "to me" and precedes the verb.
