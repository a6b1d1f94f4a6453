note: >-
  Greet reception and give your surname; foreign guests normally show a passport and sign a registration form. A double bed often has two mattresses and two duvets, and air conditioning is not a given. Ask about the guest card, as the local visitor tax often includes transport.
sections:
  Checking in:
    booking:
      target: Ich habe ein Zimmer gebucht.
      english: I’ve booked a room.
      responses:
        - target: Wie ist Ihr Nachname?
          meaning: What’s your surname?
        - target: Haben Sie die Bestätigung dabei?
          meaning: Do you have the confirmation with you?
    vacancy:
      target: Haben Sie für heute Nacht ein Zimmer frei?
      english: Do you have a room for tonight?
      responses:
        - target: Einzelzimmer oder Doppelzimmer?
          meaning: Single or double?
        - target: Wir sind leider ausgebucht.
          meaning: We’re fully booked, I’m afraid.
    nights:
      speakerRole: staff
      target: Wie viele Nächte bleiben Sie?
      english: How many nights are you staying?
      responses:
        - target: Nur eine Nacht.
          meaning: Just one night.
        - target: Drei Nächte.
          meaning: Three nights.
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
      target: Können wir schon aufs Zimmer?
      english: Can we go to the room yet?
      responses:
        - target: Ja, es ist schon fertig.
          meaning: Yes, it’s ready.
        - target: Erst ab fünfzehn Uhr.
          meaning: Not until three pm.
    included:
      target: Ist das Frühstück im Preis enthalten?
      english: Is breakfast included in the price?
      responses:
        - target: Ja, das ist dabei.
          meaning: Yes, it’s included.
        - target: Nein, das kostet achtzehn Euro.
          meaning: No, it costs eighteen euros.
    tax:
      target: Kommt noch Kurtaxe dazu?
      english: Is there a visitor tax on top?
      responses:
        - target: Drei Euro pro Person und Nacht.
          meaning: Three euros per person per night.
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
    quiet:
      target: Ich hätte gern ein ruhiges Zimmer.
      english: I’d like a quiet room.
      responses:
        - target: Ich gebe Ihnen eins zum Hof.
          meaning: I’ll give you one facing the courtyard.
        - target: Frei ist nur noch eins zur Straße.
          meaning: Only one facing the street is left.
    twin:
      target: Haben Sie ein Zimmer mit getrennten Betten?
      english: Do you have a twin room?
      responses:
        - target: Ja, im zweiten Stock.
          meaning: Yes, on the second floor.
        - target: Wir können die Betten auseinanderstellen.
          meaning: We can move the beds apart.
    cot:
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
    parking:
      target: Wo kann ich über Nacht parken?
      english: Where can I park overnight?
      responses:
        - target: In unserer Tiefgarage.
          meaning: In our underground car park.
        - target: Im Parkhaus gegenüber.
          meaning: In the multi-storey opposite.
  During your stay:
    breakfast:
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
        - target: Zweihundertvier.
          meaning: Two hundred and four.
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
      target: Könnten wir frische Handtücher bekommen?
      english: Could we have fresh towels?
      responses:
        - target: Wie viele brauchen Sie?
          meaning: How many do you need?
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
    kettle:
      target: Kann ich einen Wasserkocher leihen?
      english: Can I borrow a kettle?
      responses:
        - target: Ja, mit Tassen?
          meaning: Yes, with cups?
        - target: Heißes Wasser gibt es an der Bar.
          meaning: There’s hot water at the bar.
    adapter:
      target: Hätten Sie einen Adapter für britische Stecker?
      english: Would you have an adapter for British plugs?
      responses:
        - target: Ja, gegen zehn Euro Pfand.
          meaning: Yes, for a ten-euro deposit.
        - target: Die sind alle verliehen.
          meaning: They’re all out on loan.
    laundry:
      target: Wo kann ich Wäsche waschen?
      english: Where can I do laundry?
      responses:
        - target: Im Keller steht eine Maschine.
          meaning: There’s a machine in the basement.
        - target: Geben Sie sie bis neun bei uns ab.
          meaning: Hand it in to us by nine.
    dinner:
      target: Wo kann man in der Nähe gut essen?
      english: Where’s good to eat nearby?
      responses:
        - target: Im Gasthaus an der Kirche.
          meaning: At the inn by the church.
        - target: Worauf haben Sie Lust?
          meaning: What do you fancy?
    wake:
      target: Können Sie mich um sechs wecken?
      english: Can you wake me at six?
      responses:
        - target: Gern, wir rufen an.
          meaning: Certainly, we’ll ring you.
        - target: So früh ist leider niemand da.
          meaning: Nobody’s here that early, sorry.
  Problems:
    key:
      target: Meine Zimmerkarte funktioniert nicht.
      english: My key card doesn’t work.
      responses:
        - target: Ich mache Ihnen eine neue.
          meaning: I’ll make you a new one.
        - target: Welches Zimmer haben Sie?
          meaning: Which room are you in?
    locked-out:
      target: Ich habe mich ausgesperrt.
      english: I’ve locked myself out.
      responses:
        - target: Ich komme mit nach oben.
          meaning: I’ll come up with you.
        - target: Sagen Sie mir bitte Ihren Namen.
          meaning: Tell me your name, please.
    shower:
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
  Checking out:
    extend:
      target: Wir möchten eine Nacht verlängern.
      english: We’d like to stay another night.
      responses:
        - target: Gern, im selben Zimmer.
          meaning: Certainly, in the same room.
        - target: Dann müssten Sie umziehen.
          meaning: You’d have to move rooms.
    late:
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
        - target: Ich kann sie nur ausdrucken.
          meaning: I can only print it.
    luggage:
      target: Können wir das Gepäck hierlassen?
      english: Can we leave our luggage here?
      responses:
        - target: Ja, wann holen Sie es ab?
          meaning: Yes, when will you collect it?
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
