title: Want, can and other stem-changing verbs
note: |
  In some verbs the vowel of the stem changes whenever it is stressed. The endings stay regular.

  | Person | Querer, to want | Poder, can |
  |---|---|---|
  | *yo* | *quiero* | *puedo* |
  | *tú* | *quieres* | *puedes* |
  | *él, ella, usted* | *quiere* | *puede* |
  | *nosotros, nosotras* | *queremos* | *podemos* |
  | *ellos, ellas, ustedes* | *quieren* | *pueden* |

  There are three patterns:

  - **e to ie:** *querer, preferir, cerrar, entender*
  - **o to ue:** *poder, dormir, costar*, and also *jugar* (*juego*)
  - **e to i:** *pedir* (*pido*), *repetir*

  *Querer*, *poder* and *preferir* take an infinitive directly, with no word for "to": *Quiero bailar*.

  The infinitive does not show whether a verb changes: *comer* is regular, but *poder* is not. So learn each new verb together with its *yo* form, as in *dormir, duermo*, and the other forms will follow.

  **Watch out:** the *nosotros* form stresses its ending, so the stem does not change. Say *podemos*, never *puedemos*.
tip: A plain *quiero un café* is understood, but in Mexico people usually order with a question. *¿Me da un café, por favor?* means "Will you give me a coffee, please?"
vocabulary:
  - querer = to want
  - poder = can, to be able
  - preferir = to prefer
  - cerrar = to close
  - entender = to understand
  - dormir = to sleep
  - costar = to cost
  - jugar = to play
  - pedir = to ask for, to order
  - pagar = to pay
  - siempre = always
examples:
  - <Quiero|I want|verb> <un té|a tea|object>. = I want a tea.
  - <No|not|negation> <podemos ir|we can go|verb> <hoy|today|time>. = We can't go today.
exercises:
  quiero:
    choice: Yo ___ un café. = I want a coffee.
    answer: quiero
    wrong: quero | quiere
    why: The stem is stressed in the *yo* form, so *e* becomes *ie*.
  podemos:
    choice: Nosotros ___ pagar. = We can pay.
    answer: podemos
    wrong: puedemos | pueden
    why: The "we" form stresses the ending, so the *o* stays.
  pide:
    choice: Luis siempre ___ sopa. = Luis always orders soup.
    answer: pide
    wrong: pede | piede
    why: The verb *pedir* changes *e* to *i*.
  quiere-bailar:
    choice: Ana quiere ___. = Ana wants to dance.
    answer: bailar
    wrong: a bailar | baila
    why: An infinitive follows *querer* directly, with no *a*.
  duerme:
    gap: El gato ___ en la silla. = The cat sleeps on the chair. (dormir)
    answer: duerme
    why: The stressed *o* of *dormir* becomes *ue*.
  cierra:
    gap: El banco ___ a las cuatro. = The bank closes at four. (cerrar)
    answer: cierra
    why: The verb *cerrar* changes *e* to *ie* and keeps its regular *-a*.
  preferimos:
    gap: Nosotras ___ el té. = We prefer tea. (preferir)
    answer: preferimos
    why: There is no stem change with *nosotras*.
  children-play:
    order: The children play in the park.
    answer: Los niños juegan en el parque.
    wrong: jugan
    why: The *u* of *jugar* becomes *ue* when stressed.
  book-cost:
    order: How much does the book cost?
    answer: ¿Cuánto cuesta el libro? | ¿El libro cuánto cuesta?
    wrong: costa
    why: The verb *costar* changes *o* to *ue*, and the book is its subject.
  dont-understand:
    translate: I don't understand.
    answer: (/Yo) no (/lo) (entiendo/comprendo).
    why: In *entender* it is the second *e*, the stressed one, that becomes *ie*.
  can-pay:
    translate: Can I pay here?
    answer: ¿Puedo pagar (aquí/acá)? | ¿(Yo puedo/Puedo yo) pagar (aquí/acá)?
    why: The verb *poder* becomes *puedo*, followed by the infinitive.
  want-eat:
    translate: We want to eat.
    answer: (/Nosotros/Nosotras) queremos comer.
    why: The form *queremos* keeps its *e*, and *comer* already means "to eat".
