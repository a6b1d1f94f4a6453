note: >-
  Tell your host when you will arrive, and ask about the stairs, which can be very steep. Holiday parks often charge separately for bed
  linen and cleaning. If you smell gas, go outside before you phone anyone.
countryNotes:
  - countryCodes: [BE]
    text: >-
      Household rubbish usually has to go in the council’s own bags, with the blue PMD bag for plastic, cans and drink cartons.
sections:
  Arriving:
    when-arrive:
      speakerRole: staff
      target: Hoe laat denkt u hier te zijn?
      english: What time do you expect to be here?
      responses:
        - target: Rond {time}.
          meaning: At about {time}.
          slots: {time: time=15:00}
        - target: Ik stuur een bericht als we vlakbij zijn.
          meaning: I’ll send a message when we’re close.
    state-arrival-time:
      intent: state_arrival_time
      target: We komen rond {time} aan.
      english: We’ll arrive at about {time}.
      slots: {time: time=15:00}
      responses:
        - target: Prima, dan ben ik er.
          meaning: Fine, I’ll be there.
        - target: Dan ligt de sleutel in het sleutelkluisje.
          meaning: The key will be in the key safe, then.
    ask-collect-keys:
      intent: ask_collect_keys
      target: Waar haal ik de sleutels op?
      english: Where do I collect the keys?
      responses:
        - target: Bij de receptie.
          meaning: At reception.
        - target: In het kluisje naast de deur.
          meaning: In the key safe by the door.
    ask-door-code:
      intent: ask_door_code
      target: Wat is de code van de deur?
      english: What’s the door code?
      responses:
        - target: Ik stuur hem in een bericht.
          meaning: I’ll send it in a message.
        - target: Hij staat in uw bevestiging.
          meaning: It’s in your confirmation.
    ask-rental-steps:
      intent: ask_rental_steps
      target: Moet ik trappen op om bij het appartement te komen?
      english: Are there any steps up to the flat?
      responses:
        - target: Ja, twee steile trappen.
          meaning: Yes, two steep flights.
        - target: Nee, alles is gelijkvloers.
          meaning: No, it’s all on one level.
    need-linen:
      speakerRole: staff
      target: Wilt u beddengoed huren?
      english: Would you like to hire bed linen?
      responses:
        - target: Ja, voor {people}.
          meaning: Yes, for {people}.
          slots: {people: person_count}
        - target: Nee, dat hebben we bij ons.
          meaning: No, we’ve brought our own.
  The house:
    ask-appliance-use:
      intent: ask_appliance_use
      target: Hoe werkt {appliance}?
      english: How does {appliance} work?
      slots: {appliance: appliance}
      responses:
        - target: Ik doe het even voor.
          meaning: I’ll show you.
        - target: De uitleg zit in de map op tafel.
          meaning: The instructions are in the folder on the table.
    ask-rubbish-disposal:
      intent: ask_rubbish_disposal
      target: Waar moet het afval heen?
      english: Where does the rubbish go?
      responses:
        - target: In de container op straat.
          meaning: In the bin in the street.
        - target: Laat de zak maar staan, ik zet hem buiten.
          meaning: Just leave the bag, I’ll put it out.
    ask-launderette:
      intent: ask_launderette
      target: Waar kan ik mijn kleren wassen?
      english: Where can I wash my clothes?
      responses:
        - target: Er staat een wasmachine in de badkamer.
          meaning: There’s a washing machine in the bathroom.
        - target: Bij de wasserette om de hoek.
          meaning: At the launderette round the corner.
    ask-leave-keys:
      intent: ask_leave_keys
      target: Waar laat ik de sleutels achter?
      english: Where do I leave the keys?
      responses:
        - target: Gooi ze maar in de brievenbus.
          meaning: Just put them through the letterbox.
        - target: Op tafel, en trek de deur dicht.
          meaning: On the table, and pull the door shut.
    everything-in-order:
      speakerRole: staff
      target: Is alles in orde in het huis?
      english: Is everything all right in the house?
      responses:
        - target: Ja, alles is prima.
          meaning: Yes, everything’s fine.
        - target: Nee, {fixture} werkt niet.
          meaning: No, {fixture} isn’t working.
          slots: {fixture: fixture=heating}
    ask-barbecue-allowed:
      intent: ask_barbecue_allowed
      target: Mogen we hier barbecueën?
      english: Can we have a barbecue here?
      responses:
        - target: Ja, maar niet op het gras.
          meaning: Yes, but not on the grass.
        - target: Nee, open vuur is verboden.
          meaning: No, open fires aren’t allowed.
    ask-deposit-return:
      intent: ask_deposit_return
      target: Wanneer krijg ik de borg terug?
      english: When do I get the deposit back?
      responses:
        - target: Bij vertrek.
          meaning: When you leave.
        - target: Binnen twee weken, op uw rekening.
          meaning: Within two weeks, by bank transfer.
  Problems:
    report-power-cut:
      intent: report_power_cut
      target: Er is geen stroom.
      english: There’s no electricity.
      responses:
        - target: Kijk even in de meterkast.
          meaning: Have a look in the meter cupboard.
        - target: De hele straat zit zonder.
          meaning: The power’s off in the whole street.
    report-water-leak:
      intent: report_water_leak
      target: Er lekt water.
      english: There’s a water leak.
      responses:
        - target: Draai de hoofdkraan dicht.
          meaning: Turn off the stopcock.
        - target: Waar precies?
          meaning: Where exactly?
          answers:
            - target: In de badkamer.
              english: In the bathroom.
            - target: In de keuken.
              english: In the kitchen.
            - target: Het komt uit het plafond.
              english: It’s coming through the ceiling.
    report-blocked-toilet:
      intent: report_blocked_toilet
      target: Het toilet zit verstopt.
      english: The toilet is blocked.
      responses:
        - target: Niet meer doortrekken, ik kom eraan.
          meaning: Don’t flush again, I’m on my way.
        - target: Ik bel een loodgieter.
          meaning: I’ll ring a plumber.
    report-gas-smell:
      intent: report_gas_smell
      target: Ik ruik gas.
      english: I can smell gas.
      responses:
        - target: Ga meteen naar buiten en raak geen schakelaars aan.
          meaning: Go outside at once and don’t touch any switches.
        - target: Geen open vuur! Ik bel het noodnummer.
          meaning: No naked flames! I’m calling the emergency number.
    report-locked-out:
      intent: report_locked_out
      target: Ik heb mezelf buitengesloten.
      english: I’ve locked myself out.
      responses:
        - target: Ik kom met de reservesleutel.
          meaning: I’ll come with the spare key.
        - target: De buren hebben een sleutel.
          meaning: The neighbours have a key.
  Hostel and campsite:
    ask-dorm-bed:
      intent: ask_dorm_bed
      target: Heeft u een bed op een slaapzaal?
      english: Do you have a bed in a dorm?
      responses:
        - target: Voor hoeveel nachten?
          meaning: For how many nights?
          answers:
            - target: '{nights}.'
              english: '{nights}.'
              slots: {nights: night_count}
            - target: Alleen vannacht.
              english: Just tonight.
        - target: Alle bedden zijn bezet.
          meaning: All the beds are taken.
    ask-female-dorm:
      intent: ask_female_dorm
      target: Is er een slaapzaal alleen voor vrouwen?
      english: Is there a women-only dorm?
      responses:
        - target: Ja, daar is nog een bed vrij.
          meaning: Yes, and it still has a bed free.
        - target: Nee, alle zalen zijn gemengd.
          meaning: No, all the dorms are mixed.
    ask-use-kitchen:
      intent: ask_use_kitchen
      target: Mag ik de keuken gebruiken?
      english: Can I use the kitchen?
      responses:
        - target: Ja, als u zelf afwast.
          meaning: Yes, if you do your own washing-up.
        - target: We hebben geen keuken voor gasten.
          meaning: We don’t have a guest kitchen.
    ask-camping-pitch:
      intent: ask_camping_pitch
      target: Heeft u plaats voor een tent?
      english: Do you have a pitch for a tent?
      responses:
        - target: Met hoeveel personen bent u?
          meaning: How many of you are there?
          answers:
            - target: '{people}.'
              english: '{people} of us.'
              slots: {people: group_size=2}
            - target: Ik ben alleen.
              english: I’m on my own.
        - target: De camping is vol.
          meaning: The campsite is full.
    ask-campervan-pitch:
      intent: ask_campervan_pitch
      target: Heeft u een camperplaats met stroom?
      english: Do you have a campervan pitch with electricity?
      responses:
        - target: Ja, voor dertig euro per nacht.
          meaning: Yes, for thirty euros a night.
        - target: Alleen nog zonder stroom.
          meaning: The only pitches left have no electricity.
    camping-cabin:
      answerInput: price
      target: Heeft u een trekkershut vrij?
      english: Do you have a camping cabin free?
      responses:
        - target: Ja, voor één nacht.
          meaning: Yes, for one night.
        - target: Die zijn allemaal verhuurd.
          meaning: They’re all taken.
    ask-showers:
      intent: ask_showers
      target: Waar zijn de douches?
      english: Where are the showers?
      responses:
        - target: Naast de toiletten.
          meaning: Next to the toilets.
        - target: In het gebouw achter de receptie.
          meaning: In the building behind reception.
    ask-camper-service:
      intent: ask_camper_service
      target: Waar kan ik het toilet van de camper legen en water bijvullen?
      english: Where can I empty the camper’s toilet and fill up with water?
      responses:
        - target: Bij de ingang, naast de slagboom.
          meaning: At the entrance, next to the barrier.
        - target: Dat kan hier helaas niet.
          meaning: You can’t do that here, I’m afraid.
    ask-overnight-parking:
      intent: ask_overnight_parking
      target: Mogen we hier in de camper overnachten?
      english: Can we stay here overnight in the camper?
      responses:
        - target: Ja, voor één nacht.
          meaning: Yes, for one night.
        - target: Nee, alleen op een camping of camperplaats.
          meaning: No, only at a campsite or motorhome stopover.
