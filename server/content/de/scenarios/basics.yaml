note: >-
  Greet people before you ask anything, also in shops, lifts and waiting rooms. Use the polite “Sie” with adults you do not know. “Bitte” means please, here you are and you’re welcome, while a bare “Danke” in reply to an offer usually means no.
sections:
  Greetings:
    hello:
      target: Guten Tag!
      english: Hello!
      responses:
        - target: Guten Tag, was kann ich für Sie tun?
          meaning: Hello, what can I do for you?
        - target: Hallo!
          meaning: Hi!
    morning:
      target: Guten Morgen!
      english: Good morning!
      responses:
        - target: Morgen! Gut geschlafen?
          meaning: Morning! Sleep well?
        - target: Moin!
          meaning: Hello! (in the north)
    evening:
      target: Guten Abend!
      english: Good evening!
      responses:
        - target: Guten Abend, kommen Sie rein.
          meaning: Good evening, come in.
        - target: Schönen guten Abend.
          meaning: A very good evening.
    gruess-gott:
      target: Grüß Gott!
      english: Hello! (in Bavaria and Austria)
      responses:
        - target: Grüß Gott, bitte schön?
          meaning: Hello, how can I help?
        - target: Servus!
          meaning: Hi!
    grueezi:
      target: Grüezi!
      english: Hello! (in Switzerland)
      responses:
        - target: Grüezi mitenand!
          meaning: Hello, everyone!
        - target: Grüezi, ist Hochdeutsch besser?
          meaning: Hello, is standard German better for you?
    goodbye:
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
        - target: Es geht so.
          meaning: So-so.
  Courtesy:
    thanks:
      target: Vielen Dank!
      english: Thank you very much!
      responses:
        - target: Gern geschehen.
          meaning: You’re welcome.
        - target: Nichts zu danken.
          meaning: Don’t mention it.
    yes:
      target: Ja, bitte.
      english: Yes, please.
      responses:
        - target: Bitte sehr.
          meaning: Here you are.
        - target: Kommt sofort.
          meaning: Coming right up.
    no:
      target: Nein, danke.
      english: No, thank you.
      responses:
        - target: Alles klar.
          meaning: All right.
        - target: Sind Sie sicher?
          meaning: Are you sure?
    excuse-me:
      target: Entschuldigung, ich habe eine Frage.
      english: Excuse me, I have a question.
      responses:
        - target: Ja, bitte?
          meaning: Yes?
        - target: Einen Moment, bitte.
          meaning: One moment, please.
    sorry:
      target: Das tut mir leid.
      english: I’m sorry.
      responses:
        - target: Macht nichts.
          meaning: Never mind.
        - target: Nichts passiert.
          meaning: No harm done.
  Understanding:
    english:
      target: Sprechen Sie Englisch?
      english: Do you speak English?
      responses:
        - target: Ein bisschen.
          meaning: A little.
        - target: Nein, ich hole eine Kollegin.
          meaning: No, I’ll get a colleague.
    little-german:
      target: Ich spreche nur wenig Deutsch.
      english: I only speak a little German.
      responses:
        - target: Das klappt doch gut!
          meaning: You’re doing fine!
        - target: Lieber auf Englisch?
          meaning: Would you prefer English?
    not-understand:
      target: Das habe ich nicht verstanden.
      english: I didn’t understand that.
      responses:
        - target: Ich sage es noch mal.
          meaning: I’ll say it again.
        - target: Ich zeige es Ihnen.
          meaning: I’ll show you.
    slower:
      target: Langsamer, bitte.
      english: Slower, please.
      responses:
        - target: Natürlich, Entschuldigung.
          meaning: Of course, sorry.
        - target: Ist es so besser?
          meaning: Is that better?
    repeat:
      target: Können Sie das wiederholen?
      english: Can you repeat that?
      responses:
        - target: Gern, noch mal von vorne.
          meaning: Sure, from the beginning.
        - target: Alles oder nur den Preis?
          meaning: All of it, or just the price?
    write:
      target: Bitte schreiben Sie es auf.
      english: Please write it down.
      responses:
        - target: Haben Sie einen Stift?
          meaning: Do you have a pen?
        - target: Ich tippe es ins Handy.
          meaning: I’ll type it into the phone.
    meaning:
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
  Getting by:
    toilets:
      target: Wo sind die Toiletten?
      english: Where are the toilets?
      responses:
        - target: Die Treppe runter, dann links.
          meaning: Down the stairs, then left.
        - target: Dort, das kostet fünfzig Cent.
          meaning: Over there; it costs fifty cents.
    price:
      target: Wie viel kostet das?
      english: How much is this?
      responses:
        - target: Vier Euro fünfzig.
          meaning: Four euros fifty.
        - target: Das ist kostenlos.
          meaning: It’s free.
    this:
      target: Ich hätte gern das hier.
      english: I’d like this one.
      responses:
        - target: Wie viele?
          meaning: How many?
        - target: Das ist leider aus.
          meaning: We’re out of that, sorry.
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
        - target: Hoch oder quer?
          meaning: Portrait or landscape?
    changing:
      target: Wo kann ich mein Baby wickeln?
      english: Where can I change my baby?
      responses:
        - target: Neben den Toiletten.
          meaning: Next to the toilets.
        - target: Wir haben leider keinen Wickeltisch.
          meaning: We don’t have a changing table, sorry.
    from:
      speakerRole: staff
      target: Woher kommen Sie?
      english: Where are you from?
      responses:
        - target: Aus England.
          meaning: From England.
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
