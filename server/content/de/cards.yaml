healthTitle:
  target: Medizinische Angaben
  english: Medical information
addressTitle:
  target: Adresse
  english: Address
precaution:
  target: Bitte verwenden Sie saubere Pfannen, Schneidebretter und Küchenutensilien.
  english: Please use clean pans, boards and utensils.
groups:
  allergy:
    title:
      target: Schwere Lebensmittelallergie
      english: Severe food allergy
    statements:
      self:
        target: 'Ich habe eine schwere Allergie. Ich darf nichts essen oder trinken, was Folgendes enthält:'
        english: 'I have a severe allergy. I must not eat or drink anything containing:'
      son:
        target: 'Mein Sohn hat eine schwere Allergie. Er darf nichts essen oder trinken, was Folgendes enthält:'
        english: 'My son has a severe allergy. He must not eat or drink anything containing:'
      daughter:
        target: 'Meine Tochter hat eine schwere Allergie. Sie darf nichts essen oder trinken, was Folgendes enthält:'
        english: 'My daughter has a severe allergy. She must not eat or drink anything containing:'
      malePartner:
        target: 'Mein Partner hat eine schwere Allergie. Er darf nichts essen oder trinken, was Folgendes enthält:'
        english: 'My partner has a severe allergy. He must not eat or drink anything containing:'
      femalePartner:
        target: 'Meine Partnerin hat eine schwere Allergie. Sie darf nichts essen oder trinken, was Folgendes enthält:'
        english: 'My partner has a severe allergy. She must not eat or drink anything containing:'
  coeliac:
    title:
      target: Zöliakie
      english: Coeliac disease
    statements:
      self:
        target: 'Ich habe Zöliakie. Ich darf nichts essen oder trinken, was Folgendes enthält:'
        english: 'I have coeliac disease. I must not eat or drink anything containing:'
      son:
        target: 'Mein Sohn hat Zöliakie. Er darf nichts essen oder trinken, was Folgendes enthält:'
        english: 'My son has coeliac disease. He must not eat or drink anything containing:'
      daughter:
        target: 'Meine Tochter hat Zöliakie. Sie darf nichts essen oder trinken, was Folgendes enthält:'
        english: 'My daughter has coeliac disease. She must not eat or drink anything containing:'
      malePartner:
        target: 'Mein Partner hat Zöliakie. Er darf nichts essen oder trinken, was Folgendes enthält:'
        english: 'My partner has coeliac disease. He must not eat or drink anything containing:'
      femalePartner:
        target: 'Meine Partnerin hat Zöliakie. Sie darf nichts essen oder trinken, was Folgendes enthält:'
        english: 'My partner has coeliac disease. She must not eat or drink anything containing:'
  intolerance:
    title:
      target: Lebensmittelunverträglichkeit
      english: Food intolerance
    statements:
      self:
        target: 'Ich habe eine Unverträglichkeit. Folgendes vertrage ich nicht:'
        english: 'I have an intolerance. I cannot tolerate:'
      son:
        target: 'Mein Sohn hat eine Unverträglichkeit. Folgendes verträgt er nicht:'
        english: 'My son has an intolerance. He cannot tolerate:'
      daughter:
        target: 'Meine Tochter hat eine Unverträglichkeit. Folgendes verträgt sie nicht:'
        english: 'My daughter has an intolerance. She cannot tolerate:'
      malePartner:
        target: 'Mein Partner hat eine Unverträglichkeit. Folgendes verträgt er nicht:'
        english: 'My partner has an intolerance. He cannot tolerate:'
      femalePartner:
        target: 'Meine Partnerin hat eine Unverträglichkeit. Folgendes verträgt sie nicht:'
        english: 'My partner has an intolerance. She cannot tolerate:'
  diet:
    title:
      target: Ernährung
      english: Diet
    statements:
      self:
        target: 'Aus persönlichen oder religiösen Gründen esse und trinke ich Folgendes nicht:'
        english: 'For personal or religious reasons, I do not eat or drink:'
      son:
        target: 'Aus persönlichen oder religiösen Gründen isst und trinkt mein Sohn Folgendes nicht:'
        english: 'For personal or religious reasons, my son does not eat or drink:'
      daughter:
        target: 'Aus persönlichen oder religiösen Gründen isst und trinkt meine Tochter Folgendes nicht:'
        english: 'For personal or religious reasons, my daughter does not eat or drink:'
      malePartner:
        target: 'Aus persönlichen oder religiösen Gründen isst und trinkt mein Partner Folgendes nicht:'
        english: 'For personal or religious reasons, my partner does not eat or drink:'
      femalePartner:
        target: 'Aus persönlichen oder religiösen Gründen isst und trinkt meine Partnerin Folgendes nicht:'
        english: 'For personal or religious reasons, my partner does not eat or drink:'
  condition:
    title:
      target: Gesundheitszustand
      english: Medical conditions
    statements:
      self:
        target: 'Bei mir liegt Folgendes vor:'
        english: 'I have these conditions:'
      son:
        target: 'Bei meinem Sohn liegt Folgendes vor:'
        english: 'My son has these conditions:'
      daughter:
        target: 'Bei meiner Tochter liegt Folgendes vor:'
        english: 'My daughter has these conditions:'
      malePartner:
        target: 'Bei meinem Partner liegt Folgendes vor:'
        english: 'My partner has these conditions:'
      femalePartner:
        target: 'Bei meiner Partnerin liegt Folgendes vor:'
        english: 'My partner has these conditions:'
  medicine:
    title:
      target: Medikamente
      english: Medicines
    statements:
      self:
        target: 'Ich nehme folgende Medikamente:'
        english: 'I take these medicines:'
      son:
        target: 'Mein Sohn nimmt folgende Medikamente:'
        english: 'My son takes these medicines:'
      daughter:
        target: 'Meine Tochter nimmt folgende Medikamente:'
        english: 'My daughter takes these medicines:'
      malePartner:
        target: 'Mein Partner nimmt folgende Medikamente:'
        english: 'My partner takes these medicines:'
      femalePartner:
        target: 'Meine Partnerin nimmt folgende Medikamente:'
        english: 'My partner takes these medicines:'
  medicineAllergy:
    title:
      target: Allergie gegen Medikamente
      english: Allergy to medicines
    statements:
      self:
        target: 'Ich bin gegen Folgendes allergisch und darf es nicht bekommen:'
        english: 'I am allergic to these and must not be given them:'
      son:
        target: 'Mein Sohn ist gegen Folgendes allergisch und darf es nicht bekommen:'
        english: 'My son is allergic to these and must not be given them:'
      daughter:
        target: 'Meine Tochter ist gegen Folgendes allergisch und darf es nicht bekommen:'
        english: 'My daughter is allergic to these and must not be given them:'
      malePartner:
        target: 'Mein Partner ist gegen Folgendes allergisch und darf es nicht bekommen:'
        english: 'My partner is allergic to these and must not be given them:'
      femalePartner:
        target: 'Meine Partnerin ist gegen Folgendes allergisch und darf es nicht bekommen:'
        english: 'My partner is allergic to these and must not be given them:'
  access:
    title:
      target: Barrierefreiheit
      english: Access needs
    statements:
      self:
        target: 'Bitte beachten Sie bei mir Folgendes:'
        english: 'Please bear in mind the following about me:'
      son:
        target: 'Bitte beachten Sie bei meinem Sohn Folgendes:'
        english: 'Please bear in mind the following about my son:'
      daughter:
        target: 'Bitte beachten Sie bei meiner Tochter Folgendes:'
        english: 'Please bear in mind the following about my daughter:'
      malePartner:
        target: 'Bitte beachten Sie bei meinem Partner Folgendes:'
        english: 'Please bear in mind the following about my partner:'
      femalePartner:
        target: 'Bitte beachten Sie bei meiner Partnerin Folgendes:'
        english: 'Please bear in mind the following about my partner:'
