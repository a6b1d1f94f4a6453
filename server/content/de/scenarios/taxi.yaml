note: >-
  Use a rank or book by phone or app; licensed taxis run on a meter. Greet the driver and show the address, since street names repeat
  between districts. Ask about cards before setting off, request child seats in advance, and round the fare up.
sections:
  Booking:
    rank:
      intent: ask_taxi_rank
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
          answers:
            - target: Ja, bitte.
              english: Yes, please.
            - target: Nein, für {time}.
              english: No, for {time}.
              slots: {time: clock}
        - target: Zu welcher Adresse?
          meaning: To which address?
          answers:
            - target: '{address}.'
              english: '{address}.'
              slots: {address: to_address}
            - target: Ich schreibe es Ihnen auf.
              english: I’ll write it down for you.
    morning:
      target: Können Sie mich morgen um fünf abholen?
      english: Can you pick me up at five tomorrow?
      responses:
        - target: Fünf Uhr früh, ist notiert.
          meaning: Five in the morning, noted.
        - target: Da sind alle Wagen vergeben.
          meaning: All our cars are booked then.
    wait-time:
      answerInput: number
      target: Wann kann der Wagen hier sein?
      english: When can the car be here?
      responses:
        - target: In etwa zehn Minuten.
          meaning: In about ten minutes.
        - target: Das dauert heute eine halbe Stunde.
          meaning: It’ll take half an hour today.
    large:
      intent: ask_taxi_capacity
      target: Wir sind {people}. Haben Sie einen großen Wagen?
      english: There are {people} of us. Do you have a large car?
      slots: {people: large_group_size}
      responses:
        - target: Ja, mit Zuschlag.
          meaning: Yes, with a surcharge.
        - target: Da brauchen Sie mehr als ein Taxi.
          meaning: You’ll need more than one taxi.
    child-seat:
      intent: ask_taxi_child_seat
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
    ask-call-taxi:
      intent: ask_call_taxi
      target: Könnten Sie mir ein Taxi rufen?
      english: Could you call me a taxi?
      responses:
        - target: Gern, es ist in fünf Minuten da.
          meaning: Certainly; it’ll be here in five minutes.
        - target: Gerade ist leider keins frei.
          meaning: There are none free just now, I’m afraid.
    book-taxi:
      intent: book_taxi
      target: Ich hätte gern ein Taxi für {day} um {time}.
      english: I’d like a taxi for {day} at {time}.
      slots: {day: bare_day, time: clock=06:00}
      responses:
        - target: Wo sollen wir Sie abholen?
          meaning: Where shall we pick you up?
          answers:
            - target: '{address}.'
              english: '{address}.'
              slots: {address: at_address}
            - target: Hier am Hotel.
              english: Here at the hotel.
        - target: Da ist leider kein Wagen mehr frei.
          meaning: There’s no car free then, I’m afraid.
    ask-wheelchair-taxi:
      intent: ask_wheelchair_taxi
      target: Ich brauche ein Taxi, in das ein Rollstuhl passt.
      english: I need a taxi that takes a wheelchair.
      responses:
        - target: Bleiben Sie während der Fahrt im Rollstuhl?
          meaning: Will you stay in the wheelchair during the ride?
          answers:
            - target: Ja, ich brauche eine Rampe.
              english: Yes, I need a ramp.
            - target: Nein, ich kann mich umsetzen.
              english: No, I can transfer to a seat.
        - target: Das müssen Sie einen Tag vorher bestellen.
          meaning: You have to book that a day ahead.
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
        - target: '{destination}, bitte.'
          meaning: '{destination}, please.'
          slots: {destination: to_place=main_station}
        - target: In die Altstadt, bitte.
          meaning: To the old town, please.
    address:
      intent: ride_to_address
      target: '{address}, bitte.'
      english: '{address}, please.'
      slots: {address: to_address}
      responses:
        - target: Alles klar, kenne ich.
          meaning: Right, I know it.
        - target: Welcher Stadtteil ist das?
          meaning: Which district is that?
          answers:
            - target: Ich zeige es Ihnen auf der Karte.
              english: I’ll show you on the map.
            - target: Das weiß ich nicht.
              english: I don’t know.
    airport:
      intent: ride_to_place
      target: Bringen Sie mich bitte {destination}.
      english: Please take me {destination}.
      slots: {destination: to_place=airport}
      responses:
        - target: Gern, steigen Sie ein.
          meaning: Certainly, get in.
        - target: Wann müssen Sie dort sein?
          meaning: When do you need to be there?
          answers:
            - target: Um {time}.
              english: At {time}.
              slots: {time: clock}
            - target: So schnell wie möglich.
              english: As soon as possible.
            - target: Ich habe es nicht eilig.
              english: I’m not in a hurry.
    estimate:
      intent: ask_taxi_fare
      target: Was kostet die Fahrt ungefähr?
      english: Roughly what will the ride cost?
      responses:
        - target: So um die zwanzig.
          meaning: Around twenty.
        - target: Je nach Verkehr, bis zu vierzig.
          meaning: Up to forty, depending on traffic.
    fixed:
      answerInput: price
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
      answerInput: number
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
      intent: ask_taxi_meter
      target: Schalten Sie bitte das Taxameter ein.
      english: Please switch on the meter.
      responses:
        - target: Das läuft schon, hier im Spiegel.
          meaning: It’s running, here in the mirror.
        - target: Sie haben einen Festpreis gebucht.
          meaning: You booked a fixed fare.
    slower:
      intent: ask_drive_slower
      target: Könnten Sie etwas langsamer fahren?
      english: Could you drive a bit more slowly?
      responses:
        - target: Natürlich, Entschuldigung.
          meaning: Of course, sorry.
        - target: Ist Ihnen nicht gut?
          meaning: Are you feeling unwell?
          answers:
            - target: Mir ist etwas übel.
              english: I feel a bit sick.
            - target: Doch, alles in Ordnung.
              english: No, I’m fine.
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
          answers:
            - target: Ja, danke.
              english: Yes, thank you.
            - target: Noch etwas leiser, bitte.
              english: A bit quieter still, please.
    pick-up:
      target: Wir holen unterwegs noch jemanden ab.
      english: We’re picking someone up on the way.
      responses:
        - target: Wo genau?
          meaning: Where exactly?
          answers:
            - target: Hier ist die Adresse.
              english: Here’s the address.
            - target: Ich zeige es Ihnen auf der Karte.
              english: I’ll show you on the map.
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
      intent: ask_pull_over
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
      intent: ask_stop_here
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
      intent: ask_taxi_wait
      target: Können Sie fünf Minuten warten?
      english: Can you wait five minutes?
      responses:
        - target: Ja, aber die Uhr läuft weiter.
          meaning: Yes, but the meter keeps running.
        - target: Ich muss leider zur nächsten Fahrt.
          meaning: I have to get to my next job, sorry.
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
          answers:
            - target: Ja, hier bitte.
              english: Yes, here you are.
            - target: Nein, leider nicht.
              english: No, I’m afraid not.
        - target: Wann und wo sind Sie ausgestiegen?
          meaning: When and where did you get out?
          answers:
            - target: '{day} gegen {time}, an dieser Adresse.'
              english: '{day} at about {time}, at this address.'
              slots: {day: past_day, time: clock}
            - target: Gerade eben, genau hier.
              english: Just now, right here.
    carry-luggage:
      target: Können Sie den Koffer bis zur Tür tragen?
      english: Can you carry the suitcase to the door?
      responses:
        - target: Klar, gehen Sie schon vor.
          meaning: Sure, you go on ahead.
        - target: Ich kann den Wagen hier nicht stehen lassen.
          meaning: I can’t leave the car here.
    ask-wait-until-inside:
      intent: ask_wait_until_inside
      target: Bitte warten Sie, bis ich im Haus bin.
      english: Please wait until I’m inside.
      responses:
        - target: Natürlich, ich warte.
          meaning: Of course, I’ll wait.
        - target: Hier kann ich nur kurz halten.
          meaning: I can only stop here briefly.
  Paying:
    fare:
      answerInput: price
      target: Wie viel bekommen Sie?
      english: How much do I owe you?
      responses:
        - target: Siebzehn achtzig.
          meaning: Seventeen eighty.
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
          answers:
            - target: Ja, bitte.
              english: Yes, please.
            - target: Ohne, bitte.
              english: Without, please.
        - target: Soll ich die Strecke eintragen?
          meaning: Shall I fill in the route?
          answers:
            - target: Ja, bitte.
              english: Yes, please.
            - target: Nein, danke.
              english: No, thank you.
    dispute-taxi-fare:
      intent: dispute_taxi_fare
      target: Das ist mehr als vereinbart.
      english: That’s more than we agreed.
      responses:
        - target: Die Wartezeit kommt noch dazu.
          meaning: The waiting time is on top.
        - target: Stimmt, entschuldigen Sie.
          meaning: You’re right, I apologise.
    leave-tip:
      intent: leave_tip
      target: Stimmt so.
      english: Keep the change.
      responses:
        - target: Vielen Dank!
          meaning: Thank you very much!
        - target: Danke, schönen Aufenthalt!
          meaning: Thanks; enjoy your stay!
    report-left-in-taxi:
      intent: report_left_in_taxi
      target: Ich habe {item} im Taxi vergessen.
      english: I left {item} in the taxi.
      slots: {item: my_item_accusative=phone}
      responses:
        - target: Ich frage beim Fahrer nach.
          meaning: I’ll ask the driver.
        - target: Bisher wurde nichts abgegeben.
          meaning: Nothing has been handed in so far.
