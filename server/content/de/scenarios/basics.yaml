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
    informal-hello:
      target: Hallo!
      english: Hi!
      responses:
        - target: Hallo, wie geht’s?
          meaning: Hi, how’s it going?
          answers:
            - target: Gut, danke.
              english: Fine, thanks.
            - target: Es geht so.
              english: So-so.
        - target: Guten Tag!
          meaning: Hello!
    informal-goodbye:
      target: Tschüss!
      english: Bye!
      responses:
        - target: Tschüss, schönen Tag noch!
          meaning: Bye, have a nice day!
        - target: Bis bald!
          meaning: See you soon!
    servus:
      countryCodes: [DE, AT]
      target: Servus!
      english: Hi! or Bye! (informal, in Bavaria and Austria)
      responses:
        - target: Servus!
          meaning: Hi! or Bye!
        - target: Grüß dich!
          meaning: Hi there!
    see-you-later:
      target: Bis später!
      english: See you later!
      responses:
        - target: Bis dann!
          meaning: See you then!
        - target: Ja, bis gleich!
          meaning: Yes, see you in a bit!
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
    no-problem:
      target: Kein Problem.
      english: No problem.
      responses:
        - target: Danke, das ist nett.
          meaning: Thanks, that’s kind.
        - target: Dann ist ja gut.
          meaning: That’s all right, then.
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
    ask-type-in-phone:
      intent: ask_type_in_phone
      target: Könnten Sie das in mein Handy tippen?
      english: Could you type it into my phone?
      responses:
        - target: Ja, geben Sie her.
          meaning: Yes, pass it here.
        - target: Ich schreibe es lieber auf Papier.
          meaning: I’d rather write it on paper.
    ask-show-how:
      intent: ask_show_how
      target: Könnten Sie mir zeigen, wie das geht?
      english: Could you show me how to do it?
      responses:
        - target: 'Gern, schauen Sie: so.'
          meaning: Of course. Look, like this.
        - target: Das weiß ich leider auch nicht.
          meaning: I’m afraid I don’t know either.
    ask-speak-louder:
      intent: ask_speak_louder
      target: Könnten Sie bitte lauter sprechen?
      english: Could you speak louder, please?
      responses:
        - target: Natürlich. Ist es so besser?
          meaning: Of course. Is this better?
          answers:
            - target: Ja, danke.
              english: Yes, thank you.
            - target: Nein, bitte schreiben Sie es auf.
              english: No, please write it down.
        - target: Gehen wir dorthin, da ist es ruhiger.
          meaning: Let’s go over there; it’s quieter.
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
  Requests:
    ask-item-available:
      intent: ask_item_available
      target: Haben Sie so etwas?
      english: Do you have something like this?
      responses:
        - target: Ja, ich zeige es Ihnen.
          meaning: Yes, I’ll show you.
        - target: Nein, das haben wir leider nicht.
          meaning: No, I’m afraid we don’t have that.
    ask-permission:
      intent: ask_permission
      target: Darf ich?
      english: May I?
      responses:
        - target: Ja, bitte sehr.
          meaning: Yes, go ahead.
        - target: Lieber nicht.
          meaning: I’d rather you didn’t.
    ask-booking-needed:
      intent: ask_booking_needed
      target: Muss ich reservieren?
      english: Do I need to book?
      responses:
        - target: Ja, das ist besser.
          meaning: Yes, it’s best to.
        - target: Nein, kommen Sie einfach vorbei.
          meaning: No, just come along.
    ask-call-for-me:
      intent: ask_call_for_me
      target: Könnten Sie dort für mich anrufen?
      english: Could you phone them for me?
      responses:
        - target: Gern. Haben Sie die Nummer?
          meaning: Of course. Do you have the number?
          answers:
            - target: Ja, hier bitte.
              english: Yes, here you are.
            - target: Nein, leider nicht.
              english: No, I’m afraid not.
        - target: Das geht gerade leider nicht.
          meaning: I’m afraid I can’t just now.
    ask-watch-belongings:
      intent: ask_watch_belongings
      target: Könnten Sie kurz auf meine Sachen aufpassen?
      english: Could you watch my things for a moment?
      responses:
        - target: Ja, mache ich.
          meaning: Yes, I will.
        - target: Tut mir leid, ich muss gleich gehen.
          meaning: Sorry, I have to go in a moment.
    ask-help-carrying:
      intent: ask_help_carrying
      target: Könnten Sie mir beim Tragen helfen?
      english: Could you help me carry this?
      responses:
        - target: Natürlich, gern.
          meaning: Of course, I’d be glad to.
        - target: Ich darf leider nicht schwer heben.
          meaning: I’m afraid I’m not allowed to lift anything heavy.
    ask-toilet-key:
      intent: ask_toilet_key
      target: Brauche ich für die Toilette einen Schlüssel oder einen Code?
      english: Do I need a key or a code for the toilet?
      responses:
        - target: Ja, hier ist der Schlüssel.
          meaning: Yes, here’s the key.
        - target: Der Code steht auf dem Kassenbon.
          meaning: The code is on the receipt.
        - target: Nein, die ist offen.
          meaning: No, it’s open.
  Waiting:
    ask-wait-here:
      intent: ask_wait_here
      target: Kann ich hier warten?
      english: Can I wait here?
      responses:
        - target: Ja, nehmen Sie ruhig Platz.
          meaning: Yes, do take a seat.
        - target: Bitte warten Sie draußen.
          meaning: Please wait outside.
    state-waiting-for-someone:
      intent: state_waiting_for_someone
      target: Ich warte auf jemanden.
      english: I’m waiting for someone.
      responses:
        - target: Alles klar.
          meaning: All right.
        - target: Möchten Sie sich so lange setzen?
          meaning: Would you like to sit down in the meantime?
          answers:
            - target: Ja, gern.
              english: Yes, I’d like that.
            - target: Nein, danke.
              english: No, thank you.
    state-returning-shortly:
      intent: state_returning_shortly
      target: Ich bin gleich wieder da.
      english: I’ll be right back.
      responses:
        - target: Gut, ich warte.
          meaning: Fine, I’ll wait.
        - target: Wir schließen aber bald.
          meaning: We’re closing soon, though.
    state-in-hurry:
      intent: state_in_hurry
      target: Ich habe es eilig.
      english: I’m in a hurry.
      responses:
        - target: Es geht ganz schnell.
          meaning: It’ll be very quick.
        - target: Es dauert leider noch etwas.
          meaning: I’m afraid it’ll take a little longer.
    ask-more-time:
      intent: ask_more_time
      target: Ich brauche noch etwas Zeit.
      english: I need a little more time.
      responses:
        - target: Lassen Sie sich Zeit.
          meaning: Take your time.
        - target: Sagen Sie einfach Bescheid.
          meaning: Just let me know.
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
    ask-pay-later:
      intent: ask_pay_later
      target: Ich habe kein Geld dabei. Kann ich später bezahlen?
      english: I have no money on me. Can I pay later?
      responses:
        - target: Ja, lassen Sie mir bitte Ihren Namen und Ihre Nummer da.
          meaning: Yes, please leave me your name and number.
        - target: Nein, das geht leider nicht.
          meaning: No, I’m afraid that isn’t possible.
    ask-disabled-discount:
      intent: ask_disabled_discount
      target: Gibt es eine Ermäßigung für Menschen mit Behinderung?
      english: Is there a discount for disabled people?
      responses:
        - target: Ja. Haben Sie einen Nachweis dabei?
          meaning: Yes. Do you have proof with you?
          answers:
            - target: Ja, hier bitte.
              english: Yes, here you are.
            - target: Nein, leider nicht.
              english: No, I’m afraid not.
        - target: Nein, leider nicht.
          meaning: No, I’m afraid not.
    ask-pay-other-currency:
      intent: ask_pay_other_currency
      target: Kann ich in einer anderen Währung bezahlen?
      english: Can I pay in another currency?
      responses:
        - countryCodes: [DE, AT]
          target: Nein, nur in Euro.
          meaning: No, only in euros.
        - countryCodes: [CH]
          target: Ja, in Euro. Das Wechselgeld bekommen Sie in Franken.
          meaning: Yes, in euros. You’ll get your change in francs.
        - target: Nein, aber Sie können mit Karte zahlen.
          meaning: No, but you can pay by card.
  Problems:
    report-not-working:
      intent: report_not_working
      target: Das funktioniert nicht.
      english: This isn’t working.
      responses:
        - target: Ich schaue es mir an.
          meaning: I’ll take a look.
        - target: Ja, das ist leider kaputt.
          meaning: Yes, I’m afraid it’s broken.
    claim-belonging:
      intent: claim_belonging
      target: Entschuldigung, das gehört mir.
      english: Excuse me, that’s mine.
      responses:
        - target: Oh, Verzeihung!
          meaning: Oh, sorry!
        - target: Sind Sie sicher?
          meaning: Are you sure?
          answers:
            - target: Ja, ganz sicher.
              english: Yes, quite sure.
            - target: Ich schaue noch einmal nach.
              english: I’ll check again.
    ask-manager:
      intent: ask_manager
      target: Könnte ich mit der Chefin oder dem Chef sprechen?
      english: Could I speak to the manager?
      responses:
        - target: Einen Moment, ich frage nach.
          meaning: One moment, I’ll ask.
        - target: Von der Leitung ist gerade niemand da.
          meaning: Nobody from management is in at the moment.
    apologise-for-rule-breach:
      intent: apologise_for_rule_breach
      target: Entschuldigung, das wusste ich nicht.
      english: Sorry, I didn’t know.
      responses:
        - target: Schon gut, jetzt wissen Sie es.
          meaning: That’s all right; now you know.
        - target: Die Regel gilt leider trotzdem.
          meaning: I’m afraid the rule still applies.
    report-accidental-damage:
      intent: report_accidental_damage
      target: Tut mir leid, das habe ich aus Versehen kaputt gemacht.
      english: I’m sorry, I broke this by accident.
      responses:
        - target: Nicht schlimm, das kann passieren.
          meaning: Never mind, these things happen.
        - target: Das müssen wir Ihnen leider berechnen.
          meaning: I’m afraid we’ll have to charge you for it.
    refuse-photograph:
      intent: refuse_photograph
      target: Bitte fotografieren Sie mich nicht.
      english: Please don’t photograph me.
      responses:
        - target: Entschuldigung, ich höre auf.
          meaning: Sorry, I’ll stop.
        - target: Ich lösche das Foto.
          meaning: I’ll delete the photo.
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
    decline-assistance:
      intent: decline_assistance
      target: Danke, ich komme zurecht.
      english: I can manage, thank you.
      responses:
        - target: In Ordnung.
          meaning: All right.
        - target: Sagen Sie Bescheid, wenn Sie Hilfe brauchen.
          meaning: Let me know if you need help.
    state-stairs-limitation:
      intent: state_stairs_limitation
      target: Ich kann keine Treppen steigen.
      english: I can’t manage stairs.
      responses:
        - target: Dort drüben ist ein Aufzug.
          meaning: There’s a lift over there.
        - target: Hier gibt es leider nur die Treppe.
          meaning: I’m afraid there are only the stairs here.
    ask-speak-to-me:
      intent: ask_speak_to_me
      target: Bitte sprechen Sie direkt mit mir.
      english: Please speak to me directly.
      responses:
        - target: Natürlich, entschuldigen Sie.
          meaning: Of course, I apologise.
        - target: Sie haben recht.
          meaning: You’re right.
    need-to-sit-down:
      intent: need_to_sit_down
      target: Ich muss mich hinsetzen.
      english: I need to sit down.
      responses:
        - target: Hier, nehmen Sie diesen Stuhl.
          meaning: Here, take this chair.
        - target: Brauchen Sie einen Arzt?
          meaning: Do you need a doctor?
          answers:
            - target: Ja, bitte.
              english: Yes, please.
            - target: Nein, ich brauche nur eine Pause.
              english: No, I just need a rest.
  Good wishes:
    enjoy-your-meal:
      target: Guten Appetit!
      english: Enjoy your meal!
      responses:
        - target: Danke, gleichfalls!
          meaning: Thanks, you too!
        - target: Danke schön!
          meaning: Thank you!
    same-to-you:
      target: Danke, gleichfalls!
      english: Thanks, you too!
      responses:
        - target: Danke!
          meaning: Thanks!
        - target: Tschüss!
          meaning: Bye!
    bless-you:
      target: Gesundheit!
      english: Bless you! (after a sneeze)
      responses:
        - target: Danke!
          meaning: Thanks!
        - target: Danke, ich bin erkältet.
          meaning: Thanks, I have a cold.
    good-weekend:
      target: Schönes Wochenende!
      english: Have a good weekend!
      responses:
        - target: Danke, Ihnen auch!
          meaning: Thanks, you too!
        - target: Bis Montag!
          meaning: See you on Monday!
    good-journey:
      target: Gute Reise!
      english: Have a good journey!
      responses:
        - target: Vielen Dank!
          meaning: Thank you very much!
        - target: Danke, Ihnen auch!
          meaning: Thanks, you too!
    get-well-soon:
      target: Gute Besserung!
      english: Get well soon!
      responses:
        - target: Danke, das ist nett.
          meaning: Thanks, that’s kind.
        - target: Es geht schon besser.
          meaning: I’m already feeling better.
