note: >-
  Greet the staff and ask for a table; in a simple inn you may seat yourself or share. Water is normally bottled and charged for, and the bill comes only when you ask. Splitting it is routine, and you add five to ten per cent by saying the total as you pay.
sections:
  Arriving:
    booked:
      speakerRole: staff
      target: Haben Sie reserviert?
      english: Have you booked?
      responses:
        - target: Ja, für sieben Uhr.
          meaning: Yes, for seven o’clock.
        - target: Nein, haben Sie noch etwas frei?
          meaning: No, do you have anything free?
    table:
      target: Einen Tisch für zwei, bitte.
      english: A table for two, please.
      responses:
        - target: Drinnen oder draußen?
          meaning: Inside or outside?
        - target: Erst in einer halben Stunde.
          meaning: Not for half an hour.
    reserve:
      target: Ich möchte für morgen Abend reservieren.
      english: I’d like to book for tomorrow evening.
      responses:
        - target: Für wie viele Personen?
          meaning: For how many people?
        - target: Morgen haben wir Ruhetag.
          meaning: Tomorrow is our closing day.
    kitchen:
      target: Hat die Küche noch offen?
      english: Is the kitchen still open?
      responses:
        - target: Ja, bis halb zehn.
          meaning: Yes, until half past nine.
        - target: Es gibt nur noch kalte Speisen.
          meaning: There are only cold dishes now.
    high-chair:
      target: Haben Sie einen Hochstuhl?
      english: Do you have a high chair?
      responses:
        - target: Ich hole Ihnen einen.
          meaning: I’ll fetch you one.
        - target: Die sind gerade alle besetzt.
          meaning: They’re all in use just now.
    dog:
      target: Darf der Hund mit rein?
      english: Can the dog come in?
      responses:
        - target: Ja, an der Leine.
          meaning: Yes, on a lead.
        - target: Nur auf die Terrasse.
          meaning: Only on the terrace.
    menu:
      target: Haben Sie eine Speisekarte auf Englisch?
      english: Do you have a menu in English?
      responses:
        - target: Ja, bringe ich sofort.
          meaning: Yes, I’ll bring it right away.
        - target: Nein, aber ich übersetze gern.
          meaning: No, but I’m happy to translate.
  Ordering:
    drinks:
      speakerRole: staff
      target: Schon etwas zu trinken?
      english: Something to drink to start with?
      responses:
        - target: Eine Apfelschorle, bitte.
          meaning: Apple juice with sparkling water, please.
        - target: Erst einmal nur Wasser.
          meaning: Just water for now.
    water:
      target: Eine Flasche stilles Wasser, bitte.
      english: A bottle of still water, please.
      responses:
        - target: Eine große oder eine kleine?
          meaning: A large or a small one?
        - target: Mit zwei Gläsern?
          meaning: With two glasses?
    wine:
      target: Welcher Wein passt dazu?
      english: Which wine goes with it?
      responses:
        - target: Ein trockener Riesling.
          meaning: A dry Riesling.
        - target: Mögen Sie lieber rot oder weiß?
          meaning: Do you prefer red or white?
    chosen:
      speakerRole: staff
      target: Haben Sie schon gewählt?
      english: Have you chosen?
      responses:
        - target: Ja, ich nehme das hier.
          meaning: Yes, I’ll have this.
        - target: Wir brauchen noch einen Moment.
          meaning: We need another moment.
    recommend:
      target: Was können Sie heute empfehlen?
      english: What do you recommend today?
      responses:
        - target: Die Roulade mit Rotkohl.
          meaning: The beef roulade with red cabbage.
        - target: Lieber Fisch oder Fleisch?
          meaning: Would you prefer fish or meat?
    lunch:
      target: Gibt es einen Mittagstisch?
      english: Is there a lunch special?
      responses:
        - target: Ja, der steht auf der Tafel.
          meaning: Yes, it’s on the board.
        - target: Nur unter der Woche.
          meaning: Only on weekdays.
    regional:
      target: Was ist typisch für die Gegend?
      english: What’s typical of the area?
      responses:
        - target: Probieren Sie den Braten.
          meaning: Try the roast.
        - target: Alles auf der ersten Seite.
          meaning: Everything on the first page.
    schnitzel:
      target: Ist das Schnitzel vom Kalb oder vom Schwein?
      english: Is the schnitzel veal or pork?
      responses:
        - target: Das Wiener Schnitzel ist vom Kalb.
          meaning: The Wiener Schnitzel is veal.
        - target: Wiener Art heißt vom Schwein.
          meaning: “Viennese style” means pork.
    sides:
      target: Welche Beilage gibt es dazu?
      english: Which side dish comes with it?
      responses:
        - target: Bratkartoffeln oder Pommes.
          meaning: Fried potatoes or chips.
        - target: Beilagen bestellen Sie extra.
          meaning: You order sides separately.
    swap:
      target: Kann ich Salat statt Pommes bekommen?
      english: Can I have salad instead of chips?
      responses:
        - target: Ja, ohne Aufpreis.
          meaning: Yes, at no extra charge.
        - target: Das kostet zwei Euro mehr.
          meaning: That’s two euros more.
    vegetarian:
      dietaryRestriction: vegetarian
      target: Ist dieses Gericht vegetarisch?
      english: Is this dish vegetarian?
      responses:
        - target: Ja, ganz ohne Fleisch und Fisch.
          meaning: Yes, with no meat or fish at all.
          suitability: unknown
        - target: Nein, da ist Speck drin.
          meaning: No, it has bacon in it.
          suitability: unsuitable
        - target: Ich frage kurz in der Küche.
          meaning: I’ll just ask the kitchen.
          suitability: unknown
    small:
      target: Geht das auch als kleine Portion?
      english: Can I have that as a small portion?
      responses:
        - target: Ja, das ist etwas günstiger.
          meaning: Yes, it’s a bit cheaper.
        - target: Nein, aber Sie können teilen.
          meaning: No, but you can share.
    children:
      target: Was haben Sie für Kinder?
      english: What do you have for children?
      responses:
        - target: Nudeln oder ein kleines Schnitzel.
          meaning: Pasta or a small schnitzel.
        - target: Knödel mit Soße geht immer.
          meaning: We can always do a dumpling with gravy.
    onions:
      target: Für mich bitte ohne Zwiebeln.
      english: No onions for me, please.
      responses:
        - target: Ist notiert.
          meaning: Noted.
        - target: Die sind schon in der Soße.
          meaning: They’re already in the sauce.
    steak:
      speakerRole: staff
      target: Wie möchten Sie das Fleisch?
      english: How would you like the meat?
      responses:
        - target: Rosa, bitte.
          meaning: Medium, please.
        - target: Gut durch, bitte.
          meaning: Well done, please.
    asparagus:
      target: Haben Sie schon frischen Spargel?
      english: Do you have fresh asparagus yet?
      responses:
        - target: Ja, mit Schinken und Kartoffeln.
          meaning: Yes, with ham and potatoes.
        - target: Erst ab April.
          meaning: Not until April.
    hurry:
      target: Wir haben wenig Zeit. Was geht schnell?
      english: We’re short of time. What’s quick?
      responses:
        - target: Das Gulasch ist sofort fertig.
          meaning: The goulash is ready straight away.
        - target: Heute dauert alles etwas länger.
          meaning: Everything’s taking a bit longer today.
  During the meal:
    bread:
      target: Könnten wir noch etwas Brot haben?
      english: Could we have some more bread?
      responses:
        - target: Bringe ich gleich.
          meaning: I’ll bring it in a moment.
        - target: Gern, das wird extra berechnet.
          meaning: Certainly; it’s charged separately.
    cutlery:
      target: Hier fehlt noch ein Besteck.
      english: We’re missing a set of cutlery.
      responses:
        - target: Entschuldigung, kommt sofort.
          meaning: Sorry, coming right up.
        - target: Das steht im Krug auf dem Tisch.
          meaning: It’s in the mug on the table.
    enjoyed:
      speakerRole: staff
      target: Hat es Ihnen geschmeckt?
      english: Did you enjoy it?
      responses:
        - target: Ja, sehr lecker.
          meaning: Yes, delicious.
        - target: Gut, aber zu viel.
          meaning: Good, but too much.
    dessert:
      target: Was gibt es zum Nachtisch?
      english: What’s for dessert?
      responses:
        - target: Apfelstrudel oder Eis.
          meaning: Apple strudel or ice cream.
        - target: Ich bringe noch mal die Karte.
          meaning: I’ll bring the menu again.
    leftovers:
      target: Können Sie mir den Rest einpacken?
      english: Can you wrap up the rest for me?
      responses:
        - target: Gern, mit der Soße?
          meaning: Gladly, with the sauce?
        - target: Die Schachtel kostet einen Euro.
          meaning: The box costs one euro.
  Problems:
    wrong:
      target: Das habe ich nicht bestellt.
      english: I didn’t order this.
      responses:
        - target: Oh, das ist für den Nachbartisch.
          meaning: Oh, that’s for the next table.
        - target: Was hatten Sie bestellt?
          meaning: What had you ordered?
    waiting:
      target: Wir warten schon lange auf unser Essen.
      english: We’ve been waiting a long time for our food.
      responses:
        - target: Es kommt in zwei Minuten.
          meaning: It’ll be here in two minutes.
        - target: Tut mir leid, ich schaue nach.
          meaning: Sorry, I’ll go and check.
    undercooked:
      target: Das Fleisch ist innen noch roh.
      english: The meat is still raw inside.
      responses:
        - target: Ich gebe es zurück in die Küche.
          meaning: I’ll take it back to the kitchen.
        - target: Möchten Sie etwas anderes?
          meaning: Would you like something else?
    draught:
      target: Hier zieht es. Können wir uns umsetzen?
      english: There’s a draught here. Can we move?
      responses:
        - target: Nehmen Sie den Tisch in der Ecke.
          meaning: Take the table in the corner.
        - target: Ich mache das Fenster zu.
          meaning: I’ll close the window.
  Paying:
    bill:
      target: Die Rechnung, bitte.
      english: The bill, please.
      responses:
        - target: Bar oder mit Karte?
          meaning: Cash or card?
        - target: Ich bin gleich bei Ihnen.
          meaning: I’ll be right with you.
    split:
      speakerRole: staff
      target: Zusammen oder getrennt?
      english: Together or separately?
      responses:
        - target: Alles zusammen.
          meaning: All together.
        - target: Getrennt, bitte.
          meaning: Separately, please.
    my-share:
      target: Ich zahle die Suppe und ein Bier.
      english: I’m paying for the soup and one beer.
      responses:
        - target: Das macht zwölf Euro.
          meaning: That comes to twelve euros.
        - target: Und wer zahlt das Wasser?
          meaning: And who’s paying for the water?
    error:
      target: Ich glaube, die Rechnung stimmt nicht.
      english: I think the bill is wrong.
      responses:
        - target: Gehen wir sie zusammen durch.
          meaning: Let’s go through it together.
        - target: Stimmt, ein Getränk zu viel.
          meaning: You’re right, one drink too many.
    credit-card:
      target: Nehmen Sie Kreditkarten?
      english: Do you take credit cards?
      responses:
        - target: Ja, ich hole das Gerät.
          meaning: Yes, I’ll fetch the machine.
        - target: Nur deutsche Bankkarten oder bar.
          meaning: Only German bank cards or cash.
    tip:
      target: Kann ich das Trinkgeld mit Karte geben?
      english: Can I put the tip on my card?
      responses:
        - target: Ja, sagen Sie mir den Betrag.
          meaning: Yes, tell me the total.
        - target: Lieber bar, wenn es geht.
          meaning: Cash is better, if possible.
    keep-change:
      target: Stimmt so, danke.
      english: Keep the change, thanks.
      responses:
        - target: Vielen Dank, schönen Abend!
          meaning: Many thanks, have a nice evening!
        - target: Danke! Brauchen Sie den Beleg?
          meaning: Thanks! Do you need the receipt?
    coat:
      target: Wo ist die Garderobe?
      english: Where do the coats go?
      responses:
        - target: Hinten neben der Treppe.
          meaning: At the back by the stairs.
        - target: Hängen Sie die Jacke über den Stuhl.
          meaning: Hang your jacket over the chair.
