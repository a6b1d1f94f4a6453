note: >-
  Churches are usually open between services, though towers, crypts and some famous churches charge. Speak quietly, cover your shoulders and
  do not walk around during worship; men take off their hats. “Evangelisch” and “reformiert” mean Protestant. In a synagogue men cover their
  heads and you may need ID; in a mosque, take off your shoes.
sections:
  Going in:
    service-in-progress:
      speakerRole: staff
      target: Während des Gottesdienstes ist keine Besichtigung möglich.
      english: There’s no sightseeing during the service.
      responses:
        - target: Ich möchte am Gottesdienst teilnehmen.
          meaning: I’d like to attend the service.
        - target: Wann ist er zu Ende?
          meaning: When does it finish?
    hat-off:
      speakerRole: staff
      target: Bitte nehmen Sie die Kopfbedeckung ab.
      english: Please take off your head covering.
      responses:
        - target: Natürlich, Verzeihung.
          meaning: Of course, sorry.
        - target: Ich trage sie aus religiösen Gründen.
          meaning: I wear it for religious reasons.
    ask-visitors-welcome:
      intent: ask_visitors_welcome
      target: Dürfen Besucher hinein?
      english: May visitors go in?
      responses:
        - target: Ja, aber bitte leise.
          meaning: Yes, but quietly please.
        - target: Erst nach dem Gottesdienst.
          meaning: Not until after the service.
    ask-visiting-hours:
      intent: ask_visiting_hours
      target: Wann ist für Besucher geöffnet?
      english: When is it open to visitors?
      responses:
        - target: Von zehn bis siebzehn Uhr.
          meaning: From ten until five.
        - target: Heute erst am Nachmittag.
          meaning: Not until the afternoon today.
    ask-worship-entry-fee:
      intent: ask_worship_entry_fee
      target: Kostet es Eintritt?
      english: Is there an entrance fee?
      responses:
        - target: Nein, aber wir freuen uns über eine Spende.
          meaning: No, but we welcome a donation.
        - target: Nur für den Turm.
          meaning: Only for the tower.
    ask-dress-suitable:
      intent: ask_dress_suitable
      target: Bin ich passend gekleidet?
      english: Am I dressed suitably?
      responses:
        - target: Ja, das ist in Ordnung.
          meaning: Yes, that’s fine.
        - target: Bitte bedecken Sie die Schultern.
          meaning: Please cover your shoulders.
    ask-cover-head:
      intent: ask_cover_head
      target: Soll ich den Kopf bedecken?
      english: Should I cover my head?
      responses:
        - target: Nein, das ist nicht nötig.
          meaning: No, there’s no need.
        - target: Ja, bitte, am Eingang liegt etwas bereit.
          meaning: Yes, please; there’s something for you at the entrance.
    ask-borrow-scarf:
      intent: ask_borrow_scarf
      target: Kann ich mir etwas zum Überziehen leihen?
      english: Can I borrow something to cover up?
      responses:
        - target: Ja, nehmen Sie dieses Tuch.
          meaning: Yes, take this shawl.
        - target: Wir haben leider nichts da.
          meaning: We don’t have anything, I’m afraid.
    ask-remove-shoes:
      intent: ask_remove_shoes
      target: Soll ich die Schuhe ausziehen?
      english: Should I take off my shoes?
      responses:
        - target: Nein, lassen Sie sie ruhig an.
          meaning: No, do keep them on.
        - target: Ja, stellen Sie sie bitte ins Regal.
          meaning: Yes, please put them on the rack.
    ask-worship-step-free:
      intent: ask_worship_step_free
      target: Gibt es einen Eingang für Rollstuhlfahrer?
      english: Is there a way in for wheelchairs?
      responses:
        - target: Ja, am Seiteneingang ist eine Rampe.
          meaning: Yes, there’s a ramp at the side entrance.
        - target: Leider gibt es überall Stufen.
          meaning: There are steps everywhere, I’m afraid.
  Inside:
    keep-quiet:
      speakerRole: staff
      target: Bitte leise, hier wird gebetet.
      english: Quiet please; people are praying.
      responses:
        - target: Entschuldigung.
          meaning: Sorry.
        - target: Darf ich mich hinten hinsetzen?
          meaning: May I sit at the back?
    ask-photos-inside:
      intent: ask_photos_inside
      target: Darf man drinnen fotografieren?
      english: Are photos allowed inside?
      responses:
        - target: Ja, ohne Blitz und Stativ.
          meaning: Yes, without flash or tripod.
        - target: Nein, bitte nicht.
          meaning: No, please don’t.
    ask-area-open:
      intent: ask_area_open
      target: Darf ich in diesen Bereich?
      english: May I go into this part?
      responses:
        - target: Ja, gehen Sie nur.
          meaning: Yes, go ahead.
        - target: Nur mit einer Führung.
          meaning: Only on a guided tour.
    climb-tower:
      target: Kann man auf den Turm steigen?
      english: Can you climb the tower?
      responses:
        - target: Ja, der Aufgang ist draußen.
          meaning: Yes, the way up is outside.
        - target: Der ist heute geschlossen.
          meaning: It’s closed today.
    ask-light-candle:
      intent: ask_light_candle
      target: Darf ich eine Kerze anzünden?
      english: May I light a candle?
      responses:
        - target: Gern, die Kerzen liegen dort.
          meaning: Of course; the candles are over there.
        - target: Das ist bei uns nicht üblich.
          meaning: That isn’t our custom.
    ask-donation:
      intent: ask_donation
      target: Wo kann ich etwas spenden?
      english: Where can I leave a donation?
      responses:
        - target: Im Kasten am Ausgang, vielen Dank.
          meaning: In the box by the exit, thank you.
        - target: Hier, das geht auch mit Karte.
          meaning: Here; you can use a card too.
    ask-building-age:
      intent: ask_building_age
      target: Wie alt ist dieses Gebäude?
      english: How old is this building?
      responses:
        - target: Das steht hier im Faltblatt.
          meaning: It’s here in the leaflet.
        - target: Daran wurde mehrere Jahrhunderte lang gebaut.
          meaning: It was built over several centuries.
  Services:
    ask-service-time:
      intent: ask_service_time
      target: Wann ist der nächste Gottesdienst?
      english: What time is the next service?
      responses:
        - target: Heute um achtzehn Uhr.
          meaning: At six this evening.
        - target: Am Sonntag um zehn.
          meaning: On Sunday at ten.
    ask-attend-service:
      intent: ask_attend_service
      target: Darf ich am Gottesdienst teilnehmen?
      english: May I attend the service?
      responses:
        - target: Natürlich, alle sind willkommen.
          meaning: Of course; everyone is welcome.
        - target: Ja, bleiben Sie dann bitte bis zum Ende.
          meaning: Yes; please stay until the end, then.
    ask-english-service:
      intent: ask_english_service
      target: Gibt es einen Gottesdienst auf Englisch?
      english: Is there a service in English?
      responses:
        - target: Ja, die Termine hängen am Eingang.
          meaning: Yes, the dates are up at the entrance.
        - target: Bei uns nur auf Deutsch.
          meaning: Only in German here.
    ask-place-to-pray:
      intent: ask_place_to_pray
      target: Wo kann ich beten?
      english: Where can I pray?
      responses:
        - target: Dort hinten sind Sie ungestört.
          meaning: You won’t be disturbed back there.
        - target: Wo Sie möchten.
          meaning: Wherever you like.
    denomination:
      target: Ist die Kirche katholisch oder evangelisch?
      english: Is the church Catholic or Protestant?
      responses:
        - target: Katholisch.
          meaning: Catholic.
        - target: Evangelisch.
          meaning: Protestant.
    organ-recital:
      answerInput: time
      target: Wann kann man die Orgel hören?
      english: When can you hear the organ?
      responses:
        - target: Heute Mittag um zwölf.
          meaning: At noon today.
        - target: Nur im Gottesdienst.
          meaning: Only during services.
