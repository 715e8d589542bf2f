title: Reading formal Chinese
note: |
  Notices, contracts and news reports use a compact vocabulary inherited from Classical Chinese. The word order is mostly familiar, so the skill lies in matching each formal word to its spoken twin.

  | Written | Spoken | Meaning |
  |---|---|---|
  | *请勿* (qǐng wù) | *请不要* | please do not |
  | *已* (yǐ) | *已经* | already |
  | *未* (wèi) | *没*, *还没* | did not, not yet |
  | *将* (jiāng) | *会*, *要* | will |
  | *无法* (wúfǎ) | *没办法* | cannot |
  | *是否* (shìfǒu) | *是不是* | whether |
  | *于* (yú) | *在* | at, in, on |
  | *与* (yǔ) | *跟*, *和* | with, and |
  | *如* (rú) | *如果* | if |

  Before an object, *将* is also the formal *把*. And *由* (yóu) names the party responsible: *费用由公司承担*, "Costs are borne by the company".

  **Watch out:** formal words obey the rules of their twins, so *未* takes no *了* and *是否* takes no *吗*. Keep them for writing and announcements. Saying *请勿* to a friend makes you sound like a sign.
tip: A formal Chinese letter traditionally closes with *此致* (cǐzhì) on one line and *敬礼* (jìnglǐ) on the next, together meaning "with respect". The other party's firm is *贵公司*, "your esteemed company".
vocabulary:
  - 勿 = do not (formal) = wù
  - 已 = already (formal) = yǐ
  - 未 = not yet (formal) = wèi
  - 将 = will (formal) = jiāng
  - 无法 = to be unable to = wúfǎ
  - 是否 = whether = shìfǒu
  - 于 = at, in, on (formal) = yú
  - 与 = with, and (formal) = yǔ
  - 如 = if (formal) = rú
  - 由 = by (the party responsible) = yóu
  - 吸烟 = to smoke = xīyān
  - 拍照 = to take photos = pāizhào
  - 会议 = meeting = huìyì
  - 航班 = flight = hángbān
  - 到达 = to arrive at (formal) = dàodá
  - 取消 = to cancel = qǔxiāo
  - 联系 = to contact = liánxì
  - 参加 = to attend = cānjiā
  - 确认 = to confirm = quèrèn
  - 订单 = order = dìngdān
  - 付款 = to pay = fùkuǎn
  - 费用 = costs = fèiyòng
  - 承担 = to bear = chéngdān
  - 需要 = to need = xūyào
  - 帮助 = help = bāngzhù
examples:
  - <会议|meeting|subject><将|will|detail><于九点|at nine|time><开始|begin|verb>。 = The meeting will commence at nine. = Huìyì jiāng yú jiǔ diǎn kāishǐ.
  - <如|if|connector><有|have|verb><问题|questions|object>，<请|please|expression><与我们|with us|detail><联系|make contact|verb>。 = Should you have any questions, please contact us. = Rú yǒu wèntí, qǐng yǔ wǒmen liánxì.
exercises:
  no-smoking:
    choice: 请___吸烟。 = No smoking. = Qǐng ___ xīyān.
    answer: 勿
    wrong: 未 | 无法
    why: A prohibition on a sign uses *勿*, the formal *不要*.
  unpaid:
    choice: 您的订单___付款。 = Your order has not yet been paid for. = Nín de dìngdān ___ fùkuǎn.
    answer: 未
    wrong: 已 | 勿
    why: The formal *未* stands for *还没*, and *已* is its opposite.
  whether-attend:
    choice: 请确认您___参加。 = Please confirm whether you will attend. = Qǐng quèrèn nín ___ cānjiā.
    answer: 是否
    wrong: 如果 | 否则
    why: An embedded yes-or-no question is written with *是否*.
  borne-by:
    choice: 费用___公司承担。 = Costs are borne by the company. = Fèiyòng ___ gōngsī chéngdān.
    answer: 由
    wrong: 把 | 于
    why: The party responsible for something is introduced by *由*.
  will-arrive:
    gap: 航班___于十点到达北京。 = The flight will reach Beijing at ten. (formal) = Hángbān ___ yú shí diǎn dàodá Běijīng.
    answer: 将 | 将会
    wrong: 已 | 未
    why: A scheduled event is announced with *将*.
  born-in:
    gap: 他出生___上海。 = He was born in Shanghai. (formal) = Tā chūshēng ___ Shànghǎi.
    answer: 于 | 在
    wrong: 与 | 由
    why: The formal *于* means *在* and can follow the verb.
  should-you:
    gap: ___需要帮助，请联系我们。 = Should you need help, please contact us. (formal) = ___ xūyào bāngzhù, qǐng liánxì wǒmen.
    answer: 如 | 若 | 如果 | (如/若/如果) 您
    wrong: 将 | 勿
    why: Notices shorten *如果* to *如*.
  unable-attend:
    order: I am unable to attend tomorrow's meeting.
    answer: 我 无法 参加 明天 的 会议。 | 明天 的 会议 我 无法 参加。
    wrong: 勿
    why: The word *无法* stands before the verb, as *不能* would.
  contact-school:
    order: Please contact the school.
    answer: 请 与 学校 联系。 | 请 联系 学校。
    wrong: 于
    why: Like *跟*, the phrase with *与* comes before the verb.
  no-photos:
    translate: Please do not take photos. (on a sign)
    answer: 请 勿 (拍照/拍摄/摄影)。 | 禁止 (拍照/拍摄)。
    wrong: 未 | 别
    why: A sign says *请勿*, while *别* belongs to speech.
  flight-cancelled:
    translate: The flight has already been cancelled. (formal)
    answer: 航班 (已/已经) 取消。 | (航班/该航班/本次航班) (已/已经) (被) 取消。
    wrong: 将 | 未
    why: The short *已* marks completion, and needs neither *了* nor *被*.
  not-begun:
    translate: The meeting has not yet begun. (formal)
    answer: 会议 (还/尚/) 未 开始。
    wrong: 了 | 勿
    why: Like *没*, the formal *未* rules out *了*.
