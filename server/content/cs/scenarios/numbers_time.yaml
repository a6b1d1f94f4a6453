note: >-
  Czech counts towards the coming hour, so “půl třetí”, half of the third, is 2.30. Timetables use the 24-hour clock, and dates put the day
  first. When a number goes by too fast, ask to see it written.
sections:
  Numbers:
    one-two-three-four:
      intent: count_one_to_five
      target: Jedna, dvě, tři, čtyři, pět.
      english: One, two, three, four, five.
      responses:
        - target: Takže pět?
          meaning: So, five?
          answers:
            - target: Ano, pět.
              english: Yes, five.
            - target: Ne, jen čtyři.
              english: No, only four.
        - target: Ano, přesně.
          meaning: Yes, exactly.
    six-seven-eight-nine:
      intent: count_six_to_ten
      target: Šest, sedm, osm, devět, deset.
      english: Six, seven, eight, nine, ten.
      responses:
        - target: Celkem deset.
          meaning: Ten in total.
        - target: Jeden chybí.
          meaning: One is missing.
    eleven-twelve-thirteen-fourteen:
      target: Jedenáct, dvanáct, třináct, čtrnáct, patnáct.
      english: Eleven, twelve, thirteen, fourteen, fifteen.
      responses:
        - target: Je jich patnáct.
          meaning: There are fifteen.
        - target: Spočítám to znovu.
          meaning: I’ll count again.
    sixteen-seventeen-eighteen-nineteen:
      target: Šestnáct, sedmnáct, osmnáct, devatenáct.
      english: Sixteen, seventeen, eighteen, nineteen.
      responses:
        - target: A dvacet.
          meaning: And twenty.
        - target: To souhlasí.
          meaning: That’s correct.
    twenty-thirty-forty-fifty:
      target: Dvacet, třicet, čtyřicet, padesát.
      english: Twenty, thirty, forty, fifty.
      responses:
        - target: Padesát stačí.
          meaning: Fifty is enough.
        - target: Ještě deset.
          meaning: Ten more.
    sixty-seventy-eighty-ninety:
      target: Šedesát, sedmdesát, osmdesát, devadesát, sto.
      english: Sixty, seventy, eighty, ninety, a hundred.
      responses:
        - target: Rovná stovka.
          meaning: A round hundred.
        - target: To je moc.
          meaning: That’s too much.
    two-hundred-five-hundred:
      target: Dvě stě, pět set, tisíc.
      english: Two hundred, five hundred, a thousand.
      responses:
        - target: Děkuji, je to přesně.
          meaning: Thank you, that’s exact.
        - target: Na tisícovku nemám nazpátek.
          meaning: I have no change for a thousand.
    fifteen-fifty:
      answerInput: number
      target: Patnáct, nebo padesát?
      english: Fifteen or fifty?
      responses:
        - target: Patnáct, jedna a pět.
          meaning: Fifteen, one and five.
        - target: Padesát, pět a nula.
          meaning: Fifty, five and zero.
    show-number:
      answerInput: number
      target: Ukážete mi to číslo?
      english: Could you show me the number?
      responses:
        - target: Tady na displeji.
          meaning: Here on the display.
        - target: Napíšu ho.
          meaning: I’ll write it down.
    how-many:
      speakerRole: staff
      target: Kolik vás je?
      english: How many of you are there?
      responses:
        - target: Jsme dva.
          meaning: There are two of us.
        - target: '{group}.'
          meaning: '{group}.'
          slots: {group: group_size=4}
    ask-digits-singly:
      intent: ask_digits_singly
      target: Můžete to říct po jednotlivých číslicích?
      english: Could you say the digits one at a time?
      responses:
        - target: Dva, pět, nula.
          meaning: Two, five, zero.
        - target: Radši vám to napíšu.
          meaning: I’d better write it down for you.
    ask-floor:
      intent: ask_floor
      target: Ve kterém je to patře?
      english: Which floor is it on?
      responses:
        - target: Ve druhém.
          meaning: On the second.
        - target: V přízemí.
          meaning: On the ground floor.
  Prices:
    ask-total:
      intent: ask_total
      target: Kolik to dělá dohromady?
      english: How much is it altogether?
      responses:
        - target: Čtyři sta dvacet korun.
          meaning: Four hundred and twenty crowns.
        - target: Moment, spočítám to.
          meaning: One moment, I’ll add it up.
    confirm-price:
      intent: confirm_price
      target: Takže {sum}?
      english: So that’s {sum}?
      slots: {sum: crowns}
      responses:
        - target: Ano, přesně.
          meaning: Yes, exactly.
        - target: Ne, napíšu vám to.
          meaning: No, I’ll write it down for you.
    ask-per-person:
      intent: ask_per_person
      target: Je to cena za osobu?
      english: Is that the price per person?
      responses:
        - target: Ano, za každého.
          meaning: Yes, for each person.
        - target: Ne, za všechny dohromady.
          meaning: No, for everyone together.
    comes-three-hundred-fifty:
      speakerRole: staff
      target: Dělá to tři sta padesát korun.
      english: That comes to three hundred and fifty crowns.
      responses:
        - target: Tady je čtyři sta.
          meaning: Here’s four hundred.
        - target: Zaplatím kartou.
          meaning: I’ll pay by card.
    change-two-thousand-note:
      target: Rozměníte mi dva tisíce?
      english: Can you change a two-thousand note?
      responses:
        - target: Stačí pětistovky?
          meaning: Will five-hundreds do?
          answers:
            - target: Ano, stačí.
              english: Yes, they will.
            - target: Radši stovky.
              english: I’d prefer hundreds.
        - target: Tolik v kase nemám.
          meaning: I haven’t that much in the till.
    half-kilo:
      target: Půl kila, prosím.
      english: Half a kilo, please.
      responses:
        - target: Je to o trochu víc.
          meaning: It’s slightly over.
        - target: Tolik už nemám.
          meaning: I haven’t that much left.
    ask-price-includes:
      intent: ask_price_includes
      target: Co všechno je v ceně?
      english: What’s included in the price?
      responses:
        - target: Všechno, nic se nedoplácí.
          meaning: Everything; there’s nothing extra to pay.
        - target: Jen tohle, zbytek se platí zvlášť.
          meaning: Only this; the rest is extra.
  Time:
    what-time:
      intent: ask_time
      target: Kolik je hodin?
      english: What time is it?
      responses:
        - target: Jsou tři.
          meaning: It’s three.
        - target: Za pět minut šest.
          meaning: Five to six.
    what-time-start:
      answerInput: time
      target: V kolik to začíná?
      english: What time does it start?
      responses:
        - target: Ve čtvrt na osm.
          meaning: At quarter past seven.
        - target: Ve tři čtvrtě na osm.
          meaning: At quarter to eight.
    mean-fourteen-thirty:
      answerInput: time
      target: Myslíte čtrnáct třicet?
      english: Do you mean fourteen thirty?
      responses:
        - target: Ano, v půl třetí.
          meaning: Yes, at half past two.
        - target: Ne, o hodinu později.
          meaning: No, an hour later.
    morning-evening:
      target: Ráno, nebo večer?
      english: In the morning or the evening?
      responses:
        - target: V osm ráno.
          meaning: At eight in the morning.
        - target: Až večer.
          meaning: Not until the evening.
    what-opening-hours:
      answerInput: time
      target: Jaká je otevírací doba?
      english: What are the opening hours?
      responses:
        - target: Od devíti do pěti.
          meaning: From nine to five.
        - target: V poledne máme pauzu.
          meaning: We take a break at midday.
    how-long-take:
      intent: ask_duration
      target: Jak dlouho to potrvá?
      english: How long will it take?
      responses:
        - target: Jen chvilku.
          meaning: Only a moment.
        - target: Hodinu a půl.
          meaning: An hour and a half.
    ten-minutes-late:
      intent: state_running_late
      target: Přijdu {delay} později.
      english: I’ll be {delay} late.
      slots: {delay: late_by}
      responses:
        - target: Počkáme na vás.
          meaning: We’ll wait for you.
        - target: Déle čekat nemůžeme.
          meaning: We can’t wait longer than that.
    when-suits:
      speakerRole: staff
      target: Kdy se vám to hodí?
      english: When suits you?
      responses:
        - target: Dnes odpoledne.
          meaning: This afternoon.
        - target: Zítra dopoledne.
          meaning: Tomorrow morning.
        - target: '{day} {time}.'
          meaning: '{day} {time}.'
          slots: {day: on_day, time: at_time=10:00}
    ask-opening-time:
      intent: ask_opening_time
      target: V kolik otevíráte?
      english: What time do you open?
      responses:
        - target: V devět.
          meaning: At nine.
        - target: Dnes máme zavřeno.
          meaning: We’re closed today.
    ask-closing-time:
      intent: ask_closing_time
      target: V kolik zavíráte?
      english: What time do you close?
      responses:
        - target: V šest večer.
          meaning: At six in the evening.
        - target: Právě zavíráme.
          meaning: We’re just closing.
    ask-wait-time:
      intent: ask_wait_time
      target: Jak dlouho se čeká?
      english: How long is the wait?
      responses:
        - target: Asi dvacet minut.
          meaning: About twenty minutes.
        - target: Můžete hned.
          meaning: You can go straight away.
  Earlier and later:
    ask-earlier-time:
      intent: ask_earlier_time
      target: Máte něco dřív?
      english: Is there anything earlier?
      responses:
        - target: Ano, v deset hodin.
          meaning: Yes, at ten o’clock.
        - target: Dřív bohužel nic není.
          meaning: I’m afraid there’s nothing earlier.
    ask-later-time:
      intent: ask_later_time
      target: Máte něco později?
      english: Is there anything later?
      responses:
        - target: Ano, v pět odpoledne.
          meaning: Yes, at five in the afternoon.
        - target: Později už nic není.
          meaning: There’s nothing later.
    ask-return-time:
      intent: ask_return_time
      target: V kolik musíme být zpátky?
      english: What time do we need to be back?
      responses:
        - target: Nejpozději ve čtyři.
          meaning: By four at the latest.
        - target: Kdykoli.
          meaning: Any time.
  Days and dates:
    what-date-today:
      answerInput: number
      target: Kolikátého je dnes?
      english: What’s the date today?
      responses:
        - target: Prvního května.
          meaning: The first of May.
        - target: Dvacátého srpna.
          meaning: The twentieth of August.
    monday-tuesday-wednesday:
      target: Pondělí, úterý, nebo středa?
      english: Monday, Tuesday or Wednesday?
      responses:
        - target: Nejlépe v úterý.
          meaning: Tuesday is best.
        - target: Až ve středu.
          meaning: Not until Wednesday.
    thursday-friday:
      target: Ve čtvrtek, nebo v pátek?
      english: On Thursday or Friday?
      responses:
        - target: Ve čtvrtek.
          meaning: On Thursday.
        - target: Jde to oba dny.
          meaning: Either day works.
    open-saturday-sunday:
      target: Je otevřeno v sobotu a v neděli?
      english: Is it open on Saturday and Sunday?
      responses:
        - target: Celý víkend.
          meaning: All weekend.
        - target: Jen v sobotu dopoledne.
          meaning: Only on Saturday morning.
    tomorrow-public-holiday:
      target: Je zítra státní svátek?
      english: Is tomorrow a public holiday?
      responses:
        - target: Ano, obchody budou zavřené.
          meaning: Yes, the shops will be closed.
        - target: Ne, až pozítří.
          meaning: No, the day after tomorrow.
    staying-until-next-week:
      target: Zůstáváme do příštího týdne.
      english: We’re staying until next week.
      responses:
        - target: Do kterého dne?
          meaning: Until which day?
          answers:
            - target: Odjíždíme {day}.
              english: We leave {day}.
              slots: {day: on_day=wednesday}
            - target: Ještě nevíme.
              english: We don’t know yet.
        - target: To máte dost času.
          meaning: Then you have plenty of time.
    ask-open-on-day:
      intent: ask_open_on_day
      target: Máte {day} otevřeno?
      english: Are you open {day}?
      slots: {day: on_day=sunday}
      responses:
        - target: Ano, jako obvykle.
          meaning: Yes, as usual.
        - target: Jen dopoledne.
          meaning: Only in the morning.
        - target: Ne, máme zavřeno.
          meaning: No, we’re closed.
