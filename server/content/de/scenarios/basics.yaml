note: >-
  Greet people before you ask anything, also in shops, lifts and waiting rooms. Use the polite “Sie” with adults you do not know. “Bitte”
  means please, here you are and you’re welcome, while a bare “Danke” in reply to an offer usually means no.
sections:
  Greetings:
    hello:
      intent: say_hello
      target: Guten Tag!
      english: Hello!
      responses:
        - target: Guten Tag, was kann ich für Sie tun?
          meaning: Hello, what can I do for you?
          answers:
            - target: Ich habe eine Frage.
              english: I have a question.
            - target: Ich schaue mich nur um.
              english: I’m just looking.
        - target: Hallo!
          meaning: Hi!
    morning:
      intent: say_good_morning
      target: Guten Morgen!
      english: Good morning!
      responses:
        - target: Morgen! Gut geschlafen?
          meaning: Morning! Sleep well?
          answers:
            - target: Ja, danke.
              english: Yes, thank you.
            - target: Leider nicht so gut.
              english: Not very well, I’m afraid.
        - countryCodes: [DE]
          target: Moin!
          meaning: Hello! (in the north)
        - target: Guten Morgen!
          meaning: Good morning!
    evening:
      intent: say_good_evening
      target: Guten Abend!
      english: Good evening!
      responses:
        - target: Guten Abend, kommen Sie rein.
          meaning: Good evening, come in.
        - target: Schönen guten Abend.
          meaning: A very good evening.
    gruess-gott:
      countryCodes: [DE, AT]
      target: Grüß Gott!
      english: Hello! (in Bavaria and Austria)
      responses:
        - target: Grüß Gott, bitte schön?
          meaning: Hello, how can I help?
          answers:
            - target: Ich habe eine Frage.
              english: I have a question.
            - target: Ich schaue mich nur um.
              english: I’m just looking.
        - target: Servus!
          meaning: Hi!
    grueezi:
      countryCodes: [CH]
      target: Grüezi!
      english: Hello! (in Switzerland)
      responses:
        - target: Grüezi mitenand!
          meaning: Hello, everyone!
        - target: Grüezi, ist Hochdeutsch besser?
          meaning: Hello, is standard German better for you?
          answers:
            - target: Ja, bitte.
              english: Yes, please.
            - target: Lieber Englisch, bitte.
              english: I’d prefer English, please.
    goodbye:
      intent: say_goodbye
      target: Auf Wiedersehen!
      english: Goodbye!
      responses:
        - target: Tschüss, schönen Tag noch!
          meaning: Bye, have a nice day!
        - target: Gute Reise!
          meaning: Have a good trip!
    how-are-you:
      target: Wie geht es Ihnen?
      english: How are you?
      responses:
        - target: Gut, danke. Und Ihnen?
          meaning: Fine, thanks. And you?
          answers:
            - target: Auch gut, danke.
              english: I’m fine too, thanks.
            - target: Etwas müde.
              english: A bit tired.
        - target: Es geht so.
          meaning: So-so.
    say-good-night:
      intent: say_good_night
      target: Gute Nacht!
      english: Good night!
      responses:
        - target: Schlafen Sie gut!
          meaning: Sleep well!
        - target: Bis morgen!
          meaning: See you tomorrow!
  Courtesy:
    thanks:
      intent: say_thank_you
      target: Vielen Dank!
      english: Thank you very much!
      responses:
        - target: Gern geschehen.
          meaning: You’re welcome.
        - target: Nichts zu danken.
          meaning: Don’t mention it.
    yes:
      intent: say_yes
      target: Ja, bitte.
      english: Yes, please.
      responses:
        - target: Bitte sehr.
          meaning: Here you are.
        - target: Kommt sofort.
          meaning: Coming right up.
    no:
      intent: say_no
      target: Nein, danke.
      english: No, thank you.
      responses:
        - target: Alles klar.
          meaning: All right.
        - target: Sind Sie sicher?
          meaning: Are you sure?
          answers:
            - target: Ja, ganz sicher.
              english: Yes, quite sure.
            - target: Na gut, gern.
              english: All right then, yes please.
    excuse-me:
      target: Entschuldigung, ich habe eine Frage.
      english: Excuse me, I have a question.
      responses:
        - target: Ja, bitte?
          meaning: Yes?
          answers:
            - target: Sprechen Sie Englisch?
              english: Do you speak English?
            - target: Ich zeige es Ihnen auf dem Handy.
              english: I’ll show you on my phone.
        - target: Einen Moment, bitte.
          meaning: One moment, please.
    sorry:
      intent: say_sorry
      target: Das tut mir leid.
      english: I’m sorry.
      responses:
        - target: Macht nichts.
          meaning: Never mind.
        - target: Nichts passiert.
          meaning: No harm done.
    say-excuse-me:
      intent: say_excuse_me
      target: Entschuldigung!
      english: Excuse me!
      responses:
        - target: Ja, bitte?
          meaning: Yes?
          answers:
            - target: Können Sie mir helfen?
              english: Can you help me?
            - target: Darf ich vorbei?
              english: May I get past?
        - target: Einen Augenblick.
          meaning: Just a moment.
    say-please:
      intent: say_please
      target: Bitte.
      english: Please.
      responses:
        - target: Gern.
          meaning: Gladly.
        - target: Natürlich.
          meaning: Of course.
    say-welcome:
      intent: say_welcome
      target: Gern geschehen.
      english: You’re welcome.
      responses:
        - target: Sehr nett von Ihnen.
          meaning: That’s very kind of you.
        - target: Schönen Tag noch!
          meaning: Have a nice day!
    say-ok:
      intent: say_ok
      target: Das ist in Ordnung.
      english: That’s fine.
      responses:
        - target: Sehr gut.
          meaning: Very good.
        - target: Dann machen wir das so.
          meaning: Then that’s what we’ll do.
    ask-get-past:
      intent: ask_get_past
      target: Darf ich bitte vorbei?
      english: May I get past, please?
      responses:
        - target: Natürlich, bitte.
          meaning: Of course, go ahead.
        - target: Moment, ich mache Platz.
          meaning: One moment, I’ll make room.
    ask-moment:
      intent: ask_moment
      target: Einen Moment, bitte.
      english: One moment, please.
      responses:
        - target: Keine Eile.
          meaning: No hurry.
        - target: Ich komme gleich wieder.
          meaning: I’ll come back shortly.
  Understanding:
    english:
      intent: ask_speak_english
      target: Sprechen Sie Englisch?
      english: Do you speak English?
      responses:
        - target: Ein bisschen.
          meaning: A little.
        - target: Nein, ich hole eine Kollegin.
          meaning: No, I’ll get a colleague.
    little-german:
      intent: state_limited_language
      target: Ich spreche nur wenig Deutsch.
      english: I only speak a little German.
      responses:
        - target: Das klappt doch gut!
          meaning: You’re doing fine!
        - target: Lieber auf Englisch?
          meaning: Would you prefer English?
          answers:
            - target: Ja, bitte.
              english: Yes, please.
            - target: Nein, ich versuche es auf Deutsch.
              english: No, I’ll try in German.
    not-understand:
      intent: say_not_understand
      target: Das habe ich nicht verstanden.
      english: I didn’t understand that.
      responses:
        - target: Ich sage es noch mal.
          meaning: I’ll say it again.
        - target: Ich zeige es Ihnen.
          meaning: I’ll show you.
    slower:
      intent: ask_speak_slowly
      target: Langsamer, bitte.
      english: Slower, please.
      responses:
        - target: Natürlich, Entschuldigung.
          meaning: Of course, sorry.
        - target: Ist es so besser?
          meaning: Is that better?
          answers:
            - target: Ja, danke.
              english: Yes, thank you.
            - target: Bitte schreiben Sie es auf.
              english: Please write it down.
    repeat:
      intent: ask_repeat
      target: Können Sie das wiederholen?
      english: Can you repeat that?
      responses:
        - target: Gern, noch mal von vorne.
          meaning: Sure, from the beginning.
        - target: Alles oder nur den Preis?
          meaning: All of it, or just the price?
          answers:
            - target: Alles, bitte.
              english: All of it, please.
            - target: Nur den Preis.
              english: Just the price.
    write:
      intent: ask_write_down
      target: Bitte schreiben Sie es auf.
      english: Please write it down.
      responses:
        - target: Haben Sie einen Stift?
          meaning: Do you have a pen?
          answers:
            - target: Ja, hier bitte.
              english: Yes, here you are.
            - target: Tippen Sie es bitte ins Handy.
              english: Please type it into my phone.
        - target: Ich tippe es ins Handy.
          meaning: I’ll type it into the phone.
    meaning:
      intent: ask_meaning
      target: Was bedeutet dieses Wort?
      english: What does this word mean?
      responses:
        - target: Das heißt, es ist zu.
          meaning: It means it’s closed.
        - target: Schwer zu erklären.
          meaning: It’s hard to explain.
    practise:
      target: Ich möchte gern Deutsch üben.
      english: I’d like to practise my German.
      responses:
        - target: Gut, dann spreche ich langsam.
          meaning: Good, then I’ll speak slowly.
        - target: Wo haben Sie es gelernt?
          meaning: Where did you learn it?
          answers:
            - target: In der Schule.
              english: At school.
            - target: Mit einer App.
              english: With an app.
    say-not-know:
      intent: say_not_know
      target: Das weiß ich nicht.
      english: I don’t know.
      responses:
        - target: Kein Problem.
          meaning: No problem.
        - target: Dann fragen wir jemanden.
          meaning: Then we’ll ask someone.
  Getting by:
    toilets:
      intent: ask_toilet
      target: Wo sind die Toiletten?
      english: Where are the toilets?
      responses:
        - target: Die Treppe runter, dann links.
          meaning: Down the stairs, then left.
        - target: Dort, aber Sie brauchen Kleingeld.
          meaning: Over there, but you need change.
    looking:
      target: Ich schaue mich nur um.
      english: I’m just looking.
      responses:
        - target: Lassen Sie sich Zeit.
          meaning: Take your time.
        - target: Melden Sie sich einfach.
          meaning: Just give me a shout.
    map:
      target: Können Sie es mir auf der Karte zeigen?
      english: Can you show me on the map?
      responses:
        - target: Wir sind hier, Sie müssen dorthin.
          meaning: We’re here; you need to go there.
        - target: Ich bin auch nicht von hier.
          meaning: I’m not from here either.
    walk:
      target: Kann man da zu Fuß hingehen?
      english: Can you walk there?
      responses:
        - target: Ja, immer geradeaus.
          meaning: Yes, keep straight on.
        - target: Nehmen Sie lieber den Bus.
          meaning: You’d better take the bus.
    photo:
      target: Würden Sie ein Foto von uns machen?
      english: Would you take a photo of us?
      responses:
        - target: Klar, wo muss ich drücken?
          meaning: Sure, where do I press?
          answers:
            - target: Hier, auf den Kreis.
              english: Here, on the circle.
            - target: Auf den Knopf oben.
              english: On the button on top.
        - target: Hoch oder quer?
          meaning: Portrait or landscape?
          answers:
            - target: Hoch, bitte.
              english: Portrait, please.
            - target: Quer, bitte.
              english: Landscape, please.
    from:
      speakerRole: staff
      target: Woher kommen Sie?
      english: Where are you from?
      responses:
        - target: '{country}.'
          meaning: '{country}.'
          slots: {country: from_country=england}
        - target: Aus Schottland.
          meaning: From Scotland.
    name:
      speakerRole: staff
      target: Wie ist Ihr Name?
      english: What’s your name?
      responses:
        - target: Ich schreibe ihn auf.
          meaning: I’ll write it down.
        - target: Er steht hier im Pass.
          meaning: It’s here in my passport.
    alone:
      target: Lassen Sie mich bitte in Ruhe.
      english: Please leave me alone.
      responses:
        - target: Schon gut, ich gehe.
          meaning: All right, I’m going.
        - target: Entschuldigung.
          meaning: Sorry.
    ask-help:
      intent: ask_help
      target: Könnten Sie mir helfen?
      english: Could you help me?
      responses:
        - target: Gern, worum geht es?
          meaning: Gladly; what’s it about?
          answers:
            - target: Ich zeige es Ihnen auf dem Handy.
              english: I’ll show you on my phone.
            - target: Ich suche diese Adresse.
              english: I’m looking for this address.
        - target: Tut mir leid, ich habe es eilig.
          meaning: Sorry, I’m in a hurry.
    ask-water-drinkable:
      intent: ask_water_drinkable
      target: Kann man das Leitungswasser trinken?
      english: Is the tap water safe to drink?
      responses:
        - target: Ja, das ist Trinkwasser.
          meaning: Yes, it’s drinking water.
        - target: Aus diesem Hahn bitte nicht.
          meaning: Not from this tap, please.
  Paying:
    price:
      intent: ask_price
      target: Wie viel kostet das?
      english: How much is this?
      responses:
        - target: Vier fünfzig.
          meaning: Four fifty.
        - target: Das ist kostenlos.
          meaning: It’s free.
    this:
      target: Ich hätte gern das hier.
      english: I’d like this one.
      responses:
        - target: Wie viele?
          meaning: How many?
          answers:
            - target: '{count}, bitte.'
              english: '{count}, please.'
              slots: {count: piece_count=2}
            - target: Nur eins, bitte.
              english: Just one, please.
        - target: Das ist leider aus.
          meaning: We’re out of that, sorry.
    ask-pay-by-card:
      intent: ask_pay_by_card
      target: Kann ich mit Karte bezahlen?
      english: Can I pay by card?
      responses:
        - target: Ja, halten Sie sie einfach ans Gerät.
          meaning: Yes, just hold it to the reader.
        - target: Wir nehmen leider nur Bargeld.
          meaning: We only take cash, I’m afraid.
    ask-pay-cash:
      intent: ask_pay_cash
      target: Kann ich bar bezahlen?
      english: Can I pay in cash?
      responses:
        - target: Ja, gern.
          meaning: Yes, certainly.
        - target: Bei uns geht nur Karte.
          meaning: We only take cards.
    ask-receipt:
      intent: ask_receipt
      target: Eine Quittung, bitte.
      english: A receipt, please.
      responses:
        - target: Hier, bitte schön.
          meaning: Here you are.
        - target: Reicht der Kassenbon?
          meaning: Will the till receipt do?
          answers:
            - target: Ja, der reicht.
              english: Yes, that will do.
            - target: Nein, ich brauche eine Rechnung.
              english: No, I need an invoice.
  Access and babies:
    ask-accessible-toilet:
      intent: ask_accessible_toilet
      target: Gibt es eine barrierefreie Toilette?
      english: Is there an accessible toilet?
      responses:
        - target: Ja, ich hole den Schlüssel.
          meaning: Yes, I’ll get the key.
        - target: Hier leider nicht.
          meaning: Not here, I’m afraid.
    state-wheelchair-user:
      intent: state_wheelchair_user
      target: Ich bin auf den Rollstuhl angewiesen.
      english: I use a wheelchair.
      responses:
        - target: Brauchen Sie Hilfe?
          meaning: Do you need help?
          answers:
            - target: Ja, bitte.
              english: Yes, please.
            - target: Danke, es geht schon.
              english: Thanks, I can manage.
        - target: Ich zeige Ihnen den Aufzug.
          meaning: I’ll show you the lift.
    ask-ramp:
      intent: ask_ramp
      target: Gibt es eine Rampe oder einen Eingang ohne Stufen?
      english: Is there a ramp or a step-free entrance?
      responses:
        - target: Ja, an der Seite.
          meaning: Yes, at the side.
        - target: Nein, nur die Treppe.
          meaning: No, only the stairs.
    state-hard-of-hearing:
      intent: state_hard_of_hearing
      target: Ich bin hörbehindert. Bitte schreiben Sie es auf.
      english: I’m deaf or hard of hearing. Please write it down.
      responses:
        - target: Ich hole Stift und Papier.
          meaning: I’ll get a pen and paper.
        - target: Ich tippe es ins Handy.
          meaning: I’ll type it into the phone.
    state-visual-impairment:
      intent: state_visual_impairment
      target: Ich sehe schlecht. Könnten Sie mir das vorlesen?
      english: I can’t see well. Could you read this to me?
      responses:
        - target: Natürlich, geben Sie es mir.
          meaning: Of course; hand it to me.
        - target: Moment, ich hole meine Brille.
          meaning: One moment, I’ll get my glasses.
    state-assistance-dog:
      intent: state_assistance_dog
      target: Das ist mein Assistenzhund.
      english: This is my assistance dog.
      responses:
        - target: Der darf natürlich mit hinein.
          meaning: It can come in, of course.
        - target: Haben Sie einen Nachweis dabei?
          meaning: Do you have any proof with you?
          answers:
            - target: Ja, hier bitte.
              english: Yes, here you are.
            - target: Nein, leider nicht.
              english: No, I’m afraid not.
    changing:
      intent: ask_baby_changing
      target: Wo kann ich mein Baby wickeln?
      english: Where can I change my baby?
      responses:
        - target: Neben den Toiletten.
          meaning: Next to the toilets.
        - target: Wir haben leider keinen Wickeltisch.
          meaning: We don’t have a changing table, sorry.
    ask-breastfeeding-place:
      intent: ask_breastfeeding_place
      target: Kann ich hier irgendwo stillen?
      english: Is there somewhere I can breastfeed?
      responses:
        - target: Natürlich, wo Sie möchten.
          meaning: Of course, wherever you like.
        - target: Hinten ist eine ruhige Ecke.
          meaning: There’s a quiet corner at the back.
