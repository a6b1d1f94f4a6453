note: >-
  Open with “Goedemorgen” and have your passport and boarding pass in hand. Staff are brisk and direct, and use English words such as
  “gate”. Security rules differ between airports, so ask before unpacking.
sections:
  Checking in:
    where-desk-flight:
      intent: ask_check_in_desk
      target: Waar is de balie voor deze vlucht?
      english: Where’s the desk for this flight?
      responses:
        - target: In vertrekhal twee.
          meaning: In departure hall two.
        - target: Die is nog niet open.
          meaning: It isn’t open yet.
    where-flying:
      speakerRole: staff
      target: Waar vliegt u naartoe?
      english: Where are you flying to?
      responses:
        - target: Naar {city}.
          meaning: To {city}.
          slots: {city: flight_destination}
        - target: Het staat hier op.
          meaning: It’s on here.
    hold-luggage:
      speakerRole: staff
      target: Heeft u ruimbagage?
      english: Do you have any hold luggage?
      responses:
        - target: Ja, {bags}.
          meaning: Yes, {bags}.
          slots: {bags: bag_count=1}
        - target: Alleen handbagage.
          meaning: Only hand luggage.
    where-drop-case:
      target: Waar geef ik mijn koffer af?
      english: Where do I drop my case?
      responses:
        - target: Bij die automaten daar.
          meaning: At those machines.
        - target: Zet hem maar op de band.
          meaning: Just put it on the belt.
    case-too-heavy:
      speakerRole: staff
      target: Uw koffer is te zwaar.
      english: Your case is too heavy.
      responses:
        - target: Ik haal er iets uit.
          meaning: I’ll take something out.
        - target: Wat kost dat extra?
          meaning: How much extra is that?
    take-bag-board:
      intent: ask_cabin_bag
      target: Mag deze tas mee aan boord?
      english: Can I take this bag on board?
      responses:
        - target: Als hij onder de stoel past.
          meaning: If it fits under the seat.
        - target: Nee, die moet in het ruim.
          meaning: No, it has to go in the hold.
    aisle-seat-left:
      target: Is er nog een stoel aan het gangpad?
      english: Is there an aisle seat left?
      responses:
        - target: Ja, op rij twintig.
          meaning: Yes, in row twenty.
        - target: Alleen nog in het midden.
          meaning: Only middle seats now.
    sit-together:
      intent: ask_seats_together
      target: Kunnen we naast elkaar zitten?
      english: Can we sit together?
      responses:
        - target: Dat is geregeld.
          meaning: That’s sorted.
        - target: Vraag het aan boord.
          meaning: Ask on board.
    print-boarding-pass:
      target: Kunt u mijn instapkaart printen?
      english: Can you print my boarding pass?
      responses:
        - target: Mag ik uw boekingsnummer?
          meaning: May I have your booking number?
          answers:
            - target: Ja, alstublieft.
              english: Yes, here you are.
            - target: Ik schrijf het op.
              english: I’ll write it down.
        - target: Dat kan bij de automaat.
          meaning: You can do that at the machine.
    luggage-checked-through:
      target: Gaat mijn bagage door naar de eindbestemming?
      english: Is my luggage checked through?
      responses:
        - target: Ja, automatisch.
          meaning: Yes, automatically.
        - target: Nee, u moet hem ophalen.
          meaning: No, you have to collect it.
    check-in-bags:
      intent: check_in_bags
      target: Ik wil graag {bags} inchecken.
      english: I’d like to check in {bags}.
      slots: {bags: bag_count}
      responses:
        - target: Zet uw bagage maar op de band.
          meaning: Put your luggage on the belt.
        - target: Daarvoor moet u bijbetalen.
          meaning: You’ll have to pay extra for that.
  Assistance:
    state-special-assistance:
      intent: state_special_assistance
      target: Ik heb rolstoelassistentie geboekt.
      english: I’ve booked wheelchair assistance.
      responses:
        - target: Er komt zo iemand voor u.
          meaning: Someone will come for you shortly.
        - target: Ik zie het niet in de boeking staan.
          meaning: I can’t see it in the booking.
    requested-assistance:
      target: Ik heb assistentie aangevraagd.
      english: I’ve requested assistance.
      responses:
        - target: U wordt hier opgehaald.
          meaning: You’ll be collected here.
        - target: Kunt u zelf traplopen?
          meaning: Can you manage stairs?
          answers:
            - target: Ja, langzaam.
              english: Yes, slowly.
            - target: Nee.
              english: No.
    take-buggy-plane:
      intent: ask_pushchair_to_gate
      target: Mag de buggy mee tot aan het vliegtuig?
      english: Can I take the buggy to the plane?
      responses:
        - target: Ja, met dit label.
          meaning: Yes, with this tag.
        - target: Nee, die moet naar de balie voor afwijkende bagage.
          meaning: No, it goes to oversize baggage.
    report-wheelchair-damage:
      intent: report_wheelchair_damage
      target: Mijn rolstoel is beschadigd.
      english: My wheelchair has been damaged.
      responses:
        - target: We maken meteen een schaderapport op.
          meaning: We’ll fill in a damage report right away.
        - target: Kunt u hem nog gebruiken?
          meaning: Can you still use it?
          answers:
            - target: Ja, het gaat nog.
              english: Yes, just about.
            - target: Nee, ik heb een andere nodig.
              english: No, I need another one.
  Security:
    how-long-security:
      answerInput: number
      target: Hoe lang is de rij bij de controle?
      english: How long is the security queue?
      responses:
        - target: Twintig minuten.
          meaning: Twenty minutes.
        - target: Het is nu rustig.
          meaning: It’s quiet now.
    liquids-need-come:
      target: Moeten vloeistoffen uit de tas?
      english: Do liquids need to come out?
      responses:
        - target: Nee, laat alles erin.
          meaning: No, leave everything in.
        - target: Ja, en de laptop ook.
          meaning: Yes, and the laptop too.
    need-take-shoes:
      target: Moet ik mijn schoenen uitdoen?
      english: Do I need to take my shoes off?
      responses:
        - target: Alleen uw riem.
          meaning: Only your belt.
        - target: Ja, in de bak graag.
          meaning: Yes, in the tray please.
    bag:
      speakerRole: staff
      target: Is deze tas van u?
      english: Is this your bag?
      responses:
        - target: Ja, maak maar open.
          meaning: Yes, go ahead and open it.
        - target: Nee, die is niet van mij.
          meaning: No, that isn’t mine.
    these-medicines:
      target: Dit zijn mijn medicijnen.
      english: These are my medicines.
      responses:
        - target: Heeft u een doktersverklaring?
          meaning: Do you have a doctor’s letter?
          answers:
            - target: Ja, alstublieft.
              english: Yes, here you are.
            - target: Nee, niet bij me.
              english: No, not with me.
        - target: Leg ze er apart in.
          meaning: Put them in separately.
    pacemaker:
      intent: declare_pacemaker
      target: Ik heb een pacemaker.
      english: I have a pacemaker.
      responses:
        - target: Dan controleren we met de hand.
          meaning: Then we’ll check by hand.
        - target: Komt u maar hierlangs.
          meaning: Come round this side.
    cheese-allowed-hand:
      target: Mag kaas in de handbagage?
      english: Is cheese allowed in hand luggage?
      responses:
        - target: Harde kaas wel.
          meaning: Hard cheese is.
        - target: Let op de regels van uw eigen land.
          meaning: Mind your own country’s rules.
    flight-about-go:
      intent: ask_go_ahead
      target: Mijn vlucht vertrekt zo, mag ik even voor?
      english: My flight’s about to go. May I go ahead?
      responses:
        - target: Ga maar gauw.
          meaning: Go on, quickly.
        - target: Vraag het even aan het personeel.
          meaning: Ask the staff.
    declare-medicines:
      intent: declare_medicines
      target: Dit zijn mijn medicijnen, ik heb er een recept voor.
      english: These are my medicines. I have a prescription for them.
      responses:
        - target: Prima, u kunt doorlopen.
          meaning: Fine, you can go through.
        - target: We moeten ze even apart controleren.
          meaning: We need to check them separately.
  At the gate:
    how-far-gate:
      target: Hoe ver is het naar de gate?
      english: How far is it to the gate?
      responses:
        - target: Een kwartier lopen.
          meaning: A fifteen-minute walk.
        - target: Die is hier vlak om de hoek.
          meaning: It’s just round the corner.
    when-boarding-start:
      answerInput: time
      target: Wanneer begint het instappen?
      english: When does boarding start?
      responses:
        - target: Over twintig minuten.
          meaning: In twenty minutes.
        - target: We zijn al bezig.
          meaning: We’ve already started.
    flight-time:
      intent: ask_flight_delayed
      target: Is de vlucht op tijd?
      english: Is the flight on time?
      responses:
        - target: Tot nu toe wel.
          meaning: So far, yes.
        - target: Nee, een uur vertraging door de mist.
          meaning: No, it’s an hour late because of fog.
    gate-changed:
      target: Is de gate gewijzigd?
      english: Has the gate changed?
      responses:
        - target: Ja, kijk op het scherm.
          meaning: Yes, check the screen.
        - target: Nee, u staat goed.
          meaning: No, you’re in the right place.
    where-fill-bottle:
      target: Waar kan ik mijn fles vullen?
      english: Where can I fill my bottle?
      responses:
        - target: Bij de toiletten.
          meaning: By the toilets.
        - target: Verderop is een kraan.
          meaning: There’s a tap further on.
    where-claim-tax:
      target: Waar kan ik de btw terugvragen?
      english: Where can I claim the VAT back?
      responses:
        - target: Eerst langs de douane.
          meaning: Go to customs first.
        - target: Heeft u de bonnen bij u?
          meaning: Do you have the receipts with you?
          answers:
            - target: Ja, alstublieft.
              english: Yes, here you are.
            - target: Nee, niet bij me.
              english: No, not with me.
    charge-phone:
      target: Kan ik hier mijn telefoon opladen?
      english: Can I charge my phone here?
      responses:
        - target: Bij die stoelen.
          meaning: By those seats.
        - target: Aan de hoge tafels.
          meaning: At the high tables.
    ask-gate:
      intent: ask_gate
      target: Van welke gate vertrekt mijn vlucht?
      english: Which gate does my flight leave from?
      responses:
        - target: Van gate twaalf.
          meaning: From gate twelve.
        - target: Dat komt straks op het scherm.
          meaning: It will be on the screen later.
  Arriving:
    what-purpose-visit:
      speakerRole: staff
      target: Wat is het doel van uw bezoek?
      english: What’s the purpose of your visit?
      responses:
        - target: Vakantie.
          meaning: A holiday.
        - target: Ik ben hier voor mijn werk.
          meaning: I’m here for work.
    where-staying:
      speakerRole: staff
      target: Waar verblijft u?
      english: Where are you staying?
      responses:
        - target: In dit hotel.
          meaning: At this hotel.
        - target: Bij vrienden.
          meaning: With friends.
    anything-declare:
      speakerRole: staff
      target: Heeft u iets aan te geven?
      english: Do you have anything to declare?
      responses:
        - target: Nee, alleen eigen spullen.
          meaning: No, only personal things.
        - target: Ja, dit hier.
          meaning: Yes, this here.
    which-belt-luggage:
      intent: ask_baggage_belt
      target: Op welke band komt de bagage?
      english: Which belt will the luggage be on?
      responses:
        - target: Op band twaalf.
          meaning: On belt twelve.
        - target: Dat staat er nog niet.
          meaning: It isn’t shown yet.
    where-luggage-trolleys:
      target: Waar staan de bagagekarretjes?
      english: Where are the luggage trolleys?
      responses:
        - target: Naast de band.
          meaning: Next to the belt.
        - target: Bij de ingang.
          meaning: At the entrance.
    what-quickest-way:
      intent: ask_way_into_town
      target: Hoe kom ik het snelst in de stad?
      english: What’s the quickest way into town?
      responses:
        - target: Met de trein.
          meaning: By train.
        - target: De bus staat voor de deur.
          meaning: The bus is right outside.
    where-collect-hire:
      target: Waar haal ik mijn huurauto op?
      english: Where do I collect my hire car?
      responses:
        - target: Volg de borden naar de garage.
          meaning: Follow the signs to the car park.
        - target: Bij welk bedrijf?
          meaning: Which company is it with?
          answers:
            - target: Ik laat u de reservering zien.
              english: I’ll show you the booking.
            - target: Dat weet ik niet.
              english: I don’t know.
    state-trip-purpose:
      intent: state_trip_purpose
      target: Ik ben hier {duration} op vakantie.
      english: I’m here on holiday for {duration}.
      slots: {duration: duration}
      responses:
        - target: Fijne vakantie.
          meaning: Enjoy your holiday.
        - target: Heeft u een retourticket?
          meaning: Do you have a return ticket?
          answers:
            - target: Ja, alstublieft.
              english: Yes, here you are.
            - target: Nog niet.
              english: Not yet.
    state-business-trip:
      intent: state_business_trip
      target: Ik ben hier voor zaken.
      english: I’m here on business.
      responses:
        - target: Hoe lang blijft u?
          meaning: How long are you staying?
          answers:
            - target: '{duration}.'
              english: '{duration}.'
              slots: {duration: duration=two_days}
            - target: Tot {day}.
              english: Until {day}.
              slots: {day: day=friday}
        - target: In orde, loopt u maar door.
          meaning: All right, go on through.
    ask-border-biometrics:
      intent: ask_border_biometrics
      target: Heeft u mijn vingerafdrukken en een foto nodig?
      english: Do you need my fingerprints and a photograph?
      responses:
        - target: Ja, leg uw vingers op de scanner en kijk in de camera.
          meaning: Yes, put your fingers on the scanner and look at the camera.
        - target: Nee, alleen uw paspoort.
          meaning: No, just your passport.
    declare-nothing:
      intent: declare_nothing
      target: Ik heb niets aan te geven.
      english: I have nothing to declare.
      responses:
        - target: Neem dan de groene doorgang.
          meaning: Take the green channel, then.
        - target: Ik wil toch even in uw koffer kijken.
          meaning: I’d still like to look in your case.
  Problems:
    case-hasn-arrived:
      intent: report_lost_luggage
      target: Mijn koffer is niet aangekomen.
      english: My case hasn’t arrived.
      responses:
        - target: Heeft u het label nog?
          meaning: Do you still have the tag?
          answers:
            - target: Ja, alstublieft.
              english: Yes, here you are.
            - target: Nee, niet bij me.
              english: No, not with me.
        - target: We bezorgen hem bij uw hotel.
          meaning: We’ll deliver it to your hotel.
    case-damaged:
      intent: report_damaged_luggage
      target: Mijn koffer is beschadigd.
      english: My case is damaged.
      responses:
        - target: We maken een rapport op.
          meaning: We’ll make a report.
        - target: Meld het voordat u de hal uit gaat.
          meaning: Report it before leaving the hall.
    missed-connection:
      target: Ik heb mijn aansluiting gemist.
      english: I’ve missed my connection.
      responses:
        - target: U bent al omgeboekt.
          meaning: You’ve already been rebooked.
        - target: Ga naar de transferbalie.
          meaning: Go to the transfer desk.
    flight-cancelled-what:
      intent: report_flight_cancelled
      target: Mijn vlucht is geannuleerd, wat nu?
      english: My flight’s cancelled. What now?
      responses:
        - target: Vanavond is er nog plek.
          meaning: There’s still room tonight.
        - target: U kunt pas morgen weg.
          meaning: You can’t leave until tomorrow.
    arrange-hotel:
      target: Regelt u een hotel voor ons?
      english: Will you arrange a hotel for us?
      responses:
        - target: Ja, met vervoer.
          meaning: Yes, with transport.
        - target: Boek zelf en bewaar de bon.
          meaning: Book it yourself and keep the receipt.
    meal-voucher:
      target: Krijgen we een maaltijdbon?
      english: Do we get a meal voucher?
      responses:
        - target: Die staat op uw instapkaart.
          meaning: It’s on your boarding pass.
        - target: Pas na twee uur wachten.
          meaning: Only after a two-hour wait.
    someone-paged:
      target: Kunt u iemand laten omroepen?
      english: Can you have someone paged?
      responses:
        - target: Wat is de naam?
          meaning: What’s the name?
          answers:
            - target: De naam is {name}.
              english: The name is {name}.
              slots: {name: surname}
            - target: Ik schrijf het op.
              english: I’ll write it down.
        - target: Alleen in noodgevallen.
          meaning: Only in emergencies.
    report-missed-flight:
      intent: report_missed_flight
      target: Ik heb mijn vlucht gemist.
      english: I’ve missed my flight.
      responses:
        - target: Ik zoek de volgende vlucht voor u.
          meaning: I’ll find you the next flight.
        - target: U moet een nieuw ticket kopen.
          meaning: You’ll have to buy a new ticket.
    ask-delay-vouchers:
      intent: ask_delay_vouchers
      target: Zorgt u voor maaltijden en een hotel?
      english: Will you provide meals and a hotel?
      responses:
        - target: Ja, hier zijn uw bonnen.
          meaning: Yes, here are your vouchers.
        - target: Betaal zelf en vraag de kosten terug.
          meaning: Pay for them yourself and claim the money back.
    ask-luggage-delivery:
      intent: ask_luggage_delivery
      target: Kunt u mijn bagage bij mijn hotel bezorgen?
      english: Can you deliver my luggage to my hotel?
      responses:
        - target: Ja, vul hier het adres in.
          meaning: Yes, fill in the address here.
        - target: Nee, die moet u zelf ophalen.
          meaning: No, you have to collect it yourself.
    ask-rebooking:
      intent: ask_rebooking
      target: Kunt u me omboeken naar de volgende vlucht?
      english: Can you put me on the next flight?
      responses:
        - target: Ja, er is nog plaats.
          meaning: Yes, there are still seats.
        - target: Die zit helaas vol.
          meaning: That one’s full, I’m afraid.
    report-missing-pushchair:
      intent: report_missing_pushchair
      target: Onze kinderwagen is niet aangekomen.
      english: Our pushchair hasn’t arrived.
      responses:
        - target: Kijk eens bij de afwijkende bagage.
          meaning: Try the oversized baggage area.
        - target: Heeft u het label nog?
          meaning: Do you still have the tag?
          answers:
            - target: Ja, alstublieft, hier.
              english: Yes, here you are.
            - target: Nee, niet bij me.
              english: No, not with me.
