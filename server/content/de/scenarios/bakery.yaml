note: >-
  Greet the shop, keep track of who was there before you, and point rather than touch. A roll is a Brötchen in most of Germany, a Semmel in Bavaria and Austria, a Schrippe in Berlin and a Brötli in Switzerland. Put coins in the dish on the counter.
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
  Bread and rolls:
    rolls:
      target: Vier normale Brötchen, bitte.
      english: Four plain rolls, please.
      responses:
        - target: Fünf sind heute im Angebot.
          meaning: Five are on offer today.
        - target: Ich habe nur noch drei.
          meaning: I’ve only three left.
    seeded:
      target: Welche Brötchen sind mit Körnern?
      english: Which rolls have seeds?
      responses:
        - target: Die in der oberen Reihe.
          meaning: The ones in the top row.
        - target: Nur noch die mit Kürbiskernen.
          meaning: Only the pumpkin seed ones are left.
    pretzel:
      target: Eine Brezel mit Butter, bitte.
      english: A buttered pretzel, please.
      responses:
        - target: Die mache ich Ihnen frisch.
          meaning: I’ll make you a fresh one.
        - target: Auch mit Schnittlauch?
          meaning: With chives too?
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
    rye:
      target: Ist das reines Roggenbrot?
      english: Is that pure rye bread?
      responses:
        - target: Ja, mit Sauerteig.
          meaning: Yes, sourdough.
        - target: Nein, da ist auch Weizen drin.
          meaning: No, it has wheat in it too.
    wholemeal:
      target: Ich suche ein Vollkornbrot.
      english: I’m looking for a wholemeal loaf.
      responses:
        - target: Fein oder grob?
          meaning: Fine or coarse?
        - target: Nehmen Sie das mit Dinkel.
          meaning: Take the spelt one.
    caraway:
      target: Ist in dem Brot Kümmel?
      english: Is there caraway in that bread?
      responses:
        - target: Ja, ein wenig.
          meaning: Yes, a little.
        - target: Nein, nur im Bauernbrot.
          meaning: No, only in the farmhouse loaf.
    keeps:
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
    soft:
      target: Haben Sie etwas Weiches für ein Kleinkind?
      english: Do you have something soft for a toddler?
      responses:
        - target: Ein Milchbrötchen vielleicht?
          meaning: A milk roll, perhaps?
        - target: Eine Scheibe Hefezopf.
          meaning: A slice of sweet plaited loaf.
    darker:
      target: Lieber das dunklere dahinter.
      english: I’d prefer the darker one behind it.
      responses:
        - target: Dieses hier?
          meaning: This one?
        - target: Das ist leider vorbestellt.
          meaning: That’s been ordered, I’m afraid.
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
        - target: Bei uns heißen die Krapfen.
          meaning: We call them Krapfen here.
    crumble:
      target: Ein Stück Streuselkuchen zum Mitnehmen.
      english: A piece of crumb cake to take away.
      responses:
        - target: Vom Rand oder aus der Mitte?
          meaning: From the edge or the middle?
        - target: Mit Apfel oder ohne?
          meaning: With apple or without?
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
        - target: Die gibt es nur abgepackt.
          meaning: They only come pre-packed.
    nuts:
      dietaryRestriction: tree_nuts
      target: Ich habe eine Nussallergie. Sind da Nüsse oder Mandeln drin?
      english: I have a nut allergy. Are there nuts or almonds in that?
      responses:
        - target: Das ist ohne Nüsse und Mandeln und wird getrennt gebacken.
          meaning: It has no nuts or almonds and is baked separately.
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
  Snacks:
    cheese-roll:
      target: Ein belegtes Brötchen mit Käse, bitte.
      english: A filled roll with cheese, please.
      responses:
        - target: Mit Tomate und Gurke?
          meaning: With tomato and cucumber?
        - target: Es gibt nur noch Schinken.
          meaning: There’s only ham left.
    no-sauce:
      target: Können Sie eins ohne Remoulade machen?
      english: Can you make one without remoulade?
      responses:
        - target: Klar, nur mit Butter?
          meaning: Sure, just with butter?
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
        - target: Vorsicht, das krümelt.
          meaning: Careful, it’s crumbly.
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
        - target: Erst ab fünf Euro.
          meaning: Only from five euros.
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
        - target: Morgen haben wir leider zu.
          meaning: We’re closed tomorrow, I’m afraid.
