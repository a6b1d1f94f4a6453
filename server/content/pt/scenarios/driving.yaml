note: >-
  Drive on the right. “Gasóleo” is diesel and “gasolina” petrol, so check before you fill up. Lanes marked with a green V are only for cars
  with a Via Verde device, and some motorways have only electronic tolls. If you break down, put on a reflective vest and set out the
  triangle.
sections:
  Fuel:
    which-pump:
      speakerRole: staff
      target: Qual é a bomba?
      english: Which pump?
      responses:
        - target: A número {number}.
          meaning: Number {number}.
          slots: {number: number}
        - target: É aquele carro ali.
          meaning: It’s that car over there.
    ask-petrol-station:
      intent: ask_petrol_station
      target: Onde é a bomba de gasolina mais próxima?
      english: Where’s the nearest petrol station?
      responses:
        - target: A seguir à rotunda.
          meaning: After the roundabout.
        - target: Só daqui a vinte quilómetros.
          meaning: Not for twenty kilometres.
    fill-up-petrol:
      intent: fill_up_petrol
      target: Ateste com gasolina, por favor.
      english: Fill it up with petrol, please.
      responses:
        - target: Noventa e cinco ou noventa e oito?
          meaning: Ninety-five or ninety-eight?
          answers:
            - target: Noventa e cinco.
              english: Ninety-five.
            - target: Noventa e oito.
              english: Ninety-eight.
        - target: Aqui é o cliente que abastece.
          meaning: It’s self-service here.
    buy-diesel:
      intent: buy_diesel
      target: Ateste com gasóleo, por favor.
      english: Fill it up with diesel, please.
      responses:
        - target: Simples ou aditivado?
          meaning: Regular or premium?
          answers:
            - target: Simples.
              english: Regular.
            - target: Aditivado.
              english: Premium.
        - target: Abra o depósito, por favor.
          meaning: Open the fuel cap, please.
    pump-prepayment:
      speakerRole: staff
      target: A bomba está em pré-pagamento.
      english: You have to pay before filling up.
      responses:
        - target: Então, {amount}, por favor.
          meaning: Then {amount}, please.
          slots: {amount: small_euro_amount=40}
        - target: Queria atestar, pode desbloquear?
          meaning: I’d like to fill up; can you unlock it?
    pay-for-pump:
      intent: pay_for_pump
      target: Bomba número {number}, por favor.
      english: Pump number {number}, please.
      slots: {number: number}
      responses:
        - target: São cinquenta e dois euros.
          meaning: That’s fifty-two euros.
        - target: Quer fatura?
          meaning: Do you want a tax invoice?
          answers:
            - target: Sim, por favor.
              english: Yes, please.
            - target: Só o talão.
              english: Just the till receipt.
    ask-ev-charger:
      intent: ask_ev_charger
      target: Onde posso carregar um carro elétrico?
      english: Where can I charge an electric car?
      responses:
        - target: Há um posto no supermercado.
          meaning: There’s a charger at the supermarket.
        - target: Só na área de serviço.
          meaning: Only at the motorway services.
  Roads and parking:
    ask-road-to:
      intent: ask_road_to
      target: É esta a estrada {city}?
      english: Is this the road {city}?
      slots: {city: road_destination}
      responses:
        - target: É, siga sempre em frente.
          meaning: Yes, keep straight on.
        - target: Não, volte para trás na rotunda.
          meaning: No, turn back at the roundabout.
    ask-toll-payment:
      intent: ask_toll_payment
      target: Como pago a portagem?
      english: How do I pay the toll?
      responses:
        - target: Tire o título e pague à saída.
          meaning: Take the ticket and pay at the exit.
        - target: Nesta estrada é só eletrónica.
          meaning: On this road it’s electronic only.
    wrong-toll-lane:
      target: Passei na Via Verde por engano. O que faço?
      english: I went through the Via Verde lane by mistake. What do I do?
      responses:
        - target: Explique na portagem de saída.
          meaning: Explain at the exit toll.
        - target: Contacte a empresa da autoestrada.
          meaning: Contact the motorway company.
    ask-park-here:
      intent: ask_park_here
      target: Posso estacionar aqui?
      english: Can I park here?
      responses:
        - target: Pode, mas paga parquímetro.
          meaning: Yes, but you pay at the meter.
        - target: Não, é só para residentes.
          meaning: No, it’s for residents only.
    ask-parking-payment:
      intent: ask_parking_payment
      target: Onde pago o estacionamento?
      english: Where do I pay for parking?
      responses:
        - target: Na máquina, antes de ir ao carro.
          meaning: At the machine, before going to your car.
        - target: A esta hora não se paga.
          meaning: It’s free at this hour.
    ask-disabled-parking:
      intent: ask_disabled_parking
      target: Há lugar de estacionamento para pessoas com deficiência?
      english: Is there a disabled parking space?
      responses:
        - target: Há, deixe o dístico à vista.
          meaning: Yes, leave your badge on display.
        - target: Só no parque subterrâneo.
          meaning: Only in the underground car park.
    ask-restricted-zone:
      intent: ask_restricted_zone
      target: Posso entrar de carro no centro?
      english: Am I allowed to drive into the centre?
      responses:
        - target: Pode, mas as ruas são muito estreitas.
          meaning: Yes, but the streets are very narrow.
        - target: Não, só com autorização.
          meaning: No, only with a permit.
    report-car-towed:
      intent: report_car_towed
      target: Acho que me rebocaram o carro.
      english: I think my car has been towed away.
      responses:
        - target: Ligue para a polícia municipal.
          meaning: Ring the municipal police.
        - target: Qual é a matrícula?
          meaning: What’s the registration?
          answers:
            - target: Vou escrever.
              english: I’ll write it down.
            - target: Está aqui na chave.
              english: It’s here on the key.
    ask-road-open:
      intent: ask_road_open
      target: A estrada está aberta?
      english: Is the road open?
      responses:
        - target: Está, pode passar.
          meaning: It is; you can get through.
        - target: Não, está cortada. Siga o desvio.
          meaning: No, it’s closed. Follow the diversion.
    ask-move-car:
      intent: ask_move_car
      target: Pode tirar o seu carro? Não consigo sair.
      english: Could you move your car? I can’t get out.
      responses:
        - target: Desculpe, tiro já.
          meaning: Sorry, I’ll move it right away.
        - target: O carro não é meu.
          meaning: It isn’t my car.
    ask-snow-chains:
      intent: ask_snow_chains
      target: Preciso de correntes de neve?
      english: Do I need snow chains?
      responses:
        - target: Para subir a serra, hoje precisa.
          meaning: To go up the mountain, today you do.
        - target: Não, a estrada está limpa.
          meaning: No, the road is clear.
  Breakdowns and accidents:
    where-is-vehicle:
      speakerRole: staff
      target: Onde está a viatura?
      english: Where’s the vehicle?
      responses:
        - target: Na estrada {city}.
          meaning: On the road {city}.
          slots: {city: road_destination}
        - target: Vou enviar a localização.
          meaning: I’ll send the location.
    report-breakdown:
      intent: report_breakdown
      target: O meu carro avariou.
      english: My car has broken down.
      responses:
        - target: Vou mandar um reboque.
          meaning: I’ll send a tow truck.
        - target: O motor pega?
          meaning: Does the engine start?
          answers:
            - target: Não pega.
              english: It won’t start.
            - target: Pega, mas vai abaixo.
              english: It starts, but stalls.
    report-flat-tyre:
      intent: report_flat_tyre
      target: Tenho um pneu furado.
      english: I have a flat tyre.
      responses:
        - target: Há uma oficina aqui perto.
          meaning: There’s a garage nearby.
        - target: Tem roda sobresselente?
          meaning: Do you have a spare wheel?
          answers:
            - target: Sim.
              english: Yes.
            - target: Não tenho.
              english: I don’t have one.
    report-flat-battery:
      intent: report_flat_battery
      target: O carro ficou sem bateria.
      english: The car battery is flat.
      responses:
        - target: Eu tenho cabos.
          meaning: I have jump leads.
        - target: Tem de chamar a assistência.
          meaning: You need to call the breakdown service.
    report-car-part-fault:
      intent: report_car_part_fault
      target: Há um problema com {part}.
      english: There’s a problem with {part}.
      slots: {part: car_part}
      responses:
        - target: Vou dar uma vista de olhos.
          meaning: I’ll take a look.
        - target: Só consigo ver isso amanhã.
          meaning: I can’t look at it until tomorrow.
    report-wrong-fuel:
      intent: report_wrong_fuel
      target: Pus o combustível errado.
      english: I’ve put in the wrong fuel.
      responses:
        - target: Não ligue o motor.
          meaning: Don’t start the engine.
        - target: É preciso esvaziar o depósito.
          meaning: The tank needs draining.
    report-minor-collision:
      intent: report_minor_collision
      target: Tive um acidente de carro. Não há feridos.
      english: I’ve had a car accident. Nobody is hurt.
      responses:
        - target: Vista o colete e ponha o triângulo.
          meaning: Put on the vest and set out the triangle.
        - target: Há outro carro envolvido?
          meaning: Is another car involved?
          answers:
            - target: Sim.
              english: Yes.
            - target: Não.
              english: No.
    accident-statement:
      speakerRole: staff
      target: Preenchemos a declaração amigável?
      english: Shall we fill in the accident statement?
      responses:
        - target: Sim, tenho uma no carro.
          meaning: Yes, I have one in the car.
        - target: Prefiro chamar a polícia.
          meaning: I’d rather call the police.
    ask-driver-details:
      intent: ask_driver_details
      target: Pode dar-me o seu nome e os dados do seguro?
      english: May I have your name and insurance details?
      responses:
        - target: Estão aqui, tire uma fotografia.
          meaning: They’re here; take a photo.
        - target: Vamos esperar pela polícia.
          meaning: Let’s wait for the police.
    report-keys-locked-in:
      intent: report_keys_locked_in
      target: Tranquei o carro com as chaves lá dentro.
      english: I’ve locked the keys in the car.
      responses:
        - target: Ligue para a assistência em viagem.
          meaning: Call roadside assistance.
        - target: Está alguma criança ou animal lá dentro?
          meaning: Is there a child or an animal inside?
          answers:
            - target: Sim, depressa!
              english: Yes, quickly!
            - target: Não, ninguém.
              english: No, nobody.
