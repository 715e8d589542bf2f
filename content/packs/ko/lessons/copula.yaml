title: Saying what it is with 이에요 and 예요
note: |
  To say what someone or something is, attach an ending to the noun. Which one depends on the noun's last sound.

  | Noun ends in | Ending | Example |
  |---|---|---|
  | a consonant | *이에요* (ieyo) | *학생이에요* (haksaengieyo) |
  | a vowel | *예요* (yeyo) | *의사예요* (uisayeyo) |

  The ending does the work of "am", "is" and "are". It never changes for the person, and it is written with no space before it.

  **Unlike English**, Korean leaves out whatever is obvious and has no "a" or "the". So *학생이에요* alone can mean "I am a student" or "She is a student". To ask a question, keep the same words and raise your voice at the end.

  For a nationality, put *사람* (saram), "person", after the country: *한국 사람이에요* (hanguk saramieyo).

  **Watch out:** the final *요* (yo) is what makes a sentence polite. Speech without it is for close friends and children, and sounds rude to a stranger.
vocabulary:
  - 학생 = student = haksaeng
  - 의사 = doctor = uisa
  - 친구 = friend = chingu
  - 선생님 = teacher = seonsaengnim
  - 미국 = the USA = miguk
  - 이에요 = is (after a consonant) = ieyo
  - 예요 = is (after a vowel) = yeyo
  - 학생이에요 = is a student = haksaengieyo
  - 의사예요 = is a doctor = uisayeyo
  - 사람이에요 = is a person = saramieyo
  - 책이에요 = is a book = chaegieyo
  - 커피예요 = is coffee = keopiyeyo
  - 친구예요 = is a friend = chinguyeyo
  - 선생님이에요 = is a teacher = seonsaengnimieyo
examples:
  - <학생|student|complement><이에요|am|verb>. = I am a student. = haksaengieyo.
  - <커피|coffee|complement><예요|is it|verb>? = Is it coffee? = keopiyeyo?
  - <네|yes|expression>, <한국 사람|Korea person|complement><이에요|am|verb>. = Yes, I am Korean. = ne, hanguk saramieyo.
exercises:
  water:
    choice: 물___. = It is water. = mul___.
    answer: 이에요
    wrong: 예요 | 이예요
    why: The word *물* (mul) ends in a consonant, so it takes *이에요* (ieyo).
  milk:
    choice: 우유___. = It is milk. = uyu___.
    answer: 예요
    wrong: 에요 | 이예요
    why: The word *우유* (uyu) ends in a vowel, so it takes *예요* (yeyo).
  a-friend:
    choice: How do you say "She is a friend"?
    answer: 친구예요
    wrong: 친구에요 | 예요 친구
    why: The ending follows the noun, and after a vowel it is spelled *예요* (yeyo).
  a-teacher:
    choice: How do you ask "Are you a teacher?"
    answer: 선생님이에요?
    wrong: 선생님예요? | 이에요 선생님?
    why: A question keeps the order of a statement, and *선생님* (seonsaengnim) ends in a consonant.
  apple:
    gap: 사과___. = It is an apple. = sagwa___.
    answer: 예요
    wrong: 에요 | 이예요
    why: The last block of *사과* (sagwa) has no final consonant.
  room:
    gap: 방___. = It is a room. = bang___.
    answer: 이에요
    wrong: 예요 | 에요
    why: The circle at the bottom of *방* (bang) is the consonant ng, so it needs the longer ending.
  korean:
    gap: 한국 ___이에요. = I am Korean. (a Korea person) = hanguk ___ieyo.
    answer: 사람
    wrong: 학생 | 친구
    why: A nationality is the country followed by *사람* (saram).
  yes-american:
    order: Yes, I am American.
    answer: 네, 미국 사람이에요.
    wrong: 한국
    why: The country comes before *사람* (saram), and the ending closes the sentence.
  no-korean-book:
    order: No, it is a Korean language book.
    answer: 아니요, 한국어 책이에요.
    wrong: 네
    why: The describing noun *한국어* (hangugeo) goes first, and only the last noun takes the ending.
  student:
    translate: I am a student.
    answer: 학생이에요. | (저는/전/저/제가/나는/) 학생(이에요/입니다).
    wrong: 학생예요 | 의사예요
    why: No word for "I" or "a" is needed, and *학생* (haksaeng) ends in a consonant.
  doctor:
    translate: Are you a doctor?
    answer: 의사(예요/세요/입니까)? | 의사이세요?
    wrong: 의사에요 | 친구예요
    why: The noun *의사* (uisa) ends in a vowel, and a rising voice makes the question.
  yes-coffee:
    translate: Yes, it is coffee.
    answer: (네/예), 커피(예요/입니다). | (네/예), (그거는/그건/그것은/이거는/이건) 커피(예요/입니다).
    wrong: 아니요 | 커피에요
    why: After *네* (ne) comes the noun with *예요* (yeyo), since *커피* (keopi) ends in a vowel.
