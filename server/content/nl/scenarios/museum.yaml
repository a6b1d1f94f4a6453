note: >-
  Greet the attendant and show your ticket; the best-known museums need a time slot booked online. Large bags and wet umbrellas go in a
  locker. Many museums close one day a week, and churches pause visits for services.
sections:
  Tickets:
    ticket-already:
      speakerRole: staff
      target: Heeft u al een kaartje?
      english: Do you have a ticket already?
      responses:
        - target: Ja, online gekocht.
          meaning: Yes, bought online.
        - target: Nee, waar is de kassa?
          meaning: No, where’s the ticket desk?
    two-adults:
      intent: buy_museum_tickets
      target: '{adults}, alstublieft.'
      english: '{adults}, please.'
      slots: {adults: adult_count}
      responses:
        - target: Met de tentoonstelling erbij?
          meaning: Including the exhibition?
          answers:
            - target: Ja, graag.
              english: Yes, please.
            - target: Nee, dank u.
              english: No, thank you.
        - target: Het eerste tijdslot is om twee uur.
          meaning: The first slot is at two.
    dutch-museum-pass:
      speakerRole: staff
      countryCodes: [NL]
      target: Heeft u een Museumkaart?
      english: Do you have a Dutch museum pass?
      responses:
        - target: Nee, die heb ik niet.
          meaning: No, I don’t.
        - target: Ja, hier is hij.
          meaning: Yes, here it is.
    student-discount:
      intent: ask_student_discount
      target: Is er korting voor studenten?
      english: Is there a student discount?
      responses:
        - target: Ja, met uw pas.
          meaning: Yes, with your card.
        - target: Alleen tot achttien jaar.
          meaning: Only up to eighteen.
    seniors-pay-less:
      intent: ask_senior_discount
      target: Betalen senioren minder?
      english: Do seniors pay less?
      responses:
        - target: Vanaf vijfenzestig wel.
          meaning: From sixty-five, yes.
        - target: Nee, hetzelfde tarief.
          meaning: No, the same rate.
    children-pay:
      intent: ask_children_free
      target: Moeten kinderen betalen?
      english: Do children have to pay?
      responses:
        - target: Nee, maar ze hebben wel een kaartje nodig.
          meaning: No, but they do need a ticket.
        - target: Ja, de halve prijs.
          meaning: Yes, half price.
    time-slot-left:
      answerInput: time
      target: Is er vandaag nog een tijdslot vrij?
      english: Is there a time slot left today?
      responses:
        - target: Om vier uur nog.
          meaning: There’s still one at four.
        - target: Alles is uitverkocht.
          meaning: Everything’s sold out.
    late-time-slot:
      target: We zijn te laat voor ons tijdslot.
      english: We’re late for our time slot.
      responses:
        - target: Loop maar door.
          meaning: Just go on in.
        - target: U moet even wachten.
          meaning: You’ll have to wait a bit.
    city-pass-valid:
      target: Is deze stadspas hier geldig?
      english: Is this city pass valid here?
      responses:
        - target: Ja, ik scan hem even.
          meaning: Yes, I’ll just scan it.
        - target: Nee, wij doen niet mee.
          meaning: No, we’re not part of it.
    carer-free:
      intent: ask_companion_free
      target: Mag mijn begeleider gratis mee?
      english: Does my carer get in free?
      responses:
        - target: Ja, één persoon.
          meaning: Yes, one person.
        - target: Heeft u daar een pas voor?
          meaning: Do you have a carer’s card?
          answers:
            - target: Ja, alstublieft.
              english: Yes, here you are.
            - target: Nee, niet bij me.
              english: No, not with me.
    how-late-open:
      answerInput: time
      target: Tot hoe laat bent u open?
      english: How late are you open?
      responses:
        - target: Tot vijf uur.
          meaning: Until five.
        - target: De kassa sluit zo.
          meaning: The ticket desk is about to close.
    ask-last-entry:
      intent: ask_last_entry
      target: Tot hoe laat kan ik naar binnen?
      english: When is last entry?
      responses:
        - target: Tot half vijf.
          meaning: Half past four.
        - target: Vandaag kan het niet meer.
          meaning: It’s too late for today.
  Going in:
    rucksack-go-locker:
      speakerRole: staff
      target: Uw rugzak moet in een kluisje.
      english: Your rucksack has to go in a locker.
      responses:
        - target: Waar zijn die?
          meaning: Where are they?
        - target: Er zitten medicijnen in.
          meaning: There’s medicine in it.
    cloakroom-free:
      target: Is de garderobe gratis?
      english: Is the cloakroom free?
      responses:
        - target: Ja, hier is uw nummer.
          meaning: Yes, here’s your number.
        - target: U heeft een muntje nodig.
          meaning: You need a coin.
    floor-plan:
      target: Heeft u een plattegrond?
      english: Do you have a floor plan?
      responses:
        - target: In welke taal?
          meaning: In which language?
          answers:
            - target: In het Engels, graag.
              english: In English, please.
            - target: Dat maakt niet uit.
              english: I don’t mind.
        - target: Alleen in de app.
          meaning: Only in the app.
    audio-guide-english:
      intent: ask_audio_guide
      target: Is er een audiotour in het Engels?
      english: Is there an audio guide in English?
      responses:
        - target: Ja, voor vijf euro.
          meaning: Yes, for five euros.
        - target: Op uw eigen telefoon.
          meaning: On your own phone.
    when-next-guided:
      answerInput: time
      target: Wanneer is de volgende rondleiding?
      english: When’s the next guided tour?
      responses:
        - target: Om half drie.
          meaning: At half past two.
        - target: Vandaag zijn er geen rondleidingen meer.
          meaning: There are no more tours today.
    children-trail:
      target: Is er een speurtocht voor kinderen?
      english: Is there a children’s trail?
      responses:
        - target: Ja, vanaf zes jaar.
          meaning: Yes, from age six.
        - target: Alleen in het Nederlands.
          meaning: Only in Dutch.
    how-much-time:
      answerInput: number
      target: Hoeveel tijd heb ik nodig?
      english: How much time do I need?
      responses:
        - target: Reken op twee uur.
          meaning: Allow two hours.
        - target: Een uur is genoeg.
          meaning: An hour is enough.
    state-online-booking:
      intent: state_online_booking
      target: Ik heb online geboekt.
      english: I’ve booked online.
      responses:
        - target: Dan scan ik even uw code.
          meaning: I’ll just scan your code, then.
        - target: Uw tijdslot is nog niet begonnen.
          meaning: Your time slot hasn’t started yet.
    ask-cloakroom:
      intent: ask_cloakroom
      target: Waar is de garderobe?
      english: Where’s the cloakroom?
      responses:
        - target: Beneden, naast de trap.
          meaning: Downstairs, next to the stairs.
        - target: We hebben alleen kluisjes.
          meaning: We only have lockers.
    ask-guided-tour-time:
      intent: ask_guided_tour_time
      target: Hoe laat is de volgende rondleiding in het Engels?
      english: When’s the next tour in English?
      responses:
        - target: Om twee uur.
          meaning: At two.
        - target: Vandaag alleen in het Nederlands.
          meaning: Only in Dutch today.
  Access:
    ask-step-free-route:
      intent: ask_step_free_route
      target: Is er een route zonder trappen?
      english: Is there a step-free route?
      responses:
        - target: Ja, ik wijs u de lift.
          meaning: Yes, I’ll show you the lift.
        - target: Alleen op de begane grond.
          meaning: Only on the ground floor.
    ask-borrow-wheelchair:
      intent: ask_borrow_wheelchair
      target: Kan ik een rolstoel lenen?
      english: Can I borrow a wheelchair?
      responses:
        - target: Ja, bij de garderobe.
          meaning: Yes, at the cloakroom.
        - target: Ze zijn allemaal in gebruik.
          meaning: They’re all in use.
    everywhere-wheelchair:
      target: Kan ik overal komen met een rolstoel?
      english: Can I get everywhere in a wheelchair?
      responses:
        - target: Ja, met de lift.
          meaning: Yes, by lift.
        - target: Overal, behalve op zolder.
          meaning: Everywhere except the attic.
    borrow-stool:
      target: Kan ik een krukje lenen?
      english: Can I borrow a stool?
      responses:
        - target: Ze hangen daar.
          meaning: They’re hanging over there.
        - target: In elke zaal staan banken.
          meaning: There are benches in every room.
    where-change-baby:
      target: Waar kan ik mijn baby verschonen?
      english: Where can I change my baby?
      responses:
        - target: Beneden, bij de toiletten.
          meaning: Downstairs, by the toilets.
        - target: Naast de garderobe.
          meaning: Next to the cloakroom.
  In the galleries:
    where-route-begin:
      target: Waar begint de route?
      english: Where does the route begin?
      responses:
        - target: Helemaal boven.
          meaning: Right at the top.
        - target: U mag zelf kiezen.
          meaning: You can choose.
    what-must-not:
      intent: ask_museum_highlights
      target: Wat mag ik echt niet missen?
      english: What shouldn’t I miss?
      responses:
        - target: De grote zaal.
          meaning: The great hall.
        - target: Houdt u van oude of moderne kunst?
          meaning: Do you prefer older or modern art?
          answers:
            - target: Van oude kunst.
              english: Older art.
            - target: Van moderne kunst.
              english: Modern art.
    take-photos:
      intent: ask_photos_allowed
      target: Mag ik foto’s maken?
      english: May I take photos?
      responses:
        - target: Ja, zonder flits.
          meaning: Yes, without flash.
        - target: Niet in deze zaal.
          meaning: Not in this room.
    where-painting-hang:
      target: Waar hangt dit schilderij?
      english: Where does this painting hang?
      responses:
        - target: Twee zalen verder.
          meaning: Two rooms on.
        - target: Het is uitgeleend.
          meaning: It’s on loan.
    who-made:
      target: Wie heeft dit gemaakt?
      english: Who made this?
      responses:
        - target: Dat staat op het bordje.
          meaning: It’s on the label.
        - target: De maker is onbekend.
          meaning: The maker is unknown.
    original:
      target: Is dit het origineel?
      english: Is this the original?
      responses:
        - target: Ja, het is echt.
          meaning: Yes, it’s real.
        - target: Nee, een kopie.
          meaning: No, a copy.
    which-century:
      target: Uit welke eeuw is dit?
      english: Which century is this from?
      responses:
        - target: Uit de zeventiende.
          meaning: The seventeenth.
        - target: Dat zoek ik even op.
          meaning: I’ll look that up.
    stay-behind-line:
      speakerRole: staff
      target: Wilt u achter de lijn blijven?
      english: Would you stay behind the line?
      responses:
        - target: Sorry, natuurlijk.
          meaning: Sorry, of course.
        - target: Is het zo goed?
          meaning: Is this all right?
    sketch:
      target: Mag ik hier schetsen?
      english: May I sketch here?
      responses:
        - target: Alleen met potlood.
          meaning: Only in pencil.
        - target: Niet als het druk is.
          meaning: Not when it’s busy.
    why-room-closed:
      target: Waarom is deze zaal dicht?
      english: Why is this room closed?
      responses:
        - target: We richten hem opnieuw in.
          meaning: We’re rearranging it.
        - target: Er is een besloten feest.
          meaning: There’s a private event.
    take-water-bottle:
      target: Mag mijn flesje water mee?
      english: May I take my water bottle?
      responses:
        - target: Als het in uw tas blijft.
          meaning: If it stays in your bag.
        - target: Nee, laat het hier maar.
          meaning: No, leave it here.
    audio-guide-isn:
      target: Mijn audiotour doet het niet.
      english: My audio guide isn’t working.
      responses:
        - target: Hier is een andere.
          meaning: Here’s another.
        - target: Staat het geluid aan?
          meaning: Is the sound on?
          answers:
            - target: Ja.
              english: Yes.
            - target: Dat weet ik niet.
              english: I don’t know.
  Leaving:
    come-back-later:
      target: Mag ik er later weer in?
      english: May I come back in later?
      responses:
        - target: Ja, met een stempel.
          meaning: Yes, with a stamp.
        - target: Nee, het kaartje is maar één keer geldig.
          meaning: No, the ticket’s valid once.
    cafe-museum:
      target: Is er een café in het museum?
      english: Is there a café in the museum?
      responses:
        - target: Ja, in de tuin.
          meaning: Yes, in the garden.
        - target: Nee, wel hier tegenover.
          meaning: No, but there’s one opposite.
    postcard:
      target: Heeft u hier een ansichtkaart van?
      english: Do you have a postcard of this?
      responses:
        - target: In dat rek.
          meaning: In that rack.
        - target: Alleen als poster.
          meaning: Only as a poster.
    catalogue-been-translated:
      target: Is de catalogus vertaald?
      english: Has the catalogue been translated?
      responses:
        - target: Ja, in het Engels.
          meaning: Yes, into English.
        - target: Er zit een samenvatting in.
          meaning: It includes a summary.
    close-fifteen-minutes:
      speakerRole: staff
      target: We sluiten over een kwartier.
      english: We close in fifteen minutes.
      responses:
        - target: Is de winkel nog open?
          meaning: Is the shop still open?
        - target: We gaan naar de uitgang.
          meaning: We’re heading for the exit.
    locker-won-open:
      target: Mijn kluisje gaat niet open.
      english: My locker won’t open.
      responses:
        - target: Welk nummer is het?
          meaning: Which number is it?
          answers:
            - target: Nummer {number}.
              english: Number {number}.
              slots: {number: reference_number}
            - target: Ik laat het u zien.
              english: I’ll show you.
        - target: Ik haal de sleutel.
          meaning: I’ll get the key.
    how-exit:
      target: Hoe kom ik bij de uitgang?
      english: How do I get to the exit?
      responses:
        - target: Door de winkel.
          meaning: Through the shop.
        - target: Deze trap af.
          meaning: Down these stairs.
    what-think:
      speakerRole: staff
      target: Wat vond u ervan?
      english: What did you think?
      responses:
        - target: Prachtig, dank u.
          meaning: Beautiful, thank you.
        - target: Mooi, maar erg druk.
          meaning: Lovely, but very busy.
