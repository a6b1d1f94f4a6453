note: >-
  A pasticceria is often a café too, so you can eat a pastry at the counter. Small pastries are sold by weight and wrapped on a tray, the
  usual gift when invited to lunch. Point to what you want rather than reaching for it.
sections:
  Choosing:
    eat-here-take-away:
      speakerRole: staff
      target: Da mangiare qui o da portare via?
      english: To eat here or take away?
      responses:
        - target: Qui, con un caffè.
          meaning: Here, with a coffee.
        - target: Da portare via.
          meaning: To take away.
    whats-local-speciality:
      isKeyPhrase: true
      isWidgetEligible: true
      target: Qual è il dolce tipico di qui?
      english: What’s the local speciality?
      responses:
        - target: Questi, alle mandorle.
          meaning: These almond ones.
        - target: Quella torta in vetrina.
          meaning: That cake in the window.
    whats-filling:
      isKeyPhrase: true
      isWidgetEligible: true
      target: Che ripieno ha questo?
      english: What’s the filling in this one?
      responses:
        - target: Crema pasticcera.
          meaning: Custard.
        - target: Ricotta e canditi.
          meaning: Ricotta and candied peel.
    chocolate-choux-bun:
      target: Un bignè al cioccolato.
      english: A chocolate choux bun.
      responses:
        - target: Grande o mignon?
          meaning: Large or bite-sized?
          answers:
            - target: Grande, grazie.
              english: Large, please.
            - target: Mignon, grazie.
              english: Bite-sized, please.
        - target: Ho solo quelli al caffè.
          meaning: I only have coffee ones.
    fill-cannolo-order:
      target: Il cannolo lo riempite al momento?
      english: Do you fill the cannolo to order?
      responses:
        - target: Sempre, così resta croccante.
          meaning: Always, so it stays crisp.
        - target: Questi sono appena fatti.
          meaning: These have just been filled.
    cake-sold-slice:
      isKeyPhrase: true
      target: La torta si vende a fette?
      english: Is the cake sold by the slice?
      responses:
        - target: Sì, quale le taglio?
          meaning: Yes, which shall I cut?
          answers:
            - target: Questa qui.
              english: This one here.
            - target: Quella al cioccolato.
              english: The chocolate one.
        - target: No, ma c’è la monoporzione.
          meaning: No, but there’s an individual one.
    small-pastries-sold-weight:
      answerInput: price
      target: I pasticcini vanno a peso?
      english: Are the small pastries sold by weight?
      responses:
        - target: Sì, trenta al chilo.
          meaning: Yes, thirty a kilo.
        - target: Al banco vanno al pezzo.
          meaning: At the counter they’re sold singly.
    cake-soaked-liqueur:
      target: Questo dolce è bagnato nel liquore?
      english: Is this cake soaked in liqueur?
      responses:
        - target: Sì, nel rum.
          meaning: Yes, in rum.
        - target: No, solo sciroppo.
          meaning: No, just syrup.
    what-make-holiday:
      target: Cosa preparate per questa festa?
      english: What do you make for this holiday?
      responses:
        - target: Le chiacchiere di Carnevale.
          meaning: Fried Carnival pastry ribbons.
        - target: La colomba di Pasqua.
          meaning: The dove-shaped Easter cake.
    biscuits-egg-free:
      dietaryRestriction: egg
      target: Questi biscotti sono senza uova?
      english: Are these biscuits egg-free?
      responses:
        - target: Non contengono uova, neanche in tracce.
          meaning: They have no egg, not even traces.
          suitability: unknown
        - target: Contengono albume.
          meaning: They contain egg white.
          suitability: unsuitable
        - target: Non lo so, chiedo al pasticciere.
          meaning: I don’t know. I’ll ask the pastry chef.
          suitability: unknown
    croissant-vegan:
      dietaryRestriction: vegan
      target: Questo cornetto è vegano?
      english: Is this croissant vegan?
      responses:
        - target: È vegano, senza burro, uova o miele.
          meaning: It’s vegan, with no butter, eggs or honey.
          suitability: unknown
        - target: È fatto con burro e uova.
          meaning: It’s made with butter and eggs.
          suitability: unsuitable
        - target: Non saprei, controllo.
          meaning: I’m not sure. I’ll check.
          suitability: unknown
  Trays and cakes:
    make-up-tray-mixed:
      isKeyPhrase: true
      isWidgetEligible: true
      target: Mi fa un vassoio di paste miste?
      english: Could you make up a tray of mixed pastries?
      responses:
        - target: Per quante persone?
          meaning: For how many people?
          answers:
            - target: Per {people}.
              english: For {people}.
              slots: {people: person_count=6}
            - target: Un vassoio piccolo.
              english: A small tray.
        - target: Sceglie lei o faccio io?
          meaning: Will you choose or shall I?
          answers:
            - target: Scelgo io.
              english: I’ll choose.
            - target: Faccia lei.
              english: I’ll leave it to you.
    cream-pastries-biscuits:
      speakerRole: staff
      target: Fresche o secche?
      english: Cream pastries or biscuits?
      responses:
        - target: Metà e metà.
          meaning: Half and half.
        - target: Secche, devo viaggiare.
          meaning: Biscuits, I’m travelling.
    theres-room-two-more:
      speakerRole: staff
      target: Ce ne stanno ancora due.
      english: There’s room for two more.
      responses:
        - target: Due con la frutta.
          meaning: Two with fruit.
        - target: Va bene così.
          meaning: It’s fine like that.
    order-birthday-cake:
      target: Vorrei ordinare una torta di compleanno.
      english: I’d like to order a birthday cake.
      responses:
        - target: Per che giorno?
          meaning: For which day?
          answers:
            - target: '{day}.'
              english: '{day}.'
              slots: {day: for_day=saturday}
            - target: Il prima possibile.
              english: As soon as possible.
        - target: Va ordinata due giorni prima.
          meaning: It has to be ordered two days ahead.
    write-happy-birthday:
      target: Ci può scrivere sopra “Buon compleanno”?
      english: Can you write “Happy birthday” on it?
      responses:
        - target: Con che nome?
          meaning: With what name?
          answers:
            - target: '{name}.'
              english: '{name}.'
              slots: {name: first_name}
            - target: Senza nome.
              english: No name.
        - target: Sì, su una placca di cioccolato.
          meaning: Yes, on a chocolate plaque.
    do-you-have-candles:
      target: Avete le candeline?
      english: Do you have candles?
      responses:
        - target: Quante gliene do?
          meaning: How many would you like?
          answers:
            - target: Una sola.
              english: Just one.
            - target: Una confezione.
              english: A packet.
        - target: Ho solo quelle con i numeri.
          meaning: I only have number ones.
  Taking it away:
    gift-wrap:
      isKeyPhrase: true
      target: Mi fa un pacchetto regalo?
      english: Could you gift-wrap it?
      responses:
        - target: Con il nastro dorato?
          meaning: With gold ribbon?
          answers:
            - target: Sì, va bene.
              english: Yes, that’s fine.
            - target: Faccia lei.
              english: I’ll leave it to you.
        - target: Preferisce una scatola di latta?
          meaning: Would you prefer a tin?
          answers:
            - target: Sì, grazie.
              english: Yes, please.
            - target: No, grazie.
              english: No, thank you.
    how-long-last-out:
      answerInput: number
      target: Quanto resiste fuori dal frigo?
      english: How long will it last out of the fridge?
      responses:
        - target: Un’ora al massimo.
          meaning: An hour at most.
        - target: Anche due settimane.
          meaning: Up to two weeks.
    survive-flight:
      target: Regge un viaggio in aereo?
      english: Will it survive a flight?
      responses:
        - target: Sì, lo imballo bene.
          meaning: Yes, I’ll pack it well.
        - target: Con la panna no.
          meaning: Not with the cream.
    pay-now-collect-later:
      target: Posso pagare ora e ritirare dopo?
      english: Can I pay now and collect later?
      responses:
        - target: Sì, lo tengo in frigo.
          meaning: Yes, I’ll keep it in the fridge.
        - target: Passi entro l’una.
          meaning: Come by one o’clock.
