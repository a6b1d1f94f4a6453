note: >-
  Ordering by phone or app is usually cheaper than taking a cab parked by a tourist sight. Greet the driver with “Dobrý den”, ask the price
  before you set off and show the address in writing. Round the fare up and ask for a printed receipt.
sections:
  Finding a taxi:
    where-taxi-rank:
      intent: ask_taxi_rank
      target: Kde je stanoviště taxi?
      english: Where is the taxi rank?
      responses:
        - target: Před nádražím.
          meaning: In front of the station.
        - target: Tady není, musíte zavolat.
          meaning: There isn’t one. You have to phone.
    free:
      target: Jste volný?
      english: Are you free?
      responses:
        - target: Ano, nasedněte.
          meaning: Yes, get in.
        - target: Ne, čekám na zákazníka.
          meaning: No, I’m waiting for a customer.
    order-taxi:
      target: Chtěl bych si objednat taxi.
      feminineForm: Chtěla bych si objednat taxi.
      english: I’d like to order a taxi.
      responses:
        - target: Na jakou adresu?
          meaning: To what address?
          answers:
            - target: Jsem {address}.
              english: I’m {address}.
              slots: {address: at_address}
            - target: Pošlu vám polohu.
              english: I’ll send you my location.
        - target: Hned, nebo na později?
          meaning: Now or for later?
          answers:
            - target: Hned, prosím.
              english: Now, please.
            - target: '{day} {time}.'
              english: '{day} {time}.'
              slots: {day: for_day=tomorrow, time: for_time=06:00}
    how-soon-here:
      answerInput: number
      target: Za jak dlouho tu budete?
      english: How soon will you be here?
      responses:
        - target: Do deseti minut.
          meaning: Within ten minutes.
        - target: Nejdřív za půl hodiny.
          meaning: Half an hour at the earliest.
    where-exactly-standing:
      speakerRole: staff
      target: Kde přesně stojíte?
      english: Where exactly are you standing?
      responses:
        - target: Před hlavním vchodem.
          meaning: Outside the main entrance.
        - target: Pošlu vám polohu.
          meaning: I’ll send you my location.
    how-recognise-car:
      target: Jak poznám vaše auto?
      english: How will I recognise your car?
      responses:
        - target: Je to bílá škodovka.
          meaning: It’s a white Škoda.
        - target: Poznávací značka vám přijde ve zprávě.
          meaning: You’ll get the number plate by text.
    what-name-booking-under:
      target: Na jaké jméno máte objednávku?
      english: What name is your booking under?
      responses:
        - target: Mám ho tady v telefonu.
          meaning: I have it here on my phone.
        - target: Jméno nemám, jen adresu.
          meaning: I have no name, only the address.
    ask-call-taxi:
      intent: ask_call_taxi
      target: Zavoláte mi prosím taxi?
      english: Could you call me a taxi?
      responses:
        - target: Jistě, kam pojedete?
          meaning: Certainly, where are you going?
          answers:
            - target: '{place}.'
              english: '{place}.'
              slots: {place: to_place}
            - target: Ukážu vám to v mobilu.
              english: I’ll show you on my phone.
        - target: Bude tu za deset minut.
          meaning: It’ll be here in ten minutes.
    book-taxi:
      intent: book_taxi
      target: Potřebuji taxi {day} {time}.
      english: I need a taxi {day} {time}.
      slots: {day: for_day=tomorrow, time: for_time=06:00}
      responses:
        - target: Na jaké jméno?
          meaning: In what name?
          answers:
            - target: Na jméno {name}.
              english: In the name of {name}.
              slots: {name: surname}
            - target: Napíšu vám to.
              english: I’ll write it down for you.
        - target: Na tu dobu už nic nemáme.
          meaning: We have nothing left at that time.
  Special requests:
    need-car-six:
      intent: ask_taxi_capacity
      target: Potřebujeme auto {people}.
      english: We need a car {people}.
      slots: {people: for_people=6}
      responses:
        - target: To není problém.
          meaning: That’s no problem.
        - target: Vhodné auto teď nemám.
          meaning: I haven’t a suitable car at the moment.
    child-seat:
      intent: ask_taxi_child_seat
      target: Máte dětskou sedačku?
      english: Do you have a child seat?
      responses:
        - target: Mám podsedák.
          meaning: I have a booster.
        - target: Ta se musí objednat předem.
          meaning: That has to be booked ahead.
    folding-wheelchair-fit:
      target: Vejde se vám do auta skládací invalidní vozík?
      english: Will a folding wheelchair fit in your car?
      responses:
        - target: Ano, dám ho dozadu.
          meaning: Yes, I’ll put it in the back.
        - target: Zavolám větší auto.
          meaning: I’ll call a bigger car.
    take-dog:
      target: Vezmete nás i se psem?
      english: Will you take us with a dog?
      responses:
        - target: Ano, když bude na zemi.
          meaning: Yes, if it stays on the floor.
        - target: Zvířata nevozím.
          meaning: I don’t carry animals.
    ask-wheelchair-taxi:
      intent: ask_wheelchair_taxi
      target: Potřebuji taxi, do kterého se vejde invalidní vozík.
      english: I need a taxi that takes a wheelchair.
      responses:
        - target: Je ten vozík skládací?
          meaning: Does the wheelchair fold?
          answers:
            - target: Ano, dá se složit.
              english: Yes, it folds.
            - target: Ne, potřebuji auto s rampou.
              english: No, I need a car with a ramp.
        - target: Takové auto se musí objednat předem.
          meaning: That kind of car has to be booked ahead.
  Setting off:
    so-where-going:
      speakerRole: staff
      target: Tak kam pojedeme?
      english: So where are we going?
      responses:
        - target: '{place}.'
          meaning: '{place}.'
          slots: {place: to_place=main_station}
        - target: Do tohohle hotelu.
          meaning: To this hotel.
    address:
      intent: ride_to_address
      target: '{address}, prosím.'
      english: '{address}, please.'
      slots: {address: to_address}
      responses:
        - target: Jasně, to znám.
          meaning: Sure, I know it.
        - target: Dám si to do navigace.
          meaning: I’ll put it in the satnav.
    roughly-how-much-cost:
      intent: ask_taxi_fare
      target: Kolik to bude přibližně stát?
      english: Roughly how much will it cost?
      responses:
        - target: Kolem tří set.
          meaning: Around three hundred.
        - target: Záleží na provozu.
          meaning: It depends on the traffic.
    fixed-fare-airport:
      answerInput: price
      target: Máte pevnou cenu na letiště?
      english: Is there a fixed fare to the airport?
      responses:
        - target: Ano, osm set.
          meaning: Yes, eight hundred.
        - target: Ne, jezdím na taxametr.
          meaning: No, I go by the meter.
    switch-meter:
      intent: ask_taxi_meter
      target: Zapněte prosím taxametr.
      english: Please switch on the meter.
      responses:
        - target: Už běží.
          meaning: It’s already running.
        - target: Cenu máte v aplikaci.
          meaning: Your fare is in the app.
    what-rate-per-kilometre:
      answerInput: price
      target: Jaká je sazba za kilometr?
      english: What’s the rate per kilometre?
      responses:
        - target: Ceník je na dveřích.
          meaning: The tariff is on the door.
        - target: Za městem je jiná.
          meaning: It’s different out of town.
    able-pay-by-card:
      target: Půjde zaplatit kartou?
      english: Will I be able to pay by card?
      responses:
        - target: Ano, terminál mám.
          meaning: Yes, I have a card reader.
        - target: Jen hotově, stavíme se u bankomatu.
          meaning: Cash only. We’ll stop at a cash machine.
    too-much-no-thank:
      target: To je moc, děkuji, nepojedu.
      english: That’s too much. No, thank you.
      responses:
        - target: Jak chcete.
          meaning: As you wish.
        - target: Tak za kolik?
          meaning: How much, then?
          answers:
            - target: Dám vám {sum}.
              english: I’ll give you {sum}.
              slots: {sum: small_sum=300}
            - target: Jen podle taxametru.
              english: Only by the meter.
    put-bags-boot:
      target: Dáte mi tašky do kufru?
      english: Could you put my bags in the boot?
      responses:
        - target: Jistě, nechte to na mně.
          meaning: Certainly, leave it to me.
        - target: Jedna musí na sedadlo.
          meaning: One will have to go on the seat.
    may-sit-front:
      target: Můžu si sednout dopředu?
      english: May I sit in the front?
      responses:
        - target: Jasně, uklidím to tu.
          meaning: Sure, I’ll clear the seat.
        - target: Radši dozadu.
          meaning: I’d rather you sat in the back.
    fasten-seat-belt:
      speakerRole: staff
      target: Připoutejte se, prosím.
      english: Fasten your seat belt, please.
      responses:
        - target: Už to mám.
          meaning: Done.
        - target: Ten pás nejde zapnout.
          meaning: This belt won’t fasten.
    ride-to-place:
      intent: ride_to_place
      target: '{place}, prosím.'
      english: '{place}, please.'
      slots: {place: to_place=airport}
      responses:
        - target: Jasně, jedeme.
          meaning: Sure, off we go.
        - target: Až tam se nedostanu, vysadím vás kousek vedle.
          meaning: I can’t get right there. I’ll drop you close by.
  On the way:
    how-long-drive-take:
      answerInput: number
      target: Jak dlouho pojedeme?
      english: How long will the drive take?
      responses:
        - target: Tak dvacet minut.
          meaning: About twenty minutes.
        - target: Ve špičce i hodinu.
          meaning: Up to an hour at rush hour.
    hurrying-train:
      target: Spěchám na vlak.
      english: I’m hurrying for a train.
      responses:
        - target: V kolik vám jede?
          meaning: What time does it leave?
          answers:
            - target: '{time}.'
              english: '{time}.'
              slots: {time: at_time}
            - target: Za půl hodiny.
              english: In half an hour.
        - target: To stihneme.
          meaning: We’ll make it.
    jam-may-go-round:
      speakerRole: staff
      target: Je tam zácpa, můžu to objet?
      english: There’s a jam. May I go round it?
      responses:
        - target: Ano, jeďte.
          meaning: Yes, go ahead.
        - target: O kolik to bude dražší?
          meaning: How much more will it cost?
    drive-more-slowly:
      intent: ask_drive_slower
      target: Jeďte prosím pomaleji.
      english: Please drive more slowly.
      responses:
        - target: Dobře, zpomalím.
          meaning: All right, I’ll slow down.
        - target: Není vám dobře?
          meaning: Are you unwell?
          answers:
            - target: Je mi trochu špatně.
              english: I feel a bit sick.
            - target: Nic mi není, jen nespěchám.
              english: I’m fine. I’m just not in a hurry.
    turn-radio-down:
      target: Můžete ztlumit rádio?
      english: Could you turn the radio down?
      responses:
        - target: Vypnu ho.
          meaning: I’ll switch it off.
        - target: Je to takhle lepší?
          meaning: Is that better?
          answers:
            - target: Ano, děkuji.
              english: Yes, thank you.
            - target: Ještě trochu, prosím.
              english: A little more, please.
    may-charge-phone-car:
      target: Můžu si u vás nabít telefon?
      english: May I charge my phone in the car?
      responses:
        - target: Ano, tady je kabel.
          meaning: Yes, here’s the cable.
        - target: Takový kabel nemám.
          meaning: I haven’t got that kind of cable.
    hot-put-air-conditioning:
      target: Je tu horko, pustíte klimatizaci?
      english: It’s hot. Could you put the air conditioning on?
      responses:
        - target: Hned ji zapnu.
          meaning: I’ll turn it on now.
        - target: Nefunguje, otevřu okno.
          meaning: It’s broken. I’ll open a window.
    going-right-way:
      target: Jedeme správným směrem?
      english: Are we going the right way?
      responses:
        - target: Ano, jen je tu objížďka.
          meaning: Yes, it’s just that there’s a diversion.
        - target: Ukažte mi ještě tu adresu.
          meaning: Show me that address again.
    picking-someone-up-way:
      target: Cestou ještě někoho vyzvedneme.
      english: We’re picking someone up on the way.
      responses:
        - target: Kde bude čekat?
          meaning: Where will they be waiting?
          answers:
            - target: '{address}.'
              english: '{address}.'
              slots: {address: at_address}
            - target: '{place}.'
              english: '{place}.'
              slots: {place: near_place}
        - target: Bude to trochu dražší.
          meaning: It’ll cost a bit more.
    feel-sick-stop:
      intent: ask_pull_over
      target: Dělá se mi špatně, zastavte.
      english: I feel sick. Please stop.
      responses:
        - target: Hned zastavím.
          meaning: I’ll stop right away.
        - target: Vydržte, tady nemůžu.
          meaning: Hold on, I can’t here.
  Arriving:
    go-further-pedestrian-zone:
      speakerRole: staff
      target: Dál nemůžu, je tu pěší zóna.
      english: I can’t go further. It’s a pedestrian zone.
      responses:
        - target: Nevadí, dojdu to.
          meaning: Never mind, I’ll walk.
        - target: Kudy mám jít?
          meaning: Which way should I go?
    get-out-here-corner:
      intent: ask_stop_here
      target: Vystoupím tady na rohu.
      english: I’ll get out here on the corner.
      responses:
        - target: Pozor na tramvaj.
          meaning: Watch out for the tram.
        - target: Zastavím až za přechodem.
          meaning: I’ll stop after the crossing.
    wait-five-minutes:
      intent: ask_taxi_wait
      target: Počkáte na mě pět minut?
      english: Could you wait five minutes for me?
      responses:
        - target: Ano, ale čekání se platí.
          meaning: Yes, but waiting is charged.
        - target: Nemůžu, mám další jízdu.
          meaning: I can’t. I have another fare.
    how-much-owe:
      answerInput: price
      target: Kolik platím?
      english: How much do I owe?
      responses:
        - target: Dvě stě osmdesát.
          meaning: Two hundred and eighty.
        - target: Nic, je to zaplacené.
          meaning: Nothing, it’s been paid.
    give-change-from-three:
      target: Zaokrouhlete to na tři sta.
      english: Round it up to three hundred.
      responses:
        - target: Díky, tady máte nazpátek.
          meaning: Thanks, here’s your change.
        - target: Nemáte menší?
          meaning: Haven’t you anything smaller?
          answers:
            - target: Bohužel nemám.
              english: I’m afraid not.
            - target: Tak zaplatím kartou.
              english: Then I’ll pay by card.
    receipt-from-meter:
      target: Prosím účtenku z taxametru.
      english: A receipt from the meter, please.
      responses:
        - target: Už se tiskne.
          meaning: It’s printing.
        - target: Přijde vám mailem.
          meaning: You’ll get it by email.
    agreed-different-price:
      intent: dispute_taxi_fare
      target: Domluvili jsme se na jiné ceně.
      english: We agreed a different price.
      responses:
        - target: Je v tom i čekání.
          meaning: It includes the waiting time.
        - target: Dobře, tak jak jsme řekli.
          meaning: All right, as we agreed.
    pick-up-evening-too:
      target: Přijedete pro nás i večer?
      english: Could you pick us up this evening too?
      responses:
        - target: Ano, tady je moje číslo.
          meaning: Yes, here’s my number.
        - target: Zavolejte na dispečink.
          meaning: Ring the office.
    left-bag-car:
      intent: report_left_in_taxi
      target: Nechal jsem ve vašem autě {item}.
      feminineForm: Nechala jsem ve vašem autě {item}.
      english: I left {item} in your car.
      slots: {item: taxi_belonging}
      responses:
        - target: Mám to tu, přivezu vám to.
          meaning: I have it here. I’ll bring it to you.
        - target: Nic tu nevidím.
          meaning: I can’t see anything here.
    leave-tip:
      intent: leave_tip
      target: Drobné si nechte.
      english: Keep the change.
      responses:
        - target: Děkuji, šťastnou cestu.
          meaning: Thank you, have a good trip.
        - target: Díky, pomůžu vám s taškami.
          meaning: Thanks, I’ll help with your bags.
    ask-wait-until-inside:
      intent: ask_wait_until_inside
      target: Počkejte prosím, než budu uvnitř.
      english: Please wait until I’m inside.
      responses:
        - target: Jasně, počkám.
          meaning: Sure, I’ll wait.
        - target: Tady nemůžu dlouho stát.
          meaning: I can’t stop here for long.
