title: The present tense of “-er” and “-ir” verbs
note: |
  The other two verb families end in *-er*, like *comer* (to eat), and *-ir*, like *abrir* (to open). In the present they share every ending but one.

  | Person | Comer | Abrir |
  |---|---|---|
  | *eu* | *como* | *abro* |
  | *você, ele, ela* | *come* | *abre* |
  | *nós* | *comemos* | *abrimos* |
  | *vocês, eles, elas* | *comem* | *abrem* |

  The *eu* form ends in *-o*, just as it does for *-ar* verbs. Where those have *a*, these have *e*. Only the *nós* form shows which family a verb belongs to: *-emos* or *-imos*.

  In most of Brazil a final unstressed *-e* sounds like the "y" of "happy", but it is still written *e*. The final *-m* only makes the vowel nasal, so do not close your lips.

  **Watch out:** learn each verb with its infinitive. From *bebo* alone you cannot tell that "he drinks" is *bebe*.
tip: Lunch is the main meal in Brazil. At a *restaurante por quilo* you fill your plate from a buffet and pay by its weight.
vocabulary:
  - comer = to eat
  - beber = to drink
  - entender = to understand
  - vender = to sell
  - escrever = to write
  - abrir = to open
  - dividir = to share, to split
  - a carne = the meat
  - a água = the water
  - a conta = the bill
examples:
  - <Ela|she|subject> <não|not|negation> <come|eats|verb> <carne|meat|object>. = She does not eat meat.
  - <Nós|we|subject> <dividimos|share|verb> <um quarto|a room|object>. = We share a room.
exercises:
  ele-bebe:
    choice: Ele ___ café todo dia. = He drinks coffee every day.
    answer: bebe
    wrong: beba | bebo
    why: The infinitive is *beber*, so the *ele* form ends in *-e*.
  dividimos:
    choice: Nós ___ a conta. = We split the bill.
    answer: dividimos
    wrong: dividemos | dividem
    why: An *-ir* verb keeps its *i* in the *nós* form.
  bancos-abrem:
    choice: Os bancos não ___ hoje. = The banks do not open today.
    answer: abrem
    wrong: abram | abre
    why: A plural subject with an *-ir* verb takes *-em*.
  eu-escrevo:
    choice: Eu ___ em português. = I write in Portuguese.
    answer: escrevo
    wrong: escreve | escrever
    why: The *eu* form ends in *-o* in all three verb families.
  comemos:
    gap: Nós ___ em casa. = We eat at home. (comer)
    answer: comemos
    why: An *-er* verb takes *-emos* with *nós*.
  vendem:
    gap: Vocês ___ água? = Do you sell water? (vender)
    answer: vendem
    why: With *vocês*, an *-er* verb ends in *-em*.
  farmacia-abre:
    gap: A farmácia ___ todo dia. = The pharmacy opens every day. (abrir)
    answer: abre
    why: A single thing takes the *ele* form, which ends in *-e* for *-ir* verbs too.
  friends-understand:
    order: My friends understand English.
    answer: Meus amigos entendem inglês.
    wrong: entende
    why: The friends are "they", so *entender* takes *-em*.
  sister-writes:
    order: His sister writes books.
    answer: A irmã dele escreve livros.
    wrong: escrevem
    why: The verb agrees with one sister, not with the books.
  not-understand:
    translate: I do not understand.
    answer: (Eu) não (entendo/compreendo/entendi/estou entendendo).
    why: Drop *-er* from *entender*, add *-o* and put *não* in front.
  do-you-eat-meat:
    translate: Do you eat meat? (você)
    answer: (Você) come carne?
    why: With *você*, the verb *comer* ends in *-e*.
  we-drink-water:
    translate: We drink water.
    answer: (Nós) (bebemos/tomamos) água. | A gente (bebe/toma) água.
    why: The verb *beber* keeps its *e* in the ending *-emos*.
