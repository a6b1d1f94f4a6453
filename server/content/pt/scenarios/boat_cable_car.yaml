note: >-
  The pier is the “cais”, a cable car a “teleférico”, and a funicular an “elevador” or “ascensor”. Wind and swell can stop services at short
  notice. Always check the time of the last return, especially from an island.
sections:
  Boat tickets:
    one-way-or-return:
      speakerRole: staff
      target: Só ida ou ida e volta?
      english: One way or return?
      responses:
        - target: Só ida.
          meaning: One way.
        - target: Ida e volta.
          meaning: Return.
    buy-ferry-tickets:
      intent: buy_ferry_tickets
      target: '{tickets} para o próximo barco, por favor.'
      english: '{tickets} for the next boat, please.'
      slots: {tickets: ticket_count}
      responses:
        - target: Com regresso?
          meaning: With a return?
          answers:
            - target: Sim, por favor.
              english: Yes, please.
            - target: Só ida.
              english: One way.
        - target: O próximo já está cheio.
          meaning: The next one is full.
    ask-next-boat:
      intent: ask_next_boat
      target: A que horas sai o próximo barco?
      english: When’s the next boat?
      responses:
        - target: Às dez e um quarto.
          meaning: At quarter past ten.
        - target: Hoje já não há mais.
          meaning: There are no more today.
    ask-boat-pier:
      intent: ask_boat_pier
      target: De onde sai o barco?
      english: Where does the boat leave from?
      responses:
        - target: Do cais número dois.
          meaning: From pier two.
        - target: Da marina, ali em baixo.
          meaning: From the marina, down there.
    confirm-boat-destination:
      intent: confirm_boat_destination
      target: Este barco vai {place}?
      english: Does this boat go {place}?
      slots: {place: boat_destination}
      responses:
        - target: Vai, pode embarcar.
          meaning: It does; you can board.
        - target: Não, é outro barco.
          meaning: No, it’s a different boat.
    ask-crossing-duration:
      intent: ask_crossing_duration
      target: Quanto tempo dura a travessia?
      english: How long is the crossing?
      responses:
        - target: Vinte minutos.
          meaning: Twenty minutes.
        - target: Depende da maré.
          meaning: It depends on the tide.
    ask-car-on-ferry:
      intent: ask_car_on_ferry
      target: Posso levar o carro no barco?
      english: Can I take a car on the ferry?
      responses:
        - target: Pode, ponha-se naquela fila.
          meaning: Yes, join that queue.
        - target: Não, é só para passageiros.
          meaning: No, it’s for foot passengers only.
    ask-boat-trip:
      intent: ask_boat_trip
      target: Hoje há passeio de barco?
      english: Is there a boat trip today?
      responses:
        - target: Há um às duas.
          meaning: There’s one at two.
        - target: Não, o mar está muito agitado.
          meaning: No, the sea is very rough.
    ask-last-boat:
      intent: ask_last_boat
      target: A que horas é o último barco de volta?
      english: When’s the last boat back?
      responses:
        - target: Às sete, não se atrase.
          meaning: At seven; don’t be late.
        - target: Volta neste mesmo barco.
          meaning: You come back on this same boat.
  On board:
    put-on-life-jacket:
      speakerRole: staff
      target: Vista o colete e não se levante.
      english: Put on the life jacket and stay seated.
      responses:
        - target: Ajuda-me a apertar?
          meaning: Will you help me fasten it?
        - target: Tem um para criança?
          meaning: Do you have one for a child?
    ask-sea-rough:
      intent: ask_sea_rough
      target: A água está agitada hoje?
      english: Is the water rough today?
      responses:
        - target: Há alguma ondulação.
          meaning: There’s some swell.
        - target: Não, está calma.
          meaning: No, it’s calm.
    ask-life-jackets:
      intent: ask_life_jackets
      target: Onde estão os coletes salva-vidas?
      english: Where are the life jackets?
      responses:
        - target: Debaixo dos bancos.
          meaning: Under the seats.
        - target: Damos um a cada pessoa.
          meaning: We give one to each person.
    ask-sit-on-deck:
      intent: ask_sit_on_deck
      target: Podemos ir lá fora, no convés?
      english: Can we sit out on deck?
      responses:
        - target: Podem, mas vão molhar-se.
          meaning: You can, but you’ll get wet.
        - target: Hoje têm de ir cá dentro.
          meaning: Today you have to stay inside.
    report-seasick:
      intent: report_seasick
      target: Estou enjoado.
      feminineForm: Estou enjoada.
      english: I feel seasick.
      responses:
        - target: Apanhe ar e olhe para o horizonte.
          meaning: Get some air and look at the horizon.
        - target: Tem aqui um saco.
          meaning: Here’s a bag.
    see-dolphins:
      target: Costumam ver golfinhos?
      english: Do you usually see dolphins?
      responses:
        - target: Muitas vezes, mas não é garantido.
          meaning: Often, but it isn’t guaranteed.
        - target: Neste passeio, não.
          meaning: Not on this trip.
    ask-board-with-wheelchair:
      intent: ask_board_with_wheelchair
      target: Posso entrar com a cadeira de rodas?
      english: Can I get on with a wheelchair?
      responses:
        - target: Pode, nós pomos a rampa.
          meaning: Yes, we’ll put out the ramp.
        - target: Só se a cadeira dobrar.
          meaning: Only if the chair folds.
  Cable cars and funiculars:
    stopped-for-wind:
      speakerRole: staff
      target: Estamos parados por causa do vento.
      english: We’ve stopped because of the wind.
      responses:
        - target: Devolvem o dinheiro?
          meaning: Do you give refunds?
        - target: Há outra maneira de descer?
          meaning: Is there another way down?
    buy-cable-car-return:
      intent: buy_cable_car_return
      target: '{tickets} de ida e volta até lá acima, por favor.'
      english: '{tickets} to the top and back, please.'
      slots: {tickets: ticket_count}
      responses:
        - target: Guarde o talão para a descida.
          meaning: Keep the slip for the way down.
        - target: Hoje só vendemos a subida.
          meaning: Today we’re only selling the ride up.
    buy-cable-car-single:
      intent: buy_cable_car_single
      target: Só a subida, por favor.
      english: One way up, please.
      responses:
        - target: Aqui tem, entre por ali.
          meaning: Here you are; go in over there.
        - target: Olhe que a descida a pé é longa.
          meaning: Mind, it’s a long walk down.
    ask-cable-car-running:
      intent: ask_cable_car_running
      target: O teleférico está a funcionar?
      english: Is the cable car running?
      responses:
        - target: Está a funcionar normalmente.
          meaning: It’s running as normal.
        - target: Está parado para manutenção.
          meaning: It’s closed for maintenance.
    ask-view-at-top:
      intent: ask_view_at_top
      target: Lá em cima o céu está limpo?
      english: Is it clear at the top?
      responses:
        - target: Está, vê-se tudo.
          meaning: Yes, you can see everything.
        - target: Não, há nevoeiro.
          meaning: No, it’s foggy.
    ask-last-ride-down:
      intent: ask_last_ride_down
      target: A que horas é a última descida?
      english: When’s the last ride down?
      responses:
        - target: Às seis menos um quarto.
          meaning: At quarter to six.
        - target: Um pouco antes de fecharmos.
          meaning: Shortly before we close.
    mind-doors:
      speakerRole: staff
      target: Cuidado com as portas, a cabine não para.
      english: Mind the doors; the cabin doesn’t stop.
      responses:
        - target: Pode abrandar, por favor?
          meaning: Could you slow it down, please?
        - target: Esperamos pela próxima.
          meaning: We’ll wait for the next one.
    buy-ski-pass:
      intent: buy_ski_pass
      answerInput: price
      target: Um forfait de esqui para {duration}, por favor.
      english: A ski pass for {duration}, please.
      slots: {duration: ski_duration}
      responses:
        - target: Quer com seguro?
          meaning: Would you like it with insurance?
          answers:
            - target: Sim, por favor.
              english: Yes, please.
            - target: Não, obrigado.
              feminineForm: Não, obrigada.
              english: No, thank you.
        - target: As pistas estão fechadas, não há neve.
          meaning: The slopes are closed; there’s no snow.
