title: Requests and commands
note: |
  The bare verb stem is a command to someone you call *sen*: *Gel!*, "Come!" For *siz*, add *-in* (*-ın, -un, -ün*), with *y* after a vowel. For "don't", put *-me* or *-ma* directly after the stem.

  | English | To a friend | Polite or plural |
  |---|---|---|
  | come | *gel* | *gelin* |
  | sit | *otur* | *oturun* |
  | wait | *bekle* | *bekleyin* |
  | go | *git* | *gidin* |
  | don't go | *gitme* | *gitmeyin* |
  | don't forget | *unutma* | *unutmayın* |

  Add *lütfen* at the start or the end to soften the request. Objects and places keep their usual endings: *Kapıyı açın*, "Open the door"; *Sağa dönün*, "Turn right".

  **Unlike English**, the command comes at the end, like any other Turkish verb.

  **Watch out:** the bare stem is normal among friends but sounds rude to a stranger. With drivers, waiters and people in the street, use the polite form.
tip: You will hear the polite command *Buyurun* everywhere. Depending on the moment, it means "come in", "here you are", "go ahead" or "how can I help?"
vocabulary:
  - oturmak = to sit
  - unutmak = to forget
  - dönmek = to turn, to return
  - kapatmak = to close
  - sağ = right
  - sol = left
  - buraya = to here
  - durmak = to stop
examples:
  - <Lütfen|please|expression> <burada|here|place> <bekleyin|wait|verb>. = Please wait here.
  - <Anahtarı|the key|object> <unutma|don't forget|verb>! = Don't forget the key!
exercises:
  come-here:
    choice: Buraya ___! = Come here! (to a friend)
    answer: gel
    wrong: gelmek | geliyor
    why: A friendly command is the bare stem.
  please-sit-down:
    choice: Lütfen ___. = Please sit down. (polite)
    answer: oturun
    wrong: oturin | otur
    why: After *u*, the polite ending is *-un*.
  dont-go:
    choice: ___! = Don't go! (to a friend)
    answer: Gitme
    wrong: Gitma | Git değil
    why: The negative is *-me* after a front vowel.
  wait-here:
    choice: Burada ___. = Wait here. (polite)
    answer: bekleyin
    wrong: beklein | bekleyın
    why: A *y* joins the vowel stem to *-in*.
  turn-left:
    gap: Sola ___. = Turn left. (dönmek, polite)
    answer: dönün | dönünüz
    why: After *ö*, four-way harmony gives *-ün*.
  dont-forget-ticket:
    gap: Bileti ___! = Don't forget the ticket! (to a friend)
    answer: unutma
    why: The stem *unut-* has back vowels and takes *-ma*.
  dont-drink-this-water:
    gap: Bu suyu ___. = Don't drink this water. (polite)
    answer: içmeyin | içmeyiniz
    why: The negative *-me* comes first, then *y* and *-in*.
  please-close-door:
    order: Please close the door.
    answer: Lütfen kapıyı kapatın. | Kapıyı kapatın lütfen. | Kapıyı lütfen kapatın.
    wrong: kapı
    why: The specific object keeps its accusative in a command.
  read-this-book:
    order: Read this book.
    answer: Bu kitabı oku. | Oku bu kitabı.
    wrong: okumak
    why: Drop *-mak* to make the friendly command.
  turn-right:
    translate: Turn right. (polite)
    answer: (/Lütfen) sağa (dönün/dönünüz). | Sağa (dönün/dönünüz), lütfen.
    why: The direction takes the dative, literally "to the right".
  open-window:
    translate: Open the window. (to a friend)
    answer: (Pencereyi/Camı) aç.
    why: The accusative object comes before the bare stem.
  stop-here-please:
    translate: Stop here, please. (polite)
    answer: Burada (durun/durunuz), lütfen. | Lütfen burada (durun/durunuz). | Burada durur musunuz, lütfen?
    why: The stem *dur-* takes *-un* for polite address.
