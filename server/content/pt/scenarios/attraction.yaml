note: >-
  Popular attractions sell timed tickets, so book ahead in summer. Bring ID for child, student and senior prices. By law, disabled and
  pregnant visitors and those carrying a small child can ask for “atendimento prioritário” at the ticket desk.
sections:
  Tickets:
    how-many-visitors:
      speakerRole: staff
      target: Quantas pessoas são?
      english: How many people are there?
      responses:
        - target: '{adults}.'
          meaning: '{adults}.'
          slots: {adults: adult_count}
        - target: '{adults} e {children}.'
          meaning: '{adults} and {children}.'
          slots: {adults: adult_count, children: child_count}
    buy-family-tickets:
      intent: buy_family_tickets
      target: '{adults} e {children}, por favor.'
      english: '{adults} and {children}, please.'
      slots: {adults: adult_count, children: child_count}
      responses:
        - target: Aqui estão os bilhetes.
          meaning: Here are the tickets.
        - target: Há alguém com menos de três anos?
          meaning: Is anyone under three?
          answers:
            - target: Sim.
              english: Yes.
            - target: Não.
              english: No.
    ask-tickets-available:
      intent: ask_tickets_available
      target: Ainda há bilhetes?
      english: Are there any tickets left?
      responses:
        - target: Só para o fim da tarde.
          meaning: Only for late afternoon.
        - target: Para hoje, esgotaram.
          meaning: Today is sold out.
    ask-family-ticket:
      intent: ask_family_ticket
      target: Têm bilhete familiar?
      english: Is there a family ticket?
      responses:
        - target: Temos, para dois adultos e duas crianças.
          meaning: Yes, for two adults and two children.
        - target: Não, mas as crianças têm desconto.
          meaning: No, but children get a discount.
    collect-booked-tickets:
      intent: collect_booked_tickets
      target: Venho levantar os meus bilhetes.
      english: I’m here to collect my tickets.
      responses:
        - target: Em que nome estão?
          meaning: What name are they under?
          answers:
            - target: Em nome de {name}.
              english: In the name of {name}.
              slots: {name: surname}
            - target: Tenho aqui o código.
              english: I have the code here.
        - target: Não é preciso, entra com o telemóvel.
          meaning: No need; you go in with your phone.
    ask-fast-track:
      intent: ask_fast_track
      target: Há um bilhete para evitar a fila?
      english: Is there a fast-track ticket?
      responses:
        - target: Há, custa mais dez euros.
          meaning: Yes, it costs ten euros more.
        - target: Não, a fila é igual para todos.
          meaning: No, everyone has the same queue.
  Going in:
    open-your-bag:
      speakerRole: staff
      target: Pode abrir a mochila, por favor?
      english: Could you open your rucksack, please?
      responses:
        - target: Claro, veja.
          meaning: Of course, have a look.
        - target: Levo só água e medicamentos.
          meaning: I only have water and medicines.
    ask-right-queue:
      intent: ask_right_queue
      target: É esta a fila para entrar?
      english: Is this the queue to get in?
      responses:
        - target: É, sim.
          meaning: Yes, it is.
        - target: Não, esta é para a bilheteira.
          meaning: No, this is for the ticket office.
    priority-service:
      target: Há atendimento prioritário?
      english: Is there a priority queue?
      responses:
        - target: Há, passe por aqui.
          meaning: Yes, come through here.
        - target: Dirija-se ao meu colega.
          meaning: Go to my colleague.
    ask-height-limit:
      intent: ask_height_limit
      target: Há limite de altura ou de idade?
      english: Is there a height or age limit?
      responses:
        - target: No mínimo, um metro e vinte.
          meaning: At least one metre twenty.
        - target: Não, desde que vá com um adulto.
          meaning: No, as long as an adult goes too.
    ask-bring-food:
      intent: ask_bring_food
      target: Podemos trazer a nossa comida?
      english: Can we bring our own food?
      responses:
        - target: Podem, há uma zona de piquenique.
          meaning: Yes, there’s a picnic area.
        - target: Só água e comida de bebé.
          meaning: Only water and baby food.
  Shows:
    show-ticket-seat:
      speakerRole: staff
      target: Mostre-me o bilhete, eu indico o lugar.
      english: Show me your ticket; I’ll show you to your seat.
      responses:
        - target: Aqui está.
          meaning: Here it is.
        - target: Está no telemóvel.
          meaning: It’s on my phone.
    ask-show-start:
      intent: ask_show_start
      target: A que horas começa?
      english: What time does it start?
      responses:
        - target: Às nove e meia em ponto.
          meaning: At half past nine sharp.
        - target: Já começou.
          meaning: It has already started.
    ask-show-end:
      intent: ask_show_end
      target: A que horas termina?
      english: What time does it finish?
      responses:
        - target: Por volta das onze.
          meaning: At about eleven.
        - target: Dura hora e meia.
          meaning: It lasts an hour and a half.
    ask-find-seat:
      intent: ask_find_seat
      target: Onde são estes lugares?
      english: Where are these seats?
      responses:
        - target: Na terceira fila, ao centro.
          meaning: In the third row, in the middle.
        - target: Lá em cima, pela escada da direita.
          meaning: Upstairs, by the right-hand stairs.
    ask-feeding-time:
      intent: ask_feeding_time
      target: A que horas dão de comer aos animais?
      english: When are the animals fed?
      responses:
        - target: Às onze e às três.
          meaning: At eleven and three.
        - target: Hoje já foi.
          meaning: It’s already happened today.
  Facilities:
    ask-lift-to-top:
      intent: ask_lift_to_top
      target: Há elevador até lá acima?
      english: Is there a lift to the top?
      responses:
        - target: Há, mas o último lanço é a pé.
          meaning: Yes, but the last flight is on foot.
        - target: Não, só escadas.
          meaning: No, only stairs.
    ask-wheelchair-spaces:
      intent: ask_wheelchair_spaces
      target: Há lugares para cadeiras de rodas?
      english: Do you have wheelchair spaces?
      responses:
        - target: Há, com lugar para o acompanhante.
          meaning: Yes, with a seat for a companion.
        - target: Já estão todos reservados.
          meaning: They’re all booked.
    ask-hearing-loop:
      intent: ask_hearing_loop
      target: Há anel magnético para aparelhos auditivos?
      english: Is there a hearing loop?
      responses:
        - target: Há, nas primeiras filas.
          meaning: Yes, in the front rows.
        - target: Não, mas há legendas.
          meaning: No, but there are captions.
    ask-quiet-space:
      intent: ask_quiet_space
      target: Há um sítio sossegado para fazer uma pausa?
      english: Is there somewhere quiet to take a break?
      responses:
        - target: Pode usar esta sala.
          meaning: You can use this room.
        - target: Lá fora é mais calmo.
          meaning: It’s calmer outside.
    ask-gift-shop:
      intent: ask_gift_shop
      target: Onde é a loja de lembranças?
      english: Where’s the gift shop?
      responses:
        - target: Mesmo antes da saída.
          meaning: Just before the exit.
        - target: Hoje está fechada.
          meaning: It’s closed today.
    ask-first-aid:
      intent: ask_first_aid
      target: Onde é o posto de primeiros socorros?
      english: Where’s the first aid point?
      responses:
        - target: Junto à entrada, eu vou consigo.
          meaning: By the entrance; I’ll go with you.
        - target: Fique aqui, eu chamo alguém.
          meaning: Stay here; I’ll call someone.
    ask-changing-rooms:
      intent: ask_changing_rooms
      target: Onde são os balneários?
      english: Where are the changing rooms?
      responses:
        - target: Logo à entrada, à direita.
          meaning: Just by the entrance, on the right.
        - target: No piso de baixo.
          meaning: On the floor below.
    ask-bath-rules:
      intent: ask_bath_rules
      target: Aqui usa-se fato de banho?
      english: Do I wear a swimsuit in here?
      responses:
        - target: Sim, é obrigatório.
          meaning: Yes, it’s compulsory.
        - target: Sim, e também é preciso touca.
          meaning: Yes, and you need a swimming cap too.
