note: >-
  Bare tables are self-service and laid ones have waiters; ask before joining strangers on a bench. In a traditional Bavarian beer garden
  you may bring food to the self-service area, but never drinks. A Maß is a full litre, and the mug often carries a deposit.
sections:
  Finding a seat:
    join:
      isKeyPhrase: true
      isWidgetEligible: true
      target: Dürfen wir uns dazusetzen?
      english: May we join you?
      responses:
        - target: Freilich, wir rutschen.
          meaning: Of course, we’ll shove up.
        - target: Da kommt leider noch jemand.
          meaning: Someone’s still coming, sorry.
    service:
      target: Wird an diesem Tisch bedient?
      english: Is there service at this table?
      responses:
        - target: Ja, überall, wo gedeckt ist.
          meaning: Yes, wherever the tables are laid.
        - target: Nein, hier holt man selbst.
          meaning: No, here you fetch your own.
    picnic:
      target: Dürfen wir unsere Brotzeit mitbringen?
      english: May we bring our own food?
      responses:
        - target: Ja, nur die Getränke kaufen Sie hier.
          meaning: Yes, just buy your drinks here.
        - target: Bei uns leider nicht.
          meaning: Not here, I’m afraid.
    shade:
      target: Gibt es noch einen Platz im Schatten?
      english: Is there still a seat in the shade?
      responses:
        - target: Hinten unter den Kastanien.
          meaning: At the back under the chestnut trees.
        - target: Ich mache Ihnen den Schirm auf.
          meaning: I’ll put the parasol up for you.
    playground:
      target: Haben Sie einen Spielplatz?
      english: Do you have a playground?
      responses:
        - target: Ja, hinter dem Ausschank.
          meaning: Yes, behind the beer counter.
        - target: Nein, aber im Park ist einer.
          meaning: No, but there’s one in the park.
    save:
      target: Halten Sie mir kurz den Platz frei?
      english: Will you keep my seat for a moment?
      responses:
        - target: Klar, gehen Sie nur.
          meaning: Sure, off you go.
        - target: Wir gehen leider gleich.
          meaning: We’re about to leave, sorry.
  Beer and food:
    litre:
      isKeyPhrase: true
      isWidgetEligible: true
      target: Eine Maß Helles, bitte.
      english: A litre of pale lager, please.
      responses:
        - target: Bitte schön, zahlen an der Kasse.
          meaning: Here you are; pay at the till.
        - target: Nehmen Sie sich einen Krug.
          meaning: Help yourself to a mug.
    half:
      isKeyPhrase: true
      isWidgetEligible: true
      target: Gibt es auch eine Halbe?
      english: Do you do half litres?
      responses:
        - target: Ja, am linken Ausschank.
          meaning: Yes, at the left-hand counter.
        - target: Abends nur beim Weißbier.
          meaning: In the evening, only for wheat beer.
    light-dark:
      speakerRole: staff
      target: Hell oder dunkel?
      english: Pale or dark?
      responses:
        - target: Ein Helles, bitte.
          meaning: A pale one, please.
        - target: Ich probiere das Dunkle.
          meaning: I’ll try the dark.
    shandy:
      target: Ein Radler und ein Spezi, bitte.
      english: A shandy and a cola-orange mix, please.
      responses:
        - target: Beides groß?
          meaning: Both large?
          answers:
            - target: Ja, bitte.
              english: Yes, please.
            - target: Nein, beides klein.
              english: No, both small.
        - target: Spezi steht drüben im Kühlschrank.
          meaning: The cola mix is in the fridge over there.
    top-up:
      target: Können Sie bitte nachschenken?
      english: Could you top it up, please?
      responses:
        - target: Stimmt, da fehlt etwas.
          meaning: You’re right, it’s a bit short.
        - target: Warten Sie, der Schaum setzt sich noch.
          meaning: Wait, the head is still settling.
    chicken:
      isKeyPhrase: true
      target: Ein halbes Hendl, bitte.
      english: Half a roast chicken, please.
      responses:
        - target: Mit Kartoffelsalat?
          meaning: With potato salad?
          answers:
            - target: Ja, bitte.
              english: Yes, please.
            - target: Nein, danke.
              english: No, thank you.
        - target: Die brauchen noch zehn Minuten.
          meaning: They need another ten minutes.
    obatzda:
      target: Einen Obatzten und eine große Brezn.
      english: A spiced cheese spread and a large pretzel.
      responses:
        - target: Mit Zwiebeln?
          meaning: With onions?
          answers:
            - target: Ja, bitte.
              english: Yes, please.
            - target: Ohne, bitte.
              english: Without, please.
        - target: Brezn gibt es an der Kasse.
          meaning: Pretzels are at the till.
    radish:
      target: Ist der Radi schon gesalzen?
      english: Is the white radish already salted?
      responses:
        - target: Ja, den können Sie gleich essen.
          meaning: Yes, it’s ready to eat.
        - target: Nein, Salz steht dort.
          meaning: No, the salt’s over there.
    fish:
      target: Was für ein Fisch ist der Steckerlfisch?
      english: What kind of fish is the one on a stick?
      responses:
        - target: Makrele vom Grill.
          meaning: Grilled mackerel.
        - target: Heute haben wir auch Forelle.
          meaning: We have trout today too.
    board:
      target: Reicht das Brotzeitbrett für zwei?
      english: Is the cold platter enough for two?
      responses:
        - target: Ja, leicht.
          meaning: Yes, easily.
        - target: Nehmen Sie noch Brot dazu.
          meaning: Get some more bread with it.
    food:
      speakerRole: staff
      target: Wollen Sie auch was essen?
      english: Do you want something to eat too?
      responses:
        - target: Einen Wurstsalat, bitte.
          meaning: A sausage salad, please.
        - target: Wir trinken nur etwas.
          meaning: We’re just having a drink.
  Paying and leaving:
    deposit:
      speakerRole: staff
      target: Dazu kommt noch Pfand für die Krüge.
      english: There’s a deposit on the mugs as well.
      responses:
        - target: Wie viel pro Krug?
          meaning: How much per mug?
        - target: Bekomme ich eine Marke?
          meaning: Do I get a token?
    return:
      isKeyPhrase: true
      isWidgetEligible: true
      target: Wo gebe ich den Krug zurück?
      english: Where do I return the mug?
      responses:
        - target: Dort, zusammen mit der Marke.
          meaning: Over there, along with the token.
        - target: Lassen Sie ihn einfach stehen.
          meaning: Just leave it.
    wasps:
      target: Haben Sie einen Deckel gegen die Wespen?
      english: Do you have a cover to keep the wasps off?
      responses:
        - target: Nehmen Sie einen Bierdeckel.
          meaning: Use a beer mat.
        - target: Die liegen beim Besteck.
          meaning: They’re by the cutlery.
    rain:
      target: Können wir bei Regen nach drinnen?
      english: Can we go inside if it rains?
      responses:
        - target: Ja, nehmen Sie Ihr Bier mit.
          meaning: Yes, bring your beer.
        - target: Drinnen ist eine Feier.
          meaning: There’s a private party inside.
    last:
      answerInput: time
      target: Bis wann wird ausgeschenkt?
      english: Until when do you serve?
      responses:
        - target: Bis halb elf.
          meaning: Until half past ten.
        - target: Solange das Wetter hält.
          meaning: As long as the weather holds.
