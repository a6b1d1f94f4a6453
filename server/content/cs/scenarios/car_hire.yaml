note: >-
  Bring your licence, passport and a credit card in the driver’s name. Ask whether the car has the electronic motorway vignette, and say if
  you mean to cross a border. Photograph every scratch before you leave; winter tyres are required in wintry conditions from November to
  March.
sections:
  At the desk:
    licence-and-card:
      speakerRole: staff
      target: Řidičský průkaz a kreditní kartu, prosím.
      english: Your driving licence and credit card, please.
      responses:
        - target: Tady jsou.
          meaning: Here they are.
        - target: Mám jen debetní kartu.
          meaning: I only have a debit card.
    collect-hire-car:
      intent: collect_hire_car
      target: Mám rezervované auto na jméno {name}.
      english: I’ve booked a car in the name of {name}.
      slots: {name: surname}
      responses:
        - target: Ano, je připravené.
          meaning: Yes, it’s ready.
        - target: Ještě ho myjí, bude za čtvrt hodiny.
          meaning: It’s still being washed. It’ll be a quarter of an hour.
    hire-car:
      intent: hire_car
      target: Chci si půjčit auto {period}.
      english: I’d like to hire a car {period}.
      slots: {period: for_period=three_days}
      responses:
        - target: Jak velké?
          meaning: What size?
          answers:
            - target: Co nejmenší.
              english: As small as possible.
            - target: '{people}.'
              english: '{people}.'
              slots: {people: for_people=4}
        - target: Dnes už žádné volné nemáme.
          meaning: We have none left today.
    ask-automatic-car:
      intent: ask_automatic_car
      target: Máte auto s automatem?
      english: Do you have an automatic?
      responses:
        - target: Ano, za příplatek.
          meaning: Yes, for an extra charge.
        - target: Zbyly jen manuály.
          meaning: There are only manuals left.
    ask-hire-child-seat:
      intent: ask_hire_child_seat
      target: Potřebuji autosedačku {child}.
      english: I need a child seat {child}.
      slots: {child: for_child=2}
      responses:
        - target: Hned ji přinesu, upevníte si ji sami.
          meaning: I’ll fetch it now. You fit it yourself.
        - target: Tuhle velikost teď nemáme.
          meaning: We don’t have that size at the moment.
    ask-hand-controls:
      intent: ask_hand_controls
      target: Máte auto s ručním ovládáním?
      english: Do you have a car with hand controls?
      responses:
        - target: Jen na objednávku předem.
          meaning: Only if ordered in advance.
        - target: To bohužel nenabízíme.
          meaning: I’m afraid we don’t offer that.
    present-driving-licence:
      intent: present_driving_licence
      target: Tady je můj řidičský průkaz.
      english: Here’s my driving licence.
      responses:
        - target: Děkuji, okopíruji si ho.
          meaning: Thank you, I’ll copy it.
        - target: Máte i mezinárodní?
          meaning: Do you have an international one too?
          answers:
            - target: Ano, tady.
              english: Yes, here.
            - target: Ne, nemám.
              english: No, I don’t.
    add-second-driver:
      intent: add_second_driver
      target: Můžu přidat druhého řidiče?
      english: Can I add a second driver?
      responses:
        - target: Ano, za dvě stě korun na den.
          meaning: Yes, for two hundred crowns a day.
        - target: Musí přijít osobně s řidičákem.
          meaning: They have to come in person with their licence.
  Insurance:
    want-full-cover:
      speakerRole: staff
      target: Chcete plné pojištění?
      english: Would you like full cover?
      responses:
        - target: Kolik stojí na den?
          meaning: How much is it per day?
        - target: Ne, mám vlastní.
          meaning: No, I have my own.
    ask-insurance-cover:
      intent: ask_insurance_cover
      target: Co všechno pojištění kryje?
      english: What does the insurance cover?
      responses:
        - target: Havárii a krádež, se spoluúčastí.
          meaning: Collision and theft, with an excess.
        - target: Všechno kromě pneumatik a skel.
          meaning: Everything except tyres and glass.
    ask-insurance-excess:
      intent: ask_insurance_excess
      target: Jak vysoká je spoluúčast?
      english: How much is the excess?
      responses:
        - target: Dvacet tisíc korun.
          meaning: Twenty thousand crowns.
        - target: S plným pojištěním žádná.
          meaning: There’s none with full cover.
    decline-extra-insurance:
      intent: decline_extra_insurance
      target: Žádné připojištění nechci.
      english: I don’t want any extra insurance.
      responses:
        - target: Dobře, podepište to tady.
          meaning: All right, sign here.
        - target: Pak bude vyšší kauce.
          meaning: Then the deposit will be higher.
    ask-hire-deposit:
      intent: ask_hire_deposit
      target: Jak vysoká je kauce?
      english: How much is the deposit?
      responses:
        - target: Zablokujeme na kartě patnáct tisíc.
          meaning: We’ll hold fifteen thousand on your card.
        - target: S tímhle pojištěním se neplatí.
          meaning: There isn’t one with this insurance.
    ask-cross-border:
      intent: ask_cross_border
      target: Můžu s ním jet do zahraničí?
      english: Can I drive it across the border?
      responses:
        - target: Ano, ale musím to napsat do smlouvy.
          meaning: Yes, but I have to put it in the contract.
        - target: Ne, jen po Česku.
          meaning: No, only within Czechia.
  The car:
    ask-fuel-type:
      intent: ask_fuel_type
      target: Co se do něj tankuje?
      english: What fuel does it take?
      responses:
        - target: Benzin, natural devadesát pět.
          meaning: Petrol, ninety-five unleaded.
        - target: Nafta.
          meaning: Diesel.
    vignette-included:
      target: Je dálniční známka v ceně?
      english: Is the motorway vignette included?
      responses:
        - target: Ano, česká.
          meaning: Yes, the Czech one.
        - target: Ne, kupte si ji přes internet.
          meaning: No, buy it online.
    winter-tyres:
      target: Má zimní pneumatiky?
      english: Does it have winter tyres?
      responses:
        - target: Ano, v zimě vždycky.
          meaning: Yes, always in winter.
        - target: Ne, teď má letní.
          meaning: No, it has summer ones now.
    note-existing-damage:
      intent: note_existing_damage
      target: Tady je škrábanec. Zapište to, prosím.
      english: There’s a scratch here. Please note it down.
      responses:
        - target: Doplním to do protokolu.
          meaning: I’ll add it to the report.
        - target: Ten už tam máme.
          meaning: We already have that one down.
    ask-breakdown-number:
      intent: ask_breakdown_number
      target: Komu mám volat při poruše?
      english: Who do I call if it breaks down?
      responses:
        - target: Asistenční službě, číslo je ve smlouvě.
          meaning: The breakdown service. The number is in the contract.
        - target: Volejte přímo nám.
          meaning: Call us directly.
  Returning:
    when-returning:
      speakerRole: staff
      target: Kdy auto vrátíte?
      english: When will you return the car?
      responses:
        - target: '{day} {time}.'
          meaning: '{day} {time}.'
          slots: {day: on_day=friday, time: at_time=10:00}
        - target: Můžu ho vrátit i v noci?
          meaning: Can I return it at night?
    ask-return-full:
      intent: ask_return_full
      target: Mám ho vrátit s plnou nádrží?
      english: Do I return it with a full tank?
      responses:
        - target: Ano, jinak účtujeme poplatek.
          meaning: Yes, or we charge a fee.
        - target: Stačí tolik, kolik je v ní teď.
          meaning: The same level as now is enough.
    ask-where-return-car:
      intent: ask_where_return_car
      target: Kde mám auto vrátit?
      english: Where do I return the car?
      responses:
        - target: Tady, klíče hoďte do schránky.
          meaning: Here. Drop the keys in the box.
        - target: V parkovacím domě, jeďte podle značek.
          meaning: In the multi-storey car park. Follow the signs.
    dispute-car-damage:
      intent: dispute_car_damage
      target: To poškození už tam bylo.
      english: That damage was already there.
      responses:
        - target: Máte fotky z převzetí?
          meaning: Do you have photos from when you collected it?
          answers:
            - target: Ano, tady.
              english: Yes, here.
            - target: Ne, nemám.
              english: No, I don’t.
        - target: Podívám se do protokolu.
          meaning: I’ll check the report.
