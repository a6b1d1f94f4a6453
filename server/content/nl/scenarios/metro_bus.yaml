note: >-
  Raise a hand to stop a bus and greet the driver. Cash is rarely taken, and a cycle lane often runs between the stop and the pavement.
countryNotes:
  - countryCodes: [NL]
    text: >-
      With OVpay you tap in and out with the same contactless card or phone, one card per person.
  - countryCodes: [BE]
    text: >-
      On De Lijn’s buses and trams you tap or scan each time you board, and never when you get off.
sections:
  Finding your line:
    where-bus-stop:
      target: Waar is de bushalte?
      english: Where’s the bus stop?
      responses:
        - target: Aan de overkant.
          meaning: Across the road.
        - target: Welke lijn zoekt u?
          meaning: Which line are you looking for?
          answers:
            - target: Lijn {line}.
              english: Line {line}.
              slots: {line: reference_number}
            - target: Dat weet ik niet.
              english: I don’t know.
    which-tram-goes:
      answerInput: number
      target: Welke tram gaat naar het centrum?
      english: Which tram goes to the centre?
      responses:
        - target: Lijn twee.
          meaning: Line two.
        - target: Ze gaan er allemaal heen.
          meaning: They all go there.
    metro-station-nearby:
      intent: ask_nearest_metro
      target: Is er een metrostation in de buurt?
      english: Is there a metro station nearby?
      responses:
        - target: Vijf minuten lopen.
          meaning: Five minutes’ walk.
        - target: Hier rijden alleen bussen.
          meaning: There are only buses here.
    right-side:
      target: Sta ik aan de goede kant?
      english: Am I on the right side?
      responses:
        - target: Ja, hij komt zo.
          meaning: Yes, it’ll be here soon.
        - target: Nee, u moet oversteken.
          meaning: No, you need to cross.
    quicker-walk:
      target: Is lopen sneller?
      english: Is it quicker to walk?
      responses:
        - target: Ja, het is vlakbij.
          meaning: Yes, it’s close by.
        - target: Nee, het is best ver.
          meaning: No, it’s quite far.
    network-map:
      target: Heeft u een lijnenkaart?
      english: Do you have a network map?
      responses:
        - target: Neem deze maar.
          meaning: Take this one.
        - target: Die hangt bij de halte.
          meaning: There’s one up at the stop.
    ask-which-bus:
      intent: ask_which_bus
      target: Welke bus gaat naar {place}?
      english: Which bus goes to {place}?
      slots: {place: place=centre}
      responses:
        - target: Lijn vier.
          meaning: The number four.
        - target: Daar gaat geen bus heen.
          meaning: No bus goes there.
    ask-where-change:
      intent: ask_where_change
      target: Waar moet ik overstappen?
      english: Where do I change?
      responses:
        - target: Bij het station.
          meaning: At the station.
        - target: U hoeft niet over te stappen.
          meaning: You don’t need to change.
  Times:
    ask-next-bus:
      intent: ask_next_bus
      target: Hoe laat komt de volgende bus?
      english: When’s the next bus?
      responses:
        - target: Over tien minuten.
          meaning: In ten minutes.
        - target: Vandaag komt er geen meer.
          meaning: There are no more today.
    ask-last-service:
      intent: ask_last_service
      target: Hoe laat gaat de laatste?
      english: When does the last one leave?
      responses:
        - target: Om half één ’s nachts.
          meaning: At half past twelve at night.
        - target: Die is al weg.
          meaning: It’s already gone.
    how-often-line:
      answerInput: number
      target: Hoe vaak rijdt deze lijn?
      english: How often does this line run?
      responses:
        - target: Om de tien minuten.
          meaning: Every ten minutes.
        - target: Eén keer per uur.
          meaning: Once an hour.
    bus-already-been:
      target: Is de bus al geweest?
      english: Has the bus already been?
      responses:
        - target: Hij is net weg.
          meaning: It’s just gone.
        - target: Nee, hij is te laat.
          meaning: No, it’s late.
    night-bus:
      target: Rijdt er een nachtbus?
      english: Is there a night bus?
      responses:
        - target: Alleen in het weekend.
          meaning: Only at weekends.
        - target: Ja, vanaf het station.
          meaning: Yes, from the station.
    when-first-metro:
      answerInput: time
      target: Hoe laat gaat de eerste metro?
      english: When’s the first metro?
      responses:
        - target: Rond zes uur.
          meaning: Around six.
        - target: Op zondag pas om zeven uur.
          meaning: Not until seven on Sundays.
  Tickets:
    buy-ticket:
      target: Kan ik bij u een kaartje kopen?
      english: Can I buy a ticket from you?
      responses:
        - target: Ja, maar niet contant.
          meaning: Yes, but not with cash.
        - target: Gebruik gewoon uw bankpas.
          meaning: Just use your bank card.
    day-ticket:
      intent: buy_day_pass
      target: Een dagkaart, alstublieft.
      english: A day ticket, please.
      responses:
        - target: Voor één persoon?
          meaning: For one person?
          answers:
            - target: Ja.
              english: Yes.
            - target: Voor {people}.
              english: For {people}.
              slots: {people: person_count}
        - target: Die koopt u bij de automaat.
          meaning: You buy those at the machine.
    ticket-valid-bus:
      target: Geldt dit kaartje ook in de bus?
      english: Is this ticket valid on the bus too?
      responses:
        - target: Alleen in de stadsbus.
          meaning: Only on city buses.
        - target: Nee, dit is een andere vervoerder.
          meaning: No, this is another operator.
    how-long-valid:
      target: Hoe lang is het geldig?
      english: How long is it valid?
      responses:
        - target: Een uur.
          meaning: An hour.
        - target: Tot de laatste rit.
          meaning: Until the last service.
    children-travel-free:
      target: Reizen kinderen gratis?
      english: Do children travel free?
      responses:
        - target: Alleen de kleintjes.
          meaning: Only the little ones.
        - target: Er is een kinderkaartje.
          meaning: There’s a child ticket.
    ask-where-buy-ticket:
      intent: ask_where_buy_ticket
      target: Waar kan ik een kaartje kopen?
      english: Where can I buy a ticket?
      responses:
        - target: Bij de automaat of in de app.
          meaning: At the machine or in the app.
        - countryCodes: [BE]
          target: In de Lijnwinkel.
          meaning: At the De Lijn shop.
        - countryCodes: [NL]
          target: U kunt gewoon met uw bankpas inchecken.
          meaning: You can just tap in with your bank card.
    buy-transit-tickets:
      intent: buy_transit_tickets
      target: '{tickets}, alstublieft.'
      english: '{tickets}, please.'
      slots: {tickets: ticket_count}
      responses:
        - target: Voor één rit of voor de hele dag?
          meaning: For one journey or the whole day?
          answers:
            - target: Voor één rit.
              english: For one journey.
            - target: Voor de hele dag.
              english: For the whole day.
        - target: Ik verkoop geen kaartjes.
          meaning: I don’t sell tickets.
  Tapping in:
    ask-contactless-fare:
      intent: ask_contactless_fare
      target: Kan ik hier contactloos betalen?
      english: Can I pay by contactless here?
      responses:
        - countryCodes: [NL]
          target: Ja, met OVpay. Check in en check ook weer uit.
          meaning: Yes, with OVpay. Tap in, and tap out again too.
        - countryCodes: [BE]
          target: Ja, aan de terminal, bij het opstappen.
          meaning: Yes, at the reader, as you board.
        - target: De kaartlezer is kapot.
          meaning: The card reader is broken.
    top-up-travel-card:
      intent: top_up_travel_card
      target: Ik wil deze kaart graag opladen.
      english: I’d like to top up this card.
      responses:
        - target: Met hoeveel?
          meaning: How much would you like to add?
          answers:
            - target: Met {amount}.
              english: '{amount}.'
              slots: {amount: top_up_amount}
            - target: Wat raadt u aan?
              english: What do you recommend?
        - target: Dat kan bij de automaat.
          meaning: You can do that at the machine.
    where-tap-card:
      target: Waar moet ik mijn pas tegenaan houden?
      english: Where do I tap my card?
      responses:
        - target: Hier, tot u een piep hoort.
          meaning: Here, until you hear a beep.
        - target: Bij de lezer naast de deur.
          meaning: On the reader by the door.
    need-tap-out:
      target: Moet ik ook uitchecken?
      english: Do I need to tap out too?
      responses:
        - countryCodes: [NL]
          target: Ja, elke keer.
          meaning: Yes, every time.
        - countryCodes: [BE]
          target: In Vlaanderen niet.
          meaning: Not in Flanders.
        - countryCodes: [BE]
          target: Dat hangt van de vervoerder af.
          meaning: That depends on the operator.
        - countryCodes: [NL]
          target: Ja, met dezelfde pas.
          meaning: Yes, with the same card.
    travel-together-card:
      countryCodes: [NL]
      target: Kunnen we samen op één pas reizen?
      english: Can we travel together on one card?
      responses:
        - target: Nee, ieder een eigen pas.
          meaning: No, one card each.
        - target: Koop dan een los kaartje erbij.
          meaning: Buy a separate ticket as well, then.
    haven-tapped:
      speakerRole: staff
      countryCodes: [NL]
      target: U bent niet ingecheckt.
      english: You haven’t tapped in.
      responses:
        - target: Ik probeer het opnieuw.
          meaning: I’ll try again.
        - target: De lezer werkt niet.
          meaning: The reader isn’t working.
  On board:
    go-past-station:
      intent: confirm_bus
      target: Komt u langs {place}?
      english: Do you go past {place}?
      slots: {place: place}
      responses:
        - target: Ja, over vier haltes.
          meaning: Yes, it’s four stops away.
        - target: Nee, ik kom er net vandaan.
          meaning: No, I’ve just come from there.
    which-door-board:
      target: Bij welke deur stap ik in?
      english: Which door do I board at?
      responses:
        - target: Voorin, bij de chauffeur.
          meaning: At the front, by the driver.
        - target: Dat maakt niet uit.
          meaning: It doesn’t matter.
    room-pushchair:
      intent: ask_pushchair_on_bus
      target: Is er ruimte voor een kinderwagen?
      english: Is there room for a pushchair?
      responses:
        - target: Ja, in het midden.
          meaning: Yes, in the middle.
        - target: Er staan er al twee.
          meaning: There are already two on.
    put-out-wheelchair:
      intent: ask_bus_ramp
      target: Kunt u de rolstoelplank uitklappen?
      english: Can you put out the wheelchair ramp?
      responses:
        - target: Ja, ik kom naar achteren.
          meaning: Yes, I’ll come to the back.
        - target: Die heeft deze tram helaas niet.
          meaning: This tram doesn’t have one.
    move-down-back:
      speakerRole: staff
      target: Graag doorlopen naar achteren!
      english: Move down to the back, please!
      responses:
        - target: Ik moet er zo uit.
          meaning: I’m getting off shortly.
        - target: Het is daar vol.
          meaning: It’s full back there.
    sit:
      target: Wilt u hier zitten?
      english: Would you like to sit here?
      responses:
        - target: Graag, dank u.
          meaning: Yes please, thank you.
        - target: Nee hoor, ik sta prima.
          meaning: No, I’m fine standing.
    sit-down-stand:
      intent: ask_priority_seat
      target: Mag ik zitten? Ik kan niet lang staan.
      english: May I sit down? I can’t stand for long.
      responses:
        - target: Natuurlijk, gaat uw gang.
          meaning: Of course, go ahead.
        - target: Daar is een plek vrij.
          meaning: There’s a free seat there.
    where-change-metro:
      target: Waar stap ik over op de metro?
      english: Where do I change to the metro?
      responses:
        - target: Bij het station.
          meaning: At the station.
        - target: Blijf zitten, dit is sneller.
          meaning: Stay on, this is quicker.
  Getting off:
    where-want-off:
      speakerRole: staff
      target: Waar wilt u eruit?
      english: Where do you want to get off?
      responses:
        - target: Bij {place}.
          meaning: At {place}.
          slots: {place: place=market}
        - target: Bij dit adres.
          meaning: At this address.
    tell-when:
      intent: ask_tell_stop
      target: Wilt u me waarschuwen als we er zijn?
      english: Will you tell me when we’re there?
      responses:
        - target: Ik roep het om.
          meaning: I’ll announce it.
        - target: Let maar op het scherm.
          meaning: Just watch the screen.
    how-many-more:
      answerInput: number
      target: Hoeveel haltes is het nog?
      english: How many more stops is it?
      responses:
        - target: Nog drie.
          meaning: Three more.
        - target: Het is de volgende.
          meaning: It’s the next one.
    need-press-button:
      target: Moet ik op de knop drukken?
      english: Do I need to press the button?
      responses:
        - target: Ja, anders rijdt hij door.
          meaning: Yes, or it won’t stop.
        - target: Er is al gedrukt.
          meaning: Someone already has.
    excuse-need-off:
      intent: announce_getting_off
      target: Pardon, ik moet eruit.
      english: Excuse me, I need to get off.
      responses:
        - target: O, sorry, gaat uw gang.
          meaning: Oh, sorry, go ahead.
        - target: Ik ook.
          meaning: So do I.
    last-stop:
      speakerRole: staff
      target: Dit is het eindpunt.
      english: This is the last stop.
      responses:
        - target: Rijdt u ook weer terug?
          meaning: Are you going back again?
        - target: Hoe kom ik vanaf hier verder?
          meaning: How do I go on from here?
  Problems:
    missed-stop:
      target: Ik heb mijn halte gemist.
      english: I’ve missed my stop.
      responses:
        - target: Stap hier uit en ga één halte terug.
          meaning: Get off here and go back one stop.
        - target: Dat stukje kunt u wel teruglopen.
          meaning: You can walk back that little way.
    open-back-door:
      target: Wilt u de achterdeur opendoen?
      english: Would you open the back door?
      responses:
        - target: Hij gaat al open.
          meaning: It’s opening now.
        - target: Alleen bij de halte.
          meaning: Only at the stop.
    why-stopped:
      target: Waarom staan we stil?
      english: Why have we stopped?
      responses:
        - target: De brug is open.
          meaning: The bridge is up.
        - target: Er staat een auto op de rails.
          meaning: There’s a car on the tracks.
    stop-closed-today:
      speakerRole: staff
      target: Deze halte vervalt vandaag.
      english: This stop is closed today.
      responses:
        - target: Waar is de tijdelijke halte?
          meaning: Where’s the temporary stop?
        - target: Dan loop ik wel.
          meaning: I’ll walk, then.
    strike-today:
      target: Wordt er vandaag gestaakt?
      english: Is there a strike today?
      responses:
        - target: Ja, er rijdt bijna niets.
          meaning: Yes, almost nothing’s running.
        - target: Nee, er is alleen een omleiding.
          meaning: No, there’s just a diversion.
    card-being-refused:
      target: Mijn pas wordt geweigerd.
      english: My card is being declined.
      responses:
        - target: Haal hem uit het hoesje.
          meaning: Take it out of the holder.
        - target: Heeft u een andere?
          meaning: Do you have another?
          answers:
            - target: Ja, alstublieft.
              english: Yes, here you are.
            - target: Nee.
              english: No.
    ticket-check-ticket:
      speakerRole: staff
      target: Controle, mag ik uw kaartje zien?
      english: Ticket check. May I see your ticket?
      responses:
        - target: Hier is het.
          meaning: Here it is.
        - target: Ik heb met mijn telefoon betaald.
          meaning: I paid with my phone.
    where-lost-property:
      intent: ask_lost_property
      target: Waar kan ik terecht voor gevonden voorwerpen?
      english: Where’s lost property?
      responses:
        - target: Bij de servicebalie.
          meaning: At the service desk.
        - target: Meld het op de website.
          meaning: Report it on the website.
    report-ticket-machine:
      intent: report_ticket_machine
      target: Ik heb betaald, maar de automaat gaf geen kaartje.
      english: I paid, but the machine gave no ticket.
      responses:
        - target: Bel het nummer op de automaat.
          meaning: Ring the number on the machine.
        - target: Vraag uw geld terug bij de klantenservice.
          meaning: Ask customer service for a refund.
    report-ticket-gate-fault:
      intent: report_ticket_gate_fault
      target: Het poortje gaat niet open met mijn kaartje.
      english: My ticket won’t open the gate.
      responses:
        - target: Ik doe het voor u open.
          meaning: I’ll open it for you.
        - target: Dit kaartje is niet meer geldig.
          meaning: This ticket is no longer valid.
    report-missed-stop:
      intent: report_missed_stop
      target: Ik heb mijn halte gemist. Hoe kom ik terug?
      english: I’ve missed my stop. How do I get back?
      responses:
        - target: Stap bij de volgende uit en neem dezelfde lijn terug.
          meaning: Get off at the next one and take the same line back.
        - target: U kunt teruglopen, het is niet ver.
          meaning: You can walk back, it isn’t far.
    ask-where-pay-fine:
      intent: ask_where_pay_fine
      target: Waar en hoe betaal ik de boete?
      english: Where and how do I pay the fine?
      responses:
        - target: U kunt nu met de kaart betalen.
          meaning: You can pay by card now.
        - target: Dat staat in de brief die u krijgt.
          meaning: It will be in the letter you receive.
