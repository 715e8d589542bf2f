title: "The past tense: 았어요, 었어요"
note: |
  If you know the polite present, the past is one step away. Take off *요* (yo), put *ㅆ* at the bottom of the last block, and add *어요* (eoyo).

  | Present | Past | Meaning |
  |---|---|---|
  | *가요* (gayo) | *갔어요* (gasseoyo) | went |
  | *먹어요* (meogeoyo) | *먹었어요* (meogeosseoyo) | ate |
  | *봐요* (bwayo) | *봤어요* (bwasseoyo) | saw |
  | *해요* (haeyo) | *했어요* (haesseoyo) | did |

  Adjectives work the same way: *좋았어요* (joasseoyo), "it was good". After a noun, "was" is *이었어요* (ieosseoyo) following a consonant and *였어요* (yeosseoyo) following a vowel.

  **Unlike English**, this one form covers both "I ate" and "I have eaten". The negative still uses *안* (an), and *아직 안 먹었어요* (ajik an meogeosseoyo) means "I haven't eaten yet".

  **Watch out:** the last part is always *어요*, whatever vowel comes before it, so there is no such form as *갔아요* (gassayo). Start from the present and not from the dictionary form, and the merged vowels will look after themselves.
tip: The question *밥 먹었어요?* (bap meogeosseoyo), "Have you eaten?", is often just a friendly greeting. A simple yes is all the answer it needs.
vocabulary:
  - 어제 = yesterday = eoje
  - 아직 = yet, still = ajik
  - 갔어요 = went = gasseoyo
  - 왔어요 = came = wasseoyo
  - 먹었어요 = ate = meogeosseoyo
  - 봤어요 = saw = bwasseoyo
  - 했어요 = did = haesseoyo
  - 마셨어요 = drank = masyeosseoyo
  - 샀어요 = bought = sasseoyo
  - 만났어요 = met = mannasseoyo
  - 좋았어요 = was good = joasseoyo
  - 공부했어요 = studied = gongbuhaesseoyo
  - 읽었어요 = read (past) = ilgeosseoyo
  - 주말에 = at the weekend = jumare
  - 버스가 = bus (subject) = beoseuga
  - 였어요 = was (after a vowel) = yeosseoyo
  - 이었어요 = was (after a consonant) = ieosseoyo
  - 그 = that (before a noun) = geu
examples:
  - <어제|yesterday|time> <시장에|to the market|place> <갔어요|went|verb>. = I went to the market yesterday. = eoje sijange gasseoyo.
  - <저는|as for me|topic> <미국에서|from the USA|place> <왔어요|came|verb>. = I am from the USA. = jeoneun migugeseo wasseoyo.
exercises:
  went:
    choice: 어제 학교에 ___. = I went to school yesterday. = eoje hakgyoe ___.
    answer: 갔어요
    wrong: 갔아요 | 가었어요
    why: The present *가요* (gayo) gains *ㅆ*, and the last part is always *어요* (eoyo).
  studied:
    choice: 어제 한국어를 ___. = I studied Korean yesterday. = eoje hangugeoreul ___.
    answer: 공부했어요
    wrong: 공부핬어요 | 공부해요
    why: The past is built on *해요* (haeyo), which gives *했어요* (haesseoyo).
  was-good:
    choice: 날씨가 ___. = The weather was good. = nalssiga ___.
    answer: 좋았어요
    wrong: 좋었어요 | 좋았아요
    why: The present is *좋아요* (joayo), so the past keeps its a.
  was-doctor:
    choice: 아빠는 의사___. = Dad was a doctor. = appaneun uisa___.
    answer: 였어요
    wrong: 었어요 | 예요
    why: After a noun ending in a vowel, "was" is *였어요* (yeosseoyo).
  drank:
    gap: 아침에 우유를 ___. = I drank milk in the morning. (마시다) = achime uyureul ___.
    answer: 마셨어요
    wrong: 마싰어요 | 마셔요
    why: Start from the merged present *마셔요* (masyeoyo).
  bought:
    gap: 우산을 ___. = I bought an umbrella. (사다) = usaneul ___.
    answer: 샀어요
    wrong: 사었어요 | 샀아요
    why: The present *사요* (sayo) takes *ㅆ* under its first block.
  read:
    gap: 그 책을 ___. = I have read that book. (읽다) = geu chaegeul ___.
    answer: 읽었어요
    wrong: 읽았어요 | 읽어요
    why: The present is *읽어요* (ilgeoyo), and the same past covers "have read".
  bus-not-yet:
    order: The bus hasn't come yet.
    answer: 버스가 아직 안 왔어요. | 아직 버스가 안 왔어요.
    wrong: 갔어요
    why: "\"Not yet\" is *아직* (ajik) with a negative past."
  weekend:
    order: What did you do at the weekend?
    answer: 주말에 뭐 했어요?
    wrong: 해요
    why: The time comes first, and the question word stays just before the verb.
  ate-bread:
    translate: I ate bread.
    answer: (저는/전/저/제가/나는/) 빵(을) (먹었어요/먹었습니다).
    wrong: 먹았어요 | 먹어요
    why: The present *먹어요* (meogeoyo) keeps its eo in the past.
  saw-film:
    translate: I watched a film yesterday.
    answer: (저는/전/저/제가/나는/) 어제 영화(를) (봤어요/보았어요/봤습니다). | 어제 (저는/전/저/제가/나는/) 영화(를) (봤어요/보았어요/봤습니다). | (저는/전/저/제가/나는/) 영화를 어제 봤어요.
    wrong: 봐요 | 내일
    why: Even with *어제* (eoje), the verb must be past, built on *봐요* (bwayo).
  met-friend:
    translate: I met a friend.
    answer: (저는/전/저/제가/나는/) 친구(를/하고/) (만났어요/만났습니다). | (저는/전/저/제가/나는/) 친구(랑/와) 만났어요.
    wrong: 만나었어요 | 친구가
    why: The past of *만나요* (mannayo) adds *ㅆ* under its second block.
