note: >-
  Pistes are graded blue, red and black. Check the time of the last lift before you cross into another valley.
countryNotes:
  - countryCodes: [IT]
    text: >-
      Italy requires third-party insurance, which can be added to your pass, and a helmet.
sections:
  Passes:
    two-day-passes:
      isKeyPhrase: true
      isWidgetEligible: true
      answerInput: price
      target: Due skipass giornalieri.
      english: Two day passes.
      responses:
        - target: Solo questa zona o tutto il comprensorio?
          meaning: This area only, or the whole network?
          answers:
            - target: Solo questa zona.
              english: This area only.
            - target: Tutto il comprensorio.
              english: The whole network.
        - target: Più la cauzione per la tessera.
          meaning: Plus a deposit for the card.
    third-party-insurance:
      speakerRole: staff
      countryCodes: [IT]
      target: Ha l’assicurazione di responsabilità civile?
      english: Do you have third-party insurance?
      responses:
        - target: Sì, ecco la polizza.
          meaning: Yes, here’s the policy.
        - target: No, la aggiunga.
          meaning: No, please add it.
    when-afternoon-pass-start:
      answerInput: time
      target: Da che ora vale il pomeridiano?
      english: When does the afternoon pass start?
      responses:
        - target: Dalle dodici e trenta.
          meaning: From half past twelve.
        - target: Abbiamo solo quello a ore.
          meaning: We only have an hourly one.
    go-up-without-skis:
      target: Si può salire senza sci?
      english: Can I go up without skis?
      responses:
        - target: Sì, con il biglietto pedoni.
          meaning: Yes, with a pedestrian ticket.
        - target: Non su questa seggiovia.
          meaning: Not on this chairlift.
  Equipment and lessons:
    hire-skis-boots-helmet:
      isKeyPhrase: true
      target: Vorrei noleggiare sci, scarponi e casco.
      english: I’d like to hire skis, boots and a helmet.
      responses:
        - target: Per quanti giorni?
          meaning: For how many days?
          answers:
            - target: Per {duration}.
              english: For {duration}.
              slots: {duration: duration}
            - target: Solo per oggi.
              english: Just for today.
        - target: Mi dica peso e altezza.
          meaning: Tell me your weight and height.
    whats-shoe-size:
      speakerRole: staff
      target: Che numero di scarpe porta?
      english: What’s your shoe size?
      responses:
        - target: Il {size}.
          meaning: European {size}.
          slots: {size: shoe_size=38}
        - target: Me lo può misurare?
          meaning: Can you measure me?
    how-well-ski:
      speakerRole: staff
      target: Come scia?
      english: How well do you ski?
      responses:
        - target: Sono principiante.
          meaning: I’m a beginner.
        - target: Faccio le rosse senza problemi.
          meaning: I’m fine on reds.
    boots-too-tight:
      intent: ask_bigger_boots
      target: Gli scarponi mi stringono.
      english: The boots are too tight.
      responses:
        - target: Provi mezzo numero in più.
          meaning: Try half a size up.
        - target: Allenti il primo gancio.
          meaning: Loosen the first buckle.
    adjust-bindings:
      target: Mi regola gli attacchi?
      english: Could you adjust my bindings?
      responses:
        - target: Mi dia uno scarpone.
          meaning: Give me one boot.
        - target: Quanto pesa?
          meaning: How much do you weigh?
          answers:
            - target: Peso {weight}.
              english: I weigh {weight}.
              slots: {weight: body_weight=70}
            - target: Glielo scrivo.
              english: I’ll write it down for you.
    leave-skis-here-overnight:
      target: Posso lasciare qui gli sci stanotte?
      english: Can I leave my skis here overnight?
      responses:
        - target: Sì, nel deposito.
          meaning: Yes, in the ski store.
        - target: Gli armadietti sono tutti occupati.
          meaning: The lockers are all taken.
    instructor-who-speaks-english:
      target: C’è un maestro che parla inglese?
      english: Is there an instructor who speaks English?
      responses:
        - target: Sì, è libero alle due.
          meaning: Yes, he’s free at two.
        - target: Solo domani.
          meaning: Not until tomorrow.
    what-age-take-children:
      answerInput: number
      target: Da che età prendete i bambini ai corsi?
      english: From what age do you take children for lessons?
      responses:
        - target: Dai quattro anni.
          meaning: From four.
        - target: Per i più piccoli solo lezioni private.
          meaning: Little ones only in private lessons.
  On the mountain:
    hows-snow-today:
      target: Com’è la neve oggi?
      english: How’s the snow today?
      responses:
        - target: Farinosa in alto.
          meaning: Powdery at the top.
        - target: Ghiacciata la mattina.
          meaning: Icy in the morning.
    all-lifts-open:
      isKeyPhrase: true
      isWidgetEligible: true
      target: Gli impianti sono tutti aperti?
      english: Are all the lifts open?
      responses:
        - target: Sì, tutti.
          meaning: Yes, all of them.
        - target: La funivia è chiusa per vento.
          meaning: The cable car is closed for wind.
    which-easiest-run-down:
      isKeyPhrase: true
      isWidgetEligible: true
      target: Qual è la pista più facile per scendere?
      english: Which is the easiest run down?
      responses:
        - target: La blu, a sinistra.
          meaning: The blue, on the left.
        - target: Sono tutte rosse, prenda la cabinovia.
          meaning: They’re all red. Take the gondola.
    whats-avalanche-risk:
      target: Com’è il pericolo valanghe oggi?
      english: What’s the avalanche risk today?
      responses:
        - target: Grado tre, resti in pista.
          meaning: Level three. Stay on the piste.
        - target: Legga il bollettino alla cassa.
          meaning: Read the bulletin at the ticket office.
    when-last-lift-up:
      isKeyPhrase: true
      isWidgetEligible: true
      answerInput: time
      target: A che ora è l’ultima risalita?
      english: When is the last lift up?
      responses:
        - target: Alle quattro e un quarto.
          meaning: At quarter past four.
        - target: Tra cinque minuti.
          meaning: In five minutes.
    lower-safety-bar:
      speakerRole: staff
      target: Abbassi la sbarra!
      english: Lower the safety bar!
      responses:
        - target: Fatto.
          meaning: Done.
        - target: Un attimo, ho lo zaino.
          meaning: One moment, my rucksack’s in the way.
    how-get-mountain-hut:
      target: Come si arriva al rifugio?
      english: How do I get to the mountain hut?
      responses:
        - target: È a metà della pista.
          meaning: It’s halfway down the run.
        - target: Prenda la seggiovia a destra.
          meaning: Take the chairlift on the right.
  Problems:
    someones-injured-piste:
      target: C’è un ferito sulla pista.
      english: Someone’s injured on the piste.
      responses:
        - target: Vicino a quale cartello?
          meaning: Near which marker?
          answers:
            - target: Al numero {number}.
              english: At number {number}.
              slots: {number: number=5}
            - target: Glielo mostro sulla mappa.
              english: I’ll show you on the map.
        - target: Non lo muova, mando il soccorso.
          meaning: Don’t move them. I’m sending the patrol.
    lost-lift-pass:
      target: Ho perso lo skipass.
      english: I’ve lost my lift pass.
      responses:
        - target: Con la ricevuta glielo rifaccio.
          meaning: With the receipt I can reissue it.
        - target: Purtroppo va ricomprato.
          meaning: You’ll have to buy another, I’m afraid.
