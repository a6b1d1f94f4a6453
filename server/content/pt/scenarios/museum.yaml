note: >-
  Say “Bom dia” at the desk and have ID ready for any reduction. Many museums close on Mondays, and smaller ones at lunchtime. In churches,
  keep your voice down and do not walk around during Mass.
sections:
  Tickets:
    two-adult-tickets:
      intent: buy_museum_tickets
      target: '{tickets}, por favor.'
      english: '{tickets}, please.'
      slots: {tickets: adult_ticket_count}
      responses:
        - target: Com a exposição temporária?
          meaning: With the temporary exhibition?
          answers:
            - target: Sim, por favor.
              english: Yes, please.
            - target: Só a permanente.
              english: Just the permanent one.
        - target: Para entrar agora?
          meaning: To go in now?
          answers:
            - target: Sim, agora.
              english: Yes, now.
            - target: Não, {time}.
              english: No, {time}.
              slots: {time: for_time=15:00}
    already-ticket:
      speakerRole: staff
      target: Já tem bilhete?
      english: Do you already have a ticket?
      responses:
        - target: Comprei na Internet.
          meaning: I bought it online.
        - target: Não, onde se compra?
          meaning: No, where do I buy one?
    which-country-from:
      speakerRole: staff
      target: De que país é?
      english: Which country are you from?
      responses:
        - target: '{country}.'
          meaning: '{country}.'
          slots: {country: from_country}
        - target: Da Irlanda.
          meaning: Ireland.
    queue-ticket-holders:
      target: Esta fila é para quem já tem bilhete?
      english: Is this queue for ticket holders?
      responses:
        - target: É, fique aqui.
          meaning: Yes, stay here.
        - target: Não, vá direto à porta.
          meaning: No, go straight to the door.
    when-last-admission:
      intent: ask_last_entry
      target: A que horas é a última entrada?
      english: When is last admission?
      responses:
        - target: Meia hora antes de fechar.
          meaning: Half an hour before closing.
        - target: Já foi, volte amanhã.
          meaning: It’s passed; come back tomorrow.
    close-lunch:
      target: Fecham para almoço?
      english: Do you close for lunch?
      responses:
        - target: Da uma às duas.
          meaning: From one to two.
        - target: Não, estamos sempre abertos.
          meaning: No, we stay open.
    leave-come-back:
      target: Posso sair e voltar a entrar?
      english: Can I leave and come back in?
      responses:
        - target: Pode, guarde o bilhete.
          meaning: Yes, keep your ticket.
        - target: Só dá para uma entrada.
          meaning: It’s valid for one entry only.
    state-online-booking:
      intent: state_online_booking
      target: Reservei pela Internet.
      english: I’ve booked online.
      responses:
        - target: Mostre-me o código.
          meaning: Show me the code.
        - target: Pode ir diretamente para a entrada.
          meaning: You can go straight to the entrance.
  Discounts:
    students-get-discount:
      intent: ask_student_discount
      target: Os estudantes têm desconto?
      english: Do students get a discount?
      responses:
        - target: Pagam metade, com cartão.
          meaning: Half price, with a card.
        - target: Só até aos vinte e cinco anos.
          meaning: Only up to twenty-five.
    family-ticket:
      target: Há bilhete de família?
      english: Is there a family ticket?
      responses:
        - target: Quantas crianças são?
          meaning: How many children?
          answers:
            - target: '{children}.'
              english: '{children}.'
              slots: {children: child_count}
            - target: Só um bebé.
              english: Just a baby.
        - target: Os mais pequenos não pagam.
          meaning: The youngest go free.
    free-entry-day:
      target: Há algum dia de entrada gratuita?
      english: Is there a free-entry day?
      responses:
        - target: Só para residentes.
          meaning: Only for residents.
        - target: Ao domingo de manhã.
          meaning: On Sunday mornings.
    accept-tourist-card:
      target: Aceitam este cartão turístico?
      english: Do you accept this tourist card?
      responses:
        - target: Dá entrada livre.
          meaning: It gets you in free.
        - target: Só dá desconto.
          meaning: It only gives a discount.
    live-portugal:
      speakerRole: staff
      target: Reside em Portugal?
      english: Do you live in Portugal?
      responses:
        - target: Não, estou de férias.
          meaning: No, I’m on holiday.
        - target: Sim, tenho aqui o documento.
          meaning: Yes, here’s my ID.
    ask-senior-discount:
      intent: ask_senior_discount
      target: Os seniores têm desconto?
      english: Is there a discount for seniors?
      responses:
        - target: Têm, a partir dos sessenta e cinco.
          meaning: Yes, from sixty-five.
        - target: Não, o preço é único.
          meaning: No, there’s one price.
    ask-children-free:
      intent: ask_children_free
      target: As crianças entram de graça?
      english: Do children get in free?
      responses:
        - target: Até aos doze anos, sim.
          meaning: Up to twelve, yes.
        - target: Pagam metade.
          meaning: They pay half.
    ask-companion-free:
      intent: ask_companion_free
      target: O acompanhante de uma pessoa com deficiência paga?
      english: Does a disabled visitor’s companion pay?
      responses:
        - target: Não paga, basta mostrar o comprovativo.
          meaning: They don’t pay; just show proof.
        - target: Paga, mas tem desconto.
          meaning: They pay, but get a discount.
  Before you start:
    rucksack-must-go-locker:
      speakerRole: staff
      target: A mochila tem de ficar no cacifo.
      english: Your rucksack must go in a locker.
      responses:
        - target: É preciso moeda?
          meaning: Do I need a coin?
        - target: Posso levar a carteira?
          meaning: Can I keep my wallet?
    guided-tours-english:
      intent: ask_guided_tour_time
      target: Há visitas guiadas em inglês?
      english: Are there guided tours in English?
      responses:
        - target: A próxima é às três.
          meaning: The next is at three.
        - target: Só com marcação.
          meaning: Only by appointment.
    hire-audio-guide:
      target: Queria alugar um audioguia.
      english: I’d like to hire an audio guide.
      responses:
        - target: Em que língua?
          meaning: In which language?
          answers:
            - target: Em inglês.
              english: In English.
            - target: Que línguas tem?
              english: Which languages do you have?
        - target: É no seu telemóvel, com este código.
          meaning: It’s on your phone, with this code.
    floor-plan:
      target: Tem uma planta das salas?
      english: Do you have a floor plan?
      responses:
        - target: Está neste folheto.
          meaning: It’s in this leaflet.
        - target: Basta seguir as setas.
          meaning: Just follow the arrows.
    how-long-visit-take:
      answerInput: number
      target: Quanto tempo leva a visita?
      english: How long does the visit take?
      responses:
        - target: Uma hora, mais ou menos.
          meaning: An hour, roughly.
        - target: Com calma, duas horas.
          meaning: Two hours at an easy pace.
    route-wheelchair-accessible:
      intent: ask_step_free_route
      target: O percurso dá para cadeira de rodas?
      english: Is the route wheelchair accessible?
      responses:
        - target: Todo, há elevador.
          meaning: All of it; there’s a lift.
        - target: Só o piso de baixo.
          meaning: Only the lower floor.
    activities-children:
      target: Há atividades para crianças?
      english: Are there activities for children?
      responses:
        - target: Temos um jogo de pistas.
          meaning: We have a clue trail.
        - target: Só ao fim de semana.
          meaning: Only at weekends.
    rooms-closed-today:
      target: Há alguma sala fechada hoje?
      english: Are any rooms closed today?
      responses:
        - target: O segundo piso, para obras.
          meaning: The second floor, for building work.
        - target: Está tudo aberto.
          meaning: Everything’s open.
    ask-audio-guide:
      intent: ask_audio_guide
      target: Tem audioguia em inglês?
      english: Do you have an audio guide in English?
      responses:
        - target: Temos, deixe um documento.
          meaning: We do; leave some ID.
        - target: Não, só um folheto.
          meaning: No, only a leaflet.
    ask-cloakroom:
      intent: ask_cloakroom
      target: Onde é o bengaleiro?
      english: Where’s the cloakroom?
      responses:
        - target: Atrás da bilheteira.
          meaning: Behind the ticket desk.
        - target: Só temos cacifos.
          meaning: We only have lockers.
    ask-borrow-wheelchair:
      intent: ask_borrow_wheelchair
      target: Podem emprestar-me uma cadeira de rodas?
      english: Can I borrow a wheelchair?
      responses:
        - target: Podemos, vou buscá-la.
          meaning: We can; I’ll fetch it.
        - target: A única que temos está ocupada.
          meaning: The only one we have is in use.
  Inside:
    where-visit-start:
      target: Por onde começa a visita?
      english: Where does the visit start?
      responses:
        - target: Por esta porta.
          meaning: Through this door.
        - target: Lá em cima, e vai descendo.
          meaning: Upstairs, then work down.
    only-hour-what-should:
      target: Só tenho uma hora, o que devo ver?
      english: I only have an hour; what should I see?
      responses:
        - target: Vá direto ao primeiro piso.
          meaning: Go straight to the first floor.
        - target: Eu marco na planta.
          meaning: I’ll mark it on the plan.
    may-take-photographs:
      intent: ask_photos_allowed
      target: Posso tirar fotografias?
      english: May I take photographs?
      responses:
        - target: Pode, sem flash.
          meaning: Yes, without flash.
        - target: Nesta sala, não.
          meaning: Not in this room.
    dont-touch:
      speakerRole: staff
      target: Não toque, por favor.
      english: Please don’t touch.
      responses:
        - target: Peço desculpa.
          meaning: I’m sorry.
        - target: Posso ver mais de perto?
          meaning: May I look more closely?
    where-sit-while:
      target: Onde me posso sentar um pouco?
      english: Where can I sit for a while?
      responses:
        - target: Há bancos na sala seguinte.
          meaning: There are benches in the next room.
        - target: Trago-lhe uma cadeira.
          meaning: I’ll bring you a chair.
    visit-during-mass:
      target: Pode-se visitar durante a missa?
      english: Can we visit during Mass?
      responses:
        - target: Não, espere que acabe.
          meaning: No, wait until it ends.
        - target: Só o claustro.
          meaning: Only the cloister.
    garden-part-visit:
      target: O jardim faz parte da visita?
      english: Is the garden part of the visit?
      responses:
        - target: Faz, é no fim.
          meaning: Yes, it’s at the end.
        - target: Tem bilhete próprio.
          meaning: It has its own ticket.
    may-sketch-here:
      target: Posso desenhar aqui?
      english: May I sketch here?
      responses:
        - target: Só a lápis.
          meaning: In pencil only.
        - target: Pode, sem tapar a passagem.
          meaning: Yes, without blocking the way.
    somewhere-change-nappy:
      target: Há um sítio para mudar a fralda?
      english: Is there somewhere to change a nappy?
      responses:
        - target: Na casa de banho da entrada.
          meaning: In the toilet by the entrance.
        - target: Infelizmente, não.
          meaning: Unfortunately not.
    ask-museum-highlights:
      intent: ask_museum_highlights
      target: O que é que não posso perder?
      english: What shouldn’t I miss?
      responses:
        - target: A sala grande, no primeiro piso.
          meaning: The big room on the first floor.
        - target: As peças principais estão neste folheto.
          meaning: The highlights are in this leaflet.
  The collection:
    what-century-from:
      target: De que século é isto?
      english: What century is this from?
      responses:
        - target: Do século dezasseis.
          meaning: The sixteenth century.
        - target: Não se sabe ao certo.
          meaning: Nobody knows for sure.
    who-painted-picture:
      target: Quem pintou este quadro?
      english: Who painted this picture?
      responses:
        - target: O autor é desconhecido.
          meaning: The artist is unknown.
        - target: O nome está na legenda.
          meaning: The name is on the label.
    original-copy:
      target: É o original ou uma cópia?
      english: Is it the original or a copy?
      responses:
        - target: É o original.
          meaning: It’s the original.
        - target: É uma réplica.
          meaning: It’s a replica.
    what-these-tiles-show:
      target: O que representam estes azulejos?
      english: What do these tiles show?
      responses:
        - target: A vida de um santo.
          meaning: The life of a saint.
        - target: Uma cena de caça.
          meaning: A hunting scene.
    texts-english:
      target: Há textos em inglês?
      english: Are there texts in English?
      responses:
        - target: À entrada de cada sala.
          meaning: At the entrance to each room.
        - target: Só no folheto.
          meaning: Only in the leaflet.
  Leaving and problems:
    close-fifteen-minutes:
      speakerRole: staff
      target: Fechamos daqui a quinze minutos.
      english: We close in fifteen minutes.
      responses:
        - target: Já estamos de saída.
          meaning: We’re on our way out.
        - target: A loja ainda está aberta?
          meaning: Is the shop still open?
    sell-postcards-work:
      target: Vendem postais desta obra?
      english: Do you sell postcards of this work?
      responses:
        - target: Na loja, à saída.
          meaning: In the shop, on the way out.
        - target: Só vem no catálogo.
          meaning: It’s only in the catalogue.
    get-something-eat-inside:
      target: Pode-se comer alguma coisa cá dentro?
      english: Can we get something to eat inside?
      responses:
        - target: Há uma cafetaria no pátio.
          meaning: There’s a café in the courtyard.
        - target: Não, só lá fora.
          meaning: No, only outside.
    arrived-after-time-slot:
      target: Chegámos depois da hora marcada.
      english: We’ve arrived after our time slot.
      responses:
        - target: Ainda podem entrar.
          meaning: You can still go in.
        - target: Têm de esperar por uma vaga.
          meaning: You’ll have to wait for a space.
    ticket-code-wont-scan:
      target: O código do bilhete não passa.
      english: My ticket’s code won’t scan.
      responses:
        - target: Aumente o brilho do ecrã.
          meaning: Turn up the screen brightness.
        - target: Esse é para amanhã.
          meaning: That one is for tomorrow.
    cant-open-locker:
      target: Não consigo abrir o cacifo.
      english: I can’t open the locker.
      responses:
        - target: Qual é o número?
          meaning: What’s the number?
          answers:
            - target: O número {number}.
              english: Number {number}.
              slots: {number: number}
            - target: Não me lembro.
              english: I can’t remember.
        - target: Vou buscar a chave.
          meaning: I’ll get the key.
    lost-group:
      target: Perdi-me do meu grupo.
      english: I’ve lost my group.
      responses:
        - target: Foram para a sala seguinte.
          meaning: They went to the next room.
        - target: Espere na entrada.
          meaning: Wait at the entrance.
