note: >-
  Say “Goedemorgen” or “Hallo” and choose a table unless a sign asks you to wait. A “café” is often a pub. Rounding up is enough of a tip.
countryNotes:
  - countryCodes: [NL]
    text: >-
      Look for “koffie” or “lunchroom”; a “coffeeshop” sells cannabis. Many places take only cards.
  - countryCodes: [BE]
    text: >-
      Look for “koffiehuis” or “tearoom”. A toastie is a “croque”.
sections:
  Arriving:
    take-away:
      speakerRole: staff
      target: Is het voor hier of om mee te nemen?
      english: Is it for here or to take away?
      responses:
        - target: Voor hier, graag.
          meaning: For here, please.
        - target: Om mee te nemen.
          meaning: To take away.
    table-free:
      intent: ask_seat_free
      target: Is dit tafeltje vrij?
      english: Is this table free?
      responses:
        - target: Ja hoor, gaat u maar zitten.
          meaning: Sure, sit down.
        - target: Nee, dat is gereserveerd.
          meaning: No, that one’s reserved.
    terrace-open:
      target: Is het terras open?
      english: Is the terrace open?
      responses:
        - target: Ja, ik kom zo bij u.
          meaning: Yes, I’ll be right with you.
        - target: Niet met dit weer.
          meaning: Not in this weather.
    order-counter:
      intent: ask_order_at_counter
      target: Moet ik aan de bar bestellen?
      english: Do I order at the counter?
      responses:
        - target: Nee hoor, we komen bij u aan tafel.
          meaning: No, we’ll come to your table.
        - target: U kunt de code op tafel scannen.
          meaning: You can scan the code on the table.
    just-drink:
      target: Kunnen we ook alleen iets drinken?
      english: Can we just have a drink?
      responses:
        - target: Prima, kies maar een plek.
          meaning: Fine, pick a spot.
        - target: Tijdens de lunch alleen buiten.
          meaning: During lunch, only outside.
    dog-come:
      target: Mag de hond mee naar binnen?
      english: Can the dog come in?
      responses:
        - target: Ja, aan de lijn.
          meaning: Yes, on a lead.
        - target: Liever niet, we hebben een kat.
          meaning: Better not, we have a cat.
    where-pushchair-go:
      target: Waar kan de kinderwagen staan?
      english: Where can the pushchair go?
      responses:
        - target: Daar in de hoek.
          meaning: There in the corner.
        - target: Kunt u hem inklappen?
          meaning: Can you fold it?
          answers:
            - target: Ja.
              english: Yes.
            - target: Nee, de baby slaapt.
              english: No, the baby’s asleep.
    order-takeaway:
      intent: order_takeaway
      target: Om mee te nemen, graag.
      english: To take away, please.
      responses:
        - target: Wilt u er een deksel op?
          meaning: Would you like a lid on it?
          answers:
            - target: Ja, graag.
              english: Yes, please.
            - target: Nee, dank u.
              english: No, thank you.
        - target: De beker kost iets extra.
          meaning: The cup costs a little extra.
    order-for-here:
      intent: order_for_here
      target: Voor hier, graag.
      english: For here, please.
      responses:
        - target: Ik kom het zo brengen.
          meaning: I’ll bring it over shortly.
        - target: Er is alleen buiten nog plek.
          meaning: There’s only room outside now.
  Coffee:
    what:
      speakerRole: staff
      target: Zegt u het maar.
      english: What can I get you?
      responses:
        - target: Twee koffie, alstublieft.
          meaning: Two coffees, please.
        - target: Ik kijk nog even.
          meaning: I’m still looking.
    order-espresso:
      intent: order_espresso
      target: Een espresso, alstublieft.
      english: An espresso, please.
      responses:
        - target: Enkel of dubbel?
          meaning: Single or double?
          answers:
            - target: Enkel, graag.
              english: Single, please.
            - target: Dubbel, graag.
              english: Double, please.
        - target: Komt eraan.
          meaning: Coming up.
    milky-coffee:
      intent: order_milky_coffee
      target: Een koffie verkeerd, alstublieft.
      english: A milky coffee, please.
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
    black-coffee:
      target: Voor mij een zwarte koffie.
      english: A black coffee for me.
      responses:
        - target: Suiker erbij?
          meaning: Sugar with it?
          answers:
            - target: Ja, graag.
              english: Yes, please.
            - target: Nee, dank u.
              english: No, thank you.
        - target: Gewoon of een espresso?
          meaning: Regular or an espresso?
          answers:
            - target: Gewoon, graag.
              english: Regular, please.
            - target: Een espresso, graag.
              english: An espresso, please.
    order-black-coffee:
      intent: order_black_coffee
      target: Een grote zwarte koffie, graag.
      english: A large black coffee, please.
      responses:
        - target: Komt eraan.
          meaning: Coming up.
        - target: We hebben maar één maat.
          meaning: We only have one size.
    cappuccino-oat-milk:
      target: Mag ik een cappuccino met havermelk?
      english: May I have a cappuccino with oat milk?
      responses:
        - target: Dat is vijftig cent extra.
          meaning: That’s fifty cents extra.
        - target: De havermelk is op.
          meaning: We’re out of oat milk.
    decaf:
      intent: ask_decaf
      target: Heeft u koffie zonder cafeïne?
      english: Do you have decaf?
      responses:
        - target: Ja, ook als cappuccino.
          meaning: Yes, as a cappuccino too.
        - target: Nee, wel rooibos.
          meaning: No, but we have rooibos.
    make-iced-coffee:
      intent: ask_iced_coffee
      target: Maakt u ook ijskoffie?
      english: Do you make iced coffee?
      responses:
        - target: Ja, met of zonder siroop?
          meaning: Yes, with or without syrup?
          answers:
            - target: Met siroop, graag.
              english: With syrup, please.
            - target: Zonder siroop, graag.
              english: Without syrup, please.
        - target: Alleen in de zomer.
          meaning: Only in summer.
    ask-oat-milk:
      intent: ask_oat_milk
      target: Heeft u havermelk?
      english: Do you have oat milk?
      responses:
        - target: Ja, tegen een kleine toeslag.
          meaning: Yes, for a small extra charge.
        - target: Nee, alleen sojamelk.
          meaning: No, only soya milk.
  Drinks:
    fresh-mint-tea:
      target: Een verse muntthee, graag.
      english: A fresh mint tea, please.
      responses:
        - target: Met honing?
          meaning: With honey?
          answers:
            - target: Ja, graag.
              english: Yes, please.
            - target: Nee, dank u.
              english: No, thank you.
        - target: We hebben alleen zakjes.
          meaning: We only have tea bags.
    cold-milk-tea:
      target: Mag ik wat koude melk bij de thee?
      english: May I have some cold milk with the tea?
      responses:
        - target: Ik breng een kannetje.
          meaning: I’ll bring a little jug.
        - target: Is koffiemelk ook goed?
          meaning: Is evaporated milk all right?
          answers:
            - target: Ja, dat is goed.
              english: Yes, that’s fine.
            - target: Liever gewone melk.
              english: I’d prefer ordinary milk.
    hot-chocolate:
      target: Een warme chocolademelk, alstublieft.
      english: A hot chocolate, please.
      responses:
        - target: Wilt u er slagroom op?
          meaning: Would you like whipped cream on it?
          answers:
            - target: Ja, graag.
              english: Yes, please.
            - target: Nee, dank u.
              english: No, thank you.
        - target: Melk of puur?
          meaning: Milk or dark?
          answers:
            - target: Melk, graag.
              english: Milk, please.
            - target: Puur, graag.
              english: Dark, please.
    orange-juice-fresh:
      target: Is het sinaasappelsap vers?
      english: Is the orange juice fresh?
      responses:
        - target: Ja, net geperst.
          meaning: Yes, just squeezed.
        - target: Nee, uit een flesje.
          meaning: No, from a bottle.
    glass-tap-water:
      target: Mag ik er een glas kraanwater bij?
      english: May I have a glass of tap water with it?
      responses:
        - target: Pak maar, daar staat een kan.
          meaning: Help yourself, there’s a jug there.
        - target: We hebben alleen water uit de fles.
          meaning: We only have bottled water.
    put-own-cup:
      target: Kan het in mijn eigen beker?
      english: Can you put it in my own cup?
      responses:
        - target: Geef maar, dat scheelt ook geld.
          meaning: Hand it over, it’s cheaper too.
        - target: Die past niet onder de machine.
          meaning: That won’t fit under the machine.
    order-tea:
      intent: order_tea
      target: Een thee, alstublieft.
      english: A tea, please.
      responses:
        - target: U mag zelf een smaak uitkiezen.
          meaning: Choose whichever kind you like.
        - target: Zwarte of groene?
          meaning: Black or green?
          answers:
            - target: Zwarte, graag.
              english: Black, please.
            - target: Groene, graag.
              english: Green, please.
    order-orange-juice:
      intent: order_orange_juice
      target: Een sinaasappelsap, graag.
      english: An orange juice, please.
      responses:
        - target: Groot of klein?
          meaning: Large or small?
          answers:
            - target: Groot, graag.
              english: Large, please.
            - target: Klein, graag.
              english: Small, please.
        - target: Dat is helaas op.
          meaning: We’ve run out, I’m afraid.
  Food:
    something-sweet:
      speakerRole: staff
      target: Wilt u er iets lekkers bij?
      english: Would you like something sweet with it?
      responses:
        - target: Wat heeft u voor taart?
          meaning: What cakes do you have?
        - target: Nee, alleen koffie.
          meaning: No, just coffee.
    slice-apple-pie:
      target: Een stuk appeltaart, graag.
      english: A slice of apple pie, please.
      responses:
        - target: Warm of koud?
          meaning: Warm or cold?
          answers:
            - target: Warm, graag.
              english: Warm, please.
            - target: Koud, graag.
              english: Cold, please.
        - target: Die zit nog in de oven.
          meaning: It’s still in the oven.
    whipped-cream:
      speakerRole: staff
      target: Met slagroom?
      english: With whipped cream?
      responses:
        - target: Ja, lekker.
          meaning: Yes, lovely.
        - target: Doe maar zonder.
          meaning: Without, please.
    still-breakfast:
      target: Kan ik nog ontbijten?
      english: Can I still get breakfast?
      responses:
        - target: Tot half twaalf.
          meaning: Until half past eleven.
        - target: We zijn al met de lunch begonnen.
          meaning: We’ve already started lunch.
    cheese-toastie:
      countryCodes: [NL]
      target: Een tosti met kaas, alstublieft.
      english: A cheese toastie, please.
      responses:
        - target: Ketchup erbij?
          meaning: Ketchup with it?
          answers:
            - target: Ja, graag.
              english: Yes, please.
            - target: Nee, dank u.
              english: No, thank you.
        - target: Wit of bruin brood?
          meaning: White or brown bread?
          answers:
            - target: Wit, graag.
              english: White, please.
            - target: Bruin, graag.
              english: Brown, please.
    what-uitsmijter:
      target: Wat is een uitsmijter?
      english: What is an uitsmijter?
      responses:
        - target: Gebakken eieren op brood.
          meaning: Fried eggs on bread.
        - target: Drie eieren met ham en kaas.
          meaning: Three eggs with ham and cheese.
    what-soup-day:
      target: Wat is de soep van de dag?
      english: What’s the soup of the day?
      responses:
        - target: Tomatensoep met balletjes.
          meaning: Tomato soup with meatballs.
        - target: Erwtensoep met worst.
          meaning: Pea soup with sausage.
    two-croquettes-bread:
      countryCodes: [NL]
      target: Twee kroketten met brood, graag.
      english: Two croquettes with bread, please.
      responses:
        - target: Met mosterd?
          meaning: With mustard?
          answers:
            - target: Ja, graag.
              english: Yes, please.
            - target: Nee, dank u.
              english: No, thank you.
        - target: Dat duurt tien minuten.
          meaning: That takes ten minutes.
    two-forks:
      target: Mogen we er twee vorkjes bij?
      english: May we have two forks with it?
      responses:
        - target: Ik leg ze erbij.
          meaning: I’ll add them.
        - target: Het bestek staat achter u.
          meaning: The cutlery’s behind you.
    cheese-toastie-flanders:
      countryCodes: [BE]
      target: Een croque met kaas, alstublieft.
      english: A cheese toastie, please.
      responses:
        - target: Zonder hesp dus?
          meaning: So without ham?
          answers:
            - target: Ja, dat klopt.
              english: Yes, that’s right.
            - target: Doe er toch maar hesp bij.
              english: Actually, I’ll have ham too.
        - target: De keuken is al dicht.
          meaning: The kitchen’s already closed.
    order-ice-cream:
      intent: order_ice_cream
      target: Een hoorntje met twee bolletjes, graag.
      english: Two scoops in a cone, please.
      responses:
        - target: Welke smaken?
          meaning: Which flavours?
          answers:
            - target: Vanille en chocolade.
              english: Vanilla and chocolate.
            - target: Deze en die.
              english: This one and that one.
        - target: Met slagroom?
          meaning: With whipped cream?
          answers:
            - target: Ja, graag.
              english: Yes, please.
            - target: Nee, dank u.
              english: No, thank you.
  At the table:
    what-wifi-password:
      intent: ask_wifi_password
      target: Wat is het wachtwoord van de wifi?
      english: What’s the wifi password?
      responses:
        - target: Het staat op de bon.
          meaning: It’s on the receipt.
        - target: We hebben geen wifi.
          meaning: We have no wifi.
    work-laptop:
      target: Mag ik hier op mijn laptop werken?
      english: May I work on my laptop here?
      responses:
        - target: Aan de grote tafel wel.
          meaning: At the big table, yes.
        - target: Niet in het weekend.
          meaning: Not at the weekend.
    socket-anywhere:
      target: Is er ergens een stopcontact?
      english: Is there a socket anywhere?
      responses:
        - target: Onder de bank.
          meaning: Under the bench.
        - target: Alleen achter de bar.
          meaning: Only behind the counter.
    another-drink:
      speakerRole: staff
      target: Wilt u nog iets drinken?
      english: Would you like another drink?
      responses:
        - target: Nog een kopje, graag.
          meaning: Another cup, please.
        - target: Nee, we gaan zo.
          meaning: No, we’re leaving shortly.
    move-inside:
      target: Mogen we binnen gaan zitten?
      english: May we move inside?
      responses:
        - target: Ja, neem uw kopje maar mee.
          meaning: Yes, take your cup with you.
        - target: Binnen zit het vol.
          meaning: It’s full inside.
    ask-charge-phone:
      intent: ask_charge_phone
      target: Mag ik hier mijn telefoon opladen?
      english: May I charge my phone here?
      responses:
        - target: Ja, naast u zit een stopcontact.
          meaning: Yes, there’s a socket next to you.
        - target: Geef maar, ik leg hem achter de bar.
          meaning: Pass it here, I’ll put it behind the counter.
    ask-warm-baby-bottle:
      intent: ask_warm_baby_bottle
      target: Kunt u het flesje van mijn baby opwarmen?
      english: Could you warm up my baby’s bottle?
      responses:
        - target: Ja, natuurlijk.
          meaning: Yes, of course.
        - target: Ik breng een kan heet water.
          meaning: I’ll bring a jug of hot water.
  Problems:
    coffee-cold:
      target: Mijn koffie is koud.
      english: My coffee is cold.
      responses:
        - target: Sorry, ik maak even een nieuwe.
          meaning: Sorry, I’ll make a fresh one.
        - target: Wilt u hem extra heet?
          meaning: Do you want it extra hot?
          answers:
            - target: Ja, graag.
              english: Yes, please.
            - target: Nee, dank u.
              english: No, thank you.
    ordered-tea:
      target: Ik had thee besteld.
      english: I ordered tea.
      responses:
        - target: Sorry, mijn fout.
          meaning: Sorry, my mistake.
        - target: Welke smaak was het?
          meaning: Which kind was it?
          answers:
            - target: Zwarte thee.
              english: Black tea.
            - target: Groene thee.
              english: Green tea.
    spilt-something-cloth:
      target: Ik heb gemorst, heeft u een doekje?
      english: I’ve spilt something. Do you have a cloth?
      responses:
        - target: Laat maar, ik doe het wel.
          meaning: Leave it, I’ll do it.
        - target: Hier zijn wat servetten.
          meaning: Here are some napkins.
  Paying:
    pay:
      target: Mag ik afrekenen?
      english: May I pay?
      responses:
        - target: Dat kan bij de kassa.
          meaning: You can do that at the till.
        - target: Waar zat u?
          meaning: Where were you sitting?
          answers:
            - target: Aan die tafel daar.
              english: At that table there.
            - target: Op het terras.
              english: On the terrace.
    card-cash:
      speakerRole: staff
      countryCodes: [NL]
      target: Pinnen of contant?
      english: Card or cash?
      responses:
        - target: Pinnen, graag.
          meaning: By card, please.
        - target: Ik betaal contant.
          meaning: I’ll pay cash.
    take-cash:
      target: Neemt u contant geld aan?
      english: Do you take cash?
      responses:
        - countryCodes: [BE]
          target: Nee, alleen met de kaart.
          meaning: No, cards only.
        - target: Ja, liefst gepast.
          meaning: Yes, ideally the exact amount.
        - countryCodes: [NL]
          target: Nee, u kunt alleen pinnen.
          meaning: No, it’s card only.
    make-ten:
      target: Maak er maar tien van.
      english: Make it ten.
      responses:
        - target: Dank u, fijne dag!
          meaning: Thank you, have a nice day!
        - target: Wat aardig, bedankt.
          meaning: That’s kind, thanks.
    where-leave-empty:
      target: Waar laat ik de lege kopjes?
      english: Where do I leave the empty cups?
      responses:
        - target: Laat maar staan.
          meaning: Just leave them.
        - target: Op de kar bij de deur.
          meaning: On the trolley by the door.
    ask-amount-owed:
      intent: ask_amount_owed
      target: Hoeveel moet ik u betalen?
      english: How much do I owe you?
      responses:
        - target: Zeven euro tachtig.
          meaning: Seven euros eighty.
        - target: Ik haal even de bon.
          meaning: I’ll just get the bill.
    card-cash-flanders:
      speakerRole: staff
      countryCodes: [BE]
      target: Met de kaart of cash?
      english: Card or cash?
      responses:
        - target: Met de kaart.
          meaning: By card.
        - target: Cash, graag.
          meaning: Cash, please.
