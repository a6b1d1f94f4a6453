note: >-
  Bring your licence, passport and a credit card in the main driver’s name. Ask for the Via Verde toll device, since some motorways have no
  toll booths. “Gasóleo” is diesel and “gasolina” petrol. Photograph any damage before you drive off.
sections:
  At the desk:
    licence-and-card:
      speakerRole: staff
      target: A carta de condução e o cartão de crédito, por favor.
      english: Your driving licence and credit card, please.
      responses:
        - target: Aqui estão.
          meaning: Here they are.
        - target: Só tenho cartão de débito.
          meaning: I only have a debit card.
    collect-hire-car:
      intent: collect_hire_car
      target: Reservei um carro em nome de {name}.
      english: I’ve booked a car in the name of {name}.
      slots: {name: surname}
      responses:
        - target: Já está pronto.
          meaning: It’s ready.
        - target: Tem a confirmação?
          meaning: Do you have the confirmation?
          answers:
            - target: Sim, aqui está.
              english: Yes, here it is.
            - target: Está no telemóvel.
              english: It’s on my phone.
    hire-car:
      intent: hire_car
      target: Queria alugar um carro por {duration}.
      english: I’d like to hire a car for {duration}.
      slots: {duration: duration}
      responses:
        - target: Pequeno ou familiar?
          meaning: Small or family-sized?
          answers:
            - target: Pequeno.
              english: Small.
            - target: Familiar.
              english: Family-sized.
        - target: Não temos carros disponíveis.
          meaning: We have no cars available.
    ask-automatic-car:
      intent: ask_automatic_car
      target: Tem algum com caixa automática?
      english: Do you have an automatic?
      responses:
        - target: Tenho, mas é mais caro.
          meaning: I do, but it costs more.
        - target: Só com caixa manual.
          meaning: Only manuals.
    ask-hire-child-seat:
      intent: ask_hire_child_seat
      target: Preciso de uma cadeirinha para uma criança de {age}.
      english: I need a child seat for a child aged {age}.
      slots: {age: child_seat_age}
      responses:
        - target: Quanto pesa?
          meaning: How much does the child weigh?
          answers:
            - target: '{weight}.'
              english: '{weight}.'
              slots: {weight: body_weight}
            - target: Não tenho a certeza.
              english: I’m not sure.
        - target: Temos, paga-se ao dia.
          meaning: We have one; it’s charged by the day.
    ask-hand-controls:
      intent: ask_hand_controls
      target: Tem um carro adaptado, com comandos manuais para acelerar e travar?
      english: Do you have an adapted car with hand controls to accelerate and brake?
      responses:
        - target: Só com reserva antecipada.
          meaning: Only if booked ahead.
        - target: Vou ligar para outro balcão.
          meaning: I’ll ring another branch.
    present-driving-licence:
      intent: present_driving_licence
      target: Aqui está a minha carta de condução.
      english: Here’s my driving licence.
      responses:
        - target: Vou tirar uma fotocópia.
          meaning: I’ll make a photocopy.
        - target: Preciso também do passaporte.
          meaning: I need your passport too.
    add-second-driver:
      intent: add_second_driver
      target: Posso acrescentar um segundo condutor?
      english: Can I add a second driver?
      responses:
        - target: Pode, são oito euros por dia.
          meaning: Yes, it’s eight euros a day.
        - target: A pessoa tem de estar presente.
          meaning: The person has to be here.
  Insurance and tolls:
    want-full-cover:
      speakerRole: staff
      target: Quer a cobertura total, sem franquia?
      english: Do you want full cover, with no excess?
      responses:
        - target: Quanto custa por dia?
          meaning: How much is it a day?
        - target: Não, já tenho seguro.
          meaning: No, I already have insurance.
    ask-insurance-cover:
      intent: ask_insurance_cover
      target: O que é que o seguro cobre?
      english: What does the insurance cover?
      responses:
        - target: Colisão e roubo, com franquia.
          meaning: Collision and theft, with an excess.
        - target: Tudo, menos pneus e vidros.
          meaning: Everything except tyres and glass.
    ask-insurance-excess:
      intent: ask_insurance_excess
      target: De quanto é a franquia?
      english: How much is the excess?
      responses:
        - target: Mil e duzentos euros.
          meaning: One thousand two hundred euros.
        - target: Com este seguro, não há.
          meaning: With this insurance, there is none.
    decline-extra-insurance:
      intent: decline_extra_insurance
      target: Não quero nenhum seguro adicional.
      english: I don’t want any extra insurance.
      responses:
        - target: Então a caução é mais alta.
          meaning: Then the deposit is higher.
        - target: Muito bem, assine aqui.
          meaning: Very well, sign here.
    ask-hire-deposit:
      intent: ask_hire_deposit
      target: De quanto é a caução?
      english: How much is the deposit?
      responses:
        - target: Ficam retidos mil euros no cartão.
          meaning: A thousand euros is held on your card.
        - target: Só o valor do combustível.
          meaning: Only the cost of the fuel.
    toll-device:
      isWidgetEligible: true
      target: O carro tem Via Verde para as portagens?
      english: Does the car have a Via Verde toll device?
      responses:
        - target: Tem, as portagens são cobradas no cartão.
          meaning: Yes, the tolls are charged to your card.
        - target: É um extra, quer ativar?
          meaning: It’s an extra; do you want it activated?
          answers:
            - target: Sim, por favor.
              english: Yes, please.
            - target: Não, obrigado.
              feminineForm: Não, obrigada.
              english: No, thank you.
    ask-cross-border:
      intent: ask_cross_border
      target: Posso levar o carro para Espanha?
      english: Can I take the car to Spain?
      responses:
        - target: Pode, com uma taxa adicional.
          meaning: Yes, for an extra fee.
        - target: Não, o seguro só vale em Portugal.
          meaning: No, the insurance is only valid in Portugal.
  The car:
    ask-fuel-type:
      intent: ask_fuel_type
      target: Que combustível leva?
      english: What fuel does it take?
      responses:
        - target: Gasóleo.
          meaning: Diesel.
        - target: Gasolina noventa e cinco.
          meaning: Ninety-five petrol.
    ask-return-full:
      intent: ask_return_full
      target: Devolvo com o depósito cheio?
      english: Do I return it with a full tank?
      responses:
        - target: Sim, leva cheio e entrega cheio.
          meaning: Yes, you take it full and return it full.
        - target: Não, o combustível já está pago.
          meaning: No, the fuel is already paid for.
    note-existing-damage:
      intent: note_existing_damage
      target: Há aqui um risco. Tome nota, por favor.
      english: There’s a scratch here. Please note it down.
      responses:
        - target: Já está assinalado no contrato.
          meaning: It’s already marked on the agreement.
        - target: Vou acrescentar, tire uma fotografia.
          meaning: I’ll add it; take a photo.
    ask-breakdown-number:
      intent: ask_breakdown_number
      target: Para quem ligo se avariar?
      english: Who do I call if it breaks down?
      responses:
        - target: Para a assistência, o número está na chave.
          meaning: The breakdown service; the number is on the key.
        - target: Ligue primeiro para nós.
          meaning: Call us first.
  Returning:
    when-returning:
      speakerRole: staff
      target: Quando devolve o carro?
      english: When are you returning the car?
      responses:
        - target: '{day}, {time}.'
          meaning: '{day} {time}.'
          slots: {day: on_day=friday, time: at_time}
        - target: Posso devolver fora de horas?
          meaning: Can I return it out of hours?
    ask-where-return-car:
      intent: ask_where_return_car
      target: Onde devolvo o carro?
      english: Where do I return the car?
      responses:
        - target: Aqui mesmo, neste parque.
          meaning: Right here, in this car park.
        - target: No aeroporto, siga as placas.
          meaning: At the airport; follow the signs.
    dispute-car-damage:
      intent: dispute_car_damage
      target: Esse dano já lá estava.
      english: That damage was already there.
      responses:
        - target: Vou ver o registo da entrega.
          meaning: I’ll check the handover record.
        - target: Tem fotografias?
          meaning: Do you have photos?
          answers:
            - target: Tenho, com a data.
              english: Yes, with the date.
            - target: Não, mas avisei ao balcão.
              english: No, but I told the desk.
    deposit-release:
      target: Quando libertam a caução?
      english: When do you release the deposit?
      responses:
        - target: Hoje, mas o banco demora uns dias.
          meaning: Today, but the bank takes a few days.
        - target: Depois de cobradas as portagens.
          meaning: Once the tolls have been charged.
