title: "Enough or essential: 只要 and 只有"
note: |
  These two look alike but set different kinds of condition. *只要* (zhǐyào) names something that is **enough**, and it pairs with *就*. *只有* (zhǐyǒu) names something **essential**, the only way, and it pairs with *才*.

  | Frame | Example | English |
  |---|---|---|
  | *只要……就* | *只要练习，就能进步* | As long as you practise, you'll improve |
  | *只有……才* | *只有练习，才能进步* | Only by practising can you improve |
  | *除非……否则* | *除非你去，否则我不去* | Unless you go, I won't |

  The pairing follows from what you know already: *就* makes things sound easy, and *才* makes them sound hard-won. Both come after the subject of the second clause.

  *除非* (chúfēi) names the single exception. Follow it with *否则* (fǒuzé), "otherwise", and what happens in every other case. Unlike *就* and *才*, it stands before the subject.

  **Watch out:** do not cross the pairs. *只要……才* and *只有……就* are both wrong.
vocabulary:
  - 只要 = as long as = zhǐyào
  - 只有 = only if, only = zhǐyǒu
  - 除非 = unless = chúfēi
  - 否则 = otherwise = fǒuzé
  - 练习 = to practise = liànxí
  - 进步 = to improve = jìnbù
  - 努力 = to work hard = nǔlì
  - 成功 = to succeed = chénggōng
  - 同意 = to agree = tóngyì
  - 解决 = to solve = jiějué
  - 会员 = member = huìyuán
examples:
  - <只要|as long as|connector><你|you|subject><同意|agree|verb>，<我们|we|subject><就|then|connector><开始|begin|verb>。 = As long as you agree, we'll begin. = Zhǐyào nǐ tóngyì, wǒmen jiù kāishǐ.
  - <只有|only|connector><她|she|subject><才|only then|connector><能解决|can solve|verb><这个问题|this problem|object>。 = Only she can solve this problem. = Zhǐyǒu tā cái néng jiějué zhège wèntí.
exercises:
  passport-enough:
    choice: 只要有护照，___可以买票。 = As long as you have a passport, you can buy a ticket. = Zhǐyào yǒu hùzhào, ___ kěyǐ mǎi piào.
    answer: 就
    wrong: 才 | 否则
    why: A passport is enough, and *只要* pairs with *就*.
  practice-essential:
    choice: 只有多练习，___能进步。 = Only by practising a lot can you improve. = Zhǐyǒu duō liànxí, ___ néng jìnbù.
    answer: 才
    wrong: 就 | 都
    why: There is no other way, and *只有* pairs with *才*.
  unless-rain:
    choice: ___下雨，否则我们都走着去。 = Unless it rains, we always walk there. = ___ xiàyǔ, fǒuzé wǒmen dōu zǒuzhe qù.
    answer: 除非
    wrong: 只要 | 如果
    why: Rain is the single exception, and *否则* points back to *除非*.
  subject-position:
    choice: 只有老板同意，___能走。 = We can leave only if the boss agrees. = Zhǐyǒu lǎobǎn tóngyì, ___ néng zǒu.
    answer: 我们才
    wrong: 才我们 | 我们就
    why: The adverb *才* follows the subject of its clause.
  members-only:
    gap: ___会员才能进去。 = Only members can go in. = ___ huìyuán cái néng jìnqu.
    answer: 只有
    wrong: 只要 | 否则
    why: Membership is essential, as the later *才* confirms.
  you-like-it:
    gap: ___你喜欢就好。 = As long as you like it, that's fine. = ___ nǐ xǐhuan jiù hǎo.
    answer: 只要
    wrong: 只有 | 除非
    why: Nothing more is needed, as the later *就* confirms.
  otherwise:
    gap: 除非你帮我，___我做不完。 = Unless you help me, I can't finish. = Chúfēi nǐ bāng wǒ, ___ wǒ zuò bu wán.
    answer: 否则 | 不然 | 要不然 | 要不
    wrong: 所以 | 才
    why: The second clause tells what happens without the help, so it opens with *否则*.
  only-this-way:
    order: Only in this way can the problem be solved.
    answer: 只有 这样 才 能 解决 问题。 | 只有 这样 问题 才 能 解决。 | 问题 只有 这样 才 能 解决。 | 这样 才 能 解决 问题。
    wrong: 就
    why: The one method follows *只有*, and *才* precedes *能*.
  no-rain:
    order: As long as it doesn't rain, we'll go.
    answer: 只要 不 下雨， 我们 就 去。
    wrong: 才
    why: The sufficient condition comes first, and *就* follows *我们*.
  work-hard:
    translate: As long as you work hard, you can succeed.
    answer: 只要 (你) 努力， 就 (能/可以/会) 成功。 | 你 只要 努力， 就 (能/可以/会) 成功。 | 只要 (你) 努力， 你 就 (能/可以/会) 成功。 | 只要 (你) 努力 工作， (你) 就 (能/可以/会) 成功。
    wrong: 只有 | 才
    why: Effort is presented as enough, so the pair is *只要* and *就*.
  only-you:
    translate: Only you can help me.
    answer: 只有 (你/您/你们) (才) (能/可以) (帮/帮助) 我。
    wrong: 只要 | 就
    why: Nobody else will do, so the person follows *只有*.
  unless-you-go:
    translate: Unless you go, I won't go.
    answer: 除非 (你/您) (去/也去)， (否则/不然/要不然) 我 (不/不会/就不/也不) 去。 | 除非 (你/您) 去， 我 才 (会) 去。 | 除非 (你/您) 去， (否则/不然/要不然) 我 就 不会 去。
    wrong: 只要
    why: English needs no second linking word, but Mandarin adds *否则*.
