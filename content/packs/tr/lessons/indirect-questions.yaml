title: Indirect questions and whether
note: |
  An indirect question is built like a reported statement. The question word stays where it was, and the verb becomes a participle with a possessive and a case.

  | Direct | Indirect |
  |---|---|
  | *Nerede oturuyor?* | *Nerede oturduğunu bilmiyorum.* |
  | *Ne zaman geleceksin?* | *Ne zaman geleceğini sordu.* |
  | *Banka nerede?* | *Bankanın nerede olduğunu sordum.* |
  | *Geldi mi?* | *Gelip gelmediğini bilmiyorum.* |

  A yes or no question has no word for "whether". Instead, say the verb twice, first with *-ip* and then as a negative participle: *gelip gelmediğini*, roughly "his coming and not coming". The future is *gelip gelmeyeceğini*. With adjectives, nouns and *var*, use *olup olmadığını*.

  English "what to do" and "where to go" take the future participle: *Ne yapacağımı bilmiyorum*.

  **Watch out:** English can use "if" for "whether", but Turkish *-se* cannot form an indirect question. The particle *mi* also disappears in this pattern.
vocabulary:
  - merak etmek = to wonder
  - hatırlamak = to remember
  - ne zaman = when
  - neden = why
  - açık = open
  - boş = vacant
  - açıklamak = to explain
examples:
  - <Durağın nerede olduğunu|where the stop is|object> <biliyor|know|verb> <musunuz|do you|question>? = Do you know where the stop is?
  - <Ali'nin gelip gelmeyeceğini|whether Ali will come|object> <merak ediyorum|I wonder|verb>. = I wonder whether Ali will come.
exercises:
  do-you-know-where-pharmacy-is:
    choice: Eczanenin nerede ___ biliyor musunuz? = Do you know where the pharmacy is?
    answer: olduğunu
    wrong: olduğu | olmasını
    why: A question with no verb takes *olduğu*, here as an accusative object.
  i-dont-know-if-ali-has-come:
    choice: Ali'nin ___ bilmiyorum. = I don't know if Ali has come.
    answer: gelip gelmediğini
    wrong: gelirse | geldi mi
    why: Here "if" means "whether", which needs the doubled verb.
  i-dont-know-what-to-do:
    choice: Ne ___ bilmiyorum. = I don't know what to do.
    answer: yapacağımı
    wrong: yapmak | yaptığımı
    why: The action is still to come, so it takes the future participle.
  i-wonder-who-did-this:
    choice: Bunu ___ yaptığını merak ediyorum. = I wonder who did this.
    answer: kimin
    wrong: kim | kimi
    why: The subject of the clause takes the genitive, even when it is a question word.
  i-asked-whether-museum-was-open:
    gap: Müzenin açık ___ olmadığını sordum. = I asked whether the museum was open.
    answer: olup
    why: With an adjective, "whether" is *olup olmadığını*.
  i-dont-remember-where-i-put-key:
    gap: Anahtarı nereye ___ hatırlamıyorum. = I don't remember where I put the key. (koymak)
    answer: koyduğumu
    why: The past action takes *-duk*, "my" and the accusative.
  she-asked-when-train-would-leave:
    gap: Trenin ne zaman ___ sordu. = She asked when the train would leave. (kalkmak)
    answer: kalkacağını
    why: The departure was still ahead, so the participle is *-acak*.
  i-asked-whether-there-was-vacant-room:
    order: I asked whether there was a vacant room.
    answer: Boş oda olup olmadığını sordum.
    wrong: varsa
    why: The question *var mı* becomes *olup olmadığını*.
  he-explained-why-he-was-late:
    order: He explained why he was late.
    answer: Neden geç kaldığını açıkladı.
    wrong: kalmasını
    why: The question word stays inside the clause, before its verb.
  i-dont-know-what-you-want:
    translate: I don't know what you want. (to a friend)
    answer: (/Ben) (/senin) ne istediğini bilmiyorum.
    why: The word *ne* stays bare, and the participle takes the accusative.
  i-dont-know-where-ali-is:
    translate: I don't know where Ali is.
    answer: (/Ben) Ali'nin nerede olduğunu bilmiyorum. | Ali nerede, bilmiyorum.
    why: Ali takes the genitive, and *olduğunu* supplies "is".
  she-asked-whether-i-was-ready:
    translate: She asked whether I was ready.
    answer: (/O,) (/bana/benim) hazır olup olmadığımı sordu. | (/O,) (/bana) hazır mıyım, diye sordu.
    why: Only the second verb carries the possessive for "I".
