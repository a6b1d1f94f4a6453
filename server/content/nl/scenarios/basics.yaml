note: >-
  Use “u” with strangers, even though they may answer with the informal “je”. People often switch to English
  to be helpful, and will go back to Dutch if you ask. Directness is normal in the Netherlands, while Flemish
  manners are more reserved. In Flanders, say “met de kaart betalen” rather than “pinnen”.
sections:
  Greetings:
    hello:
      target: Hallo!
      english: Hello!
      responses:
        - target: Hoi!
          meaning: Hi!
        - target: Dag, zeg het maar.
          meaning: Hello, what can I do for you?
    good-morning:
      target: Goedemorgen.
      english: Good morning.
      responses:
        - target: Morgen!
          meaning: Morning!
        - target: Goedemorgen, kan ik u helpen?
          meaning: Good morning, can I help you?
    good-afternoon:
      target: Goedemiddag.
      english: Good afternoon.
      responses:
        - target: Dag meneer.
          meaning: Hello, sir.
        - target: Dag mevrouw.
          meaning: Hello, madam.
    good-evening:
      target: Goedenavond.
      english: Good evening.
      responses:
        - target: Welkom, kom binnen.
          meaning: Welcome, come in.
        - target: Goedenavond, we gaan bijna dicht.
          meaning: Good evening, we’re about to close.
    how:
      target: Hoe gaat het met u?
      english: How are you?
      responses:
        - target: Goed, en met u?
          meaning: Fine, and you?
        - target: Het gaat wel.
          meaning: So-so.
    goodbye:
      target: Tot ziens.
      english: Goodbye.
      responses:
        - target: Doei!
          meaning: Bye!
        - target: Fijne dag nog.
          meaning: Enjoy the rest of your day.
  Courtesy:
    thank:
      target: Dank u wel.
      english: Thank you.
      responses:
        - target: Graag gedaan.
          meaning: You’re welcome.
        - target: Geen dank.
          meaning: Don’t mention it.
    yes:
      target: Ja, graag.
      english: Yes, please.
      responses:
        - target: Alstublieft.
          meaning: Here you are.
        - target: Komt in orde.
          meaning: Consider it done.
    no-thank:
      target: Nee, dank u.
      english: No, thank you.
      responses:
        - target: Weet u het zeker?
          meaning: Are you sure?
        - target: Ook goed.
          meaning: That’s fine too.
    excuse-ask-something:
      target: Pardon, mag ik iets vragen?
      english: Excuse me, may I ask something?
      responses:
        - target: Ja, zeg het eens.
          meaning: Yes, go ahead.
        - target: Sorry, ik heb haast.
          meaning: Sorry, I’m in a hurry.
    sorry:
      target: Het spijt me.
      english: I’m sorry.
      responses:
        - target: Geeft niet.
          meaning: Never mind.
        - target: Kan gebeuren.
          meaning: These things happen.
    past:
      target: Mag ik er even langs?
      english: May I get past?
      responses:
        - target: Gaat uw gang.
          meaning: Go ahead.
        - target: Sorry, ik zag u niet.
          meaning: Sorry, I didn’t see you.
  Understanding:
    speak-english:
      target: Spreekt u Engels?
      english: Do you speak English?
      responses:
        - target: Een beetje.
          meaning: A little.
        - target: Nee, mijn collega wel.
          meaning: No, but my colleague does.
    don-understand:
      target: Ik begrijp het niet.
      english: I don’t understand.
      responses:
        - target: Ik zal het anders zeggen.
          meaning: I’ll put it differently.
        - target: Liever in het Engels?
          meaning: Would you prefer English?
    slower:
      target: Wat langzamer, alstublieft.
      english: Slower, please.
      responses:
        - target: Sorry, ik praat snel.
          meaning: Sorry, I talk fast.
        - target: Is het zo beter?
          meaning: Is this better?
    repeat:
      target: Kunt u dat herhalen?
      english: Could you repeat that?
      responses:
        - target: Natuurlijk, ik zeg het nog een keer.
          meaning: Of course, I’ll say it again.
        - target: Welk stuk?
          meaning: Which part?
    write-down:
      target: Wilt u het opschrijven?
      english: Would you write it down, please?
      responses:
        - target: Heeft u een pen?
          meaning: Do you have a pen?
        - target: Ik typ het wel even.
          meaning: I’ll just type it.
    practise-dutch:
      target: Ik wil graag mijn Nederlands oefenen.
      english: I’d like to practise my Dutch.
      responses:
        - target: Leuk, dan praat ik rustig.
          meaning: Great, then I’ll speak slowly.
        - target: Het gaat al best goed.
          meaning: You’re already doing quite well.
    what-mean:
      target: Wat betekent dit?
      english: What does this mean?
      responses:
        - target: Dat het gesloten is.
          meaning: That it’s closed.
        - target: Laat eens zien.
          meaning: Let me see.
    how-pronounce:
      target: Hoe spreek je dit uit?
      english: How do you pronounce this?
      responses:
        - target: Luister maar.
          meaning: Listen.
        - target: Dat is een lastig woord.
          meaning: That’s a tricky word.
    point:
      target: Kunt u het aanwijzen?
      english: Can you point to it?
      responses:
        - target: Kijk, daar.
          meaning: Look, there.
        - target: Vanaf hier kunt u het niet zien.
          meaning: You can’t see it from here.
  Getting by:
    where-toilets:
      target: Waar is het toilet?
      english: Where are the toilets?
      responses:
        - target: Achterin, links.
          meaning: At the back, on the left.
        - target: Beneden, het kost vijftig cent.
          meaning: Downstairs, it costs fifty cents.
    how-much:
      target: Hoeveel kost dit?
      english: How much is this?
      responses:
        - target: Zeven euro vijftig.
          meaning: Seven euros fifty.
        - target: Dat is gratis.
          meaning: It’s free.
    pay-card:
      target: Kan ik pinnen?
      english: Can I pay by card?
      responses:
        - target: Ja, ga uw gang.
          meaning: Yes, go ahead.
        - target: Nee, er is een storing.
          meaning: No, the system’s down.
    lost:
      target: Ik ben de weg kwijt.
      english: I’m lost.
      responses:
        - target: Waar wilt u heen?
          meaning: Where do you want to go?
        - target: Ik ben hier ook niet bekend.
          meaning: I don’t know the area either.
    far-walk:
      target: Is het ver lopen?
      english: Is it far to walk?
      responses:
        - target: Nee, steeds rechtdoor.
          meaning: No, straight on all the way.
        - target: Ik zou de bus nemen.
          meaning: I’d take the bus.
    just-looking:
      target: Ik kijk alleen even rond.
      english: I’m just looking.
      responses:
        - target: Prima, als u iets zoekt, hoor ik het wel.
          meaning: Fine, let me know if you’re after anything.
        - target: Boven is nog meer.
          meaning: There’s more upstairs.
    take-photo:
      target: Wilt u een foto van ons maken?
      english: Would you take a photo of us?
      responses:
        - target: Ja hoor, lachen!
          meaning: Sure, smile!
        - target: Staand of liggend?
          meaning: Portrait or landscape?
    where:
      speakerRole: staff
      target: Waar komt u vandaan?
      english: Where are you from?
      responses:
        - target: Uit Engeland.
          meaning: From England.
        - target: Ik wijs het aan op de kaart.
          meaning: I’ll point to it on the map.
    standing-cycle-lane:
      speakerRole: staff
      target: U staat op het fietspad!
      english: You’re standing in the cycle lane!
      responses:
        - target: Sorry, ik ga al.
          meaning: Sorry, I’m moving.
        - target: Waar is de stoep?
          meaning: Where’s the pavement?
    moment:
      target: Een ogenblikje, alstublieft.
      english: One moment, please.
      responses:
        - target: Doe rustig aan.
          meaning: Take your time.
        - target: Dan help ik eerst de volgende.
          meaning: Then I’ll serve the next person first.
