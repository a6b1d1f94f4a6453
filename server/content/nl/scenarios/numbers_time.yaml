note: >-
  Dutch counts the half hour towards the next hour, so “half drie” is half past two. Units come before tens:
  “vierentwintig” is four-and-twenty. When a time or price matters, ask to see it in figures.
sections:
  Numbers:
    two-three:
      target: Eén, twee, drie.
      english: One, two, three.
      responses:
        - target: Drie stuks dus?
          meaning: So three of them?
        - target: Is dat alles?
          meaning: Is that all?
    four-five-six:
      target: Vier, vijf, zes.
      english: Four, five, six.
      responses:
        - target: Zes in totaal?
          meaning: Six in total?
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
    eleven-twelve:
      target: Elf of twaalf?
      english: Eleven or twelve?
      responses:
        - target: Elf.
          meaning: Eleven.
        - target: Twaalf, een dozijn.
          meaning: Twelve, a dozen.
    say-thirteen-thirty:
      target: Zei u dertien of dertig?
      english: Did you say thirteen or thirty?
      responses:
        - target: Dertien, één drie.
          meaning: Thirteen, one three.
        - target: Dertig, drie nul.
          meaning: Thirty, three zero.
    fifteen-fifty:
      target: Is het vijftien of vijftig?
      english: Is it fifteen or fifty?
      responses:
        - target: Vijftien, één vijf.
          meaning: Fifteen, one five.
        - target: Vijftig, vijf nul.
          meaning: Fifty, five zero.
    change-hundred-euros:
      target: Kunt u honderd euro wisselen?
      english: Can you change a hundred euros?
      responses:
        - target: In briefjes van twintig?
          meaning: In twenties?
        - target: Zo veel heb ik niet.
          meaning: I don’t have that much.
    show-amount:
      target: Kunt u het bedrag laten zien?
      english: Can you show me the amount?
      responses:
        - target: Het staat op het scherm.
          meaning: It’s on the screen.
        - target: Ik schrijf het op.
          meaning: I’ll write it down.
    say-digit-digit:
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
        - target: Het gaat alleen per stuk.
          meaning: It’s only sold whole.
    how-many:
      speakerRole: staff
      target: Met hoeveel personen bent u?
      english: How many of you are there?
      responses:
        - target: Met zijn tweeën.
          meaning: Two of us.
        - target: Ik ben alleen.
          meaning: I’m on my own.
    which-floor:
      target: Op welke verdieping is het?
      english: Which floor is it on?
      responses:
        - target: Op de derde.
          meaning: On the third.
        - target: Op de begane grond.
          meaning: On the ground floor.
  Time:
    what-time:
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
      target: Hoe laat gaat u open?
      english: What time do you open?
      responses:
        - target: Om negen uur.
          meaning: At nine.
        - target: Om half tien.
          meaning: At half past nine.
    quarter-eight-possible:
      target: Kan het om kwart voor acht?
      english: Is quarter to eight possible?
      responses:
        - target: Dat kan.
          meaning: That’s possible.
        - target: Liever om acht uur.
          meaning: Eight would be better.
    morning-evening:
      target: In de ochtend of in de avond?
      english: In the morning or in the evening?
      responses:
        - target: In de ochtend.
          meaning: In the morning.
        - target: In de avond, na het eten.
          meaning: In the evening, after dinner.
    how-long-wait:
      target: Hoe lang moet ik wachten?
      english: How long do I have to wait?
      responses:
        - target: Een kwartier.
          meaning: A quarter of an hour.
        - target: Anderhalf uur.
          meaning: An hour and a half.
    ten-minutes-late:
      target: Ik ben tien minuten later.
      english: I’ll be ten minutes late.
      responses:
        - target: Fijn dat u het even laat weten.
          meaning: Thanks for letting us know.
        - target: Langer kunnen we niet wachten.
          meaning: We can’t wait any longer than that.
    earlier:
      target: Kan het eerder?
      english: Can it be earlier?
      responses:
        - target: Ja, om twaalf uur kan het al.
          meaning: Yes, as early as twelve.
        - target: Nee, alleen later.
          meaning: No, only later.
    what-time-suits:
      speakerRole: staff
      target: Hoe laat komt het u uit?
      english: What time suits you?
      responses:
        - target: Rond één uur.
          meaning: Around one.
        - target: Zo vroeg mogelijk.
          meaning: As early as possible.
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
