title: Marking the object with 을 and 를
note: |
  The object is the thing that you eat, read or buy, or the person that you meet. Korean marks it with a particle and puts it before the verb.

  | Noun ends in | Particle | Example |
  |---|---|---|
  | a consonant | *을* (eul) | *책을 읽어요* (chaegeul ilgeoyo) |
  | a vowel | *를* (reul) | *커피를 마셔요* (keopireul masyeoyo) |

  **Unlike English**, the usual order is subject, object, verb. *저는 빵을 먹어요* (jeoneun ppangeul meogeoyo) is literally "I bread eat". Because the particles show who does what, the other words can move around, as long as the verb stays at the end.

  In relaxed speech the object particle is often dropped. The particle *도* (do) replaces it altogether: *우유도 마셔요* (uyudo masyeoyo), "I drink milk too".

  **Watch out:** look at the bottom of the noun's last block before you choose. A final consonant needs a vowel to slide into, which is why it is *책을* (chaegeul) and never *책를* (chaengneul).
vocabulary:
  - 을 = object particle (after a consonant) = eul
  - 를 = object particle (after a vowel) = reul
  - 읽어요 = read = ilgeoyo
  - 봐요 = see, watch = bwayo
  - 사요 = buy = sayo
  - 만나요 = meet = mannayo
  - 배워요 = learn = baewoyo
  - 영화 = film = yeonghwa
  - 영화를 = film (object) = yeonghwareul
  - 친구를 = friend (object) = chingureul
  - 한국어를 = Korean (object) = hangugeoreul
  - 물을 = water (object) = mureul
  - 빵을 = bread (object) = ppangeul
  - 책을 = book (object) = chaegeul
examples:
  - <저는|as for me|topic> <김치|kimchi|object><를|object marker|particle> <먹어요|eat|verb>. = I eat kimchi. = jeoneun gimchireul meogeoyo.
  - <동생이|younger sibling|subject> <책|book|object><을|object marker|particle> <읽어요|reads|verb>. = My younger sister is reading a book. = dongsaengi chaegeul ilgeoyo.
exercises:
  book:
    choice: 책___ 읽어요. = I am reading a book. = chaek___ ilgeoyo.
    answer: 을
    wrong: 를 | 이
    why: The book is the object, and *책* (chaek) ends in a consonant.
  apple:
    choice: 사과___ 먹어요. = I am eating an apple. = sagwa___ meogeoyo.
    answer: 를
    wrong: 을 | 가
    why: The noun *사과* (sagwa) ends in a vowel. With *가* (ga) the apple would be doing the eating.
  who-drinks:
    choice: 아이___ 우유를 마셔요. = The child is drinking milk. = ai___ uyureul masyeoyo.
    answer: 가
    wrong: 를 | 을
    why: The child does the drinking, so it is the subject, not the object.
  tea-too:
    choice: 차___ 마셔요. = I drink tea too. = cha___ masyeoyo.
    answer: 도
    wrong: 를도 | 도를
    why: The particle *도* (do) replaces the object particle.
  clothes:
    gap: 옷___ 사요. = I am buying clothes. (object particle) = ot___ sayo.
    answer: 을
    wrong: 를 | 가
    why: The noun *옷* (ot) has a final consonant, which slides into the particle as s.
  hat:
    gap: 모자___ 사요. = I am buying a hat. (object particle) = moja___ sayo.
    answer: 를
    wrong: 을 | 이
    why: The last block of *모자* (moja) has nothing at the bottom.
  teacher:
    gap: 선생님___ 만나요. = I am meeting the teacher. (object particle) = seonsaengnim___ mannayo.
    answer: 을
    wrong: 를 | 이
    why: The person you meet is the object, and *선생님* (seonsaengnim) ends in m.
  learn-korean:
    order: I am learning Korean.
    answer: 저는 한국어를 배워요. | 한국어를 저는 배워요.
    wrong: 한국어을
    why: The object comes before the verb, which ends the sentence.
  friend-bread:
    order: My friend is buying bread.
    answer: 친구가 빵을 사요. | 빵을 친구가 사요.
    wrong: 친구를
    why: The buyer takes the subject particle and the bread takes *을* (eul).
  drink-water:
    translate: I drink water.
    answer: (저는/전/저/제가/나는/) 물(을) (마셔요/마십니다).
    wrong: 물를 | 물이
    why: The noun *물* (mul) ends in the consonant *ㄹ*, so it takes *을* (eul).
  watch-film:
    translate: I am watching a film.
    answer: (저는/전/저/제가/나는/) 영화(를) (봐요/봅니다/보고 있어요).
    wrong: 영화을 | 읽어요
    why: The film is the object of *봐요* (bwayo), and *영화* (yeonghwa) ends in a vowel.
  meet-friend:
    translate: I am meeting a friend tomorrow.
    answer: (저는/전/저/제가/나는/) 내일 친구(를/하고/) (만나요/만납니다/만날 거예요). | 내일 (저는/전/저/제가/나는/) 친구(를/하고/) (만나요/만납니다/만날 거예요). | (저는/전/저/제가/나는/) 친구를 내일 만나요. | (저는/전/저/제가/나는/) 내일 친구(랑/와) 만나요.
    wrong: 친구가 | 오늘
    why: The friend is the one being met, so it takes *를* (reul).
