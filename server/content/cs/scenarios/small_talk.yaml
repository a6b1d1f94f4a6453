note: >-
  Czechs can seem reserved at first, and “Jak se máte?” is a real question that may get a frank answer. Stay with the polite “vy” until the
  older person offers “ty”. Beer, ice hockey, hiking and mushrooms are safe ground, and people think of their country as Central Europe.
sections:
  Meeting:
    ask-how-are-you:
      intent: ask_how_are_you
      target: Jak se vám daří?
      english: How are you?
      responses:
        - target: Dobře, děkuji. A vám?
          meaning: Well, thank you. And you?
          answers:
            - target: Taky dobře.
              english: Fine too.
            - target: Jde to.
              english: Not bad.
        - target: Nestěžuju si.
          meaning: Can’t complain.
    say-fine-thanks:
      intent: say_fine_thanks
      target: Dobře, děkuji. A vy?
      english: Fine, thanks. And you?
      responses:
        - target: Taky dobře.
          meaning: Fine too.
        - target: Ale jo, ujde to.
          meaning: Oh, not too bad.
    introduce-self:
      intent: introduce_self
      target: Jmenuji se {name}.
      english: My name is {name}.
      slots: {name: first_name}
      responses:
        - target: Těší mě, já jsem Petra.
          meaning: Pleased to meet you. I’m Petra.
        - target: Jak se to píše?
          meaning: How do you spell that?
          answers:
            - target: Napíšu vám to.
              english: I’ll write it down for you.
            - target: Tak, jak se to říká.
              english: The way it sounds.
    ask-name:
      intent: ask_name
      target: Jak se jmenujete?
      english: What’s your name?
      responses:
        - target: Jan, ale říkejte mi Honzo.
          meaning: Jan, but call me Honza.
        - target: Tereza. A vy?
          meaning: Tereza. And you?
          answers:
            - target: Já jsem {name}.
              english: I’m {name}.
              slots: {name: first_name}
            - target: Napíšu vám to.
              english: I’ll write it down for you.
    say-pleased-to-meet:
      intent: say_pleased_to_meet
      target: Rád vás poznávám.
      feminineForm: Ráda vás poznávám.
      english: Nice to meet you.
      responses:
        - target: Nápodobně.
          meaning: Likewise.
        - target: Vítejte u nás.
          meaning: Welcome.
    first-name-terms:
      speakerRole: staff
      target: Můžeme si tykat?
      english: Shall we use the informal “you”?
      responses:
        - target: Jasně, ahoj!
          meaning: Sure, hi!
        - target: Klidně, ale umím hlavně vykat.
          meaning: By all means, but I mostly know the polite forms.
    introduce-partner:
      intent: introduce_partner
      target: Tohle je {partner}.
      english: This is {partner}.
      slots: {partner: partner}
      responses:
        - target: Moc mě těší.
          meaning: Very pleased to meet you.
        - target: Sluší vám to spolu.
          meaning: You make a lovely couple.
    state-meeting-appointment:
      intent: state_meeting_appointment
      target: Mám schůzku s touto osobou.
      english: I have an appointment with this person.
      responses:
        - target: Posaďte se, hned přijde.
          meaning: Take a seat, they’ll be right with you.
        - target: Moment, podívám se.
          meaning: One moment, I’ll check.
    ask-join:
      intent: ask_join
      target: Můžu se k vám přidat?
      english: May I join you?
      responses:
        - target: Samozřejmě.
          meaning: Of course.
        - target: Promiňte, na někoho čekáme.
          meaning: Sorry, we’re waiting for someone.
  About you:
    state-origin:
      intent: state_origin
      target: Jsem {country}.
      english: I’m {country}.
      slots: {country: from_country}
      responses:
        - target: Tam se chci jednou podívat.
          meaning: I’d like to go there one day.
        - target: A co vás sem přivádí?
          meaning: And what brings you here?
          answers:
            - target: Dovolená.
              english: A holiday.
            - target: Práce.
              english: Work.
            - target: Mám tu přátele.
              english: I have friends here.
    ask-origin:
      intent: ask_origin
      target: Odkud pocházíte?
      english: Where are you from?
      responses:
        - target: Přímo odsud.
          meaning: From right here.
        - target: Z Moravy.
          meaning: From Moravia.
    state-age:
      intent: state_age
      target: Je mi {age}.
      english: I’m {age} years old.
      slots: {age: age}
      responses:
        - target: Na to nevypadáte.
          meaning: You don’t look it.
        - target: Mně taky.
          meaning: So am I.
    state-with-family:
      intent: state_with_family
      target: Jsem tu s rodinou.
      english: I’m here with my family.
      responses:
        - target: Máte děti?
          meaning: Do you have children?
          answers:
            - target: Ano, {children}.
              english: Yes, {children}.
              slots: {children: children}
            - target: Ne, nemám.
              english: No, I don’t.
        - target: Tak si to tu užijte.
          meaning: Well, enjoy yourselves.
    ask-occupation:
      intent: ask_occupation
      target: Čím se živíte?
      english: What do you do for a living?
      responses:
        - target: Učím ve škole. A vy?
          meaning: I teach at a school. And you?
          answers:
            - target: Pracuji v kanceláři.
              english: I work in an office.
            - target: Studuji.
              english: I’m a student.
            - target: Jsem v důchodu.
              english: I’m retired.
        - target: Už jsem v důchodu.
          meaning: I’m retired now.
  The trip:
    how-do-you-like-it:
      speakerRole: staff
      target: Jak se vám u nás líbí?
      english: How do you like it here?
      responses:
        - target: Moc, je tu krásně.
          meaning: Very much. It’s beautiful here.
        - target: Teprve jsme přijeli.
          meaning: We’ve only just arrived.
    where-next:
      speakerRole: staff
      target: Kam pojedete dál?
      english: Where are you going next?
      responses:
        - target: '{destination}.'
          meaning: '{destination}.'
          slots: {destination: to_city=olomouc}
        - target: Už domů.
          meaning: Home.
    state-first-visit:
      intent: state_first_visit
      target: Jsem tu poprvé.
      english: It’s my first time here.
      responses:
        - target: A jak dlouho zůstanete?
          meaning: And how long are you staying?
          answers:
            - target: '{duration}.'
              english: '{duration}.'
              slots: {duration: stay_duration}
            - target: Ještě nevím.
              english: I don’t know yet.
        - target: Tak to musíte ochutnat svíčkovou.
          meaning: Then you must try the beef in cream sauce.
    praise-place:
      intent: praise_place
      target: Moc se mi tu líbí.
      english: I love it here.
      responses:
        - target: To se hezky poslouchá.
          meaning: That’s nice to hear.
        - target: Na jaře je tu ještě krásněji.
          meaning: It’s even lovelier here in spring.
    remark-weather:
      intent: remark_weather
      target: To je ale krásné počasí!
      english: What lovely weather!
      responses:
        - target: Konečně!
          meaning: At last!
        - target: Zítra má ale pršet.
          meaning: It’s meant to rain tomorrow, though.
  Plans and goodbyes:
    come-for-beer:
      speakerRole: staff
      target: Nezajdete s námi na pivo?
      english: Won’t you come for a beer with us?
      responses:
        - target: Moc rád.
          feminineForm: Moc ráda.
          meaning: I’d love to.
        - target: Děkuji, dnes nemůžu.
          meaning: Thank you, I can’t today.
    accept-invitation:
      intent: accept_invitation
      target: Moc rád!
      feminineForm: Moc ráda!
      english: I’d love to!
      responses:
        - target: Výborně, tak platí.
          meaning: Great, that’s settled.
        - target: Budu se těšit.
          meaning: I’ll look forward to it.
    decline-interest:
      intent: decline_interest
      target: Nemám zájem, děkuji.
      english: I’m not interested, thank you.
      responses:
        - target: V pořádku, chápu.
          meaning: That’s fine, I understand.
        - target: Škoda, tak nic.
          meaning: Pity. Never mind.
    suggest-meeting:
      intent: suggest_meeting
      target: Sejdeme se {day} {time}?
      english: Shall we meet {day} {time}?
      slots: {day: on_day, time: at_time}
      responses:
        - target: Platí. Kde?
          meaning: Agreed. Where?
          answers:
            - target: Tady.
              english: Here.
            - target: '{place}.'
              english: '{place}.'
              slots: {place: near_place=hotel}
        - target: To bohužel nemůžu.
          meaning: I’m afraid I can’t then.
    ask-keep-in-touch:
      intent: ask_keep_in_touch
      target: Zůstaneme v kontaktu?
      english: Shall we keep in touch?
      responses:
        - target: Určitě, tady je moje číslo.
          meaning: Definitely, here’s my number.
        - target: Napište mi svůj mail.
          meaning: Write down your email for me.
    say-happy-birthday:
      intent: say_happy_birthday
      target: Všechno nejlepší k narozeninám!
      english: Happy birthday!
      responses:
        - target: Děkuju, to je milé.
          meaning: Thank you, that’s kind.
        - target: Díky, připijte si s námi.
          meaning: Thanks, have a drink with us.
    wish-good-day:
      intent: wish_good_day
      target: Hezký den!
      english: Have a nice day!
      responses:
        - target: Vám také.
          meaning: You too.
        - target: Děkuji, šťastnou cestu.
          meaning: Thank you, have a good trip.
    offer-to-pay:
      intent: offer_to_pay
      target: To platím já.
      english: It’s on me.
      responses:
        - target: Díky, příště já.
          meaning: Thanks, next time it’s on me.
        - target: Ne, rozdělíme se.
          meaning: No, we’ll split it.
    ask-reschedule:
      intent: ask_reschedule
      target: Můžeme se sejít jindy?
      english: Could we meet at another time?
      responses:
        - target: Jasně, kdy se vám to hodí?
          meaning: Sure, when suits you?
          answers:
            - target: '{day} {time}.'
              english: '{day} {time}.'
              slots: {day: on_day, time: at_time}
            - target: Ještě se ozvu.
              english: I’ll let you know.
        - target: Jindy bohužel nemůžu.
          meaning: I’m afraid I can’t do another time.
