title: Joining clauses with “que”, “quem” and “onde”
note: |
  A relative clause adds information about a noun. One word, *que*, does most of the work, covering "who", "which" and "that".

  | Word | Use | Example |
  |---|---|---|
  | *que* | people and things | *a mulher que ligou* |
  | *quem* | people, after a preposition | *o amigo com quem moro* |
  | *onde* | places | *a cidade onde nasci* |
  | *o que* | what, the thing that | *Sei o que você quer.* |
  | *cujo, cuja* | whose (formal) | *o autor cuja casa visitei* |

  *Cujo* agrees with the thing owned and takes no article after it.

  If the verb needs a preposition, careful Portuguese puts it before the relative word: *o filme de que eu gosto*. In conversation Brazilians often drop it, but they never leave it alone at the end as English does.

  **Watch out:** English can omit "that", as in "the book I bought". Portuguese cannot: *o livro que eu comprei*. And "who" straight after a noun is *que*, not *quem*.
vocabulary:
  - nascer = to be born
  - visitar = to visit
  - o vizinho, a vizinha = the neighbour
  - o bairro = the neighbourhood
  - o autor, a autora = the author
  - o colega, a colega = the colleague
  - famoso = famous
examples:
  - <O livro|the book|subject> <que eu comprei|that I bought|detail> <é|is|verb> <ótimo|great|complement>. = The book I bought is great.
  - <Essa|this|subject> <é|is|verb> <a cidade|the city|complement> <onde eu nasci|where I was born|place>. = This is the city where I was born.
exercises:
  neighbour-who:
    choice: O vizinho ___ mora ali é médico. = The neighbour who lives there is a doctor.
    answer: que
    wrong: quem | onde
    why: Straight after a noun, "who" is *que*.
  with-whom:
    choice: Essa é a colega com ___ eu trabalho. = This is the colleague I work with.
    answer: quem
    wrong: qual | cuja
    why: A person after a preposition is *quem*.
  what-said:
    choice: Não entendi ___ ele disse. = I did not understand what he said.
    answer: o que
    wrong: qual | quem
    why: With no noun to refer to, "what" is *o que*.
  whose-books:
    choice: É uma autora ___ livros são famosos. = She is an author whose books are famous.
    answer: cujos
    wrong: cuja | cujos os
    why: The word agrees with *livros*, the things owned, and no article follows.
  neighbourhood-where:
    gap: O bairro ___ eu moro é tranquilo. = The neighbourhood where I live is quiet.
    answer: onde | em que | no qual | que
    why: The clause says what happens in a place, so use *onde* or *em que*. Plain *que* is conversational.
  photos-sent:
    gap: Gostei das fotos ___ você mandou. = I liked the photos you sent.
    answer: que
    why: English leaves out "that" here, but Portuguese must have *que*.
  preposition-first:
    gap: O amigo ___ quem viajei é de Natal. = The friend I travelled with is from Natal.
    answer: com
    why: The preposition that English leaves at the end goes before *quem*.
  cake-you-made:
    order: The cake you made is great.
    answer: O bolo que você fez está ótimo. | Está ótimo o bolo que você fez.
    wrong: quem
    why: The clause *que você fez* comes straight after the noun that it describes.
  house-born:
    order: We visited the house where he was born.
    answer: Visitamos a casa onde ele nasceu.
    wrong: cuja
    why: The house is the place of the birth, so *onde* joins the clauses.
  sister-who:
    translate: I have a sister who lives in Brazil.
    answer: (Eu) tenho uma irmã que (mora/vive) no Brasil.
    why: There is no preposition, so "who" is *que*.
  car-bought:
    translate: The car I bought is blue.
    answer: O carro que (eu) comprei é azul.
    why: Add the *que* that English omits.
  know-what-want:
    translate: I know what she wants.
    answer: (Eu) sei o que ela quer.
    why: Here "what" means "the thing that", which is *o que*.
