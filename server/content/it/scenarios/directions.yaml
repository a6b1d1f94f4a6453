note: >-
  Open with “Mi scusi”. Listen for “destra”, right, “sinistra”, left, and “dritto”, straight on. The house number comes after the street’s
  name, and people will gladly point if you ask.
sections:
  Asking the way:
    ask-nearest-place:
      intent: ask_nearest_place
      target: Dov’è {place}?
      english: Where is {place}?
      slots: {place: nearest_place}
      responses:
        - target: Sempre dritto, poi a destra.
          meaning: Straight on, then right.
        - target: Dall’altra parte della piazza.
          meaning: On the other side of the square.
        - target: Non lo so, non sono di qui.
          meaning: I don’t know. I’m not from here.
    ask-way-to-place:
      intent: ask_way_to_place
      target: Come arrivo {place}?
      english: How do I get {place}?
      slots: {place: to_place}
      responses:
        - target: Prenda la seconda a sinistra.
          meaning: Take the second on the left.
        - target: A piedi o in macchina?
          meaning: On foot or by car?
          answers:
            - target: A piedi.
              english: On foot.
            - target: In macchina.
              english: By car.
            - target: Con i mezzi.
              english: By public transport.
    ask-way-to-address:
      intent: ask_way_to_address
      target: Cerco {address}.
      english: I’m looking for {address}.
      slots: {address: address}
      responses:
        - target: È la prossima traversa.
          meaning: It’s the next side street.
        - target: È da tutt’altra parte.
          meaning: It’s in a completely different area.
    state-lost:
      intent: state_lost
      target: Credo di essermi perso.
      feminineForm: Credo di essermi persa.
      english: I think I’m lost.
      responses:
        - target: Dove deve andare?
          meaning: Where do you need to go?
          answers:
            - target: '{place}.'
              english: '{place}.'
              slots: {place: to_place}
            - target: A {address}.
              english: To {address}.
              slots: {address: address}
        - target: Guardiamo insieme la mappa.
          meaning: Let’s look at the map together.
    looking-for-something:
      speakerRole: staff
      target: Cerca qualcosa?
      english: Are you looking for something?
      responses:
        - target: Sì, devo andare {place}.
          meaning: Yes, I need to get {place}.
          slots: {place: to_place}
        - target: No, grazie, tutto a posto.
          meaning: No, thanks, I’m fine.
    ask-show-on-map:
      intent: ask_show_on_map
      target: Me lo fa vedere sulla mappa?
      english: Can you show me on the map?
      responses:
        - target: Noi siamo qui, e deve andare lì.
          meaning: We’re here, and you need to go there.
        - target: Senza occhiali non ci vedo.
          meaning: I can’t see without my glasses.
    ask-point-way:
      intent: ask_point_way
      target: Mi indica la direzione?
      english: Could you point the way?
      responses:
        - target: Di là.
          meaning: That way.
        - target: Verso quel campanile.
          meaning: Towards that bell tower.
    ask-street-name:
      intent: ask_street_name
      target: Che via è questa?
      english: What street is this?
      responses:
        - target: Via Garibaldi.
          meaning: Via Garibaldi.
        - target: È scritto lì, all’angolo.
          meaning: It’s written there, on the corner.
    ask-entrance:
      intent: ask_entrance
      target: Dov’è l’ingresso?
      english: Where’s the entrance?
      responses:
        - target: Dietro l’angolo.
          meaning: Round the corner.
        - target: Dove c’è la fila.
          meaning: Where the queue is.
    ask-exit:
      intent: ask_exit
      target: Dov’è l’uscita?
      english: Where’s the exit?
      responses:
        - target: In fondo, a sinistra.
          meaning: At the end, on the left.
        - target: Al piano di sotto.
          meaning: Downstairs.
    ask-where-embassy:
      intent: ask_where_embassy
      target: Dov’è l’ambasciata o il consolato del mio paese?
      english: Where is my country’s embassy or consulate?
      responses:
        - target: Da dove viene?
          meaning: Where are you from?
          answers:
            - target: Vengo {country}.
              english: I’m {country}.
              slots: {country: from_country}
            - target: Ecco l’indirizzo che cerco.
              english: Here’s the address I’m looking for.
        - target: In questa città non c’è.
          meaning: There isn’t one in this town.
  How far:
    ask-is-far:
      intent: ask_is_far
      target: È lontano?
      english: Is it far?
      responses:
        - target: No, è qui dietro.
          meaning: No, it’s just round the corner.
        - target: Sì, un paio di chilometri.
          meaning: Yes, a couple of kilometres.
    ask-walkable:
      intent: ask_walkable
      target: Ci si arriva a piedi?
      english: Can I walk there?
      responses:
        - target: Sì, è una bella passeggiata.
          meaning: Yes, it’s a nice walk.
        - target: Meglio prendere l’autobus.
          meaning: It’s better to take the bus.
    ask-walking-minutes:
      intent: ask_walking_minutes
      target: Quanti minuti a piedi?
      english: How many minutes on foot?
      responses:
        - target: Una decina.
          meaning: About ten.
        - target: Almeno quaranta.
          meaning: At least forty.
    ask-way-without-steps:
      intent: ask_way_without_steps
      target: C’è una strada senza scale?
      english: Is there a way without steps?
      responses:
        - target: Sì, ma è più lunga.
          meaning: Yes, but it’s longer.
        - target: No, ci sono gradini dappertutto.
          meaning: No, there are steps everywhere.
    ask-guide-there:
      intent: ask_guide_there
      target: Mi può accompagnare?
      english: Could you guide me there?
      responses:
        - target: Certo, vado da quella parte.
          meaning: Of course, I’m going that way.
        - target: Non posso, mi dispiace.
          meaning: I can’t, I’m sorry.
  Checking:
    confirm-direction:
      intent: confirm_direction
      target: Vado bene di qua?
      english: Is this the right way?
      responses:
        - target: Sì, continui così.
          meaning: Yes, keep going.
        - target: No, deve tornare indietro.
          meaning: No, you need to go back.
    confirm-left:
      intent: confirm_left
      target: Giro a sinistra?
      english: Do I turn left?
      responses:
        - target: Sì, al semaforo.
          meaning: Yes, at the traffic lights.
        - target: No, a destra.
          meaning: No, right.
    confirm-right:
      intent: confirm_right
      target: Giro a destra?
      english: Do I turn right?
      responses:
        - target: Sì, dopo la chiesa.
          meaning: Yes, after the church.
        - target: No, a sinistra.
          meaning: No, left.
    confirm-straight:
      intent: confirm_straight
      target: Sempre dritto?
      english: Straight on?
      responses:
        - target: Sì, fino in fondo.
          meaning: Yes, right to the end.
        - target: Fino all’incrocio, poi giri.
          meaning: As far as the crossroads, then turn.
    cross-the-bridge:
      speakerRole: staff
      target: Attraversi il ponte e poi chieda di nuovo.
      english: Cross the bridge, then ask again.
      responses:
        - target: Quale ponte?
          meaning: Which bridge?
        - target: Va bene, grazie.
          meaning: All right, thank you.
    you-have-passed-it:
      speakerRole: staff
      target: L’ha già passato.
      english: You’ve gone past it.
      responses:
        - target: Di molto?
          meaning: By much?
        - target: Allora torno indietro.
          meaning: I’ll go back, then.
    follow-me:
      speakerRole: staff
      target: Mi segua, è qui vicino.
      english: Follow me, it’s close by.
      responses:
        - target: Grazie, molto gentile.
          meaning: Thank you, that’s kind.
        - target: Grazie, basta che me lo indichi.
          meaning: Thanks, just point it out to me.
