title: To him, to her and to them
note: |
  An indirect object is the person who receives something, introduced by *a*: *Scrivo a Marco*. Its pronouns are the ones that you use with *piacere*, and they go before the verb: *Gli scrivo*.

  | Person | Singular | Plural |
  |---|---|---|
  | to me, to us | *mi* | *ci* |
  | to you | *ti*, polite *Le* | *vi* |
  | to him, to them | *gli* | *gli* |
  | to her, to them | *le* | *gli* |

  Only the third person and the polite form differ from the direct pronouns. Formal writing may use *loro* after the verb for "to them". The past participle never agrees with an indirect pronoun: *Le ho parlato*.

  Two irregular verbs often take these pronouns: *dare* (*do, dai, dà, diamo, date, danno*) and *dire* (*dico, dici, dice, diciamo, dite, dicono*).

  **Watch out:** English hides the "to" in "I phone her", "I ask her" and "I answer her". Italian *telefonare*, *chiedere* and *rispondere* all take an indirect object.
tip: If you bring your host flowers, avoid *i crisantemi*. In Italy, chrysanthemums are placed on graves, above all around 2 November.
vocabulary:
  - dare = to give
  - chiedere = to ask
  - rispondere = to answer
  - mandare = to send
  - portare = to bring
  - regalare = to give as a present
  - fiore = flower (masculine)
  - conto = bill
  - numero = number
examples:
  - <Gli|to him|recipient> <mando|I send|verb> <un messaggio|a message|object>. = I'm sending him a message.
  - <Le|to her|recipient> <ho regalato|I gave|verb> <dei fiori|some flowers|object>. = I gave her some flowers.
exercises:
  phone-her:
    choice: Anna? ___ telefono stasera. = Anna? I'll phone her this evening.
    answer: Le
    wrong: La | Li
    why: You phone "to" someone, so Anna becomes the indirect *le*.
  give-him:
    choice: ___ do le chiavi. = I'm giving him the keys.
    answer: Gli
    wrong: Lo | Le
    why: He receives the keys, so the pronoun is the indirect *gli*.
  help-him:
    choice: Marco? ___ aiuto spesso. = Marco? I often help him.
    answer: Lo
    wrong: Gli | Le
    why: The verb *aiutare* takes no *a* before the person, so the pronoun is direct.
  wrote-to-her:
    choice: Sara? Le ho ___ ieri. = Sara? I wrote to her yesterday.
    answer: scritto
    wrong: scritta | scritte
    why: This *le* means "to her", so the participle does not agree.
  bring-us:
    gap: ___ porta il conto, per favore? = Will you bring us the bill, please?
    answer: Ci
    why: The pronoun *ci* means "to us" as well as "us".
  answer-them:
    gap: I miei amici? ___ rispondo domani. = My friends? I'll answer them tomorrow.
    answer: Gli | A loro
    why: The verb *rispondere* takes *a*, and everyday "to them" is *gli*.
  send-you-all:
    gap: Ragazzi, ___ mando i biglietti. = Guys, I'm sending you the tickets.
    answer: vi
    why: Several people receive the tickets, so "to you" is *vi*.
  gave-number:
    order: Luca gave me his number.
    answer: Luca mi ha dato il suo numero.
    wrong: è
    why: The pronoun goes before the whole verb *ha dato*.
  give-her-book:
    order: We are giving her a book.
    answer: Le regaliamo un libro.
    wrong: la
    why: The book is the direct object, so she is the indirect *le*.
  write-to-him:
    translate: I write to him.
    answer: (/Io) gli scrivo. | (/Io) scrivo a lui.
    why: The one word *gli* means "to him".
  spoke-to-her:
    translate: I spoke to her.
    answer: (/Io) le ho parlato. | (/Io) ho parlato (con/a) lei. | (/Io) ci ho parlato.
    why: Put *le* before *ho* and leave the participle unchanged.
  anna-brings:
    translate: Anna brings me a coffee.
    answer: Anna mi porta un caffè. | Anna porta un caffè a me.
    why: The receiver *mi* precedes the verb, and the thing follows it.
