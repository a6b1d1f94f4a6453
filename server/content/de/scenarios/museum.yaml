note: >-
  Greet the ticket desk and expect to leave rucksacks and coats in a locker, which often needs a coin. Many museums close on Mondays, and
  palaces may be seen only on a tour. In churches, speak quietly and do not walk around during a service.
sections:
  Tickets:
    adults:
      intent: buy_museum_tickets
      target: '{adults}, bitte.'
      english: '{adults}, please.'
      slots: {adults: adult_count}
      responses:
        - target: Mit Sonderausstellung?
          meaning: With the special exhibition?
          answers:
            - target: Ja, bitte.
              english: Yes, please.
            - target: Nein, danke.
              english: No, thank you.
        - target: Gern, bitte schön.
          meaning: Certainly, here you are.
    booked:
      speakerRole: staff
      target: Haben Sie ein Zeitfenster gebucht?
      english: Have you booked a time slot?
      responses:
        - target: Ja, für {time}.
          meaning: Yes, for {time}.
          slots: {time: clock=11:00}
        - target: Nein, geht es auch ohne?
          meaning: No, can I get in without one?
    today:
      target: Gibt es für heute noch Karten?
      english: Are there still tickets for today?
      responses:
        - target: Ja, ab vierzehn Uhr.
          meaning: Yes, from two pm.
        - target: Heute ist alles ausverkauft.
          meaning: Everything’s sold out today.
    online:
      target: Muss ich mit dem Online-Ticket anstehen?
      english: Do I have to queue with an online ticket?
      responses:
        - target: Nein, gehen Sie direkt zum Einlass.
          meaning: No, go straight to the entrance.
        - target: Ja, in der linken Schlange.
          meaning: Yes, in the left-hand queue.
    postcode:
      speakerRole: staff
      target: Aus welchem Land kommen Sie? Nur für die Statistik.
      english: Which country are you from? It’s just for our statistics.
      responses:
        - target: '{country}.'
          meaning: '{country}.'
          slots: {country: from_country}
        - target: Aus Irland.
          meaning: From Ireland.
    last-entry:
      intent: ask_last_entry
      target: Wann ist der letzte Einlass?
      english: When is last entry?
      responses:
        - target: Eine Stunde vor Schluss.
          meaning: An hour before closing.
        - target: Der war leider schon.
          meaning: It’s already passed, I’m afraid.
    monday:
      target: Ist montags geschlossen?
      english: Are you closed on Mondays?
      responses:
        - target: Ja, außer an Feiertagen.
          meaning: Yes, except on public holidays.
        - target: Nein, wir haben täglich offen.
          meaning: No, we’re open daily.
    state-online-booking:
      intent: state_online_booking
      target: Ich habe online gebucht.
      english: I’ve booked online.
      responses:
        - target: Zeigen Sie mir bitte den Code.
          meaning: Show me the code, please.
        - target: Ihr Zeitfenster beginnt erst später.
          meaning: Your time slot doesn’t start until later.
  Discounts:
    student:
      intent: ask_student_discount
      target: Gibt es eine Ermäßigung für Studenten?
      english: Is there a student discount?
      responses:
        - target: Ja, mit Ausweis.
          meaning: Yes, with ID.
        - target: Nur bis fünfundzwanzig.
          meaning: Only up to age twenty-five.
    senior:
      intent: ask_senior_discount
      target: Zahlen Rentner weniger?
      english: Do pensioners pay less?
      responses:
        - target: Ja, ab fünfundsechzig.
          meaning: Yes, from sixty-five.
        - target: Bei uns leider nicht.
          meaning: Not here, I’m afraid.
    children:
      intent: ask_children_free
      target: Haben Kinder freien Eintritt?
      english: Do children get in free?
      responses:
        - target: Ja, bis achtzehn.
          meaning: Yes, up to eighteen.
        - target: Nein, aber es gibt eine Familienkarte.
          meaning: No, but there’s a family ticket.
    companion:
      intent: ask_companion_free
      target: Muss meine Begleitperson auch zahlen?
      english: Does my carer have to pay too?
      responses:
        - target: Nein, mit Nachweis ist der Eintritt frei.
          meaning: No, entry is free with proof.
        - target: Nur den halben Preis.
          meaning: Only half price.
    pass:
      target: Gilt mein Museumspass hier?
      english: Is my museum pass valid here?
      responses:
        - target: Ja, für die Dauerausstellung.
          meaning: Yes, for the permanent collection.
        - target: Nein, wir machen da nicht mit.
          meaning: No, we’re not in the scheme.
  Going in:
    bag:
      speakerRole: staff
      target: Den Rucksack müssen Sie bitte abgeben.
      english: You’ll need to hand in your rucksack.
      responses:
        - target: Wo kann ich das machen?
          meaning: Where can I do that?
        - target: Da sind meine Medikamente drin.
          meaning: My medicines are in it.
    coin:
      target: Brauche ich eine Münze fürs Schließfach?
      english: Do I need a coin for the locker?
      responses:
        - target: Ja, die bekommen Sie zurück.
          meaning: Yes; you get it back.
        - target: Nein, das geht mit einem Code.
          meaning: No, it works with a code.
    audio:
      intent: ask_audio_guide
      target: Haben Sie einen Audioguide auf Englisch?
      english: Do you have an audio guide in English?
      responses:
        - target: Ja, der ist im Preis enthalten.
          meaning: Yes, it’s included.
        - target: Nur als App fürs Handy.
          meaning: Only as a phone app.
    deposit:
      speakerRole: staff
      target: Ich bräuchte einen Ausweis als Pfand.
      english: I’d need some ID as a deposit.
      responses:
        - target: Geht auch der Führerschein?
          meaning: Will a driving licence do?
        - target: Kann ich Bargeld hinterlegen?
          meaning: Can I leave cash?
    tour:
      intent: ask_guided_tour_time
      target: Wann ist die nächste englische Führung?
      english: When’s the next tour in English?
      responses:
        - target: Um drei, hier an der Kasse.
          meaning: At three, here by the ticket desk.
        - target: Heute nur auf Deutsch.
          meaning: Only in German today.
    plan:
      target: Gibt es einen Übersichtsplan?
      english: Is there a floor plan?
      responses:
        - target: Hier, bitte sehr.
          meaning: Here you are.
        - target: Folgen Sie einfach den Pfeilen.
          meaning: Just follow the arrows.
    start:
      target: Wo beginnt der Rundgang?
      english: Where does the route start?
      responses:
        - target: Oben rechts.
          meaning: Upstairs on the right.
        - target: Gleich hinter der Glastür.
          meaning: Just through the glass door.
    duration:
      answerInput: number
      target: Wie viel Zeit sollte ich einplanen?
      english: How much time should I allow?
      responses:
        - target: Etwa zwei Stunden.
          meaning: About two hours.
        - target: Für alles einen halben Tag.
          meaning: Half a day for everything.
    ask-cloakroom:
      intent: ask_cloakroom
      target: Wo ist die Garderobe?
      english: Where’s the cloakroom?
      responses:
        - target: Im Untergeschoss.
          meaning: In the basement.
        - target: Wir haben nur Schließfächer.
          meaning: We only have lockers.
  Access and children:
    ask-step-free-route:
      intent: ask_step_free_route
      target: Gibt es einen Rundgang ohne Stufen?
      english: Is there a step-free route?
      responses:
        - target: Ja, der ist im Plan eingezeichnet.
          meaning: Yes, it’s marked on the plan.
        - target: Nur im Erdgeschoss.
          meaning: Only on the ground floor.
    ask-borrow-wheelchair:
      intent: ask_borrow_wheelchair
      target: Kann ich einen Rollstuhl ausleihen?
      english: Can I borrow a wheelchair?
      responses:
        - target: Ja, kostenlos an der Garderobe.
          meaning: Yes, free of charge at the cloakroom.
        - target: Die sind gerade alle vergeben.
          meaning: They’re all in use just now.
    accessible:
      target: Ist alles mit dem Rollstuhl erreichbar?
      english: Is everything wheelchair accessible?
      responses:
        - target: Ja, es gibt überall Aufzüge.
          meaning: Yes, there are lifts throughout.
        - target: Alles außer dem Turm.
          meaning: Everything but the tower.
    stool:
      target: Kann ich einen Klapphocker ausleihen?
      english: Can I borrow a folding stool?
      responses:
        - target: Ja, an der Garderobe.
          meaning: Yes, at the cloakroom.
        - target: In jedem Saal stehen Bänke.
          meaning: There are benches in every room.
    kids:
      target: Gibt es etwas zum Mitmachen für Kinder?
      english: Is there anything hands-on for children?
      responses:
        - target: Ja, ein Suchspiel.
          meaning: Yes, a treasure hunt.
        - target: Nur sonntags.
          meaning: Only on Sundays.
  Inside:
    photos:
      intent: ask_photos_allowed
      target: Darf man hier fotografieren?
      english: Is photography allowed here?
      responses:
        - target: Ja, aber ohne Blitz.
          meaning: Yes, but without flash.
        - target: In diesen Räumen nicht.
          meaning: Not in these rooms.
    highlight:
      intent: ask_museum_highlights
      target: Was sollte ich auf keinen Fall verpassen?
      english: What should I be sure not to miss?
      responses:
        - target: Den großen Saal oben.
          meaning: The great hall upstairs.
        - target: Was interessiert Sie denn?
          meaning: What are you interested in?
          answers:
            - target: Vor allem Kunst.
              english: Mainly art.
            - target: Vor allem Geschichte.
              english: Mainly history.
    painting:
      answerInput: number
      target: In welchem Raum hängt dieses Bild?
      english: Which room is this picture in?
      responses:
        - target: In Raum zwölf.
          meaning: In room twelve.
        - target: Das ist gerade verliehen.
          meaning: It’s out on loan.
    original:
      target: Ist das ein Original?
      english: Is that an original?
      responses:
        - target: Ja, das ist echt.
          meaning: Yes, it’s genuine.
        - target: Nein, eine Kopie.
          meaning: No, a copy.
    age:
      target: Aus welcher Zeit stammt das?
      english: What period is that from?
      responses:
        - target: Aus dem Mittelalter.
          meaning: From the Middle Ages.
        - target: Das wurde nach dem Krieg neu gebaut.
          meaning: It was rebuilt after the war.
    labels:
      target: Gibt es die Texte auch übersetzt?
      english: Are the texts available in translation?
      responses:
        - target: Ja, in diesem Heft.
          meaning: Yes, in this booklet.
        - target: Leider nur zum Teil.
          meaning: Only some of them, sorry.
    distance:
      speakerRole: staff
      target: Bitte etwas mehr Abstand halten.
      english: Please stand back a little.
      responses:
        - target: Verzeihung, natürlich.
          meaning: Sorry, of course.
        - target: Ist es hier in Ordnung?
          meaning: Is it all right here?
    closed:
      target: Warum ist dieser Bereich gesperrt?
      english: Why is this area closed?
      responses:
        - target: Da wird gerade umgebaut.
          meaning: It’s being refitted.
        - target: Heute fehlt uns Personal.
          meaning: We’re short of staff today.
    service:
      target: Kann man während des Gottesdienstes hinein?
      english: Can you go in during the service?
      responses:
        - target: Nur zum Beten.
          meaning: Only to pray.
        - target: Besichtigung erst danach.
          meaning: Sightseeing only afterwards.
    sketch:
      target: Darf ich hier zeichnen?
      english: May I sketch here?
      responses:
        - target: Ja, mit Bleistift.
          meaning: Yes, in pencil.
        - target: Nur, wenn Sie nicht im Weg stehen.
          meaning: Only if you’re not in the way.
    drink:
      target: Darf ich mein Wasser mit reinnehmen?
      english: May I take my water in?
      responses:
        - target: Nein, bitte ins Schließfach.
          meaning: No, in a locker please.
        - target: Ja, aber nur im Flur trinken.
          meaning: Yes, but only drink in the corridor.
    broken:
      target: Mein Audioguide geht nicht mehr.
      english: My audio guide has stopped working.
      responses:
        - target: Der Akku ist leer, nehmen Sie diesen.
          meaning: The battery’s flat; take this one.
        - target: Geben Sie die Nummer noch mal ein.
          meaning: Enter the number again.
  Leaving:
    re-entry:
      target: Kann ich raus und später wieder rein?
      english: Can I go out and come back later?
      responses:
        - target: Ja, behalten Sie das Ticket.
          meaning: Yes, keep your ticket.
        - target: Nein, es gilt nur einmal.
          meaning: No, it’s single entry.
    cafe:
      target: Hat das Museum ein Café?
      english: Does the museum have a café?
      responses:
        - target: Ja, im Innenhof.
          meaning: Yes, in the courtyard.
        - target: Nein, aber gegenüber ist eins.
          meaning: No, but there’s one opposite.
    postcard:
      target: Haben Sie das Bild als Postkarte?
      english: Do you have that picture as a postcard?
      responses:
        - target: Ja, dort im Ständer.
          meaning: Yes, there in the rack.
        - target: Nur als Poster.
          meaning: Only as a poster.
    catalogue:
      target: Verkaufen Sie einen Katalog zur Ausstellung?
      english: Do you sell an exhibition catalogue?
      responses:
        - target: Ja, auch auf Englisch.
          meaning: Yes, in English too.
        - target: Der ist vergriffen.
          meaning: It’s out of print.
    closing:
      speakerRole: staff
      target: Wir schließen in zehn Minuten.
      english: We close in ten minutes.
      responses:
        - target: Wo geht es zum Ausgang?
          meaning: Which way is the exit?
        - target: Ich hole nur noch meine Jacke.
          meaning: I’ll just fetch my jacket.
    locker:
      target: Mein Schließfach geht nicht auf.
      english: My locker won’t open.
      responses:
        - target: Welche Nummer haben Sie?
          meaning: What number do you have?
          answers:
            - target: Ich schreibe es Ihnen auf.
              english: I’ll write it down for you.
            - target: Sie steht auf dem Schlüssel.
              english: It’s on the key.
        - target: Ich hole den Schlüssel.
          meaning: I’ll get the key.