questions:
  allergy:
    target: Ist dieses Gericht frei von allem, was hier steht, auch von Spuren?
    english: Is this dish free of everything listed here, even traces?
    responses:
      - target: Es enthält nichts davon, auch keine Spuren.
        english: It contains none of them, not even traces.
        suitability: suitable
      - target: Es enthält mindestens eines davon oder könnte es enthalten.
        english: It contains at least one of them, or may do.
        suitability: unsuitable
      - target: Das weiß ich nicht, ich frage in der Küche.
        english: I don’t know. I’ll ask the kitchen.
        suitability: unknown
  diet:
    target: Ist dieses Gericht frei von allem, was hier steht?
    english: Is this dish free of everything listed here?
    responses:
      - target: Es enthält nichts davon.
        english: It contains none of them.
        suitability: suitable
      - target: Es enthält mindestens eines davon oder könnte es enthalten.
        english: It contains at least one of them, or may do.
        suitability: unsuitable
      - target: Das weiß ich nicht, ich frage in der Küche.
        english: I don’t know. I’ll ask the kitchen.
        suitability: unknown
  health:
    target: Bitte berücksichtigen Sie das alles, bevor Sie Medikamente geben oder eine Behandlung beginnen.
    english: Please take all of this into account before giving any medicine or treatment.
    responses:
      - target: Verstanden, wir achten darauf.
        english: Understood. We’ll take it into account.
      - target: Das muss ich erst mit einem Arzt besprechen.
        english: I need to discuss this with a doctor first.
      - target: Zeigen Sie mir bitte die Medikamente oder Unterlagen.
        english: Please show me the medicines or papers.
  access:
    target: Können Sie helfen?
    english: Can you help?
    responses:
      - target: Ja, ich helfe Ihnen gern.
        english: Yes, I’m glad to help.
      - target: Einen Moment, ich hole jemanden.
        english: One moment, I’ll fetch someone.
      - target: Das ist hier leider nicht möglich.
        english: I’m afraid that isn’t possible here.
  address:
    target: Bitte bringen Sie mich zu dieser Adresse.
    english: Please take me to this address.
    responses:
      - target: Gern, ich weiß, wo das ist.
        english: Certainly, I know where that is.
      - target: Moment, ich schaue auf der Karte nach.
        english: One moment, I’ll look at the map.
      - target: Dorthin kann ich Sie leider nicht bringen.
        english: I’m afraid I can’t take you there.
