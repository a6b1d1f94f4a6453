note: >-
  Numbers are regular: say the tens and then the units, so “yirmi beş” is twenty-five. Timetables use the 24-hour clock, and prices use a
  comma for decimals. If a number goes by too fast, ask to see it on a screen.
sections:
  Numbers:
    one-two-three:
      target: Bir, iki, üç.
      english: One, two, three.
      responses:
        - target: Üç tane mi?
          meaning: Three of them?
          answers:
            - target: Evet, üç tane.
              english: Yes, three.
            - target: '{count} tane olsun.'
              english: Make it {count}.
              slots: {count: count}
        - target: Tamam, üç.
          meaning: OK, three.
    four-five-six:
      target: Dört, beş, altı.
      english: Four, five, six.
      responses:
        - target: Altı kişi mi?
          meaning: Six people?
          answers:
            - target: Evet, altı kişi.
              english: Yes, six people.
            - target: Toplam {people}.
              english: '{people} in all.'
              slots: {people: people_count}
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
          answers:
            - target: Altmış.
              english: Sixty.
            - target: Yetmiş.
              english: Seventy.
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
    which-floor:
      intent: ask_floor
      target: Kaçıncı kat?
      english: Which floor?
      responses:
        - target: Üçüncü kat.
          meaning: The third floor.
        - target: Zemin kat.
          meaning: The ground floor.
    how-many-kilometres:
      answerInput: number
      target: Kaç kilometre?
      english: How many kilometres?
      responses:
        - target: On iki.
          meaning: Twelve.
        - target: Bir kilometre bile yok.
          meaning: Less than a kilometre.
    count-one-to-five:
      intent: count_one_to_five
      target: Bir, iki, üç, dört, beş.
      english: One, two, three, four, five.
      responses:
        - target: Evet, beş tane.
          meaning: Yes, five of them.
        - target: Bir daha sayalım.
          meaning: Let’s count again.
    count-six-to-ten:
      intent: count_six_to_ten
      target: Altı, yedi, sekiz, dokuz, on.
      english: Six, seven, eight, nine, ten.
      responses:
        - target: Tamam, on tane.
          meaning: OK, ten of them.
        - target: Bir tane fazla.
          meaning: That’s one too many.
    ask-digits-singly:
      intent: ask_digits_singly
      target: Rakamları tek tek söyler misiniz?
      english: Could you say the digits one at a time?
      responses:
        - target: Sıfır, beş, üç, iki.
          meaning: Zero, five, three, two.
        - target: En iyisi yazayım.
          meaning: I’d better write it down.
  Prices:
    how-many-lira-total:
      intent: ask_total
      target: Toplam kaç lira?
      english: How many lira in total?
      responses:
        - target: Yedi yüz elli.
          meaning: Seven hundred and fifty.
        - target: İki bin.
          meaning: Two thousand.
    show-figure:
      answerInput: number
      target: Rakamı gösterir misiniz?
      english: Would you show me the figure?
      responses:
        - target: Ekranda yazıyor.
          meaning: It’s on the screen.
        - target: Kâğıda yazayım.
          meaning: I’ll write it on paper.
    fifteen-or-fifty:
      answerInput: number
      target: On beş mi, elli mi?
      english: Fifteen or fifty?
      responses:
        - target: On beş.
          meaning: Fifteen.
        - target: Elli.
          meaning: Fifty.
    half-kilo:
      target: Yarım kilo lütfen.
      english: Half a kilo, please.
      responses:
        - target: Hangisinden?
          meaning: Of which?
          answers:
            - target: Bundan.
              english: Of this one.
            - target: Şundan.
              english: Of that one.
        - target: Biraz geçti.
          meaning: It’s slightly over.
    just-one:
      target: Sadece bir tane.
      english: Just one.
      responses:
        - target: Bu mu?
          meaning: This one?
          answers:
            - target: Evet.
              english: Yes.
            - target: Hayır, öbürü.
              english: No, the other one.
        - target: İkili satılıyor.
          meaning: They’re sold in twos.
    confirm-price:
      intent: confirm_price
      target: '{amount} mı?'
      english: Is that {amount}?
      slots: {amount: lira_amount}
      responses:
        - target: Evet, doğru.
          meaning: Yes, that’s right.
        - target: Hayır, yazıp göstereyim.
          meaning: No, I’ll write it down for you.
    ask-per-person:
      intent: ask_per_person
      target: Bu kişi başı mı?
      english: Is that per person?
      responses:
        - target: Evet, kişi başı.
          meaning: Yes, per person.
        - target: Hayır, toplam fiyat.
          meaning: No, it’s the total.
  Time:
    what-time:
      intent: ask_time
      target: Saat kaç?
      english: What time is it?
      responses:
        - target: İki buçuk.
          meaning: Half past two.
        - target: Beşe çeyrek var.
          meaning: Quarter to five.
    what-time-open:
      intent: ask_opening_time
      target: Kaçta açılıyor?
      english: What time does it open?
      responses:
        - target: Dokuzda.
          meaning: At nine.
        - target: Sekiz buçukta.
          meaning: At half past eight.
    what-time-close:
      intent: ask_closing_time
      target: Kaçta kapanıyor?
      english: What time does it close?
      responses:
        - target: Akşam yedide.
          meaning: At seven in the evening.
        - target: Gece yarısı.
          meaning: At midnight.
    how-long-take:
      intent: ask_duration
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
      target: '{time} buluşalım.'
      english: Let’s meet {time}.
      slots: {time: at_time=15:00}
      responses:
        - target: Olur, burada.
          meaning: Fine, here.
        - target: Bir saat sonra olsa olur mu?
          meaning: How about an hour later?
          answers:
            - target: Olur.
              english: That’s fine.
            - target: Maalesef olmaz.
              english: I’m afraid not.
    ten-minutes-late:
      intent: state_running_late
      target: '{minutes} gecikeceğim.'
      english: I’ll be {minutes} late.
      slots: {minutes: minute_count}
      responses:
        - target: Bekleriz.
          meaning: We’ll wait.
        - target: Daha fazla gecikmeyin.
          meaning: Don’t be any later.
    could-it-be-earlier:
      intent: ask_earlier_time
      answerInput: time
      target: Daha erken olur mu?
      english: Could it be earlier?
      responses:
        - target: Saat onda olabilir.
          meaning: Ten is possible.
        - target: En erken bu.
          meaning: This is the earliest.
    ask-wait-time:
      intent: ask_wait_time
      target: Kaç dakika bekleriz?
      english: How many minutes is the wait?
      responses:
        - target: En fazla on dakika.
          meaning: Ten minutes at most.
        - target: Yarım saati bulur.
          meaning: It could be half an hour.
    ask-later-time:
      intent: ask_later_time
      target: Daha geç bir saat var mı?
      english: Is there anything later?
      responses:
        - target: Akşam altıda var.
          meaning: There’s one at six in the evening.
        - target: Hayır, en geç bu.
          meaning: No, this is the latest.
    ask-return-time:
      intent: ask_return_time
      target: Saat kaçta dönmüş olmamız gerekiyor?
      english: What time do we need to be back?
      responses:
        - target: En geç beşte burada olun.
          meaning: Be here by five at the latest.
        - target: İstediğiniz saatte dönebilirsiniz.
          meaning: You can come back whenever you like.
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
      target: '{duration} buradayım.'
      english: I’m here for {duration}.
      slots: {duration: duration}
      responses:
        - target: Gitmeden önce uğrayın.
          meaning: Drop in before you leave.
        - target: Hangi gün uygun?
          meaning: Which day suits you?
          answers:
            - target: '{day}.'
              english: '{day}.'
              slots: {day: day}
            - target: Henüz belli değil.
              english: It’s not decided yet.
    ask-open-on-day:
      intent: ask_open_on_day
      target: '{day} açık mısınız?'
      english: Are you open {day}?
      slots: {day: day=sunday}
      responses:
        - target: Evet, açığız.
          meaning: Yes, we’re open.
        - target: Hayır, kapalıyız.
          meaning: No, we’re closed.
