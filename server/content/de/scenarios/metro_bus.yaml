note: >-
  One ticket usually covers the underground (U-Bahn), suburban trains (S-Bahn), trams and buses within its zones. There are no gates, but
  some paper tickets must be stamped before you travel, and plain-clothes inspectors fine tourists too. Press the button to open doors or
  request a stop.
countryNotes:
  - countryCodes: [DE]
    text: >-
      The Deutschlandticket covers local and regional transport across Germany, but it is a monthly subscription that you must cancel, and
      it is not valid on ICE trains or most IC and EC trains.
  - countryCodes: [AT]
    text: >-
      Each city or region has its own tickets, and the German Deutschlandticket does not cover Austrian city transport.
  - countryCodes: [CH]
    text: >-
      Buy before you board. Machines offer full and half fares, and the half fare is only for children and holders of a half-fare card. The
      Swiss Travel Pass covers most city transport.
sections:
  Tickets:
    buy:
      intent: ask_where_buy_ticket
      target: Wo bekomme ich einen Fahrschein?
      english: Where do I get a ticket?
      responses:
        - target: Am Automaten da drüben.
          meaning: From the machine over there.
        - target: Direkt beim Fahrer.
          meaning: Straight from the driver.
    single:
      answerInput: price
      target: Einmal ins Zentrum, bitte.
      english: One to the centre, please.
      responses:
        - target: Drei zwanzig, bitte.
          meaning: Three twenty, please.
        - target: Ich verkaufe keine Tickets.
          meaning: I don’t sell tickets.
    day:
      intent: buy_day_pass
      target: Ich hätte gern eine Tageskarte.
      english: I’d like a day ticket.
      responses:
        - target: Nur für die Stadt?
          meaning: Just for the city?
          answers:
            - target: Ja, genau.
              english: Yes, exactly.
            - target: Nein, auch für den Flughafen.
              english: No, for the airport too.
        - target: Für eine Person?
          meaning: For one person?
          answers:
            - target: Ja, genau.
              english: Yes, exactly.
            - target: Nein, für {people}.
              english: No, for {people}.
              slots: {people: group_size=2}
    week:
      answerInput: price
      target: Was kostet eine Wochenkarte?
      english: How much is a weekly ticket?
      responses:
        - target: Das steht hier in der Preisliste.
          meaning: It’s here in the price list.
        - target: Das hängt von den Zonen ab.
          meaning: That depends on the zones.
    exact:
      speakerRole: staff
      target: Haben Sie es passend?
      english: Do you have the exact fare?
      responses:
        - target: Ja, hier bitte.
          meaning: Yes, here you are.
        - target: Nein, geht es mit Karte?
          meaning: No, can I use a card?
    buy-transit-tickets:
      intent: buy_transit_tickets
      target: '{tickets}, bitte.'
      english: '{tickets}, please.'
      slots: {tickets: ticket_count}
      responses:
        - target: Wohin möchten Sie?
          meaning: Where do you want to go?
          answers:
            - target: '{destination}.'
              english: '{destination}.'
              slots: {destination: to_place}
            - target: Ich zeige es Ihnen auf der Karte.
              english: I’ll show you on the map.
        - target: Bitte am Automaten kaufen.
          meaning: Please buy from the machine.
    ask-contactless-fare:
      intent: ask_contactless_fare
      target: Kann ich beim Einsteigen kontaktlos mit der Bankkarte zahlen?
      english: Can I tap my bank card to pay as I get on?
      responses:
        - target: Ja, halten Sie sie hier ans Gerät.
          meaning: Yes, hold it to the reader here.
        - target: Nein, Sie brauchen vorher ein Ticket.
          meaning: No, you need a ticket beforehand.
    top-up-travel-card:
      intent: top_up_travel_card
      target: Ich möchte diese Karte aufladen.
      english: I’d like to top up this card.
      responses:
        - target: Das geht am Automaten.
          meaning: You can do that at the machine.
        - target: Die kann man nicht aufladen.
          meaning: That one can’t be topped up.
  Fares and rules:
    zones:
      target: Welche Zonen brauche ich?
      english: Which zones do I need?
      responses:
        - target: Die Innenstadt reicht.
          meaning: The central zone is enough.
        - target: Wo wollen Sie denn hin?
          meaning: Where do you want to go?
          answers:
            - target: '{destination}.'
              english: '{destination}.'
              slots: {destination: to_place}
            - target: Ich zeige es Ihnen auf der Karte.
              english: I’ll show you on the map.
    group:
      target: Gibt es ein Ticket für Gruppen?
      english: Is there a group ticket?
      responses:
        - target: Ja, für bis zu fünf Personen.
          meaning: Yes, for up to five people.
        - target: Zu zweit lohnt sich das nicht.
          meaning: It isn’t worth it for two.
    short:
      target: Reicht dafür eine Kurzstrecke?
      english: Is a short-trip ticket enough for that?
      responses:
        - target: Ja, es sind nur drei Stationen.
          meaning: Yes, it’s only three stops.
        - target: Nein, das ist zu weit.
          meaning: No, that’s too far.
    stamp:
      target: Muss ich das Ticket entwerten?
      english: Do I have to stamp the ticket?
      responses:
        - target: Ja, vor der Fahrt.
          meaning: Yes, before you travel.
        - target: Nein, das gilt schon.
          meaning: No, it’s already valid.
    valid:
      answerInput: number
      target: Wie lange gilt der Fahrschein?
      english: How long is the ticket valid?
      responses:
        - target: Zwei Stunden, in eine Richtung.
          meaning: Two hours, in one direction.
        - target: Bis morgen früh.
          meaning: Until tomorrow morning.
    transfer:
      target: Darf ich damit in den Bus umsteigen?
      english: Can I change to the bus with this?
      responses:
        - target: Ja, der gilt überall.
          meaning: Yes, it’s valid on everything.
        - target: Mit der Kurzstrecke nicht.
          meaning: Not with a short-trip ticket.
    dog:
      target: Braucht der Hund einen Fahrschein?
      english: Does the dog need a ticket?
      responses:
        - target: Ja, zum Kindertarif.
          meaning: Yes, at the child fare.
        - target: In der Tasche fährt er gratis.
          meaning: In a carrier it travels free.
    deutschlandticket-valid:
      countryCodes: [DE]
      target: Gilt hier das Deutschlandticket?
      english: Is the Deutschlandticket valid here?
      responses:
        - target: Ja, im ganzen Nahverkehr.
          meaning: Yes, on all local transport.
        - target: Auf dieser Sonderlinie nicht.
          meaning: Not on this special route.
    guest-card-valid:
      countryCodes: [AT, CH]
      target: Kann ich mit der Gästekarte gratis fahren?
      english: Can I travel free with the guest card?
      responses:
        - target: Ja, im ganzen Stadtgebiet.
          meaning: Yes, throughout the city.
        - target: Nein, die gilt hier nicht.
          meaning: No, it isn’t valid here.
  Finding your way:
    underground:
      intent: ask_nearest_metro
      target: Wo ist die nächste U-Bahn?
      english: Where’s the nearest underground station?
      responses:
        - target: Geradeaus, beim blauen Schild.
          meaning: Straight on, by the blue sign.
        - target: Hier fährt nur die Straßenbahn.
          meaning: There’s only the tram here.
    line:
      answerInput: number
      target: Welche Linie fährt {destination}?
      english: Which line goes {destination}?
      slots: {destination: to_place=old_town}
      responses:
        - target: Die Vier, alle zehn Minuten.
          meaning: The four, every ten minutes.
        - target: Zu Fuß sind Sie schneller.
          meaning: It’s quicker on foot.
    bus:
      intent: confirm_bus
      target: Fährt dieser Bus {destination}?
      english: Does this bus go {destination}?
      slots: {destination: to_place=main_station}
      responses:
        - target: Ja, es sind fünf Haltestellen.
          meaning: Yes, it’s five stops.
        - target: Nein, der auf der anderen Seite.
          meaning: No, the one on the other side.
    direction:
      target: Ist das die richtige Richtung zum Zoo?
      english: Is this the right direction for the zoo?
      responses:
        - target: Ja, hier sind Sie richtig.
          meaning: Yes, you’re in the right place.
        - target: Nein, Sie müssen zurück.
          meaning: No, you need to go back.
    change:
      intent: ask_where_change
      target: Wo muss ich umsteigen?
      english: Where do I have to change?
      responses:
        - target: Am Rathaus, in die Zwei.
          meaning: At the town hall, to the two.
        - target: Gar nicht, bleiben Sie drin.
          meaning: You don’t; stay on.
    map:
      target: Haben Sie einen Linienplan?
      english: Do you have a network map?
      responses:
        - target: Hier, der ist kostenlos.
          meaning: Here, it’s free.
        - target: Der hängt am Bahnsteig.
          meaning: There’s one up on the platform.
    exit:
      target: Welchen Ausgang nehme ich zum Markt?
      english: Which exit do I take for the market?
      responses:
        - target: Vorne, in Fahrtrichtung.
          meaning: At the front, in the direction of travel.
        - target: Hinten die Rolltreppe hoch.
          meaning: Up the escalator at the back.
    ask-which-bus:
      intent: ask_which_bus
      target: Welcher Bus fährt {destination}?
      english: Which bus goes {destination}?
      slots: {destination: to_place=town_centre}
      responses:
        - target: Die Linie zwölf.
          meaning: The number twelve.
        - target: Von hier fährt keiner direkt.
          meaning: None goes there direct from here.
    report-missed-stop:
      intent: report_missed_stop
      target: Ich habe meine Haltestelle verpasst. Wie komme ich zurück?
      english: I’ve missed my stop. How do I get back?
      responses:
        - target: Steigen Sie an der nächsten aus und fahren Sie in die Gegenrichtung.
          meaning: Get off at the next one and travel in the opposite direction.
        - target: Das Stück können Sie zu Fuß gehen.
          meaning: You can walk that distance.
  Times:
    ask-next-bus:
      intent: ask_next_bus
      target: Wann kommt der nächste Bus?
      english: When’s the next bus?
      responses:
        - target: In sieben Minuten.
          meaning: In seven minutes.
        - target: Heute fährt keiner mehr.
          meaning: There are no more today.
    ask-last-service:
      intent: ask_last_service
      target: Wann ist die letzte Fahrt?
      english: When does the last one leave?
      responses:
        - target: Kurz nach Mitternacht.
          meaning: Just after midnight.
        - target: Am Wochenende fahren wir die ganze Nacht.
          meaning: At weekends we run all night.
    often:
      answerInput: number
      target: Wie oft fährt die Straßenbahn?
      english: How often does the tram run?
      responses:
        - target: Alle paar Minuten.
          meaning: Every few minutes.
        - target: Abends nur jede halbe Stunde.
          meaning: Only every half hour in the evening.
    gone:
      target: Ist der Bus schon weg?
      english: Has the bus already gone?
      responses:
        - target: Ja, gerade eben.
          meaning: Yes, just now.
        - target: Nein, ich warte auch darauf.
          meaning: No, I’m waiting for it too.
    night:
      target: Fährt nachts noch etwas?
      english: Does anything run at night?
      responses:
        - target: Der Nachtbus, jede Stunde.
          meaning: The night bus, every hour.
        - target: Nur am Wochenende.
          meaning: Only at weekends.
  On board:
    front:
      speakerRole: staff
      target: Bitte vorne einsteigen!
      english: Board at the front, please!
      responses:
        - target: Entschuldigung, ich komme.
          meaning: Sorry, I’m coming.
        - target: Auch mit Kinderwagen?
          meaning: Even with a pram?
    doors:
      speakerRole: staff
      target: Bitte den Türbereich frei machen!
      english: Stand clear of the door, please!
      responses:
        - target: Oh, Verzeihung.
          meaning: Oh, sorry.
        - target: Moment, mein Kind kommt noch.
          meaning: Wait, my child is still coming.
    tell-me:
      intent: ask_tell_stop
      target: Sagen Sie mir, wann ich aussteigen muss?
      english: Will you tell me when to get off?
      responses:
        - target: Ja, ich rufe Sie.
          meaning: Yes, I’ll call you.
        - target: Es ist schon die nächste.
          meaning: It’s the very next one.
    stops:
      answerInput: number
      target: Wie viele Stationen sind es noch?
      english: How many more stops is it?
      responses:
        - target: Noch drei.
          meaning: Three more.
        - target: Sie sind schon zu weit.
          meaning: You’ve already gone too far.
    button:
      target: Muss ich zum Aussteigen drücken?
      english: Do I have to press to get off?
      responses:
        - target: Ja, sonst hält er nicht.
          meaning: Yes, otherwise it won’t stop.
        - target: Ich habe schon gedrückt.
          meaning: I’ve already pressed it.
    ramp:
      intent: ask_bus_ramp
      target: Können Sie die Rampe ausklappen?
      english: Can you put the ramp out?
      responses:
        - target: Ja, an der zweiten Tür.
          meaning: Yes, at the second door.
        - target: Gern, wo steigen Sie aus?
          meaning: Certainly, where are you getting off?
          answers:
            - target: An der Endstation.
              english: At the terminus.
            - target: Ich zeige es Ihnen auf dem Handy.
              english: I’ll show you on my phone.
    offer:
      target: Möchten Sie sich setzen?
      english: Would you like to sit down?
      responses:
        - target: Danke, sehr nett.
          meaning: Thanks, that’s kind.
        - target: Nein danke, ich steige gleich aus.
          meaning: No thanks, I’m getting off soon.
    need-seat:
      intent: ask_priority_seat
      target: Dürfte ich mich setzen? Ich kann schlecht stehen.
      english: Might I sit down? I find it hard to stand.
      responses:
        - target: Natürlich, nehmen Sie meinen Platz.
          meaning: Of course, take my seat.
        - target: Da vorne ist etwas frei.
          meaning: There’s one free up there.
    through:
      intent: announce_getting_off
      target: Darf ich mal durch? Ich muss hier raus.
      english: Can I get through? This is my stop.
      responses:
        - target: Ich steige auch aus.
          meaning: I’m getting off too.
        - target: Moment, ich mache Platz.
          meaning: One moment, I’ll make room.
    back-door:
      target: Machen Sie bitte hinten noch mal auf!
      english: Please open the back door again!
      responses:
        - target: Ist offen.
          meaning: It’s open.
        - target: Erst an der nächsten Haltestelle.
          meaning: Not until the next stop.
    terminus:
      speakerRole: staff
      target: Endstation, bitte alle aussteigen!
      english: Last stop, all change please!
      responses:
        - target: Wo fährt der Bus in die Gegenrichtung ab?
          meaning: Where does the bus going the other way leave from?
        - target: Ich habe meine Haltestelle verpasst.
          meaning: I’ve missed my stop.
    ask-pushchair-on-bus:
      intent: ask_pushchair_on_bus
      target: Kann ich mit dem Kinderwagen einsteigen?
      english: Can I get on with a pushchair?
      responses:
        - target: Ja, an der mittleren Tür.
          meaning: Yes, at the middle door.
        - target: Der Platz ist belegt, bitte warten Sie auf den nächsten.
          meaning: The space is taken; please wait for the next one.
  Problems:
    inspection:
      speakerRole: staff
      target: Fahrscheinkontrolle, die Fahrscheine bitte.
      english: Ticket inspection, tickets please.
      responses:
        - target: Hier ist meine Tageskarte.
          meaning: Here’s my day ticket.
        - target: Darf ich Ihren Dienstausweis sehen?
          meaning: May I see your staff ID?
    not-stamped:
      speakerRole: staff
      target: Ihr Ticket ist nicht gestempelt.
      english: Your ticket hasn’t been stamped.
      responses:
        - target: Das wusste ich nicht.
          meaning: I didn’t know that.
        - target: Ich habe es gerade erst gekauft.
          meaning: I’ve only just bought it.
    fine:
      target: Kann ich die Strafe später bezahlen?
      english: Can I pay the fine later?
      responses:
        - target: Ja, innerhalb von zwei Wochen.
          meaning: Yes, within two weeks.
        - target: Dann brauche ich Ihren Ausweis.
          meaning: In that case I need your ID.
    swallowed:
      target: Der Automat hat mein Geld geschluckt.
      english: The machine has swallowed my money.
      responses:
        - target: Notieren Sie sich die Nummer des Automaten.
          meaning: Note down the machine’s number.
        - target: Drücken Sie mal auf Abbrechen.
          meaning: Try pressing cancel.
    stopped:
      target: Warum geht es nicht weiter?
      english: Why aren’t we moving?
      responses:
        - target: Wegen einer Signalstörung.
          meaning: Because of a signal fault.
        - target: Vor uns gab es einen Unfall.
          meaning: There’s been an accident ahead.
    moved:
      target: Wurde die Haltestelle verlegt?
      english: Has the stop been moved?
      responses:
        - target: Ja, wegen der Baustelle, um die Ecke.
          meaning: Yes, round the corner, because of roadworks.
        - target: Nein, der Bus hält hier.
          meaning: No, the bus stops here.
    lost:
      target: Ich habe {item} im Bus vergessen.
      english: I left {item} on the bus.
      slots: {item: my_item_accusative=rucksack}
      responses:
        - target: Welche Linie war das?
          meaning: Which route was it?
          answers:
            - target: Linie {number}.
              english: Route {number}.
              slots: {number: number}
            - target: Das weiß ich nicht.
              english: I don’t know.
        - target: Fragen Sie morgen im Fundbüro.
          meaning: Ask at lost property tomorrow.
    lift:
      target: Der Aufzug geht nicht. Gibt es einen anderen?
      english: The lift isn’t working. Is there another?
      responses:
        - target: Ja, am anderen Ende.
          meaning: Yes, at the other end.
        - target: Fahren Sie eine Station weiter.
          meaning: Travel on one more stop.
    report-ticket-machine:
      intent: report_ticket_machine
      target: Der Automat hat mein Geld genommen, aber kein Ticket ausgegeben.
      english: The machine took my money but gave no ticket.
      responses:
        - target: Rufen Sie die Nummer auf dem Automaten an.
          meaning: Ring the number on the machine.
        - target: Das Geld bekommen Sie im Kundenzentrum zurück.
          meaning: You’ll get the money back at the customer centre.
    ask-lost-property:
      intent: ask_lost_property
      target: Wo ist das Fundbüro?
      english: Where’s the lost property office?
      responses:
        - target: Am Hauptbahnhof.
          meaning: At the main station.
        - target: Melden Sie den Verlust am besten online.
          meaning: It’s best to report the loss online.
    report-ticket-gate-fault:
      intent: report_ticket_gate_fault
      target: Die Sperre geht mit meinem Ticket nicht auf.
      english: My ticket won’t open the gate.
      responses:
        - target: Moment, ich lasse Sie durch.
          meaning: One moment, I’ll let you through.
        - target: Das Ticket ist nicht mehr gültig.
          meaning: The ticket is no longer valid.
    ask-where-pay-fine:
      intent: ask_where_pay_fine
      target: Wo und wie bezahle ich die Strafe?
      english: Where and how do I pay the fine?
      responses:
        - target: Sie können gleich bei mir bezahlen.
          meaning: You can pay me now.
        - target: Per Überweisung, die Daten stehen auf dem Zettel.
          meaning: By bank transfer; the details are on the slip.
