note: >-
  Speak quietly, and do not walk round during a service. Men take off their hats in a church and cover their heads in a synagogue; in a
  mosque, everyone takes off their shoes. Synagogues often ask visitors to book and show identification.
countryNotes:
  - countryCodes: [NL]
    text: >-
      Many of the great churches are Protestant, also serve as museums or concert halls, and charge admission.
  - countryCodes: [BE]
    text: >-
      Most churches are Catholic and free to enter, though a famous artwork or treasury may need a ticket.
sections:
  Going in:
    visit-or-service:
      speakerRole: staff
      target: Komt u voor een bezoek of voor de dienst?
      english: Are you here to visit or for the service?
      responses:
        - target: Voor een bezoek.
          meaning: To visit.
        - target: Voor de dienst.
          meaning: For the service.
    service-in-progress:
      speakerRole: staff
      target: Er is nu een dienst bezig.
      english: There’s a service on at the moment.
      responses:
        - target: Hoe laat is die afgelopen?
          meaning: What time does it finish?
        - target: Dan kom ik later terug.
          meaning: I’ll come back later, then.
    ask-visitors-welcome:
      intent: ask_visitors_welcome
      target: Mogen bezoekers naar binnen?
      english: May visitors go in?
      responses:
        - target: Ja, u bent van harte welkom.
          meaning: Yes, you’re very welcome.
        - target: Pas na de dienst.
          meaning: Not until after the service.
    ask-visiting-hours:
      intent: ask_visiting_hours
      target: Wanneer is het open voor bezoekers?
      english: When is it open to visitors?
      responses:
        - target: Van tien tot vijf.
          meaning: From ten until five.
        - target: Alleen op afspraak.
          meaning: Only by appointment.
    ask-worship-entry-fee:
      intent: ask_worship_entry_fee
      target: Moet ik entree betalen?
      english: Is there an entrance fee?
      responses:
        - target: Ja, vijf euro.
          meaning: Yes, five euros.
        - target: Nee, maar een gift is welkom.
          meaning: No, but a donation is welcome.
    ask-worship-step-free:
      intent: ask_worship_step_free
      target: Is er een ingang voor rolstoelen?
      english: Is there a wheelchair entrance?
      responses:
        - target: Ja, ik doe de zijdeur open.
          meaning: Yes, I’ll open the side door.
        - target: Er zijn helaas een paar treden.
          meaning: There are a few steps, I’m afraid.
  Dress:
    ask-dress-suitable:
      intent: ask_dress_suitable
      target: Ben ik gepast gekleed?
      english: Am I dressed suitably?
      responses:
        - target: Ja, zo is het prima.
          meaning: Yes, that’s fine.
        - target: Graag uw schouders bedekken.
          meaning: Please cover your shoulders.
    ask-cover-head:
      intent: ask_cover_head
      target: Moet ik mijn hoofd bedekken?
      english: Should I cover my head?
      responses:
        - target: Nee, dat hoeft niet.
          meaning: No, there’s no need.
        - target: Mannen dragen hier een keppeltje.
          meaning: Men wear a skullcap here.
        - target: Vrouwen dragen hier een hoofddoek.
          meaning: Women wear a headscarf here.
    ask-borrow-scarf:
      intent: ask_borrow_scarf
      target: Kan ik iets lenen om me te bedekken?
      english: Can I borrow something to cover up?
      responses:
        - target: Ja, bij de ingang ligt iets.
          meaning: Yes, there’s something at the entrance.
        - target: Nee, helaas niet.
          meaning: No, I’m afraid not.
    ask-remove-shoes:
      intent: ask_remove_shoes
      target: Moet ik hier mijn schoenen uittrekken?
      english: Should I take off my shoes?
      responses:
        - target: Nee, houd ze maar aan.
          meaning: No, keep them on.
        - target: Ja, zet ze maar in het rek.
          meaning: Yes, put them in the rack.
    remove-cap:
      speakerRole: staff
      target: Wilt u uw pet afzetten?
      english: Would you take off your cap?
      responses:
        - target: Sorry, natuurlijk.
          meaning: Sorry, of course.
        - target: Ik draag hem om medische redenen.
          meaning: I wear it for medical reasons.
  Looking round:
    ask-photos-inside:
      intent: ask_photos_inside
      target: Mag ik binnen fotograferen?
      english: Are photos allowed inside?
      responses:
        - target: Ja, maar zonder flits.
          meaning: Yes, but without flash.
        - target: Niet tijdens de dienst.
          meaning: Not during the service.
    ask-area-open:
      intent: ask_area_open
      target: Mag ik dit gedeelte in?
      english: May I go into this part?
      responses:
        - target: Ja, loopt u maar door.
          meaning: Yes, go on through.
        - target: Dat is alleen voor wie komt bidden.
          meaning: That’s reserved for worshippers.
    ask-building-age:
      intent: ask_building_age
      target: Hoe oud is dit gebouw?
      english: How old is this building?
      responses:
        - target: Ongeveer zeshonderd jaar.
          meaning: About six hundred years old.
        - target: Het staat in deze folder.
          meaning: It’s in this leaflet.
    climb-tower:
      target: Kun je de toren beklimmen?
      english: Can you climb the tower?
      responses:
        - target: Alleen met een gids.
          meaning: Only with a guide.
        - target: Nee, die is gesloten.
          meaning: No, it’s closed.
    organ-recital:
      target: Wanneer wordt het orgel bespeeld?
      english: When is the organ played?
      responses:
        - target: Op zondag, tijdens de dienst.
          meaning: On Sundays, during the service.
        - target: In de zomer zijn er concerten.
          meaning: There are recitals in summer.
    ask-donation:
      intent: ask_donation
      target: Waar kan ik een gift achterlaten?
      english: Where can I leave a donation?
      responses:
        - target: In de collectebus bij de uitgang.
          meaning: In the collection box by the exit.
        - target: Het kan ook met de kaart.
          meaning: You can give by card too.
  Worship:
    ask-service-time:
      intent: ask_service_time
      target: Hoe laat is de volgende dienst?
      english: What time is the next service?
      responses:
        - target: Om half elf.
          meaning: At half past ten.
        - target: Hier zijn geen diensten meer.
          meaning: There are no services here any more.
    ask-attend-service:
      intent: ask_attend_service
      target: Mag ik de dienst bijwonen?
      english: May I attend the service?
      responses:
        - target: Natuurlijk, iedereen is welkom.
          meaning: Of course, everyone’s welcome.
        - target: U moet zich vooraf aanmelden.
          meaning: You need to register in advance.
    ask-english-service:
      intent: ask_english_service
      target: Is er een dienst in het Engels?
      english: Is there a service in English?
      responses:
        - target: Ja, op zondag.
          meaning: Yes, on Sundays.
        - target: Nee, alleen in het Nederlands.
          meaning: No, only in Dutch.
    ask-place-to-pray:
      intent: ask_place_to_pray
      target: Waar kan ik bidden?
      english: Where can I pray?
      responses:
        - target: Daar is een stille ruimte.
          meaning: There’s a quiet space over there.
        - target: Waar u maar wilt.
          meaning: Wherever you like.
    ask-light-candle:
      intent: ask_light_candle
      target: Mag ik een kaarsje aansteken?
      english: May I light a candle?
      responses:
        - target: Ja, in de kapel.
          meaning: Yes, in the chapel.
        - target: Dat is hier niet de gewoonte.
          meaning: That isn’t the custom here.
