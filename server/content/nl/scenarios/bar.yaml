note: >-
  Catch the bartender’s eye and say “Hoi” or “Goedenavond”. Friends buy rounds and toast with “Proost”, or “Santé” in Flanders. Beer comes
  in small glasses with a deliberate head, and you may be asked for proof of age.
sections:
  Arriving:
    see-id:
      speakerRole: staff
      target: Mag ik uw legitimatie zien?
      english: May I see your ID?
      responses:
        - target: Hier is mijn paspoort.
          meaning: Here’s my passport.
        - target: Die ligt in het hotel.
          meaning: It’s at the hotel.
    entry-charge:
      target: Moet je entree betalen?
      english: Is there an entry charge?
      responses:
        - target: Nee, het is gratis.
          meaning: No, it’s free.
        - target: Na elf uur wel.
          meaning: After eleven there is.
    anyone-sitting:
      target: Zit hier al iemand?
      english: Is anyone sitting here?
      responses:
        - target: Nee, schuif maar aan.
          meaning: No, join us.
        - target: Ja, die komt zo terug.
          meaning: Yes, they’ll be right back.
    room-six:
      target: Is er plek voor {count}?
      english: Is there room for {count}?
      slots: {count: number=6}
      responses:
        - target: Probeer het boven.
          meaning: Try upstairs.
        - target: Alleen nog staanplaatsen.
          meaning: Standing room only.
    where-hang-coat:
      target: Waar kan ik mijn jas ophangen?
      english: Where can I hang my coat?
      responses:
        - target: Aan de kapstok achterin.
          meaning: On the rack at the back.
        - target: Er zitten haakjes onder de bar.
          meaning: There are hooks under the bar.
    serve-outside-too:
      target: Bedient u ook buiten?
      english: Do you serve outside too?
      responses:
        - target: Tot tien uur.
          meaning: Until ten.
        - target: Nee, u kunt het aan de bar halen.
          meaning: No, you can get it at the bar.
  Ordering:
    what:
      speakerRole: staff
      target: Wat mag het zijn?
      english: What’ll it be?
      responses:
        - target: Een biertje, graag.
          meaning: A beer, please.
        - target: Mag ik de kaart zien?
          meaning: May I see the menu?
    what-tap:
      target: Wat heeft u op de tap?
      english: What do you have on tap?
      responses:
        - target: Pils, wit en blond.
          meaning: Lager, wheat and blond.
        - target: Kijk maar op het bord.
          meaning: Have a look at the board.
    two-lagers:
      intent: order_beers
      target: '{beers}, alstublieft.'
      english: '{beers}, please.'
      slots: {beers: beer_count}
      responses:
        - target: Kleine of grote?
          meaning: Small or large?
          answers:
            - target: Kleine, graag.
              english: Small, please.
            - target: Grote, graag.
              english: Large, please.
        - target: Even een nieuw vat aansluiten.
          meaning: I’m just changing the barrel.
    local-beer:
      intent: ask_local_beer
      target: Heeft u bier uit de buurt?
      english: Do you have any local beer?
      responses:
        - target: Deze komt hier uit de stad.
          meaning: This one’s from here in town.
        - target: Alleen op fles.
          meaning: Only bottled.
    how-strong-beer:
      answerInput: number
      target: Hoe sterk is dit bier?
      english: How strong is this beer?
      responses:
        - target: Acht procent, dus rustig aan.
          meaning: Eight per cent, so go easy.
        - target: Vrij licht, vier procent.
          meaning: Fairly light, four per cent.
    taste-sip:
      target: Mag ik een slokje proeven?
      english: May I taste a sip?
      responses:
        - target: Van de tap wel.
          meaning: From the tap, yes.
        - target: Bij flesjes gaat dat helaas niet.
          meaning: Not with the bottled ones, I’m afraid.
    after-something-less:
      target: Ik zoek iets wat niet zo bitter is.
      english: I’m after something not too bitter.
      responses:
        - target: Neem dan een witbiertje.
          meaning: Have a wheat beer, then.
        - target: Mag het zoet zijn?
          meaning: Is something sweet all right?
          answers:
            - target: Ja, dat is goed.
              english: Yes, that’s fine.
            - target: Nee, liever niet zoet.
              english: No, nothing sweet, please.
    glass:
      speakerRole: staff
      target: Wilt u er een glas bij?
      english: Would you like a glass with it?
      responses:
        - target: Ja, doe maar.
          meaning: Yes, go on.
        - target: Uit de fles is prima.
          meaning: From the bottle is fine.
    still-something-eat:
      intent: ask_bar_snacks
      target: Kunnen we nog iets eten?
      english: Can we still get something to eat?
      responses:
        - target: Alleen hapjes.
          meaning: Only snacks.
        - target: De frituur is al uit.
          meaning: The fryer’s already off.
    bowl-olives:
      target: Een bakje olijven, graag.
      english: A bowl of olives, please.
      responses:
        - target: Groene of zwarte?
          meaning: Green or black?
          answers:
            - target: Groene, graag.
              english: Green, please.
            - target: Zwarte, graag.
              english: Black, please.
        - target: Ik heb alleen chips.
          meaning: I only have crisps.
    lagers-flanders:
      countryCodes: [BE]
      target: '{beers}, alstublieft.'
      english: '{beers}, please.'
      slots: {beers: pintje_count}
      responses:
        - target: Komt eraan.
          meaning: Coming up.
        - target: We hebben alleen flesjes.
          meaning: We only have bottles.
  Wine and soft drinks:
    order-red-wine:
      intent: order_red_wine
      target: Een glas rode wijn, graag.
      english: A glass of red wine, please.
      responses:
        - target: De huiswijn?
          meaning: The house wine?
          answers:
            - target: Ja, graag.
              english: Yes, please.
            - target: Wat raadt u aan?
              english: What do you recommend?
        - target: Komt eraan.
          meaning: Coming up.
    glass-white-wine:
      intent: order_white_wine
      target: Een glas witte wijn, graag.
      english: A glass of white wine, please.
      responses:
        - target: Droog of zoet?
          meaning: Dry or sweet?
          answers:
            - target: Droog, graag.
              english: Dry, please.
            - target: Zoet, graag.
              english: Sweet, please.
        - target: Is de huiswijn goed?
          meaning: Is the house wine all right?
          answers:
            - target: Ja, dat is goed.
              english: Yes, that’s fine.
            - target: Wat raadt u aan?
              english: What do you recommend?
    how-much-bottle:
      answerInput: price
      target: Wat kost een fles rood?
      english: How much is a bottle of red?
      responses:
        - target: Vanaf dertig euro.
          meaning: From thirty euros.
        - target: We schenken alleen per glas.
          meaning: We only serve by the glass.
    make-cocktails:
      target: Maakt u ook cocktails?
      english: Do you make cocktails?
      responses:
        - target: Wat had u in gedachten?
          meaning: What did you have in mind?
          answers:
            - target: Wat raadt u aan?
              english: What do you recommend?
            - target: Iets zonder alcohol.
              english: Something without alcohol.
        - target: Alleen mixdrankjes.
          meaning: Only spirits with mixers.
    ask-alcohol-free:
      intent: ask_alcohol_free
      target: Wat heeft u zonder alcohol?
      english: What do you have without alcohol?
      responses:
        - target: Frisdrank, sap en alcoholvrij bier.
          meaning: Soft drinks, juice and alcohol-free beer.
        - target: Het staat achter op de kaart.
          meaning: It’s on the back of the menu.
    alcohol-free-beer:
      target: Heeft u alcoholvrij bier?
      english: Do you have alcohol-free beer?
      responses:
        - target: Ja, pils en wit.
          meaning: Yes, lager and wheat.
        - target: Dat staat niet koud.
          meaning: It isn’t chilled.
    cola-without-ice:
      target: Een cola zonder ijs, graag.
      english: A cola without ice, please.
      responses:
        - target: Met citroen?
          meaning: With lemon?
          answers:
            - target: Ja, graag.
              english: Yes, please.
            - target: Nee, dank u.
              english: No, thank you.
        - target: Gewoon of zonder suiker?
          meaning: Regular or sugar-free?
          answers:
            - target: Gewoon, graag.
              english: Regular, please.
            - target: Zonder suiker, graag.
              english: Sugar-free, please.
    sparkling-water:
      countryCodes: [NL]
      target: Een spa rood, alstublieft.
      english: A sparkling water, please.
      responses:
        - target: Met ijs?
          meaning: With ice?
          answers:
            - target: Ja, graag.
              english: Yes, please.
            - target: Nee, dank u.
              english: No, thank you.
        - target: Is een ander merk ook goed?
          meaning: Is another brand all right?
          answers:
            - target: Ja, dat is goed.
              english: Yes, that’s fine.
            - target: Nee, dan neem ik iets anders.
              english: No, I’ll have something else, then.
    sparkling-water-flanders:
      countryCodes: [BE]
      target: Een bruiswater, alstublieft.
      english: A sparkling water, please.
      responses:
        - target: Met een schijfje citroen?
          meaning: With a slice of lemon?
          answers:
            - target: Ja, graag.
              english: Yes, please.
            - target: Nee, dank u.
              english: No, thank you.
        - target: Komt eraan.
          meaning: Coming up.
    order-without-ice:
      intent: order_without_ice
      target: Zonder ijs, alstublieft.
      english: No ice, please.
      responses:
        - target: Is goed.
          meaning: All right.
        - target: Dan is het niet erg koud.
          meaning: It won’t be very cold, then.
  In company:
    round:
      intent: offer_round
      target: Dit rondje is van mij.
      english: This round’s on me.
      responses:
        - target: Lekker, dank je!
          meaning: Lovely, thanks!
        - target: Ik sla even over.
          meaning: I’ll sit this one out.
    cheers:
      intent: make_toast
      target: Proost!
      english: Cheers!
      responses:
        - target: Op je gezondheid!
          meaning: To your health!
        - target: Op de vakantie!
          meaning: To the holiday!
    same-again:
      speakerRole: staff
      target: Nog een keer hetzelfde?
      english: Same again?
      responses:
        - target: Ja, nog eentje.
          meaning: Yes, one more.
        - target: Nu liever water.
          meaning: Water this time.
    music-tonight:
      target: Is er vanavond muziek?
      english: Is there music tonight?
      responses:
        - target: Om negen uur speelt er iemand.
          meaning: Someone’s playing at nine.
        - target: Alleen op vrijdag.
          meaning: Only on Fridays.
    showing-match:
      target: Kunnen we hier de wedstrijd kijken?
      english: Can we watch the match here?
      responses:
        - target: Ja, op het grote scherm.
          meaning: Yes, on the big screen.
        - target: We hebben geen televisie.
          meaning: We have no television.
    where-smoke:
      intent: ask_smoking_area
      target: Waar mag ik roken?
      english: Where may I smoke?
      responses:
        - target: Buiten, weg van de deur.
          meaning: Outside, away from the door.
        - target: Op straat, maar zonder glas.
          meaning: In the street, but without your glass.
    no-thanks-don:
      target: Nee, dank je, ik drink niet.
      english: No thanks, I don’t drink.
      responses:
        - target: Iets fris dan?
          meaning: A soft drink, then?
          answers:
            - target: Ja, graag.
              english: Yes, please.
            - target: Nee, dank u.
              english: No, thank you.
        - target: Geen probleem.
          meaning: No problem.
    order-same-again:
      intent: order_same_again
      target: Nog een keer hetzelfde, graag.
      english: The same again, please.
      responses:
        - target: Komt eraan.
          meaning: Coming up.
        - target: Sorry, de bar is dicht.
          meaning: Sorry, the bar’s closed.
  Problems:
    beer-tastes-odd:
      target: Dit bier smaakt vreemd.
      english: This beer tastes odd.
      responses:
        - target: Ik tap een nieuwe.
          meaning: I’ll pour a new one.
        - target: Het hoort zuur te zijn.
          meaning: It’s meant to be sour.
    person-bothering:
      target: Die persoon valt me lastig.
      english: That person is bothering me.
      responses:
        - target: Blijf hier, ik haal de portier.
          meaning: Stay here, I’ll get the doorman.
        - target: Wie precies?
          meaning: Who exactly?
          answers:
            - target: Die persoon daar.
              english: That person there.
            - target: Ik wil liever niet wijzen.
              english: I’d rather not point.
    think-drink-been:
      intent: report_spiked_drink
      target: Ik denk dat er iets in mijn drankje zit.
      english: I think my drink has been spiked.
      responses:
        - target: Niet meer van drinken, ik haal hulp.
          meaning: Don’t drink any more of it, I’ll get help.
        - target: Is er iemand bij u?
          meaning: Is anyone with you?
          answers:
            - target: Ja, mijn vrienden.
              english: Yes, my friends.
            - target: Nee, ik ben alleen.
              english: No, I’m on my own.
    phone-been-found:
      target: Is er een telefoon gevonden?
      english: Has a phone been found?
      responses:
        - target: Welke kleur?
          meaning: What colour?
          answers:
            - target: '{colour}.'
              english: '{colour}.'
              slots: {colour: colour}
            - target: Een donkere kleur.
              english: A dark colour.
        - target: Nog niet, bel morgen even.
          meaning: Not yet, ring tomorrow.
    music-bit-quieter:
      target: Kan de muziek wat zachter?
      english: Could the music be a bit quieter?
      responses:
        - target: Ik zet hem iets lager.
          meaning: I’ll turn it down a bit.
        - target: Achterin is het rustiger.
          meaning: It’s quieter at the back.
    report-harassment:
      intent: report_harassment
      target: Die persoon valt me lastig. Kunt u me helpen?
      english: That person is bothering me. Can you help?
      responses:
        - target: Ja, blijf maar bij mij aan de bar.
          meaning: Yes, stay with me at the bar.
        - target: Zal ik de politie bellen?
          meaning: Shall I call the police?
          answers:
            - target: Ja, graag.
              english: Yes, please.
            - target: Nee, liever een taxi.
              english: No, a taxi instead.
  Paying and leaving:
    open-tab:
      target: Kunt u het op een rekening zetten?
      english: Can you put it on a tab?
      responses:
        - target: Ja, wat is uw naam?
          meaning: Yes, what’s your name?
          answers:
            - target: Mijn naam is {name}.
              english: My name is {name}.
              slots: {name: surname}
            - target: Ik schrijf het op.
              english: I’ll write it down.
        - target: Nee, u rekent per rondje af.
          meaning: No, pay by the round.
    last-orders:
      speakerRole: staff
      target: Laatste ronde!
      english: Last orders!
      responses:
        - target: Dan nog twee bier.
          meaning: Two more beers, then.
        - target: Dan willen we graag afrekenen.
          meaning: Then we’d like to pay.
    how-much-owe:
      answerInput: price
      target: Hoeveel krijgt u van me?
      english: How much do I owe you?
      responses:
        - target: Achttien vijftig.
          meaning: Eighteen fifty.
        - target: Er is al betaald.
          meaning: It’s already been paid.
    deposit-cup:
      answerInput: price
      target: Zit er statiegeld op de beker?
      english: Is there a deposit on the cup?
      responses:
        - target: Ja, één euro.
          meaning: Yes, one euro.
        - target: Nee, zet hem maar op de bar.
          meaning: No, just put it on the bar.
    what-time-close:
      answerInput: time
      target: Hoe laat gaat u dicht?
      english: What time do you close?
      responses:
        - target: Om één uur.
          meaning: At one.
        - target: Als de laatste gast weg is.
          meaning: When the last customer’s gone.
    where-go-after:
      target: Waar kunnen we hierna nog heen?
      english: Where can we go after this?
      responses:
        - target: Op het plein is nog wat open.
          meaning: Something’s still open on the square.
        - target: Alles is nu dicht.
          meaning: Everything’s closed now.
    call-taxi:
      target: Kunt u een taxi voor me bellen?
      english: Can you call me a taxi?
      responses:
        - target: Waar moet u heen?
          meaning: Where are you going?
          answers:
            - target: Naar {place}.
              english: To {place}.
              slots: {place: place}
            - target: Naar {address}.
              english: To {address}.
              slots: {address: address}
        - target: Ze staan om de hoek.
          meaning: They wait round the corner.
