title: "The person who: “-en”"
note: |
  Turkish has no relative pronoun like "who" or "which". Instead, it turns the verb into an adjective and puts the whole clause **before** the noun. When the noun is the one doing the action, add *-en* or *-an* to the stem, with *y* after a vowel.

  | Turkish | English |
  |---|---|
  | *gelen adam* | the man who is coming |
  | *orada bekleyen kadın* | the woman who is waiting there |
  | *et yemeyen insanlar* | people who don't eat meat |
  | *bahçesi olan ev* | the house that has a garden |

  The form shows no tense, so *gelen* can be "who comes" or "who came". For "is" and "has", use *olan*, from *olmak*.

  With no noun after it, the participle means "the one who" and takes noun endings: *gelenler*, "those who came".

  **Watch out:** build the phrase backwards from English: details first, then the participle, and the noun last.
vocabulary:
  - adam = man
  - kadın = woman
  - insan = person
  - biri = someone
  - balkon = balcony
  - yolcu = passenger
examples:
  - <Taksim'e giden otobüs|the to-Taksim-going bus|subject> <nerede|where|question>? = Where is the bus that goes to Taksim?
  - <İngilizce bilen birini|someone who knows English|object> <arıyorum|I am looking for|verb>. = I am looking for someone who speaks English.
exercises:
  woman-who-is-sitting-there-is-my-mother:
    choice: Orada ___ kadın annem. = The woman who is sitting there is my mother.
    answer: oturan
    wrong: oturen | kim oturuyor
    why: The verb becomes an adjective with *-an*; *kim* only asks questions.
  passengers-waiting-at-stop-are-tired:
    choice: Durakta ___ yolcular yorgun. = The passengers waiting at the stop are tired.
    answer: bekleyen
    wrong: beklen | bekleyenler
    why: A vowel stem takes *-yen*, and only the noun is plural.
  i-have-friend-who-doesnt-eat-meat:
    choice: Et ___ bir arkadaşım var. = I have a friend who doesn't eat meat.
    answer: yemeyen
    wrong: yiyen | yemiyor
    why: The negative *-me* comes before *-yen*.
  i-want-room-that-has-balcony:
    choice: Balkonu ___ bir oda istiyorum. = I want a room that has a balcony.
    answer: olan
    wrong: var | varan
    why: In a relative clause, *var* is replaced by *olan*.
  train-that-goes-to-ankara-has-left:
    gap: Ankara'ya ___ tren kalktı. = The train that goes to Ankara has left. (gitmek)
    answer: giden
    why: The train does the going, and *t* softens before *-en*.
  who-is-man-who-phoned-you-yesterday:
    gap: Dün seni ___ adam kim? = Who is the man who phoned you yesterday? (aramak)
    answer: arayan
    why: The same participle covers a past action.
  those-who-want-to-may-come:
    gap: ___ gelebilir. = Those who want to may come. (istemek, one word)
    answer: İsteyenler | İsteyen
    why: With no noun after it, the participle takes the plural itself.
  i-have-friend-who-lives-in-izmir:
    order: I have a friend who lives in Izmir.
    answer: İzmir'de yaşayan (bir) arkadaşım var.
    wrong: yaşıyor
    why: The clause comes first, then *bir* and the noun.
  bus-that-came-from-bursa-was-crowded:
    order: The bus that came from Bursa was crowded.
    answer: Bursa'dan gelen otobüs kalabalıktı.
    wrong: geldi
    why: The place precedes the participle, and the noun follows it.
  woman-who-works-here:
    translate: the woman who works here
    answer: burada çalışan kadın
    why: The order is the reverse of English, "here working woman".
  children-who-are-playing-in-park:
    translate: the children who are playing in the park
    answer: parkta (/oyun) oynayan çocuklar
    why: The stem *oyna-* takes *-yan* and stays singular.
  someone-who-knows-turkish:
    translate: someone who knows Turkish
    answer: (Türkçe/Türkçeyi) bilen (biri/birisi/bir kişi) | Türkçe konuşan (biri/birisi/bir kişi)
    why: The object precedes *bilen*, and *biri* comes last.
