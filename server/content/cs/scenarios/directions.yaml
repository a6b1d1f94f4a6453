note: >-
  Stop someone with “Promiňte, prosím vás”. Listen for “vlevo” or “doleva” (left), “vpravo” or “doprava” (right) and “rovně” (straight on).
  Many houses carry two numbers: in Prague the blue one runs in order along the street, and the red one does not.
sections:
  Asking the way:
    looking-for-something:
      speakerRole: staff
      target: Hledáte něco?
      english: Are you looking for something?
      responses:
        - target: Ano, cestu {place}.
          meaning: Yes, the way {place}.
          slots: {place: to_place}
        - target: Ne, děkuji, už to mám.
          meaning: No, thank you, I’ve found it.
    walking-or-driving:
      speakerRole: staff
      target: Jdete pěšky, nebo jedete autem?
      english: Are you on foot or driving?
      responses:
        - target: Pěšky.
          meaning: On foot.
        - target: Autem.
          meaning: Driving.
    ask-nearest-place:
      intent: ask_nearest_place
      target: Kde je nejbližší {place}?
      english: Where is the nearest {place}?
      slots: {place: place}
      responses:
        - target: Rovně a na křižovatce doleva.
          meaning: Straight on, then left at the crossroads.
        - target: Hned za rohem vpravo.
          meaning: Just round the corner on the right.
        - target: Tady poblíž nic takového není.
          meaning: There’s nothing like that near here.
    ask-way-to-place:
      intent: ask_way_to_place
      target: Jak se dostanu {place}?
      english: How do I get {place}?
      slots: {place: to_place}
      responses:
        - target: Jděte pořád rovně a pak doprava.
          meaning: Keep going straight, then turn right.
        - target: Nejlíp autobusem, zastávka je naproti.
          meaning: The bus is best. The stop is opposite.
        - target: Promiňte, nejsem odsud.
          meaning: Sorry, I’m not from here.
    ask-way-to-address:
      intent: ask_way_to_address
      target: Hledám {address}.
      english: I’m looking for {address}.
      slots: {address: address}
      responses:
        - target: To je druhá ulice vlevo.
          meaning: That’s the second street on the left.
        - target: To neznám, podívám se do mobilu.
          meaning: I don’t know it. I’ll look on my phone.
    state-lost:
      intent: state_lost
      target: Zabloudil jsem.
      feminineForm: Zabloudila jsem.
      english: I’m lost.
      responses:
        - target: Kam potřebujete?
          meaning: Where do you need to go?
          answers:
            - target: '{place}.'
              english: '{place}.'
              slots: {place: to_place}
            - target: '{address}.'
              english: '{address}.'
              slots: {address: to_address}
        - target: Ukážu vám, kde jsme.
          meaning: I’ll show you where we are.
    ask-show-on-map:
      intent: ask_show_on_map
      target: Můžete mi to ukázat na mapě?
      english: Can you show me on the map?
      responses:
        - target: Jsme tady a vy jdete sem.
          meaning: We’re here, and you’re going here.
        - target: Bez brýlí to nevidím.
          meaning: I can’t see it without my glasses.
    ask-point-way:
      intent: ask_point_way
      target: Ukážete mi, kterým směrem?
      english: Could you point the way?
      responses:
        - target: Tamhle, k té věži.
          meaning: Over there, towards that tower.
        - target: Zpátky, odkud jdete.
          meaning: Back the way you came.
    ask-guide-there:
      intent: ask_guide_there
      target: Můžete mě tam dovést?
      english: Could you guide me there?
      responses:
        - target: Jistě, mám to po cestě.
          meaning: Certainly, it’s on my way.
        - target: Spěchám, ale dovedu vás na roh.
          meaning: I’m in a hurry, but I’ll take you to the corner.
    ask-where-embassy:
      intent: ask_where_embassy
      target: Kde je velvyslanectví nebo konzulát mé země?
      english: Where is my country’s embassy or consulate?
      responses:
        - target: Odkud jste?
          meaning: Where are you from?
          answers:
            - target: Jsem {country}.
              english: I’m {country}.
              slots: {country: from_country}
            - target: Tady je napsaná moje země.
              english: My country is written here.
        - target: Velvyslanectví jsou v Praze.
          meaning: The embassies are in Prague.
  How far:
    ask-is-far:
      intent: ask_is_far
      target: Je to odsud daleko?
      english: Is it far from here?
      responses:
        - target: Ne, jen kousek.
          meaning: No, just a short way.
        - target: Ano, asi tři kilometry.
          meaning: Yes, about three kilometres.
    ask-walkable:
      intent: ask_walkable
      target: Dá se tam dojít pěšky?
      english: Can I walk there?
      responses:
        - target: Ano, ale je to do kopce.
          meaning: Yes, but it’s uphill.
        - target: Radši jeďte tramvají.
          meaning: Better take the tram.
    ask-walking-minutes:
      intent: ask_walking_minutes
      target: Kolik je to minut pěšky?
      english: How many minutes on foot?
      responses:
        - target: Tak deset.
          meaning: About ten.
        - target: Dobrou půlhodinu.
          meaning: A good half hour.
    ask-way-without-steps:
      intent: ask_way_without_steps
      target: Vede tam cesta bez schodů?
      english: Is there a way without steps?
      responses:
        - target: Ano, okolo, je trochu delší.
          meaning: Yes, round the side. It’s a bit longer.
        - target: O žádné nevím.
          meaning: Not that I know of.
  Checking:
    cross-then-left:
      speakerRole: staff
      target: Přejděte most a u semaforu zahněte doleva.
      english: Cross the bridge and turn left at the traffic lights.
      responses:
        - target: Děkuji, rozumím.
          meaning: Thank you, I understand.
        - target: Ještě jednou a pomaleji, prosím.
          meaning: Once more and slower, please.
    confirm-direction:
      intent: confirm_direction
      target: Jdu správně?
      english: Is this the right way?
      responses:
        - target: Ano, pokračujte.
          meaning: Yes, carry on.
        - target: Ne, je to na opačnou stranu.
          meaning: No, it’s in the opposite direction.
    confirm-left:
      intent: confirm_left
      target: Mám zahnout doleva?
      english: Do I turn left?
      responses:
        - target: Ano, doleva.
          meaning: Yes, left.
        - target: Ne, doprava.
          meaning: No, right.
    confirm-right:
      intent: confirm_right
      target: Mám zahnout doprava?
      english: Do I turn right?
      responses:
        - target: Ano, doprava.
          meaning: Yes, right.
        - target: Ještě ne, až na další křižovatce.
          meaning: Not yet. At the next crossroads.
    confirm-straight:
      intent: confirm_straight
      target: Pořád rovně?
      english: Straight on?
      responses:
        - target: Ano, až na konec ulice.
          meaning: Yes, to the end of the street.
        - target: Jen ke kostelu, pak doleva.
          meaning: Only as far as the church, then left.
    ask-street-name:
      intent: ask_street_name
      target: Jak se jmenuje tahle ulice?
      english: What street is this?
      responses:
        - target: Nádražní.
          meaning: Nádražní, Station Street.
        - target: Cedule je na rohu.
          meaning: The sign is on the corner.
    through-passage:
      target: Dá se projít touhle pasáží?
      english: Can I get through this arcade?
      responses:
        - target: Ano, vyjdete ve vedlejší ulici.
          meaning: Yes, you come out in the next street.
        - target: Večer ji zamykají.
          meaning: They lock it in the evening.
    ask-entrance:
      intent: ask_entrance
      target: Kde je vchod?
      english: Where’s the entrance?
      responses:
        - target: Z druhé strany budovy.
          meaning: On the other side of the building.
        - target: Průchodem do dvora.
          meaning: Through the passage into the courtyard.
    ask-exit:
      intent: ask_exit
      target: Kde je východ?
      english: Where’s the exit?
      responses:
        - target: Po schodech dolů a vpravo.
          meaning: Down the stairs and on the right.
        - target: Jděte podle zelených šipek.
          meaning: Follow the green arrows.
