level: B2
title: A job interview
setting: A meeting room at a travel company in Gangnam, Seoul. You have applied for a marketing job.
partner: { name: Park Suhyeon, role: team manager }
goals:
  explain-motivation: Explain why you applied
  describe-problem: Describe a problem that you solved
  ask-about-job: Ask a question about the job
phrases:
  - <제 경험을 살리고 싶어서|wanting to use my experience|detail> <지원했습니다|applied|verb>. = I applied because I want to put my experience to use. = je gyeongheomeul salligo sipeoseo jiwonhaetseumnida.
  - <삼 년 동안|for three years|time> <마케팅을|marketing|object> <담당했습니다|was in charge of|verb>. = I was in charge of marketing for three years. = sam nyeon dongan maketingeul damdanghaetseumnida.
  - <제 장점은|my strength|topic> <책임감이라고|that it is responsibility|complement> <생각합니다|think|verb>. = I believe my strength is my sense of responsibility. = je jangjeomeun chaegimgamirago saenggakamnida.
  - <한 가지|one thing|object> <여쭤봐도 될까요|might I ask|verb>? = May I ask one thing? = han gaji yeojjwobwado doelkkayo?
dialogue:
  - partner: <와 주셔서|for coming|detail> <감사합니다|thank you|expression>. <저희 회사에 지원하신 이유를|the reason you applied to our company|object> <말씀해 주시겠어요|would you tell us|verb>? = Thank you for coming. Would you tell us why you applied to our company? = wa jusyeoseo gamsahamnida. jeohui hoesae jiwonhasin iyureul malsseumhae jusigesseoyo?
  - learner: <해외 사업을 늘린다고|that you are expanding overseas business|object> <들었는데|heard, and|verb> <제 경험을 살리고 싶어서|wanting to use my experience|detail> <지원했습니다|applied|verb>. = I heard that you are expanding overseas, and I applied to put my experience to use. = haeoe saeobeul neullindago deureonneunde je gyeongheomeul salligo sipeoseo jiwonhaetseumnida.
    goal: explain-motivation
  - partner: <전에 다니시던 회사에서는|at the company where you used to work|place> <어떤|what kind of|question> <일을|work|object> <맡으셨어요|did you take on|verb>? = What were you responsible for at your previous company? = jeone danisideon hoesaeseoneun eotteon ireul mateusyeosseoyo?
  - learner: <삼 년 동안|for three years|time> <온라인 광고를|online advertising|object> <담당했습니다|was in charge of|verb>. = I was in charge of online advertising for three years. = sam nyeon dongan ollain gwanggoreul damdanghaetseumnida.
  - partner: <가장 힘들었던 문제는|the problem that was hardest|topic> <어떻게|how|question> <해결하셨어요|did you solve|verb>? = How did you solve the hardest problem you faced? = gajang himdeureotdeon munjeneun eotteoke haegyeolhasyeosseoyo?
  - learner: <고객들이|customers|subject> <예약이 복잡하다고|that booking was complicated|object> <해서|said, so|verb> <절차를|the procedure|object> <반으로|by half|detail> <줄였습니다|reduced|verb>. = Customers said that booking was complicated, so I cut the process in half. = gogaekdeuri yeyagi bokjapadago haeseo jeolchareul baneuro juryeotseumnida.
    goal: describe-problem
  - partner: <인상적이네요|that is impressive|expression>. <저희한테|for us|recipient> <궁금한 점은|points you are curious about|topic> <없으세요|don't you have|verb>? = Impressive. Do you have any questions for us? = insangjeogineyo. jeohuihante gunggeumhan jeomeun eopseuseyo?
  - learner: <입사하게 된다면|if I were to join|detail> <어떤|what kind of|question> <업무를|duties|object> <맡게 되나요|would I take on|verb>? = If I were to join, what would my duties be? = ipsahage doendamyeon eotteon eommureul matge doenayo?
    goal: ask-about-job
  - partner: <영어권 시장 홍보를|promotion in English-speaking markets|object> <맡길 생각이에요|we intend to entrust|verb>. = We intend to put you in charge of promotion in English-speaking markets. = yeongeogwon sijang hongboreul matgil saenggagieyo.
  - learner: <기회를 주신다면|if you give me the chance|detail> <최선을|my best|object> <다하겠습니다|will do|verb>. = If you give me the chance, I will do my best. = gihoereul jusindamyeon choeseoneul dahagetseumnida.
  - partner: <수고하셨습니다|thank you for your effort|expression>. <결과는|the result|topic> <다음 주까지|by next week|time> <알려 드릴게요|will let you know|verb>. = Thank you for your time. We'll let you know by next week. = sugohasyeotseumnida. gyeolgwaneun daeum jukkaji allyeo deurilgeyo.
