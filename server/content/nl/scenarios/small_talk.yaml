note: >-
  Shake hands and give your first name. People move quickly from “u” to “je”, and will say “zeg maar je” when they want you to. The weather
  is always a safe subject, and an agreed time means that time.
countryNotes:
  - countryCodes: [NL]
    text: >-
      Frank questions and opinions are meant as interest. Holland is only two of the twelve provinces, so say “Nederland”.
  - countryCodes: [BE]
    text: >-
      The Flemish speak Dutch but are not Dutch. In Flanders, start in Dutch or English rather than French.
sections:
  Meeting:
    ask-how-are-you:
      intent: ask_how_are_you
      target: Hoe gaat het?
      english: How are you?
      responses:
        - target: Goed, dank u.
          meaning: Fine, thank you.
        - target: Prima, en met u?
          meaning: Great, and you?
          answers:
            - target: Ook goed.
              english: I’m fine too.
            - target: Een beetje moe.
              english: A bit tired.
    say-fine-thanks:
      intent: say_fine_thanks
      target: Goed, dank u. En met u?
      english: Fine, thanks. And you?
      responses:
        - target: Ook goed.
          meaning: I’m fine too.
        - target: Ik mag niet klagen.
          meaning: Can’t complain.
    introduce-self:
      intent: introduce_self
      target: Ik heet {name}.
      english: My name is {name}.
      slots: {name: first_name}
      responses:
        - target: Aangenaam.
          meaning: Pleased to meet you.
        - target: Hoe schrijf je dat?
          meaning: How do you spell that?
          answers:
            - target: Ik schrijf het op.
              english: I’ll write it down.
            - target: Ik laat het u zien.
              english: I’ll show you.
    ask-name:
      intent: ask_name
      target: Hoe heet u?
      english: What’s your name?
      responses:
        - target: Ik heet Anne.
          meaning: My name is Anne.
        - target: Thomas, en zeg maar je.
          meaning: Thomas, and there’s no need to be formal.
    say-pleased-to-meet:
      intent: say_pleased_to_meet
      target: Leuk u te ontmoeten.
      english: Nice to meet you.
      responses:
        - target: Insgelijks.
          meaning: Likewise.
        - target: Dat vind ik ook.
          meaning: Nice to meet you too.
    state-origin:
      intent: state_origin
      target: Ik kom uit {country}.
      english: I’m from {country}.
      slots: {country: country}
      responses:
        - target: Daar ben ik weleens geweest.
          meaning: I’ve been there.
        - target: Daar wil ik graag eens heen.
          meaning: I’d love to go there one day.
    ask-origin:
      intent: ask_origin
      target: Waar komt u zelf vandaan?
      english: And where are you from?
      responses:
        - target: Ik ben hier geboren.
          meaning: I was born here.
        - target: Uit een dorp in de buurt.
          meaning: From a village nearby.
    introduce-partner:
      intent: introduce_partner
      target: Dit is mijn partner.
      english: This is my partner.
      responses:
        - target: Aangenaam kennis te maken.
          meaning: Pleased to meet you.
        - target: Welkom, allebei.
          meaning: Welcome, both of you.
    ask-join:
      intent: ask_join
      target: Mag ik erbij komen?
      english: May I join you?
      responses:
        - target: Natuurlijk, gezellig!
          meaning: Of course, please do!
        - target: Sorry, we wachten op iemand.
          meaning: Sorry, we’re waiting for someone.
    state-meeting-appointment:
      intent: state_meeting_appointment
      target: Ik heb een afspraak met deze persoon.
      english: I have an appointment with this person.
      responses:
        - target: Wat is uw naam?
          meaning: What’s your name?
          answers:
            - target: Mijn naam is {name}.
              english: My name is {name}.
              slots: {name: surname}
            - target: Ik schrijf het op.
              english: I’ll write it down.
        - target: Ik laat weten dat u er bent.
          meaning: I’ll let them know you’re here.
  About you:
    how-long-staying:
      speakerRole: staff
      target: Hoe lang blijft u hier?
      english: How long are you staying here?
      responses:
        - target: '{duration}.'
          meaning: '{duration}.'
          slots: {duration: duration=two_days}
        - target: Ik woon hier.
          meaning: I live here.
    what-work:
      speakerRole: staff
      target: Wat doet u in het dagelijks leven?
      english: What do you do?
      responses:
        - target: Ik studeer.
          meaning: I’m a student.
        - target: Ik ben met pensioen.
          meaning: I’m retired.
        - target: Ik werk op kantoor.
          meaning: I work in an office.
    state-age:
      intent: state_age
      target: Ik ben {age} jaar.
      english: I’m {age}.
      slots: {age: age}
      responses:
        - target: Dat had ik niet gedacht.
          meaning: I’d never have guessed.
        - target: Een mooie leeftijd.
          meaning: That’s a good age.
    state-first-visit:
      intent: state_first_visit
      target: Ik ben hier voor het eerst.
      english: It’s my first time here.
      responses:
        - target: En, bevalt het?
          meaning: And do you like it?
          answers:
            - target: Ja, heel erg.
              english: Yes, very much.
            - target: Ik ben er nog maar net.
              english: I’ve only just arrived.
        - target: Welkom!
          meaning: Welcome!
    state-with-family:
      intent: state_with_family
      target: Ik ben hier met mijn gezin.
      english: I’m here with my family.
      responses:
        - target: Wat gezellig.
          meaning: How nice.
        - target: Hoeveel kinderen heeft u?
          meaning: How many children do you have?
          answers:
            - target: '{children}.'
              english: '{children}.'
              slots: {children: child_count}
            - target: Ik heb geen kinderen.
              english: I have no children.
    ask-occupation:
      intent: ask_occupation
      target: Wat voor werk doet u?
      english: What do you do for a living?
      responses:
        - target: Ik werk in de zorg.
          meaning: I work in healthcare.
        - target: Ik geef les.
          meaning: I teach.
    why-dutch:
      speakerRole: staff
      target: Waarom leert u Nederlands?
      english: Why are you learning Dutch?
      responses:
        - target: Voor deze reis.
          meaning: For this trip.
        - target: Ik heb hier familie.
          meaning: I have family here.
    praise-place:
      intent: praise_place
      target: Ik vind het hier geweldig.
      english: I love it here.
      responses:
        - target: Wat leuk om te horen.
          meaning: That’s nice to hear.
        - target: Het is hier ook goed wonen.
          meaning: It’s a good place to live, too.
    remark-weather:
      intent: remark_weather
      target: Wat een heerlijk weer!
      english: What lovely weather!
      responses:
        - target: Ja, geniet ervan.
          meaning: Yes, make the most of it.
        - target: Morgen regent het weer.
          meaning: It’ll be raining again tomorrow.
  Making plans:
    accept-invitation:
      intent: accept_invitation
      target: Heel graag!
      english: I’d love to!
      responses:
        - target: Gezellig!
          meaning: Lovely!
        - target: Dat is dan afgesproken.
          meaning: That’s settled, then.
    decline-interest:
      intent: decline_interest
      target: Ik heb geen interesse, dank u.
      english: I’m not interested, thank you.
      responses:
        - target: Geen probleem.
          meaning: No problem.
        - target: Jammer, fijne dag nog.
          meaning: That’s a shame, have a nice day.
    suggest-meeting:
      intent: suggest_meeting
      target: Zullen we {day} om {time} afspreken?
      english: Shall we meet {day} at {time}?
      slots: {day: on_day=tomorrow, time: time=19:00}
      responses:
        - target: Goed, waar?
          meaning: All right, where?
          answers:
            - target: Bij {place}.
              english: At {place}.
              slots: {place: place}
            - target: Hier.
              english: Here.
        - target: Dan kan ik helaas niet.
          meaning: I can’t make it then, I’m afraid.
    ask-keep-in-touch:
      intent: ask_keep_in_touch
      target: Zullen we contact houden?
      english: Shall we keep in touch?
      responses:
        - target: Leuk, hier is mijn nummer.
          meaning: Great, here’s my number.
        - target: Ik geef mijn nummer liever niet.
          meaning: I’d rather not give out my number.
    say-happy-birthday:
      intent: say_happy_birthday
      target: Gefeliciteerd met uw verjaardag!
      english: Happy birthday!
      responses:
        - target: Dank u wel!
          meaning: Thank you!
        - target: Wilt u een stukje taart?
          meaning: Would you like a piece of cake?
          answers:
            - target: Ja, graag.
              english: Yes, please.
            - target: Nee, dank u.
              english: No, thank you.
    wish-good-day:
      intent: wish_good_day
      target: Fijne dag!
      english: Have a nice day!
      responses:
        - target: U ook!
          meaning: You too!
        - target: Nog een fijne vakantie!
          meaning: Enjoy the rest of your holiday!
    ask-reschedule:
      intent: ask_reschedule
      target: Kunnen we op een ander moment afspreken?
      english: Could we meet at another time?
      responses:
        - target: Ja, wanneer komt het u uit?
          meaning: Yes, when would suit you?
          answers:
            - target: '{day}.'
              english: '{day}.'
              slots: {day: on_day=tomorrow}
            - target: Om {time}.
              english: At {time}.
              slots: {time: time}
        - target: Dat wordt lastig.
          meaning: That will be difficult.
    offer-to-pay:
      intent: offer_to_pay
      target: Ik trakteer.
      english: It’s on me.
      responses:
        - target: Wat aardig, bedankt.
          meaning: That’s kind, thanks.
        - target: Nee, we delen de rekening.
          meaning: No, let’s split the bill.
