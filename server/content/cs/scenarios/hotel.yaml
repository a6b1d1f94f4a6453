note: >-
  Begin with “Dobrý den” and have your passport ready, as hotels must register foreign guests. A small local tax is often collected
  separately. The ground floor is “přízemí”, and night-time quiet runs from ten until six.
sections:
  Finding a room:
    ask-room-for-nights:
      intent: ask_room_for_nights
      target: Máte volný pokoj {people} {nights}?
      english: Do you have a room {people} {nights}?
      slots: {people: for_people, nights: for_nights}
      responses:
        - target: Ano, od kdy?
          meaning: Yes, from when?
          answers:
            - target: Od dneška.
              english: From today.
            - target: Přijedu {day}.
              english: I arrive {day}.
              slots: {day: on_day}
        - target: Máme bohužel plno.
          meaning: I’m afraid we’re full.
    room-tonight:
      target: Máte na dnešek volný pokoj?
      english: Do you have a room for tonight?
      responses:
        - target: Pro kolik osob?
          meaning: For how many people?
          answers:
            - target: '{people}.'
              english: '{people}.'
              slots: {people: for_people}
            - target: Jen pro mě.
              english: Just for me.
        - target: Máme plně obsazeno.
          meaning: We’re fully booked.
    how-much-one-night:
      intent: ask_room_price
      target: Kolik stojí jedna noc?
      english: How much is one night?
      responses:
        - target: Dva tisíce se snídaní.
          meaning: Two thousand with breakfast.
        - target: Záleží na pokoji.
          meaning: It depends on the room.
    twin-beds:
      intent: ask_twin_beds
      target: Chtěli bychom oddělené postele.
      english: We’d like twin beds.
      responses:
        - target: Dáme je od sebe.
          meaning: We’ll move them apart.
        - target: Zbyla jen manželská postel.
          meaning: There’s only a double left.
    ask-double-bed:
      intent: ask_double_bed
      target: Chtěli bychom manželskou postel.
      english: We’d like a double bed.
      responses:
        - target: Ano, takový pokoj máme.
          meaning: Yes, we have a room like that.
        - target: Můžeme srazit dvě postele k sobě.
          meaning: We can push two beds together.
    quiet-room-facing-courtyard:
      target: Máte tichý pokoj do dvora?
      english: Is there a quiet room facing the courtyard?
      responses:
        - target: Ano, ve třetím patře.
          meaning: Yes, on the third floor.
        - target: Až od zítřka.
          meaning: Not until tomorrow.
    put-cot-room:
      intent: ask_cot
      target: Dáte nám do pokoje dětskou postýlku?
      english: Could you put a cot in our room?
      responses:
        - target: Ano, je zdarma.
          meaning: Yes, it’s free.
        - target: Jen do většího pokoje.
          meaning: Only in a larger room.
    ask-accessible-room:
      intent: ask_accessible_room
      target: Potřebuji bezbariérový pokoj se sprchou, do které se dá vjet na vozíku.
      english: I need a wheelchair-accessible room with a roll-in shower.
      responses:
        - target: Jeden takový máme v přízemí.
          meaning: We have one on the ground floor.
        - target: Sprcha má bohužel schůdek.
          meaning: I’m afraid the shower has a step.
    ask-breakfast-included:
      intent: ask_breakfast_included
      target: Je snídaně v ceně?
      english: Is breakfast included?
      responses:
        - target: Ano, formou bufetu.
          meaning: Yes, it’s a buffet.
        - target: Ne, platí se zvlášť.
          meaning: No, it’s charged separately.
    ask-walk-in-shower:
      intent: ask_walk_in_shower
      target: Máte pokoj se sprchovým koutem bez schodu?
      english: Do you have a room with a walk-in shower, with no step?
      responses:
        - target: Ano, jeden máme volný.
          meaning: Yes, we have one free.
        - target: Bohužel máme jen pokoje s vanou.
          meaning: I’m afraid we only have rooms with a bath.
  Changing a booking:
    change-booking:
      intent: change_booking
      target: Můžu změnit rezervaci?
      english: Can I change my booking?
      responses:
        - target: Na kdy?
          meaning: To when?
          answers:
            - target: '{day}.'
              english: '{day}.'
              slots: {day: for_day}
            - target: Na příští týden.
              english: To next week.
        - target: Tuhle rezervaci bohužel změnit nejde.
          meaning: I’m afraid this booking can’t be changed.
    cancel-booking:
      intent: cancel_booking
      target: Chtěl bych zrušit rezervaci.
      feminineForm: Chtěla bych zrušit rezervaci.
      english: I’d like to cancel my booking.
      responses:
        - target: Dobře, zruším ji.
          meaning: All right, I’ll cancel it.
        - target: Budeme účtovat storno poplatek.
          meaning: We’ll charge a cancellation fee.
    ask-adjacent-rooms:
      intent: ask_adjacent_rooms
      target: Můžeme dostat pokoje vedle sebe?
      english: Could we have rooms next to each other?
      responses:
        - target: Samozřejmě.
          meaning: Of course.
        - target: Jen na stejném patře.
          meaning: Only on the same floor.
    ask-ground-floor-room:
      intent: ask_ground_floor_room
      target: Můžu dostat pokoj v přízemí?
      english: Could I have a room on the ground floor?
      responses:
        - target: Moment, podívám se.
          meaning: One moment, I’ll check.
        - target: V přízemí pokoje nemáme.
          meaning: We have no rooms on the ground floor.
  Checking in:
    check-in-hotel:
      intent: check_in_hotel
      target: Mám rezervaci na jméno {name}.
      english: I have a booking in the name of {name}.
      slots: {name: surname}
      responses:
        - target: Ano, mám to tady. Vítejte.
          meaning: Yes, I have it here. Welcome.
        - target: Nemůžu ji najít. Máte potvrzení?
          meaning: I can’t find it. Do you have the confirmation?
          answers:
            - target: Ano, tady.
              english: Yes, here.
            - target: Ukážu vám ho v mobilu.
              english: I’ll show it to you on my phone.
    room-booked:
      target: Mám u vás rezervovaný pokoj.
      english: I have a room booked with you.
      responses:
        - target: Na jaké jméno?
          meaning: In what name?
          answers:
            - target: Na jméno {name}.
              english: In the name of {name}.
              slots: {name: surname}
            - target: Napíšu vám to.
              english: I’ll write it down for you.
        - target: Ukážete mi potvrzení?
          meaning: Could you show me the confirmation?
          answers:
            - target: Ano, tady.
              english: Yes, here.
            - target: Ukážu vám to v mobilu.
              english: I’ll show you on my phone.
    passport:
      speakerRole: staff
      target: Poprosím vás o pas.
      english: Your passport, please.
      responses:
        - target: Tady je.
          meaning: Here it is.
        - target: Stačí občanský průkaz?
          meaning: Will an identity card do?
    fill-sign-here:
      speakerRole: staff
      target: Vyplňte to a tady se podepište.
      english: Fill this in and sign here.
      responses:
        - target: Máte pero?
          meaning: Do you have a pen?
        - target: Co mám napsat sem?
          meaning: What should I write here?
    check-now:
      intent: ask_room_ready
      target: Můžeme se ubytovat už teď?
      english: Can we check in now?
      responses:
        - target: Ano, pokoj je připravený.
          meaning: Yes, the room is ready.
        - target: Až od dvou hodin.
          meaning: Not until two o’clock.
    also-tourist-tax-pay:
      speakerRole: staff
      target: Ještě se platí poplatek z pobytu.
      english: There’s also the tourist tax to pay.
      responses:
        - target: Kolik to dělá?
          meaning: How much is that?
        - target: Můžu až při odjezdu?
          meaning: Can I pay when I leave?
    lift:
      intent: ask_hotel_lift
      target: Je tu výtah?
      english: Is there a lift?
      responses:
        - target: Vpravo za recepcí.
          meaning: On the right, behind reception.
        - target: Není, pomůžu vám s kufry.
          meaning: No. I’ll help with your cases.
    where-park:
      intent: ask_hotel_parking
      target: Kde můžu zaparkovat?
      english: Where can I park?
      responses:
        - target: V naší garáži.
          meaning: In our garage.
        - target: Na ulici, ale ne v modré zóně.
          meaning: In the street, but not in the blue zone.
    state-already-paid:
      intent: state_already_paid
      target: Už mám zaplaceno.
      english: I’ve already paid.
      responses:
        - target: Máte pravdu, omlouvám se.
          meaning: You’re right, I’m sorry.
        - target: Zbývá jen poplatek z pobytu.
          meaning: There’s only the tourist tax left.
  During your stay:
    when-breakfast-served:
      intent: ask_breakfast_time
      target: Kdy se podává snídaně?
      english: When is breakfast served?
      responses:
        - target: Od sedmi do deseti.
          meaning: From seven to ten.
        - target: Snídani nemáte v ceně.
          meaning: Breakfast isn’t included in your rate.
    how-connect-internet:
      target: Jak se připojím k internetu?
      english: How do I connect to the internet?
      responses:
        - target: Heslo je na kartičce.
          meaning: The password is on the little card.
        - target: Zadejte číslo pokoje.
          meaning: Enter your room number.
    reception-open-night:
      target: Je recepce otevřená i v noci?
      english: Is reception open at night?
      responses:
        - target: Ano, pořád.
          meaning: Yes, all the time.
        - target: Ne, dveře otevřete kartou.
          meaning: No, open the door with your card.
    safe-room:
      target: Je v pokoji trezor?
      english: Is there a safe in the room?
      responses:
        - target: Ano, ve skříni.
          meaning: Yes, in the wardrobe.
        - target: Ne, jen tady na recepci.
          meaning: No, only here at reception.
    tap-water-drinkable:
      target: Je voda z kohoutku pitná?
      english: Is the tap water drinkable?
      responses:
        - target: Ano, bez obav.
          meaning: Yes, no need to worry.
        - target: Dnes ne, opravují potrubí.
          meaning: Not today. They’re repairing the pipes.
    room-cleaned-today:
      speakerRole: staff
      target: Chcete dnes uklidit pokoj?
      english: Would you like your room cleaned today?
      responses:
        - target: Ano, asi za hodinu.
          meaning: Yes, in about an hour.
        - target: Dnes ne, děkuji.
          meaning: Not today, thank you.
    where-go-dinner-yourself:
      target: Kam chodíte na večeři vy?
      english: Where do you go for dinner yourself?
      responses:
        - target: Do hospody naproti.
          meaning: To the pub opposite.
        - target: Ukážu vám to na mapě.
          meaning: I’ll show you on the map.
    where-put-bikes:
      target: Kam si můžeme dát kola?
      english: Where can we put our bikes?
      responses:
        - target: Do sklepa, tady je klíč.
          meaning: In the cellar. Here’s the key.
        - target: Jen na dvůr.
          meaning: Only in the yard.
  Facilities:
    ask-door-width:
      intent: ask_door_width
      target: Jak široké jsou dveře?
      english: How wide is the door?
      responses:
        - target: Osmdesát centimetrů.
          meaning: Eighty centimetres.
        - target: Změřím vám to.
          meaning: I’ll measure it for you.
    ask-pool-hours:
      intent: ask_pool_hours
      target: Do kolika je otevřený bazén?
      english: Until what time is the pool open?
      responses:
        - target: Do devíti večer.
          meaning: Until nine in the evening.
        - target: Dnes je zavřený.
          meaning: It’s closed today.
    ask-bike-storage:
      intent: ask_bike_storage
      target: Kde můžu bezpečně nechat kolo?
      english: Where can I leave my bike safely?
      responses:
        - target: Máme zamykatelnou kolárnu.
          meaning: We have a lockable bike room.
        - target: Jen na dvoře.
          meaning: Only in the yard.
    ask-dry-clothes:
      intent: ask_dry_clothes
      target: Kde si můžu usušit mokré oblečení a boty?
      english: Where can I dry wet clothes and boots?
      responses:
        - target: Sušárna je ve sklepě.
          meaning: The drying room is in the basement.
        - target: Jen na topení v pokoji.
          meaning: Only on the radiator in your room.
  Requests:
    one-more-towel:
      intent: ask_more_towels
      target: Prosím ještě jeden ručník.
      english: One more towel, please.
      responses:
        - target: Pošlu vám ho nahoru.
          meaning: I’ll send it up.
        - target: Malý, nebo osušku?
          meaning: A small one or a bath towel?
          answers:
            - target: Malý.
              english: Small.
            - target: Osušku.
              english: A bath towel.
    another-blanket:
      target: Můžu dostat další deku?
      english: Could I have another blanket?
      responses:
        - target: Jedna je ve skříni.
          meaning: There’s one in the wardrobe.
        - target: Ano, i polštář?
          meaning: Yes. A pillow too?
          answers:
            - target: Ano, prosím.
              english: Yes, please.
            - target: Ne, děkuji.
              english: No, thank you.
    lend-plug-adaptor:
      intent: ask_borrow_item
      target: Půjčíte mi {item}?
      english: Could you lend me {item}?
      slots: {item: loan_item=plug_adapter}
      responses:
        - target: Jistě, tady máte.
          meaning: Certainly, here you are.
        - target: To teď bohužel nemáme.
          meaning: I’m afraid we don’t have that at the moment.
    get-laundry-done-here:
      intent: ask_laundry_service
      target: Dá se tu vyprat prádlo?
      english: Can I get laundry done here?
      responses:
        - target: Ano, bude zítra.
          meaning: Yes, it’ll be ready tomorrow.
        - target: Prádelna je za rohem.
          meaning: There’s a launderette round the corner.
    wake-six:
      intent: ask_wake_up_call
      target: Vzbudíte mě {time}?
      english: Could you wake me {time}?
      slots: {time: at_time=06:00}
      responses:
        - target: Jistě, číslo pokoje?
          meaning: Certainly. Room number?
          answers:
            - target: Pokoj {room}.
              english: Room {room}.
              slots: {room: room_number}
            - target: Číslo si nepamatuji.
              english: I don’t remember the number.
        - target: Radši si nastavte i budík.
          meaning: Best set an alarm as well.
    ask-medicine-fridge:
      intent: ask_medicine_fridge
      target: Můžete mi uložit léky do lednice?
      english: Could you keep my medicine in a fridge?
      responses:
        - target: Jistě, napište na ně své jméno.
          meaning: Certainly, write your name on it.
        - target: Lednici máte na pokoji.
          meaning: There’s a fridge in your room.
    ask-send-someone:
      intent: ask_send_someone
      target: Můžete poslat někoho, aby se na to podíval?
      english: Could you send someone to look at it?
      responses:
        - target: Hned tam někoho pošlu.
          meaning: I’ll send someone right away.
        - target: Údržbář přijde až ráno.
          meaning: The maintenance man won’t be in until morning.
    ask-keep-noise-down:
      intent: ask_keep_noise_down
      target: Můžete se prosím trochu ztišit?
      english: Could you keep the noise down, please?
      responses:
        - target: Promiňte, omlouvám se.
          meaning: Oh, I’m sorry.
        - target: To není od nás.
          meaning: It isn’t coming from us.
  Problems:
    key-card-doesn-work:
      intent: report_key_fault
      target: Karta od pokoje nefunguje.
      english: My key card doesn’t work.
      responses:
        - target: Nahraju vám ji znovu.
          meaning: I’ll reprogram it for you.
        - target: Který pokoj to je?
          meaning: Which room is it?
          answers:
            - target: Pokoj {room}.
              english: Room {room}.
              slots: {room: room_number}
            - target: Číslo si nepamatuji.
              english: I don’t remember the number.
    no-hot-water:
      intent: report_no_hot_water
      target: Neteče teplá voda.
      english: There’s no hot water.
      responses:
        - target: Pošlu tam údržbáře.
          meaning: I’ll send the maintenance man.
        - target: Nechte ji chvíli téct.
          meaning: Let it run for a while.
    room-cold:
      target: V pokoji je zima.
      english: The room is cold.
      responses:
        - target: Přitopíme vám.
          meaning: We’ll turn the heating up.
        - target: Otočte ventilem pod oknem.
          meaning: Turn the valve under the window.
    air-conditioning-isn-working:
      intent: report_room_fault
      target: Nefunguje {fixture}.
      english: '{fixture} isn’t working.'
      slots: {fixture: fixture}
      responses:
        - target: Ve kterém pokoji?
          meaning: In which room?
          answers:
            - target: Pokoj {room}.
              english: Room {room}.
              slots: {room: room_number}
            - target: Číslo si nepamatuji.
              english: I don’t remember the number.
        - target: Hned se na to někdo podívá.
          meaning: Someone will look at it right away.
    neighbours-being-noisy:
      target: Sousedé dělají hluk.
      english: The neighbours are being noisy.
      responses:
        - target: Hned jim zavolám.
          meaning: I’ll ring them now.
        - target: Chcete jiný pokoj?
          meaning: Would you like another room?
          answers:
            - target: Ano, prosím.
              english: Yes, please.
            - target: Ne, stačí, když se ztiší.
              english: No, it’s enough if they quieten down.
    toilet-blocked:
      target: Záchod je ucpaný.
      english: The toilet is blocked.
      responses:
        - target: Hned někoho pošlu.
          meaning: I’ll send someone at once.
        - target: Přestěhujeme vás vedle.
          meaning: We’ll move you next door.
    key-locked-room:
      target: Klíč mi zůstal v pokoji.
      english: My key is locked in the room.
      responses:
        - target: Tady je náhradní.
          meaning: Here’s a spare.
        - target: Řeknete mi své jméno?
          meaning: Could you tell me your name?
          answers:
            - target: Jmenuji se {name}.
              english: My name is {name}.
              slots: {name: surname}
            - target: Napíšu vám to.
              english: I’ll write it down for you.
    report-room-dirty:
      intent: report_room_dirty
      target: Pokoj není uklizený.
      english: The room hasn’t been cleaned.
      responses:
        - target: Omlouvám se, hned pošlu pokojskou.
          meaning: I’m sorry, I’ll send housekeeping at once.
        - target: Uklízíme jen na požádání.
          meaning: We only clean on request.
    report-bed-bugs:
      intent: report_bed_bugs
      target: V pokoji jsou štěnice.
      english: There are bedbugs in the room.
      responses:
        - target: Hned vás přestěhujeme.
          meaning: We’ll move you at once.
        - target: Můžete mi je ukázat?
          meaning: Could you show me?
          answers:
            - target: Ukážu vám fotku.
              english: I’ll show you a photo.
            - target: Ano, pojďte se mnou.
              english: Yes, come with me.
    ask-change-room:
      intent: ask_change_room
      target: Je tam moc hluku. Můžu dostat jiný pokoj?
      english: It’s too noisy. Can I change rooms?
      responses:
        - target: Ano, dám vám pokoj do dvora.
          meaning: Yes, I’ll give you one facing the courtyard.
        - target: Až zítra, dnes máme plno.
          meaning: Not until tomorrow. We’re full today.
    report-lost-room-key:
      intent: report_lost_room_key
      target: Ztratil jsem klíč od pokoje.
      feminineForm: Ztratila jsem klíč od pokoje.
      english: I’ve lost my room key.
      responses:
        - target: Dám vám náhradní.
          meaning: I’ll give you a spare.
        - target: Za ztrátu účtujeme poplatek.
          meaning: We charge a fee for a lost key.
  Checking out:
    when-must-vacate-room:
      intent: ask_checkout_time
      target: Do kolika musíme uvolnit pokoj?
      english: By what time must we vacate the room?
      responses:
        - target: Do deseti.
          meaning: By ten.
        - target: Do jedenácti, později za příplatek.
          meaning: By eleven. Later costs extra.
    stay-extra-night:
      intent: ask_extra_night
      target: Můžeme zůstat o noc déle?
      english: Can we stay an extra night?
      responses:
        - target: Ano, ve stejném pokoji.
          meaning: Yes, in the same room.
        - target: Zítra máme plno.
          meaning: We’re full tomorrow.
    checking-out-here-key:
      intent: check_out_hotel
      target: Odjíždíme, tady je klíč.
      english: We’re checking out. Here’s the key.
      responses:
        - target: Bylo všechno v pořádku?
          meaning: Was everything all right?
          answers:
            - target: Ano, moc se nám tu líbilo.
              english: Yes, we liked it here very much.
            - target: Jen tu bylo trochu hlučno.
              english: It was just a bit noisy.
        - target: Moment, vytisknu účet.
          meaning: One moment, I’ll print the bill.
    did-anything-from-minibar:
      speakerRole: staff
      target: Měli jste něco z minibaru?
      english: Did you have anything from the minibar?
      responses:
        - target: Jen jednu vodu.
          meaning: Just one water.
        - target: Ne, nic.
          meaning: No, nothing.
    want-pay-crowns-euros:
      speakerRole: staff
      target: Chcete platit v korunách, nebo v eurech?
      english: Do you want to pay in crowns or euros?
      responses:
        - target: V korunách, prosím.
          meaning: In crowns, please.
        - target: Jaký máte kurz?
          meaning: What’s your exchange rate?
    may-leave-luggage-here:
      target: Můžeme si tu nechat zavazadla?
      english: May we leave our luggage here?
      responses:
        - target: Ano, do kolika?
          meaning: Yes, until what time?
          answers:
            - target: Vyzvedneme je {time}.
              english: We’ll collect it {time}.
              slots: {time: at_time=17:00}
            - target: Jen na pár hodin.
              english: Just for a few hours.
        - target: Dejte je sem za pult.
          meaning: Put them here behind the desk.
    ask-leave-luggage:
      intent: ask_leave_luggage
      target: Uschováte nám zavazadla? Vyzvedneme si je {time}.
      english: Could you keep our luggage? We’ll collect it {time}.
      slots: {time: at_time=17:00}
      responses:
        - target: Ano, tady máte lístek.
          meaning: Yes, here’s your ticket.
        - target: Bohužel na ně nemáme místo.
          meaning: I’m afraid we have no room for it.
    need-invoice-made-out:
      intent: ask_company_invoice
      target: Potřebuji fakturu na firmu.
      english: I need an invoice made out to my company.
      responses:
        - target: Napište mi údaje.
          meaning: Write down the details for me.
        - target: Pošleme ji mailem.
          meaning: We’ll email it.
    prepare-packed-breakfast:
      target: Připravíte nám snídani s sebou?
      english: Could you prepare a packed breakfast?
      responses:
        - target: Ano, bude na recepci.
          meaning: Yes, it’ll be at reception.
        - target: Na zítra už to nestihneme.
          meaning: It’s too late to arrange for tomorrow.
    book-taxi-morning:
      target: Objednáte mi na ráno taxi?
      english: Could you book me a taxi for the morning?
      responses:
        - target: Na kolikátou?
          meaning: For what time?
          answers:
            - target: '{time}.'
              english: '{time}.'
              slots: {time: for_time=07:00}
            - target: Napíšu vám to.
              english: I’ll write it down for you.
        - target: Ano, kam pojedete?
          meaning: Yes, where are you going?
          answers:
            - target: '{place}.'
              english: '{place}.'
              slots: {place: to_place=airport}
            - target: Ukážu vám to v mobilu.
              english: I’ll show you on my phone.
    ask-late-checkout:
      intent: ask_late_checkout
      target: Můžeme pokoj uvolnit později?
      english: Can we check out later?
      responses:
        - target: Do dvanácti je to zdarma.
          meaning: It’s free until twelve.
        - target: Dnes to nejde, přijíždějí další hosté.
          meaning: Not today. Other guests are arriving.
