note: >-
  Queue in order of arrival, put out your hand to stop a bus, and greet the driver. Each traveller needs their
  own card and validates it on every journey. A bus is an “autocarro” and a tram an “elétrico”.
sections:
  Tickets:
    where-buy-travel-card:
      target: Onde compro o cartão de transportes?
      english: Where do I buy the travel card?
      responses:
        - target: Nas máquinas da estação.
          meaning: At the station machines.
        - target: Naquele quiosque.
          meaning: At that kiosk.
    help-top-up-card:
      target: Ajuda-me a carregar o cartão?
      english: Can you help me top up the card?
      responses:
        - target: Ponha-o aqui.
          meaning: Put it in here.
        - target: Quantas viagens quer?
          meaning: How many journeys do you want?
    all-day-ticket:
      target: Há um bilhete para o dia todo?
      english: Is there an all-day ticket?
      responses:
        - target: Há o de vinte e quatro horas.
          meaning: There’s the twenty-four-hour one.
        - target: Só viagens simples.
          meaning: Only singles.
    two-people-share-one:
      target: Um cartão dá para duas pessoas?
      english: Can two people share one card?
      responses:
        - target: Não, é um para cada.
          meaning: No, it’s one each.
        - target: Cada um tem de ter o seu.
          meaning: Everyone must have their own.
    pay-driver:
      target: Posso pagar ao motorista?
      english: Can I pay the driver?
      responses:
        - target: Pode, mas sai mais caro.
          meaning: Yes, but it costs more.
        - target: Só com dinheiro trocado.
          meaning: Only with small change.
    tap-bank-card:
      target: Dá para passar com o cartão do banco?
      english: Can I tap in with my bank card?
      responses:
        - target: Dá, encoste aqui.
          meaning: Yes, tap here.
        - target: Nesta linha ainda não.
          meaning: Not on this line yet.
    how-many-journeys-left:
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
      target: De quantas zonas preciso?
      english: How many zones do I need?
      responses:
        - target: Duas chegam.
          meaning: Two are enough.
        - target: Onde vai sair?
          meaning: Where are you getting off?
    how-far-going:
      speakerRole: staff
      target: Vai até onde?
      english: How far are you going?
      responses:
        - target: Até ao centro.
          meaning: To the centre.
        - target: Até ao fim da linha.
          meaning: To the end of the line.
    no-change-note:
      speakerRole: staff
      target: Não tenho troco para essa nota.
      english: I have no change for that note.
      responses:
        - target: Vou ver se tenho moedas.
          meaning: I’ll see if I have coins.
        - target: Posso pagar com cartão?
          meaning: Can I pay by card?
  Finding your way:
    where-nearest-metro-station:
      target: Onde é a estação de metro mais próxima?
      english: Where’s the nearest metro station?
      responses:
        - target: Ao fundo da avenida.
          meaning: At the end of the avenue.
        - target: Fica longe, vá de autocarro.
          meaning: It’s far; take the bus.
    which-bus-goes-centre:
      target: Que autocarro vai para o centro?
      english: Which bus goes to the centre?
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
      target: Onde mudo de linha?
      english: Where do I change lines?
      responses:
        - target: Daqui a duas estações.
          meaning: Two stations from here.
        - target: Não precisa de mudar.
          meaning: You needn’t change.
    how-often-run:
      target: Passa de quanto em quanto tempo?
      english: How often does it run?
      responses:
        - target: De dez em dez minutos.
          meaning: Every ten minutes.
        - target: Hoje, só de hora a hora.
          meaning: Only hourly today.
    when-last-metro:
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
  On board:
    go-near-hospital:
      target: Passa perto do hospital?
      english: Do you go near the hospital?
      responses:
        - target: Passa mesmo à porta.
          meaning: It goes right past the door.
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
    will-tell-when-get:
      target: Avisa-me quando for para sair?
      english: Will you tell me when to get off?
      responses:
        - target: Aviso, fique aqui à frente.
          meaning: I will; stay at the front.
        - target: É já na próxima.
          meaning: It’s the very next stop.
    how-many-stops-go:
      target: Quantas paragens faltam?
      english: How many stops to go?
      responses:
        - target: Faltam quatro.
          meaning: Four more.
        - target: Já passou a sua.
          meaning: You’ve passed yours.
    get-pushchair:
      target: Posso entrar com o carrinho de bebé?
      english: Can I get on with the pushchair?
      responses:
        - target: Entre pela porta do meio.
          meaning: Use the middle door.
        - target: Tem de o fechar.
          meaning: You’ll have to fold it.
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
      target: Onde são os perdidos e achados?
      english: Where’s lost property?
      responses:
        - target: Pergunte na bilheteira.
          meaning: Ask at the ticket office.
        - target: Vai tudo para a polícia.
          meaning: It all goes to the police.
