note: >-
  Cover your shoulders and knees, speak quietly and do not walk about during a service. Men take off their hats in a church and cover their
  heads in a synagogue; in a mosque everyone removes their shoes. Many churches close for a few hours at midday.
sections:
  Going in:
    ask-visitors-welcome:
      intent: ask_visitors_welcome
      target: Si può entrare per una visita?
      english: May visitors go in?
      responses:
        - target: Sì, in silenzio, per favore.
          meaning: Yes, quietly, please.
        - target: Dopo la funzione.
          meaning: After the service.
    ask-visiting-hours:
      intent: ask_visiting_hours
      target: Quali sono gli orari di visita?
      english: When is it open to visitors?
      responses:
        - target: Dalle nove a mezzogiorno.
          meaning: From nine to noon.
        - target: Riapriamo alle tre e mezza.
          meaning: We reopen at half past three.
    ask-worship-entry-fee:
      intent: ask_worship_entry_fee
      target: Si paga l’ingresso?
      english: Is there an entrance fee?
      responses:
        - target: No, l’offerta è libera.
          meaning: No, donations are up to you.
        - target: Sì, ma per pregare si entra gratis.
          meaning: Yes, but it’s free if you come to pray.
    visit-or-prayer:
      speakerRole: staff
      target: È qui per la visita o per pregare?
      english: Are you here to visit or to pray?
      responses:
        - target: Per la visita.
          meaning: To visit.
        - target: Per pregare.
          meaning: To pray.
    ask-worship-step-free:
      intent: ask_worship_step_free
      target: C’è un ingresso per le sedie a rotelle?
      english: Is there a way in for wheelchairs?
      responses:
        - target: Sì, dalla porta laterale.
          meaning: Yes, by the side door.
        - target: Purtroppo c’è solo la scalinata.
          meaning: There’s only the flight of steps, I’m afraid.
  Dress:
    ask-dress-suitable:
      intent: ask_dress_suitable
      target: Posso entrare vestito così?
      feminineForm: Posso entrare vestita così?
      english: May I go in dressed like this?
      responses:
        - target: Sì, va bene.
          meaning: Yes, that’s fine.
        - target: No, deve coprire spalle e ginocchia.
          meaning: No, you must cover your shoulders and knees.
    take-off-hat:
      speakerRole: staff
      target: Si tolga il cappello, per favore.
      english: Please take off your hat.
      responses:
        - target: Certo, mi scusi.
          meaning: Of course, sorry.
        - target: Lo porto per motivi di salute.
          meaning: I wear it for health reasons.
    ask-cover-head:
      intent: ask_cover_head
      target: Devo coprirmi il capo?
      english: Should I cover my head?
      responses:
        - target: No, qui non serve.
          meaning: No, there’s no need here.
        - target: Sì, prenda uno di questi.
          meaning: Yes, take one of these.
    ask-borrow-scarf:
      intent: ask_borrow_scarf
      target: Mi può prestare qualcosa per coprirmi?
      english: Can I borrow something to cover up?
      responses:
        - target: Prenda uno scialle dal cesto.
          meaning: Take a shawl from the basket.
        - target: Li vendono qui fuori.
          meaning: They sell them outside.
    ask-remove-shoes:
      intent: ask_remove_shoes
      target: Devo togliermi le scarpe?
      english: Should I take off my shoes?
      responses:
        - target: No, le tenga pure.
          meaning: No, keep them on.
        - target: Sì, le lasci qui.
          meaning: Yes, leave them here.
  Inside:
    ask-photos-inside:
      intent: ask_photos_inside
      target: Si possono fare foto all’interno?
      english: Are photos allowed inside?
      responses:
        - target: Sì, ma senza flash.
          meaning: Yes, but without flash.
        - target: Non durante le funzioni.
          meaning: Not during services.
    ask-area-open:
      intent: ask_area_open
      target: Posso entrare in questa zona?
      english: May I go into this area?
      responses:
        - target: Sì, prego.
          meaning: Yes, go ahead.
        - target: No, è riservata alla preghiera.
          meaning: No, it’s reserved for prayer.
    light-the-chapel:
      target: Come si accende la luce della cappella?
      english: How do I light up the chapel?
      responses:
        - target: Con una moneta, nella macchinetta.
          meaning: With a coin, in the machine.
        - target: Gliela accendo io.
          meaning: I’ll switch it on for you.
    ask-building-age:
      intent: ask_building_age
      target: Quanti anni ha questo edificio?
      english: How old is this building?
      responses:
        - target: Circa ottocento anni.
          meaning: About eight hundred years.
        - target: Poco più di un secolo.
          meaning: Just over a century.
    ask-light-candle:
      intent: ask_light_candle
      target: Posso accendere una candela?
      english: May I light a candle?
      responses:
        - target: Sì, lasci un’offerta nella cassetta.
          meaning: Yes, leave an offering in the box.
        - target: Ci sono solo quelle elettriche.
          meaning: There are only electric ones.
    ask-donation:
      intent: ask_donation
      target: Dove posso lasciare un’offerta?
      english: Where can I leave a donation?
      responses:
        - target: Nella cassetta vicino all’uscita.
          meaning: In the box by the exit.
        - target: Può darla a me, grazie.
          meaning: You can give it to me, thank you.
  Services:
    service-starting:
      speakerRole: staff
      target: Sta per iniziare la funzione, le visite sono sospese.
      english: The service is about to start. Visits are suspended.
      responses:
        - target: Quando posso tornare?
          meaning: When can I come back?
        - target: Vorrei restare per la funzione.
          meaning: I’d like to stay for the service.
    ask-service-time:
      intent: ask_service_time
      target: A che ora è la prossima funzione?
      english: What time is the next service?
      responses:
        - target: Stasera alle sei.
          meaning: At six this evening.
        - target: Gli orari sono sulla porta.
          meaning: The times are on the door.
    ask-attend-service:
      intent: ask_attend_service
      target: Posso assistere alla funzione?
      english: May I attend the service?
      responses:
        - target: Certo, si sieda dove vuole.
          meaning: Of course, sit wherever you like.
        - target: Oggi è una cerimonia privata.
          meaning: It’s a private ceremony today.
    ask-english-service:
      intent: ask_english_service
      target: C’è una funzione in inglese?
      english: Is there a service in English?
      responses:
        - target: Sì, la domenica.
          meaning: Yes, on Sundays.
        - target: No, solo in italiano.
          meaning: No, only in Italian.
    ask-place-to-pray:
      intent: ask_place_to_pray
      target: Dove posso pregare?
      english: Where can I pray?
      responses:
        - target: Lì in fondo, è più tranquillo.
          meaning: At the back there. It’s quieter.
        - target: Venga, la accompagno.
          meaning: Come, I’ll take you.
    confession-in-english:
      target: Ci si può confessare in inglese?
      english: Can I go to confession in English?
      responses:
        - target: Sì, la lingua è scritta sul confessionale.
          meaning: Yes, the language is written on the confessional.
        - target: Chieda in sacrestia.
          meaning: Ask in the sacristy.
    attend-sabbath-service:
      target: Bisogna registrarsi per la preghiera dello Shabbat?
      english: Do I need to register for the Shabbat service?
      responses:
        - target: Sì, mandi prima una copia del documento.
          meaning: Yes, send a copy of your ID beforehand.
        - target: Basta portare il passaporto.
          meaning: Just bring your passport.
