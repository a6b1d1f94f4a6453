note: >-
  Drive on the right with headlights on all day, and with no alcohol at all. Most motorways need an electronic vignette, bought beforehand
  from the state’s own site or at a petrol station. “Natural” is unleaded petrol and “nafta” is diesel; fill up yourself, then pay inside.
  Blue parking lines are for residents.
sections:
  Fuel and charging:
    which-pump:
      speakerRole: staff
      target: Který stojan?
      english: Which pump?
      responses:
        - target: Číslo {number}.
          meaning: Number {number}.
          slots: {number: number}
        - target: Je to tamto auto.
          meaning: It’s that car over there.
    ask-petrol-station:
      intent: ask_petrol_station
      target: Kde je nejbližší benzinka?
      english: Where’s the nearest petrol station?
      responses:
        - target: Na výjezdu z města.
          meaning: On the way out of town.
        - target: Až za deset kilometrů.
          meaning: Not for ten kilometres.
    fill-up-petrol:
      intent: fill_up_petrol
      target: Plnou nádrž benzinu, prosím.
      english: Fill it up with petrol, please.
      responses:
        - target: Natural devadesát pět?
          meaning: Ninety-five unleaded?
          answers:
            - target: Ano, prosím.
              english: Yes, please.
            - target: Ne, ten prémiový.
              english: No, the premium one.
        - target: Tady je samoobsluha.
          meaning: It’s self-service here.
    buy-diesel:
      intent: buy_diesel
      target: Plnou nádrž nafty, prosím.
      english: Fill it up with diesel, please.
      responses:
        - target: Obyčejnou, nebo prémiovou?
          meaning: Ordinary or premium?
          answers:
            - target: Obyčejnou.
              english: Ordinary.
            - target: Prémiovou.
              english: Premium.
        - target: Nafta je u vedlejšího stojanu.
          meaning: Diesel is at the next pump.
    pay-for-pump:
      intent: pay_for_pump
      target: Stojan číslo {number}, prosím.
      english: Pump number {number}, please.
      slots: {number: number}
      responses:
        - target: Tisíc dvě stě korun.
          meaning: One thousand two hundred crowns.
        - target: Kartou, nebo hotově?
          meaning: Card or cash?
          answers:
            - target: Kartou.
              english: By card.
            - target: Hotově.
              english: In cash.
    ask-ev-charger:
      intent: ask_ev_charger
      target: Kde můžu nabít elektromobil?
      english: Where can I charge an electric car?
      responses:
        - target: Nabíječka je u supermarketu.
          meaning: There’s a charger by the supermarket.
        - target: Tady nikde, až u dálnice.
          meaning: Nowhere here. Not until the motorway.
  On the road:
    ask-road-to:
      intent: ask_road_to
      target: Je tohle silnice {destination}?
      english: Is this the road {destination}?
      slots: {destination: to_city}
      responses:
        - target: Ano, jeďte pořád rovně.
          meaning: Yes, keep straight on.
        - target: Ne, musíte se otočit.
          meaning: No, you have to turn round.
    ask-toll-payment:
      intent: ask_toll_payment
      target: Jak se platí za dálnici?
      english: How do I pay the motorway toll?
      responses:
        - target: Potřebujete elektronickou dálniční známku.
          meaning: You need an electronic motorway vignette.
        - target: Tenhle úsek je bez poplatku.
          meaning: This stretch is free.
    buy-vignette:
      answerInput: price
      target: Prosím dálniční známku na deset dní.
      english: A ten-day motorway vignette, please.
      responses:
        - target: Napište mi poznávací značku a zemi.
          meaning: Write down the number plate and country for me.
        - target: My je neprodáváme, kupte ji přes internet.
          meaning: We don’t sell them. Buy it online.
    ask-restricted-zone:
      intent: ask_restricted_zone
      target: Smím vjet autem do centra?
      english: Am I allowed to drive into the centre?
      responses:
        - target: Ano, ale těžko zaparkujete.
          meaning: Yes, but it’s hard to park.
        - target: Jen s povolením.
          meaning: Only with a permit.
    roadside-check:
      speakerRole: staff
      target: Silniční kontrola. Řidičský průkaz a doklady od vozidla, prosím.
      english: Roadside check. Your driving licence and vehicle documents, please.
      responses:
        - target: Tady jsou.
          meaning: Here they are.
        - target: Auto je z půjčovny, tady je smlouva.
          meaning: It’s a hire car. Here’s the contract.
    breath-test:
      speakerRole: staff
      target: Dýchněte si, prosím.
      english: Take a breath test, please.
      responses:
        - target: Dobře.
          meaning: All right.
        - target: Ukážete mi jak?
          meaning: Could you show me how?
    ask-road-open:
      intent: ask_road_open
      target: Je ta silnice průjezdná?
      english: Is the road open?
      responses:
        - target: Ano, projedete.
          meaning: Yes, you’ll get through.
        - target: Ne, musíte po objížďce.
          meaning: No, you have to take the diversion.
    ask-snow-chains:
      intent: ask_snow_chains
      target: Potřebuji sněhové řetězy?
      english: Do I need snow chains?
      responses:
        - target: Nahoře ano.
          meaning: Higher up, yes.
        - target: Stačí zimní pneumatiky.
          meaning: Winter tyres are enough.
  Parking:
    ask-park-here:
      intent: ask_park_here
      target: Můžu tady zaparkovat?
      english: Can I park here?
      responses:
        - target: Ano, ale platí se.
          meaning: Yes, but you have to pay.
        - target: Ne, modrá zóna je pro rezidenty.
          meaning: No, the blue zone is for residents.
    ask-parking-payment:
      intent: ask_parking_payment
      target: Kde se platí parkovné?
      english: Where do I pay for parking?
      responses:
        - target: V automatu, zadejte poznávací značku.
          meaning: At the machine. Enter your number plate.
        - target: Až při výjezdu.
          meaning: When you leave.
    ask-disabled-parking:
      intent: ask_disabled_parking
      target: Je tu parkovací místo pro invalidy?
      english: Is there a disabled parking space?
      responses:
        - target: Ano, hned u vchodu.
          meaning: Yes, right by the entrance.
        - target: Ano, ale je obsazené.
          meaning: Yes, but it’s taken.
    report-car-towed:
      intent: report_car_towed
      target: Myslím, že mi odtáhli auto.
      english: I think my car has been towed away.
      responses:
        - target: Zavolejte městskou policii.
          meaning: Ring the municipal police.
        - target: Jakou má poznávací značku?
          meaning: What’s its number plate?
          answers:
            - target: Napíšu vám to.
              english: I’ll write it down for you.
            - target: Je na klíčích.
              english: It’s on the keys.
    wheel-clamped:
      target: Mám na autě botičku.
      english: My car has been clamped.
      responses:
        - target: Zavolejte na číslo na lístku za stěračem.
          meaning: Ring the number on the slip under the wiper.
        - target: Strážníci ji přijedou sundat.
          meaning: The municipal officers will come and remove it.
    ask-move-car:
      intent: ask_move_car
      target: Můžete přeparkovat? Nemůžu vyjet.
      english: Could you move your car? I can’t get out.
      responses:
        - target: Promiňte, hned odjedu.
          meaning: Sorry, I’ll move right away.
        - target: To není moje auto.
          meaning: That isn’t my car.
  Breakdowns and accidents:
    is-car-driveable:
      speakerRole: staff
      target: Je auto pojízdné?
      english: Can the car be driven?
      responses:
        - target: Ano, ale jen pomalu.
          meaning: Yes, but only slowly.
        - target: Ne, potřebuji odtah.
          meaning: No, I need a tow.
    report-breakdown:
      intent: report_breakdown
      target: Porouchalo se mi auto.
      english: My car has broken down.
      responses:
        - target: Kde stojíte?
          meaning: Where have you stopped?
          answers:
            - target: Na dálnici směrem {destination}.
              english: On the motorway {destination}.
              slots: {destination: to_city=brno}
            - target: Pošlu vám polohu.
              english: I’ll send you my location.
        - target: Vezměte si vestu a čekejte mimo silnici.
          meaning: Put on your reflective vest and wait off the road.
    report-flat-tyre:
      intent: report_flat_tyre
      target: Mám píchlou pneumatiku.
      english: I have a flat tyre.
      responses:
        - target: Máte rezervu?
          meaning: Do you have a spare?
          answers:
            - target: Ano, v kufru.
              english: Yes, in the boot.
            - target: Ne, nemám.
              english: No, I don’t.
        - target: Pneuservis je kousek odsud.
          meaning: There’s a tyre shop close by.
    report-flat-battery:
      intent: report_flat_battery
      target: Vybila se mi autobaterie.
      english: The car battery is flat.
      responses:
        - target: Mám startovací kabely.
          meaning: I have jump leads.
        - target: Zavolejte asistenční službu.
          meaning: Call the breakdown service.
    report-car-part-fault:
      intent: report_car_part_fault
      target: Mám problém {part}.
      english: I have a problem {part}.
      slots: {part: with_car_part}
      responses:
        - target: Mechanik se na to podívá.
          meaning: The mechanic will look at it.
        - target: S tím dál nejezděte.
          meaning: Don’t drive any further like that.
    report-wrong-fuel:
      intent: report_wrong_fuel
      target: Natankoval jsem špatné palivo.
      feminineForm: Natankovala jsem špatné palivo.
      english: I’ve put in the wrong fuel.
      responses:
        - target: Hlavně nestartujte.
          meaning: Whatever you do, don’t start the engine.
        - target: Nádrž se musí vypustit.
          meaning: The tank has to be drained.
    report-minor-collision:
      intent: report_minor_collision
      target: Měl jsem autonehodu. Nikdo není zraněný.
      feminineForm: Měla jsem autonehodu. Nikdo není zraněný.
      english: I’ve had a car accident. Nobody is hurt.
      responses:
        - target: Sepište spolu záznam o nehodě.
          meaning: Fill in an accident statement together.
        - target: Zůstaňte na místě, pošleme hlídku.
          meaning: Stay where you are. We’ll send a patrol.
    ask-driver-details:
      intent: ask_driver_details
      target: Dáte mi své jméno a údaje o pojištění?
      english: May I have your name and insurance details?
      responses:
        - target: Ano, tady je zelená karta.
          meaning: Yes, here’s my green card.
        - target: Radši zavoláme policii.
          meaning: We’d better call the police.
    report-keys-locked-in:
      intent: report_keys_locked_in
      target: Zabouchl jsem si klíče v autě.
      feminineForm: Zabouchla jsem si klíče v autě.
      english: I’ve locked the keys in the car.
      responses:
        - target: Zavolám vám zámečníka.
          meaning: I’ll call you a locksmith.
        - target: Zavolejte asistenční službu.
          meaning: Call the breakdown service.
