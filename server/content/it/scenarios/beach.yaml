note: >-
  Ask at the entrance before taking a lounger. A red flag means that swimming is dangerous or that no lifeguard is on duty.
countryNotes:
  - countryCodes: [IT]
    text: >-
      Much of the coast is run by beach clubs that hire out an umbrella and loungers by the day; the free stretch is the “spiaggia libera”.
  - countryCodes: [CH]
    text: >-
      On the lakes, a “lido” is a bathing beach with an entry fee. Mountain rivers are cold and can rise suddenly.
sections:
  Arriving:
    wheres-free-beach:
      isKeyPhrase: true
      isWidgetEligible: true
      target: Dov’è la spiaggia libera?
      english: Where’s the free beach?
      responses:
        - target: Dopo l’ultimo stabilimento.
          meaning: Past the last beach club.
        - target: Oltre gli scogli.
          meaning: Beyond the rocks.
    umbrella-two-loungers:
      isKeyPhrase: true
      isWidgetEligible: true
      answerInput: price
      target: Un ombrellone e {loungers}.
      english: An umbrella and {loungers}.
      slots: {loungers: lounger_count}
      responses:
        - target: Per tutto il giorno?
          meaning: For the whole day?
          answers:
            - target: Sì, tutto il giorno.
              english: Yes, the whole day.
            - target: Solo mezza giornata.
              english: Just half a day.
        - target: Oggi è tutto pieno.
          meaning: We’re full today.
    which-row:
      speakerRole: staff
      target: In che fila lo vuole?
      english: Which row would you like?
      responses:
        - target: Vicino al mare.
          meaning: Near the sea.
        - target: Dove costa meno.
          meaning: Wherever is cheapest.
    how-much-just-afternoon:
      answerInput: price
      target: Quanto costa solo il pomeriggio?
      english: How much for just the afternoon?
      responses:
        - target: Dalle due costa la metà.
          meaning: It’s half price from two.
        - target: Il prezzo è unico.
          meaning: There’s only one price.
    shower-changing-hut-included:
      isKeyPhrase: true
      target: Doccia e cabina sono comprese?
      english: Are the shower and changing hut included?
      responses:
        - target: Solo la doccia fredda.
          meaning: Only the cold shower.
        - target: Sì, ma per l’acqua calda serve il gettone.
          meaning: Yes, but you need a token for hot water.
    hire-out-beach-towels:
      target: Noleggiate i teli da mare?
      english: Do you hire out beach towels?
      responses:
        - target: Sì, con cauzione.
          meaning: Yes, with a deposit.
        - target: Li vendiamo soltanto.
          meaning: We only sell them.
    walkway-water:
      target: C’è una passerella fino all’acqua?
      english: Is there a walkway to the water?
      responses:
        - target: Sì, e c’è anche la carrozzina da spiaggia.
          meaning: Yes, and a beach wheelchair too.
        - target: Arriva a metà spiaggia.
          meaning: It goes halfway down the beach.
    dogs-allowed:
      target: I cani sono ammessi?
      english: Are dogs allowed?
      responses:
        - target: Sì, al guinzaglio.
          meaning: Yes, on a lead.
        - target: Non in questo tratto.
          meaning: Not on this stretch.
    where-leave-valuables:
      target: Dove lascio gli oggetti di valore?
      english: Where can I leave valuables?
      responses:
        - target: Negli armadietti.
          meaning: In the lockers.
        - target: Meglio tenerli con sé.
          meaning: Best keep them with you.
  In the water:
    safe-swim-today:
      isKeyPhrase: true
      isWidgetEligible: true
      target: Oggi si può fare il bagno?
      english: Is it safe to swim today?
      responses:
        - target: Sì, il mare è calmo.
          meaning: Yes, the sea is calm.
        - target: No, c’è bandiera rossa.
          meaning: No, the red flag is up.
    until-when-lifeguard-duty:
      answerInput: time
      target: Fino a che ora c’è il bagnino?
      english: Until when is the lifeguard on duty?
      responses:
        - target: Fino alle sette.
          meaning: Until seven.
        - target: Qui non c’è sorveglianza.
          meaning: There’s no lifeguard here.
    how-far-out-stand:
      target: Fin dove si tocca?
      english: How far out can you stand?
      responses:
        - target: Fino alle boe.
          meaning: As far as the buoys.
        - target: Diventa subito profondo.
          meaning: It gets deep straight away.
    are-there-jellyfish:
      countryCodes: [IT]
      target: Ci sono meduse?
      english: Are there jellyfish?
      responses:
        - target: Oggi non ne ho viste.
          meaning: I haven’t seen any today.
        - target: Qualcuna, stia vicino a riva.
          meaning: A few. Stay near the shore.
    need-water-shoes:
      countryCodes: [IT]
      target: Servono le scarpette da scoglio?
      english: Do I need water shoes?
      responses:
        - target: Sì, ci sono i ricci.
          meaning: Yes, there are sea urchins.
        - target: No, è tutta sabbia.
          meaning: No, it’s all sand.
    pedalo-hour:
      answerInput: price
      target: Vorrei un pedalò per un’ora.
      english: I’d like a pedalo for an hour.
      responses:
        - target: Con lo scivolo?
          meaning: With a slide?
          answers:
            - target: Sì, grazie.
              english: Yes, please.
            - target: No, grazie.
              english: No, thank you.
        - target: C’è troppo vento.
          meaning: It’s too windy.
    come-back-shore-theres:
      speakerRole: staff
      target: Torni a riva, c’è corrente!
      english: Come back to shore, there’s a current!
      responses:
        - target: Torno subito!
          meaning: I’m coming back!
        - target: Non ce la faccio, aiuto!
          meaning: I can’t, help!
    been-stung-jellyfish:
      intent: report_jellyfish_sting
      countryCodes: [IT]
      target: Mi ha punto una medusa.
      english: I’ve been stung by a jellyfish.
      responses:
        - target: Sciacqui con acqua di mare.
          meaning: Rinse it with seawater.
        - target: Venga in infermeria.
          meaning: Come to the first aid room.
  On the sand:
    open-umbrella:
      target: Mi apre l’ombrellone?
      english: Could you open the umbrella for me?
      responses:
        - target: Arrivo subito.
          meaning: I’ll be right there.
        - target: Con questo vento non si può.
          meaning: We can’t in this wind.
    bring-own-lunch:
      target: Possiamo portare il pranzo da casa?
      english: Can we bring our own lunch?
      responses:
        - target: Sì, ma niente vetro.
          meaning: Yes, but no glass.
        - target: Usate quei tavoli.
          meaning: Use those tables.
    watch-bag-moment:
      target: Mi guarda la borsa un momento?
      english: Would you watch my bag for a moment?
      responses:
        - target: Vada pure.
          meaning: Go ahead.
        - target: Sto andando via, mi spiace.
          meaning: I’m just leaving, sorry.
    keep-same-spot-tomorrow:
      target: Ci tiene lo stesso posto per domani?
      english: Can you keep us the same spot tomorrow?
      responses:
        - target: Sì, lo segno.
          meaning: Yes, I’ll note it.
        - target: È prenotato, vi do quello accanto.
          meaning: It’s booked. I’ll give you the next one.
