level: A1
title: Free chat
setting: A tea garden by the sea in Moda, Istanbul, on a quiet afternoon.
partner: { name: Deniz, role: friendly local }
phrases:
  - <Anlamadım|I did not understand|verb>. = I didn't understand.
  - <Lütfen|please|expression> <yavaş|slowly|detail> <konuş|speak|verb>. = Please speak slowly.
  - <Bu|this|subject> <ne|what|question> <demek|means|verb>? = What does this mean?
  - <İyiyim|I am well|complement>, <teşekkürler|thanks|expression>. <Sen|you|subject> <nasılsın|how are you|question>? = I'm well, thanks. How are you?
  - <Türkçe|Turkish|object> <öğreniyorum|I am learning|verb>. = I'm learning Turkish.
dialogue:
  - partner: <Merhaba|hello|expression>! <Ben|I|subject> <Deniz|Deniz|complement>. <Bugün|today|time> <nasılsın|how are you|question>? = Hello! I'm Deniz. How are you today?
  - learner: <İyiyim|I am well|complement>, <teşekkürler|thanks|expression>. <Sen|you|subject> <nasılsın|how are you|question>? = I'm well, thanks. How are you?
  - partner: <Ben de|I too|subject> <iyiyim|am well|complement>. <İstanbul'da|in Istanbul|place> <ne|what|question> <yapıyorsun|are you doing|verb>? = I'm well too. What are you doing in Istanbul?
  - learner: <Türkçe|Turkish|object> <öğreniyorum|I am learning|verb>. = I'm learning Turkish.
  - partner: <Ne güzel|how nice|expression>! <Türkçe|Turkish|subject> <zor|difficult|complement> <mu|yes or no|question>? = How nice! Is Turkish difficult?
  - learner: <Biraz zor|a little difficult|complement> <ama|but|connector> <çok güzel|very beautiful|complement>. = It's a little difficult, but very beautiful.
  - partner: <Hafta sonu|at the weekend|time> <ne|what|question> <yapıyorsun|are you doing|verb>? = What are you doing at the weekend?
  - learner: <Müzeye|to the museum|place> <gidiyorum|I am going|verb>. <Ya sen|and you|question>? = I'm going to the museum. And you?
  - partner: <Ben|I|subject> <evdeyim|am at home|place>. <Annem|my mother|subject> <geliyor|is coming|verb>. <Çay|tea|object> <istiyor|want|verb> <musun|do you|question>? = I'll be at home. My mother is coming. Do you want tea?
  - learner: <Evet|yes|expression>, <lütfen|please|expression>. <Çayı|tea|object> <çok|a lot|detail> <seviyorum|I love|verb>. = Yes, please. I really love tea.
  - partner: <Ben de|I too|subject>! <Burada|here|place> <çay|the tea|subject> <çok güzel|very good|complement>. = Me too! The tea is very good here.
