note: >-
  Greet the stallholder, wait your turn and let them pick the produce. Food prices are not haggled over, though antiques are.
countryNotes:
  - countryCodes: [NL]
    text: >-
      An “ons” is 100 grams and a “pond” is 500.
  - countryCodes: [BE]
    text: >-
      Ask in grams and kilos: “ons” and “pond” are rarely used.
sections:
  Looking round:
    who-help:
      speakerRole: staff
      target: Wie mag ik helpen?
      english: Who can I help?
      responses:
        - target: Mij, graag.
          meaning: Me, please.
        - target: Ik kijk eerst even.
          meaning: I’ll look first.
    how-late-market:
      answerInput: time
      target: Tot hoe laat is de markt open?
      english: How late is the market on?
      responses:
        - target: Tot een uur of vier.
          meaning: Until about four.
        - target: We zijn al aan het inpakken.
          meaning: We’re already packing up.
    every-week:
      target: Staat u hier elke week?
      english: Are you here every week?
      responses:
        - target: Ja, weer of geen weer.
          meaning: Yes, come rain or shine.
        - target: Alleen in het seizoen.
          meaning: Only in season.
    choose-own:
      intent: ask_pick_own
      target: Mag ik zelf uitzoeken?
      english: May I choose my own?
      responses:
        - target: Hier is een zak.
          meaning: Here’s a bag.
        - target: Wijs maar aan, ik pak het.
          meaning: Just point, I’ll get it.
    ask-what-is-this:
      intent: ask_what_is_this
      target: Hoe heet dit?
      english: What’s this called?
      responses:
        - target: Het staat op het bordje.
          meaning: It’s on the sign.
        - target: Ik schrijf het voor u op.
          meaning: I’ll write it down for you.
    ask-in-season:
      intent: ask_in_season
      target: Wat zijn nu de seizoensproducten?
      english: What’s in season now?
      responses:
        - target: Alles wat hier vooraan ligt.
          meaning: Everything here at the front.
        - target: Deze zijn nu op hun best.
          meaning: These are at their best now.
    ask-taste:
      intent: ask_taste
      target: Mag ik even proeven?
      english: May I have a taste?
      responses:
        - target: Ja hoor, pak maar.
          meaning: Sure, help yourself.
        - target: Dat kan helaas niet.
          meaning: I’m afraid not.
    ask-price-per-kilo:
      intent: ask_price_per_kilo
      target: Wat kost een kilo?
      english: How much is a kilo?
      responses:
        - target: Vier euro.
          meaning: Four euros.
        - target: Deze gaan per stuk.
          meaning: These are sold individually.
    ask-ripe:
      intent: ask_ripe
      target: Zijn ze rijp?
      english: Are they ripe?
      responses:
        - target: Ja, u kunt ze vandaag eten.
          meaning: Yes, you can eat them today.
        - target: Laat ze nog twee dagen liggen.
          meaning: Leave them another two days.
    ask-local-produce:
      intent: ask_local_produce
      target: Komt het uit de streek?
      english: Is it from around here?
      responses:
        - target: Ja, van een boer hier vlakbij.
          meaning: Yes, from a farmer close by.
        - target: Nee, uit het buitenland.
          meaning: No, it’s imported.
    ask-handmade:
      intent: ask_handmade
      target: Is het met de hand gemaakt?
      english: Is it handmade?
      responses:
        - target: Ja, ik maak alles zelf.
          meaning: Yes, I make everything myself.
        - target: Nee, het komt uit een fabriek.
          meaning: No, it’s from a factory.
  Buying:
    half-kilo-strawberries:
      countryCodes: [NL]
      target: Een pond aardbeien, graag.
      english: Half a kilo of strawberries, please.
      responses:
        - target: Twee bakjes voor vijf euro.
          meaning: Two punnets for five euros.
        - target: Voor vandaag? Dan neem ik rijpe.
          meaning: For today? Then I’ll pick ripe ones.
          answers:
            - target: Ja, voor vandaag.
              english: Yes, for today.
            - target: Voor {day}, graag.
              english: For {day}, please.
              slots: {day: day=tomorrow}
    these-apples-netherlands:
      countryCodes: [NL]
      target: Komen deze appels uit Nederland?
      english: Are these apples from the Netherlands?
      responses:
        - target: Ja, van Hollandse bodem.
          meaning: Yes, Dutch-grown.
        - target: Nee, uit België.
          meaning: No, from Belgium.
    little-over-all:
      speakerRole: staff
      target: Mag het ietsje meer zijn?
      english: Is it all right if it’s a little over?
      responses:
        - target: Ja, dat is goed.
          meaning: Yes, that’s fine.
        - target: Liever iets minder.
          meaning: A bit less, please.
    how-much-bunch:
      answerInput: price
      target: Wat kost een bos tulpen?
      english: How much is a bunch of tulips?
      responses:
        - target: Zes euro, twee voor tien.
          meaning: Six euros, two for ten.
        - target: Is het een cadeautje?
          meaning: Is it a present?
          answers:
            - target: Ja.
              english: Yes.
            - target: Nee, voor mezelf.
              english: No, it’s for me.
    try:
      target: Mag ik dit passen?
      english: May I try this on?
      responses:
        - target: Achter het gordijn.
          meaning: Behind the curtain.
        - target: Alleen over uw kleren.
          meaning: Only over your clothes.
    what-asking:
      answerInput: price
      target: Wat vraagt u hiervoor?
      english: What are you asking for this?
      responses:
        - target: Een tientje.
          meaning: Ten euros.
        - target: Doe maar een bod.
          meaning: Make me an offer.
    buy-by-weight:
      intent: buy_by_weight
      target: '{weight} {food}, alstublieft.'
      english: '{weight} of {food}, please.'
      slots: {weight: weight, food: produce}
      responses:
        - target: Anders nog iets?
          meaning: Anything else?
          answers:
            - target: Nee, dat was het.
              english: No, that’s all.
            - target: Ja, dit ook nog.
              english: Yes, this as well.
        - target: Zo veel heb ik niet meer.
          meaning: I don’t have that much left.
    buy-by-count:
      intent: buy_by_count
      target: '{count} van deze, graag.'
      english: '{count} of these, please.'
      slots: {count: number=3}
      responses:
        - target: In een zakje?
          meaning: In a bag?
          answers:
            - target: Ja, graag.
              english: Yes, please.
            - target: Nee, dank u.
              english: No, thank you.
        - target: Die verkoop ik alleen per bakje.
          meaning: I only sell those by the punnet.
    ask-little-more:
      intent: ask_little_more
      target: Iets meer, graag.
      english: A little more, please.
      responses:
        - target: Zo goed?
          meaning: Is that about right?
          answers:
            - target: Ja, dat is goed.
              english: Yes, that’s fine.
            - target: Nog iets meer.
              english: A bit more, please.
        - target: Dit is alles wat ik heb.
          meaning: This is all I have.
    ask-little-less:
      intent: ask_little_less
      target: Iets minder, graag.
      english: A little less, please.
      responses:
        - target: Zo goed?
          meaning: Is that about right?
          answers:
            - target: Ja, dat is goed.
              english: Yes, that’s fine.
            - target: Nog iets minder.
              english: A bit less, please.
        - target: Minder verkoop ik niet.
          meaning: That’s the smallest amount I sell.
    say-enough:
      intent: say_enough
      target: Zo is het genoeg, dank u.
      english: That’s enough, thank you.
      responses:
        - target: Dat is dan vijf euro.
          meaning: That’s five euros, then.
        - target: Ik pak het voor u in.
          meaning: I’ll wrap it for you.
  Cheese and fish:
    buy-cheese-piece:
      intent: buy_cheese_piece
      target: Een klein stuk van die kaas, graag.
      english: A small piece of that cheese, please.
      responses:
        - target: Zo ongeveer?
          meaning: About this much?
          answers:
            - target: Ja, dat is goed.
              english: Yes, that’s fine.
            - target: Iets kleiner, graag.
              english: A bit smaller, please.
        - target: Die verkoop ik alleen heel.
          meaning: I only sell that one whole.
    ask-pasteurised:
      intent: ask_pasteurised
      target: Is het van gepasteuriseerde melk gemaakt?
      english: Is it made with pasteurised milk?
      responses:
        - target: Ja, de melk is gepasteuriseerd.
          meaning: Yes, the milk is pasteurised.
        - target: Nee, van rauwe melk.
          meaning: No, it’s made with raw milk.
        - target: Sorry, dat weet ik niet.
          meaning: Sorry, I don’t know.
    taste-piece-cheese:
      target: Mag ik een stukje kaas proeven?
      english: May I taste a piece of cheese?
      responses:
        - target: Jong, belegen of oud?
          meaning: Mild, mature or extra mature?
          answers:
            - target: Jong, graag.
              english: Mild, please.
            - target: Belegen, graag.
              english: Mature, please.
            - target: Oud, graag.
              english: Extra mature, please.
        - target: Pak maar van het plankje.
          meaning: Take some from the board.
    two-hundred-grams:
      countryCodes: [NL]
      target: Twee ons komijnekaas, alstublieft.
      english: Two hundred grams of cumin cheese, please.
      responses:
        - target: Aan één stuk of gesneden?
          meaning: In one piece or sliced?
          answers:
            - target: Aan één stuk.
              english: In one piece.
            - target: Gesneden, graag.
              english: Sliced, please.
        - target: Zo’n stuk?
          meaning: A piece like this?
          answers:
            - target: Ja, dat is goed.
              english: Yes, that’s fine.
            - target: Iets kleiner, graag.
              english: A bit smaller, please.
    cheese-made-raw:
      target: Is deze kaas van rauwe melk?
      english: Is this cheese made from raw milk?
      responses:
        - target: Ja, het is boerenkaas.
          meaning: Yes, it’s farmhouse cheese.
        - target: Nee, gepasteuriseerd.
          meaning: No, pasteurised.
    vacuum-pack:
      target: Kunt u het vacuüm verpakken?
      english: Can you vacuum-pack it?
      responses:
        - target: Ja, dan blijft het weken goed.
          meaning: Yes, then it keeps for weeks.
        - target: Nee, dat kan hier op de markt niet.
          meaning: No, I can’t do that here at the market.
    herring:
      target: Een haring, alstublieft.
      english: A herring, please.
      responses:
        - target: Aan de staart of in stukjes?
          meaning: Whole, to eat by the tail, or chopped?
          answers:
            - target: Aan de staart.
              english: Whole, by the tail.
            - target: In stukjes, graag.
              english: Chopped, please.
        - target: Op een broodje?
          meaning: In a roll?
          answers:
            - target: Ja, graag.
              english: Yes, please.
            - target: Nee, dank u.
              english: No, thank you.
    onions-pickle:
      speakerRole: staff
      target: Uitjes en zuur erbij?
      english: Onions and pickle with it?
      responses:
        - target: Allebei, graag.
          meaning: Both, please.
        - target: Alleen uitjes.
          meaning: Just onions.
    tray-battered-fish:
      target: Een bakje kibbeling, graag.
      english: A tray of battered fish bites, please.
      responses:
        - target: Met knoflooksaus?
          meaning: With garlic sauce?
          answers:
            - target: Ja, graag.
              english: Yes, please.
            - target: Nee, dank u.
              english: No, thank you.
        - target: Ik bak even verse.
          meaning: I’ll fry some fresh.
  Paying:
    take-something-off:
      target: Kan er iets van de prijs af?
      english: Can you take something off the price?
      responses:
        - target: Als u er twee neemt.
          meaning: If you take two.
        - target: Nee, het is al goedkoop.
          meaning: No, it’s already cheap.
    card-machine:
      countryCodes: [NL]
      target: Heeft u een pinapparaat?
      english: Do you have a card machine?
      responses:
        - target: Ja, hier aan de zijkant.
          meaning: Yes, here at the side.
        - target: Nee, alleen contant.
          meaning: No, cash only.
    change-fifty:
      target: Heeft u terug van vijftig?
      english: Do you have change for a fifty?
      responses:
        - target: Dat lukt net.
          meaning: Just about.
        - target: Ik vraag het even aan de buurman.
          meaning: I’ll ask next door.
    collect-later:
      target: Mag ik het straks ophalen?
      english: May I collect it later?
      responses:
        - target: Ik zet het apart.
          meaning: I’ll put it aside.
        - target: Als u nu betaalt.
          meaning: If you pay now.
    offer-price:
      intent: offer_price
      target: Mag ik het hebben voor {amount}?
      english: Can I have it for {amount}?
      slots: {amount: euro_amount}
      responses:
        - target: Vooruit, verkocht.
          meaning: Go on then, sold.
        - target: Nee, dat is te weinig.
          meaning: No, that’s too low.
    say-too-expensive:
      intent: say_too_expensive
      target: Dat is me te duur.
      english: That’s too expensive for me.
      responses:
        - target: Wat wilt u ervoor geven?
          meaning: What would you pay for it?
          answers:
            - target: '{amount}.'
              english: '{amount}.'
              slots: {amount: euro_amount}
            - target: Ik denk er nog even over na.
              english: I’ll think about it.
        - target: Lager kan ik niet gaan.
          meaning: I can’t go any lower.
    ask-pack-for-travel:
      intent: ask_pack_for_travel
      target: Kunt u het inpakken voor de reis?
      english: Can you wrap it for the journey?
      responses:
        - target: Ja, ik doe er extra papier om.
          meaning: Yes, I’ll put extra paper round it.
        - target: Ik heb alleen een zakje.
          meaning: I only have a bag.
    card-machine-flanders:
      countryCodes: [BE]
      target: Kan ik aan uw kraam met de kaart betalen?
      english: Can I pay by card at your stall?
      responses:
        - target: Ja, dat kan.
          meaning: Yes, you can.
        - target: Alleen met een Belgische app of cash.
          meaning: Only with a Belgian app or cash.
