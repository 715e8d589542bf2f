title: Let's, shall I, let him
note: |
  To suggest doing something together, add *-elim* or *-alım* to the stem: *Gidelim*, "Let's go". To offer to do something yourself, add *-eyim* or *-ayım*: *Bakayım*, "Let me look". Both need *y* after a vowel. For a third person, use *-sin*: *Gelsin*, "Let him come".

  | Person | Suggestion | Question |
  |---|---|---|
  | I | *yapayım* | *Yapayım mı?* Shall I do it? |
  | we | *yapalım* | *Yapalım mı?* Shall we do it? |
  | he, she | *yapsın* | *Yapsın mı?* Should she do it? |

  English needs "let" for the statement and "shall" for the question, while Turkish just adds the particle. The negative goes straight after the stem: *gitmeyelim*, "let's not go".

  **Watch out:** *-sin* on a bare verb stem does not mean "you". *Gelsin* is about someone else; "you are coming" is *geliyorsun*.
tip: Many good wishes use the *-sin* form. Say *Kolay gelsin* to anyone who is working, *Geçmiş olsun* to someone who is ill and *Afiyet olsun* to someone who is eating.
vocabulary:
  - hadi = come on
  - buluşmak = to meet up
  - yürümek = to walk
  - biraz = a little
  - dışarı = out
examples:
  - <Hadi|come on|expression>, <sinemaya|to the cinema|place> <gidelim|let's go|verb>. = Come on, let's go to the cinema.
  - <Pencereyi|the window|object> <açayım|let me open|verb> <mı|yes or no|question>? = Shall I open the window?
exercises:
  come-on-lets-go:
    choice: Hadi ___! = Come on, let's go!
    answer: gidelim
    wrong: gitelim | gidalım
    why: The *t* softens before *-elim*, which follows the front vowel.
  shall-i-help-you:
    choice: Sana yardım ___ mi? = Shall I help you?
    answer: edeyim
    wrong: edelim | etsin
    why: An offer by the speaker alone takes *-eyim*.
  let-ali-wait-little:
    choice: Ali biraz ___. = Let Ali wait a little.
    answer: beklesin
    wrong: bekleyin | bekleyelim
    why: A wish about a third person takes *-sin*.
  lets-not-go-out-today:
    choice: Bugün dışarı ___. = Let's not go out today.
    answer: çıkmayalım
    wrong: çıkmalım | çıkalım değil
    why: The negative *-ma* is joined to *-alım* by *y*.
  where-shall-we-meet:
    gap: Nerede ___? = Where shall we meet? (buluşmak)
    answer: buluşalım
    why: With a question word, *-alım* needs no particle.
  let-me-make-tea:
    gap: Ben çay ___. = Let me make tea. (yapmak)
    answer: yapayım
    why: The offer form is *-ayım* after a back vowel.
  lets-walk-little:
    gap: Biraz ___. = Let's walk a little. (yürümek)
    answer: yürüyelim
    why: A *y* separates the vowel stem from *-elim*.
  shall-we-watch-film-this-evening:
    order: Shall we watch a film this evening?
    answer: Bu akşam film izleyelim mi? | Film izleyelim mi bu akşam? | Bu akşam film mi izleyelim?
    wrong: miyiz
    why: The verb already shows "we", so the particle stays bare.
  let-child-play-in-garden:
    order: Let the child play in the garden.
    answer: Çocuk bahçede oynasın. | Bahçede oynasın çocuk.
    wrong: oynayalım
    why: The child is the subject, and the verb takes *-sın*.
  lets-drink-coffee:
    translate: Let's drink coffee.
    answer: (/Biz) (/bir) kahve içelim. | (Hadi/Haydi), (/bir) kahve içelim.
    why: The ending *-elim* holds both "let" and "us".
  what-shall-i-do:
    translate: What shall I do?
    answer: (/Ben) ne (yapayım/yapsam/yapmalıyım)?
    why: Asking for direction about yourself takes *-ayım*.
  shall-we-start:
    translate: Shall we start?
    answer: (/Biz) başlayalım mı? | (Hadi/Haydi), başlayalım mı?
    why: Add the particle to the "let's" form.
