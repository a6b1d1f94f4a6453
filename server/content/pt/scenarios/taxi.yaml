note: >-
  Take the first taxi at the rank, greet the driver and show the address in writing. Check that the meter is running and ask about cards
  before setting off. Rounding up is enough for a tip.
sections:
  Finding a taxi:
    where-taxi-rank:
      intent: ask_taxi_rank
      target: Onde há uma praça de táxis?
      english: Where is there a taxi rank?
      responses:
        - target: Em frente à estação.
          meaning: Opposite the station.
        - target: É melhor chamar por telefone.
          meaning: Better to phone for one.
    are-you-free:
      target: Está livre?
      english: Are you free?
      responses:
        - target: Estou, entre.
          meaning: I am, get in.
        - target: Tem de ir no da frente.
          meaning: You have to take the one in front.
    send-taxi-address:
      target: Pode mandar um táxi a esta morada?
      english: Can you send a taxi to this address?
      responses:
        - target: Chega em dez minutos.
          meaning: It’ll be there in ten minutes.
        - target: De momento não há carros.
          meaning: There are no cars at the moment.
    book-taxi-five-morning:
      target: Queria marcar um táxi {time}.
      english: I’d like to book a taxi {time}.
      slots: {time: for_time=05:00}
      responses:
        - target: Qual é a morada?
          meaning: What’s the address?
          answers:
            - target: É {address}.
              english: It’s {address}.
              slots: {address: address}
            - target: Vou escrever.
              english: I’ll write it down.
        - target: Deixe-me um contacto.
          meaning: Leave me a phone number.
    five-will-fit:
      intent: ask_taxi_capacity
      target: Somos {count}, cabemos?
      english: There are {count} of us; will we fit?
      slots: {count: group_size}
      responses:
        - target: Levo até quatro pessoas.
          meaning: I take up to four people.
        - target: Chamo uma carrinha.
          meaning: I’ll call a people carrier.
    child-seat:
      intent: ask_taxi_child_seat
      target: Tem cadeirinha de criança?
      english: Do you have a child seat?
      responses:
        - target: Tenho um banco elevatório.
          meaning: I have a booster seat.
        - target: Tem de pedir à central.
          meaning: You need to ask the dispatcher.
    will-wheelchair-fit-boot:
      target: A cadeira de rodas cabe na bagageira?
      english: Will the wheelchair fit in the boot?
      responses:
        - target: Dobrada, cabe.
          meaning: It will if folded.
        - target: Peço um táxi adaptado.
          meaning: I’ll request an accessible taxi.
    will-take-small-dog:
      target: Leva um cão pequeno?
      english: Will you take a small dog?
      responses:
        - target: Na transportadora, levo.
          meaning: In a carrier, yes.
        - target: Ao colo, pode ser.
          meaning: On your lap is fine.
    did-call-taxi:
      speakerRole: staff
      target: Chamou um táxi?
      english: Did you call a taxi?
      responses:
        - target: Chamei, sim.
          meaning: Yes, I did.
        - target: Não, não fui eu.
          meaning: No, it wasn’t me.
    ask-call-taxi:
      intent: ask_call_taxi
      target: Chama-me um táxi, por favor?
      english: Could you call me a taxi, please?
      responses:
        - target: Chamo já.
          meaning: I’ll call one now.
        - target: Para onde?
          meaning: Where to?
          answers:
            - target: '{place}.'
              english: '{place}.'
              slots: {place: to_place}
            - target: Vou mostrar no mapa.
              english: I’ll show you on the map.
    book-taxi:
      intent: book_taxi
      target: Queria um táxi {day}, {time}.
      english: I’d like a taxi {day} {time}.
      slots: {day: for_day=tomorrow, time: at_time=06:00}
      responses:
        - target: Fica marcado.
          meaning: It’s booked.
        - target: Qual é a morada de recolha?
          meaning: What’s the pick-up address?
          answers:
            - target: É {address}.
              english: It’s {address}.
              slots: {address: address}
            - target: É este hotel.
              english: It’s this hotel.
    ask-wheelchair-taxi:
      intent: ask_wheelchair_taxi
      target: Preciso de um táxi adaptado a cadeira de rodas.
      english: I need a taxi that takes a wheelchair.
      responses:
        - target: Tem de ser marcado com antecedência.
          meaning: It has to be booked in advance.
        - target: A cadeira dobra?
          meaning: Does the chair fold?
          answers:
            - target: Sim, dobra.
              english: Yes, it folds.
            - target: Não dobra, e tenho de ir na cadeira.
              english: It doesn’t fold, and I have to travel in the chair.
  Setting off:
    where-to:
      speakerRole: staff
      target: Para onde vamos?
      english: Where to?
      responses:
        - target: '{place}, por favor.'
          meaning: '{place}, please.'
          slots: {place: to_place}
        - target: Para este hotel.
          meaning: To this hotel.
    take-address:
      intent: ride_to_address
      target: Por favor, leve-me a {address}.
      english: Please take me to {address}.
      slots: {address: address}
      responses:
        - target: Sei onde é.
          meaning: I know where it is.
        - target: Fica perto de quê?
          meaning: What’s it near?
          answers:
            - target: '{place}.'
              english: '{place}.'
              slots: {place: near_place}
            - target: Vou mostrar no mapa.
              english: I’ll show you on the map.
    airport-departures:
      target: Para o aeroporto, partidas.
      english: To the airport, departures.
      responses:
        - target: Qual é a companhia?
          meaning: Which airline?
          answers:
            - target: Está aqui no bilhete.
              english: It’s here on the ticket.
            - target: Um momento, vou ver.
              english: One moment, I’ll check.
        - target: A que horas é o voo?
          meaning: What time is the flight?
          answers:
            - target: '{time}.'
              english: '{time}.'
              slots: {time: at_time}
            - target: Um momento, vou ver.
              english: One moment, I’ll check.
    roughly-how-much-will:
      intent: ask_taxi_fare
      target: Quanto fica, mais ou menos?
      english: Roughly how much will it be?
      responses:
        - target: Uns quinze euros.
          meaning: About fifteen euros.
        - target: Depende do trânsito.
          meaning: It depends on the traffic.
    turn-meter:
      intent: ask_taxi_meter
      target: Pode ligar o taxímetro?
      english: Can you turn the meter on?
      responses:
        - target: Já está ligado.
          meaning: It’s already on.
        - target: Desculpe, ligo já.
          meaning: Sorry, I’ll do it now.
    card-machine:
      target: Tem terminal para cartão?
      english: Do you have a card machine?
      responses:
        - target: Tenho, sem problema.
          meaning: I do, no problem.
        - target: Só dinheiro.
          meaning: Cash only.
    luggage-charged-separately:
      target: A bagagem paga-se à parte?
      english: Is luggage charged separately?
      responses:
        - target: Há um pequeno suplemento.
          meaning: There’s a small supplement.
        - target: Essa não paga.
          meaning: There’s no charge for that one.
    help-bags:
      target: Ajuda-me com as malas?
      english: Could you help me with the bags?
      responses:
        - target: Deixe, eu ponho.
          meaning: Leave them, I’ll load them.
        - target: São só estas?
          meaning: Just these?
          answers:
            - target: Sim, só estas.
              english: Yes, just these.
            - target: Há mais uma.
              english: There’s one more.
    may-sit-front:
      target: Posso ir à frente?
      english: May I sit in the front?
      responses:
        - target: Pode, vou tirar as minhas coisas.
          meaning: Yes, I’ll move my things.
        - target: Prefiro que vá atrás.
          meaning: I’d rather you sat in the back.
    ride-to-place:
      intent: ride_to_place
      target: '{place}, por favor.'
      english: '{place}, please.'
      slots: {place: to_place=airport}
      responses:
        - target: Vamos lá.
          meaning: Let’s go.
        - target: A esta hora há muito trânsito.
          meaning: There’s heavy traffic at this hour.
  On the way:
    shall-take-motorway-toll:
      speakerRole: staff
      target: Vamos pela autoestrada? Tem portagem.
      english: Shall we take the motorway? There’s a toll.
      responses:
        - target: Sim, se for mais rápido.
          meaning: Yes, if it’s quicker.
        - target: Prefiro sem portagens.
          meaning: I’d prefer no tolls.
    first-time-portugal:
      speakerRole: staff
      target: É a primeira vez em Portugal?
      english: Is it your first time in Portugal?
      responses:
        - target: É, estou a adorar.
          meaning: Yes, I’m loving it.
        - target: Não, já cá estive.
          meaning: No, I’ve been before.
    will-get-before-nine:
      target: Chegamos antes das nove?
      english: Will we get there before nine?
      responses:
        - target: À vontade.
          meaning: Easily.
        - target: Com este trânsito, não sei.
          meaning: In this traffic, I don’t know.
    slow-down:
      intent: ask_drive_slower
      target: Pode ir mais devagar?
      english: Could you slow down?
      responses:
        - target: Claro, desculpe.
          meaning: Of course, sorry.
        - target: Está a sentir-se mal?
          meaning: Are you feeling ill?
          answers:
            - target: Um pouco.
              english: A little.
            - target: Não, mas prefiro ir devagar.
              english: No, but I prefer to go slowly.
    put-air-conditioning:
      target: Pode ligar o ar condicionado?
      english: Could you put the air conditioning on?
      responses:
        - target: Assim está bom?
          meaning: Is that good?
          answers:
            - target: Assim está bem.
              english: That’s fine like that.
            - target: Mais fresco, por favor.
              english: Cooler, please.
        - target: Avariou, abra a janela.
          meaning: It’s broken; open the window.
    mind-turning-radio-down:
      target: Importa-se de baixar o rádio?
      english: Would you mind turning the radio down?
      responses:
        - target: Eu desligo.
          meaning: I’ll switch it off.
        - target: Assim está melhor?
          meaning: Is that better?
          answers:
            - target: Assim está bem.
              english: That’s fine like that.
            - target: Um pouco mais baixo.
              english: A little lower.
    stop-cash-machine:
      target: Podemos parar num multibanco?
      english: Can we stop at a cash machine?
      responses:
        - target: Há um já ali.
          meaning: There’s one just there.
        - target: Paro perto do destino.
          meaning: I’ll stop near your destination.
    picking-someone-up-way:
      target: Vamos buscar uma pessoa pelo caminho.
      english: We’re picking someone up on the way.
      responses:
        - target: Em que rua?
          meaning: In which street?
          answers:
            - target: Vamos a {address}.
              english: We’re going to {address}.
              slots: {address: address}
            - target: Vou mostrar no mapa.
              english: I’ll show you on the map.
        - target: Diga-lhe para esperar à porta.
          meaning: Tell them to wait outside.
    will-wait-ten-minutes:
      intent: ask_taxi_wait
      target: Espera por mim {minutes}?
      english: Will you wait {minutes} for me?
      slots: {minutes: minute_count}
      responses:
        - target: Espero, mas fica a contar.
          meaning: I will, but the meter runs.
        - target: Aqui não posso parar.
          meaning: I can’t stop here.
    what-charge-half-day:
      answerInput: price
      target: Quanto leva por meio dia de passeio?
      english: What do you charge for a half-day tour?
      responses:
        - target: O que quer visitar?
          meaning: What do you want to see?
          answers:
            - target: Os sítios principais.
              english: The main sights.
            - target: O que aconselha?
              english: What do you suggest?
        - target: Mostro-lhe a tabela.
          meaning: I’ll show you the rates.
  Arriving:
    street-pedestrian-only-here:
      speakerRole: staff
      target: A rua é só para peões, fica aqui?
      english: The street is pedestrian only; is here all right?
      responses:
        - target: Aqui está bem.
          meaning: Here is fine.
        - target: Para que lado vou?
          meaning: Which way do I go?
    drop-corner:
      target: Pode deixar-me na esquina.
      english: You can drop me at the corner.
      responses:
        - target: Depois do semáforo?
          meaning: After the lights?
          answers:
            - target: Sim, depois.
              english: Yes, after them.
            - target: Não, antes.
              english: No, before them.
        - target: Saia pelo lado do passeio.
          meaning: Get out on the pavement side.
    little-further:
      target: É um pouco mais à frente.
      english: It’s a little further on.
      responses:
        - target: Diga-me onde quer ficar.
          meaning: Tell me where you want to get out.
        - target: Ao pé da porta verde?
          meaning: By the green door?
          answers:
            - target: Sim, aí mesmo.
              english: Yes, right there.
            - target: Mais à frente.
              english: Further on.
    what-meter:
      answerInput: price
      target: Quanto marca?
      english: What’s on the meter?
      responses:
        - target: Nove e oitenta.
          meaning: Nine eighty.
        - target: Doze, mais a portagem.
          meaning: Twelve, plus the toll.
    keep-change:
      intent: leave_tip
      target: Fique com o troco.
      english: Keep the change.
      responses:
        - target: Muito agradecido.
          feminineForm: Muito agradecida.
          meaning: Much obliged.
        - target: Obrigado, boa estadia.
          feminineForm: Obrigada, boa estadia.
          meaning: Thank you, enjoy your stay.
    change-fifty:
      target: Tem troco de cinquenta?
      english: Do you have change for a fifty?
      responses:
        - target: Deixe ver.
          meaning: Let me see.
        - target: Não, só de vinte.
          meaning: No, only for a twenty.
    give-receipt:
      target: Passa-me um recibo?
      english: Could you give me a receipt?
      responses:
        - target: Está a imprimir.
          meaning: It’s printing.
        - target: Quer com o percurso?
          meaning: Do you want the route on it?
          answers:
            - target: Sim, por favor.
              english: Yes, please.
            - target: Não, obrigado.
              feminineForm: Não, obrigada.
              english: No, thank you.
    pick-up-later:
      target: Pode vir buscar-nos mais tarde?
      english: Can you pick us up later?
      responses:
        - target: Ligue para este número.
          meaning: Ring this number.
        - target: Já não estou de serviço.
          meaning: I’ll be off duty.
    ask-stop-here:
      intent: ask_stop_here
      target: Pode deixar-me aqui.
      english: You can drop me here.
      responses:
        - target: Vou só encostar.
          meaning: I’ll just pull in.
        - target: Aqui é proibido, paro mais à frente.
          meaning: It’s not allowed here; I’ll stop further on.
    ask-wait-until-inside:
      intent: ask_wait_until_inside
      target: Espere até eu entrar, por favor.
      english: Please wait until I’m inside.
      responses:
        - target: Claro, eu espero.
          meaning: Of course, I’ll wait.
        - target: Aqui só posso parar um instante.
          meaning: I can only stop here for a moment.
  Problems:
    dont-think-way:
      target: Acho que não é este o caminho.
      english: I don’t think this is the way.
      responses:
        - target: A outra rua está cortada.
          meaning: The other road is closed.
        - target: Mostre-me outra vez a morada.
          meaning: Show me the address again.
    why-more-than-meter:
      target: Porque é que pago mais do que marca o taxímetro?
      english: Why am I paying more than the meter shows?
      responses:
        - target: É a bagagem e a chamada.
          meaning: It’s the luggage and the call-out.
        - target: Veja a tabela no vidro.
          meaning: See the rates on the window.
    pull-over-feel-sick:
      intent: ask_pull_over
      target: Encoste, por favor, estou enjoado.
      feminineForm: Encoste, por favor, estou enjoada.
      english: Pull over, please, I feel sick.
      responses:
        - target: Paro já.
          meaning: I’m stopping now.
        - target: Tome um saco.
          meaning: Take a bag.
    left-phone-taxi:
      intent: report_left_in_taxi
      target: Deixei {item} num táxi.
      english: I left {item} in a taxi.
      slots: {item: belonging=phone}
      responses:
        - target: Tem o recibo?
          meaning: Do you have the receipt?
          answers:
            - target: Sim, aqui está.
              english: Yes, here it is.
            - target: Não tenho.
              english: I don’t have it.
        - target: Onde e a que horas saiu?
          meaning: Where and when did you get out?
          answers:
            - target: '{place}, {time}.'
              english: '{place}, {time}.'
              slots: {place: near_place, time: around_time}
            - target: Não me lembro.
              english: I can’t remember.
    seat-belt-wont-fasten:
      target: O cinto não fecha.
      english: The seat belt won’t fasten.
      responses:
        - target: Use o outro encaixe.
          meaning: Use the other buckle.
        - target: Passe para o outro lado.
          meaning: Move to the other side.
    dispute-taxi-fare:
      intent: dispute_taxi_fare
      target: Isso é mais do que combinámos.
      english: That’s more than we agreed.
      responses:
        - target: É por causa das portagens.
          meaning: It’s because of the tolls.
        - target: Tem razão, fica pelo combinado.
          meaning: You’re right; we’ll keep to what we agreed.
