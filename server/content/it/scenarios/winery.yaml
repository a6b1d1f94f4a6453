note: >-
  Most estates receive visitors by appointment, so ring or write first. Tastings are usually paid and go from light wines to full ones.
  Spitting is perfectly polite, and expected if you are driving.
sections:
  Arriving:
    weve-booked-tasting:
      isKeyPhrase: true
      isWidgetEligible: true
      target: Abbiamo prenotato una degustazione.
      english: We’ve booked a tasting.
      responses:
        - target: Benvenuti, vi aspettavamo.
          meaning: Welcome, we were expecting you.
        - target: Si comincia tra dieci minuti.
          meaning: We start in ten minutes.
    taste-without-appointment:
      isKeyPhrase: true
      isWidgetEligible: true
      target: Si può degustare senza appuntamento?
      english: Can we taste without an appointment?
      responses:
        - target: Sì, qui in negozio.
          meaning: Yes, here in the shop.
        - target: Oggi no, siamo in vendemmia.
          meaning: Not today, we’re harvesting.
    how-many-wines-tasting:
      answerInput: number
      target: Quanti vini comprende la degustazione?
      english: How many wines does the tasting include?
      responses:
        - target: Quattro, con pane e olio.
          meaning: Four, with bread and oil.
        - target: Tre o cinque, scelga lei.
          meaning: Three or five, your choice.
    see-cellar-vineyards:
      target: Possiamo vedere la cantina e le vigne?
      english: Can we see the cellar and vineyards?
      responses:
        - target: Sì, copritevi che fa fresco.
          meaning: Yes, wrap up as it’s chilly.
        - target: Solo la cantina, c’è fango.
          meaning: Only the cellar. It’s muddy.
    which-driving:
      speakerRole: staff
      target: Chi di voi guida?
      english: Which of you is driving?
      responses:
        - target: Io, quindi non bevo.
          meaning: I am, so I’m not drinking.
        - target: Nessuno, abbiamo l’autista.
          meaning: Nobody, we have a driver.
  Tasting:
    what-wines:
      speakerRole: staff
      target: Che vini le piacciono?
      english: What wines do you like?
      responses:
        - target: I rossi corposi.
          meaning: Full-bodied reds.
        - target: I bianchi freschi.
          meaning: Crisp whites.
    which-grapes-made:
      isKeyPhrase: true
      isWidgetEligible: true
      target: Con che uve è fatto?
      english: Which grapes is it made from?
      responses:
        - target: Sangiovese in purezza.
          meaning: Pure Sangiovese.
        - target: È un taglio di tre vitigni.
          meaning: It’s a blend of three varieties.
    which-vintage:
      answerInput: number
      target: Di che annata è?
      english: Which vintage is it?
      responses:
        - target: Dell’anno scorso.
          meaning: Last year’s.
        - target: Ha cinque anni, ottima annata.
          meaning: It’s five years old, an excellent vintage.
    how-long-spend-barrel:
      answerInput: number
      target: Quanto tempo passa in botte?
      english: How long does it spend in the barrel?
      responses:
        - target: Due anni nel rovere.
          meaning: Two years in oak.
        - target: Fa solo acciaio.
          meaning: It only sees steel.
    whats-different-about-riserva:
      target: Cosa cambia nella riserva?
      english: What’s different about the riserva?
      responses:
        - target: Invecchia più a lungo.
          meaning: It’s aged for longer.
        - target: Viene dalle viti più vecchie.
          meaning: It comes from the oldest vines.
    farm-organically:
      target: Coltivate in biologico?
      english: Do you farm organically?
      responses:
        - target: Sì, siamo certificati.
          meaning: Yes, we’re certified.
        - target: Siamo in conversione.
          meaning: We’re converting.
    how-strong:
      answerInput: number
      target: Quanti gradi fa?
      english: How strong is it?
      responses:
        - target: Quattordici.
          meaning: Fourteen per cent.
        - target: Solo undici e mezzo.
          meaning: Only eleven and a half.
    what-go:
      target: Con cosa si abbina?
      english: What does it go with?
      responses:
        - target: Con arrosti e formaggi.
          meaning: Roasts and cheeses.
        - target: Con il pesce, ben freddo.
          meaning: Fish, served well chilled.
    do-you-have-a-spittoon:
      target: Ha una sputacchiera?
      english: Do you have a spittoon?
      responses:
        - target: Usi questo secchiello.
          meaning: Use this bucket.
        - target: Gliela porto.
          meaning: I’ll bring one.
    what-think:
      speakerRole: staff
      target: Che gliene pare?
      english: What do you think of it?
      responses:
        - target: Mi piace molto.
          meaning: I like it a lot.
        - target: Preferivo il primo.
          meaning: I preferred the first.
    may-taste-second-again:
      target: Posso riassaggiare il secondo?
      english: May I taste the second one again?
      responses:
        - target: Mi dia il calice.
          meaning: Give me your glass.
        - target: È finito, apro un’altra bottiglia.
          meaning: It’s finished. I’ll open another bottle.
  Buying:
    should-drink-now-age:
      target: Va bevuto subito o può invecchiare?
      english: Should I drink it now or will it age?
      responses:
        - target: Lo beva entro due anni.
          meaning: Drink it within two years.
        - target: Regge anche dieci anni.
          meaning: It’ll keep for ten years.
    take-three-bottles:
      isKeyPhrase: true
      answerInput: price
      target: Prendo {bottles} di questo.
      english: I’ll take {bottles} of this.
      slots: {bottles: bottle_count}
      responses:
        - target: Preparo subito la scatola.
          meaning: I’ll get the box ready.
        - target: Allora la degustazione è offerta.
          meaning: Then the tasting is on us.
    ship-abroad:
      isKeyPhrase: true
      target: Spedite all’estero?
      english: Do you ship abroad?
      responses:
        - target: Sì, in che paese?
          meaning: Yes, to which country?
          answers:
            - target: '{country}.'
              english: '{country}.'
              slots: {country: to_country}
            - target: Le scrivo l’indirizzo.
              english: I’ll write down the address.
        - target: No, le do il contatto del nostro importatore.
          meaning: No, I’ll give you our importer’s details.
    pack-them-suitcase:
      target: Me le imballa per la valigia?
      english: Could you pack them for my suitcase?
      responses:
        - target: Sì, ho gli imballaggi apposta.
          meaning: Yes, I have special packaging.
        - target: Ho solo il cartone normale.
          meaning: I only have an ordinary box.
    sell-olive-oil-too:
      target: Vendete anche il vostro olio?
      english: Do you sell your olive oil too?
      responses:
        - target: Sì, in lattina.
          meaning: Yes, in tins.
        - target: Quello nuovo esce a novembre.
          meaning: The new oil comes in November.
