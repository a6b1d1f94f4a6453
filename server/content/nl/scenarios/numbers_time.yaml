note: >-
  Dutch counts the half hour towards the next hour, so “half negen” is 8:30, not 9:30. Units come before tens: “vierentwintig” is
  four-and-twenty. When a time or price matters, ask to see it in figures.
sections:
  Numbers:
    two-three:
      target: Eén, twee, drie.
      english: One, two, three.
      responses:
        - target: Drie stuks dus?
          meaning: So three of them?
          answers:
            - target: Ja, dat klopt.
              english: Yes, that’s right.
            - target: Nee.
              english: No.
        - target: Is dat alles?
          meaning: Is that all?
          answers:
            - target: Ja.
              english: Yes.
            - target: Nee, er komt nog iets bij.
              english: No, there’s something else.
    four-five-six:
      target: Vier, vijf, zes.
      english: Four, five, six.
      responses:
        - target: Zes in totaal?
          meaning: Six in total?
          answers:
            - target: Ja, dat klopt.
              english: Yes, that’s right.
            - target: Nee.
              english: No.
        - target: Ik heb er maar vijf.
          meaning: I only have five.
    seven-eight-nine:
      target: Zeven, acht, negen, tien.
      english: Seven, eight, nine, ten.
      responses:
        - target: Tien, dat klopt.
          meaning: Ten, that’s right.
        - target: Zei u zeven of negen?
          meaning: Did you say seven or nine?
          answers:
            - target: Zeven.
              english: Seven.
            - target: Negen.
              english: Nine.
    eleven-twelve:
      answerInput: number
      target: Elf of twaalf?
      english: Eleven or twelve?
      responses:
        - target: Elf.
          meaning: Eleven.
        - target: Twaalf, een dozijn.
          meaning: Twelve, a dozen.
    say-thirteen-thirty:
      answerInput: number
      target: Zei u dertien of dertig?
      english: Did you say thirteen or thirty?
      responses:
        - target: Dertien, één drie.
          meaning: Thirteen, one three.
        - target: Dertig, drie nul.
          meaning: Thirty, three zero.
    fifteen-fifty:
      answerInput: number
      target: Is het vijftien of vijftig?
      english: Is it fifteen or fifty?
      responses:
        - target: Vijftien, één vijf.
          meaning: Fifteen, one five.
        - target: Vijftig, vijf nul.
          meaning: Fifty, five zero.
    say-digit-digit:
      intent: ask_digits_singly
      target: Wilt u het cijfer voor cijfer zeggen?
      english: Would you say it digit by digit?
      responses:
        - target: Nul, zes, twee, acht.
          meaning: Zero, six, two, eight.
        - target: Ik typ het liever in.
          meaning: I’d rather type it in.
    half-enough:
      target: De helft is genoeg.
      english: Half is enough.
      responses:
        - target: Zo ongeveer?
          meaning: About this much?
          answers:
            - target: Ja, dat is goed.
              english: Yes, that’s fine.
            - target: Iets minder, graag.
              english: A little less, please.
        - target: Het gaat alleen per stuk.
          meaning: It’s only sold whole.
    how-many:
      speakerRole: staff
      target: Met hoeveel personen bent u?
      english: How many of you are there?
      responses:
        - target: '{people}.'
          meaning: '{people} of us.'
          slots: {people: group_size=2}
        - target: Ik ben alleen.
          meaning: I’m on my own.
    which-floor:
      intent: ask_floor
      target: Op welke verdieping is het?
      english: Which floor is it on?
      responses:
        - target: Op de derde.
          meaning: On the third.
        - target: Op de begane grond.
          meaning: On the ground floor.
    count-one-to-five:
      intent: count_one_to_five
      target: Eén, twee, drie, vier, vijf.
      english: One, two, three, four, five.
      responses:
        - target: Vijf, dat klopt.
          meaning: Five, that’s right.
        - target: Ik tel er maar vier.
          meaning: I only count four.
    count-six-to-ten:
      intent: count_six_to_ten
      target: Zes, zeven, acht, negen, tien.
      english: Six, seven, eight, nine, ten.
      responses:
        - target: Precies tien.
          meaning: Exactly ten.
        - target: Er ontbreekt er één.
          meaning: There’s one missing.
  Prices:
    ask-total:
      intent: ask_total
      target: Hoeveel is het bij elkaar?
      english: How much is it altogether?
      responses:
        - target: Vierentwintig euro vijftig.
          meaning: Twenty-four euros fifty.
        - target: Ik reken het even uit.
          meaning: I’ll just work it out.
    confirm-price:
      intent: confirm_price
      target: Is dat {amount}?
      english: Is that {amount}?
      slots: {amount: euro_amount}
      responses:
        - target: Ja, dat klopt.
          meaning: Yes, that’s right.
        - target: Nee, ik laat u het bedrag zien.
          meaning: No, I’ll show you the amount.
    ask-per-person:
      intent: ask_per_person
      target: Is dat per persoon?
      english: Is that per person?
      responses:
        - target: Ja, per persoon.
          meaning: Yes, per person.
        - target: Nee, voor iedereen samen.
          meaning: No, that’s for all of you.
    show-amount:
      answerInput: price
      target: Kunt u het bedrag laten zien?
      english: Can you show me the amount?
      responses:
        - target: Het staat op het scherm.
          meaning: It’s on the screen.
        - target: Ik schrijf het op.
          meaning: I’ll write it down.
    change-hundred-euros:
      target: Kunt u honderd euro wisselen?
      english: Can you change a hundred euros?
      responses:
        - target: In briefjes van twintig?
          meaning: In twenties?
          answers:
            - target: Ja, dat is goed.
              english: Yes, that’s fine.
            - target: Liever van tien.
              english: Tens, please.
        - target: Zo veel heb ik niet.
          meaning: I don’t have that much.
    ask-price-includes:
      intent: ask_price_includes
      target: Wat is er bij de prijs inbegrepen?
      english: What’s included in the price?
      responses:
        - target: Alles, er komt niets bij.
          meaning: Everything, there’s nothing extra to pay.
        - target: Alleen wat hier staat.
          meaning: Only what’s listed here.
  Time:
    what-time:
      intent: ask_time
      target: Hoe laat is het?
      english: What time is it?
      responses:
        - target: Kwart over twee.
          meaning: Quarter past two.
        - target: Tien voor half vier.
          meaning: Twenty past three.
    half-drie-mean:
      target: Is half drie hetzelfde als veertien uur dertig?
      english: Does “half drie” mean 14:30?
      responses:
        - target: Ja, precies.
          meaning: Yes, exactly.
        - target: Ja, een half uur voor drie.
          meaning: Yes, half an hour before three.
    what-time-open:
      intent: ask_opening_time
      target: Hoe laat gaat u open?
      english: What time do you open?
      responses:
        - target: Om negen uur.
          meaning: At nine.
        - target: Om half tien.
          meaning: At half past nine.
    morning-evening:
      target: In de ochtend of in de avond?
      english: In the morning or in the evening?
      responses:
        - target: In de ochtend.
          meaning: In the morning.
        - target: In de avond, na het eten.
          meaning: In the evening, after dinner.
    how-long-wait:
      intent: ask_wait_time
      target: Hoe lang moet ik wachten?
      english: How long do I have to wait?
      responses:
        - target: Een kwartier.
          meaning: A quarter of an hour.
        - target: Anderhalf uur.
          meaning: An hour and a half.
    ten-minutes-late:
      intent: state_running_late
      target: Ik ben {minutes} later.
      english: I’ll be {minutes} late.
      slots: {minutes: minute_count}
      responses:
        - target: Fijn dat u het even laat weten.
          meaning: Thanks for letting us know.
        - target: Langer kunnen we niet wachten.
          meaning: We can’t wait any longer than that.
    ask-closing-time:
      intent: ask_closing_time
      target: Hoe laat sluit u?
      english: What time do you close?
      responses:
        - target: Om half zes.
          meaning: At half past five.
        - target: We gaan nu dicht.
          meaning: We’re closing now.
    ask-duration:
      intent: ask_duration
      target: Hoe lang duurt het?
      english: How long does it take?
      responses:
        - target: Twintig minuten.
          meaning: Twenty minutes.
        - target: Dat is moeilijk te zeggen.
          meaning: That’s hard to say.
  Arranging a time:
    what-time-suits:
      speakerRole: staff
      target: Hoe laat komt het u uit?
      english: What time suits you?
      responses:
        - target: Rond één uur.
          meaning: Around one.
        - target: Zo vroeg mogelijk.
          meaning: As early as possible.
        - target: Om {time}.
          meaning: At {time}.
          slots: {time: time}
    quarter-eight-possible:
      target: Kan het om kwart voor acht?
      english: Is quarter to eight possible?
      responses:
        - target: Dat kan.
          meaning: That’s possible.
        - target: Liever om acht uur.
          meaning: Eight would be better.
    earlier:
      intent: ask_earlier_time
      answerInput: time
      target: Kan het eerder?
      english: Could we make it earlier?
      responses:
        - target: Ja, om twaalf uur kan het al.
          meaning: Yes, as early as twelve.
        - target: Nee, alleen later.
          meaning: No, only later.
    ask-later-time:
      intent: ask_later_time
      target: Kan het ook later?
      english: Is there anything later?
      responses:
        - target: Ja, om vier uur.
          meaning: Yes, at four.
        - target: Nee, later kan niet.
          meaning: No, there’s nothing later.
    ask-return-time:
      intent: ask_return_time
      target: Hoe laat moeten we terug zijn?
      english: What time do we need to be back?
      responses:
        - target: Uiterlijk om vijf uur.
          meaning: By five at the latest.
        - target: Wanneer u maar wilt.
          meaning: Whenever you like.
  Days:
    today-tomorrow:
      target: Vandaag of morgen?
      english: Today or tomorrow?
      responses:
        - target: Vandaag nog.
          meaning: Today.
        - target: Overmorgen pas.
          meaning: Not until the day after tomorrow.
    what-date-today:
      answerInput: number
      target: Welke datum is het vandaag?
      english: What’s the date today?
      responses:
        - target: Drie mei.
          meaning: The third of May.
        - target: De twintigste.
          meaning: The twentieth.
    monday-tuesday-possible:
      target: Kan het maandag of dinsdag?
      english: Is Monday or Tuesday possible?
      responses:
        - target: Dinsdag is goed.
          meaning: Tuesday’s fine.
        - target: Alleen woensdag of donderdag.
          meaning: Only Wednesday or Thursday.
    staying-friday-sunday:
      target: Ik blijf van vrijdag tot zondag.
      english: I’m staying from Friday to Sunday.
      responses:
        - target: Twee nachten dus.
          meaning: So two nights.
        - target: Zaterdag wordt het druk.
          meaning: Saturday will be busy.
    come-back-next:
      target: Ik kom volgende week terug.
      english: I’ll come back next week.
      responses:
        - target: Tot dan!
          meaning: See you then!
        - target: Dan zijn we met vakantie.
          meaning: We’re on holiday then.
    ask-open-on-day:
      intent: ask_open_on_day
      target: Bent u {day} open?
      english: Are you open {day}?
      slots: {day: on_day=sunday}
      responses:
        - target: Ja, de hele dag.
          meaning: Yes, all day.
        - target: Nee, dan zijn we gesloten.
          meaning: No, we’re closed then.
