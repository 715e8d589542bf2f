title: Yes or no questions
note: |
  There are two easy ways to turn a statement into a question. Neither changes the word order.

  | Way | Example | Where |
  |---|---|---|
  | Raise your voice at the end | *Tu parles français ?* | conversation |
  | Begin with *est-ce que* | *Est-ce que tu parles français ?* | anywhere |

  *Est-ce que*, said "ess-kuh", simply announces a question. Before a vowel it becomes *est-ce qu'*: *Est-ce qu'il travaille ?* You will also hear a more formal pattern, *Parlez-vous français ?*, which has a lesson of its own later.

  Answer with *oui* or *non*. To say yes to a negative question, French has a special word, *si*: *Tu n'as pas faim ? Si !*

  **Unlike English**, French has no question word "do". In writing, it leaves a space before the question mark.

  **Watch out:** the *est* in *est-ce que* is not your sentence's verb. "Is he here?" still needs its own: *Est-ce qu'il est ici ?*
tip: The commonest question in France is *Ça va ?*, "How are things?" The usual answer is the same two words with a falling voice, *Ça va.*
vocabulary:
  - est-ce que = (starts a question)
  - oui = yes
  - non = no
  - si = yes (after a negative)
  - un restaurant = a restaurant
  - la musique = music
  - possible = possible
examples:
  - <Est-ce que|is it that|question> <vous|you|subject> <parlez|speak|verb> <anglais|English|object> ? = Do you speak English?
  - <Tu|you|subject> <as|have|verb> <faim|hunger|object> ? = Are you hungry?
exercises:
  like-music:
    choice: ___ tu aimes la musique ? = Do you like music?
    answer: Est-ce que
    wrong: Est-ce | Es-tu
    why: The whole phrase *est-ce que* goes before the unchanged statement.
  she-works:
    choice: ___ travaille ici ? = Does she work here?
    answer: Est-ce qu'elle
    wrong: Est-ce que elle | Est elle
    why: Before the vowel of *elle*, *que* becomes *qu'*.
  contradicting:
    choice: Tu n'as pas soif ? ___, j'ai soif ! = Aren't you thirsty? Yes, I am!
    answer: Si
    wrong: Oui | Non
    why: To contradict a negative question, French uses *si*.
  is-paul-here:
    choice: Est-ce que ___ ici ? = Is Paul here?
    answer: Paul est
    wrong: est Paul | Paul
    why: After *est-ce que* comes a full statement, subject first and then verb.
  opener:
    gap: ___ que vous habitez à Lyon ? = Do you live in Lyon?
    answer: Est-ce
    why: The opener is written with a hyphen between *est* and *ce*.
  they-have:
    gap: Est-ce ___ ont des enfants ? = Do they have children? (ils)
    answer: qu'ils
    why: The pronoun *ils* begins with a vowel, so *que* is elided.
  plain-yes:
    gap: Vous êtes médecin ? ___, je suis médecin. = Are you a doctor? Yes, I am.
    answer: Oui
    why: The question has no negative in it, so "yes" is the ordinary *oui*.
  have-ticket:
    order: Do you have a ticket?
    answer: (Est-ce que) vous avez un billet ?
    wrong: êtes
    why: The statement *vous avez un billet* keeps its order after *est-ce que*.
  is-there-restaurant:
    order: Is there a restaurant?
    answer: Est-ce qu'il y a un restaurant ?
    wrong: que
    why: The phrase *il y a* stays in order, and its *il* shortens *que*.
  speak-french:
    translate: Do you speak French? (polite)
    answer: (Est-ce que vous parlez/Vous parlez/Parlez-vous) (français/le français) ?
    why: English "do" disappears. Use *est-ce que* or just your voice.
  is-it-possible:
    translate: Is it possible?
    answer: (Est-ce que c'est/C'est/Est-ce) possible ?
    why: The statement *c'est possible* keeps its own verb inside the question.
  have-dog:
    translate: Do you have a dog? (to a friend)
    answer: (Est-ce que tu as/Tu as/As-tu) un chien ?
    why: A friend is *tu*, so the question is built on *tu as un chien*.
