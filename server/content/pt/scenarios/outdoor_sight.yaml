note: >-
  A viewpoint is a “miradouro” and a trail a “trilho” or “percurso”; short routes are marked in yellow and red. Keep back from cliff edges,
  and note that polished cobbles are slippery when wet. Woods and trails can close for fire risk, and some in Madeira need a fee or booking.
sections:
  Arriving:
    closing-gates:
      speakerRole: staff
      target: Vamos fechar os portões.
      english: We’re about to close the gates.
      responses:
        - target: Qual é a saída mais próxima?
          meaning: Which is the nearest exit?
        - target: A que horas abrem amanhã?
          meaning: What time do you open tomorrow?
    ask-free-entry:
      intent: ask_free_entry
      target: A entrada é gratuita?
      english: Is it free to go in?
      responses:
        - target: É, pode entrar.
          meaning: Yes, go on in.
        - target: Não, a bilheteira é ali.
          meaning: No, the ticket office is over there.
    ask-dogs-allowed:
      intent: ask_dogs_allowed
      target: Podem entrar cães?
      english: Are dogs allowed?
      responses:
        - target: Só com trela.
          meaning: Only on a lead.
        - target: Só cães de assistência.
          meaning: Only assistance dogs.
    ask-path-accessible:
      intent: ask_path_accessible
      target: O caminho dá para cadeira de rodas ou carrinho de bebé?
      english: Is the path suitable for a wheelchair or a pushchair?
      responses:
        - target: Dá, é um passadiço plano.
          meaning: Yes, it’s a level boardwalk.
        - target: Não, tem muitos degraus.
          meaning: No, it has a lot of steps.
  Views:
    want-photo:
      speakerRole: staff
      target: Querem que tire uma fotografia?
      english: Would you like me to take a photo?
      responses:
        - target: Sim, por favor.
          meaning: Yes, please.
        - target: Não, obrigado.
          feminineForm: Não, obrigada.
          meaning: No, thank you.
    ask-take-our-photo:
      intent: ask_take_our_photo
      target: Tira-nos uma fotografia, por favor?
      english: Could you take a photo of us?
      responses:
        - target: Tiro, sorriam!
          meaning: Sure, smile!
        - target: Com a vista atrás?
          meaning: With the view behind?
          answers:
            - target: Sim, por favor.
              english: Yes, please.
            - target: Mais de perto.
              english: Closer up.
    ask-best-view:
      intent: ask_best_view
      target: De onde se tem a melhor vista?
      english: Where’s the best view?
      responses:
        - target: Do miradouro, lá em cima.
          meaning: From the viewpoint up there.
        - target: Hoje, com o nevoeiro, vê-se pouco.
          meaning: You can’t see much today in the fog.
    ask-sunset-time:
      intent: ask_sunset_time
      target: A que horas é o pôr do sol?
      english: What time is sunset?
      responses:
        - target: Por volta das oito.
          meaning: At about eight.
        - target: Daqui a meia hora.
          meaning: In half an hour.
    ask-monument:
      intent: ask_monument
      target: Que monumento é este?
      english: What is this monument?
      responses:
        - target: É uma homenagem aos pescadores.
          meaning: It’s a tribute to the fishermen.
        - target: Está explicado naquela placa.
          meaning: It’s explained on that plaque.
    ask-drone:
      intent: ask_drone
      target: Posso usar um drone aqui?
      english: May I fly a drone here?
      responses:
        - target: Só com autorização.
          meaning: Only with a permit.
        - target: Não, é área protegida.
          meaning: No, it’s a protected area.
  Walking:
    trail-closed-fire:
      speakerRole: staff
      target: O trilho está fechado por risco de incêndio.
      english: The trail is closed because of fire risk.
      responses:
        - target: Há outro aberto?
          meaning: Is another one open?
        - target: Quando volta a abrir?
          meaning: When does it reopen?
    keep-from-edge:
      speakerRole: staff
      target: Não se aproxime da beira.
      english: Don’t go near the edge.
      responses:
        - target: Obrigado por avisar.
          feminineForm: Obrigada por avisar.
          meaning: Thanks for the warning.
        - target: Até onde posso ir?
          meaning: How far can I go?
    ask-trail-start:
      intent: ask_trail_start
      target: Onde começa o trilho?
      english: Where does the path start?
      responses:
        - target: Atrás do parque de estacionamento.
          meaning: Behind the car park.
        - target: Siga as marcas amarelas e vermelhas.
          meaning: Follow the yellow and red marks.
    ask-trail-difficulty:
      intent: ask_trail_difficulty
      target: O percurso é difícil?
      english: Is it a difficult walk?
      responses:
        - target: Não, faz-se bem.
          meaning: No, it’s easy going.
        - target: É íngreme e escorrega.
          meaning: It’s steep and slippery.
    ask-trail-length:
      intent: ask_trail_length
      target: Quanto tempo leva a caminhada?
      english: How long is the walk?
      responses:
        - target: Duas horas, ida e volta.
          meaning: Two hours there and back.
        - target: Uns quarenta minutos.
          meaning: About forty minutes.
    need-rescue-outdoors:
      intent: need_rescue_outdoors
      target: Não conseguimos sair daqui, precisamos de socorro.
      english: We’re stuck and need rescuing.
      responses:
        - target: Fiquem onde estão, vamos enviar ajuda.
          meaning: Stay where you are; we’re sending help.
        - target: Há alguém ferido?
          meaning: Is anyone hurt?
          answers:
            - target: Sim, há um ferido.
              english: Yes, one person is hurt.
            - target: Ninguém está ferido.
              english: Nobody is hurt.
    ask-easy-route:
      intent: ask_easy_route
      target: Quais são os percursos fáceis?
      english: Which routes are easy?
      responses:
        - target: Vou mostrar-lhe no mapa.
          meaning: I’ll show you on the map.
        - target: Aqui são todos exigentes.
          meaning: They’re all demanding here.
    ask-restrain-dog:
      intent: ask_restrain_dog
      target: Segure o seu cão, por favor.
      english: Please hold on to your dog.
      responses:
        - target: Claro, vou pôr-lhe a trela.
          meaning: Of course, I’ll put him on the lead.
        - target: Já o agarrei, pode passar.
          meaning: I’ve got him; you can come past.
  Resting:
    ask-refill-water:
      intent: ask_refill_water
      target: Onde posso encher a garrafa de água?
      english: Where can I fill my bottle?
      responses:
        - target: Há um bebedouro à entrada.
          meaning: There’s a drinking fountain at the entrance.
        - target: No quiosque. A água da fonte não é potável.
          meaning: At the kiosk; the fountain water isn’t drinkable.
    ask-picnic:
      intent: ask_picnic
      target: Podemos fazer um piquenique aqui?
      english: Can we have a picnic here?
      responses:
        - target: Podem, mas não façam lume.
          meaning: Yes, but don’t light a fire.
        - target: Só no parque de merendas.
          meaning: Only in the picnic area.
    ask-playground:
      intent: ask_playground
      target: Há um parque infantil?
      english: Is there a playground?
      responses:
        - target: Há, ao pé do lago.
          meaning: Yes, by the pond.
        - target: Aqui não há.
          meaning: There isn’t one here.
    ask-shade-seat:
      intent: ask_shade_seat
      target: Há algum sítio à sombra para me sentar?
      english: Is there somewhere to sit in the shade?
      responses:
        - target: Há bancos debaixo das árvores.
          meaning: There are benches under the trees.
        - target: Só na esplanada.
          meaning: Only on the café terrace.
    ask-safe-to-swim:
      intent: ask_safe_to_swim
      target: É seguro nadar aqui?
      english: Is it safe to swim here?
      responses:
        - target: Só na zona vigiada.
          meaning: Only in the lifeguarded area.
        - target: Não, a corrente é muito forte.
          meaning: No, the current is very strong.
    hire-sun-loungers:
      intent: hire_sun_loungers
      target: '{loungers} e um chapéu de sol, por favor.'
      english: '{loungers} and a parasol, please.'
      slots: {loungers: lounger_count}
      responses:
        - target: Para o dia todo?
          meaning: For the whole day?
          answers:
            - target: Sim, o dia todo.
              english: Yes, all day.
            - target: Só meio dia.
              english: Just half a day.
        - target: Está tudo ocupado.
          meaning: Everything is taken.
  Sports:
    ask-equipment-hire:
      intent: ask_equipment_hire
      answerInput: price
      target: Posso alugar o equipamento aqui?
      english: Can I hire the equipment here?
      responses:
        - target: Pode. Por quanto tempo?
          meaning: You can. For how long?
          answers:
            - target: Uma hora.
              english: One hour.
            - target: O dia todo.
              english: All day.
        - target: Aqui não alugamos.
          meaning: We don’t hire it out here.
    ask-beginner-suitable:
      intent: ask_beginner_suitable
      target: É adequado para principiantes?
      english: Is it suitable for beginners?
      responses:
        - target: Sim, é muito fácil.
          meaning: Yes, it’s very easy.
        - target: Não, é preciso ter experiência.
          meaning: No, you need experience.
    ask-lesson-in-english:
      intent: ask_lesson_in_english
      target: Posso marcar uma aula em inglês?
      english: Can I book a lesson in English?
      responses:
        - target: Pode. Para quando?
          meaning: You can. For when?
          answers:
            - target: '{day}.'
              english: '{day}.'
              slots: {day: for_day}
            - target: Não tenho a certeza.
              english: I’m not sure.
        - target: Só damos aulas em português.
          meaning: We only give lessons in Portuguese.
    ask-borrow-bike-pump:
      intent: ask_borrow_bike_pump
      target: A minha bicicleta tem um pneu furado. Tem uma bomba de ar?
      english: My bike has a flat tyre. Do you have a pump?
      responses:
        - target: Tenho, vou buscar.
          meaning: I do; I’ll fetch it.
        - target: Não tenho. Tente na loja de bicicletas.
          meaning: I don’t. Try the bike shop.
    ask-bigger-boots:
      intent: ask_bigger_boots
      target: Estas botas estão muito apertadas.
      english: These boots are too tight.
      responses:
        - target: Experimente o número acima.
          meaning: Try the next size up.
        - target: Não temos maiores.
          meaning: We have none bigger.
