note: >-
  Start with “Guten Tag” and have your passport and boarding pass ready. Allow extra time for passport control on flights outside the
  Schengen area. Report missing luggage before you leave the baggage hall, and buy a rail ticket before going down to the platform.
sections:
  Checking in:
    ask-check-in-desk:
      intent: ask_check_in_desk
      target: Wo kann ich einchecken?
      english: Where do I check in?
      responses:
        - target: An den Schaltern dort drüben.
          meaning: At the desks over there.
        - target: Zuerst bitte am Automaten.
          meaning: At the machine first, please.
    check-in-bags:
      intent: check_in_bags
      target: Ich möchte {bags} aufgeben.
      english: I’d like to check in {bags}.
      slots: {bags: suitcase_count}
      responses:
        - target: Stellen Sie das Gepäck bitte aufs Band.
          meaning: Put the luggage on the belt, please.
        - target: Ihr Tarif enthält leider kein Gepäck.
          meaning: Your fare doesn’t include luggage, I’m afraid.
    desk:
      target: Wo ist der Schalter für den Flug {destination}?
      english: Where’s the desk for the flight {destination}?
      slots: {destination: flight_destination}
      responses:
        - target: Ganz hinten links.
          meaning: At the far end on the left.
        - target: Mit welcher Fluggesellschaft fliegen Sie?
          meaning: Which airline are you flying with?
          answers:
            - target: Das steht hier auf dem Ticket.
              english: It’s here on the ticket.
            - target: Ich zeige es Ihnen auf dem Handy.
              english: I’ll show you on my phone.
    terminal:
      target: Bin ich hier im richtigen Terminal?
      english: Am I in the right terminal?
      responses:
        - target: Ja, eine Etage höher.
          meaning: Yes, one floor up.
        - target: Nein, Sie müssen den Bus nehmen.
          meaning: No, you need to take the bus.
    passport:
      speakerRole: staff
      target: Ihren Pass und die Bordkarte, bitte.
      english: Your passport and boarding pass, please.
      responses:
        - target: Bitte schön.
          meaning: Here you are.
        - target: Ich habe noch keine Bordkarte.
          meaning: I don’t have a boarding pass yet.
    bags:
      speakerRole: staff
      target: Geben Sie Gepäck auf?
      english: Are you checking in any luggage?
      responses:
        - target: Ja, {bags}.
          meaning: Yes, {bags}.
          slots: {bags: suitcase_count=1}
        - target: Nein, nur Handgepäck.
          meaning: No, just hand luggage.
    batteries:
      speakerRole: staff
      target: Sind Akkus im Koffer?
      english: Are there rechargeable batteries in the suitcase?
      responses:
        - target: Nein, die sind im Rucksack.
          meaning: No, they’re in my rucksack.
        - target: Ja, ich nehme sie raus.
          meaning: Yes, I’ll take them out.
    together:
      intent: ask_seats_together
      target: Können wir nebeneinander sitzen?
      english: Can we sit next to each other?
      responses:
        - target: Ja, in Reihe zwanzig.
          meaning: Yes, in row twenty.
        - target: Der Flug ist leider voll.
          meaning: The flight’s full, I’m afraid.
    aisle:
      target: Ist noch ein Platz am Gang frei?
      english: Is there an aisle seat left?
      responses:
        - target: Ja, weiter hinten.
          meaning: Yes, further back.
        - target: Nur gegen Aufpreis.
          meaning: Only for an extra charge.
  Bags and assistance:
    overweight:
      answerInput: price
      target: Was kostet das Übergepäck?
      english: How much is the excess baggage?
      responses:
        - countryCodes: [DE, AT]
          target: Das macht fünfzig Euro für diesen Koffer.
          meaning: That’s fifty euros for this case.
        - target: Packen Sie lieber zwei Kilo um.
          meaning: You’d better move two kilos.
        - countryCodes: [CH]
          target: Das macht fünfzig Franken für diesen Koffer.
          meaning: That’s fifty francs for this case.
    cabin:
      intent: ask_cabin_bag
      target: Darf diese Tasche mit in die Kabine?
      english: Can this bag go in the cabin?
      responses:
        - target: Ja, unter den Sitz.
          meaning: Yes, under the seat.
        - target: Nein, die ist zu groß.
          meaning: No, it’s too big.
    through:
      target: Wird mein Koffer bis zum Ziel durchgecheckt?
      english: Is my suitcase checked through to my destination?
      responses:
        - target: Ja, Sie müssen nichts tun.
          meaning: Yes, you needn’t do anything.
        - target: Nein, Sie müssen ihn neu aufgeben.
          meaning: No, you have to check it in again.
    skis:
      target: Wo gebe ich Sperrgepäck ab?
      english: Where do I drop oversized luggage?
      responses:
        - target: Am Ende der Halle.
          meaning: At the end of the hall.
        - target: Erst hier wiegen, bitte.
          meaning: Weigh it here first, please.
    pushchair:
      intent: ask_pushchair_to_gate
      target: Kann ich den Kinderwagen bis zum Flugzeug mitnehmen?
      english: Can I take the pushchair up to the plane?
      responses:
        - target: Ja, mit diesem Anhänger.
          meaning: Yes, with this tag.
        - target: Nein, den müssen Sie aufgeben.
          meaning: No, you have to check it in.
    wheelchair:
      intent: state_special_assistance
      target: Ich habe einen Rollstuhl angemeldet.
      english: I’ve booked a wheelchair.
      responses:
        - target: Sie werden hier abgeholt.
          meaning: You’ll be collected here.
        - target: Können Sie Treppen steigen?
          meaning: Can you climb stairs?
          answers:
            - target: Ja, ein paar Stufen.
              english: Yes, a few steps.
            - target: Nein, gar nicht.
              english: No, not at all.
    tax:
      target: Wo bekomme ich den Zollstempel für meine Einkäufe?
      english: Where do I get the customs stamp for my purchases?
      responses:
        - target: Beim Zoll, bevor Sie den Koffer abgeben.
          meaning: At customs, before you drop your case.
        - target: Haben Sie die Ware dabei?
          meaning: Do you have the goods with you?
          answers:
            - target: Ja, hier bitte.
              english: Yes, here you are.
            - target: Nein, die ist im Koffer.
              english: No, they’re in my suitcase.
  Security and boarding:
    queue:
      answerInput: number
      target: Wie lange dauert die Sicherheitskontrolle?
      english: How long does security take?
      responses:
        - target: Zurzeit zwanzig Minuten.
          meaning: Twenty minutes at the moment.
        - target: Heute lange, gehen Sie gleich hin.
          meaning: A long time today; go straight there.
    liquids:
      target: Muss ich Flüssigkeiten auspacken?
      english: Do I have to take out liquids?
      responses:
        - target: Ja, und den Laptop auch.
          meaning: Yes, and your laptop too.
        - target: Nein, alles bleibt in der Tasche.
          meaning: No, everything stays in the bag.
    whose:
      speakerRole: staff
      target: Ist das Ihre Tasche? Bitte einmal öffnen.
      english: Is this your bag? Please open it.
      responses:
        - target: Ja, das ist meine.
          meaning: Yes, that’s mine.
        - target: Nein, die gehört mir nicht.
          meaning: No, that isn’t mine.
    medicine:
      target: Das sind Medikamente, die ich brauche.
      english: These are medicines that I need.
      responses:
        - target: Haben Sie ein Attest?
          meaning: Do you have a doctor’s letter?
          answers:
            - target: Ja, hier bitte.
              english: Yes, here you are.
            - target: Nein, leider nicht.
              english: No, I’m afraid not.
        - target: Bitte in eine eigene Wanne.
          meaning: In a separate tray, please.
    pacemaker:
      intent: declare_pacemaker
      target: Ich habe einen Herzschrittmacher.
      english: I have a pacemaker.
      responses:
        - target: Dann kontrollieren wir von Hand.
          meaning: Then we’ll search you by hand.
        - target: Warten Sie bitte hier.
          meaning: Please wait here.
    late:
      intent: ask_go_ahead
      target: Mein Flug geht gleich. Darf ich vor?
      english: My flight leaves soon. May I go ahead?
      responses:
        - target: Ja, gehen Sie nur.
          meaning: Yes, on you go.
        - target: Ich bin selbst spät dran.
          meaning: I’m running late myself.
    gate:
      answerInput: number
      target: Wie weit ist es bis zu meinem Flugsteig?
      english: How far is it to my gate?
      responses:
        - target: Zehn Minuten zu Fuß.
          meaning: Ten minutes on foot.
        - target: Weit, und die Passkontrolle kommt noch.
          meaning: A long way, and there’s still passport control.
    water:
      target: Wo kann ich meine Flasche auffüllen?
      english: Where can I refill my bottle?
      responses:
        - target: Neben den Toiletten.
          meaning: Next to the toilets.
        - target: Fragen Sie im Café.
          meaning: Ask in the café.
    boarding:
      target: Hat das Boarding schon begonnen?
      english: Has boarding started?
      responses:
        - target: Ja, beeilen Sie sich.
          meaning: Yes, hurry.
        - target: Nein, wir rufen Sie auf.
          meaning: No, we’ll call you.
    declare-medicines:
      intent: declare_medicines
      target: Das sind meine Medikamente. Ich habe ein Rezept dafür.
      english: These are my medicines. I have a prescription for them.
      responses:
        - target: In Ordnung, wir testen sie nur kurz.
          meaning: That’s fine; we’ll just test them quickly.
        - target: Zeigen Sie mir bitte das Rezept.
          meaning: Please show me the prescription.
    ask-gate:
      intent: ask_gate
      target: Von welchem Flugsteig geht mein Flug?
      english: Which gate does my flight leave from?
      responses:
        - target: Von Flugsteig achtzehn.
          meaning: From gate eighteen.
        - target: Das wird erst später angezeigt.
          meaning: That won’t be shown until later.
  Passport and customs:
    purpose:
      speakerRole: staff
      target: Was ist der Zweck Ihrer Reise?
      english: What’s the purpose of your trip?
      responses:
        - target: Urlaub. Ich bleibe {duration}.
          meaning: A holiday. I’m staying for {duration}.
          slots: {duration: duration=one_week}
        - target: Ich besuche meine Familie.
          meaning: I’m visiting family.
    return:
      speakerRole: staff
      target: Haben Sie ein Rückflugticket?
      english: Do you have a return ticket?
      responses:
        - target: Ja, für nächsten Montag.
          meaning: Yes, for next Monday.
        - target: Ich fahre mit dem Zug zurück.
          meaning: I’m going back by train.
    declare:
      speakerRole: staff
      target: Haben Sie etwas zu verzollen?
      english: Do you have anything to declare?
      responses:
        - target: Nein, nur persönliche Sachen.
          meaning: No, only personal belongings.
        - target: Ja, ein paar Geschenke.
          meaning: Yes, a few presents.
    state-trip-purpose:
      intent: state_trip_purpose
      target: Ich mache hier {duration} Urlaub.
      english: I’m here on holiday for {duration}.
      slots: {duration: duration=one_week}
      responses:
        - target: Danke, schönen Aufenthalt.
          meaning: Thank you; enjoy your stay.
        - target: Wo übernachten Sie?
          meaning: Where are you staying?
          answers:
            - target: Im Hotel, hier ist die Buchung.
              english: At a hotel; here’s the booking.
            - target: Bei Freunden.
              english: With friends.
    state-business-trip:
      intent: state_business_trip
      target: Ich bin geschäftlich hier.
      english: I’m here on business.
      responses:
        - target: Wie lange bleiben Sie?
          meaning: How long are you staying?
          answers:
            - target: '{duration}.'
              english: '{duration}.'
              slots: {duration: duration}
            - target: Das weiß ich noch nicht.
              english: I don’t know yet.
        - target: Gut, Sie können durchgehen.
          meaning: Fine, you can go through.
    ask-border-biometrics:
      intent: ask_border_biometrics
      target: Brauchen Sie meine Fingerabdrücke und ein Foto?
      english: Do you need my fingerprints and a photograph?
      responses:
        - target: Ja, vier Finger auflegen und in die Kamera schauen.
          meaning: Yes, place four fingers here and look at the camera.
        - target: Nein, Sie sind schon registriert.
          meaning: No, you’re already registered.
    declare-nothing:
      intent: declare_nothing
      target: Ich habe nichts zu verzollen.
      english: I have nothing to declare.
      responses:
        - target: Dann nehmen Sie den grünen Ausgang.
          meaning: Then take the green exit.
        - target: Öffnen Sie bitte trotzdem den Koffer.
          meaning: Please open your suitcase anyway.
  Arriving:
    belt:
      intent: ask_baggage_belt
      target: Auf welchem Band kommt unser Gepäck?
      english: Which belt is our luggage on?
      responses:
        - target: Auf Band vier.
          meaning: On belt four.
        - target: Woher kommen Sie?
          meaning: Where have you come from?
          answers:
            - target: '{country}.'
              english: '{country}.'
              slots: {country: from_country}
            - target: Das steht hier auf dem Ticket.
              english: It’s here on the ticket.
    trolley:
      target: Wo finde ich einen Gepäckwagen?
      english: Where can I find a trolley?
      responses:
        - target: Dort, Sie brauchen eine Münze.
          meaning: There; you need a coin.
        - target: Draußen vor dem Eingang.
          meaning: Outside the entrance.
    city:
      intent: ask_way_into_town
      target: Wie komme ich am schnellsten in die Stadt?
      english: What’s the quickest way into town?
      responses:
        - target: Mit der S-Bahn.
          meaning: By suburban train.
        - target: Um diese Zeit nur mit dem Taxi.
          meaning: Only by taxi at this hour.
    car:
      target: Wo hole ich meinen Mietwagen ab?
      english: Where do I pick up my hire car?
      responses:
        - target: Im Parkhaus, Ebene null.
          meaning: In the car park, level zero.
        - target: Erst zum Schalter in der Ankunftshalle.
          meaning: Go to the desk in arrivals first.
    meet:
      target: Wo ist der Treffpunkt für Abholer?
      english: Where’s the meeting point for arrivals?
      responses:
        - target: Direkt hinter dem Zoll.
          meaning: Just past customs.
        - target: Unten bei der Information.
          meaning: Downstairs by the information desk.
  Flight problems:
    on-time:
      intent: ask_flight_delayed
      target: Ist der Flug pünktlich?
      english: Is the flight on time?
      responses:
        - target: Bis jetzt ja.
          meaning: So far, yes.
        - target: Nein, er hat eine Stunde Verspätung.
          meaning: No, it’s an hour late.
    cancelled:
      intent: report_flight_cancelled
      target: Mein Flug wurde gestrichen. Was nun?
      english: My flight has been cancelled. What now?
      responses:
        - target: Ich buche Sie auf heute Abend um.
          meaning: I’ll rebook you for this evening.
        - target: Der nächste geht erst morgen.
          meaning: The next one isn’t until tomorrow.
    missed:
      target: Ich habe meinen Anschlussflug verpasst.
      english: I’ve missed my connecting flight.
      responses:
        - target: Sie sind schon umgebucht.
          meaning: You’ve already been rebooked.
        - target: War das eine einzige Buchung?
          meaning: Was it a single booking?
          answers:
            - target: Ja, alles zusammen.
              english: Yes, all together.
            - target: Nein, getrennt gebucht.
              english: No, booked separately.
    voucher:
      target: Bekommen wir einen Essensgutschein?
      english: Do we get a meal voucher?
      responses:
        - target: Ja, hier bitte.
          meaning: Yes, here you are.
        - target: Heben Sie einfach die Belege auf.
          meaning: Just keep the receipts.
    confirmation:
      target: Bitte bestätigen Sie mir die Verspätung schriftlich.
      english: Please confirm the delay in writing.
      responses:
        - target: Ich drucke es Ihnen aus.
          meaning: I’ll print it for you.
        - target: Das geht nur online.
          meaning: That can only be done online.
    overnight:
      target: Kann man nachts im Terminal bleiben?
      english: Can you stay in the terminal overnight?
      responses:
        - target: Ja, mit gültiger Bordkarte.
          meaning: Yes, with a valid boarding pass.
        - target: Nein, wir schließen um Mitternacht.
          meaning: No, we close at midnight.
    report-missed-flight:
      intent: report_missed_flight
      target: Ich habe meinen Flug verpasst.
      english: I’ve missed my flight.
      responses:
        - target: Ich schaue, wann der nächste geht.
          meaning: I’ll see when the next one is.
        - target: Dann brauchen Sie leider ein neues Ticket.
          meaning: Then I’m afraid you’ll need a new ticket.
    ask-delay-vouchers:
      intent: ask_delay_vouchers
      target: Übernehmen Sie Verpflegung und Hotel?
      english: Will you cover meals and a hotel?
      responses:
        - target: Ja, hier sind Ihre Gutscheine.
          meaning: Yes, here are your vouchers.
        - target: Bitte buchen Sie selbst und reichen Sie die Belege ein.
          meaning: Please book it yourself and send in the receipts.
    ask-rebooking:
      intent: ask_rebooking
      target: Können Sie mich auf den nächsten Flug umbuchen?
      english: Can you put me on the next flight?
      responses:
        - target: Ja, da ist noch Platz.
          meaning: Yes, there’s still room on it.
        - target: Der ist voll. Es geht erst morgen.
          meaning: That one is full. It won’t be until tomorrow.
  Luggage problems:
    missing:
      intent: report_lost_luggage
      target: Mein Koffer ist nicht angekommen.
      english: My suitcase hasn’t arrived.
      responses:
        - target: Haben Sie den Gepäckschein?
          meaning: Do you have the baggage receipt?
          answers:
            - target: Ja, hier bitte.
              english: Yes, here you are.
            - target: Den finde ich nicht.
              english: I can’t find it.
        - target: Wie sieht er aus?
          meaning: What does it look like?
          answers:
            - target: Er ist {colour}.
              english: It’s {colour}.
              slots: {colour: item_colour}
            - target: Hier ist ein Foto.
              english: Here’s a photo.
    deliver:
      intent: ask_luggage_delivery
      target: Liefern Sie den Koffer ins Hotel?
      english: Will you deliver the suitcase to my hotel?
      responses:
        - target: Ja, wahrscheinlich morgen.
          meaning: Yes, probably tomorrow.
        - target: Schreiben Sie mir die Adresse auf.
          meaning: Write the address down for me.
    damaged:
      intent: report_damaged_luggage
      target: Mein Gepäck ist beschädigt.
      english: My luggage is damaged.
      responses:
        - target: Wir nehmen den Schaden auf.
          meaning: We’ll record the damage.
        - target: Machen Sie bitte Fotos davon.
          meaning: Please take photos of it.
    left:
      target: Ich habe mein Handy im Flugzeug vergessen.
      english: I left my phone on the plane.
      responses:
        - target: Auf welchem Platz saßen Sie?
          meaning: Which seat were you in?
          answers:
            - target: Das steht auf der Bordkarte.
              english: It’s on the boarding pass.
            - target: Das weiß ich nicht.
              english: I don’t know.
        - target: Ich rufe an Bord an.
          meaning: I’ll ring the aircraft.
    report-wheelchair-damage:
      intent: report_wheelchair_damage
      target: Mein Rollstuhl wurde beschädigt.
      english: My wheelchair has been damaged.
      responses:
        - target: Das tut mir leid. Wir nehmen den Schaden sofort auf.
          meaning: I’m sorry. We’ll record the damage straight away.
        - target: Können Sie ihn noch benutzen?
          meaning: Can you still use it?
          answers:
            - target: Ja, aber nur schlecht.
              english: Yes, but only with difficulty.
            - target: Nein, ich brauche einen Ersatz.
              english: No, I need a replacement.
    report-missing-pushchair:
      intent: report_missing_pushchair
      target: Unser Kinderwagen ist nicht angekommen.
      english: Our pushchair hasn’t arrived.
      responses:
        - target: Schauen Sie bitte beim Sperrgepäck nach.
          meaning: Please check at oversized baggage.
        - target: Haben Sie den Gepäckabschnitt?
          meaning: Do you have the baggage receipt?
          answers:
            - target: Ja, hier bitte.
              english: Yes, here you are.
            - target: Nein, leider nicht.
              english: No, I’m afraid not.
