note: >-
  Greet the stallholder, wait your turn and let them pick the produce. Food prices are not haggled over,
  though antiques are. A Dutch “ons” is 100 grams and a “pond” is 500; in Flanders, ask in grams.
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
      target: Mag ik zelf uitzoeken?
      english: May I choose my own?
      responses:
        - target: Hier is een zak.
          meaning: Here’s a bag.
        - target: Wijs maar aan, ik pak het.
          meaning: Just point, I’ll get it.
  Buying:
    half-kilo-strawberries:
      target: Een pond aardbeien, graag.
      english: Half a kilo of strawberries, please.
      responses:
        - target: Twee bakjes voor vijf euro.
          meaning: Two punnets for five euros.
        - target: Voor vandaag? Dan neem ik rijpe.
          meaning: For today? Then I’ll pick ripe ones.
    these-apples-netherlands:
      target: Komen deze appels uit Nederland?
      english: Are these apples from the Netherlands?
      responses:
        - target: Ja, van Hollandse bodem.
          meaning: Yes, Dutch-grown.
        - target: Nee, uit België.
          meaning: No, from Belgium.
    taste-piece-cheese:
      target: Mag ik een stukje kaas proeven?
      english: May I taste a piece of cheese?
      responses:
        - target: Jong, belegen of oud?
          meaning: Young, mature or aged?
        - target: Pak maar van het plankje.
          meaning: Take some from the board.
    two-hundred-grams:
      target: Twee ons komijnekaas, alstublieft.
      english: Two hundred grams of cumin cheese, please.
      responses:
        - target: Aan één stuk of gesneden?
          meaning: In one piece or sliced?
        - target: Zo’n stuk?
          meaning: A piece like this?
    little-over-all:
      speakerRole: staff
      target: Mag het ietsje meer zijn?
      english: Is a little over all right?
      responses:
        - target: Ja, dat is goed.
          meaning: Yes, that’s fine.
        - target: Liever iets minder.
          meaning: A bit less, please.
    vacuum-pack:
      target: Kunt u het vacuüm verpakken?
      english: Can you vacuum-pack it?
      responses:
        - target: Ja, dan blijft het weken goed.
          meaning: Yes, then it keeps for weeks.
        - target: Nee, dat kan hier op de markt niet.
          meaning: No, I can’t do that here at the market.
    cheese-made-raw:
      target: Is deze kaas van rauwe melk?
      english: Is this cheese made from raw milk?
      responses:
        - target: Ja, het is boerenkaas.
          meaning: Yes, it’s farmhouse cheese.
        - target: Nee, gepasteuriseerd.
          meaning: No, pasteurised.
    herring:
      target: Een haring, alstublieft.
      english: A herring, please.
      responses:
        - target: Aan de staart of in stukjes?
          meaning: By the tail or in pieces?
        - target: Op een broodje?
          meaning: In a roll?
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
        - target: Ik bak even verse.
          meaning: I’ll fry some fresh.
    how-much-bunch:
      target: Wat kost een bos tulpen?
      english: How much is a bunch of tulips?
      responses:
        - target: Zes euro, twee voor tien.
          meaning: Six euros, two for ten.
        - target: Is het een cadeautje?
          meaning: Is it a present?
    try:
      target: Mag ik dit passen?
      english: May I try this on?
      responses:
        - target: Achter het gordijn.
          meaning: Behind the curtain.
        - target: Alleen over uw kleren.
          meaning: Only over your clothes.
    what-asking:
      target: Wat vraagt u hiervoor?
      english: What are you asking for this?
      responses:
        - target: Een tientje.
          meaning: Ten euros.
        - target: Doe maar een bod.
          meaning: Make me an offer.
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
