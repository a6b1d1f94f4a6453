note: >-
  German says the units before the tens, so “vierundzwanzig” is twenty-four. Beware of “halb acht”, which is half an hour before eight, or
  7.30. You will often hear “zwo” for two, and people count one on the thumb.
sections:
  Numbers:
    one-five:
      intent: count_one_to_five
      target: Eins, zwei, drei, vier, fünf.
      english: One, two, three, four, five.
      responses:
        - target: Also fünf Stück?
          meaning: So five of them?
          answers:
            - target: Ja, genau.
              english: Yes, exactly.
            - target: Nein, {count}.
              english: No, {count}.
              slots: {count: piece_count=4}
        - target: Zwo oder drei?
          meaning: Two or three?
          answers:
            - target: Zwei.
              english: Two.
            - target: Drei.
              english: Three.
    six-ten:
      intent: count_six_to_ten
      target: Sechs, sieben, acht, neun, zehn.
      english: Six, seven, eight, nine, ten.
      responses:
        - target: Genau zehn.
          meaning: Exactly ten.
        - target: Da fehlt noch eins.
          meaning: There’s one missing.
    eleven-fifteen:
      target: Elf, zwölf, dreizehn, vierzehn, fünfzehn.
      english: Eleven, twelve, thirteen, fourteen, fifteen.
      responses:
        - target: Fünfzehn, stimmt.
          meaning: Fifteen, that’s right.
        - target: Ich komme auf vierzehn.
          meaning: I make it fourteen.
    sixteen-twenty:
      target: Sechzehn, siebzehn, achtzehn, neunzehn, zwanzig.
      english: Sixteen, seventeen, eighteen, nineteen, twenty.
      responses:
        - target: Zwanzig, danke.
          meaning: Twenty, thanks.
        - target: Ich zähle noch mal nach.
          meaning: I’ll count again.
    tens:
      target: Dreißig, vierzig, fünfzig, sechzig.
      english: Thirty, forty, fifty, sixty.
      responses:
        - target: Sechzig, das passt.
          meaning: Sixty, that’s right.
        - target: Noch zehn, bitte.
          meaning: Ten more, please.
    hundred:
      target: Siebzig, achtzig, neunzig, hundert.
      english: Seventy, eighty, ninety, a hundred.
      responses:
        - target: Hundert, vielen Dank.
          meaning: A hundred, many thanks.
        - target: Das ist zu viel.
          meaning: That’s too much.
    thousand:
      answerInput: number
      target: Hundert oder tausend?
      english: A hundred or a thousand?
      responses:
        - target: Hundert, mit zwei Nullen.
          meaning: A hundred, with two zeros.
        - target: Tausend.
          meaning: A thousand.
    fifteen-fifty:
      answerInput: number
      target: Fünfzehn oder fünfzig?
      english: Fifteen or fifty?
      responses:
        - target: Fünfzehn, eins fünf.
          meaning: 'Fifteen: one, five.'
        - target: Fünfzig, fünf null.
          meaning: 'Fifty: five, zero.'
    digits:
      intent: ask_digits_singly
      target: Bitte sagen Sie die Ziffern einzeln.
      english: Please say the digits one by one.
      responses:
        - target: Null, acht, neun.
          meaning: Zero, eight, nine.
        - target: Ich schreibe sie lieber auf.
          meaning: I’d better write them down.
    ask-floor:
      intent: ask_floor
      target: In welchem Stock ist das?
      english: Which floor is it on?
      responses:
        - target: Im dritten Stock.
          meaning: On the third floor.
        - target: Im Erdgeschoss.
          meaning: On the ground floor.
  Amounts:
    people:
      speakerRole: staff
      target: Wie viele sind Sie?
      english: How many of you are there?
      responses:
        - target: Wir sind zu viert.
          meaning: There are four of us.
        - target: Ich bin allein.
          meaning: I’m on my own.
    pound:
      target: Ein halbes Kilo, bitte.
      english: Half a kilo, please.
      responses:
        - countryCodes: [DE]
          target: Also ein Pfund.
          meaning: So, a pound.
        - target: Es ist etwas mehr geworden.
          meaning: It’s come to a little more.
        - countryCodes: [AT, CH]
          target: Gern.
          meaning: Certainly.
    half:
      target: Nur die Hälfte, bitte.
      english: Only half, please.
      responses:
        - target: So viel?
          meaning: This much?
          answers:
            - target: Ja, genau.
              english: Yes, exactly.
            - target: Etwas weniger, bitte.
              english: A little less, please.
        - target: Das kann ich nicht teilen.
          meaning: I can’t split that.
    each:
      intent: ask_per_person
      target: Ist das pro Person oder insgesamt?
      english: Is that per person or in total?
      responses:
        - target: Pro Person.
          meaning: Per person.
        - target: Für alle zusammen.
          meaning: For everyone together.
    francs:
      target: Sind das Euro oder Franken?
      english: Is that euros or francs?
      responses:
        - target: Schweizer Franken.
          meaning: Swiss francs.
        - target: Das ist der Preis in Euro.
          meaning: That’s the price in euros.
    change:
      countryCodes: [DE, AT]
      target: Können Sie {amount} wechseln?
      english: Can you change {amount}?
      slots: {amount: euro_note}
      responses:
        - target: In Münzen oder Scheinen?
          meaning: Into coins or notes?
          answers:
            - target: In Münzen, bitte.
              english: Into coins, please.
            - target: In Scheinen, bitte.
              english: Into notes, please.
        - target: Ich habe kein Kleingeld.
          meaning: I have no change.
    change-francs:
      countryCodes: [CH]
      target: Können Sie {amount} wechseln?
      english: Can you change {amount}?
      slots: {amount: franc_note}
      responses:
        - target: Ja, einen Moment.
          meaning: Yes, one moment.
        - target: Ich habe leider zu wenig Münzen.
          meaning: I’m afraid I don’t have enough coins.
    ask-total:
      intent: ask_total
      target: Wie viel macht das zusammen?
      english: How much is it altogether?
      responses:
        - target: Sechsundzwanzig fünfzig.
          meaning: Twenty-six fifty.
        - target: Moment, ich rechne es aus.
          meaning: One moment, I’ll work it out.
    confirm-price:
      intent: confirm_price
      countryCodes: [DE, AT]
      target: Macht das {amount}?
      english: Does that come to {amount}?
      slots: {amount: euro_sum}
      responses:
        - target: Ja, genau.
          meaning: Yes, exactly.
        - target: Nein, ich schreibe es Ihnen auf.
          meaning: No, I’ll write it down for you.
    confirm-price-francs:
      intent: confirm_price
      countryCodes: [CH]
      target: Macht das {amount}?
      english: Does that come to {amount}?
      slots: {amount: franc_sum}
      responses:
        - target: Ja, genau.
          meaning: Yes, exactly.
        - target: Nein, ich schreibe es Ihnen auf.
          meaning: No, I’ll write it down for you.
    ask-price-includes:
      intent: ask_price_includes
      target: Was ist im Preis enthalten?
      english: What’s included in the price?
      responses:
        - target: Es ist alles inklusive.
          meaning: Everything is included.
        - target: Nur das, was hier steht. Der Rest kostet extra.
          meaning: Only what’s listed here. The rest costs extra.
  Time:
    time:
      intent: ask_time
      target: Wie spät ist es?
      english: What time is it?
      responses:
        - target: Viertel nach drei.
          meaning: A quarter past three.
        - target: Zehn vor sechs.
          meaning: Ten to six.
    half-past:
      target: Heißt halb acht sieben Uhr dreißig?
      english: Does “halb acht” mean seven thirty?
      responses:
        - target: Ja, genau.
          meaning: Yes, exactly.
        - target: Ja, eine halbe Stunde vor acht.
          meaning: Yes, half an hour before eight.
    three-quarters:
      target: Was bedeutet drei viertel neun?
      english: What does “three quarters nine” mean?
      responses:
        - target: Acht Uhr fünfundvierzig.
          meaning: Eight forty-five.
        - target: Dasselbe wie Viertel vor neun.
          meaning: The same as a quarter to nine.
    am-pm:
      target: Morgens oder abends?
      english: In the morning or the evening?
      responses:
        - target: Morgens um acht.
          meaning: At eight in the morning.
        - target: Abends, um zwanzig Uhr.
          meaning: In the evening, at eight.
    open:
      intent: ask_opening_time
      target: Wann machen Sie auf?
      english: When do you open?
      responses:
        - target: Um neun.
          meaning: At nine.
        - target: Nach der Mittagspause, um zwei.
          meaning: After the lunch break, at two.
    duration:
      intent: ask_duration
      target: Wie lange dauert das?
      english: How long does it take?
      responses:
        - target: Eine Dreiviertelstunde.
          meaning: Three quarters of an hour.
        - target: Anderthalb Stunden.
          meaning: An hour and a half.
    late:
      intent: state_running_late
      target: Ich komme {minutes} später.
      english: I’ll be {minutes} late.
      slots: {minutes: minutes}
      responses:
        - target: Danke für den Anruf.
          meaning: Thanks for ringing.
        - target: Länger können wir nicht warten.
          meaning: We can’t wait any longer than that.
    ask-closing-time:
      intent: ask_closing_time
      target: Wann schließen Sie?
      english: What time do you close?
      responses:
        - target: Um achtzehn Uhr.
          meaning: At six pm.
        - target: In ein paar Minuten.
          meaning: In a few minutes.
    ask-wait-time:
      intent: ask_wait_time
      target: Wie lange muss man warten?
      english: How long is the wait?
      responses:
        - target: Etwa zwanzig Minuten.
          meaning: About twenty minutes.
        - target: Das kann ich schwer sagen.
          meaning: It’s hard to say.
    ask-earlier-time:
      intent: ask_earlier_time
      answerInput: time
      target: Geht es auch früher?
      english: Is there anything earlier?
      responses:
        - target: Ja, eine Stunde früher.
          meaning: Yes, an hour earlier.
        - target: Nein, früher geht es nicht.
          meaning: No, there’s nothing earlier.
    ask-later-time:
      intent: ask_later_time
      answerInput: time
      target: Geht es auch später?
      english: Is there anything later?
      responses:
        - target: Ja, eine Stunde später.
          meaning: Yes, an hour later.
        - target: Nein, später geht es nicht.
          meaning: No, there’s nothing later.
    ask-return-time:
      intent: ask_return_time
      answerInput: time
      target: Um wie viel Uhr müssen wir zurück sein?
      english: What time do we need to be back?
      responses:
        - target: Spätestens um fünf Uhr nachmittags.
          meaning: By five in the afternoon at the latest.
        - target: Es gibt keine feste Zeit.
          meaning: There’s no fixed time.
  Days:
    today:
      target: Heute oder morgen?
      english: Today or tomorrow?
      responses:
        - target: Heute Nachmittag.
          meaning: This afternoon.
        - target: Erst übermorgen.
          meaning: Not until the day after tomorrow.
    weekdays:
      target: Geht es Montag, Dienstag oder Mittwoch?
      english: Is Monday, Tuesday or Wednesday possible?
      responses:
        - target: Dienstag passt.
          meaning: Tuesday suits.
        - target: Nur Donnerstag oder Freitag.
          meaning: Only Thursday or Friday.
    weekend:
      target: Auch am Samstag und Sonntag?
      english: On Saturday and Sunday too?
      responses:
        - target: Ja, jeden Tag.
          meaning: Yes, every day.
        - target: Nur am Sonnabend.
          meaning: Only on Saturday.
    date:
      answerInput: number
      target: Der Wievielte ist heute?
      english: What’s the date today?
      responses:
        - target: Der dritte Mai.
          meaning: The third of May.
        - target: Der zwanzigste.
          meaning: The twentieth.
    holiday:
      target: Ist morgen ein Feiertag?
      english: Is tomorrow a public holiday?
      responses:
        - target: Ja, die Geschäfte sind zu.
          meaning: Yes, the shops are shut.
        - target: Nicht bei uns.
          meaning: Not around here.
    when:
      speakerRole: staff
      target: Wann passt es Ihnen?
      english: When suits you?
      responses:
        - target: So früh wie möglich.
          meaning: As early as possible.
        - target: Nächste Woche.
          meaning: Next week.
    ask-open-on-day:
      intent: ask_open_on_day
      target: Haben Sie {day} geöffnet?
      english: Are you open {day}?
      slots: {day: on_day=sunday}
      responses:
        - target: Ja, ganz normal.
          meaning: Yes, as usual.
        - target: Nein, da haben wir geschlossen.
          meaning: No, we’re closed then.
