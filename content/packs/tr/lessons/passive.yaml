title: The passive
note: |
  The Turkish passive is an ending placed directly after the stem, before the negative and the tense. Its form depends on the stem's last sound.

  | Stem ends in | Ending | Example |
  |---|---|---|
  | a vowel | *-n* | *okunmak*, to be read |
  | *l* | *-in, -ın, -un, -ün* | *bulunmak*, to be found |
  | another consonant | *-il, -ıl, -ul, -ül* | *yapılmak*, to be made |

  The object becomes the subject and loses its accusative: *Kapıyı açtım* becomes *Kapı açıldı*. If you need to name the doer, use *tarafından*: *Sinan tarafından yapıldı*, "It was built by Sinan".

  **Unlike English**, Turkish can make a passive from a verb with no object. With the aorist, this says what people in general do: *Oraya nasıl gidilir?*, "How do you get there?"

  **Watch out:** signs use the negative aorist passive for prohibitions. *Girilmez* means "No entry".
tip: '*Eve ayakkabıyla girilmez*: one does not enter a home in shoes. Take them off at the door, and your host will usually offer you slippers.'
vocabulary:
  - tarafından = by
  - satmak = to sell
  - çalmak = to steal
  - temizlemek = to clean
  - iptal etmek = to cancel
  - kullanmak = to use
  - köprü = bridge
examples:
  - <Bu cami|this mosque|subject> <Sinan tarafından|by Sinan|detail> <yapıldı|was made|verb>. = This mosque was built by Sinan.
  - <Burada|here|place> <sigara|cigarette|subject> <içilmez|is not smoked|verb>. = Smoking is not allowed here.
exercises:
  bridge-was-opened-in-1973:
    choice: Köprü 1973'te ___. = The bridge was opened in 1973.
    answer: açıldı
    wrong: açındı | açtı
    why: A stem ending in *ç* takes *-ıl*.
  my-wallet-was-stolen:
    choice: Cüzdanım ___. = My wallet was stolen.
    answer: çalındı
    wrong: çalıldı | çaldı
    why: After *l*, the passive is *-ın*.
  rooms-are-cleaned-every-day:
    choice: Odalar her gün ___. = The rooms are cleaned every day.
    answer: temizleniyor
    wrong: temizliyor | temizleyiliyor
    why: A vowel stem adds only *-n*.
  car-was-sold:
    choice: ___ satıldı. = The car was sold.
    answer: Araba
    wrong: Arabayı | Arabaya
    why: The subject of a passive verb has no case ending.
  key-was-found-in-garden:
    gap: Anahtar bahçede ___. = The key was found in the garden. (bulmak)
    answer: bulundu | bulunmuş
    why: The stem ends in *l*, so it takes *-un*.
  how-does-one-get-to-museum:
    gap: Müzeye nasıl ___? = How does one get to the museum? (gitmek)
    answer: gidilir | gidiliyor | gidilebilir
    why: The passive aorist asks what anyone would do.
  this-book-was-written-by-doctor:
    gap: Bu kitap bir doktor ___ yazıldı. = This book was written by a doctor.
    answer: tarafından
    why: The word *tarafından* follows the doer.
  how-is-turkish-coffee-made:
    order: How is Turkish coffee made?
    answer: Türk kahvesi nasıl yapılır? | Nasıl yapılır Türk kahvesi?
    wrong: yapar
    why: A general method takes the passive aorist.
  this-room-is-not-being-used:
    order: This room is not being used.
    answer: Bu oda kullanılmıyor. | Kullanılmıyor bu oda.
    wrong: odayı
    why: The passive comes before the negative, and the subject is bare.
  meeting-was-cancelled:
    translate: The meeting was cancelled.
    answer: Toplantı iptal (edildi/oldu/edilmiş).
    why: The verb *etmek* takes *-il* and softens its *t*.
  where-are-tickets-sold:
    translate: Where are tickets sold?
    answer: (Biletler/Bilet) nerede (satılıyor/satılır)? | Nerede bilet (satılıyor/satılır)?
    why: The stem *sat-* takes *-ıl* before the tense.
  bill-has-been-paid:
    translate: The bill has been paid.
    answer: (Hesap/Fatura) (ödendi/ödenmiş).
    why: The vowel stem *öde-* takes *-n*.
