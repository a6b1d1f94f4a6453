note: >-
  Queue in order of arrival, put out your hand to stop a bus, and greet the driver. Each traveller needs their own card and validates it on
  every journey. A bus is an “autocarro” and a tram an “elétrico”.
sections:
  Buying:
    ask-where-buy-ticket:
      intent: ask_where_buy_ticket
      target: Onde posso comprar um bilhete?
      english: Where can I buy a ticket?
      responses:
        - target: Na máquina, à entrada.
          meaning: At the machine by the entrance.
        - target: Compra ao motorista.
          meaning: You buy it from the driver.
    buy-transit-tickets:
      intent: buy_transit_tickets
      target: '{tickets}, por favor.'
      english: '{tickets}, please.'
      slots: {tickets: ticket_count}
      responses:
        - target: Já tem cartão?
          meaning: Do you already have a travel card?
          answers:
            - target: Sim, aqui está.
              english: Yes, here it is.
            - target: Não tenho.
              english: I don’t have one.
        - target: Aqui tem, valide ao entrar.
          meaning: Here you are; validate as you get on.
    buy-day-pass:
      intent: buy_day_pass
      target: Um bilhete diário, por favor.
      english: A day pass, please.
      responses:
        - target: É válido por vinte e quatro horas.
          meaning: It’s valid for twenty-four hours.
        - target: Só se vende na estação.
          meaning: It’s only sold at the station.
    where-buy-travel-card:
      target: Onde compro o cartão de transportes?
      english: Where do I buy the travel card?
      responses:
        - target: Nas máquinas da estação.
          meaning: At the station machines.
        - target: Naquele quiosque.
          meaning: At that kiosk.
    all-day-ticket:
      target: Há um bilhete para o dia todo?
      english: Is there an all-day ticket?
      responses:
        - target: Há o de vinte e quatro horas.
          meaning: There’s the twenty-four-hour one.
        - target: Só viagens simples.
          meaning: Only singles.
    pay-driver:
      target: Posso pagar ao motorista?
      english: Can I pay the driver?
      responses:
        - target: Pode, mas sai mais caro.
          meaning: Yes, but it costs more.
        - target: Só com dinheiro trocado.
          meaning: Only with small change.
    no-change-note:
      speakerRole: staff
      target: Não tenho troco para essa nota.
      english: I have no change for that note.
      responses:
        - target: Vou ver se tenho moedas.
          meaning: I’ll see if I have coins.
        - target: Posso pagar com cartão?
          meaning: Can I pay by card?
  Tickets:
    help-top-up-card:
      intent: top_up_travel_card
      target: Ajuda-me a carregar o cartão?
      english: Can you help me top up the card?
      responses:
        - target: Ponha-o aqui.
          meaning: Put it in here.
        - target: Quantas viagens quer?
          meaning: How many journeys do you want?
          answers:
            - target: '{journeys}.'
              english: '{journeys}.'
              slots: {journeys: journey_count}
            - target: Carregue {amount}.
              english: Put {amount} on it.
              slots: {amount: small_euro_amount=10}
    two-people-share-one:
      target: Um cartão dá para duas pessoas?
      english: Can two people share one card?
      responses:
        - target: Não, é um para cada.
          meaning: No, it’s one each.
        - target: Cada um tem de ter o seu.
          meaning: Everyone must have their own.
    tap-bank-card:
      intent: ask_contactless_fare
      target: Dá para passar com o cartão do banco?
      english: Can I tap in with my bank card?
      responses:
        - target: Dá, encoste aqui.
          meaning: Yes, tap here.
        - target: Nesta linha ainda não.
          meaning: Not on this line yet.
    how-many-journeys-left:
      answerInput: number
      target: Quantas viagens ainda tenho?
      english: How many journeys do I have left?
      responses:
        - target: Ainda tem duas.
          meaning: You still have two.
        - target: O cartão está vazio.
          meaning: The card is empty.
    ticket-valid-bus-too:
      target: Este bilhete também dá para o autocarro?
      english: Is this ticket valid on the bus too?
      responses:
        - target: Dá, durante uma hora.
          meaning: Yes, for an hour.
        - target: Não, é outra empresa.
          meaning: No, that’s another company.
    how-many-zones-need:
      answerInput: number
      target: De quantas zonas preciso?
      english: How many zones do I need?
      responses:
        - target: Duas chegam.
          meaning: Two are enough.
        - target: Onde vai sair?
          meaning: Where are you getting off?
          answers:
            - target: '{place}.'
              english: '{place}.'
              slots: {place: near_place}
            - target: Vou mostrar no mapa.
              english: I’ll show you on the map.
    how-far-going:
      speakerRole: staff
      target: Vai até onde?
      english: How far are you going?
      responses:
        - target: Até ao centro.
          meaning: To the centre.
        - target: Até ao fim da linha.
          meaning: To the end of the line.
  Finding your way:
    where-nearest-metro-station:
      intent: ask_nearest_metro
      target: Onde é a estação de metro mais próxima?
      english: Where’s the nearest metro station?
      responses:
        - target: Ao fundo da avenida.
          meaning: At the end of the avenue.
        - target: Fica longe, vá de autocarro.
          meaning: It’s far; take the bus.
    which-bus-goes-centre:
      intent: ask_which_bus
      target: Que autocarro vai {place}?
      english: Which bus goes {place}?
      slots: {place: to_place}
      responses:
        - target: Qualquer um destes.
          meaning: Any of these.
        - target: O doze, do outro lado.
          meaning: The twelve, across the road.
    tram-stop:
      target: É aqui a paragem do elétrico?
      english: Is this the tram stop?
      responses:
        - target: É, a fila começa ali.
          meaning: Yes, the queue starts there.
        - target: Mudou por causa das obras.
          meaning: It’s moved because of the works.
    which-line-take-airport:
      target: Que linha apanho para o aeroporto?
      english: Which line do I take for the airport?
      responses:
        - target: Veja aqui no mapa.
          meaning: Look here on the map.
        - target: É mais rápido de autocarro.
          meaning: It’s quicker by bus.
    am-going-right-direction:
      target: Estou no sentido certo?
      english: Am I going in the right direction?
      responses:
        - target: Está, são três paragens.
          meaning: Yes, it’s three stops.
        - target: Não, é no cais em frente.
          meaning: No, it’s the opposite platform.
    where-change-lines:
      intent: ask_where_change
      target: Onde mudo de linha?
      english: Where do I change lines?
      responses:
        - target: Daqui a duas estações.
          meaning: Two stations from here.
        - target: Não precisa de mudar.
          meaning: You needn’t change.
    network-map:
      target: Tem um mapa da rede?
      english: Do you have a network map?
      responses:
        - target: Leve este.
          meaning: Take this one.
        - target: Só o da parede.
          meaning: Only the one on the wall.
    station-step-free-access:
      target: A estação tem acesso sem escadas?
      english: Does the station have step-free access?
      responses:
        - target: Tem elevador na outra entrada.
          meaning: There’s a lift at the other entrance.
        - target: O elevador está avariado.
          meaning: The lift is out of order.
  Times:
    ask-next-bus:
      intent: ask_next_bus
      target: A que horas passa o próximo autocarro?
      english: When’s the next bus?
      responses:
        - target: Às três e dez.
          meaning: At ten past three.
        - target: Deve estar a chegar.
          meaning: It should be here any minute.
    ask-last-service:
      intent: ask_last_service
      target: A que horas sai o último?
      english: When does the last one leave?
      responses:
        - target: Às onze e meia da noite.
          meaning: At half past eleven at night.
        - target: O último já saiu.
          meaning: The last one has gone.
    how-often-run:
      answerInput: number
      target: Passa de quanto em quanto tempo?
      english: How often does it run?
      responses:
        - target: De dez em dez minutos.
          meaning: Every ten minutes.
        - target: Hoje, só de hora a hora.
          meaning: Only hourly today.
    when-last-metro:
      answerInput: time
      target: A que horas é o último metro?
      english: When’s the last metro?
      responses:
        - target: Por volta da uma.
          meaning: Around one.
        - target: Já passou.
          meaning: It’s already gone.
    night-buses:
      target: Há autocarros de madrugada?
      english: Are there night buses?
      responses:
        - target: Há, mas poucos.
          meaning: Yes, but not many.
        - target: Só de táxi.
          meaning: Only taxis.
  Getting on:
    confirm-bus:
      intent: confirm_bus
      target: Este autocarro vai {place}?
      english: Does this bus go {place}?
      slots: {place: to_place=railway_station}
      responses:
        - target: Vai, entre.
          meaning: It does, get on.
        - target: Não, apanhe do outro lado da rua.
          meaning: No, catch it across the road.
    go-near-hospital:
      target: Passa {place}?
      english: Do you go {place}?
      slots: {place: near_place=hospital}
      responses:
        - target: Passa mesmo ao lado.
          meaning: It goes right past it.
        - target: Não, apanhe o de trás.
          meaning: No, take the one behind.
    validate-card:
      speakerRole: staff
      target: Tem de validar o cartão.
      english: You have to validate your card.
      responses:
        - target: Onde é que encosto?
          meaning: Where do I tap?
        - target: Já validei.
          meaning: I already have.
    get-pushchair:
      intent: ask_pushchair_on_bus
      target: Posso entrar com o carrinho de bebé?
      english: Can I get on with the pushchair?
      responses:
        - target: Entre pela porta do meio.
          meaning: Use the middle door.
        - target: Tem de o fechar.
          meaning: You’ll have to fold it.
    ask-bus-ramp:
      intent: ask_bus_ramp
      target: Pode pôr a rampa, por favor?
      english: Could you put the ramp out, please?
      responses:
        - target: Ponho já, na porta do meio.
          meaning: Right away, at the middle door.
        - target: Este autocarro não tem rampa.
          meaning: This bus has no ramp.
    ask-priority-seat:
      intent: ask_priority_seat
      target: Posso sentar-me? Custa-me estar de pé.
      english: May I sit down? I find it hard to stand.
      responses:
        - target: Claro, sente-se aqui.
          meaning: Of course, sit here.
        - target: Desculpe, eu também preciso.
          meaning: Sorry, I need it too.
  On board:
    will-tell-when-get:
      intent: ask_tell_stop
      target: Avisa-me quando for para sair?
      english: Will you tell me when to get off?
      responses:
        - target: Aviso, fique aqui à frente.
          meaning: I will; stay at the front.
        - target: É já na próxima.
          meaning: It’s the very next stop.
    how-many-stops-go:
      answerInput: number
      target: Quantas paragens faltam?
      english: How many stops to go?
      responses:
        - target: Faltam quatro.
          meaning: Four more.
        - target: Já passou a sua.
          meaning: You’ve passed yours.
    sit-down:
      target: Quer sentar-se?
      english: Would you like to sit down?
      responses:
        - target: Agradeço muito.
          meaning: That’s very kind.
        - target: Deixe estar, saio já.
          meaning: Don’t worry, I’m getting off.
    move-down-back:
      speakerRole: staff
      target: Cheguem-se para trás, por favor.
      english: Move down to the back, please.
      responses:
        - target: Não há espaço.
          meaning: There’s no room.
        - target: Eu saio na próxima.
          meaning: I’m getting off next.
    excuse-getting-off:
      intent: announce_getting_off
      target: Com licença, vou sair.
      english: Excuse me, I’m getting off.
      responses:
        - target: Passe, passe.
          meaning: Go through.
        - target: Eu também saio.
          meaning: I’m getting off too.
    open-back-door:
      target: Pode abrir a porta de trás?
      english: Can you open the back door?
      responses:
        - target: Já abro.
          meaning: Opening it now.
        - target: Só na paragem.
          meaning: Only at the stop.
    ticket-inspection-ticket:
      speakerRole: staff
      target: Fiscalização, o seu título, por favor.
      english: Ticket inspection; your ticket, please.
      responses:
        - target: Aqui está o cartão.
          meaning: Here’s my card.
        - target: Paguei com o cartão do banco.
          meaning: I paid with my bank card.
    last-stop-everyone-off:
      speakerRole: staff
      target: Última paragem, têm de sair.
      english: Last stop; everyone off.
      responses:
        - target: Onde apanho o de volta?
          meaning: Where do I catch the one back?
        - target: Onde é que estamos?
          meaning: Where are we?
    which-exit-square:
      target: Qual é a saída para a praça?
      english: Which exit is for the square?
      responses:
        - target: A da esquerda.
          meaning: The left one.
        - target: Suba estas escadas.
          meaning: Go up these stairs.
  Problems:
    gate-wont-open:
      intent: report_ticket_gate_fault
      target: A cancela não abre.
      english: The gate won’t open.
      responses:
        - target: Tente a do lado.
          meaning: Try the next one.
        - target: Deixe ver o cartão.
          meaning: Let me see the card.
    card-has-stopped-working:
      target: O meu cartão deixou de funcionar.
      english: My card has stopped working.
      responses:
        - target: Tem o talão da compra?
          meaning: Do you have the receipt?
          answers:
            - target: Sim, aqui está.
              english: Yes, here it is.
            - target: Não o guardei.
              english: I didn’t keep it.
        - target: Está dobrado, tem de trocar.
          meaning: It’s bent; you need to exchange it.
    has-bus-already-gone:
      target: O autocarro já passou?
      english: Has the bus already gone?
      responses:
        - target: Não, está atrasado.
          meaning: No, it’s late.
        - target: Passou agora mesmo.
          meaning: It’s just gone.
    why-arent-moving:
      target: Porque é que não andamos?
      english: Why aren’t we moving?
      responses:
        - target: Há um carro na linha.
          meaning: There’s a car on the tracks.
        - target: É uma avaria.
          meaning: It’s a breakdown.
    missed-stop:
      target: Deixei passar a minha paragem.
      english: I’ve missed my stop.
      responses:
        - target: Saia aqui, é perto a pé.
          meaning: Get off here, it’s a short walk.
        - target: Volte no sentido contrário.
          meaning: Go back the other way.
    didnt-know-had-validate:
      target: Não sabia que era preciso validar.
      english: I didn’t know I had to validate.
      responses:
        - target: Desta vez passa.
          meaning: I’ll let it go this time.
        - target: Tenho de lhe passar uma multa.
          meaning: I have to give you a fine.
    where-lost-property:
      intent: ask_lost_property
      target: Onde são os perdidos e achados?
      english: Where’s lost property?
      responses:
        - target: Pergunte na bilheteira.
          meaning: Ask at the ticket office.
        - target: Vai tudo para a polícia.
          meaning: It all goes to the police.
    report-ticket-machine:
      intent: report_ticket_machine
      target: A máquina ficou com o dinheiro e não deu o bilhete.
      english: The machine took my money but gave no ticket.
      responses:
        - target: Vou abrir a máquina.
          meaning: I’ll open the machine.
        - target: Quanto pôs?
          meaning: How much did you put in?
          answers:
            - target: '{amount}.'
              english: '{amount}.'
              slots: {amount: small_euro_amount}
            - target: Paguei com cartão.
              english: I paid by card.
    ask-where-pay-fine:
      intent: ask_where_pay_fine
      target: Onde e como pago a multa?
      english: Where and how do I pay the fine?
      responses:
        - target: As instruções estão neste papel.
          meaning: The instructions are on this slip.
        - target: No balcão de apoio ao cliente.
          meaning: At the customer service desk.
    report-missed-stop:
      intent: report_missed_stop
      target: Deixei passar a minha paragem. Como volto para trás?
      english: I’ve missed my stop. How do I get back?
      responses:
        - target: Saia na próxima e apanhe o do sentido contrário.
          meaning: Get off at the next one and take one going the other way.
        - target: Daqui é perto, pode ir a pé.
          meaning: It’s close to here; you can walk.
