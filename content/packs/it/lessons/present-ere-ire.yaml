title: The present of “-ere” and “-ire” verbs
note: |
  The other two verb families end in *-ere* and *-ire*. They share the endings *-o*, *-i* and *-iamo* with *-are* verbs, but use *-e* for "he" or "she" and *-ono* for "they". The rows run from *io* to *loro*.

  | Prendere | Dormire | Capire |
  |---|---|---|
  | *prendo* | *dormo* | *capisco* |
  | *prendi* | *dormi* | *capisci* |
  | *prende* | *dorme* | *capisce* |
  | *prendiamo* | *dormiamo* | *capiamo* |
  | *prendete* | *dormite* | *capite* |
  | *prendono* | *dormono* | *capiscono* |

  Many *-ire* verbs, including *capire*, *finire* and *preferire*, insert *-isc-* in every form except *noi* and *voi*. The infinitive does not show this, so learn each one with its *io* form. The letters sc sound like "sk" in *capisco* and like "sh" in *capisci*.

  **Watch out:** when you order food or drink, English "I'll have" is *prendere*, not *avere*: *Prendo un caffè*.
tip: Ask for *un caffè* and you get an espresso. Ask for *un latte* and you get a glass of milk, so say *caffellatte* if you want coffee in it.
vocabulary:
  - prendere = to take, to have (food or drink)
  - leggere = to read
  - scrivere = to write
  - vedere = to see
  - dormire = to sleep
  - partire = to leave
  - capire = to understand
  - finire = to finish
  - preferire = to prefer
  - messaggio = message
  - domani = tomorrow
examples:
  - <Prendo|I take|verb> <un caffè|a coffee|object>. = I'll have a coffee.
  - <Anna|Anna|subject> <capisce|understands|verb> <l'inglese|the English|object>. = Anna understands English.
exercises:
  luca-reads:
    choice: Luca ___ un libro. = Luca is reading a book.
    answer: legge
    wrong: leggo | leggi
    why: An *-ere* verb ends in *-e* for one other person.
  cats-sleep:
    choice: I gatti ___. = The cats are sleeping.
    answer: dormono
    wrong: dorme | dormiscono
    why: The "they" ending is *-ono*, and *dormire* has no *-isc-*.
  i-prefer:
    choice: Io ___ il vino rosso. = I prefer red wine.
    answer: preferisco
    wrong: prefero | preferisce
    why: The verb *preferire* inserts *-isc-* before the *io* ending.
  we-finish:
    choice: Noi ___ domani. = We finish tomorrow.
    answer: finiamo
    wrong: finisciamo | finite
    why: The *noi* form never has *-isc-*.
  you-write:
    gap: Tu ___ un messaggio. = You are writing a message. (scrivere)
    answer: scrivi | stai scrivendo
    why: The *tu* ending is *-i* in all three families.
  you-all-leave:
    gap: Voi ___ oggi? = Are you all leaving today? (partire)
    answer: partite
    why: The *voi* form keeps the vowel of the infinitive, so *-ire* gives *-ite*.
  they-understand:
    gap: Loro ___ l'italiano. = They understand Italian. (capire)
    answer: capiscono
    why: The verb *capire* takes *-isc-* before *-ono*.
  sister-takes-train:
    order: My sister takes the train.
    answer: Mia sorella prende il treno.
    wrong: prendi
    why: One other person takes *prende*.
  dont-see-keys:
    order: I don't see my keys.
    answer: Non vedo le mie chiavi.
    wrong: vede
    why: The *io* form of *vedere* is *vedo*, with *non* before it.
  dont-understand:
    translate: I don't understand.
    answer: (/Io) non capisco.
    why: The *io* form of *capire* has *-isc-*.
  train-leaves:
    translate: The train leaves tomorrow.
    answer: Il treno parte domani. | Domani parte il treno. | Domani il treno parte.
    why: The verb *partire* has no *-isc-*, so the form is *parte*.
  we-read:
    translate: We are reading a book.
    answer: (/Noi) (leggiamo/stiamo leggendo) un libro.
    why: The plain present *leggiamo* also means "we are reading".
