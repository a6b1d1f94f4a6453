note: >-
  Pools normally require swimwear, while sauna areas are usually nude and mixed, marked “textilfrei”. Shower first, keep a large towel under
  your whole body in the sauna, and leave your phone in the locker. A wristband records what you spend, and you pay on leaving.
sections:
  Arriving:
    entry:
      isKeyPhrase: true
      isWidgetEligible: true
      answerInput: price
      target: Zweimal für drei Stunden, bitte.
      english: Two for three hours, please.
      responses:
        - target: Hier sind Ihre Armbänder.
          meaning: Here are your wristbands.
        - target: Es gibt nur Karten für zwei oder vier Stunden.
          meaning: We only have two-hour or four-hour tickets.
    sauna:
      speakerRole: staff
      target: Nur Therme oder mit Sauna?
      english: Just the pools, or with sauna?
      responses:
        - target: Nur die Therme.
          meaning: Just the pools.
        - target: Mit Sauna, bitte.
          meaning: With sauna, please.
    robe:
      isKeyPhrase: true
      isWidgetEligible: true
      target: Kann ich Bademantel und Handtuch leihen?
      english: Can I hire a robe and towel?
      responses:
        - target: Ja, gegen Gebühr und Pfand.
          meaning: Yes, for a fee and a deposit.
        - target: Handtücher gibt es nur zu kaufen.
          meaning: Towels are only for sale.
    sandals:
      target: Brauche ich Badeschuhe?
      english: Do I need pool shoes?
      responses:
        - target: Besser ja, es ist rutschig.
          meaning: You’d better; it’s slippery.
        - target: Barfuß geht auch.
          meaning: Barefoot is fine too.
    children:
      answerInput: number
      target: Ab welchem Alter dürfen Kinder hinein?
      english: From what age are children allowed in?
      responses:
        - target: Ab sieben Jahren.
          meaning: From seven.
        - target: Bei uns erst ab sechzehn.
          meaning: Only from sixteen here.
    changing:
      intent: ask_changing_rooms
      isKeyPhrase: true
      isWidgetEligible: true
      target: Wo sind die Umkleiden?
      english: Where are the changing rooms?
      responses:
        - target: Hinter dem Drehkreuz rechts.
          meaning: Through the turnstile on the right.
        - target: Eine Etage tiefer.
          meaning: One floor down.
    locker:
      target: Wie schließe ich den Spind ab?
      english: How do I lock the locker?
      responses:
        - target: Das Armband ans Schloss halten.
          meaning: Hold the wristband to the lock.
        - target: Mit einer Münze.
          meaning: With a coin.
  Pools and sauna:
    swimwear:
      isKeyPhrase: true
      target: Darf ich die Badesachen anlassen?
      english: May I keep my swimwear on?
      responses:
        - target: Im Becken ja, in der Sauna nicht.
          meaning: In the pool yes, in the sauna no.
        - target: Nein, aber ein Handtuch ist erlaubt.
          meaning: No, but a towel is allowed.
    women:
      target: Gibt es eine Sauna nur für Frauen?
      english: Is there a women-only sauna?
      responses:
        - target: Ja, ganz hinten.
          meaning: Yes, right at the back.
        - target: Nur am Damentag.
          meaning: Only on ladies’ day.
    warmest:
      target: Welches Becken ist am wärmsten?
      english: Which pool is the warmest?
      responses:
        - target: Das kleine, achtunddreißig Grad.
          meaning: The small one, thirty-eight degrees.
        - target: Das draußen.
          meaning: The outdoor one.
    infusion:
      isKeyPhrase: true
      isWidgetEligible: true
      answerInput: time
      target: Wann ist der nächste Aufguss?
      english: When’s the next sauna steam session?
      responses:
        - target: Zur vollen Stunde.
          meaning: On the hour.
        - target: Er läuft gerade, bitte draußen warten.
          meaning: It’s under way; please wait outside.
    mild:
      target: Welche Sauna ist für Anfänger geeignet?
      english: Which sauna suits beginners?
      responses:
        - target: Die mit sechzig Grad.
          meaning: The sixty-degree one.
        - target: Setzen Sie sich ganz nach unten.
          meaning: Sit on the lowest bench.
    towel:
      speakerRole: staff
      target: Bitte das Handtuch auch unter die Füße.
      english: Towel under your feet too, please.
      responses:
        - target: Oh, natürlich.
          meaning: Oh, of course.
        - target: Meins ist zu klein.
          meaning: Mine’s too small.
    shower:
      speakerRole: staff
      target: Bitte vorher duschen.
      english: Please shower first.
      responses:
        - target: Wo sind die Duschen?
          meaning: Where are the showers?
        - target: Habe ich schon.
          meaning: I already have.
    lounger:
      target: Ist diese Liege besetzt?
      english: Is this lounger taken?
      responses:
        - target: Nein, nehmen Sie sie.
          meaning: No, take it.
        - target: Ja, meine Frau kommt gleich.
          meaning: Yes, my wife’s just coming.
    massage:
      answerInput: time
      target: Ist heute noch ein Termin für eine Massage frei?
      english: Is there a massage slot left today?
      responses:
        - target: Um vier, für dreißig Minuten.
          meaning: At four, for thirty minutes.
        - target: Erst wieder morgen.
          meaning: Not until tomorrow.
    dizzy:
      target: Mir ist schwindelig.
      english: I feel dizzy.
      responses:
        - target: Kommen Sie raus und legen Sie sich hin.
          meaning: Come out and lie down.
        - target: Ich hole den Bademeister.
          meaning: I’ll get the attendant.
  Leaving:
    wristband:
      speakerRole: staff
      target: Soll ich das aufs Armband buchen?
      english: Shall I put that on your wristband?
      responses:
        - target: Ja, hier.
          meaning: Yes, here.
        - target: Kann ich auch gleich zahlen?
          meaning: Can I pay now instead?
    overstay:
      answerInput: price
      target: Was kostet es, wenn ich länger bleibe?
      english: What does it cost if I stay longer?
      responses:
        - target: Sie zahlen pro halbe Stunde nach.
          meaning: You pay extra for each half hour.
        - target: Höchstens den Tagespreis.
          meaning: The day rate at most.
    lost:
      target: Ich habe mein Armband verloren.
      english: I’ve lost my wristband.
      responses:
        - target: Wissen Sie Ihre Spindnummer?
          meaning: Do you know your locker number?
          answers:
            - target: Ich schreibe es Ihnen auf.
              english: I’ll write it down for you.
            - target: Nein, leider nicht.
              english: No, I’m afraid not.
        - target: Es wurde gerade eins abgegeben.
          meaning: One’s just been handed in.
    dryer:
      target: Wo kann ich mir die Haare föhnen?
      english: Where can I dry my hair?
      responses:
        - target: Bei den Spiegeln.
          meaning: By the mirrors.
        - target: Kurz vor dem Ausgang.
          meaning: Just before the exit.
