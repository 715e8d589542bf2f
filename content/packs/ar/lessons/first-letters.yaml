title: Six letters and the short vowels
teachesScript: true
note: |
  Arabic runs **from right to left**. It has 28 letters and no capitals. Letters join up even in print, and most lose their tail when another letter follows.

  | Letter | Sound | Start | Middle | End |
  |---|---|---|---|---|
  | *ب* | b | *بـ* | *ـبـ* | *ـب* |
  | *ت* | t | *تـ* | *ـتـ* | *ـت* |
  | *ن* | n | *نـ* | *ـنـ* | *ـن* |
  | *ك* | k | *كـ* | *ـكـ* | *ـك* |
  | *ل* | l | *لـ* | *ـلـ* | *ـل* |
  | *م* | m | *مـ* | *ـمـ* | *ـم* |

  **Unlike English**, short vowels are small marks, said after the letter that carries them. A stroke above is a: *بَ* (ba). A stroke below is i: *بِ* (bi). A curl above is u: *بُ* (bu). A small circle means no vowel: *بْ* (b). A last letter with no mark has no vowel either. So *بِنْت* reads bint, "girl".

  **Watch out:** at the start or in the middle of a word, b, t and n share one shape. Only the dots tell them apart.
tip: Books and newspapers for adults leave out nearly all vowel marks. You will see them in full in the Qurʾan, in classical poetry and in children's books.
vocabulary:
  - بِنْت = girl = bint
  - كَتَبَ = he wrote = kataba
  - كُتُب = books = kutub
  - مَكْتَب = desk, office = maktab
  - مَلِك = king = malik
  - مَنْ = who = man
  - مِنْ = from = min
  - لَكَ = for you, to you (a man) = laka
examples:
  - <كَتَبَ|he wrote|verb>. = He wrote. = kataba.
  - <مَنْ|who|question> <كَتَبَ|wrote|verb> <لَكَ|to you|recipient>؟ = Who wrote to you? = man kataba laka?
exercises:
  letter-b:
    choice: Which letter is b, as in “bed”?
    answer: ب
    wrong: ت | ن
    why: The letter *ب* (b) has one dot below. Think "b for below".
  letter-l:
    choice: Which letter is l, as in “lamp”?
    answer: ل
    wrong: ك | م
    why: The letter *ل* (l) is a tall stroke with a hook that drops below the line.
  syllable-ku:
    choice: Which syllable reads ku?
    answer: كُ
    wrong: كَ | كِ
    why: The curl above is u. A plain stroke is a above the letter and i below it.
  word-min:
    choice: Which word reads min, "from"?
    answer: مِنْ
    wrong: مَنْ | لَمْ
    why: The stroke under *مِ* gives mi, and the circle on *نْ* shows that no vowel follows n.
  bint-first-letter:
    gap: ___نْت = girl (add bi) = ___nt
    answer: بِ
    wrong: تِ | نِ
    why: One dot below makes b, and the stroke under it adds i.
  kataba-middle-letter:
    gap: كَ___بَ = he wrote (add ta) = ka___ba
    answer: تَ
    wrong: نَ | بَ
    why: Two dots above make t. With one dot it would be n.
  malik-last-letter:
    gap: مَلِ___ = king (add k) = mali___
    answer: ك
    wrong: ل | م
    why: At the end of a word, *ك* (k) has a flat base and a small sign inside it.
  letters-of-kataba:
    order: Spell “kataba” (k, t, b). The first letter goes on the right.
    answer: ك ت ب
    wrong: ن
    why: The first letter sits on the right. Joined up, these three spell *كَتَبَ* (kataba).
  who-wrote:
    order: Who wrote to you? (man kataba laka)
    answer: مَنْ كَتَبَ لَكَ؟
    wrong: مَلِك
    why: The sentence begins on the right with *مَنْ* (man) and ends on the left with *لَكَ* (laka).
  write-bint:
    translate: girl (bint)
    answer: بِنْت
    wrong: كُتُب | مَنْ
    why: Follow the dots from the right. One below is b, one above is n, and two above is t.
  write-maktab:
    translate: desk (maktab)
    answer: مَكْتَب
    wrong: مَلِك | كَتَبَ
    why: The four letters are m, k, t and b. The two vowels are only marks.
  write-kutub:
    translate: books (kutub)
    answer: كُتُب
    wrong: كَتَبَ | مَكْتَب
    why: The letters are those of *كَتَبَ* (kataba), but the two curls make the vowels u and u.
