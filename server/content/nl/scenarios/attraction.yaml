note: >-
  Booking online is often cheaper and sometimes the only way in. Towers and windmills have steep, narrow stairs, and may set a minimum age.
  Rides go by height in centimetres.
sections:
  Tickets:
    booked-online:
      speakerRole: staff
      target: Heeft u online gereserveerd?
      english: Have you booked online?
      responses:
        - target: Ja, voor {time}.
          meaning: Yes, for {time}.
          slots: {time: time=11:00}
        - target: Nee, kan ik hier kaartjes kopen?
          meaning: No, can I buy tickets here?
    buy-family-tickets:
      intent: buy_family_tickets
      target: '{adults} en {children}, alstublieft.'
      english: '{adults} and {children}, please.'
      slots: {adults: adult_count, children: child_count}
      responses:
        - target: Hoe laat wilt u naar binnen?
          meaning: What time would you like to go in?
          answers:
            - target: Om {time}.
              english: At {time}.
              slots: {time: time}
            - target: Zo snel mogelijk.
              english: As soon as possible.
        - target: Alstublieft, veel plezier.
          meaning: Here you are, enjoy yourselves.
    ask-tickets-available:
      intent: ask_tickets_available
      target: Zijn er nog kaartjes?
      english: Are there any tickets left?
      responses:
        - target: Ja, voor hoeveel personen?
          meaning: Yes, for how many people?
          answers:
            - target: Voor {people}.
              english: For {people}.
              slots: {people: person_count}
            - target: Alleen voor mij.
              english: Just for me.
        - target: Voor vandaag is alles uitverkocht.
          meaning: We’re sold out for today.
    ask-family-ticket:
      intent: ask_family_ticket
      target: Is er een familiekaart?
      english: Is there a family ticket?
      responses:
        - target: Ja, voor twee volwassenen en twee kinderen.
          meaning: Yes, for two adults and two children.
        - target: Nee, maar kinderen betalen minder.
          meaning: No, but children pay less.
    collect-booked-tickets:
      intent: collect_booked_tickets
      target: Ik kom mijn kaartjes ophalen.
      english: I’m here to collect my tickets.
      responses:
        - target: Op welke naam?
          meaning: What name is it under?
          answers:
            - target: Op naam van {name}.
              english: In the name of {name}.
              slots: {name: surname}
            - target: Ik laat het u zien.
              english: I’ll show you.
        - target: De code op uw telefoon is genoeg.
          meaning: The code on your phone is enough.
    ask-fast-track:
      intent: ask_fast_track
      target: Is er een kaartje waarmee ik niet in de rij hoef te staan?
      english: Is there a fast-track ticket?
      responses:
        - target: Ja, dat kost tien euro extra.
          meaning: Yes, it’s ten euros extra.
        - target: Nee, iedereen staat in dezelfde rij.
          meaning: No, everyone’s in the same queue.
  Going in:
    ask-right-queue:
      intent: ask_right_queue
      target: Is dit de rij voor de ingang?
      english: Is this the queue to get in?
      responses:
        - target: Ja, sluit maar aan.
          meaning: Yes, just join the back.
        - target: Nee, deze is voor de kassa.
          meaning: No, this one’s for the ticket desk.
    bag-check:
      speakerRole: staff
      target: Mag ik even in uw tas kijken?
      english: May I look in your bag?
      responses:
        - target: Ja, natuurlijk.
          meaning: Yes, of course.
        - target: Er zitten medicijnen in.
          meaning: There’s medicine in it.
    ask-height-limit:
      intent: ask_height_limit
      target: Geldt er een minimumlengte of minimumleeftijd?
      english: Is there a minimum height or age?
      responses:
        - target: Ja, vanaf één meter twintig.
          meaning: Yes, the minimum height is one metre twenty.
        - target: Kinderen moeten een volwassene bij zich hebben.
          meaning: Children must have an adult with them.
    child-how-old:
      speakerRole: staff
      target: Hoe oud is uw kind?
      english: How old is your child?
      responses:
        - target: Mijn kind is {age} jaar.
          meaning: My child is {age}.
          slots: {age: child_age=5}
        - target: Nog geen jaar.
          meaning: Under a year old.
    ask-bring-food:
      intent: ask_bring_food
      target: Mogen we eigen eten meenemen?
      english: Can we bring our own food?
      responses:
        - target: Ja, er zijn picknicktafels.
          meaning: Yes, there are picnic tables.
        - target: Nee, alleen babyvoeding.
          meaning: No, only baby food.
  Inside:
    ask-show-start:
      intent: ask_show_start
      target: Hoe laat begint het?
      english: What time does it start?
      responses:
        - target: Om kwart over acht.
          meaning: At quarter past eight.
        - target: Het is net begonnen.
          meaning: It’s just started.
    ask-show-end:
      intent: ask_show_end
      target: Hoe laat is het afgelopen?
      english: What time does it finish?
      responses:
        - target: Rond half elf.
          meaning: At about half past ten.
        - target: Het duurt ongeveer een uur.
          meaning: It lasts about an hour.
    ask-find-seat:
      intent: ask_find_seat
      target: Waar zijn deze plaatsen?
      english: Where are these seats?
      responses:
        - target: Boven, op het balkon.
          meaning: Upstairs, in the balcony.
        - target: U mag zitten waar u wilt.
          meaning: You can sit where you like.
    ask-feeding-time:
      intent: ask_feeding_time
      target: Hoe laat worden de dieren gevoerd?
      english: When are the animals fed?
      responses:
        - target: Om twee uur.
          meaning: At two.
        - target: De tijden staan op het bord.
          meaning: The times are on the board.
    how-many-steps:
      answerInput: number
      target: Hoeveel treden zijn het?
      english: How many steps are there?
      responses:
        - target: Ruim tweehonderd.
          meaning: Over two hundred.
        - target: Veel, maar u kunt onderweg rusten.
          meaning: A lot, but you can rest on the way.
    ask-gift-shop:
      intent: ask_gift_shop
      target: Waar is de souvenirwinkel?
      english: Where’s the gift shop?
      responses:
        - target: Bij de uitgang.
          meaning: By the exit.
        - target: Die is al dicht.
          meaning: It’s already closed.
    ask-first-aid:
      intent: ask_first_aid
      target: Waar is de EHBO-post?
      english: Where’s the first aid point?
      responses:
        - target: Naast de hoofdingang.
          meaning: Next to the main entrance.
        - target: Blijf hier, ik roep iemand op.
          meaning: Stay here, I’ll call someone.
  Access:
    ask-lift-to-top:
      intent: ask_lift_to_top
      target: Gaat er een lift naar boven?
      english: Is there a lift to the top?
      responses:
        - target: Ja, tot helemaal boven.
          meaning: Yes, right to the top.
        - target: Nee, er is alleen een trap.
          meaning: No, there are only stairs.
    ask-wheelchair-spaces:
      intent: ask_wheelchair_spaces
      target: Heeft u rolstoelplaatsen?
      english: Do you have wheelchair spaces?
      responses:
        - target: Ja, met een stoel voor uw begeleider.
          meaning: Yes, with a seat for your companion.
        - target: Die zijn al gereserveerd.
          meaning: They’re already booked.
    ask-hearing-loop:
      intent: ask_hearing_loop
      target: Is er een ringleiding voor slechthorenden?
      english: Is there a hearing loop?
      responses:
        - target: Ja, in de hele zaal.
          meaning: Yes, throughout the auditorium.
        - target: Nee, maar we hebben koptelefoons.
          meaning: No, but we have headsets.
    ask-quiet-space:
      intent: ask_quiet_space
      target: Is er een rustige plek om even bij te komen?
      english: Is there somewhere quiet to take a break?
      responses:
        - target: Ja, we hebben een prikkelarme ruimte.
          meaning: Yes, we have a quiet room.
        - target: Buiten is het rustiger.
          meaning: It’s quieter outside.
  Pools and saunas:
    ask-changing-rooms:
      intent: ask_changing_rooms
      target: Waar zijn de kleedkamers?
      english: Where are the changing rooms?
      responses:
        - target: Aan het eind van de gang.
          meaning: At the end of the corridor.
        - target: Beneden, bij de kluisjes.
          meaning: Downstairs, by the lockers.
    ask-bath-rules:
      intent: ask_bath_rules
      target: Moet ik hier badkleding dragen?
      english: Do I have to wear a swimsuit here?
      responses:
        - target: Ja, badkleding is verplicht.
          meaning: Yes, swimwear is compulsory.
        - target: Nee, hier is iedereen naakt.
          meaning: No, everyone’s naked here.
