note: >-
  Use “Sie” until you are offered “du”; young people and walkers in the mountains often start with “du”. People may take “How are you?” as a
  real question. Arrive on time, never wish someone a happy birthday early, and do not call Austrians or Swiss people German.
sections:
  Meeting:
    on-holiday:
      speakerRole: staff
      target: Machen Sie hier Urlaub?
      english: Are you here on holiday?
      responses:
        - target: Ja, für {duration}.
          meaning: Yes, for {duration}.
          slots: {duration: duration=one_week}
        - target: Nein, ich bin beruflich hier.
          meaning: No, I’m here for work.
    first-name-terms:
      speakerRole: staff
      target: Wollen wir uns duzen?
      english: Shall we use the informal “du”?
      responses:
        - target: Gern, ich bin {name}.
          meaning: Gladly, I’m {name}.
          slots: {name: first_name}
        - target: Bleiben wir lieber beim Sie.
          meaning: Let’s stay with the formal “Sie”.
    ask-how-are-you:
      intent: ask_how_are_you
      target: Wie geht es Ihnen?
      english: How are you?
      responses:
        - target: Danke, gut. Und selbst?
          meaning: Fine, thanks. And yourself?
          answers:
            - target: Auch gut, danke.
              english: Fine too, thanks.
            - target: Etwas müde von der Reise.
              english: A bit tired from the journey.
        - target: Ich kann nicht klagen.
          meaning: I can’t complain.
    say-fine-thanks:
      intent: say_fine_thanks
      target: Gut, danke. Und Ihnen?
      english: Fine, thanks. And you?
      responses:
        - target: Auch gut, danke.
          meaning: Fine too, thanks.
        - target: Viel zu tun, aber sonst gut.
          meaning: Busy, but otherwise fine.
    introduce-self:
      intent: introduce_self
      target: Ich heiße {name}.
      english: My name is {name}.
      slots: {name: first_name}
      responses:
        - target: Freut mich, ich bin Anna.
          meaning: Pleased to meet you, I’m Anna.
        - target: Wie schreibt man das?
          meaning: How do you spell that?
          answers:
            - target: Ich schreibe es Ihnen auf.
              english: I’ll write it down for you.
            - target: Ich zeige es Ihnen auf dem Handy.
              english: I’ll show you on my phone.
    ask-name:
      intent: ask_name
      target: Wie heißen Sie?
      english: What’s your name?
      responses:
        - target: Ich heiße Thomas.
          meaning: My name is Thomas.
        - target: Sagen Sie einfach Anna.
          meaning: Just call me Anna.
    say-pleased-to-meet:
      intent: say_pleased_to_meet
      target: Schön, Sie kennenzulernen.
      english: Nice to meet you.
      responses:
        - target: Ganz meinerseits.
          meaning: Likewise.
        - target: Freut mich auch.
          meaning: Nice to meet you too.
    ask-join:
      intent: ask_join
      target: Darf ich mich dazusetzen?
      english: May I join you? (at a table)
      responses:
        - target: Ja, gern!
          meaning: Yes, please do!
        - target: Tut mir leid, wir warten noch auf jemanden.
          meaning: Sorry, we’re still waiting for someone.
    state-meeting-appointment:
      intent: state_meeting_appointment
      target: Ich habe einen Termin mit dieser Person.
      english: I have an appointment with this person.
      responses:
        - target: Wie ist Ihr Name, bitte?
          meaning: What’s your name, please?
          answers:
            - target: Mein Name ist {name}.
              english: My name is {name}.
              slots: {name: surname}
            - target: Ich schreibe es Ihnen auf.
              english: I’ll write it down for you.
        - target: Nehmen Sie Platz, ich sage Bescheid.
          meaning: Take a seat; I’ll let them know.
  About you:
    state-origin:
      intent: state_origin
      target: Ich komme {country}.
      english: I’m {country}.
      slots: {country: from_country}
      responses:
        - target: Da wollte ich schon immer mal hin.
          meaning: I’ve always wanted to go there.
        - target: Und wie gefällt es Ihnen hier?
          meaning: And how do you like it here?
          answers:
            - target: Sehr gut!
              english: Very much!
            - target: Ich bin gerade erst angekommen.
              english: I’ve only just arrived.
    ask-origin:
      intent: ask_origin
      target: Woher kommen Sie?
      english: Where are you from?
      responses:
        - target: Ich bin hier geboren.
          meaning: I was born here.
        - target: Aus einem Dorf in der Nähe.
          meaning: From a village nearby.
    state-age:
      intent: state_age
      target: Ich bin {age} Jahre alt.
      english: I’m {age} years old.
      slots: {age: age}
      responses:
        - target: Das hätte ich nicht gedacht.
          meaning: I wouldn’t have thought so.
        - target: Dann sind wir fast gleich alt.
          meaning: Then we’re almost the same age.
    state-first-visit:
      intent: state_first_visit
      target: Ich bin zum ersten Mal hier.
      english: It’s my first time here.
      responses:
        - target: Dann herzlich willkommen!
          meaning: Welcome, then!
        - target: Wie lange bleiben Sie?
          meaning: How long are you staying?
          answers:
            - target: '{duration}.'
              english: '{duration}.'
              slots: {duration: duration}
            - target: Das weiß ich noch nicht.
              english: I don’t know yet.
    introduce-partner:
      intent: introduce_partner
      target: Das ist meine Partnerin.
      english: This is my partner (a woman).
      responses:
        - target: Sehr angenehm.
          meaning: Pleased to meet you.
        - target: Schön, dass Sie beide da sind.
          meaning: It’s nice to have you both here.
    introduce-male-partner:
      target: Das ist mein Partner.
      english: This is my partner (a man).
      responses:
        - target: Freut mich sehr.
          meaning: Very pleased to meet you.
        - target: Willkommen, Sie beide!
          meaning: Welcome, both of you!
    state-with-family:
      intent: state_with_family
      target: Ich bin mit meiner Familie hier.
      english: I’m here with my family.
      responses:
        - target: Haben Sie Kinder?
          meaning: Do you have children?
          answers:
            - target: Ja, {children}.
              english: Yes, {children}.
              slots: {children: child_count}
            - target: Nein.
              english: No.
        - target: Wie schön!
          meaning: How lovely!
    ask-occupation:
      intent: ask_occupation
      target: Was machen Sie beruflich?
      english: What do you do for a living?
      responses:
        - target: Ich arbeite im Krankenhaus.
          meaning: I work at the hospital.
        - target: Ich bin schon im Ruhestand.
          meaning: I’m retired now.
    praise-place:
      intent: praise_place
      target: Mir gefällt es hier sehr gut.
      english: I really like it here.
      responses:
        - target: Das hört man gern.
          meaning: That’s nice to hear.
        - target: Dann müssen Sie wiederkommen.
          meaning: Then you must come back.
    remark-weather:
      intent: remark_weather
      target: Was für ein schönes Wetter!
      english: What lovely weather!
      responses:
        - target: Ja, Sie haben Glück.
          meaning: Yes, you’re lucky.
        - target: Morgen soll es leider regnen.
          meaning: It’s meant to rain tomorrow, sadly.
  Plans and goodbyes:
    come-along:
      speakerRole: staff
      target: Haben Sie Lust mitzukommen?
      english: Would you like to come along?
      responses:
        - target: Ja, gern!
          meaning: Yes, I’d like that!
        - target: Danke, ich habe schon etwas vor.
          meaning: Thanks, I already have plans.
    accept-invitation:
      intent: accept_invitation
      target: Sehr gern!
      english: I’d love to!
      responses:
        - target: Wunderbar, ich freue mich.
          meaning: Wonderful, I’m looking forward to it.
        - target: Dann bis später!
          meaning: See you later, then!
    decline-interest:
      intent: decline_interest
      target: Danke, ich habe kein Interesse.
      english: I’m not interested, thank you.
      responses:
        - target: Kein Problem.
          meaning: No problem.
        - target: Schade, trotzdem einen schönen Tag.
          meaning: A pity; have a nice day anyway.
    suggest-meeting:
      intent: suggest_meeting
      target: Wollen wir uns {day} um {time} treffen?
      english: Shall we meet {day} at {time}?
      slots: {day: on_day, time: clock=19:00}
      responses:
        - target: Ja, das passt. Wo?
          meaning: Yes, that suits me. Where?
          answers:
            - target: Genau hier.
              english: Right here.
            - target: Am Bahnhof.
              english: At the station.
        - target: Da kann ich leider nicht.
          meaning: I can’t make it then, sorry.
    ask-keep-in-touch:
      intent: ask_keep_in_touch
      target: Wollen wir in Kontakt bleiben?
      english: Shall we keep in touch?
      responses:
        - target: Gern, hier ist meine Nummer.
          meaning: Gladly; here’s my number.
        - target: Schreiben Sie mir doch eine Mail.
          meaning: Do send me an email.
    say-happy-birthday:
      intent: say_happy_birthday
      target: Alles Gute zum Geburtstag!
      english: Happy birthday!
      responses:
        - target: Danke, wie lieb!
          meaning: Thank you, how kind!
        - target: Danke, feiern Sie doch mit!
          meaning: Thanks; do join the celebration!
    wish-good-day:
      intent: wish_good_day
      target: Einen schönen Tag noch!
      english: Have a nice day!
      responses:
        - target: Danke, gleichfalls!
          meaning: Thanks, you too!
        - target: Ihnen auch!
          meaning: And you!
    offer-to-pay:
      intent: offer_to_pay
      target: Das geht auf mich.
      english: It’s on me.
      responses:
        - target: Danke, das ist sehr nett!
          meaning: Thanks, that’s very kind!
        - target: Gut, aber das nächste Mal zahle ich.
          meaning: All right, but I’m paying next time.
    ask-reschedule:
      intent: ask_reschedule
      target: Könnten wir uns zu einer anderen Zeit treffen?
      english: Could we meet at another time?
      responses:
        - target: Klar, wann passt es Ihnen?
          meaning: Sure, when suits you?
          answers:
            - target: Um {time}.
              english: At {time}.
              slots: {time: clock}
            - target: Ich schreibe es Ihnen auf.
              english: I’ll write it down for you.
        - target: Sonst habe ich leider keine Zeit.
          meaning: I’m afraid I’m not free at any other time.