items:
  gluten:
    target: Gluten
    english: gluten
    detail:
      target: 'Weizen, Dinkel, Gerste, Roggen und Hafer: auch Brot, Panade, Knödel, Spätzle, Bier und Mehl in Soßen.'
      english: 'Wheat, spelt, barley, rye and oats: also bread, breadcrumb coating, dumplings, spätzle, beer and flour in sauces.'
  wheat:
    target: Weizen
    english: wheat
    detail:
      target: Auch Dinkel, Grünkern, Grieß, Mehl, Brot, Panade, Knödel und Nudeln.
      english: Also spelt, green spelt, semolina, flour, bread, breadcrumb coating, dumplings and pasta.
  buckwheat:
    target: Buchweizen
    english: buckwheat
    detail:
      target: Auch Heidenmehl, etwa in Brot, Sterz und Pfannkuchen.
      english: Also buckwheat flour, for example in bread, Sterz and pancakes.
  peanuts:
    target: Erdnüsse
    english: peanuts
    detail:
      target: Auch Erdnussöl, Erdnussbutter und Erdnussflips.
      english: Also peanut oil, peanut butter and peanut puffs.
  tree_nuts:
    target: Nüsse und Mandeln
    english: tree nuts and almonds
    detail:
      target: 'Haselnüsse, Walnüsse, Mandeln, Pistazien, Cashewkerne, Pekannüsse, Paranüsse und Macadamianüsse: auch Marzipan, Nugat, Pesto und
        Nussöl.'
      english: 'Hazelnuts, walnuts, almonds, pistachios, cashews, pecans, Brazil nuts and macadamias: also marzipan, praline, pesto and nut oil.'
  walnut:
    target: Walnüsse
    english: walnuts
    detail:
      target: Auch Baumnüsse genannt, etwa in Kuchen, Brot und Salatöl.
      english: Also called “Baumnüsse”, for example in cake, bread and salad oil.
  cashew:
    target: Cashewkerne
    english: cashews
    detail:
      target: Auch in Pesto, Curry und veganem Käse.
      english: Also in pesto, curry and vegan cheese.
  milk:
    target: Milch
    english: milk
    detail:
      target: Auch Butter, Butterschmalz, Sahne, Obers, Rahm, Käse, Quark, Topfen, Joghurt, Molke und laktosefreie Milchprodukte.
      english: Also butter, clarified butter, cream of every kind, cheese, curd cheese, yoghurt, whey and lactose-free dairy products.
  egg:
    target: Eier
    english: eggs
    detail:
      target: Auch in Spätzle, Nudeln, Knödeln, Panade, Frikadellen, Mayonnaise und Kuchen.
      english: Also in spätzle, pasta, dumplings, breadcrumb coating, meat patties, mayonnaise and cake.
  fish:
    target: Fisch
    english: fish
    detail:
      target: Auch Fischfond, Fischsoße, Worcestersoße und Sardellen, etwa in Klopsen und Remoulade.
      english: Also fish stock, fish sauce, Worcestershire sauce and anchovies, for example in meatballs and remoulade.
  shellfish:
    target: Krebstiere und Weichtiere
    english: crustaceans and molluscs
    detail:
      target: 'Garnelen, Krabben, Krebse, Hummer, Muscheln, Austern, Schnecken, Tintenfisch und Oktopus: auch in Fond und Soßen.'
      english: 'Prawns, shrimps, crabs, crayfish, lobster, mussels, oysters, snails, squid and octopus: also in stock and sauces.'
  crustaceans:
    target: Krebstiere
    english: crustaceans
    detail:
      target: 'Garnelen, Krabben, Krebse und Hummer: auch Krebsbutter und Fond.'
      english: 'Prawns, shrimps, crabs, crayfish and lobster: also crayfish butter and stock.'
  prawn:
    target: Garnelen
    english: prawns
    detail:
      target: Auch Nordseekrabben, Crevetten und Garnelenpaste.
      english: Also brown shrimps, “Crevetten” and shrimp paste.
  crab:
    target: Krebse und Krabben
    english: crabs and shrimps
    detail:
      target: Auch Krebsfleisch, Krebsbutter und Surimi.
      english: Also crab meat, crayfish butter and surimi.
  molluscs:
    target: Weichtiere
    english: molluscs
    detail:
      target: 'Muscheln, Austern, Schnecken, Tintenfisch und Oktopus: auch Austernsoße.'
      english: 'Mussels, clams, oysters, snails, squid and octopus: also oyster sauce.'
  soy:
    target: Soja
    english: soya
    detail:
      target: Auch Sojasoße, Tofu, Sojalezithin und Sojamehl, etwa in Brot und Wurst.
      english: Also soy sauce, tofu, soya lecithin and soya flour, for example in bread and sausage.
  sesame:
    target: Sesam
    english: sesame
    detail:
      target: Auch Sesamöl, Tahin, Hummus und Sesam auf Brötchen und Fladenbrot.
      english: Also sesame oil, tahini, hummus and sesame on rolls and flatbread.
  celery:
    target: Sellerie
    english: celery
    detail:
      target: Auch Knollensellerie, Suppengrün, Brühe, Bratensoße und Gewürze in der Wurst.
      english: Also celeriac, soup vegetables, stock, gravy and seasoning in sausage.
  mustard:
    target: Senf
    english: mustard
    detail:
      target: Auch Senfkörner, etwa in Salatsoße, Kartoffelsalat, Rouladen, Wurst und Essiggurken.
      english: Also mustard seeds, for example in dressing, potato salad, beef roulades, sausage and gherkins.
  sulphites:
    target: Sulfite
    english: sulphites
    detail:
      target: Auch Schwefeldioxid, etwa in Wein, Essig, Trockenobst, Meerrettich und Kloßteig.
      english: Also sulphur dioxide, for example in wine, vinegar, dried fruit, horseradish and potato dumpling dough.
  lupin:
    target: Lupinen
    english: lupin
    detail:
      target: Auch Lupinenmehl, etwa in Gebäck und veganen Produkten.
      english: Also lupin flour, for example in baked goods and vegan products.
  lactose:
    target: Laktose
    english: lactose
    detail:
      target: Milchzucker, etwa in Milch, Sahne, Quark, Eis, Soßen und Wurst.
      english: Milk sugar, for example in milk, cream, curd cheese, ice cream, sauces and sausage.
  pork:
    target: Schweinefleisch
    english: pork
    detail:
      target: Auch Speck, Schinken, Wurst, Schmalz, Gelatine und Brühe vom Schwein.
      english: Also bacon, ham, sausage, lard, gelatine and stock made from pork.
  alcohol:
    target: Alkohol
    english: alcohol
    detail:
      target: Auch Wein, Bier, Rum und Kirschwasser in Soßen, Fondue und Kuchen.
      english: Also wine, beer, rum and kirsch in sauces, fondue and cakes.
  vegetarian:
    target: Fleisch, Fisch und Meeresfrüchte
    english: meat, fish and seafood
    detail:
      target: 'Vegetarisch: auch kein Geflügel, kein Speck, kein Schmalz, keine Fleischbrühe und keine Gelatine.'
      english: 'Vegetarian: no poultry, bacon, lard, meat stock or gelatine either.'
  vegan:
    target: alle tierischen Produkte
    english: all animal products
    detail:
      target: 'Vegan: kein Fleisch, Fisch, Ei oder Honig, keine Meeresfrüchte, Milchprodukte, Fleischbrühe oder Gelatine und kein Schmalz.'
      english: 'Vegan: no meat, fish, egg or honey, no seafood, dairy, meat stock or gelatine, and no lard.'
  halal:
    target: Schweinefleisch, Alkohol und Fleisch, das nicht halal ist
    english: pork, alcohol and meat that is not halal
    detail:
      target: 'Halal: auch kein Speck, kein Schmalz, keine Gelatine und kein Wein oder Bier in der Soße.'
      english: 'Halal: no bacon, lard or gelatine either, and no wine or beer in the sauce.'
  kosher:
    target: Schweinefleisch, Meeresfrüchte und Fleisch, das nicht koscher ist
    english: pork, shellfish and meat that is not kosher
    detail:
      target: 'Koscher: auch kein Schmalz, keine Gelatine und kein Fleisch zusammen mit Milchprodukten.'
      english: 'Kosher: no lard or gelatine either, and no meat together with dairy.'
  wheelchair:
    target: Rollstuhl
    english: wheelchair
    detail:
      target: Ein Zugang ohne Stufen ist nötig.
      english: Step-free access is needed.
  limited_walking:
    target: Gehbehinderung
    english: limited walking
    detail:
      target: Kurze Wege, ein Aufzug und ein Sitzplatz helfen.
      english: Short distances, a lift and a seat help.
  blind:
    target: Blindheit
    english: blindness
    detail:
      target: Bitte alles mündlich erklären und den Arm zum Führen anbieten.
      english: Please explain everything aloud and offer an arm for guidance.
  low_vision:
    target: Sehbehinderung
    english: low vision
    detail:
      target: Bitte vorlesen und auf Stufen hinweisen.
      english: Please read things out and point out steps.
  deaf:
    target: Gehörlosigkeit
    english: deafness
    detail:
      target: Bitte aufschreiben oder ins Handy tippen.
      english: Please write things down or type them on the phone.
  hard_of_hearing:
    target: Schwerhörigkeit
    english: hearing loss
    detail:
      target: Bitte mit Blickkontakt langsam und deutlich sprechen.
      english: Please make eye contact and speak slowly and clearly.
  assistance_dog:
    target: Assistenzhund
    english: assistance dog
    detail:
      target: Der Hund muss immer dabei sein. Bitte nicht streicheln oder füttern.
      english: The dog must come along at all times. Please don’t stroke or feed it.
