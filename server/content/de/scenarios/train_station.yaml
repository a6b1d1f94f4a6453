note: >-
  There are no barriers, but buy your ticket before boarding, as it is checked on the train. “Gleis” means platform, and a seat reservation is a separate purchase. Saver fares tie you to one train, and regional tickets are not valid on ICE or IC services.
sections:
  Tickets:
    where:
      speakerRole: staff
      target: Wohin möchten Sie fahren?
      english: Where would you like to go?
      responses:
        - target: Nach Berlin, bitte.
          meaning: To Berlin, please.
        - target: Ich zeige es Ihnen auf dem Handy.
          meaning: I’ll show you on my phone.
    ticket:
      target: Eine Fahrkarte nach München, bitte.
      english: A ticket to Munich, please.
      responses:
        - target: Für heute?
          meaning: For today?
        - target: Erste oder zweite Klasse?
          meaning: First or second class?
    return:
      speakerRole: staff
      target: Einfach oder hin und zurück?
      english: Single or return?
      responses:
        - target: Nur einfach.
          meaning: Just a single.
        - target: Zurück am Sonntag.
          meaning: Coming back on Sunday.
    railcard:
      speakerRole: staff
      target: Haben Sie eine Bahncard?
      english: Do you have a BahnCard railcard?
      responses:
        - target: Nein, habe ich nicht.
          meaning: No, I don’t.
        - target: Ich habe einen Interrail-Pass.
          meaning: I have an Interrail pass.
    cheaper:
      target: Gibt es eine günstigere Verbindung?
      english: Is there a cheaper way to go?
      responses:
        - target: Mit dem Regionalzug, dauert aber länger.
          meaning: By regional train, but it takes longer.
        - target: Für heute leider nicht mehr.
          meaning: Not any more for today, sorry.
    group:
      target: Lohnt sich für uns ein Länderticket?
      english: Is a regional day ticket worth it for us?
      responses:
        - target: Ja, werktags gilt es aber erst ab neun.
          meaning: Yes, but on weekdays it only starts at nine.
        - target: Nein, einzeln ist es billiger.
          meaning: No, separate tickets are cheaper.
    flexible:
      target: Kann ich damit jeden Zug nehmen?
      english: Can I take any train with this?
      responses:
        - target: Ja, den ganzen Tag.
          meaning: Yes, all day.
        - target: Nein, nur den gebuchten.
          meaning: No, only the one booked.
    seat:
      target: Ich möchte einen Sitzplatz reservieren.
      english: I’d like to reserve a seat.
      responses:
        - target: Fenster oder Gang?
          meaning: Window or aisle?
        - target: Der Zug ist schon ausgebucht.
          meaning: The train is fully booked.
    child:
      target: Braucht mein Kind eine Fahrkarte?
      english: Does my child need a ticket?
      responses:
        - target: Wie alt ist es denn?
          meaning: How old is your child?
        - target: Unter sechs fährt es gratis.
          meaning: Under-sixes travel free.
    bike:
      target: Kann ich mein Fahrrad mitnehmen?
      english: Can I take my bike?
      responses:
        - target: Ja, mit einer Fahrradkarte.
          meaning: Yes, with a bike ticket.
        - target: Nur mit Reservierung.
          meaning: Only with a reservation.
    machine:
      target: Können Sie mir am Automaten helfen?
      english: Can you help me with the machine?
      responses:
        - target: Klar, wo soll es hingehen?
          meaning: Sure, where are you going?
        - target: Der ist kaputt, nehmen Sie den daneben.
          meaning: It’s broken; use the next one.
    change-ticket:
      target: Kann ich die Fahrkarte umbuchen?
      english: Can I change this ticket?
      responses:
        - target: Ja, gegen eine Gebühr.
          meaning: Yes, for a fee.
        - target: Bei diesem Tarif leider nicht.
          meaning: Not on this fare, I’m afraid.
  Finding the train:
    next:
      target: Wann fährt der nächste Zug nach Hamburg?
      english: When’s the next train to Hamburg?
      responses:
        - target: In zwanzig Minuten.
          meaning: In twenty minutes.
        - target: Erst um halb drei.
          meaning: Not until half past two.
    platform:
      target: Von welchem Gleis fährt der Zug?
      english: Which platform does the train leave from?
      responses:
        - target: Von Gleis sieben.
          meaning: From platform seven.
        - target: Heute ausnahmsweise von Gleis zwei.
          meaning: From platform two, just for today.
    change:
      target: Muss ich umsteigen?
      english: Do I have to change?
      responses:
        - target: Nein, der fährt durch.
          meaning: No, it’s direct.
        - target: Ja, einmal in Hannover.
          meaning: Yes, once in Hanover.
    coach:
      target: Wo hält Wagen neun?
      english: Where does coach nine stop?
      responses:
        - target: Ganz vorne am Bahnsteig.
          meaning: At the very front of the platform.
        - target: Heute hinten, die Reihung ist umgekehrt.
          meaning: At the rear today; the order is reversed.
    last:
      target: Wann geht der letzte Zug zurück?
      english: When’s the last train back?
      responses:
        - target: Kurz vor Mitternacht.
          meaning: Just before midnight.
        - target: Schon um zehn.
          meaning: As early as ten.
    lockers:
      target: Wo sind die Schließfächer?
      english: Where are the luggage lockers?
      responses:
        - target: Hinten in der Halle.
          meaning: At the back of the concourse.
        - target: Hier gibt es keine.
          meaning: There aren’t any here.
    lift:
      target: Gibt es einen Aufzug zum Bahnsteig?
      english: Is there a lift to the platform?
      responses:
        - target: Ja, am Ende des Tunnels.
          meaning: Yes, at the end of the subway.
        - target: Der ist leider außer Betrieb.
          meaning: It’s out of order, I’m afraid.
    assistance:
      target: Ich brauche Hilfe beim Einsteigen.
      english: I need help getting on.
      responses:
        - target: Haben Sie sich angemeldet?
          meaning: Have you booked assistance?
        - target: Ein Kollege kommt mit der Rampe.
          meaning: A colleague will come with the ramp.
  On board:
    right-train:
      target: Ist das der Zug nach Köln?
      english: Is this the train to Cologne?
      responses:
        - target: Ja, steigen Sie ein.
          meaning: Yes, get on.
        - target: Nein, der kommt danach.
          meaning: No, that’s the one after.
    divides:
      target: Wird der Zug unterwegs geteilt?
      english: Does the train divide on the way?
      responses:
        - target: Ja, Sie müssen nach vorne.
          meaning: Yes, you need to be at the front.
        - target: Nein, bleiben Sie sitzen.
          meaning: No, stay where you are.
    free:
      target: Ist neben Ihnen noch frei?
      english: Is the seat next to you free?
      responses:
        - target: Ja, ich nehme die Tasche weg.
          meaning: Yes, I’ll move my bag.
        - target: Da sitzt schon jemand.
          meaning: Someone’s sitting there.
    my-seat:
      target: Entschuldigung, ich habe diesen Platz reserviert.
      english: Excuse me, I’ve reserved this seat.
      responses:
        - target: Oh, ich stehe sofort auf.
          meaning: Oh, I’ll get up right away.
        - target: Sind Sie im richtigen Wagen?
          meaning: Are you in the right coach?
    tickets:
      speakerRole: staff
      target: Noch jemand zugestiegen? Die Fahrkarten, bitte.
      english: Anyone just boarded? Tickets, please.
      responses:
        - target: Hier, auf dem Handy.
          meaning: Here, on my phone.
        - target: Einen Moment, ich suche sie.
          meaning: One moment, I’m looking for it.
    id:
      speakerRole: staff
      target: Dazu brauche ich noch Ihren Ausweis.
      english: I also need your ID with that.
      responses:
        - target: Reicht mein Reisepass?
          meaning: Will my passport do?
        - target: Der ist im Koffer.
          meaning: It’s in my suitcase.
    dining:
      target: Hat der Zug einen Speisewagen?
      english: Does the train have a dining car?
      responses:
        - target: Ja, in der Mitte.
          meaning: Yes, in the middle.
        - target: Der ist heute geschlossen.
          meaning: It’s closed today.
    suitcase:
      target: Würden Sie mir mit dem Koffer helfen?
      english: Would you help me with my suitcase?
      responses:
        - target: Gern, nach oben?
          meaning: Gladly, up on the rack?
        - target: Stellen Sie ihn lieber hinter den Sitz.
          meaning: Better put it behind the seat.
    next-stop:
      target: Was ist der nächste Halt?
      english: What’s the next stop?
      responses:
        - target: Mannheim, in zehn Minuten.
          meaning: Mannheim, in ten minutes.
        - target: Schon die Endstation.
          meaning: It’s the terminus.
  Delays and problems:
    delay:
      target: Wie viel Verspätung haben wir?
      english: How late are we?
      responses:
        - target: Etwa eine Viertelstunde.
          meaning: About a quarter of an hour.
        - target: Das steht noch nicht fest.
          meaning: That isn’t known yet.
    announcement:
      target: Was wurde gerade durchgesagt?
      english: What was that announcement?
      responses:
        - target: Wir müssen auf ein anderes Gleis.
          meaning: We have to go to another platform.
        - target: Alle müssen hier aussteigen.
          meaning: Everyone has to get off here.
    connection:
      target: Schaffe ich meinen Anschluss noch?
      english: Will I still make my connection?
      responses:
        - target: Ja, der Zug wartet.
          meaning: Yes, the train is waiting.
        - target: Nein, nehmen Sie den nächsten.
          meaning: No, take the next one.
    cancelled:
      speakerRole: staff
      target: Dieser Zug fällt heute aus.
      english: This train is cancelled today.
      responses:
        - target: Wie komme ich jetzt weiter?
          meaning: How do I continue my journey?
        - target: Bekomme ich mein Geld zurück?
          meaning: Do I get my money back?
    missed:
      target: Ich habe den Anschluss verpasst. Gilt mein Ticket noch?
      english: I’ve missed my connection. Is my ticket still valid?
      responses:
        - target: Ja, die Zugbindung ist aufgehoben.
          meaning: Yes, you’re no longer tied to one train.
        - target: Nur wenn unser Zug verspätet war.
          meaning: Only if our train was late.
    replacement:
      target: Wo fährt der Ersatzbus ab?
      english: Where does the replacement bus leave from?
      responses:
        - target: Direkt vor dem Bahnhof.
          meaning: Right outside the station.
        - target: Folgen Sie den lila Schildern.
          meaning: Follow the purple signs.
    compensation:
      target: Wie bekomme ich eine Entschädigung?
      english: How do I get compensation?
      responses:
        - target: Mit diesem Formular oder online.
          meaning: With this form or online.
        - target: Die gibt es erst ab einer Stunde.
          meaning: That only applies from an hour’s delay.
    stranded:
      target: Heute fährt nichts mehr. Zahlen Sie ein Hotel?
      english: There are no more trains today. Will you pay for a hotel?
      responses:
        - target: Ja, hier ist ein Gutschein.
          meaning: Yes, here’s a voucher.
        - target: Wir bestellen Ihnen ein Taxi.
          meaning: We’ll order you a taxi.
    wrong-train:
      target: Ich bin im falschen Zug.
      english: I’m on the wrong train.
      responses:
        - target: Steigen Sie am nächsten Bahnhof aus.
          meaning: Get off at the next station.
        - target: Wo wollten Sie denn hin?
          meaning: Where did you want to go?
    lost:
      target: Ich habe meine Tasche im Zug liegen lassen.
      english: I left my bag on the train.
      responses:
        - target: In welchem Wagen saßen Sie?
          meaning: Which coach were you in?
        - target: Melden Sie das beim Fundbüro.
          meaning: Report it to lost property.
    strike:
      target: Wird morgen gestreikt?
      english: Is there a strike tomorrow?
      responses:
        - target: Ja, es fahren nur wenige Züge.
          meaning: Yes, only a few trains are running.
        - target: Nein, alles fährt nach Plan.
          meaning: No, everything’s running to timetable.
    phone-battery:
      target: Mein Ticket ist auf dem Handy, aber der Akku ist leer.
      english: My ticket is on my phone, but the battery is flat.
      responses:
        - target: Laden Sie es, ich komme gleich wieder.
          meaning: Charge it; I’ll be back shortly.
        - target: Dann brauche ich Ihren Namen und Ausweis.
          meaning: Then I need your name and ID.
