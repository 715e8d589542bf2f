title: Present tense of “-er” and “-ir” verbs
note: |
  Verbs in *-er* and *-ir* work like *-ar* verbs, but their endings are built on the vowel *e*. Drop the last two letters and add the ending.

  | Person | Comer, to eat | Vivir, to live |
  |---|---|---|
  | *yo* | *como* | *vivo* |
  | *tú* | *comes* | *vives* |
  | *él, ella, usted* | *come* | *vive* |
  | *nosotros, nosotras* | *comemos* | *vivimos* |
  | *ellos, ellas, ustedes* | *comen* | *viven* |

  The two groups differ in one place only: "we" is *-emos* for *-er* verbs and *-imos* for *-ir* verbs. The *yo* ending is *-o* in all three groups.

  As with *-ar* verbs, one form covers both a habit and what is going on now. *Leo* is "I read" or "I am reading", and *¿Comes carne?* is "Do you eat meat?"

  **Watch out:** in English a final -s marks "he" or "she", as in "she eats". In Spanish it marks *tú*. *Comes* is "you eat"; "she eats" is *come*.
tip: In Mexico, *comer* also means "to have lunch". *La comida* is the main meal of the day and usually starts between two and four in the afternoon.
vocabulary:
  - comer = to eat
  - beber = to drink
  - leer = to read
  - aprender = to learn
  - vender = to sell
  - vivir = to live
  - escribir = to write
  - abrir = to open
  - la carne = the meat
  - la fruta = the fruit
  - la puerta = the door
  - con = with
examples:
  - <Vivimos|we live|verb> <en Puebla|in Puebla|place>. = We live in Puebla.
  - <Mi hijo|my son|subject> <no|not|negation> <come|eats|verb> <carne|meat|object>. = My son doesn't eat meat.
exercises:
  ella-come:
    choice: Ella ___ fruta. = She eats fruit.
    answer: come
    wrong: comes | como
    why: With *ella* the ending is *-e*; the *-s* belongs to *tú*.
  vivimos:
    choice: Nosotros ___ aquí. = We live here.
    answer: vivimos
    wrong: vivemos | viven
    why: The verb *vivir* ends in *-ir*, so "we" takes *-imos*.
  aprendemos:
    choice: Nosotras ___ español. = We are learning Spanish.
    answer: aprendemos
    wrong: aprenden | aprendo
    why: The verb *aprender* ends in *-er*, so "we" takes *-emos*.
  venden:
    choice: ¿Ustedes ___ pan? = Do you sell bread?
    answer: venden
    wrong: vendan | vendes
    why: An *-er* verb takes *-en* with *ustedes*.
  escribes:
    gap: Tú ___ muy bien. = You write very well. (escribir)
    answer: escribes
    why: Verbs in *-ir* take *-es* with *tú*, just like *-er* verbs.
  leo:
    gap: Yo ___ un libro. = I am reading a book. (leer)
    answer: leo | estoy leyendo
    why: Dropping *-er* leaves *le-*, and "I" adds *-o*.
  abre:
    gap: El museo no ___ hoy. = The museum does not open today. (abrir)
    answer: abre
    why: A single thing takes the same *-e* as "he" and "she".
  cats-milk:
    order: The cats drink milk.
    answer: Los gatos beben leche.
    wrong: bebe
    why: The subject is plural, so *beber* takes *-en*.
  lives-with:
    order: Ana lives with her parents.
    answer: Ana vive con sus padres.
    wrong: vives
    why: Ana is "she", so the verb is *vive* with no *-s*.
  live-mexico:
    translate: I live in Mexico.
    answer: (/Yo) vivo en México.
    why: The *yo* ending is *-o* for *-ir* verbs too.
  no-meat:
    translate: We don't eat meat.
    answer: (/Nosotros/Nosotras) no comemos carne.
    why: The verb *comer* takes *-emos*, with *no* in front.
  opens-door:
    translate: He opens the door.
    answer: (Él) abre la puerta.
    why: The verb *abrir* takes *-e* for "he".
