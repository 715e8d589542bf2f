title: Yes-or-no questions with 吗
note: |
  To ask a yes-or-no question, add *吗* (ma) to the end of a statement. Nothing moves: *你喝茶* (nǐ hē chá), "you drink tea", becomes *你喝茶吗？* (nǐ hē chá ma). A question with an adjective usually drops *很* (hěn).

  **Unlike English**, Mandarin has no all-purpose "yes". Answer by repeating the verb or adjective, with *不* (bù) for "no".

  | Question | Yes | No |
  |---|---|---|
  | *你是老师吗？* (nǐ shì lǎoshī ma) | *是* (shì) | *不是* (bú shì) |
  | *你去吗？* (nǐ qù ma) | *去* (qù) | *不去* (bú qù) |
  | *你忙吗？* (nǐ máng ma) | *忙* (máng) | *不忙* (bù máng) |

  To hand a question back, put *呢* (ne) after a noun or pronoun: *我很好，你呢？* (wǒ hěn hǎo, nǐ ne), "I'm fine, and you?"

  **Watch out:** *是* (shì) is not the natural answer to every question. If someone asks whether you drink tea, say *喝* (hē).
vocabulary:
  - 吗 = yes-or-no question particle = ma
  - 呢 = and what about = ne
  - 冷 = cold = lěng
  - 鱼 = fish = yú
  - 好吃 = tasty = hǎochī
examples:
  - <你|you|subject><吃|eat|verb><鱼|fish|object><吗|yes or no|particle>？ = Do you eat fish? = Nǐ chī yú ma?
  - <我|I|subject><很冷|very cold|complement>，<你|you|topic><呢|what about|particle>？ = I'm cold. Are you? = Wǒ hěn lěng, nǐ ne?
exercises:
  student:
    choice: 你是学生___？ = Are you a student? = Nǐ shì xuésheng ___?
    answer: 吗
    wrong: 呢 | 们
    why: A whole statement becomes a yes-or-no question with *吗* (ma).
  and-you:
    choice: 我喝茶，你___？ = I'm having tea. And you? = Wǒ hē chá, nǐ ___?
    answer: 呢
    wrong: 吗 | 是
    why: After a lone pronoun, *呢* (ne) means "what about".
  yes-i-do:
    choice: 你吃鱼吗？___。 = Do you eat fish? Yes. = Nǐ chī yú ma? ___.
    answer: 吃
    wrong: 做 | 很
    why: To say yes, repeat the verb *吃* (chī). There is nothing like English "I do".
  is-she-doctor:
    choice: Which sentence means "Is she a doctor?"
    answer: 她是医生吗？
    wrong: 是她医生？ | 吗她是医生？
    why: The statement keeps its order and *吗* (ma) comes last.
  tasty:
    gap: 鱼好吃___？ = Is the fish tasty? = Yú hǎochī ___?
    answer: 吗
    wrong: 呢 | 很
    why: The answer will be yes or no, so the particle is *吗* (ma).
  not-cold:
    gap: 你冷吗？不___。 = Are you cold? No. = Nǐ lěng ma? Bù ___.
    answer: 冷
    wrong: 吗 | 很
    why: A "no" repeats the adjective *冷* (lěng) after *不* (bù).
  what-about-anna:
    gap: 我们去，安娜___？ = We're going. What about Anna? = Wǒmen qù, Ānnà ___?
    answer: 呢
    wrong: 吗 | 不
    why: The particle *呢* (ne) asks the same thing about someone new.
  like-china:
    order: Do you like China?
    answer: 你 喜欢 中国 吗？
    wrong: 做
    why: No word stands for "do". Say the statement and add *吗* (ma).
  they-coming:
    order: Are they coming?
    answer: 他们 来 吗？
    wrong: 很
    why: The subject stays first, and *吗* (ma) closes the question.
  you-busy:
    translate: Are you busy?
    answer: (你/您/你们) 忙 吗？ | (你/您) 很 忙 吗？ | (你/您) 忙 不 忙？ | 你们 (很忙吗/忙不忙)？
    wrong: 是 | 呢
    why: An adjective needs no *是* (shì) in a question either.
  he-coffee:
    translate: Does he drink coffee?
    answer: 他 喝 咖啡 吗？ | 他 喝 不 喝 咖啡？
    wrong: 呢
    why: The particle *吗* (ma) goes after the object, at the very end.
  tired-and-you:
    translate: I am tired. And you?
    answer: 我 很 累， (你/您/你们) 呢？ | 我 累 了， (你/您) 呢？ | 我 (很累/累了)。 (你/您/你们) 呢？
    wrong: 吗
    why: Handing the question back takes *呢* (ne).
