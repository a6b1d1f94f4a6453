note: >-
  Swim where lifeguards watch, and never under a red flag. Ask about tides and currents first, above all on the Atlantic and Channel coasts.
  At a private beach, greet the attendant and wait to be given a lounger.
countryNotes:
  - countryCodes: [FR]
    text: >-
      In France the lifeguarded area lies between the red and yellow flags.
  - countryCodes: [CH]
    text: >-
      Lake water can be cold and deepen suddenly. Flashing orange lights on the shore warn of strong wind or a storm.
sections:
  Settling in:
    public:
      isKeyPhrase: true
      isWidgetEligible: true
      target: Cette plage est publique ?
      pronunciation: seht plahzh eh pew-bleek
      english: Is this beach public?
      responses:
        - target: Oui, installez-vous.
          pronunciation: wee, an-stah-lay voo
          meaning: Yes, make yourselves comfortable.
        - target: Seulement après la barrière.
          pronunciation: suhl-mahn ah-preh lah bah-ryehr
          meaning: Only beyond the fence.
    loungers:
      isKeyPhrase: true
      answerInput: price
      target: '{loungers} et un parasol, s’il vous plaît.'
      pronunciation: '{loungers} ay an pah-rah-sol, seel voo pleh'
      english: '{loungers} and a parasol, please.'
      slots: {loungers: loungers}
      responses:
        - target: Au bord de l’eau ?
          pronunciation: oh bor duh loh
          meaning: At the water’s edge?
          answers:
            - target: Oui, s’il vous plaît.
              pronunciation: wee, seel voo pleh
              english: Yes, please.
            - target: Non, plutôt en retrait.
              pronunciation: nohn, plew-toh ahn ruh-treh
              english: No, further back.
        - target: Tout est loué aujourd’hui.
          pronunciation: too teh loo-ay oh-zhoor-dwee
          meaning: They’re all taken today.
    half-day:
      speakerRole: staff
      target: Pour la journée ou la demi-journée ?
      pronunciation: poor lah zhoor-nay oo lah duh-mee zhoor-nay
      english: For the day or half a day?
      responses:
        - target: Toute la journée.
          pronunciation: toot lah zhoor-nay
          meaning: The whole day.
        - target: Juste l’après-midi.
          pronunciation: zhewst lah-preh mee-dee
          meaning: Just the afternoon.
    showers:
      isKeyPhrase: true
      isWidgetEligible: true
      target: Il y a des douches ?
      pronunciation: eel yah day doosh
      english: Are there showers?
      responses:
        - target: Près de l’escalier.
          pronunciation: preh duh lehs-kah-lyay
          meaning: By the steps.
        - target: Elles sont coupées, c’est la sécheresse.
          pronunciation: ehl sohn koo-pay, seh lah say-shrehs
          meaning: They’re off because of the drought.
    change:
      target: Où est-ce qu’on peut se changer ?
      pronunciation: oo ehs kohn puh suh shahn-zhay
      english: Where can we get changed?
      responses:
        - target: Dans les cabines.
          pronunciation: dahn lay kah-been
          meaning: In the cubicles.
        - target: Sous la serviette, comme tout le monde !
          pronunciation: soo lah sehr-vyeht, kom too luh mohnd
          meaning: Under a towel, like everyone else!
    dogs:
      target: Les chiens sont autorisés sur la plage ?
      pronunciation: lay shyan sohn toh-toh-ree-zay sewr lah plahzh
      english: Are dogs allowed on the beach?
      responses:
        - target: En laisse, oui.
          pronunciation: ahn lehs, wee
          meaning: On a lead, yes.
        - target: Pas en été.
          pronunciation: pah ahn nay-tay
          meaning: Not in summer.
    wheelchair:
      target: Vous avez un fauteuil de mise à l’eau ?
      pronunciation: voo zah-vay an foh-tuhy duh meez ah loh
      english: Do you have a beach wheelchair for going in the water?
      responses:
        - target: Oui, au poste de secours.
          pronunciation: wee, oh post duh suh-koor
          meaning: Yes, at the lifeguard post.
        - target: Sur la plage voisine.
          pronunciation: sewr lah plahzh vwah-zeen
          meaning: On the next beach.
    watch:
      target: Vous pouvez surveiller nos affaires ?
      pronunciation: voo poo-vay sewr-vay-yay noh zah-fehr
      english: Could you keep an eye on our things?
      responses:
        - target: Oui, allez vous baigner.
          pronunciation: wee, ah-lay voo beh-nyay
          meaning: Yes, go and have a swim.
        - target: Désolé, on s’en va.
          pronunciation: day-zoh-lay, ohn sahn vah
          meaning: Sorry, we’re leaving.
  In the water:
    lifeguard:
      isKeyPhrase: true
      isWidgetEligible: true
      target: La baignade est surveillée ?
      pronunciation: lah beh-nyahd eh sewr-vay-yay
      english: Is there a lifeguard on duty?
      responses:
        - target: Jusqu’à dix-neuf heures.
          pronunciation: zhews-kah deez-nuh vuhr
          meaning: Until seven.
        - target: Non, pas hors saison.
          pronunciation: nohn, pah or seh-zohn
          meaning: No, not out of season.
    flag:
      isKeyPhrase: true
      isWidgetEligible: true
      target: Que veut dire ce drapeau ?
      pronunciation: kuh vuh deer suh drah-poh
      english: What does this flag mean?
      responses:
        - target: Baignade interdite.
          pronunciation: beh-nyahd an-tehr-deet
          meaning: No swimming.
        - target: Baignade surveillée, mais dangereuse.
          pronunciation: beh-nyahd sewr-vay-yay, meh dahnzh-ruhz
          meaning: Swimming is supervised, but dangerous.
    current:
      target: Il y a du courant ici ?
      pronunciation: eel yah dew koo-rahn ee-see
      english: Is there a current here?
      responses:
        - target: Oui, ça vous éloigne du bord.
          pronunciation: wee, sah voo zay-lwahny dew bor
          meaning: Yes, it pulls you away from the shore.
        - target: C’est calme entre les drapeaux.
          pronunciation: seh kahlm ahntr lay drah-poh
          meaning: It’s calm between the flags.
    tide:
      countryCodes: [FR, BE]
      target: La marée monte ou descend ?
      pronunciation: lah mah-ray mohnt oo day-sahn
      english: Is the tide coming in or going out?
      responses:
        - target: Elle monte, et vite.
          pronunciation: ehl mohnt, ay veet
          meaning: Coming in, and fast.
        - target: Elle descend jusqu’à midi.
          pronunciation: ehl day-sahn zhews-kah mee-dee
          meaning: Going out until noon.
    depth:
      target: Les enfants ont pied jusqu’où ?
      pronunciation: lay zahn-fahn ohn pyay zhews-koo
      english: How far out can children stand?
      responses:
        - target: Jusqu’à la première bouée.
          pronunciation: zhews-kah lah pruh-myehr boo-ay
          meaning: As far as the first buoy.
        - target: C’est tout de suite profond.
          pronunciation: seh toot sweet proh-fohn
          meaning: It gets deep straight away.
    temperature:
      target: L’eau est bonne ?
      pronunciation: loh eh bon
      english: Is the water nice?
      responses:
        - target: Délicieuse !
          pronunciation: day-lee-syuhz
          meaning: Lovely!
        - target: Un peu fraîche au début.
          pronunciation: an puh frehsh oh day-bew
          meaning: A bit chilly at first.
    pedalo:
      answerInput: price
      target: C’est combien, une heure de pédalo ?
      pronunciation: seh kohn-byan, ewn uhr duh pay-dah-loh
      english: How much is an hour on a pedalo?
      responses:
        - countryCodes: [FR, BE, MC]
          target: Vingt euros, gilets compris.
          pronunciation: van tuh-roh, zhee-leh kohn-pree
          meaning: Twenty euros, with life jackets.
        - target: On ne sort pas, trop de vent.
          pronunciation: ohn nuh sor pah, troh duh vahn
          meaning: We’re not going out, it’s too windy.
        - countryCodes: [CH]
          target: Vingt-cinq francs, gilets compris.
          pronunciation: vant-sank frahn, zhee-leh kohn-pree
          meaning: Twenty-five francs, with life jackets.
    swim:
      speakerRole: staff
      target: Vous savez tous nager ?
      pronunciation: voo sah-vay toos nah-zhay
      english: Can you all swim?
      responses:
        - target: Oui, tous.
          pronunciation: wee, toos
          meaning: Yes, all of us.
        - target: Pas le plus petit.
          pronunciation: pah luh plew puh-tee
          meaning: Not the youngest.
    out:
      speakerRole: staff
      target: Sortez de l’eau, s’il vous plaît !
      pronunciation: sor-tay duh loh, seel voo pleh
      english: Get out of the water, please!
      responses:
        - target: On sort tout de suite.
          pronunciation: ohn sor toot sweet
          meaning: We’re getting out now.
        - target: Où est-ce qu’on peut nager ?
          pronunciation: oo ehs kohn puh nah-zhay
          meaning: Where can we swim?
  Problems:
    drowning:
      target: Quelqu’un se noie, là-bas !
      pronunciation: kehl-kan suh nwah, lah bah
      english: Someone is drowning over there!
      responses:
        - target: Montrez-moi où !
          pronunciation: mohn-tray mwah oo
          meaning: Show me where!
        - target: Restez sur la plage, on y va.
          pronunciation: rehs-tay sewr lah plahzh, ohn nee vah
          meaning: Stay on the beach, we’re going in.
    jellyfish:
      countryCodes: [FR, BE, MC]
      target: Je me suis fait piquer par une méduse.
      pronunciation: zhuh muh swee feh pee-kay pahr ewn may-dewz
      english: I’ve been stung by a jellyfish.
      responses:
        - target: Rincez à l’eau de mer, sans frotter.
          pronunciation: ran-say ah loh duh mehr, sahn froh-tay
          meaning: Rinse with seawater, and don’t rub.
        - target: Venez au poste de secours.
          pronunciation: vuh-nay oh post duh suh-koor
          meaning: Come to the lifeguard post.
    urchin:
      countryCodes: [FR, MC]
      target: J’ai marché sur un oursin.
      pronunciation: zhay mahr-shay sewr an noor-san
      english: I’ve trodden on a sea urchin.
      responses:
        - target: Asseyez-vous, j’ai une pince.
          pronunciation: ah-say-yay voo, zhay ewn pans
          meaning: Sit down, I have tweezers.
        - target: C’est profond, voyez un médecin.
          pronunciation: seh proh-fohn, vwah-yay an mayd-san
          meaning: It’s deep, see a doctor.
    heat:
      target: Je crois que j’ai une insolation.
      pronunciation: zhuh krwah kuh zhay ewn an-soh-lah-syohn
      english: I think I have sunstroke.
      responses:
        - target: Venez à l’ombre, on va vous rafraîchir.
          pronunciation: vuh-nay ah lohnbr, ohn vah voo rah-freh-sheer
          meaning: Come into the shade and we’ll cool you down.
        - target: J’appelle un sauveteur.
          pronunciation: zhah-pehl an sohv-tuhr
          meaning: I’ll call a lifeguard.
