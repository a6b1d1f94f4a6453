note: >-
  Greet the crew with “Bonjour” and keep your ticket for the way back. Wind can stop boats and cable cars at short notice, so ask about the
  last return before you set off. A “téléphérique” is a large cable car, a “télécabine” a gondola, and an “embarcadère” a landing stage.
sections:
  Boat tickets:
    single-or-return:
      speakerRole: staff
      target: Aller simple ou aller-retour ?
      pronunciation: ah-lay sanpl oo ah-lay ruh-toor
      english: Single or return?
      responses:
        - target: Aller-retour, s’il vous plaît.
          pronunciation: ah-lay ruh-toor, seel voo pleh
          meaning: Return, please.
        - target: Aller simple, s’il vous plaît.
          pronunciation: ah-lay sanpl, seel voo pleh
          meaning: Single, please.
    buy-ferry-tickets:
      intent: buy_ferry_tickets
      target: '{tickets} pour le prochain bateau, s’il vous plaît.'
      pronunciation: '{tickets} poor luh proh-shan bah-toh, seel voo pleh'
      english: '{tickets} for the next boat, please.'
      slots: {tickets: train_tickets}
      responses:
        - target: Voilà, l’embarquement commence.
          pronunciation: vwah-lah, lahn-bahr-kuh-mahn koh-mahns
          meaning: There you are. Boarding is starting.
        - target: Il est complet. Le suivant, ça ira ?
          pronunciation: eel eh kohn-pleh, luh swee-vahn, sah ee-rah
          meaning: It’s full. Will the one after do?
          answers:
            - target: Oui, très bien.
              pronunciation: wee, treh byan
              english: Yes, that’s fine.
            - target: Non, merci.
              pronunciation: nohn, mehr-see
              english: No, thank you.
    ask-next-boat:
      intent: ask_next_boat
      target: Le prochain bateau part à quelle heure ?
      pronunciation: luh proh-shan bah-toh pahr ah kehl uhr
      english: When’s the next boat?
      responses:
        - target: À onze heures et quart.
          pronunciation: ah ohnz uhr ay kahr
          meaning: At quarter past eleven.
        - target: Les traversées sont annulées aujourd’hui.
          pronunciation: lay trah-vehr-say sohn tah-new-lay oh-zhoor-dwee
          meaning: Crossings are cancelled today.
    ask-boat-pier:
      intent: ask_boat_pier
      target: Le bateau part d’où ?
      pronunciation: luh bah-toh pahr doo
      english: Where does the boat leave from?
      responses:
        - target: Du ponton numéro deux.
          pronunciation: dew pohn-tohn new-may-roh duh
          meaning: From pier number two.
        - target: Tout au bout du quai.
          pronunciation: too toh boo dew keh
          meaning: From the far end of the quay.
    confirm-boat-destination:
      intent: confirm_boat_destination
      target: Ce bateau va bien {place} ?
      pronunciation: suh bah-toh vah byan {place}
      english: Does this boat go {place}?
      slots: {place: boat_destination}
      responses:
        - target: Oui, embarquez.
          pronunciation: wee, ahn-bahr-kay
          meaning: Yes, come aboard.
        - target: Non, c’est le suivant.
          pronunciation: nohn, seh luh swee-vahn
          meaning: No, it’s the next one.
    ask-crossing-duration:
      intent: ask_crossing_duration
      target: La traversée dure combien de temps ?
      pronunciation: lah trah-vehr-say dewr kohn-byan duh tahn
      english: How long is the crossing?
      responses:
        - target: Vingt minutes.
          pronunciation: van mee-newt
          meaning: Twenty minutes.
        - target: Une heure, avec les escales.
          pronunciation: ewn uhr, ah-vehk lay zehs-kahl
          meaning: An hour, with the stops.
    ask-car-on-ferry:
      intent: ask_car_on_ferry
      target: Je peux embarquer avec une voiture ?
      pronunciation: zhuh puh ahn-bahr-kay ah-vehk ewn vwah-tewr
      english: Can I take a car on the ferry?
      responses:
        - target: Oui, sur réservation.
          pronunciation: wee, sewr ray-zehr-vah-syohn
          meaning: Yes, if you book.
        - target: Non, piétons et vélos seulement.
          pronunciation: nohn, pyay-tohn ay vay-loh suhl-mahn
          meaning: No, only foot passengers and bikes.
    ask-boat-trip:
      intent: ask_boat_trip
      target: Il y a une promenade en bateau aujourd’hui ?
      pronunciation: eel yah ewn prom-nahd ahn bah-toh oh-zhoor-dwee
      english: Is there a boat trip today?
      responses:
        - target: Oui, départ à quinze heures.
          pronunciation: wee, day-pahr ah kanz uhr
          meaning: Yes, leaving at three.
        - target: Non, il y a trop de vent.
          pronunciation: nohn, eel yah troh duh vahn
          meaning: No, it’s too windy.
    ask-last-boat:
      intent: ask_last_boat
      target: Le dernier bateau de retour est à quelle heure ?
      pronunciation: luh dehr-nyay bah-toh duh ruh-toor eh tah kehl uhr
      english: When’s the last boat back?
      responses:
        - target: À dix-huit heures, ne le ratez pas.
          pronunciation: ah deez-weet uhr, nuh luh rah-tay pah
          meaning: At six. Don’t miss it.
        - target: C’est écrit sur votre billet.
          pronunciation: seh tay-kree sewr votr bee-yeh
          meaning: It’s on your ticket.
  On board:
    mind-step:
      speakerRole: staff
      target: Attention à la marche, donnez-moi la main.
      pronunciation: ah-tahn-syohn ah lah mahrsh, doh-nay mwah lah man
      english: Mind the step. Give me your hand.
      responses:
        - target: Merci beaucoup.
          pronunciation: mehr-see boh-koo
          meaning: Thank you very much.
        - target: Vous pouvez prendre mon sac ?
          pronunciation: voo poo-vay prahndr mohn sahk
          meaning: Could you take my bag?
    ask-sea-rough:
      intent: ask_sea_rough
      target: Ça bouge beaucoup sur l’eau aujourd’hui ?
      pronunciation: sah boozh boh-koo sewr loh oh-zhoor-dwee
      english: Is the water rough today?
      responses:
        - target: Non, c’est très calme.
          pronunciation: nohn, seh treh kahlm
          meaning: No, it’s very calm.
        - target: Oui, ça va secouer un peu.
          pronunciation: wee, sah vah suh-koo-ay an puh
          meaning: Yes, it’ll be a bit bumpy.
    report-seasick:
      intent: report_seasick
      target: J’ai le mal de mer.
      pronunciation: zhay luh mahl duh mehr
      english: I feel seasick.
      responses:
        - target: Prenez l’air et regardez l’horizon.
          pronunciation: pruh-nay lehr ay ruh-gahr-day loh-ree-zohn
          meaning: Get some air and look at the horizon.
        - target: Tenez, voici un sac.
          pronunciation: tuh-nay, vwah-see an sahk
          meaning: Here’s a bag.
    ask-life-jackets:
      intent: ask_life_jackets
      target: Où sont les gilets de sauvetage ?
      pronunciation: oo sohn lay zhee-leh duh sohv-tahzh
      english: Where are the life jackets?
      responses:
        - target: Sous les sièges.
          pronunciation: soo lay syehzh
          meaning: Under the seats.
        - target: Dans les coffres, sur le pont.
          pronunciation: dahn lay kofr, sewr luh pohn
          meaning: In the lockers on deck.
    ask-sit-on-deck:
      intent: ask_sit_on_deck
      target: On peut s’asseoir sur le pont ?
      pronunciation: ohn puh sah-swahr sewr luh pohn
      english: Can we sit out on deck?
      responses:
        - target: Oui, mais ça éclabousse.
          pronunciation: wee, meh sah ay-klah-boos
          meaning: Yes, but you’ll get splashed.
        - countryCodes: [CH]
          target: Le pont supérieur, c’est la première classe.
          pronunciation: luh pohn sew-pay-ryuhr, seh lah pruh-myehr klahs
          meaning: The upper deck is first class.
        - target: Pas par ce temps.
          pronunciation: pah pahr suh tahn
          meaning: Not in this weather.
    ask-board-with-wheelchair:
      intent: ask_board_with_wheelchair
      target: Je peux monter en fauteuil roulant ?
      pronunciation: zhuh puh mohn-tay ahn foh-tuhy roo-lahn
      english: Can I get on with a wheelchair?
      responses:
        - target: Oui, on met la rampe.
          pronunciation: wee, ohn meh lah rahnp
          meaning: Yes, we’ll put the ramp down.
        - target: Non, l’accès est trop étroit.
          pronunciation: nohn, lahk-seh eh troh ay-trwah
          meaning: No, the entrance is too narrow.
  Cable cars:
    next-cabin:
      speakerRole: staff
      target: C’est plein, attendez la prochaine cabine.
      pronunciation: seh plan, ah-tahn-day lah proh-shehn kah-been
      english: It’s full. Wait for the next car.
      responses:
        - target: Elle arrive dans combien de temps ?
          pronunciation: ehl ah-reev dahn kohn-byan duh tahn
          meaning: How long until it comes?
        - target: On est ensemble, on attend tous.
          pronunciation: ohn neh tahn-sahnbl, ohn nah-tahn toos
          meaning: We’re together, so we’ll all wait.
    buy-cable-car-return:
      intent: buy_cable_car_return
      target: '{tickets} pour le sommet, s’il vous plaît.'
      pronunciation: '{tickets} poor luh soh-meh, seel voo pleh'
      english: '{tickets} to the top, please.'
      slots: {tickets: returns}
      responses:
        - target: Voilà, c’est à garder pour la descente.
          pronunciation: vwah-lah, seh tah gahr-day poor lah day-sahnt
          meaning: There you are. You’ll need that for the way down.
        - target: Aujourd’hui, on s’arrête à la station intermédiaire.
          pronunciation: oh-zhoor-dwee, ohn sah-reht ah lah stah-syohn an-tehr-may-dyehr
          meaning: Today we only go to the middle station.
    buy-cable-car-single:
      intent: buy_cable_car_single
      target: Une montée simple, s’il vous plaît.
      pronunciation: ewn mohn-tay sanpl, seel voo pleh
      english: One way up, please.
      responses:
        - target: Vous redescendez à pied ?
          pronunciation: voo ruh-day-sahn-day ah pyay
          meaning: Are you walking down?
          answers:
            - target: Oui, à pied.
              pronunciation: wee, ah pyay
              english: Yes, on foot.
            - target: Je ne sais pas encore.
              pronunciation: zhuh nuh seh pah ahn-kor
              english: I don’t know yet.
        - target: On ne vend que des allers-retours.
          pronunciation: ohn nuh vahn kuh day zah-lay ruh-toor
          meaning: We only sell returns.
    ask-cable-car-running:
      intent: ask_cable_car_running
      target: Le téléphérique fonctionne ?
      pronunciation: luh tay-lay-fay-reek fohnk-syon
      english: Is the cable car running?
      responses:
        - target: Oui, comme d’habitude.
          pronunciation: wee, kom dah-bee-tewd
          meaning: Yes, as usual.
        - target: Non, il est arrêté à cause du vent.
          pronunciation: nohn, eel eh tah-reh-tay ah kohz dew vahn
          meaning: No, it’s stopped because of the wind.
    ask-view-at-top:
      intent: ask_view_at_top
      target: C’est dégagé en haut ?
      pronunciation: seh day-gah-zhay ahn oh
      english: Is it clear at the top?
      responses:
        - target: Oui, on voit très loin.
          pronunciation: wee, ohn vwah treh lwan
          meaning: Yes, you can see a long way.
        - target: Non, c’est dans les nuages.
          pronunciation: nohn, seh dahn lay new-ahzh
          meaning: No, it’s in the clouds.
    cold-at-top:
      answerInput: number
      target: Il fait combien là-haut ?
      pronunciation: eel feh kohn-byan lah oh
      english: What’s the temperature at the top?
      responses:
        - target: Cinq degrés, couvrez-vous.
          pronunciation: sank duh-gray, koo-vray voo
          meaning: Five degrees. Wrap up.
        - target: À peu près comme ici.
          pronunciation: ah puh preh kom ee-see
          meaning: About the same as here.
    ask-last-ride-down:
      intent: ask_last_ride_down
      target: La dernière descente est à quelle heure ?
      pronunciation: lah dehr-nyehr day-sahnt eh tah kehl uhr
      english: When’s the last ride down?
      responses:
        - target: À seize heures trente.
          pronunciation: ah sehz uhr trahnt
          meaning: At half past four.
        - target: Plus tôt que d’habitude, à cause de l’orage.
          pronunciation: plew toh kuh dah-bee-tewd, ah kohz duh loh-rahzh
          meaning: Earlier than usual, because of the storm.
    buy-ski-pass:
      intent: buy_ski_pass
      target: Un forfait de ski pour {duration}, s’il vous plaît.
      pronunciation: an for-feh duh skee poor {duration}, seel voo pleh
      english: A ski pass for {duration}, please.
      slots: {duration: duration=three_days}
      responses:
        - target: Avec l’assurance ?
          pronunciation: ah-vehk lah-sew-rahns
          meaning: With insurance?
          answers:
            - target: Oui, s’il vous plaît.
              pronunciation: wee, seel voo pleh
              english: Yes, please.
            - target: Non, merci.
              pronunciation: nohn, mehr-see
              english: No, thank you.
        - target: Vous avez déjà une carte rechargeable ?
          pronunciation: voo zah-vay day-zhah ewn kahrt ruh-shahr-zhahbl
          meaning: Do you already have a reloadable card?
          answers:
            - target: Oui, tenez.
              pronunciation: wee, tuh-nay
              english: Yes, here you are.
            - target: Non, pas encore.
              pronunciation: nohn, pah zahn-kor
              english: No, not yet.
