note: >-
  Use the polite “lei” with adults you have just met, until they suggest “tu”. Shake hands and say “Piacere”. Food, home towns and family
  are easy subjects, and any attempt at Italian is welcomed.
sections:
  Meeting:
    ask-how-are-you:
      intent: ask_how_are_you
      target: Come va?
      english: How are you?
      responses:
        - target: Tutto bene, e lei?
          meaning: Fine, and you?
          answers:
            - target: Bene, grazie.
              english: Fine, thanks.
            - target: Così così.
              english: So-so.
        - target: Non mi lamento.
          meaning: I can’t complain.
    say-fine-thanks:
      intent: say_fine_thanks
      target: Bene, grazie. E lei?
      english: Fine, thanks. And you?
      responses:
        - target: Bene anch’io.
          meaning: I’m fine too.
        - target: Si tira avanti.
          meaning: Getting by.
    introduce-self:
      intent: introduce_self
      target: Mi chiamo {name}.
      english: My name is {name}.
      slots: {name: first_name}
      responses:
        - target: Piacere, io sono Marco.
          meaning: Nice to meet you. I’m Marco.
        - target: Come si scrive?
          meaning: How do you spell it?
          answers:
            - target: Glielo scrivo.
              english: I’ll write it down for you.
            - target: Si scrive come si pronuncia.
              english: It’s spelt as it sounds.
    ask-name:
      intent: ask_name
      target: Lei come si chiama?
      english: What’s your name?
      responses:
        - target: Mi chiamo Giulia.
          meaning: My name is Giulia.
        - target: Paolo, ma diamoci del tu.
          meaning: Paolo, but let’s use the informal “you”.
    say-pleased-to-meet:
      intent: say_pleased_to_meet
      target: Piacere!
      english: Nice to meet you.
      responses:
        - target: Piacere mio!
          meaning: The pleasure’s mine!
        - target: Molto piacere.
          meaning: Very nice to meet you.
    introduce-partner:
      intent: introduce_partner
      target: Le presento il mio compagno.
      english: This is my male partner.
      responses:
        - target: Molto piacere.
          meaning: Very nice to meet you.
        - target: Benvenuti a tutti e due.
          meaning: Welcome to you both.
    introduce-female-partner:
      target: Le presento la mia compagna.
      english: This is my female partner.
      responses:
        - target: Piacere, signora.
          meaning: Nice to meet you, madam.
        - target: Piacere di conoscerla.
          meaning: Pleased to meet you.
    state-meeting-appointment:
      intent: state_meeting_appointment
      target: Ho un appuntamento con questa persona.
      english: I have an appointment with this person.
      responses:
        - target: Si accomodi, l’avviso subito.
          meaning: Take a seat; I’ll let them know.
        - target: Non c’è ancora, arriva tra poco.
          meaning: They’re not in yet; they’ll be here shortly.
    ask-join:
      intent: ask_join
      target: Posso unirmi a voi?
      english: May I join you?
      responses:
        - target: Certo, volentieri!
          meaning: Of course, gladly!
        - target: Ci dispiace, stiamo andando via.
          meaning: Sorry, we’re just leaving.
  About you:
    where-from:
      speakerRole: staff
      target: Da dove viene?
      english: Where do you come from?
      responses:
        - target: Vengo {country}.
          meaning: I’m {country}.
          slots: {country: from_country}
        - target: Provi a indovinare!
          meaning: Have a guess!
    state-origin:
      intent: state_origin
      target: Vengo {country}.
      english: I’m {country}.
      slots: {country: from_country}
      responses:
        - target: Mi piacerebbe andarci!
          meaning: I’d love to go there!
        - target: È qui in vacanza?
          meaning: Are you here on holiday?
          answers:
            - target: Sì, per {duration}.
              english: Yes, for {duration}.
              slots: {duration: duration=one_week}
            - target: No, per lavoro.
              english: No, for work.
    ask-origin:
      intent: ask_origin
      target: Lei di dov’è?
      english: Where are you from?
      responses:
        - target: Sono proprio di qui.
          meaning: I’m from right here.
        - target: Di Napoli, ma vivo qui da anni.
          meaning: From Naples, but I’ve lived here for years.
    state-age:
      intent: state_age
      target: Ho {age}.
      english: I’m {age} years old.
      slots: {age: age}
      responses:
        - target: Non l’avrei detto!
          meaning: I’d never have guessed!
        - target: Abbiamo quasi la stessa età.
          meaning: We’re almost the same age.
    state-first-visit:
      intent: state_first_visit
      target: È la prima volta che vengo qui.
      english: It’s my first time here.
      responses:
        - target: E le piace?
          meaning: And do you like it?
          answers:
            - target: Moltissimo.
              english: Very much.
            - target: Sono appena arrivato.
              feminineForm: Sono appena arrivata.
              english: I’ve only just arrived.
        - target: Allora deve vedere il centro storico.
          meaning: Then you must see the old town.
    state-with-family:
      intent: state_with_family
      target: Sono qui con la mia famiglia.
      english: I’m here with my family.
      responses:
        - target: Che bello!
          meaning: How lovely!
        - target: Ha figli?
          meaning: Do you have children?
          answers:
            - target: Sì, {count}.
              english: Yes, {count}.
              slots: {count: number}
            - target: No.
              english: No.
    ask-occupation:
      intent: ask_occupation
      target: Che lavoro fa?
      english: What do you do for a living?
      responses:
        - target: Sono insegnante. E lei?
          meaning: I’m a teacher. And you?
          answers:
            - target: Lavoro in ufficio.
              english: I work in an office.
            - target: Studio ancora.
              english: I’m still studying.
            - target: Sono in pensione.
              english: I’m retired.
        - target: Sono in pensione.
          meaning: I’m retired.
    where-learnt-italian:
      speakerRole: staff
      target: Dove ha imparato l’italiano?
      english: Where did you learn Italian?
      responses:
        - target: So solo qualche frase.
          meaning: I only know a few phrases.
        - target: Lo sto studiando.
          meaning: I’m studying it.
    praise-place:
      intent: praise_place
      target: Qui mi piace moltissimo.
      english: I love it here.
      responses:
        - target: Mi fa piacere!
          meaning: I’m glad!
        - target: Deve tornare in primavera.
          meaning: You must come back in spring.
    remark-weather:
      intent: remark_weather
      target: Che bella giornata!
      english: What lovely weather!
      responses:
        - target: Sì, finalmente!
          meaning: Yes, at last!
        - target: Speriamo che duri.
          meaning: Let’s hope it lasts.
  Plans and goodbyes:
    offer-a-coffee:
      speakerRole: staff
      target: Posso offrirle un caffè?
      english: May I buy you a coffee?
      responses:
        - target: Volentieri, grazie.
          meaning: I’d love one, thank you.
        - target: Grazie, ma devo andare.
          meaning: Thanks, but I have to go.
    accept-invitation:
      intent: accept_invitation
      target: Molto volentieri!
      english: I’d love to!
      responses:
        - target: Allora andiamo!
          meaning: Let’s go, then!
        - target: Perfetto, a dopo.
          meaning: Perfect, see you later.
    decline-interest:
      intent: decline_interest
      target: Grazie, ma non mi interessa.
      english: Thanks, but I’m not interested.
      responses:
        - target: Va bene, mi scusi.
          meaning: All right, sorry.
        - target: Nessun problema.
          meaning: No problem.
    suggest-meeting:
      intent: suggest_meeting
      target: Ci vediamo {day} {time}?
      english: Shall we meet {day} {time}?
      slots: {day: on_day, time: at_time=19:00}
      responses:
        - target: Va bene, dove?
          meaning: All right, where?
          answers:
            - target: Qui.
              english: Here.
            - target: Davanti al mio albergo.
              english: In front of my hotel.
        - target: Mi dispiace, ho un impegno.
          meaning: I’m sorry, I’m busy then.
    ask-keep-in-touch:
      intent: ask_keep_in_touch
      target: Restiamo in contatto?
      english: Shall we keep in touch?
      responses:
        - target: Certo, ecco il mio numero.
          meaning: Of course, here’s my number.
        - target: Mi scriva quando torna.
          meaning: Write to me when you’re back.
    say-happy-birthday:
      intent: say_happy_birthday
      target: Buon compleanno!
      english: Happy birthday!
      responses:
        - target: Grazie mille!
          meaning: Thank you so much!
        - target: Grazie, brindi con noi!
          meaning: Thanks, have a drink with us!
    wish-good-day:
      intent: wish_good_day
      target: Buona giornata!
      english: Have a nice day!
      responses:
        - target: Altrettanto!
          meaning: You too!
        - target: Grazie, anche a lei.
          meaning: Thanks, and you.
    offer-to-pay:
      intent: offer_to_pay
      target: Offro io.
      english: It’s on me.
      responses:
        - target: Grazie, la prossima volta tocca a me.
          meaning: Thanks, next time it’s my turn.
        - target: Ma no, facciamo a metà.
          meaning: No, no, let’s go halves.
    ask-reschedule:
      intent: ask_reschedule
      target: Possiamo vederci in un altro momento?
      english: Could we meet at another time?
      responses:
        - target: Certo, domani va bene?
          meaning: Of course, is tomorrow all right?
          answers:
            - target: Sì, va bene.
              english: Yes, that’s fine.
            - target: Meglio un altro giorno.
              english: Another day would be better.
        - target: Purtroppo posso solo a quell’ora.
          meaning: I’m afraid I can only make that time.
