note: >-
  Begin with “Buongiorno”, or “Buonasera” from mid-afternoon, before you ask for anything. Keep “Ciao” for friends and children. “Prego” can
  mean “you’re welcome”, “go ahead” or “how can I help?”.
sections:
  Greetings:
    hello-good-morning:
      intent: say_hello
      target: Buongiorno.
      english: Hello, good morning.
      responses:
        - target: Buongiorno, mi dica.
          meaning: Hello, how can I help?
          answers:
            - target: Vorrei un’informazione.
              english: I’d like some information.
            - target: Mi può aiutare?
              english: Can you help me?
        - target: Salve, un attimo e arrivo.
          meaning: Hello, I’ll be right with you.
    good-evening:
      intent: say_good_evening
      target: Buonasera.
      english: Good evening.
      responses:
        - target: Buonasera, si accomodi.
          meaning: Good evening, come in.
        - target: Buonasera, desidera?
          meaning: Good evening, what would you like?
          answers:
            - target: Vorrei un’informazione.
              english: I’d like some information.
            - target: Do solo un’occhiata, grazie.
              english: I’m just looking, thanks.
    how-are-you:
      target: Come sta?
      english: How are you?
      responses:
        - target: Bene, grazie, e lei?
          meaning: Well, thanks, and you?
          answers:
            - target: Bene, grazie.
              english: Fine, thanks.
            - target: Un po’ stanco.
              feminineForm: Un po’ stanca.
              english: A bit tired.
        - target: Non c’è male.
          meaning: Not bad.
    whats-name:
      speakerRole: staff
      target: Come si chiama?
      english: What’s your name?
      responses:
        - target: Glielo scrivo.
          meaning: I’ll write it down for you.
        - target: Ecco il mio documento.
          meaning: Here’s my ID.
    pleased-meet:
      target: Piacere di conoscerla.
      english: Pleased to meet you.
      responses:
        - target: Piacere mio.
          meaning: The pleasure’s mine.
        - target: Diamoci del tu.
          meaning: Let’s use the informal “you”.
    goodbye:
      intent: say_goodbye
      target: Arrivederci.
      english: Goodbye.
      responses:
        - target: Buona giornata.
          meaning: Have a good day.
        - target: A presto.
          meaning: See you soon.
    say-good-morning:
      intent: say_good_morning
      target: Buongiorno a tutti!
      english: Good morning, everyone!
      responses:
        - target: Buongiorno a lei!
          meaning: Good morning to you!
        - target: Buongiorno, prego.
          meaning: Good morning, come in.
    say-good-night:
      intent: say_good_night
      target: Buonanotte.
      english: Good night.
      responses:
        - target: Buonanotte, a domani.
          meaning: Good night, see you tomorrow.
        - target: Buon riposo.
          meaning: Sleep well.
  Courtesy:
    thank-very-much:
      intent: say_thank_you
      target: Grazie mille.
      english: Thank you very much.
      responses:
        - target: Prego.
          meaning: You’re welcome.
        - target: Si figuri.
          meaning: Don’t mention it.
    yes-please:
      intent: say_yes
      target: Sì, per favore.
      english: Yes, please.
      responses:
        - target: Ecco qua.
          meaning: Here you are.
        - target: Arriva subito.
          meaning: Coming right up.
    no-thank:
      intent: say_no
      target: No, grazie.
      english: No, thank you.
      responses:
        - target: Come vuole.
          meaning: As you wish.
        - target: Va bene, buona giornata.
          meaning: All right, have a good day.
    excuse-me:
      intent: say_excuse_me
      target: Mi scusi.
      english: Excuse me.
      responses:
        - target: Sì, mi dica.
          meaning: Yes, how can I help?
          answers:
            - target: Vorrei un’informazione.
              english: I’d like some information.
            - target: Mi può aiutare?
              english: Can you help me?
        - target: Un momento.
          meaning: One moment.
    im-sorry:
      intent: say_sorry
      target: Mi dispiace.
      english: I’m sorry.
      responses:
        - target: Non si preoccupi.
          meaning: Don’t worry.
        - target: Non fa niente.
          meaning: It doesn’t matter.
    may-come-get-past:
      intent: ask_get_past
      target: Permesso?
      english: May I come in, or get past?
      responses:
        - target: Avanti.
          meaning: Come in.
        - target: Prego, passi.
          meaning: Please, go through.
    say-please:
      intent: say_please
      target: Per favore.
      english: Please.
      responses:
        - target: Certo.
          meaning: Of course.
        - target: Un attimo solo.
          meaning: Just a moment.
    say-welcome:
      intent: say_welcome
      target: Prego.
      english: You’re welcome.
      responses:
        - target: Molto gentile.
          meaning: That’s very kind.
        - target: Grazie ancora.
          meaning: Thanks again.
    say-ok:
      intent: say_ok
      target: Va bene.
      english: That’s fine.
      responses:
        - target: Perfetto.
          meaning: Perfect.
        - target: Allora siamo d’accordo.
          meaning: That’s agreed, then.
    ask-moment:
      intent: ask_moment
      target: Un momento, per favore.
      english: One moment, please.
      responses:
        - target: Faccia con calma.
          meaning: Take your time.
        - target: Intanto servo il prossimo.
          meaning: I’ll serve the next person meanwhile.
  Everyday expressions:
    informal-hello:
      target: Ciao!
      english: Hi! (Also “Bye!”, among friends.)
      responses:
        - target: Ciao!
          meaning: Hi!
        - target: Ciao, che piacere!
          meaning: Hi, good to see you!
    enjoy-your-meal:
      target: Buon appetito!
      english: Enjoy your meal!
      responses:
        - target: Grazie, altrettanto!
          meaning: Thanks, you too!
        - target: Grazie!
          meaning: Thank you!
    have-good-evening:
      target: Buona serata!
      english: Have a good evening!
      responses:
        - target: Grazie, anche a lei!
          meaning: Thanks, you too!
        - target: Arrivederci!
          meaning: Goodbye!
    see-you-tomorrow:
      target: A domani!
      english: See you tomorrow!
      responses:
        - target: A domani!
          meaning: See you tomorrow!
        - target: Domani non ci sono. A presto!
          meaning: I’m not here tomorrow. See you soon!
    have-good-trip:
      target: Buon viaggio!
      english: Have a good trip!
      responses:
        - target: Grazie, anche a lei!
          meaning: Thanks, you too!
        - target: Grazie, a presto!
          meaning: Thanks, see you soon!
    best-wishes:
      target: Tanti auguri!
      english: Happy birthday, or best wishes!
      responses:
        - target: Grazie mille!
          meaning: Thank you very much!
        - target: Grazie, che gentile!
          meaning: Thanks, how kind!
    no-problem:
      target: Non c’è problema.
      english: No problem.
      responses:
        - target: Grazie, molto gentile.
          meaning: Thanks, that’s very kind.
        - target: Mi scusi ancora.
          meaning: Sorry again.
  Understanding:
    speak-english:
      intent: ask_speak_english
      target: Parla inglese?
      english: Do you speak English?
      responses:
        - target: Un pochino.
          meaning: A little.
        - target: No, chiamo una collega.
          meaning: No, I’ll get a colleague.
    only-speak-little-italian:
      intent: state_limited_language
      target: Parlo poco l’italiano.
      english: I only speak a little Italian.
      responses:
        - target: Se la cava bene!
          meaning: You’re doing well!
        - target: Allora parlo piano.
          meaning: Then I’ll speak slowly.
    didnt-understand:
      intent: say_not_understand
      target: Non ho capito.
      english: I didn’t understand.
      responses:
        - target: Glielo ripeto.
          meaning: I’ll say it again.
        - target: Le faccio vedere.
          meaning: I’ll show you.
    slower-please:
      intent: ask_speak_slowly
      target: Più lentamente, per favore.
      english: Slower, please.
      responses:
        - target: Certo, ricomincio.
          meaning: Of course, I’ll start again.
        - target: Scusi, parlo troppo in fretta.
          meaning: Sorry, I talk too fast.
    say-again:
      intent: ask_repeat
      target: Può ripetere?
      english: Could you say that again?
      responses:
        - target: Tutto da capo?
          meaning: From the beginning?
          answers:
            - target: Sì, grazie.
              english: Yes, please.
            - target: Solo l’ultima parte.
              english: Just the last part.
        - target: Sì, lo dico più piano.
          meaning: Yes, I’ll say it more slowly.
    write-down:
      intent: ask_write_down
      target: Me lo scriva, per favore.
      english: Please write it down.
      responses:
        - target: Ha una penna?
          meaning: Do you have a pen?
          answers:
            - target: Sì, ecco.
              english: Yes, here you are.
            - target: No, lo scriva sul mio telefono.
              english: No, type it on my phone.
        - target: Lo scrivo sul telefono.
          meaning: I’ll type it on the phone.
    what-mean:
      intent: ask_meaning
      target: Che cosa vuol dire?
      english: What does it mean?
      responses:
        - target: Che è chiuso.
          meaning: That it’s closed.
        - target: Cerco la parola in inglese.
          meaning: I’ll look up the English word.
    how-pronounce:
      target: Come si pronuncia?
      english: How do you pronounce it?
      responses:
        - target: Ripeta con me.
          meaning: Repeat after me.
        - target: Come si scrive.
          meaning: As it’s written.
    say-not-know:
      intent: say_not_know
      target: Non lo so.
      english: I don’t know.
      responses:
        - target: Non importa.
          meaning: It doesn’t matter.
        - target: Allora controlliamo.
          meaning: Let’s check, then.
    ask-speak-louder:
      intent: ask_speak_louder
      target: Può parlare più forte, per favore?
      english: Could you speak louder, please?
      responses:
        - target: Così mi sente?
          meaning: Can you hear me now?
          answers:
            - target: Sì, grazie.
              english: Yes, thank you.
            - target: No, me lo può scrivere?
              english: No, could you write it down?
        - target: Certo, ripeto.
          meaning: Of course, I’ll say it again.
  Getting about:
    wheres-toilet:
      intent: ask_toilet
      target: Dov’è il bagno?
      english: Where’s the toilet?
      responses:
        - target: In fondo a destra.
          meaning: At the back on the right.
        - target: Di sotto.
          meaning: Downstairs.
        - target: È solo per i clienti.
          meaning: It’s for customers only.
    give-hand:
      intent: ask_help
      target: Mi può dare una mano?
      english: Could you give me a hand?
      responses:
        - target: Volentieri, cosa le serve?
          meaning: Gladly. What do you need?
          answers:
            - target: Glielo mostro sul telefono.
              english: I’ll show you on my phone.
            - target: Mi sono perso.
              feminineForm: Mi sono persa.
              english: I’m lost.
        - target: Scusi, vado di fretta.
          meaning: Sorry, I’m in a rush.
    im-lost:
      target: Mi sono perso.
      feminineForm: Mi sono persa.
      english: I’m lost.
      responses:
        - target: Dove deve andare?
          meaning: Where do you need to go?
          answers:
            - target: '{place}.'
              english: '{place}.'
              slots: {place: to_place}
            - target: Glielo mostro sulla mappa.
              english: I’ll show you on the map.
        - target: Non sono di qui.
          meaning: I’m not from here.
    show-map:
      target: Me lo indica sulla mappa?
      english: Can you show me on the map?
      responses:
        - target: Noi siamo qui.
          meaning: We’re here.
        - target: Sempre dritto, poi a sinistra.
          meaning: Straight on, then left.
    far-foot:
      target: È lontano a piedi?
      english: Is it far on foot?
      responses:
        - target: No, due passi.
          meaning: No, it’s very close.
        - target: Una mezz’ora buona.
          meaning: A good half hour.
    water-safe-drink:
      intent: ask_water_drinkable
      target: Quest’acqua è potabile?
      english: Is this water safe to drink?
      responses:
        - target: Sì, si può bere.
          meaning: Yes, you can drink it.
        - target: No, non la beva.
          meaning: No, don’t drink it.
    take-photo:
      target: Ci fa una foto?
      english: Would you take a photo of us?
      responses:
        - target: Certo, sorridete!
          meaning: Of course, smile!
        - target: Dove devo premere?
          meaning: Where do I press?
          answers:
            - target: Qui, sul cerchio.
              english: Here, on the circle.
            - target: Il tasto di lato.
              english: The button on the side.
    ask-baby-changing:
      intent: ask_baby_changing
      target: Dove posso cambiare il bambino?
      english: Where can I change my baby?
      responses:
        - target: C’è un fasciatoio in bagno.
          meaning: There’s a changing table in the toilet.
        - target: Non abbiamo il fasciatoio, mi dispiace.
          meaning: We don’t have a changing table, I’m sorry.
    ask-breastfeeding-place:
      intent: ask_breastfeeding_place
      target: C’è un posto dove posso allattare?
      english: Is there somewhere I can breastfeed?
      responses:
        - target: Dove vuole, si accomodi.
          meaning: Wherever you like. Have a seat.
        - target: Di là c’è un angolo tranquillo.
          meaning: There’s a quiet corner through there.
  Asking a favour:
    ask-permission:
      intent: ask_permission
      target: Posso?
      english: May I?
      responses:
        - target: Prego, faccia pure.
          meaning: Yes, go ahead.
        - target: No, mi dispiace, non si può.
          meaning: No, sorry, it isn’t allowed.
    ask-show-how:
      intent: ask_show_how
      target: Mi fa vedere come si fa?
      english: Could you show me how to do it?
      responses:
        - target: Certo, guardi, si fa così.
          meaning: Of course, look, you do it like this.
        - target: Non lo so nemmeno io.
          meaning: I don’t know either.
    ask-call-for-me:
      intent: ask_call_for_me
      target: Può telefonare lei per me?
      english: Could you phone them for me?
      responses:
        - target: Certo, ha il numero?
          meaning: Of course, do you have the number?
          answers:
            - target: Sì, ecco.
              english: Yes, here you are.
            - target: No, può cercarlo lei?
              english: No, could you look it up?
        - target: Mi dispiace, adesso non posso.
          meaning: Sorry, I can’t right now.
    ask-type-in-phone:
      intent: ask_type_in_phone
      target: Me lo può scrivere sul telefono?
      english: Could you type it into my phone?
      responses:
        - target: Certo, dia qui.
          meaning: Of course, pass it here.
        - target: Preferisco scriverlo su un foglio.
          meaning: I’d rather write it on paper.
    ask-watch-belongings:
      intent: ask_watch_belongings
      target: Può tenere d’occhio le mie cose un momento?
      english: Could you watch my things for a moment?
      responses:
        - target: Certo, vada pure.
          meaning: Of course, go ahead.
        - target: Mi dispiace, sto andando via.
          meaning: Sorry, I’m just leaving.
    ask-help-carrying:
      intent: ask_help_carrying
      target: Mi aiuta a portare questo?
      english: Could you help me carry this?
      responses:
        - target: Certo, lasci fare a me.
          meaning: Of course, let me do it.
        - target: Non posso, ma chiamo qualcuno.
          meaning: I can’t, but I’ll call someone.
    ask-wait-here:
      intent: ask_wait_here
      target: Posso aspettare qui?
      english: Can I wait here?
      responses:
        - target: Certo, si accomodi.
          meaning: Of course, take a seat.
        - target: Mi dispiace, stiamo chiudendo.
          meaning: Sorry, we’re closing.
    ask-toilet-key:
      intent: ask_toilet_key
      target: Per il bagno serve una chiave o un codice?
      english: Do I need a key or a code for the toilet?
      responses:
        - target: No, è aperto.
          meaning: No, it’s open.
        - target: Il codice è sullo scontrino.
          meaning: The code is on the receipt.
        - target: Sì, ecco la chiave.
          meaning: Yes, here’s the key.
  Explaining yourself:
    state-waiting-for-someone:
      intent: state_waiting_for_someone
      target: Sto aspettando una persona.
      english: I’m waiting for someone.
      responses:
        - target: Va bene, nessun problema.
          meaning: All right, no problem.
        - target: Allora ripasso dopo.
          meaning: I’ll come back later, then.
    state-returning-shortly:
      intent: state_returning_shortly
      target: Torno subito.
      english: I’ll be right back.
      responses:
        - target: Va bene, l’aspetto.
          meaning: All right, I’ll wait for you.
        - target: Faccia presto, per favore.
          meaning: Please be quick.
    state-in-hurry:
      intent: state_in_hurry
      target: Ho fretta.
      english: I’m in a hurry.
      responses:
        - target: Faccio subito.
          meaning: I’ll be quick.
        - target: Mi dispiace, c’è da aspettare.
          meaning: Sorry, there’s a wait.
    ask-more-time:
      intent: ask_more_time
      target: Mi serve ancora un po’ di tempo.
      english: I need a little more time.
      responses:
        - target: Faccia con calma.
          meaning: Take your time.
        - target: Va bene, ma solo qualche minuto.
          meaning: All right, but only a few minutes.
    apologise-for-rule-breach:
      intent: apologise_for_rule_breach
      target: Mi scusi, non lo sapevo.
      english: Sorry, I didn’t know.
      responses:
        - target: Non fa niente.
          meaning: It doesn’t matter.
        - target: Capisco, ma le regole sono queste.
          meaning: I understand, but those are the rules.
  Buying:
    how-much:
      intent: ask_price
      target: Quanto costa?
      english: How much is it?
      responses:
        - countryCodes: [IT]
          target: Otto euro.
          meaning: Eight euros.
        - target: È gratis.
          meaning: It’s free.
        - countryCodes: [CH]
          target: Otto franchi.
          meaning: Eight francs.
    id-like-this-one:
      target: Vorrei questo.
      english: I’d like this one.
      responses:
        - target: Uno solo?
          meaning: Just one?
          answers:
            - target: Sì, uno solo.
              english: Yes, just one.
            - target: Ne prendo {count}.
              english: I’ll take {count}.
              slots: {count: number}
        - target: È un regalo?
          meaning: Is it a gift?
          answers:
            - target: Sì, è un regalo.
              english: Yes, it’s a gift.
            - target: No, è per me.
              english: No, it’s for me.
    take-cards:
      intent: ask_pay_by_card
      target: Accettate carte?
      english: Do you take cards?
      responses:
        - target: Sì, inserisca pure.
          meaning: Yes, insert it.
        - target: Oggi solo contanti.
          meaning: Cash only today.
    not-interested-thank:
      target: Non mi interessa, grazie.
      english: I’m not interested, thank you.
      responses:
        - target: Va bene, scusi.
          meaning: All right, sorry.
        - target: Le faccio un buon prezzo.
          meaning: I’ll give you a good price.
    ask-pay-cash:
      intent: ask_pay_cash
      target: Posso pagare in contanti?
      english: Can I pay in cash?
      responses:
        - target: Sì, certo.
          meaning: Yes, of course.
        - target: Qui solo con la carta.
          meaning: It’s card only here.
    ask-receipt:
      intent: ask_receipt
      target: Lo scontrino, per favore.
      english: The receipt, please.
      responses:
        - target: Eccolo.
          meaning: Here it is.
        - target: È nel sacchetto.
          meaning: It’s in the bag.
    ask-item-available:
      intent: ask_item_available
      target: Avete questo?
      english: Do you have this?
      responses:
        - target: Sì, glielo prendo.
          meaning: Yes, I’ll get it for you.
        - target: No, mi dispiace, non ce l’abbiamo.
          meaning: No, sorry, we don’t have it.
    ask-booking-needed:
      intent: ask_booking_needed
      target: Bisogna prenotare?
      english: Do I need to book?
      responses:
        - target: Sì, è meglio prenotare.
          meaning: Yes, it’s best to book.
        - target: No, non serve.
          meaning: No, there’s no need.
    ask-pay-later:
      intent: ask_pay_later
      target: Non ho soldi con me. Posso pagare più tardi?
      english: I have no money on me. Can I pay later?
      responses:
        - target: Va bene, mi lasci nome e numero.
          meaning: All right, leave me your name and number.
        - target: Mi dispiace, deve pagare adesso.
          meaning: Sorry, you have to pay now.
    ask-pay-other-currency:
      intent: ask_pay_other_currency
      target: Posso pagare in un’altra valuta?
      english: Can I pay in another currency?
      responses:
        - target: No, ma può pagare con la carta.
          meaning: No, but you can pay by card.
        - target: In quale?
          meaning: Which one?
          answers:
            - target: In sterline.
              english: In pounds.
            - target: In dollari.
              english: In dollars.
            - target: In questa, guardi.
              english: This one, look.
        - countryCodes: [CH]
          target: Accettiamo gli euro, ma il resto è in franchi.
          meaning: We take euros, but the change is in francs.
  Problems:
    report-not-working:
      intent: report_not_working
      target: Questo non funziona.
      english: This isn’t working.
      responses:
        - target: Mi faccia vedere.
          meaning: Let me see.
        - target: Sì, purtroppo è guasto.
          meaning: Yes, I’m afraid it’s out of order.
    claim-belonging:
      intent: claim_belonging
      target: Scusi, quello è mio.
      english: Excuse me, that’s mine.
      responses:
        - target: Mi scusi, ecco a lei.
          meaning: Sorry, here you are.
        - target: No, credo che sia mio.
          meaning: No, I think it’s mine.
    report-accidental-damage:
      intent: report_accidental_damage
      target: Mi dispiace, l’ho rotto per sbaglio.
      english: I’m sorry, I broke this by accident.
      responses:
        - target: Non si preoccupi, capita.
          meaning: Don’t worry, it happens.
        - target: Purtroppo deve pagarlo.
          meaning: I’m afraid you’ll have to pay for it.
    ask-manager:
      intent: ask_manager
      target: Posso parlare con il responsabile?
      english: Could I speak to the manager?
      responses:
        - target: Un attimo, lo chiamo.
          meaning: One moment, I’ll call him.
        - target: Adesso non c’è, può dire a me.
          meaning: The manager isn’t in; you can tell me.
    refuse-photograph:
      intent: refuse_photograph
      target: Per favore, non mi faccia foto.
      english: Please don’t photograph me.
      responses:
        - target: Certo, mi scusi.
          meaning: Of course, sorry.
        - target: La cancello subito.
          meaning: I’ll delete it right away.
  Access:
    state-wheelchair-user:
      intent: state_wheelchair_user
      target: Sono in sedia a rotelle.
      english: I use a wheelchair.
      responses:
        - target: Le apro l’ingresso laterale.
          meaning: I’ll open the side entrance for you.
        - target: Le serve una mano?
          meaning: Do you need a hand?
          answers:
            - target: Sì, grazie.
              english: Yes, please.
            - target: No, grazie, ce la faccio.
              english: No, thanks, I can manage.
    ask-ramp:
      intent: ask_ramp
      target: C’è una rampa o un ingresso senza gradini?
      english: Is there a ramp or a step-free entrance?
      responses:
        - target: Sì, sul lato destro.
          meaning: Yes, on the right-hand side.
        - target: No, ci sono due gradini.
          meaning: No, there are two steps.
    ask-accessible-toilet:
      intent: ask_accessible_toilet
      target: C’è un bagno per disabili?
      english: Is there an accessible toilet?
      responses:
        - target: Sì, le do la chiave.
          meaning: Yes, I’ll give you the key.
        - target: No, il nostro è in fondo alle scale.
          meaning: No, ours is down the stairs.
    hard-hearing:
      target: Non ci sento bene.
      english: I’m hard of hearing.
      responses:
        - target: Parlo più forte?
          meaning: Shall I speak up?
          answers:
            - target: Sì, grazie.
              english: Yes, please.
            - target: Meglio se me lo scrive.
              english: It’s better if you write it down.
        - target: Allora glielo scrivo.
          meaning: Then I’ll write it down.
    state-hard-of-hearing:
      intent: state_hard_of_hearing
      target: Ho problemi di udito. Me lo scriva, per favore.
      english: I have hearing loss. Please write it down.
      responses:
        - target: Prendo carta e penna.
          meaning: I’ll get a pen and paper.
        - target: Lo scrivo sul suo telefono.
          meaning: I’ll type it on your phone.
    state-visual-impairment:
      intent: state_visual_impairment
      target: Non ci vedo bene. Me lo può leggere?
      english: I can’t see well. Could you read this to me?
      responses:
        - target: Certo, glielo leggo.
          meaning: Of course, I’ll read it to you.
        - target: Un attimo, prendo gli occhiali.
          meaning: One moment, I’ll get my glasses.
    state-assistance-dog:
      intent: state_assistance_dog
      target: Questo è il mio cane da assistenza.
      english: This is my assistance dog.
      responses:
        - target: Può entrare, nessun problema.
          meaning: It can come in, no problem.
        - target: Ha i documenti del cane?
          meaning: Do you have papers for the dog?
          answers:
            - target: Sì, ecco.
              english: Yes, here you are.
            - target: Non con me.
              english: Not with me.
    decline-assistance:
      intent: decline_assistance
      target: Ce la faccio, grazie.
      english: I can manage, thank you.
      responses:
        - target: Va bene, se ha bisogno sono qui.
          meaning: All right, I’m here if you need anything.
        - target: Certo, mi scusi.
          meaning: Of course, sorry.
    state-stairs-limitation:
      intent: state_stairs_limitation
      target: Non riesco a fare le scale.
      english: I can’t manage stairs.
      responses:
        - target: C’è l’ascensore, da questa parte.
          meaning: There’s a lift, this way.
        - target: Purtroppo ci sono solo le scale.
          meaning: I’m afraid there are only stairs.
    ask-speak-to-me:
      intent: ask_speak_to_me
      target: Parli direttamente con me, per favore.
      english: Please speak to me directly.
      responses:
        - target: Ha ragione, mi scusi.
          meaning: You’re right, I’m sorry.
        - target: Certo, mi dica.
          meaning: Of course, go ahead.
    ask-disabled-discount:
      intent: ask_disabled_discount
      target: C’è una riduzione per le persone con disabilità?
      english: Is there a discount for disabled people?
      responses:
        - target: Sì, con un certificato di disabilità.
          meaning: Yes, with proof of disability.
        - target: No, il prezzo è uguale per tutti.
          meaning: No, the price is the same for everyone.
    need-to-sit-down:
      intent: need_to_sit_down
      target: Ho bisogno di sedermi.
      english: I need to sit down.
      responses:
        - target: Prego, si sieda qui.
          meaning: Please, sit here.
        - target: Vuole che chiami un medico?
          meaning: Do you want me to call a doctor?
          answers:
            - target: Sì, per favore.
              english: Yes, please.
            - target: No, devo solo riposare un po’.
              english: No, I just need a short rest.
