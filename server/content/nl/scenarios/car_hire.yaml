note: >-
  Bring your driving licence, your passport and a credit card in the driver’s name. Ask for an automatic when you book. Photograph the car
  before you leave, and say if you will cross a border.
sections:
  Collecting:
    licence-and-card:
      speakerRole: staff
      target: Mag ik uw rijbewijs en creditcard?
      english: May I have your driving licence and credit card?
      responses:
        - target: Ja, alstublieft.
          meaning: Yes, here you are.
        - countryCodes: [NL]
          target: Ik heb alleen een bankpas.
          meaning: I only have a debit card.
        - countryCodes: [BE]
          target: Ik heb alleen een bankkaart.
          meaning: I only have a debit card.
    collect-hire-car:
      intent: collect_hire_car
      target: Ik heb een auto gereserveerd op naam van {name}.
      english: I’ve booked a car in the name of {name}.
      slots: {name: surname}
      responses:
        - target: Hij staat voor u klaar.
          meaning: It’s ready for you.
        - target: Heeft u het reserveringsnummer?
          meaning: Do you have the booking number?
          answers:
            - target: Ja, op mijn telefoon.
              english: Yes, on my phone.
            - target: Nee, niet bij me.
              english: No, not with me.
    hire-car:
      intent: hire_car
      target: Ik wil graag een auto huren voor {duration}.
      english: I’d like to hire a car for {duration}.
      slots: {duration: duration=three_days}
      responses:
        - target: Een kleine of een grote?
          meaning: A small one or a large one?
          answers:
            - target: Een kleine, graag.
              english: A small one, please.
            - target: Een grote, graag.
              english: A large one, please.
        - target: We hebben niets meer beschikbaar.
          meaning: We have nothing left.
    ask-automatic-car:
      intent: ask_automatic_car
      target: Heeft u een automaat?
      english: Do you have an automatic?
      responses:
        - target: Ja, tegen een toeslag.
          meaning: Yes, for an extra charge.
        - target: Alleen nog handgeschakelde auto’s.
          meaning: We only have manuals left.
    ask-hire-child-seat:
      intent: ask_hire_child_seat
      target: Ik heb een autostoeltje nodig voor een kind van {age} jaar.
      english: I need a child seat for a child aged {age}.
      slots: {age: child_seat_age=2}
      responses:
        - target: Hoeveel weegt uw kind?
          meaning: How much does your child weigh?
          answers:
            - target: '{weight}.'
              english: '{weight}.'
              slots: {weight: child_seat_weight}
            - target: Dat weet ik niet.
              english: I don’t know.
        - target: Die zijn allemaal verhuurd.
          meaning: They’re all hired out.
    ask-hand-controls:
      intent: ask_hand_controls
      target: Heeft u een auto met handbediening voor gas en rem?
      english: Do you have a car with hand controls?
      responses:
        - target: Die moet u vooraf aanvragen.
          meaning: You have to request one in advance.
        - target: Nee, helaas niet.
          meaning: No, I’m afraid not.
    present-driving-licence:
      intent: present_driving_licence
      target: Hier is mijn rijbewijs.
      english: Here’s my driving licence.
      responses:
        - target: Dank u, dat is in orde.
          meaning: Thank you, that’s fine.
        - target: Heeft u ook een internationaal rijbewijs?
          meaning: Do you have an international permit too?
          answers:
            - target: Ja, alstublieft.
              english: Yes, here you are.
            - target: Nee.
              english: No.
    add-second-driver:
      intent: add_second_driver
      target: Kan ik een tweede bestuurder toevoegen?
      english: Can I add a second driver?
      responses:
        - target: Ja, voor tien euro per dag.
          meaning: Yes, for ten euros a day.
        - target: Die moet dan zelf het rijbewijs laten zien.
          meaning: They’ll have to show their licence in person.
  Insurance:
    want-extra-cover:
      speakerRole: staff
      target: Wilt u het eigen risico afkopen?
      english: Would you like to buy an excess waiver?
      responses:
        - target: Wat kost dat per dag?
          meaning: How much is that per day?
        - target: Nee, dank u.
          meaning: No, thank you.
    ask-insurance-cover:
      intent: ask_insurance_cover
      target: Wat dekt de verzekering?
      english: What does the insurance cover?
      responses:
        - target: Schade en diefstal, met een eigen risico.
          meaning: Damage and theft, with an excess.
        - target: Banden en ruiten vallen er niet onder.
          meaning: Tyres and windows aren’t covered.
    ask-insurance-excess:
      intent: ask_insurance_excess
      target: Hoe hoog is het eigen risico?
      english: How much is the excess?
      responses:
        - target: Duizend euro.
          meaning: A thousand euros.
        - target: Met dit pakket heeft u geen eigen risico.
          meaning: With this package there’s no excess.
    decline-extra-insurance:
      intent: decline_extra_insurance
      target: Ik wil geen extra verzekering.
      english: I don’t want any extra insurance.
      responses:
        - target: Dan is de borg wel hoger.
          meaning: The deposit will be higher, then.
        - target: Prima, tekent u dan hier.
          meaning: Fine, sign here then.
    ask-hire-deposit:
      intent: ask_hire_deposit
      target: Hoe hoog is de borg?
      english: How much is the deposit?
      responses:
        - target: Vijfhonderd euro.
          meaning: Five hundred euros.
        - target: Het bedrag staat in het contract.
          meaning: The amount is in the contract.
    ask-cross-border:
      intent: ask_cross_border
      target: Mag ik ermee de grens over?
      english: Can I drive it across the border?
      responses:
        - target: Naar welk land?
          meaning: To which country?
          answers:
            - target: Naar {country}.
              english: To {country}.
              slots: {country: driving_country}
            - target: Dat weet ik nog niet.
              english: I don’t know yet.
        - target: Alleen tegen een toeslag.
          meaning: Only for an extra charge.
  The car:
    ask-fuel-type:
      intent: ask_fuel_type
      target: Welke brandstof moet erin?
      english: What fuel does it take?
      responses:
        - target: Benzine.
          meaning: Petrol.
        - target: Diesel.
          meaning: Diesel.
        - target: Hij is elektrisch.
          meaning: It’s electric.
    charging-card:
      target: Zit er een laadpas bij?
      english: Does it come with a charging card?
      responses:
        - target: Ja, aan de sleutel.
          meaning: Yes, it’s on the key ring.
        - target: Nee, u betaalt zelf bij de laadpaal.
          meaning: No, you pay at the charger yourself.
    parking-disc:
      target: Ligt er een parkeerschijf in de auto?
      english: Is there a parking disc in the car?
      responses:
        - target: Ja, in het dashboardkastje.
          meaning: Yes, in the glovebox.
        - target: Nee, die koopt u bij een tankstation.
          meaning: No, you can buy one at a petrol station.
    ask-return-full:
      intent: ask_return_full
      target: Moet ik hem met een volle tank terugbrengen?
      english: Do I return it with a full tank?
      responses:
        - target: Ja, anders rekenen we extra kosten.
          meaning: Yes, or we charge extra.
        - target: Nee, de brandstof is al betaald.
          meaning: No, the fuel’s already paid for.
    note-existing-damage:
      intent: note_existing_damage
      target: Hier zit een kras. Wilt u dat noteren?
      english: There’s a scratch here. Would you note it down?
      responses:
        - target: Ik zet het op het formulier.
          meaning: I’ll put it on the form.
        - target: Die staat er al op.
          meaning: It’s already on there.
    ask-breakdown-number:
      intent: ask_breakdown_number
      target: Wie bel ik bij pech?
      english: Who do I call if it breaks down?
      responses:
        - target: Het nummer staat op het contract.
          meaning: The number’s on the contract.
        - target: Bel ons, dag en nacht.
          meaning: Ring us, day or night.
  Returning:
    when-return-car:
      speakerRole: staff
      target: Wanneer brengt u de auto terug?
      english: When are you bringing the car back?
      responses:
        - target: '{day} om {time}.'
          meaning: '{day} at {time}.'
          slots: {day: on_day=friday, time: time}
        - target: Kan het ook na sluitingstijd?
          meaning: Can I bring it back after closing time?
    ask-where-return-car:
      intent: ask_where_return_car
      target: Waar lever ik de auto in?
      english: Where do I return the car?
      responses:
        - target: Hier, op dezelfde plek.
          meaning: Here, in the same place.
        - target: In de parkeergarage, volg de borden.
          meaning: In the car park, follow the signs.
    dispute-car-damage:
      intent: dispute_car_damage
      target: Die schade zat er al.
      english: That damage was already there.
      responses:
        - target: Heeft u daar foto’s van?
          meaning: Do you have photos of it?
          answers:
            - target: Ja, op mijn telefoon.
              english: Yes, on my phone.
            - target: Nee.
              english: No.
        - target: U heeft gelijk, het staat genoteerd.
          meaning: You’re right, it’s on record.
