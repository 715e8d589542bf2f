title: Object pronouns in formal Portuguese
note: |
  Conversation says *vi ele* and *disse para ela*. Newspapers, contracts and work emails use *o, a, os, as* for "him, her, it, them", and *lhe, lhes* for "to him, to her, to them". They also serve as a polite "you".

  After a stated subject, Brazilians put them before the verb: *Eu o conheço*. A negative word or *que* makes that position compulsory: *Não a vi*. But formal writing never opens a sentence with one, so there it follows with a hyphen: *Envio-lhe o contrato*.

  After the verb, *o* and *a* adapt to its ending.

  | Verb ending | Change | Example |
  |---|---|---|
  | *-ar* | *-á-lo* | *ajudá-lo* |
  | *-er* | *-ê-lo* | *conhecê-la* |
  | *-ir* | *-i-lo* | *abri-los* |
  | *-m* | add *-no* | *enviaram-no* |

  **Watch out:** English "him" hides the difference between *o* and *lhe*. Use *lhe* when something is given, sent or said **to** the person, and *o* or *a* when the person is the direct object.
tip: A formal Brazilian email opens with *Prezado* or *Prezada* and closes with *Atenciosamente*. Once you know each other, even business contacts sign off with *um abraço*, "a hug".
vocabulary:
  - enviar = to send
  - receber = to receive
  - oferecer = to offer
  - o documento = the document
  - a proposta = the proposal
  - a empresa = the company
  - o diretor, a diretora = the director
  - o prazer = the pleasure
examples:
  - <É|it is|verb> <um prazer|a pleasure|complement> <conhecê-la|to meet you|subject>. = It is a pleasure to meet you. (to a woman)
  - <A empresa|the company|subject> <lhe|to him|recipient> <ofereceu|offered|verb> <um emprego|a job|object>. = The company offered him a job.
exercises:
  sign-it:
    choice: O contrato chegou e vou ___ hoje. = The contract has arrived and I will sign it today.
    answer: assiná-lo
    wrong: assinar-o | assiná-la
    why: The infinitive loses its *-r*, and masculine *o* becomes *lo*.
  sent-to-her:
    choice: Eu ___ enviei os documentos. = I sent her the documents.
    answer: lhe
    wrong: a | la
    why: The documents were sent to her, so she is the indirect object.
  after-negative:
    choice: Which is the correct formal way to say "I did not see him"?
    answer: Não o vi.
    wrong: Não vi-o. | Não lo vi.
    why: A negative pulls the pronoun in front of the verb, where it keeps the plain form *o*.
  after-nasal:
    choice: ___ muito bem. = They received her very well.
    answer: Receberam-na
    wrong: Receberam-la | Receberam-lhe
    why: After a verb ending in *-m*, the direct object *a* becomes *na*.
  sell-them:
    gap: Ele tem duas casas e quer vendê-___. = He has two houses and wants to sell them.
    answer: las
    why: The pronoun stands for feminine plural *casas* and gains an *l* after the infinitive.
  to-them:
    gap: O diretor não ___ disse nada. = The director said nothing to them.
    answer: lhes
    why: Something is said to several people, so the pronoun is *lhes*.
  do-it:
    gap: O bolo é fácil e posso ___ hoje. = The cake is easy and I can make it today. (fazer + o)
    answer: fazê-lo
    why: An *-er* infinitive drops its *-r* and takes a circumflex before *lo*.
  nobody-invited:
    order: Nobody invited them to the meeting.
    answer: Ninguém os convidou para a reunião.
    wrong: lhes
    why: The guests are the direct object, and *ninguém* draws *os* before the verb.
  hope-to-see:
    order: We hope to see you at the party. (formal, to a man)
    answer: Esperamos vê-lo na festa.
    wrong: vê-la
    why: The polite "you" for a man is *o*, which turns *ver* into *vê-lo*.
  can-help:
    translate: Can I help you? (formal, to a woman, with an attached pronoun)
    answer: (Eu) posso ajudá-la?
    why: The verb *ajudar* loses its *-r* and takes an acute accent before *la*.
  not-know-her:
    translate: I do not know her. (formal writing)
    answer: (Eu) não a conheço.
    why: She is the direct object, and after *não* the pronoun must precede the verb.
  want-visit-him:
    translate: I want to visit him. (formal writing)
    answer: (Eu) (quero/desejo) visitá-lo. | Eu o quero visitar.
    why: The pronoun attaches to the infinitive, where *-ar* plus *o* gives *-á-lo*.
