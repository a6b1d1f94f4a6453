note: >-
  Timetables use the twenty-four-hour clock, and dates put the day first. Cents follow a comma or a point, so 2,50 is two fifty. If a number
  goes by too fast, ask to see it written.
sections:
  Numbers:
    how-many:
      speakerRole: staff
      target: Quanti ne vuole?
      english: How many would you like?
      responses:
        - target: Un paio.
          meaning: A couple.
        - target: Mezza dozzina.
          meaning: Half a dozen.
        - target: Ne vorrei {count}.
          meaning: I’d like {count}.
          slots: {count: number=3}
    say-digits-time:
      intent: ask_digits_singly
      target: Mi dice le cifre una alla volta?
      english: Can you say the digits one at a time?
      responses:
        - target: Zero, sei, quattro, nove.
          meaning: Zero, six, four, nine.
        - target: Faccio prima a scriverle.
          meaning: It’s quicker to write them.
    did-say-sixty-seventy:
      answerInput: number
      target: Ha detto sessanta o settanta?
      english: Did you say sixty or seventy?
      responses:
        - target: Sessanta, sei e zero.
          meaning: 'Sixty: six, zero.'
        - target: Settanta, guardi qui.
          meaning: Seventy, look here.
    how-much-altogether:
      intent: ask_total
      target: Quant’è in tutto?
      english: How much is it altogether?
      responses:
        - target: Dodici e cinquanta.
          meaning: Twelve fifty.
        - countryCodes: [IT]
          target: Ventisette euro.
          meaning: Twenty-seven euros.
        - countryCodes: [CH]
          target: Ventisette franchi.
          meaning: Twenty-seven francs.
    how-much-etto:
      answerInput: number
      target: Quanto è un etto?
      english: How much is an “etto”?
      responses:
        - target: Cento grammi.
          meaning: A hundred grams.
        - target: Più o meno così.
          meaning: About this much.
    which-floor:
      intent: ask_floor
      target: A che piano è?
      english: Which floor is it on?
      responses:
        - target: Al piano terra.
          meaning: The ground floor.
        - target: Al terzo.
          meaning: The third.
    confirm-price:
      intent: confirm_price
      countryCodes: [IT]
      target: Ha detto {amount}?
      english: Did you say {amount}?
      slots: {amount: euro_amount}
      responses:
        - target: Sì, esatto.
          meaning: Yes, that’s right.
        - target: No, glielo scrivo.
          meaning: No, I’ll write it down.
    confirm-price-francs:
      intent: confirm_price
      countryCodes: [CH]
      target: Ha detto {amount}?
      english: Did you say {amount}?
      slots: {amount: franc_amount}
      responses:
        - target: Sì, esatto.
          meaning: Yes, that’s right.
        - target: No, guardi sullo schermo.
          meaning: No, look at the screen.
    ask-per-person:
      intent: ask_per_person
      target: È a persona?
      english: Is that per person?
      responses:
        - target: Sì, a testa.
          meaning: Yes, each.
        - target: No, in tutto.
          meaning: No, altogether.
    ask-price-includes:
      intent: ask_price_includes
      target: Che cosa è compreso nel prezzo?
      english: What’s included in the price?
      responses:
        - target: È tutto compreso.
          meaning: Everything is included.
        - target: Solo questo, il resto si paga a parte.
          meaning: Only this; the rest is extra.
  Time:
    what-time:
      intent: ask_time
      target: Che ore sono?
      english: What time is it?
      responses:
        - target: Le tre e un quarto.
          meaning: Quarter past three.
        - target: Le cinque meno dieci.
          meaning: Ten to five.
        - target: È l’una.
          meaning: It’s one o’clock.
    what-time-open:
      intent: ask_opening_time
      target: A che ora apre?
      english: What time does it open?
      responses:
        - target: Alle nove.
          meaning: At nine.
        - target: Alle tre e mezza.
          meaning: At half past three.
    what-time-close:
      intent: ask_closing_time
      target: A che ora chiude?
      english: What time does it close?
      responses:
        - target: A mezzogiorno.
          meaning: At noon.
        - target: Alle diciannove e trenta.
          meaning: At half past seven in the evening.
    morning-evening:
      target: Di mattina o di sera?
      english: In the morning or the evening?
      responses:
        - target: Di mattina.
          meaning: In the morning.
        - target: Di sera, alle venti.
          meaning: In the evening, at eight.
    how-long-wait:
      intent: ask_wait_time
      target: Quanto c’è da aspettare?
      english: How long is the wait?
      responses:
        - target: Un quarto d’ora.
          meaning: A quarter of an hour.
        - target: Almeno un’ora.
          meaning: At least an hour.
    back-half-hour:
      target: Torno tra mezz’ora.
      english: I’ll be back in half an hour.
      responses:
        - target: La aspetto.
          meaning: I’ll expect you.
        - target: Meglio tra un’ora.
          meaning: An hour would be better.
    make-later:
      answerInput: time
      target: Si può fare più tardi?
      english: Can we make it later?
      responses:
        - target: Va bene alle quattro?
          meaning: Is four all right?
          answers:
            - target: Sì, va bene.
              english: Yes, that’s fine.
            - target: Meglio {time}.
              english: Preferably {time}.
              slots: {time: at_time=17:00}
        - target: No, solo prima.
          meaning: No, only earlier.
    ask-duration:
      intent: ask_duration
      target: Quanto tempo ci vuole?
      english: How long does it take?
      responses:
        - target: Una ventina di minuti.
          meaning: About twenty minutes.
        - target: Un paio d’ore.
          meaning: A couple of hours.
    state-running-late:
      intent: state_running_late
      target: Arrivo con {delay} di ritardo.
      english: I’ll be {delay} late.
      slots: {delay: minute_count}
      responses:
        - target: Va bene, la aspettiamo.
          meaning: That’s fine, we’ll wait for you.
        - target: Purtroppo non possiamo aspettare.
          meaning: We can’t wait, I’m afraid.
    ask-earlier-time:
      intent: ask_earlier_time
      target: C’è qualcosa prima?
      english: Is there anything earlier?
      responses:
        - target: Sì, un’ora prima.
          meaning: Yes, an hour earlier.
        - target: No, prima non c’è niente.
          meaning: No, there’s nothing earlier.
    ask-later-time:
      intent: ask_later_time
      target: C’è qualcosa più tardi?
      english: Is there anything later?
      responses:
        - target: Sì, un’ora dopo.
          meaning: Yes, an hour later.
        - target: No, dopo non c’è niente.
          meaning: No, there’s nothing later.
    ask-return-time:
      intent: ask_return_time
      target: A che ora dobbiamo essere di ritorno?
      english: What time do we need to be back?
      responses:
        - target: Entro le cinque.
          meaning: By five.
        - target: Quando volete, non c’è un orario.
          meaning: Whenever you like; there’s no set time.
  Days and dates:
    what-day-today:
      target: Che giorno è oggi?
      english: What day is it today?
      responses:
        - target: Martedì.
          meaning: Tuesday.
        - target: Mercoledì.
          meaning: Wednesday.
        - target: Giovedì.
          meaning: Thursday.
    whats-todays-date:
      answerInput: number
      target: Quanti ne abbiamo oggi?
      english: What’s today’s date?
      responses:
        - target: Il primo maggio.
          meaning: The first of May.
        - target: Il venti settembre.
          meaning: The twentieth of September.
    for-when:
      speakerRole: staff
      target: Per quando?
      english: For when?
      responses:
        - target: '{day}.'
          meaning: '{day}.'
          slots: {day: for_day=tomorrow}
        - target: Per dopodomani.
          meaning: For the day after tomorrow.
        - target: Per la settimana prossima.
          meaning: For next week.
    open-saturday-sunday:
      target: Siete aperti sabato e domenica?
      english: Are you open on Saturday and Sunday?
      responses:
        - target: Solo sabato mattina.
          meaning: Only Saturday morning.
        - target: No, da lunedì a venerdì.
          meaning: No, Monday to Friday.
    tomorrow-public-holiday:
      target: Domani è festa?
      english: Is tomorrow a public holiday?
      responses:
        - target: Sì, è il santo patrono.
          meaning: Yes, it’s the patron saint’s day.
        - target: No, è un giorno feriale.
          meaning: No, it’s a working day.
    which-months-open:
      target: In che mesi siete aperti?
      english: Which months are you open?
      responses:
        - target: Da aprile a ottobre.
          meaning: April to October.
        - target: Tutto l’anno tranne agosto.
          meaning: All year except August.
    ask-open-on-day:
      intent: ask_open_on_day
      target: Siete aperti {day}?
      english: Are you open {day}?
      slots: {day: on_day=sunday}
      responses:
        - target: Sì, tutto il giorno.
          meaning: Yes, all day.
        - target: Solo la mattina.
          meaning: Only in the morning.
        - target: No, siamo chiusi.
          meaning: No, we’re closed.
  Counting:
    count-one-to-five:
      intent: count_one_to_five
      target: Uno, due, tre, quattro, cinque.
      english: One, two, three, four, five.
      responses:
        - target: Cinque, giusto.
          meaning: Five, that’s right.
        - target: Io ne conto quattro.
          meaning: I count four.
    count-six-to-ten:
      intent: count_six_to_ten
      target: Sei, sette, otto, nove, dieci.
      english: Six, seven, eight, nine, ten.
      responses:
        - target: Dieci, ci sono tutti.
          meaning: Ten, they’re all there.
        - target: Ricontiamo insieme.
          meaning: Let’s count again together.
    two-three:
      target: Uno, due, tre.
      english: One, two, three.
      responses:
        - target: Tre in tutto?
          meaning: Three altogether?
          answers:
            - target: Sì, esatto.
              english: Yes, that’s right.
            - target: No, {count}.
              english: No, {count}.
              slots: {count: number}
        - target: Ne manca uno.
          meaning: There’s one missing.
    four-five-six:
      target: Quattro, cinque, sei.
      english: Four, five, six.
      responses:
        - target: Ne ho solo cinque.
          meaning: I only have five.
        - target: Sei, va bene.
          meaning: Six, all right.
    seven-eight-nine-ten:
      target: Sette, otto, nove, dieci.
      english: Seven, eight, nine, ten.
      responses:
        - target: Dieci esatti.
          meaning: Exactly ten.
        - target: Ne vuole altri?
          meaning: Do you want more?
          answers:
            - target: Sì, grazie.
              english: Yes, please.
            - target: No, grazie.
              english: No, thank you.
    eleven-twelve-thirteen-fourteen:
      target: Undici, dodici, tredici, quattordici, quindici.
      english: Eleven, twelve, thirteen, fourteen, fifteen.
      responses:
        - target: Ha detto tredici?
          meaning: Did you say thirteen?
          answers:
            - target: Sì, esatto.
              english: Yes, that’s right.
            - target: No, {count}.
              english: No, {count}.
              slots: {count: number=12}
        - target: Una dozzina, allora.
          meaning: A dozen, then.
    sixteen-seventeen-eighteen-nineteen:
      target: Sedici, diciassette, diciotto, diciannove, venti.
      english: Sixteen, seventeen, eighteen, nineteen, twenty.
      responses:
        - target: Sedici, uno e sei.
          meaning: 'Sixteen: one, six.'
        - target: Facciamo venti.
          meaning: Let’s make it twenty.
    thirty-forty-fifty-sixty:
      target: Trenta, quaranta, cinquanta, sessanta.
      english: Thirty, forty, fifty, sixty.
      responses:
        - target: Trentacinque.
          meaning: Thirty-five.
        - target: Quarantotto.
          meaning: Forty-eight.
    seventy-eighty-ninety-hundred:
      target: Settanta, ottanta, novanta, cento.
      english: Seventy, eighty, ninety, a hundred.
      responses:
        - target: Settanta, sette e zero.
          meaning: 'Seventy: seven, zero.'
        - target: Centocinquanta.
          meaning: A hundred and fifty.
    two-hundred-five-hundred:
      target: Duecento, cinquecento, mille.
      english: Two hundred, five hundred, a thousand.
      responses:
        - target: Trecento.
          meaning: Three hundred.
        - target: Duemila.
          meaning: Two thousand.
