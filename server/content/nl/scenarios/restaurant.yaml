note: >-
  Wait at the door and say “Goedenavond”. People dine early, and many kitchens close by half past nine. Ask
  for the bill when you want it; service is included, and tap water is often refused in Belgium.
sections:
  Arriving:
    booked:
      speakerRole: staff
      target: Heeft u gereserveerd?
      english: Have you booked?
      responses:
        - target: Ja, hier is de bevestiging.
          meaning: Yes, here’s the confirmation.
        - target: Nee, heeft u nog plek?
          meaning: No, do you have room?
    table-two:
      target: Heeft u een tafel voor twee?
      english: Do you have a table for two?
      responses:
        - target: Loopt u maar mee.
          meaning: Follow me.
        - target: Over een half uur.
          meaning: In half an hour.
    book-tomorrow-evening:
      target: Ik wil graag reserveren voor morgenavond.
      english: I’d like to book for tomorrow evening.
      responses:
        - target: Voor hoeveel personen?
          meaning: For how many people?
        - target: Morgen zitten we vol.
          meaning: We’re full tomorrow.
    kitchen-still-open:
      target: Is de keuken nog open?
      english: Is the kitchen still open?
      responses:
        - target: Ja, als u nu bestelt.
          meaning: Yes, if you order now.
        - target: Die is net dicht.
          meaning: It’s just closed.
    sit-window:
      target: Mogen we bij het raam zitten?
      english: May we sit by the window?
      responses:
        - target: Ja, die tafel komt zo vrij.
          meaning: Yes, that table’s about to be free.
        - target: Daar is alles bezet.
          meaning: Everything’s taken there.
    high-chair:
      target: Heeft u een kinderstoel?
      english: Do you have a high chair?
      responses:
        - target: Ik pak er even eentje.
          meaning: I’ll just fetch one.
        - target: Ze zijn allemaal in gebruik.
          meaning: They’re all in use.
    more-person-joining:
      target: Er komt nog iemand bij.
      english: One more person is joining us.
      responses:
        - target: Ik zet er een stoel bij.
          meaning: I’ll add a chair.
        - target: Wilt u wachten met bestellen?
          meaning: Do you want to wait to order?
  Ordering:
    drink-start:
      speakerRole: staff
      target: Wilt u alvast iets drinken?
      english: Would you like a drink to start?
      responses:
        - target: Eerst wat water, graag.
          meaning: Some water first, please.
        - target: Mogen we de wijnkaart zien?
          meaning: May we see the wine list?
    english-menu:
      target: Heeft u een Engelse kaart?
      english: Do you have an English menu?
      responses:
        - target: Op de achterkant.
          meaning: On the back.
        - target: Nee, maar ik kan het wel even vertalen.
          meaning: No, but I can translate it for you.
    what-dish-day:
      target: Wat is de dagschotel?
      english: What’s the dish of the day?
      responses:
        - target: Kip met friet en sla.
          meaning: Chicken with chips and salad.
        - target: Die is helaas al op.
          meaning: It’s already sold out, I’m afraid.
    what-recommend:
      target: Wat raadt u aan?
      english: What do you recommend?
      responses:
        - target: De vis is erg goed vandaag.
          meaning: The fish is very good today.
        - target: Houdt u van vlees?
          meaning: Do you like meat?
    decided:
      speakerRole: staff
      target: Heeft u een keuze kunnen maken?
      english: Have you decided?
      responses:
        - target: Ja, ik neem dit.
          meaning: Yes, I’ll have this.
        - target: Nog een paar minuten, graag.
          meaning: A few more minutes, please.
    soup-start:
      target: Vooraf neem ik de soep.
      english: I’ll have the soup to start.
      responses:
        - target: En als hoofdgerecht?
          meaning: And for your main?
        - target: Wilt u er brood bij?
          meaning: Would you like bread with it?
    mash-vegetables:
      target: Voor mij de stamppot.
      english: The mash with vegetables for me.
      responses:
        - target: Met worst of een gehaktbal?
          meaning: With sausage or a meatball?
        - target: Die hebben we alleen in de winter.
          meaning: We only have that in winter.
    mussels:
      target: Ik wil graag de mosselen.
      english: I’d like the mussels.
      responses:
        - target: Natuur of in witte wijn?
          meaning: Plain or in white wine?
        - target: Het is nog geen mosselseizoen.
          meaning: They’re not in season yet.
    how-steak:
      speakerRole: staff
      target: Hoe wilt u de biefstuk?
      english: How would you like the steak?
      responses:
        - target: Medium, graag.
          meaning: Medium, please.
        - target: Doorbakken, graag.
          meaning: Well done, please.
    come-chips:
      target: Zit er friet bij?
      english: Does it come with chips?
      responses:
        - target: Ja, en een salade.
          meaning: Yes, and a salad.
        - target: Die bestelt u apart.
          meaning: You order those separately.
    sauce-come-side:
      target: Kan de saus apart?
      english: Can the sauce come on the side?
      responses:
        - target: Ik geef het door.
          meaning: I’ll pass that on.
        - target: Het vlees ligt er al in.
          meaning: The meat’s already in it.
    spicy:
      target: Is dit pittig?
      english: Is this spicy?
      responses:
        - target: Nee, heel mild.
          meaning: No, very mild.
        - target: Behoorlijk, ja.
          meaning: Quite, yes.
    share:
      target: Kunnen we dit delen?
      english: Can we share this?
      responses:
        - target: Ik breng een extra bord.
          meaning: I’ll bring an extra plate.
        - target: Het is wat weinig voor twee.
          meaning: It’s a bit small for two.
    anything-children:
      target: Heeft u iets voor kinderen?
      english: Do you have anything for children?
      responses:
        - target: Pannenkoeken of friet.
          meaning: Pancakes or chips.
        - target: We kunnen een halve portie maken.
          meaning: We can do a half portion.
    bottle-water:
      target: Een fles water, alstublieft.
      english: A bottle of water, please.
      responses:
        - target: Plat of bruisend?
          meaning: Still or sparkling?
        - target: Hoeveel glazen?
          meaning: How many glasses?
    which-wine-goes:
      target: Welke wijn past hierbij?
      english: Which wine goes with this?
      responses:
        - target: Een droge witte.
          meaning: A dry white.
        - target: Wilt u deze even proeven?
          meaning: Would you like to taste this one?
    only-hour:
      target: We hebben maar een uur.
      english: We only have an hour.
      responses:
        - target: Dat moet lukken.
          meaning: That should work.
        - target: Neem dan alleen een hoofdgerecht.
          meaning: Then just have a main course.
  During the meal:
    everything-all-right:
      speakerRole: staff
      target: Is alles naar wens?
      english: Is everything all right?
      responses:
        - target: Heerlijk, dank u.
          meaning: Delicious, thank you.
        - target: Niet helemaal.
          meaning: Not entirely.
    more-bread:
      target: Mogen we nog wat brood?
      english: May we have more bread?
      responses:
        - target: Met boter?
          meaning: With butter?
        - target: Dat kost wel extra.
          meaning: That does cost extra.
    salt-pepper:
      target: Heeft u peper en zout?
      english: Do you have salt and pepper?
      responses:
        - target: Ik breng het meteen.
          meaning: I’ll bring it straight away.
        - target: Het staat achter de kaars.
          meaning: It’s behind the candle.
    what-dessert:
      target: Wat heeft u als nagerecht?
      english: What do you have for dessert?
      responses:
        - target: IJs of een kaasplankje.
          meaning: Ice cream or a cheese board.
        - target: Ik pak de kaart erbij.
          meaning: I’ll get the menu.
    enjoy-meal:
      speakerRole: staff
      target: Heeft het gesmaakt?
      english: Did you enjoy your meal?
      responses:
        - target: Het was erg lekker.
          meaning: It was very good.
        - target: Ja, maar het was te veel.
          meaning: Yes, but it was too much.
    take-rest-away:
      target: Mag ik de rest meenemen?
      english: May I take the rest away?
      responses:
        - target: Ik doe het in een bakje.
          meaning: I’ll put it in a box.
        - target: We hebben geen bakjes.
          meaning: We have no boxes.
  Problems:
    didn-order:
      target: Dit heb ik niet besteld.
      english: I didn’t order this.
      responses:
        - target: Sorry, verkeerde tafel.
          meaning: Sorry, wrong table.
        - target: Wat had u besteld?
          meaning: What did you order?
    food-much-longer:
      target: Duurt ons eten nog lang?
      english: Will our food be much longer?
      responses:
        - target: Nog vijf minuten.
          meaning: Five more minutes.
        - target: Ik vraag het in de keuken.
          meaning: I’ll ask in the kitchen.
    chicken-isn-cooked:
      target: De kip is niet gaar.
      english: The chicken isn’t cooked through.
      responses:
        - target: Sorry, ik neem hem meteen mee terug.
          meaning: Sorry, I’ll take it straight back.
        - target: Wilt u liever iets anders?
          meaning: Would you prefer something else?
    clean-knife:
      target: Mag ik een schoon mes?
      english: May I have a clean knife?
      responses:
        - target: Natuurlijk, momentje.
          meaning: Of course, one moment.
        - target: Ook een vork?
          meaning: A fork too?
    still-missing-dish:
      target: We missen nog één gerecht.
      english: We’re still missing one dish.
      responses:
        - target: Dat komt er nu aan.
          meaning: It’s coming now.
        - target: Welk gerecht was dat?
          meaning: Which dish was that?
  Paying:
    bill:
      target: De rekening, alstublieft.
      english: The bill, please.
      responses:
        - target: Ik kom eraan.
          meaning: I’m on my way.
        - target: Alles bij elkaar?
          meaning: All together?
    pay-separately:
      target: Kunnen we apart betalen?
      english: Can we pay separately?
      responses:
        - target: Ja, wat had u?
          meaning: Yes, what did you have?
        - target: Eén rekening per tafel.
          meaning: One bill per table.
    think-bill-wrong:
      target: Volgens mij klopt de rekening niet.
      english: I think the bill is wrong.
      responses:
        - target: U heeft gelijk, ik pas het aan.
          meaning: You’re right, I’ll change it.
        - target: Dat is voor het water.
          meaning: That’s for the water.
    add-tip-card:
      target: Kan ik de fooi ook pinnen?
      english: Can I add the tip by card?
      responses:
        - target: Ja, zegt u maar wat het mag worden.
          meaning: Yes, just tell me what to make it.
        - target: Liever contant.
          meaning: Cash is better.
    pay-credit-card:
      target: Kan ik met een creditcard betalen?
      english: Can I pay by credit card?
      responses:
        - target: Ja, houd hem er maar tegenaan.
          meaning: Yes, just tap it.
        - target: Alleen met een bankpas.
          meaning: Only with a debit card.
    compliments-chef:
      target: Complimenten aan de kok.
      english: Compliments to the chef.
      responses:
        - target: Ik zal het doorgeven.
          meaning: I’ll pass that on.
        - target: Fijn, graag tot ziens.
          meaning: Good, hope to see you again.
