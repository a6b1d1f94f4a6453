healthTitle:
  target: Informations médicales
  pronunciation: an-for-mah-syohn may-dee-kahl
  english: Medical information
addressTitle:
  target: Adresse
  pronunciation: ah-drehs
  english: Address
precaution:
  target: Merci d’utiliser des poêles, des casseroles, des planches et des ustensiles propres.
  pronunciation: mehr-see dew-tee-lee-zay day pwahl, day kahs-rol, day plahnsh ay day zews-tahn-seel propr
  english: Please use clean pans, pots, boards and utensils.
groups:
  allergy:
    title:
      target: Allergie alimentaire grave
      pronunciation: ah-lehr-zhee ah-lee-mahn-tehr grahv
      english: Severe food allergy
    statements:
      self:
        target: 'J’ai une allergie grave. Je ne dois rien consommer qui contienne :'
        pronunciation: zhay ewn ah-lehr-zhee grahv, zhuh nuh dwah ryan kohn-soh-may kee kohn-tyehn
        english: 'I have a severe allergy. I must not have anything containing:'
      son:
        target: 'Mon fils a une allergie grave. Il ne doit rien consommer qui contienne :'
        pronunciation: mohn fees ah ewn ah-lehr-zhee grahv, eel nuh dwah ryan kohn-soh-may kee kohn-tyehn
        english: 'My son has a severe allergy. He must not have anything containing:'
      daughter:
        target: 'Ma fille a une allergie grave. Elle ne doit rien consommer qui contienne :'
        pronunciation: mah feey ah ewn ah-lehr-zhee grahv, ehl nuh dwah ryan kohn-soh-may kee kohn-tyehn
        english: 'My daughter has a severe allergy. She must not have anything containing:'
      malePartner:
        target: 'Mon compagnon a une allergie grave. Il ne doit rien consommer qui contienne :'
        pronunciation: mohn kohn-pah-nyohn ah ewn ah-lehr-zhee grahv, eel nuh dwah ryan kohn-soh-may kee kohn-tyehn
        english: 'My partner has a severe allergy. He must not have anything containing:'
      femalePartner:
        target: 'Ma compagne a une allergie grave. Elle ne doit rien consommer qui contienne :'
        pronunciation: mah kohn-pahny ah ewn ah-lehr-zhee grahv, ehl nuh dwah ryan kohn-soh-may kee kohn-tyehn
        english: 'My partner has a severe allergy. She must not have anything containing:'
  coeliac:
    title:
      target: Maladie cœliaque
      pronunciation: mah-lah-dee say-lyahk
      english: Coeliac disease
    statements:
      self:
        target: 'J’ai la maladie cœliaque. Je ne dois rien consommer qui contienne :'
        pronunciation: zhay lah mah-lah-dee say-lyahk, zhuh nuh dwah ryan kohn-soh-may kee kohn-tyehn
        english: 'I have coeliac disease. I must not have anything containing:'
      son:
        target: 'Mon fils a la maladie cœliaque. Il ne doit rien consommer qui contienne :'
        pronunciation: mohn fees ah lah mah-lah-dee say-lyahk, eel nuh dwah ryan kohn-soh-may kee kohn-tyehn
        english: 'My son has coeliac disease. He must not have anything containing:'
      daughter:
        target: 'Ma fille a la maladie cœliaque. Elle ne doit rien consommer qui contienne :'
        pronunciation: mah feey ah lah mah-lah-dee say-lyahk, ehl nuh dwah ryan kohn-soh-may kee kohn-tyehn
        english: 'My daughter has coeliac disease. She must not have anything containing:'
      malePartner:
        target: 'Mon compagnon a la maladie cœliaque. Il ne doit rien consommer qui contienne :'
        pronunciation: mohn kohn-pah-nyohn ah lah mah-lah-dee say-lyahk, eel nuh dwah ryan kohn-soh-may kee kohn-tyehn
        english: 'My partner has coeliac disease. He must not have anything containing:'
      femalePartner:
        target: 'Ma compagne a la maladie cœliaque. Elle ne doit rien consommer qui contienne :'
        pronunciation: mah kohn-pahny ah lah mah-lah-dee say-lyahk, ehl nuh dwah ryan kohn-soh-may kee kohn-tyehn
        english: 'My partner has coeliac disease. She must not have anything containing:'
  intolerance:
    title:
      target: Intolérance alimentaire
      pronunciation: an-toh-lay-rahns ah-lee-mahn-tehr
      english: Food intolerance
    statements:
      self:
        target: 'J’ai une intolérance. Voici ce qui me rend malade :'
        pronunciation: zhay ewn an-toh-lay-rahns, vwah-see suh kee muh rahn mah-lahd
        english: 'I have an intolerance. These make me ill:'
      son:
        target: 'Mon fils a une intolérance. Voici ce qui le rend malade :'
        pronunciation: mohn fees ah ewn an-toh-lay-rahns, vwah-see suh kee luh rahn mah-lahd
        english: 'My son has an intolerance. These make him ill:'
      daughter:
        target: 'Ma fille a une intolérance. Voici ce qui la rend malade :'
        pronunciation: mah feey ah ewn an-toh-lay-rahns, vwah-see suh kee lah rahn mah-lahd
        english: 'My daughter has an intolerance. These make her ill:'
      malePartner:
        target: 'Mon compagnon a une intolérance. Voici ce qui le rend malade :'
        pronunciation: mohn kohn-pah-nyohn ah ewn an-toh-lay-rahns, vwah-see suh kee luh rahn mah-lahd
        english: 'My partner has an intolerance. These make him ill:'
      femalePartner:
        target: 'Ma compagne a une intolérance. Voici ce qui la rend malade :'
        pronunciation: mah kohn-pahny ah ewn an-toh-lay-rahns, vwah-see suh kee lah rahn mah-lahd
        english: 'My partner has an intolerance. These make her ill:'
  diet:
    title:
      target: Régime alimentaire
      pronunciation: ray-zheem ah-lee-mahn-tehr
      english: Diet
    statements:
      self:
        target: 'Par choix ou par conviction, je ne consomme pas les produits suivants :'
        pronunciation: pahr shwah oo pahr kohn-veek-syohn, zhuh nuh kohn-som pah lay proh-dwee swee-vahn
        english: 'By choice or belief, I do not eat or drink the following:'
      son:
        target: 'Par choix ou par conviction, mon fils ne consomme pas les produits suivants :'
        pronunciation: pahr shwah oo pahr kohn-veek-syohn, mohn fees nuh kohn-som pah lay proh-dwee swee-vahn
        english: 'By choice or belief, my son does not eat or drink the following:'
      daughter:
        target: 'Par choix ou par conviction, ma fille ne consomme pas les produits suivants :'
        pronunciation: pahr shwah oo pahr kohn-veek-syohn, mah feey nuh kohn-som pah lay proh-dwee swee-vahn
        english: 'By choice or belief, my daughter does not eat or drink the following:'
      malePartner:
        target: 'Par choix ou par conviction, mon compagnon ne consomme pas les produits suivants :'
        pronunciation: pahr shwah oo pahr kohn-veek-syohn, mohn kohn-pah-nyohn nuh kohn-som pah lay proh-dwee swee-vahn
        english: 'By choice or belief, my partner does not eat or drink the following:'
      femalePartner:
        target: 'Par choix ou par conviction, ma compagne ne consomme pas les produits suivants :'
        pronunciation: pahr shwah oo pahr kohn-veek-syohn, mah kohn-pahny nuh kohn-som pah lay proh-dwee swee-vahn
        english: 'By choice or belief, my partner does not eat or drink the following:'
  condition:
    title:
      target: État de santé
      pronunciation: ay-tah duh sahn-tay
      english: Medical conditions
    statements:
      self:
        target: 'À savoir sur mon état de santé :'
        pronunciation: ah sah-vwahr sewr mohn nay-tah duh sahn-tay
        english: 'What to know about my health:'
      son:
        target: 'À savoir sur l’état de santé de mon fils :'
        pronunciation: ah sah-vwahr sewr lay-tah duh sahn-tay duh mohn fees
        english: 'What to know about my son’s health:'
      daughter:
        target: 'À savoir sur l’état de santé de ma fille :'
        pronunciation: ah sah-vwahr sewr lay-tah duh sahn-tay duh mah feey
        english: 'What to know about my daughter’s health:'
      malePartner:
        target: 'À savoir sur l’état de santé de mon compagnon :'
        pronunciation: ah sah-vwahr sewr lay-tah duh sahn-tay duh mohn kohn-pah-nyohn
        english: 'What to know about my partner’s health:'
      femalePartner:
        target: 'À savoir sur l’état de santé de ma compagne :'
        pronunciation: ah sah-vwahr sewr lay-tah duh sahn-tay duh mah kohn-pahny
        english: 'What to know about my partner’s health:'
  medicine:
    title:
      target: Médicaments
      pronunciation: may-dee-kah-mahn
      english: Medicines
    statements:
      self:
        target: 'Je prends les médicaments suivants :'
        pronunciation: zhuh prahn lay may-dee-kah-mahn swee-vahn
        english: 'I take these medicines:'
      son:
        target: 'Mon fils prend les médicaments suivants :'
        pronunciation: mohn fees prahn lay may-dee-kah-mahn swee-vahn
        english: 'My son takes these medicines:'
      daughter:
        target: 'Ma fille prend les médicaments suivants :'
        pronunciation: mah feey prahn lay may-dee-kah-mahn swee-vahn
        english: 'My daughter takes these medicines:'
      malePartner:
        target: 'Mon compagnon prend les médicaments suivants :'
        pronunciation: mohn kohn-pah-nyohn prahn lay may-dee-kah-mahn swee-vahn
        english: 'My partner takes these medicines:'
      femalePartner:
        target: 'Ma compagne prend les médicaments suivants :'
        pronunciation: mah kohn-pahny prahn lay may-dee-kah-mahn swee-vahn
        english: 'My partner takes these medicines:'
  medicineAllergy:
    title:
      target: Allergie aux médicaments
      pronunciation: ah-lehr-zhee oh may-dee-kah-mahn
      english: Allergy to medicines
    statements:
      self:
        target: 'Je suis allergique aux produits suivants. Il ne faut pas m’en donner :'
        pronunciation: zhuh swee zah-lehr-zheek oh proh-dwee swee-vahn, eel nuh foh pah mahn doh-nay
        english: 'I am allergic to these and must not be given them:'
      son:
        target: 'Mon fils est allergique aux produits suivants. Il ne faut pas lui en donner :'
        pronunciation: mohn fees eh tah-lehr-zheek oh proh-dwee swee-vahn, eel nuh foh pah lwee ahn doh-nay
        english: 'My son is allergic to these and must not be given them:'
      daughter:
        target: 'Ma fille est allergique aux produits suivants. Il ne faut pas lui en donner :'
        pronunciation: mah feey eh tah-lehr-zheek oh proh-dwee swee-vahn, eel nuh foh pah lwee ahn doh-nay
        english: 'My daughter is allergic to these and must not be given them:'
      malePartner:
        target: 'Mon compagnon est allergique aux produits suivants. Il ne faut pas lui en donner :'
        pronunciation: mohn kohn-pah-nyohn eh tah-lehr-zheek oh proh-dwee swee-vahn, eel nuh foh pah lwee ahn doh-nay
        english: 'My partner is allergic to these and must not be given them:'
      femalePartner:
        target: 'Ma compagne est allergique aux produits suivants. Il ne faut pas lui en donner :'
        pronunciation: mah kohn-pahny eh tah-lehr-zheek oh proh-dwee swee-vahn, eel nuh foh pah lwee ahn doh-nay
        english: 'My partner is allergic to these and must not be given them:'
  access:
    title:
      target: Besoins d’accessibilité
      pronunciation: buh-zwan dahk-seh-see-bee-lee-tay
      english: Access needs
    statements:
      self:
        target: 'Mes besoins d’accessibilité :'
        pronunciation: may buh-zwan dahk-seh-see-bee-lee-tay
        english: 'My access needs:'
      son:
        target: 'Les besoins d’accessibilité de mon fils :'
        pronunciation: lay buh-zwan dahk-seh-see-bee-lee-tay duh mohn fees
        english: 'My son’s access needs:'
      daughter:
        target: 'Les besoins d’accessibilité de ma fille :'
        pronunciation: lay buh-zwan dahk-seh-see-bee-lee-tay duh mah feey
        english: 'My daughter’s access needs:'
      malePartner:
        target: 'Les besoins d’accessibilité de mon compagnon :'
        pronunciation: lay buh-zwan dahk-seh-see-bee-lee-tay duh mohn kohn-pah-nyohn
        english: 'My partner’s access needs:'
      femalePartner:
        target: 'Les besoins d’accessibilité de ma compagne :'
        pronunciation: lay buh-zwan dahk-seh-see-bee-lee-tay duh mah kohn-pahny
        english: 'My partner’s access needs:'
