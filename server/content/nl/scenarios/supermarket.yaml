note: >-
  Stop a shelf-stacker with “Mag ik iets vragen?” and pack your own bags at the till. Many tills are card-only and a few shops refuse credit
  cards.
countryNotes:
  - countryCodes: [NL]
    text: >-
      Plastic bottles, cans and beer bottles carry a deposit, refunded by a machine in the shop. Spirits are sold separately, at the
      “slijterij”.
  - countryCodes: [BE]
    text: >-
      Many glass bottles carry a deposit, marked “leeggoed” on the receipt.
sections:
  Coming in:
    where-baskets:
      target: Waar staan de mandjes?
      english: Where are the baskets?
      responses:
        - target: Bij het hekje.
          meaning: By the gate.
        - target: Neem deze maar.
          meaning: Take this one.
    token-trolley:
      target: Heeft u een muntje voor de kar?
      english: Do you have a token for the trolley?
      responses:
        - target: Bij de balie krijgt u er één.
          meaning: You can get one at the desk.
        - target: Ze zitten niet vast.
          meaning: They aren’t locked.
    where-return-empty:
      target: Waar lever ik lege flessen in?
      english: Where do I return empty bottles?
      responses:
        - target: Achter in de winkel.
          meaning: At the back of the shop.
        - target: De automaat is vol.
          meaning: The machine is full.
    open-holiday:
      target: Bent u op feestdagen open?
      english: Are you open on public holidays?
      responses:
        - target: Ja, vanaf twaalf uur.
          meaning: Yes, from twelve.
        - target: Nee, dan zijn we dicht.
          meaning: No, we’re closed then.
    find-what-need:
      speakerRole: staff
      target: Kunt u het vinden?
      english: Can you find what you need?
      responses:
        - target: Ja, het lukt.
          meaning: Yes, I’m managing.
        - target: Nee, ik zoek dit.
          meaning: No, I’m looking for this.
    ask-find-food:
      intent: ask_find_food
      target: Waar vind ik {food}?
      english: Where can I find {food}?
      slots: {food: grocery}
      responses:
        - target: Ik loop even mee.
          meaning: I’ll show you.
        - target: Dat verkopen we niet.
          meaning: We don’t sell that.
  Finding things:
    where-milk:
      target: Waar staat de melk?
      english: Where’s the milk?
      responses:
        - target: In de koeling, rechts.
          meaning: In the chiller, on the right.
        - target: Verse of houdbare?
          meaning: Fresh or long-life?
          answers:
            - target: Verse, graag.
              english: Fresh, please.
            - target: Houdbare, graag.
              english: Long-life, please.
    ordinary-milk-buttermilk:
      target: Is dit gewone melk of karnemelk?
      english: Is this ordinary milk or buttermilk?
      responses:
        - target: Dat is karnemelk, die is zuur.
          meaning: That’s buttermilk, which is sour.
        - target: Dat is halfvolle melk.
          meaning: That’s semi-skimmed milk.
    find-eggs:
      target: Ik kan de eieren niet vinden.
      english: I can’t find the eggs.
      responses:
        - target: Ze staan niet in de koeling.
          meaning: They’re not in the chiller.
        - target: Ik loop even mee.
          meaning: I’ll show you.
    which-aisle-chocolate:
      target: In welk pad staat de hagelslag?
      english: Which aisle has the chocolate sprinkles?
      responses:
        - target: Pad vier, bij de jam.
          meaning: Aisle four, by the jam.
        - target: Tegenover het brood.
          meaning: Opposite the bread.
    which-liquorice-isn:
      target: Welke drop is niet zout?
      english: Which liquorice isn’t salty?
      responses:
        - target: Die waar zoet op staat.
          meaning: The ones marked “zoet”.
        - target: Probeer die met honing.
          meaning: Try the honey ones.
    sliced-cheese:
      target: Heeft u kaas in plakjes?
      english: Do you have sliced cheese?
      responses:
        - target: Jong of belegen?
          meaning: Mild or mature?
          answers:
            - target: Jong, graag.
              english: Mild, please.
            - target: Belegen, graag.
              english: Mature, please.
        - target: Naast het vlees.
          meaning: Next to the meat.
    water-still:
      intent: ask_water_still
      target: Is dit water zonder prik?
      english: Is this water still?
      responses:
        - target: Ja, zonder koolzuur.
          meaning: Yes, uncarbonated.
        - target: Nee, neem de blauwe.
          meaning: No, take the blue one.
    sell-spirits:
      countryCodes: [NL]
      target: Verkoopt u sterke drank?
      english: Do you sell spirits?
      responses:
        - target: Daarvoor moet u naar de slijter.
          meaning: You need the off-licence for that.
        - target: Alleen bier en wijn.
          meaning: Only beer and wine.
    ready-meals:
      target: Heeft u kant-en-klare maaltijden?
      english: Do you have ready meals?
      responses:
        - target: Ja, voor de magnetron.
          meaning: Yes, for the microwave.
        - target: Alleen nog salades.
          meaning: Only salads now.
    organic-vegetables-too:
      target: Is er ook biologische groente?
      english: Are there organic vegetables too?
      responses:
        - target: Ja, die met het groene label.
          meaning: Yes, the ones with the green label.
        - target: Vandaag hebben we niet veel.
          meaning: We don’t have many today.
    more-these:
      target: Heeft u hier nog meer van?
      english: Do you have any more of these?
      responses:
        - target: Ik kijk in het magazijn.
          meaning: I’ll look in the stockroom.
        - target: Morgen komt het weer binnen.
          meaning: There’ll be more in tomorrow.
    reach:
      intent: ask_reach_shelf
      target: Kunt u dat voor me pakken?
      english: Can you reach that for me?
      responses:
        - target: Deze hier?
          meaning: This one here?
          answers:
            - target: Ja, die.
              english: Yes, that one.
            - target: Nee, die ernaast.
              english: No, the one next to it.
        - target: Ik haal een trapje.
          meaning: I’ll get a stepladder.
  Household and baby:
    ask-baby-products:
      intent: ask_baby_products
      target: Waar liggen de luiers en de babyvoeding?
      english: Where are the nappies and baby food?
      responses:
        - target: In het laatste gangpad.
          meaning: In the last aisle.
        - target: Flesvoeding krijgt u bij de balie.
          meaning: Formula is kept at the service desk.
    where-nappies:
      target: Waar liggen de luiers?
      english: Where are the nappies?
      responses:
        - target: Bij de babyvoeding.
          meaning: By the baby food.
        - target: Welke maat zoekt u?
          meaning: Which size are you after?
          answers:
            - target: Maat {size}.
              english: Size {size}.
              slots: {size: nappy_size}
            - target: Dat weet ik niet.
              english: I don’t know.
    looking-toothpaste:
      target: Ik zoek tandpasta.
      english: I’m looking for toothpaste.
      responses:
        - target: Laatste pad, onderaan.
          meaning: Last aisle, at the bottom.
        - target: Vlak voor de kassa.
          meaning: Just before the till.
    sell-stamps:
      target: Verkoopt u postzegels?
      english: Do you sell stamps?
      responses:
        - target: Voor het buitenland?
          meaning: To send abroad?
          answers:
            - target: Ja.
              english: Yes.
            - target: Nee.
              english: No.
        - target: Vraag het bij de balie.
          meaning: Ask at the desk.
    ask-batteries:
      intent: ask_batteries
      target: Heeft u zulke batterijen?
      english: Do you have batteries like this one?
      responses:
        - target: Ja, ze hangen bij de kassa.
          meaning: Yes, they’re by the till.
        - target: Nee, dit type hebben we niet.
          meaning: No, we don’t have that type.
  Labels and prices:
    weigh-fruit-myself:
      intent: ask_weigh_produce
      target: Moet ik het fruit zelf wegen?
      english: Do I weigh the fruit myself?
      responses:
        - target: Ja, en plak de sticker erop.
          meaning: Yes, and put the sticker on.
        - target: Dat gebeurt bij de kassa.
          meaning: That’s done at the till.
    when-need-using:
      intent: ask_use_by_date
      target: Tot wanneer is dit houdbaar?
      english: When does this need using by?
      responses:
        - target: Tot en met vrijdag.
          meaning: Up to and including Friday.
        - target: De datum staat op de dop.
          meaning: The date’s on the cap.
    offer:
      target: Is dit in de aanbieding?
      english: Is this on offer?
      responses:
        - target: Ja, de tweede is gratis.
          meaning: Yes, the second is free.
        - target: Alleen met een klantenkaart.
          meaning: Only with a loyalty card.
    price-per-kilo:
      target: Is de prijs per kilo?
      english: Is the price per kilo?
      responses:
        - target: Nee, per stuk.
          meaning: No, each.
        - target: Per honderd gram.
          meaning: Per hundred grams.
    what-sticker-mean:
      target: Wat betekent deze sticker?
      english: What does this sticker mean?
      responses:
        - target: Dat is korting, het is bijna over de datum.
          meaning: Reduced, it’s nearly out of date.
        - target: Dat het nieuw is.
          meaning: That it’s new.
    still-need-baking:
      target: Moet dit nog in de oven?
      english: Does this still need baking?
      responses:
        - target: Ja, tien minuten.
          meaning: Yes, ten minutes.
        - target: Nee, u kunt het zo eten.
          meaning: No, you can eat it as it is.
    order-deli-weight:
      intent: order_deli_weight
      target: '{weight} {food}, graag.'
      english: '{weight} of {food}, please.'
      slots: {weight: weight=200, food: deli_food}
      responses:
        - target: Mag het iets meer zijn?
          meaning: Is it all right if it’s a little over?
          answers:
            - target: Ja, dat is goed.
              english: Yes, that’s fine.
            - target: Nee, liever iets minder.
              english: No, a little less, please.
        - target: Dat hebben we alleen voorverpakt.
          meaning: We only have that pre-packed.
  At the till:
    pay-cash-till:
      target: Kan ik bij deze kassa contant betalen?
      english: Can I pay cash at this till?
      responses:
        - target: Nee, alleen bij kassa één.
          meaning: No, only at till one.
        - target: Ja, kom maar.
          meaning: Yes, come on over.
    loyalty-card:
      speakerRole: staff
      countryCodes: [NL]
      target: Heeft u een bonuskaart?
      english: Do you have a loyalty card?
      responses:
        - target: Nee, kan ik er één krijgen?
          meaning: No, can I get one?
        - target: Ja, op mijn telefoon.
          meaning: Yes, on my phone.
    collect-saving-stamps:
      speakerRole: staff
      target: Spaart u zegels?
      english: Do you collect saving stamps?
      responses:
        - target: Nee, bedankt.
          meaning: No, thanks.
        - target: Geef ze maar aan de volgende.
          meaning: Give them to the next person.
    eighteen-over:
      speakerRole: staff
      target: Bent u achttien of ouder?
      english: Are you eighteen or over?
      responses:
        - target: Ja, hier is mijn rijbewijs.
          meaning: Yes, here’s my driving licence.
        - target: Ik heb geen legitimatie bij me.
          meaning: I have no ID on me.
    carrier-bag:
      intent: ask_carrier_bag
      target: Mag ik een plastic tas?
      english: May I have a carrier bag?
      responses:
        - target: Die kost dertig cent.
          meaning: That’s thirty cents.
        - target: We hebben alleen papier.
          meaning: We only have paper.
    bottle-deposit-slip:
      target: Ik heb nog een statiegeldbon.
      english: I have a bottle deposit slip too.
      responses:
        - target: Die trek ik eraf.
          meaning: I’ll take that off.
        - target: Die is van een andere winkel.
          meaning: That’s from another shop.
    want-receipt:
      speakerRole: staff
      target: Bonnetje mee?
      english: Want the receipt?
      responses:
        - target: Ja, doe maar.
          meaning: Yes, please.
        - target: Nee, dat hoeft niet.
          meaning: No, there’s no need.
    don-want-after:
      target: Dit wil ik toch niet.
      english: I don’t want this after all.
      responses:
        - target: Ik haal het eraf.
          meaning: I’ll take it off.
        - target: Leg het hier maar neer.
          meaning: Just put it down here.
    ask-till-open:
      intent: ask_till_open
      target: Is deze kassa open?
      english: Is this till open?
      responses:
        - target: Ja, komt u maar.
          meaning: Yes, come on over.
        - target: Nee, ik ga sluiten.
          meaning: No, I’m closing.
    decline-carrier-bag:
      intent: decline_carrier_bag
      target: Ik heb geen tasje nodig.
      english: I don’t need a bag.
      responses:
        - target: Prima.
          meaning: Fine.
        - target: Wilt u de bon?
          meaning: Would you like the receipt?
          answers:
            - target: Ja, graag.
              english: Yes, please.
            - target: Nee, dank u.
              english: No, thank you.
    loyalty-card-flanders:
      speakerRole: staff
      countryCodes: [BE]
      target: Heeft u een klantenkaart?
      english: Do you have a loyalty card?
      responses:
        - target: Nee.
          meaning: No.
        - target: Ja, op mijn telefoon.
          meaning: Yes, on my phone.
  Self-checkout:
    how-self-checkout:
      target: Hoe werkt de zelfscan?
      english: How does the self-checkout work?
      responses:
        - target: Scannen en dan op betalen drukken.
          meaning: Scan, then press “betalen”.
        - target: Ik zet hem even op Engels.
          meaning: I’ll switch it to English.
    ask-self-checkout-help:
      intent: ask_self_checkout_help
      target: Kunt u me helpen met de zelfscankassa?
      english: Could you help me with the self-checkout?
      responses:
        - target: Ik kom eraan.
          meaning: I’m on my way.
        - target: Deze is kapot, neem die ernaast.
          meaning: This one’s broken, use the next one.
    just-doing-spot:
      speakerRole: staff
      target: Ik doe even een steekproef.
      english: I’m just doing a spot check.
      responses:
        - target: Ga uw gang.
          meaning: Go ahead.
        - target: Moet alles uit de tas?
          meaning: Does everything need to come out?
    scanned-twice:
      target: Ik heb dit twee keer gescand.
      english: I scanned this twice.
      responses:
        - target: Ik verwijder er één.
          meaning: I’ll remove one.
        - target: Heeft u al afgerekend?
          meaning: Have you already paid?
          answers:
            - target: Ja.
              english: Yes.
            - target: Nog niet.
              english: Not yet.
    how-exit-gate:
      target: Hoe gaat het hekje open?
      english: How does the exit gate open?
      responses:
        - target: Scan uw bon.
          meaning: Scan your receipt.
        - target: Ik doe het voor u open.
          meaning: I’ll open it for you.
  Problems:
    shelf-showed-different:
      intent: report_wrong_price
      target: Op het schap stond een andere prijs.
      english: The shelf showed a different price.
      responses:
        - target: Ik laat het nakijken.
          meaning: I’ll have it checked.
        - target: Die actie is voorbij.
          meaning: That offer has ended.
    card-doesn-work:
      target: Mijn kaart werkt hier niet.
      english: My card doesn’t work here.
      responses:
        - target: Steek hem er eens in.
          meaning: Try inserting it.
        - target: Buiten zit een geldautomaat.
          meaning: There’s a cash machine outside.
    change-right:
      target: Klopt het wisselgeld wel?
      english: Is the change right?
      responses:
        - target: We ronden af op vijf cent.
          meaning: We round to five cents.
        - target: Sorry, u krijgt nog een euro.
          meaning: Sorry, I owe you another euro.
