note: >-
  Use “u” with strangers, even though they may answer with the informal “je”. People often switch to English to be helpful, and will go back
  to Dutch if you ask.
countryNotes:
  - countryCodes: [NL]
    text: >-
      Directness is normal and not meant rudely. Paying by card is called “pinnen”.
  - countryCodes: [BE]
    text: >-
      Flemish manners are more reserved. Say “met de kaart betalen” for paying by card; the local debit card is Bancontact.
sections:
  Greetings:
    hello:
      intent: say_hello
      target: Hallo!
      english: Hello!
      responses:
        - target: Hoi!
          meaning: Hi!
        - target: Dag, zeg het maar.
          meaning: Hello, what can I do for you?
          answers:
            - target: Ik heb een vraag.
              english: I have a question.
            - target: Ik kijk alleen even.
              english: I’m just looking.
    good-morning:
      intent: say_good_morning
      target: Goedemorgen.
      english: Good morning.
      responses:
        - target: Morgen!
          meaning: Morning!
        - target: Goedemorgen, kan ik u helpen?
          meaning: Good morning, can I help you?
          answers:
            - target: Ja, graag.
              english: Yes, please.
            - target: Nee, dank u.
              english: No, thank you.
    good-afternoon:
      target: Goedemiddag.
      english: Good afternoon.
      responses:
        - target: Dag meneer.
          meaning: Hello, sir.
        - target: Dag mevrouw.
          meaning: Hello, madam.
    good-evening:
      intent: say_good_evening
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
          answers:
            - target: Goed, dank u.
              english: Fine, thank you.
            - target: Een beetje moe.
              english: A bit tired.
        - target: Het gaat wel.
          meaning: So-so.
    goodbye:
      intent: say_goodbye
      target: Tot ziens.
      english: Goodbye.
      responses:
        - countryCodes: [NL]
          target: Doei!
          meaning: Bye!
        - target: Fijne dag nog.
          meaning: Enjoy the rest of your day.
        - target: Dag!
          meaning: Bye!
    say-good-night:
      intent: say_good_night
      target: Welterusten!
      english: Good night!
      responses:
        - target: Slaap lekker.
          meaning: Sleep well.
        - target: Tot morgen.
          meaning: See you tomorrow.
    informal-hello:
      countryCodes: [NL]
      target: Hoi!
      english: Hi!
      responses:
        - target: Hoi, alles goed?
          meaning: Hi, how’s it going?
          answers:
            - target: Ja, prima!
              english: Great, thanks!
            - target: Het gaat wel.
              english: Not too bad.
        - target: Hallo!
          meaning: Hello!
    informal-goodbye:
      countryCodes: [NL]
      target: Doei!
      english: Bye!
      responses:
        - target: Doei, fijne dag!
          meaning: Bye, have a nice day!
        - target: Tot de volgende keer!
          meaning: See you next time!
    goodbye-flanders:
      countryCodes: [BE]
      target: Dag!
      english: Bye!
      responses:
        - target: Dag, nog een fijne dag!
          meaning: Bye, have a nice day!
        - target: Tot de volgende keer!
          meaning: See you next time!
    see-you-later:
      target: Tot straks!
      english: See you later!
      responses:
        - target: Tot straks!
          meaning: See you later!
        - target: Ja, tot zo!
          meaning: Yes, see you soon!
    wish-good-evening:
      target: Fijne avond!
      english: Have a nice evening!
      responses:
        - target: U ook!
          meaning: You too!
        - target: Dank u, insgelijks.
          meaning: Thank you, and the same to you.
  Courtesy:
    thank:
      intent: say_thank_you
      target: Dank u wel.
      english: Thank you.
      responses:
        - target: Graag gedaan.
          meaning: You’re welcome.
        - target: Geen dank.
          meaning: Don’t mention it.
    yes:
      intent: say_yes
      target: Ja, graag.
      english: Yes, please.
      responses:
        - target: Alstublieft.
          meaning: Here you are.
        - target: Komt in orde.
          meaning: Consider it done.
    no-thank:
      intent: say_no
      target: Nee, dank u.
      english: No, thank you.
      responses:
        - target: Weet u het zeker?
          meaning: Are you sure?
          answers:
            - target: Ja, heel zeker.
              english: Yes, quite sure.
            - target: Nou, vooruit dan.
              english: Oh, go on then.
        - target: Ook goed.
          meaning: That’s fine too.
    excuse-ask-something:
      intent: say_excuse_me
      target: Pardon, mag ik iets vragen?
      english: Excuse me, may I ask something?
      responses:
        - target: Ja, zeg het eens.
          meaning: Yes, go ahead.
        - target: Sorry, ik heb haast.
          meaning: Sorry, I’m in a hurry.
    sorry:
      intent: say_sorry
      target: Het spijt me.
      english: I’m sorry.
      responses:
        - target: Geeft niet.
          meaning: Never mind.
        - target: Kan gebeuren.
          meaning: These things happen.
    past:
      intent: ask_get_past
      target: Mag ik er even langs?
      english: May I get past?
      responses:
        - target: Gaat uw gang.
          meaning: Go ahead.
        - target: Sorry, ik zag u niet.
          meaning: Sorry, I didn’t see you.
    say-please:
      intent: say_please
      target: Alstublieft.
      english: Please.
      responses:
        - target: Natuurlijk.
          meaning: Of course.
        - target: Een ogenblikje.
          meaning: One moment.
    say-welcome:
      intent: say_welcome
      target: Graag gedaan.
      english: You’re welcome.
      responses:
        - target: Fijne dag nog.
          meaning: Enjoy the rest of your day.
        - target: Heel vriendelijk van u.
          meaning: That’s very kind of you.
    say-ok:
      intent: say_ok
      target: Dat is goed.
      english: That’s fine.
      responses:
        - target: Mooi zo.
          meaning: Good.
        - target: Dan doen we het zo.
          meaning: That’s what we’ll do, then.
    ask-help:
      intent: ask_help
      target: Kunt u me helpen?
      english: Could you help me?
      responses:
        - target: Natuurlijk, zegt u het maar.
          meaning: Of course, go ahead.
        - target: Sorry, ik heb geen tijd.
          meaning: Sorry, I don’t have time.
    informal-thanks:
      target: Dank je wel!
      english: Thanks!
      responses:
        - target: Graag gedaan.
          meaning: You’re welcome.
        - target: Geen dank.
          meaning: Don’t mention it.
    bless-you:
      target: Gezondheid!
      english: Bless you!
      responses:
        - target: Dank u.
          meaning: Thank you.
        - target: Bedankt, ik ben een beetje verkouden.
          meaning: Thanks, I have a bit of a cold.
  Understanding:
    speak-english:
      intent: ask_speak_english
      target: Spreekt u Engels?
      english: Do you speak English?
      responses:
        - target: Een beetje.
          meaning: A little.
        - target: Nee, mijn collega wel.
          meaning: No, but my colleague does.
    don-understand:
      intent: say_not_understand
      target: Ik begrijp het niet.
      english: I don’t understand.
      responses:
        - target: Ik zal het anders zeggen.
          meaning: I’ll put it differently.
        - target: Liever in het Engels?
          meaning: Would you prefer English?
          answers:
            - target: Ja, graag.
              english: Yes, please.
            - target: Nee, liever langzaam in het Nederlands.
              english: No, slowly in Dutch, please.
    slower:
      intent: ask_speak_slowly
      target: Wat langzamer, alstublieft.
      english: Slower, please.
      responses:
        - target: Sorry, ik praat snel.
          meaning: Sorry, I talk fast.
        - target: Is het zo beter?
          meaning: Is this better?
          answers:
            - target: Ja, dank u.
              english: Yes, thank you.
            - target: Nog iets langzamer, graag.
              english: Even slower, please.
    repeat:
      intent: ask_repeat
      target: Kunt u dat herhalen?
      english: Could you repeat that?
      responses:
        - target: Natuurlijk, ik zeg het nog een keer.
          meaning: Of course, I’ll say it again.
        - target: Welk stuk?
          meaning: Which part?
          answers:
            - target: Alles, graag.
              english: All of it, please.
            - target: Het laatste stuk.
              english: The last part.
    write-down:
      intent: ask_write_down
      target: Wilt u het opschrijven?
      english: Would you write it down, please?
      responses:
        - target: Heeft u een pen?
          meaning: Do you have a pen?
          answers:
            - target: Ja, alstublieft.
              english: Yes, here you are.
            - target: Nee, niet bij me.
              english: No, not with me.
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
      intent: ask_meaning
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
    state-limited-language:
      intent: state_limited_language
      target: Ik spreek maar een beetje Nederlands.
      english: I only speak a little Dutch.
      responses:
        - target: Geeft niet, ik praat langzaam.
          meaning: Never mind, I’ll speak slowly.
        - target: We kunnen ook Engels spreken.
          meaning: We can speak English too.
    say-not-know:
      intent: say_not_know
      target: Dat weet ik niet.
      english: I don’t know.
      responses:
        - target: Geeft niet.
          meaning: Never mind.
        - target: Dan vraag ik het aan iemand anders.
          meaning: I’ll ask someone else, then.
    ask-type-in-phone:
      intent: ask_type_in_phone
      target: Wilt u het op mijn telefoon typen?
      english: Could you type it into my phone?
      responses:
        - target: Ja, geef maar.
          meaning: Yes, pass it here.
        - target: Ik schrijf het liever op.
          meaning: I’d rather write it down.
  Getting by:
    where-toilets:
      intent: ask_toilet
      target: Waar is het toilet?
      english: Where are the toilets?
      responses:
        - target: Achterin, links.
          meaning: At the back, on the left.
        - target: Beneden, het kost vijftig cent.
          meaning: Downstairs, it costs fifty cents.
    lost:
      target: Ik ben de weg kwijt.
      english: I’m lost.
      responses:
        - target: Waar wilt u heen?
          meaning: Where do you want to go?
          answers:
            - target: Naar {place}.
              english: To {place}.
              slots: {place: place}
            - target: Naar {address}.
              english: To {address}.
              slots: {address: address}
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
          answers:
            - target: Staand, graag.
              english: Portrait, please.
            - target: Liggend, graag.
              english: Landscape, please.
    where:
      speakerRole: staff
      target: Waar komt u vandaan?
      english: Where are you from?
      responses:
        - target: Uit {country}.
          meaning: From {country}.
          slots: {country: country=england}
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
      intent: ask_moment
      target: Een ogenblikje, alstublieft.
      english: One moment, please.
      responses:
        - target: Doe rustig aan.
          meaning: Take your time.
        - target: Dan help ik eerst de volgende.
          meaning: Then I’ll serve the next person first.
    ask-water-drinkable:
      intent: ask_water_drinkable
      target: Kun je het kraanwater hier drinken?
      english: Is the tap water here safe to drink?
      responses:
        - target: Ja, het is gewoon drinkwater.
          meaning: Yes, it’s ordinary drinking water.
        - target: Niet uit deze kraan.
          meaning: Not from this tap.
    ask-baby-changing:
      intent: ask_baby_changing
      target: Waar kan ik de baby verschonen?
      english: Where can I change the baby?
      responses:
        - target: Bij de toiletten is een verschoontafel.
          meaning: There’s a changing table by the toilets.
        - target: Daar hebben we helaas geen plek voor.
          meaning: We don’t have anywhere for that, I’m afraid.
    ask-breastfeeding-place:
      intent: ask_breastfeeding_place
      target: Kan ik ergens borstvoeding geven?
      english: Is there somewhere I can breastfeed?
      responses:
        - target: Dat mag hier gewoon.
          meaning: You’re welcome to do that here.
        - target: Achterin is een rustig hoekje.
          meaning: There’s a quiet corner at the back.
  Asking:
    ask-item-available:
      intent: ask_item_available
      target: Heeft u dit?
      english: Do you have this?
      responses:
        - target: Ik kijk even voor u.
          meaning: I’ll have a look for you.
        - target: Nee, helaas niet.
          meaning: No, I’m afraid not.
    ask-permission:
      intent: ask_permission
      target: Mag ik?
      english: May I?
      responses:
        - target: Ga uw gang.
          meaning: Go ahead.
        - target: Liever niet.
          meaning: I’d rather you didn’t.
    ask-show-how:
      intent: ask_show_how
      target: Kunt u laten zien hoe het moet?
      english: Could you show me how to do it?
      responses:
        - target: Ja, ik doe het even voor.
          meaning: Yes, I’ll show you.
        - target: Ik weet het zelf ook niet.
          meaning: I don’t know how either.
    ask-booking-needed:
      intent: ask_booking_needed
      target: Moet ik reserveren?
      english: Do I need to book?
      responses:
        - target: Ja, dat is wel verstandig.
          meaning: Yes, it’s a good idea.
        - target: Nee, u kunt gewoon langskomen.
          meaning: No, you can just turn up.
    ask-call-for-me:
      intent: ask_call_for_me
      target: Zou u ze voor mij willen bellen?
      english: Could you phone them for me?
      responses:
        - target: Ja, heeft u het nummer?
          meaning: Yes, do you have the number?
          answers:
            - target: Ja, op mijn telefoon.
              english: Yes, on my phone.
            - target: Nee, kunt u het opzoeken?
              english: No, could you look it up?
        - target: Sorry, dat gaat nu niet.
          meaning: Sorry, I can’t just now.
    ask-watch-belongings:
      intent: ask_watch_belongings
      target: Wilt u even op mijn spullen letten?
      english: Could you watch my things for a moment?
      responses:
        - target: Ja, natuurlijk.
          meaning: Yes, of course.
        - target: Sorry, ik ga zo weg.
          meaning: Sorry, I’m about to leave.
    ask-help-carrying:
      intent: ask_help_carrying
      target: Kunt u me helpen dit te dragen?
      english: Could you help me carry this?
      responses:
        - target: Ja, geef maar.
          meaning: Yes, pass it here.
        - target: Sorry, ik mag niet tillen.
          meaning: Sorry, I’m not supposed to lift things.
    ask-wait-here:
      intent: ask_wait_here
      target: Mag ik hier wachten?
      english: Can I wait here?
      responses:
        - target: Ja, gaat u maar zitten.
          meaning: Yes, take a seat.
        - target: Sorry, we gaan zo dicht.
          meaning: Sorry, we’re about to close.
    ask-toilet-key:
      intent: ask_toilet_key
      target: Heb ik een sleutel of een code nodig voor het toilet?
      english: Do I need a key or a code for the toilet?
      responses:
        - target: Nee, het is open.
          meaning: No, it’s open.
        - target: Ja, hier is de sleutel.
          meaning: Yes, here’s the key.
        - target: De code staat op uw bon.
          meaning: The code is on your receipt.
  Explaining:
    state-waiting-for-someone:
      intent: state_waiting_for_someone
      target: Ik wacht op iemand.
      english: I’m waiting for someone.
      responses:
        - target: Prima, geen probleem.
          meaning: That’s fine, no problem.
        - target: Wilt u zolang gaan zitten?
          meaning: Would you like to sit down while you wait?
          answers:
            - target: Ja, graag.
              english: Yes, please.
            - target: Nee, dank u.
              english: No, thank you.
    state-returning-shortly:
      intent: state_returning_shortly
      target: Ik ben zo terug.
      english: I’ll be right back.
      responses:
        - target: Prima, tot zo.
          meaning: Fine, see you in a minute.
        - target: Ik kan niet lang wachten.
          meaning: I can’t wait long.
    state-in-hurry:
      intent: state_in_hurry
      target: Ik heb haast.
      english: I’m in a hurry.
      responses:
        - target: Ik doe het zo snel mogelijk.
          meaning: I’ll be as quick as I can.
        - target: Het duurt helaas nog even.
          meaning: It’ll be a little while yet, I’m afraid.
    ask-more-time:
      intent: ask_more_time
      target: Ik heb nog wat meer tijd nodig.
      english: I need a little more time.
      responses:
        - target: Doe maar rustig aan.
          meaning: Take your time.
        - target: Dan help ik eerst even iemand anders.
          meaning: I’ll just help someone else first, then.
    need-to-sit-down:
      intent: need_to_sit_down
      target: Ik moet even gaan zitten.
      english: I need to sit down.
      responses:
        - target: Hier is een stoel.
          meaning: Here’s a chair.
        - target: Gaat het wel?
          meaning: Are you all right?
          answers:
            - target: Ja, ik ben alleen moe.
              english: Yes, I’m just tired.
            - target: Nee, ik voel me niet goed.
              english: No, I feel unwell.
  Paying:
    how-much:
      intent: ask_price
      target: Hoeveel kost dit?
      english: How much is this?
      responses:
        - target: Zeven euro vijftig.
          meaning: Seven euros fifty.
        - target: Dat is gratis.
          meaning: It’s free.
    pay-card:
      intent: ask_pay_by_card
      countryCodes: [NL]
      target: Kan ik pinnen?
      english: Can I pay by card?
      responses:
        - target: Ja, ga uw gang.
          meaning: Yes, go ahead.
        - target: Nee, er is een storing.
          meaning: No, the system’s down.
    pay-card-flanders:
      intent: ask_pay_by_card
      countryCodes: [BE]
      target: Kan ik met de kaart betalen?
      english: Can I pay by card?
      responses:
        - target: Ja, dat kan.
          meaning: Yes, you can.
        - target: Alleen met Bancontact of cash.
          meaning: Only with a Belgian debit card or cash.
    ask-pay-cash:
      intent: ask_pay_cash
      target: Kan ik contant betalen?
      english: Can I pay in cash?
      responses:
        - target: Ja, liefst gepast.
          meaning: Yes, ideally the exact amount.
        - countryCodes: [BE]
          target: Nee, alleen met de kaart.
          meaning: No, only by card.
        - countryCodes: [NL]
          target: Nee, u kunt alleen pinnen.
          meaning: No, it’s card only.
    ask-receipt:
      intent: ask_receipt
      target: Mag ik de bon, alstublieft?
      english: May I have the receipt, please?
      responses:
        - target: Alstublieft.
          meaning: Here you are.
        - target: Die kan ik alleen mailen.
          meaning: I can only email it.
    ask-pay-later:
      intent: ask_pay_later
      target: Ik heb geen geld bij me. Kan ik later betalen?
      english: I have no money on me. Can I pay later?
      responses:
        - target: Ja, als u uw naam en nummer achterlaat.
          meaning: Yes, if you leave your name and number.
        - target: Nee, dat kan helaas niet.
          meaning: No, I’m afraid you can’t.
    ask-pay-other-currency:
      intent: ask_pay_other_currency
      target: Kan ik met buitenlands geld betalen?
      english: Can I pay in another currency?
      responses:
        - target: Nee, alleen in euro’s.
          meaning: No, only in euros.
        - target: Ja, maar u krijgt euro’s terug.
          meaning: Yes, but your change will be in euros.
  Access:
    state-wheelchair-user:
      intent: state_wheelchair_user
      target: Ik gebruik een rolstoel.
      english: I use a wheelchair.
      responses:
        - target: Heeft u hulp nodig?
          meaning: Do you need help?
          answers:
            - target: Ja, graag.
              english: Yes, please.
            - target: Nee, dank u.
              english: No, thank you.
        - target: Ik maak even ruimte.
          meaning: I’ll make some room.
    ask-ramp:
      intent: ask_ramp
      target: Is er een hellingbaan of een ingang zonder trap?
      english: Is there a ramp or a step-free entrance?
      responses:
        - target: Ja, aan de zijkant.
          meaning: Yes, at the side.
        - target: Nee, helaas niet.
          meaning: No, I’m afraid not.
    ask-accessible-toilet:
      intent: ask_accessible_toilet
      target: Is er een rolstoeltoegankelijk toilet?
      english: Is there a wheelchair-accessible toilet?
      responses:
        - target: Ja, ik haal de sleutel.
          meaning: Yes, I’ll get the key.
        - target: Nee, het enige toilet is boven aan de trap.
          meaning: No, the only toilet is at the top of the stairs.
    state-hard-of-hearing:
      intent: state_hard_of_hearing
      target: Ik ben doof of slechthorend. Wilt u het opschrijven?
      english: I’m deaf or hard of hearing. Would you write it down?
      responses:
        - target: Natuurlijk, ik pak een pen.
          meaning: Of course, I’ll get a pen.
        - target: Ik typ het op mijn telefoon.
          meaning: I’ll type it on my phone.
    state-visual-impairment:
      intent: state_visual_impairment
      target: Ik zie slecht. Kunt u dit voorlezen?
      english: I can’t see well. Could you read this out?
      responses:
        - target: Ja, natuurlijk.
          meaning: Yes, of course.
        - target: Zal ik het in het Engels zeggen?
          meaning: Shall I say it in English?
          answers:
            - target: Ja, graag.
              english: Yes, please.
            - target: Nee, dank u.
              english: No, thank you.
    state-assistance-dog:
      intent: state_assistance_dog
      target: Dit is mijn assistentiehond.
      english: This is my assistance dog.
      responses:
        - target: Die is natuurlijk welkom.
          meaning: Your dog is welcome, of course.
        - target: Heeft u daar een pasje voor?
          meaning: Do you have an ID card for the dog?
          answers:
            - target: Ja, alstublieft.
              english: Yes, here you are.
            - target: Nee, niet bij me.
              english: No, not with me.
    state-stairs-limitation:
      intent: state_stairs_limitation
      target: Ik kan geen trappen lopen.
      english: I can’t manage stairs.
      responses:
        - target: U kunt de lift nemen.
          meaning: You can take the lift.
        - target: Er is helaas geen lift.
          meaning: There’s no lift, I’m afraid.
    decline-assistance:
      intent: decline_assistance
      target: Het lukt wel, dank u.
      english: I can manage, thank you.
      responses:
        - target: Prima.
          meaning: All right.
        - target: Roep maar als u hulp nodig heeft.
          meaning: Just call if you need help.
    ask-speak-to-me:
      intent: ask_speak_to_me
      target: Wilt u rechtstreeks met mij praten?
      english: Please speak to me directly.
      responses:
        - target: Sorry, natuurlijk.
          meaning: Sorry, of course.
        - target: U heeft gelijk, neem me niet kwalijk.
          meaning: You’re right, I apologise.
    ask-disabled-discount:
      intent: ask_disabled_discount
      target: Is er korting voor mensen met een handicap?
      english: Is there a discount for disabled people?
      responses:
        - target: Ja, als u een pasje kunt laten zien.
          meaning: Yes, if you can show a disability card.
        - target: Nee, maar uw begeleider mag gratis mee.
          meaning: No, but your companion goes free.
        - target: Nee, helaas niet.
          meaning: No, I’m afraid not.
    ask-speak-louder:
      intent: ask_speak_louder
      countryCodes: [NL]
      target: Kunt u wat harder praten, alstublieft?
      english: Could you speak louder, please?
      responses:
        - target: Natuurlijk, is het zo beter?
          meaning: Of course, is this better?
          answers:
            - target: Ja, dank u.
              english: Yes, thank you.
            - target: Nee, wilt u het opschrijven?
              english: No, would you write it down?
        - target: Laten we ergens gaan staan waar het rustiger is.
          meaning: Let’s go somewhere quieter.
    speak-louder-flanders:
      intent: ask_speak_louder
      countryCodes: [BE]
      target: Kunt u wat luider spreken, alstublieft?
      english: Could you speak louder, please?
      responses:
        - target: Natuurlijk, is het zo beter?
          meaning: Of course, is this better?
          answers:
            - target: Ja, dank u.
              english: Yes, thank you.
            - target: Nee, wilt u het opschrijven?
              english: No, would you write it down?
        - target: Laten we ergens gaan staan waar het rustiger is.
          meaning: Let’s go somewhere quieter.
  Problems:
    report-not-working:
      intent: report_not_working
      target: Dit werkt niet.
      english: This isn’t working.
      responses:
        - target: Ik kijk er even naar.
          meaning: I’ll take a look.
        - target: Klopt, het is kapot.
          meaning: I know, it’s broken.
    claim-belonging:
      intent: claim_belonging
      target: Pardon, dat is van mij.
      english: Excuse me, that’s mine.
      responses:
        - target: Sorry, mijn fout.
          meaning: Sorry, my mistake.
        - target: Weet u het zeker?
          meaning: Are you sure?
          answers:
            - target: Ja, heel zeker.
              english: Yes, quite sure.
            - target: Sorry, ik vergis me.
              english: Sorry, my mistake.
    ask-manager:
      intent: ask_manager
      target: Kan ik de manager spreken?
      english: Could I speak to the manager?
      responses:
        - target: Ja, een ogenblikje.
          meaning: Yes, one moment.
        - target: Die is er nu niet.
          meaning: The manager isn’t in at the moment.
    apologise-for-rule-breach:
      intent: apologise_for_rule_breach
      target: Sorry, dat wist ik niet.
      english: Sorry, I didn’t know.
      responses:
        - target: Geeft niet.
          meaning: Never mind.
        - target: Let er de volgende keer op.
          meaning: Bear it in mind next time.
    report-accidental-damage:
      intent: report_accidental_damage
      target: Het spijt me, ik heb dit per ongeluk kapotgemaakt.
      english: I’m sorry, I broke this by accident.
      responses:
        - target: Dat kan gebeuren.
          meaning: These things happen.
        - target: Dat moet u helaas vergoeden.
          meaning: You’ll have to pay for it, I’m afraid.
    refuse-photograph:
      intent: refuse_photograph
      target: Maak alstublieft geen foto’s van mij.
      english: Please don’t photograph me.
      responses:
        - target: Sorry, ik stop al.
          meaning: Sorry, I’ll stop.
        - target: U staat er niet op.
          meaning: You’re not in the picture.
