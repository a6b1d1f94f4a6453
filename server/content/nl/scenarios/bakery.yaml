note: >-
  Greet the shop as you enter, and take a number or note who came before you. Loaves are sliced on request.
countryNotes:
  - countryCodes: [NL]
    text: >-
      Loaves are sold whole or by the half, and a soft roll is a “bolletje”.
  - countryCodes: [BE]
    text: >-
      Ask for a large or a small loaf. A crusty roll is a “pistolet” and a breakfast pastry a “koffiekoek”.
sections:
  Arriving:
    who-next:
      speakerRole: staff
      target: Wie is er aan de beurt?
      english: Who’s next?
      responses:
        - target: Ik, geloof ik.
          meaning: Me, I think.
        - target: Die mevrouw was eerder.
          meaning: That lady was first.
    need-take-number:
      target: Moet ik een nummertje trekken?
      english: Do I need to take a number?
      responses:
        - target: Ja, bij de deur.
          meaning: Yes, by the door.
        - target: Nee, u bent al aan de beurt.
          meaning: No, it’s already your turn.
    what-just-out:
      target: Wat komt er net uit de oven?
      english: What’s just out of the oven?
      responses:
        - target: De croissants zijn nog warm.
          meaning: The croissants are still warm.
        - target: Alles is van vanochtend.
          meaning: Everything’s from this morning.
    bake-everything-yourselves:
      target: Bakt u alles zelf?
      english: Do you bake everything yourselves?
      responses:
        - target: Ja, hierachter in de bakkerij.
          meaning: Yes, in the bakehouse at the back.
        - target: Alleen het brood.
          meaning: Only the bread.
    ask-last-in-queue:
      intent: ask_last_in_queue
      target: Wie is de laatste in de rij?
      english: Who’s last in the queue?
      responses:
        - target: Ik, u bent na mij.
          meaning: I am, you’re after me.
        - target: U moet een nummertje trekken.
          meaning: You need to take a number.
  Bread:
    half-wholemeal-loaf:
      target: Een half volkoren, alstublieft.
      english: Half a wholemeal loaf, please.
      responses:
        - target: Fijn of grof?
          meaning: Fine or coarse?
          answers:
            - target: Fijn, graag.
              english: Fine, please.
            - target: Grof, graag.
              english: Coarse, please.
        - target: Ik heb alleen nog hele.
          meaning: I only have whole ones left.
    sliced:
      speakerRole: staff
      target: Gesneden?
      english: Sliced?
      responses:
        - target: Ja, graag.
          meaning: Yes, please.
        - target: Nee, laat maar heel.
          meaning: No, leave it whole.
    whole-tiger-loaf:
      target: Een heel tijgerbrood, graag.
      english: A whole tiger loaf, please.
      responses:
        - target: Wit of bruin?
          meaning: White or brown?
          answers:
            - target: Wit, graag.
              english: White, please.
            - target: Bruin, graag.
              english: Brown, please.
        - target: Dit is het laatste.
          meaning: This is the last one.
    sourdough:
      target: Heeft u zuurdesem?
      english: Do you have sourdough?
      responses:
        - target: Ja, op de bovenste plank.
          meaning: Yes, on the top shelf.
        - target: Alleen op zaterdag.
          meaning: Only on Saturdays.
    four-white-rolls:
      intent: order_bread_rolls
      target: '{rolls}, alstublieft.'
      english: '{rolls}, please.'
      slots: {rolls: roll_count}
      responses:
        - target: Hard of zacht?
          meaning: Crusty or soft?
          answers:
            - target: Hard, graag.
              english: Crusty, please.
            - target: Zacht, graag.
              english: Soft, please.
        - target: Per zes zijn ze goedkoper.
          meaning: They’re cheaper if you buy six.
    baguette:
      target: Mag ik een stokbrood?
      english: May I have a baguette?
      responses:
        - target: Zal ik het doormidden snijden?
          meaning: Shall I cut it in half?
          answers:
            - target: Ja, graag.
              english: Yes, please.
            - target: Nee, dank u.
              english: No, thank you.
        - target: Over tien minuten is het klaar.
          meaning: It’ll be ready in ten minutes.
    two-currant-buns:
      target: Twee krentenbollen, graag.
      english: Two currant buns, please.
      responses:
        - target: Met boter en kaas?
          meaning: With butter and cheese?
          answers:
            - target: Ja, graag.
              english: Yes, please.
            - target: Nee, dank u.
              english: No, thank you.
        - target: Die gaan per vier.
          meaning: They come in fours.
    sell-rye-bread:
      target: Verkoopt u roggebrood?
      english: Do you sell rye bread?
      responses:
        - target: Ja, in pakjes.
          meaning: Yes, in packets.
        - target: Vandaag niet meer.
          meaning: No more today.
    slice-thicker:
      target: Kunt u het dikker snijden?
      english: Can you slice it thicker?
      responses:
        - target: Met de hand wel.
          meaning: By hand, yes.
        - target: Nee, de machine heeft maar één stand.
          meaning: No, the machine has only one setting.
    order-loaf:
      intent: order_loaf
      target: Een brood, alstublieft.
      english: A loaf of bread, please.
      responses:
        - target: Wit of bruin?
          meaning: White or brown?
          answers:
            - target: Wit, graag.
              english: White, please.
            - target: Bruin, graag.
              english: Brown, please.
        - target: Het brood is uitverkocht.
          meaning: The bread has sold out.
    ask-slice-bread:
      intent: ask_slice_bread
      target: Wilt u het snijden?
      english: Could you slice it?
      responses:
        - target: Ja, natuurlijk.
          meaning: Yes, of course.
        - target: Het is nog te warm om te snijden.
          meaning: It’s still too warm to slice.
    crusty-rolls:
      countryCodes: [BE]
      target: '{rolls}, alstublieft.'
      english: '{rolls}, please.'
      slots: {rolls: pistolet_count}
      responses:
        - target: Wit of bruin?
          meaning: White or brown?
          answers:
            - target: Wit, graag.
              english: White, please.
            - target: Bruin, graag.
              english: Brown, please.
        - target: Die zijn helaas op.
          meaning: We’ve run out, I’m afraid.
  Pastries:
    what-pastry-called:
      target: Hoe heet dat gebakje?
      english: What’s that pastry called?
      responses:
        - target: Dat is een moorkop.
          meaning: That’s a moorkop, a chocolate cream puff.
        - target: Welke bedoelt u?
          meaning: Which do you mean?
          answers:
            - target: Deze hier.
              english: This one here.
            - target: Die daar.
              english: That one there.
    what:
      intent: ask_filling
      target: Wat zit hierin?
      english: What’s in this?
      responses:
        - target: Room en kersen.
          meaning: Cream and cherries.
        - target: Appel en kaneel.
          meaning: Apple and cinnamon.
    custard-slice:
      target: Een tompouce, alstublieft.
      english: A custard slice, please.
      responses:
        - target: Met een vorkje?
          meaning: With a fork?
          answers:
            - target: Ja, graag.
              english: Yes, please.
            - target: Nee, dank u.
              english: No, thank you.
        - target: Die zijn al uitverkocht.
          meaning: They’ve already sold out.
    almond-filled-biscuit:
      target: Voor mij een gevulde koek.
      english: An almond-filled biscuit for me.
      responses:
        - target: Voor nu, uit het vuistje?
          meaning: To eat now, on the go?
          answers:
            - target: Ja, graag.
              english: Yes, please.
            - target: Nee, voor later.
              english: No, for later.
        - target: In een zakje?
          meaning: In a bag?
          answers:
            - target: Ja, graag.
              english: Yes, please.
            - target: Nee, dank u.
              english: No, thank you.
    syrup-waffles-fresh:
      target: Zijn de stroopwafels vers?
      english: Are the syrup waffles fresh?
      responses:
        - target: Vandaag gebakken.
          meaning: Baked today.
        - target: Deze zijn van gisteren.
          meaning: These are from yesterday.
    apple-turnover:
      target: Mag ik een appelflap?
      english: May I have an apple turnover?
      responses:
        - target: Pas op, hij is heet.
          meaning: Careful, it’s hot.
        - target: Ik heb alleen nog kersenflappen.
          meaning: I only have cherry turnovers left.
    oliebollen-winter-doughnuts:
      target: Heeft u al oliebollen?
      english: Do you have oliebollen, the winter doughnuts, yet?
      responses:
        - target: Ja, met of zonder krenten?
          meaning: Yes, with or without currants?
          answers:
            - target: Met krenten, graag.
              english: With currants, please.
            - target: Zonder krenten, graag.
              english: Without currants, please.
        - target: Pas in december.
          meaning: Not until December.
    two-hundred-grams:
      target: '{weight} koekjes, graag.'
      english: '{weight} of biscuits, please.'
      slots: {weight: weight=200}
      responses:
        - target: Door elkaar?
          meaning: An assortment?
          answers:
            - target: Ja, graag.
              english: Yes, please.
            - target: Nee, alleen deze.
              english: No, just these.
        - target: Ze zijn al verpakt.
          meaning: They’re already packed.
    what-isn-too:
      target: Wat is niet zo zoet?
      english: What isn’t too sweet?
      responses:
        - target: Probeer de kaasstengels.
          meaning: Try the cheese straws.
        - target: De notenkoek valt mee.
          meaning: The nut biscuit isn’t too sweet.
    sell-cake-slice:
      target: Verkoopt u de taart ook per punt?
      english: Do you sell the cake by the slice?
      responses:
        - target: Deze twee wel.
          meaning: These two, yes.
        - target: Alleen in zijn geheel.
          meaning: Only whole.
    order-croissant:
      intent: order_croissant
      target: Een croissant, alstublieft.
      english: A croissant, please.
      responses:
        - target: Alstublieft, hij is nog warm.
          meaning: Here you are, it’s still warm.
        - target: Die zijn helaas op.
          meaning: We’ve run out, I’m afraid.
    order-cake-slice:
      intent: order_cake_slice
      target: Een stuk van die taart, graag.
      english: A slice of that cake, please.
      responses:
        - target: Van deze?
          meaning: This one?
          answers:
            - target: Ja, van die.
              english: Yes, that one.
            - target: Nee, van die daar.
              english: No, the one over there.
        - target: Die verkopen we alleen heel.
          meaning: We only sell that one whole.
  Lunch:
    filled-rolls:
      intent: ask_sandwiches
      target: Heeft u belegde broodjes?
      english: Do you have filled rolls?
      responses:
        - target: Kaas, ham of ei.
          meaning: Cheese, ham or egg.
        - target: Ik maak er even eentje voor u.
          meaning: I’ll make you one.
    what-broodje-gezond:
      target: Wat zit er op een broodje gezond?
      english: What’s in a broodje gezond?
      responses:
        - target: Ham, kaas, ei en sla.
          meaning: Ham, cheese, egg and lettuce.
        - target: Bij ons kaas en tomaat.
          meaning: Ours has cheese and tomato.
    sausage-roll:
      target: Een saucijzenbroodje, graag.
      english: A sausage roll, please.
      responses:
        - target: Eet u het meteen op?
          meaning: Are you eating it straight away?
          answers:
            - target: Ja.
              english: Yes.
            - target: Nee, het is voor later.
              english: No, it’s for later.
        - target: Er komen zo nieuwe.
          meaning: More are on the way.
    warm-up:
      speakerRole: staff
      target: Zal ik het opwarmen?
      english: Shall I warm it up?
      responses:
        - target: Ja, heel even.
          meaning: Yes, just briefly.
        - target: Nee, het is voor later.
          meaning: No, it’s for later.
    without-butter:
      target: Zonder boter, alstublieft.
      english: Without butter, please.
      responses:
        - target: Is goed.
          meaning: All right.
        - target: Ze zijn al gesmeerd.
          meaning: They’re already buttered.
    eat:
      target: Kan ik het hier opeten?
      english: Can I eat it here?
      responses:
        - target: Buiten staat een bankje.
          meaning: There’s a bench outside.
        - target: We hebben geen zitplaatsen.
          meaning: We have no seats.
    serve-coffee-too:
      target: Schenkt u ook koffie?
      english: Do you serve coffee too?
      responses:
        - target: Alleen om mee te nemen.
          meaning: Only to take away.
        - target: Nee, de buren wel.
          meaning: No, but next door does.
    ask-heat-up:
      intent: ask_heat_up
      target: Kunt u het opwarmen?
      english: Could you heat it up?
      responses:
        - target: Ja, dat duurt twee minuten.
          meaning: Yes, it takes two minutes.
        - target: Nee, de oven is al uit.
          meaning: No, the oven’s already off.
  Keeping and ordering:
    how-long-bread:
      answerInput: number
      target: Hoe lang blijft dit brood goed?
      english: How long does this bread keep?
      responses:
        - target: Een dag of drie.
          meaning: About three days.
        - target: Vandaag is het op zijn lekkerst.
          meaning: Best eaten today.
    need-go-fridge:
      target: Moet dit in de koelkast?
      english: Does this need to go in the fridge?
      responses:
        - target: Ja, er zit room in.
          meaning: Yes, it has cream in it.
        - target: Nee, gewoon droog bewaren.
          meaning: No, just keep it dry.
    order-cake:
      target: Kan ik een taart bestellen?
      english: Can I order a cake?
      responses:
        - target: Voor wanneer?
          meaning: For when?
          answers:
            - target: Voor {day}.
              english: For {day}.
              slots: {day: day=tomorrow}
            - target: Zo snel mogelijk.
              english: As soon as possible.
        - target: Twee dagen van tevoren.
          meaning: Two days in advance.
    come-collect-order:
      target: Ik kom een bestelling ophalen.
      english: I’ve come to collect an order.
      responses:
        - target: Op welke naam?
          meaning: What name is it under?
          answers:
            - target: Op naam van {name}.
              english: In the name of {name}.
              slots: {name: surname}
            - target: Ik laat het u zien.
              english: I’ll show you.
        - target: Heeft u al betaald?
          meaning: Have you already paid?
          answers:
            - target: Ja.
              english: Yes.
            - target: Nog niet.
              english: Not yet.
    put-box:
      target: Kan het in een doosje?
      english: Can you put it in a box?
      responses:
        - target: Met een lintje erom?
          meaning: With a ribbon round it?
          answers:
            - target: Ja, graag.
              english: Yes, please.
            - target: Nee, dank u.
              english: No, thank you.
        - target: Ja hoor, wel recht houden.
          meaning: Sure, but keep it level.
    open-sunday:
      target: Bent u zondag open?
      english: Are you open on Sunday?
      responses:
        - target: Alleen in de ochtend.
          meaning: Only in the morning.
        - target: Nee, en maandag ook niet.
          meaning: No, nor on Monday.
  Paying:
    anything-else:
      speakerRole: staff
      target: Anders nog iets?
      english: Anything else?
      responses:
        - target: Dat was het.
          meaning: That’s all.
        - target: Nog zo eentje, graag.
          meaning: One more of those, please.
    how-much-they:
      answerInput: price
      target: Wat kosten ze per stuk?
      english: How much are they each?
      responses:
        - target: Twee euro twintig.
          meaning: Two euros twenty.
        - target: Drie voor vijf euro.
          meaning: Three for five euros.
    anything-smaller:
      speakerRole: staff
      target: Heeft u het kleiner?
      english: Do you have anything smaller?
      responses:
        - target: Ik kijk even.
          meaning: Let me look.
        - target: Nee, dan betaal ik wel met de kaart.
          meaning: No, I’ll pay by card then.
    bag:
      speakerRole: staff
      target: Wilt u er een tasje bij?
      english: Would you like a bag?
      responses:
        - target: Ja, een kleintje.
          meaning: Yes, a small one.
        - target: Ik heb zelf een tas.
          meaning: I have my own bag.
    croissant-short:
      target: Ik mis nog een croissant.
      english: I’m one croissant short.
      responses:
        - target: Sorry, hier is hij.
          meaning: Sorry, here it is.
        - target: Die zit onderin.
          meaning: It’s at the bottom.
    finish-order:
      intent: finish_order
      target: Dat was het, dank u.
      english: That’s all, thank you.
      responses:
        - target: Dat is dan zes euro.
          meaning: That’s six euros, then.
        - target: Fijne dag nog.
          meaning: Enjoy the rest of your day.
