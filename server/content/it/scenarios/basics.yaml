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
