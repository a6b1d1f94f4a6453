note: >-
  Wait at the door and say “Goedenavond”. Ask for the bill when you want it; service is included, and rounding up is enough.
countryNotes:
  - countryCodes: [NL]
    text: >-
      People dine early, and many kitchens close by half past nine.
  - countryCodes: [BE]
    text: >-
      Tap water is often refused, so expect to buy a bottle. Chips are often fried in beef fat.
sections:
  Booking:
    book-table:
      intent: book_table
      target: Ik wil graag een tafel voor {people} reserveren, voor {day} om {time}.
      english: I’d like to book a table for {people}, for {day} at {time}.
      slots: {people: person_count, day: day=tomorrow, time: time=20:00}
      responses:
        - target: Op welke naam?
          meaning: What name shall I put it under?
          answers:
            - target: Op naam van {name}.
              english: In the name of {name}.
              slots: {name: surname}
            - target: Ik schrijf het op.
              english: I’ll write it down.
        - target: Dan zitten we helaas vol.
          meaning: We’re fully booked then, I’m afraid.
    book-tomorrow-evening:
      target: Ik wil graag reserveren voor morgenavond.
      english: I’d like to book for tomorrow evening.
      responses:
        - target: Voor hoeveel personen?
          meaning: For how many people?
          answers:
            - target: Voor {people}.
              english: For {people}.
              slots: {people: person_count}
            - target: Dat weet ik nog niet.
              english: I don’t know yet.
        - target: Morgen zitten we vol.
          meaning: We’re full tomorrow.
    state-table-booking:
      intent: state_table_booking
      target: Ik heb een tafel gereserveerd op naam van {name}.
      english: I’ve booked a table in the name of {name}.
      slots: {name: surname}
      responses:
        - target: Uw tafel staat klaar.
          meaning: Your table is ready.
        - target: Voor hoe laat was dat?
          meaning: What time was that for?
          answers:
            - target: Voor {time}.
              english: For {time}.
              slots: {time: time=19:00}
            - target: Ik laat het u zien.
              english: I’ll show you.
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
        - target: Ja, op naam van {name}.
          meaning: Yes, in the name of {name}.
          slots: {name: surname}
    table-two:
      intent: ask_table
      target: Heeft u een tafel voor {count}?
      english: Do you have a table for {count}?
      slots: {count: number}
      responses:
        - target: Loopt u maar mee.
          meaning: Follow me.
        - target: Over een half uur.
          meaning: In half an hour.
    kitchen-still-open:
      intent: ask_kitchen_open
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
      intent: ask_high_chair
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
          meaning: Would you like to wait before ordering?
          answers:
            - target: Ja, graag.
              english: Yes, please.
            - target: Nee, we bestellen alvast.
              english: No, we’ll order now.
    ask-sit-outside:
      intent: ask_sit_outside
      target: Kunnen we buiten zitten?
      english: Can we sit outside?
      responses:
        - target: Ja, kies maar een tafel.
          meaning: Yes, pick a table.
        - target: Het terras is vol.
          meaning: The terrace is full.
    ask-wheelchair-table:
      intent: ask_wheelchair_table
      target: Heeft u een tafel met ruimte voor een rolstoel?
      english: Do you have a table with room for a wheelchair?
      responses:
        - target: Ja, ik haal een stoel weg.
          meaning: Yes, I’ll take a chair away.
        - target: Alleen op het terras.
          meaning: Only on the terrace.
    state-dining-alone:
      intent: state_dining_alone
      target: Ik ben alleen.
      english: It’s just me.
      responses:
        - target: Prima, loopt u maar mee.
          meaning: That’s fine, follow me.
        - target: Is een plek aan de bar ook goed?
          meaning: Is a seat at the bar all right?
          answers:
            - target: Ja, dat is goed.
              english: Yes, that’s fine.
            - target: Liever aan een tafel.
              english: I’d prefer a table.
  The menu:
    ask-menu:
      intent: ask_menu
      target: Mag ik de kaart, alstublieft?
      english: May I have the menu, please?
      responses:
        - target: Alstublieft.
          meaning: Here you are.
        - target: U kunt de code op tafel scannen.
          meaning: You can scan the code on the table.
    english-menu:
      intent: ask_english_menu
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
      intent: ask_recommendation
      target: Wat raadt u aan?
      english: What do you recommend?
      responses:
        - target: De vis is erg goed vandaag.
          meaning: The fish is very good today.
        - target: Houdt u van vlees?
          meaning: Do you like meat?
          answers:
            - target: Ja.
              english: Yes.
            - target: Liever vis.
              english: I prefer fish.
            - target: Ik eet vegetarisch.
              english: I’m vegetarian.
    ask-set-menu:
      intent: ask_set_menu
      target: Heeft u een vast menu?
      english: Is there a set menu?
      responses:
        - target: Ja, van drie gangen.
          meaning: Yes, three courses.
        - target: Nee, alleen losse gerechten.
          meaning: No, only à la carte.
    come-chips:
      target: Zit er friet bij?
      english: Does it come with chips?
      responses:
        - target: Ja, en een salade.
          meaning: Yes, and a salad.
        - target: Die bestelt u apart.
          meaning: You order those separately.
    spicy:
      intent: ask_dish_spicy
      target: Is dit pittig?
      english: Is this spicy?
      responses:
        - target: Nee, heel mild.
          meaning: No, very mild.
        - target: Behoorlijk, ja.
          meaning: Quite, yes.
    anything-children:
      target: Heeft u iets voor kinderen?
      english: Do you have anything for children?
      responses:
        - target: Pannenkoeken of friet.
          meaning: Pancakes or chips.
        - target: We kunnen een halve portie maken.
          meaning: We can do a half portion.
    ask-plain-child-dish:
      intent: ask_plain_child_dish
      target: Kunt u iets eenvoudigs maken voor mijn kind?
      english: Could you make something plain for my child?
      responses:
        - target: Is pasta zonder saus goed?
          meaning: Is plain pasta all right?
          answers:
            - target: Ja, dat is goed.
              english: Yes, that’s fine.
            - target: Liever iets anders.
              english: Something else would be better.
        - target: Alleen wat er op de kaart staat.
          meaning: Only what’s on the menu.
    ask-more-time-to-order:
      intent: ask_more_time_to_order
      target: We hebben nog een paar minuten nodig.
      english: We need a few more minutes.
      responses:
        - target: Geen probleem, ik kom zo terug.
          meaning: No problem, I’ll come back shortly.
        - target: Wilt u alvast iets drinken?
          meaning: Would you like a drink in the meantime?
          answers:
            - target: Ja, graag.
              english: Yes, please.
            - target: Nee, dank u.
              english: No, thank you.
    ask-contains-sugar:
      intent: ask_contains_sugar
      target: Zit hier suiker in?
      english: Is there sugar in this?
      responses:
        - target: Ja, er zit suiker in.
          meaning: Yes, there’s sugar in it.
        - target: Nee, er is geen suiker toegevoegd.
          meaning: No, there’s no added sugar.
        - target: Dat weet ik niet, ik vraag het in de keuken.
          meaning: I don’t know, I’ll ask the kitchen.
  Drinks:
    drink-start:
      speakerRole: staff
      target: Wilt u alvast iets drinken?
      english: Would you like a drink to start?
      responses:
        - target: Eerst wat water, graag.
          meaning: Some water first, please.
        - target: Mogen we de wijnkaart zien?
          meaning: May we see the wine list?
    bottle-water:
      target: Een fles water, alstublieft.
      english: A bottle of water, please.
      responses:
        - countryCodes: [BE]
          target: Plat of bruisend?
          meaning: Still or sparkling?
          answers:
            - target: Plat, graag.
              english: Still, please.
            - target: Bruisend, graag.
              english: Sparkling, please.
        - target: Hoeveel glazen?
          meaning: How many glasses?
          answers:
            - target: '{count}, graag.'
              english: '{count}, please.'
              slots: {count: number}
            - target: Voor iedereen één.
              english: One each.
        - countryCodes: [NL]
          target: Met of zonder koolzuur?
          meaning: Sparkling or still?
          answers:
            - target: Met koolzuur, graag.
              english: Sparkling, please.
            - target: Zonder koolzuur, graag.
              english: Still, please.
    which-wine-goes:
      target: Welke wijn past hierbij?
      english: Which wine goes with this?
      responses:
        - target: Een droge witte.
          meaning: A dry white.
        - target: Wilt u deze even proeven?
          meaning: Would you like to taste this one?
          answers:
            - target: Ja, graag.
              english: Yes, please.
            - target: Nee, dank u.
              english: No, thank you.
    ask-tap-water:
      intent: ask_tap_water
      target: Wat kraanwater, alstublieft.
      english: Some tap water, please.
      responses:
        - target: Ik breng een karaf.
          meaning: I’ll bring a jug.
        - target: We schenken alleen water uit de fles.
          meaning: We only serve bottled water.
    order-bottled-water:
      intent: order_bottled_water
      countryCodes: [NL]
      target: Een fles water zonder koolzuur, graag.
      english: A bottle of still water, please.
      responses:
        - target: Groot of klein?
          meaning: Large or small?
          answers:
            - target: Groot, graag.
              english: Large, please.
            - target: Klein, graag.
              english: Small, please.
        - target: Komt eraan.
          meaning: Coming up.
    still-water-flanders:
      intent: order_bottled_water
      countryCodes: [BE]
      target: Een fles plat water, graag.
      english: A bottle of still water, please.
      responses:
        - target: Een kleine of een grote?
          meaning: Small or large?
          answers:
            - target: Een kleine, graag.
              english: Small, please.
            - target: Een grote, graag.
              english: Large, please.
        - target: Komt eraan.
          meaning: Coming up.
  Ordering:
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
          answers:
            - target: Dit gerecht, graag.
              english: This dish, please.
            - target: Alleen de soep.
              english: Just the soup.
        - target: Wilt u er brood bij?
          meaning: Would you like bread with it?
          answers:
            - target: Ja, graag.
              english: Yes, please.
            - target: Nee, dank u.
              english: No, thank you.
    mash-vegetables:
      countryCodes: [NL]
      target: Voor mij de stamppot.
      english: The mash with vegetables for me.
      responses:
        - target: Met worst of een gehaktbal?
          meaning: With sausage or a meatball?
          answers:
            - target: Met worst.
              english: With sausage.
            - target: Met een gehaktbal.
              english: With a meatball.
        - target: Die hebben we alleen in de winter.
          meaning: We only have that in winter.
    mussels:
      target: Ik wil graag de mosselen.
      english: I’d like the mussels.
      responses:
        - countryCodes: [BE]
          target: Natuur of in witte wijn?
          meaning: Plain or in white wine?
          answers:
            - target: Natuur, graag.
              english: Plain, please.
            - target: In witte wijn, graag.
              english: In white wine, please.
        - target: Het is nog geen mosselseizoen.
          meaning: They’re not in season yet.
        - countryCodes: [NL]
          target: Naturel of in witte wijn?
          meaning: Plain or in white wine?
          answers:
            - target: Naturel, graag.
              english: Plain, please.
            - target: In witte wijn, graag.
              english: In white wine, please.
    how-steak:
      speakerRole: staff
      target: Hoe wilt u de biefstuk?
      english: How would you like the steak?
      responses:
        - target: Medium, graag.
          meaning: Medium, please.
        - target: Doorbakken, graag.
          meaning: Well done, please.
    share:
      intent: order_to_share
      target: Kunnen we dit delen?
      english: Can we share this?
      responses:
        - target: Ik breng een extra bord.
          meaning: I’ll bring an extra plate.
        - target: Het is wat weinig voor twee.
          meaning: It’s a bit small for two.
    only-hour:
      target: We hebben maar een uur.
      english: We only have an hour.
      responses:
        - target: Dat moet lukken.
          meaning: That should work.
        - target: Neem dan alleen een hoofdgerecht.
          meaning: Then just have a main course.
    order-dish:
      intent: order_dish
      target: '{dish}, alstublieft.'
      english: '{dish}, please.'
      slots: {dish: dish}
      responses:
        - target: Goede keuze.
          meaning: Good choice.
        - target: Dat hebben we vandaag niet.
          meaning: We don’t have that today.
    order-without-food:
      intent: order_without_food
      target: Zonder {food}, alstublieft.
      english: Without {food}, please.
      slots: {food: food=onion}
      responses:
        - target: Is dat vanwege een allergie?
          meaning: Is that because of an allergy?
          answers:
            - target: Ja, een ernstige allergie.
              english: Yes, a severe allergy.
            - target: Nee, ik houd er niet van.
              english: No, I don’t like it.
        - target: Dat kunnen we niet weglaten.
          meaning: We can’t leave that out.
    order-meat-well-done:
      intent: order_meat_well_done
      target: Goed doorbakken, graag.
      english: Well done, please.
      responses:
        - target: Ik geef het door.
          meaning: I’ll pass that on.
        - target: Dat duurt iets langer.
          meaning: That takes a little longer.
    order-meat-medium-rare:
      intent: order_meat_medium_rare
      target: Medium rare, graag.
      english: Medium rare, please.
      responses:
        - target: Dus nog rood van binnen?
          meaning: So still red in the middle?
          answers:
            - target: Ja, dat klopt.
              english: Yes, that’s right.
            - target: Iets meer doorbakken, graag.
              english: Cooked a little more, please.
        - target: Dit serveren we alleen doorbakken.
          meaning: We only serve this well done.
  Requests:
    sauce-come-side:
      intent: ask_sauce_on_side
      target: Kan de saus apart?
      english: Can the sauce come on the side?
      responses:
        - target: Ik geef het door.
          meaning: I’ll pass that on.
        - target: Het vlees ligt er al in.
          meaning: The meat’s already in it.
    ask-little-salt:
      intent: ask_little_salt
      target: Met heel weinig zout, alstublieft.
      english: With very little salt, please.
      responses:
        - target: Ik geef het door aan de keuken.
          meaning: I’ll tell the kitchen.
        - target: Het zout zit er helaas al in.
          meaning: It’s already salted, I’m afraid.
    ask-move-chair:
      intent: ask_move_chair
      target: Wilt u deze stoel even weghalen?
      english: Could you take this chair away, please?
      responses:
        - target: Ja, natuurlijk.
          meaning: Yes, of course.
        - target: Aan die tafel heeft u meer ruimte.
          meaning: You’ll have more room at that table.
    ask-dog-water:
      intent: ask_dog_water
      target: Heeft u wat water voor mijn hond?
      english: Could my dog have some water?
      responses:
        - target: Ja, ik haal een bakje.
          meaning: Yes, I’ll get a bowl.
        - target: Bij de deur staat een waterbak.
          meaning: There’s a water bowl by the door.
    order-plain-pasta:
      intent: order_plain_pasta
      target: Alleen pasta of rijst, zonder saus, graag.
      english: Plain pasta or rice, with no sauce, please.
      responses:
        - target: Ja, dat kan.
          meaning: Yes, we can do that.
        - target: Dat hebben we helaas niet.
          meaning: We don’t have either, I’m afraid.
    ask-salad-instead:
      intent: ask_salad_instead
      target: Kan ik een salade krijgen in plaats van het bijgerecht?
      english: Could I have salad instead of the side dish?
      responses:
        - target: Ja, natuurlijk.
          meaning: Yes, of course.
        - target: Ja, tegen een kleine toeslag.
          meaning: Yes, for a small extra charge.
        - target: Nee, helaas niet.
          meaning: No, I’m afraid not.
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
      intent: ask_more_bread
      target: Mogen we nog wat brood?
      english: May we have more bread?
      responses:
        - target: Met boter?
          meaning: With butter?
          answers:
            - target: Ja, graag.
              english: Yes, please.
            - target: Nee, dank u.
              english: No, thank you.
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
      intent: ask_pack_leftovers
      target: Mag ik de rest meenemen?
      english: May I take the rest away?
      responses:
        - target: Ik doe het in een bakje.
          meaning: I’ll put it in a box.
        - target: We hebben geen bakjes.
          meaning: We have no boxes.
    ask-cutlery:
      intent: ask_cutlery
      target: Mag ik een mes en een vork?
      english: Could I have a knife and fork?
      responses:
        - target: Sorry, ik breng ze meteen.
          meaning: Sorry, I’ll bring them straight away.
        - target: Het bestek zit in het bakje op tafel.
          meaning: The cutlery’s in the holder on the table.
    praise-food:
      intent: praise_food
      target: Dat was heerlijk!
      english: That was delicious!
      responses:
        - target: Fijn om te horen.
          meaning: That’s good to hear.
        - target: Wilt u nog koffie?
          meaning: Would you like coffee?
          answers:
            - target: Ja, graag.
              english: Yes, please.
            - target: Nee, dank u.
              english: No, thank you.
    wish-good-meal:
      target: Eet smakelijk!
      english: Enjoy your meal!
      responses:
        - target: Dank u wel!
          meaning: Thank you!
        - target: Smakelijk!
          meaning: Enjoy!
    apologise-for-mess:
      intent: apologise_for_mess
      target: Sorry voor de rommel.
      english: Sorry about the mess.
      responses:
        - target: Geeft niet, dat ruimen we zo op.
          meaning: Don’t worry, we’ll clear it up.
        - target: Ik haal even een doekje.
          meaning: I’ll just get a cloth.
  Problems:
    didn-order:
      intent: report_wrong_order
      target: Dit heb ik niet besteld.
      english: I didn’t order this.
      responses:
        - target: Sorry, verkeerde tafel.
          meaning: Sorry, wrong table.
        - target: Wat had u besteld?
          meaning: What did you order?
          answers:
            - target: '{dish}.'
              english: '{dish}.'
              slots: {dish: dish}
            - target: Ik laat het u zien.
              english: I’ll show you.
    food-much-longer:
      intent: report_food_waiting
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
          answers:
            - target: Ja, graag.
              english: Yes, please.
            - target: Nee, dank u.
              english: No, thank you.
    clean-knife:
      target: Mag ik een schoon mes?
      english: May I have a clean knife?
      responses:
        - target: Natuurlijk, momentje.
          meaning: Of course, one moment.
        - target: Ook een vork?
          meaning: A fork too?
          answers:
            - target: Ja, graag.
              english: Yes, please.
            - target: Nee, dank u.
              english: No, thank you.
    still-missing-dish:
      target: We missen nog één gerecht.
      english: We’re still missing one dish.
      responses:
        - target: Dat komt er nu aan.
          meaning: It’s coming now.
        - target: Welk gerecht was dat?
          meaning: Which dish was that?
          answers:
            - target: '{dish}.'
              english: '{dish}.'
              slots: {dish: food_dish}
            - target: Ik laat het u zien.
              english: I’ll show you.
    report-undercooked:
      intent: report_undercooked
      target: Dit is niet gaar.
      english: This isn’t cooked through.
      responses:
        - target: Excuses, we maken het opnieuw.
          meaning: I’m sorry, we’ll make you a fresh one.
        - target: Wilt u iets anders?
          meaning: Would you like something else?
          answers:
            - target: Ja, graag.
              english: Yes, please.
            - target: Nee, dank u.
              english: No, thank you.
  Paying:
    bill:
      intent: ask_bill
      target: De rekening, alstublieft.
      english: The bill, please.
      responses:
        - target: Ik kom eraan.
          meaning: I’m on my way.
        - target: Alles bij elkaar?
          meaning: All together?
          answers:
            - target: Ja, graag.
              english: Yes, please.
            - target: Nee, apart graag.
              english: No, separately, please.
    pay-separately:
      intent: ask_split_bill
      target: Kunnen we apart betalen?
      english: Can we pay separately?
      responses:
        - target: Ja, wat had u?
          meaning: Yes, what did you have?
          answers:
            - target: '{dish}.'
              english: '{dish}.'
              slots: {dish: dish}
            - target: Ik wijs het aan op de bon.
              english: I’ll point to it on the bill.
        - target: Eén rekening per tafel.
          meaning: One bill per table.
    think-bill-wrong:
      intent: report_bill_error
      target: Volgens mij klopt de rekening niet.
      english: I think the bill is wrong.
      responses:
        - target: U heeft gelijk, ik pas het aan.
          meaning: You’re right, I’ll change it.
        - target: Dat is voor het water.
          meaning: That’s for the water.
    add-tip-card:
      countryCodes: [NL]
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
    ask-service-included:
      intent: ask_service_included
      target: Is de bediening inbegrepen?
      english: Is service included?
      responses:
        - target: Ja, die zit bij de prijs in.
          meaning: Yes, it’s included in the price.
        - target: Ja, een fooi mag, maar hoeft niet.
          meaning: Yes, a tip is welcome but not expected.
