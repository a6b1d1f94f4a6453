note: >-
  Say “Bonjour” and give your name at the door if there is a queue. Bring your passport, since SIM cards are registered. Ask for “prépayé”
  to avoid a monthly contract. Data is counted in “gigas”, written “Go”.
countryNotes:
  - countryCodes: [CH]
    text: >-
      Switzerland is outside EU roaming, so check what your plan covers. Most Swiss sockets take slim two-pin plugs, but not the thick round
      European ones.
  - countryCodes: [MC]
    text: >-
      Monaco has its own network and is outside EU roaming, so check what your plan covers.
sections:
  SIM and data:
    how-long-staying:
      speakerRole: staff
      target: Vous restez combien de temps ?
      pronunciation: voo rehs-tay kohn-byan duh tahn
      english: How long are you staying?
      responses:
        - target: '{duration}.'
          pronunciation: '{duration}'
          meaning: '{duration}.'
          slots: {duration: duration=two_weeks}
        - target: Je ne sais pas encore.
          pronunciation: zhuh nuh seh pah ahn-kor
          meaning: I don’t know yet.
    buy-sim-card:
      intent: buy_sim_card
      target: Je voudrais une carte SIM prépayée.
      pronunciation: zhuh voo-dreh ewn kahrt seem pray-pay-yay
      english: I’d like a prepaid SIM card.
      responses:
        - target: Avec des appels ou juste internet ?
          pronunciation: ah-vehk day zah-pehl oo zhewst an-tehr-neht
          meaning: With calls, or just data?
          answers:
            - target: Avec des appels.
              pronunciation: ah-vehk day zah-pehl
              english: With calls.
            - target: Juste internet.
              pronunciation: zhewst an-tehr-neht
              english: Just data.
        - target: On ne fait que des abonnements.
          pronunciation: ohn nuh feh kuh day zah-bon-mahn
          meaning: We only do contracts.
    ask-esim:
      intent: ask_esim
      target: Vous vendez des eSIM ?
      pronunciation: voo vahn-day day zee-seem
      audioText: Vous vendez des i-sim ?
      english: Do you sell eSIMs?
      responses:
        - target: Oui, si votre téléphone est compatible.
          pronunciation: wee, see votr tay-lay-fon eh kohn-pah-teebl
          meaning: Yes, if your phone is compatible.
        - target: Pas en prépayé.
          pronunciation: pah ahn pray-pay-yay
          meaning: Not on pay-as-you-go.
    ask-data-plan:
      intent: ask_data_plan
      target: Il me faut un forfait internet pour {duration}.
      pronunciation: eel muh foh an for-feh an-tehr-neht poor {duration}
      english: I need a data plan for {duration}.
      slots: {duration: duration=two_weeks}
      responses:
        - target: Celui-ci devrait suffire.
          pronunciation: suh-lwee see duh-vreh sew-feer
          meaning: This one should be enough.
        - target: Vous regardez beaucoup de vidéos ?
          pronunciation: voo ruh-gahr-day boh-koo duh vee-day-oh
          meaning: Do you watch a lot of videos?
          answers:
            - target: Oui, beaucoup.
              pronunciation: wee, boh-koo
              english: Yes, a lot.
            - target: Non, j’utilise surtout le GPS et la messagerie.
              pronunciation: nohn, zhew-tee-leez sewr-too luh zhay-pay-ehs ay lah meh-sahzh-ree
              english: No, I mostly use GPS and messaging.
    ask-data-allowance:
      intent: ask_data_allowance
      target: Il y a combien de gigas ?
      pronunciation: eel yah kohn-byan duh zhee-gah
      english: How much data is included?
      responses:
        - target: Vingt gigas.
          pronunciation: van zhee-gah
          meaning: Twenty gigabytes.
        - target: C’est illimité.
          pronunciation: seh tee-lee-mee-tay
          meaning: It’s unlimited.
    ask-roaming:
      intent: ask_roaming
      target: Ça marche à l’étranger ?
      pronunciation: sah mahrsh ah lay-trahn-zhay
      english: Does it work abroad?
      responses:
        - target: Oui, dans certains pays.
          pronunciation: wee, dahn sehr-tan pay-ee
          meaning: Yes, in some countries.
        - target: Il faut une option payante.
          pronunciation: eel foh ewn op-syohn pay-yahnt
          meaning: You need a paid add-on.
    ask-sim-id-needed:
      intent: ask_sim_id_needed
      target: Il vous faut mon passeport ?
      pronunciation: eel voo foh mohn pahs-por
      english: Do you need my passport?
      responses:
        - target: Oui, pour enregistrer la ligne.
          pronunciation: wee, poor ahn-ruh-zhees-tray lah leeny
          meaning: Yes, to register the line.
        - target: Pas pour une recharge.
          pronunciation: pah poor ewn ruh-shahrzh
          meaning: Not for a top-up.
    unlocked:
      speakerRole: staff
      target: Votre téléphone est débloqué ?
      pronunciation: votr tay-lay-fon eh day-bloh-kay
      english: Is your phone unlocked?
      responses:
        - target: Oui, pour tous les opérateurs.
          pronunciation: wee, poor too lay zoh-pay-rah-tuhr
          meaning: Yes, for all networks.
        - target: Je ne sais pas, on peut essayer ?
          pronunciation: zhuh nuh seh pah, ohn puh ay-say-yay
          meaning: I don’t know. Can we try?
    ask-sim-setup:
      intent: ask_sim_setup
      target: Vous pouvez me l’installer ?
      pronunciation: voo poo-vay muh lan-stah-lay
      english: Could you set it up for me?
      responses:
        - target: Oui, déverrouillez votre téléphone.
          pronunciation: wee, day-veh-roo-yay votr tay-lay-fon
          meaning: Yes, unlock your phone.
        - target: Oui, mais l’activation prend un moment.
          pronunciation: wee, meh lahk-tee-vah-syohn prahn an moh-mahn
          meaning: Yes, but activation takes a while.
    ask-own-number:
      intent: ask_own_number
      target: Quel est mon nouveau numéro ?
      pronunciation: kehl eh mohn noo-voh new-may-roh
      english: What’s my new number?
      responses:
        - target: Il est écrit sur la pochette.
          pronunciation: eel eh tay-kree sewr lah poh-sheht
          meaning: It’s written on the packet.
        - target: Vous allez le recevoir par message.
          pronunciation: voo zah-lay luh ruh-suh-vwahr pahr meh-sahzh
          meaning: You’ll get it by text.
    top-up-phone:
      intent: top_up_phone
      target: Je voudrais recharger mon crédit.
      pronunciation: zhuh voo-dreh ruh-shahr-zhay mohn kray-dee
      english: I’d like to top up my phone.
      responses:
        - target: De combien ?
          pronunciation: duh kohn-byan
          meaning: How much by?
          answers:
            - target: Le minimum, s’il vous plaît.
              pronunciation: luh mee-nee-mom, seel voo pleh
              english: The minimum, please.
            - target: De quoi tenir {duration}.
              pronunciation: duh kwah tuh-neer {duration}
              english: Enough for {duration}.
              slots: {duration: duration=one_week}
        - target: On ne vend pas de recharges pour cet opérateur.
          pronunciation: ohn nuh vahn pah duh ruh-shahrzh poor seht oh-pay-rah-tuhr
          meaning: We don’t sell top-ups for that network.
    report-no-data:
      intent: report_no_data
      target: Mes données mobiles ne marchent pas.
      pronunciation: may doh-nay moh-beel nuh mahrsh pah
      english: My mobile data isn’t working.
      responses:
        - target: Je regarde les réglages.
          pronunciation: zhuh ruh-gahrd lay ray-glahzh
          meaning: I’ll look at the settings.
        - target: Votre forfait est épuisé.
          pronunciation: votr for-feh eh tay-pwee-zay
          meaning: You’ve used up your allowance.
  Accessories:
    which-model:
      speakerRole: staff
      target: C’est quel modèle ?
      pronunciation: seh kehl moh-dehl
      english: Which model is it?
      responses:
        - target: Je ne sais pas, le voici.
          pronunciation: zhuh nuh seh pah, luh vwah-see
          meaning: I don’t know. Here it is.
        - target: Je regarde dans les réglages.
          pronunciation: zhuh ruh-gahrd dahn lay ray-glahzh
          meaning: I’ll look in the settings.
    buy-charger:
      intent: buy_charger
      target: Il me faut un chargeur pour ce téléphone.
      pronunciation: eel muh foh an shahr-zhuhr poor suh tay-lay-fon
      english: I need a charger for this phone.
      responses:
        - target: Avec le câble ?
          pronunciation: ah-vehk luh kahbl
          meaning: With the cable?
          answers:
            - target: Oui, s’il vous plaît.
              pronunciation: wee, seel voo pleh
              english: Yes, please.
            - target: En fait, il me faut seulement le câble.
              pronunciation: ahn feht, eel muh foh suhl-mahn luh kahbl
              english: Actually, I only need the cable.
        - target: Je n’en ai plus pour ce modèle.
          pronunciation: zhuh nahn nay plew poor suh moh-dehl
          meaning: I have none left for this model.
    buy-plug-adapter:
      intent: buy_plug_adapter
      target: Vous vendez des adaptateurs de prise ?
      pronunciation: voo vahn-day day zah-dahp-tah-tuhr duh preez
      english: Do you sell plug adapters?
      responses:
        - target: Pour quel type de prise ?
          pronunciation: poor kehl teep duh preez
          meaning: For which type of plug?
          answers:
            - target: Une prise anglaise.
              pronunciation: ewn preez ahn-glehz
              english: A British plug.
            - target: Une prise américaine.
              pronunciation: ewn preez ah-may-ree-kehn
              english: An American plug.
            - target: Celle-ci.
              pronunciation: sehl see
              english: This one.
        - target: Non, essayez au supermarché.
          pronunciation: nohn, ay-say-yay oh sew-pehr-mahr-shay
          meaning: No, try the supermarket.
    buy-power-bank:
      intent: buy_power_bank
      target: Vous vendez des batteries externes ?
      pronunciation: voo vahn-day day baht-ree ehks-tehrn
      english: Do you sell power banks?
      responses:
        - target: Oui, à côté de la caisse.
          pronunciation: wee, ah koh-tay duh lah kehs
          meaning: Yes, next to the till.
        - target: Oui, mais il faut d’abord les charger.
          pronunciation: wee, meh eel foh dah-bor lay shahr-zhay
          meaning: Yes, but they need charging first.
  Repairs:
    backed-up:
      speakerRole: staff
      target: Vos données sont sauvegardées ?
      pronunciation: voh doh-nay sohn sohv-gahr-day
      english: Is your data backed up?
      responses:
        - target: Oui, tout est sauvegardé.
          pronunciation: wee, too teh sohv-gahr-day
          meaning: Yes, it’s all backed up.
        - target: Non, n’effacez rien.
          pronunciation: nohn, neh-fah-say ryan
          meaning: No, don’t erase anything.
    report-broken-screen:
      intent: report_broken_screen
      target: Vous pouvez réparer un écran cassé ?
      pronunciation: voo poo-vay ray-pah-ray an nay-krahn kah-say
      english: Can you fix a broken screen?
      responses:
        - target: Oui, en une heure.
          pronunciation: wee, ahn newn uhr
          meaning: Yes, in an hour.
        - target: Il faut commander la pièce.
          pronunciation: eel foh koh-mahn-day lah pyehs
          meaning: We have to order the part.
    report-phone-dead:
      intent: report_phone_dead
      target: Mon téléphone ne s’allume plus.
      pronunciation: mohn tay-lay-fon nuh sah-lewm plew
      english: My phone won’t turn on.
      responses:
        - target: Il a pris l’eau ?
          pronunciation: eel ah pree loh
          meaning: Did it get wet?
          answers:
            - target: Oui.
              pronunciation: wee
              english: Yes.
            - target: Non, il est tombé.
              pronunciation: nohn, eel eh tohn-bay
              english: No, it fell.
            - target: Non, il s’est éteint tout seul.
              pronunciation: nohn, eel seh tay-tan too suhl
              english: No, it switched itself off.
        - target: C’est peut-être la batterie.
          pronunciation: seh puh-tehtr lah baht-ree
          meaning: It may be the battery.
    ask-repair-cost:
      intent: ask_repair_cost
      target: La réparation va coûter combien ?
      pronunciation: lah ray-pah-rah-syohn vah koo-tay kohn-byan
      english: How much will the repair cost?
      responses:
        - target: Cent vingt, tout compris.
          pronunciation: sahn van, too kohn-pree
          meaning: A hundred and twenty, all in.
        - target: Je vous fais d’abord un devis.
          pronunciation: zhuh voo feh dah-bor an duh-vee
          meaning: I’ll give you a quote first.
    ask-repair-ready:
      intent: ask_repair_ready
      target: Ce sera prêt quand ?
      pronunciation: suh suh-rah preh kahn
      english: When will it be ready?
      responses:
        - target: À dix-sept heures.
          pronunciation: ah dee-seht uhr
          meaning: At five.
        - target: Pas avant demain.
          pronunciation: pah zah-vahn duh-man
          meaning: Not until tomorrow.
    cheap-phone:
      target: Quel est votre téléphone le moins cher ?
      pronunciation: kehl eh votr tay-lay-fon luh mwan shehr
      english: Which is your cheapest phone?
      responses:
        - target: Celui-ci, il est reconditionné.
          pronunciation: suh-lwee see, eel eh ruh-kohn-dee-syoh-nay
          meaning: This one. It’s refurbished.
        - target: Ce modèle, mais il n’a pas internet.
          pronunciation: suh moh-dehl, meh eel nah pah an-tehr-neht
          meaning: This model, but it has no internet.
