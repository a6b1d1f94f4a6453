note: >-
  Greet reception with “Boa tarde” and have every guest’s passport ready, since hotels must register foreign visitors. Many towns add a
  nightly tourist tax. The ground floor is the “rés do chão”.
sections:
  Choosing a room:
    ask-room-for-nights:
      intent: ask_room_for_nights
      target: Tem quarto para {people}, por {nights}?
      english: Do you have a room for {people} for {nights}?
      slots: {people: person_count, nights: night_count}
      responses:
        - target: Temos, sim.
          meaning: Yes, we do.
        - target: Para essas datas, não.
          meaning: Not for those dates.
    rooms-tonight:
      target: Tem quartos livres para hoje?
      english: Do you have rooms for tonight?
      responses:
        - target: Para quantas pessoas?
          meaning: For how many people?
          answers:
            - target: Para {people}.
              english: For {people}.
              slots: {people: person_count}
            - target: Sou só eu.
              english: It’s just me.
        - target: Estamos cheios.
          meaning: We’re full.
    how-much-per-night:
      intent: ask_room_price
      target: Quanto custa por noite?
      english: How much is it per night?
      responses:
        - target: Noventa euros.
          meaning: Ninety euros.
        - target: Depende do quarto.
          meaning: It depends on the room.
    double-bed-twin-beds:
      speakerRole: staff
      target: Cama de casal ou duas camas?
      english: A double bed or twin beds?
      responses:
        - target: De casal.
          meaning: A double.
        - target: Duas camas, por favor.
          meaning: Twin beds, please.
    prefer-quiet-room:
      target: Preferia um quarto sossegado.
      english: I’d prefer a quiet room.
      responses:
        - target: Dou-lhe um nas traseiras.
          meaning: I’ll give you one at the back.
        - target: Dão todos para a rua.
          meaning: They all face the street.
    may-see-room-first:
      target: Posso ver o quarto primeiro?
      english: May I see the room first?
      responses:
        - target: Venha comigo.
          meaning: Come with me.
        - target: Ainda o estão a limpar.
          meaning: It’s still being cleaned.
    put-cot-room:
      intent: ask_cot
      target: Podem pôr um berço no quarto?
      english: Can you put a cot in the room?
      responses:
        - target: Já lá está.
          meaning: It’s already there.
        - target: Nesse quarto não cabe.
          meaning: It won’t fit in that room.
    ask-twin-beds:
      intent: ask_twin_beds
      target: Queríamos duas camas separadas.
      english: We’d like two separate beds.
      responses:
        - target: Vou mandar separar as camas.
          meaning: I’ll have the beds separated.
        - target: Só temos cama de casal.
          meaning: We only have a double bed.
    ask-double-bed:
      intent: ask_double_bed
      target: Queríamos uma cama de casal.
      english: We’d like a double bed.
      responses:
        - target: O vosso quarto tem cama de casal.
          meaning: Your room has a double bed.
        - target: São duas camas juntas.
          meaning: It’s two beds pushed together.
    ask-accessible-room:
      intent: ask_accessible_room
      target: Preciso de um quarto adaptado a cadeira de rodas, com duche sem degrau.
      english: I need a wheelchair-accessible room with a roll-in shower.
      responses:
        - target: Temos um no rés do chão.
          meaning: We have one on the ground floor.
        - target: Lamento, só temos quartos com banheira.
          meaning: I’m sorry, we only have rooms with a bath.
    ask-adjacent-rooms:
      intent: ask_adjacent_rooms
      target: Podemos ficar em quartos ao lado um do outro?
      english: Could we have rooms next to each other?
      responses:
        - target: Podem, sim.
          meaning: Yes, you can.
        - target: Ao lado não tenho, mas ficam no mesmo piso.
          meaning: I have none side by side, but you’ll be on the same floor.
    ask-ground-floor-room:
      intent: ask_ground_floor_room
      target: Pode dar-me um quarto no rés do chão?
      english: Could I have a room on the ground floor?
      responses:
        - target: Sim, ainda tenho um livre.
          meaning: Yes, I still have one free.
        - target: Não temos quartos no rés do chão.
          meaning: We have no rooms on the ground floor.
  Checking in:
    booking-three-nights:
      target: Tenho uma reserva para {nights}.
      english: I have a booking for {nights}.
      slots: {nights: night_count}
      responses:
        - target: Qual é o apelido?
          meaning: What’s the surname?
          answers:
            - target: '{name}.'
              english: '{name}.'
              slots: {name: surname}
            - target: Vou escrever.
              english: I’ll write it down.
        - target: Não encontro, tem a confirmação?
          meaning: I can’t find it; do you have the confirmation?
          answers:
            - target: Sim, aqui está.
              english: Yes, here it is.
            - target: Está no telemóvel.
              english: It’s on my phone.
    need-everyone-id:
      speakerRole: staff
      target: Preciso dos documentos de todos.
      english: I need everyone’s ID.
      responses:
        - target: Aqui estão os passaportes.
          meaning: Here are the passports.
        - target: Vou buscar ao carro.
          meaning: I’ll get them from the car.
    room-ready-yet:
      intent: ask_room_ready
      target: O quarto já está pronto?
      english: Is the room ready yet?
      responses:
        - target: Está, pode subir.
          meaning: It is, you can go up.
        - target: Só a partir das três.
          meaning: Not until three.
    tourist-tax-still-pay:
      speakerRole: staff
      target: Falta pagar a taxa turística.
      english: The tourist tax is still to pay.
      responses:
        - target: Quanto é por pessoa?
          meaning: How much is it each?
        - target: Posso pagar à saída?
          meaning: Can I pay when I leave?
    sign-here:
      speakerRole: staff
      target: Assine aqui, por favor.
      english: Sign here, please.
      responses:
        - target: Tem uma caneta?
          meaning: Do you have a pen?
        - target: Posso ler primeiro?
          meaning: May I read it first?
    building-lift:
      intent: ask_hotel_lift
      target: O prédio tem elevador?
      english: Does the building have a lift?
      responses:
        - target: À sua direita.
          meaning: On your right.
        - target: Não, mas ajudamos com as malas.
          meaning: No, but we’ll help with the bags.
    where-park:
      intent: ask_hotel_parking
      target: Onde posso estacionar?
      english: Where can I park?
      responses:
        - target: Na nossa garagem.
          meaning: In our garage.
        - target: Há um parque pago aqui perto.
          meaning: There’s a paid car park nearby.
    check-in-hotel:
      intent: check_in_hotel
      target: Tenho uma reserva em nome de {name}.
      english: I have a booking in the name of {name}.
      slots: {name: surname}
      responses:
        - target: Aqui está. O seu documento, por favor.
          meaning: Here it is. Your ID, please.
        - target: Tem o número da reserva?
          meaning: Do you have the booking number?
          answers:
            - target: Está no telemóvel.
              english: It’s on my phone.
            - target: Um momento, vou ver.
              english: One moment, I’ll check.
  Your booking:
    state-already-paid:
      intent: state_already_paid
      target: Já paguei.
      english: I’ve already paid.
      responses:
        - target: Tem razão, peço desculpa.
          meaning: You’re right, I apologise.
        - target: Tem o comprovativo?
          meaning: Do you have proof of payment?
          answers:
            - target: Sim, aqui está.
              english: Yes, here it is.
            - target: Está no telemóvel.
              english: It’s on my phone.
            - target: Não tenho.
              english: I don’t have one.
    cancel-booking:
      intent: cancel_booking
      target: Queria cancelar a minha reserva.
      english: I’d like to cancel my booking.
      responses:
        - target: Em que nome está?
          meaning: What name is it in?
          answers:
            - target: Em nome de {name}.
              english: In the name of {name}.
              slots: {name: surname}
            - target: Vou escrever.
              english: I’ll write it down.
        - target: Há uma taxa de cancelamento.
          meaning: There’s a cancellation fee.
    change-booking:
      intent: change_booking
      target: Posso alterar a minha reserva?
      english: Can I change my booking?
      responses:
        - target: Pode. Para quando?
          meaning: You can. For when?
          answers:
            - target: '{day}.'
              english: '{day}.'
              slots: {day: for_day}
            - target: Vou escrever.
              english: I’ll write it down.
        - target: Esta tarifa não permite alterações.
          meaning: This rate doesn’t allow changes.
  During your stay:
    breakfast-included:
      intent: ask_breakfast_included
      target: O pequeno-almoço está incluído?
      english: Is breakfast included?
      responses:
        - target: Está, é no primeiro andar.
          meaning: It is, on the first floor.
        - target: São mais doze euros.
          meaning: It’s twelve euros extra.
    what-time-breakfast:
      intent: ask_breakfast_time
      target: A que horas é o pequeno-almoço?
      english: What time is breakfast?
      responses:
        - target: Das sete às dez.
          meaning: From seven to ten.
        - target: A partir das oito.
          meaning: From eight.
    what-room-number:
      speakerRole: staff
      target: Qual é o número do quarto?
      english: What’s your room number?
      responses:
        - target: '{room}.'
          meaning: '{room}.'
          slots: {room: room_number}
        - target: Não me lembro.
          meaning: I can’t remember.
    how-connect-wi-fi:
      target: Como me ligo à Internet?
      english: How do I connect to the Wi-Fi?
      responses:
        - target: A palavra-passe está no cartão.
          meaning: The password is on the card.
        - target: Basta pôr o número do quarto.
          meaning: Just enter your room number.
    reception-open-night:
      target: A receção está aberta de noite?
      english: Is reception open at night?
      responses:
        - target: Está sempre cá alguém.
          meaning: There’s always someone here.
        - target: Não, use o código da porta.
          meaning: No, use the door code.
    where-good-dinner-nearby:
      target: Onde se janta bem aqui perto?
      english: Where’s good for dinner nearby?
      responses:
        - target: Há uma tasca ótima na esquina.
          meaning: There’s a great little tavern on the corner.
        - target: Quer que reserve?
          meaning: Shall I book?
          answers:
            - target: Sim, {time}.
              english: Yes, {time}.
              slots: {time: for_time}
            - target: Não, obrigado.
              feminineForm: Não, obrigada.
              english: No, thank you.
    may-clean-room:
      speakerRole: staff
      target: Podemos limpar o quarto?
      english: May we clean the room?
      responses:
        - target: Mais tarde, por favor.
          meaning: Later, please.
        - target: Hoje não é preciso.
          meaning: No need today.
    ask-door-width:
      intent: ask_door_width
      answerInput: number
      target: Qual é a largura da porta?
      english: How wide is the door?
      responses:
        - target: Oitenta centímetros.
          meaning: Eighty centimetres.
        - target: Vou medir e já lhe digo.
          meaning: I’ll measure it and let you know.
    ask-pool-hours:
      intent: ask_pool_hours
      answerInput: time
      target: Até que horas está aberta a piscina?
      english: Until what time is the pool open?
      responses:
        - target: Até às oito da noite.
          meaning: Until eight in the evening.
        - target: Nesta altura do ano está fechada.
          meaning: It’s closed at this time of year.
    ask-bike-storage:
      intent: ask_bike_storage
      target: Onde posso guardar a bicicleta em segurança?
      english: Where can I leave my bike safely?
      responses:
        - target: Na garagem, que fica fechada.
          meaning: In the garage, which is kept locked.
        - target: Só no pátio, com cadeado.
          meaning: Only in the yard, with a lock.
    ask-dry-clothes:
      intent: ask_dry_clothes
      target: Onde posso secar roupa e botas molhadas?
      english: Where can I dry wet clothes and boots?
      responses:
        - target: Há um estendal lá atrás.
          meaning: There’s a clothes line at the back.
        - target: Deixe connosco, nós secamos.
          meaning: Leave them with us; we’ll dry them.
  Requests:
    need-more-towels:
      intent: ask_more_towels
      target: Precisamos de mais toalhas.
      english: We need more towels.
      responses:
        - target: Mando já levar.
          meaning: I’ll send some up.
        - target: De banho ou de rosto?
          meaning: Bath or hand towels?
          answers:
            - target: De banho.
              english: Bath towels.
            - target: Das duas, por favor.
              english: Both, please.
    another-blanket:
      target: Arranja-me outro cobertor?
      english: Could I have another blanket?
      responses:
        - target: Há um no roupeiro.
          meaning: There’s one in the wardrobe.
        - target: Quer também uma almofada?
          meaning: Would you like a pillow too?
          answers:
            - target: Sim, por favor.
              english: Yes, please.
            - target: Não, obrigado.
              feminineForm: Não, obrigada.
              english: No, thank you.
    lend-adaptor:
      intent: ask_borrow_item
      target: Empresta-me {item}?
      english: Could you lend me {item}?
      slots: {item: borrowed_item}
      responses:
        - target: Claro, devolva depois na receção.
          meaning: Of course; return it to reception afterwards.
        - target: De momento não temos.
          meaning: We don’t have one at the moment.
    laundry-service:
      intent: ask_laundry_service
      target: Têm serviço de lavandaria?
      english: Do you have a laundry service?
      responses:
        - target: Fica pronto amanhã.
          meaning: It’ll be ready tomorrow.
        - target: Não, mas há uma lavandaria nesta rua.
          meaning: No, but there’s a launderette in this street.
    kettle-making-tea:
      target: Há uma chaleira para fazer chá?
      english: Is there a kettle for making tea?
      responses:
        - target: Levo-lhe uma.
          meaning: I’ll bring you one.
        - target: Peça água quente no bar.
          meaning: Ask for hot water at the bar.
    wake-six:
      target: Podem acordar-me às seis?
      english: Can you wake me at six?
      responses:
        - target: Ligamos para o quarto.
          meaning: We’ll ring the room.
        - target: A essa hora não está cá ninguém.
          meaning: Nobody’s here at that hour.
    ask-medicine-fridge:
      intent: ask_medicine_fridge
      target: Podem guardar o meu medicamento no frigorífico?
      english: Could you keep my medicine in a fridge?
      responses:
        - target: Podemos, escreva o seu nome na caixa.
          meaning: We can; write your name on the box.
        - target: Tem um frigorífico no quarto.
          meaning: There’s a fridge in your room.
    ask-wake-up-call:
      intent: ask_wake_up_call
      target: Queria que me acordassem {time}, por favor.
      english: I’d like a wake-up call {time}, please.
      slots: {time: at_time=07:00}
      responses:
        - target: Fica marcado, ligamos para o quarto.
          meaning: It’s booked; we’ll ring the room.
        - target: Lamento, não temos serviço de despertar.
          meaning: I’m sorry, we have no wake-up service.
    ask-send-someone:
      intent: ask_send_someone
      target: Pode mandar alguém ver o que se passa?
      english: Could you send someone to look at it?
      responses:
        - target: Vai já alguém.
          meaning: Someone’s on the way.
        - target: Só amanhã de manhã.
          meaning: Not until tomorrow morning.
    ask-walk-in-shower:
      intent: ask_walk_in_shower
      target: Tem algum quarto com duche sem degrau?
      english: Do you have a room with a walk-in shower?
      responses:
        - target: Sim, ainda tenho um livre.
          meaning: Yes, I still have one free.
        - target: Lamento, só temos quartos com banheira.
          meaning: I’m sorry, we only have rooms with a bath.
  Problems:
    no-hot-water:
      intent: report_no_hot_water
      target: Não há água quente.
      english: There’s no hot water.
      responses:
        - target: Deixe correr um pouco.
          meaning: Let it run a little.
        - target: Vou mandar lá alguém.
          meaning: I’ll send someone up.
    air-conditioning-isnt-working:
      intent: report_room_fault
      target: '{item} não funciona.'
      english: '{item} isn’t working.'
      slots: {item: fixture}
      responses:
        - target: Vou mandar alguém ver.
          meaning: I’ll send someone to look.
        - target: Qual é o seu quarto?
          meaning: Which is your room?
          answers:
            - target: É o quarto {room}.
              english: It’s room {room}.
              slots: {room: room_number}
            - target: Está aqui na chave.
              english: It’s here on the key.
    room-very-cold:
      target: O quarto está muito frio.
      english: The room is very cold.
      responses:
        - target: Levo-lhe um aquecedor.
          meaning: I’ll bring you a heater.
        - target: Vou ligar o aquecimento.
          meaning: I’ll turn the heating on.
    card-wont-open-door:
      intent: report_key_fault
      target: O cartão não abre a porta.
      english: The card won’t open the door.
      responses:
        - target: Faço-lhe outro.
          meaning: I’ll make you another.
        - target: Experimente agora.
          meaning: Try it now.
    left-key-room:
      target: Deixei a chave dentro do quarto.
      english: I’ve left the key in the room.
      responses:
        - target: Eu vou lá abrir.
          meaning: I’ll come and open it.
        - target: Diga-me o seu nome.
          meaning: Tell me your name.
    very-noisy-change-rooms:
      intent: ask_change_room
      target: Há muito barulho, posso mudar de quarto?
      english: It’s very noisy; can I change rooms?
      responses:
        - target: Tenho um no último andar.
          meaning: I have one on the top floor.
        - target: Só amanhã, lamento.
          meaning: Not until tomorrow, I’m afraid.
    toilet-blocked:
      target: A sanita está entupida.
      english: The toilet is blocked.
      responses:
        - target: Tratamos já disso.
          meaning: We’ll see to it now.
        - target: Vamos dar-lhe outro quarto.
          meaning: We’ll give you another room.
    report-room-dirty:
      intent: report_room_dirty
      target: O quarto não foi limpo.
      english: The room hasn’t been cleaned.
      responses:
        - target: Peço desculpa, vai já lá alguém.
          meaning: I’m sorry, someone will go right away.
        - target: Tinha o aviso na porta.
          meaning: You had the sign on the door.
    report-bed-bugs:
      intent: report_bed_bugs
      target: Há percevejos no quarto.
      english: There are bedbugs in the room.
      responses:
        - target: Vamos já dar-lhe outro quarto.
          meaning: We’ll give you another room straight away.
        - target: Pode mostrar-me?
          meaning: Can you show me?
          answers:
            - target: Tenho uma fotografia.
              english: I have a photo.
            - target: Venha ver.
              english: Come and see.
    ask-keep-noise-down:
      intent: ask_keep_noise_down
      target: Podem fazer menos barulho, por favor?
      english: Could you keep the noise down, please?
      responses:
        - target: Claro, desculpe.
          meaning: Of course, sorry.
        - target: Estamos quase a acabar.
          meaning: We’ve nearly finished.
    report-lost-room-key:
      intent: report_lost_room_key
      target: Perdi a chave do quarto.
      english: I’ve lost my room key.
      responses:
        - target: Qual é o número do quarto?
          meaning: What’s the room number?
          answers:
            - target: É o quarto {room}.
              english: It’s room {room}.
              slots: {room: room_number}
            - target: Não me lembro.
              english: I can’t remember.
        - target: Vou dar-lhe outra.
          meaning: I’ll give you another.
  Leaving:
    what-time-must-check:
      intent: ask_checkout_time
      target: Até que horas temos de sair?
      english: What time must we check out by?
      responses:
        - target: Até ao meio-dia.
          meaning: By midday.
        - target: Até às onze.
          meaning: By eleven.
    check-out-later:
      intent: ask_late_checkout
      target: Podemos sair mais tarde?
      english: Can we check out later?
      responses:
        - target: Até à uma não paga nada.
          meaning: There’s no charge until one.
        - target: Hoje não é possível.
          meaning: It isn’t possible today.
    stay-another-night:
      intent: ask_extra_night
      target: Queria ficar mais uma noite.
      english: I’d like to stay another night.
      responses:
        - target: Pode ficar no mesmo quarto.
          meaning: You can keep the same room.
        - target: Já não temos vagas.
          meaning: We have no vacancies.
    did-anything-from-minibar:
      speakerRole: staff
      target: Consumiu alguma coisa do minibar?
      english: Did you have anything from the minibar?
      responses:
        - target: Só uma água.
          meaning: Just a water.
        - target: Não, nada.
          meaning: No, nothing.
    keep-bags-until-afternoon:
      target: Podem guardar as malas até à tarde?
      english: Can you keep our bags until the afternoon?
      responses:
        - target: Sim, leve esta senha.
          meaning: Yes, take this ticket.
        - target: Só até às seis.
          meaning: Only until six.
    what-amount-bill:
      target: Este valor na fatura é de quê?
      english: What’s this amount on the bill for?
      responses:
        - target: É do estacionamento.
          meaning: It’s for parking.
        - target: Foi engano nosso.
          meaning: It was our mistake.
    send-invoice:
      target: Pode enviar-me a fatura?
      english: Can you send me the invoice?
      responses:
        - target: Para o endereço da reserva?
          meaning: To the address on the booking?
          answers:
            - target: Sim, por favor.
              english: Yes, please.
            - target: Não, para este.
              english: No, to this one.
        - target: Em nome de empresa?
          meaning: In a company’s name?
          answers:
            - target: Sim, aqui estão os dados.
              english: Yes, here are the details.
            - target: Não, em meu nome.
              english: No, in my name.
    thank-really-enjoyed-stay:
      target: Obrigado, gostámos muito da estadia.
      feminineForm: Obrigada, gostámos muito da estadia.
      english: Thank you, we really enjoyed our stay.
      responses:
        - target: Voltem sempre.
          meaning: Do come again.
        - target: Ainda bem, boa viagem.
          meaning: I’m glad; safe journey.
    check-out-hotel:
      intent: check_out_hotel
      target: Queria fazer o check-out.
      english: I’d like to check out.
      responses:
        - target: Está tudo pago, boa viagem.
          meaning: It’s all paid; safe journey.
        - target: Qual era o quarto?
          meaning: Which room was it?
          answers:
            - target: É o quarto {room}.
              english: It’s room {room}.
              slots: {room: room_number}
            - target: Aqui está a chave.
              english: Here’s the key.
    ask-leave-luggage:
      intent: ask_leave_luggage
      target: Podemos deixar aqui a bagagem {time}?
      english: Can we leave our luggage here {time}?
      slots: {time: until_time}
      responses:
        - target: Podem, fica nesta sala.
          meaning: Yes, it goes in this room.
        - target: Não temos onde a guardar.
          meaning: We have nowhere to store it.
