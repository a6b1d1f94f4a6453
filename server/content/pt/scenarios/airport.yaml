note: >-
  Greet staff with “Bom dia” and keep your passport and boarding pass to hand. “Partidas” is departures, “Chegadas” arrivals and “porta” the
  gate. Flights outside the Schengen area have passport control after security, so allow extra time.
sections:
  Checking in:
    where-desk-flight:
      intent: ask_check_in_desk
      answerInput: number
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
        - target: '{bags}.'
          meaning: '{bags}.'
          slots: {bags: bag_count=1}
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
      intent: ask_cabin_bag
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
    check-in-bags:
      intent: check_in_bags
      target: Tenho {bags} para despachar.
      english: I have {bags} to check in.
      slots: {bags: bag_count}
      responses:
        - target: Ponha a bagagem no tapete.
          meaning: Put your luggage on the belt.
        - target: A sua tarifa não inclui bagagem de porão.
          meaning: Your fare doesn’t include hold luggage.
    ask-seats-together:
      intent: ask_seats_together
      target: Podemos ficar em lugares juntos?
      english: Can we sit together?
      responses:
        - target: Já estão lado a lado.
          meaning: You’re already side by side.
        - target: Só há lugares separados.
          meaning: There are only separate seats.
  Assistance and special items:
    requested-boarding-assistance:
      target: Pedi assistência para o embarque.
      english: I requested boarding assistance.
      responses:
        - target: Já vêm com a cadeira.
          meaning: They’re coming with the chair.
        - target: Não aparece na reserva.
          meaning: It isn’t on the booking.
    take-pushchair-plane:
      intent: ask_pushchair_to_gate
      target: Posso levar o carrinho até ao avião?
      english: Can I take the pushchair to the plane?
      responses:
        - target: Pode, entrega à porta.
          meaning: Yes, hand it over at the door.
        - target: Esse é grande, fica aqui.
          meaning: That one’s big; it stays here.
    where-drop-off-surfboard:
      target: Onde entrego a prancha?
      english: Where do I drop off my surfboard?
      responses:
        - target: Na bagagem fora de formato.
          meaning: At outsize baggage.
        - target: Primeiro ponho a etiqueta.
          meaning: I’ll tag it first.
    where-claim-vat-refund:
      target: Onde trato do reembolso do IVA?
      english: Where do I claim the VAT refund?
      responses:
        - target: Na alfândega, antes de entregar a mala.
          meaning: At customs, before dropping your bag.
        - target: Nos quiosques ali.
          meaning: At the kiosks over there.
    state-special-assistance:
      intent: state_special_assistance
      target: Reservei assistência com cadeira de rodas.
      english: I’ve booked wheelchair assistance.
      responses:
        - target: Aguarde aqui, já vem alguém.
          meaning: Wait here; someone is coming.
        - target: Consegue subir escadas?
          meaning: Can you climb steps?
          answers:
            - target: Consigo, devagar.
              english: I can, slowly.
            - target: Não consigo.
              english: I can’t.
    report-wheelchair-damage:
      intent: report_wheelchair_damage
      target: A minha cadeira de rodas ficou danificada.
      english: My wheelchair has been damaged.
      responses:
        - target: Lamento. Vamos já registar a ocorrência.
          meaning: I’m sorry. We’ll file a report right away.
        - target: Ainda a consegue usar?
          meaning: Can you still use it?
          answers:
            - target: Sim, mas com dificuldade.
              english: Yes, but with difficulty.
            - target: Não, preciso de outra.
              english: No, I need another one.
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
      intent: declare_medicines
      target: Levo medicamentos com receita.
      english: I’m carrying prescription medicines.
      responses:
        - target: Ponha num tabuleiro à parte.
          meaning: Put them in a separate tray.
        - target: Posso ver a receita?
          meaning: May I see the prescription?
          answers:
            - target: Sim, aqui está.
              english: Yes, here it is.
            - target: Está no telemóvel.
              english: It’s on my phone.
    metal-implant:
      target: Tenho uma prótese de metal.
      english: I have a metal implant.
      responses:
        - target: Fazemos a revista à mão.
          meaning: We’ll do a hand search.
        - target: De que lado?
          meaning: On which side?
          answers:
            - target: Do lado esquerdo.
              english: On the left.
            - target: Do lado direito.
              english: On the right.
    flight-about-close-may:
      intent: ask_go_ahead
      target: O meu voo está quase a fechar, posso passar?
      english: My flight is about to close; may I go ahead?
      responses:
        - target: Passe à frente.
          meaning: Go in front.
        - target: Fale com o segurança.
          meaning: Speak to the security officer.
    has-gate-been-announced:
      intent: ask_gate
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
    declare-pacemaker:
      intent: declare_pacemaker
      target: Tenho um pacemaker.
      english: I have a pacemaker.
      responses:
        - target: Passe por aqui, fazemos a revista à mão.
          meaning: Come this way; we’ll do a hand search.
        - target: Tem o cartão do aparelho?
          meaning: Do you have the device card?
          answers:
            - target: Sim, aqui está.
              english: Yes, here it is.
            - target: Não o tenho comigo.
              english: I don’t have it with me.
  Passport control:
    which-queue-british-passports:
      target: Qual é a fila para passaportes britânicos?
      english: Which queue is for British passports?
      responses:
        - target: A de todos os passaportes.
          meaning: The all-passports one.
        - target: Passe primeiro pelas máquinas.
          meaning: Go to the machines first.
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
        - target: '{duration}.'
          meaning: '{duration}.'
          slots: {duration: duration=one_week}
        - target: Aqui está o bilhete de regresso.
          meaning: Here’s my return ticket.
    state-trip-purpose:
      intent: state_trip_purpose
      target: Venho passar {duration} de férias.
      english: I’m here on holiday for {duration}.
      slots: {duration: duration=one_week}
      responses:
        - target: Boas férias.
          meaning: Enjoy your holiday.
        - target: Onde vai ficar?
          meaning: Where are you staying?
          answers:
            - target: Neste hotel.
              english: At this hotel.
            - target: Em casa de amigos.
              english: With friends.
    state-business-trip:
      intent: state_business_trip
      target: Venho em trabalho.
      english: I’m here on business.
      responses:
        - target: Pode passar.
          meaning: You may go through.
        - target: Quanto tempo fica?
          meaning: How long are you staying?
          answers:
            - target: '{duration}.'
              english: '{duration}.'
              slots: {duration: duration=one_week}
            - target: Volto amanhã.
              english: I go back tomorrow.
    ask-border-biometrics:
      intent: ask_border_biometrics
      target: Precisa das minhas impressões digitais e de uma fotografia?
      english: Do you need my fingerprints and a photograph?
      responses:
        - target: Sim, ponha os dedos aqui e olhe para a câmara.
          meaning: Yes, put your fingers here and look at the camera.
        - target: Não, já temos o seu registo.
          meaning: No, we already have your record.
  Arriving:
    which-belt-bags:
      intent: ask_baggage_belt
      target: Em que tapete saem as malas?
      english: Which belt are the bags on?
      responses:
        - target: No número seis.
          meaning: Number six.
        - target: De onde veio?
          meaning: Where have you come from?
          answers:
            - target: '{country}.'
              english: '{country}.'
              slots: {country: from_country}
            - target: Aqui está o cartão de embarque.
              english: Here’s my boarding pass.
    nothing-declare:
      intent: declare_nothing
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
      intent: ask_way_into_town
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
      intent: report_lost_luggage
      target: A minha mala não chegou.
      english: My suitcase hasn’t arrived.
      responses:
        - target: Tem o talão da bagagem?
          meaning: Do you have the baggage receipt?
          answers:
            - target: Sim, aqui está.
              english: Yes, here it is.
            - target: Não o encontro.
              english: I can’t find it.
        - target: Vem no próximo voo.
          meaning: It’s on the next flight.
    deliver-case-hotel:
      intent: ask_luggage_delivery
      target: Podem entregar a mala no hotel?
      english: Can you deliver the case to my hotel?
      responses:
        - target: Escreva aqui a morada.
          meaning: Write the address here.
        - target: Ligamos quando chegar.
          meaning: We’ll ring when it arrives.
    case-arrived-broken:
      intent: report_damaged_luggage
      target: A mala veio partida.
      english: My case arrived broken.
      responses:
        - target: Vamos fazer a reclamação.
          meaning: Let’s file a claim.
        - target: Mostre-me onde.
          meaning: Show me where.
    how-long-expected-delay:
      answerInput: number
      target: Qual é o atraso previsto?
      english: How long is the expected delay?
      responses:
        - target: Pelo menos duas horas.
          meaning: At least two hours.
        - target: Ainda não há informação.
          meaning: There’s no information yet.
    flight-cancelled-what:
      intent: report_flight_cancelled
      target: O voo foi cancelado, o que faço?
      english: The flight is cancelled; what do I do?
      responses:
        - target: Vamos marcar outro.
          meaning: We’ll book another.
        - target: Vá ao balcão da companhia.
          meaning: Go to the airline’s desk.
    entitled-meal-hotel:
      intent: ask_delay_vouchers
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
          answers:
            - target: Na fila {row}.
              english: In row {row}.
              slots: {row: number=12}
            - target: Não me lembro.
              english: I can’t remember.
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
    ask-flight-delayed:
      intent: ask_flight_delayed
      target: O voo está atrasado?
      english: Is the flight delayed?
      responses:
        - target: Está, só sai às nove.
          meaning: Yes, it won’t leave until nine.
        - target: Não, sai a horas.
          meaning: No, it’s leaving on time.
    report-missed-flight:
      intent: report_missed_flight
      target: Perdi o meu voo.
      english: I’ve missed my flight.
      responses:
        - target: Vou ver se há lugar no próximo.
          meaning: I’ll see if there’s a seat on the next one.
        - target: Tem de comprar um bilhete novo.
          meaning: You’ll have to buy a new ticket.
    report-missing-pushchair:
      intent: report_missing_pushchair
      target: O nosso carrinho de bebé não chegou.
      english: Our pushchair hasn’t arrived.
      responses:
        - target: Veja no tapete da bagagem fora de formato.
          meaning: Check the oversized baggage belt.
        - target: Tem o talão da bagagem?
          meaning: Do you have the baggage receipt?
          answers:
            - target: Sim, aqui está.
              english: Yes, here it is.
            - target: Não tenho.
              english: I don’t have one.
  Rebooking:
    missed-connecting-flight:
      target: Perdi o voo de ligação.
      english: I’ve missed my connecting flight.
      responses:
        - target: Há outro às seis.
          meaning: There’s another at six.
        - target: É tudo na mesma reserva?
          meaning: Is it all on one booking?
          answers:
            - target: Sim, na mesma.
              english: Yes, on one booking.
            - target: São reservas separadas.
              english: They’re separate bookings.
    ask-rebooking:
      intent: ask_rebooking
      target: Pode pôr-me no próximo voo?
      english: Can you put me on the next flight?
      responses:
        - target: Posso, ainda há lugar.
          meaning: I can; there’s still room.
        - target: Está cheio, só amanhã.
          meaning: It’s full; not until tomorrow.
