note: >-
  A “traghetto” is a ferry, an “aliscafo” a fast hydrofoil and a “battello” a lake or lagoon boat. A “funivia” is a cable car and a
  “funicolare” runs on rails. Wind stops boats and cable cars at short notice, so check the last trip back before you set off.
sections:
  Boat tickets:
    buy-ferry-tickets:
      intent: buy_ferry_tickets
      target: '{tickets} per la prossima corsa, per favore.'
      english: '{tickets} for the next sailing, please.'
      slots: {tickets: ticket_count}
      responses:
        - target: Dove deve andare?
          meaning: Where are you going?
          answers:
            - target: '{port}.'
              english: '{port}.'
              slots: {port: to_port}
            - target: Glielo mostro sulla mappa.
              english: I’ll show you on the map.
        - target: È al completo, c’è posto su quella dopo.
          meaning: It’s full. There’s room on the one after.
    single-or-return:
      speakerRole: staff
      target: Solo andata o andata e ritorno?
      english: One way or return?
      responses:
        - target: Solo andata.
          meaning: One way.
        - target: Andata e ritorno.
          meaning: A return.
    ask-next-boat:
      intent: ask_next_boat
      target: Quando parte il prossimo battello?
      english: When’s the next boat?
      responses:
        - target: Alle dieci e un quarto.
          meaning: At quarter past ten.
        - target: Sta per partire.
          meaning: It’s about to leave.
    ask-last-boat:
      intent: ask_last_boat
      target: A che ora è l’ultimo battello per tornare?
      english: When’s the last boat back?
      responses:
        - target: Alle sei e mezza.
          meaning: At half past six.
        - target: Alle otto, se il tempo regge.
          meaning: At eight, if the weather holds.
    ask-crossing-duration:
      intent: ask_crossing_duration
      target: Quanto dura la traversata?
      english: How long is the crossing?
      responses:
        - target: Venti minuti.
          meaning: Twenty minutes.
        - target: Poco più di un’ora.
          meaning: Just over an hour.
    ask-car-on-ferry:
      intent: ask_car_on_ferry
      target: Posso imbarcare l’auto sul traghetto?
      english: Can I take a car on the ferry?
      responses:
        - target: Sì, si presenti mezz’ora prima.
          meaning: Yes, be here half an hour early.
        - target: No, è solo per passeggeri.
          meaning: No, it’s for foot passengers only.
    ask-boat-trip:
      intent: ask_boat_trip
      target: Oggi c’è una gita in barca?
      english: Is there a boat trip today?
      responses:
        - target: Sì, parte alle due.
          meaning: Yes, it leaves at two.
        - target: Oggi no, c’è troppo vento.
          meaning: Not today, it’s too windy.
    services-suspended:
      speakerRole: staff
      target: Le corse sono sospese per maltempo.
      english: Services are suspended because of bad weather.
      responses:
        - target: Quando riprendono?
          meaning: When do they start again?
        - target: Posso avere il rimborso?
          meaning: Can I have a refund?
  On the boat:
    ask-boat-pier:
      intent: ask_boat_pier
      target: Da dove parte il battello?
      english: Where does the boat leave from?
      responses:
        - target: Dal pontile due.
          meaning: From pier two.
        - target: In fondo al molo.
          meaning: At the end of the quay.
    confirm-boat-destination:
      intent: confirm_boat_destination
      target: Questo battello va {port}?
      english: Does this boat go {port}?
      slots: {port: to_port=island}
      responses:
        - target: Sì, salga.
          meaning: Yes, come aboard.
        - target: No, aspetti il prossimo.
          meaning: No, wait for the next one.
    ask-board-with-wheelchair:
      intent: ask_board_with_wheelchair
      target: Posso salire con la sedia a rotelle?
      english: Can I get on with a wheelchair?
      responses:
        - target: Sì, mettiamo la rampa.
          meaning: Yes, we’ll put the ramp out.
        - target: Su questo no, ci sono dei gradini.
          meaning: Not on this one. There are steps.
    ask-sea-rough:
      intent: ask_sea_rough
      target: Oggi l’acqua è mossa?
      english: Is the water rough today?
      responses:
        - target: No, è una tavola.
          meaning: No, it’s dead calm.
        - target: Sì, si balla un po’.
          meaning: Yes, it’s a bit bumpy.
    ask-sit-on-deck:
      intent: ask_sit_on_deck
      target: Possiamo sederci fuori sul ponte?
      english: Can we sit out on deck?
      responses:
        - target: Sì, a poppa.
          meaning: Yes, at the stern.
        - target: No, si resta all’interno.
          meaning: No, you have to stay inside.
    report-seasick:
      intent: report_seasick
      target: Ho il mal di mare.
      english: I feel seasick.
      responses:
        - target: Si sieda al centro e guardi l’orizzonte.
          meaning: Sit in the middle and look at the horizon.
        - target: Le porto un sacchetto.
          meaning: I’ll bring you a bag.
    ask-life-jackets:
      intent: ask_life_jackets
      target: Dove sono i giubbotti di salvataggio?
      english: Where are the life jackets?
      responses:
        - target: Sotto i sedili.
          meaning: Under the seats.
        - target: In quei cassoni, anche per i bambini.
          meaning: In those lockers, children’s ones too.
  Cable cars and funiculars:
    buy-cable-car-return:
      intent: buy_cable_car_return
      target: '{tickets} di andata e ritorno per la cima, per favore.'
      english: '{tickets} to the top and back, please.'
      slots: {tickets: ticket_count}
      responses:
        - target: Ecco a lei. Il biglietto serve anche per la discesa.
          meaning: Here you are. You need your ticket for the way down too.
        - target: Oggi si arriva solo alla stazione intermedia.
          meaning: It only goes to the middle station today.
    buy-cable-car-single:
      intent: buy_cable_car_single
      target: Solo la salita, per favore.
      english: One way up, please.
      responses:
        - target: Scende a piedi?
          meaning: Are you walking down?
          answers:
            - target: Sì, per il sentiero.
              english: Yes, by the path.
            - target: Decido in cima.
              english: I’ll decide at the top.
        - target: Ecco il biglietto.
          meaning: Here’s your ticket.
    ask-cable-car-running:
      intent: ask_cable_car_running
      target: La funivia è in funzione?
      english: Is the cable car running?
      responses:
        - target: Sì, parte ogni quarto d’ora.
          meaning: Yes, it leaves every quarter of an hour.
        - target: No, è ferma per il vento.
          meaning: No, it’s stopped because of the wind.
    ask-view-at-top:
      intent: ask_view_at_top
      target: In cima è sereno?
      english: Is it clear at the top?
      responses:
        - target: Sì, si vede benissimo.
          meaning: Yes, the view is excellent.
        - target: No, è tutto nelle nuvole.
          meaning: No, it’s all in cloud.
    ask-last-ride-down:
      intent: ask_last_ride_down
      target: A che ora è l’ultima discesa?
      english: When’s the last ride down?
      responses:
        - target: Alle cinque in punto.
          meaning: At five sharp.
        - target: Alle undici di sera.
          meaning: At eleven at night.
    cabin-full:
      speakerRole: staff
      target: La cabina è piena, aspetti la prossima.
      english: The car is full. Wait for the next one.
      responses:
        - target: Tra quanto arriva?
          meaning: How soon will it come?
        - target: Siamo insieme, aspettiamo tutti.
          meaning: We’re together. We’ll all wait.
    bike-on-board:
      target: Posso salire con la bici?
      english: Can I bring a bike on?
      responses:
        - target: Sì, con un supplemento.
          meaning: Yes, for an extra charge.
        - target: No, oggi c’è troppa gente.
          meaning: No, it’s too busy today.
    buy-ski-pass:
      intent: buy_ski_pass
      target: Uno skipass per {duration}, per favore.
      english: A ski pass for {duration}, please.
      slots: {duration: duration=three_days}
      responses:
        - target: Da oggi?
          meaning: Starting today?
          answers:
            - target: Sì, da oggi.
              english: Yes, from today.
            - target: No, da domani.
              english: No, from tomorrow.
        - target: Ecco. C’è una cauzione per la tessera.
          meaning: Here you are. There’s a deposit for the card.
