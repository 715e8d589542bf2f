title: Accidents with “se me”
note: |
  When something happens by accident, Spanish makes the **thing** the subject and presents you as the person it happened to. *Se me cayó el vaso* is "I dropped the glass", or more literally "The glass fell on me".

  The order is always *se*, then *me, te, le, nos* or *les*, then the verb.

  | Verb | Example | English |
  |---|---|---|
  | *olvidarse* | *Se me olvidó la llave.* | I forgot the key. |
  | *perderse* | *Se te perdieron los lentes.* | You lost your glasses. |
  | *romperse* | *Se le rompió el plato.* | He broke the plate. |
  | *acabarse* | *Se nos acabó el pan.* | We ran out of bread. |

  To name the person, add *a* as you do with *gustar*: *A Ana se le quemó el arroz*. The pronoun already shows whose thing it is, so an article usually replaces the possessive.

  **Watch out:** the verb agrees with the thing, never with you. "I forgot the keys" is *Se me olvidaron las llaves*.
vocabulary:
  - olvidarse = to slip one's mind
  - romperse = to get broken
  - acabarse = to run out
  - quemarse = to get burned
  - ocurrirse = to come to mind
  - el arroz = the rice
  - la gasolina = the petrol
  - el celular = the mobile phone
examples:
  - <Se|itself|particle> <me|on me|recipient> <cayó|fell|verb> <el celular|the mobile|subject>. = I dropped my phone.
  - <A Luis|to Luis|recipient> <se|themselves|particle> <le|on him|recipient> <olvidaron|got forgotten|verb> <los boletos|the tickets|subject>. = Luis forgot the tickets.
exercises:
  forgot-keys:
    choice: Se me ___ las llaves. = I forgot the keys.
    answer: olvidaron
    wrong: olvidé | olvidó
    why: The keys are the subject, so the verb is plural.
  out-of-petrol:
    choice: Se ___ acabó la gasolina. = We ran out of petrol.
    answer: nos
    wrong: les | nosotros
    why: It happened to us, so the pronoun is *nos*.
  ana-burned:
    choice: A Ana se ___ quemó el arroz. = Ana burned the rice.
    answer: le
    wrong: la | lo
    why: The person affected is an indirect object, so Ana is *le*.
  broke-glass:
    choice: I broke the glass. (by accident)
    answer: Se me rompió el vaso.
    wrong: Me se rompió el vaso. | Se me rompí el vaso.
    why: The word *se* comes first, and the verb agrees with the glass.
  dropped-wallet:
    gap: Señor, se le ___ la cartera. = Sir, you dropped your wallet. (caer)
    answer: cayó | ha caído
    why: One wallet fell, so the verb is singular.
  children-lost:
    gap: A los niños se ___ perdió el perro. = The children lost the dog.
    answer: les
    why: It happened to several people, so the pronoun is plural while the verb is singular.
  idea:
    gap: ___ me ocurrió una idea. = I had an idea.
    answer: Se
    why: An idea arrives unplanned, so it uses the same *se me* pattern.
  forgot-call:
    order: I forgot to call you.
    answer: Se me olvidó llamarte.
    wrong: olvidaron
    why: An infinitive is a singular subject, so the verb is *olvidó*.
  luis-glasses:
    order: Luis broke his glasses. (by accident)
    answer: A Luis se le rompieron los lentes. | Se le rompieron los lentes a Luis.
    wrong: rompió
    why: Luis is marked with *a* and *le*, and the plural glasses control the verb.
  dropped-book:
    translate: I dropped the book. (by accident)
    answer: (/A mí) se me cayó el libro. | El libro se me cayó.
    why: Spanish says that the book fell on you.
  out-of-milk:
    translate: We ran out of milk. (use acabarse)
    answer: Se nos (acabó/ha acabado) la leche. | La leche se nos acabó.
    why: The milk is the subject and takes the article *la*.
  forgot-passport:
    translate: Did you forget the passport? (to a friend, with se)
    answer: ¿Se te (olvidó/ha olvidado) (el/tu) pasaporte?
    why: The friend is *te*, and the verb agrees with the passport.
