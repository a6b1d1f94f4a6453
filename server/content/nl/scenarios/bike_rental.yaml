note: >-
  Say hello, bring ID and a card for the deposit, and ride a few metres before you leave. Many bikes brake by pedalling backwards. Keep
  right, signal with your arm, leave your phone in your pocket and always use both locks.
sections:
  Hiring:
    hire-bike:
      isKeyPhrase: true
      isWidgetEligible: true
      target: Ik wil graag een fiets huren.
      english: I’d like to hire a bike.
      responses:
        - target: Voor hoe lang?
          meaning: For how long?
          answers:
            - target: '{duration}.'
              english: '{duration}.'
              slots: {duration: duration=two_days}
            - target: '{hours}.'
              english: '{hours}.'
              slots: {hours: hour_count}
        - target: Alles is verhuurd.
          meaning: They’re all hired out.
    how-much-whole:
      isKeyPhrase: true
      isWidgetEligible: true
      answerInput: price
      target: Wat kost een hele dag?
      english: How much is a whole day?
      responses:
        - target: Vijftien euro.
          meaning: Fifteen euros.
        - target: Gewoon of elektrisch?
          meaning: Standard or electric?
          answers:
            - target: Een gewone fiets.
              english: A standard bike.
            - target: Een elektrische fiets.
              english: An electric bike.
    hand-brakes-back:
      speakerRole: staff
      target: Handremmen of een terugtraprem?
      english: Hand brakes or a back-pedal brake?
      responses:
        - target: Handremmen, graag.
          meaning: Hand brakes, please.
        - target: Mag ik ze allebei proberen?
          meaning: May I try both?
    how-far-battery:
      answerInput: number
      target: Hoe ver kom ik met deze accu?
      english: How far will this battery take me?
      responses:
        - target: Zo’n zestig kilometer.
          meaning: About sixty kilometres.
        - target: Met tegenwind minder ver.
          meaning: Less far into a headwind.
    cargo-bike-children:
      target: Heeft u een bakfiets voor de kinderen?
      english: Do you have a cargo bike for the children?
      responses:
        - target: Ja, voor twee kinderen.
          meaning: Yes, for two children.
        - target: Alleen zitjes voor achterop.
          meaning: Only rear child seats.
    helmet:
      target: Kan ik er een helm bij krijgen?
      english: Can I have a helmet with it?
      responses:
        - target: Pas deze maar.
          meaning: Try this one on.
        - target: Alleen in kindermaten.
          meaning: Only in children’s sizes.
    need-deposit:
      speakerRole: staff
      target: We vragen wel een borg.
      english: We do ask for a deposit.
      responses:
        - target: Kan dat met mijn creditcard?
          meaning: Can I use my credit card?
        - target: Wanneer krijg ik die terug?
          meaning: When do I get it back?
    theft-insurance:
      speakerRole: staff
      target: Wilt u een verzekering tegen diefstal?
      english: Would you like theft insurance?
      responses:
        - target: Ja, wat is het eigen risico?
          meaning: Yes, what’s the excess?
        - target: Nee, liever niet.
          meaning: No, I’d rather not.
  Setting off:
    saddle-go-lower:
      target: Kan het zadel lager?
      english: Can the saddle go lower?
      responses:
        - target: Probeer het nu eens.
          meaning: Try it now.
        - target: Dan pak ik een kleinere fiets.
          meaning: I’ll get a smaller bike, then.
    how-lock-work:
      isKeyPhrase: true
      isWidgetEligible: true
      target: Hoe werkt het slot?
      english: How does the lock work?
      responses:
        - target: Sleutel draaien en hendel omlaag.
          meaning: Turn the key and push the lever down.
        - target: Zet hem ook met de ketting ergens aan vast.
          meaning: Chain it to something as well.
    how-lights-go:
      target: Hoe gaat het licht aan?
      english: How do the lights go on?
      responses:
        - target: Vanzelf, als u fietst.
          meaning: Automatically, as you ride.
        - target: Met dit knopje.
          meaning: With this button.
    know-quiet-route:
      target: Weet u een rustige route?
      english: Do you know a quiet route?
      responses:
        - target: Volg de knooppunten langs de rivier.
          meaning: Follow the numbered junctions along the river.
        - target: Hoeveel kilometer wilt u fietsen?
          meaning: How many kilometres do you want to ride?
          answers:
            - target: Ongeveer {distance}.
              english: About {distance}.
              slots: {distance: kilometre_count}
            - target: Dat maakt niet uit.
              english: I don’t mind.
    who-right-way:
      target: Wie heeft hier voorrang?
      english: Who has right of way here?
      responses:
        - target: Verkeer van rechts, tenzij er borden staan.
          meaning: Traffic from the right, unless there are signs.
        - target: Stop altijd voor de tram.
          meaning: Always stop for trams.
    where-park-bike:
      target: Waar mag ik de fiets neerzetten?
      english: Where may I park the bike?
      responses:
        - target: In een rek of stalling.
          meaning: In a rack or cycle park.
        - target: Niet op de brug, daar halen ze hem weg.
          meaning: Not on the bridge, they’ll remove it.
  Problems:
    puncture:
      target: Ik heb een lekke band.
      english: I have a puncture.
      responses:
        - target: Voor of achter?
          meaning: Front or back?
          answers:
            - target: Voor.
              english: Front.
            - target: Achter.
              english: Back.
        - target: U krijgt een andere fiets.
          meaning: You’ll get another bike.
    chain-come-off:
      target: De ketting ligt eraf.
      english: The chain has come off.
      responses:
        - target: Die leg ik er zo weer op.
          meaning: I’ll have it back on in no time.
        - target: Waar staat u nu?
          meaning: Where are you now?
          answers:
            - target: Vlak bij {place}.
              english: Near {place}.
              slots: {place: place}
            - target: Dat weet ik niet.
              english: I don’t know.
    brakes-aren-working:
      target: De remmen doen het slecht.
      english: The brakes aren’t working well.
      responses:
        - target: Niet verder fietsen.
          meaning: Don’t ride any further.
        - target: Ik stel ze bij.
          meaning: I’ll adjust them.
    bike-gone:
      target: Mijn fiets staat er niet meer.
      english: My bike has gone.
      responses:
        - target: Heeft u de sleutel nog?
          meaning: Do you still have the key?
          answers:
            - target: Ja, alstublieft.
              english: Yes, here you are.
            - target: Nee.
              english: No.
        - target: Misschien is hij weggehaald.
          meaning: It may have been impounded.
  Returning:
    when-bike-back:
      isKeyPhrase: true
      answerInput: time
      target: Hoe laat moet de fiets terug zijn?
      english: When does the bike have to be back?
      responses:
        - target: Voor zes uur.
          meaning: Before six.
        - target: Morgen om deze tijd.
          meaning: This time tomorrow.
    return-somewhere-else:
      target: Kan ik hem ergens anders inleveren?
      english: Can I return it somewhere else?
      responses:
        - target: Ja, tegen een toeslag.
          meaning: Yes, for a fee.
        - target: Nee, alleen hier.
          meaning: No, only here.
    come-return-bike:
      isKeyPhrase: true
      target: Ik kom de fiets terugbrengen.
      english: I’ve come to return the bike.
      responses:
        - target: Ging alles goed?
          meaning: Did everything go well?
          answers:
            - target: Ja, prima.
              english: Yes, fine.
            - target: Nee, er is iets kapot.
              english: No, something’s broken.
        - target: De borg komt terug op uw kaart.
          meaning: The deposit will go back on your card.
