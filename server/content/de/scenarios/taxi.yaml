note: >-
  Use a rank or book by phone or app; licensed taxis run on a meter. Greet the driver and show the address, since street names repeat between districts. Ask about cards before setting off, request child seats in advance, and round the fare up.
sections:
  Booking:
    rank:
      target: Wo ist der nächste Taxistand?
      english: Where’s the nearest taxi rank?
      responses:
        - target: Vor dem Bahnhof.
          meaning: In front of the station.
        - target: Hier müssen Sie eins rufen.
          meaning: You have to phone for one here.
    order:
      target: Ich möchte ein Taxi bestellen.
      english: I’d like to order a taxi.
      responses:
        - target: Für sofort?
          meaning: For right now?
        - target: Zu welcher Adresse?
          meaning: To which address?
    morning:
      target: Können Sie mich morgen um fünf abholen?
      english: Can you pick me up at five tomorrow?
      responses:
        - target: Fünf Uhr früh, ist notiert.
          meaning: Five in the morning, noted.
        - target: Da sind alle Wagen vergeben.
          meaning: All our cars are booked then.
    wait-time:
      target: Wann kann der Wagen hier sein?
      english: When can the car be here?
      responses:
        - target: In etwa zehn Minuten.
          meaning: In about ten minutes.
        - target: Das dauert heute eine halbe Stunde.
          meaning: It’ll take half an hour today.
    large:
      target: Wir sind zu sechst. Haben Sie einen großen Wagen?
      english: There are six of us. Do you have a large car?
      responses:
        - target: Ja, mit Zuschlag.
          meaning: Yes, with a surcharge.
        - target: Da brauchen Sie zwei Taxis.
          meaning: You’ll need two taxis.
    child-seat:
      target: Haben Sie einen Kindersitz dabei?
      english: Do you have a child seat with you?
      responses:
        - target: Ja, für größere Kinder.
          meaning: Yes, for older children.
        - target: Für Babys nur auf Bestellung.
          meaning: For babies only if booked.
    wheelchair:
      target: Passt ein Rollstuhl ins Auto?
      english: Will a wheelchair fit in the car?
      responses:
        - target: Ja, wenn man ihn klappen kann.
          meaning: Yes, if it folds.
        - target: Ich rufe einen Wagen mit Rampe.
          meaning: I’ll call a car with a ramp.
    dog:
      target: Nehmen Sie auch Hunde mit?
      english: Do you take dogs?
      responses:
        - target: Ja, im Fußraum.
          meaning: Yes, in the footwell.
        - target: Fragen Sie bitte den Kollegen.
          meaning: Please ask the next driver.
  Setting off:
    free:
      target: Sind Sie frei?
      english: Are you free?
      responses:
        - target: Ja, steigen Sie ein.
          meaning: Yes, get in.
        - target: Nein, ich bin bestellt.
          meaning: No, I’m booked.
    ordered:
      speakerRole: staff
      target: Haben Sie das Taxi gerufen?
      english: Did you call the taxi?
      responses:
        - target: Ja, das ist für uns.
          meaning: Yes, it’s for us.
        - target: Nein, das war jemand anders.
          meaning: No, that was someone else.
    where:
      speakerRole: staff
      target: Wo soll es hingehen?
      english: Where to?
      responses:
        - target: Zum Hauptbahnhof, bitte.
          meaning: To the main station, please.
        - target: In die Altstadt, bitte.
          meaning: To the old town, please.
    address:
      target: Zu dieser Adresse, bitte.
      english: To this address, please.
      responses:
        - target: Alles klar, kenne ich.
          meaning: Right, I know it.
        - target: Welcher Stadtteil ist das?
          meaning: Which district is that?
    airport:
      target: Bringen Sie mich bitte zum Flughafen.
      english: Please take me to the airport.
      responses:
        - target: Welches Terminal?
          meaning: Which terminal?
        - target: Wann geht Ihr Flug?
          meaning: When’s your flight?
    estimate:
      target: Was kostet die Fahrt ungefähr?
      english: Roughly what will the ride cost?
      responses:
        - target: Um die zwanzig Euro.
          meaning: Around twenty euros.
        - target: Je nach Verkehr, bis zu vierzig.
          meaning: Up to forty, depending on traffic.
    fixed:
      target: Gibt es einen Festpreis?
      english: Is there a fixed fare?
      responses:
        - target: Ja, zum Flughafen schon.
          meaning: Yes, to the airport there is.
        - target: Nein, ich fahre nach Taxameter.
          meaning: No, I go by the meter.
    card:
      target: Kann ich bei Ihnen mit Kreditkarte zahlen?
      english: Can I pay you by credit card?
      responses:
        - target: Ja, kein Problem.
          meaning: Yes, no problem.
        - target: Nein, aber wir können an einer Bank halten.
          meaning: No, but we can stop at a bank.
    luggage:
      speakerRole: staff
      target: Soll das Gepäck in den Kofferraum?
      english: Shall the luggage go in the boot?
      responses:
        - target: Ja, Vorsicht, es ist schwer.
          meaning: Yes; careful, it’s heavy.
        - target: Die Tasche behalte ich bei mir.
          meaning: I’ll keep the bag with me.
    front:
      target: Darf ich vorne sitzen?
      english: May I sit in the front?
      responses:
        - target: Klar, ich räume den Sitz frei.
          meaning: Sure, I’ll clear the seat.
        - target: Lieber hinten, bitte.
          meaning: In the back, please.
    belt:
      speakerRole: staff
      target: Bitte schnallen Sie sich an.
      english: Please fasten your seat belt.
      responses:
        - target: Schon passiert.
          meaning: Already done.
        - target: Der Gurt klemmt.
          meaning: The belt is stuck.
  On the way:
    duration:
      target: Wie lange brauchen wir dorthin?
      english: How long will it take us to get there?
      responses:
        - target: Eine Viertelstunde.
          meaning: A quarter of an hour.
        - target: Bei dem Stau länger als sonst.
          meaning: Longer than usual in this traffic.
    train:
      target: Schaffen wir es bis halb neun?
      english: Will we make it by half past eight?
      responses:
        - target: Ja, locker.
          meaning: Yes, easily.
        - target: Das wird knapp.
          meaning: It’ll be tight.
    route:
      speakerRole: staff
      target: Über die Autobahn oder durch die Stadt?
      english: By the motorway or through town?
      responses:
        - target: So, wie es am schnellsten geht.
          meaning: Whichever is quicker.
        - target: Den günstigeren Weg, bitte.
          meaning: The cheaper way, please.
    meter:
      target: Schalten Sie bitte das Taxameter ein.
      english: Please switch on the meter.
      responses:
        - target: Das läuft schon, hier im Spiegel.
          meaning: It’s running, here in the mirror.
        - target: Sie haben einen Festpreis gebucht.
          meaning: You booked a fixed fare.
    slower:
      target: Könnten Sie etwas langsamer fahren?
      english: Could you drive a bit more slowly?
      responses:
        - target: Natürlich, Entschuldigung.
          meaning: Of course, sorry.
        - target: Ist Ihnen nicht gut?
          meaning: Are you feeling unwell?
    window:
      target: Darf ich das Fenster aufmachen?
      english: May I open the window?
      responses:
        - target: Ja, nur zu.
          meaning: Yes, go ahead.
        - target: Ich mache lieber die Klimaanlage an.
          meaning: I’d rather put the air conditioning on.
    radio:
      target: Würden Sie das Radio leiser machen?
      english: Would you turn the radio down?
      responses:
        - target: Ich mache es aus.
          meaning: I’ll switch it off.
        - target: Ist es so besser?
          meaning: Is that better?
    pick-up:
      target: Wir holen unterwegs noch jemanden ab.
      english: We’re picking someone up on the way.
      responses:
        - target: Wo genau?
          meaning: Where exactly?
        - target: Gut, das ist ein kleiner Umweg.
          meaning: Fine, it’s a small detour.
    detour:
      target: Warum fahren wir hier entlang?
      english: Why are we going this way?
      responses:
        - target: Die Brücke ist gesperrt.
          meaning: The bridge is closed.
        - target: Das sind alles Einbahnstraßen.
          meaning: These are all one-way streets.
    sick:
      target: Mir ist schlecht, bitte halten Sie an.
      english: I feel sick, please pull over.
      responses:
        - target: Sofort, da vorne.
          meaning: Right away, just ahead.
        - target: Hier geht es nicht, nehmen Sie die Tüte.
          meaning: I can’t here; take this bag.
    first-time:
      speakerRole: staff
      target: Sind Sie zum ersten Mal hier?
      english: Is this your first time here?
      responses:
        - target: Ja, haben Sie einen Tipp?
          meaning: Yes, do you have any tips?
        - target: Nein, ich komme öfter.
          meaning: No, I come quite often.
  Arriving:
    here:
      target: Sie können mich hier rauslassen.
      english: You can drop me here.
      responses:
        - target: Gern, achten Sie auf den Radweg.
          meaning: Sure; watch the cycle lane.
        - target: Hier darf ich nicht halten.
          meaning: I’m not allowed to stop here.
    door:
      target: Können Sie bis vor die Tür fahren?
      english: Can you drive right up to the door?
      responses:
        - target: Ja, kein Thema.
          meaning: Yes, no bother.
        - target: Nein, das ist Fußgängerzone.
          meaning: No, it’s a pedestrian zone.
    wrong:
      target: Das ist nicht mein Hotel.
      english: This isn’t my hotel.
      responses:
        - target: Zeigen Sie noch mal die Adresse.
          meaning: Show me the address again.
        - target: Der Eingang ist um die Ecke.
          meaning: The entrance is round the corner.
    wait:
      target: Können Sie fünf Minuten warten?
      english: Can you wait five minutes?
      responses:
        - target: Ja, aber die Uhr läuft weiter.
          meaning: Yes, but the meter keeps running.
        - target: Ich muss leider zur nächsten Fahrt.
          meaning: I have to get to my next job, sorry.
    fare:
      target: Wie viel bekommen Sie?
      english: How much do I owe you?
      responses:
        - target: Siebzehn Euro achtzig.
          meaning: Seventeen euros eighty.
        - target: Mit Zuschlag dreißig.
          meaning: Thirty with the surcharge.
    surcharge:
      target: Wofür ist der Zuschlag?
      english: What’s the surcharge for?
      responses:
        - target: Für den großen Wagen.
          meaning: For the large vehicle.
        - target: Das ist die Anfahrt.
          meaning: That’s the call-out charge.
    change:
      target: Können Sie auf hundert rausgeben?
      english: Do you have change for a hundred?
      responses:
        - target: Ja, das geht gerade so.
          meaning: Yes, just about.
        - target: Nein, zahlen Sie lieber mit Karte.
          meaning: No, better pay by card.
    receipt:
      target: Eine Quittung, bitte.
      english: A receipt, please.
      responses:
        - target: Mit Trinkgeld?
          meaning: Including the tip?
        - target: Soll ich die Strecke eintragen?
          meaning: Shall I fill in the route?
    return:
      target: Holen Sie uns später wieder ab?
      english: Will you pick us up again later?
      responses:
        - target: Gern, hier ist meine Nummer.
          meaning: Gladly, here’s my number.
        - target: Rufen Sie lieber die Zentrale an.
          meaning: Better ring the office.
    left:
      target: Ich habe etwas im Taxi liegen lassen.
      english: I’ve left something in the taxi.
      responses:
        - target: Haben Sie die Quittung noch?
          meaning: Do you still have the receipt?
        - target: Wann und wo sind Sie ausgestiegen?
          meaning: When and where did you get out?
    carry-luggage:
      target: Können Sie den Koffer bis zur Tür tragen?
      english: Can you carry the suitcase to the door?
      responses:
        - target: Klar, gehen Sie schon vor.
          meaning: Sure, you go on ahead.
        - target: Ich kann den Wagen hier nicht stehen lassen.
          meaning: I can’t leave the car here.
