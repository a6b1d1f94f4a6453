note: >-
  In a Kneipe, the everyday pub, you usually order at your table and pay at the end; marks on your beer mat are the bill. Leave a table
  marked “Stammtisch” to the regulars. Look people in the eye as you say “Prost”, and expect younger staff to call you “du”.
sections:
  Arriving:
    seat:
      target: Ist an der Bar noch Platz?
      english: Is there still room at the bar?
      responses:
        - target: Ja, ganz hinten.
          meaning: Yes, right at the back.
        - target: Nur noch Stehplätze.
          meaning: Standing room only.
    id:
      speakerRole: staff
      target: Kann ich mal den Ausweis sehen?
      english: Can I see some ID?
      responses:
        - target: Hier ist mein Pass.
          meaning: Here’s my passport.
        - target: Den habe ich im Hotel.
          meaning: I left it at the hotel.
    cover:
      answerInput: price
      target: Kostet es heute Eintritt?
      english: Is there an entry charge tonight?
      responses:
        - target: Ja, heute spielt eine Band.
          meaning: Yes, there’s a band playing tonight.
        - target: Nein, kommt einfach rein.
          meaning: No, just come in.
    smoking:
      target: Wird hier drinnen geraucht?
      english: Do people smoke in here?
      responses:
        - target: Nein, nur vor der Tür.
          meaning: No, only outside.
        - target: Ja, wir sind eine Raucherkneipe.
          meaning: Yes, we’re a smokers’ pub.
    regulars:
      target: Ist das der Stammtisch?
      english: Is that the regulars’ table?
      responses:
        - target: Ja, der bleibt frei.
          meaning: Yes, it’s kept free.
        - target: Schon, aber heute kommt keiner.
          meaning: It is, but nobody’s coming today.
    friends:
      target: Es kommen noch drei Freunde.
      english: Three more friends are coming.
      responses:
        - target: Dann nehmt den großen Tisch.
          meaning: Then take the big table.
        - target: Das wird eng.
          meaning: That’ll be a squeeze.
  Beer:
    order-beers:
      intent: order_beers
      target: '{beers}, bitte.'
      english: '{beers}, please.'
      slots: {beers: beer_count}
      responses:
        - target: Groß oder klein?
          meaning: Large or small?
          answers:
            - target: Groß, bitte.
              english: Large, please.
            - target: Klein, bitte.
              english: Small, please.
        - target: Kommt sofort.
          meaning: Coming right up.
    drink:
      speakerRole: staff
      target: Was möchtest du trinken?
      english: What would you like to drink?
      responses:
        - target: Ein Bier, bitte.
          meaning: A beer, please.
        - target: Kann ich die Karte sehen?
          meaning: Can I see the menu?
    draught:
      target: Was haben Sie vom Fass?
      english: What do you have on draught?
      responses:
        - target: Pils, Helles und Weizen.
          meaning: Pilsner, pale lager and wheat beer.
        - target: Wir haben nur Flaschenbier.
          meaning: We only have bottled beer.
    pils:
      target: Zwei Pils, bitte.
      english: Two pilsners, please.
      responses:
        - target: Dauert einen Moment.
          meaning: It’ll take a moment.
        - target: Vom Fass oder aus der Flasche?
          meaning: Draught or bottled?
          answers:
            - target: Vom Fass, bitte.
              english: Draught, please.
            - target: Aus der Flasche, bitte.
              english: Bottled, please.
    size:
      speakerRole: staff
      target: Ein großes oder ein kleines?
      english: A large one or a small one?
      responses:
        - target: Ein großes, bitte.
          meaning: A large one, please.
        - target: Erst mal ein kleines.
          meaning: A small one for now.
    local:
      intent: ask_local_beer
      target: Welches Bier kommt von hier?
      english: Which beer is local?
      responses:
        - target: Das Kellerbier, aus dem Nachbarort.
          meaning: The unfiltered lager, from the next village.
        - target: Alle, die wir vom Fass haben.
          meaning: All the draught ones.
    wheat:
      target: Ein dunkles Hefeweizen, bitte.
      english: A dark wheat beer, please.
      responses:
        - target: Gern, einen halben Liter?
          meaning: Sure, half a litre?
          answers:
            - target: Ja, bitte.
              english: Yes, please.
            - target: Lieber ein kleines.
              english: I’d rather have a small one.
        - target: Ich habe nur helles.
          meaning: I only have the pale one.
    bitter:
      target: Haben Sie ein Bier, das nicht so herb ist?
      english: Do you have a beer that’s less bitter?
      responses:
        - target: Das Helle ist schön mild.
          meaning: The pale lager is nice and mild.
        - target: Wie wäre es mit einem Radler?
          meaning: How about a shandy?
          answers:
            - target: Ja, bitte.
              english: Yes, please.
            - target: Nein, danke.
              english: No, thank you.
    taste:
      target: Darf ich einen Schluck probieren?
      english: May I try a sip?
      responses:
        - target: Klar, hier.
          meaning: Sure, here.
        - target: Bei Flaschen geht das nicht.
          meaning: I can’t do that with bottles.
    strength:
      answerInput: number
      target: Wie viel Prozent hat das?
      english: How strong is that?
      responses:
        - target: Knapp fünf.
          meaning: Just under five per cent.
        - target: Vierzig, also Vorsicht.
          meaning: Forty per cent, so be careful.
  Other drinks:
    order-red-wine:
      intent: order_red_wine
      target: Ein Glas Rotwein, bitte.
      english: A glass of red wine, please.
      responses:
        - target: Trocken oder lieblich?
          meaning: Dry or sweet?
          answers:
            - target: Trocken, bitte.
              english: Dry, please.
            - target: Lieblich, bitte.
              english: Sweet, please.
        - target: Rotwein gibt es nur als Flasche.
          meaning: We only do red by the bottle.
    white-wine:
      target: Ein Glas trockenen Weißwein, bitte.
      english: A glass of dry white wine, please.
      responses:
        - target: Riesling oder Grauburgunder?
          meaning: Riesling or Pinot Gris?
          answers:
            - target: Riesling, bitte.
              english: Riesling, please.
            - target: Grauburgunder, bitte.
              english: Pinot Gris, please.
        - target: Offen haben wir nur halbtrockenen.
          meaning: We only have medium-dry by the glass.
    alcohol-free:
      intent: ask_alcohol_free
      target: Was gibt es ohne Alkohol?
      english: What is there without alcohol?
      responses:
        - target: Alkoholfreies Bier, Limo und Schorle.
          meaning: Alcohol-free beer, fizzy drinks and juice spritzers.
        - target: Ich kann etwas mit Ingwer mixen.
          meaning: I can mix something with ginger.
    spritzer:
      target: Für mich eine Weinschorle.
      english: A wine spritzer for me.
      responses:
        - target: Süß oder sauer?
          meaning: With lemonade or soda?
          answers:
            - target: Süß, bitte.
              english: With lemonade, please.
            - target: Sauer, bitte.
              english: With soda, please.
        - target: Weiß oder rot?
          meaning: White or red?
          answers:
            - target: Weiß, bitte.
              english: White, please.
            - target: Rot, bitte.
              english: Red, please.
    sparkling:
      target: Gibt es Sekt auch glasweise?
      english: Do you do sparkling wine by the glass?
      responses:
        - target: Ja, gibt es was zu feiern?
          meaning: Yes, are you celebrating?
          answers:
            - target: Ja, einen Geburtstag.
              english: Yes, a birthday.
            - target: Nein, einfach so.
              english: No, no special reason.
        - target: Nur als kleine Flasche.
          meaning: Only as a small bottle.
    cocktails:
      target: Machen Sie auch Cocktails?
      english: Do you make cocktails too?
      responses:
        - target: Ja, eher fruchtig oder kräftig?
          meaning: Yes, fruity or strong?
          answers:
            - target: Eher fruchtig.
              english: Fruity.
            - target: Eher kräftig.
              english: Strong.
        - target: Nur Gin Tonic.
          meaning: Only gin and tonic.
    schnapps:
      target: Welchen Schnaps trinkt man hier?
      english: Which schnapps do people drink here?
      responses:
        - target: Meistens Korn.
          meaning: Mostly grain spirit.
        - target: Einen Obstler, aus Äpfeln und Birnen.
          meaning: A fruit brandy, from apples and pears.
    ice:
      speakerRole: staff
      target: Mit Eis und Zitrone?
      english: With ice and lemon?
      responses:
        - target: Ja, mit viel Eis.
          meaning: Yes, with lots of ice.
        - target: Ohne Eis, bitte.
          meaning: No ice, please.
    snacks:
      intent: ask_bar_snacks
      target: Gibt es eine Kleinigkeit zu essen?
      english: Is there anything small to eat?
      responses:
        - target: Frikadellen mit Senf.
          meaning: Meat patties with mustard.
        - target: Nur Chips und Erdnüsse.
          meaning: Only crisps and peanuts.
    order-without-ice:
      intent: order_without_ice
      target: Ohne Eis, bitte.
      english: No ice, please.
      responses:
        - target: Alles klar.
          meaning: All right.
        - target: Dann ist es aber nicht ganz kalt.
          meaning: It won’t be very cold, then.
    order-white-wine:
      intent: order_white_wine
      target: Ein Glas Weißwein, bitte.
      english: A glass of white wine, please.
      responses:
        - target: Trocken oder lieblich?
          meaning: Dry or sweet?
          answers:
            - target: Trocken, bitte.
              english: Dry, please.
            - target: Lieblich, bitte.
              english: Sweet, please.
        - target: Weißwein gibt es nur als Flasche.
          meaning: We only do white by the bottle.
  The evening:
    another:
      speakerRole: staff
      target: Noch eine Runde?
      english: Another round?
      responses:
        - target: Ja, noch mal dasselbe.
          meaning: Yes, the same again.
        - target: Danke, wir haben genug.
          meaning: We’ve had enough, thanks.
    my-round:
      intent: offer_round
      target: Die Runde geht auf mich.
      english: This round is on me.
      responses:
        - target: Danke, die nächste zahle ich.
          meaning: Thanks, I’ll get the next.
        - target: Für mich nichts mehr, ich fahre.
          meaning: No more for me, I’m driving.
    cheers:
      intent: make_toast
      target: Prost, auf einen schönen Abend!
      english: Cheers, here’s to a good evening!
      responses:
        - target: Zum Wohl!
          meaning: Your health!
        - target: Prost, und in die Augen schauen!
          meaning: Cheers, and look me in the eye!
    football:
      target: Zeigen Sie heute das Spiel?
      english: Are you showing the match today?
      responses:
        - target: Ja, ab halb neun.
          meaning: Yes, from half past eight.
        - target: Wir haben keinen Fernseher.
          meaning: We don’t have a television.
    music:
      answerInput: time
      target: Wann fängt die Musik an?
      english: When does the music start?
      responses:
        - target: So gegen zehn.
          meaning: Around ten.
        - target: Heute spielt niemand.
          meaning: Nobody’s playing tonight.
    table-football:
      target: Ist der Kicker frei?
      english: Is the football table free?
      responses:
        - target: Ja, den Ball gibt es bei mir.
          meaning: Yes, get the ball from me.
        - target: Nach diesem Spiel.
          meaning: After this game.
    outside:
      target: Darf ich das Glas mit rausnehmen?
      english: May I take the glass outside?
      responses:
        - target: Nur bis zehn, wegen der Nachbarn.
          meaning: Only until ten, because of the neighbours.
        - target: Ich gebe dir einen Becher.
          meaning: I’ll give you a cup.
    charge:
      target: Kann ich hier mein Handy laden?
      english: Can I charge my phone here?
      responses:
        - target: Unter der Bank ist eine Steckdose.
          meaning: There’s a socket under the bench.
        - target: Hast du ein Kabel dabei?
          meaning: Have you got a cable?
          answers:
            - target: Ja.
              english: Yes.
            - target: Nein, leider nicht.
              english: No, I’m afraid not.
    order-same-again:
      intent: order_same_again
      target: Noch mal dasselbe, bitte.
      english: The same again, please.
      responses:
        - target: Für alle?
          meaning: For everyone?
          answers:
            - target: Ja, bitte.
              english: Yes, please.
            - target: Nur für mich.
              english: Just for me.
        - target: Wir schenken leider nichts mehr aus.
          meaning: We’ve stopped serving, I’m afraid.
    ask-smoking-area:
      intent: ask_smoking_area
      target: Wo darf ich rauchen?
      english: Where can I smoke?
      responses:
        - target: Draußen vor der Tür.
          meaning: Outside the door.
        - target: Hinten im Hof.
          meaning: In the yard at the back.
  Problems:
    flat:
      target: Das Bier schmeckt abgestanden.
      english: The beer tastes flat.
      responses:
        - target: Ich zapfe ein neues.
          meaning: I’ll pour a new one.
        - target: Moment, ich wechsle das Fass.
          meaning: One moment, I’ll change the barrel.
    harassed:
      intent: report_harassment
      target: Jemand belästigt mich. Können Sie mir helfen?
      english: Someone is harassing me. Can you help?
      responses:
        - target: Bleib hier bei mir. Wer ist es?
          meaning: Stay here with me. Who is it?
          answers:
            - target: Die Person da drüben.
              english: That person over there.
            - target: Ich sehe die Person gerade nicht.
              english: I can’t see them just now.
        - target: Ich hole den Türsteher.
          meaning: I’ll get the doorman.
    jacket:
      target: Ich finde meine Jacke nicht.
      english: I can’t find my jacket.
      responses:
        - target: Welche Farbe hat sie?
          meaning: What colour is it?
          answers:
            - target: Sie ist {colour}.
              english: It’s {colour}.
              slots: {colour: item_colour}
            - target: Hier ist ein Foto.
              english: Here’s a photo.
        - target: Schau mal hinter der Tür.
          meaning: Have a look behind the door.
    report-spiked-drink:
      intent: report_spiked_drink
      target: Ich glaube, jemand hat mir etwas ins Getränk getan.
      english: I think my drink has been spiked.
      responses:
        - target: Nicht weitertrinken, ich rufe einen Krankenwagen.
          meaning: Don’t drink any more; I’m calling an ambulance.
        - target: Ist jemand bei Ihnen?
          meaning: Is anyone with you?
          answers:
            - target: Ja, bitte holen Sie meine Freunde.
              english: Yes, please fetch my friends.
            - target: Nein, bitte bleiben Sie bei mir.
              english: No, please stay with me.
  Paying:
    tab:
      target: Zahle ich gleich oder am Ende?
      english: Do I pay now or at the end?
      responses:
        - target: Am Ende, ich schreibe es auf.
          meaning: At the end; I’ll keep a tab.
        - target: Bitte immer gleich.
          meaning: As you go, please.
    mat:
      target: Was bedeuten die Striche auf dem Deckel?
      english: What do the marks on the beer mat mean?
      responses:
        - target: Jeder Strich ist ein Bier.
          meaning: Each mark is one beer.
        - target: Das ist die Rechnung, nicht verlieren!
          meaning: That’s the bill; don’t lose it!
    last:
      speakerRole: staff
      target: Letzte Runde, wir machen gleich zu!
      english: Last orders, we’re closing soon!
      responses:
        - target: Dann noch zwei Bier.
          meaning: Two more beers, then.
        - target: Wir trinken nur noch aus.
          meaning: We’ll just drink up.
    settle:
      answerInput: price
      target: Was bin ich Ihnen schuldig?
      english: What do I owe you?
      responses:
        - target: Achtzehn fünfzig.
          meaning: Eighteen fifty.
        - target: Ist schon bezahlt.
          meaning: It’s already been paid.
    cash:
      target: Wo ist der nächste Geldautomat?
      english: Where’s the nearest cash machine?
      responses:
        - target: Gleich um die Ecke.
          meaning: Just round the corner.
        - target: Am Bahnhof, fünf Minuten von hier.
          meaning: At the station, five minutes from here.
    later:
      target: Wo ist danach noch etwas los?
      english: Where’s still lively after this?
      responses:
        - target: In der Altstadt.
          meaning: In the old town.
        - target: Unter der Woche nirgends.
          meaning: Nowhere on a weeknight.
    taxi:
      target: Würden Sie mir ein Taxi rufen?
      english: Would you call me a taxi?
      responses:
        - target: Klar, auf welchen Namen?
          meaning: Sure, in what name?
          answers:
            - target: Auf den Namen {name}.
              english: In the name of {name}.
              slots: {name: surname}
            - target: Ich schreibe es Ihnen auf.
              english: I’ll write it down for you.
        - target: Draußen stehen welche.
          meaning: There are some outside.
