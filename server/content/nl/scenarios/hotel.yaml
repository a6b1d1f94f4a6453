note: >-
  Greet reception and have your passport ready. City tax is often charged separately. Old canal houses have
  very steep stairs and may have no lift, so ask before you accept a room.
sections:
  Checking in:
    check:
      target: Ik wil graag inchecken.
      english: I’d like to check in.
      responses:
        - target: Wat is uw achternaam?
          meaning: What’s your surname?
        - target: Dat kan vanaf drie uur.
          meaning: You can from three.
    passport-moment:
      speakerRole: staff
      target: Mag ik uw paspoort even?
      english: May I have your passport for a moment?
      responses:
        - target: Alstublieft.
          meaning: Here you are.
        - target: Is een identiteitskaart ook goed?
          meaning: Is an identity card all right?
    room-tonight:
      target: Heeft u nog een kamer voor vannacht?
      english: Do you have a room for tonight?
      responses:
        - target: Voor één of twee personen?
          meaning: For one or two people?
        - target: We zitten helemaal vol.
          meaning: We’re completely full.
    how-many-nights:
      speakerRole: staff
      target: Hoeveel nachten blijft u?
      english: How many nights are you staying?
      responses:
        - target: Twee nachten.
          meaning: Two nights.
        - target: Tot zondag.
          meaning: Until Sunday.
    room-ready-yet:
      target: Is de kamer al klaar?
      english: Is the room ready yet?
      responses:
        - target: Ja, hier is uw sleutel.
          meaning: Yes, here’s your key.
        - target: Over een uurtje.
          meaning: In about an hour.
    breakfast-included:
      target: Is het ontbijt inbegrepen?
      english: Is breakfast included?
      responses:
        - target: Ja, dat zit erbij.
          meaning: Yes, it’s included.
        - target: Nee, dat is twintig euro.
          meaning: No, it’s twenty euros.
    tourist-tax-extra:
      speakerRole: staff
      target: De toeristenbelasting komt er nog bij.
      english: The tourist tax is extra.
      responses:
        - target: Hoeveel is dat?
          meaning: How much is that?
        - target: Die heb ik al betaald.
          meaning: I’ve already paid it.
    lift:
      target: Is er een lift?
      english: Is there a lift?
      responses:
        - target: Links om de hoek.
          meaning: Round the corner on the left.
        - target: Nee, alleen een steile trap.
          meaning: No, only steep stairs.
    ground-floor-room:
      target: Heeft u een kamer op de begane grond?
      english: Do you have a ground-floor room?
      responses:
        - target: Eentje, aan de tuin.
          meaning: Just one, on the garden side.
        - target: Alleen op de eerste verdieping.
          meaning: Only on the first floor.
    quiet-room:
      target: Ik wil graag een rustige kamer.
      english: I’d like a quiet room.
      responses:
        - target: Dan geef ik u een kamer aan de achterkant.
          meaning: Then I’ll put you at the back.
        - target: Alle kamers liggen aan de straatkant.
          meaning: They all face the street.
    twin-beds:
      target: Kunnen we twee losse bedden krijgen?
      english: Can we have twin beds?
      responses:
        - target: We schuiven ze uit elkaar.
          meaning: We’ll move them apart.
        - target: Niet in deze kamer.
          meaning: Not in this room.
    sign:
      speakerRole: staff
      target: Wilt u hier even tekenen?
      english: Would you sign here?
      responses:
        - target: Heeft u een pen?
          meaning: Do you have a pen?
        - target: Waar is dit voor?
          meaning: What’s this for?
    where-park:
      target: Waar kan ik parkeren?
      english: Where can I park?
      responses:
        - target: In de garage hiernaast.
          meaning: In the car park next door.
        - target: Buiten het centrum is het goedkoper.
          meaning: Outside the centre is cheaper.
  Your stay:
    what-time-breakfast:
      target: Hoe laat is het ontbijt?
      english: What time is breakfast?
      responses:
        - target: Van zeven tot tien.
          meaning: From seven to ten.
        - target: In het weekend vanaf acht uur.
          meaning: From eight at weekends.
    how-wifi:
      target: Hoe kom ik op de wifi?
      english: How do I get on the wifi?
      responses:
        - target: Met uw kamernummer.
          meaning: With your room number.
        - target: De code staat op het kaartje.
          meaning: The code’s on the card.
    how-after-midnight:
      target: Hoe kom ik na middernacht binnen?
      english: How do I get in after midnight?
      responses:
        - target: Met uw pasje.
          meaning: With your key card.
        - target: Gewoon aanbellen.
          meaning: Just ring the bell.
    extra-towels:
      target: Mag ik extra handdoeken?
      english: May I have extra towels?
      responses:
        - target: Hoeveel wilt u er?
          meaning: How many would you like?
        - target: Ik laat ze brengen.
          meaning: I’ll have them brought up.
    another-pillow:
      target: Heeft u nog een kussen?
      english: Do you have another pillow?
      responses:
        - target: Er ligt er één in de kast.
          meaning: There’s one in the wardrobe.
        - target: Wilt u er ook een deken bij?
          meaning: Would you like a blanket too?
    add-cot:
      target: Kan er een babybedje bij?
      english: Can you add a cot?
      responses:
        - target: We zetten het klaar.
          meaning: We’ll set it up.
        - target: Daar is de kamer te klein voor.
          meaning: The room’s too small for that.
    borrow-adapter:
      target: Kan ik een adapter lenen?
      english: Can I borrow an adapter?
      responses:
        - target: Voor welk land?
          meaning: For which country?
        - target: Nee, maar we verkopen ze wel.
          meaning: No, but we do sell them.
    wash-clothes-anywhere:
      target: Kan ik ergens kleren wassen?
      english: Can I wash clothes anywhere?
      responses:
        - target: In de kelder.
          meaning: In the basement.
        - target: Verderop zit een wasserette.
          meaning: There’s a launderette up the road.
    where-keep-bike:
      target: Waar kan mijn fiets staan?
      english: Where can I keep my bike?
      responses:
        - target: Op de binnenplaats.
          meaning: In the courtyard.
        - target: Buiten, goed op slot.
          meaning: Outside, well locked.
    wake-six:
      target: Kunt u me om zes uur wekken?
      english: Can you wake me at six?
      responses:
        - target: Staat genoteerd.
          meaning: That’s noted.
        - target: Welke kamer heeft u?
          meaning: Which room are you in?
    where-eat-nearby:
      target: Waar eet u zelf graag in de buurt?
      english: Where do you like to eat nearby?
      responses:
        - target: Bij het eetcafé op de hoek.
          meaning: At the pub on the corner.
        - target: Waar heeft u zin in?
          meaning: What do you fancy?
    room-doesn-need:
      target: De kamer hoeft vandaag niet schoongemaakt te worden.
      english: The room doesn’t need cleaning today.
      responses:
        - target: Prima, ik geef het door.
          meaning: Fine, I’ll let them know.
        - target: Wel nieuwe handdoeken?
          meaning: Fresh towels, though?
  Problems:
    key-card-doesn:
      target: Mijn pasje doet het niet.
      english: My key card doesn’t work.
      responses:
        - target: Ik maak een nieuw pasje.
          meaning: I’ll make a new card.
        - target: Houd het wat langer voor het slot.
          meaning: Hold it to the lock a little longer.
    no-hot-water:
      target: Er is geen warm water.
      english: There’s no hot water.
      responses:
        - target: Laat het even lopen.
          meaning: Let it run a while.
        - target: Ik stuur iemand.
          meaning: I’ll send someone.
    heating-isn-working:
      target: De verwarming werkt niet.
      english: The heating isn’t working.
      responses:
        - target: Staat het raam open?
          meaning: Is the window open?
        - target: We komen kijken.
          meaning: We’ll come and look.
    neighbours-very-noisy:
      target: De buren maken veel lawaai.
      english: The neighbours are very noisy.
      responses:
        - target: Ik spreek ze erop aan.
          meaning: I’ll have a word with them.
        - target: Wilt u een andere kamer?
          meaning: Would you like another room?
    toilet-blocked:
      target: Het toilet is verstopt.
      english: The toilet is blocked.
      responses:
        - target: De monteur komt zo.
          meaning: Maintenance will be right there.
        - target: U kunt zolang het toilet op de gang gebruiken.
          meaning: Use the one in the corridor for now.
    mosquitoes-room:
      target: Er zitten muggen in de kamer.
      english: There are mosquitoes in the room.
      responses:
        - target: Ik heb er iets voor.
          meaning: I have something for that.
        - target: Houd het raam vanavond dicht.
          meaning: Keep the window shut tonight.
    key-still-inside:
      target: Mijn sleutel ligt nog op de kamer.
      english: My key is still in the room.
      responses:
        - target: Ik loop met u mee.
          meaning: I’ll come with you.
        - target: Op welke naam staat de kamer?
          meaning: What name is the room in?
    open-safe:
      target: Ik krijg de kluis niet open.
      english: I can’t open the safe.
      responses:
        - target: Bent u de code vergeten?
          meaning: Have you forgotten the code?
        - target: Ik haal mijn collega.
          meaning: I’ll get my colleague.
  Checking out:
    when-check-out:
      target: Hoe laat moeten we uitchecken?
      english: When do we have to check out?
      responses:
        - target: Uiterlijk om elf uur.
          meaning: By eleven at the latest.
        - target: Wanneer vertrekt u?
          meaning: When are you leaving?
    keep-room-little:
      target: Mogen we de kamer wat langer houden?
      english: May we keep the room a little longer?
      responses:
        - target: Tot één uur kan dat gratis.
          meaning: You can until one, free of charge.
        - target: Vandaag lukt dat niet.
          meaning: That’s not possible today.
    book-extra-night:
      target: Kan ik een nacht bijboeken?
      english: Can I book an extra night?
      responses:
        - target: Ja, in dezelfde kamer.
          meaning: Yes, in the same room.
        - target: Dan moet u wel van kamer wisselen.
          meaning: You’d have to move rooms.
    anything-minibar:
      speakerRole: staff
      target: Heeft u iets uit de minibar gehad?
      english: Did you have anything from the minibar?
      responses:
        - target: Nee, niets.
          meaning: No, nothing.
        - target: Eén flesje water.
          meaning: One bottle of water.
    email-invoice:
      target: Kunt u de factuur mailen?
      english: Can you email the invoice?
      responses:
        - target: Naar welk adres?
          meaning: To which address?
        - target: Die is al verstuurd.
          meaning: It’s already been sent.
    leave-cases:
      target: Kunnen we de koffers hier laten?
      english: Can we leave our cases here?
      responses:
        - target: Ja, tot vanavond.
          meaning: Yes, until this evening.
        - target: Er zijn kluisjes beneden.
          meaning: There are lockers downstairs.
    enjoy-stay:
      speakerRole: staff
      target: Was uw verblijf naar wens?
      english: Did you enjoy your stay?
      responses:
        - target: Ja, we komen graag terug.
          meaning: Yes, we’d love to come back.
        - target: Het was wat gehorig.
          meaning: The walls were a bit thin.
    left-something-room:
      target: Ik heb iets op de kamer laten liggen.
      english: I left something in the room.
      responses:
        - target: Wat bent u kwijt?
          meaning: What have you lost?
        - target: Ik bel de schoonmaak.
          meaning: I’ll ring housekeeping.
