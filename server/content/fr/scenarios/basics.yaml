note: >-
  Begin every exchange with “Bonjour”, or “Bonsoir” from early evening, because skipping it sounds rude. Use “vous”
  with any adult you do not know. A few words of French before you ask for English change how you are received.
sections:
  Greetings:
    hello:
      target: Bonjour.
      pronunciation: bohn-zhoor
      english: Hello.
      responses:
        - target: Bonjour, je peux vous aider ?
          pronunciation: bohn-zhoor, zhuh puh voo zeh-day
          meaning: Hello, can I help you?
        - target: Bonjour, j’arrive.
          pronunciation: bohn-zhoor, zhah-reev
          meaning: Hello, I’ll be right with you.
    good-evening:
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
        - target: Ça va, merci.
          pronunciation: sah vah, mehr-see
          meaning: Fine, thanks.
    name:
      target: Comment vous appelez-vous ?
      pronunciation: koh-mahn voo zah-play voo
      english: What’s your name?
      responses:
        - target: Camille, et vous ?
          pronunciation: kah-meey, ay voo
          meaning: Camille, and you?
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
          meaning: I’m English.
          feminineForm:
            target: Je suis anglaise.
            pronunciation: zhuh swee zahn-glehz
        - target: Je viens d’Écosse.
          pronunciation: zhuh vyan day-kos
          meaning: I’m from Scotland.
        - target: Du pays de Galles.
          pronunciation: dew pay-ee duh gahl
          meaning: From Wales.
    goodbye:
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
  Being polite:
    thanks:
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
    no-thanks:
      target: Non, merci.
      pronunciation: nohn, mehr-see
      english: No, thank you.
      responses:
        - target: Pas de souci.
          pronunciation: pah duh soo-see
          meaning: No problem.
        - target: Sans regret ?
          pronunciation: sahn ruh-greh
          meaning: Are you sure?
    excuse-me:
      target: Excusez-moi de vous déranger.
      pronunciation: ehks-kew-zay mwah duh voo day-rahn-zhay
      english: Sorry to bother you.
      responses:
        - target: Oui, dites-moi.
          pronunciation: wee, deet mwah
          meaning: Yes, what is it?
        - target: Désolé, je n’ai pas le temps.
          pronunciation: day-zoh-lay, zhuh nay pah luh tahn
          meaning: Sorry, I haven’t got time.
    sorry:
      target: Je suis vraiment désolé.
      pronunciation: zhuh swee vreh-mahn day-zoh-lay
      english: I’m really sorry.
      responses:
        - target: Ce n’est rien.
          pronunciation: suh neh ryan
          meaning: It’s nothing.
        - target: Il n’y a pas de mal.
          pronunciation: eel nyah pah duh mahl
          meaning: No harm done.
      feminineForm:
        target: Je suis vraiment désolée.
        pronunciation: zhuh swee vreh-mahn day-zoh-lay
  Understanding:
    english:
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
    repeat:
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
    write:
      target: Vous pouvez l’écrire, s’il vous plaît ?
      pronunciation: voo poo-vay lay-kreer, seel voo pleh
      english: Please write it down.
      responses:
        - target: Vous avez un stylo ?
          pronunciation: voo zah-vay an stee-loh
          meaning: Do you have a pen?
        - target: Je le tape sur votre téléphone.
          pronunciation: zhuh luh tahp sewr votr tay-lay-fon
          meaning: I’ll type it on your phone.
    meaning:
      target: Qu’est-ce que ça veut dire ?
      pronunciation: kehs kuh sah vuh deer
      english: What does that mean?
      responses:
        - target: Que c’est fermé.
          pronunciation: kuh seh fehr-may
          meaning: That it’s closed.
        - target: Attendez, je cherche le mot.
          pronunciation: ah-tahn-day, zhuh shehrsh luh moh
          meaning: Hang on, I’m looking for the word.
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
        - target: Pas tout.
          pronunciation: pah too
          meaning: Not all of it.
  Getting by:
    toilets:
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
      target: Vous pouvez m’aider ?
      pronunciation: voo poo-vay meh-day
      english: Can you help me?
      responses:
        - target: Qu’est-ce qu’il vous faut ?
          pronunciation: kehs keel voo foh
          meaning: What do you need?
        - target: Je ne suis pas d’ici.
          pronunciation: zhuh nuh swee pah dee-see
          meaning: I’m not from round here.
    how-much:
      target: C’est combien ?
      pronunciation: seh kohn-byan
      english: How much is it?
      responses:
        - target: Six euros.
          pronunciation: see zuh-roh
          meaning: Six euros.
        - target: C’est gratuit.
          pronunciation: seh grah-twee
          meaning: It’s free.
    this:
      target: Je voudrais ça, s’il vous plaît.
      pronunciation: zhuh voo-dreh sah, seel voo pleh
      english: I’d like this, please.
      responses:
        - target: Un seul ?
          pronunciation: an suhl
          meaning: Just one?
        - target: Il n’y en a plus.
          pronunciation: eel nyahn nah plew
          meaning: There’s none left.
    lost:
      target: Je suis perdu.
      pronunciation: zhuh swee pehr-dew
      english: I’m lost.
      responses:
        - target: Vous allez où ?
          pronunciation: voo zah-lay oo
          meaning: Where are you going?
        - target: Regardez, on est ici.
          pronunciation: ruh-gahr-day, ohn neh tee-see
          meaning: Look, we’re here.
      feminineForm:
        target: Je suis perdue.
        pronunciation: zhuh swee pehr-dew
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
    hearing:
      target: J’entends mal, parlez bien en face de moi, s’il vous plaît.
      pronunciation: zhahn-tahn mahl, pahr-lay byan nahn fahs duh mwah, seel voo pleh
      english: I’m hard of hearing. Please face me when you speak.
      responses:
        - target: C’est mieux comme ça ?
          pronunciation: seh myuh kom sah
          meaning: Is that better?
        - target: Je peux écrire.
          pronunciation: zhuh puh ay-kreer
          meaning: I can write it down.
