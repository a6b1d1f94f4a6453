note: >-
  Greet reception and have your passport ready. City tax is often charged separately. Old canal houses have very steep stairs and may have
  no lift, so ask before you accept a room.
sections:
  Choosing a room:
    room-tonight:
      target: Heeft u nog een kamer voor vannacht?
      english: Do you have a room for tonight?
      responses:
        - target: Voor één of twee personen?
          meaning: For one or two people?
          answers:
            - target: Voor één persoon.
              english: For one person.
            - target: Voor twee personen.
              english: For two people.
        - target: We zitten helemaal vol.
          meaning: We’re completely full.
    ask-room-for-nights:
      intent: ask_room_for_nights
      target: Heeft u een kamer voor {people} voor {nights}?
      english: Do you have a room for {people} for {nights}?
      slots: {people: person_count, nights: night_count=3}
      responses:
        - target: Ja, dat kan.
          meaning: Yes, that’s possible.
        - target: Nee, we zitten vol.
          meaning: No, we’re full.
    ask-room-price:
      intent: ask_room_price
      target: Wat kost het per nacht?
      english: How much is it per night?
      responses:
        - target: Honderd euro, zonder ontbijt.
          meaning: A hundred euros, without breakfast.
        - target: Dat hangt van de datum af.
          meaning: That depends on the date.
    ask-double-bed:
      intent: ask_double_bed
      target: We willen graag een tweepersoonsbed.
      english: We’d like a double bed.
      responses:
        - target: Dat is geregeld.
          meaning: That’s sorted.
        - target: We hebben alleen nog losse bedden.
          meaning: We only have twin beds left.
    ask-accessible-room:
      intent: ask_accessible_room
      target: Ik heb een rolstoeltoegankelijke kamer met een drempelloze douche nodig.
      english: I need a wheelchair-accessible room with a roll-in shower.
      responses:
        - target: Die hebben we op de begane grond.
          meaning: We have one on the ground floor.
        - target: Die hebben we helaas niet.
          meaning: We don’t have one, I’m afraid.
    twin-beds:
      intent: ask_twin_beds
      target: Kunnen we twee losse bedden krijgen?
      english: Can we have twin beds?
      responses:
        - target: We schuiven ze uit elkaar.
          meaning: We’ll move them apart.
        - target: Niet in deze kamer.
          meaning: Not in this room.
    ground-floor-room:
      intent: ask_ground_floor_room
      target: Heeft u een kamer op de begane grond?
      english: Do you have a ground-floor room?
      responses:
        - target: Eentje, aan de tuin.
          meaning: Just one, on the garden side.
        - target: Alleen op de eerste verdieping.
          meaning: Only on the first floor.
    quiet-room:
      target: Ik wil graag een rustige kamer.
      english: I’d like a quiet room.
      responses:
        - target: Dan geef ik u een kamer aan de achterkant.
          meaning: Then I’ll put you at the back.
        - target: Alle kamers liggen aan de straatkant.
          meaning: They all face the street.
    add-cot:
      intent: ask_cot
      target: Kan er een babybedje bij?
      english: Can you add a cot?
      responses:
        - target: We zetten het klaar.
          meaning: We’ll set it up.
        - target: Daar is de kamer te klein voor.
          meaning: The room’s too small for that.
    ask-adjacent-rooms:
      intent: ask_adjacent_rooms
      target: Kunnen we kamers naast elkaar krijgen?
      english: Could we have rooms next to each other?
      responses:
        - target: Ja, dat regel ik.
          meaning: Yes, I’ll arrange that.
        - target: Nee, maar wel op dezelfde verdieping.
          meaning: No, but they can be on the same floor.
    ask-door-width:
      intent: ask_door_width
      target: Hoe breed is de deur?
      english: How wide is the door?
      responses:
        - target: Negentig centimeter.
          meaning: Ninety centimetres.
        - target: Ik meet het even voor u op.
          meaning: I’ll measure it for you.
    ask-walk-in-shower:
      intent: ask_walk_in_shower
      target: Heeft u een kamer met een inloopdouche?
      english: Do you have a room with a walk-in shower?
      responses:
        - target: Ja, er is er nog één vrij.
          meaning: Yes, there’s one left.
        - target: Nee, alleen met een douche boven het bad.
          meaning: No, only with a shower over the bath.
  Your booking:
    state-already-paid:
      intent: state_already_paid
      target: Ik heb al betaald.
      english: I’ve already paid.
      responses:
        - target: Klopt, ik zie het staan.
          meaning: That’s right, I can see it here.
        - target: Heeft u een betaalbewijs?
          meaning: Do you have proof of payment?
          answers:
            - target: Ja, op mijn telefoon.
              english: Yes, on my phone.
            - target: Nee, niet bij me.
              english: No, not with me.
    change-booking:
      intent: change_booking
      target: Kan ik mijn reservering wijzigen?
      english: Can I change my booking?
      responses:
        - target: Ja, wat wilt u wijzigen?
          meaning: Yes, what would you like to change?
          answers:
            - target: De datum.
              english: The date.
            - target: Het aantal personen.
              english: The number of people.
        - target: Dat moet via de website waar u geboekt heeft.
          meaning: You have to do that on the website where you booked.
    cancel-booking:
      intent: cancel_booking
      target: Ik wil graag mijn reservering annuleren.
      english: I’d like to cancel my booking.
      responses:
        - target: Op welke naam staat die?
          meaning: What name is it under?
          answers:
            - target: Op naam van {name}.
              english: In the name of {name}.
              slots: {name: surname}
            - target: Ik schrijf het op.
              english: I’ll write it down.
        - target: Dat kan niet meer gratis.
          meaning: It’s too late to cancel free of charge.
  Checking in:
    check:
      target: Ik wil graag inchecken.
      english: I’d like to check in.
      responses:
        - target: Wat is uw achternaam?
          meaning: What’s your surname?
          answers:
            - target: Mijn achternaam is {name}.
              english: My surname is {name}.
              slots: {name: surname}
            - target: Ik schrijf het op.
              english: I’ll write it down.
        - target: Dat kan vanaf drie uur.
          meaning: You can from three.
    passport-moment:
      speakerRole: staff
      target: Mag ik uw paspoort even?
      english: May I have your passport for a moment?
      responses:
        - target: Alstublieft.
          meaning: Here you are.
        - target: Is een identiteitskaart ook goed?
          meaning: Is an identity card all right?
    how-many-nights:
      speakerRole: staff
      target: Hoeveel nachten blijft u?
      english: How many nights are you staying?
      responses:
        - target: '{nights}.'
          meaning: '{nights}.'
          slots: {nights: night_count}
        - target: Tot {day}.
          meaning: Until {day}.
          slots: {day: day=sunday}
    room-ready-yet:
      intent: ask_room_ready
      target: Is de kamer al klaar?
      english: Is the room ready yet?
      responses:
        - target: Ja, hier is uw sleutel.
          meaning: Yes, here’s your key.
        - target: Over een uurtje.
          meaning: In about an hour.
    breakfast-included:
      intent: ask_breakfast_included
      target: Is het ontbijt inbegrepen?
      english: Is breakfast included?
      responses:
        - target: Ja, dat zit erbij.
          meaning: Yes, it’s included.
        - target: Nee, dat is twintig euro.
          meaning: No, it’s twenty euros.
    tourist-tax-extra:
      speakerRole: staff
      target: De toeristenbelasting komt er nog bij.
      english: The tourist tax is extra.
      responses:
        - target: Hoeveel is dat?
          meaning: How much is that?
        - target: Die heb ik al betaald.
          meaning: I’ve already paid it.
    lift:
      intent: ask_hotel_lift
      target: Is er een lift?
      english: Is there a lift?
      responses:
        - target: Links om de hoek.
          meaning: Round the corner on the left.
        - target: Nee, alleen een steile trap.
          meaning: No, only steep stairs.
    sign:
      speakerRole: staff
      target: Wilt u hier even tekenen?
      english: Would you sign here?
      responses:
        - target: Heeft u een pen?
          meaning: Do you have a pen?
        - target: Waar is dit voor?
          meaning: What’s this for?
    where-park:
      intent: ask_hotel_parking
      target: Waar kan ik parkeren?
      english: Where can I park?
      responses:
        - target: In de garage hiernaast.
          meaning: In the car park next door.
        - target: Buiten het centrum is het goedkoper.
          meaning: Outside the centre is cheaper.
    check-in-hotel:
      intent: check_in_hotel
      target: Ik heb gereserveerd op naam van {name}.
      english: I have a booking in the name of {name}.
      slots: {name: surname}
      responses:
        - target: Welkom, ik heb uw reservering gevonden.
          meaning: Welcome, I’ve found your booking.
        - target: Ik zie niets staan. Heeft u de bevestiging?
          meaning: I can’t see anything. Do you have the confirmation?
          answers:
            - target: Ja, op mijn telefoon.
              english: Yes, on my phone.
            - target: Nee, niet bij me.
              english: No, not with me.
  Your stay:
    what-time-breakfast:
      intent: ask_breakfast_time
      target: Hoe laat is het ontbijt?
      english: What time is breakfast?
      responses:
        - target: Van zeven tot tien.
          meaning: From seven to ten.
        - target: In het weekend vanaf acht uur.
          meaning: From eight at weekends.
    how-wifi:
      target: Hoe kom ik op de wifi?
      english: How do I get on the wifi?
      responses:
        - target: Met uw kamernummer.
          meaning: With your room number.
        - target: De code staat op het kaartje.
          meaning: The code’s on the card.
    how-after-midnight:
      target: Hoe kom ik na middernacht binnen?
      english: How do I get in after midnight?
      responses:
        - target: Met uw pasje.
          meaning: With your key card.
        - target: Gewoon aanbellen.
          meaning: Just ring the bell.
    wash-clothes-anywhere:
      target: Kan ik ergens kleren wassen?
      english: Can I wash clothes anywhere?
      responses:
        - target: In de kelder.
          meaning: In the basement.
        - target: Verderop zit een wasserette.
          meaning: There’s a launderette up the road.
    where-keep-bike:
      intent: ask_bike_storage
      target: Waar kan mijn fiets staan?
      english: Where can I keep my bike?
      responses:
        - target: Op de binnenplaats.
          meaning: In the courtyard.
        - target: Buiten, goed op slot.
          meaning: Outside, well locked.
    where-eat-nearby:
      target: Waar eet u zelf graag in de buurt?
      english: Where do you like to eat nearby?
      responses:
        - target: Bij het eetcafé op de hoek.
          meaning: At the pub on the corner.
        - target: Waar heeft u zin in?
          meaning: What do you fancy?
          answers:
            - target: Iets uit de streek.
              english: Something local.
            - target: Iets eenvoudigs.
              english: Something simple.
    room-doesn-need:
      target: De kamer hoeft vandaag niet schoongemaakt te worden.
      english: The room doesn’t need cleaning today.
      responses:
        - target: Prima, ik geef het door.
          meaning: Fine, I’ll let them know.
        - target: Wel nieuwe handdoeken?
          meaning: Fresh towels, though?
          answers:
            - target: Ja, graag.
              english: Yes, please.
            - target: Nee, dank u.
              english: No, thank you.
    ask-pool-hours:
      intent: ask_pool_hours
      target: Tot hoe laat is het zwembad open?
      english: What time is the pool open until?
      responses:
        - target: Tot negen uur vanavond.
          meaning: Until nine this evening.
        - target: Het is vandaag gesloten.
          meaning: It’s closed today.
    ask-dry-clothes:
      intent: ask_dry_clothes
      target: Waar kan ik natte kleren en schoenen drogen?
      english: Where can I dry wet clothes and boots?
      responses:
        - target: Beneden staat een droogrek.
          meaning: There’s a drying rack downstairs.
        - target: Bij de verwarming op uw kamer.
          meaning: By the radiator in your room.
  Requests:
    extra-towels:
      intent: ask_more_towels
      target: Mag ik extra handdoeken?
      english: May I have extra towels?
      responses:
        - target: Hoeveel wilt u er?
          meaning: How many would you like?
          answers:
            - target: '{count}, graag.'
              english: '{count}, please.'
              slots: {count: number}
            - target: Eén per persoon.
              english: One each.
        - target: Ik laat ze brengen.
          meaning: I’ll have them brought up.
    another-pillow:
      target: Heeft u nog een kussen?
      english: Do you have another pillow?
      responses:
        - target: Er ligt er één in de kast.
          meaning: There’s one in the wardrobe.
        - target: Wilt u er ook een deken bij?
          meaning: Would you like a blanket too?
          answers:
            - target: Ja, graag.
              english: Yes, please.
            - target: Nee, dank u.
              english: No, thank you.
    borrow-adapter:
      target: Kan ik een adapter lenen?
      english: Can I borrow an adapter?
      responses:
        - target: Voor welk land?
          meaning: For which country?
          answers:
            - target: Voor {country}.
              english: For {country}.
              slots: {country: country}
            - target: Ik laat u de stekker zien.
              english: I’ll show you the plug.
        - target: Nee, maar we verkopen ze wel.
          meaning: No, but we do sell them.
    wake-six:
      target: Kunt u me om zes uur wekken?
      english: Can you wake me at six?
      responses:
        - target: Staat genoteerd.
          meaning: That’s noted.
        - target: Welke kamer heeft u?
          meaning: Which room are you in?
          answers:
            - target: Kamer {room}.
              english: Room {room}.
              slots: {room: room_number}
            - target: Ik laat u mijn sleutel zien.
              english: I’ll show you my key.
    ask-wake-up-call:
      intent: ask_wake_up_call
      target: Wilt u me om {time} wekken?
      english: Could you wake me at {time}?
      slots: {time: time=06:00}
      responses:
        - target: Ja, we bellen naar uw kamer.
          meaning: Yes, we’ll ring your room.
        - target: Dan is er niemand bij de receptie.
          meaning: There’s nobody at reception then.
    ask-borrow-item:
      intent: ask_borrow_item
      target: Kan ik {item} lenen?
      english: Could I borrow {item}?
      slots: {item: borrowed_item}
      responses:
        - target: Ik kijk even voor u.
          meaning: I’ll have a look for you.
        - target: Nee, helaas niet.
          meaning: No, I’m afraid not.
    ask-medicine-fridge:
      intent: ask_medicine_fridge
      target: Kunt u mijn medicijnen in een koelkast bewaren?
      english: Could you keep my medicine in a fridge?
      responses:
        - target: Ja, zet uw naam erop.
          meaning: Yes, put your name on it.
        - target: Er staat een koelkastje op uw kamer.
          meaning: There’s a small fridge in your room.
    ask-laundry-service:
      intent: ask_laundry_service
      target: Heeft u een wasservice?
      english: Do you have a laundry service?
      responses:
        - target: Ja, morgen is het klaar.
          meaning: Yes, it’ll be ready tomorrow.
        - target: Nee, maar er is een wasserette in de buurt.
          meaning: No, but there’s a launderette nearby.
    ask-send-someone:
      intent: ask_send_someone
      target: Kunt u iemand sturen om ernaar te kijken?
      english: Could you send someone to look at it?
      responses:
        - target: Ja, er komt zo iemand.
          meaning: Yes, someone will be there shortly.
        - target: Dat lukt pas morgen.
          meaning: Not until tomorrow.
    ask-keep-noise-down:
      intent: ask_keep_noise_down
      target: Kan het wat zachter, alstublieft?
      english: Could you keep the noise down, please?
      responses:
        - target: Sorry, we zullen stiller zijn.
          meaning: Sorry, we’ll be quieter.
        - target: Het komt niet van ons.
          meaning: It isn’t us.
  Problems:
    key-card-doesn:
      intent: report_key_fault
      target: Mijn pasje doet het niet.
      english: My key card doesn’t work.
      responses:
        - target: Ik maak een nieuw pasje.
          meaning: I’ll make a new card.
        - target: Houd het wat langer voor het slot.
          meaning: Hold it to the lock a little longer.
    no-hot-water:
      intent: report_no_hot_water
      target: Er is geen warm water.
      english: There’s no hot water.
      responses:
        - target: Laat het even lopen.
          meaning: Let it run a while.
        - target: Ik stuur iemand.
          meaning: I’ll send someone.
    heating-isn-working:
      intent: report_room_fault
      target: '{fixture} werkt niet.'
      english: '{fixture} isn’t working.'
      slots: {fixture: fixture=heating}
      responses:
        - target: Welke kamer heeft u?
          meaning: Which room are you in?
          answers:
            - target: Kamer {room}.
              english: Room {room}.
              slots: {room: room_number}
            - target: Ik laat u mijn sleutel zien.
              english: I’ll show you my key.
        - target: We komen kijken.
          meaning: We’ll come and look.
    neighbours-very-noisy:
      target: De buren maken veel lawaai.
      english: The neighbours are very noisy.
      responses:
        - target: Ik spreek ze erop aan.
          meaning: I’ll have a word with them.
        - target: Wilt u een andere kamer?
          meaning: Would you like another room?
          answers:
            - target: Ja, graag.
              english: Yes, please.
            - target: Nee, dank u.
              english: No, thank you.
    toilet-blocked:
      target: Het toilet is verstopt.
      english: The toilet is blocked.
      responses:
        - target: De monteur komt zo.
          meaning: Maintenance will be right there.
        - target: U kunt zolang het toilet op de gang gebruiken.
          meaning: Use the one in the corridor for now.
    mosquitoes-room:
      target: Er zitten muggen in de kamer.
      english: There are mosquitoes in the room.
      responses:
        - target: Ik heb er iets voor.
          meaning: I have something for that.
        - target: Houd het raam vanavond dicht.
          meaning: Keep the window shut tonight.
    key-still-inside:
      target: Mijn sleutel ligt nog op de kamer.
      english: My key is still in the room.
      responses:
        - target: Ik loop met u mee.
          meaning: I’ll come with you.
        - target: Op welke naam staat de kamer?
          meaning: What name is the room in?
          answers:
            - target: Op naam van {name}.
              english: In the name of {name}.
              slots: {name: surname}
            - target: Ik schrijf het op.
              english: I’ll write it down.
    open-safe:
      target: Ik krijg de kluis niet open.
      english: I can’t open the safe.
      responses:
        - target: Bent u de code vergeten?
          meaning: Have you forgotten the code?
          answers:
            - target: Ja.
              english: Yes.
            - target: Nee, de code werkt niet.
              english: No, the code doesn’t work.
        - target: Ik haal mijn collega.
          meaning: I’ll get my colleague.
    report-room-dirty:
      intent: report_room_dirty
      target: De kamer is niet schoongemaakt.
      english: The room hasn’t been cleaned.
      responses:
        - target: Excuses, ik stuur meteen iemand.
          meaning: I’m sorry, I’ll send someone straight away.
        - target: We maken alleen op verzoek schoon.
          meaning: We only clean on request.
    report-bed-bugs:
      intent: report_bed_bugs
      target: Er zitten bedwantsen in de kamer.
      english: There are bedbugs in the room.
      responses:
        - target: U krijgt meteen een andere kamer.
          meaning: You’ll get another room straight away.
        - target: Ik kom even kijken.
          meaning: I’ll come and look.
    ask-change-room:
      intent: ask_change_room
      target: Er is te veel lawaai. Kan ik een andere kamer krijgen?
      english: It’s too noisy. Can I change rooms?
      responses:
        - target: Ja, aan de achterkant is er nog één vrij.
          meaning: Yes, there’s one free at the back.
        - target: Morgen pas, we zitten vol.
          meaning: Not until tomorrow, we’re full.
    report-lost-room-key:
      intent: report_lost_room_key
      target: Ik ben mijn kamersleutel kwijt.
      english: I’ve lost my room key.
      responses:
        - target: Wat is uw kamernummer?
          meaning: What’s your room number?
          answers:
            - target: Kamer {room}.
              english: Room {room}.
              slots: {room: room_number}
            - target: Dat weet ik niet meer.
              english: I can’t remember.
        - target: U krijgt een nieuwe van me.
          meaning: I’ll give you a new one.
  Checking out:
    when-check-out:
      intent: ask_checkout_time
      target: Hoe laat moeten we uitchecken?
      english: When do we have to check out?
      responses:
        - target: Uiterlijk om elf uur.
          meaning: By eleven at the latest.
        - target: Wanneer vertrekt u?
          meaning: When are you leaving?
          answers:
            - target: '{day}.'
              english: '{day}.'
              slots: {day: on_day=tomorrow}
            - target: Om {time}.
              english: At {time}.
              slots: {time: time}
    keep-room-little:
      intent: ask_late_checkout
      target: Mogen we de kamer wat langer houden?
      english: May we keep the room a little longer?
      responses:
        - target: Tot één uur kan dat gratis.
          meaning: You can until one, free of charge.
        - target: Vandaag lukt dat niet.
          meaning: That’s not possible today.
    book-extra-night:
      intent: ask_extra_night
      target: Kan ik een nacht bijboeken?
      english: Can I book an extra night?
      responses:
        - target: Ja, in dezelfde kamer.
          meaning: Yes, in the same room.
        - target: Dan moet u wel van kamer wisselen.
          meaning: You’d have to move rooms.
    anything-minibar:
      speakerRole: staff
      target: Heeft u iets uit de minibar gehad?
      english: Did you have anything from the minibar?
      responses:
        - target: Nee, niets.
          meaning: No, nothing.
        - target: Eén flesje water.
          meaning: One bottle of water.
    email-invoice:
      target: Kunt u de factuur mailen?
      english: Can you email the invoice?
      responses:
        - target: Naar welk adres?
          meaning: To which address?
          answers:
            - target: Ik schrijf het op.
              english: I’ll write it down.
            - target: Het adres van de boeking.
              english: The address on the booking.
        - target: Die is al verstuurd.
          meaning: It’s already been sent.
    leave-cases:
      target: Kunnen we de koffers hier laten?
      english: Can we leave our cases here?
      responses:
        - target: Ja, tot vanavond.
          meaning: Yes, until this evening.
        - target: Er zijn kluisjes beneden.
          meaning: There are lockers downstairs.
    enjoy-stay:
      speakerRole: staff
      target: Was uw verblijf naar wens?
      english: Did you enjoy your stay?
      responses:
        - target: Ja, we komen graag terug.
          meaning: Yes, we’d love to come back.
        - target: Het was wat gehorig.
          meaning: The walls were a bit thin.
    left-something-room:
      target: Ik heb iets op de kamer laten liggen.
      english: I left something in the room.
      responses:
        - target: Wat bent u kwijt?
          meaning: What have you lost?
          answers:
            - target: '{item}.'
              english: '{item}.'
              slots: {item: small_belonging=charger}
            - target: Ik schrijf het op.
              english: I’ll write it down.
        - target: Ik bel de schoonmaak.
          meaning: I’ll ring housekeeping.
    check-out-hotel:
      intent: check_out_hotel
      target: Ik wil graag uitchecken.
      english: I’d like to check out.
      responses:
        - target: Welke kamer had u?
          meaning: Which room were you in?
          answers:
            - target: Kamer {room}.
              english: Room {room}.
              slots: {room: room_number}
            - target: De kamer staat op naam van {name}.
              english: The room is in the name of {name}.
              slots: {name: surname}
        - target: Alles is betaald, goede reis.
          meaning: Everything’s paid, have a good journey.
    ask-leave-luggage:
      intent: ask_leave_luggage
      target: Kunnen we onze bagage hier laten tot {time}?
      english: Can we leave our luggage here until {time}?
      slots: {time: time=17:00}
      responses:
        - target: Ja, hier is uw bonnetje.
          meaning: Yes, here’s your ticket.
        - target: Nee, maar op het station zijn kluisjes.
          meaning: No, but there are lockers at the station.
