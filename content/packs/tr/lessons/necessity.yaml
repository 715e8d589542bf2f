title: Must, should and have to
note: |
  The ending *-meli* or *-malı* means "must" or "should". It takes the personal endings of "to be": *gitmeliyim, gitmelisin, gitmeli*. In conversation, two other patterns are just as common.

  | Pattern | Example | Sense |
  |---|---|---|
  | *-meli* | *Gitmeliyim.* | I must go, I should go |
  | *-me*, possessive, *lazım* | *Gitmem lazım.* | I need to go |
  | *-mek zorunda* | *Gitmek zorundayım.* | I have no choice but to go |

  *Gitmem lazım* is literally "my going is necessary", so the possessive shows the person: *gitmen lazım, gitmesi lazım, gitmemiz lazım*. *Lazım* itself does not change. It also works with a noun, with the person in the dative: *Bana su lazım*, "I need water".

  **Watch out:** *gitmemelisin* means "you must not go". To say "you don't have to go", use *Gitmek zorunda değilsin*.
vocabulary:
  - lazım = necessary
  - zorunda = obliged
  - dinlenmek = to rest
  - acele etmek = to hurry
  - geç kalmak = to be late
examples:
  - <Doktora|to the doctor|place> <gitmelisin|you should go|verb>. = You should go to the doctor.
  - <Ekmek almam|my buying bread|subject> <lazım|is necessary|complement>. = I need to buy bread.
exercises:
  i-must-work:
    choice: Ben ___. = I must work.
    answer: çalışmalıyım
    wrong: çalışmeliyim | çalışmalım
    why: A back-vowel stem takes *-malı*, and *y* joins the "I" ending.
  i-need-to-go:
    choice: Benim ___ lazım. = I need to go.
    answer: gitmem
    wrong: gitmen | gidiyorum
    why: Before *lazım*, the verb takes *-me* and the possessive for "my".
  you-dont-have-to-come:
    choice: Choose "You don't have to come".
    answer: Gelmek zorunda değilsin.
    wrong: Gelmemelisin. | Gelmek zorundasın.
    why: Lack of obligation is *zorunda değil*; *-memeli* forbids.
  i-need-pen:
    choice: ___ bir kalem lazım. = I need a pen.
    answer: Bana
    wrong: Ben | Beni
    why: The thing is necessary "to" you, so the person is in the dative.
  you-should-rest:
    gap: Sen ___. = You should rest. (dinlenmek, one word)
    answer: dinlenmelisin
    why: Advice takes *-meli*, followed by *-sin* for a friend.
  we-have-to-wait:
    gap: Biz beklemek ___. = We have to wait.
    answer: zorundayız | mecburiyetindeyiz | durumundayız
    why: The personal ending goes on *zorunda*.
  ali-needs-to-get-up-early:
    gap: Ali'nin erken ___ lazım. = Ali needs to get up early. (kalkmak)
    answer: kalkması
    why: Literally, "Ali's getting up" is necessary, so the verb takes *-sı*.
  we-need-to-buy-tickets:
    order: We need to buy tickets.
    answer: Bilet almamız lazım.
    wrong: alıyoruz
    why: The possessive *-mız* shows who needs to act.
  you-must-not-be-late-for-lesson:
    order: You must not be late for the lesson.
    answer: Derse geç kalmamalısın.
    wrong: kalmalısın
    why: The negative *-ma* stands before *-malı*.
  i-must-go-home:
    translate: I must go home.
    answer: (/Ben) eve (gitmeliyim/gitmek zorundayım). | (Benim) eve gitmem (lazım/lâzım/gerek/gerekiyor).
    why: The destination comes first, then the verb of obligation.
  we-must-hurry:
    translate: We must hurry.
    answer: (/Biz) acele (etmeliyiz/etmek zorundayız). | (Bizim) acele etmemiz (lazım/lâzım/gerek/gerekiyor).
    why: In a two-word verb, only *etmek* takes the endings.
  you-should-drink-water:
    translate: You should drink water. (to a friend)
    answer: (/Sen) su içmelisin. | (Senin) su içmen (lazım/lâzım/gerek/gerekiyor).
    why: The ending *-meli* gives advice as well as orders.
