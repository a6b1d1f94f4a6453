note: >-
  Numbers are regular: say the tens and then the units, so “yirmi beş” is twenty-five. Timetables use
  the 24-hour clock, and prices use a comma for decimals. If a number goes by too fast, ask to see it
  on a screen.
sections:
  Numbers:
    one-two-three:
      target: Bir, iki, üç.
      english: One, two, three.
      responses:
        - target: Üç tane mi?
          meaning: Three of them?
        - target: Tamam, üç.
          meaning: OK, three.
    four-five-six:
      target: Dört, beş, altı.
      english: Four, five, six.
      responses:
        - target: Altı kişi mi?
          meaning: Six people?
        - target: Beş tane var.
          meaning: There are five.
    seven-eight-nine-ten:
      target: Yedi, sekiz, dokuz, on.
      english: Seven, eight, nine, ten.
      responses:
        - target: Toplam on.
          meaning: Ten in all.
        - target: Bir eksik.
          meaning: One short.
    twenty-thirty-forty-fifty:
      target: Yirmi, otuz, kırk, elli.
      english: Twenty, thirty, forty, fifty.
      responses:
        - target: Elli lira.
          meaning: Fifty lira.
        - target: Kırk beş.
          meaning: Forty-five.
    sixty-seventy-eighty-ninety:
      target: Altmış, yetmiş, seksen, doksan.
      english: Sixty, seventy, eighty, ninety.
      responses:
        - target: Altmış mı, yetmiş mi?
          meaning: Sixty or seventy?
        - target: Seksen yeter.
          meaning: Eighty is enough.
    hundred-five-hundred-thousand:
      target: Yüz, beş yüz, bin.
      english: A hundred, five hundred, a thousand.
      responses:
        - target: Bin iki yüz.
          meaning: One thousand two hundred.
        - target: Yüz elli.
          meaning: A hundred and fifty.
    just-one:
      target: Sadece bir tane.
      english: Just one.
      responses:
        - target: Bu mu?
          meaning: This one?
        - target: İkili satılıyor.
          meaning: They’re sold in twos.
    half-kilo:
      target: Yarım kilo lütfen.
      english: Half a kilo, please.
      responses:
        - target: Hangisinden?
          meaning: Of which?
        - target: Biraz geçti.
          meaning: It’s slightly over.
    how-many-lira-total:
      target: Toplam kaç lira?
      english: How many lira in total?
      responses:
        - target: Yedi yüz elli.
          meaning: Seven hundred and fifty.
        - target: İki bin.
          meaning: Two thousand.
    show-figure:
      target: Rakamı gösterir misiniz?
      english: Would you show me the figure?
      responses:
        - target: Ekranda yazıyor.
          meaning: It’s on the screen.
        - target: Kâğıda yazayım.
          meaning: I’ll write it on paper.
    fifteen-or-fifty:
      target: On beş mi, elli mi?
      english: Fifteen or fifty?
      responses:
        - target: On beş.
          meaning: Fifteen.
        - target: Elli.
          meaning: Fifty.
    which-floor:
      target: Kaçıncı kat?
      english: Which floor?
      responses:
        - target: Üçüncü kat.
          meaning: The third floor.
        - target: Zemin kat.
          meaning: The ground floor.
    how-many-kilometres:
      target: Kaç kilometre?
      english: How many kilometres?
      responses:
        - target: On iki.
          meaning: Twelve.
        - target: Bir kilometre bile yok.
          meaning: Less than a kilometre.
  Time:
    what-time:
      target: Saat kaç?
      english: What time is it?
      responses:
        - target: İki buçuk.
          meaning: Half past two.
        - target: Beşe çeyrek var.
          meaning: Quarter to five.
    what-time-open:
      target: Kaçta açılıyor?
      english: What time does it open?
      responses:
        - target: Dokuzda.
          meaning: At nine.
        - target: Sekiz buçukta.
          meaning: At half past eight.
    what-time-close:
      target: Kaçta kapanıyor?
      english: What time does it close?
      responses:
        - target: Akşam yedide.
          meaning: At seven in the evening.
        - target: Gece yarısı.
          meaning: At midnight.
    how-long-take:
      target: Ne kadar sürer?
      english: How long does it take?
      responses:
        - target: On beş dakika.
          meaning: Fifteen minutes.
        - target: Bir buçuk saat.
          meaning: An hour and a half.
    morning-or-evening:
      target: Sabah mı, akşam mı?
      english: Morning or evening?
      responses:
        - target: Sabah.
          meaning: Morning.
        - target: Öğleden sonra.
          meaning: Afternoon.
    lets-meet-three:
      target: Saat üçte buluşalım.
      english: Let’s meet at three.
      responses:
        - target: Olur, burada.
          meaning: Fine, here.
        - target: Dörtte olsa olur mu?
          meaning: How about four?
    ten-minutes-late:
      target: On dakika gecikeceğim.
      english: I’ll be ten minutes late.
      responses:
        - target: Bekleriz.
          meaning: We’ll wait.
        - target: Daha fazla gecikmeyin.
          meaning: Don’t be any later.
    could-it-be-earlier:
      target: Daha erken olur mu?
      english: Could it be earlier?
      responses:
        - target: Saat onda olabilir.
          meaning: Ten is possible.
        - target: En erken bu.
          meaning: This is the earliest.
  Days:
    what-day-today:
      target: Bugün günlerden ne?
      english: What day is it today?
      responses:
        - target: Salı.
          meaning: Tuesday.
        - target: Çarşamba.
          meaning: Wednesday.
    whats-date-today:
      target: Bugün ayın kaçı?
      english: What’s the date today?
      responses:
        - target: On beşi.
          meaning: The fifteenth.
        - target: Bir mayıs.
          meaning: The first of May.
    today-or-tomorrow:
      target: Bugün mü, yarın mı?
      english: Today or tomorrow?
      responses:
        - target: Yarın.
          meaning: Tomorrow.
        - target: Öbür gün.
          meaning: The day after tomorrow.
    open-weekend:
      target: Hafta sonu açık mı?
      english: Is it open at the weekend?
      responses:
        - target: Sadece cumartesi.
          meaning: Only on Saturday.
        - target: Pazar da açık.
          meaning: On Sunday too.
    working-over-holiday:
      target: Bayramda çalışıyor musunuz?
      english: Are you working over the holiday?
      responses:
        - target: İlk gün kapalıyız.
          meaning: We’re closed on the first day.
        - target: Her zamanki gibi.
          meaning: The same as usual.
    here-week:
      target: Bir hafta buradayım.
      english: I’m here for a week.
      responses:
        - target: Perşembe gelin.
          meaning: Come on Thursday.
        - target: Cuma uygun mu?
          meaning: Does Friday suit?
