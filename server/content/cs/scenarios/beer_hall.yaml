note: >-
  Ask before joining a shared table, then put a beer mat in front of you and wait to be served. Each beer is a pencil stroke on a slip that
  stays on the table, so do not lose it. Degrees measure the wort, not the alcohol: a “desítka” is about four per cent and a “dvanáctka”
  about five.
sections:
  Sitting down:
    seat-free:
      isKeyPhrase: true
      isWidgetEligible: true
      target: Je tu volno?
      english: Is this seat free?
      responses:
        - target: Jo, sedněte si.
          meaning: Yes, sit down.
        - target: Ne, tady sedí štamgasti.
          meaning: No, the regulars sit here.
    beer:
      speakerRole: staff
      target: Pivo?
      english: Beer?
      responses:
        - target: Ano, dvě velká.
          meaning: Yes, two large ones.
        - target: Pro mě malé.
          meaning: A small one for me.
        - target: Ano, {beers}.
          meaning: Yes, {beers}.
          slots: {beers: beers=3}
    beer-garden-open:
      target: Máte otevřenou zahrádku?
      english: Is the beer garden open?
      responses:
        - target: Ano, projděte dozadu.
          meaning: Yes, go through to the back.
        - target: Dnes ne, má pršet.
          meaning: Not today. It’s going to rain.
  Beer:
    one-twelve-degree-lager:
      isKeyPhrase: true
      isWidgetEligible: true
      target: Jednu dvanáctku, prosím.
      english: One twelve-degree lager, please.
      responses:
        - target: Světlou, nebo tmavou?
          meaning: Pale or dark?
          answers:
            - target: Světlou.
              english: Pale.
            - target: Tmavou.
              english: Dark.
        - target: Máme jen jedenáctku.
          meaning: We only have the eleven-degree.
    lighter-ten-degree-too:
      target: Máte i desítku?
      english: Do you have a lighter ten-degree too?
      responses:
        - target: Máme, velkou?
          meaning: We do. A large one?
          answers:
            - target: Ano, velkou.
              english: Yes, a large one.
            - target: Ne, malou.
              english: No, a small one.
        - target: Ne, jen ležák.
          meaning: No, only the premium lager.
    pale-dark-mixed:
      target: Dám si řezané.
      english: I’ll have pale and dark mixed.
      responses:
        - target: Hned ho natočím.
          meaning: I’ll pour it now.
        - target: Černé nám došlo.
          meaning: We’ve run out of dark.
    pour-short-beer-big:
      target: Natočíte mi šnyt?
      english: Could you pour me a short beer with a big head?
      responses:
        - target: Jasně, na rozloučenou?
          meaning: Sure, one for the road?
          answers:
            - target: Ano, a zaplatím.
              english: Yes, and I’ll pay.
            - target: Ne, ještě zůstanu.
              english: No, I’m staying a while.
        - target: Šnyt neděláme, jen malé.
          meaning: We don’t do that, only a small one.
    beer-from-tank:
      target: Je to pivo z tanku?
      english: Is the beer from a tank?
      responses:
        - target: Ano, přivezli ho ráno.
          meaning: Yes, it was delivered this morning.
        - target: Ne, ze sudu.
          meaning: No, from a keg.
    unfiltered-one:
      target: Máte nefiltrované?
      english: Have you an unfiltered one?
      responses:
        - target: Ano, kvasnicové.
          meaning: Yes, with the yeast in.
        - target: Právě narážíme nový sud.
          meaning: We’re just tapping a new keg.
    which-least-bitter:
      target: Které je nejméně hořké?
      english: Which is the least bitter?
      responses:
        - target: To tmavé je sladší.
          meaning: The dark one is sweeter.
        - target: Dám vám ochutnat.
          meaning: I’ll give you a taste.
    one-alcohol-free-beer:
      isKeyPhrase: true
      target: Jedno nealkoholické pivo.
      english: One alcohol-free beer.
      responses:
        - target: Točené, nebo z lahve?
          meaning: Draught or bottled?
          answers:
            - target: Točené.
              english: Draught.
            - target: Z lahve.
              english: Bottled.
        - target: Máme jen ochucené.
          meaning: We only have flavoured.
    another-one:
      speakerRole: staff
      target: Ještě jedno?
      english: Another one?
      responses:
        - target: Ano, poslední.
          meaning: Yes, the last.
        - target: Ne, už mám dost.
          meaning: No, I’ve had enough.
  Food:
    what-snacks-go-beer:
      isKeyPhrase: true
      isWidgetEligible: true
      target: Co máte k pivu?
      english: What snacks go with the beer?
      responses:
        - target: Utopence a tlačenku.
          meaning: Pickled sausages and brawn.
        - target: Klobásu s křenem.
          meaning: Sausage with horseradish.
    one-marinated-soft-cheese:
      target: Jeden nakládaný hermelín.
      english: One marinated soft cheese.
      responses:
        - target: S chlebem, nebo s topinkou?
          meaning: With bread or fried bread?
          answers:
            - target: S chlebem.
              english: With bread.
            - target: S topinkou.
              english: With fried bread.
        - target: Ještě není uleželý.
          meaning: It hasn’t matured yet.
    one-pork-knuckle-enough:
      target: Stačí jedno koleno pro dva?
      english: Is one pork knuckle enough for two?
      responses:
        - target: Bohatě, má přes kilo.
          meaning: Plenty. It’s over a kilo.
        - target: Vezměte si k němu chleba.
          meaning: Have some bread with it.
    steak-tartare-four-slices:
      target: Tatarák a čtyři topinky.
      english: Steak tartare and four slices of fried bread.
      responses:
        - target: Namíchaný, nebo si ho namícháte sami?
          meaning: Ready mixed, or will you mix it yourself?
          answers:
            - target: Namíchaný, prosím.
              english: Ready mixed, please.
            - target: Namíchám si ho.
              english: I’ll mix it myself.
        - target: Česnek je na talíři.
          meaning: The garlic is on the plate.
    how-eat-beer-cheese:
      target: Jak se jí pivní sýr?
      english: How do you eat beer cheese?
      responses:
        - target: Rozmačkejte ho s máslem a cibulí.
          meaning: Mash it with butter and onion.
        - target: Přilijte trochu piva.
          meaning: Add a splash of beer.
  Paying:
    leave-tally-slip-here:
      speakerRole: staff
      target: Nechám vám tu lístek.
      english: I’ll leave your tally slip here.
      responses:
        - target: Dobře, děkuji.
          meaning: Fine, thank you.
        - target: Můžete nás psát zvlášť?
          meaning: Can you keep separate tallies for us?
    beer-isn-up-line:
      target: Tohle pivo není po rysku.
      english: This beer isn’t up to the line.
      responses:
        - target: Počkejte, až spadne pěna.
          meaning: Wait for the foam to settle.
        - target: Dotočím vám ho.
          meaning: I’ll top it up.
    one-stroke-too-many:
      target: Je tu o čárku víc.
      english: There’s one stroke too many here.
      responses:
        - target: Škrtnu ji.
          meaning: I’ll cross it out.
        - target: To je to, co právě nesu.
          meaning: That’s the one I’m bringing now.
    paying-three-beers-goulash:
      isKeyPhrase: true
      answerInput: price
      target: Platím {beers} a guláš.
      english: I’m paying for {beers} and a goulash.
      slots: {beers: beers=3}
      responses:
        - target: Moment, spočítám to.
          meaning: One moment, I’ll add it up.
        - target: A nějaké pečivo?
          meaning: Any bread?
          answers:
            - target: Ano, {rolls}.
              english: Yes, {rolls}.
              slots: {rolls: rolls=2}
            - target: Ne, žádné.
              english: No, none.
    pour-beer-take-away:
      target: Natočíte mi pivo s sebou?
      english: Could you pour me some beer to take away?
      responses:
        - target: Do litrové lahve?
          meaning: Into a litre bottle?
          answers:
            - target: Ano, litr stačí.
              english: Yes, a litre is enough.
            - target: Radši dva litry.
              english: Two litres, preferably.
        - target: S sebou máme jen plechovky.
          meaning: We only have cans to take away.
