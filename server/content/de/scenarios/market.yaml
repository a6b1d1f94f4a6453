note: >-
  Greet the stallholder and let them pick the produce unless you are handed a bag. Bring cash, and do not haggle over food. A “Pfund” is 500 grams, while Austrians order in “Deka”, units of ten grams.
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
      target: Darf ich mal probieren?
      english: May I have a taste?
      responses:
        - target: Gern, nehmen Sie ein Stück.
          meaning: Of course, take a piece.
        - target: Das ist leider verpackt.
          meaning: That one’s packaged, sorry.
    pick:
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
  Buying:
    strawberries:
      target: Eine Schale Erdbeeren, bitte.
      english: A punnet of strawberries, please.
      responses:
        - target: Zwei sind günstiger.
          meaning: Two work out cheaper.
        - target: Die große oder die kleine?
          meaning: The large or the small?
    tomatoes:
      target: Ein Pfund Tomaten, bitte.
      english: Half a kilo of tomatoes, please.
      responses:
        - target: Für Salat oder zum Kochen?
          meaning: For salad or for cooking?
        - target: Mit einer mehr ist es etwas drüber.
          meaning: One more takes it slightly over.
    unit:
      target: Ist der Preis pro Kilo oder pro Stück?
      english: Is the price per kilo or each?
      responses:
        - target: Pro Stück.
          meaning: Each.
        - target: Für hundert Gramm.
          meaning: Per hundred grams.
    cheese:
      target: Ein kleines Stück Bergkäse, bitte.
      english: A small piece of mountain cheese, please.
      responses:
        - target: Mild oder würzig?
          meaning: Mild or strong?
        - target: Ungefähr so breit?
          meaning: About this wide?
    raw-milk:
      target: Ist der Käse aus Rohmilch?
      english: Is the cheese made from raw milk?
      responses:
        - target: Ja, der schon.
          meaning: Yes, that one is.
        - target: Nein, der ist pasteurisiert.
          meaning: No, it’s pasteurised.
    vacuum:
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
        - target: Soll es ein Geschenk sein?
          meaning: Is it a present?
    sausage:
      target: Eine Bratwurst im Brötchen, bitte.
      english: A grilled sausage in a roll, please.
      responses:
        - target: Senf oder Ketchup?
          meaning: Mustard or ketchup?
        - target: Die braucht noch einen Moment.
          meaning: It needs another moment.
    mulled:
      target: Zwei Glühwein, bitte.
      english: Two mulled wines, please.
      responses:
        - target: Mit Schuss?
          meaning: With a shot of spirits?
        - target: Auf den Tassen ist Pfand.
          meaning: There’s a deposit on the mugs.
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