questions:
  allergy:
    target: Ce plat est-il exempt de tout ce qui figure sur cette fiche, même à l’état de traces ?
    pronunciation: suh plah eh teel ehg-zahn duh too suh kee fee-gewr sewr seht feesh, mehm ah lay-tah duh trahs
    english: Is this dish free of everything on this card, even traces?
    responses:
      - target: Il ne contient aucun de ces ingrédients, pas même des traces.
        pronunciation: eel nuh kohn-tyan oh-kan duh say zan-gray-dyahn, pah mehm day trahs
        english: It contains none of them, not even traces.
        suitability: suitable
      - target: Il en contient au moins un, ou peut en contenir.
        pronunciation: eel ahn kohn-tyan oh mwan an, oo puh ahn kohn-tuh-neer
        english: It contains at least one of them, or may do.
        suitability: unsuitable
      - target: Je ne sais pas. Je vais demander.
        pronunciation: zhuh nuh seh pah, zhuh veh duh-mahn-day
        english: I don’t know. I’ll ask.
        suitability: unknown
  diet:
    target: Ce plat est-il exempt de tout ce qui figure sur cette fiche ?
    pronunciation: suh plah eh teel ehg-zahn duh too suh kee fee-gewr sewr seht feesh
    english: Is this dish free of everything on this card?
    responses:
      - target: Il ne contient aucun de ces ingrédients.
        pronunciation: eel nuh kohn-tyan oh-kan duh say zan-gray-dyahn
        english: It contains none of them.
        suitability: suitable
      - target: Il en contient au moins un, ou peut en contenir.
        pronunciation: eel ahn kohn-tyan oh mwan an, oo puh ahn kohn-tuh-neer
        english: It contains at least one of them, or may do.
        suitability: unsuitable
      - target: Je ne sais pas. Je vais demander.
        pronunciation: zhuh nuh seh pah, zhuh veh duh-mahn-day
        english: I don’t know. I’ll ask.
        suitability: unknown
  health:
    target: Merci de tenir compte de toutes ces informations avant de donner un médicament ou un traitement.
    pronunciation: mehr-see duh tuh-neer kohnt duh toot say zan-for-mah-syohn ah-vahn duh doh-nay an may-dee-kah-mahn oo an treht-mahn
    english: Please take all of this into account before giving any medicine or treatment.
    responses:
      - target: J’ai tout lu et j’en tiens compte.
        pronunciation: zhay too lew ay zhahn tyan kohnt
        english: I have read it all and will take it into account.
      - target: Je dois demander à un médecin.
        pronunciation: zhuh dwah duh-mahn-day ah an mayd-san
        english: I need to ask a doctor.
      - target: Montrez-moi les boîtes ou l’ordonnance.
        pronunciation: mohn-tray mwah lay bwaht oo lor-doh-nahns
        english: Show me the packets or the prescription.
  access:
    target: Est-il possible d’avoir de l’aide ?
    pronunciation: eh teel poh-seebl dah-vwahr duh lehd
    english: Is it possible to get some help?
    responses:
      - target: Oui, je m’en occupe.
        pronunciation: wee, zhuh mahn noh-kewp
        english: Yes, I’ll see to it.
      - target: Un instant, je vais chercher quelqu’un.
        pronunciation: an nan-stahn, zhuh veh shehr-shay kehl-kan
        english: One moment, I’ll get someone.
      - target: Je regrette, ce n’est pas possible ici.
        pronunciation: zhuh ruh-greht, suh neh pah poh-seebl ee-see
        english: I’m sorry, that isn’t possible here.
  address:
    target: Conduisez-moi à cette adresse, s’il vous plaît.
    pronunciation: kohn-dwee-zay mwah ah seht ah-drehs, seel voo pleh
    english: Please take me to this address.
    responses:
      - target: D’accord, je vois où c’est.
        pronunciation: dah-kor, zhuh vwah oo seh
        english: All right, I know where that is.
      - target: Montrez-moi sur le plan.
        pronunciation: mohn-tray mwah sewr luh plahn
        english: Show me on the map.
      - target: Je regrette, je ne peux pas y aller.
        pronunciation: zhuh ruh-greht, zhuh nuh puh pah yah-lay
        english: I’m sorry, I can’t go there.
