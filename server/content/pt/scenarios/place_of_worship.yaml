note: >-
  Most places of worship are Catholic churches: cover your shoulders, speak quietly and do not walk around during Mass. A cathedral is a
  “sé”, and cloisters and towers often need a ticket. In a synagogue men cover their heads, and in a mosque everyone takes off their shoes.
sections:
  Going in:
    visit-or-pray:
      speakerRole: staff
      target: Vem visitar ou rezar?
      english: Are you here to visit or to pray?
      responses:
        - target: Venho visitar.
          meaning: To visit.
        - target: Venho rezar.
          meaning: To pray.
    mass-in-progress:
      speakerRole: staff
      target: Está a decorrer a missa, aguarde, por favor.
      english: Mass is in progress; please wait.
      responses:
        - target: A que horas acaba?
          meaning: What time does it end?
        - target: Posso assistir?
          meaning: May I attend?
    ask-visitors-welcome:
      intent: ask_visitors_welcome
      target: Pode-se entrar para visitar?
      english: May visitors go in?
      responses:
        - target: Pode, em silêncio.
          meaning: Yes, quietly.
        - target: Agora não, há um casamento.
          meaning: Not now; there’s a wedding.
    ask-visiting-hours:
      intent: ask_visiting_hours
      target: Qual é o horário das visitas?
      english: When is it open to visitors?
      responses:
        - target: Das dez às cinco.
          meaning: From ten to five.
        - target: Só fora das celebrações.
          meaning: Only outside services.
    ask-worship-entry-fee:
      intent: ask_worship_entry_fee
      target: A entrada é paga?
      english: Is there an entrance fee?
      responses:
        - target: Não, é livre.
          meaning: No, it’s free.
        - target: São cinco euros, com o claustro.
          meaning: It’s five euros, with the cloister.
    ask-worship-step-free:
      intent: ask_worship_step_free
      target: Há uma entrada para cadeiras de rodas?
      english: Is there a way in for wheelchairs?
      responses:
        - target: Há uma rampa na porta lateral.
          meaning: There’s a ramp at the side door.
        - target: Infelizmente, só há degraus.
          meaning: Unfortunately there are only steps.
  Dress:
    remove-hat:
      speakerRole: staff
      target: Tire o chapéu, por favor.
      english: Please take off your hat.
      responses:
        - target: Claro, desculpe.
          meaning: Of course, sorry.
        - target: Uso-o por razões de saúde.
          meaning: I wear it for health reasons.
    ask-dress-suitable:
      intent: ask_dress_suitable
      target: Posso entrar com esta roupa?
      english: Am I dressed suitably?
      responses:
        - target: Pode, está bem assim.
          meaning: Yes, that’s fine.
        - target: Tem de tapar os ombros.
          meaning: You need to cover your shoulders.
    ask-cover-head:
      intent: ask_cover_head
      target: Devo cobrir a cabeça?
      english: Should I cover my head?
      responses:
        - target: Aqui não é preciso.
          meaning: There’s no need here.
        - target: Sim, por favor, use isto.
          meaning: Yes, please use this.
    ask-borrow-scarf:
      intent: ask_borrow_scarf
      target: Podem emprestar-me algo para me cobrir?
      english: Can I borrow something to cover up?
      responses:
        - target: Há lenços à entrada.
          meaning: There are scarves at the entrance.
        - target: Não temos, vista o casaco.
          meaning: We have nothing; put on your jacket.
    ask-remove-shoes:
      intent: ask_remove_shoes
      target: Tenho de me descalçar?
      english: Should I take off my shoes?
      responses:
        - target: Não, entre assim.
          meaning: No, come in as you are.
        - target: Sim, deixe os sapatos aqui.
          meaning: Yes, leave your shoes here.
  Worship:
    ask-service-time:
      intent: ask_service_time
      target: A que horas é a próxima celebração?
      english: What time is the next service?
      responses:
        - target: Às sete da tarde.
          meaning: At seven in the evening.
        - target: Hoje já não há.
          meaning: There are no more today.
    sunday-mass:
      answerInput: time
      target: A que horas é a missa de domingo?
      english: What time is Sunday Mass?
      responses:
        - target: Às onze.
          meaning: At eleven.
        - target: O horário está na porta.
          meaning: The times are on the door.
    ask-attend-service:
      intent: ask_attend_service
      target: Posso assistir à celebração?
      english: May I attend the service?
      responses:
        - target: Claro, sente-se onde quiser.
          meaning: Of course, sit where you like.
        - target: Esta é privada, lamento.
          meaning: This one is private, I’m sorry.
    ask-english-service:
      intent: ask_english_service
      target: Há alguma celebração em inglês?
      english: Is there a service in English?
      responses:
        - target: Há uma por semana.
          meaning: There’s one a week.
        - target: Só em português.
          meaning: Only in Portuguese.
    ask-place-to-pray:
      intent: ask_place_to_pray
      target: Onde posso rezar?
      english: Where can I pray?
      responses:
        - target: Aquele espaço é reservado à oração.
          meaning: That area is kept for prayer.
        - target: Em qualquer banco.
          meaning: In any pew.
    ask-light-candle:
      intent: ask_light_candle
      target: Posso acender uma vela?
      english: May I light a candle?
      responses:
        - target: Pode, ali ao lado.
          meaning: Yes, over there.
        - target: São elétricas, ponha uma moeda.
          meaning: They’re electric; put in a coin.
    ask-donation:
      intent: ask_donation
      target: Onde posso deixar um donativo?
      english: Where can I leave a donation?
      responses:
        - target: Na caixa, junto à porta.
          meaning: In the box by the door.
        - target: Pode deixá-lo comigo.
          meaning: You can leave it with me.
    pilgrim-stamp:
      target: Podem carimbar a minha credencial de peregrino?
      english: Could you stamp my pilgrim passport?
      responses:
        - target: Sim, na sacristia.
          meaning: Yes, in the sacristy.
        - target: Não temos carimbo.
          meaning: We have no stamp.
  Looking round:
    ask-photos-inside:
      intent: ask_photos_inside
      target: Pode-se fotografar cá dentro?
      english: Are photos allowed inside?
      responses:
        - target: Pode, mas sem flash.
          meaning: Yes, but without flash.
        - target: Não é permitido.
          meaning: It isn’t allowed.
    ask-area-open:
      intent: ask_area_open
      target: Posso entrar nesta parte?
      english: May I go into this part?
      responses:
        - target: Pode, até ao cordão.
          meaning: Yes, as far as the rope.
        - target: Não, está fechada ao público.
          meaning: No, it’s closed to the public.
    ask-building-age:
      intent: ask_building_age
      target: Quantos anos tem este edifício?
      english: How old is this building?
      responses:
        - target: Mais de quinhentos.
          meaning: More than five hundred years.
        - target: A data está por cima da porta.
          meaning: The date is above the door.
