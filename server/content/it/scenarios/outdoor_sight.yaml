note: >-
  Carry water and a hat in summer, and check when a park’s gates close. A fountain marked “acqua non potabile” is not for drinking. Mountain
  paths are marked in red and white, and their signs give walking times rather than distances.
countryNotes:
  - countryCodes: [IT]
    text: >-
      Some cities fine people for eating or sitting on monuments, or for stepping into fountains.
sections:
  Arriving:
    ask-free-entry:
      intent: ask_free_entry
      answerInput: price
      target: L’ingresso è gratuito?
      english: Is it free to go in?
      responses:
        - target: Sì, entri pure.
          meaning: Yes, go on in.
        - target: No, la biglietteria è lì.
          meaning: No, the ticket office is there.
    gates-closing:
      speakerRole: staff
      target: Tra poco chiudiamo i cancelli.
      english: We’re closing the gates soon.
      responses:
        - target: Qual è l’uscita più vicina?
          meaning: Which is the nearest exit?
        - target: Abbiamo tempo per una foto?
          meaning: Do we have time for a photo?
    ask-dogs-allowed:
      intent: ask_dogs_allowed
      target: Si può entrare con il cane?
      english: Are dogs allowed?
      responses:
        - target: Sì, al guinzaglio.
          meaning: Yes, on a lead.
        - target: No, solo i cani guida.
          meaning: No, only guide dogs.
    ask-path-accessible:
      intent: ask_path_accessible
      target: Il percorso è adatto a una sedia a rotelle o a un passeggino?
      english: Is the path suitable for a wheelchair or a pushchair?
      responses:
        - target: Sì, è tutto in piano.
          meaning: Yes, it’s all level.
        - target: Solo il primo tratto.
          meaning: Only the first stretch.
  Views and photos:
    ask-best-view:
      intent: ask_best_view
      target: Da dove si vede il panorama migliore?
      english: Where’s the best view?
      responses:
        - target: Dalla terrazza lassù.
          meaning: From the terrace up there.
        - target: Un po’ più avanti, dopo la curva.
          meaning: A little further on, round the bend.
    ask-take-our-photo:
      intent: ask_take_our_photo
      target: Ci può fare una foto?
      english: Could you take a photo of us?
      responses:
        - target: Certo, mettetevi lì.
          meaning: Of course, stand there.
        - target: Orizzontale o verticale?
          meaning: Landscape or portrait?
          answers:
            - target: Orizzontale, grazie.
              english: Landscape, please.
            - target: Verticale, grazie.
              english: Portrait, please.
    ask-sunset-time:
      intent: ask_sunset_time
      target: A che ora tramonta il sole?
      english: What time is sunset?
      responses:
        - target: Verso le otto.
          meaning: At about eight.
        - target: Tra mezz’ora.
          meaning: In half an hour.
    ask-monument:
      intent: ask_monument
      target: Che monumento è questo?
      english: What is this monument?
      responses:
        - target: È il monumento ai caduti.
          meaning: It’s the war memorial.
        - target: C’è scritto sulla targa.
          meaning: It says on the plaque.
    ask-drone:
      intent: ask_drone
      target: Posso far volare un drone qui?
      english: May I fly a drone here?
      responses:
        - target: No, qui è vietato.
          meaning: No, it’s forbidden here.
        - target: Serve un’autorizzazione.
          meaning: You need a permit.
  Walking:
    ask-trail-start:
      intent: ask_trail_start
      target: Dove inizia il sentiero?
      english: Where does the path start?
      responses:
        - target: Dietro il parcheggio.
          meaning: Behind the car park.
        - target: Segua i segni bianchi e rossi.
          meaning: Follow the red and white marks.
    ask-trail-difficulty:
      intent: ask_trail_difficulty
      target: È un percorso difficile?
      english: Is it a difficult walk?
      responses:
        - target: No, è per tutti.
          meaning: No, anyone can do it.
        - target: È ripido, servono gli scarponi.
          meaning: It’s steep. You need walking boots.
    ask-trail-length:
      intent: ask_trail_length
      target: Quanto dura la camminata?
      english: How long is the walk?
      responses:
        - target: Quaranta minuti.
          meaning: Forty minutes.
        - target: Tre ore, andata e ritorno.
          meaning: Three hours, there and back.
    path-closed:
      speakerRole: staff
      target: Il sentiero è chiuso per frana.
      english: The path is closed because of a landslide.
      responses:
        - target: C’è un altro percorso?
          meaning: Is there another route?
        - target: Grazie, torniamo indietro.
          meaning: Thank you, we’ll turn back.
    need-rescue-outdoors:
      intent: need_rescue_outdoors
      target: Siamo bloccati e abbiamo bisogno di soccorso.
      english: We’re stuck and need rescuing.
      responses:
        - target: Ci sono feriti?
          meaning: Is anyone hurt?
          answers:
            - target: Sì, c’è un ferito.
              english: Yes, someone is hurt.
            - target: No, nessun ferito.
              english: No, nobody is hurt.
        - target: Restate dove siete e tenete acceso il telefono.
          meaning: Stay where you are and keep your phone on.
    ask-easy-route:
      intent: ask_easy_route
      target: Quali sono i percorsi facili?
      english: Which routes are easy?
      responses:
        - target: Questi qui, glieli indico sulla mappa.
          meaning: These ones; I’ll show you on the map.
        - target: Qui sono tutti piuttosto impegnativi.
          meaning: They’re all quite demanding here.
    ask-restrain-dog:
      intent: ask_restrain_dog
      target: Tenga il cane, per favore.
      english: Please hold on to your dog.
      responses:
        - target: Certo, gli metto il guinzaglio.
          meaning: Of course, I’ll put him on the lead.
        - target: Non è il mio cane.
          meaning: It isn’t my dog.
  Taking a break:
    ask-refill-water:
      intent: ask_refill_water
      target: Dove posso riempire la borraccia?
      english: Where can I fill my bottle?
      responses:
        - target: Alla fontanella, l’acqua è potabile.
          meaning: At the drinking fountain. The water is drinkable.
        - target: Qui non c’è acqua potabile.
          meaning: There’s no drinking water here.
    ask-picnic:
      intent: ask_picnic
      target: Possiamo fare un picnic qui?
      english: Can we have a picnic here?
      responses:
        - target: Sì, ma portate via i rifiuti.
          meaning: Yes, but take your rubbish away.
        - target: Solo nell’area attrezzata.
          meaning: Only in the picnic area.
    cannot-sit-here:
      speakerRole: staff
      target: Qui non ci si può sedere.
      english: You can’t sit here.
      responses:
        - target: Scusi, non lo sapevo.
          meaning: Sorry, I didn’t know.
        - target: Dove trovo una panchina?
          meaning: Where can I find a bench?
    ask-shade-seat:
      intent: ask_shade_seat
      target: C’è un posto per sedersi all’ombra?
      english: Is there somewhere to sit in the shade?
      responses:
        - target: Ci sono panchine sotto gli alberi.
          meaning: There are benches under the trees.
        - target: Solo al bar.
          meaning: Only at the café.
    ask-playground:
      intent: ask_playground
      target: C’è un parco giochi?
      english: Is there a playground?
      responses:
        - target: Sì, vicino all’ingresso.
          meaning: Yes, near the entrance.
        - target: No, ma c’è un bel prato.
          meaning: No, but there’s a nice lawn.
    ask-safe-to-swim:
      intent: ask_safe_to_swim
      target: Qui si può fare il bagno in sicurezza?
      english: Is it safe to swim here?
      responses:
        - target: Sì, ma resti vicino a riva.
          meaning: Yes, but stay near the shore.
        - target: No, la corrente è pericolosa.
          meaning: No, the current is dangerous.
    hire-sun-loungers:
      intent: hire_sun_loungers
      target: '{loungers} e un ombrellone, per favore.'
      english: '{loungers} and a parasol, please.'
      slots: {loungers: lounger_count}
      responses:
        - target: Giornata intera o mezza?
          meaning: A full day or half?
          answers:
            - target: Intera.
              english: A full day.
            - target: Mezza giornata.
              english: Half a day.
        - target: È tutto occupato.
          meaning: Everything is taken.
    nearest-toilets:
      target: Ci sono dei bagni qui vicino?
      english: Are there toilets nearby?
      responses:
        - target: Sì, accanto al chiosco.
          meaning: Yes, next to the kiosk.
        - target: No, deve andare in un bar.
          meaning: No, you’ll have to go to a café.
  Sports:
    ask-lifeguard:
      intent: ask_lifeguard
      target: C’è un bagnino qui?
      english: Is there a lifeguard here?
      responses:
        - target: Sì, è là sulla torretta.
          meaning: Yes, over there on the tower.
        - target: No, qui non c’è sorveglianza.
          meaning: No, nobody is on watch here.
    ask-equipment-hire:
      intent: ask_equipment_hire
      target: Posso noleggiare l’attrezzatura qui?
      english: Can I hire the equipment here?
      responses:
        - target: Sì, a ore o a giornata.
          meaning: Yes, by the hour or by the day.
        - target: No, il noleggio è in paese.
          meaning: No, the hire shop is in the village.
    ask-beginner-suitable:
      intent: ask_beginner_suitable
      target: È adatto ai principianti?
      english: Is it suitable for beginners?
      responses:
        - target: Sì, è facile.
          meaning: Yes, it’s easy.
        - target: No, ci vuole esperienza.
          meaning: No, you need experience.
    ask-lesson-in-english:
      intent: ask_lesson_in_english
      target: Posso prenotare una lezione in inglese?
      english: Can I book a lesson in English?
      responses:
        - target: Sì, per quando?
          meaning: Yes, for when?
          answers:
            - target: '{day}.'
              english: '{day}.'
              slots: {day: for_day=tomorrow}
            - target: Il prima possibile.
              english: As soon as possible.
        - target: Mi dispiace, solo in italiano.
          meaning: Sorry, only in Italian.
    ask-borrow-bike-pump:
      intent: ask_borrow_bike_pump
      target: Ho una gomma della bici a terra. Ha una pompa?
      english: My bike has a flat tyre. Do you have a pump?
      responses:
        - target: Sì, ecco, tenga.
          meaning: Yes, here you are.
        - target: No, provi al distributore.
          meaning: No, try the petrol station.
