title: Recalling with 더라고요 and 던
note: |
  The marker *-더-* takes the listener back to something that you witnessed. English has no single equivalent.

  | Form | Use | Example |
  |---|---|---|
  | *-더라고요* | what I found or noticed | *맛있더라고요* |
  | *-던* + noun | habitual or unfinished | *자주 가던 카페* |
  | *-았/었던* + noun | over and done with | *한 번 갔던 카페* |

  *-더라고요* attaches to the bare stem and reports a discovery made with your own senses. It already refers to the past. Add a past marker only if the event was over when you noticed it: *벌써 떠났더라고요*, "I found that it had already left".

  Before a noun, compare *마신 커피*, the coffee that you drank, with *마시던 커피*, the one that you were in the middle of drinking.

  **Watch out:** you cannot witness your own deliberate actions, so *저는 어제 공부하더라고요* is wrong. Your own feelings are fine, because you notice them: *좀 무섭더라고요*. For things that you only heard about, use *-대요*.
vocabulary:
  - 직접 = in person = jikjeop
  - 자주 = often = jaju
  - 떠나다 = to leave = tteonada
  - 무섭다 = to be scary = museopda
  - 친절하다 = to be kind = chinjeolhada
  - 경치 = scenery = gyeongchi
  - 아름답다 = to be beautiful = areumdapda
  - 다니다 = to attend = danida
  - 잘하다 = to be good at = jalhada
  - 예전에 = in the old days = yejeone
  - 작년 = last year = jangnyeon
examples:
  - <제주도는|Jeju Island|topic> <경치가|the scenery|subject> <정말|really|detail> <아름답더라고요|was beautiful, I found|verb>. = I found the scenery on Jeju really beautiful. = jejudoneun gyeongchiga jeongmal areumdapdeoragoyo.
  - <여기가|this place|subject> <제가 다니던|that I used to attend|detail> <학교예요|is the school|complement>. = This is the school that I used to go to. = yeogiga jega danideon hakgyoyeyo.
exercises:
  spicy:
    choice: 직접 먹어 봤는데 정말 ___. = I tried it myself and found it really spicy. = jikjeop meogeo bwanneunde jeongmal ___.
    answer: 맵더라고요
    wrong: 맵대요 | 매워더라고요
    why: Your own discovery takes *-더라고요* on the bare stem. The form *맵대요* is hearsay.
  unfinished:
    choice: 제가 ___ 커피 어디 있어요? = Where is the coffee that I was in the middle of drinking? = jega ___ keopi eodi isseoyo?
    answer: 마시던
    wrong: 마실 | 마셔던
    why: An interrupted action takes *-던* on the stem.
  own-action:
    choice: 저는 어제 도서관에서 ___. = I studied at the library yesterday. = jeoneun eoje doseogwaneseo ___.
    answer: 공부했어요
    wrong: 공부하더라고요 | 공부하던
    why: Your own deliberate action is not a discovery, so use the ordinary past.
  had-left:
    choice: 역에 갔는데 기차가 벌써 ___. = I got to the station and found that the train had already left. = yeoge ganneunde gichaga beolsseo ___.
    answer: 떠났더라고요
    wrong: 떠나던 | 떠난더라고요
    why: The train was gone before you noticed, so a past marker precedes *-더라고요*.
  used-to-listen:
    gap: 예전에 자주 ___ 노래예요. = It's a song that I often used to listen to. (듣다) = yejeone jaju ___ noraeyeyo.
    answer: 듣던 | 들었던
    wrong: 들던 | 듣는
    why: A past habit takes *-던*, and the *ㄷ* stays before a consonant.
  sings-well:
    gap: 민수 씨가 노래를 ___. = Minsu sings well, I noticed. (잘하다, with 더라고요) = minsu ssiga noraereul ___.
    answer: 잘하더라고요
    wrong: 잘해더라고요 | 잘한더라고요
    why: You heard him as he sang, so the ending goes on the bare stem.
  met-once:
    gap: 작년에 한 번 ___ 사람이에요. = It's someone that I met once last year. (만나다, with 던) = jangnyeone han beon ___ saramieyo.
    answer: 만났던
    wrong: 만나던 | 만난던
    why: A single completed event takes *-았던*. Plain *만나던* would mean regular meetings.
  kind:
    order: I found the people very kind.
    answer: 사람들이 아주 친절하더라고요.
    wrong: 친절하대요
    why: You met them yourself, so this is recollection and not hearsay.
  clothes:
    order: These are clothes that my mother used to wear.
    answer: 어머니가 입으시던 옷이에요.
    wrong: 입으실
    why: The habit is marked with *-던*, which follows the honorific *시*.
  fun:
    translate: I found that film fun. (use 더라고요)
    answer: (그/저) 영화(가/는/) (재미있더라고요/재밌더라고요).
    wrong: 재미있대요 | 재미있던
    why: The ending already looks back, so no past marker is needed.
  crowded:
    translate: There were a lot of people, I noticed. (use 더라고요)
    answer: (사람이/사람들이/사람) (많더라고요/많이 있더라고요).
    wrong: 많아더라고요 | 많던
    why: You saw the crowd yourself, and the ending attaches to the stem *많*.
  house:
    translate: It's the house where I used to live.
    answer: (제가) (/예전에/전에) (살던/살았던) 집(이에요/입니다). | (여기가/이게/그게/) (제가/내가) (/예전에/전에) (살던/살았던) 집이에요.
    wrong: 사는 | 사던
    why: "\"Used to\" is *-던*, and *살다* keeps its *ㄹ* before *ㄷ*."
