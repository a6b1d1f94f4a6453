note: >-
  Greet the stallholder and let them pick the produce unless you are handed a bag. Bring cash, and do not haggle over food. At a flea
  market, a polite offer is expected.
countryNotes:
  - countryCodes: [DE]
    text: >-
      A “Pfund” is 500 grams.
  - countryCodes: [AT]
    text: >-
      Austrians order in “Deka”, units of ten grams, so “zehn Deka” is 100 grams.
sections:
  Choosing:
    what:
      speakerRole: staff
      target: Was hätten Sie gern?
      english: What would you like?
      responses:
        - target: Ein Kilo Äpfel, bitte.
          meaning: A kilo of apples, please.
        - target: Ich schaue erst mal.
          meaning: I’m just looking for now.
    season:
      intent: ask_in_season
      target: Was hat gerade Saison?
      english: What’s in season?
      responses:
        - target: Spargel und Erdbeeren.
          meaning: Asparagus and strawberries.
        - target: Jetzt kommen die Kürbisse.
          meaning: The pumpkins are just coming in.
    local:
      target: Ist das aus eigenem Anbau?
      english: Did you grow this yourself?
      responses:
        - target: Ja, von unserem Hof.
          meaning: Yes, on our farm.
        - target: Nein, das kommt aus Italien.
          meaning: No, that’s from Italy.
    taste:
      intent: ask_taste
      target: Darf ich mal probieren?
      english: May I have a taste?
      responses:
        - target: Gern, nehmen Sie ein Stück.
          meaning: Of course, take a piece.
        - target: Das ist leider verpackt.
          meaning: That one’s packaged, sorry.
    pick:
      intent: ask_pick_own
      target: Darf ich selbst aussuchen?
      english: May I pick my own?
      responses:
        - target: Ja, hier ist eine Tüte.
          meaning: Yes, here’s a bag.
        - target: Zeigen Sie lieber drauf.
          meaning: Just point instead.
    ripe:
      target: Sind die Birnen schon reif?
      english: Are the pears ripe yet?
      responses:
        - target: Ja, die können Sie gleich essen.
          meaning: Yes, they’re ready to eat.
        - target: Die brauchen noch zwei Tage.
          meaning: They need two more days.
    sprayed:
      target: Ist das Obst gespritzt?
      english: Has the fruit been sprayed?
      responses:
        - target: Nein, alles Bio.
          meaning: No, it’s all organic.
        - target: Ja, bitte vorher waschen.
          meaning: Yes, wash it first.
    cook:
      target: Wie bereitet man das zu?
      english: How do you prepare that?
      responses:
        - target: Schälen und kurz kochen.
          meaning: Peel it and boil it briefly.
        - target: Das isst man roh.
          meaning: You eat it raw.
    ask-what-is-this:
      intent: ask_what_is_this
      target: Wie heißt das hier?
      english: What’s this called?
      responses:
        - target: Das ist Kohlrabi.
          meaning: That’s kohlrabi.
        - target: Ich schreibe es Ihnen auf.
          meaning: I’ll write it down for you.
    ask-ripe:
      intent: ask_ripe
      target: Sind die schon reif?
      english: Are they ripe?
      responses:
        - target: Ja, genau richtig.
          meaning: Yes, just right.
        - target: Lassen Sie sie noch einen Tag liegen.
          meaning: Leave them for another day.
    ask-local-produce:
      intent: ask_local_produce
      target: Kommt das aus der Region?
      english: Is it from around here?
      responses:
        - target: Ja, aus dem Nachbardorf.
          meaning: Yes, from the next village.
        - target: Nein, das ist importiert.
          meaning: No, it’s imported.
  Amounts:
    ask-price-per-kilo:
      intent: ask_price_per_kilo
      target: Was kostet das Kilo?
      english: How much is a kilo?
      responses:
        - target: Drei neunzig.
          meaning: Three ninety.
        - target: Die verkaufe ich stückweise.
          meaning: I sell those by the piece.
    unit:
      target: Ist der Preis pro Kilo oder pro Stück?
      english: Is the price per kilo or each?
      responses:
        - target: Pro Stück.
          meaning: Each.
        - target: Für hundert Gramm.
          meaning: Per hundred grams.
    tomatoes:
      intent: buy_by_weight
      target: '{weight} {food}, bitte.'
      english: '{weight} of {food}, please.'
      slots: {weight: weight, food: produce}
      responses:
        - target: Darf es etwas mehr sein?
          meaning: Is a little over all right?
          answers:
            - target: Ja, das passt.
              english: Yes, that’s fine.
            - target: Lieber etwas weniger.
              english: A bit less, please.
        - target: Davon habe ich leider nichts mehr.
          meaning: I’ve none of that left, I’m afraid.
    buy-by-count:
      intent: buy_by_count
      target: '{count} davon, bitte.'
      english: '{count} of these, please.'
      slots: {count: piece_count}
      responses:
        - target: Gern, sonst noch etwas?
          meaning: Certainly; anything else?
          answers:
            - target: Danke, das ist alles.
              english: That’s all, thanks.
            - target: Ja, auch etwas von dem da.
              english: Yes, some of that too.
        - target: Die gibt es nur im Bund.
          meaning: They only come in a bunch.
    ask-little-more:
      intent: ask_little_more
      target: Etwas mehr, bitte.
      english: A little more, please.
      responses:
        - target: So recht?
          meaning: Like that?
          answers:
            - target: Ja, genau.
              english: Yes, exactly.
            - target: Noch ein bisschen.
              english: A bit more still.
        - target: Mehr habe ich leider nicht.
          meaning: That’s all I have, I’m afraid.
    ask-little-less:
      intent: ask_little_less
      target: Etwas weniger, bitte.
      english: A little less, please.
      responses:
        - target: Ich nehme etwas runter.
          meaning: I’ll take some off.
        - target: Weniger geht leider nicht.
          meaning: I can’t do less, sorry.
    say-enough:
      intent: say_enough
      target: Das reicht, danke.
      english: That’s enough, thank you.
      responses:
        - target: Dann wiege ich es ab.
          meaning: I’ll weigh it, then.
        - target: Ich packe es Ihnen ein.
          meaning: I’ll wrap it up for you.
  Buying:
    strawberries:
      target: Eine Schale Erdbeeren, bitte.
      english: A punnet of strawberries, please.
      responses:
        - target: Zwei sind günstiger.
          meaning: Two work out cheaper.
        - target: Die große oder die kleine?
          meaning: The large or the small?
          answers:
            - target: Die große, bitte.
              english: The large, please.
            - target: Die kleine, bitte.
              english: The small, please.
    cheese:
      intent: buy_cheese_piece
      target: Ein kleines Stück Bergkäse, bitte.
      english: A small piece of mountain cheese, please.
      responses:
        - target: Mild oder würzig?
          meaning: Mild or strong?
          answers:
            - target: Mild, bitte.
              english: Mild, please.
            - target: Würzig, bitte.
              english: Strong, please.
        - target: Ungefähr so breit?
          meaning: About this wide?
          answers:
            - target: Ja, genau.
              english: Yes, exactly.
            - target: Etwas weniger, bitte.
              english: A little less, please.
            - target: Etwas mehr, bitte.
              english: A little more, please.
    raw-milk:
      target: Ist der Käse aus Rohmilch?
      english: Is the cheese made from raw milk?
      responses:
        - target: Ja, der schon.
          meaning: Yes, that one is.
        - target: Nein, der ist pasteurisiert.
          meaning: No, it’s pasteurised.
    vacuum:
      intent: ask_pack_for_travel
      target: Können Sie das für die Reise einschweißen?
      english: Can you vacuum-pack that for the journey?
      responses:
        - target: Ja, dauert eine Minute.
          meaning: Yes, it takes a minute.
        - target: Ich habe nur Papier.
          meaning: I only have paper.
    flowers:
      target: Ich hätte gern einen bunten Strauß.
      english: I’d like a mixed bunch of flowers.
      responses:
        - target: Für wie viel ungefähr?
          meaning: For about how much?
          answers:
            - target: So um die {amount}.
              english: Around {amount}.
              slots: {amount: bouquet_price}
            - target: Was empfehlen Sie?
              english: What do you recommend?
        - target: Soll es ein Geschenk sein?
          meaning: Is it a present?
          answers:
            - target: Ja.
              english: Yes.
            - target: Nein, der ist für mich.
              english: No, it’s for me.
    sausage:
      target: Eine Bratwurst im Brötchen, bitte.
      english: A grilled sausage in a roll, please.
      responses:
        - target: Senf oder Ketchup?
          meaning: Mustard or ketchup?
          answers:
            - target: Senf, bitte.
              english: Mustard, please.
            - target: Ketchup, bitte.
              english: Ketchup, please.
            - target: Ohne, bitte.
              english: Without, please.
        - target: Die braucht noch einen Moment.
          meaning: It needs another moment.
    mulled:
      target: Zwei Glühwein, bitte.
      english: Two mulled wines, please.
      responses:
        - target: Mit Schuss?
          meaning: With a shot of spirits?
          answers:
            - target: Ja, bitte.
              english: Yes, please.
            - target: Ohne, bitte.
              english: Without, please.
        - target: Auf den Tassen ist Pfand.
          meaning: There’s a deposit on the mugs.
    ask-pasteurised:
      intent: ask_pasteurised
      target: Ist das aus pasteurisierter Milch?
      english: Is it made with pasteurised milk?
      responses:
        - target: Ja, die Milch ist pasteurisiert.
          meaning: Yes, the milk is pasteurised.
        - target: Nein, das ist aus Rohmilch.
          meaning: No, it’s made with raw milk.
    ask-handmade:
      intent: ask_handmade
      target: Ist das Handarbeit?
      english: Is it handmade?
      responses:
        - target: Ja, das mache ich selbst.
          meaning: Yes, I make it myself.
        - target: Nein, das ist aus der Fabrik.
          meaning: No, it’s factory-made.
  Paying:
    else:
      speakerRole: staff
      target: Außerdem noch was?
      english: Anything else?
      responses:
        - target: Noch ein Bund Radieschen.
          meaning: A bunch of radishes too.
        - target: Danke, das reicht.
          meaning: That’s enough, thanks.
    bag:
      speakerRole: staff
      target: Geht das so mit?
      english: Can you manage without a bag?
      responses:
        - target: Ja, ich habe eine Tasche.
          meaning: Yes, I’ve got one.
        - target: Lieber in einer Tüte.
          meaning: In a bag, please.
    cash:
      target: Nehmen Sie am Stand nur Bargeld?
      english: Do you only take cash at the stall?
      responses:
        - target: Ja, die Bank ist da drüben.
          meaning: Yes, the bank’s over there.
        - target: Karte geht auch.
          meaning: Card is fine too.
    days:
      target: An welchen Tagen sind Sie hier?
      english: Which days are you here?
      responses:
        - target: Mittwochs und samstags.
          meaning: Wednesdays and Saturdays.
        - target: Jeden Vormittag außer Sonntag.
          meaning: Every morning except Sunday.
    offer-price:
      intent: offer_price
      countryCodes: [DE, AT]
      target: Würden Sie es mir für {amount} geben?
      english: Would you take {amount} for it?
      slots: {amount: euro_sum}
      responses:
        - target: Na gut, einverstanden.
          meaning: All right, agreed.
        - target: Nein, das ist ein Festpreis.
          meaning: No, the price is fixed.
    offer-price-francs:
      intent: offer_price
      countryCodes: [CH]
      target: Würden Sie es mir für {amount} geben?
      english: Would you take {amount} for it?
      slots: {amount: franc_sum}
      responses:
        - target: Also gut, abgemacht.
          meaning: All right, it’s a deal.
        - target: Nein, der Preis ist fix.
          meaning: No, the price is fixed.
    say-too-expensive:
      intent: say_too_expensive
      target: Das ist mir zu teuer.
      english: That’s too expensive for me.
      responses:
        - target: Ich habe auch etwas Günstigeres.
          meaning: I have something cheaper too.
        - target: Billiger geht es leider nicht.
          meaning: I can’t go any lower, I’m afraid.
