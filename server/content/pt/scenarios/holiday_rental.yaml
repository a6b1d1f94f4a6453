note: >-
  Licensed rentals show an “AL” sign, for “alojamento local”, and the host must record foreign guests’ ID. Old buildings often have steep
  stairs, no lift and a gas water heater, the “esquentador”. Rubbish usually goes in street bins: yellow for packaging, blue for paper and
  green for glass.
sections:
  Arriving:
    what-time-arriving:
      speakerRole: staff
      target: A que horas contam chegar?
      english: What time do you expect to arrive?
      responses:
        - target: '{time}.'
          meaning: '{time}.'
          slots: {time: around_time}
        - target: Aviso quando estivermos perto.
          meaning: I’ll let you know when we’re close.
    state-arrival-time:
      intent: state_arrival_time
      target: Chegamos {time}.
      english: We’ll arrive {time}.
      slots: {time: around_time}
      responses:
        - target: Espero à porta.
          meaning: I’ll wait at the door.
        - target: A essa hora, deixo a chave no cofre.
          meaning: At that time, I’ll leave the key in the key safe.
    ask-collect-keys:
      intent: ask_collect_keys
      target: Onde levanto as chaves?
      english: Where do I collect the keys?
      responses:
        - target: Estão no cofre, ao lado da porta.
          meaning: They’re in the key safe by the door.
        - target: A vizinha entrega-as.
          meaning: The neighbour will hand them over.
    ask-door-code:
      intent: ask_door_code
      target: Qual é o código da porta?
      english: What’s the door code?
      responses:
        - target: Vou mandar por mensagem.
          meaning: I’ll send it by text.
        - target: Não há código, toque à campainha.
          meaning: There’s no code; ring the bell.
    ask-rental-steps:
      intent: ask_rental_steps
      target: Há escadas até ao apartamento?
      english: Are there any steps up to the flat?
      responses:
        - target: São três andares, sem elevador.
          meaning: It’s three floors, with no lift.
        - target: Não, fica ao nível da rua.
          meaning: No, it’s at street level.
    guest-registration:
      speakerRole: staff
      target: Preciso dos dados de todos os hóspedes.
      english: I need all the guests’ details.
      responses:
        - target: Aqui estão os passaportes.
          meaning: Here are the passports.
        - target: Já enviei o formulário.
          meaning: I’ve already sent the form.
    ask-deposit-return:
      intent: ask_deposit_return
      target: Quando me devolvem a caução?
      english: When do I get the deposit back?
      responses:
        - target: No fim, se estiver tudo em ordem.
          meaning: At the end, if everything is in order.
        - target: Fazemos a transferência dentro de uns dias.
          meaning: We’ll make the transfer within a few days.
  In the flat:
    ask-appliance-use:
      intent: ask_appliance_use
      target: Como funciona {item}?
      english: How does {item} work?
      slots: {item: appliance}
      responses:
        - target: Eu mostro, é fácil.
          meaning: I’ll show you; it’s easy.
        - target: As instruções estão na gaveta.
          meaning: The instructions are in the drawer.
    ask-rubbish-disposal:
      intent: ask_rubbish_disposal
      target: Onde se põe o lixo?
      english: Where does the rubbish go?
      responses:
        - target: No contentor, ao fundo da rua.
          meaning: In the big bin at the end of the street.
        - target: À porta, só à noite.
          meaning: Outside the door, only at night.
    need-heater:
      target: A casa está fria, tem um aquecedor?
      english: The flat is cold; do you have a heater?
      responses:
        - target: Há um no armário.
          meaning: There’s one in the cupboard.
        - target: Levo-lhe um hoje.
          meaning: I’ll bring you one today.
    ask-launderette:
      intent: ask_launderette
      target: Onde posso lavar a roupa?
      english: Where can I wash my clothes?
      responses:
        - target: A máquina está na marquise.
          meaning: The machine is on the enclosed balcony.
        - target: Há uma lavandaria automática na esquina.
          meaning: There’s a launderette on the corner.
    what-time-leaving:
      speakerRole: staff
      target: A que horas pensam sair?
      english: What time are you planning to leave?
      responses:
        - target: '{time}.'
          meaning: '{time}.'
          slots: {time: around_time=10:00}
        - target: Podemos ficar até mais tarde?
          meaning: Can we stay later?
    ask-leave-keys:
      intent: ask_leave_keys
      target: Onde deixo as chaves?
      english: Where do I leave the keys?
      responses:
        - target: Em cima da mesa, e puxe a porta.
          meaning: On the table, and pull the door shut.
        - target: Na caixa do correio.
          meaning: In the letterbox.
  Problems:
    report-power-cut:
      intent: report_power_cut
      target: Não há eletricidade.
      english: There’s no electricity.
      responses:
        - target: Veja se o quadro disparou.
          meaning: See if the fuse box has tripped.
        - target: Faltou a luz na rua toda.
          meaning: The power is off in the whole street.
    report-water-leak:
      intent: report_water_leak
      target: Há uma fuga de água.
      english: There’s a water leak.
      responses:
        - target: Feche a torneira de segurança.
          meaning: Turn off the stopcock.
        - target: Onde?
          meaning: Where?
          answers:
            - target: Na cozinha.
              english: In the kitchen.
            - target: Na casa de banho.
              english: In the bathroom.
            - target: No teto.
              english: In the ceiling.
    report-blocked-toilet:
      intent: report_blocked_toilet
      target: A sanita entupiu.
      english: The toilet is blocked.
      responses:
        - target: Vou chamar o canalizador.
          meaning: I’ll call the plumber.
        - target: Não puxe o autoclismo, vou já aí.
          meaning: Don’t flush; I’m coming over.
    report-gas-smell:
      intent: report_gas_smell
      target: Cheira a gás.
      english: I can smell gas.
      responses:
        - target: Feche o gás, abra as janelas e saia.
          meaning: Turn off the gas, open the windows and get out.
        - target: Não toque nos interruptores. Ligue da rua para o cento e doze.
          meaning: Don’t touch the switches. Call 112 from the street.
    gas-bottle-empty:
      target: Acho que a botija de gás acabou.
      english: I think the gas bottle has run out.
      responses:
        - target: Vou aí trocá-la.
          meaning: I’ll come and change it.
        - target: Pode ser só a pilha do esquentador.
          meaning: It may just be the water heater’s battery.
    report-locked-out:
      intent: report_locked_out
      target: Fechei a porta e a chave ficou lá dentro.
      english: I’ve locked myself out.
      responses:
        - target: Levo-lhe outra chave.
          meaning: I’ll bring you another key.
        - target: Ficou na fechadura?
          meaning: Is it in the lock?
          answers:
            - target: Sim.
              english: Yes.
            - target: Não.
              english: No.
            - target: Não tenho a certeza.
              english: I’m not sure.
  Hostels and campsites:
    how-many-nights:
      speakerRole: staff
      target: Quantas noites vai ficar?
      english: How many nights are you staying?
      responses:
        - target: '{nights}.'
          meaning: '{nights}.'
          slots: {nights: night_count}
        - target: Ainda não sei.
          meaning: I don’t know yet.
    ask-dorm-bed:
      intent: ask_dorm_bed
      target: Tem uma cama em camarata?
      english: Do you have a bed in a dorm?
      responses:
        - target: Tenho, vinte e cinco euros.
          meaning: I do, twenty-five euros.
        - target: Hoje só há quartos privados.
          meaning: There are only private rooms tonight.
    ask-female-dorm:
      intent: ask_female_dorm
      target: Há uma camarata só para mulheres?
      english: Is there a women-only dorm?
      responses:
        - target: Há, de seis camas.
          meaning: Yes, with six beds.
        - target: São todas mistas.
          meaning: They’re all mixed.
    ask-use-kitchen:
      intent: ask_use_kitchen
      target: Posso usar a cozinha?
      english: Can I use the kitchen?
      responses:
        - target: Pode, lave a loiça no fim.
          meaning: Yes, wash up afterwards.
        - target: Só o micro-ondas.
          meaning: Only the microwave.
    ask-camping-pitch:
      intent: ask_camping_pitch
      target: Tem lugar para uma tenda?
      english: Do you have a pitch for a tent?
      responses:
        - target: Monte onde houver espaço.
          meaning: Pitch it wherever there’s room.
        - target: Para quantas pessoas?
          meaning: For how many people?
          answers:
            - target: Para {people}.
              english: For {people}.
              slots: {people: person_count}
            - target: Sou só eu.
              english: It’s just me.
    ask-campervan-pitch:
      intent: ask_campervan_pitch
      target: Tem lugar para uma autocaravana, com eletricidade?
      english: Do you have a campervan pitch with electricity?
      responses:
        - target: Temos, a luz paga-se à parte.
          meaning: We do; electricity is extra.
        - target: O parque está cheio.
          meaning: The site is full.
    ask-showers:
      intent: ask_showers
      target: Onde são os chuveiros?
      english: Where are the showers?
      responses:
        - target: Ao lado das casas de banho.
          meaning: Next to the toilets.
        - target: Lá ao fundo, à esquerda.
          meaning: Down at the end, on the left.
    ask-barbecue-allowed:
      intent: ask_barbecue_allowed
      target: Podemos fazer um churrasco aqui?
      english: Can we have a barbecue here?
      responses:
        - target: Só na zona dos grelhadores.
          meaning: Only in the barbecue area.
        - target: Não, é proibido por causa do risco de incêndio.
          meaning: No, it’s forbidden because of the fire risk.
    ask-camper-service:
      intent: ask_camper_service
      target: Onde posso despejar a sanita da autocaravana e abastecer de água?
      english: Where can I empty the camper’s toilet and fill up with water?
      responses:
        - target: Na área de serviço, junto à entrada.
          meaning: At the service point, by the entrance.
        - target: Aqui não temos onde fazer isso.
          meaning: We have nowhere to do that here.
    ask-overnight-parking:
      intent: ask_overnight_parking
      target: Podemos passar aqui a noite na autocaravana?
      english: Can we stay here overnight in the camper?
      responses:
        - target: Podem, sim.
          meaning: Yes, you can.
        - target: Aqui é proibido, só no parque de campismo.
          meaning: It’s forbidden here; only at the campsite.
