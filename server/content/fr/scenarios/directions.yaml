note: >-
  Begin with “Bonjour, excusez-moi” before your question. Listen for the difference between “tout droit”, straight on, and “à droite”, to
  the right, where you hear the t. Show the name in writing if it is hard to say.
countryNotes:
  - countryCodes: [BE]
    text: >-
      Streets in Brussels have a French and a Dutch name, and your map may show either.
  - countryCodes: [MC]
    text: >-
      Monaco is steep, so ask for the free public lifts, “les ascenseurs publics”.
sections:
  Asking the way:
    need-help:
      speakerRole: staff
      target: Vous cherchez votre chemin ?
      pronunciation: voo shehr-shay votr shuh-man
      english: Do you need directions?
      responses:
        - target: Oui, je vais {place}.
          pronunciation: wee, zhuh veh {place}
          meaning: Yes, I’m going {place}.
          slots: {place: to_place}
        - target: Non, ça va, merci.
          pronunciation: nohn, sah vah, mehr-see
          meaning: No, I’m fine, thanks.
    ask-nearest-place:
      intent: ask_nearest_place
      target: Où est {place} ?
      pronunciation: oo eh {place}
      english: Where is {place}?
      slots: {place: nearest_place}
      responses:
        - target: Tout droit, puis à gauche.
          pronunciation: too drwah, pwee ah gohsh
          meaning: Straight on, then left.
        - target: La deuxième rue à droite.
          pronunciation: lah duh-zyehm rew ah drwaht
          meaning: The second street on the right.
        - target: Désolé, je ne suis pas du quartier.
          pronunciation: day-zoh-lay, zhuh nuh swee pah dew kahr-tyay
          meaning: Sorry, I’m not from round here.
    ask-way-to-place:
      intent: ask_way_to_place
      target: Pour aller {place}, s’il vous plaît ?
      pronunciation: poor ah-lay {place}, seel voo pleh
      english: How do I get {place}, please?
      slots: {place: to_place}
      responses:
        - target: Continuez jusqu’au feu, puis à droite.
          pronunciation: kohn-tee-new-ay zhews-koh fuh, pwee ah drwaht
          meaning: Carry on to the lights, then turn right.
        - target: C’est dans l’autre sens.
          pronunciation: seh dahn lohtr sahns
          meaning: It’s the other way.
        - target: C’est loin, prenez le bus.
          pronunciation: seh lwan, pruh-nay luh bews
          meaning: It’s a long way. Take the bus.
    ask-way-to-address:
      intent: ask_way_to_address
      target: Je cherche {address}.
      pronunciation: zhuh shehrsh {address}
      english: I’m looking for {address}.
      slots: {address: address}
      responses:
        - target: C’est la rue juste derrière.
          pronunciation: seh lah rew zhewst deh-ryehr
          meaning: It’s the street just behind.
        - target: Attendez, je regarde sur mon téléphone.
          pronunciation: ah-tahn-day, zhuh ruh-gahrd sewr mohn tay-lay-fon
          meaning: Hang on, I’ll look on my phone.
    state-lost:
      intent: state_lost
      target: Je me suis perdu.
      pronunciation: zhuh muh swee pehr-dew
      feminineForm:
        target: Je me suis perdue.
        pronunciation: zhuh muh swee pehr-dew
      english: I’m lost.
      responses:
        - target: Vous voulez aller où ?
          pronunciation: voo voo-lay ah-lay oo
          meaning: Where do you want to go?
          answers:
            - target: Je vais {place}.
              pronunciation: zhuh veh {place}
              english: I’m going {place}.
              slots: {place: to_place}
            - target: Ici, sur le plan.
              pronunciation: ee-see, sewr luh plahn
              english: Here, on the map.
        - target: Je vais vous montrer où on est.
          pronunciation: zhuh veh voo mohn-tray oo ohn neh
          meaning: I’ll show you where we are.
    ask-show-on-map:
      intent: ask_show_on_map
      target: Vous pouvez me montrer sur la carte ?
      pronunciation: voo poo-vay muh mohn-tray sewr lah kahrt
      english: Can you show me on the map?
      responses:
        - target: On est ici, et vous allez là.
          pronunciation: ohn neh tee-see, ay voo zah-lay lah
          meaning: We’re here, and you’re going there.
        - target: Je n’ai pas mes lunettes, désolé.
          pronunciation: zhuh nay pah may lew-neht, day-zoh-lay
          meaning: I haven’t got my glasses, sorry.
    ask-point-way:
      intent: ask_point_way
      target: Vous pouvez me montrer la direction ?
      pronunciation: voo poo-vay muh mohn-tray lah dee-rehk-syohn
      english: Could you point the way?
      responses:
        - target: C’est par là.
          pronunciation: seh pahr lah
          meaning: It’s that way.
        - target: Vers le clocher, là-bas.
          pronunciation: vehr luh kloh-shay, lah bah
          meaning: Towards the church tower over there.
    ask-guide-there:
      intent: ask_guide_there
      target: Vous pouvez m’y accompagner ?
      pronunciation: voo poo-vay myah-kohn-pah-nyay
      english: Could you guide me there?
      responses:
        - target: Oui, c’est sur mon chemin.
          pronunciation: wee, seh sewr mohn shuh-man
          meaning: Yes, it’s on my way.
        - target: Je n’ai pas le temps, désolé.
          pronunciation: zhuh nay pah luh tahn, day-zoh-lay
          meaning: I haven’t got time, sorry.
    ask-where-embassy:
      intent: ask_where_embassy
      target: Où se trouve l’ambassade ou le consulat de mon pays ?
      pronunciation: oo suh troov lahn-bah-sahd oo luh kohn-sew-lah duh mohn pay-ee
      english: Where is my country’s embassy or consulate?
      responses:
        - target: Vous venez d’où ?
          pronunciation: voo vuh-nay doo
          meaning: Where are you from?
          answers:
            - target: Je viens {country}.
              pronunciation: zhuh vyan {country}
              english: I’m {country}.
              slots: {country: from_country}
            - target: C’est indiqué sur mon passeport, regardez.
              pronunciation: seh tan-dee-kay sewr mohn pahs-por, ruh-gahr-day
              english: It’s on my passport. Have a look.
        - target: Il n’y en a pas dans cette ville.
          pronunciation: eel nyahn nah pah dahn seht veel
          meaning: There isn’t one in this town.
  How far:
    on-foot:
      speakerRole: staff
      target: Vous êtes à pied ou en voiture ?
      pronunciation: voo zeht ah pyay oo ahn vwah-tewr
      english: Are you on foot or driving?
      responses:
        - target: À pied.
          pronunciation: ah pyay
          meaning: On foot.
        - target: En voiture.
          pronunciation: ahn vwah-tewr
          meaning: Driving.
        - target: À vélo.
          pronunciation: ah vay-loh
          meaning: Cycling.
    ask-is-far:
      intent: ask_is_far
      target: C’est loin ?
      pronunciation: seh lwan
      english: Is it far?
      responses:
        - target: Non, c’est tout près.
          pronunciation: nohn, seh too preh
          meaning: No, it’s very close.
        - target: Oui, à deux ou trois kilomètres.
          pronunciation: wee, ah duh oo trwah kee-loh-mehtr
          meaning: Yes, two or three kilometres.
    ask-walkable:
      intent: ask_walkable
      target: On peut y aller à pied ?
      pronunciation: ohn puh yah-lay ah pyay
      english: Can I walk there?
      responses:
        - target: Oui, mais ça monte.
          pronunciation: wee, meh sah mohnt
          meaning: Yes, but it’s uphill.
        - target: Non, il n’y a pas de trottoir.
          pronunciation: nohn, eel nyah pah duh troh-twahr
          meaning: No, there’s no pavement.
    ask-walking-minutes:
      intent: ask_walking_minutes
      target: C’est à combien de minutes à pied ?
      pronunciation: seh tah kohn-byan duh mee-newt ah pyay
      english: How many minutes’ walk is it?
      responses:
        - target: Cinq minutes à peine.
          pronunciation: sank mee-newt ah pehn
          meaning: Barely five minutes.
        - target: Une bonne vingtaine de minutes.
          pronunciation: ewn bon van-tehn duh mee-newt
          meaning: A good twenty minutes.
    ask-way-without-steps:
      intent: ask_way_without_steps
      target: Il y a un chemin sans marches ?
      pronunciation: eel yah an shuh-man sahn mahrsh
      english: Is there a way without steps?
      responses:
        - target: Oui, faites le tour par la rue.
          pronunciation: wee, feht luh toor pahr lah rew
          meaning: Yes, go round by the road.
        - target: Il y a un ascenseur un peu plus loin.
          pronunciation: eel yah an nah-sahn-suhr an puh plew lwan
          meaning: There’s a lift a little further on.
  Checking:
    see-the-lights:
      speakerRole: staff
      target: Vous voyez le feu, là-bas ?
      pronunciation: voo vwah-yay luh fuh, lah bah
      english: Can you see the traffic lights over there?
      responses:
        - target: Oui, et ensuite ?
          pronunciation: wee, ay ahn-sweet
          meaning: Yes, and then?
        - target: Non, où ça ?
          pronunciation: nohn, oo sah
          meaning: No, where?
    confirm-direction:
      intent: confirm_direction
      target: C’est bien par là ?
      pronunciation: seh byan pahr lah
      english: Is this the right way?
      responses:
        - target: Oui, continuez.
          pronunciation: wee, kohn-tee-new-ay
          meaning: Yes, keep going.
        - target: Non, faites demi-tour.
          pronunciation: nohn, feht duh-mee toor
          meaning: No, turn back.
    confirm-left:
      intent: confirm_left
      target: Je tourne à gauche ?
      pronunciation: zhuh toorn ah gohsh
      english: Do I turn left?
      responses:
        - target: Oui, à gauche.
          pronunciation: wee, ah gohsh
          meaning: Yes, left.
        - target: Non, à droite.
          pronunciation: nohn, ah drwaht
          meaning: No, right.
    confirm-right:
      intent: confirm_right
      target: Je tourne à droite ?
      pronunciation: zhuh toorn ah drwaht
      english: Do I turn right?
      responses:
        - target: Oui, après le pont.
          pronunciation: wee, ah-preh luh pohn
          meaning: Yes, after the bridge.
        - target: Non, à gauche.
          pronunciation: nohn, ah gohsh
          meaning: No, left.
    confirm-straight:
      intent: confirm_straight
      target: Tout droit ?
      pronunciation: too drwah
      english: Straight on?
      responses:
        - target: Oui, toujours tout droit.
          pronunciation: wee, too-zhoor too drwah
          meaning: Yes, straight on all the way.
        - target: Jusqu’au rond-point, puis à gauche.
          pronunciation: zhews-koh rohn pwan, pwee ah gohsh
          meaning: As far as the roundabout, then left.
    cross-over:
      target: Je dois traverser ?
      pronunciation: zhuh dwah trah-vehr-say
      english: Do I need to cross?
      responses:
        - target: Oui, c’est juste en face.
          pronunciation: wee, seh zhewst ahn fahs
          meaning: Yes, it’s just opposite.
        - target: Non, restez de ce côté.
          pronunciation: nohn, rehs-tay duh suh koh-tay
          meaning: No, stay on this side.
    ask-street-name:
      intent: ask_street_name
      target: On est dans quelle rue ?
      pronunciation: ohn neh dahn kehl rew
      english: What street is this?
      responses:
        - target: La rue du Marché.
          pronunciation: lah rew dew mahr-shay
          meaning: Rue du Marché.
        - target: La plaque est au coin.
          pronunciation: lah plahk eh toh kwan
          meaning: The sign is on the corner.
    ask-entrance:
      intent: ask_entrance
      target: Où est l’entrée ?
      pronunciation: oo eh lahn-tray
      english: Where’s the entrance?
      responses:
        - target: De l’autre côté du bâtiment.
          pronunciation: duh lohtr koh-tay dew bah-tee-mahn
          meaning: On the other side of the building.
        - target: Au fond de la cour.
          pronunciation: oh fohn duh lah koor
          meaning: At the back of the courtyard.
    ask-exit:
      intent: ask_exit
      target: Où est la sortie ?
      pronunciation: oo eh lah sor-tee
      english: Where’s the exit?
      responses:
        - target: Au bout du couloir.
          pronunciation: oh boo dew koo-lwahr
          meaning: At the end of the corridor.
        - target: Suivez les flèches vertes.
          pronunciation: swee-vay lay flehsh vehrt
          meaning: Follow the green arrows.
