note: >-
  Start with “Goedemiddag” and name your destination. In the Netherlands, tap the same card in and out, even
  where there are no gates; in Belgium, buy a ticket before boarding. Keep silent in carriages marked
  “Stilte”.
sections:
  Tickets:
    where-travelling:
      speakerRole: staff
      target: Waar gaat de reis naartoe?
      english: Where are you travelling to?
      responses:
        - target: Naar Utrecht.
          meaning: To Utrecht.
        - target: Naar het vliegveld.
          meaning: To the airport.
    single-amsterdam:
      target: Een enkeltje Amsterdam, alstublieft.
      english: A single to Amsterdam, please.
      responses:
        - target: Voor vandaag?
          meaning: For today?
        - target: Centraal of Zuid?
          meaning: Centraal or Zuid station?
    how-much-return:
      target: Wat kost een retour naar Rotterdam?
      english: How much is a return to Rotterdam?
      responses:
        - target: Twee keer een enkele reis.
          meaning: Twice the single fare.
        - target: Komt u vandaag terug?
          meaning: Are you coming back today?
    first-second-class:
      speakerRole: staff
      target: Eerste of tweede klas?
      english: First or second class?
      responses:
        - target: Tweede, graag.
          meaning: Second, please.
        - target: Wat is het verschil in prijs?
          meaning: What’s the difference in price?
    tap-bank-card:
      target: Kan ik met mijn bankpas inchecken?
      english: Can I tap in with my bank card?
      responses:
        - target: Ja, en vergeet niet uit te checken.
          meaning: Yes, and don’t forget to tap out.
        - target: In België heeft u een ticket nodig.
          meaning: In Belgium you need a ticket.
    where-ticket-machine:
      target: Waar staat de kaartautomaat?
      english: Where’s the ticket machine?
      responses:
        - target: In de hal.
          meaning: In the concourse.
        - target: Naast de trap.
          meaning: Next to the stairs.
    cheaper-off-peak:
      target: Is het buiten de spits goedkoper?
      english: Is it cheaper off-peak?
      responses:
        - target: Soms, als u online boekt.
          meaning: Sometimes, if you book online.
        - target: Alleen met een abonnement.
          meaning: Only with a season ticket.
    child-need-ticket:
      target: Heeft mijn kind een kaartje nodig?
      english: Does my child need a ticket?
      responses:
        - target: Hoe oud is uw kind?
          meaning: How old is your child?
        - target: Onder de vier niet.
          meaning: Not under four.
    need-reserve-seat:
      target: Moet ik een zitplaats reserveren?
      english: Do I need to reserve a seat?
      responses:
        - target: Nee, u mag gaan zitten waar u wilt.
          meaning: No, sit where you like.
        - target: Voor de trein naar Parijs wel.
          meaning: For the Paris train you do.
    pay-supplement:
      target: Moet ik toeslag betalen?
      english: Do I have to pay a supplement?
      responses:
        - target: Ja, bij de paal op het perron.
          meaning: Yes, at the post on the platform.
        - target: Niet op dit traject.
          meaning: Not on this stretch.
    take-bike-train:
      target: Mag mijn fiets mee in de trein?
      english: Can I take my bike on the train?
      responses:
        - target: Ja, met een fietskaartje.
          meaning: Yes, with a bike ticket.
        - target: Niet in de spits.
          meaning: Not at rush hour.
    exchange-ticket:
      target: Kan ik dit kaartje omruilen?
      english: Can I exchange this ticket?
      responses:
        - target: Voor welke dag?
          meaning: For which day?
        - target: Niet met dit tarief.
          meaning: Not on this fare.
  Finding the train:
    which-platform-train:
      target: Van welk spoor vertrekt de trein?
      english: Which platform does the train leave from?
      responses:
        - target: Van spoor vijf.
          meaning: From platform five.
        - target: Dat is nog niet bekend.
          meaning: It hasn’t been announced yet.
    when-next-hague:
      target: Wanneer gaat de volgende naar Den Haag?
      english: When’s the next one to The Hague?
      responses:
        - target: Over een kwartier.
          meaning: In a quarter of an hour.
        - target: Nu meteen, als u rent haalt u hem nog.
          meaning: Right now; if you run you’ll still catch it.
    change:
      target: Moet ik overstappen?
      english: Do I have to change?
      responses:
        - target: Nee, hij gaat rechtstreeks.
          meaning: No, it’s direct.
        - target: Eén keer, in Utrecht.
          meaning: Once, at Utrecht.
    fast-train-stopping:
      target: Is dit de intercity of de sprinter?
      english: Is this the fast train or the stopping one?
      responses:
        - target: De sprinter, die stopt overal.
          meaning: The sprinter, which stops everywhere.
        - target: De intercity staat aan de overkant.
          meaning: The fast one’s across the platform.
    when-last-train:
      target: Hoe laat gaat de laatste trein terug?
      english: When’s the last train back?
      responses:
        - target: Rond middernacht.
          meaning: Around midnight.
        - target: Er rijdt een nachttrein.
          meaning: There’s a night train.
    how-long-journey:
      target: Hoe lang duurt de reis?
      english: How long is the journey?
      responses:
        - target: Veertig minuten.
          meaning: Forty minutes.
        - target: Ruim een uur.
          meaning: A good hour.
    where-lift-platform:
      target: Waar is de lift naar het perron?
      english: Where’s the lift to the platform?
      responses:
        - target: Aan het eind van de tunnel.
          meaning: At the end of the subway.
        - target: Die is buiten gebruik.
          meaning: It’s out of order.
    need-help-wheelchair:
      target: Ik heb hulp nodig met mijn rolstoel.
      english: I need help with my wheelchair.
      responses:
        - target: Heeft u assistentie geboekt?
          meaning: Have you booked assistance?
        - target: Ik haal de plank.
          meaning: I’ll get the ramp.
    luggage-lockers:
      target: Zijn hier bagagekluizen?
      english: Are there luggage lockers here?
      responses:
        - target: Ja, volg de borden.
          meaning: Yes, follow the signs.
        - target: Niet op dit station.
          meaning: Not at this station.
  On board:
    train-stop-leiden:
      target: Stopt deze trein in Leiden?
      english: Does this train stop at Leiden?
      responses:
        - target: Ja, stap maar in.
          meaning: Yes, hop on.
        - target: Nee, neem de volgende.
          meaning: No, take the next one.
    seat-taken:
      target: Is deze plaats bezet?
      english: Is this seat taken?
      responses:
        - target: Nee, ik pak mijn tas.
          meaning: No, I’ll move my bag.
        - target: Ja, sorry.
          meaning: Yes, sorry.
    ticket:
      speakerRole: staff
      target: Uw vervoerbewijs, alstublieft.
      english: Your ticket, please.
      responses:
        - target: Het staat op mijn telefoon.
          meaning: It’s on my phone.
        - target: Ik ben met deze pas ingecheckt.
          meaning: I tapped in with this card.
    quiet-carriage:
      speakerRole: staff
      target: Dit is een stiltecoupé.
      english: This is a quiet carriage.
      responses:
        - target: Sorry, dat wist ik niet.
          meaning: Sorry, I didn’t know.
        - target: We gaan ergens anders zitten.
          meaning: We’ll sit somewhere else.
    first-class:
      speakerRole: staff
      target: U zit in de eerste klas.
      english: You’re in first class.
      responses:
        - target: Waar is de tweede klas?
          meaning: Where is second class?
        - target: Kan ik bijbetalen?
          meaning: Can I pay the difference?
    train-divide:
      target: Wordt de trein onderweg gesplitst?
      english: Does the train divide on the way?
      responses:
        - target: Ja, ga voorin zitten.
          meaning: Yes, sit at the front.
        - target: Nee, u zit goed.
          meaning: No, you’re fine here.
    where-put-case:
      target: Waar kan mijn koffer staan?
      english: Where can I put my case?
      responses:
        - target: Tussen de stoelen.
          meaning: Between the seats.
        - target: In het rek boven u.
          meaning: In the rack above you.
    what-next-station:
      target: Wat is het volgende station?
      english: What’s the next station?
      responses:
        - target: Gouda, over vijf minuten.
          meaning: Gouda, in five minutes.
        - target: Het eindpunt.
          meaning: The end of the line.
    toilet-train:
      target: Is er een toilet in de trein?
      english: Is there a toilet on the train?
      responses:
        - target: In het volgende rijtuig.
          meaning: In the next carriage.
        - target: Het is helaas defect.
          meaning: It’s out of order, I’m afraid.
  Problems:
    what-was-announcement:
      target: Wat werd er omgeroepen?
      english: What was that announcement?
      responses:
        - target: We vertrekken van een ander spoor.
          meaning: We’re leaving from another platform.
        - target: Deze trein rijdt niet.
          meaning: This train is cancelled.
    how-late-running:
      target: Hoeveel vertraging hebben we?
      english: How late are we running?
      responses:
        - target: Ongeveer tien minuten.
          meaning: About ten minutes.
        - target: Geen idee, er is een storing.
          meaning: No idea, there’s a fault.
    still-make-connection:
      target: Haal ik mijn aansluiting nog?
      english: Will I still make my connection?
      responses:
        - target: Ja, die wacht.
          meaning: Yes, it’s being held.
        - target: Nee, maar er gaat er elk half uur één.
          meaning: No, but there’s one every half hour.
    buses-replacing-trains:
      speakerRole: staff
      target: Er rijden vandaag bussen.
      english: Buses are replacing trains today.
      responses:
        - target: Waar vertrekken die?
          meaning: Where do they leave from?
        - target: Hoeveel langer duurt dat?
          meaning: How much longer does that take?
    gate-won-open:
      target: Het poortje gaat niet open.
      english: The gate won’t open.
      responses:
        - target: Scan de vierkante code.
          meaning: Scan the square code.
        - target: Druk op de blauwe knop.
          meaning: Press the blue button.
    forgot-tap-out:
      target: Ik ben vergeten uit te checken.
      english: I forgot to tap out.
      responses:
        - target: Dat kunt u online herstellen.
          meaning: You can correct that online.
        - target: Doe het nu bij die paal.
          meaning: Do it now at that post.
    wrong-train:
      target: Ik zit in de verkeerde trein.
      english: I’m on the wrong train.
      responses:
        - target: Stap bij het volgende station uit.
          meaning: Get off at the next station.
        - target: Waar moet u zijn?
          meaning: Where do you need to be?
    bag-still-train:
      target: Mijn tas ligt nog in de trein.
      english: My bag is still on the train.
      responses:
        - target: Welke trein was het?
          meaning: Which train was it?
        - target: Vul dit formulier in.
          meaning: Fill in this form.
    money-back-delay:
      target: Krijg ik geld terug voor de vertraging?
      english: Do I get money back for the delay?
      responses:
        - target: Vraag het online aan.
          meaning: Apply online.
        - target: Daarvoor was de vertraging te kort.
          meaning: The delay was too short for that.
    machine-isn-issuing:
      target: De automaat geeft geen kaartje.
      english: The machine isn’t issuing my ticket.
      responses:
        - target: Is het geld afgeschreven?
          meaning: Has the money been taken?
        - target: Probeer die ernaast.
          meaning: Try the one next to it.
    which-exit-centre:
      target: Welke uitgang moet ik hebben voor het centrum?
      english: Which exit is for the centre?
      responses:
        - target: Trap af en dan links.
          meaning: Down the stairs, then left.
        - target: U moet naar de andere kant.
          meaning: You need the other side.
