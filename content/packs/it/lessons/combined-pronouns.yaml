title: Two pronouns together
note: |
  In "I'll send it to you", both the thing and the receiver are pronouns. Italian puts the receiver first and changes its *-i* to *-e*: *Te lo mando*. The second pronoun can be *lo, la, li, le* or *ne*.

  | Receiver | With lo | With ne |
  |---|---|---|
  | *mi* | *me lo* | *me ne* |
  | *ti* | *te lo* | *te ne* |
  | *gli, le, Le* | *glielo* | *gliene* |
  | *ci* | *ce lo* | *ce ne* |
  | *vi* | *ve lo* | *ve ne* |

  The pair goes wherever one pronoun would. On the end of an infinitive or a friendly command, everything is written as one word: *puoi mandarmelo, dammelo*. In the past, the participle agrees with the thing: *Le chiavi? Te le ho date*.

  **Watch out:** "to him", "to her", "to them" and polite "to you" all become *glie-*. The ending of *gliela* tells you about the thing, not the person.
vocabulary:
  - prestare = to lend
  - spiegare = to explain
  - mostrare = to show
  - restituire = to give back
  - promettere = to promise
  - foto = photo (feminine)
  - bicicletta = bicycle
  - indirizzo = address
examples:
  - <Te|to you|recipient> <lo|it|object> <spiego|I explain|verb> <domani|tomorrow|time>. = I'll explain it to you tomorrow.
  - <Anna|Anna|subject> <me|to me|recipient> <li|them|object> <ha prestati|has lent|verb>. = Anna lent them to me.
exercises:
  address-to-you:
    choice: L'indirizzo? ___ mando adesso. = The address? I'll send it to you now.
    answer: Te lo
    wrong: Ti lo | Lo ti
    why: The receiver comes first, and *ti* becomes *te*.
  book-to-her:
    choice: Il libro di Anna? ___ restituisco oggi. = Anna's book? I'm giving it back to her today.
    answer: Glielo
    wrong: Le lo | Gliela
    why: Anna becomes *glie-*, and the ending *lo* stands for the book.
  photos-to-us:
    choice: Le foto? ___ mostri? = The photos? Will you show them to us?
    answer: Ce le
    wrong: Ci le | Ce li
    why: The pronoun *ci* becomes *ce*, and *le foto* is feminine plural.
  gave-keys:
    choice: Le chiavi? Te le ho ___ ieri. = The keys? I gave them to you yesterday.
    answer: date
    wrong: dato | dati
    why: The participle agrees with *le*, the keys.
  bicycle-to-me:
    gap: La bicicletta? ___ la presta Luca. = The bicycle? Luca is lending it to me.
    answer: Me
    why: Before another pronoun, *mi* becomes *me*.
  tickets-to-him:
    gap: I biglietti? ___ porto stasera. = The tickets? I'll take them to him this evening. (two pronouns in one word)
    answer: Glieli
    why: The receiver *gli* and the object *li* merge into *glieli*.
  two-to-you-all:
    gap: Ve ___ porto due. = I'll bring you two of them.
    answer: ne
    why: A number without its noun needs *ne*, after the receiver.
  promise-you:
    order: I promise it to you.
    answer: Te lo prometto.
    wrong: ti
    why: The order is receiver, thing, verb.
  didnt-tell-me:
    order: Marco didn't say it to me.
    answer: Marco non me l'ha detto.
    wrong: mi
    why: Both pronouns follow *non*, and *lo* shortens before *ha*.
  give-it-me:
    translate: Give it to me! (il libro, to a friend)
    answer: Dammelo! | Dallo a me!
    why: Both pronouns join the short command *da'*, which doubles the m.
  explain-to-her:
    translate: I explain it to her. (il problema)
    answer: (/Io) glielo spiego. | (/Io) lo spiego a lei.
    why: The receiver *le* becomes *glie-*, and *problema* is masculine.
  can-send-it:
    translate: Can you send it to me? (la foto, to a friend)
    answer: (/Tu) (me la puoi mandare/puoi mandarmela/me la mandi/me la puoi inviare/puoi inviarmela)? | (/Tu) (me la puoi spedire/puoi spedirmela/me la invii)?
    why: The pair stays together, either before *puoi* or on the infinitive.
