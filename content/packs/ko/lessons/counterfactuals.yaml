title: What might have been
note: |
  To imagine a different past, mark both halves of the sentence as past. The condition takes *-았/었으면*, or the more clearly unreal *-았/었다면* or *-았/었더라면*. The result takes *-았/었을 거예요*.

  | Pattern | Meaning |
  |---|---|
  | *알았더라면* | if I had known |
  | *갔을 거예요* | I would have gone |
  | *갔을 텐데* | I would have gone, but sadly didn't |
  | *갈 걸 그랬어요* | I should have gone |
  | *가지 말 걸 그랬어요* | I shouldn't have gone |
  | *늦을 뻔했어요* | I was nearly late |

  For an unreal present, use the plain style with *면*: *시간이 있다면*, "if I had time". A noun takes *(이)라면*: *제가 부자라면*, "if I were rich".

  *-(으)ㄹ 걸 그랬어요* is for your own regrets, and is also written without the first space: *갈걸 그랬어요*. To say what someone else should have done, use *-았/었어야 했어요*.

  **Watch out:** although "should have" and "nearly" look back, the verb before *걸 그랬어요* and *뻔했어요* takes plain *-(으)ㄹ*. The past goes on the last word only.
vocabulary:
  - 놓치다 = to miss (a train) = nochida
  - 넘어지다 = to fall over = neomeojida
  - 미리 = in advance = miri
  - 출발하다 = to set off = chulbalhada
  - 합격하다 = to pass (an exam) = hapgyeokada
  - 가져오다 = to bring = gajyeooda
  - 부자 = rich person = buja
  - 텐데 = would, but = tende
  - 뻔했어요 = nearly did = ppeonhaesseoyo
  - 말 = words, what someone says = mal
examples:
  - <일찍|early|time> <출발했더라면|if we had set off|verb> <안|not|negation> <늦었을 거예요|would have been late|verb>. = If we had left early, we wouldn't have been late. = iljjik chulbalhaetdeoramyeon an neujeosseul geoyeyo.
  - <우산을|an umbrella|object> <가져올 걸 그랬어요|should have brought|verb>. = I should have brought an umbrella. = usaneul gajyeool geol geuraesseoyo.
exercises:
  had-known:
    choice: 미리 ___ 도와줬을 거예요. = If I had known beforehand, I would have helped. = miri ___ dowajwosseul geoyeyo.
    answer: 알았더라면
    wrong: 알아서 | 알았지만
    why: You did not know, so the condition takes unreal *-았더라면*.
  would-have-passed:
    choice: 그때 공부했더라면 ___ 거예요. = If I had studied then, I would have passed. = geuttae gongbuhaetdeoramyeon ___ geoyeyo.
    answer: 합격했을
    wrong: 합격하는 | 합격했는
    why: A result that never happened takes the past marker before *-을 거예요*.
  nearly:
    choice: 길에서 ___ 뻔했어요. = I nearly fell over in the street. = gireseo ___ ppeonhaesseoyo.
    answer: 넘어질
    wrong: 넘어진 | 넘어지는
    why: The verb before *뻔했어요* always takes *-(으)ㄹ*.
  should-not:
    choice: 이 옷을 사지 ___ 걸 그랬어요. = I shouldn't have bought these clothes. = i oseul saji ___ geol geuraesseoyo.
    answer: 말
    wrong: 만 | 못
    why: Regret over something that you did is *-지 말 걸 그랬어요*.
  listen:
    gap: 엄마 말을 ___ 걸 그랬어요. = I should have listened to Mum. (듣다) = eomma mareul ___ geol geuraesseoyo.
    answer: 들을
    wrong: 듣을 | 들은
    why: The pattern needs *-을*, before which *듣* becomes *들*.
  rich:
    gap: 제가 부자___ 집을 살 거예요. = If I were rich, I would buy a house. = jega buja___ jibeul sal geoyeyo.
    answer: 라면 | 였다면 | 면 | 였으면 | 이라면 | 였더라면
    wrong: 다면 | 라서
    why: An unreal condition on a noun uses *(이)라면*.
  pity:
    gap: 같이 갔으면 ___ 텐데요. = It would have been nice if we had gone together. (좋다) = gachi gasseumyeon ___ tendeyo.
    answer: 좋았을
    wrong: 좋은 | 좋았는
    why: The chance has passed, so *텐데* follows *-았을*.
  train:
    order: I nearly missed the train.
    answer: 기차를 놓칠 뻔했어요.
    wrong: 놓친
    why: You did catch it, and only *뻔했어요* is marked as past.
  taxi:
    order: If I had taken a taxi, I wouldn't have been late.
    answer: 택시를 탔더라면 안 늦었을 거예요.
    wrong: 타서
    why: Both halves carry a past marker, and *안* belongs to the result.
  book:
    translate: I should have booked in advance.
    answer: (/제가) 미리 (예약할/예약을 할) 걸 그랬어요. | 미리 (예약했어야/예약해야) (했어요/했는데). | (/제가) 미리 (예약할걸/예약을 할걸) 그랬어요. | 미리 (예약했어야/예약해야) 했는데요.
    wrong: 예약한 | 뻔했어요
    why: Your own regret is *-ㄹ 걸 그랬어요* on the bare stem.
  wallet:
    translate: I nearly lost my wallet.
    answer: (저는/전/저/제가/나는/) (/하마터면) 지갑(을) 잃어버릴 (뻔했어요/뻔했습니다). | (하마터면) 제 지갑(을) 잃어버릴 (뻔했어요/뻔했습니다).
    wrong: 잃어버린 | 그랬어요
    why: A near miss is *-ㄹ 뻔했어요*.
  time:
    translate: If I had had time, I would have gone.
    answer: 시간(이) (있었더라면/있었으면/있었다면) 갔을 (거예요/텐데요/텐데/겁니다). | (만약) 시간(이) (있었더라면/있었으면/있었다면), 갔을 (거예요/텐데요/텐데/겁니다).
    wrong: 있어서 | 갈
    why: Neither thing happened, so both verbs take the past marker.
