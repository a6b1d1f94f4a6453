note: >-
  Boats here are canal cruises, water buses, island ferries and small ferries for walkers and cyclists. The last crossing can be early, and
  small ferries may stop in winter or in high wind. Keep your head and arms in under low bridges.
countryNotes:
  - countryCodes: [NL]
    text: >-
      A small ferry is a “pont” or “pontje”. Visitors cannot take a car to Vlieland or Schiermonnikoog.
  - countryCodes: [BE]
    text: >-
      A ferry is a “veer” or “overzet”, and many river ferries in Flanders are free.
sections:
  Tickets:
    single-or-return:
      speakerRole: staff
      target: Enkele reis of retour?
      english: Single or return?
      responses:
        - target: Enkele reis, graag.
          meaning: Single, please.
        - target: Retour, graag.
          meaning: Return, please.
    buy-ferry-tickets:
      intent: buy_ferry_tickets
      target: '{tickets} voor de volgende boot, alstublieft.'
      english: '{tickets} for the next boat, please.'
      slots: {tickets: ticket_count}
      responses:
        - target: Gaan er fietsen mee?
          meaning: Are you taking any bikes?
          answers:
            - target: Ja.
              english: Yes.
            - target: Nee.
              english: No.
        - target: Die is vol, op de boot daarna is nog plaats.
          meaning: That one’s full; there’s room on the one after.
    ferry-free:
      answerInput: price
      target: Is de overtocht gratis?
      english: Is the crossing free?
      responses:
        - target: Ja, voor voetgangers en fietsers.
          meaning: Yes, for pedestrians and cyclists.
        - target: Nee, u betaalt aan boord.
          meaning: No, you pay on board.
    ask-car-on-ferry:
      intent: ask_car_on_ferry
      target: Kan de auto mee op de veerboot?
      english: Can I take a car on the ferry?
      responses:
        - target: Ja, als u gereserveerd heeft.
          meaning: Yes, if you’ve booked.
        - target: Nee, alleen voetgangers en fietsers.
          meaning: No, only pedestrians and cyclists.
    bike-on-boat:
      target: Mag de fiets mee aan boord?
      english: Can I take my bike on board?
      responses:
        - target: Ja, zet hem maar op het achterdek.
          meaning: Yes, put it on the rear deck.
        - target: Niet op deze boot.
          meaning: Not on this boat.
    ask-boat-trip:
      intent: ask_boat_trip
      target: Is er vandaag een rondvaart?
      english: Is there a boat trip today?
      responses:
        - target: Ja, elk half uur.
          meaning: Yes, every half hour.
        - target: Nee, vandaag varen we niet.
          meaning: No, we’re not sailing today.
    english-commentary:
      target: Is er uitleg in het Engels?
      english: Is there commentary in English?
      responses:
        - target: Ja, de schipper geeft ook uitleg in het Engels.
          meaning: Yes, the skipper gives it in English too.
        - target: U krijgt een vertaling op papier.
          meaning: You get a printed translation.
    hire-boat:
      answerInput: price
      target: Kan ik zelf een bootje huren?
      english: Can I hire a small self-drive boat?
      responses:
        - target: Voor hoe lang?
          meaning: For how long?
          answers:
            - target: '{hours}.'
              english: '{hours}.'
              slots: {hours: hour_count}
            - target: De hele dag.
              english: The whole day.
        - target: Alleen met een schipper erbij.
          meaning: Only with a skipper.
  Boarding:
    ask-next-boat:
      intent: ask_next_boat
      target: Hoe laat gaat de volgende boot?
      english: When’s the next boat?
      responses:
        - target: Om kwart voor drie.
          meaning: At quarter to three.
        - target: Hij vaart steeds heen en weer.
          meaning: It goes back and forth all the time.
    ask-boat-pier:
      intent: ask_boat_pier
      target: Waar vertrekt de boot?
      english: Where does the boat leave from?
      responses:
        - target: Van steiger twee.
          meaning: From jetty two.
        - target: Daar, onder aan de trap.
          meaning: There, at the bottom of the steps.
    confirm-boat-destination:
      intent: confirm_boat_destination
      target: Gaat deze boot naar {port}?
      english: Does this boat go to {port}?
      slots: {port: port}
      responses:
        - target: Ja, stap maar in.
          meaning: Yes, hop on.
        - target: Nee, u moet de andere hebben.
          meaning: No, you need the other one.
    ask-crossing-duration:
      intent: ask_crossing_duration
      target: Hoe lang duurt de overtocht?
      english: How long is the crossing?
      responses:
        - target: Vijf minuten.
          meaning: Five minutes.
        - target: Drie kwartier.
          meaning: Three quarters of an hour.
    ask-last-boat:
      intent: ask_last_boat
      isKeyPhrase: true
      target: Hoe laat gaat de laatste boot terug?
      english: When’s the last boat back?
      responses:
        - target: Om half zeven.
          meaning: At half past six.
        - target: Dit is de laatste.
          meaning: This is the last one.
    ask-board-with-wheelchair:
      intent: ask_board_with_wheelchair
      target: Kan ik met een rolstoel aan boord?
      english: Can I get on with a wheelchair?
      responses:
        - target: Ja, we leggen een oprijplaat neer.
          meaning: Yes, we’ll put a ramp down.
        - target: Niet op deze boot, er zijn treden.
          meaning: Not on this boat, there are steps.
    mind-step:
      speakerRole: staff
      target: Pas op bij het instappen, het is glad.
      english: Take care getting on, it’s slippery.
      responses:
        - target: Wilt u me even helpen?
          meaning: Would you give me a hand?
        - target: Dank u, het lukt wel.
          meaning: Thank you, I can manage.
  On board:
    ask-sit-on-deck:
      intent: ask_sit_on_deck
      target: Mogen we buiten op het dek zitten?
      english: Can we sit out on deck?
      responses:
        - target: Ja, maar u kunt nat worden.
          meaning: Yes, but you may get wet.
        - target: Niet met deze wind.
          meaning: Not in this wind.
    ask-sea-rough:
      intent: ask_sea_rough
      target: Is het water ruw vandaag?
      english: Is the water rough today?
      responses:
        - target: Nee, het is heel kalm.
          meaning: No, it’s very calm.
        - target: Er staan flinke golven.
          meaning: There are some big waves.
    report-seasick:
      intent: report_seasick
      target: Ik ben zeeziek.
      english: I feel seasick.
      responses:
        - target: Kijk naar de horizon.
          meaning: Look at the horizon.
        - target: Hier is een zakje.
          meaning: Here’s a bag.
    ask-life-jackets:
      intent: ask_life_jackets
      target: Waar zijn de reddingsvesten?
      english: Where are the life jackets?
      responses:
        - target: Onder de banken.
          meaning: Under the seats.
        - target: Heeft u er een nodig voor een kind?
          meaning: Do you need one for a child?
          answers:
            - target: Ja, graag.
              english: Yes, please.
            - target: Nee, dank u.
              english: No, thank you.
    low-bridge:
      speakerRole: staff
      target: Blijf zitten, er komt een lage brug!
      english: Stay seated, there’s a low bridge coming!
      responses:
        - target: Ik blijf zitten.
          meaning: I’ll stay seated.
        - target: Zegt u het als we weer mogen staan?
          meaning: Will you tell us when we can stand up again?
    boat-covered:
      target: Is de boot overdekt?
      english: Is the boat covered?
      responses:
        - target: Ja, u zit droog.
          meaning: Yes, you’ll stay dry.
        - target: Nee, maar we hebben paraplu’s.
          meaning: No, but we have umbrellas.
    toilet-on-board:
      target: Is er een toilet aan boord?
      english: Is there a toilet on board?
      responses:
        - target: Ja, achterin.
          meaning: Yes, at the back.
        - target: Nee, u kunt beter nu even gaan.
          meaning: No, you’d better go now.
