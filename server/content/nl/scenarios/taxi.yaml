note: >-
  Use a rank, a phone booking or an app, and ignore touts in stations. Greet the driver, show the address and settle on the meter or a fixed
  price before you set off.
countryNotes:
  - countryCodes: [NL]
    text: >-
      Licensed taxis have blue number plates.
  - countryCodes: [BE]
    text: >-
      A licensed taxi’s number plate starts with T.
sections:
  Booking:
    ask-call-taxi:
      intent: ask_call_taxi
      target: Wilt u een taxi voor me bellen?
      english: Could you call me a taxi?
      responses:
        - target: Waar wilt u heen?
          meaning: Where do you want to go?
          answers:
            - target: Naar {place}.
              english: To {place}.
              slots: {place: place}
            - target: Naar {address}.
              english: To {address}.
              slots: {address: address}
        - target: Hij is er over tien minuten.
          meaning: It’ll be here in ten minutes.
    order-taxi:
      target: Ik wil graag een taxi bestellen.
      english: I’d like to order a taxi.
      responses:
        - target: Voor nu of later?
          meaning: For now or later?
          answers:
            - target: Voor nu.
              english: For now.
            - target: Voor {time}.
              english: For {time}.
              slots: {time: time}
        - target: Waar staat u?
          meaning: Where are you?
          answers:
            - target: Vlak bij {place}.
              english: Near {place}.
              slots: {place: place}
            - target: Op {address}.
              english: At {address}.
              slots: {address: address}
    book-taxi:
      intent: book_taxi
      target: Ik wil graag een taxi voor {day} om {time}.
      english: I’d like a taxi for {day} at {time}.
      slots: {day: day=tomorrow, time: time=06:00}
      responses:
        - target: Waar halen we u op?
          meaning: Where shall we pick you up?
          answers:
            - target: Bij {place}.
              english: At {place}.
              slots: {place: place}
            - target: Op {address}.
              english: At {address}.
              slots: {address: address}
        - target: Dan hebben we niets meer vrij.
          meaning: We’re fully booked then.
    pick-up-five:
      target: Kunt u ons morgen om vijf uur ophalen?
      english: Can you pick us up at five tomorrow?
      responses:
        - target: Vijf uur in de ochtend?
          meaning: Five in the morning?
          answers:
            - target: Ja, dat klopt.
              english: Yes, that’s right.
            - target: Nee, in de middag.
              english: No, in the afternoon.
        - target: Dan zit ik al vol.
          meaning: I’m already booked then.
    how-soon:
      answerInput: number
      target: Hoe snel kunt u er zijn?
      english: How soon can you be here?
      responses:
        - target: Binnen tien minuten.
          meaning: Within ten minutes.
        - target: Het is druk, dus het wordt een half uur.
          meaning: It’s busy, so it’ll be half an hour.
    ask-wheelchair-taxi:
      intent: ask_wheelchair_taxi
      target: Ik heb een rolstoeltaxi nodig.
      english: I need a taxi that takes a wheelchair.
      responses:
        - target: Blijft u in de rolstoel zitten?
          meaning: Will you stay in the wheelchair?
          answers:
            - target: Ja.
              english: Yes.
            - target: Nee, hij kan ingeklapt worden.
              english: No, it can be folded.
        - target: Die moet u van tevoren reserveren.
          meaning: You have to book one in advance.
  Finding a taxi:
    where-taxi-rank:
      intent: ask_taxi_rank
      target: Waar is de taxistandplaats?
      english: Where’s the taxi rank?
      responses:
        - target: Voor het station.
          meaning: In front of the station.
        - target: Die is er niet, u moet een taxi bellen.
          meaning: There isn’t one; you have to ring for a taxi.
    free:
      target: Bent u vrij?
      english: Are you free?
      responses:
        - target: Ja hoor, stapt u maar in.
          meaning: Yes, get in.
        - target: Nee, ik wacht op een klant.
          meaning: No, I’m waiting for a customer.
    five:
      intent: ask_taxi_capacity
      target: We zijn {people}.
      english: There are {people} of us.
      slots: {people: group_size}
      responses:
        - target: Ik kijk even of dat past.
          meaning: Let me see if you’ll all fit.
        - target: Prima, dat regelen we.
          meaning: Fine, we’ll sort that out.
    child-seat:
      intent: ask_taxi_child_seat
      target: Heeft u een kinderzitje?
      english: Do you have a child seat?
      responses:
        - target: Alleen een zitverhoger.
          meaning: Only a booster.
        - target: Dat moet u vooraf vragen.
          meaning: You have to ask in advance.
    wheelchair-fit:
      target: Past mijn rolstoel erin?
      english: Will my wheelchair fit?
      responses:
        - target: Ingeklapt wel.
          meaning: Folded, yes.
        - target: Ik bel een rolstoeltaxi.
          meaning: I’ll call a wheelchair taxi.
    what-name-booking:
      speakerRole: staff
      target: Op welke naam is de rit geboekt?
      english: What name is the booking in?
      responses:
        - target: Kijk, hier staat het.
          meaning: Look, here it is.
        - target: Het hotel heeft gebeld.
          meaning: The hotel rang.
    take-dogs:
      target: Neemt u ook honden mee?
      english: Do you take dogs?
      responses:
        - target: Als hij op de vloer blijft.
          meaning: If it stays on the floor.
        - target: Alleen hulphonden.
          meaning: Only assistance dogs.
  Setting off:
    where-take:
      speakerRole: staff
      target: Waar mag ik u heen brengen?
      english: Where can I take you?
      responses:
        - target: Naar {place}.
          meaning: To {place}.
          slots: {place: place=centre}
        - target: Ik laat het u zien.
          meaning: I’ll show you.
    address:
      intent: ride_to_address
      target: Naar {address}, alstublieft.
      english: To {address}, please.
      slots: {address: address}
      responses:
        - target: Dat ken ik.
          meaning: I know it.
        - target: Wat is de postcode?
          meaning: What’s the postcode?
          answers:
            - target: Ik laat het u zien.
              english: I’ll show you.
            - target: Dat weet ik niet.
              english: I don’t know.
    airport:
      intent: ride_to_place
      target: Naar {place}, graag.
      english: To {place}, please.
      slots: {place: place=airport}
      responses:
        - target: Hoe laat moet u er zijn?
          meaning: What time do you need to be there?
          answers:
            - target: Om {time}.
              english: At {time}.
              slots: {time: time}
            - target: Zo snel mogelijk.
              english: As soon as possible.
        - target: Prima, stapt u maar in.
          meaning: Fine, hop in.
    roughly-what-cost:
      intent: ask_taxi_fare
      target: Wat gaat het ongeveer kosten?
      english: Roughly what will it cost?
      responses:
        - target: Rond de dertig euro.
          meaning: Around thirty euros.
        - target: Dat hangt van het verkeer af.
          meaning: That depends on the traffic.
    agree-fixed-price:
      answerInput: price
      target: Kunnen we een vaste prijs afspreken?
      english: Can we agree a fixed price?
      responses:
        - target: Vijftig euro, alles inbegrepen.
          meaning: Fifty euros, all in.
        - target: Ik rijd alleen op de meter.
          meaning: I only go by the meter.
    turn-meter:
      intent: ask_taxi_meter
      target: Wilt u de meter aanzetten?
      english: Would you turn the meter on?
      responses:
        - target: Hij loopt al.
          meaning: It’s already running.
        - target: De prijs staat al in de app.
          meaning: The price is already in the app.
    pay-card-taxi:
      countryCodes: [NL]
      target: Kan ik in de taxi pinnen?
      english: Can I pay by card in the taxi?
      responses:
        - target: Ja hoor, met elke pas.
          meaning: Yes, with any card.
        - target: Het apparaat is kapot.
          meaning: The machine is broken.
    put-case-boot:
      speakerRole: staff
      target: Moet de koffer achterin?
      english: Shall I put the case in the boot?
      responses:
        - target: Ja, hij is zwaar.
          meaning: Yes, it’s heavy.
        - target: Nee, ik houd hem bij me.
          meaning: No, I’ll keep it with me.
    sit-front:
      target: Mag ik voorin zitten?
      english: May I sit in the front?
      responses:
        - target: Ja, ik maak even plaats.
          meaning: Yes, I’ll make some room.
        - target: Liever achterin.
          meaning: I’d prefer you in the back.
    put-seat-belt:
      speakerRole: staff
      target: Doet u uw gordel om?
      english: Would you put your seat belt on?
      responses:
        - target: Ja, meteen.
          meaning: Yes, right away.
        - target: Hij zit vast.
          meaning: It’s stuck.
    pay-card-taxi-flanders:
      countryCodes: [BE]
      target: Kan ik in de taxi met de kaart betalen?
      english: Can I pay by card in the taxi?
      responses:
        - target: Ja, geen probleem.
          meaning: Yes, no problem.
        - target: Het toestel is kapot.
          meaning: The machine is broken.
  On the way:
    how-long-drive:
      answerInput: number
      target: Hoe lang is het rijden?
      english: How long is the drive?
      responses:
        - target: Een kwartiertje.
          meaning: About fifteen minutes.
        - target: Met de file een uur.
          meaning: An hour with the traffic jam.
    train-catch:
      target: Ik moet een trein halen.
      english: I have a train to catch.
      responses:
        - target: Ik doe mijn best.
          meaning: I’ll do my best.
        - target: Dat wordt krap.
          meaning: That’ll be tight.
    take-ring-road:
      speakerRole: staff
      target: Zal ik de ring nemen?
      english: Shall I take the ring road?
      responses:
        - target: Wat het snelst is.
          meaning: Whatever’s quickest.
        - target: Liever de kortste weg.
          meaning: I’d prefer the shortest way.
    drive-little-slower:
      intent: ask_drive_slower
      target: Wilt u wat langzamer rijden?
      english: Would you drive a little slower?
      responses:
        - target: Sorry, doe ik.
          meaning: Sorry, I will.
        - target: Voelt u zich niet goed?
          meaning: Are you feeling unwell?
          answers:
            - target: Ik ben een beetje misselijk.
              english: I feel a bit sick.
            - target: Het gaat wel.
              english: I’m all right.
    open-window:
      target: Mag het raam open?
      english: May I open the window?
      responses:
        - target: De knop zit links.
          meaning: The button’s on the left.
        - target: Ik zet de airco wel aan.
          meaning: I’ll put the air conditioning on.
    radio-go-off:
      target: Kan de radio uit?
      english: Could you turn the radio off?
      responses:
        - target: Zo beter?
          meaning: Is that better?
          answers:
            - target: Ja, dank u.
              english: Yes, thank you.
            - target: Helemaal uit, graag.
              english: Off completely, please.
        - target: Natuurlijk, wilt u bellen?
          meaning: Of course, do you need to make a call?
          answers:
            - target: Ja.
              english: Yes.
            - target: Nee.
              english: No.
    stop-cash-machine:
      target: Kunt u bij een geldautomaat stoppen?
      english: Can you stop at a cash machine?
      responses:
        - target: Ja, verderop zit er eentje.
          meaning: Yes, there’s one further on.
        - target: U kunt ook bij mij met de kaart betalen.
          meaning: You can also pay me by card.
    picking-someone-up:
      target: We halen onderweg nog iemand op.
      english: We’re picking someone up on the way.
      responses:
        - target: Op welk adres?
          meaning: At what address?
          answers:
            - target: Ik laat het u zien.
              english: I’ll show you.
            - target: Op {address}.
              english: At {address}.
              slots: {address: address}
        - target: Dan wordt het wel duurder.
          meaning: That will cost more.
    why-taking-detour:
      target: Waarom rijden we om?
      english: Why are we taking a detour?
      responses:
        - target: De straat is afgesloten.
          meaning: The street is closed.
        - target: Het is hier eenrichtingsverkeer.
          meaning: It’s one-way here.
    holiday:
      speakerRole: staff
      target: Bent u hier op vakantie?
      english: Are you here on holiday?
      responses:
        - target: Ja, voor het eerst.
          meaning: Yes, for the first time.
        - target: Nee, voor mijn werk.
          meaning: No, for work.
    stop-moment-feel:
      intent: ask_pull_over
      target: Stop even, ik word niet goed.
      english: Stop a moment, I feel ill.
      responses:
        - target: Ik zet hem meteen aan de kant.
          meaning: I’ll pull over right away.
        - target: Hier is een zakje.
          meaning: Here’s a bag.
  Arriving:
    just-drop:
      intent: ask_stop_here
      target: Zet me hier maar af.
      english: Just drop me here.
      responses:
        - target: Pas op voor fietsers.
          meaning: Watch out for cyclists.
        - target: Hier mag ik niet stoppen.
          meaning: I can’t stop here.
    drive-up-door:
      target: Kunt u tot voor de deur rijden?
      english: Can you drive up to the door?
      responses:
        - target: Dat lukt wel.
          meaning: I can manage that.
        - target: Nee, daar mogen geen auto’s.
          meaning: No, cars aren’t allowed there.
    wait-five-minutes:
      intent: ask_taxi_wait
      target: Kunt u {minutes} wachten?
      english: Can you wait {minutes}?
      slots: {minutes: minute_count=5}
      responses:
        - target: Ja, de meter loopt wel door.
          meaning: Yes, but the meter keeps running.
        - target: Ik heb al een andere rit.
          meaning: I already have another fare.
    isn-right-address:
      target: Dit is niet het goede adres.
      english: This isn’t the right address.
      responses:
        - target: Welk nummer moet u hebben?
          meaning: Which number do you need?
          answers:
            - target: Nummer {number}.
              english: Number {number}.
              slots: {number: reference_number}
            - target: Ik laat het u zien.
              english: I’ll show you.
        - target: De ingang is om de hoek.
          meaning: The entrance is round the corner.
    what-come:
      answerInput: price
      target: Hoeveel is het geworden?
      english: What does it come to?
      responses:
        - target: Vierentwintig euro.
          meaning: Twenty-four euros.
        - target: Vijftig, zoals afgesproken.
          meaning: Fifty, as agreed.
    more-than-agreed:
      intent: dispute_taxi_fare
      target: Dat is meer dan afgesproken.
      english: That’s more than we agreed.
      responses:
        - target: De wachttijd komt er nog bij.
          meaning: The waiting time is extra.
        - target: U heeft gelijk.
          meaning: You’re right.
    receipt-journey:
      target: Mag ik een bon van de rit?
      english: May I have a receipt for the journey?
      responses:
        - target: Op papier of per mail?
          meaning: On paper or by email?
          answers:
            - target: Op papier, graag.
              english: On paper, please.
            - target: Per mail, graag.
              english: By email, please.
        - target: Die komt er nu uit.
          meaning: It’s printing now.
    keep-change:
      intent: leave_tip
      target: Laat de rest maar zitten.
      english: Keep the change.
      responses:
        - target: Hartelijk dank.
          meaning: Many thanks.
        - target: Bedankt, goede reis.
          meaning: Thanks, have a good trip.
    number-way-back:
      target: Kan ik u bellen voor de terugrit?
      english: Can I ring you for the journey back?
      responses:
        - target: Hier is mijn kaartje.
          meaning: Here’s my card.
        - target: Bel de centrale maar.
          meaning: Just ring the office.
    left-something-taxi:
      target: Ik heb iets in uw taxi laten liggen.
      english: I left something in your taxi.
      responses:
        - target: Ik kom het brengen.
          meaning: I’ll bring it over.
        - target: Hoe laat was de rit?
          meaning: What time was the journey?
          answers:
            - target: Rond {time}.
              english: At about {time}.
              slots: {time: time=15:00}
            - target: Dat weet ik niet.
              english: I don’t know.
    report-left-in-taxi:
      intent: report_left_in_taxi
      target: Ik ben {item} in de taxi vergeten.
      english: I left {item} in the taxi.
      slots: {item: left_belonging}
      responses:
        - target: Heeft u de bon van de rit?
          meaning: Do you have the receipt for the journey?
          answers:
            - target: Ja, alstublieft.
              english: Yes, here you are.
            - target: Nee.
              english: No.
        - target: Ik bel de chauffeur.
          meaning: I’ll ring the driver.
    ask-wait-until-inside:
      intent: ask_wait_until_inside
      target: Wilt u wachten tot ik binnen ben?
      english: Please wait until I’m inside.
      responses:
        - target: Natuurlijk, ik wacht even.
          meaning: Of course, I’ll wait.
        - target: Ik mag hier maar heel even staan.
          meaning: I can only stop here for a moment.
