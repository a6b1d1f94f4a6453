note: >-
  Begin every exchange with “Bonjour”, or “Bonsoir” from early evening, because skipping it sounds rude. Use “vous” with any adult you do
  not know. A few words of French before you ask for English change how you are received.
countryNotes:
  - countryCodes: [BE]
    text: >-
      In Belgium people also say “s’il vous plaît” as they hand you something. French is the language of Wallonia and most of Brussels; in
      Flanders, start in English or Dutch.
sections:
  Greetings:
    hello:
      intent: say_hello
      target: Bonjour.
      pronunciation: bohn-zhoor
      english: Hello.
      responses:
        - target: Bonjour, je peux vous aider ?
          pronunciation: bohn-zhoor, zhuh puh voo zeh-day
          meaning: Hello, can I help you?
          answers:
            - target: Oui, j’ai une question.
              pronunciation: wee, zhay ewn kehs-tyohn
              english: Yes, I have a question.
            - target: Non, merci.
              pronunciation: nohn, mehr-see
              english: No, thank you.
        - target: Bonjour, j’arrive.
          pronunciation: bohn-zhoor, zhah-reev
          meaning: Hello, I’ll be right with you.
    good-evening:
      intent: say_good_evening
      target: Bonsoir.
      pronunciation: bohn-swahr
      english: Good evening.
      responses:
        - target: Bonsoir, bienvenue.
          pronunciation: bohn-swahr, byan-vuh-new
          meaning: Good evening, welcome.
        - target: Bonsoir, entrez.
          pronunciation: bohn-swahr, ahn-tray
          meaning: Good evening, come in.
    how-are-you:
      target: Comment allez-vous ?
      pronunciation: koh-mahn tah-lay voo
      english: How are you?
      responses:
        - target: Très bien, et vous ?
          pronunciation: treh byan, ay voo
          meaning: Very well, and you?
          answers:
            - target: Très bien, merci.
              pronunciation: treh byan, mehr-see
              english: Very well, thank you.
            - target: Ça peut aller.
              pronunciation: sah puh ah-lay
              english: Not too bad.
        - target: Ça va, merci.
          pronunciation: sah vah, mehr-see
          meaning: Fine, thanks.
    name:
      intent: ask_name
      target: Comment vous appelez-vous ?
      pronunciation: koh-mahn voo zah-play voo
      english: What’s your name?
      responses:
        - target: Camille, et vous ?
          pronunciation: kah-meey, ay voo
          meaning: Camille, and you?
          answers:
            - target: Je m’appelle {name}.
              pronunciation: zhuh mah-pehl {name}
              english: My name is {name}.
              slots: {name: first_name}
            - target: Je vous l’écris.
              pronunciation: zhuh voo lay-kree
              english: I’ll write it down for you.
        - target: Appelez-moi Paul.
          pronunciation: ah-play mwah pol
          meaning: Call me Paul.
    from:
      speakerRole: staff
      target: Vous êtes d’où ?
      pronunciation: voo zeht doo
      english: Where are you from?
      responses:
        - target: Je suis anglais.
          pronunciation: zhuh swee zahn-gleh
          feminineForm:
            target: Je suis anglaise.
            pronunciation: zhuh swee zahn-glehz
          meaning: I’m English.
        - target: Je viens {country}.
          pronunciation: zhuh vyan {country}
          meaning: I’m {country}.
          slots: {country: from_country=scotland}
        - target: Du pays de Galles.
          pronunciation: dew pay-ee duh gahl
          meaning: From Wales.
    goodbye:
      intent: say_goodbye
      target: Au revoir, bonne journée.
      pronunciation: oh ruh-vwahr, bon zhoor-nay
      english: Goodbye, have a good day.
      responses:
        - target: Merci, vous aussi.
          pronunciation: mehr-see, voo zoh-see
          meaning: Thanks, you too.
        - target: À bientôt !
          pronunciation: ah byan-toh
          meaning: See you soon!
    say-good-morning:
      intent: say_good_morning
      target: Bonjour !
      pronunciation: bohn-zhoor
      english: Good morning!
      responses:
        - target: Bonjour, bien dormi ?
          pronunciation: bohn-zhoor, byan dor-mee
          meaning: Good morning, did you sleep well?
          answers:
            - target: Très bien, merci.
              pronunciation: treh byan, mehr-see
              english: Very well, thank you.
            - target: Pas très bien.
              pronunciation: pah treh byan
              english: Not very well.
        - target: Bonjour, bienvenue !
          pronunciation: bohn-zhoor, byan-vuh-new
          meaning: Good morning, welcome!
    say-good-night:
      intent: say_good_night
      target: Bonne nuit !
      pronunciation: bon nwee
      english: Good night!
      responses:
        - target: Bonne nuit, à demain.
          pronunciation: bon nwee, ah duh-man
          meaning: Good night, see you tomorrow.
        - target: Dormez bien.
          pronunciation: dor-may byan
          meaning: Sleep well.
    say-hi:
      target: Salut !
      pronunciation: sah-lew
      english: Hi! or Bye! (to friends)
      responses:
        - target: Salut, ça va ?
          pronunciation: sah-lew, sah vah
          meaning: Hi, how’s it going?
          answers:
            - target: Ça va, et toi ?
              pronunciation: sah vah, ay twah
              english: Fine, and you?
            - target: Pas mal, merci.
              pronunciation: pah mahl, mehr-see
              english: Not bad, thanks.
        - target: Salut, à plus !
          pronunciation: sah-lew, ah plews
          meaning: Bye, see you!
    ask-how-is-it-going:
      target: Ça va ?
      pronunciation: sah vah
      english: How’s it going?
      responses:
        - target: Ça va, merci.
          pronunciation: sah vah, mehr-see
          meaning: Fine, thanks.
        - target: On fait aller.
          pronunciation: ohn feh ah-lay
          meaning: Can’t complain.
    say-see-you-soon:
      target: À bientôt !
      pronunciation: ah byan-toh
      english: See you soon!
      responses:
        - target: À la prochaine !
          pronunciation: ah lah proh-shehn
          meaning: Until next time!
        - target: Au revoir !
          pronunciation: oh ruh-vwahr
          meaning: Goodbye!
    say-see-you-tomorrow:
      target: À demain !
      pronunciation: ah duh-man
      english: See you tomorrow!
      responses:
        - target: À demain, bonne soirée !
          pronunciation: ah duh-man, bon swah-ray
          meaning: See you tomorrow, have a good evening!
        - target: Rentrez bien !
          pronunciation: rahn-tray byan
          meaning: Get home safely!
  Being polite:
    thanks:
      intent: say_thank_you
      target: Merci beaucoup.
      pronunciation: mehr-see boh-koo
      english: Thank you very much.
      responses:
        - target: Je vous en prie.
          pronunciation: zhuh voo zahn pree
          meaning: You’re welcome.
        - target: De rien.
          pronunciation: duh ryan
          meaning: Not at all.
    yes-please:
      intent: say_yes
      target: Oui, s’il vous plaît.
      pronunciation: wee, seel voo pleh
      english: Yes, please.
      responses:
        - target: Voilà.
          pronunciation: vwah-lah
          meaning: There you are.
        - target: Comme ça ?
          pronunciation: kom sah
          meaning: Like this?
          answers:
            - target: Oui, très bien.
              pronunciation: wee, treh byan
              english: Yes, that’s fine.
            - target: Non, pas tout à fait.
              pronunciation: nohn, pah too tah feh
              english: No, not quite.
    no-thanks:
      intent: say_no
      target: Non, merci.
      pronunciation: nohn, mehr-see
      english: No, thank you.
      responses:
        - target: Pas de souci.
          pronunciation: pah duh soo-see
          meaning: No problem.
        - target: Vous êtes sûr ?
          pronunciation: voo zeht sewr
          meaning: Are you sure?
          answers:
            - target: Oui, tout à fait, merci.
              pronunciation: wee, too tah feh, mehr-see
              english: Yes, quite sure, thanks.
            - target: Bon, d’accord.
              pronunciation: bohn, dah-kor
              english: Oh, all right then.
    excuse-me:
      intent: say_excuse_me
      target: Excusez-moi de vous déranger.
      pronunciation: ehks-kew-zay mwah duh voo day-rahn-zhay
      english: Sorry to bother you.
      responses:
        - target: Oui, dites-moi.
          pronunciation: wee, deet mwah
          meaning: Yes, what is it?
          answers:
            - target: J’ai une question.
              pronunciation: zhay ewn kehs-tyohn
              english: I have a question.
            - target: J’ai besoin d’aide.
              pronunciation: zhay buh-zwan dehd
              english: I need help.
        - target: Désolé, je n’ai pas le temps.
          pronunciation: day-zoh-lay, zhuh nay pah luh tahn
          meaning: Sorry, I haven’t got time.
    sorry:
      intent: say_sorry
      target: Je suis vraiment désolé.
      pronunciation: zhuh swee vreh-mahn day-zoh-lay
      feminineForm:
        target: Je suis vraiment désolée.
        pronunciation: zhuh swee vreh-mahn day-zoh-lay
      english: I’m really sorry.
      responses:
        - target: Ce n’est rien.
          pronunciation: suh neh ryan
          meaning: It’s nothing.
        - target: Il n’y a pas de mal.
          pronunciation: eel nyah pah duh mahl
          meaning: No harm done.
    say-please:
      intent: say_please
      target: S’il vous plaît.
      pronunciation: seel voo pleh
      english: Please.
      responses:
        - target: Oui, j’arrive.
          pronunciation: wee, zhah-reev
          meaning: Yes, I’m coming.
        - target: Un instant.
          pronunciation: an nan-stahn
          meaning: One moment.
    say-welcome:
      intent: say_welcome
      target: Je vous en prie.
      pronunciation: zhuh voo zahn pree
      english: You’re welcome.
      responses:
        - target: C’est très gentil.
          pronunciation: seh treh zhahn-tee
          meaning: That’s very kind.
        - target: Bonne journée !
          pronunciation: bon zhoor-nay
          meaning: Have a good day!
    say-ok:
      intent: say_ok
      target: C’est très bien comme ça.
      pronunciation: seh treh byan kom sah
      english: That’s fine.
      responses:
        - target: Parfait.
          pronunciation: pahr-feh
          meaning: Perfect.
        - target: Alors on fait comme ça.
          pronunciation: ah-lor ohn feh kom sah
          meaning: That’s settled, then.
    ask-get-past:
      intent: ask_get_past
      target: Pardon, je peux passer ?
      pronunciation: pahr-dohn, zhuh puh pah-say
      english: Excuse me, may I get past?
      responses:
        - target: Allez-y.
          pronunciation: ah-lay zee
          meaning: Go ahead.
        - target: Attendez, je me pousse.
          pronunciation: ah-tahn-day, zhuh muh poos
          meaning: Hang on, I’ll move over.
    ask-moment:
      intent: ask_moment
      target: Un instant, s’il vous plaît.
      pronunciation: an nan-stahn, seel voo pleh
      english: One moment, please.
      responses:
        - target: Prenez votre temps.
          pronunciation: pruh-nay votr tahn
          meaning: Take your time.
        - target: Je reviens tout à l’heure.
          pronunciation: zhuh ruh-vyan too tah luhr
          meaning: I’ll come back in a bit.
    say-agreed:
      target: D’accord.
      pronunciation: dah-kor
      english: All right.
      responses:
        - target: Parfait.
          pronunciation: pahr-feh
          meaning: Perfect.
        - target: Alors on fait comme ça.
          pronunciation: ah-lor ohn feh kom sah
          meaning: That’s what we’ll do, then.
    say-never-mind:
      target: Ce n’est pas grave.
      pronunciation: suh neh pah grahv
      english: It doesn’t matter.
      responses:
        - target: Merci, c’est gentil.
          pronunciation: mehr-see, seh zhahn-tee
          meaning: Thank you, that’s kind.
        - target: Encore pardon.
          pronunciation: ahn-kor pahr-dohn
          meaning: Sorry again.
  Understanding:
    english:
      intent: ask_speak_english
      target: Vous parlez anglais ?
      pronunciation: voo pahr-lay ahn-gleh
      english: Do you speak English?
      responses:
        - target: Un petit peu.
          pronunciation: an puh-tee puh
          meaning: A little bit.
        - target: Non, je vais chercher quelqu’un.
          pronunciation: nohn, zhuh veh shehr-shay kehl-kan
          meaning: No, I’ll get someone.
    little-french:
      intent: state_limited_language
      target: Je parle très peu français.
      pronunciation: zhuh pahrl treh puh frahn-seh
      english: I speak very little French.
      responses:
        - target: Vous vous débrouillez bien !
          pronunciation: voo voo day-broo-yay byan
          meaning: You’re doing well!
        - target: Prenez votre temps.
          pronunciation: pruh-nay votr tahn
          meaning: Take your time.
    not-understand:
      intent: say_not_understand
      target: Je ne comprends pas.
      pronunciation: zhuh nuh kohn-prahn pah
      english: I don’t understand.
      responses:
        - target: Je vais vous montrer.
          pronunciation: zhuh veh voo mohn-tray
          meaning: I’ll show you.
        - target: Attendez, je recommence.
          pronunciation: ah-tahn-day, zhuh ruh-koh-mahns
          meaning: Hang on, I’ll start again.
    slower:
      intent: ask_speak_slowly
      target: Plus lentement, s’il vous plaît.
      pronunciation: plew lahnt-mahn, seel voo pleh
      english: Slower, please.
      responses:
        - target: Pardon, je parle trop vite.
          pronunciation: pahr-dohn, zhuh pahrl troh veet
          meaning: Sorry, I talk too fast.
        - target: Comme ça, ça va ?
          pronunciation: kom sah, sah vah
          meaning: Is this all right?
          answers:
            - target: Oui, c’est mieux.
              pronunciation: wee, seh myuh
              english: Yes, that’s better.
            - target: Encore un peu plus lentement, s’il vous plaît.
              pronunciation: ahn-kor an puh plew lahnt-mahn, seel voo pleh
              english: A little slower still, please.
    repeat:
      intent: ask_repeat
      target: Vous pouvez répéter ?
      pronunciation: voo poo-vay ray-pay-tay
      english: Could you say that again?
      responses:
        - target: Oui, bien sûr.
          pronunciation: wee, byan sewr
          meaning: Yes, of course.
        - target: Depuis le début ?
          pronunciation: duh-pwee luh day-bew
          meaning: From the beginning?
          answers:
            - target: Oui, s’il vous plaît.
              pronunciation: wee, seel voo pleh
              english: Yes, please.
            - target: Juste la fin.
              pronunciation: zhewst lah fan
              english: Just the end.
    write:
      intent: ask_write_down
      target: Vous pouvez l’écrire, s’il vous plaît ?
      pronunciation: voo poo-vay lay-kreer, seel voo pleh
      english: Could you write it down, please?
      responses:
        - target: Vous avez un stylo ?
          pronunciation: voo zah-vay an stee-loh
          meaning: Do you have a pen?
          answers:
            - target: Oui, tenez.
              pronunciation: wee, tuh-nay
              english: Yes, here you are.
            - target: Non, tapez-le sur mon téléphone.
              pronunciation: nohn, tah-pay luh sewr mohn tay-lay-fon
              english: No, type it on my phone.
        - target: Je le tape sur votre téléphone.
          pronunciation: zhuh luh tahp sewr votr tay-lay-fon
          meaning: I’ll type it on your phone.
    meaning:
      intent: ask_meaning
      target: Qu’est-ce que ça veut dire ?
      pronunciation: kehs kuh sah vuh deer
      english: What does that mean?
      responses:
        - target: Ça veut dire que c’est fermé.
          pronunciation: sah vuh deer kuh seh fehr-may
          meaning: It means it’s closed.
        - target: Attendez, je cherche le mot.
          pronunciation: ah-tahn-day, zhuh shehrsh luh moh
          meaning: Hang on, I’m trying to think of the word.
    practise:
      target: Je préfère essayer en français.
      pronunciation: zhuh pray-fehr ay-say-yay ahn frahn-seh
      english: I’d rather try in French.
      responses:
        - target: Avec plaisir !
          pronunciation: ah-vehk pleh-zeer
          meaning: With pleasure!
        - target: D’accord, on y va doucement.
          pronunciation: dah-kor, ohn nee vah doos-mahn
          meaning: All right, we’ll take it slowly.
    understood:
      speakerRole: staff
      target: Vous avez compris ?
      pronunciation: voo zah-vay kohn-pree
      english: Did you understand?
      responses:
        - target: Oui, c’est clair.
          pronunciation: wee, seh klehr
          meaning: Yes, that’s clear.
        - target: Non, pas tout.
          pronunciation: nohn, pah too
          meaning: No, not all of it.
    say-not-know:
      intent: say_not_know
      target: Je ne sais pas.
      pronunciation: zhuh nuh seh pah
      english: I don’t know.
      responses:
        - target: Ce n’est pas grave.
          pronunciation: suh neh pah grahv
          meaning: Never mind.
        - target: On va se renseigner.
          pronunciation: ohn vah suh rahn-seh-nyay
          meaning: We’ll find out.
    ask-type-in-phone:
      intent: ask_type_in_phone
      target: Vous pouvez le taper sur mon téléphone ?
      pronunciation: voo poo-vay luh tah-pay sewr mohn tay-lay-fon
      english: Could you type it into my phone?
      responses:
        - target: Oui, donnez-le-moi.
          pronunciation: wee, doh-nay luh mwah
          meaning: Yes, pass it here.
        - target: Je préfère l’écrire sur un papier.
          pronunciation: zhuh pray-fehr lay-kreer sewr an pah-pyay
          meaning: I’d rather write it on paper.
    ask-speak-louder:
      intent: ask_speak_louder
      target: Vous pouvez parler plus fort, s’il vous plaît ?
      pronunciation: voo poo-vay pahr-lay plew for, seel voo pleh
      english: Could you speak louder, please?
      responses:
        - target: Vous m’entendez mieux, là ?
          pronunciation: voo mahn-tahn-day myuh, lah
          meaning: Can you hear me better now?
          answers:
            - target: Oui, merci.
              pronunciation: wee, mehr-see
              english: Yes, thank you.
            - target: Non, vous pouvez l’écrire ?
              pronunciation: nohn, voo poo-vay lay-kreer
              english: No, could you write it down?
        - target: Bien sûr, je répète.
          pronunciation: byan sewr, zhuh ray-peht
          meaning: Of course, I’ll say it again.
  Getting by:
    toilets:
      intent: ask_toilet
      target: Où sont les toilettes ?
      pronunciation: oo sohn lay twah-leht
      english: Where are the toilets?
      responses:
        - target: Au fond, à gauche.
          pronunciation: oh fohn, ah gohsh
          meaning: At the back, on the left.
        - target: C’est réservé aux clients.
          pronunciation: seh ray-zehr-vay oh klee-yahn
          meaning: They’re for customers only.
    help:
      intent: ask_help
      target: Vous pouvez m’aider ?
      pronunciation: voo poo-vay meh-day
      english: Can you help me?
      responses:
        - target: Qu’est-ce qu’il vous faut ?
          pronunciation: kehs keel voo foh
          meaning: What do you need?
          answers:
            - target: Je vous montre.
              pronunciation: zhuh voo mohntr
              english: I’ll show you.
            - target: Je cherche {address}.
              pronunciation: zhuh shehrsh {address}
              english: I’m looking for {address}.
              slots: {address: address}
        - target: Je ne suis pas d’ici.
          pronunciation: zhuh nuh swee pah dee-see
          meaning: I’m not from round here.
    lost:
      target: Je suis perdu.
      pronunciation: zhuh swee pehr-dew
      feminineForm:
        target: Je suis perdue.
        pronunciation: zhuh swee pehr-dew
      english: I’m lost.
      responses:
        - target: Vous allez où ?
          pronunciation: voo zah-lay oo
          meaning: Where are you going?
          answers:
            - target: Je vais {place}.
              pronunciation: zhuh veh {place}
              english: I’m going {place}.
              slots: {place: to_place}
            - target: Ici, sur le plan.
              pronunciation: ee-see, sewr luh plahn
              english: Here, on the map.
        - target: Regardez, on est ici.
          pronunciation: ruh-gahr-day, ohn neh tee-see
          meaning: Look, we’re here.
    way:
      target: C’est par où ?
      pronunciation: seh pahr oo
      english: Which way is it?
      responses:
        - target: Tout droit.
          pronunciation: too drwah
          meaning: Straight on.
        - target: La première à droite.
          pronunciation: lah pruh-myehr ah drwaht
          meaning: First on the right.
        - target: La deuxième à gauche.
          pronunciation: lah duh-zyehm ah gohsh
          meaning: Second on the left.
    far:
      target: C’est loin à pied ?
      pronunciation: seh lwan ah pyay
      english: Is it far on foot?
      responses:
        - target: Non, à deux pas.
          pronunciation: nohn, ah duh pah
          meaning: No, it’s very close.
        - target: Une bonne demi-heure.
          pronunciation: ewn bon duh-mee uhr
          meaning: A good half hour.
    map:
      target: Vous pouvez me montrer sur le plan ?
      pronunciation: voo poo-vay muh mohn-tray sewr luh plahn
      english: Can you show me on the map?
      responses:
        - target: C’est juste là.
          pronunciation: seh zhewst lah
          meaning: It’s just there.
        - target: Agrandissez un peu.
          pronunciation: ah-grahn-dee-say an puh
          meaning: Zoom in a bit.
    photo:
      target: Vous pouvez nous prendre en photo ?
      pronunciation: voo poo-vay noo prahndr ahn foh-toh
      english: Could you take our photo?
      responses:
        - target: Oui, rapprochez-vous.
          pronunciation: wee, rah-proh-shay voo
          meaning: Yes, move closer together.
        - target: J’appuie où ?
          pronunciation: zhah-pwee oo
          meaning: Where do I press?
          answers:
            - target: Ici, sur le rond.
              pronunciation: ee-see, sewr luh rohn
              english: Here, on the circle.
            - target: Sur le bouton du dessus.
              pronunciation: sewr luh boo-tohn dew duh-sew
              english: On the button on top.
    looking:
      target: Je regarde seulement, merci.
      pronunciation: zhuh ruh-gahrd suhl-mahn, mehr-see
      english: I’m just looking, thanks.
      responses:
        - target: N’hésitez pas à demander.
          pronunciation: nay-zee-tay pah ah duh-mahn-day
          meaning: Do ask if you need anything.
        - target: Je vous laisse regarder.
          pronunciation: zhuh voo lehs ruh-gahr-day
          meaning: I’ll leave you to browse.
    ask-water-drinkable:
      intent: ask_water_drinkable
      target: L’eau du robinet est potable ?
      pronunciation: loh dew roh-bee-neh eh poh-tahbl
      english: Is the tap water safe to drink?
      responses:
        - target: Oui, sans problème.
          pronunciation: wee, sahn proh-blehm
          meaning: Yes, no problem.
        - target: Pas à ce robinet.
          pronunciation: pah ah suh roh-bee-neh
          meaning: Not from this tap.
    ask-toilet-key:
      intent: ask_toilet_key
      target: Il faut une clé ou un code pour les toilettes ?
      pronunciation: eel foh ewn klay oo an kod poor lay twah-leht
      english: Do I need a key or a code for the toilet?
      responses:
        - target: Le code est sur votre ticket.
          pronunciation: luh kod eh sewr votr tee-keh
          meaning: The code is on your receipt.
        - target: Voici la clé.
          pronunciation: vwah-see lah klay
          meaning: Here’s the key.
        - target: Non, c’est ouvert.
          pronunciation: nohn, seh too-vehr
          meaning: No, it’s open.
    ask-item-available:
      intent: ask_item_available
      target: Est-ce que vous avez ça ?
      pronunciation: ehs kuh voo zah-vay sah
      english: Do you have this?
      responses:
        - target: Oui, suivez-moi.
          pronunciation: wee, swee-vay mwah
          meaning: Yes, follow me.
        - target: Non, on n’en a pas.
          pronunciation: nohn, ohn nahn nah pah
          meaning: No, we don’t have any.
    ask-booking-needed:
      intent: ask_booking_needed
      target: Il faut réserver ?
      pronunciation: eel foh ray-zehr-vay
      english: Do I need to book?
      responses:
        - target: Oui, c’est plus sûr.
          pronunciation: wee, seh plew sewr
          meaning: Yes, it’s safer.
        - target: Non, ce n’est pas la peine.
          pronunciation: nohn, suh neh pah lah pehn
          meaning: No, there’s no need.
  Paying:
    how-much:
      intent: ask_price
      target: C’est combien ?
      pronunciation: seh kohn-byan
      english: How much is it?
      responses:
        - countryCodes: [FR, BE, MC]
          target: Six euros.
          pronunciation: see zuh-roh
          meaning: Six euros.
        - target: C’est gratuit.
          pronunciation: seh grah-twee
          meaning: It’s free.
        - countryCodes: [CH]
          target: Six francs.
          pronunciation: see frahn
          meaning: Six francs.
    this:
      target: Je voudrais ça, s’il vous plaît.
      pronunciation: zhuh voo-dreh sah, seel voo pleh
      english: I’d like this, please.
      responses:
        - target: Un seul ?
          pronunciation: an suhl
          meaning: Just one?
          answers:
            - target: Oui, un seul.
              pronunciation: wee, an suhl
              english: Yes, just one.
            - target: '{count}, s’il vous plaît.'
              pronunciation: '{count}, seel voo pleh'
              english: '{count}, please.'
              slots: {count: count}
        - target: Il n’y en a plus.
          pronunciation: eel nyahn nah plew
          meaning: There’s none left.
    ask-pay-by-card:
      intent: ask_pay_by_card
      target: Je peux payer par carte ?
      pronunciation: zhuh puh pay-yay pahr kahrt
      english: Can I pay by card?
      responses:
        - target: Oui, allez-y.
          pronunciation: wee, ah-lay zee
          meaning: Yes, go ahead.
        - target: Non, en espèces seulement.
          pronunciation: nohn, ahn nehs-pehs suhl-mahn
          meaning: No, cash only.
    ask-pay-cash:
      intent: ask_pay_cash
      target: Je peux payer en espèces ?
      pronunciation: zhuh puh pay-yay ahn nehs-pehs
      english: Can I pay in cash?
      responses:
        - target: Oui, bien sûr.
          pronunciation: wee, byan sewr
          meaning: Yes, of course.
        - target: On ne prend que la carte.
          pronunciation: ohn nuh prahn kuh lah kahrt
          meaning: We only take cards.
    ask-receipt:
      intent: ask_receipt
      target: Un reçu, s’il vous plaît.
      pronunciation: an ruh-sew, seel voo pleh
      english: A receipt, please.
      responses:
        - target: Je vous l’imprime.
          pronunciation: zhuh voo lan-preem
          meaning: I’ll print it for you.
        - target: Il est dans le sac.
          pronunciation: eel eh dahn luh sahk
          meaning: It’s in the bag.
    ask-pay-later:
      intent: ask_pay_later
      target: Je n’ai pas d’argent sur moi. Je peux payer plus tard ?
      pronunciation: zhuh nay pah dahr-zhahn sewr mwah, zhuh puh pay-yay plew tahr
      english: I have no money on me. Can I pay later?
      responses:
        - target: Oui, laissez-moi vos coordonnées.
          pronunciation: wee, leh-say mwah voh koh-or-doh-nay
          meaning: Yes, leave me your contact details.
        - target: Non, il faut régler maintenant.
          pronunciation: nohn, eel foh ray-glay mant-nahn
          meaning: No, you have to pay now.
    ask-disabled-discount:
      intent: ask_disabled_discount
      target: Il y a un tarif réduit pour les personnes handicapées ?
      pronunciation: eel yah an tah-reef ray-dwee poor lay pehr-son ahn-dee-kah-pay
      english: Is there a discount for disabled people?
      responses:
        - target: Oui, vous avez un justificatif ?
          pronunciation: wee, voo zah-vay an zhews-tee-fee-kah-teef
          meaning: Yes, do you have proof?
          answers:
            - target: Oui, tenez.
              pronunciation: wee, tuh-nay
              english: Yes, here you are.
            - target: Non, pas sur moi.
              pronunciation: nohn, pah sewr mwah
              english: No, not on me.
        - target: Non, c’est le même tarif pour tous.
          pronunciation: nohn, seh luh mehm tah-reef poor toos
          meaning: No, it’s the same price for everyone.
    ask-pay-other-currency:
      intent: ask_pay_other_currency
      target: Je peux payer dans une autre devise ?
      pronunciation: zhuh puh pay-yay dahn zewn ohtr duh-veez
      english: Can I pay in another currency?
      responses:
        - target: Non, mais on prend la carte.
          pronunciation: nohn, meh zohn prahn lah kahrt
          meaning: No, but we take cards.
        - target: Laquelle ?
          pronunciation: lah-kehl
          meaning: Which one?
          answers:
            - target: En livres sterling.
              pronunciation: ahn leevr stehr-leeng
              english: In pounds.
            - target: En dollars.
              pronunciation: ahn doh-lahr
              english: In dollars.
            - target: Celle-ci, je vous montre.
              pronunciation: sehl see, zhuh voo mohntr
              english: This one. I’ll show you.
        - countryCodes: [CH]
          target: On prend les euros, mais on rend la monnaie en francs.
          pronunciation: ohn prahn lay zuh-roh, meh zohn rahn lah moh-neh ahn frahn
          meaning: We take euros, but give change in francs.
  Favours:
    ask-permission:
      intent: ask_permission
      target: Je peux ?
      pronunciation: zhuh puh
      english: May I?
      responses:
        - target: Allez-y, je vous en prie.
          pronunciation: ah-lay zee, zhuh voo zahn pree
          meaning: Please, go ahead.
        - target: Non, ce n’est pas permis.
          pronunciation: nohn, suh neh pah pehr-mee
          meaning: No, it isn’t allowed.
    ask-show-how:
      intent: ask_show_how
      target: Vous pouvez me montrer comment faire ?
      pronunciation: voo poo-vay muh mohn-tray koh-mahn fehr
      english: Could you show me how to do it?
      responses:
        - target: Regardez, comme ça.
          pronunciation: ruh-gahr-day, kom sah
          meaning: Look, like this.
        - target: Je ne sais pas non plus.
          pronunciation: zhuh nuh seh pah nohn plew
          meaning: I don’t know either.
    ask-call-for-me:
      intent: ask_call_for_me
      target: Vous pouvez les appeler pour moi ?
      pronunciation: voo poo-vay lay zah-play poor mwah
      english: Could you phone them for me?
      responses:
        - target: Oui, vous avez le numéro ?
          pronunciation: wee, voo zah-vay luh new-may-roh
          meaning: Yes, do you have the number?
          answers:
            - target: Oui, tenez.
              pronunciation: wee, tuh-nay
              english: Yes, here you are.
            - target: Non, vous pouvez le chercher ?
              pronunciation: nohn, voo poo-vay luh shehr-shay
              english: No, could you look it up?
        - target: J’ai essayé, ça ne répond pas.
          pronunciation: zhay eh-say-yay, sah nuh ray-pohn pah
          meaning: I’ve tried, there’s no answer.
    ask-watch-belongings:
      intent: ask_watch_belongings
      target: Vous pouvez surveiller mes affaires un instant ?
      pronunciation: voo poo-vay sewr-vay-yay may zah-fehr an nan-stahn
      english: Could you watch my things for a moment?
      responses:
        - target: Oui, bien sûr.
          pronunciation: wee, byan sewr
          meaning: Yes, of course.
        - target: Non, je dois partir.
          pronunciation: nohn, zhuh dwah pahr-teer
          meaning: No, I have to go.
    ask-help-carrying:
      intent: ask_help_carrying
      target: Vous pouvez m’aider à porter ça ?
      pronunciation: voo poo-vay may-day ah por-tay sah
      english: Could you help me carry this?
      responses:
        - target: Bien sûr, donnez-moi ça.
          pronunciation: byan sewr, doh-nay mwah sah
          meaning: Of course, let me take it.
        - target: Je ne peux pas, j’ai mal au dos.
          pronunciation: zhuh nuh puh pah, zhay mahl oh doh
          meaning: I can’t, I have a bad back.
  Waiting:
    ask-wait-here:
      intent: ask_wait_here
      target: Je peux attendre ici ?
      pronunciation: zhuh puh ah-tahndr ee-see
      english: Can I wait here?
      responses:
        - target: Oui, asseyez-vous.
          pronunciation: wee, ah-say-yay voo
          meaning: Yes, have a seat.
        - target: Non, il faut attendre dehors.
          pronunciation: nohn, eel foh ah-tahndr duh-or
          meaning: No, you have to wait outside.
    state-waiting-for-someone:
      intent: state_waiting_for_someone
      target: J’attends quelqu’un.
      pronunciation: zhah-tahn kehl-kan
      english: I’m waiting for someone.
      responses:
        - target: Pas de problème.
          pronunciation: pah duh proh-blehm
          meaning: No problem.
        - target: Très bien, je repasserai.
          pronunciation: treh byan, zhuh ruh-pahs-ray
          meaning: Very well, I’ll come back.
    state-returning-shortly:
      intent: state_returning_shortly
      target: Je reviens tout de suite.
      pronunciation: zhuh ruh-vyan toot sweet
      english: I’ll be right back.
      responses:
        - target: D’accord, je vous attends.
          pronunciation: dah-kor, zhuh voo zah-tahn
          meaning: All right, I’ll wait for you.
        - target: Faites vite, s’il vous plaît.
          pronunciation: feht veet, seel voo pleh
          meaning: Please be quick.
    state-in-hurry:
      intent: state_in_hurry
      target: Je suis pressé.
      pronunciation: zhuh swee pray-say
      feminineForm:
        target: Je suis pressée.
        pronunciation: zhuh swee pray-say
      english: I’m in a hurry.
      responses:
        - target: Je fais au plus vite.
          pronunciation: zhuh feh oh plew veet
          meaning: I’ll be as quick as I can.
        - target: Il y a du monde avant vous.
          pronunciation: eel yah dew mohnd ah-vahn voo
          meaning: There are people ahead of you.
    ask-more-time:
      intent: ask_more_time
      target: Il me faut un peu plus de temps.
      pronunciation: eel muh foh an puh plews duh tahn
      english: I need a little more time.
      responses:
        - target: Prenez votre temps.
          pronunciation: pruh-nay votr tahn
          meaning: Take your time.
        - target: D’accord, mais on ferme bientôt.
          pronunciation: dah-kor, meh zohn fehrm byan-toh
          meaning: All right, but we’re closing soon.
  Problems:
    report-not-working:
      intent: report_not_working
      target: Ça ne marche pas.
      pronunciation: sah nuh mahrsh pah
      english: This isn’t working.
      responses:
        - target: Je vais regarder.
          pronunciation: zhuh veh ruh-gahr-day
          meaning: I’ll take a look.
        - target: Oui, c’est en panne.
          pronunciation: wee, seh tahn pahnn
          meaning: Yes, it’s out of order.
    claim-belonging:
      intent: claim_belonging
      target: Excusez-moi, c’est à moi.
      pronunciation: ehks-kew-zay mwah, seh tah mwah
      english: Excuse me, that’s mine.
      responses:
        - target: Oh pardon, tenez.
          pronunciation: oh pahr-dohn, tuh-nay
          meaning: Oh, sorry, here you are.
        - target: Non, je crois que c’est à moi.
          pronunciation: nohn, zhuh krwah kuh seh tah mwah
          meaning: No, I think it’s mine.
    ask-manager:
      intent: ask_manager
      target: Je peux parler au responsable ?
      pronunciation: zhuh puh pahr-lay oh rehs-pohn-sahbl
      english: Could I speak to the manager?
      responses:
        - target: Je vais le chercher.
          pronunciation: zhuh veh luh shehr-shay
          meaning: I’ll go and get him.
        - target: Il n’est pas là aujourd’hui.
          pronunciation: eel neh pah lah oh-zhoor-dwee
          meaning: He isn’t in today.
    apologise-for-rule-breach:
      intent: apologise_for_rule_breach
      target: Pardon, je ne savais pas.
      pronunciation: pahr-dohn, zhuh nuh sah-veh pah
      english: Sorry, I didn’t know.
      responses:
        - target: Ça ira pour cette fois.
          pronunciation: sah ee-rah poor seht fwah
          meaning: I’ll let it go this time.
        - target: C’est pourtant affiché.
          pronunciation: seh poor-tahn ah-fee-shay
          meaning: There is a sign, though.
    report-accidental-damage:
      intent: report_accidental_damage
      target: Excusez-moi, j’ai cassé ça sans le faire exprès.
      pronunciation: ehks-kew-zay mwah, zhay kah-say sah sahn luh fehr ehks-preh
      english: I’m sorry, I broke this by accident.
      responses:
        - target: Ce n’est rien, ça arrive.
          pronunciation: suh neh ryan, sah ah-reev
          meaning: Never mind, these things happen.
        - target: Je vais devoir vous le facturer.
          pronunciation: zhuh veh duh-vwahr voo luh fahk-tew-ray
          meaning: I’ll have to charge you for it.
    refuse-photograph:
      intent: refuse_photograph
      target: Ne me prenez pas en photo, s’il vous plaît.
      pronunciation: nuh muh pruh-nay pah ahn foh-toh, seel voo pleh
      english: Please don’t photograph me.
      responses:
        - target: Pardon, je l’efface.
          pronunciation: pahr-dohn, zhuh lay-fahs
          meaning: Sorry, I’ll delete it.
        - target: Vous n’êtes pas sur la photo.
          pronunciation: voo neht pah sewr lah foh-toh
          meaning: You aren’t in the picture.
  Access and babies:
    hearing:
      target: J’entends mal, parlez bien en face de moi, s’il vous plaît.
      pronunciation: zhahn-tahn mahl, pahr-lay byan nahn fahs duh mwah, seel voo pleh
      english: I’m hard of hearing. Please face me when you speak.
      responses:
        - target: C’est mieux comme ça ?
          pronunciation: seh myuh kom sah
          meaning: Is that better?
          answers:
            - target: Oui, c’est mieux.
              pronunciation: wee, seh myuh
              english: Yes, that’s better.
            - target: Non, écrivez-le, s’il vous plaît.
              pronunciation: nohn, ay-kree-vay luh, seel voo pleh
              english: No, please write it down.
        - target: Je peux écrire.
          pronunciation: zhuh puh ay-kreer
          meaning: I can write it down.
    state-hard-of-hearing:
      intent: state_hard_of_hearing
      target: Je n’entends pas bien. Écrivez-le, s’il vous plaît.
      pronunciation: zhuh nahn-tahn pah byan, ay-kree-vay luh, seel voo pleh
      english: I can’t hear well. Please write it down.
      responses:
        - target: Je vais chercher un stylo.
          pronunciation: zhuh veh shehr-shay an stee-loh
          meaning: I’ll get a pen.
        - target: Je le tape sur mon téléphone.
          pronunciation: zhuh luh tahp sewr mohn tay-lay-fon
          meaning: I’ll type it on my phone.
    state-visual-impairment:
      intent: state_visual_impairment
      target: Je vois très mal. Vous pouvez me lire ça ?
      pronunciation: zhuh vwah treh mahl, voo poo-vay muh leer sah
      english: I can’t see well. Could you read this to me?
      responses:
        - target: Bien sûr, donnez-le-moi.
          pronunciation: byan sewr, doh-nay luh mwah
          meaning: Of course, give it to me.
        - target: Attendez, je mets mes lunettes.
          pronunciation: ah-tahn-day, zhuh meh may lew-neht
          meaning: Hang on, I’ll put my glasses on.
    state-wheelchair-user:
      intent: state_wheelchair_user
      target: Je suis en fauteuil roulant.
      pronunciation: zhuh swee zahn foh-tuhy roo-lahn
      english: I use a wheelchair.
      responses:
        - target: Passez par ici, c’est de plain-pied.
          pronunciation: pah-say pahr ee-see, seh duh plan pyay
          meaning: Come this way, it’s level.
        - target: Vous avez besoin d’aide ?
          pronunciation: voo zah-vay buh-zwan dehd
          meaning: Do you need help?
          answers:
            - target: Oui, s’il vous plaît.
              pronunciation: wee, seel voo pleh
              english: Yes, please.
            - target: Non, merci.
              pronunciation: nohn, mehr-see
              english: No, thank you.
    ask-ramp:
      intent: ask_ramp
      target: Il y a une rampe ou une entrée sans marches ?
      pronunciation: eel yah ewn rahnp oo ewn ahn-tray sahn mahrsh
      english: Is there a ramp or a step-free entrance?
      responses:
        - target: Oui, sur le côté.
          pronunciation: wee, sewr luh koh-tay
          meaning: Yes, at the side.
        - target: Non, il y a trois marches.
          pronunciation: nohn, eel yah trwah mahrsh
          meaning: No, there are three steps.
    ask-accessible-toilet:
      intent: ask_accessible_toilet
      target: Il y a des toilettes accessibles en fauteuil roulant ?
      pronunciation: eel yah day twah-leht ahk-seh-seebl ahn foh-tuhy roo-lahn
      english: Is there a wheelchair-accessible toilet?
      responses:
        - target: Oui, je vous donne la clé.
          pronunciation: wee, zhuh voo don lah klay
          meaning: Yes, I’ll give you the key.
        - target: Non, les toilettes sont au sous-sol.
          pronunciation: nohn, lay twah-leht sohn toh soo-sol
          meaning: No, the toilets are in the basement.
    state-assistance-dog:
      intent: state_assistance_dog
      target: C’est mon chien d’assistance.
      pronunciation: seh mohn shyan dah-sees-tahns
      english: This is my assistance dog.
      responses:
        - target: Pas de problème, entrez.
          pronunciation: pah duh proh-blehm, ahn-tray
          meaning: No problem, come in.
        - target: Vous avez un justificatif ?
          pronunciation: voo zah-vay an zhews-tee-fee-kah-teef
          meaning: Do you have any proof?
          answers:
            - target: Oui, tenez.
              pronunciation: wee, tuh-nay
              english: Yes, here you are.
            - target: Non, pas sur moi.
              pronunciation: nohn, pah sewr mwah
              english: No, not on me.
    ask-baby-changing:
      intent: ask_baby_changing
      target: Où est-ce que je peux changer mon bébé ?
      pronunciation: oo ehs kuh zhuh puh shahn-zhay mohn bay-bay
      english: Where can I change my baby?
      responses:
        - target: Il y a une table à langer aux toilettes.
          pronunciation: eel yah ewn tahbl ah lahn-zhay oh twah-leht
          meaning: There’s a changing table in the toilets.
        - target: On n’a rien de prévu, désolé.
          pronunciation: ohn nah ryan duh pray-vew, day-zoh-lay
          meaning: We have no facilities, sorry.
    ask-breastfeeding-place:
      intent: ask_breastfeeding_place
      target: Il y a un endroit où je peux allaiter ?
      pronunciation: eel yah an nahn-drwah oo zhuh puh ah-leh-tay
      english: Is there somewhere I can breastfeed?
      responses:
        - target: Où vous voulez.
          pronunciation: oo voo voo-lay
          meaning: Wherever you like.
        - target: Vous serez au calme ici.
          pronunciation: voo suh-ray oh kahlm ee-see
          meaning: It’s quiet over here.
    deaf:
      target: Je suis sourd. Vous pouvez me l’écrire ?
      pronunciation: zhuh swee soor, voo poo-vay muh lay-kreer
      feminineForm:
        target: Je suis sourde. Vous pouvez me l’écrire ?
        pronunciation: zhuh swee soord, voo poo-vay muh lay-kreer
      english: I’m deaf. Could you write it down for me?
      responses:
        - target: Oui, passez-moi votre téléphone.
          pronunciation: wee, pah-say mwah votr tay-lay-fon
          meaning: Yes, pass me your phone.
        - target: Je prends un papier.
          pronunciation: zhuh prahn an pah-pyay
          meaning: I’ll get some paper.
  Assistance:
    decline-assistance:
      intent: decline_assistance
      target: Je vais me débrouiller, merci.
      pronunciation: zhuh veh muh day-broo-yay, mehr-see
      english: I can manage, thank you.
      responses:
        - target: Comme vous voulez.
          pronunciation: kom voo voo-lay
          meaning: As you wish.
        - target: N’hésitez pas, si besoin.
          pronunciation: nay-zee-tay pah, see buh-zwan
          meaning: Just ask if you need anything.
    state-stairs-limitation:
      intent: state_stairs_limitation
      target: Je ne peux pas prendre les escaliers.
      pronunciation: zhuh nuh puh pah prahndr lay zehs-kah-lyay
      english: I can’t manage stairs.
      responses:
        - target: L’ascenseur est par ici.
          pronunciation: lah-sahn-suhr eh pahr ee-see
          meaning: The lift is this way.
        - target: Il n’y a pas d’autre accès, malheureusement.
          pronunciation: eel nyah pah dohtr ahk-seh, mah-luh-ruhz-mahn
          meaning: There’s no other way in, unfortunately.
    ask-speak-to-me:
      intent: ask_speak_to_me
      target: Adressez-vous directement à moi, s’il vous plaît.
      pronunciation: ah-dray-say voo dee-rehk-tuh-mahn ah mwah, seel voo pleh
      english: Please speak to me directly.
      responses:
        - target: Bien sûr, excusez-moi.
          pronunciation: byan sewr, ehks-kew-zay mwah
          meaning: Of course, I’m sorry.
        - target: Vous avez raison, je vous écoute.
          pronunciation: voo zah-vay reh-zohn, zhuh voo zay-koot
          meaning: You’re right, I’m listening.
    need-to-sit-down:
      intent: need_to_sit_down
      target: J’ai besoin de m’asseoir.
      pronunciation: zhay buh-zwan duh mah-swahr
      english: I need to sit down.
      responses:
        - target: Asseyez-vous ici.
          pronunciation: ah-say-yay voo ee-see
          meaning: Sit down here.
        - target: Vous voulez que j’appelle un médecin ?
          pronunciation: voo voo-lay kuh zhah-pehl an mayd-san
          meaning: Do you want me to call a doctor?
          answers:
            - target: Oui, s’il vous plaît.
              pronunciation: wee, seel voo pleh
              english: Yes, please.
            - target: Non, j’ai juste besoin de me reposer.
              pronunciation: nohn, zhay zhewst buh-zwan duh muh ruh-poh-zay
              english: No, I just need a rest.
  Everyday wishes:
    say-enjoy-meal:
      target: Bon appétit !
      pronunciation: bon ah-pay-tee
      english: Enjoy your meal!
      responses:
        - target: Merci, vous aussi !
          pronunciation: mehr-see, voo zoh-see
          meaning: Thank you, you too!
        - target: Merci !
          pronunciation: mehr-see
          meaning: Thank you!
    wish-good-evening:
      target: Bonne soirée !
      pronunciation: bon swah-ray
      english: Have a good evening!
      responses:
        - target: Merci, vous aussi !
          pronunciation: mehr-see, voo zoh-see
          meaning: Thank you, you too!
        - target: Au revoir !
          pronunciation: oh ruh-vwahr
          meaning: Goodbye!
    wish-good-journey:
      target: Bon voyage !
      pronunciation: bohn vwah-yahzh
      english: Have a good trip!
      responses:
        - target: Merci, vous aussi !
          pronunciation: mehr-see, voo zoh-see
          meaning: Thank you, you too!
        - target: Merci, à bientôt !
          pronunciation: mehr-see, ah byan-toh
          meaning: Thank you, see you soon!
    wish-courage:
      target: Bon courage !
      pronunciation: bohn koo-rahzh
      english: Hope it goes well!
      responses:
        - target: Merci, c’est gentil.
          pronunciation: mehr-see, seh zhahn-tee
          meaning: Thank you, that’s kind.
        - target: Merci, bonne journée !
          pronunciation: mehr-see, bon zhoor-nay
          meaning: Thank you, have a good day!
    say-bless-you:
      target: À vos souhaits !
      pronunciation: ah voh sweh
      english: Bless you!
      responses:
        - target: Merci !
          pronunciation: mehr-see
          meaning: Thank you!
        - target: Merci, excusez-moi.
          pronunciation: mehr-see, ehks-kew-zay mwah
          meaning: Thank you, excuse me.
    say-after-you:
      target: Après vous.
      pronunciation: ah-preh voo
      english: After you.
      responses:
        - target: Merci, c’est gentil.
          pronunciation: mehr-see, seh zhahn-tee
          meaning: Thank you, that’s kind.
        - target: Non, allez-y.
          pronunciation: nohn, ah-lay zee
          meaning: No, go ahead.
