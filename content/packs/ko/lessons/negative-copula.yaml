title: Saying what it is not with 아니에요
note: |
  To say that someone or something is not a certain thing, use *아니에요* (anieyo). It is a separate word, and the noun before it takes the particle *이* (i) or *가* (ga) that you met in the last lesson.

  | It is | It is not |
  |---|---|
  | *학생이에요* (haksaengieyo) | *학생이 아니에요* (haksaengi anieyo) |
  | *의사예요* (uisayeyo) | *의사가 아니에요* (uisaga anieyo) |

  The word itself never changes shape. Only the particle follows the noun's last sound, and in conversation it is often dropped. A topic can go in front as usual: *저는 의사가 아니에요* (jeoneun uisaga anieyo), "I am not a doctor".

  **Unlike English**, Korean has different words for "it is not" and "there is not". *물이 아니에요* (muri anieyo) says that the liquid is something else, while *물이 없어요* (muri eopseoyo) says that the glass is empty.

  **Watch out:** *아니요* (aniyo), with three syllables, is the answer "no". The one that ends a sentence about a noun has four.
vocabulary:
  - 아니에요 = is not = anieyo
  - 가수 = singer = gasu
  - 일본 = Japan = ilbon
  - 가방 = bag = gabang
  - 술 = alcohol = sul
  - 학생이 = student (with particle) = haksaengi
  - 의사가 = doctor (with particle) = uisaga
  - 사람이 = person (with particle) = sarami
  - 가방이 = bag (with particle) = gabangi
  - 커피가 = coffee (with particle) = keopiga
  - 선생님이 = teacher (with particle) = seonsaengnimi
  - 책이 = book (with particle) = chaegi
examples:
  - <저는|as for me|topic> <가수가|a singer|complement> <아니에요|am not|negation>. = I am not a singer. = jeoneun gasuga anieyo.
  - <이거는|as for this|topic> <제 우산이|my umbrella|complement> <아니에요|is not|negation>. = This is not my umbrella. = igeoneun je usani anieyo.
exercises:
  not-student:
    choice: 학생___ 아니에요. = I am not a student. = haksaeng___ anieyo.
    answer: 이
    wrong: 가 | 이에요
    why: The noun before *아니에요* (anieyo) takes *이* (i) after a consonant.
  not-milk:
    choice: 우유___ 아니에요. = It is not milk. = uyu___ anieyo.
    answer: 가
    wrong: 이 | 예요
    why: The noun *우유* (uyu) ends in a vowel, so it takes *가* (ga).
  not-water:
    choice: 이거는 물이 ___. = This is not water. = igeoneun muri ___.
    answer: 아니에요
    wrong: 없어요 | 아니요
    why: You are denying what it is, not saying that there is none.
  no-bread:
    choice: 빵이 ___. = There is no bread. = ppangi ___.
    answer: 없어요
    wrong: 아니에요 | 아니요
    why: The bread is missing, so you need *없어요* (eopseoyo). With *아니에요* (anieyo) it would mean "It is not bread".
  not-doctor:
    gap: 저는 의사가 ___. = I am not a doctor. = jeoneun uisaga ___.
    answer: 아니에요 | 아닙니다
    wrong: 아니요 | 없어요
    why: The opposite of *예요* (yeyo) is the separate word *아니에요* (anieyo).
  not-alcohol:
    gap: 술___ 아니에요. = It is not alcohol. = sul___ anieyo.
    answer: 이 | 은
    wrong: 가 | 는
    why: The final *ㄹ* of *술* (sul) is a consonant.
  answer-no:
    gap: ___, 가수가 아니에요. = No, I am not a singer. = ___, gasuga anieyo.
    answer: 아니요 | 아뇨 | 아니에요
    wrong: 하고 | 없어요
    why: The answer "no" is the three-syllable *아니요* (aniyo).
  not-japanese:
    order: I am not Japanese.
    answer: 저는 일본 사람이 아니에요.
    wrong: 없어요
    why: The particle goes on *사람* (saram), and the negative ends the sentence.
  not-my-bag:
    order: That is not my bag.
    answer: 그거는 제 가방이 아니에요.
    wrong: 가방가
    why: The topic comes first, then the thing that it is not, marked with *이* (i).
  not-coffee:
    translate: This is not coffee.
    answer: (이거는/이건/이것은/이거) 커피(가/) (아니에요/아닙니다).
    wrong: 없어요 | 커피이
    why: The noun *커피* (keopi) ends in a vowel and takes *가* (ga) before the negative.
  not-teacher:
    translate: I am not a teacher.
    answer: (저는/전/저/제가/나는/) 선생님(이/은/) (아니에요/아닙니다).
    wrong: 아니요 | 선생님가
    why: The job takes *이* (i) because *선생님* (seonsaengnim) ends in a consonant.
  not-my-book:
    translate: It is not my book.
    answer: (제/저의) 책(이/은/) (아니에요/아닙니다). | (그거는/그건/그것은/이거는/이건) 제 책(이/) 아니에요. | (그거는/그건/그것은/이거는/이건/) 내 책(이/) 아니에요.
    wrong: 없어요 | 책가
    why: No word for "it" is needed, only *제 책이* (je chaegi) and the negative.
