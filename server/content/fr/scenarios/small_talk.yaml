note: >-
  Use “vous” until the other person suggests “tu”. Shake hands when you first meet, and let them lead on cheek kisses. Food, the region and
  your trip are safe subjects, while money and religion are private.
sections:
  Meeting:
    ask-how-are-you:
      intent: ask_how_are_you
      target: Vous allez bien ?
      pronunciation: voo zah-lay byan
      english: How are you?
      responses:
        - target: Très bien, merci.
          pronunciation: treh byan, mehr-see
          meaning: Very well, thank you.
        - target: Ça va, et vous ?
          pronunciation: sah vah, ay voo
          meaning: Fine, and you?
          answers:
            - target: Très bien, merci.
              pronunciation: treh byan, mehr-see
              english: Very well, thank you.
            - target: Un peu fatigué.
              pronunciation: an puh fah-tee-gay
              feminineForm:
                target: Un peu fatiguée.
                pronunciation: an puh fah-tee-gay
              english: A bit tired.
    say-fine-thanks:
      intent: say_fine_thanks
      target: Bien, merci. Et vous ?
      pronunciation: byan, mehr-see, ay voo
      english: Fine, thanks. And you?
      responses:
        - target: Très bien aussi.
          pronunciation: treh byan oh-see
          meaning: I’m very well too.
        - target: On fait aller.
          pronunciation: ohn feh ah-lay
          meaning: Can’t complain.
    introduce-self:
      intent: introduce_self
      target: Je m’appelle {name}.
      pronunciation: zhuh mah-pehl {name}
      english: My name is {name}.
      slots: {name: first_name}
      responses:
        - target: Moi, c’est Claire.
          pronunciation: mwah, seh klehr
          meaning: I’m Claire.
        - target: Ça s’écrit comment ?
          pronunciation: sah say-kree koh-mahn
          meaning: How do you spell that?
          answers:
            - target: Je vous l’écris.
              pronunciation: zhuh voo lay-kree
              english: I’ll write it down for you.
            - target: Comme ça se prononce.
              pronunciation: kom sah suh proh-nohns
              english: Just as it sounds.
    say-pleased-to-meet:
      intent: say_pleased_to_meet
      target: Enchanté.
      pronunciation: ahn-shahn-tay
      feminineForm:
        target: Enchantée.
        pronunciation: ahn-shahn-tay
      english: Nice to meet you.
      responses:
        - target: De même.
          pronunciation: duh mehm
          meaning: Likewise.
        - target: Bienvenue chez nous !
          pronunciation: byan-vuh-new shay noo
          meaning: Welcome!
    use-tu:
      speakerRole: staff
      target: On peut se tutoyer ?
      pronunciation: ohn puh suh tew-twah-yay
      english: Shall we say “tu” to each other?
      responses:
        - target: Oui, avec plaisir.
          pronunciation: wee, ah-vehk pleh-zeer
          meaning: Yes, gladly.
        - target: Je ne connais que les phrases avec « vous » !
          pronunciation: zhuh nuh koh-neh kuh lay frahz ah-vehk voo
          meaning: I only know phrases with “vous”!
    introduce-partner:
      intent: introduce_partner
      target: Je vous présente mon compagnon.
      pronunciation: zhuh voo pray-zahnt mohn kohn-pah-nyohn
      english: This is my male partner.
      responses:
        - target: Ravi de vous connaître.
          pronunciation: rah-vee duh voo koh-nehtr
          meaning: Pleased to meet you.
        - target: Bienvenue à tous les deux.
          pronunciation: byan-vuh-new ah too lay duh
          meaning: Welcome to you both.
    introduce-female-partner:
      target: Je vous présente ma compagne.
      pronunciation: zhuh voo pray-zahnt mah kohn-pahny
      english: This is my female partner.
      responses:
        - target: Ravie de vous rencontrer.
          pronunciation: rah-vee duh voo rahn-kohn-tray
          meaning: Pleased to meet you.
        - target: Soyez les bienvenus.
          pronunciation: swah-yay lay byan-vuh-new
          meaning: You’re very welcome here.
    state-meeting-appointment:
      intent: state_meeting_appointment
      target: J’ai rendez-vous avec cette personne.
      pronunciation: zhay rahn-day voo ah-vehk seht pehr-son
      english: I have an appointment with this person.
      responses:
        - target: Quel est votre nom, s’il vous plaît ?
          pronunciation: kehl eh votr nohn, seel voo pleh
          meaning: What’s your name, please?
          answers:
            - target: Je m’appelle {name}.
              pronunciation: zhuh mah-pehl {name}
              english: My name is {name}.
              slots: {name: surname}
            - target: Il est sur ma carte, tenez.
              pronunciation: eel eh sewr mah kahrt, tuh-nay
              english: It’s on my card. Here you are.
        - target: Je la préviens, asseyez-vous.
          pronunciation: zhuh lah pray-vyan, ah-say-yay voo
          meaning: I’ll let them know. Have a seat.
    ask-join:
      intent: ask_join
      target: Je peux me joindre à vous ?
      pronunciation: zhuh puh muh zhwandr ah voo
      english: May I join you?
      responses:
        - target: Avec plaisir !
          pronunciation: ah-vehk pleh-zeer
          meaning: With pleasure!
        - target: On allait partir, justement.
          pronunciation: ohn nah-leh pahr-teer, zhews-tuh-mahn
          meaning: We were just leaving, actually.
  About you:
    state-origin:
      intent: state_origin
      target: Je viens {country}.
      pronunciation: zhuh vyan {country}
      english: I’m {country}.
      slots: {country: from_country}
      responses:
        - target: J’aimerais beaucoup y aller.
          pronunciation: zhehm-reh boh-koo yah-lay
          meaning: I’d love to go there.
        - target: De quelle ville ?
          pronunciation: duh kehl veel
          meaning: Which town are you from?
          answers:
            - target: Je vous montre sur la carte.
              pronunciation: zhuh voo mohntr sewr lah kahrt
              english: I’ll show you on the map.
            - target: D’un petit village.
              pronunciation: dan puh-tee vee-lahzh
              english: From a small village.
    ask-origin:
      intent: ask_origin
      target: Vous venez d’où ?
      pronunciation: voo vuh-nay doo
      english: Where are you from?
      responses:
        - target: Je suis d’ici.
          pronunciation: zhuh swee dee-see
          meaning: I’m from here.
        - target: De Bretagne, à l’origine.
          pronunciation: duh bruh-tahny, ah loh-ree-zheen
          meaning: From Brittany, originally.
    state-age:
      intent: state_age
      target: J’ai {age}.
      pronunciation: zhay {age}
      english: I’m {age} years old.
      slots: {age: age}
      responses:
        - target: Vous ne les faites pas !
          pronunciation: voo nuh lay feht pah
          meaning: You don’t look it!
        - target: Comme moi !
          pronunciation: kom mwah
          meaning: Same as me!
    ask-occupation:
      intent: ask_occupation
      target: Qu’est-ce que vous faites dans la vie ?
      pronunciation: kehs kuh voo feht dahn lah vee
      english: What do you do for a living?
      responses:
        - target: Je suis prof, et vous ?
          pronunciation: zhuh swee prof, ay voo
          meaning: I’m a teacher. What about you?
          answers:
            - target: Je travaille dans un bureau.
              pronunciation: zhuh trah-vahy dahn zan bew-roh
              english: I work in an office.
            - target: Je fais des études.
              pronunciation: zhuh feh day zay-tewd
              english: I’m a student.
            - target: Je suis à la retraite.
              pronunciation: zhuh swee zah lah ruh-treht
              english: I’m retired.
        - target: Je suis à la retraite.
          pronunciation: zhuh swee zah lah ruh-treht
          meaning: I’m retired.
    have-children:
      speakerRole: staff
      target: Vous avez des enfants ?
      pronunciation: voo zah-vay day zahn-fahn
      english: Do you have children?
      responses:
        - target: Oui, {children}.
          pronunciation: wee, {children}
          meaning: Yes, {children}.
          slots: {children: children}
        - target: Non, je n’en ai pas.
          pronunciation: nohn, zhuh nahn nay pah
          meaning: No, I don’t.
    state-with-family:
      intent: state_with_family
      target: Je suis ici en famille.
      pronunciation: zhuh swee zee-see ahn fah-meey
      english: I’m here with my family.
      responses:
        - target: Profitez-en bien !
          pronunciation: proh-fee-tay zahn byan
          meaning: Make the most of it!
        - target: Vous restez combien de temps ?
          pronunciation: voo rehs-tay kohn-byan duh tahn
          meaning: How long are you staying?
          answers:
            - target: '{duration}.'
              pronunciation: '{duration}'
              english: '{duration}.'
              slots: {duration: duration=one_week}
            - target: On repart demain.
              pronunciation: ohn ruh-pahr duh-man
              english: We leave tomorrow.
  The trip:
    enjoying-it:
      speakerRole: staff
      target: Vous vous plaisez ici ?
      pronunciation: voo voo pleh-zay ee-see
      english: Are you enjoying it here?
      responses:
        - target: Oui, beaucoup.
          pronunciation: wee, boh-koo
          meaning: Yes, very much.
        - target: Je viens d’arriver.
          pronunciation: zhuh vyan dah-ree-vay
          meaning: I’ve only just arrived.
    state-first-visit:
      intent: state_first_visit
      target: C’est la première fois que je viens ici.
      pronunciation: seh lah pruh-myehr fwah kuh zhuh vyan ee-see
      english: It’s my first time here.
      responses:
        - target: Vous allez adorer.
          pronunciation: voo zah-lay ah-doh-ray
          meaning: You’re going to love it.
        - target: Il faudra revenir !
          pronunciation: eel foh-drah ruh-vuh-neer
          meaning: You’ll have to come back!
    praise-place:
      intent: praise_place
      target: J’adore cet endroit.
      pronunciation: zhah-dor seht ahn-drwah
      english: I love it here.
      responses:
        - target: Ça fait plaisir à entendre.
          pronunciation: sah feh pleh-zeer ah ahn-tahndr
          meaning: That’s nice to hear.
        - target: C’est encore mieux au printemps.
          pronunciation: seh tahn-kor myuh oh pran-tahn
          meaning: It’s even better in spring.
    remark-weather:
      intent: remark_weather
      target: Quel beau temps !
      pronunciation: kehl boh tahn
      english: What lovely weather!
      responses:
        - target: Pourvu que ça dure !
          pronunciation: poor-vew kuh sah dewr
          meaning: Let’s hope it lasts!
        - target: Vous avez de la chance.
          pronunciation: voo zah-vay duh lah shahns
          meaning: You’re lucky.
  Plans and wishes:
    offer-drink:
      speakerRole: staff
      target: Je vous offre un verre ?
      pronunciation: zhuh voo zofr an vehr
      english: Can I buy you a drink?
      responses:
        - target: Volontiers, merci.
          pronunciation: voh-lohn-tyay, mehr-see
          meaning: I’d love one, thanks.
        - target: Non merci, je dois y aller.
          pronunciation: nohn mehr-see, zhuh dwah yah-lay
          meaning: No thanks, I have to go.
    accept-invitation:
      intent: accept_invitation
      target: Avec grand plaisir !
      pronunciation: ah-vehk grahn pleh-zeer
      english: I’d love to!
      responses:
        - target: Super, allons-y.
          pronunciation: sew-pehr, ah-lohn zee
          meaning: Great, let’s go.
        - target: Je vous envoie l’adresse.
          pronunciation: zhuh voo zahn-vwah lah-drehs
          meaning: I’ll send you the address.
    decline-interest:
      intent: decline_interest
      target: Ça ne m’intéresse pas, merci.
      pronunciation: sah nuh man-tay-rehs pah, mehr-see
      english: I’m not interested, thank you.
      responses:
        - target: D’accord, pas de souci.
          pronunciation: dah-kor, pah duh soo-see
          meaning: All right, no problem.
        - target: Pardon de vous avoir dérangé.
          pronunciation: pahr-dohn duh voo zah-vwahr day-rahn-zhay
          meaning: Sorry to have bothered you.
    suggest-meeting:
      intent: suggest_meeting
      target: On se retrouve {day} à {time} ?
      pronunciation: ohn suh ruh-troov {day} ah {time}
      english: Shall we meet {day} at {time}?
      slots: {day: day=tomorrow, time: time=19:00}
      responses:
        - target: Ça marche. Où ça ?
          pronunciation: sah mahrsh, oo sah
          meaning: Sure. Where?
          answers:
            - target: Ici même.
              pronunciation: ee-see mehm
              english: Right here.
            - target: '{place}.'
              pronunciation: '{place}'
              english: '{place}.'
              slots: {place: near_place}
        - target: Je ne peux pas, désolé.
          pronunciation: zhuh nuh puh pah, day-zoh-lay
          meaning: I can’t, sorry.
    ask-keep-in-touch:
      intent: ask_keep_in_touch
      target: On reste en contact ?
      pronunciation: ohn rehst ahn kohn-tahkt
      english: Shall we keep in touch?
      responses:
        - target: Oui, voici mon numéro.
          pronunciation: wee, vwah-see mohn new-may-roh
          meaning: Yes, here’s my number.
        - target: Donnez-moi votre adresse mail.
          pronunciation: doh-nay mwah votr ah-drehs mehl
          meaning: Give me your email address.
    say-happy-birthday:
      intent: say_happy_birthday
      target: Joyeux anniversaire !
      pronunciation: zhwah-yuh zah-nee-vehr-sehr
      english: Happy birthday!
      responses:
        - target: Merci, c’est gentil !
          pronunciation: mehr-see, seh zhahn-tee
          meaning: Thanks, that’s kind!
        - target: Prenez une part de gâteau !
          pronunciation: pruh-nay ewn pahr duh gah-toh
          meaning: Have a slice of cake!
    wish-good-day:
      intent: wish_good_day
      target: Bonne journée !
      pronunciation: bon zhoor-nay
      english: Have a nice day!
      responses:
        - target: Merci, vous aussi.
          pronunciation: mehr-see, voo zoh-see
          meaning: Thanks, you too.
        - target: Bonne fin de séjour !
          pronunciation: bon fan duh say-zhoor
          meaning: Enjoy the rest of your stay!
    offer-to-pay:
      intent: offer_to_pay
      target: C’est moi qui invite.
      pronunciation: seh mwah kee an-veet
      english: It’s on me.
      responses:
        - target: Merci, c’est très gentil !
          pronunciation: mehr-see, seh treh zhahn-tee
          meaning: Thank you, that’s very kind!
        - target: Pas question, on partage.
          pronunciation: pah kehs-tyohn, ohn pahr-tahzh
          meaning: No way, we’ll split it.
    ask-reschedule:
      intent: ask_reschedule
      target: On pourrait se voir à un autre moment ?
      pronunciation: ohn poo-reh suh vwahr ah an nohtr moh-mahn
      english: Could we meet at another time?
      responses:
        - target: Oui, quel jour vous arrange ?
          pronunciation: wee, kehl zhoor voo zah-rahnzh
          meaning: Yes, which day suits you?
          answers:
            - target: '{day}, si possible.'
              pronunciation: '{day}, see poh-seebl'
              english: '{day}, if possible.'
              slots: {day: for_day=tomorrow}
            - target: Peu importe.
              pronunciation: puh an-port
              english: I don’t mind.
        - target: Ça va être difficile.
          pronunciation: sah vah ehtr dee-fee-seel
          meaning: That’s going to be difficult.
