note: >-
  Greet the staff and ask for a table; in a simple inn you may seat yourself or share. Water is normally bottled and charged for, and the
  bill comes only when you ask. Splitting it is routine, and you tip by saying the total as you pay.
countryNotes:
  - countryCodes: [DE, AT]
    text: >-
      Five to ten per cent is a usual tip. Some inns take only cash.
  - countryCodes: [CH]
    text: >-
      Service is included in Swiss prices; rounding up is welcome but not expected.
sections:
  Arriving:
    booked:
      speakerRole: staff
      target: Haben Sie reserviert?
      english: Have you booked?
      responses:
        - target: Ja, für {time}.
          meaning: Yes, for {time}.
          slots: {time: clock=19:00}
        - target: Nein, haben Sie noch etwas frei?
          meaning: No, do you have anything free?
    table:
      intent: ask_table
      target: Einen Tisch für {people}, bitte.
      english: A table for {people}, please.
      slots: {people: person_count}
      responses:
        - target: Drinnen oder draußen?
          meaning: Inside or outside?
          answers:
            - target: Drinnen, bitte.
              english: Inside, please.
            - target: Draußen, bitte.
              english: Outside, please.
        - target: Erst in einer halben Stunde.
          meaning: Not for half an hour.
    reserve:
      target: Ich möchte für morgen Abend reservieren.
      english: I’d like to book for tomorrow evening.
      responses:
        - target: Für wie viele Personen?
          meaning: For how many people?
          answers:
            - target: Für {people}.
              english: For {people}.
              slots: {people: person_count}
            - target: Nur für mich.
              english: Just for me.
        - target: Morgen haben wir Ruhetag.
          meaning: Tomorrow is our closing day.
    kitchen:
      intent: ask_kitchen_open
      target: Hat die Küche noch offen?
      english: Is the kitchen still open?
      responses:
        - target: Ja, bis halb zehn.
          meaning: Yes, until half past nine.
        - target: Es gibt nur noch kalte Speisen.
          meaning: There are only cold dishes now.
    high-chair:
      intent: ask_high_chair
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
    book-table:
      intent: book_table
      target: Ich möchte für {day} um {time} einen Tisch für {people} reservieren.
      english: I’d like to book a table for {people} for {day} at {time}.
      slots: {day: bare_day, time: clock=20:00, people: person_count}
      responses:
        - target: Gern, auf welchen Namen?
          meaning: Certainly; in what name?
          answers:
            - target: Auf den Namen {name}.
              english: In the name of {name}.
              slots: {name: surname}
            - target: Ich schreibe es Ihnen auf.
              english: I’ll write it down for you.
        - target: Da ist leider nichts mehr frei.
          meaning: There’s nothing free then, I’m afraid.
    state-table-booking:
      intent: state_table_booking
      target: Ich habe einen Tisch auf den Namen {name} reserviert.
      english: I’ve booked a table in the name of {name}.
      slots: {name: surname}
      responses:
        - target: Kommen Sie bitte mit.
          meaning: Follow me, please.
        - target: Ihr Tisch ist gleich fertig.
          meaning: Your table will be ready shortly.
    ask-sit-outside:
      intent: ask_sit_outside
      target: Können wir draußen sitzen?
      english: Can we sit outside?
      responses:
        - target: Ja, suchen Sie sich einen Tisch aus.
          meaning: Yes, choose any table.
        - target: Draußen ist leider alles besetzt.
          meaning: It’s all taken outside, I’m afraid.
    ask-wheelchair-table:
      intent: ask_wheelchair_table
      target: Haben Sie einen Tisch mit Platz für einen Rollstuhl?
      english: Do you have a table with room for a wheelchair?
      responses:
        - target: Ja, ich nehme einen Stuhl weg.
          meaning: Yes, I’ll take a chair away.
        - target: Ohne Stufen erreichen Sie nur die Terrasse.
          meaning: Only the terrace can be reached without steps.
    state-dining-alone:
      intent: state_dining_alone
      target: Ich bin allein.
      english: It’s just me.
      responses:
        - target: Gern, der kleine Tisch dort ist frei.
          meaning: Certainly, that small table is free.
        - target: Möchten Sie an der Theke sitzen?
          meaning: Would you like to sit at the bar?
          answers:
            - target: Ja, gern.
              english: Yes, I’d like that.
            - target: Lieber an einem Tisch.
              english: I’d rather have a table.
  The menu:
    ask-menu:
      intent: ask_menu
      target: Die Speisekarte, bitte.
      english: The menu, please.
      responses:
        - target: Bitte sehr.
          meaning: Here you are.
        - target: Scannen Sie einfach den Code auf dem Tisch.
          meaning: Just scan the code on the table.
    menu:
      intent: ask_english_menu
      target: Haben Sie eine Speisekarte auf Englisch?
      english: Do you have a menu in English?
      responses:
        - target: Ja, bringe ich sofort.
          meaning: Yes, I’ll bring it right away.
        - target: Nein, aber ich übersetze gern.
          meaning: No, but I’m happy to translate.
    recommend:
      intent: ask_recommendation
      target: Was können Sie heute empfehlen?
      english: What do you recommend today?
      responses:
        - target: Die Roulade mit Rotkohl.
          meaning: The beef roulade with red cabbage.
        - target: Lieber Fisch oder Fleisch?
          meaning: Would you prefer fish or meat?
          answers:
            - target: Lieber Fisch.
              english: I’d prefer fish.
            - target: Lieber Fleisch.
              english: I’d prefer meat.
            - target: Etwas Vegetarisches.
              english: Something vegetarian.
    regional:
      target: Was ist typisch für die Gegend?
      english: What’s typical of the area?
      responses:
        - target: Probieren Sie den Braten.
          meaning: Try the roast.
        - target: Alles auf der ersten Seite.
          meaning: Everything on the first page.
    lunch:
      target: Gibt es einen Mittagstisch?
      english: Is there a lunch special?
      responses:
        - target: Ja, der steht auf der Tafel.
          meaning: Yes, it’s on the board.
        - target: Nur unter der Woche.
          meaning: Only on weekdays.
    ask-set-menu:
      intent: ask_set_menu
      target: Gibt es ein Menü zum Festpreis?
      english: Is there a set menu?
      responses:
        - target: Ja, mit Suppe und Hauptgang.
          meaning: Yes, with soup and a main course.
        - target: Nur mittags.
          meaning: Only at lunchtime.
    ask-dish-spicy:
      intent: ask_dish_spicy
      target: Ist das scharf?
      english: Is it spicy?
      responses:
        - target: Nein, ganz mild.
          meaning: No, quite mild.
        - target: Ja, ziemlich.
          meaning: Yes, fairly.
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
    children:
      target: Was haben Sie für Kinder?
      english: What do you have for children?
      responses:
        - target: Nudeln oder ein kleines Schnitzel.
          meaning: Pasta or a small schnitzel.
        - target: Knödel mit Soße geht immer.
          meaning: We can always do a dumpling with gravy.
    asparagus:
      target: Haben Sie schon frischen Spargel?
      english: Do you have fresh asparagus yet?
      responses:
        - target: Ja, mit Schinken und Kartoffeln.
          meaning: Yes, with ham and potatoes.
        - target: Erst ab April.
          meaning: Not until April.
  Drinks:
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
      intent: order_bottled_water
      target: Eine Flasche stilles Wasser, bitte.
      english: A bottle of still water, please.
      responses:
        - target: Eine große oder eine kleine?
          meaning: A large or a small one?
          answers:
            - target: Eine große, bitte.
              english: A large one, please.
            - target: Eine kleine, bitte.
              english: A small one, please.
        - target: Mit zwei Gläsern?
          meaning: With two glasses?
          answers:
            - target: Ja, bitte.
              english: Yes, please.
            - target: Eins reicht.
              english: One is enough.
    wine:
      target: Welcher Wein passt dazu?
      english: Which wine goes with it?
      responses:
        - target: Ein trockener Riesling.
          meaning: A dry Riesling.
        - target: Mögen Sie lieber rot oder weiß?
          meaning: Do you prefer red or white?
          answers:
            - target: Rot, bitte.
              english: Red, please.
            - target: Weiß, bitte.
              english: White, please.
    ask-tap-water:
      intent: ask_tap_water
      target: Ein Glas Leitungswasser, bitte.
      english: A glass of tap water, please.
      responses:
        - target: Gern, das kostet eine Kleinigkeit.
          meaning: Certainly; there’s a small charge.
        - target: Wir servieren nur Mineralwasser.
          meaning: We only serve mineral water.
  Ordering:
    chosen:
      speakerRole: staff
      target: Haben Sie schon gewählt?
      english: Have you chosen?
      responses:
        - target: Ja, ich nehme das hier.
          meaning: Yes, I’ll have this.
        - target: Wir brauchen noch einen Moment.
          meaning: We need another moment.
    swap:
      target: Kann ich Salat statt Pommes bekommen?
      english: Can I have salad instead of chips?
      responses:
        - target: Ja, ohne Aufpreis.
          meaning: Yes, at no extra charge.
        - target: Das kostet etwas mehr.
          meaning: That costs a little more.
    small:
      target: Geht das auch als kleine Portion?
      english: Can I have that as a small portion?
      responses:
        - target: Ja, das ist etwas günstiger.
          meaning: Yes, it’s a bit cheaper.
        - target: Nein, aber Sie können teilen.
          meaning: No, but you can share.
    onions:
      intent: order_without_food
      target: Für mich bitte ohne {food}.
      english: No {food} for me, please.
      slots: {food: food=onion}
      responses:
        - target: Ist notiert.
          meaning: Noted.
        - target: Das lässt sich leider nicht weglassen.
          meaning: That can’t be left out, I’m afraid.
    steak:
      speakerRole: staff
      target: Wie möchten Sie das Fleisch?
      english: How would you like the meat?
      responses:
        - target: Rosa, bitte.
          meaning: Medium, please.
        - target: Gut durch, bitte.
          meaning: Well done, please.
    hurry:
      target: Wir haben wenig Zeit. Was geht schnell?
      english: We’re short of time. What’s quick?
      responses:
        - target: Das Gulasch ist sofort fertig.
          meaning: The goulash is ready straight away.
        - target: Heute dauert alles etwas länger.
          meaning: Everything’s taking a bit longer today.
    order-dish:
      intent: order_dish
      target: Einmal {dish}, bitte.
      english: '{dish}, please.'
      slots: {dish: dish}
      responses:
        - target: Sehr gern.
          meaning: With pleasure.
        - target: Das ist heute leider aus.
          meaning: We’re out of that today, I’m afraid.
    order-meat-well-done:
      intent: order_meat_well_done
      target: Gut durchgebraten, bitte.
      english: Well done, please.
      responses:
        - target: Ist notiert.
          meaning: Noted.
        - target: Das dauert dann etwas länger.
          meaning: It’ll take a little longer, then.
    order-meat-medium-rare:
      intent: order_meat_medium_rare
      target: Medium rare, bitte.
      english: Medium rare, please.
      responses:
        - target: Gern, also innen noch rötlich.
          meaning: Certainly, so still reddish inside.
        - target: Das servieren wir nur durchgebraten.
          meaning: We only serve that well done.
    ask-plain-child-dish:
      intent: ask_plain_child_dish
      target: Könnten Sie für mein Kind etwas Einfaches machen?
      english: Could you make something plain for my child?
      responses:
        - target: Nudeln mit Butter vielleicht?
          meaning: Pasta with butter, perhaps?
          answers:
            - target: Ja, bitte.
              english: Yes, please.
            - target: Lieber Pommes.
              english: Chips would be better.
        - target: Wir haben eine Kinderkarte.
          meaning: We have a children’s menu.
    order-to-share:
      intent: order_to_share
      target: Wir möchten uns das teilen.
      english: We’d like to share this.
      responses:
        - target: Ich bringe einen zweiten Teller.
          meaning: I’ll bring a second plate.
        - target: Für zwei ist das etwas wenig.
          meaning: It’s a bit small for two.
  Special requests:
    ask-more-time-to-order:
      intent: ask_more_time_to_order
      target: Wir brauchen noch ein paar Minuten.
      english: We need a few more minutes.
      responses:
        - target: Kein Problem, ich komme gleich wieder.
          meaning: No problem, I’ll be back shortly.
        - target: Darf es schon etwas zu trinken sein?
          meaning: Would you like something to drink in the meantime?
          answers:
            - target: Ein Wasser, bitte.
              english: A water, please.
            - target: Nein, noch nicht.
              english: No, not yet.
    ask-sauce-on-side:
      intent: ask_sauce_on_side
      target: Könnte ich die Soße separat bekommen?
      english: Could I have the sauce on the side?
      responses:
        - target: Ja, die bringe ich Ihnen extra.
          meaning: Yes, I’ll bring it separately.
        - target: Das geht bei diesem Gericht leider nicht.
          meaning: I’m afraid that isn’t possible with this dish.
    ask-little-salt:
      intent: ask_little_salt
      target: Mit ganz wenig Salz, bitte.
      english: With very little salt, please.
      responses:
        - target: Ich sage es der Küche.
          meaning: I’ll tell the kitchen.
        - target: Das ist leider schon fertig gewürzt.
          meaning: I’m afraid it’s already seasoned.
    ask-move-chair:
      intent: ask_move_chair
      target: Könnten Sie bitte diesen Stuhl wegnehmen?
      english: Could you take this chair away, please?
      responses:
        - target: Natürlich, sofort.
          meaning: Of course, right away.
        - target: An dem Tisch dort haben Sie mehr Platz.
          meaning: You’ll have more room at that table.
    ask-dog-water:
      intent: ask_dog_water
      target: Könnte mein Hund etwas Wasser bekommen?
      english: Could my dog have some water?
      responses:
        - target: Klar, ich bringe einen Napf.
          meaning: Sure, I’ll bring a bowl.
        - target: Am Eingang steht ein Napf.
          meaning: There’s a bowl at the entrance.
    order-plain-pasta:
      intent: order_plain_pasta
      target: Einfach nur Nudeln oder Reis, ohne Soße, bitte.
      english: Plain pasta or rice, with no sauce, please.
      responses:
        - target: Gern. Mit etwas Butter?
          meaning: Certainly. With a little butter?
          answers:
            - target: Ja, bitte.
              english: Yes, please.
            - target: Nein, danke.
              english: No, thank you.
        - target: Wir haben leider weder Nudeln noch Reis.
          meaning: I’m afraid we have neither pasta nor rice.
    ask-salad-instead:
      intent: ask_salad_instead
      target: Könnte ich statt der Beilage einen Salat bekommen?
      english: Could I have salad instead of the side dish?
      responses:
        - target: Ja, ohne Aufpreis.
          meaning: Yes, at no extra charge.
        - target: Ja, aber das kostet etwas mehr.
          meaning: Yes, but it costs a little more.
    ask-contains-sugar:
      intent: ask_contains_sugar
      target: Ist da Zucker drin?
      english: Is there sugar in this?
      responses:
        - target: Ja, da ist Zucker drin.
          meaning: Yes, there’s sugar in it.
        - target: Nein, wir geben keinen Zucker dazu.
          meaning: No, we don’t add any sugar.
        - target: Ich frage in der Küche nach.
          meaning: I’ll ask in the kitchen.
  During the meal:
    bread:
      intent: ask_more_bread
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
      intent: ask_pack_leftovers
      target: Können Sie mir den Rest einpacken?
      english: Can you wrap up the rest for me?
      responses:
        - target: Gern, mit der Soße?
          meaning: Gladly, with the sauce?
          answers:
            - target: Ja, bitte.
              english: Yes, please.
            - target: Nein, danke.
              english: No, thank you.
        - target: Die Verpackung kostet extra.
          meaning: The container costs extra.
    ask-cutlery:
      intent: ask_cutlery
      target: Könnte ich Messer und Gabel haben?
      english: Could I have a knife and fork?
      responses:
        - target: Natürlich, sofort.
          meaning: Of course, right away.
        - target: Das Besteck steht dort drüben.
          meaning: The cutlery is over there.
    praise-food:
      intent: praise_food
      target: Das hat sehr gut geschmeckt!
      english: That was delicious!
      responses:
        - target: Danke, das sage ich der Küche.
          meaning: Thank you; I’ll tell the kitchen.
        - target: Noch ein Dessert oder einen Kaffee?
          meaning: A dessert or a coffee to follow?
          answers:
            - target: Einen Kaffee, bitte.
              english: A coffee, please.
            - target: Nur die Rechnung, bitte.
              english: Just the bill, please.
    apologise-for-mess:
      intent: apologise_for_mess
      target: Entschuldigen Sie die Unordnung.
      english: Sorry about the mess.
      responses:
        - target: Das macht doch nichts.
          meaning: It really doesn’t matter.
        - target: Lassen Sie nur, ich mache das sauber.
          meaning: Leave it; I’ll clean it up.
  Problems:
    wrong:
      intent: report_wrong_order
      target: Das habe ich nicht bestellt.
      english: I didn’t order this.
      responses:
        - target: Oh, das ist für den Nachbartisch.
          meaning: Oh, that’s for the next table.
        - target: Was hatten Sie bestellt?
          meaning: What had you ordered?
          answers:
            - target: Das hier auf der Karte.
              english: This one on the menu.
            - target: '{dish}.'
              english: '{dish}.'
              slots: {dish: dish}
    waiting:
      intent: report_food_waiting
      target: Wir warten schon lange auf unser Essen.
      english: We’ve been waiting a long time for our food.
      responses:
        - target: Es kommt in zwei Minuten.
          meaning: It’ll be here in two minutes.
        - target: Tut mir leid, ich schaue nach.
          meaning: Sorry, I’ll go and check.
    undercooked:
      intent: report_undercooked
      target: Das Fleisch ist innen noch roh.
      english: The meat is still raw inside.
      responses:
        - target: Ich gebe es zurück in die Küche.
          meaning: I’ll take it back to the kitchen.
        - target: Möchten Sie etwas anderes?
          meaning: Would you like something else?
          answers:
            - target: Ja, bringen Sie mir bitte die Karte.
              english: Yes, please bring me the menu.
            - target: Nein, bitte nur durchbraten.
              english: No, just cook it through, please.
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
      intent: ask_bill
      target: Die Rechnung, bitte.
      english: The bill, please.
      responses:
        - target: Bar oder mit Karte?
          meaning: Cash or card?
          answers:
            - target: Bar, bitte.
              english: Cash, please.
            - target: Mit Karte, bitte.
              english: By card, please.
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
      answerInput: price
      target: Ich zahle die Suppe und ein Bier.
      english: I’m paying for the soup and one beer.
      responses:
        - target: Das macht zwölf fünfzig.
          meaning: That comes to twelve fifty.
        - target: Und wer zahlt das Wasser?
          meaning: And who’s paying for the water?
          answers:
            - target: Das zahle ich.
              english: I’ll pay for that.
            - target: Das teilen wir.
              english: We’ll split that.
    error:
      intent: report_bill_error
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
        - countryCodes: [DE]
          target: Nur deutsche Bankkarten oder bar.
          meaning: Only German bank cards or cash.
        - countryCodes: [AT, CH]
          target: Leider nur Debitkarte oder bar.
          meaning: Only debit cards or cash, I’m afraid.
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
          answers:
            - target: Ja, bitte.
              english: Yes, please.
            - target: Nein, danke.
              english: No, thank you.
    coat:
      target: Wo ist die Garderobe?
      english: Where do the coats go?
      responses:
        - target: Hinten neben der Treppe.
          meaning: At the back by the stairs.
        - target: Hängen Sie die Jacke über den Stuhl.
          meaning: Hang your jacket over the chair.
    ask-split-bill:
      intent: ask_split_bill
      target: Können wir getrennt zahlen?
      english: Can we pay separately?
      responses:
        - target: Natürlich, einer nach dem anderen.
          meaning: Of course, one at a time.
        - target: Wir machen nur eine Rechnung pro Tisch.
          meaning: We only do one bill per table.
    ask-service-included:
      intent: ask_service_included
      target: Ist die Bedienung inbegriffen?
      english: Is service included?
      responses:
        - target: Ja, Trinkgeld ist freiwillig.
          meaning: Yes; tipping is optional.
        - target: Ja, die meisten runden etwas auf.
          meaning: Yes; most people round up a little.
