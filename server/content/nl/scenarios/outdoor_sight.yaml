note: >-
  Keep to the paths in dunes and nature reserves, which often close at sunset. Red asphalt is usually a cycle lane, and many quays have no
  railing. Bring a waterproof, and check for ticks after walking in woods or long grass.
sections:
  Visiting:
    ask-free-entry:
      intent: ask_free_entry
      target: Is de toegang gratis?
      english: Is it free to go in?
      responses:
        - target: Ja, u kunt zo naar binnen.
          meaning: Yes, you can walk straight in.
        - target: Nee, u heeft een kaartje nodig.
          meaning: No, you need a ticket.
    ask-best-view:
      intent: ask_best_view
      target: Waar heb je het mooiste uitzicht?
      english: Where’s the best view?
      responses:
        - target: Vanaf de brug.
          meaning: From the bridge.
        - target: Daarboven, de trap op.
          meaning: Up there, up the steps.
    ask-take-our-photo:
      intent: ask_take_our_photo
      target: Zou u een foto van ons willen maken?
      english: Could you take a photo of us?
      responses:
        - target: Natuurlijk, gaat u daar maar staan.
          meaning: Of course, stand over there.
        - target: Is hij zo goed?
          meaning: Is this one all right?
          answers:
            - target: Ja, dank u wel.
              english: Yes, thank you.
            - target: Nog eentje, graag.
              english: One more, please.
    ask-monument:
      intent: ask_monument
      target: Wat is dit voor monument?
      english: What is this monument?
      responses:
        - target: Het is een oorlogsmonument.
          meaning: It’s a war memorial.
        - target: Er staat een bord met uitleg bij.
          meaning: There’s an information board next to it.
    ask-sunset-time:
      intent: ask_sunset_time
      target: Hoe laat gaat de zon onder?
      english: What time is sunset?
      responses:
        - target: Rond half negen.
          meaning: At about half past eight.
        - target: Over een uurtje.
          meaning: In about an hour.
    gate-closing:
      speakerRole: staff
      target: Het hek gaat zo dicht.
      english: The gate’s about to close.
      responses:
        - target: Waar is de dichtstbijzijnde uitgang?
          meaning: Where’s the nearest exit?
        - target: We gaan al.
          meaning: We’re just going.
  Walking:
    ask-trail-start:
      intent: ask_trail_start
      target: Waar begint het wandelpad?
      english: Where does the path start?
      responses:
        - target: Bij het bord, volg de paaltjes.
          meaning: At the sign, follow the marker posts.
        - target: Achter de parkeerplaats.
          meaning: Behind the car park.
    ask-trail-difficulty:
      intent: ask_trail_difficulty
      target: Is het een zware wandeling?
      english: Is it a difficult walk?
      responses:
        - target: Nee, het is helemaal vlak.
          meaning: No, it’s completely flat.
        - target: Nee, maar het is wel modderig.
          meaning: No, but it is muddy.
    ask-trail-length:
      intent: ask_trail_length
      target: Hoe lang is de wandeling?
      english: How long is the walk?
      responses:
        - target: Vijf kilometer.
          meaning: Five kilometres.
        - target: Ongeveer een uur.
          meaning: About an hour.
    ask-path-accessible:
      intent: ask_path_accessible
      target: Is het pad geschikt voor een rolstoel of kinderwagen?
      english: Is the path suitable for a wheelchair or a pushchair?
      responses:
        - target: Ja, het is overal verhard.
          meaning: Yes, it’s paved all the way.
        - target: Nee, er ligt los zand.
          meaning: No, there’s loose sand.
    stay-on-path:
      speakerRole: staff
      target: Wilt u op het pad blijven?
      english: Would you keep to the path, please?
      responses:
        - target: Sorry, dat wist ik niet.
          meaning: Sorry, I didn’t know.
        - target: Mag ik vanaf hier een foto maken?
          meaning: May I take a photo from here?
    need-rescue-outdoors:
      intent: need_rescue_outdoors
      target: We zitten vast en moeten gered worden.
      english: We’re stuck and need rescuing.
      responses:
        - target: Waar bent u precies?
          meaning: Where exactly are you?
          answers:
            - target: Ik stuur onze locatie.
              english: I’ll send our location.
            - target: Op het strand, het water komt op.
              english: On the beach, and the tide’s coming in.
            - target: Dat weet ik niet.
              english: I don’t know.
        - target: Er is hulp onderweg.
          meaning: Help is on its way.
    ask-easy-route:
      intent: ask_easy_route
      target: Welke routes zijn makkelijk?
      english: Which routes are easy?
      responses:
        - target: De groene route is kort en vlak.
          meaning: The green route is short and flat.
        - target: Ik wijs ze aan op de kaart.
          meaning: I’ll show you on the map.
    ask-restrain-dog:
      intent: ask_restrain_dog
      target: Wilt u uw hond even vasthouden?
      english: Please hold on to your dog.
      responses:
        - target: Sorry, ik doe hem aan de lijn.
          meaning: Sorry, I’ll put him on the lead.
        - target: Hij doet niets, hoor.
          meaning: Don’t worry, he’s harmless.
  Taking a break:
    ask-refill-water:
      intent: ask_refill_water
      target: Waar kan ik mijn waterfles bijvullen?
      english: Where can I fill my water bottle?
      responses:
        - target: Bij de ingang is een tappunt.
          meaning: There’s a drinking-water tap at the entrance.
        - target: Vraag het even in het café.
          meaning: Ask in the café.
    ask-picnic:
      intent: ask_picnic
      target: Mogen we hier picknicken?
      english: Can we have a picnic here?
      responses:
        - target: Ja, als u het afval meeneemt.
          meaning: Yes, if you take your rubbish with you.
        - target: Niet op dit gras.
          meaning: Not on this grass.
    ask-playground:
      intent: ask_playground
      target: Is er een speeltuin?
      english: Is there a playground?
      responses:
        - target: Ja, achter de vijver.
          meaning: Yes, behind the pond.
        - target: Nee, hier niet.
          meaning: No, not here.
    ask-shade-seat:
      intent: ask_shade_seat
      target: Kan ik ergens in de schaduw zitten?
      english: Is there somewhere to sit in the shade?
      responses:
        - target: Onder die bomen staan bankjes.
          meaning: There are benches under those trees.
        - target: Alleen op het terras.
          meaning: Only on the terrace.
    ask-safe-to-swim:
      intent: ask_safe_to_swim
      target: Kun je hier veilig zwemmen?
      english: Is it safe to swim here?
      responses:
        - target: Alleen in het afgezette deel.
          meaning: Only in the marked-off area.
        - target: Nee, er zit blauwalg in het water.
          meaning: No, there’s blue-green algae in the water.
    hire-sun-loungers:
      intent: hire_sun_loungers
      target: '{loungers} en een parasol, alstublieft.'
      english: '{loungers} and a parasol, please.'
      slots: {loungers: lounger_count}
      responses:
        - target: Voor de hele dag?
          meaning: For the whole day?
          answers:
            - target: Ja, graag.
              english: Yes, please.
            - target: Nee, voor {hours}.
              english: No, for {hours}.
              slots: {hours: hour_count}
        - target: Alles is al verhuurd.
          meaning: Everything’s already taken.
  Rules:
    ask-dogs-allowed:
      intent: ask_dogs_allowed
      target: Zijn honden toegestaan?
      english: Are dogs allowed?
      responses:
        - target: Ja, aan de lijn.
          meaning: Yes, on a lead.
        - target: Alleen assistentiehonden.
          meaning: Only assistance dogs.
    ask-drone:
      intent: ask_drone
      target: Mag ik hier met een drone vliegen?
      english: May I fly a drone here?
      responses:
        - target: Nee, dat is hier verboden.
          meaning: No, that isn’t allowed here.
        - target: Kijk eerst op de officiële dronekaart.
          meaning: Check the official drone map first.
    walk-in-bulb-field:
      countryCodes: [NL]
      target: Mag ik het bollenveld in?
      english: May I go into the bulb field?
      responses:
        - target: Nee, blijf aan de rand.
          meaning: No, stay at the edge.
        - target: Alleen in de pluktuin.
          meaning: Only in the pick-your-own garden.
    no-cycling:
      speakerRole: staff
      target: U mag hier niet fietsen.
      english: You can’t cycle here.
      responses:
        - target: Sorry, ik stap af.
          meaning: Sorry, I’ll get off.
        - target: Waar kan ik de fiets neerzetten?
          meaning: Where can I leave the bike?
  Sports:
    ask-equipment-hire:
      intent: ask_equipment_hire
      target: Kan ik het materiaal hier huren?
      english: Can I hire the equipment here?
      responses:
        - target: Ja, voor hoe lang?
          meaning: Yes, for how long?
          answers:
            - target: '{hours}.'
              english: '{hours}.'
              slots: {hours: hour_count}
            - target: De hele dag.
              english: The whole day.
        - target: Nee, dat moet u zelf meenemen.
          meaning: No, you have to bring your own.
    ask-beginner-suitable:
      intent: ask_beginner_suitable
      target: Is het geschikt voor beginners?
      english: Is it suitable for beginners?
      responses:
        - target: Ja, u krijgt eerst uitleg.
          meaning: Yes, you’ll be shown what to do first.
        - target: Nee, u heeft wat ervaring nodig.
          meaning: No, you need some experience.
    ask-lesson-in-english:
      intent: ask_lesson_in_english
      target: Kan ik een les in het Engels boeken?
      english: Can I book a lesson in English?
      responses:
        - target: Ja, voor welke dag?
          meaning: Yes, for which day?
          answers:
            - target: Voor {day}.
              english: For {day}.
              slots: {day: day=tomorrow}
            - target: Dat maakt niet uit.
              english: I don’t mind.
        - target: Alle lessen zitten vol.
          meaning: All the lessons are full.
    ask-bigger-boots:
      intent: ask_bigger_boots
      target: Deze schoenen zitten te strak.
      english: These boots are too tight.
      responses:
        - target: Ik haal een maat groter.
          meaning: I’ll get the next size up.
        - target: Groter hebben we ze niet.
          meaning: We don’t have them any bigger.
    ask-borrow-bike-pump:
      intent: ask_borrow_bike_pump
      target: Mijn fiets heeft een lekke band. Heeft u een pomp?
      english: My bike has a flat tyre. Do you have a pump?
      responses:
        - target: Ja, ik pak hem even.
          meaning: Yes, I’ll just get it.
        - target: Nee, maar verderop zit een fietsenmaker.
          meaning: No, but there’s a bike repair shop further on.
    ask-lifeguard:
      intent: ask_lifeguard
      target: Is er hier een strandwacht of badmeester?
      english: Is there a lifeguard here?
      responses:
        - target: Ja, tot zes uur.
          meaning: Yes, until six.
        - target: Nee, hier is geen toezicht.
          meaning: No, there’s no lifeguard here.
