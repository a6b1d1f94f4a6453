note: >-
  Greet staff with “Bom dia” and keep your passport and boarding pass to hand. “Partidas” is departures,
  “Chegadas” arrivals and “porta” the gate. Flights outside the Schengen area have passport control after
  security, so allow extra time.
sections:
  Checking in:
    where-desk-flight:
      target: Onde é o balcão deste voo?
      english: Where’s the desk for this flight?
      responses:
        - target: Do quarenta ao cinquenta.
          meaning: Desks forty to fifty.
        - target: Ainda não abriu.
          meaning: It hasn’t opened yet.
    what-final-destination:
      speakerRole: staff
      target: Qual é o destino final?
      english: What’s your final destination?
      responses:
        - target: Londres.
          meaning: London.
        - target: Dublin, com escala.
          meaning: Dublin, with a stopover.
    hold-luggage:
      speakerRole: staff
      target: Tem bagagem de porão?
      english: Do you have hold luggage?
      responses:
        - target: Uma mala.
          meaning: One case.
        - target: Só bagagem de mão.
          meaning: Only hand luggage.
    case-overweight:
      speakerRole: staff
      target: A mala tem peso a mais.
      english: Your case is overweight.
      responses:
        - target: Quanto tenho de pagar?
          meaning: How much do I have to pay?
        - target: Vou tirar umas coisas.
          meaning: I’ll take some things out.
    batteries-case:
      speakerRole: staff
      target: Leva baterias na mala?
      english: Are there batteries in your case?
      responses:
        - target: Não, vão comigo.
          meaning: No, they’re with me.
        - target: Tenho uma, vou tirar.
          meaning: There’s one; I’ll take it out.
    just-dropping-off-bag:
      target: Só venho entregar a mala.
      english: I’m just dropping off my bag.
      responses:
        - target: Ponha no tapete.
          meaning: Put it on the belt.
        - target: Imprima primeiro a etiqueta.
          meaning: Print the tag first.
    go-cabin:
      target: Isto pode ir na cabine?
      english: Can this go in the cabin?
      responses:
        - target: Pode, debaixo do banco.
          meaning: Yes, under the seat.
        - target: Tem de ir no porão.
          meaning: It has to go in the hold.
    aisle-seats-left:
      target: Ainda há lugares no corredor?
      english: Are there any aisle seats left?
      responses:
        - target: Na fila vinte.
          meaning: In row twenty.
        - target: O voo vai cheio.
          meaning: The flight is full.
    print-boarding-pass:
      target: Pode imprimir o cartão de embarque?
      english: Can you print my boarding pass?
      responses:
        - target: Dê-me o passaporte.
          meaning: Give me your passport.
        - target: Posso, mas tem um custo.
          meaning: I can, but there’s a charge.
    bag-checked-all-way:
      target: A mala segue até ao destino?
      english: Is my bag checked all the way through?
      responses:
        - target: Segue direta.
          meaning: It goes straight through.
        - target: Tem de a levantar na escala.
          meaning: You must collect it at the stopover.
    where-drop-off-surfboard:
      target: Onde entrego a prancha?
      english: Where do I drop off my surfboard?
      responses:
        - target: Na bagagem fora de formato.
          meaning: At outsize baggage.
        - target: Primeiro ponho a etiqueta.
          meaning: I’ll tag it first.
    requested-boarding-assistance:
      target: Pedi assistência para o embarque.
      english: I requested boarding assistance.
      responses:
        - target: Já vêm com a cadeira.
          meaning: They’re coming with the chair.
        - target: Não aparece na reserva.
          meaning: It isn’t on the booking.
    take-pushchair-plane:
      target: Posso levar o carrinho até ao avião?
      english: Can I take the pushchair to the plane?
      responses:
        - target: Pode, entrega à porta.
          meaning: Yes, hand it over at the door.
        - target: Esse é grande, fica aqui.
          meaning: That one’s big; it stays here.
    where-claim-vat-refund:
      target: Onde trato do reembolso do IVA?
      english: Where do I claim the VAT refund?
      responses:
        - target: Na alfândega, antes de entregar a mala.
          meaning: At customs, before dropping your bag.
        - target: Nos quiosques ali.
          meaning: At the kiosks over there.
  Security and boarding:
    take-out-liquids:
      target: Tenho de tirar os líquidos?
      english: Do I have to take out liquids?
      responses:
        - target: Sim, e o computador.
          meaning: Yes, and your laptop.
        - target: Deixe tudo na mala.
          meaning: Leave everything in the bag.
    is-this-your-rucksack:
      speakerRole: staff
      target: Esta mochila é sua?
      english: Is this your rucksack?
      responses:
        - target: É, pode abrir.
          meaning: Yes, you can open it.
        - target: Não é minha.
          meaning: It isn’t mine.
    carrying-prescription-medicines:
      target: Levo medicamentos com receita.
      english: I’m carrying prescription medicines.
      responses:
        - target: Ponha num tabuleiro à parte.
          meaning: Put them in a separate tray.
        - target: Posso ver a receita?
          meaning: May I see the prescription?
    metal-implant:
      target: Tenho uma prótese de metal.
      english: I have a metal implant.
      responses:
        - target: Fazemos a revista à mão.
          meaning: We’ll do a hand search.
        - target: De que lado?
          meaning: On which side?
    flight-about-close-may:
      target: O meu voo está quase a fechar, posso passar?
      english: My flight is about to close; may I go ahead?
      responses:
        - target: Passe à frente.
          meaning: Go in front.
        - target: Fale com o segurança.
          meaning: Speak to the security officer.
    has-gate-been-announced:
      target: Já se sabe a porta de embarque?
      english: Has the gate been announced?
      responses:
        - target: É a catorze.
          meaning: It’s fourteen.
        - target: Aparece daqui a pouco.
          meaning: It’ll be shown shortly.
    has-boarding-started:
      target: Já começou o embarque?
      english: Has boarding started?
      responses:
        - target: Só os prioritários.
          meaning: Only priority passengers.
        - target: É a última chamada.
          meaning: It’s the final call.
    where-fill-bottle:
      target: Onde posso encher a garrafa?
      english: Where can I fill my bottle?
      responses:
        - target: Junto às casas de banho.
          meaning: By the toilets.
        - target: Peça no café.
          meaning: Ask at the café.
  Arriving:
    what-purpose-trip:
      speakerRole: staff
      target: Qual é o motivo da viagem?
      english: What’s the purpose of your trip?
      responses:
        - target: Férias.
          meaning: A holiday.
        - target: Trabalho.
          meaning: Work.
    how-many-days-staying:
      speakerRole: staff
      target: Quantos dias vai ficar?
      english: How many days are you staying?
      responses:
        - target: Uma semana.
          meaning: A week.
        - target: Aqui está o bilhete de regresso.
          meaning: Here’s my return ticket.
    which-queue-british-passports:
      target: Qual é a fila para passaportes britânicos?
      english: Which queue is for British passports?
      responses:
        - target: A de todos os passaportes.
          meaning: The all-passports one.
        - target: Passe primeiro pelas máquinas.
          meaning: Go to the machines first.
    which-belt-bags:
      target: Em que tapete saem as malas?
      english: Which belt are the bags on?
      responses:
        - target: No número seis.
          meaning: Number six.
        - target: De onde veio?
          meaning: Where did you fly from?
    nothing-declare:
      target: Não tenho nada a declarar.
      english: I have nothing to declare.
      responses:
        - target: Pode seguir.
          meaning: You may go on.
        - target: Abra a mala, por favor.
          meaning: Open your case, please.
    where-collect-hire-car:
      target: Onde levanto o carro alugado?
      english: Where do I collect my hire car?
      responses:
        - target: Siga as placas.
          meaning: Follow the signs.
        - target: Apanhe a carrinha lá fora.
          meaning: Catch the shuttle outside.
    what-best-way-into:
      target: Qual é a melhor maneira de chegar à cidade?
      english: What’s the best way into town?
      responses:
        - target: Com malas, de táxi.
          meaning: With luggage, by taxi.
        - target: Há um autocarro à saída.
          meaning: There’s a bus outside.
    cash-machine-here:
      target: Há um multibanco aqui?
      english: Is there a cash machine here?
      responses:
        - target: Nas chegadas.
          meaning: In arrivals.
        - target: No piso de cima.
          meaning: On the floor above.
    where-buy-sim-card:
      target: Onde compro um cartão para o telemóvel?
      english: Where can I buy a SIM card?
      responses:
        - target: Naquela loja.
          meaning: In that shop.
        - target: A loja só abre de manhã.
          meaning: The shop doesn’t open until morning.
  Problems:
    suitcase-hasnt-arrived:
      target: A minha mala não chegou.
      english: My suitcase hasn’t arrived.
      responses:
        - target: Tem o talão da bagagem?
          meaning: Do you have the baggage receipt?
        - target: Vem no próximo voo.
          meaning: It’s on the next flight.
    deliver-case-hotel:
      target: Podem entregar a mala no hotel?
      english: Can you deliver the case to my hotel?
      responses:
        - target: Escreva aqui a morada.
          meaning: Write the address here.
        - target: Ligamos quando chegar.
          meaning: We’ll ring when it arrives.
    case-arrived-broken:
      target: A mala veio partida.
      english: My case arrived broken.
      responses:
        - target: Vamos fazer a reclamação.
          meaning: Let’s file a claim.
        - target: Mostre-me onde.
          meaning: Show me where.
    how-long-expected-delay:
      target: Qual é o atraso previsto?
      english: How long is the expected delay?
      responses:
        - target: Pelo menos duas horas.
          meaning: At least two hours.
        - target: Ainda não há informação.
          meaning: There’s no information yet.
    flight-cancelled-what:
      target: O voo foi cancelado, o que faço?
      english: The flight is cancelled; what do I do?
      responses:
        - target: Vamos marcar outro.
          meaning: We’ll book another.
        - target: Vá ao balcão da companhia.
          meaning: Go to the airline’s desk.
    missed-connecting-flight:
      target: Perdi o voo de ligação.
      english: I’ve missed my connecting flight.
      responses:
        - target: Há outro às seis.
          meaning: There’s another at six.
        - target: É tudo na mesma reserva?
          meaning: Is it all on one booking?
    entitled-meal-hotel:
      target: Temos direito a refeição e hotel?
      english: Are we entitled to a meal and a hotel?
      responses:
        - target: Aqui tem os vales.
          meaning: Here are the vouchers.
        - target: Guarde as faturas e peça depois.
          meaning: Keep the receipts and claim later.
    give-writing:
      target: Pode dar-me isso por escrito?
      english: Can you give me that in writing?
      responses:
        - target: Passo-lhe uma declaração.
          meaning: I’ll give you a statement.
        - target: Tem de pedir à companhia.
          meaning: You must ask the airline.
    left-coat-plane:
      target: Deixei o casaco no avião.
      english: I left my coat on the plane.
      responses:
        - target: Qual era o lugar?
          meaning: Which seat was it?
        - target: Vá aos perdidos e achados.
          meaning: Go to lost property.
    how-get-other-terminal:
      target: Como vou para o outro terminal?
      english: How do I get to the other terminal?
      responses:
        - target: No autocarro gratuito.
          meaning: On the free bus.
        - target: Aqui só há um.
          meaning: There’s only one here.