items:
  gluten:
    detail:
      target: Blé, orge, seigle, avoine et épeautre, y compris la farine dans les sauces, la chapelure, la semoule, la bière et la sauce soja.
      pronunciation: blay, orzh, sehgl, ah-vwahnn ay ay-pohtr, ee kohn-pree lah fah-reen dahn lay sohs, lah shahp-lewr, lah suh-mool, lah byehr ay
        lah sohs soh-zhah
      english: Wheat, barley, rye, oats and spelt, including flour in sauces, breadcrumbs, semolina, beer and soy sauce.
    target: gluten
    pronunciation: glew-tehn
    english: gluten
  wheat:
    detail:
      target: Y compris la farine de froment, l’épeautre, le pain, les pâtes, la semoule, la chapelure et les sauces liées à la farine.
      pronunciation: ee kohn-pree lah fah-reen duh froh-mahn, lay-pohtr, luh pan, lay paht, lah suh-mool, lah shahp-lewr ay lay sohs lyay ah lah fah-reen
      english: Including wheat flour, spelt, bread, pasta, semolina, breadcrumbs and sauces thickened with flour.
    target: blé
    pronunciation: blay
    english: wheat
  buckwheat:
    detail:
      target: Aussi appelé blé noir. On en trouve dans les galettes et les crozets.
      pronunciation: oh-see ah-play blay nwahr, ohn nahn troov dahn lay gah-leht ay lay kroh-zeh
      english: Also called blé noir. It is found in galettes and crozets pasta.
    target: sarrasin
    pronunciation: sah-rah-zan
    english: buckwheat
  peanuts:
    detail:
      target: Y compris les cacahuètes, l’huile d’arachide et le beurre de cacahuète.
      pronunciation: ee kohn-pree lay kah-kah-weht, lweel dah-rah-sheed ay luh buhr duh kah-kah-weht
      english: Including whole peanuts, peanut oil and peanut butter.
    target: arachides
    pronunciation: ah-rah-sheed
    english: peanuts
  tree_nuts:
    detail:
      target: Amandes, noisettes, noix, pistaches, noix de cajou, de pécan, du Brésil et de macadamia, y compris leurs huiles, le praliné, la
        frangipane, le nougat et le pesto.
      pronunciation: ah-mahnd, nwah-zeht, nwah, pees-tahsh, nwah duh kah-zhoo, duh pay-kahn, dew bray-zeel ay duh mah-kah-dah-myah, ee kohn-pree
        luhr zweel, luh prah-lee-nay, lah frahn-zhee-pahnn, luh noo-gah ay luh pehs-toh
      english: Almonds, hazelnuts, walnuts, pistachios, cashews, pecans, Brazil nuts and macadamias, including their oils, praline, frangipane,
        nougat and pesto.
    target: fruits à coque
    pronunciation: frwee ah kok
    english: tree nuts
  walnut:
    detail:
      target: Y compris l’huile de noix et le pain aux noix.
      pronunciation: ee kohn-pree lweel duh nwah ay luh pan oh nwah
      english: Including walnut oil and walnut bread.
    target: noix
    pronunciation: nwah
    english: walnuts
  cashew:
    detail:
      target: Y compris dans le pesto et les fromages végétaux.
      pronunciation: ee kohn-pree dahn luh pehs-toh ay lay froh-mahzh vay-zhay-toh
      english: Including in pesto and plant-based cheeses.
    target: noix de cajou
    pronunciation: nwah duh kah-zhoo
    english: cashews
  milk:
    detail:
      target: Y compris le beurre, la crème, le fromage, le yaourt et le lait en poudre.
      pronunciation: ee kohn-pree luh buhr, lah krehm, luh froh-mahzh, luh yah-oort ay luh leh ahn poodr
      english: Including butter, cream, cheese, yoghurt and milk powder.
    target: lait
    pronunciation: leh
    english: milk
  egg:
    detail:
      target: Y compris la mayonnaise, la béarnaise, la dorure, les pâtes fraîches et la meringue.
      pronunciation: ee kohn-pree lah mah-yoh-nehz, lah bay-ahr-nehz, lah doh-rewr, lay paht frehsh ay lah muh-rang
      english: Including mayonnaise, béarnaise sauce, egg glaze, fresh pasta and meringue.
    target: œufs
    pronunciation: uh
    english: eggs
  fish:
    detail:
      target: Y compris le fumet, les anchois, la tapenade, les œufs de poisson et le surimi.
      pronunciation: ee kohn-pree luh few-meh, lay zahn-shwah, lah tahp-nahd, lay zuh duh pwah-sohn ay luh sew-ree-mee
      english: Including fish stock, anchovies, tapenade, fish roe and surimi.
    target: poisson
    pronunciation: pwah-sohn
    english: fish
  shellfish:
    detail:
      target: Crevettes, crabe, homard, moules, huîtres, calamars, poulpe et escargots, y compris la bisque et le jus de coquillages.
      pronunciation: kruh-veht, krahb, oh-mahr, mool, weetr, kah-lah-mahr, poolp ay ehs-kahr-goh, ee kohn-pree lah beesk ay luh zhew duh koh-kee-yahzh
      english: Prawns, crab, lobster, mussels, oysters, squid, octopus and snails, including bisque and shellfish stock.
    target: crustacés et mollusques
    pronunciation: krews-tah-say ay moh-lewsk
    english: 'shellfish: crustaceans and molluscs'
  crustaceans:
    detail:
      target: Crevettes, crabe, homard, langoustines et écrevisses, y compris la bisque et la sauce Nantua.
      pronunciation: kruh-veht, krahb, oh-mahr, lahn-goos-teen ay ay-kruh-vees, ee kohn-pree lah beesk ay lah sohs nahn-tew-ah
      english: Prawns, crab, lobster, langoustines and crayfish, including bisque and Nantua sauce.
    target: crustacés
    pronunciation: krews-tah-say
    english: crustaceans
  prawn:
    detail:
      target: Y compris les gambas, les crevettes grises et la bisque.
      pronunciation: ee kohn-pree lay gahn-bahs, lay kruh-veht greez ay lah beesk
      english: Including king prawns, brown shrimps and bisque.
    target: crevettes
    pronunciation: kruh-veht
    english: prawns
  crab:
    detail:
      target: Y compris le tourteau et l’araignée de mer. La soupe de poisson et le surimi peuvent en contenir.
      pronunciation: ee kohn-pree luh toor-toh ay lah-reh-nyay duh mehr, lah soop duh pwah-sohn ay luh sew-ree-mee puhv ahn kohn-tuh-neer
      english: Including brown crab and spider crab. Fish soup and surimi may contain it.
    target: crabe
    pronunciation: krahb
    english: crab
  molluscs:
    detail:
      target: Moules, huîtres, palourdes, coquilles Saint-Jacques, bulots, calamars, seiche, poulpe et escargots.
      pronunciation: mool, weetr, pah-loord, koh-keey san zhahk, bew-loh, kah-lah-mahr, sehsh, poolp ay ehs-kahr-goh
      english: Mussels, oysters, clams, scallops, whelks, squid, cuttlefish, octopus and snails.
    target: mollusques
    pronunciation: moh-lewsk
    english: molluscs
  soy:
    detail:
      target: Y compris la sauce soja, le tofu, la farine et la lécithine de soja.
      pronunciation: ee kohn-pree lah sohs soh-zhah, luh toh-few, lah fah-reen ay lah lay-see-teen duh soh-zhah
      english: Including soy sauce, tofu, soya flour and soya lecithin.
    target: soja
    pronunciation: soh-zhah
    english: soya
  sesame:
    detail:
      target: Y compris l’huile de sésame, le houmous et les pains aux graines.
      pronunciation: ee kohn-pree lweel duh say-zahm, luh oo-moos ay lay pan oh grehn
      english: Including sesame oil, hummus and seeded breads.
    target: sésame
    pronunciation: say-zahm
    english: sesame
  celery:
    detail:
      target: Y compris le céleri-rave, le sel de céleri, les bouillons et les fonds de sauce.
      pronunciation: ee kohn-pree luh sehl-ree rahv, luh sehl duh sehl-ree, lay boo-yohn ay lay fohn duh sohs
      english: Including celeriac, celery salt, stocks and sauce bases.
    target: céleri
    pronunciation: sehl-ree
    english: celery
  mustard:
    detail:
      target: Y compris dans la vinaigrette, la mayonnaise, les sauces et les cornichons.
      pronunciation: ee kohn-pree dahn lah vee-neh-greht, lah mah-yoh-nehz, lay sohs ay lay kor-nee-shohn
      english: Including in vinaigrette, mayonnaise, sauces and gherkins.
    target: moutarde
    pronunciation: moo-tahrd
    english: mustard
  sulphites:
    detail:
      target: Y compris dans le vin, le cidre, le vinaigre, la moutarde et les fruits séchés.
      pronunciation: ee kohn-pree dahn luh van, luh seedr, luh vee-nehgr, lah moo-tahrd ay lay frwee say-shay
      english: Including in wine, cider, vinegar, mustard and dried fruit.
    target: sulfites
    pronunciation: sewl-feet
    english: sulphites
  lupin:
    detail:
      target: Y compris la farine de lupin dans le pain et les pâtisseries.
      pronunciation: ee kohn-pree lah fah-reen duh lew-pan dahn luh pan ay lay pah-tees-ree
      english: Including lupin flour in bread and pastries.
    target: lupin
    pronunciation: lew-pan
    english: lupin
  lactose:
    detail:
      target: Y compris le lait, la crème, le fromage frais et les glaces.
      pronunciation: ee kohn-pree luh leh, lah krehm, luh froh-mahzh freh ay lay glahs
      english: Including milk, cream, fresh cheese and ice cream.
    target: lactose
    pronunciation: lahk-tohz
    english: lactose
  vegetarian:
    detail:
      target: 'Régime végétarien : pas de volaille, de lardons, de bouillon de viande, de graisse de canard, d’anchois ni de gélatine.'
      pronunciation: ray-zheem vay-zhay-tah-ryan, pah duh voh-lahy, duh lahr-dohn, duh boo-yohn duh vyahnd, duh grehs duh kah-nahr, dahn-shwah nee
        duh zhay-lah-teen
      english: 'Vegetarian diet: no poultry, bacon, meat stock, duck fat, anchovies or gelatine.'
    target: viande, poisson et fruits de mer
    pronunciation: vyahnd, pwah-sohn ay frwee duh mehr
    english: meat, fish and seafood
  vegan:
    detail:
      target: 'Régime végane : pas de viande, de poisson, de fruits de mer, d’œufs, de lait, de beurre, de fromage, de miel ni de gélatine.'
      pronunciation: ray-zheem vay-gahnn, pah duh vyahnd, duh pwah-sohn, duh frwee duh mehr, duh, duh leh, duh buhr, duh froh-mahzh, duh myehl nee
        duh zhay-lah-teen
      english: 'Vegan diet: no meat, fish, seafood, eggs, milk, butter, cheese, honey or gelatine.'
    target: tous les produits d’origine animale
    pronunciation: too lay proh-dwee doh-ree-zheen ah-nee-mahl
    english: all animal products
  halal:
    detail:
      target: 'Régime halal : pas de lardons, de saindoux, de gélatine ni de vin dans les sauces.'
      pronunciation: ray-zheem ah-lahl, pah duh lahr-dohn, duh san-doo, duh zhay-lah-teen nee duh van dahn lay sohs
      english: 'Halal diet: no bacon, lard, gelatine or wine in sauces.'
    target: porc, alcool et viande non halal
    pronunciation: por, ahl-kol ay vyahnd nohn ah-lahl
    english: pork, alcohol and meat that is not halal
  kosher:
    detail:
      target: 'Régime casher : pas de mélange de viande et de produits laitiers, pas de saindoux ni de gélatine.'
      pronunciation: ray-zheem kah-shehr, pah duh may-lahnzh duh vyahnd ay duh proh-dwee leh-tyay, pah duh san-doo nee duh zhay-lah-teen
      english: 'Kosher diet: no meat together with dairy, and no lard or gelatine.'
    target: porc, fruits de mer et viande non casher
    pronunciation: por, frwee duh mehr ay vyahnd nohn kah-shehr
    english: pork, shellfish and meat that is not kosher
  pork:
    detail:
      target: Y compris le jambon, les lardons, le saucisson, le pâté, le saindoux et la gélatine de porc.
      pronunciation: ee kohn-pree luh zhahn-bohn, lay lahr-dohn, luh soh-see-sohn, luh pah-tay, luh san-doo ay lah zhay-lah-teen duh por
      english: Including ham, bacon, cured sausage, pâté, lard and pork gelatine.
    target: porc
    pronunciation: por
    english: pork
  alcohol:
    detail:
      target: Y compris le vin et la bière dans les sauces, les plats flambés et les liqueurs dans les desserts.
      pronunciation: ee kohn-pree luh van ay lah byehr dahn lay sohs, lay plah flahn-bay ay lay lee-kuhr dahn lay day-sehr
      english: Including wine and beer in sauces, flambéed dishes and liqueurs in desserts.
    target: alcool
    pronunciation: ahl-kol
    english: alcohol
  wheelchair:
    detail:
      target: Un accès sans marches est nécessaire.
      pronunciation: an nahk-seh sahn mahrsh eh nay-seh-sehr
      english: Step-free access is needed.
    target: fauteuil roulant
    pronunciation: foh-tuhy roo-lahn
    english: wheelchair
  limited_walking:
    detail:
      target: Il faut un trajet court, sans escalier, et de quoi s’asseoir.
      pronunciation: eel foh an trah-zheh koor, sahn zehs-kah-lyay, ay duh kwah sah-swahr
      english: A short route without stairs and somewhere to sit are needed.
    target: difficulté à marcher
    pronunciation: dee-fee-kewl-tay ah mahr-shay
    english: difficulty walking
  blind:
    detail:
      target: Merci de donner les informations à voix haute et de proposer votre bras.
      pronunciation: mehr-see duh doh-nay lay zan-for-mah-syohn ah vwah oht ay duh proh-poh-zay votr brah
      english: Please give information aloud and offer your arm.
    target: cécité
    pronunciation: say-see-tay
    english: blindness
  low_vision:
    detail:
      target: Merci de lire à voix haute ou d’écrire en gros.
      pronunciation: mehr-see duh leer ah vwah oht oo day-kreer ahn groh
      english: Please read aloud or write in large letters.
    target: malvoyance
    pronunciation: mahl-vwah-yahns
    english: low vision
  deaf:
    detail:
      target: Merci de communiquer par écrit.
      pronunciation: mehr-see duh koh-mew-nee-kay pahr ay-kree
      english: Please communicate in writing.
    target: surdité
    pronunciation: sewr-dee-tay
    english: deafness
  hard_of_hearing:
    detail:
      target: Merci de parler de face et distinctement, ou d’écrire.
      pronunciation: mehr-see duh pahr-lay duh fahs ay dees-tank-tuh-mahn, oo day-kreer
      english: Please speak clearly, face to face, or write.
    target: perte auditive
    pronunciation: pehrt oh-dee-teev
    english: hearing loss
  assistance_dog:
    detail:
      target: Ce chien travaille et doit rester avec la personne qu’il aide.
      pronunciation: suh shyan trah-vahy ay dwah rehs-tay ah-vehk lah pehr-son keel ehd
      english: This dog is working and must stay with the person it helps.
    target: chien d’assistance
    pronunciation: shyan dah-sees-tahns
    english: assistance dog
