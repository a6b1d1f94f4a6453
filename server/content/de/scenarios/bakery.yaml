note: >-
  Greet the shop, keep track of who was there before you, and point rather than touch. A roll is a Brötchen in most of Germany, a Semmel in
  Bavaria and Austria, a Schrippe in Berlin and a Brötli in Switzerland. Put coins in the dish on the counter.
sections:
  At the counter:
    next:
      speakerRole: staff
      target: Wer ist als Nächstes dran?
      english: Who’s next?
      responses:
        - target: Ich, danke.
          meaning: Me, thanks.
        - target: Die Dame war vor mir da.
          meaning: The lady was here before me.
    what:
      speakerRole: staff
      target: Was darf es sein?
      english: What would you like?
      responses:
        - target: Zwei Brötchen, bitte.
          meaning: Two rolls, please.
        - target: Ich überlege noch.
          meaning: I’m still deciding.
    queue:
      target: Stehen Sie hier an?
      english: Are you queuing?
      responses:
        - target: Ja, das Ende ist dort.
          meaning: Yes, the end is over there.
        - target: Nein, gehen Sie ruhig vor.
          meaning: No, go ahead.
    name:
      target: Wie heißt das da vorne?
      english: What’s that one at the front called?
      responses:
        - target: Das ist eine Nussecke.
          meaning: That’s a nut wedge.
        - target: Das runde oder das lange?
          meaning: The round one or the long one?
          answers:
            - target: Das runde.
              english: The round one.
            - target: Das lange.
              english: The long one.
    ask-last-in-queue:
      intent: ask_last_in_queue
      target: Wer ist der Letzte in der Schlange?
      english: Who’s last in the queue?
      responses:
        - target: Ich, Sie kommen nach mir.
          meaning: I am; you’re after me.
        - target: Sie sind schon dran.
          meaning: It’s your turn already.
  Bread and rolls:
    rolls:
      intent: order_bread_rolls
      target: '{rolls}, bitte.'
      english: '{rolls}, please.'
      slots: {rolls: roll_count}
      responses:
        - target: Gern, darf es sonst noch etwas sein?
          meaning: Certainly; anything else?
          answers:
            - target: Danke, das ist alles.
              english: That’s all, thanks.
            - target: Noch eine Brezel, bitte.
              english: A pretzel too, please.
        - target: Die normalen sind leider aus.
          meaning: We’re out of plain ones, I’m afraid.
    pretzel:
      target: Eine Brezel mit Butter, bitte.
      english: A buttered pretzel, please.
      responses:
        - target: Die mache ich Ihnen frisch.
          meaning: I’ll make you a fresh one.
        - target: Auch mit Schnittlauch?
          meaning: With chives too?
          answers:
            - target: Ja, bitte.
              english: Yes, please.
            - target: Nein, danke.
              english: No, thank you.
    half:
      target: Verkaufen Sie auch ein halbes Brot?
      english: Do you sell half loaves?
      responses:
        - target: Ja, von den großen.
          meaning: Yes, of the big ones.
        - target: Das gibt es nur ganz.
          meaning: That one only comes whole.
    sliced:
      speakerRole: staff
      target: Geschnitten oder am Stück?
      english: Sliced or whole?
      responses:
        - target: In dünnen Scheiben, bitte.
          meaning: Thinly sliced, please.
        - target: Am Stück, bitte.
          meaning: Whole, please.
    wholemeal:
      target: Ich suche ein Vollkornbrot.
      english: I’m looking for a wholemeal loaf.
      responses:
        - target: Fein oder grob?
          meaning: Fine or coarse?
          answers:
            - target: Fein, bitte.
              english: Fine, please.
            - target: Grob, bitte.
              english: Coarse, please.
        - target: Nehmen Sie das mit Dinkel.
          meaning: Take the spelt one.
    soft:
      target: Haben Sie etwas Weiches für ein Kleinkind?
      english: Do you have something soft for a toddler?
      responses:
        - target: Ein Milchbrötchen vielleicht?
          meaning: A milk roll, perhaps?
          answers:
            - target: Ja, bitte.
              english: Yes, please.
            - target: Nein, danke.
              english: No, thank you.
        - target: Eine Scheibe Hefezopf.
          meaning: A slice of sweet plaited loaf.
    darker:
      target: Lieber das dunklere dahinter.
      english: I’d prefer the darker one behind it.
      responses:
        - target: Dieses hier?
          meaning: This one?
          answers:
            - target: Ja, genau.
              english: Yes, exactly.
            - target: Nein, das daneben.
              english: No, the one next to it.
        - target: Das ist leider vorbestellt.
          meaning: That’s been ordered, I’m afraid.
    order-loaf:
      intent: order_loaf
      target: Ein Brot, bitte.
      english: A loaf of bread, please.
      responses:
        - target: Ein helles oder ein dunkles?
          meaning: A light or a dark one?
          answers:
            - target: Ein helles, bitte.
              english: A light one, please.
            - target: Ein dunkles, bitte.
              english: A dark one, please.
        - target: Es ist nur noch Roggenbrot da.
          meaning: There’s only rye left.
    order-croissant:
      intent: order_croissant
      target: Ein Croissant, bitte.
      english: A croissant, please.
      responses:
        - target: Mit Schokolade oder ohne?
          meaning: With chocolate or without?
          answers:
            - target: Mit, bitte.
              english: With, please.
            - target: Ohne, bitte.
              english: Without, please.
        - target: Die sind leider schon weg.
          meaning: They’ve all gone, I’m afraid.
    ask-slice-bread:
      intent: ask_slice_bread
      target: Können Sie es bitte schneiden?
      english: Could you slice it, please?
      responses:
        - target: Gern, einen Moment.
          meaning: Certainly, one moment.
        - target: Dafür ist es noch zu warm.
          meaning: It’s still too warm for that.
  About the bread:
    seeded:
      target: Welche Brötchen sind mit Körnern?
      english: Which rolls have seeds?
      responses:
        - target: Die in der oberen Reihe.
          meaning: The ones in the top row.
        - target: Nur noch die mit Kürbiskernen.
          meaning: Only the pumpkin seed ones are left.
    rye:
      target: Ist das reines Roggenbrot?
      english: Is that pure rye bread?
      responses:
        - target: Ja, mit Sauerteig.
          meaning: Yes, sourdough.
        - target: Nein, da ist auch Weizen drin.
          meaning: No, it has wheat in it too.
    caraway:
      target: Ist in dem Brot Kümmel?
      english: Is there caraway in that bread?
      responses:
        - target: Ja, ein wenig.
          meaning: Yes, a little.
        - target: Nein, nur im Bauernbrot.
          meaning: No, only in the farmhouse loaf.
    keeps:
      answerInput: number
      target: Wie lange bleibt das Brot frisch?
      english: How long does the bread stay fresh?
      responses:
        - target: Gut vier Tage.
          meaning: A good four days.
        - target: Am besten heute essen.
          meaning: Best eaten today.
    warm:
      target: Was kommt gerade aus dem Ofen?
      english: What’s just out of the oven?
      responses:
        - target: Die Brezeln sind noch warm.
          meaning: The pretzels are still warm.
        - target: In zehn Minuten gibt es Brötchen.
          meaning: There’ll be rolls in ten minutes.
    yesterday:
      target: Haben Sie Brot vom Vortag?
      english: Do you have yesterday’s bread?
      responses:
        - target: Ja, zum halben Preis.
          meaning: Yes, at half price.
        - target: Nein, das spenden wir.
          meaning: No, we donate it.
  Sweet things:
    filling:
      intent: ask_filling
      target: Womit ist das gefüllt?
      english: What’s that filled with?
      responses:
        - target: Mit Pudding.
          meaning: Custard.
        - target: Mit Quark und Kirschen.
          meaning: Curd cheese and cherries.
    doughnut:
      target: Zwei Berliner mit Marmelade, bitte.
      english: Two jam doughnuts, please.
      responses:
        - target: Mit Zucker oder Guss?
          meaning: Sugared or iced?
          answers:
            - target: Mit Zucker, bitte.
              english: Sugared, please.
            - target: Mit Guss, bitte.
              english: Iced, please.
        - target: Bei uns heißen die Krapfen.
          meaning: We call them Krapfen here.
    crumble:
      target: Ein Stück Streuselkuchen zum Mitnehmen.
      english: A piece of crumb cake to take away.
      responses:
        - target: Vom Rand oder aus der Mitte?
          meaning: From the edge or the middle?
          answers:
            - target: Vom Rand, bitte.
              english: From the edge, please.
            - target: Aus der Mitte, bitte.
              english: From the middle, please.
        - target: Mit Apfel oder ohne?
          meaning: With apple or without?
          answers:
            - target: Mit, bitte.
              english: With, please.
            - target: Ohne, bitte.
              english: Without, please.
    bee-sting:
      target: Was ist ein Bienenstich?
      english: What is a “bee sting” cake?
      responses:
        - target: Hefekuchen mit Creme und Mandeln.
          meaning: Yeast cake with cream filling and almonds.
        - target: Der hier, mit Honig obendrauf.
          meaning: This one, with honey on top.
    raisins:
      target: Gibt es die Schnecke ohne Rosinen?
      english: Does the swirl come without raisins?
      responses:
        - target: Ja, die mit Zimt.
          meaning: Yes, the cinnamon one.
        - target: Heute leider nicht.
          meaning: Not today, I’m afraid.
    less-sweet:
      target: Was ist nicht so süß?
      english: What’s not too sweet?
      responses:
        - target: Der Pflaumenkuchen.
          meaning: The plum cake.
        - target: Nehmen Sie ein Croissant.
          meaning: Have a croissant.
    biscuits:
      target: Zweihundert Gramm Kekse, bitte.
      english: Two hundred grams of biscuits, please.
      responses:
        - target: Gemischt?
          meaning: A mixture?
          answers:
            - target: Ja, bitte.
              english: Yes, please.
            - target: Nein, nur diese Sorte.
              english: No, just this kind.
        - target: Die gibt es nur abgepackt.
          meaning: They only come pre-packed.
    nuts:
      dietaryRestriction: tree_nuts
      target: Ich habe eine Nussallergie. Sind da Nüsse oder Mandeln drin, auch nur in Spuren?
      english: I have a nut allergy. Are there nuts or almonds in that, even traces?
      responses:
        - target: Das ist ohne Nüsse und Mandeln, auch ohne Spuren.
          meaning: It has no nuts or almonds, not even traces.
          suitability: unknown
        - target: Da sind Haselnüsse drin.
          meaning: It contains hazelnuts.
          suitability: unsuitable
        - target: Das weiß ich nicht sicher, ich muss nachsehen.
          meaning: I don’t know for certain; I’ll have to check.
          suitability: unknown
    vegan:
      dietaryRestriction: vegan
      target: Ist die Brezel vegan?
      english: Is the pretzel vegan?
      responses:
        - target: Ja, die ist rein pflanzlich.
          meaning: Yes, it’s entirely plant-based.
          suitability: unknown
        - target: Nein, im Teig ist Schweineschmalz.
          meaning: No, there’s lard in the dough.
          suitability: unsuitable
        - target: Ich muss in die Zutatenliste schauen.
          meaning: I’ll have to check the ingredients list.
          suitability: unknown
    order-cake-slice:
      intent: order_cake_slice
      target: Ein Stück von dem Kuchen da, bitte.
      english: A slice of that cake, please.
      responses:
        - target: Von diesem hier?
          meaning: This one here?
          answers:
            - target: Ja, genau.
              english: Yes, exactly.
            - target: Nein, von dem daneben.
              english: No, the one next to it.
        - target: Den verkaufen wir nur ganz.
          meaning: We only sell that one whole.
  Snacks:
    cheese-roll:
      target: Ein belegtes Brötchen mit Käse, bitte.
      english: A filled roll with cheese, please.
      responses:
        - target: Mit Tomate und Gurke?
          meaning: With tomato and cucumber?
          answers:
            - target: Ja, bitte.
              english: Yes, please.
            - target: Nein, danke.
              english: No, thank you.
        - target: Es gibt nur noch Schinken.
          meaning: There’s only ham left.
    no-sauce:
      target: Können Sie eins ohne Remoulade machen?
      english: Can you make one without remoulade?
      responses:
        - target: Klar, nur mit Butter?
          meaning: Sure, just with butter?
          answers:
            - target: Ja, bitte.
              english: Yes, please.
            - target: Auch ohne Butter, bitte.
              english: No butter either, please.
        - target: Die sind alle schon fertig belegt.
          meaning: They’re all made up already.
    heat:
      speakerRole: staff
      target: Soll ich das warm machen?
      english: Shall I warm that up?
      responses:
        - target: Ja, gern.
          meaning: Yes, please.
        - target: Nein, ich esse es später.
          meaning: No, I’m eating it later.
    coffee:
      target: Gibt es bei Ihnen auch Kaffee?
      english: Do you do coffee too?
      responses:
        - target: Ja, welche Größe?
          meaning: Yes, what size?
          answers:
            - target: Klein, bitte.
              english: Small, please.
            - target: Groß, bitte.
              english: Large, please.
        - target: Die Maschine ist leider schon aus.
          meaning: The machine’s already switched off, I’m afraid.
    eat-here:
      target: Kann ich das hier essen?
      english: Can I eat this here?
      responses:
        - target: Ja, am Stehtisch.
          meaning: Yes, at the standing table.
        - target: Wir haben leider keine Plätze.
          meaning: We’ve no seats, I’m afraid.
    cut:
      target: Würden Sie es einmal durchschneiden?
      english: Would you cut it in half?
      responses:
        - target: Gern, in zwei Tüten?
          meaning: Gladly, in two bags?
          answers:
            - target: Ja, bitte.
              english: Yes, please.
            - target: Eine reicht.
              english: One is enough.
        - target: Vorsicht, das krümelt.
          meaning: Careful, it’s crumbly.
    ask-sandwiches:
      intent: ask_sandwiches
      target: Haben Sie belegte Brötchen?
      english: Do you have filled rolls?
      responses:
        - target: Ja, mit Käse, Schinken oder Ei.
          meaning: Yes, with cheese, ham or egg.
        - target: Ich kann Ihnen schnell eins machen.
          meaning: I can make you one quickly.
    ask-heat-up:
      intent: ask_heat_up
      target: Können Sie das warm machen?
      english: Could you heat it up?
      responses:
        - target: Ja, das dauert zwei Minuten.
          meaning: Yes, it’ll take two minutes.
        - target: Der Ofen ist leider schon aus.
          meaning: The oven’s already off, I’m afraid.
  Paying and ordering ahead:
    more:
      speakerRole: staff
      target: Kommt noch etwas dazu?
      english: Anything else with that?
      responses:
        - target: Noch eine Brezel.
          meaning: A pretzel as well.
        - target: Nein, das war es.
          meaning: No, that’s it.
    smaller:
      speakerRole: staff
      target: Haben Sie es kleiner?
      english: Do you have anything smaller?
      responses:
        - target: Moment, ich habe Münzen.
          meaning: One moment, I have coins.
        - target: Leider nur den Schein.
          meaning: Only this note, sorry.
    small-card:
      target: Geht Karte auch bei kleinen Beträgen?
      english: Can I use a card for small amounts?
      responses:
        - target: Ja, einfach dranhalten.
          meaning: Yes, just tap it.
        - target: Bei kleinen Beträgen leider nur bar.
          meaning: Cash only for small amounts, I’m afraid.
    own-bag:
      target: Ich habe einen Beutel dabei.
      english: I’ve brought a bag.
      responses:
        - target: Halten Sie ihn bitte auf.
          meaning: Hold it open, please.
        - target: Ich darf ihn nicht über die Theke nehmen.
          meaning: I’m not allowed to take it over the counter.
    fridge:
      target: Muss der Kuchen in den Kühlschrank?
      english: Does the cake need to go in the fridge?
      responses:
        - target: Ja, wegen der Sahne.
          meaning: Yes, because of the cream.
        - target: Nein, der hält sich so.
          meaning: No, it keeps as it is.
    order:
      target: Kann ich eine Geburtstagstorte bestellen?
      english: Can I order a birthday cake?
      responses:
        - target: Für wann denn?
          meaning: For when?
          answers:
            - target: Für {day}.
              english: For {day}.
              slots: {day: bare_day}
            - target: Für nächste Woche.
              english: For next week.
        - target: Dafür brauchen wir drei Tage.
          meaning: We need three days for that.
    sunday:
      target: Haben Sie sonntags geöffnet?
      english: Are you open on Sundays?
      responses:
        - target: Ja, von sieben bis elf.
          meaning: Yes, from seven to eleven.
        - target: Nur die Filiale am Bahnhof.
          meaning: Only the branch at the station.
    early:
      answerInput: time
      target: Ab wann gibt es morgens Brötchen?
      english: How early do you have rolls?
      responses:
        - target: Ab sechs Uhr.
          meaning: From six o’clock.
        - target: Samstags erst ab sieben.
          meaning: Not until seven on Saturdays.
    order-rolls:
      target: Kann ich für morgen zehn Brötchen vorbestellen?
      english: Can I order ten rolls for tomorrow?
      responses:
        - target: Gern, auf welchen Namen?
          meaning: Certainly, in what name?
          answers:
            - target: Auf den Namen {name}.
              english: In the name of {name}.
              slots: {name: surname}
            - target: Ich schreibe es Ihnen auf.
              english: I’ll write it down for you.
        - target: Morgen haben wir leider zu.
          meaning: We’re closed tomorrow, I’m afraid.
    finish-order:
      intent: finish_order
      answerInput: price
      target: Das ist alles, danke.
      english: That’s all, thank you.
      responses:
        - target: Das macht vier zwanzig.
          meaning: That’s four twenty.
        - target: Bar oder mit Karte?
          meaning: Cash or card?
          answers:
            - target: Bar, bitte.
              english: Cash, please.
            - target: Mit Karte, bitte.
              english: By card, please.
