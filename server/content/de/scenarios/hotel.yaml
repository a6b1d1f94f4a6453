note: >-
  Greet reception and give your surname; foreign guests normally show a passport and sign a registration form. A double bed often has two
  mattresses and two duvets, and air conditioning is not a given. Ask about the guest card, as the local visitor tax often includes
  transport.
sections:
  Checking in:
    check-in-hotel:
      intent: check_in_hotel
      target: Ich habe auf den Namen {name} reserviert.
      english: I have a booking in the name of {name}.
      slots: {name: surname}
      responses:
        - target: Willkommen! Ihren Ausweis, bitte.
          meaning: Welcome! Your ID, please.
        - target: Ich finde die Buchung nicht. Haben Sie die Bestätigung?
          meaning: I can’t find the booking. Do you have the confirmation?
          answers:
            - target: Ja, hier bitte.
              english: Yes, here you are.
            - target: Ich zeige es Ihnen auf dem Handy.
              english: I’ll show you on my phone.
    booking:
      target: Ich habe ein Zimmer gebucht.
      english: I’ve booked a room.
      responses:
        - target: Wie ist Ihr Nachname?
          meaning: What’s your surname?
          answers:
            - target: Mein Name ist {name}.
              english: My name is {name}.
              slots: {name: surname}
            - target: Ich schreibe es Ihnen auf.
              english: I’ll write it down for you.
        - target: Haben Sie die Bestätigung dabei?
          meaning: Do you have the confirmation with you?
          answers:
            - target: Ja, hier bitte.
              english: Yes, here you are.
            - target: Ich zeige es Ihnen auf dem Handy.
              english: I’ll show you on my phone.
    nights:
      speakerRole: staff
      target: Wie viele Nächte bleiben Sie?
      english: How many nights are you staying?
      responses:
        - target: Nur eine Nacht.
          meaning: Just one night.
        - target: '{nights}.'
          meaning: '{nights}.'
          slots: {nights: night_count}
    form:
      speakerRole: staff
      target: Füllen Sie bitte den Meldeschein aus.
      english: Please fill in the registration form.
      responses:
        - target: Wo soll ich unterschreiben?
          meaning: Where do I sign?
        - target: Brauchen Sie auch meinen Pass?
          meaning: Do you need my passport too?
    purpose:
      speakerRole: staff
      target: Reisen Sie privat oder geschäftlich?
      english: Are you travelling for leisure or business?
      responses:
        - target: Privat, wir machen Urlaub.
          meaning: Leisure; we’re on holiday.
        - target: Geschäftlich.
          meaning: Business.
    early:
      intent: ask_room_ready
      target: Können wir schon aufs Zimmer?
      english: Can we go to the room yet?
      responses:
        - target: Ja, es ist schon fertig.
          meaning: Yes, it’s ready.
        - target: Erst ab fünfzehn Uhr.
          meaning: Not until three pm.
    included:
      intent: ask_breakfast_included
      target: Ist das Frühstück im Preis enthalten?
      english: Is breakfast included in the price?
      responses:
        - target: Ja, das ist dabei.
          meaning: Yes, it’s included.
        - target: Nein, das kostet extra.
          meaning: No, it costs extra.
    tax:
      answerInput: price
      target: Kommt noch Kurtaxe dazu?
      english: Is there a visitor tax on top?
      responses:
        - target: Ja, pro Person und Nacht.
          meaning: Yes, per person per night.
        - target: Nein, die ist schon drin.
          meaning: No, that’s already included.
    guest-card:
      target: Bekommen wir eine Gästekarte?
      english: Do we get a guest card?
      responses:
        - target: Ja, damit fahren Sie gratis Bus.
          meaning: Yes, it gives you free bus travel.
        - target: So etwas gibt es hier nicht.
          meaning: We don’t have one here.
    parking:
      intent: ask_hotel_parking
      target: Wo kann ich über Nacht parken?
      english: Where can I park overnight?
      responses:
        - target: In unserer Tiefgarage.
          meaning: In our underground car park.
        - target: Im Parkhaus gegenüber.
          meaning: In the multi-storey opposite.
  Your booking:
    state-already-paid:
      intent: state_already_paid
      target: Ich habe schon bezahlt.
      english: I’ve already paid.
      responses:
        - target: Stimmt, entschuldigen Sie bitte.
          meaning: That’s right, I do apologise.
        - target: Haben Sie einen Beleg?
          meaning: Do you have a receipt?
          answers:
            - target: Ja, hier bitte.
              english: Yes, here you are.
            - target: Ich zeige es Ihnen auf dem Handy.
              english: I’ll show you on my phone.
            - target: Nein, leider nicht.
              english: No, I’m afraid not.
    cancel-booking:
      intent: cancel_booking
      target: Ich möchte meine Buchung stornieren.
      english: I’d like to cancel my booking.
      responses:
        - target: Auf welchen Namen?
          meaning: In what name?
          answers:
            - target: Auf den Namen {name}.
              english: In the name of {name}.
              slots: {name: surname}
            - target: Ich schreibe es Ihnen auf.
              english: I’ll write it down for you.
        - target: Dafür fällt leider eine Gebühr an.
          meaning: I’m afraid there’s a charge for that.
    change-booking:
      intent: change_booking
      target: Kann ich meine Buchung ändern?
      english: Can I change my booking?
      responses:
        - target: Ja, für wann denn?
          meaning: Yes, for when?
          answers:
            - target: Für {day}.
              english: For {day}.
              slots: {day: bare_day}
            - target: Ich schreibe es Ihnen auf.
              english: I’ll write it down for you.
        - target: Bei diesem Tarif geht das leider nicht.
          meaning: I’m afraid that isn’t possible at this rate.
    ask-adjacent-rooms:
      intent: ask_adjacent_rooms
      target: Könnten wir Zimmer nebeneinander bekommen?
      english: Could we have rooms next to each other?
      responses:
        - target: Ja, das lässt sich machen.
          meaning: Yes, that can be arranged.
        - target: Leider nicht, aber auf derselben Etage.
          meaning: I’m afraid not, but you can be on the same floor.
    ask-ground-floor-room:
      intent: ask_ground_floor_room
      target: Könnte ich ein Zimmer im Erdgeschoss bekommen?
      english: Could I have a room on the ground floor?
      responses:
        - target: Ja, da ist noch eins frei.
          meaning: Yes, there’s still one free.
        - target: Im Erdgeschoss haben wir keine Zimmer.
          meaning: We have no rooms on the ground floor.
    ask-door-width:
      intent: ask_door_width
      answerInput: number
      target: Wie breit ist die Tür?
      english: How wide is the door?
      responses:
        - target: Neunzig Zentimeter.
          meaning: Ninety centimetres.
        - target: Ich messe kurz nach.
          meaning: I’ll just measure it.
  Choosing a room:
    vacancy:
      target: Haben Sie für heute Nacht ein Zimmer frei?
      english: Do you have a room for tonight?
      responses:
        - target: Einzelzimmer oder Doppelzimmer?
          meaning: Single or double?
          answers:
            - target: Ein Einzelzimmer, bitte.
              english: A single, please.
            - target: Ein Doppelzimmer, bitte.
              english: A double, please.
        - target: Wir sind leider ausgebucht.
          meaning: We’re fully booked, I’m afraid.
    ask-room-for-nights:
      intent: ask_room_for_nights
      target: Haben Sie für {nights} ein Zimmer für {people}?
      english: Do you have a room for {people} for {nights}?
      slots: {people: person_count, nights: night_count}
      responses:
        - target: Ja, da haben wir noch etwas frei.
          meaning: Yes, we still have something free.
        - target: Da sind wir leider ausgebucht.
          meaning: We’re fully booked then, I’m afraid.
    ask-room-price:
      intent: ask_room_price
      target: Was kostet es pro Nacht?
      english: How much is it per night?
      responses:
        - target: Hundertzwanzig mit Frühstück.
          meaning: A hundred and twenty with breakfast.
        - target: Für wie viele Personen?
          meaning: For how many people?
          answers:
            - target: Für {people}.
              english: For {people}.
              slots: {people: person_count}
            - target: Nur für mich.
              english: Just for me.
    ask-double-bed:
      intent: ask_double_bed
      target: Wir hätten gern ein Doppelbett.
      english: We’d like a double bed.
      responses:
        - target: Gern, das lässt sich machen.
          meaning: Certainly, that can be arranged.
        - target: Es sind nur noch Einzelbetten frei.
          meaning: There are only single beds left.
    twin:
      intent: ask_twin_beds
      target: Haben Sie ein Zimmer mit getrennten Betten?
      english: Do you have a twin room?
      responses:
        - target: Ja, im zweiten Stock.
          meaning: Yes, on the second floor.
        - target: Wir können die Betten auseinanderstellen.
          meaning: We can move the beds apart.
    quiet:
      target: Ich hätte gern ein ruhiges Zimmer.
      english: I’d like a quiet room.
      responses:
        - target: Ich gebe Ihnen eins zum Hof.
          meaning: I’ll give you one facing the courtyard.
        - target: Frei ist nur noch eins zur Straße.
          meaning: Only one facing the street is left.
    cot:
      intent: ask_cot
      target: Wir brauchen ein Babybett.
      english: We need a cot.
      responses:
        - target: Das steht schon im Zimmer.
          meaning: It’s already in the room.
        - target: Wir bringen es gleich hoch.
          meaning: We’ll bring it up shortly.
    lift:
      target: Kommt man ohne Stufen zum Zimmer?
      english: Can you reach the room without steps?
      responses:
        - target: Ja, mit dem Aufzug.
          meaning: Yes, by lift.
        - target: Nur im Erdgeschoss.
          meaning: Only on the ground floor.
    ask-accessible-room:
      intent: ask_accessible_room
      target: Ich brauche ein rollstuhlgerechtes Zimmer mit befahrbarer Dusche.
      english: I need a wheelchair-accessible room with a roll-in shower.
      responses:
        - target: Wir haben eins im Erdgeschoss.
          meaning: We have one on the ground floor.
        - target: Unsere Duschen haben leider alle eine Stufe.
          meaning: All our showers have a step, I’m afraid.
    ask-hotel-lift:
      intent: ask_hotel_lift
      target: Gibt es einen Aufzug?
      english: Is there a lift?
      responses:
        - target: Ja, gleich hinter Ihnen.
          meaning: Yes, right behind you.
        - target: Nein, aber wir helfen mit dem Gepäck.
          meaning: No, but we’ll help with the luggage.
    ask-walk-in-shower:
      intent: ask_walk_in_shower
      target: Haben Sie ein Zimmer mit ebenerdiger Dusche?
      english: Do you have a room with a walk-in shower?
      responses:
        - target: Ja, eins ist noch frei.
          meaning: Yes, there’s still one free.
        - target: Leider nicht, unsere Duschen haben alle eine Stufe.
          meaning: I’m afraid not; all our showers have a step.
  During your stay:
    breakfast:
      intent: ask_breakfast_time
      target: Wann und wo gibt es Frühstück?
      english: When and where is breakfast?
      responses:
        - target: Von sieben bis zehn, hier unten.
          meaning: From seven to ten, down here.
        - target: Ab halb sieben im ersten Stock.
          meaning: From half past six on the first floor.
    room-number:
      speakerRole: staff
      target: Ihre Zimmernummer, bitte?
      english: Your room number, please?
      responses:
        - target: '{room}.'
          meaning: '{room}.'
          slots: {room: room_number}
        - target: Moment, sie steht auf der Karte.
          meaning: One moment, it’s on the card.
    internet:
      target: Wie komme ich ins Internet?
      english: How do I get online?
      responses:
        - target: Mit Name und Zimmernummer.
          meaning: With your name and room number.
        - target: Sie brauchen kein Passwort.
          meaning: You don’t need a password.
    night:
      target: Ist die Rezeption nachts besetzt?
      english: Is reception staffed at night?
      responses:
        - target: Ja, rund um die Uhr.
          meaning: Yes, round the clock.
        - target: Nein, Ihr Schlüssel passt auch an der Haustür.
          meaning: No, your key fits the front door too.
    towels:
      intent: ask_more_towels
      target: Könnten wir frische Handtücher bekommen?
      english: Could we have fresh towels?
      responses:
        - target: Wie viele brauchen Sie?
          meaning: How many do you need?
          answers:
            - target: '{count}, bitte.'
              english: '{count}, please.'
              slots: {count: piece_count=2}
            - target: Nur eins, bitte.
              english: Just one, please.
        - target: Legen Sie die alten auf den Boden.
          meaning: Put the old ones on the floor.
    pillow:
      target: Haben Sie ein festeres Kissen?
      english: Do you have a firmer pillow?
      responses:
        - target: Ich lasse eins bringen.
          meaning: I’ll have one brought up.
        - target: Im Schrank liegt ein zweites.
          meaning: There’s a second one in the wardrobe.
    dinner:
      target: Wo kann man in der Nähe gut essen?
      english: Where’s good to eat nearby?
      responses:
        - target: Im Gasthaus an der Kirche.
          meaning: At the inn by the church.
        - target: Worauf haben Sie Lust?
          meaning: What do you fancy?
          answers:
            - target: Auf etwas aus der Region.
              english: Something local.
            - target: Auf etwas Vegetarisches.
              english: Something vegetarian.
  Services:
    ask-medicine-fridge:
      intent: ask_medicine_fridge
      target: Könnten Sie mein Medikament im Kühlschrank aufbewahren?
      english: Could you keep my medicine in a fridge?
      responses:
        - target: Gern, ich schreibe Ihren Namen darauf.
          meaning: Certainly; I’ll write your name on it.
        - target: Sie haben einen Kühlschrank im Zimmer.
          meaning: You have a fridge in your room.
    ask-laundry-service:
      intent: ask_laundry_service
      target: Haben Sie einen Wäscheservice?
      english: Do you have a laundry service?
      responses:
        - target: Ja, der Beutel liegt im Schrank.
          meaning: Yes, the bag is in the wardrobe.
        - target: Nein, aber in der Nähe ist ein Waschsalon.
          meaning: No, but there’s a launderette nearby.
    laundry:
      target: Wo kann ich Wäsche waschen?
      english: Where can I do laundry?
      responses:
        - target: Im Keller steht eine Maschine.
          meaning: There’s a machine in the basement.
        - target: Geben Sie sie bis neun bei uns ab.
          meaning: Hand it in to us by nine.
    kettle:
      intent: ask_borrow_item
      target: Kann ich {item} leihen?
      english: Can I borrow {item}?
      slots: {item: item_to_borrow=kettle}
      responses:
        - target: Ja, ich schaue gleich nach.
          meaning: Yes, I’ll go and look.
        - target: Im Moment leider nicht.
          meaning: Not at the moment, I’m afraid.
    adapter:
      target: Hätten Sie einen Adapter für britische Stecker?
      english: Would you have an adapter for British plugs?
      responses:
        - target: Ja, gegen Pfand.
          meaning: Yes, for a deposit.
        - target: Die sind alle verliehen.
          meaning: They’re all out on loan.
    wake:
      target: Können Sie mich um sechs wecken?
      english: Can you wake me at six?
      responses:
        - target: Gern, wir rufen an.
          meaning: Certainly, we’ll ring you.
        - target: So früh ist leider niemand da.
          meaning: Nobody’s here that early, sorry.
    ask-wake-up-call:
      intent: ask_wake_up_call
      target: Könnten Sie mich um {time} wecken?
      english: Could you wake me at {time}?
      slots: {time: clock=07:00}
      responses:
        - target: Gern, ist notiert.
          meaning: Certainly, that’s noted.
        - target: Um die Zeit ist leider niemand da.
          meaning: Nobody’s here at that time, sorry.
    ask-pool-hours:
      intent: ask_pool_hours
      answerInput: time
      target: Bis wann ist der Pool geöffnet?
      english: Until what time is the pool open?
      responses:
        - target: Bis neun Uhr abends.
          meaning: Until nine in the evening.
        - target: Der Pool ist heute leider geschlossen.
          meaning: I’m afraid the pool is closed today.
    ask-bike-storage:
      intent: ask_bike_storage
      target: Wo kann ich mein Fahrrad sicher abstellen?
      english: Where can I leave my bike safely?
      responses:
        - target: Im Keller, der ist abgeschlossen.
          meaning: In the cellar; it’s kept locked.
        - target: Nur im Hof. Bitte schließen Sie es an.
          meaning: Only in the yard. Please lock it up.
    ask-dry-clothes:
      intent: ask_dry_clothes
      target: Wo kann ich nasse Kleidung und Schuhe trocknen?
      english: Where can I dry wet clothes and shoes?
      responses:
        - target: Im Keller gibt es einen Trockenraum.
          meaning: There’s a drying room in the cellar.
        - target: Leider nur im Bad.
          meaning: Only in the bathroom, I’m afraid.
  Problems:
    key:
      intent: report_key_fault
      target: Meine Zimmerkarte funktioniert nicht.
      english: My key card doesn’t work.
      responses:
        - target: Ich mache Ihnen eine neue.
          meaning: I’ll make you a new one.
        - target: Welches Zimmer haben Sie?
          meaning: Which room are you in?
          answers:
            - target: Zimmer {room}.
              english: Room {room}.
              slots: {room: room_number}
            - target: Das steht auf der Karte.
              english: It’s on the card.
    locked-out:
      target: Ich habe mich ausgesperrt.
      english: I’ve locked myself out.
      responses:
        - target: Ich komme mit nach oben.
          meaning: I’ll come up with you.
        - target: Sagen Sie mir bitte Ihren Namen.
          meaning: Tell me your name, please.
    shower:
      intent: report_no_hot_water
      target: In der Dusche kommt kein warmes Wasser.
      english: There’s no hot water in the shower.
      responses:
        - target: Lassen Sie es kurz laufen.
          meaning: Let it run for a bit.
        - target: Ich schicke den Hausmeister.
          meaning: I’ll send the caretaker.
    heating:
      target: Die Heizung bleibt kalt.
      english: The radiator stays cold.
      responses:
        - target: Drehen Sie sie auf fünf.
          meaning: Turn it up to five.
        - target: Wir schauen uns das gleich an.
          meaning: We’ll look at it straight away.
    hot:
      target: Im Zimmer ist es zu heiß.
      english: The room is too hot.
      responses:
        - target: Ich bringe einen Ventilator.
          meaning: I’ll bring a fan.
        - target: Eine Klimaanlage haben wir leider nicht.
          meaning: We don’t have air conditioning, sorry.
    noise:
      intent: ask_change_room
      target: Es ist sehr laut. Kann ich das Zimmer wechseln?
      english: It’s very noisy. Can I change rooms?
      responses:
        - target: Ja, oben ist noch eins frei.
          meaning: Yes, there’s one free upstairs.
        - target: Das geht erst morgen.
          meaning: Not until tomorrow.
    dirty:
      target: Das Bad wurde nicht geputzt.
      english: The bathroom hasn’t been cleaned.
      responses:
        - target: Entschuldigung, es kommt sofort jemand.
          meaning: Sorry, someone will come at once.
        - target: Hing das Schild an der Tür?
          meaning: Was the sign on the door?
          answers:
            - target: Ja.
              english: Yes.
            - target: Nein.
              english: No.
    report-room-fault:
      intent: report_room_fault
      target: '{item} funktioniert nicht.'
      english: '{item} isn’t working.'
      slots: {item: appliance}
      responses:
        - target: Ich schicke gleich jemanden.
          meaning: I’ll send someone right away.
        - target: In welchem Zimmer sind Sie?
          meaning: Which room are you in?
          answers:
            - target: Zimmer {room}.
              english: Room {room}.
              slots: {room: room_number}
            - target: Ich schreibe es Ihnen auf.
              english: I’ll write it down for you.
    report-room-dirty:
      intent: report_room_dirty
      target: Das Zimmer wurde nicht gereinigt.
      english: The room hasn’t been cleaned.
      responses:
        - target: Entschuldigung, das holen wir sofort nach.
          meaning: Sorry, we’ll do it straight away.
        - target: Wir reinigen nur auf Wunsch.
          meaning: We only clean on request.
    report-bed-bugs:
      intent: report_bed_bugs
      target: Im Zimmer sind Bettwanzen.
      english: There are bedbugs in the room.
      responses:
        - target: Sie bekommen sofort ein anderes Zimmer.
          meaning: You’ll get another room at once.
        - target: Können Sie mir das zeigen?
          meaning: Can you show me?
          answers:
            - target: Ja, kommen Sie mit.
              english: Yes, come with me.
            - target: Hier ist ein Foto.
              english: Here’s a photo.
  Getting help:
    ask-send-someone:
      intent: ask_send_someone
      target: Könnten Sie jemanden schicken, der sich das ansieht?
      english: Could you send someone to look at it?
      responses:
        - target: Es kommt gleich jemand.
          meaning: Someone will come shortly.
        - target: Das geht leider erst morgen.
          meaning: I’m afraid it can’t be done until tomorrow.
    ask-keep-noise-down:
      intent: ask_keep_noise_down
      target: Könnten Sie bitte etwas leiser sein?
      english: Could you keep the noise down, please?
      responses:
        - target: Oh, Entschuldigung, natürlich.
          meaning: Oh, sorry, of course.
        - target: Wir hören gleich auf.
          meaning: We’ll stop in a moment.
    report-lost-room-key:
      intent: report_lost_room_key
      target: Ich habe meinen Zimmerschlüssel verloren.
      english: I’ve lost my room key.
      responses:
        - target: Welche Zimmernummer haben Sie?
          meaning: What’s your room number?
          answers:
            - target: Zimmer {room}.
              english: Room {room}.
              slots: {room: room_number}
            - target: Das weiß ich nicht mehr. Mein Name ist {name}.
              english: I can’t remember. My name is {name}.
              slots: {name: surname}
        - target: Ich gebe Ihnen einen neuen.
          meaning: I’ll give you a new one.
  Checking out:
    extend:
      intent: ask_extra_night
      target: Wir möchten eine Nacht verlängern.
      english: We’d like to stay another night.
      responses:
        - target: Gern, im selben Zimmer.
          meaning: Certainly, in the same room.
        - target: Dann müssten Sie umziehen.
          meaning: You’d have to move rooms.
    late:
      intent: ask_late_checkout
      target: Können wir später auschecken?
      english: Can we check out later?
      responses:
        - target: Bis eins ist kein Problem.
          meaning: Until one is no problem.
        - target: Heute leider nur bis elf.
          meaning: Only until eleven today, sorry.
    leaving:
      target: Wir reisen heute ab.
      english: We’re leaving today.
      responses:
        - target: Dann mache ich die Rechnung fertig.
          meaning: I’ll get the bill ready, then.
        - target: Es ist schon alles bezahlt.
          meaning: Everything’s already paid.
    minibar:
      speakerRole: staff
      target: Hatten Sie etwas aus der Minibar?
      english: Did you have anything from the minibar?
      responses:
        - target: Nein, nichts.
          meaning: No, nothing.
        - target: Ein Wasser und ein Bier.
          meaning: A water and a beer.
    satisfied:
      speakerRole: staff
      target: War alles zu Ihrer Zufriedenheit?
      english: Was everything to your satisfaction?
      responses:
        - target: Ja, wir kommen gern wieder.
          meaning: Yes, we’d love to come back.
        - target: Nachts war es etwas laut.
          meaning: It was a bit noisy at night.
    charge:
      target: Wofür ist dieser Betrag?
      english: What’s this charge for?
      responses:
        - target: Das ist die Garage.
          meaning: That’s the garage.
        - target: Das ist ein Fehler, ich streiche es.
          meaning: That’s a mistake; I’ll remove it.
    invoice:
      target: Schicken Sie mir die Rechnung per Mail?
      english: Will you email me the invoice?
      responses:
        - target: An die Adresse aus der Buchung?
          meaning: To the address in the booking?
          answers:
            - target: Ja, bitte.
              english: Yes, please.
            - target: Nein, ich schreibe Ihnen eine andere auf.
              english: No, I’ll write down a different one.
        - target: Ich kann sie nur ausdrucken.
          meaning: I can only print it.
    luggage:
      target: Können wir das Gepäck hierlassen?
      english: Can we leave our luggage here?
      responses:
        - target: Ja, wann holen Sie es ab?
          meaning: Yes, when will you collect it?
          answers:
            - target: Um {time}.
              english: At {time}.
              slots: {time: clock}
            - target: Das weiß ich noch nicht.
              english: I don’t know yet.
        - target: Gern, hier ist Ihre Marke.
          meaning: Certainly, here’s your token.
    forgot:
      target: Ich habe etwas im Zimmer vergessen.
      english: I’ve left something in the room.
      responses:
        - target: Gehen Sie ruhig noch mal hoch.
          meaning: Feel free to go back up.
        - target: Was denn? Ich frage nach.
          meaning: What is it? I’ll ask.
          answers:
            - target: '{item}.'
              english: '{item}.'
              slots: {item: my_item_accusative=charger}
            - target: Hier ist ein Foto.
              english: Here’s a photo.
    ask-checkout-time:
      intent: ask_checkout_time
      target: Bis wann müssen wir auschecken?
      english: What time is check-out?
      responses:
        - target: Bis elf Uhr.
          meaning: By eleven.
        - target: Bis zehn, bitte.
          meaning: By ten, please.
    check-out-hotel:
      intent: check_out_hotel
      target: Ich möchte auschecken.
      english: I’d like to check out.
      responses:
        - target: Welches Zimmer hatten Sie?
          meaning: Which room were you in?
          answers:
            - target: Zimmer {room}.
              english: Room {room}.
              slots: {room: room_number}
            - target: Hier ist der Schlüssel.
              english: Here’s the key.
        - target: Alles erledigt, gute Reise!
          meaning: All done; have a good trip!
    ask-leave-luggage:
      intent: ask_leave_luggage
      target: Können wir unser Gepäck bis {time} hierlassen?
      english: Can we leave our luggage here until {time}?
      slots: {time: clock=17:00}
      responses:
        - target: Natürlich, wir schließen es ein.
          meaning: Of course; we’ll lock it away.
        - target: Um die Zeit ist die Rezeption nicht besetzt.
          meaning: Reception isn’t staffed at that time.
