title: Marking the topic with 은 and 는
note: |
  Korean shows the job of a noun with a particle, a small tag attached to its end. The topic particle announces what you are talking about, like "as for" in English.

  | Noun ends in | Particle | Example |
  |---|---|---|
  | a consonant | *은* (eun) | *선생님은* (seonsaengnimeun) |
  | a vowel | *는* (neun) | *저는* (jeoneun) |

  So *저는 학생이에요* (jeoneun haksaengieyo) is literally "As for me, am a student". Once a topic is set, leave it out until it changes. Two topics in a row make a contrast: this is one thing, but that is another.

  Three handy topics are *이거* (igeo) for "this", *그거* (geugeo) for "that, near you" and *저거* (jeogeo) for "that over there".

  To say "too", use *도* (do): *저도 학생이에요* (jeodo haksaengieyo), "I am a student too".

  **Watch out:** *도* replaces the topic particle, so never use both. And **unlike English**, polite Korean avoids "you". Use the person's name with *씨* (ssi) instead.
tip: Put *씨* (ssi) after someone's given name or full name, never after your own. With the family name alone it sounds condescending, and a teacher or boss is addressed by title instead.
vocabulary:
  - 저 = I (polite) = jeo
  - 은 = topic particle (after a consonant) = eun
  - 는 = topic particle (after a vowel) = neun
  - 도 = too = do
  - 저는 = as for me = jeoneun
  - 저도 = I too = jeodo
  - 제 = my = je
  - 이름 = name = ireum
  - 이름은 = as for the name = ireumeun
  - 이거는 = as for this = igeoneun
  - 그거는 = as for that = geugeoneun
  - 저거는 = as for that over there = jeogeoneun
  - 씨 = Mr, Ms = ssi
  - 민수 = Minsu (a name) = minsu
  - 민수예요 = is Minsu = minsuyeyo
  - 동생 = younger sibling = dongsaeng
  - 친구는 = as for the friend = chinguneun
  - 물이에요 = is water = murieyo
examples:
  - <저|I|topic><는|as for|particle> <의사|doctor|complement><예요|am|verb>. = I am a doctor. = jeoneun uisayeyo.
  - <제 이름|my name|topic><은|as for|particle> <유나|Yuna|complement><예요|is|verb>. = My name is Yuna. = je ireumeun yunayeyo.
  - <동생|younger sibling|topic><도|too|particle> <학생|student|complement><이에요|is|verb>. = My younger brother is a student too. = dongsaengdo haksaengieyo.
exercises:
  i-student:
    choice: 저___ 학생이에요. = I am a student. = jeo___ haksaengieyo.
    answer: 는
    wrong: 은 | 도
    why: The pronoun *저* (jeo) ends in a vowel, so its topic particle is *는* (neun).
  teacher:
    choice: 선생님___ 한국 사람이에요. = The teacher is Korean. = seonsaengnim___ hanguk saramieyo.
    answer: 은
    wrong: 는 | 도
    why: The final m of *선생님* (seonsaengnim) calls for *은* (eun).
  friend-too:
    choice: 친구___ 의사예요. = My friend is a doctor too. = chingu___ uisayeyo.
    answer: 도
    wrong: 는도 | 는
    why: The particle *도* (do) means "too" and replaces the topic particle.
  over-there:
    choice: ___ 산이에요. = That over there is a mountain. = ___ sanieyo.
    answer: 저거는
    wrong: 이거는 | 저는
    why: Something far from both speakers is *저거* (jeogeo).
  sibling:
    gap: 동생___ 학생이에요. = As for my younger sister, she is a student. = dongsaeng___ haksaengieyo.
    answer: 은
    wrong: 는 | 도
    why: The noun *동생* (dongsaeng) ends in the consonant ng.
  minsu:
    gap: 민수 씨___ 의사예요? = As for you, Minsu, are you a doctor? = minsu ssi___ uisayeyo?
    answer: 는
    wrong: 은 | 도
    why: The particle follows *씨* (ssi), which ends in a vowel.
  this-too:
    gap: 이거___ 커피예요. = This is coffee too. = igeo___ keopiyeyo.
    answer: 도
    wrong: 는 | 은
    why: The idea of "too" is attached straight to the noun as *도* (do).
  my-name:
    order: My name is Minsu.
    answer: 제 이름은 민수예요.
    wrong: 이름는
    why: The word *제* (je) goes before its noun, and the topic opens the sentence.
  i-american:
    order: I am American.
    answer: 저는 미국 사람이에요.
    wrong: 저도
    why: The topic *저는* (jeoneun) comes first and what you say about it comes last.
  this-water:
    translate: This is water.
    answer: (이거는/이건/이것은/이거/이게) 물(이에요/입니다).
    wrong: 저거는 | 이거은
    why: Something near you is *이거* (igeo), which ends in a vowel and takes *는* (neun).
  me-too:
    translate: I am a student too.
    answer: 저도 학생(이에요/입니다). | 나도 학생이에요.
    wrong: 저는 | 학생예요
    why: With *저도* (jeodo) there is no room for a topic particle.
  friend-teacher:
    translate: My friend is a teacher.
    answer: (제/저의/) 친구(는/가) 선생님(이에요/입니다). | 내 친구(는/가) 선생님이에요.
    wrong: 친구은 | 저는
    why: The topic is the whole phrase *제 친구* (je chingu), so the particle goes at its end.
