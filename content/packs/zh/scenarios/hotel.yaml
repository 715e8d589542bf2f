level: A2
title: Checking in
setting: The front desk of a hotel near West Lake, Hangzhou.
partner: { name: Sun Li, role: receptionist }
goals:
  confirm-booking: Say that you have booked a room
  ask-breakfast: Ask when breakfast is
  ask-distance: Ask how far West Lake is
phrases:
  - <我|I|subject><订了|booked|verb><一个房间|a room|object>。 = I've booked a room. = Wǒ dìng le yí ge fángjiān.
  - <早饭|breakfast|subject><几点|what time|question><开始|begins|verb>？ = What time does breakfast start? = Zǎofàn jǐ diǎn kāishǐ?
  - <西湖|West Lake|subject><离这儿|from here|place><远不远|far or not|complement>？ = Is West Lake far from here? = Xīhú lí zhèr yuǎn bu yuǎn?
  - <无线网的密码|the Wi-Fi password|subject><是|is|verb><多少|what number|question>？ = What's the Wi-Fi password? = Wúxiànwǎng de mìmǎ shì duōshao?
dialogue:
  - partner: <您好|hello|expression>！<请问|may I ask|expression><您|you|subject><有|have|verb><预订|reservation|object><吗|yes or no|particle>？ = Hello! Do you have a reservation? = Nín hǎo! Qǐngwèn nín yǒu yùdìng ma?
  - learner: <有|have|verb>，<我|I|subject><在网上|online|place><订了|booked|verb><一个房间|a room|object>。 = Yes, I booked a room online. = Yǒu, wǒ zài wǎngshàng dìng le yí ge fángjiān.
    goal: confirm-booking
  - partner: <好的|all right|expression>，<我|I|subject><看一下|have a look at|verb><您的护照|your passport|object>。 = Certainly. May I see your passport? = Hǎo de, wǒ kàn yíxià nín de hùzhào.
  - learner: <给|give|verb><您|you|recipient>。<我|I|subject><住|stay|verb><两个晚上|two nights|time>。 = Here you are. I'm staying two nights. = Gěi nín. Wǒ zhù liǎng ge wǎnshang.
  - partner: <这|this|subject><是|is|verb><房卡|room card|complement>，<您的房间|your room|subject><在|is at|verb><六楼|floor six|place>。 = Here's the key card. Your room is on floor six. = Zhè shì fángkǎ, nín de fángjiān zài liù lóu.
  - learner: <早饭|breakfast|subject><几点|what time|question><开始|begins|verb>？ = What time does breakfast start? = Zǎofàn jǐ diǎn kāishǐ?
    goal: ask-breakfast
  - partner: <从七点到十点|from seven to ten|time>，<餐厅|restaurant|subject><在|is at|verb><二楼|floor two|place>。 = It's from seven to ten, and the restaurant is on floor two. = Cóng qī diǎn dào shí diǎn, cāntīng zài èr lóu.
  - learner: <西湖|West Lake|subject><离这儿|from here|place><远不远|far or not|complement>？ = Is West Lake far from here? = Xīhú lí zhèr yuǎn bu yuǎn?
    goal: ask-distance
  - partner: <很近|very near|complement>，<走路|walking|subject><比打车|than taking a taxi|detail><还快|even faster|complement>。 = It's very close. Walking is even quicker than a taxi. = Hěn jìn, zǒulù bǐ dǎchē hái kuài.
  - learner: <太好了|great|expression>，<谢谢|thanks|expression>！ = Great, thank you! = Tài hǎo le, xièxie!
  - partner: <不客气|don't be polite|expression>。<电梯|the lift|subject><在|is at|verb><您右边|your right|place>。 = You're welcome. The lift is on your right. = Bú kèqi. Diàntī zài nín yòubian.
