note: >-
  Greet the clerk with “Bonjour”, and take a numbered ticket if there is a machine. Many banks serve only their own customers, so change
  money at a “bureau de change”. When a cash machine offers to convert, choosing the local currency usually costs less.
countryNotes:
  - countryCodes: [FR]
    text: >-
      French postboxes are yellow, and a “tabac” also sells stamps.
  - countryCodes: [BE]
    text: >-
      Belgian postboxes are red. Locals call a cash machine “un Bancontact”.
  - countryCodes: [CH]
    text: >-
      Switzerland uses francs, and a cash machine is “un bancomat”. Parcels abroad need a customs form, even to the EU.
  - countryCodes: [MC]
    text: >-
      Monaco uses the euro but has its own stamps, which must be posted there.
sections:
  Money:
    id-please:
      speakerRole: staff
      target: Vous avez une pièce d’identité ?
      pronunciation: voo zah-vay ewn pyehs dee-dahn-tee-tay
      english: Do you have any ID?
      responses:
        - target: Voici mon passeport.
          pronunciation: vwah-see mohn pahs-por
          meaning: Here’s my passport.
        - target: Non, pas sur moi.
          pronunciation: nohn, pah sewr mwah
          meaning: No, not on me.
    ask-cash-machine:
      intent: ask_cash_machine
      target: Où est le distributeur de billets le plus proche ?
      pronunciation: oo eh luh dees-tree-bew-tuhr duh bee-yeh luh plew prosh
      english: Where’s the nearest cash machine?
      responses:
        - target: Devant la banque, sur la place.
          pronunciation: duh-vahn lah bahnk, sewr lah plahs
          meaning: Outside the bank, in the square.
        - target: Il n’y en a pas dans le village.
          pronunciation: eel nyahn nah pah dahn luh vee-lahzh
          meaning: There isn’t one in the village.
    exchange-money:
      intent: exchange_money
      target: Je voudrais changer de l’argent.
      pronunciation: zhuh voo-dreh shahn-zhay duh lahr-zhahn
      english: I’d like to change some money.
      responses:
        - target: Quelle devise ?
          pronunciation: kehl duh-veez
          meaning: Which currency?
          answers:
            - target: Des livres sterling.
              pronunciation: day leevr stehr-leeng
              english: Pounds sterling.
            - target: Des dollars.
              pronunciation: day doh-lahr
              english: Dollars.
        - target: On ne fait pas le change ici.
          pronunciation: ohn nuh feh pah luh shahnzh ee-see
          meaning: We don’t change money here.
    ask-exchange-rate:
      intent: ask_exchange_rate
      target: Quel est le taux de change ?
      pronunciation: kehl eh luh toh duh shahnzh
      english: What’s the exchange rate?
      responses:
        - target: Il est affiché sur l’écran.
          pronunciation: eel eh tah-fee-shay sewr lay-krahn
          meaning: It’s shown on the screen.
        - target: Ça dépend du montant.
          pronunciation: sah day-pahn dew mohn-tahn
          meaning: It depends on the amount.
    ask-bank-fee:
      intent: ask_bank_fee
      target: Il y a des frais ?
      pronunciation: eel yah day freh
      english: Is there a fee?
      responses:
        - target: Oui, une commission fixe.
          pronunciation: wee, ewn koh-mee-syohn feeks
          meaning: Yes, a fixed commission.
        - target: Pas chez nous, mais votre banque peut en prendre.
          pronunciation: pah shay noo, meh votr bahnk puh ahn prahndr
          meaning: Not from us, but your bank may charge one.
    withdraw-cash:
      intent: withdraw_cash
      target: Je voudrais retirer de l’argent.
      pronunciation: zhuh voo-dreh ruh-tee-ray duh lahr-zhahn
      english: I’d like to withdraw some cash.
      responses:
        - target: Utilisez le distributeur, dehors.
          pronunciation: ew-tee-lee-zay luh dees-tree-bew-tuhr, duh-or
          meaning: Use the cash machine outside.
        - target: Au guichet, c’est réservé à nos clients.
          pronunciation: oh gee-sheh, seh ray-zehr-vay ah noh klee-yahn
          meaning: Counter withdrawals are for our customers only.
    which-notes:
      speakerRole: staff
      target: Vous voulez quels billets ?
      pronunciation: voo voo-lay kehl bee-yeh
      english: Which notes would you like?
      responses:
        - target: Des petites coupures.
          pronunciation: day puh-teet koo-pewr
          meaning: Small notes.
        - target: Peu importe.
          pronunciation: puh an-port
          meaning: I don’t mind.
    ask-smaller-notes:
      intent: ask_smaller_notes
      target: Vous pouvez me changer ça en petites coupures ?
      pronunciation: voo poo-vay muh shahn-zhay sah ahn puh-teet koo-pewr
      english: Could you change this for smaller notes?
      responses:
        - target: Des billets de dix, ça ira ?
          pronunciation: day bee-yeh duh dees, sah ee-rah
          meaning: Will tens do?
          answers:
            - target: Oui, très bien.
              pronunciation: wee, treh byan
              english: Yes, that’s fine.
            - target: Avec quelques pièces, s’il vous plaît.
              pronunciation: ah-vehk kehl-kuh pyehs, seel voo pleh
              english: With some coins, please.
        - target: On n’a pas d’espèces au guichet.
          pronunciation: ohn nah pah dehs-pehs oh gee-sheh
          meaning: We keep no cash at the counter.
    collect-money-transfer:
      intent: collect_money_transfer
      target: Je viens retirer un transfert d’argent.
      pronunciation: zhuh vyan ruh-tee-ray an trahns-fehr dahr-zhahn
      english: I’m here to collect a money transfer.
      responses:
        - target: Vous avez le numéro du transfert ?
          pronunciation: voo zah-vay luh new-may-roh dew trahns-fehr
          meaning: Do you have the transfer number?
          answers:
            - target: Oui, tenez.
              pronunciation: wee, tuh-nay
              english: Yes, here you are.
            - target: Non, pas encore.
              pronunciation: nohn, pah ahn-kor
              english: No, not yet.
        - target: Il n’est pas encore arrivé.
          pronunciation: eel neh pah ahn-kor ah-ree-vay
          meaning: It hasn’t arrived yet.
  Card problems:
    report-card-retained:
      intent: report_card_retained
      target: Le distributeur a avalé ma carte.
      pronunciation: luh dees-tree-bew-tuhr ah ah-vah-lay mah kahrt
      english: The cash machine has kept my card.
      responses:
        - target: Revenez demain avec votre passeport.
          pronunciation: ruh-vuh-nay duh-man ah-vehk votr pahs-por
          meaning: Come back tomorrow with your passport.
        - target: On ne peut pas la rendre, appelez votre banque.
          pronunciation: ohn nuh puh pah lah rahndr, ah-play votr bahnk
          meaning: We can’t give it back. Call your bank.
    report-no-cash-dispensed:
      intent: report_no_cash_dispensed
      target: Le distributeur ne m’a pas donné mes billets.
      pronunciation: luh dees-tree-bew-tuhr nuh mah pah doh-nay may bee-yeh
      english: The cash machine didn’t give me my money.
      responses:
        - target: C’était à quelle heure ?
          pronunciation: say-teh ah kehl uhr
          meaning: What time was that?
          answers:
            - target: Vers {time}.
              pronunciation: vehr {time}
              english: At about {time}.
              slots: {time: time}
            - target: À l’instant.
              pronunciation: ah lan-stahn
              english: Just now.
        - target: Il faut faire une réclamation auprès de votre banque.
          pronunciation: eel foh fehr ewn ray-klah-mah-syohn oh-preh duh votr bahnk
          meaning: You need to make a claim with your bank.
    report-card-declined:
      intent: report_card_declined
      target: Ma carte ne fonctionne pas.
      pronunciation: mah kahrt nuh fohnk-syon pah
      english: My card isn’t working.
      responses:
        - target: Essayez un montant plus petit.
          pronunciation: ay-say-yay an mohn-tahn plew puh-tee
          meaning: Try a smaller amount.
        - target: Votre banque l’a peut-être bloquée.
          pronunciation: votr bahnk lah puh-tehtr bloh-kay
          meaning: Your bank may have blocked it.
    block-bank-card:
      intent: block_bank_card
      target: Je dois faire bloquer ma carte.
      pronunciation: zhuh dwah fehr bloh-kay mah kahrt
      english: I need to block my card.
      responses:
        - target: Seule votre banque peut le faire.
          pronunciation: suhl votr bahnk puh luh fehr
          meaning: Only your bank can do that.
        - target: Vous pouvez téléphoner d’ici.
          pronunciation: voo poo-vay tay-lay-foh-nay dee-see
          meaning: You can phone from here.
  Payments and refunds:
    ask-local-currency:
      intent: ask_local_currency
      target: Je voudrais payer en monnaie locale, sans conversion.
      pronunciation: zhuh voo-dreh pay-yay ahn moh-neh loh-kahl, sahn kohn-vehr-syohn
      english: I’d like to pay in the local currency, with no conversion.
      responses:
        - target: Pas de problème.
          pronunciation: pah duh proh-blehm
          meaning: No problem.
        - target: Choisissez la devise sur le terminal.
          pronunciation: shwah-zee-say lah duh-veez sewr luh tehr-mee-nahl
          meaning: Choose the currency on the card machine.
    report-wrong-change:
      intent: report_wrong_change
      target: Je crois qu’il y a une erreur dans la monnaie.
      pronunciation: zhuh krwah keel yah ewn eh-ruhr dahn lah moh-neh
      english: I think the change is wrong.
      responses:
        - target: Pardon, je recompte.
          pronunciation: pahr-dohn, zhuh ruh-kohnt
          meaning: Sorry, I’ll count it again.
        - target: Non, le compte est bon.
          pronunciation: nohn, luh kohnt eh bohn
          meaning: No, it’s the right amount.
    report-double-charge:
      intent: report_double_charge
      target: Ma carte a été débitée deux fois.
      pronunciation: mah kahrt ah ay-tay day-bee-tay duh fwah
      english: My card has been charged twice.
      responses:
        - target: Vous avez le ticket ?
          pronunciation: voo zah-vay luh tee-keh
          meaning: Do you have the receipt?
          answers:
            - target: Oui, tenez.
              pronunciation: wee, tuh-nay
              english: Yes, here you are.
            - target: Non, pas sur moi.
              pronunciation: nohn, pah sewr mwah
              english: No, not on me.
        - target: Je vous rembourse le deuxième paiement.
          pronunciation: zhuh voo rahn-boors luh duh-zyehm peh-mahn
          meaning: I’ll refund the second payment.
    ask-money-back:
      intent: ask_money_back
      target: Je voudrais me faire rembourser.
      pronunciation: zhuh voo-dreh muh fehr rahn-boor-say
      english: I’d like my money back.
      responses:
        - target: D’accord, je vous rembourse.
          pronunciation: dah-kor, zhuh voo rahn-boors
          meaning: All right, I’ll refund you.
        - target: Je peux seulement vous faire un avoir.
          pronunciation: zhuh puh suhl-mahn voo fehr an nah-vwahr
          meaning: I can only give you a credit note.
    ask-company-invoice:
      intent: ask_company_invoice
      target: Je peux avoir une facture au nom de ma société ?
      pronunciation: zhuh puh ah-vwahr ewn fahk-tewr oh nohn duh mah soh-syay-tay
      english: Could I have an invoice in my company’s name?
      responses:
        - target: Oui, notez-moi le nom et l’adresse.
          pronunciation: wee, noh-tay mwah luh nohn ay lah-drehs
          meaning: Yes, write down the name and address for me.
        - target: On vous l’enverra par mail.
          pronunciation: ohn voo lahn-veh-rah pahr mehl
          meaning: We’ll email it to you.
  Post:
    ask-post-office:
      intent: ask_post_office
      target: Où est la poste ?
      pronunciation: oo eh lah post
      english: Where’s the post office?
      responses:
        - target: À côté de la mairie.
          pronunciation: ah koh-tay duh lah meh-ree
          meaning: Next to the town hall.
        - target: Elle est fermée l’après-midi.
          pronunciation: ehl eh fehr-may lah-preh mee-dee
          meaning: It’s closed in the afternoon.
    buy-stamps:
      intent: buy_stamps
      target: '{stamps} pour envoyer des cartes postales à l’étranger, s’il vous plaît.'
      pronunciation: '{stamps} poor ahn-vwah-yay day kahrt pos-tahl ah lay-trahn-zhay, seel voo pleh'
      english: '{stamps} for sending postcards abroad, please.'
      slots: {stamps: stamps}
      responses:
        - target: Pour quel pays ?
          pronunciation: poor kehl pay-ee
          meaning: For which country?
          answers:
            - target: C’est pour un envoi {country}.
              pronunciation: seh poor an nahn-vwah {country}
              english: It’s going {country}.
              slots: {country: to_country}
            - target: Ça dépend, quels sont les tarifs ?
              pronunciation: sah day-pahn, kehl sohn lay tah-reef
              english: It depends. What are the rates?
        - target: Voilà, la boîte aux lettres est dehors.
          pronunciation: vwah-lah, lah bwaht oh lehtr eh duh-or
          meaning: There you are. The postbox is outside.
    send-parcel:
      intent: send_parcel
      target: Je voudrais envoyer ce colis {country}.
      pronunciation: zhuh voo-dreh ahn-vwah-yay suh koh-lee {country}
      english: I’d like to send this parcel {country}.
      slots: {country: to_country}
      responses:
        - target: Posez-le sur la balance.
          pronunciation: poh-zay luh sewr lah bah-lahns
          meaning: Put it on the scales.
        - target: Il faut remplir une déclaration de douane.
          pronunciation: eel foh rahn-pleer ewn day-klah-rah-syohn duh dwahnn
          meaning: You need to fill in a customs form.
    parcel-contents:
      speakerRole: staff
      target: Qu’est-ce qu’il y a dans le colis ?
      pronunciation: kehs keel yah dahn luh koh-lee
      english: What’s in the parcel?
      responses:
        - target: Des cadeaux.
          pronunciation: day kah-doh
          meaning: Presents.
        - target: Des vêtements et des livres.
          pronunciation: day veht-mahn ay day leevr
          meaning: Clothes and books.
    standard-or-express:
      speakerRole: staff
      target: En envoi normal ou en express ?
      pronunciation: ahn nahn-vwah nor-mahl oo ahn nehks-prehs
      english: Standard or express?
      responses:
        - target: Le moins cher, s’il vous plaît.
          pronunciation: luh mwan shehr, seel voo pleh
          meaning: Whichever is cheaper, please.
        - target: Le plus rapide, s’il vous plaît.
          pronunciation: luh plew rah-peed, seel voo pleh
          meaning: Whichever is quicker, please.
    buy-box:
      target: Vous vendez des cartons pour les colis ?
      pronunciation: voo vahn-day day kahr-tohn poor lay koh-lee
      english: Do you sell boxes for parcels?
      responses:
        - target: Oui, sur le présentoir.
          pronunciation: wee, sewr luh pray-zahn-twahr
          meaning: Yes, on the stand.
        - target: Je n’ai plus que des enveloppes.
          pronunciation: zhuh nay plew kuh day zahnv-lop
          meaning: I only have envelopes left.
    ask-tracked-post:
      intent: ask_tracked_post
      target: Je peux l’envoyer avec un suivi ?
      pronunciation: zhuh puh lahn-vwah-yay ah-vehk an swee-vee
      english: Can I send it with tracking?
      responses:
        - target: Oui, le numéro est sur le reçu.
          pronunciation: wee, luh new-may-roh eh sewr luh ruh-sew
          meaning: Yes, the number is on the receipt.
        - target: Pour ce pays, seulement en recommandé.
          pronunciation: poor suh pay-ee, suhl-mahn ahn ruh-koh-mahn-day
          meaning: For that country, only by registered post.
    ask-delivery-time:
      intent: ask_delivery_time
      target: Ça va mettre combien de jours ?
      pronunciation: sah vah mehtr kohn-byan duh zhoor
      english: How many days will it take?
      responses:
        - target: Environ cinq jours.
          pronunciation: ahn-vee-rohn sank zhoor
          meaning: About five days.
        - target: Ça dépend de la douane.
          pronunciation: sah day-pahn duh lah dwahnn
          meaning: It depends on customs.
    ask-print-document:
      intent: ask_print_document
      target: Où est-ce que je peux imprimer un document ?
      pronunciation: oo ehs kuh zhuh puh an-pree-may an doh-kew-mahn
      english: Where can I print a document?
      responses:
        - target: Il y a une boutique de photocopies à côté.
          pronunciation: eel yah ewn boo-teek duh foh-toh-koh-pee ah koh-tay
          meaning: There’s a copy shop next door.
        - target: Essayez à la bibliothèque.
          pronunciation: ay-say-yay ah lah bee-blee-yoh-tehk
          meaning: Try the library.
