note: >-
  Begin with “Buongiorno”, or “Buonasera” from mid-afternoon, before you ask for anything. Keep “Ciao” for friends and
  children. “Prego” can mean “you’re welcome”, “go ahead” or “how can I help?”.
sections:
  Greetings:
    hello-good-morning:
      target: Buongiorno.
      english: Hello, good morning.
      responses:
        - target: Buongiorno, mi dica.
          meaning: Hello, how can I help?
        - target: Salve, un attimo e arrivo.
          meaning: Hello, I’ll be right with you.
    good-evening:
      target: Buonasera.
      english: Good evening.
      responses:
        - target: Buonasera, si accomodi.
          meaning: Good evening, come in.
        - target: Buonasera, desidera?
          meaning: Good evening, what would you like?
    how-are-you:
      target: Come sta?
      english: How are you?
      responses:
        - target: Bene, grazie, e lei?
          meaning: Well, thanks, and you?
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
      target: Arrivederci.
      english: Goodbye.
      responses:
        - target: Buona giornata.
          meaning: Have a good day.
        - target: A presto.
          meaning: See you soon.
  Courtesy:
    thank-very-much:
      target: Grazie mille.
      english: Thank you very much.
      responses:
        - target: Prego.
          meaning: You’re welcome.
        - target: Si figuri.
          meaning: Don’t mention it.
    yes-please:
      target: Sì, per favore.
      english: Yes, please.
      responses:
        - target: Ecco qua.
          meaning: Here you are.
        - target: Arriva subito.
          meaning: Coming right up.
    no-thank:
      target: No, grazie.
      english: No, thank you.
      responses:
        - target: Come vuole.
          meaning: As you wish.
        - target: Va bene, buona giornata.
          meaning: All right, have a good day.
    excuse-me:
      target: Mi scusi.
      english: Excuse me.
      responses:
        - target: Sì, mi dica.
          meaning: Yes, how can I help?
        - target: Un momento.
          meaning: One moment.
    im-sorry:
      target: Mi dispiace.
      english: I’m sorry.
      responses:
        - target: Non si preoccupi.
          meaning: Don’t worry.
        - target: Non fa niente.
          meaning: It doesn’t matter.
    may-come-get-past:
      target: Permesso?
      english: May I come in, or get past?
      responses:
        - target: Avanti.
          meaning: Come in.
        - target: Prego, passi.
          meaning: Please, go through.
  Understanding:
    speak-english:
      target: Parla inglese?
      english: Do you speak English?
      responses:
        - target: Un pochino.
          meaning: A little.
        - target: No, chiamo una collega.
          meaning: No, I’ll get a colleague.
    only-speak-little-italian:
      target: Parlo poco l’italiano.
      english: I only speak a little Italian.
      responses:
        - target: Se la cava bene!
          meaning: You’re doing well!
        - target: Allora parlo piano.
          meaning: Then I’ll speak slowly.
    didnt-understand:
      target: Non ho capito.
      english: I didn’t understand.
      responses:
        - target: Glielo ripeto.
          meaning: I’ll say it again.
        - target: Le faccio vedere.
          meaning: I’ll show you.
    slower-please:
      target: Più lentamente, per favore.
      english: Slower, please.
      responses:
        - target: Certo, ricomincio.
          meaning: Of course, I’ll start again.
        - target: Scusi, parlo troppo in fretta.
          meaning: Sorry, I talk too fast.
    say-again:
      target: Può ripetere?
      english: Could you say that again?
      responses:
        - target: Tutto da capo?
          meaning: From the beginning?
        - target: Sì, lo dico più piano.
          meaning: Yes, I’ll say it more slowly.
    write-down:
      target: Me lo scriva, per favore.
      english: Please write it down.
      responses:
        - target: Ha una penna?
          meaning: Do you have a pen?
        - target: Lo scrivo sul telefono.
          meaning: I’ll type it on the phone.
    what-mean:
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
    hard-hearing:
      target: Non ci sento bene.
      english: I’m hard of hearing.
      responses:
        - target: Parlo più forte?
          meaning: Shall I speak up?
        - target: Allora glielo scrivo.
          meaning: Then I’ll write it down.
  Getting about:
    wheres-toilet:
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
      target: Mi può dare una mano?
      english: Could you give me a hand?
      responses:
        - target: Volentieri, cosa le serve?
          meaning: Gladly. What do you need?
        - target: Scusi, vado di fretta.
          meaning: Sorry, I’m in a rush.
    im-lost:
      target: Mi sono perso.
      feminineForm: Mi sono persa.
      english: I’m lost.
      responses:
        - target: Dove deve andare?
          meaning: Where do you need to go?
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
  Buying:
    how-much:
      target: Quanto costa?
      english: How much is it?
      responses:
        - target: Otto euro.
          meaning: Eight euros.
        - target: È gratis.
          meaning: It’s free.
    id-like-this-one:
      target: Vorrei questo.
      english: I’d like this one.
      responses:
        - target: Uno solo?
          meaning: Just one?
        - target: È un regalo?
          meaning: Is it a gift?
    take-cards:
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
