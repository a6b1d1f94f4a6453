note: >-
  Start with “Desculpe” or “Faz favor”. Listen for “esquerda” (left), “direita” (right) and “sempre em frente” (straight on). Towns are
  hilly, so “suba” (go up) and “desça” (go down) matter as much as the distance.
sections:
  Asking the way:
    looking-for-somewhere:
      speakerRole: staff
      target: Anda à procura de alguma coisa?
      english: Are you looking for something?
      responses:
        - target: Quero ir {place}.
          meaning: I want to go {place}.
          slots: {place: to_place}
        - target: Não, obrigado, já me orientei.
          feminineForm: Não, obrigada, já me orientei.
          meaning: No, thank you, I’ve got my bearings.
    ask-nearest-place:
      intent: ask_nearest_place
      target: Onde fica {place}?
      english: Where is {place}?
      slots: {place: nearest_place}
      responses:
        - target: Na segunda rua à direita.
          meaning: In the second street on the right.
        - target: Aqui perto não há.
          meaning: There isn’t one near here.
    ask-way-to-place:
      intent: ask_way_to_place
      target: Como vou {place}?
      english: How do I get {place}?
      slots: {place: to_place=railway_station}
      responses:
        - target: Desça esta rua e vire à esquerda.
          meaning: Go down this street and turn left.
        - target: Vai a pé ou de carro?
          meaning: Are you walking or driving?
          answers:
            - target: A pé.
              english: Walking.
            - target: De carro.
              english: Driving.
    ask-way-to-address:
      intent: ask_way_to_address
      target: Procuro {address}.
      english: I’m looking for {address}.
      slots: {address: address}
      responses:
        - target: Fica na rua paralela a esta.
          meaning: It’s in the street parallel to this one.
        - target: Não conheço, pergunte no café.
          meaning: I don’t know it; ask in the café.
    state-lost:
      intent: state_lost
      target: Perdi-me.
      english: I’m lost.
      responses:
        - target: Para onde queria ir?
          meaning: Where did you want to go?
          answers:
            - target: '{place}.'
              english: '{place}.'
              slots: {place: to_place}
            - target: Vou mostrar no mapa.
              english: I’ll show you on the map.
        - target: Calma, eu ajudo.
          meaning: Don’t worry, I’ll help.
    ask-show-on-map:
      intent: ask_show_on_map
      target: Mostra-me no mapa, por favor?
      english: Can you show me on the map?
      responses:
        - target: Estamos aqui, e tem de ir para aqui.
          meaning: We’re here, and you need to go here.
        - target: Sem óculos não vejo, eu explico.
          meaning: I can’t see without glasses; I’ll explain.
    ask-point-way:
      intent: ask_point_way
      target: Pode apontar a direção?
      english: Could you point the way?
      responses:
        - target: É por ali.
          meaning: It’s that way.
        - target: É para o lado contrário.
          meaning: It’s the opposite way.
    ask-guide-there:
      intent: ask_guide_there
      target: Pode acompanhar-me até lá?
      english: Could you guide me there?
      responses:
        - target: Venha, fica-me a caminho.
          meaning: Come along; it’s on my way.
        - target: Desculpe, estou com pressa.
          meaning: Sorry, I’m in a hurry.
    ask-where-embassy:
      intent: ask_where_embassy
      target: Onde fica a embaixada ou o consulado do meu país?
      english: Where is my country’s embassy or consulate?
      responses:
        - target: Vou procurar-lhe a morada.
          meaning: I’ll look up the address for you.
        - target: Não sei, pergunte no posto de turismo.
          meaning: I don’t know; ask at the tourist office.
  How far:
    ask-is-far:
      intent: ask_is_far
      target: É longe?
      english: Is it far?
      responses:
        - target: Não, é já ali.
          meaning: No, it’s just over there.
        - target: Ainda é um bom bocado.
          meaning: It’s a fair way.
    ask-walkable:
      intent: ask_walkable
      target: Posso ir a pé?
      english: Can I walk there?
      responses:
        - target: Pode, é sempre a descer.
          meaning: Yes, it’s downhill all the way.
        - target: É melhor apanhar o autocarro.
          meaning: Better take the bus.
    ask-walking-minutes:
      intent: ask_walking_minutes
      target: Quantos minutos são a pé?
      english: How many minutes on foot?
      responses:
        - target: Uns dez.
          meaning: About ten.
        - target: Meia hora, pelo menos.
          meaning: Half an hour at least.
    is-it-steep:
      target: Sobe-se muito?
      english: Is it a steep climb?
      responses:
        - target: Sobe-se bastante.
          meaning: It’s quite a climb.
        - target: Não, é tudo plano.
          meaning: No, it’s all flat.
    ask-way-without-steps:
      intent: ask_way_without_steps
      target: Há um caminho sem escadas?
      english: Is there a way without steps?
      responses:
        - target: Há, dando a volta pela avenida.
          meaning: Yes, going round by the avenue.
        - target: Não, só de carro.
          meaning: No, only by car.
  Checking:
    go-straight-to-square:
      speakerRole: staff
      target: Siga sempre em frente até ao largo.
      english: Go straight on as far as the square.
      responses:
        - target: E depois?
          meaning: And then?
        - target: Percebi, obrigado.
          feminineForm: Percebi, obrigada.
          meaning: I understand, thank you.
    cross-and-go-up:
      speakerRole: staff
      target: Atravesse na passadeira e suba as escadas.
      english: Cross at the zebra crossing and go up the steps.
      responses:
        - target: Aquelas ali?
          meaning: Those over there?
        - target: Pode repetir mais devagar?
          meaning: Could you repeat that more slowly?
    turn-at-lights:
      speakerRole: staff
      target: No semáforo, vire à direita.
      english: At the lights, turn right.
      responses:
        - target: No primeiro semáforo?
          meaning: At the first lights?
        - target: À direita, está bem.
          meaning: To the right, OK.
    confirm-direction:
      intent: confirm_direction
      target: Vou bem por aqui?
      english: Is this the right way?
      responses:
        - target: Vai, continue.
          meaning: Yes, carry on.
        - target: Não, já passou.
          meaning: No, you’ve gone past it.
    confirm-left:
      intent: confirm_left
      target: Viro à esquerda?
      english: Do I turn left?
      responses:
        - target: Sim, à esquerda.
          meaning: Yes, left.
        - target: Não, à direita.
          meaning: No, right.
    confirm-right:
      intent: confirm_right
      target: Viro à direita?
      english: Do I turn right?
      responses:
        - target: Sim, a seguir à igreja.
          meaning: Yes, after the church.
        - target: Não, à esquerda.
          meaning: No, left.
    confirm-straight:
      intent: confirm_straight
      target: Sempre em frente?
      english: Straight on?
      responses:
        - target: Sempre, não tem que enganar.
          meaning: All the way; you can’t miss it.
        - target: Só até ao cruzamento.
          meaning: Only as far as the crossroads.
    ask-street-name:
      intent: ask_street_name
      target: Como se chama esta rua?
      english: What street is this?
      responses:
        - target: É a Rua Direita.
          meaning: It’s Rua Direita.
        - target: A placa está na esquina.
          meaning: The sign is on the corner.
    ask-entrance:
      intent: ask_entrance
      target: Onde é a entrada?
      english: Where’s the entrance?
      responses:
        - target: Do outro lado do edifício.
          meaning: On the other side of the building.
        - target: É aquele portão.
          meaning: It’s that gate.
    ask-exit:
      intent: ask_exit
      target: Onde é a saída?
      english: Where’s the exit?
      responses:
        - target: Ao fundo do corredor.
          meaning: At the end of the corridor.
        - target: É por onde entrou.
          meaning: It’s the way you came in.
