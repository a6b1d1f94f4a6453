note: >-
  Say “Guten Tag”, or “Grüß Gott” in Bavaria and Austria and “Grüezi” in German-speaking Switzerland. In a traditional café you choose cake
  at the counter, then order drinks and pay at your table. Carry cash, and tip by naming a rounded-up total as you pay.
sections:
  Arriving:
    free-table:
      target: Ist der Tisch am Fenster frei?
      english: Is the table by the window free?
      responses:
        - target: Ja, setzen Sie sich ruhig.
          meaning: Yes, do sit down.
        - target: Der ist leider reserviert.
          meaning: That one’s reserved, I’m afraid.
    outside:
      target: Bedienen Sie auch draußen?
      english: Do you serve outside too?
      responses:
        - target: Ja, ich komme gleich raus.
          meaning: Yes, I’ll be right out.
        - target: Draußen ist Selbstbedienung.
          meaning: It’s self-service outside.
    counter:
      intent: ask_order_at_counter
      target: Bestellt man an der Theke?
      english: Do I order at the counter?
      responses:
        - target: Ja, hier bei mir.
          meaning: Yes, here with me.
        - target: Nein, wir kommen an den Tisch.
          meaning: No, we come to the table.
    here-or-away:
      speakerRole: staff
      target: Für hier oder zum Mitnehmen?
      english: To have here or take away?
      responses:
        - target: Für hier, bitte.
          meaning: To have here, please.
        - target: Zum Mitnehmen, bitte.
          meaning: To take away, please.
    breakfast:
      target: Gibt es noch Frühstück?
      english: Are you still serving breakfast?
      responses:
        - target: Ja, bis zwölf.
          meaning: Yes, until twelve.
        - target: Nein, nur noch Kuchen.
          meaning: No, only cake now.
    pram:
      target: Wo können wir den Kinderwagen abstellen?
      english: Where can we leave the pram?
      responses:
        - target: Gleich neben der Tür.
          meaning: Right by the door.
        - target: Nehmen Sie ihn mit an den Tisch.
          meaning: Take it to the table with you.
    ask-seat-free:
      intent: ask_seat_free
      target: Ist dieser Platz frei?
      english: Is this seat free?
      responses:
        - target: Ja, setzen Sie sich.
          meaning: Yes, sit down.
        - target: Nein, da sitzt jemand.
          meaning: No, someone’s sitting there.
    order-takeaway:
      intent: order_takeaway
      target: Zum Mitnehmen, bitte.
      english: To take away, please.
      responses:
        - target: Mit Deckel?
          meaning: With a lid?
          answers:
            - target: Ja, bitte.
              english: Yes, please.
            - target: Nein, danke.
              english: No, thank you.
        - target: Auf dem Becher ist Pfand.
          meaning: There’s a deposit on the cup.
    order-for-here:
      intent: order_for_here
      target: Für hier, bitte.
      english: To have here, please.
      responses:
        - target: Ich bringe es Ihnen an den Tisch.
          meaning: I’ll bring it to your table.
        - target: Es ist nur noch draußen Platz.
          meaning: There’s only room outside.
  Coffee:
    what-to-bring:
      speakerRole: staff
      target: Was darf ich Ihnen bringen?
      english: What can I bring you?
      responses:
        - target: Einen Kaffee, bitte.
          meaning: A coffee, please.
        - target: Wir schauen noch.
          meaning: We’re still looking.
    order-espresso:
      intent: order_espresso
      target: Einen Espresso, bitte.
      english: An espresso, please.
      responses:
        - target: Einfach oder doppelt?
          meaning: Single or double?
          answers:
            - target: Einfach, bitte.
              english: Single, please.
            - target: Doppelt, bitte.
              english: Double, please.
        - target: Sehr gern.
          meaning: With pleasure.
    order-milky-coffee:
      intent: order_milky_coffee
      target: Einen Kaffee mit Milch, bitte.
      english: A coffee with milk, please.
      responses:
        - target: Klein oder groß?
          meaning: Small or large?
          answers:
            - target: Klein, bitte.
              english: Small, please.
            - target: Groß, bitte.
              english: Large, please.
        - countryCodes: [DE]
          target: Einen Milchkaffee, gern.
          meaning: A milky coffee, certainly.
        - countryCodes: [AT]
          target: Eine Melange, sehr gern.
          meaning: A Melange, with pleasure.
        - countryCodes: [CH]
          target: Eine Schale, gern.
          meaning: A milky coffee, certainly.
    order-black-coffee:
      intent: order_black_coffee
      target: Einen großen schwarzen Kaffee, bitte.
      english: A large black coffee, please.
      responses:
        - target: Mit Zucker?
          meaning: With sugar?
          answers:
            - target: Ja, bitte.
              english: Yes, please.
            - target: Nein, danke.
              english: No, thank you.
        - target: Wir haben nur eine Größe.
          meaning: We only have one size.
    filter:
      target: Eine Tasse Filterkaffee, bitte.
      english: A cup of filter coffee, please.
      responses:
        - target: Mit Milch und Zucker?
          meaning: With milk and sugar?
          answers:
            - target: Ja, bitte.
              english: Yes, please.
            - target: Nur mit Milch.
              english: Just with milk.
            - target: Schwarz, bitte.
              english: Black, please.
        - target: Wir haben nur Kaffee aus dem Vollautomaten.
          meaning: We only have coffee from the bean-to-cup machine.
    cappuccino:
      target: Ich hätte gern einen Cappuccino.
      english: I’d like a cappuccino.
      responses:
        - target: Klein oder groß?
          meaning: Small or large?
          answers:
            - target: Klein, bitte.
              english: Small, please.
            - target: Groß, bitte.
              english: Large, please.
        - target: Mit Kakao obendrauf?
          meaning: With cocoa on top?
          answers:
            - target: Ja, bitte.
              english: Yes, please.
            - target: Nein, danke.
              english: No, thank you.
    cup-or-pot:
      speakerRole: staff
      target: Tasse oder Kännchen?
      english: A cup or a small pot?
      responses:
        - target: Eine Tasse reicht.
          meaning: A cup is enough.
        - target: Ein Kännchen, bitte.
          meaning: A pot, please.
    espresso:
      target: Einen doppelten Espresso, bitte.
      english: A double espresso, please.
      responses:
        - target: Ein Glas Wasser dazu?
          meaning: A glass of water with it?
          answers:
            - target: Ja, bitte.
              english: Yes, please.
            - target: Nein, danke.
              english: No, thank you.
        - target: Kommt sofort.
          meaning: Coming right up.
    decaf:
      intent: ask_decaf
      target: Haben Sie koffeinfreien Kaffee?
      english: Do you have decaf?
      responses:
        - target: Ja, auch als Cappuccino.
          meaning: Yes, as a cappuccino too.
        - target: Nein, aber Kräutertee.
          meaning: No, but we have herbal tea.
    oat-milk:
      intent: ask_oat_milk
      target: Geht das auch mit Hafermilch?
      english: Can I have that with oat milk?
      responses:
        - target: Ja, gegen einen kleinen Aufpreis.
          meaning: Yes, for a small extra charge.
        - target: Wir haben nur Kuhmilch.
          meaning: We only have cow’s milk.
    ask-iced-coffee:
      intent: ask_iced_coffee
      target: Haben Sie Kaffee mit Eiswürfeln?
      english: Do you do iced coffee?
      responses:
        - target: Ja, schwarz oder mit Milch.
          meaning: Yes, black or with milk.
        - target: Nur Eiskaffee mit Vanilleeis.
          meaning: Only iced coffee with vanilla ice cream.
    iced:
      target: Ist im Eiskaffee Vanilleeis?
      english: Is there vanilla ice cream in the iced coffee?
      responses:
        - target: Ja, zwei Kugeln und Sahne.
          meaning: Yes, two scoops and cream.
        - target: Nein, nur Eiswürfel.
          meaning: No, just ice cubes.
  Other drinks:
    order-tea:
      intent: order_tea
      target: Einen Tee, bitte.
      english: A tea, please.
      responses:
        - target: Schwarz, grün oder Pfefferminze?
          meaning: Black, green or peppermint?
          answers:
            - target: Schwarz, bitte.
              english: Black, please.
            - target: Grün, bitte.
              english: Green, please.
            - target: Pfefferminze, bitte.
              english: Peppermint, please.
        - target: Suchen Sie sich eine Sorte aus.
          meaning: Choose whichever kind you like.
    order-orange-juice:
      intent: order_orange_juice
      target: Einen Orangensaft, bitte.
      english: An orange juice, please.
      responses:
        - target: Klein oder groß?
          meaning: Small or large?
          answers:
            - target: Klein, bitte.
              english: Small, please.
            - target: Groß, bitte.
              english: Large, please.
        - target: Wir haben nur noch Apfelsaft.
          meaning: We’ve only apple juice left.
    tea:
      target: Einen schwarzen Tee mit kalter Milch, bitte.
      english: A black tea with cold milk, please.
      responses:
        - target: Ich bringe die Milch extra.
          meaning: I’ll bring the milk separately.
        - target: Geht auch Kaffeesahne?
          meaning: Is coffee cream all right?
          answers:
            - target: Ja, das geht.
              english: Yes, that’s fine.
            - target: Lieber normale Milch.
              english: I’d prefer ordinary milk.
    chocolate:
      target: Eine heiße Schokolade für das Kind, bitte.
      english: A hot chocolate for the child, please.
      responses:
        - target: Soll ich sie lauwarm machen?
          meaning: Shall I make it lukewarm?
          answers:
            - target: Ja, bitte.
              english: Yes, please.
            - target: Nein, danke.
              english: No, thank you.
        - target: Mit oder ohne Sahne?
          meaning: With or without cream?
          answers:
            - target: Mit, bitte.
              english: With, please.
            - target: Ohne, bitte.
              english: Without, please.
    juice:
      target: Ist der Orangensaft frisch gepresst?
      english: Is the orange juice freshly squeezed?
      responses:
        - target: Ja, den pressen wir selbst.
          meaning: Yes, we squeeze it ourselves.
        - target: Nein, aus der Flasche.
          meaning: No, it’s bottled.
    tap-water:
      target: Bekomme ich ein Glas Leitungswasser dazu?
      english: Could I have a glass of tap water with it?
      responses:
        - target: Klar, bringe ich mit.
          meaning: Sure, I’ll bring one.
        - target: Wasser gibt es nur in Flaschen.
          meaning: We only serve bottled water.
    own-cup:
      target: Können Sie meinen eigenen Becher füllen?
      english: Can you fill my own cup?
      responses:
        - target: Gern, bitte ohne Deckel.
          meaning: Gladly, lid off please.
        - target: Der passt nicht unter die Maschine.
          meaning: It won’t fit under the machine.
  Cake and food:
    cakes:
      target: Welche Kuchen haben Sie heute?
      english: Which cakes do you have today?
      responses:
        - target: Apfel, Käse und Mohn.
          meaning: Apple, cheesecake and poppy seed.
        - target: Schauen Sie gern vorne in die Vitrine.
          meaning: Have a look in the cabinet at the front.
    cheesecake:
      target: Ein Stück Käsekuchen, bitte.
      english: A slice of cheesecake, please.
      responses:
        - target: Geben Sie den Zettel der Bedienung.
          meaning: Give this slip to your server.
        - target: Der ist leider schon aus.
          meaning: That’s all gone, I’m afraid.
    cream:
      speakerRole: staff
      target: Möchten Sie Sahne dazu?
      english: Would you like whipped cream with it?
      responses:
        - target: Ja, ein bisschen.
          meaning: Yes, a little.
        - target: Lieber ohne, danke.
          meaning: I’d rather not, thanks.
    homemade:
      target: Backen Sie die Torten selbst?
      english: Do you bake the gateaux yourselves?
      responses:
        - target: Ja, jeden Morgen.
          meaning: Yes, every morning.
        - target: Die kommen vom Konditor nebenan.
          meaning: They come from the pastry shop next door.
    alcohol:
      dietaryRestriction: alcohol
      target: Ist in der Torte Alkohol?
      english: Is there alcohol in the gateau?
      responses:
        - target: Ja, etwas Rum.
          meaning: Yes, a little rum.
          suitability: unsuitable
        - target: Nein, die ist ohne.
          meaning: No, that one has none.
          suitability: unknown
    gluten-free:
      dietaryRestriction: coeliac
      target: Ich habe Zöliakie. Haben Sie glutenfreien Kuchen, der auch keine Spuren von Gluten enthält?
      english: I have coeliac disease. Do you have gluten-free cake, without even traces?
      responses:
        - target: Dieser ist glutenfrei, enthält auch keine Spuren und ist einzeln verpackt.
          meaning: This one is gluten-free, without even traces, and individually wrapped.
          suitability: unknown
        - target: Bei uns kann überall Mehl dran sein.
          meaning: There may be flour on anything here.
          suitability: unsuitable
        - target: Da muss ich erst nachfragen.
          meaning: I’ll have to ask first.
          suitability: unknown
    forks:
      target: Ein Stück mit zwei Gabeln, bitte.
      english: One slice with two forks, please.
      responses:
        - target: Soll ich es gleich teilen?
          meaning: Shall I cut it in half?
          answers:
            - target: Ja, bitte.
              english: Yes, please.
            - target: Nein, danke.
              english: No, thank you.
        - target: Ich bringe noch einen Teller.
          meaning: I’ll bring another plate.
    savoury:
      target: Haben Sie auch etwas Herzhaftes?
      english: Do you have anything savoury?
      responses:
        - target: Suppe oder belegte Brote.
          meaning: Soup or open sandwiches.
        - target: Heute leider nur Süßes.
          meaning: Only sweet things today, sorry.
    small-breakfast:
      target: Was ist beim kleinen Frühstück dabei?
      english: What comes with the small breakfast?
      responses:
        - target: Zwei Brötchen, Butter und Marmelade.
          meaning: Two rolls, butter and jam.
        - target: Brot und Käse, Kaffee geht extra.
          meaning: Bread and cheese; coffee is extra.
    egg:
      target: Dazu ein weich gekochtes Ei, bitte.
      english: A soft-boiled egg with that, please.
      responses:
        - target: Das dauert fünf Minuten.
          meaning: That’ll take five minutes.
        - target: Wir machen nur Rührei.
          meaning: We only do scrambled eggs.
    order-ice-cream:
      intent: order_ice_cream
      target: Zwei Kugeln in der Waffel, bitte.
      english: Two scoops in a cone, please.
      responses:
        - target: Welche Sorten?
          meaning: Which flavours?
          answers:
            - target: Vanille und Schokolade, bitte.
              english: Vanilla and chocolate, please.
            - target: Was empfehlen Sie?
              english: What do you recommend?
        - target: Wir haben leider nur noch Becher.
          meaning: I’m afraid we only have tubs left.
  At the table:
    wifi:
      intent: ask_wifi_password
      target: Wie lautet das WLAN-Passwort?
      english: What’s the Wi-Fi password?
      responses:
        - target: Das steht auf der Karte.
          meaning: It’s on the menu.
        - target: Wir haben leider kein WLAN.
          meaning: We’ve no Wi-Fi, sorry.
    laptop:
      target: Darf ich hier am Laptop arbeiten?
      english: May I work on my laptop here?
      responses:
        - target: Ja, hinten sind Steckdosen.
          meaning: Yes, there are sockets at the back.
        - target: Am Wochenende bitte nicht.
          meaning: Not at weekends, please.
    blanket:
      target: Haben Sie eine Decke für draußen?
      english: Do you have a blanket for outside?
      responses:
        - target: Die liegen im Korb.
          meaning: They’re in the basket.
        - target: Nein, aber drinnen ist Platz.
          meaning: No, but there’s room inside.
    anything-else:
      speakerRole: staff
      target: Darf es noch etwas sein?
      english: Would you like anything else?
      responses:
        - target: Noch einen Kaffee, bitte.
          meaning: Another coffee, please.
        - target: Danke, das ist alles.
          meaning: That’s all, thanks.
    cold:
      target: Mein Kaffee ist leider kalt.
      english: I’m afraid my coffee is cold.
      responses:
        - target: Ich mache Ihnen einen neuen.
          meaning: I’ll make you a fresh one.
        - target: Oh, soll ich die Milch heißer machen?
          meaning: Oh, shall I make the milk hotter?
          answers:
            - target: Ja, bitte.
              english: Yes, please.
            - target: Nein, einfach einen neuen, bitte.
              english: No, just a fresh one, please.
    spilt:
      target: Ich habe etwas verschüttet.
      english: I’ve spilt something.
      responses:
        - target: Macht nichts, ich wische es weg.
          meaning: Never mind, I’ll wipe it up.
        - target: Hier sind Servietten.
          meaning: Here are some napkins.
    ask-charge-phone:
      intent: ask_charge_phone
      target: Darf ich hier mein Handy aufladen?
      english: May I charge my phone here?
      responses:
        - target: Ja, an der Wand ist eine Steckdose.
          meaning: Yes, there’s a socket on the wall.
        - target: Nur hier hinter der Theke.
          meaning: Only here behind the counter.
    ask-warm-baby-bottle:
      intent: ask_warm_baby_bottle
      target: Könnten Sie das Fläschchen für mein Baby aufwärmen?
      english: Could you warm up my baby’s bottle?
      responses:
        - target: Gern, geben Sie es mir.
          meaning: Gladly; give it to me.
        - target: Ich bringe Ihnen heißes Wasser dafür.
          meaning: I’ll bring you hot water for it.
  Paying:
    pay:
      answerInput: price
      target: Ich würde gern zahlen.
      english: I’d like to pay.
      responses:
        - target: Was hatten Sie denn?
          meaning: What did you have?
          answers:
            - target: Einen Kaffee und ein Stück Kuchen.
              english: A coffee and a slice of cake.
            - target: Ich zeige es Ihnen auf der Karte.
              english: I’ll show you on the menu.
        - target: Bitte vorne an der Kasse.
          meaning: At the till at the front, please.
    shift:
      speakerRole: staff
      target: Darf ich schon kassieren? Ich habe gleich Feierabend.
      english: May I take payment now? My shift is ending.
      responses:
        - target: Klar, was macht das?
          meaning: Sure, how much is it?
        - target: Können wir danach noch bleiben?
          meaning: Can we stay on afterwards?
    card:
      target: Kann ich mit Karte zahlen?
      english: Can I pay by card?
      responses:
        - target: Ja, ich bringe das Gerät.
          meaning: Yes, I’ll bring the reader.
        - target: Leider nur bar.
          meaning: Cash only, I’m afraid.
    round-up:
      target: Machen Sie zehn, bitte.
      english: Make it ten, please, including the tip.
      responses:
        - target: Danke, und zehn zurück.
          meaning: Thanks, and ten change.
        - target: Trinkgeld geht leider nur bar.
          meaning: Tips are cash only, I’m afraid.
    cups:
      target: Wohin mit dem Geschirr?
      english: Where do the dishes go?
      responses:
        - target: Einfach stehen lassen.
          meaning: Just leave them.
        - target: Auf den Wagen dort, danke.
          meaning: On the trolley there, thanks.
    closing:
      answerInput: time
      target: Wie lange haben Sie heute auf?
      english: How late are you open today?
      responses:
        - target: Bis achtzehn Uhr.
          meaning: Until six pm.
        - target: Wir schließen gleich.
          meaning: We’re about to close.
    ask-amount-owed:
      intent: ask_amount_owed
      target: Was macht das?
      english: How much do I owe you?
      responses:
        - target: Sieben achtzig, bitte.
          meaning: Seven eighty, please.
        - target: Zusammen oder getrennt?
          meaning: Together or separately?
          answers:
            - target: Zusammen, bitte.
              english: Together, please.
            - target: Getrennt, bitte.
              english: Separately, please.
