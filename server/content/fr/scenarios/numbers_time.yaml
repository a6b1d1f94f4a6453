note: >-
  Timetables and bookings use the twenty-four-hour clock, so “dix-neuf heures” is seven in the evening. In France seventy is “soixante-dix”
  and ninety is “quatre-vingt-dix”, while Belgium and Switzerland say “septante” and “nonante”. A comma marks the decimals in a price.
countryNotes:
  - countryCodes: [BE]
    text: >-
      Belgians say “septante” and “nonante”, but “quatre-vingts” for eighty. “Dîner” often means lunch, and “souper” the evening meal.
  - countryCodes: [CH]
    text: >-
      Prices are in Swiss francs and centimes. Seventy is “septante” and ninety “nonante”; eighty is “huitante” in Vaud, Valais and
      Fribourg, and “quatre-vingts” in Geneva.
sections:
  Counting:
    one-to-five:
      intent: count_one_to_five
      target: Un, deux, trois, quatre, cinq.
      pronunciation: an, duh, trwah, kahtr, sank
      english: One, two, three, four, five.
      responses:
        - target: Cinq en tout ?
          pronunciation: sank ahn too
          meaning: Five altogether?
          answers:
            - target: Oui, c’est ça.
              pronunciation: wee, seh sah
              english: Yes, that’s right.
            - target: Non, je vais recompter.
              pronunciation: nohn, zhuh veh ruh-kohn-tay
              english: No, I’ll count again.
        - target: Le compte est bon.
          pronunciation: luh kohnt eh bohn
          meaning: That’s the right number.
    six-to-ten:
      intent: count_six_to_ten
      target: Six, sept, huit, neuf, dix.
      pronunciation: sees, seht, weet, nuhf, dees
      english: Six, seven, eight, nine, ten.
      responses:
        - target: Ça fait dix.
          pronunciation: sah feh dees
          meaning: That makes ten.
        - target: Il en manque un.
          pronunciation: eel ahn mahnk an
          meaning: There’s one missing.
    eleven-to-fifteen:
      target: Onze, douze, treize, quatorze, quinze.
      pronunciation: ohnz, dooz, trehz, kah-torz, kanz
      english: Eleven, twelve, thirteen, fourteen, fifteen.
      responses:
        - target: Quinze, c’est ça.
          pronunciation: kanz, seh sah
          meaning: Fifteen, that’s right.
        - target: Il y en a un de trop.
          pronunciation: eel yahn nah an duh troh
          meaning: There’s one too many.
    sixteen-to-twenty:
      target: Seize, dix-sept, dix-huit, dix-neuf, vingt.
      pronunciation: sehz, dee-seht, deez-weet, deez-nuhf, van
      english: Sixteen, seventeen, eighteen, nineteen, twenty.
      responses:
        - target: Vingt, parfait.
          pronunciation: van, pahr-feh
          meaning: Twenty, perfect.
        - target: Je recompte.
          pronunciation: zhuh ruh-kohnt
          meaning: I’ll count again.
    tens:
      target: Trente, quarante, cinquante, soixante.
      pronunciation: trahnt, kah-rahnt, san-kahnt, swah-sahnt
      english: Thirty, forty, fifty, sixty.
      responses:
        - target: Soixante, merci.
          pronunciation: swah-sahnt, mehr-see
          meaning: Sixty, thank you.
        - target: Encore dix, s’il vous plaît.
          pronunciation: ahn-kor dees, seel voo pleh
          meaning: Ten more, please.
    high-tens:
      target: Soixante-dix, quatre-vingts, quatre-vingt-dix, cent.
      pronunciation: swah-sahnt-dees, kah-truh-van, kah-truh-van-dees, sahn
      english: Seventy, eighty, ninety, a hundred.
      responses:
        - target: Cent tout rond.
          pronunciation: sahn too rohn
          meaning: A hundred exactly.
        - target: Chez nous, on dit septante et nonante.
          pronunciation: shay noo, ohn dee sehp-tahnt ay noh-nahnt
          meaning: Here we say septante for 70 and nonante for 90.
    hundreds:
      target: Deux cents, cinq cents, mille.
      pronunciation: duh sahn, san sahn, meel
      english: Two hundred, five hundred, a thousand.
      responses:
        - target: En euros ?
          pronunciation: ahn nuh-roh
          meaning: In euros?
          answers:
            - target: Oui, en euros.
              pronunciation: wee, ahn nuh-roh
              english: Yes, in euros.
            - target: Non, en francs suisses.
              pronunciation: nohn, ahn frahn swees
              english: No, in Swiss francs.
        - target: En francs suisses ?
          pronunciation: ahn frahn swees
          meaning: In Swiss francs?
          answers:
            - target: Oui, en francs.
              pronunciation: wee, ahn frahn
              english: Yes, in francs.
            - target: Non, en euros.
              pronunciation: nohn, ahn nuh-roh
              english: No, in euros.
    how-many:
      speakerRole: staff
      target: Vous en voulez combien ?
      pronunciation: voo zahn voo-lay kohn-byan
      english: How many would you like?
      responses:
        - target: Juste un.
          pronunciation: zhewst an
          meaning: Just one.
        - target: Une demi-douzaine.
          pronunciation: ewn duh-mee doo-zehn
          meaning: Half a dozen.
        - target: '{count}, s’il vous plaît.'
          pronunciation: '{count}, seel voo pleh'
          meaning: '{count}, please.'
          slots: {count: count}
    belgian-tens:
      countryCodes: [BE]
      target: Septante, quatre-vingts, nonante, cent.
      pronunciation: sehp-tahnt, kah-truh-van, noh-nahnt, sahn
      english: Seventy, eighty, ninety, a hundred.
      responses:
        - target: Nonante, c’est ça.
          pronunciation: noh-nahnt, seh sah
          meaning: Ninety, that’s right.
        - target: Vous comptez comme un Belge !
          pronunciation: voo kohn-tay kom an behlzh
          meaning: You count like a Belgian!
    swiss-tens:
      countryCodes: [CH]
      target: Septante, huitante, nonante, cent.
      pronunciation: sehp-tahnt, wee-tahnt, noh-nahnt, sahn
      english: Seventy, eighty, ninety, a hundred.
      responses:
        - target: Huitante, tout juste.
          pronunciation: wee-tahnt, too zhewst
          meaning: Eighty, exactly right.
        - target: À Genève, on dit quatre-vingts.
          pronunciation: ah zhuh-nehv, ohn dee kah-truh-van
          meaning: In Geneva we say “quatre-vingts”.
  Prices and numbers:
    two-or-twelve:
      answerInput: number
      target: Vous avez dit deux ou douze ?
      pronunciation: voo zah-vay dee duh oo dooz
      english: Did you say two or twelve?
      responses:
        - target: J’ai dit deux.
          pronunciation: zhay dee duh
          meaning: I said two.
        - target: J’ai dit douze.
          pronunciation: zhay dee dooz
          meaning: I said twelve.
    show-price:
      answerInput: price
      target: Vous pouvez me montrer le montant ?
      pronunciation: voo poo-vay muh mohn-tray luh mohn-tahn
      english: Can you show me the amount?
      responses:
        - target: Il est sur l’écran.
          pronunciation: eel eh sewr lay-krahn
          meaning: It’s on the screen.
        - target: Je vous le note.
          pronunciation: zhuh voo luh not
          meaning: I’ll jot it down.
    digits:
      intent: ask_digits_singly
      answerInput: number
      target: Chiffre par chiffre, s’il vous plaît.
      pronunciation: sheefr pahr sheefr, seel voo pleh
      english: One digit at a time, please.
      responses:
        - target: Zéro, six, un, huit.
          pronunciation: zay-roh, sees, an, weet
          meaning: Zero, six, one, eight.
        - target: Je vous l’envoie par message.
          pronunciation: zhuh voo lahn-vwah pahr meh-sahzh
          meaning: I’ll text it to you.
    each:
      intent: ask_per_person
      target: C’est par personne ou en tout ?
      pronunciation: seh pahr pehr-son oo ahn too
      english: Is that each or altogether?
      responses:
        - target: Par personne.
          pronunciation: pahr pehr-son
          meaning: Per person.
        - target: Pour tout le monde.
          pronunciation: poor too luh mohnd
          meaning: For everyone.
    change:
      target: Vous avez la monnaie de cinquante ?
      pronunciation: voo zah-vay lah moh-neh duh san-kahnt
      english: Do you have change for a fifty?
      responses:
        - target: Oui, deux billets de vingt et un de dix.
          pronunciation: wee, duh bee-yeh duh van, ay an duh dees
          meaning: Yes, two twenties and a ten.
        - target: Non, ma caisse est vide.
          pronunciation: nohn, mah kehs eh veed
          meaning: No, my till is empty.
    floor:
      intent: ask_floor
      target: C’est à quel étage ?
      pronunciation: seh tah kehl ay-tahzh
      english: Which floor is it on?
      responses:
        - target: Au rez-de-chaussée.
          pronunciation: oh rayd-shoh-say
          meaning: The ground floor.
        - target: Au troisième.
          pronunciation: oh trwah-zyehm
          meaning: The third.
    ask-total:
      intent: ask_total
      target: Ça fait combien en tout ?
      pronunciation: sah feh kohn-byan ahn too
      english: How much is it altogether?
      responses:
        - target: Vingt-quatre cinquante.
          pronunciation: vant-kahtr san-kahnt
          meaning: Twenty-four fifty.
        - target: Je fais le calcul.
          pronunciation: zhuh feh luh kahl-kewl
          meaning: I’ll add it up.
    confirm-price:
      intent: confirm_price
      countryCodes: [FR, BE, MC]
      target: C’est bien {sum} ?
      pronunciation: seh byan {sum}
      english: Is that {sum}?
      slots: {sum: euros}
      responses:
        - target: Oui, c’est ça.
          pronunciation: wee, seh sah
          meaning: Yes, that’s right.
        - target: Non, je vous l’écris.
          pronunciation: nohn, zhuh voo lay-kree
          meaning: No, I’ll write it down.
    confirm-price-francs:
      intent: confirm_price
      countryCodes: [CH]
      target: C’est bien {sum} ?
      pronunciation: seh byan {sum}
      english: Is that {sum}?
      slots: {sum: francs}
      responses:
        - target: Oui, tout juste.
          pronunciation: wee, too zhewst
          meaning: Yes, exactly.
        - target: Non, regardez l’écran.
          pronunciation: nohn, ruh-gahr-day lay-krahn
          meaning: No, look at the screen.
    ask-price-includes:
      intent: ask_price_includes
      target: Qu’est-ce qui est compris dans le prix ?
      pronunciation: kehs kee eh kohn-pree dahn luh pree
      english: What’s included in the price?
      responses:
        - target: Tout est compris.
          pronunciation: too teh kohn-pree
          meaning: Everything’s included.
        - target: Tout, sauf les boissons.
          pronunciation: too, sohf lay bwah-sohn
          meaning: Everything except drinks.
  The time:
    time:
      intent: ask_time
      target: Quelle heure est-il ?
      pronunciation: kehl uhr eh teel
      english: What time is it?
      responses:
        - target: Trois heures et quart.
          pronunciation: trwah zuhr ay kahr
          meaning: Quarter past three.
        - target: Midi moins dix.
          pronunciation: mee-dee mwan dees
          meaning: Ten to twelve.
    open:
      intent: ask_opening_time
      target: Ça ouvre à quelle heure ?
      pronunciation: sah oovr ah kehl uhr
      english: What time does it open?
      responses:
        - target: À neuf heures et demie.
          pronunciation: ah nuh vuhr ay duh-mee
          meaning: At half past nine.
        - target: À quatorze heures.
          pronunciation: ah kah-torz uhr
          meaning: At two in the afternoon.
    close:
      intent: ask_closing_time
      target: C’est ouvert jusqu’à quelle heure ?
      pronunciation: seh too-vehr zhews-kah kehl uhr
      english: How late is it open?
      responses:
        - target: Jusqu’à dix-neuf heures.
          pronunciation: zhews-kah deez-nuh vuhr
          meaning: Until seven in the evening.
        - target: Toute la nuit.
          pronunciation: toot lah nwee
          meaning: All night.
    lunch:
      target: Vous fermez entre midi et deux ?
      pronunciation: voo fehr-may ahntr mee-dee ay duh
      english: Do you close for lunch?
      responses:
        - target: Oui, on rouvre à deux heures.
          pronunciation: wee, ohn roovr ah duh zuhr
          meaning: Yes, we reopen at two.
        - target: Non, c’est en continu.
          pronunciation: nohn, seh tahn kohn-tee-new
          meaning: No, we’re open all day.
    am-or-pm:
      target: Huit heures du matin ou du soir ?
      pronunciation: weet uhr dew mah-tan oo dew swahr
      english: Eight in the morning or the evening?
      responses:
        - target: Du matin.
          pronunciation: dew mah-tan
          meaning: In the morning.
        - target: Du soir.
          pronunciation: dew swahr
          meaning: In the evening.
    how-long:
      intent: ask_duration
      target: Ça prend combien de temps ?
      pronunciation: sah prahn kohn-byan duh tahn
      english: How long does it take?
      responses:
        - target: Un quart d’heure.
          pronunciation: an kahr duhr
          meaning: A quarter of an hour.
        - target: Une heure et demie.
          pronunciation: ewn uhr ay duh-mee
          meaning: An hour and a half.
    late:
      intent: state_running_late
      target: J’aurai {minutes} de retard.
      pronunciation: zhoh-ray {minutes} duh ruh-tahr
      english: I’ll be {minutes} late.
      slots: {minutes: minutes}
      responses:
        - target: Merci de prévenir.
          pronunciation: mehr-see duh prayv-neer
          meaning: Thanks for letting us know.
        - target: On ne pourra pas vous attendre.
          pronunciation: ohn nuh poo-rah pah voo zah-tahndr
          meaning: We won’t be able to wait for you.
    what-time:
      speakerRole: staff
      target: Quelle heure vous arrange ?
      pronunciation: kehl uhr voo zah-rahnzh
      english: What time suits you?
      responses:
        - target: Vers {time}.
          pronunciation: vehr {time}
          meaning: Around {time}.
          slots: {time: time}
        - target: En fin d’après-midi.
          pronunciation: ahn fan dah-preh mee-dee
          meaning: Late afternoon.
    ask-wait-time:
      intent: ask_wait_time
      target: Il faut attendre combien de temps ?
      pronunciation: eel foh ah-tahndr kohn-byan duh tahn
      english: How long is the wait?
      responses:
        - target: Dix minutes, pas plus.
          pronunciation: dee mee-newt, pah plews
          meaning: Ten minutes, no more.
        - target: Au moins une heure.
          pronunciation: oh mwan ewn uhr
          meaning: At least an hour.
    ask-earlier-time:
      intent: ask_earlier_time
      target: Il y a quelque chose plus tôt ?
      pronunciation: eel yah kehl-kuh shohz plew toh
      english: Is there anything earlier?
      responses:
        - target: Oui, à neuf heures.
          pronunciation: wee, ah nuh vuhr
          meaning: Yes, at 9 am.
        - target: Non, rien avant.
          pronunciation: nohn, ryan ah-vahn
          meaning: No, nothing before that.
    ask-later-time:
      intent: ask_later_time
      target: Il y a quelque chose plus tard ?
      pronunciation: eel yah kehl-kuh shohz plew tahr
      english: Is there anything later?
      responses:
        - target: Oui, à dix-sept heures.
          pronunciation: wee, ah dee-seht uhr
          meaning: Yes, at 5 pm.
        - target: Non, plus rien après.
          pronunciation: nohn, plew ryan ah-preh
          meaning: No, nothing after that.
    ask-return-time:
      intent: ask_return_time
      target: On doit être de retour à quelle heure ?
      pronunciation: ohn dwah ehtr duh ruh-toor ah kehl uhr
      english: What time do we need to be back?
      responses:
        - target: À seize heures au plus tard.
          pronunciation: ah sehz uhr oh plew tahr
          meaning: By 4 pm at the latest.
        - target: Quand vous voulez.
          pronunciation: kahn voo voo-lay
          meaning: Whenever you like.
  Days and dates:
    weekdays:
      target: Lundi, mardi, mercredi, jeudi, vendredi.
      pronunciation: lan-dee, mahr-dee, mehr-kruh-dee, zhuh-dee, vahn-druh-dee
      english: Monday, Tuesday, Wednesday, Thursday, Friday.
      responses:
        - target: Donc en semaine.
          pronunciation: dohnk ahn suh-mehn
          meaning: Weekdays, then.
        - target: Tous les jours, sauf le mardi.
          pronunciation: too lay zhoor, sohf luh mahr-dee
          meaning: Every day except Tuesday.
    weekend:
      target: Samedi ou dimanche ?
      pronunciation: sahm-dee oo dee-mahnsh
      english: Saturday or Sunday?
      responses:
        - target: Plutôt samedi.
          pronunciation: plew-toh sahm-dee
          meaning: Saturday is better.
        - target: Les deux sont possibles.
          pronunciation: lay duh sohn poh-seebl
          meaning: Either is possible.
    today:
      target: C’est aujourd’hui ou demain ?
      pronunciation: seh toh-zhoor-dwee oo duh-man
      english: Is it today or tomorrow?
      responses:
        - target: Non, c’est après-demain.
          pronunciation: nohn, seh tah-preh duh-man
          meaning: No, it’s the day after tomorrow.
        - target: C’était hier.
          pronunciation: say-teh yehr
          meaning: It was yesterday.
    date:
      answerInput: number
      target: On est le combien ?
      pronunciation: ohn neh luh kohn-byan
      english: What’s the date?
      responses:
        - target: Le premier août.
          pronunciation: luh pruh-myay root
          meaning: The first of August.
        - target: Le vingt et un mars.
          pronunciation: luh van tay an mahrs
          meaning: The twenty-first of March.
    holiday:
      target: Demain, c’est férié ?
      pronunciation: duh-man, seh fay-ryay
      english: Is tomorrow a public holiday?
      responses:
        - target: Oui, presque tout est fermé.
          pronunciation: wee, prehsk too teh fehr-may
          meaning: Yes, nearly everything is shut.
        - target: Non, c’est un jour normal.
          pronunciation: nohn, seh tan zhoor nor-mahl
          meaning: No, it’s a normal day.
    fortnight:
      target: Quinze jours, ça veut dire deux semaines ?
      pronunciation: kanz zhoor, sah vuh deer duh suh-mehn
      english: Does “quinze jours” mean two weeks?
      responses:
        - target: Oui, exactement.
          pronunciation: wee, ehg-zahk-tuh-mahn
          meaning: Yes, exactly.
        - target: Oui, et huit jours, une semaine.
          pronunciation: wee, ay wee zhoor, ewn suh-mehn
          meaning: Yes, and “huit jours” means a week.
    ask-open-on-day:
      intent: ask_open_on_day
      target: Vous êtes ouverts {day} ?
      pronunciation: voo zeht oo-vehr {day}
      english: Are you open {day}?
      slots: {day: day=sunday}
      responses:
        - target: Oui, aux heures habituelles.
          pronunciation: wee, oh zuhr ah-bee-tew-ehl
          meaning: Yes, at the usual times.
        - target: Seulement le matin.
          pronunciation: suhl-mahn luh mah-tan
          meaning: Only in the morning.
        - target: Non, c’est fermé.
          pronunciation: nohn, seh fehr-may
          meaning: No, we’re closed.
