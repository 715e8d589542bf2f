title: Purpose and quotation with “diye”
note: |
  *Diye* comes from *demek* and literally means "saying". It follows a complete sentence and presents it as someone's words, thought or motive. Unlike the participle patterns, it leaves the verb before it fully conjugated.

  | Use | Example | English |
  |---|---|---|
  | quotation | *Kim o, diye sordu.* | "Who is it?" she asked. |
  | purpose | *Uyusun diye ışığı kapattım.* | I turned off the light so that he would sleep. |
  | assumption | *Gelirsin diye bekledim.* | I waited, thinking you would come. |
  | name | *Can diye biri* | someone called Can |

  For a purpose, use the suggestion forms: *-eyim* for "I", *-elim* for "we" and *-sin* for "he" or "she". *Unutmayayım diye yazdım* is literally "I wrote it, saying let me not forget". With the aorist, *diye* often corresponds to English "in case".

  **Watch out:** *demek* follows a quotation directly and takes no *diye*. Other verbs, such as *sormak*, *bağırmak* and *düşünmek*, need it.
vocabulary:
  - diye = saying, so that
  - bağırmak = to shout
  - ışık = light
  - şemsiye = umbrella
  - bebek = baby
  - yavaş = slowly, softly
  - herkes = everyone
  - not almak = to make a note
  - yer = place
examples:
  - <Herkes anlasın diye|so that everyone would understand|detail> <yavaş|slowly|detail> <konuştum|I spoke|verb>. = I spoke slowly so that everyone would understand.
  - <Yağmur yağar diye|thinking it may rain|detail> <şemsiye|umbrella|object> <aldım|I took|verb>. = I took an umbrella in case it rained.
exercises:
  i-turned-off-light-so-that-baby-would-sleep:
    choice: Bebek ___ diye ışığı kapattım. = I turned off the light so that the baby would sleep.
    answer: uyusun
    wrong: uyumak | uyuması
    why: A purpose for a third person takes *-sun* before *diye*.
  what-time-is-it-he-asked:
    choice: Saat kaç, ___ sordu. = "What time is it?" he asked.
    answer: diye
    wrong: dedi | için
    why: The verb *sormak* needs *diye* after a direct quotation.
  i-made-note-so-that-i-wouldnt-forget:
    choice: ___ diye not aldım. = I made a note so that I wouldn't forget.
    answer: Unutmayayım
    wrong: Unutayım | Unutmamak
    why: The motive is quoted as "let me not forget".
  ali-said-i-am-coming:
    choice: Choose "Ali said, I am coming".
    answer: Ali geliyorum dedi.
    wrong: Ali geliyorum söyledi. | Ali geliyorum diye.
    why: A direct quotation is followed by *demek* alone.
  someone-called-murat-phoned-you:
    gap: Murat ___ biri seni aradı. = Someone called Murat phoned you.
    answer: diye | adında | isminde | adlı | isimli
    why: After a name, *diye* means "called".
  we-spoke-softly-so-that-child-wouldnt-wake-up:
    gap: Çocuk ___ diye yavaş konuştuk. = We spoke softly so that the child wouldn't wake up. (uyanmak)
    answer: uyanmasın
    why: A negative purpose is *-ma* followed by *-sın*.
  we-took-taxi-so-that-we-wouldnt-be-late:
    gap: Geç ___ diye taksiye bindik. = We took a taxi so that we wouldn't be late. (kalmak)
    answer: kalmayalım
    why: The motive is quoted as "let's not be late".
  i-made-tea-thinking-you-would-come:
    order: I made tea, thinking you would come.
    answer: Gelirsin diye çay yaptım. | Çay yaptım gelirsin diye.
    wrong: için
    why: The assumption is a full aorist verb followed by *diye*.
  we-went-to-place-called-moda:
    order: We went to a place called Moda.
    answer: Moda diye bir yere gittik.
    wrong: dedi
    why: The name comes first, then *diye* and the noun.
  someone-called-ayse:
    translate: someone called Ayşe (use diye)
    answer: Ayşe diye (biri/birisi/bir kişi)
    why: The name is treated as a quotation before *diye*.
  i-opened-door-so-that-cat-would-come-in:
    translate: I opened the door so that the cat would come in. (use diye)
    answer: (/Ben) kedi (/içeri/içeriye) (girsin/gelsin/girebilsin) diye kapıyı açtım. | Kedi (/içeri/içeriye) (girsin/gelsin/girebilsin) diye, (/ben) kapıyı açtım. | (Ben) kapıyı kedi (/içeri/içeriye) (girsin/gelsin/girebilsin) diye açtım.
    why: The purpose is "let the cat come in", followed by *diye*.
  i-didnt-call-thinking-you-were-sleeping:
    translate: I didn't call, thinking you were sleeping. (to a friend, use diye)
    answer: (/Sen) (uyuyorsun/uyuyorsundur/uyursun) diye (/seni) aramadım. | Seni (uyuyorsun/uyuyorsundur) diye aramadım.
    why: The thought is quoted as you had it, in the present.
