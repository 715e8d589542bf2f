title: My, your, his and her
note: |
  The words for "my", "your" and "our" come before the noun and agree with **the thing owned**, not with the owner. Anyone says *minha mãe* and *meu pai*.

  | English | Masculine | Feminine |
  |---|---|---|
  | my | *meu, meus* | *minha, minhas* |
  | your | *seu, seus* | *sua, suas* |
  | our | *nosso, nossos* | *nossa, nossas* |

  An article in front is optional in Brazil: *meu carro* and *o meu carro* mean the same.

  There is no apostrophe-s. "Ana's car" is *o carro da Ana*, or more formally *o carro de Ana*. "His", "her" and "their" are built the same way, from *de* plus a pronoun. They follow the noun and match **the owner**: *o carro dele* (his), *o carro dela* (her), *o carro deles* or *delas* (their).

  **Watch out:** in writing, *seu* can also mean "his" or "her", but in conversation it is heard as "your". Use *dele* and *dela* to be clear.
vocabulary:
  - a mãe = the mother
  - o pai = the father
  - os pais = the parents
  - a família = the family
  - o nome = the name
  - o celular = the mobile phone
  - a mala = the suitcase
examples:
  - <Minha mãe|my mother|subject> <é|is|verb> <professora|teacher|complement>. = My mother is a teacher.
  - <O pai dela|the father of her|subject> <está|is|verb> <no Rio|in Rio|place>. = Her father is in Rio.
exercises:
  minha-familia:
    choice: ___ família é grande. = My family is big. (a man is speaking)
    answer: Minha
    wrong: Meu | Minhas
    why: The possessive matches feminine *família*, whoever is speaking.
  seus-pais:
    choice: ___ pais estão aqui? = Are your parents here?
    answer: Seus
    wrong: Seu | Suas
    why: The noun *pais* is masculine plural, so "your" is *seus*.
  casa-dele:
    choice: A casa ___ é nova. = His house is new.
    answer: dele
    wrong: dela | seu
    why: The owner is a man, so use *dele* even though *casa* is feminine.
  anas-phone:
    choice: How do you say "Ana's mobile phone"?
    answer: o celular da Ana
    wrong: o Ana celular | a Ana do celular
    why: The thing comes first, then *de* merged with the article, then the owner.
  nossas-malas:
    gap: As ___ malas estão no carro. = Our suitcases are in the car.
    answer: nossas
    why: Feminine plural *malas* needs the ending *-as* on "our".
  meu-nome:
    gap: O ___ nome é Júlia. = My name is Júlia.
    answer: meu
    why: The noun *nome* is masculine, so a woman also says *meu nome*.
  filha-deles:
    gap: A filha ___ tem dez anos. = Their daughter is ten. (Ana and Pedro's)
    answer: deles
    why: The owners are a mixed pair, *eles*, which merges with *de*.
  her-brother:
    order: Her brother is a doctor.
    answer: O irmão dela é médico.
    wrong: dele
    why: The word *dela* follows the noun and points to a female owner.
  your-key:
    order: Your key is on the table.
    answer: Sua chave está na mesa.
    wrong: seu
    why: The noun *chave* is feminine, so "your" is *sua*.
  my-father-home:
    translate: My father is at home.
    answer: (Meu/O meu) pai (está/tá) em casa.
    why: Masculine *pai* takes *meu*, with or without *o* in front.
  our-house-small:
    translate: Our house is small.
    answer: (Nossa/A nossa) casa é pequena. | A casa da gente é pequena.
    why: Both *nossa* and *pequena* agree with *casa*.
  his-mother:
    translate: His mother is Brazilian.
    answer: A mãe dele é brasileira. | (Sua/A sua) mãe é brasileira.
    why: Saying *a mãe dele* makes it clear that she is his mother and not yours.
