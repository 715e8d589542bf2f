title: Asking who, what and where
note: |
  **Unlike English**, Korean does not move a question word to the front. It sits exactly where the answer will go: *이거는 뭐예요?* (igeoneun mwoyeyo) is answered by *이거는 김치예요* (igeoneun gimchiyeyo).

  | Word | Meaning | Question |
  |---|---|---|
  | *뭐* (mwo) | what | *뭐예요?* (mwoyeyo) |
  | *누구* (nugu) | who | *누구예요?* (nuguyeyo) |
  | *어디* (eodi) | where | *어디예요?* (eodiyeyo) |
  | *언제* (eonje) | when | *언제예요?* (eonjeyeyo) |

  Questions show the difference between your two particles. The topic particle marks something already known, and the news comes after it. The subject particle can mark the news itself.

  When "who" is the subject, it is the very thing that you don't know, so it takes the subject particle, and *누구* plus *가* (ga) shrinks to *누가* (nuga). The answer keeps that particle: *누가 의사예요?* (nuga uisayeyo) is answered by *민수 씨가 의사예요* (minsu ssiga uisayeyo). If the answer is you, *저* (jeo) plus *가* becomes *제가* (jega).

  **Watch out:** an unknown person or thing cannot be the topic, so never ask "who?" with *누구는* (nuguneun).
tip: Koreans often ask your age soon after meeting you. It is not nosiness, since age decides which forms of speech and address two people will use.
vocabulary:
  - 누구 = who = nugu
  - 누가 = who (subject) = nuga
  - 어디 = where = eodi
  - 언제 = when = eonje
  - 뭐가 = what (subject) = mwoga
  - 제가 = I (subject) = jega
  - 뭐예요 = what is it = mwoyeyo
  - 누구예요 = who is it = nuguyeyo
  - 어디예요 = where is it = eodiyeyo
  - 언제예요 = when is it = eonjeyeyo
  - 화장실이 = toilet (subject) = hwajangsiri
  - 생일이 = birthday (subject) = saengiri
  - 이름이 = name (subject) = ireumi
  - 사람은 = as for the person = sarameun
  - 이 사람 = this person = i saram
  - 시험 = exam = siheom
examples:
  - <화장실이|the toilet|subject> <어디|where|question><예요|is|verb>? = Where is the toilet? = hwajangsiri eodiyeyo?
  - <누가|who|question> <선생님|teacher|complement><이에요|is|verb>? = Who is the teacher? = nuga seonsaengnimieyo?
  - <제가|I|subject> <선생님|teacher|complement><이에요|am|verb>. = I am the teacher. = jega seonsaengnimieyo.
exercises:
  who-doctor:
    choice: ___ 의사예요? = Who is the doctor? = ___ uisayeyo?
    answer: 누가
    wrong: 누구는 | 누구은
    why: The unknown person is the subject, never the topic, so use *누가* (nuga).
  i-am-the-one:
    choice: ___ 민수예요. = I am Minsu. (answering "Which of you is Minsu?") = ___ minsuyeyo.
    answer: 제가
    wrong: 저가 | 저도
    why: The answer to "who?" takes the subject particle, and *저* (jeo) changes to *제* (je) before it.
  where-home:
    choice: 집이 ___예요? = Where is your home? = jibi ___yeyo?
    answer: 어디
    wrong: 언제 | 누구
    why: A place is asked for with *어디* (eodi), which sits where the answer will go.
  what-is-there:
    choice: ___ 있어요? = What is there? = ___ isseoyo?
    answer: 뭐가
    wrong: 뭐는 | 뭐이
    why: The unknown thing is the subject, and *뭐* (mwo) ends in a vowel.
  when-exam:
    gap: 시험이 ___예요? = When is the exam? = siheomi ___yeyo?
    answer: 언제
    wrong: 어디 | 뭐
    why: A time is asked for with *언제* (eonje).
  what-that:
    gap: 그거는 ___예요? = What is that? = geugeoneun ___yeyo?
    answer: 뭐
    wrong: 누구 | 누가
    why: The known thing is the topic, and *뭐* (mwo) stands in for the missing noun.
  minsu-is:
    gap: 민수 씨___ 가수예요. = Minsu is the singer. (answering "Who is the singer?") = minsu ssi___ gasuyeyo.
    answer: 가
    wrong: 는 | 이
    why: Minsu is the new information, so he keeps the subject particle of the question.
  who-this:
    order: Who is this person?
    answer: 이 사람은 누구예요?
    wrong: 누가
    why: Here "this person" is the known topic, so plain *누구* (nugu) goes before the ending.
  who-korean:
    order: Which of you is Korean?
    answer: 누가 한국 사람이에요?
    wrong: 누구는
    why: You are picking out an unknown subject, which needs *누가* (nuga).
  name:
    translate: What is your name?
    answer: 이름(이/은/) (뭐예요/무엇입니까)? | (이름이/성함이) 어떻게 (되세요/돼요)?
    wrong: 누구예요 | 어디예요
    why: Leave out "your" and put the question word last, where the name would go.
  toilet:
    translate: Where is the toilet?
    answer: 화장실(이/은/) (어디예요/어디에 있어요/어디 있어요/어디입니까)?
    wrong: 언제예요 | 뭐가
    why: The place you want comes first and *어디예요* (eodiyeyo) follows.
  birthday:
    translate: When is your birthday?
    answer: 생일(이/은/) 언제(예요/입니까/세요)?
    wrong: 어디예요 | 누가
    why: The word *언제* (eonje) stands where the date would be.
